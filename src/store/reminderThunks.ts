import i18next from 'i18next';
import type { Clock } from '../platform/adapters';
import { selectSettings } from './settingsSelectors';
import { updateSettings } from './settingsThunks';
import type { SaveResult, SaveThunk } from './types';

// Storage and the notifier cannot change atomically. An operation therefore
// clears `reminderUtcOffsetMinutes` before it calls the notifier, and stores
// the outcome afterwards. If it stops in between, the reminder is on with no
// offset, which makes `reconcileReminder` schedule it again.

const UNCHANGED: SaveResult = { saved: true, value: undefined };

function getUtcOffsetMinutes(clock: Clock): number {
  return -clock.getCurrentDate().getTimezoneOffset();
}

/** Runs `operation` after every earlier reminder operation. A notifier failure resolves to `{ saved: false }`. */
export function enqueueReminderOperation(operation: SaveThunk): SaveThunk {
  return (dispatch, _getState, { reminderQueue }) =>
    reminderQueue
      .enqueue(() => dispatch(operation))
      .catch(() => ({ saved: false }));
}

/** Replaces the scheduled notification, if there is one, with one at `reminderTime`. */
function scheduleReminder(reminderTime: string): SaveThunk {
  return async (dispatch, getState, { notifier, clock }) => {
    const intent = await dispatch(
      updateSettings({
        reminderOn: true,
        reminderTime,
        reminderUtcOffsetMinutes: undefined,
        reminderPermissionDenied: undefined,
      }),
    );
    if (!intent.saved) {
      return intent;
    }
    const previousId = selectSettings(getState()).notificationId;
    if (previousId !== undefined) {
      await notifier.cancel(previousId);
    }
    const reminderUtcOffsetMinutes = getUtcOffsetMinutes(clock);
    const notificationId = await notifier.scheduleDaily(
      reminderTime,
      i18next.t('settings:reminder.notification'),
    );
    const outcome = await dispatch(
      updateSettings({ notificationId, reminderUtcOffsetMinutes }),
    );
    if (!outcome.saved) {
      // Without its id in storage, the notification could never be canceled.
      await notifier.cancel(notificationId);
    }
    return outcome;
  };
}

/** Cancels the notification and turns the reminder off. Dispatch it only inside a reminder operation. */
export function cancelReminder(): SaveThunk {
  return async (dispatch, getState, { notifier }) => {
    const { notificationId } = selectSettings(getState());
    if (notificationId !== undefined) {
      const intent = await dispatch(
        updateSettings({ reminderUtcOffsetMinutes: undefined }),
      );
      if (!intent.saved) {
        return intent;
      }
      await notifier.cancel(notificationId);
    }
    return dispatch(
      updateSettings({ reminderOn: false, notificationId: undefined }),
    );
  };
}

/** Schedules at the student's request. If that stops partway, the reminder is turned off. */
function scheduleOrCancelReminder(reminderTime: string): SaveThunk {
  return async (dispatch, getState) => {
    try {
      return await dispatch(scheduleReminder(reminderTime));
    } finally {
      const { reminderOn, reminderUtcOffsetMinutes } =
        selectSettings(getState());
      if (reminderOn && reminderUtcOffsetMinutes === undefined) {
        await dispatch(cancelReminder());
      }
    }
  };
}

function recordDeniedPermission(): SaveThunk {
  return async dispatch => {
    const result = await dispatch(cancelReminder());
    return result.saved
      ? dispatch(updateSettings({ reminderPermissionDenied: true }))
      : result;
  };
}

/** Asks for permission first. A denial is saved as `reminderPermissionDenied`, and is not a failure. */
export function enableReminder(): SaveThunk {
  return enqueueReminderOperation(async (dispatch, getState, { notifier }) => {
    if ((await notifier.requestPermission()) === 'denied') {
      return dispatch(recordDeniedPermission());
    }
    const { reminderTime } = selectSettings(getState());
    return dispatch(scheduleOrCancelReminder(reminderTime));
  });
}

export function disableReminder(): SaveThunk {
  return enqueueReminderOperation(cancelReminder());
}

export function changeReminderTime(reminderTime: string): SaveThunk {
  return enqueueReminderOperation((dispatch, getState) =>
    selectSettings(getState()).reminderOn
      ? dispatch(scheduleOrCancelReminder(reminderTime))
      : dispatch(updateSettings({ reminderTime })),
  );
}

/** Follows a change of permission or UTC offset, without prompting. After a failure, the next call tries again. */
export function reconcileReminder(): SaveThunk {
  return enqueueReminderOperation(
    async (dispatch, getState, { notifier, clock }) => {
      const settings = selectSettings(getState());
      if (!settings.reminderOn && !settings.reminderPermissionDenied) {
        return UNCHANGED;
      }
      if ((await notifier.getPermission()) === 'denied') {
        return settings.reminderOn
          ? dispatch(recordDeniedPermission())
          : UNCHANGED;
      }
      if (!settings.reminderOn) {
        return dispatch(
          updateSettings({ reminderPermissionDenied: undefined }),
        );
      }
      return settings.reminderUtcOffsetMinutes === getUtcOffsetMinutes(clock)
        ? UNCHANGED
        : dispatch(scheduleReminder(settings.reminderTime));
    },
  );
}
