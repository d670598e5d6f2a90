import {
  calculateFactorial,
  calculateProbability,
  countCombinations,
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listSubsets,
  listTuples,
} from '../../../content/solvers/support/combinatorics';

test('lists every ordering', () => {
  expect(listPermutations([1, 2, 3]).map(order => order.join(''))).toEqual([
    '123',
    '132',
    '213',
    '231',
    '312',
    '321',
  ]);
});

test('lists partial permutations', () => {
  expect(listPermutations([1, 2, 3, 4], 2)).toHaveLength(12);
});

test('lists combinations in item order', () => {
  expect(listCombinations([1, 2, 3], 2)).toEqual([
    [1, 2],
    [1, 3],
    [2, 3],
  ]);
});

test('lists subsets smallest first', () => {
  expect(listSubsets([1, 2])).toEqual([[], [1], [2], [1, 2]]);
});

test('takes one item from each list', () => {
  expect(listCartesianProduct([[1, 2], [3]])).toEqual([
    [1, 3],
    [2, 3],
  ]);
});

test('lists compositions with a minimum part', () => {
  expect(listCompositions(5, 2, 2)).toEqual([
    [2, 3],
    [3, 2],
  ]);
});

test('calculates a factorial', () => {
  expect(calculateFactorial(6)).toBe(720);
});

test('counts combinations without listing them', () => {
  expect(countCombinations(52, 5)).toBe(2598960);
});

test('calculates the probability of two equal coin flips', () => {
  const outcomes = listTuples(['heads', 'tails'], 2);

  expect(
    calculateProbability(outcomes, ([first, second]) => first === second),
  ).toBe(0.5);
});
