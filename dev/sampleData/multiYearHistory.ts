import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as uuidv4 } from 'uuid';
import { getProblem, listTrackProblems } from '../../src/catalog/problems';
import { TRACKS } from '../../src/catalog/tracks';
import type { UserRecords } from '../../src/storage/userRecords';
import type { Attempt } from '../../src/types/records';
import { addMockTests, buildMockTestHistory } from './mockTestHistory';
import { buildPracticeHistory, chooseSampleAnswer } from './practiceHistory';

const DAYS_PER_YEAR = 365;
const ATTEMPTS_PER_YEAR = 5000;
const TESTS_PER_YEAR = 50;
const CURRENT_GRADE = 8;

/** Returns `attemptCount` attempts that each follow a mission attempt: a review of a miss, or else more practice. */
function buildExtraAttempts(
  missionAttempts: readonly Attempt[],
  attemptCount: number,
): Attempt[] {
  const generator = mersenne(attemptCount);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[uniformInt(generator, 0, items.length - 1)];
  const problemsByTrackId = Object.fromEntries(
    TRACKS.map(({ id }) => [id, listTrackProblems(id)]),
  );
  return Array.from({ length: attemptCount }, (_, attemptIndex) => {
    const previous = pickItem(missionAttempts);
    const problem = getProblem(
      previous.correct
        ? pickItem(problemsByTrackId[previous.trackId]).id
        : previous.problemId,
    );
    const answer = chooseSampleAnswer(problem, attemptIndex);
    return {
      ...previous,
      problemId: problem.id,
      mode: previous.correct ? 'practice' : 'review',
      answer,
      correct: answer === problem.answer,
    };
  });
}

/**
 * Returns the records of an eighth grader with an unbroken streak of `yearCount`
 * years, spread over the tracks of the grades that those years cover.
 */
export function buildMultiYearHistory(
  currentDate: Date,
  yearCount: number,
): UserRecords {
  const trackIds = TRACKS.filter(
    ({ maxGrade }) => maxGrade >= CURRENT_GRADE - yearCount,
  ).map(({ id }) => id);
  const dayCount = yearCount * DAYS_PER_YEAR;
  const practiceRecords = buildPracticeHistory(currentDate, {
    trackIds,
    dayCount,
    streakLength: dayCount,
    answeredTodayCount: 0,
  });
  const mockTests = buildMockTestHistory(currentDate, {
    trackIds,
    testCount: yearCount * TESTS_PER_YEAR,
  });
  const missionAttempts = practiceRecords.attempts;
  const extraAttempts = buildExtraAttempts(
    missionAttempts,
    yearCount * ATTEMPTS_PER_YEAR -
      missionAttempts.length -
      mockTests.flatMap(mockTest => mockTest.attempts).length,
  );
  const records = addMockTests(
    { ...practiceRecords, attempts: [...missionAttempts, ...extraAttempts] },
    mockTests,
  );
  // UUIDs give the stored values their real size.
  const attempts = records.attempts.map(attempt => ({
    ...attempt,
    id: uuidv4(),
  }));
  return { ...records, attempts };
}
