import { createAction } from '@reduxjs/toolkit';
import type { GradedMockAttempt } from '../domain/mockTest/scoring';
import type {
  Attempt,
  DeckState,
  SubmittedMockAttempt,
  UnfinishedMockAttempt,
} from '../types/records';

// These events change stored records. Only `runTransaction` dispatches them.

export const mockTestStarted =
  createAction<UnfinishedMockAttempt>('mockTest/started');

export const mockTestProgressed = createAction<UnfinishedMockAttempt>(
  'mockTest/progressed',
);

export const mockTestDiscarded = createAction<{ trackId: string }>(
  'mockTest/discarded',
);

export const mockTestSubmitted = createAction<
  GradedMockAttempt & { changedDecks: DeckState[] }
>('mockTest/submitted');

export const mockQuestionRetried = createAction<{
  mockAttempt: SubmittedMockAttempt;
  attempt: Attempt;
  isImmediateRetry: boolean;
}>('mockTest/questionRetried');

export const mockQuestionRevealed = createAction<{
  mockAttempt: SubmittedMockAttempt;
}>('mockTest/questionRevealed');
