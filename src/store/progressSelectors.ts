import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { buildBadgeCollection } from '../domain/badgeCollection';
import { findSkillExtremes } from '../domain/skillExtremes';
import type { Attempt } from '../types/records';
import { selectSkillTallies } from './accuracySelectors';
import { selectBadges, selectCompletedDates } from './missionSelectors';
import { selectToday } from './sessionSelectors';
import type { RootState } from './types';

// Memoized for each segment, so an answer causes one segment to be rescanned.
const countCorrectAttempts = weakMapMemoize(
  (segment: readonly Attempt[]) =>
    segment.filter(({ correct }) => correct).length,
);

/** Counts every correct answer. Unlike accuracy, it includes retries and later deck cycles. */
export const selectSolvedCount = createSelector(
  [(state: RootState) => state.records.attempts],
  segments =>
    segments.reduce(
      (total, segment) => total + countCorrectAttempts(segment),
      0,
    ),
);

export const selectSkillExtremes = createSelector(
  [selectSkillTallies],
  findSkillExtremes,
);

export const selectBadgeCollection = createSelector(
  [selectBadges, selectCompletedDates, selectToday],
  buildBadgeCollection,
);
