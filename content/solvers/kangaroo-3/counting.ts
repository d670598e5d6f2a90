import { hasCell, listAdjacentCells, parseCells } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { countTriangles } from '../support/drawings';
import { getGridRows, getPanels, listGridCells } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { listRectangleCells, translateCell } from '../support/grids';
import { joinDigits } from '../support/numbers';
import {
  getSceneRows,
  getTokenName,
  listSceneFills,
  listSceneNames,
  listSceneTokens,
} from '../support/scenes';
import { listReachableStates } from '../support/search';
import { listConsecutivePairs } from '../support/sequences';
import { countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the numbers of each ordered pair of side-adjacent cells in a grid `figure`. */
function listAdjacentValuePairs(figure) {
  const values = requireFigure(figure, 'grid').cells.map(row =>
    row.map(cell => parseInt(cell.text, 10)),
  );
  const getValue = ([row, column]) => values[row]?.[column];
  return listRectangleCells(values.length, values[0].length)
    .flatMap(cell =>
      listAdjacentCells(cell).map(neighbor => [
        getValue(cell),
        getValue(neighbor),
      ]),
    )
    .filter(pair => pair.every(Number.isInteger));
}

export const solvers: Solvers = {
  'kangaroo-3-0087': ({ choiceFigures }) =>
    findChoiceLetter(
      choiceFigures.map(listSceneNames),
      cookies =>
        cookies.includes('circle') &&
        countOccurrences(cookies, 'star') ===
          2 * countOccurrences(cookies, 'heart'),
    ),

  'kangaroo-3-0088': ({ figure }) => {
    const fish = listSceneTokens(figure);
    const rightCount = fish.filter(({ mirror }) => mirror).length;
    const leftCount = fish.length - rightCount;
    return getOnlyElement(
      listRange(1, leftCount).filter(
        turnCount => leftCount - turnCount === rightCount + turnCount,
      ),
    );
  },

  'kangaroo-3-0089': ({ figure }) => {
    const photos = getPanels(figure).flatMap(getGridRows);
    const [referencePhoto] = photos;
    const bearPositions = photos.flatMap(photo => {
      const uniqueToy = ['r', 'd'].find(symbol => photo.includes(symbol));
      const offset =
        referencePhoto.indexOf(uniqueToy) - photo.indexOf(uniqueToy);
      return parseCells([photo], 'b').map(([, column]) => column + offset);
    });
    return listDistinct(bearPositions).length;
  },

  'kangaroo-3-0090': ({ figure }) => {
    const buttons = listSceneTokens(figure);
    const outcomes = listCartesianProduct([
      listDistinct(listSceneNames(figure)),
      listDistinct(listSceneFills(figure)),
    ]).map(([shape, fill]) => ({
      kate: buttons.filter(button => button.shape === shape).length,
      liam: buttons.filter(
        button => button.shape !== shape && button.fill === fill,
      ).length,
    }));
    return getCommonValue(
      outcomes
        .filter(({ kate, liam }) => kate === liam)
        .map(({ kate, liam }) => buttons.length - kate - liam),
    );
  },

  'kangaroo-3-0091': ({ figure }) =>
    listDistinct(listAdjacentValuePairs(figure).map(calculateSum)).length,

  'kangaroo-3-0092': ({ figure }) => {
    const rows = requireFigure(figure, 'pyramid').rows.map(row =>
      row.map(getTokenName),
    );
    const stackedPairs = listConsecutivePairs(rows).flatMap(
      ([upperRow, lowerRow]) =>
        upperRow.flatMap((crate, index) => [
          [crate, lowerRow[index]],
          [crate, lowerRow[index + 1]],
        ]),
    );
    return listPermutations(rows.flat()).filter(order =>
      stackedPairs.every(
        ([upper, lower]) => order.indexOf(upper) < order.indexOf(lower),
      ),
    ).length;
  },

  'kangaroo-3-0093': () => {
    const treeCount = 9;
    const hammockCount = 3;
    const gaps = listConsecutivePairs(listRange(1, treeCount));
    return 2 * (gaps.length - hammockCount);
  },

  'kangaroo-3-0094': () => {
    const duckCount = 13;
    const gooseCount = 10;
    const duckPairCount = 8;
    const start = {
      last: 'duck',
      ducks: 1,
      geese: 0,
      duckPairs: 0,
      goosePairs: 0,
    };
    const lines = listReachableStates(start, line =>
      [
        {
          ...line,
          last: 'duck',
          ducks: line.ducks + 1,
          duckPairs: line.duckPairs + Number(line.last === 'duck'),
        },
        {
          ...line,
          last: 'goose',
          geese: line.geese + 1,
          goosePairs: line.goosePairs + Number(line.last === 'goose'),
        },
      ].filter(({ ducks, geese }) => ducks <= duckCount && geese <= gooseCount),
    ).map(({ state }) => state);
    return getOnlyElement(
      lines.filter(
        ({ last, ducks, geese, duckPairs }) =>
          last === 'duck' &&
          ducks === duckCount &&
          geese === gooseCount &&
          duckPairs === duckPairCount,
      ),
    ).goosePairs;
  },

  'kangaroo-3-0095': ({ figure }) => countTriangles(figure),

  'kangaroo-3-0096': ({ figure }) => {
    const gridSize = getGridRows(figure).length;
    const ladybugs = listGridCells(figure, 'b');
    const squares = listRange(1, gridSize).flatMap(size => {
      const offsets = listTuples(listRange(0, gridSize - size), 2);
      return offsets.map(offset =>
        listRectangleCells(size, size).map(cell => translateCell(cell, offset)),
      );
    });
    return squares.filter(
      square => ladybugs.filter(cell => hasCell(square, cell)).length === 1,
    ).length;
  },

  'kangaroo-3-0097': ({ figure }) =>
    listCartesianProduct(getSceneRows(figure)).filter(
      ([, card]) => Number(card.text) % 2 === 1,
    ).length,

  'kangaroo-3-0098': ({ figure }) =>
    listAdjacentValuePairs(figure)
      .map(joinDigits)
      .filter(code => code >= 10 && code % 2 === 0).length,

  'kangaroo-3-0099': () => {
    const hatCount = 9;
    const scarfCount = 10;
    const neitherBefore = 2;
    const neitherAfter = 8;
    const bothCount = getOnlyElement(
      listRange(0, hatCount).filter(
        count => neitherBefore + (hatCount - count) === neitherAfter,
      ),
    );
    return scarfCount - bothCount;
  },

  'kangaroo-3-0100': ({ figure }) => {
    const [stones] = getGridRows(figure);
    const lastIndex = stones.length - 1;
    const countRoutes = index => {
      if (index === lastIndex) {
        return 1;
      }
      return calculateSum(
        listRange(index + 1, lastIndex)
          .filter(
            nextIndex =>
              nextIndex === index + 1 || stones[nextIndex] === stones[index],
          )
          .map(countRoutes),
      );
    };
    return countRoutes(0);
  },
};
