import { createRange, snapToRange } from '../../../src/domain/widgets/range';

test.each([
  [0.27, createRange(0, 1, 0.1), 0.3],
  [-4, createRange(0, 10), 0],
  [99, createRange(0, 7.5, 2), 6],
  [-0.2, createRange(-5, 5), 0],
])('snaps %d in %j to %d', (value, range, expectedValue) => {
  expect(snapToRange(value, range)).toBe(expectedValue);
});
