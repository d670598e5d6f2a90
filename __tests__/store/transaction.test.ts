import { selectSettings } from '../../src/store/settingsSelectors';
import { updateSettings } from '../../src/store/settingsThunks';
import { runTransaction } from '../../src/store/transaction';
import { launchStore } from '../support/testStore';

test('records are unchanged while the write is pending', async () => {
  const { store, storage } = await launchStore();
  jest.spyOn(storage, 'setMany').mockReturnValue(new Promise(() => {}));
  store.dispatch(updateSettings({ hapticsOn: false }));
  await jest.runAllTimersAsync();
  expect(storage.setMany).toHaveBeenCalled();
  expect(selectSettings(store.getState()).hapticsOn).toBe(true);
});

test('a failed write is reported', async () => {
  const { store, storage } = await launchStore();
  storage.failWrites = true;
  expect(await store.dispatch(updateSettings({ hapticsOn: false }))).toEqual({
    saved: false,
  });
});

test('a failed write leaves the records unchanged', async () => {
  const { store, storage } = await launchStore();
  const { records } = store.getState();
  storage.failWrites = true;
  await store.dispatch(updateSettings({ hapticsOn: false }));
  expect(store.getState().records).toBe(records);
});

test('concurrent transactions each build on the previous one', async () => {
  const app = await launchStore();
  await Promise.all([
    app.store.dispatch(updateSettings({ hapticsOn: false })),
    app.store.dispatch(updateSettings({ reminderTime: '07:15' })),
  ]);
  const { store } = await launchStore(app);
  expect(selectSettings(store.getState())).toMatchObject({
    hapticsOn: false,
    reminderTime: '07:15',
  });
});

test('a transaction that throws does not block the next', async () => {
  const { store } = await launchStore();
  const results = await Promise.allSettled([
    store.dispatch(
      runTransaction(() => {
        throw new Error('buildTransaction failed');
      }),
    ),
    store.dispatch(updateSettings({ hapticsOn: false })),
  ]);
  expect(results).toMatchObject([
    { status: 'rejected' },
    { value: { saved: true } },
  ]);
});

test('a value over 1 MB is never written', async () => {
  const { store, storage } = await launchStore();
  await store.dispatch(
    updateSettings({ notificationId: 'x'.repeat(1_000_000) }),
  );
  expect(storage.getEntries()).toEqual({});
});
