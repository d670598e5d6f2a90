import { listAdjacentCells } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listCartesianProduct, listTuples } from '../support/combinatorics';
import { isCloseTo, joinDigits, listDigits } from '../support/numbers';
import { sumConsecutiveIntegers } from '../support/sequences';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import { countOccurrences } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the ascending dates of each weekday in a month, keyed by weekday name. */
function buildMonth(firstWeekday, dayCount) {
  return Object.fromEntries(
    WEEKDAYS.map(weekday => [
      weekday,
      listRange(1, dayCount).filter(
        date => shiftWeekday(firstWeekday, date - 1) === weekday,
      ),
    ]),
  );
}

export const solvers: Solvers = {
  'moems-m-0034': () => {
    const tileWidths = [4, 1, 2];
    const borderLength = 103;
    const tiles = Array(borderLength).fill(tileWidths).flat();
    return getOnlyElement(
      listRange(1, borderLength).filter(
        tileCount => calculateSum(tiles.slice(0, tileCount)) === borderLength,
      ),
    );
  },

  'moems-m-0035': () => {
    const [firstDigit, ...sumDigits] = listDigits(72046);
    const digits = [firstDigit];
    for (const sumDigit of sumDigits) {
      digits.push(
        getOnlyElement(
          listRange(0, 9).filter(
            digit => (digits.at(-1) + digit) % 10 === sumDigit,
          ),
        ),
      );
    }
    return joinDigits(digits);
  },

  'moems-m-0036': () => {
    const threeNeighborCount = 36;
    function listNeighborCounts(waffleNumber) {
      const coordinates = listRange(0, 2 * waffleNumber);
      const isTile = cell =>
        cell.every(coordinate => coordinates.includes(coordinate)) &&
        cell.some(coordinate => coordinate % 2 === 0);
      return listTuples(coordinates, 2)
        .filter(isTile)
        .map(cell => listAdjacentCells(cell).filter(isTile).length);
    }
    const neighborCounts = getOnlyElement(
      listRange(1, 14)
        .map(listNeighborCounts)
        .filter(counts => countOccurrences(counts, 3) === threeNeighborCount),
    );
    return countOccurrences(neighborCounts, 2);
  },

  'moems-m-0037': () =>
    getOnlyElement(
      WEEKDAYS.map(firstWeekday => buildMonth(firstWeekday, 30))
        .filter(
          month =>
            month.Friday[1] < month.Tuesday[1] &&
            month.Thursday.at(-1) < month.Saturday.at(-1),
        )
        .map(month => month.Monday[2]),
    ),

  'moems-m-0038': () => {
    const monthLengths = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
    const artFirstCount = 4;
    const years = WEEKDAYS.map(firstWeekday =>
      monthLengths.map((dayCount, index) =>
        buildMonth(
          shiftWeekday(
            firstWeekday,
            calculateSum(monthLengths.slice(0, index)),
          ),
          dayCount,
        ),
      ),
    );
    const year = getOnlyElement(
      years.filter(
        months =>
          months.filter(month => month.Thursday[2] < month.Monday[2]).length ===
          artFirstCount,
      ),
    );
    return year.at(-1).Thursday[2];
  },

  'moems-m-0039': () => {
    const earlierTerm = { position: 20, value: 1 / 3 };
    const laterTerm = { position: 26, value: 1 / 4 };
    const step =
      (laterTerm.value - earlierTerm.value) /
      (laterTerm.position - earlierTerm.position);
    const firstValue = earlierTerm.value - (earlierTerm.position - 1) * step;
    const unitFractions = listRange(1, 1000).map(
      denominator => 1 / denominator,
    );
    return listRange(firstValue, 0, step).filter(value =>
      unitFractions.some(fraction => isCloseTo(value, fraction)),
    ).length;
  },

  'moems-m-0040': () => {
    const fourthBox = 173;
    const readNumber = getOnlyElement(
      listCartesianProduct([
        listRange(1, fourthBox),
        listRange(1, Math.sqrt(fourthBox)),
      ])
        .map(
          ([firstNumber, step]) =>
            box =>
              firstNumber + (box - 1) * step,
        )
        .filter(openBox => openBox(openBox(openBox(1))) === fourthBox),
    );
    return readNumber(100);
  },

  'moems-m-0041': () => {
    const difference = 40;
    const [adaSum] = getOnlyElement(
      listRange(3, 200)
        .map(cardCount =>
          [1, 2, 3].map(firstCard =>
            calculateSum(listRange(firstCard, cardCount, 3)),
          ),
        )
        .filter(([, gilSum, otisSum]) => gilSum - otisSum === difference),
    );
    return adaSum;
  },

  'moems-m-0042': () => {
    const knownNumber = 100;
    const countDifference = 6;
    return getOnlyElement(
      listTuples(listRange(0, knownNumber), 2).flatMap(
        ([first, upperCount]) => {
          const lowerCount = upperCount + countDifference;
          const last = first + lowerCount + upperCount - 1;
          const hasEqualSums =
            sumConsecutiveIntegers(first, lowerCount) ===
            sumConsecutiveIntegers(first + lowerCount, upperCount);
          return hasEqualSums && last >= knownNumber ? [last] : [];
        },
      ),
    );
  },

  'moems-m-0043': () => {
    const rowLength = 4;
    const targetColumn = 20;
    const findColumn = value =>
      Math.ceil(value / rowLength) + ((value - 1) % rowLength);
    return calculateSum(
      listRange(1, rowLength * targetColumn).filter(
        value => findColumn(value) === targetColumn,
      ),
    );
  },

  'moems-m-0044': () => {
    function countTowers(bottomWidth) {
      if (bottomWidth === 1) {
        return 1;
      }
      return calculateSum(listRange(1, bottomWidth / 2).map(countTowers));
    }
    return countTowers(24);
  },

  'moems-m-0045': () => {
    const exponents = listRange(0, 13).map(BigInt);
    return listTuples(exponents, 2).filter(
      ([threeExponent, sevenExponent]) =>
        (3n ** threeExponent * 7n ** sevenExponent) % 10n === 9n,
    ).length;
  },

  'moems-m-0046': () => {
    const initialWidth = 3;
    return listRange(4, 31, 3).reduce(
      (width, denominator) => (width * (denominator + 3)) / denominator,
      initialWidth,
    );
  },

  'moems-m-0047': () => {
    const jumpCount = 23;
    const jumps = [1];
    for (let index = 1; index < jumpCount; index += 1) {
      jumps.push((jumps.at(-1) * index) / (index + 3));
    }
    return calculateSum(jumps);
  },
};
