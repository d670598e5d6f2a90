import {
  calculateMean,
  calculateMedian,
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
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listMatchsticks } from '../support/drawings';
import { buildAssignment, evaluateExpression } from '../support/equations';
import { readClockMinutes } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { joinDigits, listDigits } from '../support/numbers';
import {
  getSceneRows,
  listSceneNames,
  listSceneNumbers,
  listSceneTokens,
} from '../support/scenes';
import { repeatToLength } from '../support/sequences';
import { formatTime, parseTime } from '../support/time';
import {
  areEqual,
  calculateRange,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns each `[dimes, nickels, pennies]` that can be split into `shareCount` shares of `shareCents`. */
function listSplittablePurses(shareCount, shareCents) {
  if (shareCount === 0) {
    return [[0, 0, 0]];
  }
  const shares = listTuples(listRange(0, shareCents / 5), 2)
    .map(([dimes, nickels]) => [
      dimes,
      nickels,
      shareCents - 10 * dimes - 5 * nickels,
    ])
    .filter(([, , pennies]) => pennies >= 0);
  return listDistinct(
    listSplittablePurses(shareCount - 1, shareCents).flatMap(purse =>
      shares.map(share => listColumns([purse, share]).map(calculateSum)),
    ),
  );
}

/** Returns each ascending list of distinct odd numbers, from the odd `minPart` up, whose sum is `total`. */
function listOddPartitions(total, minPart = 1) {
  if (total === 0) {
    return [[]];
  }
  return listRange(minPart, total, 2).flatMap(part =>
    listOddPartitions(total - part, part + 2).map(tail => [part, ...tail]),
  );
}

export const solvers: Solvers = {
  'kangaroo-3-0001': ({ figure }) => {
    const [, , third] = sortNumbers(
      listSceneTokens(figure).map(boat => Number(boat.caption)),
    );
    return third;
  },

  'kangaroo-3-0002': () => {
    const leftMidpoint = 27;
    const rightMidpoint = 46;
    return getCommonValue(
      listRange(leftMidpoint + 1, rightMidpoint - 1).map(snail => {
        const frog = 2 * leftMidpoint - snail;
        const duck = 2 * rightMidpoint - snail;
        return duck - frog;
      }),
    );
  },

  'kangaroo-3-0003': ({ figure, choiceFigures }) => {
    const shapes = ['star', 'heart', 'circle', 'triangle'];
    const decodeNumber = (tokens, digits) =>
      joinDigits(tokens.map(({ shape }) => digits[shape]));
    // Comparisons depend only on the order of the digits, so four digits cover every case.
    const assignments = listPermutations([1, 2, 3, 4])
      .map(values => buildAssignment(shapes, values))
      .filter(digits =>
        getSceneRows(figure).every(
          ([left, , right]) =>
            decodeNumber(left.group, digits) <
            decodeNumber(right.group, digits),
        ),
      );
    return getCommonValue(
      assignments.map(digits => {
        const values = choiceFigures.map(choice =>
          decodeNumber(listSceneTokens(choice), digits),
        );
        return findChoiceLetter(
          values,
          value => value === calculateMedian(values),
        );
      }),
    );
  },

  'kangaroo-3-0004': ({ figure }) => {
    const addedCount = 11;
    const heights = requireFigure(figure, 'cubes')
      .heights.flat()
      .filter(height => height > 0);
    const finalHeight = getOnlyElement(
      listRange(Math.max(...heights), 30).filter(
        target =>
          calculateSum(heights.map(height => target - height)) === addedCount,
      ),
    );
    return finalHeight - Math.min(...heights);
  },

  'kangaroo-3-0005': () => {
    const dotSurplusBehind = 9;
    const tazSurplusBehind = -13;
    return getCommonValue(
      listRange(2, 50).flatMap(penguinCount => {
        const listPositions = surplusBehind =>
          listRange(1, penguinCount).filter(
            position =>
              penguinCount - position - (position - 1) === surplusBehind,
          );
        return listCartesianProduct([
          listPositions(dotSurplusBehind),
          listPositions(tazSurplusBehind),
        ]).map(([dot, taz]) => Math.abs(taz - dot) - 1);
      }),
    );
  },

  'kangaroo-3-0006': ({ figure }) => {
    const differences = requireFigure(figure, 'graph').edges.map(edge =>
      Number(edge.text),
    );
    const closedRings = listCartesianProduct(
      differences.map(difference => [difference, -difference]),
    ).filter(changes => calculateSum(changes) === 0);
    return getCommonValue(
      closedRings.map(changes => {
        const piles = changes.map((_, index) =>
          calculateSum(changes.slice(0, index)),
        );
        return calculateRange(piles);
      }),
    );
  },

  'kangaroo-3-0007': () => {
    const startDigits = listDigits(436);
    const tapCount = 7;
    const results = listCompositions(tapCount, startDigits.length, 0)
      .map(taps => startDigits.map((digit, index) => digit - taps[index]))
      .filter(digits => digits[0] > 0 && digits.every(digit => digit >= 0));
    return Math.min(...results.map(joinDigits));
  },

  'kangaroo-3-0008': () => {
    const targetSum = 100;
    return listRange(100, 999)
      .map(listDigits)
      .filter(
        digits =>
          joinDigits(digits.slice(0, -1)) + joinDigits(digits.slice(1)) ===
          targetSum,
      ).length;
  },

  'kangaroo-3-0009': () => {
    const originalSum = 107;
    const swappedSum = 476;
    const [tensSum, onesSum] = getOnlyElement(
      listRange(1, originalSum / 10)
        .map(tens => [tens, originalSum - 10 * tens])
        .filter(([tens, ones]) => 10 * ones + tens === swappedSum),
    );
    // Each number adds 1 to 9 to the tens digits and at most 9 to the ones digits.
    return getOnlyElement(
      listRange(1, tensSum).filter(
        count => tensSum <= 9 * count && onesSum <= 9 * count,
      ),
    );
  },

  'kangaroo-3-0010': () => {
    const payment = 20;
    const excessChange = 6;
    return getOnlyElement(
      listRange(1, payment).filter(
        price => price - (payment - price) === excessChange,
      ),
    );
  },

  'kangaroo-3-0011': () => {
    const totalCents = 60;
    const [pursesForFour, pursesForFive] = [4, 5].map(childCount =>
      listSplittablePurses(childCount, totalCents / childCount),
    );
    const purses = pursesForFour.filter(purse =>
      pursesForFive.some(otherPurse => areEqual(purse, otherPurse)),
    );
    return Math.min(...purses.map(calculateSum));
  },

  'kangaroo-3-0012': ({ figure, choiceFigures }) => {
    const minutesAhead = 20;
    return findChoiceLetter(
      choiceFigures,
      choice =>
        readClockMinutes(choice) + minutesAhead === readClockMinutes(figure),
    );
  },

  'kangaroo-3-0013': ({ figure }) => {
    const crossingMinutes = 20;
    const stopMinutes = 5;
    let islandDeparture = parseTime('8:00') + crossingMinutes + stopMinutes;
    while (islandDeparture < readClockMinutes(figure)) {
      islandDeparture += 2 * (crossingMinutes + stopMinutes);
    }
    return formatTime(islandDeparture + crossingMinutes);
  },

  'kangaroo-3-0014': () => {
    const misreadDuration = 53;
    const times = listCartesianProduct([listRange(1, 4), listRange(1, 11)]).map(
      ([hour, numeral]) => ({
        actual: 60 * hour + 5 * numeral,
        misread: 60 * hour + numeral,
      }),
    );
    return getCommonValue(
      listCombinations(times, 2)
        .filter(
          ([start, end]) => end.misread - start.misread === misreadDuration,
        )
        .map(([start, end]) => end.actual - start.actual),
    );
  },

  'kangaroo-3-0015': ({ figure }) => {
    const beadCount = 60;
    const beads = repeatToLength(listSceneNames(figure), beadCount);
    return countOccurrences(beads, 'circle') - countOccurrences(beads, 'star');
  },

  'kangaroo-3-0016': ({ figure }) => {
    const plannedDays = 7;
    const elapsedDays = 2;
    const [horseRate, ...otherRates] = requireFigure(figure, 'table')
      .rows.slice(1)
      .map(([animals, ration]) => animals.count * parseInt(ration.text, 10));
    const remainingCarrots =
      (plannedDays - elapsedDays) * (horseRate + calculateSum(otherRates));
    return remainingCarrots / calculateSum(otherRates);
  },

  'kangaroo-3-0017': () => {
    const tulipCount = 36;
    const mushroomCount = 30;
    const gardens = listTuples(listRange(1, tulipCount + 1), 2).filter(
      ([rowCount, columnCount]) =>
        rowCount * (columnCount - 1) === tulipCount &&
        columnCount * (rowCount - 1) === mushroomCount,
    );
    return calculateProduct(getOnlyElement(gardens));
  },

  'kangaroo-3-0018': () => {
    const tapeLength = 100;
    const foldMark = calculateMean([25, 53]);
    const [shortPart, longPart] = sortNumbers([
      foldMark,
      tapeLength - foldMark,
    ]);
    return longPart - shortPart;
  },

  'kangaroo-3-0019': () => {
    const gramsPerKilogram = 1000;
    const targetPotCount = 10;
    const readings = [
      { potCount: 4, grams: 800 },
      { potCount: 7, grams: 900 },
    ];
    const potGrams = getOnlyElement(
      listRange(1, gramsPerKilogram - 1).filter(weight =>
        readings.every(
          ({ potCount, grams }) =>
            (potCount * weight) % gramsPerKilogram === grams,
        ),
      ),
    );
    return (targetPotCount * potGrams) / gramsPerKilogram;
  },

  'kangaroo-3-0020': ({ figure }) => {
    const [topRow, bottomRow] = getSceneRows(figure);
    return getOnlyElement(
      listRange(0, 200).filter(
        value =>
          evaluateExpression(bottomRow, { 'lady-beetle': value }) ===
          evaluateExpression(topRow, {}),
      ),
    );
  },

  'kangaroo-3-0021': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice =>
      listCombinations(listSceneNumbers(choice), 2).every(
        pair => calculateSum(pair) % 2 === 0,
      ),
    ),

  'kangaroo-3-0022': () => {
    const shellCount = 32;
    const partitions = listOddPartitions(shellCount);
    const maxBagCount = Math.max(...partitions.map(bags => bags.length));
    return Math.max(
      ...partitions.filter(bags => bags.length === maxBagCount).flat(),
    );
  },

  'kangaroo-3-0023': ({ figure }) => {
    const values = sortNumbers(listSceneNumbers(figure));
    return getOnlyElement(
      values.filter(poppedValue => {
        const remainingValues = values.filter(value => value !== poppedValue);
        // Equal products require pairing the smallest value with the largest, and so on inward.
        const products = remainingValues.map(
          (value, index) => value * remainingValues.at(-1 - index),
        );
        return listDistinct(products).length === 1;
      }),
    );
  },

  'kangaroo-3-0024': ({ figure, choiceFigures }) => {
    const sticksPerStar = 5;
    const leftoverCount = listMatchsticks(figure).length % sticksPerStar;
    return findChoiceLetter(
      choiceFigures,
      choice => listMatchsticks(choice).length === leftoverCount,
    );
  },
};
