import { screen } from '@testing-library/react-native';
import { getProblem, listTrackProblems } from '../../src/catalog/problems';
import { getConceptSummary } from '../../src/catalog/concepts';
import {
  answerMissionProblems,
  checkAnswer,
  findProblem,
  getMistakenAnswer,
  renderMission,
  switchTrack,
} from '../support/practiceActions';
import {
  readStoredRecords,
  renderApp,
  renderHome,
  tapControl,
} from '../support/renderApp';
import { getByRichText } from '../support/richTextQueries';

test('acceptance check 1: a fresh install reaches Home with 0/5 and a streak of 0', async () => {
  await renderApp();

  await tapControl('Choose my contest');
  await tapControl(/^MOEMS/);
  await tapControl(/^Division E/, 'radio');
  await tapControl('Practice Division E');

  expect(screen.getByText('0/5')).toBeOnTheScreen();
  expect(screen.getByLabelText('0-day streak')).toBeOnTheScreen();
});

test('acceptance check 2: finishing a mission gives its score, a streak and the daily badge', async () => {
  const { storage } = await renderHome('amc8-1-5');
  await tapControl('Start mission');

  await answerMissionProblems(storage, [true, false, true, false, true]);

  expect(screen.getByLabelText('3/5 correct')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('New badge, Daily mission')).toBeOnTheScreen();
  expect(await readStoredRecords(storage, 'missions')).toMatchObject([
    { status: 'done' },
  ]);
});

describe('a hint followed by an incorrect answer', () => {
  const problem = findProblem('amc8-1-5');

  test('acceptance check 3: the hint, the solution and the concept chip appear', async () => {
    await renderMission(problem);

    await tapControl('Hint');
    await checkAnswer(getMistakenAnswer(problem));

    expect(getByRichText(problem.hint)).toBeOnTheScreen();
    expect(getByRichText(problem.solutionSteps[0])).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        `${getConceptSummary(problem.concept).title}, Learn the idea`,
      ),
    ).toBeOnTheScreen();
  });

  test('acceptance check 3: the attempt is stored with usedHint and added to Review', async () => {
    const { storage } = await renderMission(problem);

    await tapControl('Hint');
    await checkAnswer(getMistakenAnswer(problem));
    await tapControl('Close');

    expect(await readStoredRecords(storage, 'attempts')).toMatchObject([
      { problemId: problem.id, usedHint: true, correct: false },
    ]);
    expect(screen.getByLabelText('Review, 1 to retry')).toBeOnTheScreen();
  });
});

describe('a MOEMS problem whose answer is 3/4', () => {
  const findThreeQuartersProblem = () =>
    findProblem('moems-e', ({ answer }) => answer === '3/4');

  test.each(['6/8', '0.75'])(
    'acceptance check 4: %s is correct',
    async input => {
      await renderMission(findThreeQuartersProblem());

      await checkAnswer(input);

      expect(screen.getByText('Correct!')).toBeOnTheScreen();
    },
  );

  test('acceptance check 4: letters cannot be typed', async () => {
    await renderMission(findThreeQuartersProblem());

    expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^[a-z]$/i })).toEqual([]);
    expect(screen.root.findAllByType('TextInput')).toEqual([]);
  });
});

test('acceptance check 5: the ten problems left in a deck all differ, and the next one starts cycle 2', async () => {
  const order = listTrackProblems('amc8-1-5').map(({ id }) => id);
  const { storage } = await renderHome('amc8-1-5', {
    decks: [
      { trackId: 'amc8-1-5', order, cursor: order.length - 10, cycle: 1 },
    ],
  });
  await tapControl('Start mission');
  await answerMissionProblems(storage, [true, true, true, true, true]);
  await tapControl('Keep practicing');

  for (let servedCount = 5; servedCount < 11; servedCount += 1) {
    const [deck] = await readStoredRecords(storage, 'decks');
    await checkAnswer(getProblem(deck.order[deck.cursor]).answer);
    await tapControl('Next problem');
  }

  const servedIds = (await readStoredRecords(storage, 'attempts')).map(
    ({ problemId }) => problemId,
  );
  expect(new Set(servedIds.slice(0, 10))).toEqual(new Set(order.slice(-10)));
  expect(servedIds[10]).not.toBe(servedIds[9]);
  expect(await readStoredRecords(storage, 'decks')).toMatchObject([
    { cycle: 2, cursor: 1 },
  ]);
});

test('acceptance check 6: switching track and back keeps the mission progress', async () => {
  const { storage } = await renderHome('amc8-1-5');
  await tapControl('Start mission');
  await answerMissionProblems(storage, [true, true, true, true]);
  await tapControl('Close');

  await switchTrack('Math Kangaroo', 'Level 3');
  expect(screen.getByText('0/5')).toBeOnTheScreen();
  await switchTrack('AMC 8', 'Problems 1–5');

  expect(screen.getByText('4/5')).toBeOnTheScreen();
});
