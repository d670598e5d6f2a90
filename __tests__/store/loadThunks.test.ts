import {
  continueWithReadableRecords,
  loadRecords,
} from '../../src/store/loadThunks';
import { completeLesson } from '../../src/store/practiceThunks';
import { resetRecords } from '../../src/store/resetThunks';
import { selectLoadState } from '../../src/store/sessionSelectors';
import { selectSettings } from '../../src/store/settingsSelectors';
import { updateSettings } from '../../src/store/settingsThunks';
import { buildHistory } from '../support/records';
import { createStorage, launchStore, listRecords } from '../support/testStore';

const TRUNCATED_VALUE = '{"version":1,"rec';
const NEWER_VALUE = '{"version":2}';

async function launchWithFault({
  entries = {},
  unreadableKey,
  failReads = false,
}) {
  const storage = createStorage(buildHistory({ attemptCount: 250 }));
  await storage.setMany(entries);
  storage.failReads = failReads;
  if (unreadableKey) {
    storage.unreadableKeys.add(unreadableKey);
  }
  const originalEntries = storage.getEntries();
  return { ...(await launchStore({ storage })), originalEntries };
}

test('a fresh install is ready without a write', async () => {
  const { store, storage } = await launchStore();
  expect(selectLoadState(store.getState())).toEqual({ status: 'ready' });
  expect(storage.getEntries()).toEqual({});
});

describe.each([
  ['keys that cannot be listed', { failReads: true }, { status: 'failed' }],
  [
    'an unreadable key',
    { unreadableKey: 'settings' },
    { status: 'damaged', recordTypes: ['settings'] },
  ],
  [
    'an invalid value',
    { entries: { 'attempts:1': TRUNCATED_VALUE } },
    { status: 'damaged', recordTypes: ['attempts'] },
  ],
  [
    'a newer format',
    { entries: { badges: NEWER_VALUE, decks: TRUNCATED_VALUE } },
    { status: 'newerVersion' },
  ],
])('a launch with %s', (_name, fault, expectedState) => {
  test(`is ${expectedState.status}`, async () => {
    const { store } = await launchWithFault(fault);
    expect(selectLoadState(store.getState())).toEqual(expectedState);
  });

  test.each([
    ['a save', updateSettings({ hapticsOn: false })],
    ['a reset', resetRecords()],
  ])('refuses %s', async (_action, thunk) => {
    const { store, storage, originalEntries } = await launchWithFault(fault);
    expect(await store.dispatch(thunk)).toEqual({ saved: false });
    expect(storage.getEntries()).toEqual(originalEntries);
  });
});

test('Retry loads everything after a temporary failure', async () => {
  const { store, storage } = await launchWithFault({ failReads: true });
  storage.failReads = false;
  await store.dispatch(loadRecords());
  expect(listRecords(store, 'attempts')).toHaveLength(250);
});

describe('continuing after an invalid value', () => {
  const fault = { entries: { 'attempts:1': TRUNCATED_VALUE } };

  test('keeps the other segments, also after a restart', async () => {
    const app = await launchWithFault(fault);
    await app.store.dispatch(continueWithReadableRecords());
    const { store } = await launchStore(app);
    expect(listRecords(store, 'attempts')).toHaveLength(150);
  });

  test('backs the value up without replacing an earlier backup', async () => {
    const earlierBackup = { 'backup:attempts:1#1': 'earlier' };
    const { store, storage } = await launchWithFault({
      entries: { ...fault.entries, ...earlierBackup },
    });
    await store.dispatch(continueWithReadableRecords());
    expect(storage.getEntries()).toMatchObject({
      ...earlierBackup,
      'backup:attempts:1#2': TRUNCATED_VALUE,
    });
  });

  test('stays damaged if the backup cannot be written', async () => {
    const { store, storage } = await launchWithFault(fault);
    storage.failWrites = true;
    await store.dispatch(continueWithReadableRecords());
    expect(selectLoadState(store.getState()).status).toBe('damaged');
  });

  test('asks again if another record type has become unreadable', async () => {
    const { store, storage } = await launchWithFault(fault);
    storage.unreadableKeys.add('badges');
    await store.dispatch(continueWithReadableRecords());
    expect(selectLoadState(store.getState()).recordTypes).toEqual([
      'attempts',
      'badges',
    ]);
  });
});

describe('continuing after an unreadable key', () => {
  async function continueAndSave(unreadableKey, thunk) {
    const app = await launchWithFault({ unreadableKey });
    await app.store.dispatch(continueWithReadableRecords());
    await app.store.dispatch(thunk);
    return app;
  }

  test('never writes that key', async () => {
    const { storage, originalEntries } = await continueAndSave(
      'settings',
      updateSettings({ hapticsOn: false }),
    );
    expect(storage.getEntries().settings).toBe(originalEntries.settings);
  });

  test('loads later saves at the next launch without asking again', async () => {
    const app = await continueAndSave(
      'settings',
      updateSettings({ hapticsOn: false }),
    );
    const { store } = await launchStore(app);
    expect(selectSettings(store.getState()).hapticsOn).toBe(false);
  });

  test('restores its records once it is readable again', async () => {
    const app = await continueAndSave(
      'lessonCompletions',
      completeLesson('place-value'),
    );
    app.storage.unreadableKeys.clear();
    const { store } = await launchStore(app);
    expect(listRecords(store, 'lessonCompletions')).toMatchObject([
      { conceptId: 'money' },
      { conceptId: 'place-value' },
    ]);
  });

  test('prefers a later record to a restored one with the same id', async () => {
    const app = await continueAndSave(
      'settings',
      updateSettings({ hapticsOn: false }),
    );
    app.storage.unreadableKeys.clear();
    const { store } = await launchStore(app);
    expect(listRecords(store, 'settings')).toMatchObject([
      { hapticsOn: false },
    ]);
  });
});

test('continuing is refused for a newer format', async () => {
  const { store, storage, originalEntries } = await launchWithFault({
    entries: { badges: NEWER_VALUE },
  });
  expect(await store.dispatch(continueWithReadableRecords())).toEqual({
    saved: false,
  });
  expect(storage.getEntries()).toEqual(originalEntries);
});
