import type { Action } from '@reduxjs/toolkit';
import { COLLECTIONS } from '../storage/collections';
import type { Segments } from '../storage/segments';
import type {
  SubmittedMockAttempt,
  UnfinishedMockAttempt,
} from '../types/records';
import {
  mockQuestionRetried,
  mockQuestionRevealed,
  mockTestDiscarded,
  mockTestProgressed,
  mockTestStarted,
  mockTestSubmitted,
} from './mockTestEvents';

export function reduceUnfinishedMockAttempts(
  state: Segments<UnfinishedMockAttempt> = [],
  event: Action,
): Segments<UnfinishedMockAttempt> {
  const { upsert, remove } = COLLECTIONS.unfinishedMockAttempts;
  if (mockTestStarted.match(event) || mockTestProgressed.match(event)) {
    return upsert(state, event.payload);
  }
  if (mockTestDiscarded.match(event)) {
    return remove(state, event.payload.trackId);
  }
  if (mockTestSubmitted.match(event)) {
    return remove(state, event.payload.mockAttempt.trackId);
  }
  return state;
}

export function reduceSubmittedMockAttempts(
  state: Segments<SubmittedMockAttempt> = [],
  event: Action,
): Segments<SubmittedMockAttempt> {
  const { append, upsert } = COLLECTIONS.submittedMockAttempts;
  if (mockTestSubmitted.match(event)) {
    return append(state, [event.payload.mockAttempt]);
  }
  if (mockQuestionRetried.match(event) || mockQuestionRevealed.match(event)) {
    return upsert(state, event.payload.mockAttempt);
  }
  return state;
}
