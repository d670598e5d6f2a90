/** @jest-environment node */
import { parse } from 'yaml';
import { serializeGivens } from '../../../scripts/content/verify/problemGivens';

test('an export holds only the givens', () => {
  const givens = {
    id: 'moems-e-0001',
    stem: 'What is $\\frac{1}{2}$ of 8?',
    choices: ['2', '4'],
  };
  const problem = {
    ...givens,
    answer: 'B',
    difficulty: 1,
    concept: 'unit-fractions',
    hint: 'Halve it.',
    solutionFigure: { type: 'clock' },
  };

  expect(parse(serializeGivens([problem]))).toEqual([givens]);
});
