import {
  buildPracticeHistory,
  createOnboardedRecords,
} from '../sampleData/practiceHistory';
import type { Scenario } from '../scenario';

export const scenarios: Record<string, Scenario> = {
  'first-day': { buildRecords: () => createOnboardedRecords('amc8-1-5') },
  regular: {
    buildRecords: currentDate =>
      buildPracticeHistory(currentDate, {
        trackIds: ['amc8-11-15', 'amc8-11-15', 'moems-m'],
        dayCount: 45,
        streakLength: 12,
        answeredTodayCount: 2,
      }),
  },
};
