import { useState } from 'react';
import type { ReviewQuestion } from '../domain/mockTestReview/questions';
import type { MockTestReview } from '../domain/mockTestReview/review';
import { retryMockQuestion } from '../store/mockTestThunks';
import type { SubmissionHandler } from './useProblemAttempt';
import { useAppDispatch } from './useStore';

interface MockTestRetry {
  /** The questions to serve, with their current statuses. */
  queue: ReviewQuestion[];
  /** Equals `queue.length` after the last question. */
  queueIndex: number;
  /** The latest saved answer to the current question, or null before the first. */
  savedAnswer: string | null;
  saveSubmission: SubmissionHandler;
  advanceQueue(): void;
}

/** Serves the remaining misses of `review`, or only `onlyQuestionIndex`. */
export function useMockTestRetry(
  review: MockTestReview,
  onlyQuestionIndex?: number,
): MockTestRetry {
  const dispatch = useAppDispatch();
  // Each retry changes `retryIndexes`, so it is read once.
  const [questionIndexes] = useState(
    onlyQuestionIndex === undefined
      ? review.misses.retryIndexes
      : [onlyQuestionIndex],
  );
  const [queueIndex, setQueueIndex] = useState(0);
  const [savedAnswer, setSavedAnswer] = useState<string | null>(null);
  return {
    queue: questionIndexes.map(index => review.questions[index]),
    queueIndex,
    savedAnswer,
    async saveSubmission(submission) {
      const result = await dispatch(
        retryMockQuestion({
          ...submission,
          mockAttemptId: review.mockAttempt.id,
          questionIndex: questionIndexes[queueIndex],
        }),
      );
      if (result.saved) {
        setSavedAnswer(submission.answer);
      }
      return result;
    },
    advanceQueue() {
      setQueueIndex(queueIndex + 1);
      setSavedAnswer(null);
    },
  };
}
