import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { joinDigits, listDigits, listDivisors } from '../support/numbers';
import { findRoot } from '../support/search';
import { formatTime, parseTime } from '../support/time';
import { MINUTES_PER_DAY } from '../support/units';
import { calculateRange, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

const DESCENDING_COIN_VALUES = [25, 10, 5, 1];

/** Returns the least number of coins worth `cents`. The greedy choice is optimal for US coins. */
function countChangeCoins(cents) {
  let remainingCents = cents;
  let coinCount = 0;
  for (const coinValue of DESCENDING_COIN_VALUES) {
    coinCount += Math.floor(remainingCents / coinValue);
    remainingCents %= coinValue;
  }
  return coinCount;
}

function countOddValues(values) {
  return values.filter(value => value % 2 === 1).length;
}

export const solvers: Solvers = {
  'amc8-6-10-0001': () => {
    const roundToHundred = value => Math.round(value / 100) * 100;
    const houseNumbers = listRange(100, 999).filter(
      value =>
        roundToHundred(value) === 700 &&
        roundToHundred(joinDigits(listDigits(value).reverse())) === 300,
    );
    return calculateRange(houseNumbers);
  },

  'amc8-6-10-0002': () => {
    const billCents = 500;
    const priceCents = 487;
    const coins = [25, 10, 10, 10, 5, 5, 1, 1, 1];
    const finalCounts = listSubsets(coins).map(paidCoins => {
      const changeCents = billCents + calculateSum(paidCoins) - priceCents;
      return coins.length - paidCoins.length + countChangeCoins(changeCents);
    });
    return Math.min(...finalCounts);
  },

  'amc8-6-10-0003': () => {
    const realMinutesPerGameDay = 40;
    const realMinutes = parseTime('17:20') - parseTime('16:25');
    const gameMinutes = (realMinutes / realMinutesPerGameDay) * MINUTES_PER_DAY;
    return formatTime(parseTime('9:00') + gameMinutes, 'am-pm');
  },

  'amc8-6-10-0004': () => {
    const startTime = parseTime('19:48');
    const endTime = MINUTES_PER_DAY + parseTime('5:36');
    const overlapMinutes = 15;
    const calculateThirdStart = duration =>
      startTime + 2 * (duration - overlapMinutes);
    const shiftMinutes = findRoot(
      duration => calculateThirdStart(duration) + duration - endTime,
      0,
      MINUTES_PER_DAY,
    );
    return formatTime(calculateThirdStart(shiftMinutes), 'am-pm');
  },

  'amc8-6-10-0005': () => {
    const initialGrams = 1100;
    const currentGrams = 980;
    const emptyGrams = 230;
    const removedMeters = 40;
    const pieceMeters = 0.5;
    const gramsPerMeter = (initialGrams - currentGrams) / removedMeters;
    return Math.floor(
      (currentGrams - emptyGrams) / (gramsPerMeter * pieceMeters),
    );
  },

  'amc8-6-10-0006': () => (37 * 29 + 74 * 19 + 111 * 11) / 74,

  'amc8-6-10-0007': () => {
    const term = 5;
    const termCount = 20;
    const newValue = 220;
    const timesSignCount = getOnlyElement(
      listRange(0, termCount / 2).filter(
        productCount =>
          productCount * term * term + (termCount - 2 * productCount) * term ===
          newValue,
      ),
    );
    return termCount - 1 - timesSignCount;
  },

  'amc8-6-10-0008': () => {
    const cardCount = 7;
    const oddProductCount = 6;
    return getCommonValue(
      listTuples([0, 1], cardCount)
        .map(parities => listCombinations(parities, 2))
        .filter(
          pairs =>
            countOddValues(pairs.map(calculateProduct)) === oddProductCount,
        )
        .map(pairs => countOddValues(pairs.map(calculateSum))),
    );
  },

  'amc8-6-10-0009': () => {
    const getRow = (photo, width) => Math.ceil(photo / width);
    const rowLength = getOnlyElement(
      listRange(1, 100).filter(
        width =>
          17 % width === 53 % width &&
          getRow(17, width) === getRow(21, width) &&
          getRow(17, width) > 1,
      ),
    );
    return getRow(100, rowLength);
  },

  'amc8-6-10-0010': () => {
    const product = 96;
    const expectedCount = 6;
    const countAppearances = size =>
      listDivisors(product).filter(row => row <= size && product / row <= size)
        .length;
    return Math.max(
      ...listRange(1, product).filter(
        size => countAppearances(size) === expectedCount,
      ),
    );
  },

  'amc8-6-10-0011': () => {
    const digits = listDigits(7351846);
    const divisor = 36;
    const erasedDigits = getOnlyElement(
      listCombinations(digits, 2).filter(
        pair =>
          joinDigits(digits.filter(digit => !pair.includes(digit))) %
            divisor ===
          0,
      ),
    );
    return calculateProduct(erasedDigits);
  },

  'amc8-6-10-0012': () => {
    const finalScore = 1_350_000;
    const itemCounts = getOnlyElement(
      listTuples(listRange(0, 8), 3).filter(
        ([stars, gems, bells]) =>
          6 ** stars * 10 ** gems * 15 ** bells === finalScore,
      ),
    );
    return calculateSum(itemCounts);
  },

  'amc8-6-10-0013': () => {
    const balances = [50, 134, 260, 330];
    const revenue = balances.at(-1) - balances[0];
    const prices = listRange(1, revenue).filter(price =>
      balances.every(balance => (balance - balances[0]) % price === 0),
    );
    return revenue / Math.max(...prices);
  },

  'amc8-6-10-0014': () => {
    const rowLength = 11;
    const femke = { sackCount: 3, leftoverCount: 2 };
    const nilsSackCount = 5;
    return getCommonValue(
      listRange(1, 200)
        .filter(
          sackSize =>
            (femke.sackCount * sackSize) % rowLength === femke.leftoverCount,
        )
        .map(sackSize => (nilsSackCount * sackSize) % rowLength),
    );
  },

  'amc8-6-10-0015': () => {
    const sum = 24;
    const absoluteSum = 66;
    // The sums differ and both are positive, so the list crosses zero.
    const lists = listCartesianProduct([
      listRange(-sum, -1),
      listRange(1, sum),
    ]).map(([first, last]) => listRange(first, last));
    return getOnlyElement(
      lists.filter(
        values =>
          calculateSum(values) === sum &&
          calculateSum(values.map(Math.abs)) === absoluteSum,
      ),
    ).length;
  },

  'amc8-6-10-0016': () => {
    const cubeCount = 2;
    const edgeLength = 18;
    return Math.sqrt(cubeCount * edgeLength ** 3);
  },
};
