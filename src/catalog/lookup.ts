/**
 * Returns a getter over the entries of `loadEntries`, which runs once, on the first call.
 * The getter throws a RangeError that names `keyName` for an unknown key.
 */
export function createLookup<Value>(
  keyName: string,
  loadEntries: () => [string, Value][],
): (key: string) => Value {
  let valuesByKey: Map<string, Value> | undefined;
  return key => {
    valuesByKey ??= new Map(loadEntries());
    const value = valuesByKey.get(key);
    if (value === undefined) {
      throw new RangeError(`${keyName} "${key}" is not in the catalog`);
    }
    return value;
  };
}

/** Returns a `createLookup` getter that is keyed by each record's `id`. */
export function createIdLookup<Value extends { id: string }>(
  keyName: string,
  loadRecords: () => readonly Value[],
): (id: string) => Value {
  return createLookup(keyName, () =>
    loadRecords().map(record => [record.id, record]),
  );
}
