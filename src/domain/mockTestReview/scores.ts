import type { SubmittedMockAttempt } from '../../types/records';

/** The comparable tests before the one under review. */
export interface EarlierScores {
  previous: SubmittedMockAttempt;
  best: SubmittedMockAttempt;
}

type ChangeDirection = 'higher' | 'equal' | 'lower';

export type ResultKind =
  'perfect' | 'allBlank' | 'first' | 'newBest' | ChangeDirection;

export function getScoreRatio({
  score,
  maxScore,
}: SubmittedMockAttempt): number {
  return score / maxScore;
}

export function getUsedSeconds({
  durationSeconds,
  remainingSeconds,
}: SubmittedMockAttempt): number {
  return durationSeconds - remainingSeconds;
}

/** Returns the first of `mockAttempts` with the highest ratio of its maximum score. */
export function findBestAttempt(
  mockAttempts: readonly SubmittedMockAttempt[],
): SubmittedMockAttempt | undefined {
  const bestRatio = Math.max(...mockAttempts.map(getScoreRatio));
  return mockAttempts.find(
    mockAttempt => getScoreRatio(mockAttempt) === bestRatio,
  );
}

/** Returns null if `earlierAttempts`, given oldest first, is empty. */
export function findEarlierScores(
  earlierAttempts: readonly SubmittedMockAttempt[],
): EarlierScores | null {
  const previous = earlierAttempts.at(-1);
  const best = findBestAttempt(earlierAttempts);
  return previous && best ? { previous, best } : null;
}

export function getChangeDirection(change: number): ChangeDirection {
  if (change === 0) {
    return 'equal';
  }
  return change > 0 ? 'higher' : 'lower';
}

export function classifyResult(
  { score, maxScore, answers }: SubmittedMockAttempt,
  earlierScores: EarlierScores | null,
): ResultKind {
  if (score === maxScore) {
    return 'perfect';
  }
  if (answers.every(answer => answer === null)) {
    return 'allBlank';
  }
  if (earlierScores === null) {
    return 'first';
  }
  if (score > earlierScores.best.score) {
    return 'newBest';
  }
  return getChangeDirection(score - earlierScores.previous.score);
}
