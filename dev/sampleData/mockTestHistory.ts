import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { getProblem, listTrackProblems } from '../../src/catalog/problems';
import { getTrack } from '../../src/catalog/tracks';
import { compareChronologically } from '../../src/domain/localDate';
import { createMockAttempt } from '../../src/domain/mockTest/assembly';
import { replaceItem } from '../../src/domain/mockTest/replaceItem';
import { applyRetry } from '../../src/domain/mockTest/retries';
import {
  gradeMockAttempt,
  type GradedMockAttempt,
} from '../../src/domain/mockTest/scoring';
import { MS_PER_SECOND } from '../../src/domain/mockTest/timing';
import { calculateTargetSeconds } from '../../src/domain/mockTestReview/targets';
import { sumValues } from '../../src/domain/widgets/arithmetic';
import type { UserRecords } from '../../src/storage/userRecords';
import {
  CHOICE_LETTERS,
  type Problem,
  type Skill,
} from '../../src/types/content';
import type { Attempt, QuestionResult } from '../../src/types/records';
import { deriveMissedItems } from './practiceHistory';

const MS_PER_DAY = 24 * 60 * 60 * MS_PER_SECOND;
const RETRY_DELAY_MS = 10 * 60 * MS_PER_SECOND;
const MAX_TEST_INTERVAL_DAYS = 7;
const MAX_HISTORY_DAYS = 1000;
/** The one skill in which the sample student does not improve. */
const WEAK_SKILL: Skill = 'counting';

/** What the sample student does on one question. */
export interface SampleResponse {
  outcome: QuestionResult['outcome'];
  /** The time spent, as a ratio of the question's target. */
  timeRatio?: number;
  isFlagged?: boolean;
  changedFromCorrect?: boolean;
}

interface SampleMockTestOptions {
  trackId: string;
  submittedAt: Date;
  /** Chooses the problems. */
  seed?: number;
  getResponse(questionIndex: number, problem: Problem): SampleResponse;
}

interface MockTestHistoryOptions {
  /** Tested in rotation, ending with the first. */
  trackIds: readonly string[];
  testCount: number;
}

function chooseAnswer(
  problem: Problem,
  { outcome }: SampleResponse,
): string | null {
  if (outcome === 'blank') {
    return null;
  }
  return outcome === 'correct'
    ? problem.answer
    : Object.keys(problem.incorrectAnswerFeedback)[0];
}

/** Assembles and grades a test. If the responses take too long, they shrink to fit and the time expires. */
export function buildSampleMockTest({
  trackId,
  submittedAt,
  seed = 0,
  getResponse,
}: SampleMockTestOptions): GradedMockAttempt {
  const track = getTrack(trackId);
  const id = `sample-${trackId}-${submittedAt.getTime()}`;
  const unanswered = createMockAttempt({
    id,
    track,
    problems: track.mockSourceTrackIds.flatMap(listTrackProblems),
    statuses: new Map(),
    seed,
    startedAt: submittedAt.toISOString(),
  });
  const { problemIds, durationSeconds } = unanswered;
  const problems = problemIds.map(getProblem);
  const responses = problems.map((problem, index) =>
    getResponse(index, problem),
  );
  const plannedSeconds = calculateTargetSeconds(problems, durationSeconds).map(
    (targetSeconds, index) =>
      Math.round(targetSeconds * (responses[index].timeRatio ?? 0.8)),
  );
  const totalSeconds = sumValues(plannedSeconds);
  const usedSeconds = Math.min(totalSeconds, durationSeconds);
  const timeScale = Math.min(1, durationSeconds / totalSeconds);
  return gradeMockAttempt(
    {
      ...unanswered,
      startedAt: new Date(
        submittedAt.getTime() - usedSeconds * MS_PER_SECOND,
      ).toISOString(),
      answers: problems.map((problem, index) =>
        chooseAnswer(problem, responses[index]),
      ),
      previousAnswers: problems.map(({ answer }, index) =>
        responses[index].changedFromCorrect ? [answer] : [],
      ),
      flags: responses.map(({ isFlagged = false }) => isFlagged),
      questionElapsedMs: plannedSeconds.map(seconds =>
        Math.round(seconds * timeScale * MS_PER_SECOND),
      ),
      remainingSeconds: durationSeconds - usedSeconds,
    },
    {
      problems,
      scoring: track.scoring,
      submittedAt: submittedAt.toISOString(),
      createAttemptId: questionIndex => `${id}-${questionIndex}`,
    },
  );
}

