import { findSkillExtremes } from '../../src/domain/skillExtremes';

test.each([
  [
    'ranks skills by accuracy',
    { logic: [3, 5], algebra: [5, 5], geometry: [4, 5] },
    'algebra',
    'logic',
  ],
  [
    'ignores a skill under five attempts',
    { logic: [0, 4], algebra: [4, 5] },
    'algebra',
    undefined,
  ],
  [
    'names no weakest among equal skills',
    { logic: [5, 5], algebra: [6, 6] },
    'logic',
    undefined,
  ],
  [
    'names no strongest under half correct',
    { logic: [2, 5], algebra: [1, 5] },
    undefined,
    'algebra',
  ],
])('%s', (_title, countsBySkill, expectedStrongest, expectedWeakest) => {
  const tallies = new Map(
    Object.entries(countsBySkill).map(
      ([skill, [correctCount, attemptCount]]) => [
        skill,
        { correctCount, attemptCount },
      ],
    ),
  );
  const { strongest, weakest } = findSkillExtremes(tallies);
  expect([strongest?.skill, weakest?.skill]).toEqual([
    expectedStrongest,
    expectedWeakest,
  ]);
});
