import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Adapters } from '../platform/adapters';
import type { SegmentedRecords } from '../storage/collections';
import type { SerialQueue } from './serialQueue';
import type { SessionState } from './sessionSlice';

export interface RootState {
  records: SegmentedRecords;
  session: SessionState;
}

export type StoreAdapters = Pick<Adapters, 'storage' | 'clock' | 'notifier'>;

export interface ThunkServices extends StoreAdapters {
  /** Every storage operation runs in this queue. */
  storageQueue: SerialQueue;
  /** Every notifier call runs in this queue, so that a slow one delays no other save. */
  reminderQueue: SerialQueue;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkServices,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;

export type SaveResult<Value = void> =
  { saved: true; value: Value } | { saved: false };

/** A thunk that writes to storage. A storage failure resolves to `{ saved: false }`. */
export type SaveThunk<Value = void> = AppThunk<Promise<SaveResult<Value>>>;
