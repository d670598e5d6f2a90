import { addDays } from '../../src/domain/localDate';

export function buildList(length, buildItem) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

export function listDates(firstDate, dayCount) {
  return buildList(dayCount, index => addDays(firstDate, index));
}

export function buildAttempt(overrides = {}) {
  return {
    id: 'attempt-0',
    problemId: 'problem-0',
    trackId: 'amc8-1-5',
    mode: 'practice',
    answer: 'A',
    correct: true,
    usedHint: false,
    createdAt: '2027-01-08T12:00:00.000Z',
    ...overrides,
  };
}

/** Builds attempts with distinct ids that are as long as UUIDs. */
export function buildAttempts(count, overrides = {}) {
  return buildList(count, index =>
    buildAttempt({ id: String(index).padStart(36, '0'), ...overrides }),
  );
}

export function buildDoneMission(date, competitionId = 'amc8') {
  return {
    competitionId,
    date,
    problemIds: buildList(5, index => `problem-${index}`),
    answeredCount: 5,
    correctCount: 3,
    status: 'done',
  };
}

export function buildDailyBadge(date) {
  return {
    id: `daily:${date}`,
    period: 'daily',
    periodKey: date,
    earnedAt: `${date}T12:00:00.000Z`,
  };
}

/** Builds a track whose problems cycle through the five difficulties. */
export function buildDeckSource(problemCount, seed = 1, trackId = 'track') {
  const problems = buildList(problemCount, index => ({
    id: `${trackId}-${index}`,
    difficulty: (index % 5) + 1,
  }));
  return { trackId, problems, seed };
}

const QUESTION_COUNT = 35;

function buildMockAttemptFields(id) {
  return {
    id,
    trackId: 'math-league-6-8',
    problemIds: buildList(QUESTION_COUNT, index => `problem-${index}`),
    answers: buildList(QUESTION_COUNT, () => 'A'),
    flags: buildList(QUESTION_COUNT, () => false),
    questionElapsedMs: buildList(QUESTION_COUNT, () => 40000),
    previousAnswers: buildList(QUESTION_COUNT, () => ['B']),
    startedAt: '2027-01-08T12:00:00.000Z',
    durationSeconds: 1800,
    remainingSeconds: 400,
    maxScore: QUESTION_COUNT,
    previouslySeenCount: 0,
  };
}

function buildSubmittedMockAttempt(index) {
  return {
    ...buildMockAttemptFields(`submitted-${index}`),
    status: 'submitted',
    score: QUESTION_COUNT,
    submittedAt: '2027-01-08T12:30:00.000Z',
    questionResults: buildList(QUESTION_COUNT, () => ({
      outcome: 'correct',
      points: 1,
      maxPoints: 1,
      expectedAnswer: 'A',
      conceptId: 'place-value',
      skill: 'number_sense',
      difficulty: 3,
      changedFromCorrect: false,
      retryStatus: 'none',
    })),
  };
}

/** Builds records of every type. Their problem ids are not in the catalog. */
export function buildHistory({
  attemptCount = 3,
  dayCount = 3,
  mockTestCount = 1,
} = {}) {
  const dates = listDates(addDays('2027-01-09', -dayCount), dayCount);
  return {
    settings: {
      activeTrackId: 'amc8-1-5',
      onboarded: true,
      hapticsOn: true,
      reminderOn: false,
      reminderTime: '17:30',
    },
    attempts: buildAttempts(attemptCount),
    decks: [{ trackId: 'moems-e', order: ['problem-0'], cursor: 1, cycle: 2 }],
    missions: dates.map(date => buildDoneMission(date)),
    missedItems: [
      {
        problemId: 'problem-1',
        lastWrongAt: '2027-01-08T12:00:00.000Z',
        cleared: false,
      },
    ],
    badges: dates.map(buildDailyBadge),
    lessonCompletions: [
      { conceptId: 'money', completedAt: '2027-01-08T12:00:00.000Z' },
    ],
    unfinishedMockAttempts: [
      {
        ...buildMockAttemptFields('unfinished-0'),
        status: 'in_progress',
        currentQuestionIndex: 11,
        crossedOutChoices: buildList(QUESTION_COUNT, () => []),
      },
    ],
    submittedMockAttempts: buildList(mockTestCount, buildSubmittedMockAttempt),
  };
}
