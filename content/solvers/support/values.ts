import { getOnlyElement, listDistinct } from './collections';

/** Compares `left` and `right` by JSON representation. */
export function areEqual(left, right) {
  return JSON.stringify(left) === JSON.stringify(right);
}

export function countOccurrences(items, target) {
  return items.filter(item => item === target).length;
}

/** Returns the value that all `values` share. Throws when they differ or `values` is empty. */
export function getCommonValue(values) {
  return getOnlyElement(listDistinct(values));
}

/** Returns the entry of `items` with the highest score. Throws on a tie. */
export function findUniqueMaximum(items, calculateScore) {
  const maxScore = Math.max(...items.map(item => calculateScore(item)));
  return getOnlyElement(
    items.filter(item => calculateScore(item) === maxScore),
  );
}

export function listColumns(rows) {
  return rows[0].map((_, column) => rows.map(row => row[column]));
}
