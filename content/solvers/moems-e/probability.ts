import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  calculateProbability,
  listCartesianProduct,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { getGridRows, listGridCells } from '../support/figureData';
import { isCloseTo } from '../support/numbers';
import type { Solvers } from '../support/solver';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import { getCommonValue } from '../support/values';

export const solvers: Solvers = {
  'moems-e-0091': () => {
    const cornerCount = 4;
    const [rowCount, columnCount] = getOnlyElement(
      listTuples(listRange(2, 50), 2).filter(
        ([height, width]) =>
          isCloseTo(cornerCount / (height * width), 1 / 10) &&
          isCloseTo(width / (height * width), 1 / 5),
      ),
    );
    return calculateProbability(
      listCartesianProduct([listRange(1, rowCount), listRange(1, columnCount)]),
      ([row, column]) =>
        row > 1 && row < rowCount && column > 1 && column < columnCount,
    );
  },

  'moems-e-0092': () => {
    const weekdayPairs = [
      ['Saturday', 'Sunday'],
      ['Monday', 'Tuesday'],
    ];
    const pairProbability = 3 / 10;
    const months = listRange(28, 31).flatMap(dayCount =>
      WEEKDAYS.map(firstWeekday =>
        listRange(1, dayCount).map(date => ({
          date,
          weekday: shiftWeekday(firstWeekday, date - 1),
        })),
      ),
    );
    const month = getOnlyElement(
      months.filter(days =>
        weekdayPairs.every(pair =>
          isCloseTo(
            calculateProbability(days, day => pair.includes(day.weekday)),
            pairProbability,
          ),
        ),
      ),
    );
    const [, , thirdThursday] = month.filter(day => day.weekday === 'Thursday');
    return calculateProbability(month, day => day.date > thirdThursday.date);
  },

  'moems-e-0093': () => {
    const faceCount = 6;
    const labels = [1, 2, 3];
    const calculateSumProbability = (faces, sum) =>
      calculateProbability(
        listTuples(faces, 2),
        rolls => calculateSum(rolls) === sum,
      );
    return getCommonValue(
      listCompositions(faceCount, labels.length, 0)
        .map(counts =>
          labels.flatMap((label, index) => Array(counts[index]).fill(label)),
        )
        .filter(
          faces =>
            isCloseTo(calculateSumProbability(faces, 3), 1 / 3) &&
            isCloseTo(calculateSumProbability(faces, 5), 1 / 9),
        )
        .map(faces => calculateSumProbability(faces, 4)),
    );
  },

  'moems-e-0094': ({ figure }) => {
    const rows = getGridRows(figure);
    const tulips = listGridCells(figure, 't');
    return calculateProbability(
      listCartesianProduct([
        listRange(0, rows.length - 1),
        listRange(0, rows[0].length - 1),
      ]),
      ([wateredRow, wateredColumn]) =>
        tulips.some(
          ([row, column]) => row === wateredRow || column === wateredColumn,
        ),
    );
  },
};
