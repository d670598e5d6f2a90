import { RESET_MARKER_KEY } from '../../src/storage/keys';
import { completeLesson } from '../../src/store/practiceThunks';
import { enableReminder } from '../../src/store/reminderThunks';
import { resetRecords } from '../../src/store/resetThunks';
import { selectSettings } from '../../src/store/settingsSelectors';
import { updateSettings } from '../../src/store/settingsThunks';
import { delayNextCall } from '../support/delayNextCall';
import { buildHistory } from '../support/records';
import { createStorage, launchStore, listRecords } from '../support/testStore';

describe('resetRecords', () => {
  async function launchWithHistory() {
    const storage = createStorage(buildHistory({ attemptCount: 250 }));
    await storage.setMany({
      'backup:decks#1': '{',
      'quarantine:badges': 'true',
    });
    const app = await launchStore({ storage });
    const notificationId = await app.notifier.scheduleDaily(
      '16:00',
      'Reminder',
    );
    await app.store.dispatch(
      updateSettings({ reminderOn: true, notificationId }),
    );
    return { ...app, notificationId };
  }

  function interruptNextRemoval(storage) {
    jest.spyOn(storage, 'removeMany').mockImplementationOnce(async keys => {
      await storage.removeMany(keys.slice(0, 2));
      throw new Error('removeMany was interrupted');
    });
  }

  test('removes every key, including segments and backups', async () => {
    const { store, storage } = await launchWithHistory();
    await store.dispatch(resetRecords());
    expect(storage.getEntries()).toEqual({});
  });

  test('returns to the state of a fresh install', async () => {
    const { store } = await launchWithHistory();
    await store.dispatch(resetRecords());
    expect(store.getState()).toEqual((await launchStore()).store.getState());
  });

  test('cancels the reminder', async () => {
    const { store, notifier, notificationId } = await launchWithHistory();
    jest.spyOn(notifier, 'cancel');
    await store.dispatch(resetRecords());
    expect(notifier.cancel).toHaveBeenCalledWith(notificationId);
  });

  test('deletes nothing if the reminder cannot be canceled', async () => {
    const { store, storage, notifier } = await launchWithHistory();
    const expectedEntries = storage.getEntries();
    jest
      .spyOn(notifier, 'cancel')
      .mockRejectedValue(new Error('cancel failed'));
    expect(await store.dispatch(resetRecords())).toEqual({ saved: false });
    expect(storage.getEntries()).toEqual(expectedEntries);
  });

  test('does not block saves while the notifier is slow', async () => {
    const { store, notifier } = await launchWithHistory();
    jest.spyOn(notifier, 'cancel').mockReturnValue(new Promise(() => {}));
    store.dispatch(resetRecords());
    expect(await store.dispatch(completeLesson('place-value'))).toEqual({
      saved: true,
    });
  });

  test('keeps the records if it cannot start', async () => {
    const { store, storage } = await launchWithHistory();
    const expectedState = store.getState();
    storage.failWrites = true;
    expect(await store.dispatch(resetRecords())).toEqual({ saved: false });
    expect(store.getState()).toBe(expectedState);
  });

  test('finishes at the next launch if it is interrupted', async () => {
    const app = await launchWithHistory();
    interruptNextRemoval(app.storage);
    await app.store.dispatch(resetRecords());
    await launchStore(app);
    expect(app.storage.getEntries()).toEqual({});
  });

  test('refuses saves while it is unfinished', async () => {
    const { store, storage } = await launchWithHistory();
    interruptNextRemoval(storage);
    await store.dispatch(resetRecords());
    expect(await store.dispatch(completeLesson('place-value'))).toEqual({
      saved: false,
    });
  });

  test('cancels a reminder that was still being scheduled', async () => {
    const { store, storage, notifier } = await launchStore();
    const finishScheduling = delayNextCall(notifier, 'scheduleDaily');
    store.dispatch(enableReminder());
    const reset = store.dispatch(resetRecords());
    await jest.advanceTimersByTimeAsync(1000);
    finishScheduling();
    await reset;
    expect(notifier.scheduledNotifications).toEqual([]);
    expect(storage.getEntries()).toEqual({});
  });

  test('leaves the reminder off if deletion fails after canceling it', async () => {
    const { store, storage } = await launchWithHistory();
    const setMany = storage.setMany.bind(storage);
    jest
      .spyOn(storage, 'setMany')
      .mockImplementation(entries =>
        RESET_MARKER_KEY in entries
          ? Promise.reject(new Error('setMany failed'))
          : setMany(entries),
      );
    await store.dispatch(resetRecords());
    expect(selectSettings(store.getState())).toMatchObject({
      onboarded: true,
      reminderOn: false,
    });
  });

  test('fails if the notifier exceeds the timeout', async () => {
    const { store, notifier } = await launchWithHistory();
    delayNextCall(notifier, 'cancel');
    const reset = store.dispatch(resetRecords());
    await jest.advanceTimersByTimeAsync(10000);
    expect(await reset).toEqual({ saved: false });
  });

  test('deletes nothing if the notifier responds after the timeout', async () => {
    const { store, notifier } = await launchWithHistory();
    const finishCanceling = delayNextCall(notifier, 'cancel');
    store.dispatch(resetRecords());
    await jest.advanceTimersByTimeAsync(10000);
    finishCanceling();
    await jest.advanceTimersByTimeAsync(1000);
    expect(listRecords(store, 'attempts')).toHaveLength(250);
  });
});
