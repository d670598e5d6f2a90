import { hasCell } from '../support/cells';
import { listRange } from '../support/collections';
import {
  calculateProbability,
  listCartesianProduct,
} from '../support/combinatorics';
import { getPanels, listGridCells } from '../support/figureData';
import { sumDigits } from '../support/numbers';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-1-5-0103': ({ figure }) => {
    const takenSeats = listGridCells(figure, 'abcdef');
    return calculateProbability(
      listGridCells(figure, '.'),
      ([row, column]) =>
        !hasCell(takenSeats, [row, column - 1]) &&
        !hasCell(takenSeats, [row, column + 1]),
    );
  },

  'amc8-1-5-0104': ({ figure }) => {
    const spinners = getPanels(figure).map(({ sectors }) =>
      sectors.map(({ text }) => Number(text)),
    );
    return calculateProbability(
      listCartesianProduct(spinners),
      ([numerator, denominator]) => numerator / denominator > 1 / 2,
    );
  },

  'amc8-1-5-0105': () => {
    const duckCount = 60;
    const digitSumLimit = 13;
    return calculateProbability(
      listRange(1, duckCount),
      duck => sumDigits(duck) < digitSumLimit,
    );
  },
};
