import {
  findQuestionNote,
  listObservations,
} from '../../../src/domain/mockTestReview/observations';
import { buildReviewQuestions } from '../../support/mockTestResults';

const BLANK = { outcome: 'blank' };
const SLOW = { elapsedSeconds: 200 };
const RUSHED = { outcome: 'incorrect', elapsedSeconds: 49 };
const CHANGED = { outcome: 'incorrect', changedFromCorrect: true };
const FLAGGED = { isFlagged: true };
const EARLY_FINISH = { remainingSeconds: 100 };

function analyzePace(questions, overrides = {}) {
  return listObservations({
    questions: buildReviewQuestions(questions),
    durationSeconds: 1000,
    remainingSeconds: 0,
    isGuessingFree: false,
    ...overrides,
  });
}

test.each([
  ['slowWithBlanks', [SLOW, BLANK], {}],
  ['rushed', [RUSHED], {}],
  ['changed', [CHANGED], {}],
  ['freeGuesses', [BLANK], { isGuessingFree: true }],
  ['uncheckedFlags', [FLAGGED], EARLY_FINISH],
])('%s is observed at its threshold', (kind, questions, overrides) => {
  expect(analyzePace(questions, overrides)).toMatchObject([{ kind }]);
});

test.each([
  ['a slow question without blanks', [SLOW, {}], {}],
  [
    'a question just under twice its target',
    [{ elapsedSeconds: 199 }, BLANK],
    {},
  ],
  ['a slow question that is the only blank', [{ ...SLOW, ...BLANK }], {}],
  ['blanks with time to spare', [SLOW, BLANK], EARLY_FINISH],
  ['a fast correct answer', [{ elapsedSeconds: 5 }], {}],
  ['a fast miss on a harder question', [{ ...RUSHED, difficulty: 3 }], {}],
  ['a miss at half of its target', [{ ...RUSHED, elapsedSeconds: 50 }], {}],
  ['a quickly skipped question', [{ ...BLANK, elapsedSeconds: 2 }], {}],
  ['flags with little time left', [FLAGGED], { remainingSeconds: 99 }],
  ['an early finish without flags', [{}], EARLY_FINISH],
])('nothing is observed for %s', (_description, questions, overrides) => {
  expect(analyzePace(questions, overrides)).toEqual([]);
});

test('the slowest of several slow questions is named', () => {
  expect(
    analyzePace([SLOW, { elapsedSeconds: 310 }, BLANK, BLANK]),
  ).toMatchObject([{ question: { position: 2 }, blankCount: 2 }]);
});

test('only the three observations of highest priority are kept', () => {
  const observations = analyzePace([CHANGED, RUSHED, SLOW, BLANK], {
    isGuessingFree: true,
  });

  expect(observations.map(({ kind }) => kind)).toEqual([
    'slowWithBlanks',
    'rushed',
    'changed',
  ]);
});

test.each([
  ['slow', SLOW],
  ['rushed', RUSHED],
  ['changed', CHANGED],
  ['flagged', FLAGGED],
  [null, {}],
])('a question has the note %s', (expectedNote, question) => {
  expect(findQuestionNote(buildReviewQuestions([question])[0])).toBe(
    expectedNote,
  );
});

test('a miss after a minute is not rushed, whatever its target', () => {
  const [question] = buildReviewQuestions([{ ...RUSHED, elapsedSeconds: 60 }]);

  expect(findQuestionNote({ ...question, targetSeconds: 300 })).toBeNull();
});
