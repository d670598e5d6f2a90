import { listIntegers } from './range';

export type IndexPair = [first: number, second: number];

export function replaceItem<Item>(
  items: Item[],
  index: number,
  replacement: Item,
): Item[] {
  return items.map((item, itemIndex) =>
    itemIndex === index ? replacement : item,
  );
}

export function swapItems<Item>(
  items: Item[],
  [first, second]: IndexPair,
): Item[] {
  const swapped = [...items];
  swapped[first] = items[second];
  swapped[second] = items[first];
  return swapped;
}

/** Lists the unordered pairs of distinct indexes below `count`, lower index first. */
export function listIndexPairs(count: number): IndexPair[] {
  return listIntegers(0, count - 1).flatMap(first =>
    listIntegers(first + 1, count - 1).map((second): IndexPair => [
      first,
      second,
    ]),
  );
}

/** Adds or removes `index`. The result is sorted, so that equal sets serialize equally. */
export function toggleIndex(indexes: number[], index: number): number[] {
  return indexes.includes(index)
    ? indexes.filter(other => other !== index)
    : [...indexes, index].sort((left, right) => left - right);
}

/** Lists, in lexicographic order, the sequences whose element `n` is an index below `counts[n]`. */
export function listIndexSequences(
  counts: number[],
  allowRepeats: boolean,
): number[][] {
  let sequences: number[][] = [[]];
  for (const count of counts) {
    sequences = sequences.flatMap(sequence =>
      listIntegers(0, count - 1)
        .filter(index => allowRepeats || !sequence.includes(index))
        .map(index => [...sequence, index]),
    );
  }
  return sequences;
}

export function hasDuplicates(items: string[]): boolean {
  return new Set(items).size < items.length;
}
