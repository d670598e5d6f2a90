const MAX_REPORTED_ELEMENTS = 5;

/** Returns `first`, `first + step`, … up to and including `last`. */
export function listRange(first: number, last: number, step = 1): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateProduct(values: readonly number[]): number {
  return values.reduce((product, value) => product * value, 1);
}

export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

export function calculateMedian(values: readonly number[]): number {
  const sortedValues = sortNumbers(values);
  const middleIndex = (values.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middleIndex)] +
      sortedValues[Math.ceil(middleIndex)]) /
    2
  );
}

/** Returns an ascending copy of `values`. */
export function sortNumbers(values: readonly number[]): number[] {
  return [...values].sort((left, right) => left - right);
}

/** Removes duplicates, comparing by JSON representation so that equal arrays count once. */
export function listDistinct<Item>(items: readonly Item[]): Item[] {
  return [...new Map(items.map(item => [JSON.stringify(item), item])).values()];
}

/** Returns the element of `items`. Throws unless there is exactly one, which checks that a solution is unique. */
export function getOnlyElement<Item>(items: Iterable<Item>): Item {
  const elements = [...items];
  if (elements.length !== 1) {
    const sample = JSON.stringify(elements.slice(0, MAX_REPORTED_ELEMENTS));
    throw new RangeError(
      `items has ${elements.length} elements, expected 1: ${sample}`,
    );
  }
  return elements[0];
}

export function calculateWeightedSum(
  values: readonly number[],
  weights: readonly number[],
): number {
  return calculateSum(values.map((value, index) => value * weights[index]));
}
