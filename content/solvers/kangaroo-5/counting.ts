import { hasCell } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  calculateFactorial,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import {
  findGridCell,
  getGridSymbol,
  listGridCells,
  listShapes,
} from '../support/figureData';
import { listDigits, listDivisors } from '../support/numbers';
import { areEqual, getCommonValue, listColumns } from '../support/values';
import type { Solvers } from '../support/solver';

function listJointPositions(lengths) {
  return listRange(1, lengths.length - 1).map(count =>
    calculateSum(lengths.slice(0, count)),
  );
}

export const solvers: Solvers = {
  'kangaroo-5-0090': () => {
    const lengths = [2, 3, 4, 1];
    const lowerJoints = listJointPositions(lengths);
    return listPermutations(lengths).filter(order =>
      listJointPositions(order).every(joint => !lowerJoints.includes(joint)),
    ).length;
  },

  'kangaroo-5-0091': () => {
    const ticketCount = 40;
    const untornLineCount = 28;
    const singleCount = 5;
    const joinedCount = ticketCount - singleCount;
    return getOnlyElement(
      listDivisors(joinedCount).filter(
        pieceLength =>
          (joinedCount / pieceLength) * (pieceLength - 1) === untornLineCount,
      ),
    );
  },

  'kangaroo-5-0092': ({ figure }) => {
    const nails = listShapes(figure, 'circle').map(({ circle }) => circle);
    // Four points form a grid rectangle when they use two x-values and two y-values.
    return listCombinations(nails, 4).filter(corners =>
      listColumns(corners).every(
        coordinates => listDistinct(coordinates).length === 2,
      ),
    ).length;
  },

  'kangaroo-5-0093': () => {
    const size = 3;
    const cheeseIndex = size * size - 1;
    return listTuples(['right', 'down'], cheeseIndex).filter(arrows => {
      let row = 0;
      let column = 0;
      while (row < size && column < size) {
        const cellIndex = row * size + column;
        if (cellIndex === cheeseIndex) {
          return true;
        }
        if (arrows[cellIndex] === 'right') {
          column += 1;
        } else {
          row += 1;
        }
      }
      return false;
    }).length;
  },

  'kangaroo-5-0094': () => {
    const firstCabin = 100;
    const lastCabin = 999;
    return listRange(firstCabin, lastCabin - 1).filter(
      cabin =>
        new Set([...listDigits(cabin), ...listDigits(cabin + 1)]).size === 2,
    ).length;
  },

  'kangaroo-5-0095': ({ choices }) => {
    const ownName = 'ROBIN';
    const regionCounts = [2, 3, 1];
    return getOnlyElement(
      choices.filter(name => {
        const sharedCount = [...name].filter(letter =>
          ownName.includes(letter),
        ).length;
        return areEqual(
          [
            ownName.length - sharedCount,
            sharedCount,
            name.length - sharedCount,
          ],
          regionCounts,
        );
      }),
    );
  },

  'kangaroo-5-0096': () => {
    const cards = listRange(1, 8);
    const sunCards = cards.slice(0, 4);
    const pictureCounts = listCombinations(cards, 3)
      .filter(
        moonCards =>
          moonCards.filter(card => sunCards.includes(card)).length <= 1,
      )
      .map(moonCards => {
        const cardGroups = [sunCards, moonCards];
        const unmatchedPairs = listCombinations(cards, 2).filter(
          pair =>
            !cardGroups.some(group => pair.every(card => group.includes(card))),
        );
        return cardGroups.length + unmatchedPairs.length;
      });
    return getCommonValue(pictureCounts);
  },

  'kangaroo-5-0097': ({ figure }) => {
    const sandCells = listGridCells(figure, 'a');
    const offsets = [0, 1, 2];
    return sandCells
      .flatMap(([row, column]) => [
        offsets.map(offset => [row, column + offset]),
        offsets.map(offset => [row + offset, column]),
      ])
      .filter(towel => towel.every(cell => hasCell(sandCells, cell))).length;
  },

  'kangaroo-5-0098': () => {
    const lostOrderCount = 600;
    const carCount = getOnlyElement(
      listRange(2, 12).filter(
        count =>
          calculateFactorial(count) - calculateFactorial(count - 1) ===
          lostOrderCount,
      ),
    );
    return calculateFactorial(carCount - 2);
  },

  'kangaroo-5-0099': ({ figure }) => {
    const countRoutes = ([row, column]) => {
      switch (getGridSymbol(figure, [row, column])) {
        case undefined:
          return 0;
        case 'k':
          return 1;
        case 'd':
          return countRoutes(findGridCell(figure, 's'));
        default:
          return (
            countRoutes([row + 1, column]) + countRoutes([row, column + 1])
          );
      }
    };
    return countRoutes(findGridCell(figure, 'r'));
  },
};
