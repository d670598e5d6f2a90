import { listReviewQuestions } from '../../src/domain/mockTestReview/questions';

const SECONDS_PER_QUESTION = 100;

export const EMPTY_MISS_CONTEXT = {
  solvedAt: new Map(),
  isDeprecated: () => false,
};

/**
 * Builds a submitted test with one question for each element of `questions`, which
 * overrides a correct answer given on target. Its problem ids are not in the catalog.
 */
export function buildSubmittedTest(questions, overrides = {}) {
  const questionResults = questions.map(
    ({ outcome = 'correct', maxPoints = 1, ...result }, index) => ({
      outcome,
      maxPoints,
      points: outcome === 'correct' ? maxPoints : 0,
      expectedAnswer: 'A',
      conceptId: `concept-${index}`,
      skill: 'algebra',
      difficulty: 2,
      changedFromCorrect: false,
      retryStatus: 'none',
      ...result,
    }),
  );
  const sumField = field =>
    questionResults.reduce((total, result) => total + result[field], 0);
  return {
    problemIds: questions.map((_, index) => `problem-${index}`),
    answers: questions.map(({ outcome }) => (outcome === 'blank' ? null : 'A')),
    previousAnswers: questions.map(() => []),
    flags: questions.map(({ isFlagged = false }) => isFlagged),
    questionElapsedMs: questions.map(
      ({ elapsedSeconds = SECONDS_PER_QUESTION }) => elapsedSeconds * 1000,
    ),
    durationSeconds: questions.length * SECONDS_PER_QUESTION,
    remainingSeconds: 0,
    score: sumField('points'),
    maxScore: sumField('maxPoints'),
    submittedAt: '2027-01-08T12:00:00.000Z',
    questionResults,
    ...overrides,
  };
}

export function buildReviewQuestions(questions) {
  return listReviewQuestions(buildSubmittedTest(questions), EMPTY_MISS_CONTEXT);
}
