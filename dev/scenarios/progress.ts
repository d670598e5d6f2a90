import {
  addMockTests,
  buildMockTestHistory,
} from '../sampleData/mockTestHistory';
import { buildPracticeHistory } from '../sampleData/practiceHistory';
import type { Scenario } from '../scenario';

const TRACK_IDS = ['amc8-1-5', 'amc8-6-10', 'moems-e'];

interface ProgressScenarioOptions {
  dayCount: number;
  streakLength: number;
  answeredTodayCount: number;
  testCount: number;
}

function createProgressScenario({
  testCount,
  ...practiceOptions
}: ProgressScenarioOptions): Scenario {
  return {
    buildRecords: currentDate =>
      addMockTests(
        buildPracticeHistory(currentDate, {
          trackIds: TRACK_IDS,
          ...practiceOptions,
        }),
        buildMockTestHistory(currentDate, { trackIds: TRACK_IDS, testCount }),
      ),
  };
}

export const scenarios: Record<string, Scenario> = {
  'first-answers': createProgressScenario({
    dayCount: 0,
    streakLength: 0,
    answeredTodayCount: 3,
    testCount: 0,
  }),
  'two-months': createProgressScenario({
    dayCount: 60,
    streakLength: 12,
    answeredTodayCount: 5,
    testCount: 7,
  }),
  'ten-years': createProgressScenario({
    dayCount: 3652,
    streakLength: 128,
    answeredTodayCount: 2,
    testCount: 500,
  }),
};
