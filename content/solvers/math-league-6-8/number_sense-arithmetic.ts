import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import {
  isCloseTo,
  listDivisors,
  listPrimeFactors,
  roundToNearest,
} from '../support/numbers';
import { findRoot, findShortestDistance } from '../support/search';
import { formatTime, parseTime } from '../support/time';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '../support/units';
import {
  calculateRange,
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
} from '../support/values';
import type { Solvers } from '../support/solver';

const MINUTES_PER_DIAL = 12 * MINUTES_PER_HOUR;

/** Returns the distinct results of subtracting `terms` in sequence under every parenthesization. */
function listSubtractionResults(terms, cache = new Map()) {
  if (terms.length === 1) {
    return terms;
  }
  const key = terms.join();
  if (!cache.has(key)) {
    const results = listRange(1, terms.length - 1).flatMap(splitIndex => {
      const leftResults = listSubtractionResults(
        terms.slice(0, splitIndex),
        cache,
      );
      const rightResults = listSubtractionResults(
        terms.slice(splitIndex),
        cache,
      );
      return leftResults.flatMap(left =>
        rightResults.map(right => left - right),
      );
    });
    cache.set(key, [...new Set(results)]);
  }
  return cache.get(key);
}

export const solvers: Solvers = {
  'math-league-6-8-0001': () => {
    // Weights are in hundredths of a gram.
    const mealWeight = 325;
    const crumbWeights = [10, 1];
    return findShortestDistance(
      0,
      weight => crumbWeights.map(crumb => weight + crumb),
      weight => weight === mealWeight,
    );
  },

  'math-league-6-8-0002': () => {
    const cactusCount = 6;
    const roundedSpineCount = 300;
    const spineCounts = listRange(0, 1000).filter(
      count => roundToNearest(count, 100) === roundedSpineCount,
    );
    return roundToNearest(cactusCount * Math.max(...spineCounts), 100);
  },

  'math-league-6-8-0003': () =>
    listRange(100, 999).filter(
      value =>
        [10, 100, 1000].reduce(roundToNearest, value) !==
        roundToNearest(value, 1000),
    ).length,

  'math-league-6-8-0004': () => {
    const chickenCount = 8;
    const priceCents = 498;
    const paidCents = 2 * 2000;
    return paidCents - chickenCount * priceCents;
  },

  'math-league-6-8-0005': () => {
    const tubs = [
      { ounces: 6, cents: 150 },
      { ounces: 10, cents: 260 },
    ];
    const stuckOunces = 1;
    const requiredOunces = 45;
    const costs = tubs.map(
      ({ ounces, cents }) =>
        cents * Math.ceil(requiredOunces / (ounces - stuckOunces)),
    );
    return calculateRange(costs);
  },

  'math-league-6-8-0006': () => {
    const coinValues = [1, 5, 10, 25];
    const nickelCents = 5;
    const lastToll = 99;
    const fewestCoinsByToll = [[]];
    for (const toll of listRange(1, lastToll)) {
      const payments = coinValues
        .filter(coin => coin <= toll)
        .map(coin => sortNumbers([...fewestCoinsByToll[toll - coin], coin]));
      fewestCoinsByToll.push(
        findUniqueMaximum(listDistinct(payments), coins => -coins.length),
      );
    }
    return countOccurrences(fewestCoinsByToll.flat(), nickelCents);
  },

  'math-league-6-8-0007': ({ figure }) => {
    const sleepMinutes = 595;
    return formatTime(
      parseTime(requireFigure(figure, 'clock').time) + sleepMinutes,
    );
  },

  'math-league-6-8-0008': () => {
    const startTime = parseTime('7:40');
    const timerSeconds = 45 * SECONDS_PER_MINUTE;
    const readClock = elapsedSeconds =>
      formatTime(startTime + Math.floor(elapsedSeconds / SECONDS_PER_MINUTE));
    // parseTime also converts a timer's M:SS to seconds.
    return getOnlyElement(
      listRange(0, timerSeconds)
        .filter(
          elapsedSeconds =>
            parseTime(readClock(elapsedSeconds)) ===
            timerSeconds - elapsedSeconds,
        )
        .map(readClock),
    );
  },

  'math-league-6-8-0009': () => {
    const eveningMinutes = parseTime('8:00');
    // The clock next looks right when it has gained one full dial.
    const speedRatio = (eveningMinutes + MINUTES_PER_DIAL) / eveningMinutes;
    return formatTime(eveningMinutes / speedRatio);
  },

  'math-league-6-8-0010': () => {
    const hourHandSpeedRatio = 5;
    const secondsPerHour = MINUTES_PER_HOUR * SECONDS_PER_MINUTE;
    // The hour hand implies a time; the minute hand must agree with that time.
    return listRange(1, 6 * secondsPerHour - 1).filter(
      elapsedSeconds =>
        (hourHandSpeedRatio * elapsedSeconds) % secondsPerHour ===
        elapsedSeconds % secondsPerHour,
    ).length;
  },

  'math-league-6-8-0011': () => {
    const startMillimeters = 20 * 10;
    const targetMillimeters = 1000;
    const hourlyGrowth = 4;
    return findShortestDistance(
      startMillimeters,
      length => [length + hourlyGrowth],
      length => length >= targetMillimeters,
    );
  },

  'math-league-6-8-0012': () => {
    const inchesPerFoot = 12;
    const inchesPerYard = 36;
    const raceInches = 10 * inchesPerFoot;
    const thunderSpeed = 3;
    const meteorSpeed = (4 * inchesPerYard) / MINUTES_PER_HOUR;
    return Math.abs(raceInches / thunderSpeed - raceInches / meteorSpeed);
  },

  'math-league-6-8-0013': () => {
    const cubicCentimetersPerLiter = 1000;
    const centimetersPerMeter = 100;
    return findRoot(
      edge =>
        edge ** 3 / cubicCentimetersPerLiter -
        6 * (edge / centimetersPerMeter) ** 2,
      0.001,
      10000,
    );
  },

  'math-league-6-8-0014': () => {
    const octopusCount = 125;
    const braceletsPerArm = 37;
    const armCount = 8;
    return octopusCount * braceletsPerArm * armCount;
  },

  'math-league-6-8-0015': () => {
    const currentFormation = [386, 527];
    const preferredFormation = [387, 526];
    return (
      calculateProduct(preferredFormation) - calculateProduct(currentFormation)
    );
  },

  'math-league-6-8-0016': () => {
    const reportedProduct = 360 + 4 / 9;
    const shortfall = 26;
    const wholeProduct = Math.floor(reportedProduct);
    const fraction = Math.sqrt(reportedProduct - wholeProduct);
    return getCommonValue(
      listDivisors(wholeProduct)
        .map(whole => [whole + fraction, wholeProduct / whole + fraction])
        .filter(factors =>
          isCloseTo(calculateProduct(factors), reportedProduct + shortfall),
        )
        .map(([first, second]) => Math.round(Math.abs(first - second))),
    );
  },

  'math-league-6-8-0017': () =>
    listSubtractionResults([100, ...listRange(1, 10)]).length,

  'math-league-6-8-0018': () => {
    const score = -17;
    const penaltyCount = 5;
    const penaltyPoints = -4;
    return score - penaltyCount * penaltyPoints;
  },

  'math-league-6-8-0019': () =>
    listRange(-100, 100).filter(position => {
      const measureDistance = target => Math.abs(position - target);
      return (
        measureDistance(-9) < measureDistance(3) &&
        measureDistance(3) < measureDistance(-25)
      );
    }).length,

  'math-league-6-8-0020': () => {
    const start = -7;
    return listRange(-1, -25, -1).reduce(
      (result, minuend) => minuend - result,
      start,
    );
  },

  'math-league-6-8-0021': () =>
    calculateSum(listCombinations(listRange(-5, 7), 2).map(calculateProduct)),

  'math-league-6-8-0022': () => {
    const hopLength = Math.sqrt(7);
    const distance = Math.sqrt(2800);
    return getOnlyElement(
      listRange(1, 500).filter(hopCount =>
        isCloseTo(hopCount * hopLength, distance),
      ),
    );
  },

  'math-league-6-8-0023': () => {
    const baseFactors = listPrimeFactors(9);
    let exponent = baseFactors.length * 40;
    while (exponent % 2 === 0) {
      exponent /= 2;
    }
    return getCommonValue(baseFactors) ** exponent;
  },

  'math-league-6-8-0024': () => {
    const target = 8 ** 8;
    const exponents = listRange(2, Math.log2(target));
    return listCartesianProduct([
      listDivisors(target).slice(1),
      exponents,
      exponents,
    ]).filter(([a, b, c]) => (a ** b) ** c === target).length;
  },

  'math-league-6-8-0025': () => {
    const start = 4 ** 20;
    const end = start + 4 ** 13;
    let squareCount = 0;
    for (let root = Math.sqrt(start) + 1; root * root <= end; root += 1) {
      squareCount += 1;
    }
    return squareCount;
  },
};
