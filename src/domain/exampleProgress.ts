import type { WorkedExample } from '../types/content';

/** How far a student is through the worked examples of a lesson. */
export interface ExampleProgress {
  exampleIndex: number;
  /** The last visible step. */
  stepIndex: number;
  /** The option chosen at that step's checkpoint. */
  optionIndex: number | null;
}

type ExampleAction =
  'answerCheckpoint' | 'nextStep' | 'nextExample' | 'finishLesson';

export const INITIAL_EXAMPLE_PROGRESS: ExampleProgress = {
  exampleIndex: 0,
  stepIndex: 0,
  optionIndex: null,
};

export function getNextExampleAction(
  examples: readonly WorkedExample[],
  progress: ExampleProgress,
): ExampleAction {
  const { steps } = examples[progress.exampleIndex];
  const options = steps[progress.stepIndex].checkpoint?.options;
  if (
    options &&
    progress.optionIndex !== options.findIndex(option => option.correct)
  ) {
    return 'answerCheckpoint';
  }
  if (progress.stepIndex < steps.length - 1) {
    return 'nextStep';
  }
  return progress.exampleIndex < examples.length - 1
    ? 'nextExample'
    : 'finishLesson';
}

/** Returns `progress` unchanged at an unanswered checkpoint and after the last step. */
export function advanceExampleProgress(
  examples: readonly WorkedExample[],
  progress: ExampleProgress,
): ExampleProgress {
  switch (getNextExampleAction(examples, progress)) {
    case 'nextStep':
      return {
        ...progress,
        stepIndex: progress.stepIndex + 1,
        optionIndex: null,
      };
    case 'nextExample':
      return {
        ...INITIAL_EXAMPLE_PROGRESS,
        exampleIndex: progress.exampleIndex + 1,
      };
    default:
      return progress;
  }
}
