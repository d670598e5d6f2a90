import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordType } from '../storage/collections';
import type { LocalDate } from '../types/records';
import {
  answerSubmitted,
  practiceProblemServed,
  recordsLoaded,
  recordsReset,
  type AnswerSubmission,
} from './events';

/** Transactions write only in the `ready` state. */
export type LoadState =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'failed' }
  | { status: 'damaged'; recordTypes: RecordType[] }
  | { status: 'newerVersion' };

/** The state that is not stored. */
export interface SessionState {
  loadState: LoadState;
  today: LocalDate;
  /** The problem that deck practice served and that has no answer yet. */
  servedProblemId: string | null;
  lastSubmission: AnswerSubmission | null;
}

const initialState: SessionState = {
  loadState: { status: 'loading' },
  // `createAppStore` replaces this with the clock's date.
  today: '1970-01-01',
  servedProblemId: null,
  lastSubmission: null,
};

function startSession({ today }: SessionState): SessionState {
  return { ...initialState, today, loadState: { status: 'ready' } };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    loadStateChanged(state, event: PayloadAction<LoadState>) {
      state.loadState = event.payload;
    },
    dateChanged(state, event: PayloadAction<LocalDate>) {
      state.today = event.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(recordsLoaded, startSession)
      .addCase(recordsReset, startSession)
      .addCase(practiceProblemServed, (state, event) => {
        state.servedProblemId = event.payload.problemId;
      })
      .addCase(answerSubmitted, (state, event) => {
        state.lastSubmission = event.payload;
        if (state.servedProblemId === event.payload.attempt.problemId) {
          state.servedProblemId = null;
        }
      });
  },
});

export const { dateChanged, loadStateChanged } = sessionSlice.actions;
