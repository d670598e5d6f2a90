import { getProblem, listTrackProblems } from '../../src/catalog/problems';
import { getTrack } from '../../src/catalog/tracks';
import { createMockAttempt } from '../../src/domain/mockTest/assembly';
import type { UnfinishedMockAttempt } from '../../src/types/records';
import { chooseSampleAnswer } from './practiceHistory';

export interface UnfinishedMockTestOptions extends Partial<UnfinishedMockAttempt> {
  seed?: number;
  /** Answers this many questions from the start. */
  answeredCount?: number;
  /** Exempts questions from `answeredCount`. */
  skippedIndexes?: readonly number[];
  flaggedIndexes?: readonly number[];
}

export function buildUnfinishedMockTest(
  trackId: string,
  {
    seed = 1,
    answeredCount = 0,
    skippedIndexes = [],
    flaggedIndexes = [],
    ...overrides
  }: UnfinishedMockTestOptions = {},
): UnfinishedMockAttempt {
  const track = getTrack(trackId);
  const mockAttempt = createMockAttempt({
    id: `sample-${trackId}-${seed}`,
    track,
    problems: track.mockSourceTrackIds.flatMap(listTrackProblems),
    statuses: new Map(),
    seed,
    startedAt: '2027-01-09T12:00:00.000Z',
  });
  const { problemIds } = mockAttempt;
  return {
    ...mockAttempt,
    answers: problemIds.map((problemId, index) =>
      index < answeredCount && !skippedIndexes.includes(index)
        ? chooseSampleAnswer(getProblem(problemId), index + seed)
        : null,
    ),
    flags: problemIds.map((_, index) => flaggedIndexes.includes(index)),
    ...overrides,
  };
}
