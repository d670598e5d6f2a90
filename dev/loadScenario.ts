/// <reference types="vite/client" />
import type { Adapters } from '../src/platform/adapters';
import { serializeRecords } from '../src/storage/userRecords';
import type { Scenario } from './scenario';

const scenarioModules = import.meta.glob<Record<string, Scenario>>(
  './scenarios/*.ts',
  { eager: true, import: 'scenarios' },
);
const scenarios = new Map(
  Object.values(scenarioModules).flatMap(module => Object.entries(module)),
);

/**
 * Fills `adapters.storage` with the records of the scenario `name`, once for
 * each browser tab, so that a reload behaves like a restart of the app.
 */
export async function loadScenario(
  name: string,
  adapters: Adapters,
): Promise<Adapters> {
  const scenario = scenarios.get(name);
  if (scenario === undefined) {
    throw new RangeError(
      `Scenario ${name} is not one of ${[...scenarios.keys()].join(', ')}`,
    );
  }
  if (sessionStorage.getItem(name) === null) {
    const { storage, clock } = adapters;
    await storage.removeMany(await storage.getAllKeys());
    await storage.setMany(
      serializeRecords(scenario.buildRecords(clock.getCurrentDate())),
    );
    sessionStorage.setItem(name, 'loaded');
  }
  return { ...adapters, ...scenario.overrideAdapters?.(adapters) };
}
