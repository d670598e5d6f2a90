import type { UnknownAction } from '@reduxjs/toolkit';
import { serializeChangedSegments } from '../storage/serialization';
import { reduceRecords } from './recordsReducer';
import { selectLoadState } from './sessionSelectors';
import { refreshToday } from './sessionThunks';
import type { RootState, SaveThunk } from './types';

interface Transaction<Value> {
  /** Omitted if there is nothing to change. */
  event?: UnknownAction;
  /** What the caller receives once the event is saved. */
  value: Value;
}

/**
 * Builds one event from the current state, writes the segments that it
 * changes, and dispatches it only if the write succeeds. Transactions run one
 * at a time, so `buildTransaction` never sees stale state.
 */
export function runTransaction<Value>(
  buildTransaction: (state: RootState, now: Date) => Transaction<Value>,
): SaveThunk<Value> {
  return (dispatch, getState, { clock, storage, storageQueue }) =>
    storageQueue.enqueue(async () => {
      if (selectLoadState(getState()).status !== 'ready') {
        return { saved: false };
      }
      dispatch(refreshToday());
      const state = getState();
      const { event, value } = buildTransaction(state, clock.getCurrentDate());
      if (event === undefined) {
        return { saved: true, value };
      }
      const nextRecords = reduceRecords(state.records, event);
      try {
        const entries = serializeChangedSegments(nextRecords, state.records);
        if (Object.keys(entries).length > 0) {
          await storage.setMany(entries);
        }
      } catch {
        return { saved: false };
      }
      dispatch(event);
      return { saved: true, value };
    });
}
