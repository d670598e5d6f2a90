import { FakeNotifier } from '../FakeNotifier';
import { createOnboardedRecords } from '../sampleData/practiceHistory';
import type { Scenario } from '../scenario';

function createNotifierScenario(overrides: Partial<FakeNotifier>): Scenario {
  return {
    buildRecords: () => createOnboardedRecords('amc8-1-5'),
    overrideAdapters: () => ({
      notifier: Object.assign(new FakeNotifier(), overrides),
    }),
  };
}

export const scenarios: Record<string, Scenario> = {
  'notifications-denied': createNotifierScenario({ permission: 'denied' }),
  'failing-notifier': createNotifierScenario({ shouldFailScheduling: true }),
};
