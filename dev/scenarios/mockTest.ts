import { getProblem } from '../../src/catalog/problems';
import { getTrack } from '../../src/catalog/tracks';
import { gradeMockAttempt } from '../../src/domain/mockTest/scoring';
import type { UserRecords } from '../../src/storage/userRecords';
import { addFailingWrites } from '../addFailingWrites';
import {
  createOnboardedRecords,
  deriveMissedItems,
} from '../sampleData/practiceHistory';
import {
  buildUnfinishedMockTest,
  type UnfinishedMockTestOptions,
} from '../sampleData/unfinishedMockTest';
import type { Scenario } from '../scenario';

const MS_PER_WEEK = 7 * 24 * 60 * 60 * 1000;

const AT_QUESTION_12: UnfinishedMockTestOptions = {
  answeredCount: 11,
  skippedIndexes: [6],
  flaggedIndexes: [6, 9],
  currentQuestionIndex: 11,
  remainingSeconds: 1300,
};

function createUnfinishedScenario(
  trackId: string,
  options: UnfinishedMockTestOptions,
): Scenario {
  return {
    buildRecords: currentDate => ({
      ...createOnboardedRecords(trackId),
      unfinishedMockAttempts: [
        buildUnfinishedMockTest(trackId, {
          ...options,
          startedAt: currentDate.toISOString(),
        }),
      ],
    }),
  };
}

/** Returns the records of two tests, of which the earlier has more answers. */
function buildPastScores(trackId: string, currentDate: Date): UserRecords {
  const gradedTests = [
    { weeksAgo: 2, answeredCount: 33 },
    { weeksAgo: 1, answeredCount: 28 },
  ].map(({ weeksAgo, answeredCount }) => {
    const mockAttempt = buildUnfinishedMockTest(trackId, {
      seed: weeksAgo,
      answeredCount,
      remainingSeconds: 0,
    });
    return gradeMockAttempt(mockAttempt, {
      problems: mockAttempt.problemIds.map(getProblem),
      scoring: getTrack(trackId).scoring,
      submittedAt: new Date(
        currentDate.getTime() - weeksAgo * MS_PER_WEEK,
      ).toISOString(),
      createAttemptId: questionIndex => `${mockAttempt.id}-${questionIndex}`,
    });
  });
  const attempts = gradedTests.flatMap(graded => graded.attempts);
  return {
    ...createOnboardedRecords(trackId),
    attempts,
    missedItems: deriveMissedItems(attempts),
    submittedMockAttempts: gradedTests.map(graded => graded.mockAttempt),
  };
}

export const scenarios: Record<string, Scenario> = {
  'mock-first-test': {
    buildRecords: () => createOnboardedRecords('kangaroo-3'),
  },
  'mock-past-scores': {
    buildRecords: currentDate =>
      buildPastScores('math-league-6-8', currentDate),
  },
  'mock-unfinished': createUnfinishedScenario('amc8-1-5', AT_QUESTION_12),
  'mock-weighted': createUnfinishedScenario('kangaroo-3', {
    ...AT_QUESTION_12,
    remainingSeconds: 3600,
  }),
  'mock-numeric': createUnfinishedScenario('moems-e', {
    answers: ['12', '3/', null, null, null],
    flaggedIndexes: [1],
    currentQuestionIndex: 1,
    remainingSeconds: 1300,
  }),
  'mock-time-low': createUnfinishedScenario('math-league-6-8', {
    answeredCount: 28,
    skippedIndexes: [17],
    flaggedIndexes: [17, 27],
    currentQuestionIndex: 27,
    remainingSeconds: 300,
  }),
  'mock-failing-writes': addFailingWrites(
    createUnfinishedScenario('amc8-1-5', AT_QUESTION_12),
  ),
  'mock-failing-auto-submit': addFailingWrites(
    createUnfinishedScenario('amc8-1-5', {
      ...AT_QUESTION_12,
      remainingSeconds: 1,
    }),
  ),
};
