import {
  listRelatedConceptIds,
  rankWeakConcepts,
} from '../../../src/domain/mockTestReview/weakConcepts';
import {
  buildReviewQuestions,
  buildSubmittedTest,
} from '../../support/mockTestResults';
import { buildList } from '../../support/records';

function buildMiss(conceptId, overrides = {}) {
  return { outcome: 'incorrect', conceptId, ...overrides };
}

function rankConcepts(questions, { earlierAttempts = [], tallies = {} } = {}) {
  return rankWeakConcepts(
    buildReviewQuestions(questions),
    earlierAttempts,
    new Map(Object.entries(tallies)),
  );
}

describe('rankWeakConcepts', () => {
  test('several misses outrank an easier one', () => {
    const [first] = rankConcepts([
      buildMiss('money', { difficulty: 1 }),
      buildMiss('ratios'),
      buildMiss('ratios'),
    ]);

    expect(first.conceptId).toBe('ratios');
  });

  test('an easier miss outranks low practice accuracy', () => {
    const [first] = rankConcepts(
      [buildMiss('money', { difficulty: 3 }), buildMiss('ratios')],
      {
        tallies: { money: { correctCount: 0, attemptCount: 5 } },
      },
    );

    expect(first.conceptId).toBe('ratios');
  });

  test('low practice accuracy breaks a tie', () => {
    const [first] = rankConcepts([buildMiss('money'), buildMiss('ratios')], {
      tallies: { ratios: { correctCount: 2, attemptCount: 5 } },
    });

    expect(first).toMatchObject({ conceptId: 'ratios', practiceAccuracy: 0.4 });
  });

  test('lost points add the weights of incorrect and blank questions', () => {
    const questions = [
      buildMiss('ratios', { maxPoints: 3 }),
      buildMiss('ratios', { maxPoints: 5, outcome: 'blank' }),
      { conceptId: 'ratios' },
    ];

    expect(rankConcepts(questions)).toMatchObject([{ lostPoints: 8 }]);
  });

  test('a blank that was not worked on shows no weakness', () => {
    expect(rankConcepts([{ outcome: 'blank', elapsedSeconds: 19 }])).toEqual(
      [],
    );
  });

  test('recurrence counts only the five tests before this one', () => {
    const earlierAttempts = buildList(7, index =>
      buildSubmittedTest([
        index < 4 ? buildMiss('ratios') : { conceptId: 'ratios' },
      ]),
    );

    expect(
      rankConcepts([buildMiss('ratios')], { earlierAttempts }),
    ).toMatchObject([{ recurrenceCount: 2, recentTestCount: 5 }]);
  });
});

describe('listRelatedConceptIds', () => {
  const grades = { minGrade: 4, maxGrade: 5 };
  const buildConcept = (id, overrides = {}) => ({
    id,
    skill: 'fractions',
    prerequisiteIds: [],
    ...grades,
    ...overrides,
  });
  const concept = buildConcept('ratios', { prerequisiteIds: ['parts'] });

  test('tagged concepts come first, then dependents, then the same skill', () => {
    const concepts = [
      concept,
      buildConcept('decimals'),
      buildConcept('angles', { skill: 'geometry' }),
      buildConcept('speed', { skill: 'algebra', prerequisiteIds: ['ratios'] }),
    ];

    expect(listRelatedConceptIds(concept, ['money'], concepts, grades)).toEqual(
      ['money', 'speed', 'decimals'],
    );
  });

  test('a prerequisite is not listed again', () => {
    expect(listRelatedConceptIds(concept, ['parts'], [], grades)).toEqual([]);
  });

  test('a concept for other grades is left out', () => {
    const concepts = [buildConcept('percent', { minGrade: 6, maxGrade: 8 })];

    expect(listRelatedConceptIds(concept, [], concepts, grades)).toEqual([]);
  });
});
