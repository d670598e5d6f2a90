import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import { listCompositions, listTuples } from '../support/combinatorics';
import {
  calculateGcd,
  calculateLcm,
  joinDigits,
  listDigits,
  listDivisors,
  listPrimeFactors,
  sumDigits,
} from '../support/numbers';
import { listReachableStates } from '../support/search';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'math-league-4-5-0030': ({ choices }) => {
    const eyeCounts = [3, 5, 7];
    const monsterCount = 6;
    const totals = listTuples(eyeCounts, monsterCount).map(calculateSum);
    return getOnlyElement(
      choices.map(Number).filter(total => totals.includes(total)),
    );
  },

  'math-league-4-5-0031': () => {
    const flagCount = 1000;
    const hasBell = flag => sumDigits(flag) % 2 === 1;
    return listRange(1, flagCount - 1).filter(
      flag => hasBell(flag) && hasBell(flag + 1),
    ).length;
  },

  'math-league-4-5-0032': () => {
    const boneCount = 84;
    return listDivisors(boneCount).filter(
      bonesPerHole =>
        bonesPerHole >= 2 && boneCount / bonesPerHole > bonesPerHole,
    ).length;
  },

  'math-league-4-5-0033': () => {
    const luckyNumber = getOnlyElement(
      listRange(1, 99).filter(candidate => {
        const multiples = listRange(10, 99).filter(
          value => value % candidate === 0,
        );
        return (
          multiples.length === 5 && multiples.every(value => value % 2 === 0)
        );
      }),
    );
    return listRange(100, 999).find(value => value % luckyNumber === 0);
  },

  'math-league-4-5-0034': () => {
    const postCount = 200;
    const ribbonPosts = listRange(6, postCount, 6);
    const robinPosts = listRange(7, postCount, 7);
    return robinPosts.filter(robin =>
      ribbonPosts.some(ribbon => Math.abs(ribbon - robin) === 1),
    ).length;
  },

  'math-league-4-5-0035': () =>
    listDistinct(listRange(81, 100).flatMap(listDivisors)).length,

  'math-league-4-5-0036': () => {
    const coinCount = 71845;
    const pileCounts = [5, 9];
    return listRange(0, 100).find(addedCount =>
      pileCounts.every(pileCount => (coinCount + addedCount) % pileCount === 0),
    );
  },

  'math-league-4-5-0037': () => {
    const divisor = 45;
    const reversedDivisor = 4;
    const codes = listRange(divisor, 99999, divisor).filter(code => {
      const reversedCode = joinDigits(listDigits(code).reverse());
      return reversedCode >= 10000 && reversedCode % reversedDivisor === 0;
    });
    return listDigits(Math.max(...codes)).at(-2);
  },

  'math-league-4-5-0038': () => Math.max(...listPrimeFactors(22 * 26 * 27)),

  'math-league-4-5-0039': () => {
    const result = 5625;
    const replaceTwos = value =>
      calculateProduct(
        listPrimeFactors(value).map(prime => (prime === 2 ? 5 : prime)),
      );
    return listRange(2, result, 2).filter(
      value => replaceTwos(value) === result,
    ).length;
  },

  'math-league-4-5-0040': () => {
    const maxValue = 40;
    const reachableStates = listReachableStates(1, value =>
      listRange(1, 9)
        .map(digit => value * digit)
        .filter(product => product <= maxValue),
    );
    return maxValue - reachableStates.length;
  },

  'math-league-4-5-0041': () => {
    const houses = listRange(2, 50);
    const listLinkedHouses = house =>
      houses.filter(other => calculateGcd(house, other) > 1);
    const paintedHouses = new Set();
    let colorCount = 0;
    for (const house of houses) {
      if (!paintedHouses.has(house)) {
        colorCount += 1;
        listReachableStates(house, listLinkedHouses).forEach(({ state }) =>
          paintedHouses.add(state),
        );
      }
    }
    return colorCount;
  },

  'math-league-4-5-0042': () => {
    const intervalMonths = 8;
    const monthsPerYear = 12;
    return calculateLcm(intervalMonths, monthsPerYear) / monthsPerYear;
  },

  'math-league-4-5-0043': () => {
    const pancakeThickness = 9;
    const waffleThickness = 15;
    const pieceCount = 40;
    const [pancakeCount] = getOnlyElement(
      listCompositions(pieceCount, 2).filter(
        ([pancakes, waffles]) =>
          pancakes * pancakeThickness === waffles * waffleThickness,
      ),
    );
    return pancakeCount * pancakeThickness;
  },

  'math-league-4-5-0044': () => {
    const fastPeriod = 15;
    const loneBlinkCount = 10;
    // A common factor of the two interval counts would cause an earlier shared blink.
    const [fastBlinkCount] = getOnlyElement(
      listCompositions(loneBlinkCount, 2).filter(
        ([fast, slow]) => fast > slow && calculateGcd(fast + 1, slow + 1) === 1,
      ),
    );
    return (fastBlinkCount + 1) * fastPeriod;
  },

  'math-league-4-5-0045': () => {
    const pirateCount = 9;
    return Math.max(
      ...listRange(1, 500).filter(
        pearlCount =>
          pearlCount % pirateCount > Math.floor(pearlCount / pirateCount),
      ),
    );
  },

  'math-league-4-5-0046': () => {
    const vesnaDivisor = 7;
    const finnDivisor = 10;
    return calculateSum(
      listRange(10, 99).filter(
        value =>
          Math.floor(value / vesnaDivisor) === value % finnDivisor &&
          Math.floor(value / finnDivisor) === value % vesnaDivisor,
      ),
    );
  },
};
