import type {
  Attempt,
  QuestionResult,
  SubmittedMockAttempt,
} from '../../types/records';
import { replaceItem } from './replaceItem';

/** A question that was answered correctly in the test has nothing to retry. */
function setRetryStatus(
  mockAttempt: SubmittedMockAttempt,
  questionIndex: number,
  retryStatus: QuestionResult['retryStatus'],
): SubmittedMockAttempt {
  const result = mockAttempt.questionResults[questionIndex];
  if (result.outcome === 'correct') {
    return mockAttempt;
  }
  return {
    ...mockAttempt,
    questionResults: replaceItem(mockAttempt.questionResults, questionIndex, {
      ...result,
      retryStatus,
    }),
  };
}

/** Marks a miss as `revealed`, unless it has been retried. */
export function applyReveal(
  mockAttempt: SubmittedMockAttempt,
  questionIndex: number,
): SubmittedMockAttempt {
  return mockAttempt.questionResults[questionIndex].retryStatus === 'none'
    ? setRetryStatus(mockAttempt, questionIndex, 'revealed')
    : mockAttempt;
}

/** An immediate retry changes nothing, because the student has just seen the feedback. */
export function applyRetry(
  mockAttempt: SubmittedMockAttempt,
  questionIndex: number,
  attempt: Pick<Attempt, 'answer' | 'correct'>,
  isImmediateRetry: boolean,
): SubmittedMockAttempt {
  if (isImmediateRetry) {
    return mockAttempt;
  }
  if (attempt.answer === '') {
    return applyReveal(mockAttempt, questionIndex);
  }
  const retryStatus = attempt.correct ? 'correct' : 'incorrect';
  return setRetryStatus(mockAttempt, questionIndex, retryStatus);
}
