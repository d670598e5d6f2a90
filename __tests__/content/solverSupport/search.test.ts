import {
  findRoot,
  findShortestDistance,
  listReachableStates,
} from '../../../content/solvers/support/search';

test('visits each state of a cycle once', () => {
  expect(listReachableStates(0, state => [(state + 1) % 3])).toHaveLength(3);
});

test('finds the least number of moves in an infinite graph', () => {
  expect(
    findShortestDistance(
      1,
      state => [state + 1, state * 2],
      state => state === 10,
    ),
  ).toBe(4);
});

test('rejects an unreachable goal', () => {
  expect(() =>
    findShortestDistance(
      0,
      () => [],
      state => state === 1,
    ),
  ).toThrow('No goal');
});

test('finds a root by bisection', () => {
  expect(findRoot(value => value * value - 2, 0, 5)).toBeCloseTo(
    Math.SQRT2,
    12,
  );
});

test('rejects an interval without a sign change', () => {
  expect(() => findRoot(value => value + 1, 0, 5)).toThrow(
    'does not change sign',
  );
});
