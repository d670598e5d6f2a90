import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from './types';

/** At most one for each track. */
export const selectUnfinishedMockAttempts = createSelector(
  [(state: RootState) => state.records.unfinishedMockAttempts],
  segments => segments.flat(),
);

/** In order of submission, oldest first. */
export const selectSubmittedMockAttempts = createSelector(
  [(state: RootState) => state.records.submittedMockAttempts],
  segments => segments.flat(),
);
