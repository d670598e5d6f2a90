import { getOnlyElement, listDistinct } from './collections';

const COMPARED_DECIMAL_COUNT = 10;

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

/** Returns the value that all `values` share, ignoring floating-point rounding error. */
export function getCommonMeasure(values) {
  return getCommonValue(
    values.map(value => Number(value.toFixed(COMPARED_DECIMAL_COUNT))),
  );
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

/** Returns the greatest of `values` minus the least. */
export function calculateRange(values) {
  return Math.max(...values) - Math.min(...values);
}

/** Returns the values that occur most often in `values`. */
export function listModes(values) {
  const maxCount = Math.max(
    ...values.map(value => countOccurrences(values, value)),
  );
  return [...new Set(values)].filter(
    value => countOccurrences(values, value) === maxCount,
  );
}

export function areDistinct(values) {
  return new Set(values).size === values.length;
}
