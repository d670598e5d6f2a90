import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getProblemSummary } from '../catalog/problems';
import { indexAttempts } from '../domain/attemptIndex';
import { compareChronologically } from '../domain/localDate';
import { buildProblemStatuses } from '../domain/problemStatus';
import type { Segments } from '../storage/segments';
import type { Attempt } from '../types/records';
import { selectSubmittedMockAttempts } from './mockTestSelectors';
import type { RootState } from './types';

const indexSegments = lruMemoize(
  (segments: Segments<Attempt>) => indexAttempts(segments.flat()),
  shallowEqual,
);

/** Only the last segment changes, so the index of the others is reused. */
export const selectAttemptIndex = createSelector(
  [(state: RootState) => state.records.attempts],
  segments =>
    indexAttempts(segments.at(-1) ?? [], indexSegments(segments.slice(0, -1))),
);

/** Cleared and open missed items, newest first. */
export const selectMissedItems = createSelector(
  [(state: RootState) => state.records.missedItems],
  segments =>
    segments
      .flat()
      .sort((left, right) =>
        compareChronologically(left.lastWrongAt, right.lastWrongAt),
      )
      .reverse(),
);

/** The items that Review lists: newest first, without deprecated problems. */
export const selectOpenMissedItems = createSelector(
  [selectMissedItems],
  missedItems =>
    missedItems.filter(
      item => !item.cleared && !getProblemSummary(item.problemId).deprecated,
    ),
);

const selectLastTestedAt = createSelector(
  [selectSubmittedMockAttempts],
  mockAttempts => {
    const lastTestedAt = new Map<string, string>();
    for (const { problemIds, submittedAt } of mockAttempts) {
      problemIds.forEach(problemId => lastTestedAt.set(problemId, submittedAt));
    }
    return lastTestedAt;
  },
);

export const selectProblemStatuses = createSelector(
  [selectAttemptIndex, selectMissedItems, selectLastTestedAt],
  buildProblemStatuses,
);
