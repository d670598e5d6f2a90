import { createSelector } from '@reduxjs/toolkit';
import { getProblemSummary } from '../catalog/problems';
import { getCompetition, getTrack } from '../catalog/tracks';
import { tallyAttempts } from '../domain/accuracy';
import type { MissContext } from '../domain/mockTestReview/misses';
import { buildMockTestReview } from '../domain/mockTestReview/review';
import { findBestAttempt } from '../domain/mockTestReview/scores';
import type { SubmittedMockAttempt } from '../types/records';
import { selectAttemptIndex, selectOpenMissedItems } from './attemptSelectors';
import { selectSubmittedMockAttempts } from './mockTestSelectors';
import type { RootState } from './types';

/** Keeps the tests of one format, whose scores can be compared. */
export function filterByMockLabel(
  mockAttempts: readonly SubmittedMockAttempt[],
  mockLabel: string,
): SubmittedMockAttempt[] {
  return mockAttempts.filter(
    ({ trackId }) => getTrack(trackId).mockLabel === mockLabel,
  );
}

/** Returns the distinct formats of `mockAttempts`, the last submitted first. */
export function listMockLabels(
  mockAttempts: readonly SubmittedMockAttempt[],
): string[] {
  const mockLabels = mockAttempts.map(
    ({ trackId }) => getTrack(trackId).mockLabel,
  );
  return [...new Set(mockLabels.reverse())];
}

/** Keeps the tests that can be compared with the last of `mockAttempts`. */
export function filterByLatestFormat(
  mockAttempts: readonly SubmittedMockAttempt[],
): SubmittedMockAttempt[] {
  return filterByMockLabel(mockAttempts, listMockLabels(mockAttempts)[0]);
}

/** The submitted tests drawn from the same tracks as a test of `trackId`, oldest first. */
export const selectComparableMockAttempts = createSelector(
  [
    selectSubmittedMockAttempts,
    (_state: RootState, trackId: string) => getTrack(trackId).mockLabel,
  ],
  filterByMockLabel,
);

/** The earliest comparable test with the highest score. */
export const selectBestMockAttempt = createSelector(
  [selectComparableMockAttempts],
  findBestAttempt,
);

export const selectMissContext = createSelector(
  [selectAttemptIndex, selectOpenMissedItems],
  (index, openMissedItems): MissContext => {
    const solvedAt = new Map<string, string>();
    index.lastAttempts.forEach(({ correct, createdAt }, problemId) => {
      if (correct) {
        solvedAt.set(problemId, createdAt);
      }
    });
    // A correct immediate retry leaves the problem in Review.
    openMissedItems.forEach(({ problemId }) => solvedAt.delete(problemId));
    return {
      solvedAt,
      isDeprecated: problemId =>
        getProblemSummary(problemId).deprecated === true,
    };
  },
);

/** Analyzes a submitted test against the tests and the practice that came before it. */
export const selectMockTestReview = createSelector(
  [
    selectSubmittedMockAttempts,
    selectAttemptIndex,
    selectMissContext,
    (_state: RootState, mockAttemptId: string) => mockAttemptId,
  ],
  (mockAttempts, attemptIndex, missContext, mockAttemptId) => {
    const submissionIndex = mockAttempts.findIndex(
      ({ id }) => id === mockAttemptId,
    );
    if (submissionIndex === -1) {
      throw new RangeError(`mockAttemptId ${mockAttemptId} is not submitted`);
    }
    const mockAttempt = mockAttempts[submissionIndex];
    const track = getTrack(mockAttempt.trackId);
    const earlierAttempts = mockAttempts.slice(0, submissionIndex);
    return buildMockTestReview(mockAttempt, {
      track,
      answerFormat: getCompetition(track.competitionId).answerFormat,
      earlierAttempts,
      comparableAttempts: filterByMockLabel(earlierAttempts, track.mockLabel),
      practiceTallies: tallyAttempts(
        attemptIndex,
        ({ mode, createdAt, problemId }) => {
          const isEarlierPractice =
            mode !== 'mock' && createdAt < mockAttempt.startedAt;
          return isEarlierPractice
            ? getProblemSummary(problemId).concept
            : null;
        },
      ),
      missContext,
    });
  },
);
