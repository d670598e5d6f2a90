/**
 * Records in insertion order, split as they are stored: one inner array for
 * each storage key. Updates keep the identity of unchanged segments, which is
 * how a save finds the keys to write.
 */
export type Segments<Item> = readonly (readonly Item[])[];

/** Immutable operations on the segments of one record type. */
export interface SegmentAdapter<Item> {
  find(segments: Segments<Item>, id: string): Item | undefined;
  /** Adds records whose ids are known to be new, without a search. */
  append(segments: Segments<Item>, items: readonly Item[]): Segments<Item>;
  /** Replaces the record with the id of `item`, or appends `item`. */
  upsert(segments: Segments<Item>, item: Item): Segments<Item>;
  remove(segments: Segments<Item>, id: string): Segments<Item>;
  /** Keeps the last record with each id. Scans every record. */
  deduplicate(segments: Segments<Item>): Segments<Item>;
}

/** `capacity` is the maximum number of records in a segment. */
export function createSegmentAdapter<Item>(
  getId: (item: Item) => string,
  capacity: number,
): SegmentAdapter<Item> {
  // A segment is indexed when a search first reaches it, so later searches
  // cost one lookup for each segment instead of one for each record.
  const indexCache = new WeakMap<readonly Item[], Map<string, Item>>();

  function indexById(segment: readonly Item[]): Map<string, Item> {
    let itemsById = indexCache.get(segment);
    if (itemsById === undefined) {
      itemsById = new Map(segment.map(item => [getId(item), item]));
      indexCache.set(segment, itemsById);
    }
    return itemsById;
  }

  function findSegment(
    segments: Segments<Item>,
    id: string,
  ): readonly Item[] | undefined {
    for (let index = segments.length - 1; index >= 0; index -= 1) {
      if (indexById(segments[index]).has(id)) {
        return segments[index];
      }
    }
    return undefined;
  }

  function find(segments: Segments<Item>, id: string): Item | undefined {
    const segment = findSegment(segments, id);
    return segment && indexById(segment).get(id);
  }

  function append(
    segments: Segments<Item>,
    items: readonly Item[],
  ): Segments<Item> {
    const result = segments.slice();
    for (const item of items) {
      const lastSegment = result.at(-1);
      if (lastSegment === undefined || lastSegment.length >= capacity) {
        result.push([item]);
      } else {
        result[result.length - 1] = [...lastSegment, item];
      }
    }
    return items.length === 0 ? segments : result;
  }

  function upsert(segments: Segments<Item>, item: Item): Segments<Item> {
    const target = findSegment(segments, getId(item));
    if (target === undefined) {
      return append(segments, [item]);
    }
    const previousItem = indexById(target).get(getId(item));
    if (previousItem === item) {
      return segments;
    }
    const updated = target.map(other =>
      other === previousItem ? item : other,
    );
    return segments.map(segment => (segment === target ? updated : segment));
  }

  function remove(segments: Segments<Item>, id: string): Segments<Item> {
    const target = findSegment(segments, id);
    if (target === undefined) {
      return segments;
    }
    const updated = target.filter(item => getId(item) !== id);
    return segments.map(segment => (segment === target ? updated : segment));
  }

  function deduplicate(segments: Segments<Item>): Segments<Item> {
    const lastItems = indexById(segments.flat());
    return segments.map(segment =>
      segment.filter(item => lastItems.get(getId(item)) === item),
    );
  }

  return { find, append, upsert, remove, deduplicate };
}
