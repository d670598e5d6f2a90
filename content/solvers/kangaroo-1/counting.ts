import {
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import {
  countTriangles,
  listMatchsticks,
  listRectangles,
} from '../support/drawings';
import { listAssignments } from '../support/equations';
import { getGridRows, getPanels, listShapes } from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { interpolatePoint, listEdges } from '../support/geometry';
import { joinDigits } from '../support/numbers';
import { isInsidePolygon, isOnSegment, isSquare } from '../support/polygons';
import {
  findObjectLetter,
  getTokenName,
  listSceneGroups,
  listSceneNames,
  listSceneNumbers,
  listSceneObjects,
} from '../support/scenes';
import { listConsecutivePairs } from '../support/sequences';
import { areEqual, countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Counts the squares whose sides are covered by the horizontal and vertical `segments`. */
function countSquares(segments) {
  const [xValues, yValues] = [0, 1].map(axis =>
    sortNumbers(
      listDistinct(
        segments.flat().map(point => Number(point[axis].toFixed(6))),
      ),
    ),
  );
  const gridSegments = [
    ...yValues.flatMap(y => listConsecutivePairs(xValues.map(x => [x, y]))),
    ...xValues.flatMap(x => listConsecutivePairs(yValues.map(y => [x, y]))),
  ];
  const gapMidpoints = gridSegments
    .map(segment => interpolatePoint(...segment, 0.5))
    .filter(
      midpoint => !segments.some(segment => isOnSegment(segment, midpoint)),
    );
  const isDrawn = edge =>
    !gapMidpoints.some(midpoint => isOnSegment(edge, midpoint));
  return listCartesianProduct([
    listCombinations(xValues, 2),
    listCombinations(yValues, 2),
  ])
    .map(([[left, right], [bottom, top]]) => [
      [left, bottom],
      [right, bottom],
      [right, top],
      [left, top],
    ])
    .filter(corners => isSquare(corners) && listEdges(corners).every(isDrawn))
    .length;
}

/** Returns the distinct orders of `backs` in which no entry equals the entry of `fronts` at its index. */
function listMismatchedOrders(fronts, backs) {
  if (fronts.length === 0) {
    return [[]];
  }
  return listDistinct(backs)
    .filter(back => back !== fronts[0])
    .flatMap(back => {
      const otherBacks = backs.filter(
        (_, index) => index !== backs.indexOf(back),
      );
      return listMismatchedOrders(fronts.slice(1), otherBacks).map(tail => [
        back,
        ...tail,
      ]);
    });
}

export const solvers: Solvers = {
  'kangaroo-1-0090': ({ figure }) => {
    const pond = getOnlyElement(listShapes(figure, 'curve')).curve;
    return listShapes(figure, 'object').filter(
      ({ object, at }) => object === 'duck' && !isInsidePolygon(pond, at),
    ).length;
  },

  'kangaroo-1-0091': ({ figure, choiceFigures }) => {
    const [before, after] = getPanels(figure).map(listSceneObjects);
    const eatenSnack = getCommonValue(
      before.filter(
        snack =>
          countOccurrences(before, snack) !== countOccurrences(after, snack),
      ),
    );
    return findObjectLetter(choiceFigures, eatenSnack);
  },

  'kangaroo-1-0092': ({ figure }) => {
    const [train, box] = getPanels(figure);
    const trainShapes = train.items.map(getTokenName);
    const boxShapes = listSceneNames(box);
    const trainCount = Math.min(
      ...trainShapes.map(shape =>
        Math.floor(
          countOccurrences(boxShapes, shape) /
            countOccurrences(trainShapes, shape),
        ),
      ),
    );
    return boxShapes.length - trainCount * trainShapes.length;
  },

  'kangaroo-1-0093': ({ figure }) => {
    const appleAndFishCards = ['af', 'fa'];
    const [fronts, backs] = getPanels(figure).map(panel => [
      ...getGridRows(panel).join(''),
    ]);
    return getCommonValue(
      listMismatchedOrders(fronts, backs).map(
        order =>
          order.filter((back, index) =>
            appleAndFishCards.includes(fronts[index] + back),
          ).length,
      ),
    );
  },

  'kangaroo-1-0094': ({ figure, choiceFigures }) =>
    findChoiceLetter(
      choiceFigures,
      choice =>
        !listSceneGroups(figure).some(box =>
          areEqual(box, listSceneNames(choice)),
        ),
    ),

  'kangaroo-1-0095': () =>
    listAssignments(['roof', 'wall', 'door'], ['red', 'blue']).filter(
      ({ wall, door }) => wall !== door,
    ).length,

  'kangaroo-1-0096': ({ figure }) =>
    listDistinct(listCombinations(listSceneNumbers(figure), 2).map(joinDigits))
      .length,

  'kangaroo-1-0097': () => {
    const loosePancakeCount = 3;
    // The size rule fixes the order on each plate, so only the plate of each pancake varies.
    return listTuples(['Sam', 'Ana'], loosePancakeCount).filter(plates =>
      plates.includes('Ana'),
    ).length;
  },

  'kangaroo-1-0098': () => {
    const childCount = 6;
    const heldHands = listConsecutivePairs(listRange(1, childCount)).flat();
    return heldHands.length;
  },

  'kangaroo-1-0099': () => {
    const stripCount = 9;
    const snakeCount = 2;
    return getCommonValue(
      listCompositions(stripCount, snakeCount).map(
        lengths =>
          lengths.flatMap(length => listConsecutivePairs(listRange(1, length)))
            .length,
      ),
    );
  },

  'kangaroo-1-0100': () => {
    const bunnySkipCount = 2;
    const frogSkipCount = 1;
    const totalSkipCount = 9;
    const hopCount = totalSkipCount / (bunnySkipCount + frogSkipCount);
    const bunnyStone = 1 + hopCount * (bunnySkipCount + 1);
    return getOnlyElement(
      listRange(2, 50).filter(
        stoneCount =>
          stoneCount - hopCount * (frogSkipCount + 1) === bunnyStone,
      ),
    );
  },

  'kangaroo-1-0101': ({ figure }) =>
    countSquares(listRectangles(figure).flatMap(listEdges)),

  'kangaroo-1-0102': ({ choiceFigures }) => {
    const triangleCount = 4;
    return findChoiceLetter(
      choiceFigures,
      choice => countTriangles(choice) === triangleCount,
    );
  },

  'kangaroo-1-0103': ({ figure }) => countSquares(listMatchsticks(figure)),
};
