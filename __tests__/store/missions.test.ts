import { FakeClock } from '../../dev/FakeClock';
import {
  selectCompletedDates,
  selectMission,
  selectStreak,
} from '../../src/store/missionSelectors';
import { openMission, submitAnswer } from '../../src/store/practiceThunks';
import { selectToday } from '../../src/store/sessionSelectors';
import { refreshToday } from '../../src/store/sessionThunks';
import {
  buildDailyBadge,
  buildDoneMission,
  buildHistory,
  listDates,
} from '../support/records';
import {
  answerMission,
  answerProblem,
  buildAnswerInput,
  createStorage,
  launchStore,
  listRecords,
} from '../support/testStore';
import { setTimeZone } from '../support/timeZone';

/** Answers four problems and returns the input that completes the mission. */
async function prepareLastAnswer(store) {
  const { mission } = await answerMission(store, [true, false, true, false]);
  return buildAnswerInput(mission.problemIds[4], { mode: 'mission', mission });
}

test('the same mission opens after a restart', async () => {
  const app = await launchStore();
  const { mission } = await answerMission(app.store, [true, false]);
  const { store } = await launchStore(app);
  const { value } = await store.dispatch(openMission());
  expect(value).toMatchObject({
    problemIds: mission.problemIds,
    answeredCount: 2,
    correctCount: 1,
  });
});

test('the fifth answer completes the mission', async () => {
  const { store } = await launchStore();
  await store.dispatch(submitAnswer(await prepareLastAnswer(store)));
  expect(selectMission(store.getState(), 'amc8', '2027-01-09')).toMatchObject({
    status: 'done',
    correctCount: 3,
  });
});

test('a second answer to a mission problem is recorded as practice', async () => {
  const { store } = await launchStore();
  const { mission } = await answerMission(store, [false]);
  await answerProblem(store, mission.problemIds[0], {
    mode: 'mission',
    mission,
    isImmediateRetry: true,
  });
  expect(listRecords(store, 'attempts')).toMatchObject([
    { mode: 'mission' },
    { mode: 'practice' },
  ]);
  expect(listRecords(store, 'missions')).toMatchObject([
    { answeredCount: 1, correctCount: 0 },
  ]);
});

test('with a long history, completing a mission is one write of the last segments', async () => {
  const { store, storage } = await launchStore({
    storage: createStorage(buildHistory({ attemptCount: 5050, dayCount: 365 })),
  });
  const input = await prepareLastAnswer(store);
  const setMany = jest.spyOn(storage, 'setMany');
  await store.dispatch(submitAnswer(input));
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['attempts:50', 'missions:3', 'badges:3'],
  ]);
});

describe('badges', () => {
  test('the fifth day of a week that spans two months earns the weekly badge', async () => {
    const missions = listDates('2026-12-28', 4).map(date =>
      buildDoneMission(date),
    );
    const { store } = await launchStore({
      storage: createStorage({ missions }),
      clock: new FakeClock('2027-01-01T16:00'),
    });
    const { outcomes } = await answerMission(store);
    expect(outcomes[4].earnedBadgeIds).toEqual([
      'daily:2027-01-01',
      'weekly:2026-W53',
    ]);
  });

  test('a second mission on the same day earns no badge', async () => {
    const storage = createStorage({
      missions: [buildDoneMission('2027-01-09', 'moems')],
      badges: [buildDailyBadge('2027-01-09')],
    });
    const { store } = await launchStore({ storage });
    await answerMission(store);
    expect(listRecords(store, 'badges')).toHaveLength(1);
  });

  test('both taps of a double tap report the earned badge', async () => {
    const { store } = await launchStore();
    const input = await prepareLastAnswer(store);
    const results = await Promise.all([
      store.dispatch(submitAnswer(input)),
      store.dispatch(submitAnswer(input)),
    ]);
    expect(results.map(({ value }) => value.earnedBadgeIds)).toEqual([
      ['daily:2027-01-09'],
      ['daily:2027-01-09'],
    ]);
  });
});

describe('after midnight', () => {
  test('refreshToday moves the store to the new date', async () => {
    const { store, clock } = await launchStore();
    clock.setCurrentDate('2027-01-10T00:00');
    store.dispatch(refreshToday());
    expect(selectToday(store.getState())).toBe('2027-01-10');
  });

  test('a new mission opens even before refreshToday', async () => {
    const { store, clock } = await launchStore();
    await answerMission(store, [true]);
    clock.setCurrentDate('2027-01-10T07:00');
    const { value } = await store.dispatch(openMission());
    expect(value).toMatchObject({ date: '2027-01-10', answeredCount: 0 });
  });

  test('the mission on screen counts for its own date', async () => {
    const { store, clock } = await launchStore();
    const input = await prepareLastAnswer(store);
    clock.setCurrentDate('2027-01-10T00:01');
    const { value } = await store.dispatch(submitAnswer(input));
    expect(selectCompletedDates(store.getState())).toEqual(['2027-01-09']);
    expect(value.earnedBadgeIds).toEqual(['daily:2027-01-09']);
  });
});

test('a time-zone change to the previous date keeps the streak', async () => {
  setTimeZone('Asia/Tokyo');
  const missions = listDates('2027-01-08', 3).map(date =>
    buildDoneMission(date),
  );
  const { store } = await launchStore({
    storage: createStorage({ missions }),
    clock: new FakeClock('2027-01-10T09:00'),
  });
  setTimeZone('Pacific/Honolulu');
  store.dispatch(refreshToday());
  expect(selectToday(store.getState())).toBe('2027-01-09');
  expect(selectStreak(store.getState())).toBe(3);
});

test('a time-zone change within the day keeps the mission', async () => {
  setTimeZone('America/New_York');
  const { store } = await launchStore();
  const expectedResult = await store.dispatch(openMission());
  setTimeZone('America/Los_Angeles');
  expect(await store.dispatch(openMission())).toEqual(expectedResult);
});

test('an answer that completes no mission keeps the identity of the completed dates', async () => {
  const { store } = await launchStore({
    storage: createStorage(buildHistory()),
  });
  const expectedDates = selectCompletedDates(store.getState());
  await answerMission(store, [true]);
  expect(selectCompletedDates(store.getState())).toBe(expectedDates);
});
