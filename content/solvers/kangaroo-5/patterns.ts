import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listTuples,
} from '../support/combinatorics';
import { getGridRows, listGridCells } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { listSceneTokens } from '../support/scenes';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import { areEqual, findUniqueMaximum, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Folds the second half of `stacks` onto the first. Each stack lists the numbers at one position. */
function foldStrip(stacks) {
  return stacks
    .slice(0, stacks.length / 2)
    .map((stack, index) => [...stack, ...stacks.at(-1 - index)]);
}

export const solvers: Solvers = {
  'kangaroo-5-0049': ({ figure, choices }) => {
    const period = 5;
    const tokens = listSceneTokens(figure);
    const boxIndex = tokens.findIndex(token => token.object === 'package');
    return getOnlyElement(
      choices
        .map(Number)
        .filter(hiddenCount =>
          tokens
            .slice(boxIndex + 1)
            .every(
              (token, offset) =>
                token.shape ===
                tokens[(boxIndex + hiddenCount + offset) % period].shape,
            ),
        ),
    );
  },

  'kangaroo-5-0050': ({ figure }) => {
    const starCells = listGridCells(figure, '*');
    const plainCells = listGridCells(figure, '.');
    const [starRow, starColumn] = starCells[0];
    const minWidth = getGridRows(figure)[0].length;
    const periods = listCartesianProduct([
      listRange(2, 50),
      listRange(minWidth, 60),
    ])
      .filter(([period, width]) => {
        const hasStar = ([row, column]) =>
          ((row - starRow) * width + column - starColumn) % period === 0;
        return starCells.every(hasStar) && !plainCells.some(hasStar);
      })
      .map(([period]) => period);
    return getCommonValue(periods);
  },

  'kangaroo-5-0051': () => {
    const shownTerms = [5, 10, 7, 14, 11, 22];
    const segmentCount = 8;
    const sequences = listTuples(listRange(1, 20), 2).map(
      ([factor, subtrahend]) => {
        const terms = [shownTerms[0]];
        while (terms.length < segmentCount) {
          const lastTerm = terms.at(-1);
          terms.push(
            terms.length % 2 === 1 ? lastTerm * factor : lastTerm - subtrahend,
          );
        }
        return terms;
      },
    );
    return getOnlyElement(
      sequences.filter(terms =>
        areEqual(terms.slice(0, shownTerms.length), shownTerms),
      ),
    ).at(-1);
  },

  'kangaroo-5-0052': () => {
    const target = 222;
    return listRange(1, 100).filter(start => {
      let position = start;
      while (position < target && position % 10 !== 0) {
        position += position % 10;
      }
      return position === target;
    }).length;
  },

  'kangaroo-5-0053': () => {
    const treeHeight = 36;
    const trunkWidth = 1;
    const listRowWidths = tierCount => [
      ...listRange(1, tierCount).flatMap(tier => listRange(1, 2 * tier + 1, 2)),
      trunkWidth,
    ];
    return calculateSum(
      getOnlyElement(
        listRange(1, treeHeight)
          .map(listRowWidths)
          .filter(widths => widths.length === treeHeight),
      ),
    );
  },

  'kangaroo-5-0054': () => {
    const skatingWeekdays = ['Monday', 'Tuesday', 'Saturday'];
    const skatingDayCount = 8;
    const targetDate = 20;
    const weekdays = listCartesianProduct([WEEKDAYS, listRange(28, 31)])
      .filter(
        ([firstWeekday, monthLength]) =>
          listRange(1, monthLength, 2).filter(date =>
            skatingWeekdays.includes(shiftWeekday(firstWeekday, date - 1)),
          ).length === skatingDayCount,
      )
      .map(([firstWeekday]) => shiftWeekday(firstWeekday, targetDate - 1));
    return getCommonValue(weekdays);
  },

  'kangaroo-5-0055': ({ figure }) => {
    const { values } = requireFigure(figure, 'barChart');
    const dayIndex = findUniqueMaximum(
      [...values.keys()],
      index => values[index] - (values[index - 1] ?? 0),
    );
    return shiftWeekday('Monday', dayIndex);
  },

  'kangaroo-5-0056': () => {
    const firstJumpCount = 4;
    const turnsPerChild = 12;
    const totalDifference = 36;
    const jumpCounts = getOnlyElement(
      listRange(1, totalDifference)
        .map(step =>
          listRange(0, 2 * turnsPerChild - 1).map(
            index => firstJumpCount + index * step,
          ),
        )
        .filter(counts => {
          const juneTotal = calculateSum(
            counts.filter((_, index) => index % 2 === 0),
          );
          const malikTotal = calculateSum(counts) - juneTotal;
          return malikTotal - juneTotal === totalDifference;
        }),
    );
    return jumpCounts.at(-1);
  },

  'kangaroo-5-0057': () => {
    const pinnedSum = 74;
    const layerCount = 4;
    const strips = listRange(layerCount, 200, layerCount)
      .map(length => listRange(1, length))
      .filter(numbers =>
        foldStrip(foldStrip(numbers.map(value => [value]))).some(
          stack => calculateSum(stack) === pinnedSum,
        ),
      );
    return calculateSum(getOnlyElement(strips));
  },

  'kangaroo-5-0058': () => {
    const upperNumber = 47;
    const cellsInOrder = listRange(0, 10).flatMap(layer => [
      ...listRange(0, layer).map(row => [row, layer]),
      ...listRange(1, layer).map(offset => [layer, layer - offset]),
    ]);
    const [upperRow, upperColumn] = cellsInOrder[upperNumber - 1];
    return (
      cellsInOrder.findIndex(cell =>
        areEqual(cell, [upperRow + 1, upperColumn]),
      ) + 1
    );
  },

  'kangaroo-5-0059': () => {
    const termCount = 12;
    const lastDifference = 29;
    const targetIndex = 9;
    // The differences between the two lists do not depend on the first two terms.
    const listTerms = errorsByIndex => {
      const terms = [1, 1];
      while (terms.length < termCount) {
        terms.push(
          terms.at(-1) + terms.at(-2) + (errorsByIndex[terms.length] ?? 0),
        );
      }
      return terms;
    };
    const monaTerms = listTerms({});
    const jasperTerms = getOnlyElement(
      listCombinations(listRange(2, termCount - 1), 2)
        .map(([firstIndex, secondIndex]) =>
          listTerms({ [firstIndex]: 1, [secondIndex]: -1 }),
        )
        .filter(terms => terms.at(-1) - monaTerms.at(-1) === lastDifference),
    );
    return jasperTerms[targetIndex] - monaTerms[targetIndex];
  },

  'kangaroo-5-0060': () => {
    const factor = 3;
    const multiplicationCount = 22;
    const finalDigit = 4;
    return getOnlyElement(
      listRange(0, 9).filter(
        digit => (digit * factor ** multiplicationCount) % 10 === finalDigit,
      ),
    );
  },
};
