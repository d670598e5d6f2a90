import { beginReset, finishPendingReset } from '../storage/reset';
import { recordsReset } from './events';
import { cancelReminder, enqueueReminderOperation } from './reminderThunks';
import { selectLoadState } from './sessionSelectors';
import { loadStateChanged } from './sessionSlice';
import type { SaveThunk } from './types';

const NOTIFIER_TIMEOUT_MS = 10_000;

function deleteRecords(): SaveThunk {
  return (dispatch, getState, { storage, storageQueue }) =>
    storageQueue.enqueue(async () => {
      if (selectLoadState(getState()).status !== 'ready') {
        return { saved: false };
      }
      try {
        await beginReset(storage);
      } catch {
        return { saved: false };
      }
      try {
        await finishPendingReset(storage);
      } catch {
        // The next load finishes the reset and would delete anything saved
        // before then, so writes stop until it has run.
        dispatch(loadStateChanged({ status: 'failed' }));
        return { saved: false };
      }
      dispatch(recordsReset());
      return { saved: true, value: undefined };
    });
}

/**
 * Waits for any reminder operation in flight, cancels the reminder, and then
 * deletes every record. If the notifier fails or exceeds `NOTIFIER_TIMEOUT_MS`,
 * nothing is deleted, because the records hold the id of the notification.
 */
export function resetRecords(): SaveThunk {
  return dispatch =>
    new Promise(resolve => {
      let hasTimedOut = false;
      const timeoutId = setTimeout(() => {
        hasTimedOut = true;
        resolve({ saved: false });
      }, NOTIFIER_TIMEOUT_MS);
      const operation = enqueueReminderOperation(async () => {
        const { saved } = await dispatch(cancelReminder()).finally(() =>
          clearTimeout(timeoutId),
        );
        return saved && !hasTimedOut
          ? dispatch(deleteRecords())
          : { saved: false };
      });
      dispatch(operation).then(resolve);
    });
}
