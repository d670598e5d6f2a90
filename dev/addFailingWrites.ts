import { overrideStorage } from './overrideStorage';
import type { Scenario } from './scenario';

/** Returns `scenario` with a storage whose `setMany` rejects. */
export function addFailingWrites(scenario: Scenario): Scenario {
  const setMany = () =>
    Promise.reject(new Error('setMany fails in this scenario'));
  return {
    ...scenario,
    overrideAdapters: ({ storage }) => ({
      storage: overrideStorage(storage, { setMany }),
    }),
  };
}
