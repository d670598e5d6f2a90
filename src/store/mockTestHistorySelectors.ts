import { createSelector } from '@reduxjs/toolkit';
import { getTrack } from '../catalog/tracks';
import type { SubmittedMockAttempt } from '../types/records';
import { selectSubmittedMockAttempts } from './mockTestSelectors';
import type { RootState } from './types';

/** The submitted tests drawn from the same tracks as a test of `trackId`, oldest first. */
export const selectComparableMockAttempts = createSelector(
  [
    selectSubmittedMockAttempts,
    (_state: RootState, trackId: string) => getTrack(trackId).mockLabel,
  ],
  (mockAttempts, mockLabel) =>
    mockAttempts.filter(
      ({ trackId }) => getTrack(trackId).mockLabel === mockLabel,
    ),
);

/** The earliest comparable test with the highest score. */
export const selectBestMockAttempt = createSelector(
  [selectComparableMockAttempts],
  mockAttempts =>
    mockAttempts.reduce<SubmittedMockAttempt | undefined>(
      (best, mockAttempt) =>
        best === undefined || mockAttempt.score > best.score
          ? mockAttempt
          : best,
      undefined,
    ),
);
