/** @jest-environment node */
import { loadProblemFiles } from '../../scripts/content/load/loadProblemFiles';
import {
  calculateSimilarityStatistics,
  findSimilarityErrors,
  SIMILARITY_LIMITS,
} from '../../scripts/content/similarity';

const original = {
  id: 'original',
  stem: 'A baker packs $48$ rolls into boxes of $6$ and sells $3$ boxes. How many rolls are left?',
};
const copy = {
  id: 'copy',
  stem: original.stem.replace('48', '1{,}200').replace('6', '8'),
};
const unrelated = {
  id: 'unrelated',
  stem: 'Six lanterns hang in a row and Tariq lights exactly two that are not neighbors. Count his options.',
};

test('reports both stems of a pair that differs only in its numbers', () => {
  const errors = findSimilarityErrors([original, unrelated, copy]);

  expect(errors.map(error => error.id)).toEqual(['original', 'copy']);
});

test('ignores stems of fewer than 15 words', () => {
  const stem = 'Which shape is the mirror image?';

  expect(
    findSimilarityErrors([
      { id: 'first', stem },
      { id: 'second', stem },
    ]),
  ).toEqual([]);
});

test('divides the shared trigrams by all trigrams of a pair', () => {
  const { maximum } = calculateSimilarityStatistics([
    { id: 'first', stem: 'a b c d e f g h i j k l m n o' },
    { id: 'second', stem: 'a b c d e f g h i j k l m n z' },
  ]);

  expect(maximum).toBeCloseTo(12 / 14);
});

describe('the similarity of each stem in the bank to its nearest stem', () => {
  const statistics = calculateSimilarityStatistics(
    loadProblemFiles()
      .flatMap(file => file.problems)
      .filter(problem => !problem.deprecated),
  );

  test('has a median within the limit', () => {
    expect(statistics.median).toBeLessThanOrEqual(SIMILARITY_LIMITS.median);
  });

  test('has a 95th percentile within the limit', () => {
    expect(statistics.percentile95).toBeLessThanOrEqual(
      SIMILARITY_LIMITS.percentile95,
    );
  });

  test('has a maximum below the limit', () => {
    expect(statistics.maximum).toBeLessThan(SIMILARITY_LIMITS.maximum);
  });
});
