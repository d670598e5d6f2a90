import { listRange } from './collections';

/** Returns every partition of `items` into unordered pairs. */
export function listPairings(items) {
  if (items.length === 0) {
    return [[]];
  }
  const [first, ...otherItems] = items;
  return otherItems.flatMap(partner =>
    listPairings(otherItems.filter(item => item !== partner)).map(pairs => [
      [first, partner],
      ...pairs,
    ]),
  );
}

/** Returns the non-increasing lists of `partCount` integers in `1..maxPart` whose sum is `total`. */
export function listPartitions(total, partCount, maxPart = total) {
  if (total > partCount * maxPart) {
    return [];
  }
  if (partCount === 0) {
    return [[]];
  }
  return listRange(1, Math.min(total, maxPart)).flatMap(part =>
    listPartitions(total - part, partCount - 1, part).map(tail => [
      part,
      ...tail,
    ]),
  );
}

/** Returns true when all `pieces` fit, uncut, into bins with the given `capacities`. */
export function canPackPieces(pieces, capacities) {
  if (pieces.length === 0) {
    return true;
  }
  const [piece, ...otherPieces] = pieces;
  return capacities.some(
    (capacity, index) =>
      capacity >= piece &&
      canPackPieces(otherPieces, capacities.with(index, capacity - piece)),
  );
}
