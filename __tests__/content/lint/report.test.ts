import { summarizeContent } from '../../../scripts/content/lint/report';
import {
  buildContent,
  buildProblem,
  buildProblemFile,
  FIGURE,
} from './fixtures';

test('summarizes the problems of the given files', () => {
  const problems = [
    buildProblem({ stem: 'Two words.', figure: FIGURE }),
    buildProblem({ stem: 'This has four words.', answer: 'A', difficulty: 1 }),
  ];

  expect(
    summarizeContent(
      buildContent({ problemFiles: [buildProblemFile(problems)] }),
    ),
  ).toEqual([
    'Problems: 2',
    'By concept: casework: 2',
    'By difficulty: 1: 1, 2: 1',
    'Key letters: A: 1, C: 1',
    'With a figure or picture choices: 1 (50%)',
    'With picture choices: 0 (0%)',
    'With a solution figure: 0 (0%)',
    'Median stem words: 3',
  ]);
});
