import { AccessibilityInfo } from 'react-native';
import { screen } from '@testing-library/react-native';
import { changeStoredKey } from '../../../dev/sampleData/mockTestHistory';
import { deprecateProblem } from '../../support/deprecateProblem';
import {
  BLANK,
  buildMockTest,
  getTestProblem,
  INCORRECT,
  openQuestionReview,
  renderResult,
} from '../../support/mockTestResultActions';
import { checkAnswer } from '../../support/practiceActions';
import { tapControl } from '../../support/renderApp';

const mockTest = buildMockTest({
  4: INCORRECT,
  7: { outcome: 'correct', isFlagged: true },
  9: { ...INCORRECT, changedFromCorrect: true },
  25: BLANK,
});
const problem = getTestProblem(mockTest, 4);

function listRowPositions() {
  return screen
    .getAllByText(/^\d+ · /)
    .map(title => parseInt(title.props.children, 10));
}

async function showAnswers() {
  await tapControl('Questions', 'tab');
  await tapControl('Show answers', 'switch');
}

test.each([
  ['Missed 2', [4, 9]],
  ['Blank 1', [25]],
  ['Flagged 1', [7]],
])(
  'the filter "%s" lists questions %j',
  async (filterLabel, expectedPositions) => {
    await renderResult(mockTest);
    await tapControl('Questions', 'tab');

    await tapControl(filterLabel, 'radio');

    expect(listRowPositions()).toEqual(expectedPositions);
  },
);

test('the filter is kept across a change of tab', async () => {
  await renderResult(mockTest);
  await tapControl('Questions', 'tab');
  await tapControl('Missed 2', 'radio');

  await tapControl('Pace', 'tab');
  await tapControl('Questions', 'tab');

  expect(listRowPositions()).toEqual([4, 9]);
});

test('the table hides the keys of incorrect and blank questions', async () => {
  await renderResult(mockTest);

  await tapControl('Questions', 'tab');

  expect(screen.getAllByLabelText(/answer hidden/)).toHaveLength(3);
});

test('"Show answers" shows the key of a miss', async () => {
  await renderResult(mockTest);

  await showAnswers();

  expect(
    screen.getByLabelText(new RegExp(`^4 · .*the answer is ${problem.answer}`)),
  ).toBeOnTheScreen();
});

test('an untried miss opens without its key or solution', async () => {
  await renderResult(mockTest);

  await openQuestionReview(4);

  expect(screen.queryByLabelText(/, correct$/)).toBeNull();
  expect(screen.queryByText('Solution')).toBeNull();
});

test('a solution read with "Show answers" on does not use up the retry', async () => {
  await renderResult(mockTest);
  await showAnswers();
  await tapControl(/^4 · /);
  expect(screen.getByText('Solution')).toBeOnTheScreen();

  await tapControl('Back');

  expect(screen.getByText('Go through my 3 misses')).toBeOnTheScreen();
});

test('"Show solution" explains the mistake and marks the key', async () => {
  await renderResult(mockTest);
  await openQuestionReview(4);

  await tapControl('Show solution');

  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(new RegExp(`^${problem.answer}, .*, correct$`)),
  ).toBeOnTheScreen();
});

test('a failed save of "Show solution" is reported', async () => {
  const { storage } = await renderResult(mockTest);
  await openQuestionReview(4);
  jest
    .spyOn(storage, 'setMany')
    .mockRejectedValueOnce(new Error('Storage is full'));

  await tapControl('Show solution');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

test('a question retried from its review returns there as fixed', async () => {
  await renderResult(mockTest);
  await openQuestionReview(4);

  await tapControl('Try it now');
  await checkAnswer(problem.answer);
  await tapControl('Finish');

  expect(screen.getByText('Fixed since the test')).toBeOnTheScreen();
});

test('a question names the answer that was replaced', async () => {
  await renderResult(mockTest);
  await showAnswers();

  await tapControl(/^9 · /);

  expect(
    screen.getByText(`Changed from ${getTestProblem(mockTest, 9).answer}`),
  ).toBeOnTheScreen();
});

test('a replaced answer is hidden with the key', async () => {
  await renderResult(mockTest);

  await openQuestionReview(9);

  expect(screen.queryByText(/^Changed from/)).toBeNull();
});

test('Next announces the question that it opens', async () => {
  await renderResult(mockTest);
  await openQuestionReview(4);

  await tapControl('Next');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Question 5 of 25',
  );
});

test('Next stays within the filter', async () => {
  await renderResult(mockTest);
  await tapControl('Questions', 'tab');
  await tapControl('Missed 2', 'radio');
  await tapControl(/^4 · /);

  await tapControl('Next');

  expect(screen.getByText('Question 9 of 25')).toBeOnTheScreen();
});

test('Previous opens the question before', async () => {
  await renderResult(mockTest);
  await openQuestionReview(4);

  await tapControl('Previous');

  expect(screen.getByText('Question 3 of 25')).toBeOnTheScreen();
});

test('a corrected problem says so under the original score', async () => {
  await renderResult(changeStoredKey(mockTest, 3));
  expect(screen.getByLabelText('Score: 22 of 25')).toBeOnTheScreen();

  await openQuestionReview(4);

  expect(screen.getByText(/^This problem was corrected/)).toBeOnTheScreen();
});

describe('after a content update deprecates a missed problem', () => {
  beforeEach(() => deprecateProblem(problem.id));

  test('its review says so', async () => {
    await renderResult(mockTest);

    await openQuestionReview(4);

    expect(screen.getByText(/^This problem was retired/)).toBeOnTheScreen();
  });

  test('it still costs its point, but is not offered for a retry', async () => {
    await renderResult(mockTest);

    expect(screen.getByLabelText('Score: 22 of 25')).toBeOnTheScreen();
    expect(screen.getByText('Go through my 2 misses')).toBeOnTheScreen();
  });
});
