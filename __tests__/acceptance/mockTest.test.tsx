import { screen } from '@testing-library/react-native';
import { getProblem } from '../../src/catalog/problems';
import {
  getChoice,
  getCountdownSeconds,
  openQuestion,
  readSubmittedTests,
  readUnfinishedTest,
  renderRunner,
  resumeMockTest,
  submitTest,
} from '../support/mockTestActions';
import { enterAnswer } from '../support/practiceActions';
import {
  advanceTime,
  renderHome,
  restartApp,
  tapControl,
} from '../support/renderApp';

test('acceptance check 7: a killed test resumes at question 12 with its answers and about 60:00 left', async () => {
  const adapters = await renderRunner('kangaroo-3', {
    answeredCount: 11,
    remainingSeconds: 3602,
  });
  await openQuestion(12);
  await enterAnswer('C');
  expect(getCountdownSeconds()).toBe(3600);

  await restartApp(adapters);
  await resumeMockTest();

  expect(screen.getByText('Question 12 of 30')).toBeOnTheScreen();
  expect(getChoice('C')).toBeChecked();
  expect(screen.getByLabelText(/12 of 30 answered$/)).toBeOnTheScreen();
  expect(Math.abs(getCountdownSeconds() - 3600)).toBeLessThanOrEqual(5);
});

test('acceptance check 8: questions 1, 11 and 21 of a Kangaroo test score 12 of 120', async () => {
  const { storage } = await renderHome('kangaroo-3');
  await tapControl(/^Mock test/);
  await tapControl('Start test');
  const { problemIds } = await readUnfinishedTest(storage);

  for (const position of [1, 11, 21]) {
    await openQuestion(position);
    await enterAnswer(getProblem(problemIds[position - 1]).answer);
  }
  await submitTest();

  expect(await readSubmittedTests(storage)).toMatchObject([
    { score: 12, maxScore: 120 },
  ]);
  expect(
    screen.getByRole('heading', { name: 'Score: 12 of 120' }),
  ).toBeOnTheScreen();
});

test('acceptance check 9: an AMC 8 test with 2 seconds left submits itself, shows its Result and enters History', async () => {
  await renderRunner('amc8-1-5', { remainingSeconds: 2 });

  await advanceTime(2000);

  expect(
    screen.getByRole('heading', { name: 'Score: 0 of 25' }),
  ).toBeOnTheScreen();
  await tapControl('Close');
  await tapControl(/^Mock test/);
  await tapControl('Mock history');
  expect(
    screen.getByRole('button', { name: /AMC 8.*40:00/ }),
  ).toBeOnTheScreen();
});
