import { screen } from '@testing-library/react-native';
import {
  checkAnswer,
  enterAnswer,
  findProblem,
  renderMission,
} from '../../support/practiceActions';
import { readStoredRecords, tapControl } from '../../support/renderApp';

const problem = findProblem('moems-e');

test.each([
  ['4/0', 'A fraction can’t have 0 on the bottom.'],
  ['7/', 'That fraction needs a bottom number.'],
  ['-', 'That isn’t a number yet. Try one like 12, 0.5 or 3/4.'],
])('%s gets a message and no attempt', async (input, expectedMessage) => {
  const { storage } = await renderMission(problem);

  await checkAnswer(input);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readStoredRecords(storage, 'attempts')).toEqual([]);
});

test('the mixed-number key enters a space', async () => {
  const { storage } = await renderMission(problem);

  await checkAnswer('3 4/5');

  expect(await readStoredRecords(storage, 'attempts')).toMatchObject([
    { answer: '3 4/5' },
  ]);
});

test('Delete removes the last character', async () => {
  await renderMission(problem);
  await enterAnswer('456');

  await tapControl('Delete');

  expect(screen.getByLabelText('Your answer: 45')).toBeOnTheScreen();
});
