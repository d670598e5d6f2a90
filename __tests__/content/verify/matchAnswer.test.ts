import { listMatchingLetters } from '../../../scripts/content/verify/matchAnswer';

test.each([
  ['$\\frac{1}{3}$', 1 - 2 / 3],
  ['**Monday**', 'monday'],
  ['2:05 p.m.', '2:05 PM'],
  ['09:30', '9:30'],
  ['$2 : 3$', '2:3'],
  ['$(-1, 4)$', '(-1,4)'],
])('the choice %s matches the answer %p', (choice, answer) => {
  expect(listMatchingLetters({ choices: ['other', choice] }, answer)).toEqual([
    'B',
  ]);
});

test('reads choiceValues for choices with units', () => {
  const problem = { choices: ['50 cm', '2 m'], choiceValues: [50, 200] };

  expect(listMatchingLetters(problem, 200)).toEqual(['B']);
});

test('a letter selects a picture choice', () => {
  const problem = {
    choices: ['A square', 'A circle'],
    choiceFigures: [{}, {}],
  };

  expect(listMatchingLetters(problem, 'B')).toEqual(['B']);
});

test('a letter does not select a text choice', () => {
  expect(listMatchingLetters({ choices: ['1', '2'] }, 'B')).toEqual([]);
});
