import { findMistakeFeedback, gradeAnswer } from '../../src/domain/grading';

const choiceProblem = {
  choices: ['1', '2', '3', '4', '5'],
  answer: 'C',
  incorrectAnswerFeedback: { A: 'Count the last post too.' },
};
const numericProblem = {
  answer: '3/4',
  incorrectAnswerFeedback: { '1/4': 'That is the part left over.' },
};

test.each([
  ['C', 'correct'],
  ['A', 'incorrect'],
  ['3', 'invalid'],
  ['F', 'invalid'],
  ['', 'invalid'],
])('choice "%s" is %s', (answer, verdict) => {
  expect(gradeAnswer(choiceProblem, answer)).toBe(verdict);
});

test('a problem without choices is graded by value', () => {
  expect(gradeAnswer(numericProblem, '.75')).toBe('correct');
});

test('finds choice feedback by letter', () => {
  expect(findMistakeFeedback(choiceProblem, 'A')).toBe(
    'Count the last post too.',
  );
});

test('finds numeric feedback by value', () => {
  expect(findMistakeFeedback(numericProblem, '0.25')).toBe(
    'That is the part left over.',
  );
});

test.each(['7', '1/0', ''])('has no feedback for "%s"', answer => {
  expect(findMistakeFeedback(numericProblem, answer)).toBeUndefined();
});
