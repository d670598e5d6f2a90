import { areCellsConnected } from '../support/cells';
import { calculateMean, listRange } from '../support/collections';
import {
  calculateProbability,
  listCartesianProduct,
} from '../support/combinatorics';
import { listGridCells } from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { listDigits } from '../support/numbers';
import { listSceneFills } from '../support/scenes';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-5-0100': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const stamps = listGridCells(choice, 's');
      const splitProbability = calculateProbability(
        stamps,
        removedStamp =>
          !areCellsConnected(stamps.filter(stamp => stamp !== removedStamp)),
      );
      return splitProbability > 1 / 2;
    }),

  'kangaroo-5-0101': ({ figure }) => {
    const fills = listSceneFills(figure);
    const adjacentPairs = fills.map((fill, index) => [
      fills.at(index - 1),
      fill,
    ]);
    return calculateProbability(adjacentPairs, pair =>
      pair.every(fill => fill === 'black'),
    );
  },

  'kangaroo-5-0102': () => {
    const leftHeights = [2, 4, 6];
    const rightHeights = [1, 3, 5, 7];
    const sunflowerHeight = 3;
    return calculateProbability(
      listCartesianProduct([leftHeights, rightHeights]),
      heights => calculateMean(heights) > sunflowerHeight,
    );
  },

  'kangaroo-5-0103': () => {
    const displayedNumbers = listRange(400, 459);
    return calculateProbability(displayedNumbers, value =>
      listDigits(value).some(digit => digit % 2 === 1),
    );
  },
};
