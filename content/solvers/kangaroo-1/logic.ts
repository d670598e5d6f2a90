import { hasCell, listAdjacentCells } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import {
  findGridCell,
  getGridObject,
  getGridRows,
  getPanels,
  listGridCells,
  listShapes,
  readTableRows,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculateDistance, interpolatePoint } from '../support/geometry';
import { STEP_OFFSETS, translateCell } from '../support/grids';
import { isOnSegment } from '../support/polygons';
import {
  findObjectLetter,
  listSceneNumbers,
  listSceneObjects,
} from '../support/scenes';
import { listReachableStates } from '../support/search';
import { listConsecutivePairs, swapItems } from '../support/sequences';
import {
  areEqual,
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-1-0104': ({ figure, choiceFigures }) => {
    const [cat, ...toys] = listShapes(figure, 'object');
    const ropes = listShapes(figure, 'rope').map(({ rope }) => rope);
    const heldRope = findUniqueMaximum(
      ropes,
      rope => -calculateDistance(rope[0], cat.at),
    );
    const toy = findUniqueMaximum(
      toys,
      ({ at }) => -calculateDistance(heldRope.at(-1), at),
    );
    return findObjectLetter(choiceFigures, toy.object);
  },

  'kangaroo-1-0105': ({ figure }) => {
    const walls = requireFigure(figure, 'grid').walls.flatMap(
      listConsecutivePairs,
    );
    const canStep = (from, to) => {
      const borderMidpoint = translateCell(
        interpolatePoint(from, to, 0.5),
        [0.5, 0.5],
      );
      return (
        getGridObject(figure, to) !== 'cat-face' &&
        !walls.some(wall => isOnSegment(wall, borderMidpoint))
      );
    };
    return listReachableStates(findGridCell(figure, 'm'), cell =>
      listAdjacentCells(cell).filter(neighbor => canStep(cell, neighbor)),
    ).filter(({ state }) => getGridObject(figure, state) === 'cheese-wedge')
      .length;
  },

  'kangaroo-1-0106': ({ figure, choices }) => {
    const iceCells = listGridCells(figure, '.sd');
    const slideDuck = (cell, direction) => {
      const nextCell = translateCell(cell, STEP_OFFSETS[direction]);
      return hasCell(iceCells, nextCell)
        ? slideDuck(nextCell, direction)
        : cell;
    };
    return getOnlyElement(
      choices.filter(choice => {
        const endCell = choice
          .toLowerCase()
          .split(', ')
          .reduce(slideDuck, findGridCell(figure, 'd'));
        return areEqual(endCell, findGridCell(figure, 's'));
      }),
    );
  },

  'kangaroo-1-0107': ({ figure, choiceFigures }) => {
    const [oldMat, newMat] = getPanels(figure);
    const { through: path } = getOnlyElement(oldMat.paths);
    const forwardDistance = path[0][0] - path.at(-1)[0];
    const rightwardDistance = path.at(-1)[1] - path[0][1];
    // A bug that faces left has the top of the mat on its right.
    const endCell = translateCell(findGridCell(newMat, 'l'), [
      -rightwardDistance,
      -forwardDistance,
    ]);
    return findObjectLetter(choiceFigures, getGridObject(newMat, endCell));
  },

  'kangaroo-1-0108': ({ figure, choiceFigures }) => {
    const [cards, board] = getPanels(figure);
    const offsetsByCard = {
      u: [STEP_OFFSETS.up],
      r: [STEP_OFFSETS.right],
      '?': Object.values(STEP_OFFSETS),
    };
    const routes = listCartesianProduct(
      [...getGridRows(cards)[0]].map(card => offsetsByCard[card]),
    );
    const fruits = routes
      .map(route =>
        getGridObject(
          board,
          route.reduce(translateCell, findGridCell(board, 'f')),
        ),
      )
      .filter(object => object && object !== 'frog');
    return findObjectLetter(choiceFigures, getCommonValue(fruits));
  },

  'kangaroo-1-0109': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const flameCount = listShapes(choice, 'ellipse').length;
      const hasDots = listShapes(choice, 'rect').some(
        ({ fill }) => fill === 'dots',
      );
      const hasStar = listShapes(choice, 'star').length > 0;
      return flameCount > 2 && !hasDots && !hasStar;
    }),

  'kangaroo-1-0110': ({ figure, choiceFigures }) => {
    const toyCell = getOnlyElement(
      listGridCells(figure, 'tdbcrks').filter(cell => {
        const [above, right, below, left] = listAdjacentCells(cell).map(
          neighbor => getGridObject(figure, neighbor),
        );
        return below && !above && ![left, right].includes('drum');
      }),
    );
    return findObjectLetter(choiceFigures, getGridObject(figure, toyCell));
  },

  'kangaroo-1-0111': ({ figure, choiceFigures }) => {
    const rows = readTableRows(figure);
    const jinIndex = rows.findIndex(([name]) => name === 'Jin');
    const distributions = listCartesianProduct(
      rows.map(row => row.slice(1).filter(Boolean)),
    ).filter(snacks => listDistinct(snacks).length === rows.length);
    return findObjectLetter(
      choiceFigures,
      getCommonValue(distributions.map(snacks => snacks[jinIndex])),
    );
  },

  'kangaroo-1-0112': ({ choiceFigures }) => {
    const boxes = choiceFigures.map(listSceneObjects);
    const kinds = boxes.map(getCommonValue);
    const counts = boxes.map(box => box.length);
    return findChoiceLetter(
      boxes,
      box =>
        countOccurrences(kinds, box[0]) > 1 &&
        countOccurrences(counts, box.length) > 1,
    );
  },

  'kangaroo-1-0113': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures.map(getGridRows), rows => {
      const [catRow, dogRow, pigRow] = ['c', 'd', 'p'].map(symbol =>
        rows.indexOf(symbol),
      );
      return catRow < dogRow && catRow > pigRow;
    }),

  'kangaroo-1-0114': ({ figure, choiceFigures }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const orders = listPermutations(Object.keys(nodes)).filter(order =>
      edges.every(({ from, to }) => order.indexOf(from) < order.indexOf(to)),
    );
    return findObjectLetter(
      choiceFigures,
      getCommonValue(orders.map(([, second]) => nodes[second].object)),
    );
  },

  'kangaroo-1-0115': ({ choiceFigures }) => {
    const separatedPairs = [
      ['mouse-face', 'cat-face'],
      ['mouse-face', 'fox'],
      ['mouse-face', 'owl'],
      ['frog', 'fox'],
      ['frog', 'owl'],
    ];
    const orders = listPermutations(
      choiceFigures.flatMap(listSceneObjects),
    ).filter(order =>
      separatedPairs.every(
        ([first, second]) =>
          Math.abs(order.indexOf(first) - order.indexOf(second)) > 1,
      ),
    );
    return findObjectLetter(
      choiceFigures,
      getCommonValue(orders.map(([, , middle]) => middle)),
    );
  },

  'kangaroo-1-0116': ({ figure, choiceFigures }) => {
    const { rows, legend } = requireFigure(figure, 'grid');
    const [amyCandidates, sethCandidates] = rows.map(row =>
      listRange(1, row.length - 1).map(index =>
        swapItems([...row], index - 1, index).join(''),
      ),
    );
    const [, , thirdSymbol] = getOnlyElement(
      amyCandidates.filter(line => sethCandidates.includes(line)),
    );
    return findObjectLetter(choiceFigures, legend[thirdSymbol].object);
  },

  'kangaroo-1-0117': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    return getOnlyElement(
      listRange(0, 20).filter(candidate => {
        const getValue = id =>
          nodes[id].text === '?' ? candidate : Number(nodes[id].text);
        return (
          listDistinct(
            edges.map(({ from, to }) => getValue(from) + getValue(to)),
          ).length === 1
        );
      }),
    );
  },

  'kangaroo-1-0118': ({ figure, choiceFigures }) => {
    const values = [1, 2, 3];
    const shadedSum = 6;
    const [givenRow, givenColumn] = findGridCell(figure, '1');
    const solution = getOnlyElement(
      listTuples(listPermutations(values), values.length).filter(
        rows =>
          rows[givenRow][givenColumn] === 1 &&
          listColumns(rows).every(
            column => listDistinct(column).length === values.length,
          ) &&
          calculateSum(
            listGridCells(figure).map(([row, column]) => rows[row][column]),
          ) === shadedSum,
      ),
    );
    return findChoiceLetter(
      choiceFigures,
      choice => getGridRows(choice)[0] === solution.at(-1).join(''),
    );
  },

  'kangaroo-1-0119': ({ figure }) => {
    const cards = sortNumbers(listSceneNumbers(getPanels(figure)[0]));
    const bottomRows = listPermutations(cards, 3).filter(bottomRow => {
      const middleRow = listConsecutivePairs(bottomRow).map(calculateSum);
      return areEqual(
        sortNumbers([...bottomRow, ...middleRow, calculateSum(middleRow)]),
        cards,
      );
    });
    return getCommonValue(bottomRows.map(([, middle]) => middle));
  },

  'kangaroo-1-0120': () => {
    const numbers = listRange(1, 8);
    const arrowCount = 4;
    const givenEnd = 5;
    const startSets = listCombinations(numbers, arrowCount);
    const arrowAmount = getOnlyElement(
      numbers.filter(amount =>
        startSets.some(starts => {
          const ends = starts.map(start => start + amount);
          return (
            ends.includes(givenEnd) &&
            areEqual(sortNumbers([...starts, ...ends]), numbers)
          );
        }),
      ),
    );
    return givenEnd - arrowAmount;
  },
};
