import { hasCell, listAdjacentCells } from '../support/cells';
import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { getGridRows } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { joinDigits, listDigits, sumDigits } from '../support/numbers';
import { listSceneObjects } from '../support/scenes';
import { calculateTopBrick } from '../support/sequences';
import { areDistinct, areEqual, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the length of the shortest route from `start` to each node that the undirected `roads` reach. */
function findRouteLengths(roads, start) {
  const lengths = {};
  function visitNode(node, length) {
    if (length >= (lengths[node] ?? Infinity)) {
      return;
    }
    lengths[node] = length;
    for (const { from, to, text } of roads) {
      if (from === node || to === node) {
        visitNode(from === node ? to : from, length + Number(text));
      }
    }
  }
  visitNode(start, 0);
  return lengths;
}

/** Returns the center of a board and, recursively, of its four quadrants. `size` is one less than a power of 2. */
function listQuadrantCenters(size) {
  if (size === 0) {
    return [];
  }
  const center = (size - 1) / 2;
  const quadrantCenters = listTuples([0, center + 1], 2).flatMap(
    ([top, left]) =>
      listQuadrantCenters(center).map(([row, column]) => [
        top + row,
        left + column,
      ]),
  );
  return [[center, center], ...quadrantCenters];
}

export const solvers: Solvers = {
  'moems-m-0127': ({ figure }) =>
    joinDigits(
      getOnlyElement(
        listPermutations([2, 5, 7, 9]).filter(code =>
          getGridRows(figure).every(guess =>
            code.every((digit, index) => digit !== Number(guess[index])),
          ),
        ),
      ),
    ),

  'moems-m-0128': () => {
    const clues = [
      { books: [1, 2], sum: 11 },
      { books: [3, 4], sum: 9 },
      { books: [5, 6], sum: 17 },
      { books: [2, 6], sum: 12 },
    ];
    function sumBooksBetween(order, books) {
      const indices = books.map(book => order.indexOf(book));
      return calculateSum(
        order.slice(Math.min(...indices) + 1, Math.max(...indices)),
      );
    }
    const shelf = getOnlyElement(
      listPermutations(listRange(1, 7)).filter(
        order =>
          order.indexOf(1) < order.indexOf(2) &&
          clues.every(
            ({ books, sum }) => sumBooksBetween(order, books) === sum,
          ),
      ),
    );
    return joinDigits(shelf.slice(0, 4));
  },

  'moems-m-0129': () => {
    const product = calculateProduct([4, 5, 6]);
    const bottomLeft = product / calculateProduct([6, 2]);
    return product / calculateProduct([bottomLeft, 8]);
  },

  'moems-m-0130': () => {
    const topBrick = 150;
    return getCommonValue(
      listRange(0, 40)
        .flatMap(least => listPermutations(listRange(least, least + 3)))
        .filter(row => calculateTopBrick(row) === topBrick)
        .map(row => row[0] * row.at(-1)),
    );
  },

  'moems-m-0131': () => {
    const rowSums = [50, 42];
    const columnSums = [29, 15];
    const lines = listCombinations(listRange(1, 16), 4);
    const listSharedNumbers = (first, second) =>
      first.filter(value => second.includes(value));
    const listParallelLines = sums =>
      listCartesianProduct(
        sums.map(sum => lines.filter(line => calculateSum(line) === sum)),
      ).filter(
        ([first, second]) => listSharedNumbers(first, second).length === 0,
      );
    return getCommonValue(
      listCartesianProduct([
        listParallelLines(rowSums),
        listParallelLines(columnSums),
      ])
        .filter(([rows, columns]) =>
          rows.every(row =>
            columns.every(
              column => listSharedNumbers(row, column).length === 1,
            ),
          ),
        )
        .flatMap(([[, thirdRow], [secondColumn]]) =>
          listSharedNumbers(thirdRow, secondColumn),
        ),
    );
  },

  'moems-m-0132': () =>
    getOnlyElement(
      listRange(10, 99).filter(value => {
        const digits = listDigits(value);
        return joinDigits([7, ...digits]) - joinDigits([...digits, 4]) === 354;
      }),
    ),

  'moems-m-0133': () =>
    getOnlyElement(
      listPermutations(listRange(0, 9), 3).flatMap(([e, w, l]) => {
        const sum = 2 * joinDigits([e, w, e]) + joinDigits([e, e, l]);
        const [s, t] = listDigits(sum);
        const isSolution =
          e > 0 &&
          sum === joinDigits([s, t, e, w]) &&
          new Set([e, w, l, s, t]).size === 5;
        return isSolution ? [sum] : [];
      }),
    ),

  'moems-m-0134': () =>
    getOnlyElement(
      listPermutations(listRange(1, 9), 4)
        .filter(
          ([e, s, m, y]) =>
            joinDigits([m, y]) * joinDigits([e, y, e]) ===
            joinDigits([s, e, e, s]),
        )
        .map(([e, s]) => joinDigits([s, e, e, s])),
    ),

  'moems-m-0135': () => {
    const digitSum = 31;
    // A number is congruent to its digit sum modulo 9.
    return listRange(digitSum % 9, 500_000, 9).find(
      value =>
        sumDigits(value) === digitSum &&
        sumDigits(2 * value) === 44 &&
        sumDigits(5 * value) === 20,
    );
  },

  'moems-m-0136': () => {
    const shellCount = 40;
    const [, joCount] = getOnlyElement(
      listCompositions(shellCount, 3, 0)
        .filter(areDistinct)
        .filter(counts => {
          const [wim, jo, eda] = counts;
          const statements = [wim === 9, jo === wim + 7, eda === jo - 3];
          return areEqual(
            statements,
            counts.map(count => count < Math.max(...counts)),
          );
        }),
    );
    return joCount;
  },

  'moems-m-0137': ({ figure }) => {
    const kinds = listSceneObjects(figure);
    // Returns the length of the longest row that starts with `kind` and takes each of its pairs once from `unusedPairs`.
    const calculateMaxLength = (kind, unusedPairs) => {
      const tailLengths = unusedPairs
        .filter(([left]) => left === kind)
        .map(pair =>
          calculateMaxLength(
            pair[1],
            unusedPairs.filter(other => other !== pair),
          ),
        );
      return 1 + Math.max(0, ...tailLengths);
    };
    return calculateMaxLength(kinds[0], listPermutations(kinds, 2)) + 1;
  },

  'moems-m-0138': () => {
    const boardSize = 7;
    const minNeighborCount = 3;
    const board = listTuples(listRange(0, boardSize - 1), 2);
    const countNeighbors = (cell, cells) =>
      listAdjacentCells(cell).filter(neighbor => hasCell(cells, neighbor))
        .length;
    // A shared side counts only for the later tile, which bounds the score. The simulated game must reach that bound.
    const sharedSideCount =
      calculateSum(board.map(cell => countNeighbors(cell, board))) / 2;
    const upperBound = Math.floor(sharedSideCount / minNeighborCount);
    const tiles = listQuadrantCenters(boardSize);
    const canScore = cell =>
      !hasCell(tiles, cell) && countNeighbors(cell, tiles) >= minNeighborCount;
    let score = 0;
    while (board.some(canScore)) {
      tiles.push(board.find(canScore));
      score += 1;
    }
    return getCommonValue([score, upperBound]);
  },

  'moems-m-0139': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const school = 'H';
    const villages = Object.keys(nodes).filter(node => node !== school);
    const originalLengths = findRouteLengths(edges, school);
    // A minimal set of cleared roads is a tree, with one road for each village.
    return Math.min(
      ...listCombinations(edges, villages.length)
        .filter(roads => {
          const lengths = findRouteLengths(roads, school);
          return villages.every(
            village => lengths[village] === originalLengths[village],
          );
        })
        .map(roads => calculateSum(roads.map(road => Number(road.text)))),
    );
  },

  'moems-m-0140': () => {
    const knownSideCounts = [...Array(6).fill(3), ...Array(2).fill(4), 5];
    const rectangleSideCount = 4;
    // A cut splits two existing sides and gives each of its two pieces a new side.
    const addedSidesPerCut = 4;
    const cutCount = knownSideCounts.length;
    return (
      rectangleSideCount +
      cutCount * addedSidesPerCut -
      calculateSum(knownSideCounts)
    );
  },
};
