import { hasCell, listAdjacentCells } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listPolylines, listRectangles } from '../support/drawings';
import {
  buildAssignment,
  listAssignments,
  sumAssignedValues,
} from '../support/equations';
import {
  findGridCell,
  getGridObject,
  getGridRows,
  listGridCells,
  listShapes,
  readTableRows,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculateDistance, interpolatePoint } from '../support/geometry';
import { findNodeId, listNeighborIds } from '../support/graphs';
import { STEP_OFFSETS, translateCell } from '../support/grids';
import { joinDigits } from '../support/numbers';
import {
  getSideOfLine,
  getTurn,
  isInsidePolygon,
  projectOntoLine,
} from '../support/polygons';
import {
  findObjectLetter,
  listSceneFills,
  listSceneNames,
  listSceneTokens,
} from '../support/scenes';
import { listReachableStates } from '../support/search';
import {
  listConsecutivePairs,
  listSlices,
  repeatToLength,
  swapItems,
} from '../support/sequences';
import {
  areEqual,
  calculateRange,
  findUniqueMaximum,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

const LEFT = 1;
const RIGHT = -1;

function calculateSegmentDistance(segment, point) {
  const fraction = Math.min(1, Math.max(0, projectOntoLine(segment, point)));
  return calculateDistance(point, interpolatePoint(...segment, fraction));
}

export const solvers: Solvers = {
  'kangaroo-3-0104': ({ figure, choiceFigures }) => {
    const segments = listConsecutivePairs(listPolylines(figure)[0]);
    const animals = listShapes(figure, 'object').filter(
      ({ object }) => object !== 'bicycle',
    );
    const animal = getOnlyElement(
      animals.filter(({ at }) => {
        const nearestSegment = findUniqueMaximum(
          segments,
          segment => -calculateSegmentDistance(segment, at),
        );
        return getSideOfLine(nearestSegment, at) === LEFT;
      }),
    );
    return findObjectLetter(choiceFigures, animal.object);
  },

  'kangaroo-3-0105': ({ figure, choiceFigures }) => {
    const views = listGridCells(figure, '.').flatMap(cell => {
      const clockwiseObjects = listAdjacentCells(cell).map(neighbor =>
        getGridObject(figure, neighbor),
      );
      return clockwiseObjects.map((front, index) => ({
        front,
        left: clockwiseObjects.at(index - 1),
        behind: clockwiseObjects.at(index - 2),
      }));
    });
    const { behind } = getOnlyElement(
      views.filter(
        ({ front, left }) => front === 'evergreen-tree' && left === 'tent',
      ),
    );
    return findObjectLetter(choiceFigures, behind);
  },

  'kangaroo-3-0106': ({ choiceFigures }) => {
    const expectedTurns = [LEFT, LEFT, RIGHT, LEFT, RIGHT];
    const listTurns = path =>
      listRange(1, path.length - 2).map(index => getTurn(path, index));
    return findChoiceLetter(choiceFigures, choice => {
      const track = getOnlyElement(listPolylines(choice));
      return [track, [...track].reverse()].some(path =>
        areEqual(listTurns(path), expectedTurns),
      );
    });
  },

  'kangaroo-3-0107': ({ figure }) => {
    const stepCount = 10;
    const board = listGridCells(figure, '.r');
    const verticalOffsets = [STEP_OFFSETS.up, STEP_OFFSETS.down];
    const horizontalOffsets = [STEP_OFFSETS.left, STEP_OFFSETS.right];
    const takeStep = (cells, offsets) =>
      listDistinct(
        cells.flatMap(cell =>
          offsets.map(offset => translateCell(cell, offset)),
        ),
      ).filter(cell => hasCell(board, cell));
    const endCells = listPermutations([
      verticalOffsets,
      horizontalOffsets,
    ]).flatMap(axisOrder =>
      repeatToLength(axisOrder, stepCount).reduce(
        takeStep,
        listGridCells(figure, 'r'),
      ),
    );
    return listDistinct(endCells).length;
  },

  'kangaroo-3-0108': ({ choices }) => {
    const pets = ['cat', 'goat', 'dog', 'rabbit', 'duck'];
    const locations = ['kitchen', 'yard', 'barn', 'elsewhere'];
    const [kitchenPet] = getCommonValue(
      listAssignments(pets, locations)
        .filter(
          ({ cat, goat, dog, rabbit, duck }) =>
            goat !== 'yard' && dog === 'barn' && cat === rabbit && duck === dog,
        )
        .map(locationByPet =>
          pets.filter(pet => locationByPet[pet] === 'kitchen'),
        )
        .filter(kitchenPets => kitchenPets.length === 1),
    );
    return findChoiceLetter(choices, choice => choice === `The ${kitchenPet}`);
  },

  'kangaroo-3-0109': ({ choiceFigures }) => {
    const pictures = choiceFigures.map(choice => ({
      shape: getCommonValue(listSceneNames(choice)),
      fill: getCommonValue(listSceneFills(choice)),
      count: listSceneTokens(choice).length,
    }));
    const assignments = listPermutations(pictures).filter(
      ([kian, lara, omid, kyra]) =>
        kian.shape === lara.shape &&
        lara.count === omid.count &&
        omid.fill === kyra.fill,
    );
    const leviPicture = getCommonValue(
      assignments.map(assignment => assignment.at(-1)),
    );
    return findChoiceLetter(pictures, picture => picture === leviPicture);
  },

  'kangaroo-3-0110': ({ figure }) => {
    const expectedCount = 6;
    const moves = 'right right down down right down right right down'.split(
      ' ',
    );
    const path = [findGridCell(figure, 'k')];
    for (const move of moves) {
      path.push(translateCell(path.at(-1), STEP_OFFSETS[move]));
    }
    const countApproachingSteps = coin =>
      listConsecutivePairs(path).filter(
        ([start, end]) =>
          calculateDistance(end, coin) < calculateDistance(start, coin),
      ).length;
    return listGridCells(figure, 'k.').filter(
      coin => countApproachingSteps(coin) === expectedCount,
    ).length;
  },

  'kangaroo-3-0111': () => {
    const assignments = listPermutations(listRange(1, 5)).map(floors =>
      buildAssignment(['kaito', 'luz', 'odin', 'kara', 'leon'], floors),
    );
    return getOnlyElement(
      assignments.filter(
        ({ kaito, luz, odin, kara }) =>
          kaito === luz + 2 && kaito === odin + 4 && kara === odin + 3,
      ),
    ).leon;
  },

  'kangaroo-3-0112': ({ figure }) => {
    const targetRank = 3;
    const [, names, tallerCounts] = listColumns(readTableRows(figure).slice(1));
    const heightRanks = getOnlyElement(
      listPermutations(listRange(1, names.length)).filter(ranks =>
        ranks.every(
          (rank, index) =>
            ranks.slice(0, index).filter(rankAhead => rankAhead < rank)
              .length === Number(tallerCounts[index]),
        ),
      ),
    );
    return names[heightRanks.indexOf(targetRank)];
  },

  'kangaroo-3-0113': ({ figure }) => {
    const frameSum = 20;
    const columns = listColumns(
      getGridRows(figure).map(row => [...row].map(Number)),
    );
    for (const [leftColumn, rightColumn] of listConsecutivePairs(columns)) {
      const knownValue = getOnlyElement(rightColumn.filter(Number.isInteger));
      rightColumn[rightColumn.findIndex(Number.isNaN)] =
        frameSum - calculateSum(leftColumn) - knownValue;
    }
    const [targetRow, targetColumn] = findGridCell(figure, '?');
    return columns[targetColumn][targetRow];
  },

  'kangaroo-3-0114': ({ figure }) => {
    const neighborSums = { 'cat-face': 7, owl: 8, frog: 9 };
    const { nodes, edges } = requireFigure(figure, 'graph');
    const assignments = listPermutations(listRange(1, 6))
      .map(values => buildAssignment(Object.keys(nodes), values))
      .filter(assignment =>
        Object.entries(neighborSums).every(
          ([object, sum]) =>
            sumAssignedValues(
              listNeighborIds(edges, findNodeId(figure, object)),
              assignment,
            ) === sum,
        ),
      );
    return getCommonValue(
      assignments.map(assignment => assignment[findNodeId(figure, 'owl')]),
    );
  },

  'kangaroo-3-0115': () => {
    const numbers = listRange(1, 9);
    const middleRowSum = 9;
    const isRun = triple => calculateRange(triple) === 2;
    const runs = listPermutations(numbers, 3).filter(isRun);
    return getCommonValue(
      listTuples(runs, 2).flatMap(([topRow, bottomRow]) => {
        const middleRow = numbers.filter(
          number => !topRow.includes(number) && !bottomRow.includes(number),
        );
        if (
          middleRow.length !== 3 ||
          calculateSum(middleRow) !== middleRowSum
        ) {
          return [];
        }
        return middleRow.filter(center =>
          isRun([topRow[1], center, bottomRow[1]]),
        );
      }),
    );
  },

  'kangaroo-3-0116': () => {
    const digits = [3, 5, 8, 6, 9, 4];
    const swaps = listCombinations(listRange(0, digits.length - 1), 2).filter(
      indexes => {
        const restoredDigits = swapItems(digits, ...indexes);
        const [first, second, sum] = [0, 2, 4].map(start =>
          joinDigits(restoredDigits.slice(start, start + 2)),
        );
        return first + second === sum;
      },
    );
    return getCommonValue(
      swaps.map(indexes => calculateSum(indexes.map(index => digits[index]))),
    );
  },

  'kangaroo-3-0117': () =>
    getOnlyElement(
      listRange(0, 50).filter(nutCount => {
        const statements = [nutCount < 5, nutCount > 6, nutCount % 2 === 1];
        return !statements.includes(true);
      }),
    ),

  'kangaroo-3-0118': ({ figure }) => {
    const capacities = listRectangles(figure).map(
      raft =>
        listShapes(figure, 'circle').filter(seat =>
          isInsidePolygon(raft, seat.circle),
        ).length,
    );
    const seatings = listCartesianProduct(
      capacities.map(capacity => listRange(0, capacity)),
    );
    const hasFullRaft = seating =>
      seating.some((count, index) => count === capacities[index]);
    return listRange(1, calculateSum(capacities)).find(childCount =>
      seatings
        .filter(seating => calculateSum(seating) === childCount)
        .every(hasFullRaft),
    );
  },

  'kangaroo-3-0119': ({ figure }) => {
    const shapeCount = 4;
    const pieces = listSlices(listSceneNames(figure)).filter(
      piece => listDistinct(piece).length === shapeCount,
    );
    return Math.min(...pieces.map(piece => piece.length));
  },

  'kangaroo-3-0120': ({ figure }) => {
    const { edges } = requireFigure(figure, 'graph');
    const bridge = getOnlyElement(
      edges.filter(removedEdge => {
        const remainingEdges = edges.filter(edge => edge !== removedEdge);
        const islands = listReachableStates(
          findNodeId(figure, 'rabbit-face'),
          id => listNeighborIds(remainingEdges, id),
        );
        return !islands.some(
          ({ state }) => state === findNodeId(figure, 'carrot'),
        );
      }),
    );
    return Number(bridge.text);
  },
};
