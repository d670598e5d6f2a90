import type { KeyValueStorage } from '../../src/platform/adapters';
import { overrideStorage } from '../overrideStorage';
import { createOnboardedRecords } from '../sampleData/practiceHistory';
import type { Scenario } from '../scenario';

function createStorageScenario(
  buildOverrides: (storage: KeyValueStorage) => Partial<KeyValueStorage>,
): Scenario {
  return {
    buildRecords: () => createOnboardedRecords('amc8-1-5'),
    overrideAdapters: ({ storage }) => ({
      storage: overrideStorage(storage, buildOverrides(storage)),
    }),
  };
}

export const scenarios: Record<string, Scenario> = {
  'endless-load': createStorageScenario(() => ({
    getAllKeys: () => new Promise(() => {}),
  })),
  'failing-reads': createStorageScenario(() => ({
    getAllKeys: () =>
      Promise.reject(new Error('getAllKeys fails in this scenario')),
  })),
  'damaged-data': createStorageScenario(storage => ({
    getAllKeys: async () => ['settings', 'badges'],
    getItem: async key =>
      key === 'badges' ? '{"version":1,"rec' : storage.getItem(key),
  })),
  'newer-data': createStorageScenario(() => ({
    getItem: async () => '{"version":99,"records":[]}',
  })),
  crash: { buildRecords: () => createOnboardedRecords('unknown-track') },
};
