import { evaluateChoice } from '../../../scripts/content/math/evaluateChoice';

test.each([
  ['12', 12],
  ['−3', -3],
  ['1,200', 1200],
  ['$\\frac{3}{4}$', 0.75],
  ['\\$4.50', 4.5],
  ['$\\$4.50$', 4.5],
  ['25%', 25],
  ['$12\\frac{1}{2}\\%$', 12.5],
  ['$40^\\circ$', 40],
])('evaluates the choice %s', (choice, expected) => {
  expect(evaluateChoice(choice)).toBe(expected);
});

test.each(['Monday', '3:45', '$2:3$', '12 cm', '3-5', '1, 2'])(
  'returns null for the choice %s',
  choice => {
    expect(evaluateChoice(choice)).toBeNull();
  },
);