/** Stores another key for a missed multiple-choice question, as if a content update had since corrected it. */
export function changeStoredKey(
  { mockAttempt, attempts }: GradedMockAttempt,
  questionIndex: number,
): GradedMockAttempt {
  const result = mockAttempt.questionResults[questionIndex];
  const [expectedAnswer] = CHOICE_LETTERS.filter(
    letter =>
      letter !== result.expectedAnswer &&
      letter !== mockAttempt.answers[questionIndex],
  );
  const questionResults = replaceItem(
    mockAttempt.questionResults,
    questionIndex,
    { ...result, expectedAnswer },
  );
  return { mockAttempt: { ...mockAttempt, questionResults }, attempts };
}

/** Retries the first `fixedCount` misses correctly, soon after the test. */
export function fixMisses(
  graded: GradedMockAttempt,
  fixedCount: number,
): GradedMockAttempt {
  let { mockAttempt } = graded;
  const attempts = [...graded.attempts];
  const missIndexes = mockAttempt.questionResults.flatMap(
    ({ outcome }, index) => (outcome === 'correct' ? [] : index),
  );
  for (const questionIndex of missIndexes.slice(0, fixedCount)) {
    const problem = getProblem(mockAttempt.problemIds[questionIndex]);
    const attempt: Attempt = {
      id: `${mockAttempt.id}-${questionIndex}-retry`,
      problemId: problem.id,
      trackId: problem.trackId,
      mode: 'review',
      answer: problem.answer,
      correct: true,
      usedHint: false,
      createdAt: new Date(
        Date.parse(mockAttempt.submittedAt) + RETRY_DELAY_MS,
      ).toISOString(),
    };
    attempts.push(attempt);
    mockAttempt = applyRetry(mockAttempt, questionIndex, attempt, false);
  }
  return { mockAttempt, attempts };
}

/** `progress` rises from 0 to 1 over the history. `getRandomRatio` returns a random number in 0..1. */
function simulateResponse(
  { difficulty, skill }: Problem,
  progress: number,
  getRandomRatio: () => number,
): SampleResponse {
  const ability = skill === WEAK_SKILL ? 0.65 : 0.78 + 0.25 * progress;
  const isCorrect = getRandomRatio() < ability - 0.13 * difficulty;
  if (!isCorrect && difficulty === 5 && getRandomRatio() < 0.5) {
    return { outcome: 'blank', timeRatio: 0.3 * getRandomRatio() };
  }
  return {
    outcome: isCorrect ? 'correct' : 'incorrect',
    timeRatio: 0.45 + 1.2 * getRandomRatio(),
    isFlagged: getRandomRatio() < 0.06,
    changedFromCorrect: !isCorrect && getRandomRatio() < 0.05,
  };
}

/** Returns the tests of a student who slowly improves, oldest first. The last is at most a week before `currentDate`. */
export function buildMockTestHistory(
  currentDate: Date,
  { trackIds, testCount }: MockTestHistoryOptions,
): GradedMockAttempt[] {
  const generator = mersenne(testCount);
  const getRandomRatio = () => uniformInt(generator, 0, 999) / 1000;
  const intervalMs =
    Math.min(MAX_TEST_INTERVAL_DAYS, MAX_HISTORY_DAYS / testCount) * MS_PER_DAY;
  return Array.from({ length: testCount }, (_, testIndex) => {
    const laterTestCount = testCount - 1 - testIndex;
    const graded = buildSampleMockTest({
      trackId: trackIds[laterTestCount % trackIds.length],
      submittedAt: new Date(
        currentDate.getTime() - (laterTestCount + 1) * intervalMs,
      ),
      seed: testIndex + 1,
      getResponse: (_questionIndex, problem) =>
        simulateResponse(problem, testIndex / testCount, getRandomRatio),
    });
    return fixMisses(graded, testIndex % 2 === 0 ? Infinity : 4);
  });
}

/** Adds `mockTests`, given oldest first, to `records` with their attempts and the Review items that those leave. */
export function addMockTests(
  records: UserRecords,
  mockTests: readonly GradedMockAttempt[],
): UserRecords {
  const attempts = [
    ...records.attempts,
    ...mockTests.flatMap(mockTest => mockTest.attempts),
  ].sort((left, right) =>
    compareChronologically(left.createdAt, right.createdAt),
  );
  const testedIds = new Set<string>();
  const mockAttempts = mockTests.map(({ mockAttempt }) => {
    const previouslySeenCount = mockAttempt.problemIds.filter(id =>
      testedIds.has(id),
    ).length;
    mockAttempt.problemIds.forEach(id => testedIds.add(id));
    return { ...mockAttempt, previouslySeenCount };
  });
  return {
    ...records,
    attempts,
    missedItems: deriveMissedItems(attempts),
    submittedMockAttempts: [...records.submittedMockAttempts, ...mockAttempts],
  };
}
