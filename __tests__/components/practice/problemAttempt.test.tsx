import { fireEvent, screen } from '@testing-library/react-native';
import {
  checkAnswer,
  enterAnswer,
  findProblem,
  getMistakenAnswer,
  renderMission,
} from '../../support/practiceActions';
import {
  advanceTime,
  readStoredRecords,
  tapControl,
} from '../../support/renderApp';
import { getByRichText } from '../../support/richTextQueries';

const problem = findProblem(
  'amc8-1-5',
  ({ solutionSteps }) => solutionSteps.length >= 3,
);
const mistakenAnswer = getMistakenAnswer(problem);

test('Check is disabled until there is an answer', async () => {
  await renderMission(problem);

  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

test('the footer points to choices that are below the screen’s edge', async () => {
  await renderMission(problem);

  fireEvent(screen.getByLabelText('Hint'), 'contentSizeChange', 390, 2000);

  expect(screen.getByRole('button', { name: 'Choices' })).toBeEnabled();
});

test.each([
  ['a correct', problem.answer, 1],
  ['an incorrect', mistakenAnswer, 0],
])(
  'the success haptic follows only a correct answer: %s one',
  async (_kind, answer, expectedCallCount) => {
    const { haptics } = await renderMission(problem);

    await checkAnswer(answer);

    expect(haptics.playSuccess).toHaveBeenCalledTimes(expectedCallCount);
  },
);

describe('after an incorrect answer', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderMission(problem));
    await checkAnswer(mistakenAnswer);
  });

  test('the feedback names the mistake', () => {
    expect(
      getByRichText(problem.incorrectAnswerFeedback[mistakenAnswer]),
    ).toBeOnTheScreen();
  });

  test('the key stays hidden before the last step', async () => {
    await tapControl('Next step');

    expect(screen.getByLabelText('Step 2')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/, correct$/)).toBeNull();
  });

  test('"Show all" reveals the key and removes "Try again"', async () => {
    await tapControl('Show all');

    expect(
      screen.getByLabelText(new RegExp(`^${problem.answer}, .*, correct$`)),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Try again')).toBeNull();
  });

  test('a retry does not offer the incorrect choice again', async () => {
    await tapControl('Try again');

    expect(screen.getByLabelText(/, not correct$/)).toBeDisabled();
  });

  test('a correct retry is recorded as practice and leaves the mission score alone', async () => {
    await tapControl('Try again');
    await checkAnswer(problem.answer);

    expect(await readStoredRecords(storage, 'attempts')).toMatchObject([
      { mode: 'mission' },
      { mode: 'practice', correct: true },
    ]);
    expect(await readStoredRecords(storage, 'missions')).toMatchObject([
      { answeredCount: 1, correctCount: 0 },
    ]);
  });

  test('a correct retry leaves the problem in Review', async () => {
    await tapControl('Try again');
    await checkAnswer(problem.answer);

    expect(await readStoredRecords(storage, 'missedItems')).toMatchObject([
      { cleared: false },
    ]);
  });
});

describe('"Show solution"', () => {
  test('records an incorrect attempt with an empty answer once confirmed', async () => {
    const { storage } = await renderMission(problem);

    await tapControl('Show solution');
    await tapControl('Show me');

    expect(await readStoredRecords(storage, 'attempts')).toMatchObject([
      { answer: '', correct: false },
    ]);
  });

  test('records nothing when cancelled', async () => {
    const { storage } = await renderMission(problem);

    await tapControl('Show solution');
    await tapControl('Keep trying');

    expect(await readStoredRecords(storage, 'attempts')).toEqual([]);
  });
});

describe('a double tap on Check', () => {
  test('records one attempt', async () => {
    const { storage } = await renderMission(problem);
    await enterAnswer(problem.answer);

    fireEvent.press(screen.getByLabelText('Check'));
    await tapControl('Check');

    expect(await readStoredRecords(storage, 'attempts')).toHaveLength(1);
  });

  test('does not skip the feedback when the second tap lands on "Next problem"', async () => {
    await renderMission(problem);
    await enterAnswer(problem.answer);

    fireEvent.press(screen.getByLabelText('Check'));
    await advanceTime(150);
    await tapControl('Next problem');

    expect(screen.getByText('Correct!')).toBeOnTheScreen();
  });
});

test('a double tap on "Try again" does not end the retry through "Show solution"', async () => {
  await renderMission(problem);
  await tapControl('Hint');
  await checkAnswer(mistakenAnswer);

  fireEvent.press(screen.getByLabelText('Try again'));
  await advanceTime(150);
  await tapControl('Show solution');

  expect(screen.getByLabelText('Check')).toBeOnTheScreen();
});

describe('a failed save', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderMission(problem));
    storage.failWrites = true;
    await checkAnswer(problem.answer);
  });

  test('shows the error and keeps the answer on screen', () => {
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(
      screen.getByLabelText(new RegExp(`^${problem.answer}, `)),
    ).toBeChecked();
  });

  test('records the answer once when it is checked again', async () => {
    storage.failWrites = false;

    await tapControl('Check');

    expect(await readStoredRecords(storage, 'attempts')).toMatchObject([
      { correct: true },
    ]);
  });
});
