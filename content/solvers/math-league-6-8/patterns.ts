import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listTuples } from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { isCloseTo, listDigits } from '../support/numbers';
import type { Solvers } from '../support/solver';
import { WEEKDAYS, shiftWeekday } from '../support/time';

/** Returns the numbers of horizontal and vertical matches in the temple with `rowCount` rows. */
function countTempleMatches(rowCount) {
  const horizontalMatches = new Set();
  const verticalMatches = new Set();
  for (const row of listRange(0, rowCount - 1)) {
    for (const column of listRange(-row, row)) {
      horizontalMatches.add(`${row},${column}`).add(`${row + 1},${column}`);
      verticalMatches.add(`${row},${column}`).add(`${row},${column + 1}`);
    }
  }
  return [horizontalMatches.size, verticalMatches.size];
}

/** Returns the number of sequences of `keys` whose concatenation is `text`. */
function countKeySequences(text, keys) {
  if (text === '') {
    return 1;
  }
  return calculateSum(
    keys
      .filter(key => text.startsWith(key))
      .map(key => countKeySequences(text.slice(key.length), keys)),
  );
}

export const solvers: Solvers = {
  'math-league-6-8-0049': () => {
    const lineLength = 23;
    const lineCount = 5;
    return [...''.padEnd(lineLength * lineCount, 'MANGO')]
      .filter((_, index) => index % lineLength === 0)
      .join('');
  },

  'math-league-6-8-0050': () => {
    const examples = [
      [2, 6],
      [3, 12],
      [5, 30],
      [9, 90],
    ];
    const targetInput = 20;
    const evaluateQuadratic = ([a, b, c], input) =>
      a * input ** 2 + b * input + c;
    const rule = getOnlyElement(
      listTuples(listRange(-6, 6), 3).filter(coefficients =>
        examples.every(
          ([input, output]) =>
            evaluateQuadratic(coefficients, input) === output,
        ),
      ),
    );
    return evaluateQuadratic(rule, targetInput);
  },

  'math-league-6-8-0051': () => {
    const difference = 11;
    return calculateSum(
      getOnlyElement(
        listRange(1, 20)
          .map(countTempleMatches)
          .filter(
            ([horizontal, vertical]) => horizontal - vertical === difference,
          ),
      ),
    );
  },

  'math-league-6-8-0052': () => {
    const mayLength = 31;
    const juneLength = 30;
    const firstWeekday = 'Friday';
    const royalWeek = WEEKDAYS.filter(weekday => weekday !== 'Monday');
    const lastMondayOffset = Math.max(
      ...listRange(mayLength, mayLength + juneLength - 1).filter(
        offset => shiftWeekday(firstWeekday, offset) === 'Monday',
      ),
    );
    return royalWeek[
      (royalWeek.indexOf(firstWeekday) + lastMondayOffset) % royalWeek.length
    ];
  },

  'math-league-6-8-0053': ({ figure }) => {
    const { categories, series } = requireFigure(figure, 'lineChart');
    const [beanstalk, sunflower] = series;
    return Number(
      getOnlyElement(
        categories.filter(
          (_, index) => beanstalk.values[index] === 2 * sunflower.values[index],
        ),
      ).text,
    );
  },

  'math-league-6-8-0054': () => {
    const start = 1 / 3;
    const bounceLength = 3 / 4 - start;
    const targetOrdinal = 10;
    return listRange(1, 500)
      .map(bounceCount => start + bounceCount * bounceLength)
      .filter(position => isCloseTo(position, Math.round(position)))[
      targetOrdinal - 1
    ];
  },

  'math-league-6-8-0055': () => {
    const first = 10;
    const last = 100;
    const threshold = 20;
    const belowCount = 6;
    const listTerms = stepCount =>
      listRange(0, stepCount).map(
        index => first + ((last - first) * index) / stepCount,
      );
    return listRange(1, 150)
      .map(listTerms)
      .filter(
        terms => terms.filter(term => term < threshold).length === belowCount,
      ).length;
  },

  'math-league-6-8-0056': () => {
    const lastTerm = 250;
    const signs = [];
    for (
      let subtractedCount = 1;
      signs.length < lastTerm;
      subtractedCount += 1
    ) {
      signs.push(
        ...Array(subtractedCount + 1).fill(1),
        ...Array(subtractedCount).fill(-1),
      );
    }
    return calculateSum(
      listRange(1, lastTerm).map((term, index) => term * signs[index]),
    );
  },

  'math-league-6-8-0057': () =>
    countKeySequences('HAHAHAHAHAHAHA', ['HA', 'AH', 'HAH', 'AHA']),

  'math-league-6-8-0058': () => {
    const coinCount = BigInt(2 ** 81);
    const dragonCount = 7n;
    return listDigits(coinCount / dragonCount).at(-1);
  },

  'math-league-6-8-0059': () =>
    calculateSum([3 / (2 * 5), 6 / (5 * 11), 2 / (11 * 13), 7 / (13 * 20)]),

  'math-league-6-8-0060': () => {
    const wholeParts = listRange(1, 56);
    return (
      calculateProduct(wholeParts.map(whole => whole + 3 / (whole + 4))) /
      calculateProduct(wholeParts)
    );
  },
};
