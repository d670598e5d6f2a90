import fc from 'fast-check';
import { completeLesson } from '../../src/store/practiceThunks';
import {
  changeReminderTime,
  disableReminder,
  enableReminder,
  reconcileReminder,
} from '../../src/store/reminderThunks';
import { selectSettings } from '../../src/store/settingsSelectors';
import { delayNextCall } from '../support/delayNextCall';
import { launchStore } from '../support/testStore';
import { setTimeZone } from '../support/timeZone';

function getSettings(store) {
  return selectSettings(store.getState());
}

function listScheduledIds(notifier) {
  return notifier.scheduledNotifications.map(({ id }) => id);
}

async function launchWithReminder() {
  const app = await launchStore();
  await app.store.dispatch(enableReminder());
  return app;
}

describe('enableReminder', () => {
  test('schedules one notification and stores its id', async () => {
    const { store, notifier } = await launchWithReminder();
    expect(notifier.scheduledNotifications).toEqual([
      {
        id: getSettings(store).notificationId,
        timeHHmm: '16:00',
        text: "Time for today's 5 problems",
      },
    ]);
  });

  test('cancels the notification if its id cannot be stored', async () => {
    const { store, storage, notifier } = await launchStore();
    const finishScheduling = delayNextCall(notifier, 'scheduleDaily');
    const operation = store.dispatch(enableReminder());
    await jest.advanceTimersByTimeAsync(0);
    storage.failWrites = true;
    finishScheduling();
    expect(await operation).toEqual({ saved: false });
    expect(listScheduledIds(notifier)).toEqual([]);
  });

  test('does not block saves while the notifier is slow', async () => {
    const { store, notifier } = await launchStore();
    delayNextCall(notifier, 'scheduleDaily');
    store.dispatch(enableReminder());
    await jest.advanceTimersByTimeAsync(0);
    expect(await store.dispatch(completeLesson('place-value'))).toEqual({
      saved: true,
    });
  });
});

test('disableReminder leaves the reminder on if canceling fails', async () => {
  const { store, notifier } = await launchWithReminder();
  jest.spyOn(notifier, 'cancel').mockRejectedValue(new Error('cancel failed'));
  expect(await store.dispatch(disableReminder())).toEqual({ saved: false });
  expect(getSettings(store).reminderOn).toBe(true);
});

describe('changeReminderTime', () => {
  test('schedules nothing while the reminder is off', async () => {
    const { store, notifier } = await launchStore();
    await store.dispatch(changeReminderTime('07:30'));
    expect(listScheduledIds(notifier)).toEqual([]);
  });

  test('keeps the earlier notification if writes fail', async () => {
    const { store, storage, notifier } = await launchWithReminder();
    storage.failWrites = true;
    await store.dispatch(changeReminderTime('07:30'));
    expect(notifier.scheduledNotifications).toMatchObject([
      { timeHHmm: '16:00' },
    ]);
  });
});

describe('reconcileReminder', () => {
  test('never prompts for permission', async () => {
    const { store, notifier } = await launchWithReminder();
    jest.spyOn(notifier, 'requestPermission');
    await store.dispatch(reconcileReminder());
    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    [
      'keeps the notification if nothing changed',
      'America/New_York',
      '2027-01-10T16:00',
      'notification-1',
    ],
    [
      'reschedules after a time-zone change',
      'Asia/Tokyo',
      '2027-01-10T16:00',
      'notification-2',
    ],
    [
      'reschedules after a daylight-saving change',
      'America/New_York',
      '2027-03-15T16:00',
      'notification-2',
    ],
  ])('%s', async (_title, timeZone, date, expectedId) => {
    setTimeZone('America/New_York');
    const { store, clock, notifier } = await launchWithReminder();
    setTimeZone(timeZone);
    clock.setCurrentDate(date);
    await store.dispatch(reconcileReminder());
    expect(listScheduledIds(notifier)).toEqual([expectedId]);
  });

  test('finishes an operation that a restart interrupted', async () => {
    const app = await launchWithReminder();
    delayNextCall(app.notifier, 'scheduleDaily');
    app.store.dispatch(changeReminderTime('07:30'));
    await jest.advanceTimersByTimeAsync(0);
    const { store, notifier } = await launchStore(app);
    await store.dispatch(reconcileReminder());
    expect(notifier.scheduledNotifications).toMatchObject([
      { timeHHmm: '07:30' },
    ]);
  });
});

describe('concurrent operations with failing writes', () => {
  const operationLists = fc.array(
    fc.constantFrom(enableReminder, disableReminder, reconcileReminder, () =>
      changeReminderTime('07:30'),
    ),
  );
  const failureLists = fc.array(fc.boolean(), { maxLength: 20 });

  async function runOperations(operations, writeFailures) {
    const app = await launchStore();
    const remainingFailures = [...writeFailures];
    const setMany = app.storage.setMany.bind(app.storage);
    const setManySpy = jest
      .spyOn(app.storage, 'setMany')
      .mockImplementation(entries =>
        remainingFailures.shift()
          ? Promise.reject(new Error('setMany failed'))
          : setMany(entries),
      );
    await Promise.all(
      operations.map(createThunk => app.store.dispatch(createThunk())),
    );
    setManySpy.mockRestore();
    return app;
  }

  function listStoredIds(store) {
    const { reminderOn, notificationId } = getSettings(store);
    return reminderOn ? [notificationId] : [];
  }

  test('leave no notification that the settings lack', () =>
    fc.assert(
      fc.asyncProperty(
        operationLists,
        failureLists,
        async (operations, writeFailures) => {
          const { store, notifier } = await runOperations(
            operations,
            writeFailures,
          );
          expect(listStoredIds(store)).toEqual(
            expect.arrayContaining(listScheduledIds(notifier)),
          );
        },
      ),
    ));

  test('match the settings after reconciliation', () =>
    fc.assert(
      fc.asyncProperty(
        operationLists,
        failureLists,
        async (operations, writeFailures) => {
          const { store, notifier } = await runOperations(
            operations,
            writeFailures,
          );
          await store.dispatch(reconcileReminder());
          expect(listScheduledIds(notifier)).toEqual(listStoredIds(store));
        },
      ),
    ));
});
