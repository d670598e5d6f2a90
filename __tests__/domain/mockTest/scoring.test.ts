import { getTrack } from '../../../src/catalog/tracks';
import {
  gradeMockAttempt,
  listPointTiers,
} from '../../../src/domain/mockTest/scoring';

const WEIGHTED = { kind: 'weighted', weightsByIndex: [3, 4, 5] };

/** Grades `answers` against numeric problems whose key is 3/4. */
function gradeAnswers(
  answers,
  {
    scoring = { kind: 'onePerCorrect' },
    previousAnswers = answers.map(() => []),
  } = {},
) {
  return gradeMockAttempt(
    { answers, previousAnswers },
    {
      problems: answers.map((_, index) => ({
        id: `problem-${index}`,
        trackId: 'moems-e',
        answer: '3/4',
      })),
      scoring,
      submittedAt: '2027-01-09T12:00:00.000Z',
      createAttemptId: index => `attempt-${index}`,
    },
  );
}

test.each([
  [{ kind: 'onePerCorrect' }, 2],
  [WEIGHTED, 8],
  [{ ...WEIGHTED, startPoints: 3, penaltyFraction: 0.25 }, 10],
])(
  'correct, incorrect, correct under %j scores %i',
  (scoring, expectedScore) => {
    const { mockAttempt } = gradeAnswers(['6/8', '1', '0.75'], { scoring });

    expect(mockAttempt.score).toBe(expectedScore);
  },
);

test('only answered questions record an attempt', () => {
  const { attempts } = gradeAnswers(['3/4', null, '1', '3/']);

  expect(attempts).toMatchObject([
    { problemId: 'problem-0', mode: 'mock', correct: true },
    { problemId: 'problem-2', mode: 'mock', correct: false },
  ]);
});

test('an entry that is not a number is stored as a blank', () => {
  const { mockAttempt } = gradeAnswers(['1/0']);

  expect(mockAttempt).toMatchObject({
    answers: [null],
    questionResults: [{ outcome: 'blank', points: 0 }],
  });
});

test.each([
  [['0.75'], '1', true],
  [['3/4'], null, true],
  [['3/4', '1'], '3/4', false],
  [['2'], '1', false],
])(
  'changing %j to %j gives changedFromCorrect %s',
  (previous, answer, expectedValue) => {
    const { mockAttempt } = gradeAnswers([answer], {
      previousAnswers: [previous],
    });

    expect(mockAttempt.questionResults[0].changedFromCorrect).toBe(
      expectedValue,
    );
  },
);

test('listPointTiers splits a Kangaroo test into thirds', () => {
  expect(listPointTiers(getTrack('kangaroo-1').scoring)).toEqual([
    { points: 3, firstPosition: 1, lastPosition: 8 },
    { points: 4, firstPosition: 9, lastPosition: 16 },
    { points: 5, firstPosition: 17, lastPosition: 24 },
  ]);
});
