import { getProblemSummary } from '../../src/catalog/problems';
import { selectMission } from '../../src/store/missionSelectors';
import { selectSettings } from '../../src/store/settingsSelectors';
import { chooseTrack, updateSettings } from '../../src/store/settingsThunks';
import { answerMission, launchStore } from '../support/testStore';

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
