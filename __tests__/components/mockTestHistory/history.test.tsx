import { screen } from '@testing-library/react-native';
import { buildMockTestHistory } from '../../../dev/sampleData/mockTestHistory';
import {
  BLANK,
  buildMockTest,
  INCORRECT,
  renderHistory,
} from '../../support/mockTestResultActions';
import { tapControl } from '../../support/renderApp';

const ROW_LABEL = /^\w{3}, \w{3} \d+, /;

const mockTests = [
  buildMockTest(
    { 1: INCORRECT, 2: INCORRECT, 3: BLANK },
    { date: '2026-12-19' },
  ),
  buildMockTest(
    { 2: INCORRECT, 5: BLANK },
    { date: '2027-01-02', trackId: 'moems-e' },
  ),
  buildMockTest({ 1: INCORRECT }),
];

test('an empty history leads to a test', async () => {
  await renderHistory();

  await tapControl('Take a mock test');

  expect(screen.getByText('Start test')).toBeOnTheScreen();
});

test('a history of one test leads to another', async () => {
  await renderHistory(mockTests[0]);

  await tapControl(/^Take another test/);

  expect(screen.getByText('Start test')).toBeOnTheScreen();
});

test('the history starts with the tests of the active track', async () => {
  await renderHistory(...mockTests);

  expect(screen.getAllByLabelText(ROW_LABEL)).toHaveLength(2);
});

test('a row has the date, track, duration, misses to fix and score', async () => {
  await renderHistory(...mockTests);

  await tapControl('MOEMS Division E', 'radio');

  expect(
    screen.getByLabelText(
      'Sat, Jan 2, MOEMS Division E · 24:00 · 2 to fix, 3 of 5',
    ),
  ).toBeOnTheScreen();
});

test('each month has a heading', async () => {
  await renderHistory(...mockTests);

  expect(screen.getAllByText(/^(January 2027|December 2026)$/)).toHaveLength(2);
});

test('the graph states the change since its first point', async () => {
  await renderHistory(...mockTests);

  expect(screen.getByText('Up 2 since Dec 19')).toBeOnTheScreen();
});

test('a point of the graph opens its result', async () => {
  await renderHistory(...mockTests);

  await tapControl('AMC 8, Dec 19, 22 of 25');

  expect(screen.getByLabelText('Score: 22 of 25')).toBeOnTheScreen();
});

test('the best score opens its result', async () => {
  await renderHistory(...mockTests);

  await tapControl(/^Best: /);

  expect(screen.getByLabelText('Score: 24 of 25')).toBeOnTheScreen();
});

test('a graph of mixed formats plots percent and claims no change', async () => {
  await renderHistory(...mockTests);

  await tapControl('All', 'radio');

  expect(screen.getByText('Percent of possible points')).toBeOnTheScreen();
  expect(screen.queryByText(/ since /)).toBeNull();
});

test('mixed formats each have their own best score', async () => {
  await renderHistory(...mockTests);

  await tapControl('All', 'radio');

  expect(screen.getByText('Best: 24 of 25')).toBeOnTheScreen();
  expect(screen.getByText('Best: 3 of 5')).toBeOnTheScreen();
});

test('the skills view of mixed formats follows only the latest one', async () => {
  await renderHistory(...mockTests);
  await tapControl('All', 'radio');

  await tapControl('Skills', 'tab');

  expect(screen.getByText('AMC 8 · Last 2 tests')).toBeOnTheScreen();
});

test('the skills view names what keeps costing points', async () => {
  const responses = { 1: BLANK, 2: BLANK, 3: BLANK, 4: BLANK, 5: INCORRECT };
  await renderHistory(
    ...['2027-01-02', '2027-01-03', '2027-01-04'].map(date =>
      buildMockTest(responses, { date, trackId: 'moems-e' }),
    ),
  );

  await tapControl('Skills', 'tab');

  expect(screen.getByText('Keeps costing points')).toBeOnTheScreen();
});

describe('with 500 tests', () => {
  const longHistory = buildMockTestHistory(new Date('2027-01-09T16:00'), {
    trackIds: ['moems-e'],
    testCount: 500,
  });

  test('only the first rows are rendered', async () => {
    await renderHistory(...longHistory);

    expect(screen.getAllByLabelText(ROW_LABEL).length).toBeLessThan(20);
  });

  test('the graph pages to earlier tests', async () => {
    await renderHistory(...longHistory);

    await tapControl('Earlier tests');

    expect(screen.getByText(/^4\d\d–4\d\d of 500 tests$/)).toBeOnTheScreen();
  });
});
