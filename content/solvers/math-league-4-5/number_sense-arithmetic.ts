import {
  calculateSum,
  calculateWeightedSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import {
  isPerfectSquare,
  listDigits,
  roundToNearest,
  sumDigits,
} from '../support/numbers';
import { findRoot, findShortestDistance } from '../support/search';
import { formatTime, parseTime } from '../support/time';
import {
  DIME_CENTS,
  FEET_PER_YARD,
  INCHES_PER_FOOT,
  MINUTES_PER_HOUR,
  NICKEL_CENTS,
  QUARTER_CENTS,
} from '../support/units';
import { getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'math-league-4-5-0001': () => {
    const gemPoints = 9 * 48;
    const ghostPoints = 8 * 50;
    const finalScore = 100;
    return getOnlyElement(
      listRange(0, 1000).filter(
        start => start + gemPoints - ghostPoints === finalScore,
      ),
    );
  },

  'math-league-4-5-0002': () => {
    const fernvilleMile = 47;
    const rockportMile = 83;
    const difference = 10;
    return getOnlyElement(
      listRange(1, 200).filter(
        mile =>
          Math.abs(fernvilleMile - mile) - Math.abs(rockportMile - mile) ===
          difference,
      ),
    );
  },

  'math-league-4-5-0003': () =>
    getOnlyElement(
      listRange(0, 400).filter(
        tenCount => 38 * 100 + tenCount * 10 === 4 * 1000,
      ),
    ),

  'math-league-4-5-0004': () => {
    const code = listRange(1000, 9999).find(
      value =>
        roundToNearest(value, 1000) === 6000 &&
        new Set(listDigits(value)).size === 4,
    );
    return sumDigits(code);
  },

  'math-league-4-5-0005': () => {
    const resultTotal = 8360;
    const units = [10, 100, 1000];
    return getCommonValue(
      listRange(0, resultTotal)
        .map(value => units.map(unit => roundToNearest(value, unit)))
        .filter(results => calculateSum(results) === resultTotal)
        .map(([faye, , val]) => val - faye),
    );
  },

  'math-league-4-5-0006': () => {
    const increase = 4280;
    return getCommonValue(
      listRange(10, 9999).flatMap(secret => {
        const longerText = String(secret + increase);
        return listRange(1, longerText.length - 2)
          .filter(
            index =>
              longerText.slice(0, index) + longerText.slice(index + 1) ===
              String(secret),
          )
          .map(index => Number(longerText[index]));
      }),
    );
  },

  'math-league-4-5-0007': () => {
    const quarterCount = 6;
    return (quarterCount * QUARTER_CENTS) / DIME_CENTS - quarterCount;
  },

  'math-league-4-5-0008': () => {
    const requiredCount = 20;
    const packSizes = [1, 5, 8];
    const packCents = [40, 150, 220];
    const orders = listCartesianProduct(
      packSizes.map(size => listRange(0, Math.ceil(requiredCount / size))),
    );
    return Math.min(
      ...orders
        .filter(
          order => calculateWeightedSum(order, packSizes) >= requiredCount,
        )
        .map(order => calculateWeightedSum(order, packCents) / 100),
    );
  },

  'math-league-4-5-0009': () => {
    const [rosaChange, vikChange] = [12, 7];
    const extraCoinCount = 10;
    return getOnlyElement(
      listRange(1, 1000).filter(price => {
        const quarterCount = (price + rosaChange) / QUARTER_CENTS;
        const dimeCount = (price + vikChange) / DIME_CENTS;
        return (
          Number.isInteger(quarterCount) &&
          dimeCount === quarterCount + extraCoinCount
        );
      }),
    );
  },

  'math-league-4-5-0010': () => {
    const coinCount = 11;
    const countCents = ([nickels, dimes, quarters]) =>
      nickels * NICKEL_CENTS + dimes * DIME_CENTS + quarters * QUARTER_CENTS;
    return getOnlyElement(
      listCompositions(coinCount, 3, 0)
        .filter(
          ([nickels, dimes, quarters]) =>
            countCents([nickels, dimes, quarters]) ===
            countCents([quarters, nickels, dimes]),
        )
        .map(countCents),
    );
  },

  'math-league-4-5-0011': ({ figure }) => {
    const startTime = parseTime(requireFigure(figure, 'clock').time);
    const targetMinute = (4 / 12) * MINUTES_PER_HOUR;
    const [, , thirdOccurrence] = listRange(1, 1000).filter(
      elapsed => (startTime + elapsed) % MINUTES_PER_HOUR === targetMinute,
    );
    return thirdOccurrence;
  },

  'math-league-4-5-0012': () => {
    const startTime = parseTime('12:30');
    const endTime = parseTime('23:30');
    let displayedTime = startTime;
    let pauseMinutes = 0;
    for (let time = startTime; time < endTime; time += 1) {
      if (pauseMinutes > 0) {
        pauseMinutes -= 1;
        continue;
      }
      displayedTime += 1;
      if (displayedTime % MINUTES_PER_HOUR === 0) {
        pauseMinutes = (displayedTime / MINUTES_PER_HOUR) % 12;
      }
    }
    return formatTime(displayedTime);
  },

  'math-league-4-5-0013': () => {
    const reportedDifference = 245;
    const afternoonTimes = listRange(parseTime('12:00'), parseTime('17:59'));
    const readings = afternoonTimes.map(time =>
      Number(formatTime(time).replace(':', '')),
    );
    const durations = listDistinct(
      readings
        .map(
          (reading, startIndex) =>
            readings.indexOf(reading + reportedDifference) - startIndex,
        )
        .filter(duration => duration > 0),
    );
    return calculateSum(getOnlyElement(listCombinations(durations, 2)));
  },

  'math-league-4-5-0014': () => {
    const bagCount = 18;
    const peanutsPerBag = 35;
    const elephantCount = 9;
    return (bagCount * peanutsPerBag) / elephantCount;
  },

  'math-league-4-5-0015': () => {
    const toastedPerPuff = 12;
    const burnedPerPuff = 3;
    const requiredCount = 18 * 4;
    return (
      burnedPerPuff *
      Math.ceil(requiredCount / (toastedPerPuff - burnedPerPuff))
    );
  },

  'math-league-4-5-0016': () => {
    const rowCount = 11;
    const columnCount = 15;
    const frostedRowCount = 4;
    const bothCount = 24;
    const nutColumnCount = getOnlyElement(
      listRange(0, columnCount).filter(
        count => count * frostedRowCount === bothCount,
      ),
    );
    return listCartesianProduct([
      listRange(1, rowCount),
      listRange(1, columnCount),
    ]).filter(
      ([row, column]) => row > frostedRowCount && column > nutColumnCount,
    ).length;
  },

  'math-league-4-5-0017': () => {
    const antGift = 2;
    const beetleGift = 5;
    const antGain = 12;
    const beetleGain = -21;
    return getOnlyElement(
      listTuples(listRange(1, 40), 2).flatMap(([ants, beetles]) => {
        const recipientCount = ants + beetles - 1;
        const giftTotal = ants * antGift + beetles * beetleGift;
        const calculateGain = ownGift =>
          giftTotal - ownGift - ownGift * recipientCount;
        return calculateGain(antGift) === antGain &&
          calculateGain(beetleGift) === beetleGain
          ? [giftTotal * recipientCount]
          : [];
      }),
    );
  },

  'math-league-4-5-0018': () => {
    const cup = 1;
    const pint = 2 * cup;
    const quart = 2 * pint;
    const gallon = 4 * quart;
    return 2 * gallon - 2 * quart - 2 * pint - 2 * cup;
  },

  'math-league-4-5-0019': () => {
    const difference = 132;
    return (
      findRoot(feet => feet * INCHES_PER_FOOT - feet - difference, 0, 1000) /
      FEET_PER_YARD
    );
  },

  'math-league-4-5-0020': () => {
    const missingInches = 4;
    const differenceFeet = 9;
    const measureLog = (trueFeet, stickFeet) => {
      const stickCount =
        (trueFeet * INCHES_PER_FOOT) /
        (stickFeet * INCHES_PER_FOOT - missingInches);
      return stickCount * stickFeet;
    };
    return findRoot(
      feet =>
        measureLog(feet, 1) - measureLog(feet, FEET_PER_YARD) - differenceFeet,
      0,
      1000,
    );
  },

  'math-league-4-5-0021': () => {
    const hopCount = 46;
    const hopLengths = [7, 13];
    return calculateSum(hopLengths.map(length => hopCount * length));
  },

  'math-league-4-5-0022': () =>
    getOnlyElement(
      listRange(0, 1000).filter(value => 99 + 99 * 99 === value * 50),
    ),

  'math-league-4-5-0023': () =>
    calculateSum([29 * 17, 43 * 28, 57 * 57, 26 * 29]),

  'math-league-4-5-0024': () => {
    const productCount = 20;
    const factorSum = 1 + 39;
    return calculateSum(
      listRange(1, productCount).map(factor => factor * (factorSum - factor)),
    );
  },

  'math-league-4-5-0025': () => {
    const dawnDegrees = -8;
    const noonDegrees = 5;
    return noonDegrees + (noonDegrees - dawnDegrees);
  },

  'math-league-4-5-0026': () => {
    const freyaGain = 7;
    const rajLoss = 11;
    return (
      getOnlyElement(
        listRange(-100, 100).filter(
          score => score + freyaGain === -score - rajLoss,
        ),
      ) + freyaGain
    );
  },

  'math-league-4-5-0027': () => {
    const base = 7;
    return findShortestDistance(
      0,
      sum => [sum + base],
      sum => sum === base ** 3,
    );
  },

  'math-league-4-5-0028': () =>
    listRange(3 ** 3 + 1, 5 ** 3 - 1).filter(isPerfectSquare).length,

  'math-league-4-5-0029': () => {
    const growFactor = 8;
    const shrinkFactor = 4;
    const growCount = 10;
    return findShortestDistance(
      growFactor ** growCount,
      weight => [weight / shrinkFactor],
      weight => weight === 1,
    );
  },
};
