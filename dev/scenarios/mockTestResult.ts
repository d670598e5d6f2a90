import type { GradedMockAttempt } from '../../src/domain/mockTest/scoring';
import {
  addMockTests,
  buildMockTestHistory,
  buildSampleMockTest,
  changeStoredKey,
  fixMisses,
  type SampleResponse,
} from '../sampleData/mockTestHistory';
import { createOnboardedRecords } from '../sampleData/practiceHistory';
import type { Scenario } from '../scenario';

/** Keyed by question position. The other questions are correct. */
const TYPICAL_RESPONSES: Partial<Record<number, SampleResponse>> = {
  4: { outcome: 'incorrect', timeRatio: 0.45 },
  12: { outcome: 'incorrect', timeRatio: 1.5 },
  14: { outcome: 'incorrect', timeRatio: 3.2 },
  18: { outcome: 'incorrect', timeRatio: 1.1, changedFromCorrect: true },
  19: { outcome: 'correct', timeRatio: 1.3, isFlagged: true },
  21: { outcome: 'incorrect', timeRatio: 1.05 },
  23: { outcome: 'blank', timeRatio: 0.15 },
  24: { outcome: 'blank', timeRatio: 0.05 },
  25: { outcome: 'blank', timeRatio: 0.1 },
};

interface ResultScenarioOptions {
  earlierTestCount?: number;
  getResponse?(questionIndex: number): SampleResponse;
  editTest?(mockTest: GradedMockAttempt): GradedMockAttempt;
}

function getTypicalResponse(questionIndex: number): SampleResponse {
  const timeRatio = 0.75 + ((questionIndex * 3) % 7) / 14;
  return (
    TYPICAL_RESPONSES[questionIndex + 1] ?? { outcome: 'correct', timeRatio }
  );
}

/** A test submitted just now. */
function createResultScenario(
  trackId: string,
  {
    earlierTestCount = 0,
    getResponse = getTypicalResponse,
    editTest = mockTest => mockTest,
  }: ResultScenarioOptions = {},
): Scenario {
  return {
    buildRecords: currentDate =>
      addMockTests(createOnboardedRecords(trackId), [
        ...buildMockTestHistory(currentDate, {
          trackIds: [trackId],
          testCount: earlierTestCount,
        }),
        editTest(
          buildSampleMockTest({
            trackId,
            submittedAt: currentDate,
            getResponse,
          }),
        ),
      ]),
  };
}

function createHistoryScenario(testCount: number): Scenario {
  const trackIds = ['amc8-1-5', 'amc8-6-10', 'moems-e'];
  return {
    buildRecords: currentDate =>
      addMockTests(
        createOnboardedRecords(trackIds[0]),
        buildMockTestHistory(currentDate, { trackIds, testCount }),
      ),
  };
}

export const scenarios: Record<string, Scenario> = {
  result: createResultScenario('amc8-1-5', { earlierTestCount: 4 }),
  'result-first': createResultScenario('kangaroo-3'),
  'result-perfect': createResultScenario('kangaroo-3', {
    earlierTestCount: 2,
    getResponse: index => ({
      outcome: 'correct',
      timeRatio: 0.6 + (index % 4) / 10,
    }),
  }),
  'result-zero': createResultScenario('moems-e', {
    earlierTestCount: 2,
    getResponse: () => ({ outcome: 'incorrect' }),
  }),
  'result-all-blank': createResultScenario('amc8-1-5', {
    getResponse: index => ({
      outcome: 'blank',
      timeRatio: index === 0 ? 0.15 : 0,
    }),
  }),
  'result-time-expired': createResultScenario('math-league-6-8', {
    earlierTestCount: 3,
    getResponse: index =>
      index < 27
        ? {
            ...getTypicalResponse(index),
            timeRatio: index === 13 ? 6 : 1.2 + (index % 3) / 4,
          }
        : { outcome: 'blank', timeRatio: 0 },
  }),
  'result-numeric': createResultScenario('moems-e', {
    earlierTestCount: 3,
    getResponse: index => ({
      outcome: index % 3 === 1 ? 'incorrect' : 'correct',
      timeRatio: 0.3 + index / 8,
      isFlagged: index === 4,
    }),
  }),
  'result-corrected': createResultScenario('amc8-1-5', {
    editTest: mockTest => changeStoredKey(mockTest, 3),
  }),
  'result-all-fixed': createResultScenario('amc8-1-5', {
    editTest: mockTest => fixMisses(mockTest, Infinity),
  }),
  'mock-history': createHistoryScenario(7),
  'mock-history-long': createHistoryScenario(500),
};
