import { useRef, useState } from 'react';
import { gradeAnswer } from '../domain/grading';
import type { AnswerInput } from '../store/answerSubmission';
import { createAttemptId } from '../store/practiceThunks';
import type { SaveResult } from '../store/types';
import type { Problem } from '../types/content';
import { useHaptics } from './useHaptics';

/** `skipped`: the student opened the solution without answering. */
export type AttemptOutcome = 'correct' | 'incorrect' | 'skipped';

type Submission = Omit<AnswerInput, 'mode' | 'mission'>;
export type SubmissionHandler = (
  submission: Submission,
) => Promise<SaveResult<{ correct: boolean }>>;

interface AttemptState {
  /** Stays the same until the answer is saved, so that a repeated save records it once. */
  attemptId: string;
  answer: string;
  usedHint: boolean;
  /** Null while the student is answering. */
  outcome: AttemptOutcome | null;
  incorrectAnswers: string[];
  visibleStepCount: number;
  retryCount: number;
  isAnswerRejected: boolean;
  hasSaveFailed: boolean;
}

export interface ProblemAttempt extends AttemptState {
  isRetry: boolean;
  isKeyVisible: boolean;
  changeAnswer(answer: string): void;
  showHint(): void;
  checkAnswer(): void;
  skipToSolution(): void;
  revealSteps(visibleStepCount: number): void;
  startRetry(): void;
}

function createInitialState(): AttemptState {
  return {
    attemptId: createAttemptId(),
    answer: '',
    usedHint: false,
    outcome: null,
    incorrectAnswers: [],
    visibleStepCount: 1,
    retryCount: 0,
    isAnswerRejected: false,
    hasSaveFailed: false,
  };
}

/** Holds the student's work on `problem`. Feedback appears only after `onSubmit` has saved the answer. */
export function useProblemAttempt(
  problem: Problem,
  onSubmit: SubmissionHandler,
): ProblemAttempt {
  const haptics = useHaptics();
  const [state, setState] = useState(createInitialState);
  const isSavingRef = useRef(false);
  const stepCount = problem.solutionSteps.length;
  const isRetry = state.retryCount > 0;

  function updateState(patch: Partial<AttemptState>): void {
    setState(previousState => ({
      ...previousState,
      isAnswerRejected: false,
      hasSaveFailed: false,
      ...patch,
    }));
  }

  async function saveAnswer(answer: string): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const { attemptId, usedHint } = state;
    const result = await onSubmit({
      attemptId,
      problemId: problem.id,
      answer,
      usedHint,
      isImmediateRetry: isRetry,
    });
    isSavingRef.current = false;

    if (!result.saved) {
      updateState({ hasSaveFailed: true });
    } else if (result.value.correct) {
      haptics.playSuccess();
      updateState({ answer, outcome: 'correct', visibleStepCount: stepCount });
    } else if (answer === '') {
      updateState({ answer, outcome: 'skipped' });
    } else {
      updateState({
        answer,
        outcome: 'incorrect',
        incorrectAnswers: [...state.incorrectAnswers, answer],
      });
    }
  }

  return {
    ...state,
    isRetry,
    isKeyVisible: state.outcome !== null && state.visibleStepCount >= stepCount,
    changeAnswer: answer => updateState({ answer }),
    showHint: () => updateState({ usedHint: true }),
    revealSteps: visibleStepCount => updateState({ visibleStepCount }),
    checkAnswer() {
      if (gradeAnswer(problem, state.answer) === 'invalid') {
        updateState({ isAnswerRejected: true });
      } else {
        saveAnswer(state.answer);
      }
    },
    skipToSolution() {
      // On a retry, the miss is already recorded.
      if (isRetry) {
        updateState({ answer: '', outcome: 'skipped' });
      } else {
        saveAnswer('');
      }
    },
    startRetry: () =>
      updateState({
        attemptId: createAttemptId(),
        answer: '',
        outcome: null,
        retryCount: state.retryCount + 1,
      }),
  };
}
