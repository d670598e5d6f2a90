import type { SubmittedMockAttempt } from '../../types/records';

/**
 * The state of an incorrect or blank question after the test.
 * - `untried`: neither retried nor revealed, so its key is hidden.
 * - `unsolved`: revealed, or retried incorrectly.
 * - `fixed`: answered correctly since the test, in any mode.
 * - `deprecated`: no longer served, so it cannot be retried.
 */
export type MissStatus = 'untried' | 'unsolved' | 'fixed' | 'deprecated';

/** What has happened to the problems since they were in a test. */
export interface MissContext {
  /** The time of the last answer to each problem that is currently solved. */
  solvedAt: ReadonlyMap<string, string>;
  isDeprecated(problemId: string): boolean;
}

export interface MissSummary {
  missCount: number;
  fixedCount: number;
  untriedCount: number;
  /** The untried and the unsolved misses. */
  openCount: number;
  /** The untried misses, or the unsolved ones once every miss has been tried. */
  retryIndexes: number[];
}

/** Returns null for a question that was answered correctly in the test. */
export function getMissStatus(
  mockAttempt: SubmittedMockAttempt,
  questionIndex: number,
  context: MissContext,
): MissStatus | null {
  const { outcome, retryStatus } = mockAttempt.questionResults[questionIndex];
  if (outcome === 'correct') {
    return null;
  }
  const problemId = mockAttempt.problemIds[questionIndex];
  const solvedAt = context.solvedAt.get(problemId) ?? '';
  if (retryStatus === 'correct' || solvedAt > mockAttempt.submittedAt) {
    return 'fixed';
  }
  if (context.isDeprecated(problemId)) {
    return 'deprecated';
  }
  return retryStatus === 'none' ? 'untried' : 'unsolved';
}

export function summarizeMisses(
  mockAttempt: SubmittedMockAttempt,
  context: MissContext,
): MissSummary {
  const statuses = mockAttempt.problemIds.map((_, questionIndex) =>
    getMissStatus(mockAttempt, questionIndex, context),
  );
  const listIndexes = (status: MissStatus) =>
    statuses.flatMap((other, index) => (other === status ? index : []));
  const untriedIndexes = listIndexes('untried');
  const unsolvedIndexes = listIndexes('unsolved');
  return {
    missCount: statuses.filter(status => status !== null).length,
    fixedCount: listIndexes('fixed').length,
    untriedCount: untriedIndexes.length,
    openCount: untriedIndexes.length + unsolvedIndexes.length,
    retryIndexes: untriedIndexes.length > 0 ? untriedIndexes : unsolvedIndexes,
  };
}
