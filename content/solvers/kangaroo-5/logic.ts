import { hasCell, listAdjacentCells } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import {
  getGridRows,
  getGridSymbol,
  listGridCells,
  listShapes,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculateModulo, joinDigits } from '../support/numbers';
import { listPairings } from '../support/partitions';
import { listSceneObjects } from '../support/scenes';
import { findShortestDistance, listReachableStates } from '../support/search';
import {
  areEqual,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Indices into the result of `listAdjacentCells`. */
const DIRECTIONS = { up: 0, right: 1, down: 2, left: 3 };
const DIRECTION_COUNT = 4;

/** Rotates `direction` clockwise; a negative `quarterTurnCount` rotates it counterclockwise. */
function rotateDirection(direction, quarterTurnCount) {
  return calculateModulo(direction + quarterTurnCount, DIRECTION_COUNT);
}

/** Returns the first cell outside the board for a beam that enters `entryRow` from the left. */
function traceBeam(entryRow, mirrors, size) {
  let cell = [entryRow, 0];
  let direction = 'right';
  while (cell.every(coordinate => coordinate >= 0 && coordinate < size)) {
    direction = mirrors.get(String(cell))?.[direction] ?? direction;
    cell = listAdjacentCells(cell)[DIRECTIONS[direction]];
  }
  return cell;
}

/** Returns the permutations of `items` in which `canAppend(prefix, item)` holds at every index. */
function listConstrainedPermutations(items, canAppend, prefix = []) {
  if (prefix.length === items.length) {
    return [prefix];
  }
  return items
    .filter(item => !prefix.includes(item) && canAppend(prefix, item))
    .flatMap(item =>
      listConstrainedPermutations(items, canAppend, [...prefix, item]),
    );
}

export const solvers: Solvers = {
  'kangaroo-5-0104': ({ figure, choiceFigures }) => {
    const { legend } = requireFigure(figure, 'grid');
    const leftFirstTurns = [-1, 0, 1, 2];
    const advanceWalker = ({ cell, direction }) =>
      leftFirstTurns
        .map(turn => rotateDirection(direction, turn))
        .map(nextDirection => ({
          cell: listAdjacentCells(cell)[nextDirection],
          direction: nextDirection,
        }))
        .find(candidate => getGridSymbol(figure, candidate.cell) !== 'g');
    const fruits = new Set();
    let walker = { cell: [0, 3], direction: DIRECTIONS.down };
    while (getGridSymbol(figure, walker.cell) !== undefined) {
      const fruit = legend[getGridSymbol(figure, walker.cell)]?.object;
      if (fruit) {
        fruits.add(fruit);
      }
      walker = advanceWalker(walker);
    }
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(listSceneObjects(choice), [...fruits]),
    );
  },

  'kangaroo-5-0105': ({ figure }) => {
    const size = 4;
    const firstBeam = { entryRow: 2, exitCell: [4, 2] };
    const secondEntryRow = 3;
    const exitCells = {
      A: [4, 0],
      B: [1, -1],
      C: [-1, 0],
      D: [-1, 3],
      E: [3, 4],
    };
    const risingMirror = {
      right: 'up',
      up: 'right',
      left: 'down',
      down: 'left',
    };
    const fallingMirror = {
      right: 'down',
      down: 'right',
      left: 'up',
      up: 'left',
    };
    const mirrorCells = listShapes(figure, 'circle').map(
      ({ circle: [x, y] }) => [Math.floor(size - y), Math.floor(x)],
    );
    const exitCell = getCommonValue(
      listTuples([risingMirror, fallingMirror], mirrorCells.length)
        .map(
          orientations =>
            new Map(
              mirrorCells.map((cell, index) => [
                String(cell),
                orientations[index],
              ]),
            ),
        )
        .filter(mirrors =>
          areEqual(
            traceBeam(firstBeam.entryRow, mirrors, size),
            firstBeam.exitCell,
          ),
        )
        .map(mirrors => traceBeam(secondEntryRow, mirrors, size)),
    );
    const letter = getOnlyElement(
      Object.keys(exitCells).filter(label =>
        areEqual(exitCells[label], exitCell),
      ),
    );
    return `Exit ${letter}`;
  },

  'kangaroo-5-0106': ({ figure }) => {
    const [upRow, upColumn] = getOnlyElement(listGridCells(figure, 'u'));
    const [leftRow, leftColumn] = getOnlyElement(listGridCells(figure, 'l'));
    // Both robots have the same displacement relative to their initial directions.
    const [[row, column]] = getOnlyElement(
      listTuples(listRange(-15, 15), 2)
        .map(([forward, rightward]) => [
          [upRow - forward, upColumn + rightward],
          [leftRow - rightward, leftColumn - forward],
        ])
        .filter(([firstCell, secondCell]) => areEqual(firstCell, secondCell)),
    );
    return `Square ${getGridRows(figure)[row][column].toUpperCase()}`;
  },

  'kangaroo-5-0107': ({ choiceFigures }) => {
    const dominoes = choiceFigures.map(choice =>
      requireFigure(choice, 'dice').dice[0].domino.map(half => half.pips),
    );
    const [oseiDomino] = getOnlyElement(
      listPermutations(dominoes, 3).filter(
        ([osei, ilse, rio]) =>
          calculateSum(osei) === 7 && ilse.includes(5) && rio[0] === rio[1],
      ),
    );
    return findChoiceLetter(dominoes, domino => domino === oseiDomino);
  },

  'kangaroo-5-0108': ({ figure }) => {
    const cardCount = 8;
    const targetCard = 8;
    const observations = requireFigure(figure, 'table')
      .rows.slice(1)
      .map(([cards, result]) => ({
        cards: cards.text.split(',').map(Number),
        hasMatch: result.text === 'Yes',
      }));
    const matchingCards = listPairings(listRange(1, cardCount))
      .filter(pairs =>
        observations.every(
          ({ cards, hasMatch }) =>
            pairs.some(pair => pair.every(card => cards.includes(card))) ===
            hasMatch,
        ),
      )
      .flatMap(pairs => pairs.find(pair => pair.includes(targetCard)))
      .filter(card => card !== targetCard);
    return getCommonValue(matchingCards);
  },

  'kangaroo-5-0109': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const drawingOrder = requireFigure(choice, 'geometry').shapes.map(
        shape => shape.kind,
      );
      const circleIndex = drawingOrder.indexOf('circle');
      return circleIndex > 0 && drawingOrder.indexOf('rect') > circleIndex;
    }),

  'kangaroo-5-0110': () => {
    const raceCount = 15;
    const orders = listPermutations(['Iman', 'Oleg', 'Rina']);
    const results = [
      { ahead: 'Iman', behind: 'Oleg', count: 12 },
      { ahead: 'Oleg', behind: 'Rina', count: 8 },
      { ahead: 'Rina', behind: 'Iman', count: 10 },
    ];
    const countRaces = (orderCounts, predicate) =>
      calculateSum(orderCounts.filter((_, index) => predicate(orders[index])));
    const secondPlaceCounts = listCompositions(raceCount, orders.length, 0)
      .filter(orderCounts =>
        results.every(
          ({ ahead, behind, count }) =>
            countRaces(
              orderCounts,
              order => order.indexOf(ahead) < order.indexOf(behind),
            ) === count,
        ),
      )
      .map(orderCounts =>
        countRaces(orderCounts, order => order[1] === 'Iman'),
      );
    return getCommonValue(secondPlaceCounts);
  },

  'kangaroo-5-0111': () => {
    // Each ring is listed counterclockwise from the slice with the star.
    const outerRing = [5, 7, 2, 9, 4];
    const shadedRing = [6, 2, 9, 1, 3];
    const innerRing = [8, 4, 6, 3, 1];
    const [starredNumber] = getOnlyElement(
      shadedRing
        .map((_, offset) => [
          ...shadedRing.slice(offset),
          ...shadedRing.slice(0, offset),
        ])
        .filter(
          ring =>
            new Set(listColumns([outerRing, ring, innerRing]).map(calculateSum))
              .size === 1,
        ),
    );
    return starredNumber;
  },

  'kangaroo-5-0112': () => {
    const size = 3;
    const centerIndex = 4;
    const minSum = 9;
    const maxSum = 12;
    const grids = listConstrainedPermutations(
      listRange(1, size * size),
      (prefix, value) => {
        const isAllowedNeighbor = neighbor =>
          neighbor + value >= minSum && neighbor + value <= maxSum;
        const isLeftValid =
          prefix.length % size === 0 || isAllowedNeighbor(prefix.at(-1));
        const isAboveValid =
          prefix.length < size || isAllowedNeighbor(prefix.at(-size));
        return isLeftValid && isAboveValid;
      },
    );
    return getCommonValue(grids.map(grid => grid[centerIndex]));
  },

  'kangaroo-5-0113': () => {
    const solutions = listPermutations(listRange(0, 9), 3).filter(
      ([digitR, digitI, digitO]) =>
        digitR !== 0 &&
        digitO !== 0 &&
        joinDigits([digitR, digitI, digitO]) - joinDigits([digitO, digitR]) ===
          joinDigits([digitO, digitI]),
    );
    return calculateSum(getOnlyElement(solutions));
  },

  'kangaroo-5-0114': ({ figure }) => {
    const arrows = [...getOnlyElement(getGridRows(figure))];
    const truthCounts = arrows.map(
      (_, keyIndex) =>
        arrows.filter((arrow, index) =>
          arrow === 'l' ? keyIndex < index : keyIndex > index,
        ).length,
    );
    return getOnlyElement(
      listRange(1, arrows.length).filter(
        boxNumber =>
          countOccurrences(truthCounts, truthCounts[boxNumber - 1]) === 1,
      ),
    );
  },

  'kangaroo-5-0115': () => {
    const initialHeight = 5;
    const finalHeight = 30;
    return listRange(0, 1000).filter(value => {
      const truthValues = [
        value < 50,
        value < 20,
        value % 2 === 0,
        value % 3 === 0,
        value % 5 === 0,
      ];
      return (
        truthValues.reduce(
          (height, isTrue) => (isTrue ? height - 1 : height * 2),
          initialHeight,
        ) === finalHeight
      );
    }).length;
  },

  'kangaroo-5-0116': () => {
    const berryCount = 20;
    const pancakeCount = 6;
    // The worst case adds each berry to a pancake that has the fewest.
    const berryCounts = Array(pancakeCount).fill(0);
    for (let berry = 0; berry < berryCount; berry += 1) {
      berryCounts[berryCounts.indexOf(Math.min(...berryCounts))] += 1;
    }
    return Math.max(...berryCounts);
  },

  'kangaroo-5-0117': ({ figure }) => {
    const lawnCells = listGridCells(figure, 'g');
    const wateredRegions = lawnCells.map(cell => [
      cell,
      ...listAdjacentCells(cell),
    ]);
    return findShortestDistance(
      lawnCells,
      dryCells =>
        wateredRegions
          .filter(region => hasCell(region, dryCells[0]))
          .map(region => dryCells.filter(cell => !hasCell(region, cell))),
      dryCells => dryCells.length === 0,
    );
  },

  'kangaroo-5-0118': () => {
    const appleCount = 18;
    const pearCount = 5;
    const bags = listCartesianProduct([
      listRange(0, appleCount),
      listRange(0, pearCount),
    ]).filter(bag => calculateSum(bag) > 0);
    // Entry [apples][pears] is the most distinct bags that hold exactly that fruit.
    const maxBagCounts = listRange(0, appleCount).map(() =>
      Array(pearCount + 1).fill(-Infinity),
    );
    maxBagCounts[0][0] = 0;
    for (const [bagApples, bagPears] of bags) {
      for (let apples = appleCount; apples >= bagApples; apples -= 1) {
        for (let pears = pearCount; pears >= bagPears; pears -= 1) {
          maxBagCounts[apples][pears] = Math.max(
            maxBagCounts[apples][pears],
            maxBagCounts[apples - bagApples][pears - bagPears] + 1,
          );
        }
      }
    }
    return maxBagCounts[appleCount][pearCount];
  },

  'kangaroo-5-0119': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const visitNumber = 6;
    const house = getOnlyElement(
      Object.keys(nodes).filter(id => nodes[id].object === 'house'),
    );
    const villages = Object.keys(nodes).filter(id => id !== house);
    const hasEdge = (first, second) =>
      edges.some(
        ({ from, to }) =>
          [from, to].includes(first) && [from, to].includes(second),
      );
    const routes = listConstrainedPermutations(villages, (prefix, village) =>
      hasEdge(prefix.at(-1) ?? house, village),
    ).filter(route => hasEdge(route.at(-1), house));
    return getCommonValue(
      routes.map(route => Number(nodes[route[visitNumber - 1]].text)),
    );
  },

  'kangaroo-5-0120': ({ choices }) => {
    const initialWord = 'HOP';
    const listPreviousWords = word =>
      listRange(0, word.length - 2)
        .filter(index => word[index] === word[index + 1])
        .map(index => word.slice(0, index) + word.slice(index + 2));
    return getOnlyElement(
      choices.filter(word =>
        listReachableStates(word, listPreviousWords).some(
          ({ state }) => state === initialWord,
        ),
      ),
    );
  },
};
