import { createSelector } from '@reduxjs/toolkit';
import { COLLECTIONS } from '../storage/collections';
import type {
  SubmittedMockAttempt,
  UnfinishedMockAttempt,
} from '../types/records';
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

/** Returns undefined once the test is submitted or discarded. */
export function selectUnfinishedMockAttempt(
  state: RootState,
  mockAttemptId: string,
): UnfinishedMockAttempt | undefined {
  return selectUnfinishedMockAttempts(state).find(
    ({ id }) => id === mockAttemptId,
  );
}

export function selectSubmittedMockAttempt(
  state: RootState,
  mockAttemptId: string,
): SubmittedMockAttempt | undefined {
  return COLLECTIONS.submittedMockAttempts.find(
    state.records.submittedMockAttempts,
    mockAttemptId,
  );
}
