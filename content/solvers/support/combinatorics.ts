import { calculateProduct, listRange } from './collections';

/** Returns the ordered selections of `size` items. Equal items count as different; see `listDistinct`. */
export function listPermutations<Item>(
  items: readonly Item[],
  size = items.length,
): Item[][] {
  if (size === 0) {
    return [[]];
  }
  return items.flatMap((item, index) => {
    const otherItems = items.filter((_, otherIndex) => otherIndex !== index);
    return listPermutations(otherItems, size - 1).map(tail => [item, ...tail]);
  });
}

/** Returns the unordered selections of `size` items, each in the order of `items`. */
export function listCombinations<Item>(
  items: readonly Item[],
  size: number,
): Item[][] {
  if (size === 0) {
    return [[]];
  }
  if (size > items.length) {
    return [];
  }
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map(tail => [
      item,
      ...tail,
    ]),
  );
}

/** Returns every subset of `items`, smallest first, including the empty one. */
export function listSubsets<Item>(items: readonly Item[]): Item[][] {
  return listRange(0, items.length).flatMap(size =>
    listCombinations(items, size),
  );
}

/** Returns every tuple that takes one item from each entry of `itemLists`. */
export function listCartesianProduct<Item>(
  itemLists: readonly (readonly Item[])[],
): Item[][] {
  return itemLists.reduce<Item[][]>(
    (tuples, items) =>
      tuples.flatMap(tuple => items.map(item => [...tuple, item])),
    [[]],
  );
}

/** Returns every sequence of `length` items, with repetition. */
export function listTuples<Item>(
  items: readonly Item[],
  length: number,
): Item[][] {
  return listCartesianProduct(Array.from({ length }, () => items));
}

/** Returns every sequence of `partCount` integers of at least `minPart` whose sum is `total`. */
export function listCompositions(
  total: number,
  partCount: number,
  minPart = 1,
): number[][] {
  if (partCount === 1) {
    return total >= minPart ? [[total]] : [];
  }
  return listRange(minPart, total - minPart * (partCount - 1)).flatMap(part =>
    listCompositions(total - part, partCount - 1, minPart).map(tail => [
      part,
      ...tail,
    ]),
  );
}

export function calculateFactorial(value: number): number {
  return calculateProduct(listRange(1, value));
}

export function countCombinations(itemCount: number, size: number): number {
  if (size < 0 || size > itemCount) {
    return 0;
  }
  return listRange(1, size).reduce(
    (count, index) => (count * (itemCount - size + index)) / index,
    1,
  );
}

/** Returns the fraction of the equally likely `outcomes` that satisfy `isFavorable`. */
export function calculateProbability<Outcome>(
  outcomes: readonly Outcome[],
  isFavorable: (outcome: Outcome) => boolean,
): number {
  return outcomes.filter(isFavorable).length / outcomes.length;
}
