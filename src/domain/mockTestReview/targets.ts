import type { Difficulty } from '../../types/content';

const TIME_WEIGHTS: Record<Difficulty, number> = {
  1: 2,
  2: 3,
  3: 4,
  4: 5,
  5: 6,
};

/** Shares `durationSeconds` among the questions, giving the hardest three times as long as the easiest. */
export function calculateTargetSeconds(
  questions: readonly { difficulty: Difficulty }[],
  durationSeconds: number,
): number[] {
  const weights = questions.map(({ difficulty }) => TIME_WEIGHTS[difficulty]);
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  return weights.map(weight =>
    Math.round((durationSeconds * weight) / totalWeight),
  );
}
