import { readRecords, type SegmentFault } from '../storage/readRecords';
import { isolateFaults } from '../storage/recovery';
import { finishPendingReset } from '../storage/reset';
import { recordsLoaded } from './events';
import { selectLoadState } from './sessionSelectors';
import { loadStateChanged, type LoadState } from './sessionSlice';
import type { AppThunk, SaveThunk } from './types';

function describeFaults(faults: readonly SegmentFault[]): LoadState {
  if (faults.some(fault => fault.status === 'newerVersion')) {
    return { status: 'newerVersion' };
  }
  const recordTypes = new Set(faults.map(fault => fault.recordType));
  return { status: 'damaged', recordTypes: [...recordTypes] };
}

/** Loads the stored records, at launch and on Retry. `selectLoadState` gives the outcome. */
export function loadRecords(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage, storageQueue }) =>
    storageQueue.enqueue(async () => {
      dispatch(loadStateChanged({ status: 'loading' }));
      const snapshot = await finishPendingReset(storage)
        .then(() => readRecords(storage))
        .catch(() => null);
      if (snapshot === null) {
        dispatch(loadStateChanged({ status: 'failed' }));
      } else if (snapshot.faults.length > 0) {
        dispatch(loadStateChanged(describeFaults(snapshot.faults)));
      } else {
        dispatch(recordsLoaded(snapshot.records));
      }
    });
}

/**
 * Leaves the `damaged` state with everything that is readable. If it finds
 * damage that the user was not told about, it reports that and writes nothing.
 */
export function continueWithReadableRecords(): SaveThunk {
  return (dispatch, getState, { storage, storageQueue }) =>
    storageQueue.enqueue(async () => {
      const loadState = selectLoadState(getState());
      if (loadState.status === 'ready') {
        return { saved: true, value: undefined };
      }
      if (loadState.status !== 'damaged') {
        return { saved: false };
      }
      const isAccepted = (fault: SegmentFault) =>
        fault.status !== 'newerVersion' &&
        loadState.recordTypes.includes(fault.recordType);
      try {
        const { records, faults } = await readRecords(storage);
        if (!faults.every(isAccepted)) {
          dispatch(loadStateChanged(describeFaults(faults)));
          return { saved: false };
        }
        await isolateFaults(storage, faults);
        dispatch(recordsLoaded(records));
        return { saved: true, value: undefined };
      } catch {
        return { saved: false };
      }
    });
}
