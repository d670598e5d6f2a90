import {
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { isPerfectSquare, joinDigits, listDigits } from '../support/numbers';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-1-5-0096': () => {
    const finalScore = [4, 2];
    return listCartesianProduct(
      finalScore.map(goalCount => listRange(0, goalCount)),
    ).filter(([ravenGoals, dolphinGoals]) => ravenGoals > dolphinGoals).length;
  },

  'amc8-1-5-0097': () => {
    const blastSeconds = 2;
    const silenceSeconds = 3;
    const totalSeconds = 42;
    return getOnlyElement(
      listRange(1, totalSeconds).filter(
        blastCount =>
          blastCount * blastSeconds + (blastCount - 1) * silenceSeconds ===
          totalSeconds,
      ),
    );
  },

  'amc8-1-5-0098': () => {
    const animals = ['camel', 'frog', 'penguin', 'tiger'];
    const partCount = 3;
    return listTuples(animals, partCount).filter(
      parts => listDistinct(parts).length > 1,
    ).length;
  },

  'amc8-1-5-0099': () =>
    listRange(100, 999)
      .map(listDigits)
      .filter(([hundreds, , ones]) =>
        isPerfectSquare(joinDigits([hundreds, ones])),
      ).length,

  'amc8-1-5-0100': () => {
    const photoCount = 25;
    const withoutParrotCount = 7;
    const withoutRabbitCount = 10;
    const [, , sharedCount] = getOnlyElement(
      listCompositions(photoCount, 3, 0).filter(
        ([parrotOnlyCount, rabbitOnlyCount]) =>
          parrotOnlyCount === withoutRabbitCount &&
          rabbitOnlyCount === withoutParrotCount,
      ),
    );
    return sharedCount;
  },

  'amc8-1-5-0101': () => {
    const originalCount = 6;
    const addedCount = 2;
    return listCombinations(listRange(1, originalCount + addedCount), 2).filter(
      pair => pair.some(fruit => fruit > originalCount),
    ).length;
  },

  'amc8-1-5-0102': () => {
    const plates = ['large', 'large', 'large', 'small', 'small', 'small'];
    return listPermutations(plates).filter(
      bottomToTop =>
        bottomToTop.lastIndexOf('large') < bottomToTop.indexOf('small'),
    ).length;
  },
};
