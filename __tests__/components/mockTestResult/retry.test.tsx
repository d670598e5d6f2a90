import { screen } from '@testing-library/react-native';
import {
  BLANK,
  buildMockTest,
  getTestProblem,
  INCORRECT,
  renderResult,
} from '../../support/mockTestResultActions';
import { checkAnswer, getMistakenAnswer } from '../../support/practiceActions';
import {
  readStoredRecords,
  restartApp,
  tapControl,
} from '../../support/renderApp';

const mockTest = buildMockTest({ 4: INCORRECT, 25: BLANK });
const missedProblem = getTestProblem(mockTest, 4);
const blankProblem = getTestProblem(mockTest, 25);

async function renderRetry() {
  const adapters = await renderResult(mockTest);
  await tapControl('Go through my 2 misses');
  return adapters;
}

async function retryMisses(firstAnswer) {
  await checkAnswer(firstAnswer);
  await tapControl('Next problem');
  await checkAnswer(blankProblem.answer);
  await tapControl('Finish');
  await tapControl('Back to my result');
}

test('a correct retry clears the problem from Review', async () => {
  const { storage } = await renderRetry();

  await checkAnswer(missedProblem.answer);

  expect(await readStoredRecords(storage, 'missedItems')).toMatchObject([
    { problemId: missedProblem.id, cleared: true },
  ]);
});

test('fixing every miss leaves the score unchanged', async () => {
  await renderRetry();

  await retryMisses(missedProblem.answer);

  expect(screen.getByText('Every miss is fixed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score: 23 of 25')).toBeOnTheScreen();
});

test('a miss that was retried incorrectly is offered again', async () => {
  await renderRetry();

  await retryMisses(getMistakenAnswer(missedProblem));

  expect(screen.getByText('Retry my last miss')).toBeOnTheScreen();
});

test('a weak concept is marked once its misses are fixed', async () => {
  await renderRetry();
  await checkAnswer(missedProblem.answer);

  await tapControl('Close');

  expect(
    screen.getByLabelText(/Question 4, 1 point, Fixed since the test$/),
  ).toBeOnTheScreen();
});

test('a repeated mistake is pointed out', async () => {
  await renderRetry();

  await checkAnswer(getMistakenAnswer(missedProblem));

  expect(screen.getByText('You gave the same answer then.')).toBeOnTheScreen();
});

test('progress is kept across a restart', async () => {
  const adapters = await renderRetry();
  await checkAnswer(missedProblem.answer);

  await restartApp(adapters);
  await tapControl(/^Mock test/);
  await tapControl(/^Last score/);

  expect(screen.getByText('Continue: 1 miss left')).toBeOnTheScreen();
});

test('a miss solved in Review counts as fixed', async () => {
  await restartApp(await renderResult(mockTest));
  await tapControl(/^Review, /);
  await tapControl('Retry 1 problem');
  await checkAnswer(missedProblem.answer);
  await tapControl('Finish');
  await tapControl('Back');

  await tapControl(/^Mock test/);
  await tapControl('Mock history');

  expect(screen.getByText(/1 to fix$/)).toBeOnTheScreen();
});
