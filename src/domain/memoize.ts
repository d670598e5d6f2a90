const DEFAULT_MAX_ENTRY_COUNT = 2000;

/** Caches `compute` by its argument, and evicts the oldest entry beyond `maxEntryCount`. */
export function memoizeByString<Result extends object>(
  compute: (key: string) => Result,
  maxEntryCount = DEFAULT_MAX_ENTRY_COUNT,
): (key: string) => Result {
  const cache = new Map<string, Result>();
  return key => {
    const cachedResult = cache.get(key);
    if (cachedResult) {
      return cachedResult;
    }
    if (cache.size >= maxEntryCount) {
      const [oldestKey] = cache.keys();
      cache.delete(oldestKey);
    }
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}
