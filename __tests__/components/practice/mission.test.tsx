import { screen } from '@testing-library/react-native';
import { listTrackProblems } from '../../../src/catalog/problems';
import {
  answerMissionProblems,
  checkAnswer,
} from '../../support/practiceActions';
import { buildDoneMission } from '../../support/records';
import {
  advanceTime,
  createTimerClock,
  readStoredRecords,
  renderHome,
  restartApp,
  tapControl,
} from '../../support/renderApp';

test('a mission continues at its next problem after a restart', async () => {
  const adapters = await renderHome('amc8-1-5');
  await tapControl('Start mission');
  await answerMissionProblems(adapters.storage, [true, false]);

  await restartApp(adapters);
  await tapControl('Continue mission');

  expect(screen.getByLabelText('Problem 3 of 5')).toBeOnTheScreen();
});

test('a mission on screen at midnight counts for its own date', async () => {
  const { storage } = await renderHome(
    'amc8-1-5',
    {},
    { clock: createTimerClock('2027-01-09T23:59') },
  );
  await tapControl('Start mission');

  await advanceTime(120000);
  await answerMissionProblems(storage, [true, true, true, true, true]);

  expect(await readStoredRecords(storage, 'missions')).toMatchObject([
    { date: '2027-01-09', status: 'done' },
  ]);
});

test('a mission that could not be saved opens on Retry', async () => {
  const { storage } = await renderHome('amc8-1-5');
  storage.failWrites = true;
  await tapControl('Start mission');
  storage.failWrites = false;

  await tapControl('Retry');

  expect(screen.getByLabelText('Problem 1 of 5')).toBeOnTheScreen();
});

test('answering the last problem of a deck suggests the next track', async () => {
  const order = listTrackProblems('amc8-1-5').map(({ id }) => id);
  await renderHome('amc8-1-5', {
    missions: [buildDoneMission('2027-01-09')],
    decks: [{ trackId: 'amc8-1-5', order, cursor: order.length - 1, cycle: 1 }],
  });
  await tapControl('Keep practicing');

  await checkAnswer('A');

  expect(screen.getByText(/Ready for AMC 8 Problems 6–10\?/)).toBeOnTheScreen();
});
