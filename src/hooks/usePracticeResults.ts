import { useState } from 'react';
import type { AnswerInput } from '../store/answerSubmission';
import { submitAnswer, type AnswerOutcome } from '../store/practiceThunks';
import type { SubmissionHandler } from './useProblemAttempt';
import { useAppDispatch } from './useStore';

interface PracticeResult extends AnswerOutcome {
  problemId: string;
}

interface PracticeResults {
  /** The first answer to each problem on this screen, in order. */
  results: PracticeResult[];
  correctCount: number;
  /** Returns true if the latest result is for `problemId` and ended a deck cycle. */
  hasFinishedDeck(problemId: string): boolean;
  saveSubmission: SubmissionHandler;
}

/** Saves the answers given on a practice screen, and collects their outcomes. */
export function usePracticeResults(
  context: Pick<AnswerInput, 'mode' | 'mission'>,
): PracticeResults {
  const dispatch = useAppDispatch();
  const [results, setResults] = useState<PracticeResult[]>([]);
  const latestResult = results.at(-1);

  return {
    results,
    correctCount: results.filter(result => result.correct).length,
    hasFinishedDeck: problemId =>
      latestResult?.problemId === problemId && latestResult.finishedDeck,
    async saveSubmission(submission) {
      const result = await dispatch(
        submitAnswer({ ...submission, ...context }),
      );
      if (result.saved && !submission.isImmediateRetry) {
        setResults([
          ...results,
          { ...result.value, problemId: submission.problemId },
        ]);
      }
      return result;
    },
  };
}
