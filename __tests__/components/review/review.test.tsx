import { screen } from '@testing-library/react-native';
import { getConceptSummary } from '../../../src/catalog/concepts';
import { deprecateProblem } from '../../support/deprecateProblem';
import {
  checkAnswer,
  findProblem,
  getMistakenAnswer,
} from '../../support/practiceActions';
import { renderHome, tapControl } from '../../support/renderApp';

const algebraProblem = findProblem(
  'amc8-1-5',
  ({ skill }) => skill === 'algebra',
);
const logicProblem = findProblem('amc8-1-5', ({ skill }) => skill === 'logic');
const logicFilterLabel = `${getConceptSummary(logicProblem.concept).title} · 1`;

async function renderReview(problems) {
  const missedItems = problems.map(({ id }, index) => ({
    problemId: id,
    lastWrongAt: `2027-01-0${8 - index}T12:00:00.000Z`,
    cleared: false,
  }));
  await renderHome('amc8-1-5', { missedItems });
  await tapControl(/^Review, /);
}

test('the empty state leads to today’s mission', async () => {
  await renderReview([]);

  await tapControl('Start today’s mission');

  expect(screen.getByLabelText('Problem 1 of 5')).toBeOnTheScreen();
});

test('a correct retry clears the problem', async () => {
  await renderReview([algebraProblem]);

  await tapControl('Retry 1 problem');
  await checkAnswer(algebraProblem.answer);
  await tapControl('Finish');

  expect(screen.getByText('No missed problems yet.')).toBeOnTheScreen();
});

test('retrying several problems ends with a summary', async () => {
  await renderReview([algebraProblem, logicProblem]);

  await tapControl('Retry 2 problems');
  await checkAnswer(algebraProblem.answer);
  await tapControl('Next problem');
  await checkAnswer(getMistakenAnswer(logicProblem));
  await tapControl('Finish');

  expect(screen.getByLabelText('1/2 correct')).toBeOnTheScreen();
});

test('the list omits a deprecated problem', async () => {
  deprecateProblem(algebraProblem.id);

  await renderReview([algebraProblem, logicProblem]);

  expect(screen.getByLabelText(/, Jan 7 · /)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/, Jan 8 · /)).toBeNull();
});

test('the concept filter narrows the list', async () => {
  await renderReview([algebraProblem, logicProblem]);

  await tapControl(logicFilterLabel, 'radio');

  expect(screen.getByLabelText(/, Jan 7 · /)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/, Jan 8 · /)).toBeNull();
});

test('the filter returns to All once its concept is cleared', async () => {
  await renderReview([algebraProblem, logicProblem]);
  await tapControl(logicFilterLabel, 'radio');

  await tapControl('Retry 1 problem');
  await checkAnswer(logicProblem.answer);
  await tapControl('Finish');

  expect(screen.getByLabelText('All · 1')).toBeChecked();
});
