import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  getGridRows,
  getPanels,
  listGridCells,
  readTableRows,
} from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { isCloseTo } from '../support/numbers';
import { listSceneObjects } from '../support/scenes';
import { listConsecutivePairs } from '../support/sequences';
import { countOccurrences, findUniqueMaximum } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-3-0025': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const halfShadedCells = listGridCells(choice, 'abcd');
      const shadedArea =
        listGridCells(choice).length + halfShadedCells.length / 2;
      return 3 * shadedArea === getGridRows(choice).join('').length;
    }),

  'kangaroo-3-0026': () => {
    const strips = [
      { visibleCount: 6, denominator: 2 },
      { visibleCount: 4, denominator: 3 },
      { visibleCount: 3, denominator: 4 },
    ];
    return calculateSum(
      strips.map(
        ({ visibleCount, denominator }) =>
          visibleCount * denominator - visibleCount,
      ),
    );
  },

  'kangaroo-3-0027': ({ figure }) => {
    const [patch, strip] = getPanels(figure);
    const countSquares = (symbols, stripCount) =>
      listGridCells(patch, symbols).length +
      stripCount * listGridCells(strip, symbols).length;
    return getOnlyElement(
      listRange(0, 30).filter(
        stripCount =>
          3 * countSquares('#', stripCount) === countSquares('#.', stripCount),
      ),
    );
  },

  'kangaroo-3-0028': () => {
    const dev = 8;
    return getOnlyElement(
      listRange(1, 200).flatMap(tia => {
        const keptCount = tia - tia / 4 - tia / 3;
        return listRange(0, tia).filter(
          vic => keptCount === dev + tia / 4 && keptCount === vic + tia / 3,
        );
      }),
    );
  },

  'kangaroo-3-0029': ({ figure }) => {
    const [name] = findUniqueMaximum(
      readTableRows(figure).slice(1),
      ([, cutCount, eatenCount]) => Number(eatenCount) / Number(cutCount),
    );
    return name;
  },

  'kangaroo-3-0030': ({ figure }) => {
    const treats = listSceneObjects(figure);
    return (
      countOccurrences(treats, 'carrot') / 2 +
      countOccurrences(treats, 'red-apple') / 3
    );
  },

  'kangaroo-3-0031': () => {
    const totalMinutes = 35;
    const routeFractions = [0, 2 / 3, 0, 1];
    const distance = calculateSum(
      listConsecutivePairs(routeFractions).map(([from, to]) =>
        Math.abs(to - from),
      ),
    );
    return getOnlyElement(
      listRange(1, totalMinutes).filter(minutes =>
        isCloseTo(minutes * distance, totalMinutes),
      ),
    );
  },
};
