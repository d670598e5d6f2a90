import {
  calculateMean,
  calculateMedian,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../../../content/solvers/support/collections';

test('a range includes its last value', () => {
  expect(listRange(2, 8, 3)).toEqual([2, 5, 8]);
});

test('a range that ends before it starts is empty', () => {
  expect(listRange(5, 2)).toEqual([]);
});

test('calculates the mean', () => {
  expect(calculateMean([1, 2, 9])).toBe(4);
});

test('the median of an even count is between the middle values', () => {
  expect(calculateMedian([10, 2, 9, 1])).toBe(5.5);
});

test('equal arrays count once', () => {
  expect(listDistinct([[1], [2], [1]])).toEqual([[1], [2]]);
});

test('returns a unique solution', () => {
  expect(getOnlyElement(new Set([7]))).toBe(7);
});

test('rejects several solutions', () => {
  expect(() => getOnlyElement([1, 2])).toThrow('2 elements');
});

test('rejects an empty list of solutions', () => {
  expect(() => getOnlyElement([])).toThrow('0 elements');
});
