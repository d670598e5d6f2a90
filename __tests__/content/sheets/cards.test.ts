/** @jest-environment node */
import {
  buildLessonCards,
  buildProblemCard,
} from '../../../scripts/content/sheets/cards';
import { selectGivens } from '../../../scripts/content/verify/problemGivens';

const figure = { type: 'grid', rows: ['#.'], altText: 'Two cells.' };
const problem = {
  id: 'moems-e-0001',
  stem: 'Count the shaded cells.',
  answer: '1',
  figure,
  solutionFigure: figure,
};

test('a problem card shows the key', () => {
  expect(buildProblemCard(problem).html).toContain('key 1');
});

test('a card of the givens reveals nothing of the solution', () => {
  expect(buildProblemCard(selectGivens(problem)).html).not.toMatch(
    /key|solutionFigure/,
  );
});

test('a card shows the error of an invalid figure', () => {
  expect(
    buildProblemCard({ ...problem, figure: { type: 'grid' } }).html,
  ).toContain('class="error"');
});

test('a lesson has one card for each figure', () => {
  const steps = [{ text: 'Read.' }, { text: 'Shade.', figure }];
  const lesson = {
    body: 'Halves are equal.',
    figure,
    examples: [{ stem: 'Shade half.', steps }],
  };

  expect(
    buildLessonCards({ conceptId: 'unit-fractions', lesson }),
  ).toHaveLength(2);
});
