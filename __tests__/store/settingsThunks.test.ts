import { getProblemSummary } from '../../src/catalog/problems';
import { selectMission } from '../../src/store/missionSelectors';
import { completeLesson } from '../../src/store/practiceThunks';
import { selectSettings } from '../../src/store/settingsSelectors';
import {
  chooseTrack,
  resetRecords,
  updateSettings,
} from '../../src/store/settingsThunks';
import { buildHistory } from '../support/records';
import {
  answerMission,
  createStorage,
  launchStore,
} from '../support/testStore';

describe('chooseTrack', () => {
  function getMission(store) {
    return selectMission(store.getState(), 'amc8', '2027-01-09');
  }

  test('completes onboarding', async () => {
    const { store } = await launchStore();
    await store.dispatch(chooseTrack('moems-e'));
    expect(selectSettings(store.getState())).toMatchObject({
      activeTrackId: 'moems-e',
      onboarded: true,
    });
  });

  test('keeps the mission when switching competition and back', async () => {
    const { store } = await launchStore();
    await answerMission(store, [true, true, false, true]);
    const expectedMission = getMission(store);
    await store.dispatch(chooseTrack('kangaroo-3'));
    await store.dispatch(chooseTrack('amc8-1-5'));
    expect(getMission(store)).toEqual(expectedMission);
  });

  test('redraws the unanswered problems within a competition', async () => {
    const { store } = await launchStore();
    await answerMission(store, [true, false]);
    await store.dispatch(chooseTrack('amc8-6-10'));
    const trackIds = getMission(store).problemIds.map(
      id => getProblemSummary(id).trackId,
    );
    expect(trackIds).toEqual([
      'amc8-1-5',
      'amc8-1-5',
      'amc8-6-10',
      'amc8-6-10',
      'amc8-6-10',
    ]);
  });
});

test('updateSettings rejects a value that could not be loaded again', async () => {
  const { store } = await launchStore();
  await expect(
    store.dispatch(updateSettings({ reminderTime: '25:00' })),
  ).rejects.toThrow('reminderTime');
});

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
});
