/** Returns a copy of `items` with `item` at `index`. */
export function replaceItem<Item>(
  items: readonly Item[],
  index: number,
  item: Item,
): Item[] {
  return items.map((other, otherIndex) =>
    otherIndex === index ? item : other,
  );
}
