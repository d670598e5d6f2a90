import { SKILLS, type Skill } from '../../types/content';
import type { QuestionResult, SubmittedMockAttempt } from '../../types/records';
import {
  getCorrectRatio,
  tallyQuestions,
  type QuestionTally,
} from './breakdowns';

export const MIN_TREND_TEST_COUNT = 3;
/** The questions that each half of the tests needs before the halves are compared. */
const MIN_HALF_QUESTION_COUNT = 3;
const MIN_IMPROVEMENT_RATIO = 0.25;
/** One more correct answer than the earlier rate predicts can be luck. */
const MIN_EXTRA_CORRECT_COUNT = 2;
const MAX_LOSS_CORRECT_RATIO = 0.6;

type SkillTrend = 'improving' | 'persistentLoss';

export interface SkillHistory {
  skill: Skill;
  /** One for each test. `questionCount` is 0 where the skill was not tested. */
  tallies: QuestionTally[];
  trend: SkillTrend | null;
}

/** One skill's results in each test that had it, oldest first. */
type ResultsByTest = readonly QuestionResult[][];

function isImproving(tests: ResultsByTest): boolean {
  const halfLength = Math.floor(tests.length / 2);
  const earlier = tallyQuestions(tests.slice(0, halfLength).flat());
  const later = tallyQuestions(tests.slice(-halfLength).flat());
  const improvementRatio = getCorrectRatio(later) - getCorrectRatio(earlier);
  const predictedCount = getCorrectRatio(earlier) * later.questionCount;
  return (
    Math.min(earlier.questionCount, later.questionCount) >=
      MIN_HALF_QUESTION_COUNT &&
    improvementRatio >= MIN_IMPROVEMENT_RATIO &&
    later.correctCount - predictedCount >= MIN_EXTRA_CORRECT_COUNT
  );
}

function hasPersistentLoss(tests: ResultsByTest): boolean {
  const recentTests = tests.slice(-MIN_TREND_TEST_COUNT);
  return (
    recentTests.every(results =>
      results.some(({ outcome }) => outcome !== 'correct'),
    ) &&
    getCorrectRatio(tallyQuestions(recentTests.flat())) <=
      MAX_LOSS_CORRECT_RATIO
  );
}

function findTrend(tests: ResultsByTest): SkillTrend | null {
  if (tests.length < MIN_TREND_TEST_COUNT) {
    return null;
  }
  if (isImproving(tests)) {
    return 'improving';
  }
  return hasPersistentLoss(tests) ? 'persistentLoss' : null;
}

/** Follows each tested skill through `mockAttempts`, given oldest first. */
export function listSkillHistories(
  mockAttempts: readonly SubmittedMockAttempt[],
): SkillHistory[] {
  return SKILLS.flatMap(skill => {
    const resultsByTest = mockAttempts.map(({ questionResults }) =>
      questionResults.filter(result => result.skill === skill),
    );
    const tests = resultsByTest.filter(results => results.length > 0);
    return tests.length === 0
      ? []
      : {
          skill,
          tallies: resultsByTest.map(tallyQuestions),
          trend: findTrend(tests),
        };
  });
}
