import {
  findHardestCorrect,
  listStrongSkills,
  tallyBySkill,
  tallyByTier,
} from '../../../src/domain/mockTestReview/breakdowns';
import { DIFFICULTIES } from '../../../src/types/content';
import { buildReviewQuestions } from '../../support/mockTestResults';

test('tested skills are tallied strongest first, counting blanks', () => {
  const questions = buildReviewQuestions([
    {},
    { outcome: 'blank' },
    { skill: 'logic' },
  ]);

  expect(tallyBySkill(questions)).toEqual([
    { skill: 'logic', correctCount: 1, questionCount: 1 },
    { skill: 'algebra', correctCount: 1, questionCount: 2 },
  ]);
});

test('an unweighted test is tallied by difficulty band', () => {
  const questions = buildReviewQuestions(
    DIFFICULTIES.map(difficulty => ({ difficulty })),
  );

  expect(tallyByTier(questions)).toMatchObject([
    { tier: 'easy', firstPosition: 1, lastPosition: 2 },
    { tier: 'medium', firstPosition: 3, lastPosition: 3 },
    { tier: 'hard', firstPosition: 4, lastPosition: 5 },
  ]);
});

test('a weighted test is tallied by points', () => {
  const questions = buildReviewQuestions([
    { maxPoints: 3 },
    { maxPoints: 5, outcome: 'incorrect' },
  ]);

  expect(tallyByTier(questions)).toMatchObject([
    { tier: 3, correctCount: 1 },
    { tier: 5, correctCount: 0 },
  ]);
});

test.each([
  ['1 of 1', 0, [{}]],
  ['2 of 2', 1, [{}, {}]],
  ['2 of 3', 0, [{}, {}, { outcome: 'incorrect' }]],
  ['3 of 4', 1, [{}, {}, {}, { outcome: 'incorrect' }]],
])(
  '%s correct in a skill gives %i strengths',
  (_tally, expectedCount, questions) => {
    expect(listStrongSkills(buildReviewQuestions(questions))).toHaveLength(
      expectedCount,
    );
  },
);

test('the hardest correct question ignores harder misses', () => {
  const questions = buildReviewQuestions([
    {},
    { difficulty: 4 },
    { difficulty: 5, outcome: 'incorrect' },
  ]);

  expect(findHardestCorrect(questions).position).toBe(2);
});
