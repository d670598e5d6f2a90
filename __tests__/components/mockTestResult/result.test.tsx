import { screen } from '@testing-library/react-native';
import { getConceptSummary } from '../../../src/catalog/concepts';
import {
  BLANK,
  buildMockTest,
  getTestProblem,
  INCORRECT,
  renderHistory,
  renderResult,
} from '../../support/mockTestResultActions';
import { tapControl } from '../../support/renderApp';

const EARLIER = { date: '2027-01-02' };

function buildUniformTest(response) {
  return buildMockTest(
    Object.fromEntries([1, 2, 3, 4, 5].map(position => [position, response])),
    { trackId: 'moems-e' },
  );
}

test('accuracy is correct out of answered', async () => {
  await renderResult(
    buildMockTest({ 2: INCORRECT, 5: BLANK }, { trackId: 'moems-e' }),
  );

  expect(screen.getByLabelText('75% of 4 answered')).toBeOnTheScreen();
});

test('a test in another AMC 8 band is compared, and one in another contest is not', async () => {
  await renderResult(
    buildMockTest(
      { 1: INCORRECT, 2: INCORRECT, 3: BLANK },
      { ...EARLIER, trackId: 'amc8-16-25' },
    ),
    buildMockTest({}, { date: '2027-01-03', trackId: 'math-league-6-8' }),
    buildMockTest({ 1: INCORRECT }),
  );

  expect(screen.getByText('New best · up 2')).toBeOnTheScreen();
});

test('a past result is not compared with later tests', async () => {
  await renderHistory(
    buildMockTest({ 1: INCORRECT }, EARLIER),
    buildMockTest({}),
  );

  await tapControl(/^Sat, Jan 2, /);

  expect(screen.getByText('Your first score')).toBeOnTheScreen();
});

test('a previous score that is also the best is compared once', async () => {
  await renderResult(
    buildMockTest({ 1: INCORRECT }, EARLIER),
    buildMockTest({}),
  );

  expect(screen.getAllByText('24 of 25 · Jan 2')).toHaveLength(1);
});

test('a best score above the previous one is compared too', async () => {
  await renderResult(
    buildMockTest({}, EARLIER),
    buildMockTest({ 1: INCORRECT }, { date: '2027-01-03' }),
    buildMockTest({}),
  );

  expect(
    screen.getByLabelText(/^From your earlier best, 25 of 25/),
  ).toBeOnTheScreen();
});

test('leaving Overview keeps the tabs mounted for screen reader focus', async () => {
  await renderResult(buildUniformTest(INCORRECT));
  const paceTab = screen.getByRole('tab', { name: 'Pace' });

  await tapControl('Pace', 'tab');

  expect(paceTab).toBeSelected();
});

test('the result says how many questions had been seen before', async () => {
  await renderResult(buildMockTest({}, EARLIER), buildMockTest({}));

  expect(
    screen.getByText('You had seen 25 of these 25 questions before.'),
  ).toBeOnTheScreen();
});

test('the weak concepts state all lost points if they account for fewer', async () => {
  await renderResult(
    buildMockTest({ 4: INCORRECT, 25: { ...BLANK, timeRatio: 0 } }),
  );

  expect(screen.getByText('Out of 2 points missed')).toBeOnTheScreen();
});

test('a concept that also cost points earlier is marked', async () => {
  await renderResult(
    buildMockTest({ 4: INCORRECT }, EARLIER),
    buildMockTest({ 4: INCORRECT }),
  );

  expect(
    screen.getByLabelText(
      /Question 4, 1 point, Also cost points in earlier tests$/,
    ),
  ).toBeOnTheScreen();
});

test('a weak concept links to its prerequisites', async () => {
  const { questionResults } = buildMockTest({}).mockAttempt;
  const position =
    1 +
    questionResults.findIndex(
      ({ conceptId }) =>
        getConceptSummary(conceptId).prerequisiteIds.length > 0,
    );
  const mockTest = buildMockTest({ [position]: INCORRECT });
  const [prerequisiteId] = getConceptSummary(
    getTestProblem(mockTest, position).concept,
  ).prerequisiteIds;
  await renderResult(mockTest);

  await tapControl(/, 1 point$/);

  expect(
    screen.getByLabelText(getConceptSummary(prerequisiteId).title),
  ).toBeOnTheScreen();
});

test('a weak concept opens its lesson at the missed problem', async () => {
  await renderResult(buildMockTest({ 4: INCORRECT }));

  await tapControl(/Question 4, 1 point$/);
  await tapControl('Lesson');

  expect(screen.getByText('In your problem')).toBeOnTheScreen();
});

test('a weak concept starts its practice', async () => {
  await renderResult(buildMockTest({ 4: INCORRECT }));

  await tapControl(/Question 4, 1 point$/);
  await tapControl('Practice 5');

  expect(screen.getByLabelText(/^Problem 1 of/)).toBeOnTheScreen();
});

test.each([
  ['Every single one!', { outcome: 'correct' }],
  ['A tough one', INCORRECT],
  ['Nothing to measure yet', BLANK],
  ['time ran out', { outcome: 'correct', timeRatio: 1.5 }],
])(
  'the result says "%s" if every response is %j',
  async (expectedText, response) => {
    await renderResult(buildUniformTest(response));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('the pace chart gives screen readers each time and target', async () => {
  await renderResult(buildUniformTest({ ...INCORRECT, timeRatio: 0.5 }));

  await tapControl('Pace', 'tab');

  expect(
    screen.getByLabelText('Question 1, Missed, 1:30, target 3:00'),
  ).toBeOnTheScreen();
});

test.each([
  ['amc8-1-5', 1],
  ['moems-e', 0],
])('a blank in %s gives %i tips to guess', async (trackId, expectedCount) => {
  await renderResult(buildMockTest({ 5: BLANK }, { trackId }));

  await tapControl('Pace', 'tab');

  expect(screen.queryAllByText(/^You left 1 blank.*best guess/)).toHaveLength(
    expectedCount,
  );
});
