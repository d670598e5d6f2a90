import { figureSchema } from '../../../scripts/content/figures/figureSchema';
import { findProblemFileErrors } from '../../../scripts/content/lint/problemRules';
import { formatContentError } from '../../../scripts/content/load/contentErrors';
import { buildContent, buildProblem, buildProblemFile } from './fixtures';

function lintProblem(overrides, filePath?) {
  const file = buildProblemFile([buildProblem(overrides)], filePath);
  return findProblemFileErrors(file, buildContent());
}

function lintNumericProblem(overrides) {
  return lintProblem(
    {
      id: 'moems-e-0001',
      choices: undefined,
      answer: '10',
      incorrectAnswerFeedback: { 15: 'That includes the neighbors.' },
      ...overrides,
    },
    '/bank/moems-e/counting.yaml',
  );
}

test('an error names its file, id and field', () => {
  expect(lintProblem({ difficulty: 3 }).map(formatContentError)).toEqual([
    '/bank/amc8-6-10/counting.yaml: amc8-6-10-0042: difficulty: is 3, expected 2 in amc8-6-10',
  ]);
});

test('accepts a file name with a topic after the skill', () => {
  expect(lintProblem({}, '/bank/amc8-6-10/counting-cases.yaml')).toEqual([]);
});

test('rejects a directory that is not a track', () => {
  expect(lintProblem({}, '/bank/amc10/counting.yaml')).toMatchObject([
    { message: 'directory name "amc10" is not a track id' },
  ]);
});

test('rejects a figure that is too wide to render', () => {
  const solutionFigure = figureSchema.parse({
    type: 'scene',
    rows: [Array(60).fill('red-apple')],
    altText: 'A row of apples.',
  });

  expect(lintProblem({ solutionFigure })).toMatchObject([
    { field: 'solutionFigure' },
  ]);
});

describe('a multiple-choice problem', () => {
  test.each([
    ['no defect', {}],
    ['a false equation in the stem', { stem: 'Mia wrote $2 + 2 = 5$.' }],
    ['unsorted word choices', { choices: ['Zoe', 'Al', 'Bo', 'Ed', 'Cy'] }],
    [
      'unsorted expressions that the stem compares',
      {
        stem: 'Which is greatest?',
        choices: ['$3 + 4$', '$2 + 1$', '$15 - 5$', '$4 + 4$', '$1 + 1$'],
      },
    ],
  ])('is accepted with %s', (_, overrides) => {
    expect(lintProblem(overrides)).toEqual([]);
  });

  test.each([
    ['the id of another track', { id: 'amc8-1-5-0042' }, 'id'],
    ['an unknown concept', { concept: 'calculus' }, 'concept'],
    ['a concept of another skill', { concept: 'angles' }, 'concept'],
    [
      'an unknown related concept',
      { relatedConcepts: ['calculus'] },
      'relatedConcepts[0]',
    ],
    ['an answer that is not a letter', { answer: '10' }, 'answer'],
    [
      'choices of equal value',
      { choices: ['0.5', '$\\frac{1}{2}$', '10', '15', '20'] },
      'choices[1]',
    ],
    ['unsorted numbers', { choices: ['9', '5', '10', '15', '20'] }, 'choices'],
    [
      'choiceValues that contradict a choice',
      { choiceValues: [5, 9, 11, 15, 20] },
      'choiceValues[2]',
    ],
    ['no feedback', { incorrectAnswerFeedback: {} }, 'incorrectAnswerFeedback'],
    [
      'feedback for the key',
      { incorrectAnswerFeedback: { C: 'No.' } },
      'incorrectAnswerFeedback.C',
    ],
    [
      'a false equation in feedback',
      { incorrectAnswerFeedback: { A: '$2 + 2 = 5$' } },
      'incorrectAnswerFeedback.A',
    ],
    ['a single step', { solutionSteps: ['It is $10$.'] }, 'solutionSteps'],
    [
      'a repeated step',
      { solutionSteps: ['It is $10$.', 'It is $10$.'] },
      'solutionSteps[1]',
    ],
    [
      'a last step without the answer',
      { solutionSteps: ['It is $10$.', 'It is $100$.'] },
      'solutionSteps[1]',
    ],
  ])('is rejected with %s', (_, overrides, field) => {
    expect(lintProblem(overrides)).toMatchObject([{ field }]);
  });
});

describe('a numeric problem', () => {
  test.each([
    ['3/4', '$\\frac{3}{4}$'],
    ['1 1/2', '$1\\frac12$'],
    ['1250', '$1{,}250$'],
    ['2.5', '\\$2.50'],
  ])('may state the answer %s as %s', (answer, statedAnswer) => {
    const solutionSteps = ['Count.', `It is ${statedAnswer}.`];

    expect(lintNumericProblem({ answer, solutionSteps })).toEqual([]);
  });

  test.each([
    ['an answer with a unit', { answer: '10 cm' }, 'answer'],
    [
      'feedback keyed by a letter',
      { incorrectAnswerFeedback: { A: 'No.' } },
      'incorrectAnswerFeedback.A',
    ],
    [
      'feedback for an equivalent of the key',
      { incorrectAnswerFeedback: { '20/2': 'No.' } },
      'incorrectAnswerFeedback.20/2',
    ],
    ['choices', buildProblem({ id: 'moems-e-0001' }), 'choices'],
  ])('is rejected with %s', (_, overrides, field) => {
    expect(lintNumericProblem(overrides)).toMatchObject([{ field }]);
  });
});
