import type { KeyValueStorage } from '../src/platform/adapters';

/** Returns a storage that delegates to `storage`, except for the methods in `overrides`. */
export function overrideStorage(
  storage: KeyValueStorage,
  overrides: Partial<KeyValueStorage>,
): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: key => storage.getItem(key),
    setMany: entries => storage.setMany(entries),
    removeMany: keys => storage.removeMany(keys),
    ...overrides,
  };
}
