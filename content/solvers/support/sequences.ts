import { listRange } from './collections';
import { areEqual, getCommonValue } from './values';

export function listConsecutivePairs(items) {
  return items.slice(1).map((item, index) => [items[index], item]);
}

export function isIncreasing(values) {
  return listConsecutivePairs(values).every(([left, right]) => left < right);
}

/** Returns every non-empty contiguous slice of `items`. */
export function listSlices(items) {
  return items.flatMap((_, start) =>
    listRange(start + 1, items.length).map(end => items.slice(start, end)),
  );
}

/** Returns a copy of `items` with the entries at `firstIndex` and `secondIndex` exchanged. */
export function swapItems(items, firstIndex, secondIndex) {
  const swappedItems = [...items];
  swappedItems[firstIndex] = items[secondIndex];
  swappedItems[secondIndex] = items[firstIndex];
  return swappedItems;
}

/** Returns the first `length` items of the endless repetition of `unit`. */
export function repeatToLength(unit, length) {
  return Array.from({ length }, (_, index) => unit[index % unit.length]);
}

/** Returns the shortest prefix of `items` whose repetition produces `items`. */
export function findRepeatingUnit(items) {
  const period = listRange(1, items.length).find(length =>
    items.every((item, index) => areEqual(item, items[index % length])),
  );
  return items.slice(0, period);
}

/** Returns term `termNumber`, counted from 1, of the arithmetic sequence that starts with `terms`. Throws when the differences vary. */
export function getArithmeticTerm(terms, termNumber) {
  const difference = getCommonValue(
    listConsecutivePairs(terms).map(([left, right]) => right - left),
  );
  return terms[0] + (termNumber - 1) * difference;
}

/** Returns each entry of `values` minus the entry before it. */
export function listDifferences(values) {
  return values.slice(1).map((value, index) => value - values[index]);
}

/** Returns the top of the wall on `row` in which each brick is the sum of the two below it. */
export function calculateTopBrick(row) {
  if (row.length === 1) {
    return row[0];
  }
  return calculateTopBrick(
    row.slice(1).map((value, index) => value + row[index]),
  );
}

/** Returns the sum of the `count` consecutive integers that start at `first`. */
export function sumConsecutiveIntegers(first, count) {
  return (count * (2 * first + count - 1)) / 2;
}
