import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  calculateProbability,
  listCombinations,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import {
  calculateGcd,
  isCloseTo,
  joinDigits,
  listDigits,
} from '../support/numbers';
import { findRoot } from '../support/search';
import { areEqual } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the greatest lead in baskets of a player whose success rate is lower than the opponent's. */
function calculateMaxLead(shotCount, opponentShotCount) {
  const leads = listRange(1, opponentShotCount).map(opponentBaskets => {
    const baskets =
      Math.ceil((opponentBaskets * shotCount) / opponentShotCount) - 1;
    return baskets - opponentBaskets;
  });
  return Math.max(...leads);
}

export const solvers: Solvers = {
  'kangaroo-7-0017': () => {
    const shotCount = 20;
    const leads = listTuples(listCompositions(shotCount, 2), 2).map(
      ([kwameShots, anoukShots]) =>
        calculateMaxLead(kwameShots[0], anoukShots[0]) +
        calculateMaxLead(kwameShots[1], anoukShots[1]),
    );
    return Math.max(...leads);
  },

  'kangaroo-7-0018': () => {
    const saturdayFraction = 2 / 5;
    const rereadFraction = 1 / 4;
    const sundayPages = 140;
    return getOnlyElement(
      listRange(1, 1000).filter(pageCount => {
        const saturdayPages = pageCount * saturdayFraction;
        return isCloseTo(
          saturdayPages * rereadFraction + pageCount - saturdayPages,
          sundayPages,
        );
      }),
    );
  },

  'kangaroo-7-0019': () => {
    const kimOnlyCount = 15;
    // A coin that shows tails was turned by one player or by all three.
    return getOnlyElement(
      listRange(1, 1000).filter(coinCount => {
        const sharedCount = (2 * coinCount) / 3 - kimOnlyCount;
        const akiOnlyCount = coinCount / 2 - sharedCount;
        const yanOnlyCount = (3 * coinCount) / 4 - sharedCount;
        const counts = [sharedCount, akiOnlyCount, kimOnlyCount, yanOnlyCount];
        return (
          counts.every(count => Number.isInteger(count) && count >= 0) &&
          calculateSum(counts) === coinCount
        );
      }),
    );
  },

  'kangaroo-7-0020': () => {
    const increase = 2;
    return listCombinations(listRange(1, 50), 2).filter(([first, second]) => {
      // Solves increase / first + increase / second + increase / third = 1.
      const third =
        (increase * first * second) /
        (first * second - increase * (first + second));
      return Number.isInteger(third) && third > second;
    }).length;
  },

  'kangaroo-7-0021': () => {
    const firstDividend = 3 + 1 / 3;
    const secondDividend = 3 + 3 / 5;
    return listTuples(listRange(1, 50), 2).filter(
      ([firstQuotient, secondQuotient]) => {
        const x = firstDividend / firstQuotient;
        const y = secondDividend / secondQuotient;
        return isCloseTo(x * y, Math.round(x * y));
      },
    ).length;
  },

  'kangaroo-7-0022': () => {
    const numerator = 4;
    const denominator = 11;
    const eraseInterval = 3;
    const digits = [];
    let remainder = numerator;
    do {
      digits.push(Math.floor((10 * remainder) / denominator));
      remainder = (10 * remainder) % denominator;
    } while (remainder !== numerator || digits.length % eraseInterval !== 0);
    const period = digits.filter(
      (_, index) => (index + 1) % eraseInterval !== 0,
    );
    const periodDenominator = 10 ** period.length - 1;
    return (
      periodDenominator / calculateGcd(joinDigits(period), periodDenominator)
    );
  },

  'kangaroo-7-0023': ({ figure, choices }) => {
    const width = 9;
    const height = 5;
    const ratio = 3 / 4;
    const route = [
      ...listRange(0, width - 1).map(step => [step, height]),
      ...listRange(0, height - 1).map(step => [width, height - step]),
      ...listRange(0, width - 1).map(step => [width - step, 0]),
      ...listRange(0, height - 1).map(step => [0, step]),
    ];
    const restPoint = getOnlyElement(
      route.filter((_, distance) =>
        isCloseTo(distance / (route.length - distance), ratio),
      ),
    );
    const { points } = requireFigure(figure, 'geometry');
    return getOnlyElement(
      choices.filter(label => areEqual(points[label], restPoint)),
    );
  },

  'kangaroo-7-0024': () => {
    const poleHeight = 720;
    const rise = 350;
    const initialRatio = 5;
    const finalRatio = 1 / 3;
    const lengthBelow = findRoot(
      length => (initialRatio * length - rise) / (length + rise) - finalRatio,
      0,
      poleHeight,
    );
    return poleHeight - lengthBelow - initialRatio * lengthBelow;
  },

  'kangaroo-7-0025': () => {
    const elapsedMinutes = 36;
    const knownRatio = 2 / 3;
    const targetRatio = 2;
    // The house is at 0 and the castle is at 1.
    const calculateSeparation = ratio => {
      const innerPosition = findRoot(x => x - ratio * (1 - x), 0, 1);
      const outerPosition = findRoot(x => x - ratio * (x - 1), -100, 100);
      return Math.abs(outerPosition - innerPosition);
    };
    const speed = calculateSeparation(knownRatio) / elapsedMinutes;
    return calculateSeparation(targetRatio) / speed;
  },

  'kangaroo-7-0026': () => {
    const partLengths = [3, 8, 5];
    const stretchedLength = 20;
    return (partLengths[1] * stretchedLength) / calculateSum(partLengths);
  },

  'kangaroo-7-0027': () => {
    const lockers = listRange(1, 50);
    const missingDigit = 4;
    return (
      100 *
      calculateProbability(lockers, locker =>
        listDigits(locker).includes(missingDigit),
      )
    );
  },

  'kangaroo-7-0028': () => {
    const studentCount = 100;
    const kayakCount = 60;
    const kayakShare = 0.25;
    return getOnlyElement(
      listRange(0, studentCount).filter(singleCount => {
        const markCount = singleCount + 3 * (studentCount - singleCount);
        return kayakCount === kayakShare * markCount;
      }),
    );
  },

  'kangaroo-7-0029': () => {
    const scale = 1.5;
    const longerPercent = 40;
    const widerPercent = 30;
    // The height of the block is 1.
    const calculateArea = (length, width) =>
      2 * (length * width + length + width);
    const calculateIncrease = ([length, width], lengthScale, widthScale) =>
      100 *
      (calculateArea(length * lengthScale, width * widthScale) /
        calculateArea(length, width) -
        1);
    const findBase = length => [
      length,
      findRoot(
        width => calculateIncrease([length, width], 1, scale) - widerPercent,
        0,
        100,
      ),
    ];
    const blockLength = findRoot(
      length => calculateIncrease(findBase(length), scale, 1) - longerPercent,
      0.01,
      100,
    );
    return calculateIncrease(findBase(blockLength), scale, scale);
  },

  'kangaroo-7-0030': () => {
    const totalSeconds = 64;
    const dripSeconds = 2;
    const speeds = [1.5, 2.5].map(spacing => spacing / dripSeconds);
    return findRoot(
      distance =>
        calculateSum(speeds.map(speed => distance / speed)) - totalSeconds,
      0,
      1000,
    );
  },

  'kangaroo-7-0031': () => {
    const treeSpacing = 32;
    const lead = 12;
    const lag = 12;
    const sniffSeconds = 16;
    const walkingSpeed = (lead + lag) / sniffSeconds;
    const runningSeconds = treeSpacing / walkingSpeed - sniffSeconds;
    return treeSpacing / runningSeconds;
  },

  'kangaroo-7-0032': () => {
    const depthsFromBottom = [20, 40, 30];
    const allOpenMinutes = 30;
    const calculateMinutes = rate =>
      calculateSum(
        depthsFromBottom.map((depth, index) => depth / (rate * (index + 1))),
      );
    const spoutRate = findRoot(
      rate => calculateMinutes(rate) - allOpenMinutes,
      0.01,
      100,
    );
    return calculateSum(depthsFromBottom) / spoutRate;
  },
};
