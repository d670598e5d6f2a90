import {
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listGridCells, listShapes } from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { calculatePolygonArea } from '../support/geometry';
import { isCloseTo } from '../support/numbers';
import { isOnSegment } from '../support/polygons';
import { areEqual, calculateRange, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Counts the polygons with `sideCount` corners from `points` whose sides each lie on one of `segments`. */
function countTraceablePolygons(points, segments, sideCount) {
  const isTraceable = corners =>
    corners.every((corner, index) => {
      const next = corners[(index + 1) % sideCount];
      const afterNext = corners[(index + 2) % sideCount];
      const isSideDrawn = segments.some(
        segment => isOnSegment(segment, corner) && isOnSegment(segment, next),
      );
      return (
        isSideDrawn &&
        !isCloseTo(calculatePolygonArea([corner, next, afterNext]), 0)
      );
    });
  return listCombinations(points, sideCount).filter(([first, ...others]) =>
    listPermutations(others).some(order => isTraceable([first, ...order])),
  ).length;
}

/** Returns the traits of each animal in `figure`. The art faces left unless it is mirrored. */
function listAnimalTraits(figure) {
  const ponds = listShapes(figure, 'ellipse');
  return listShapes(figure, 'object').map(({ object, at: [x, y], mirror }) => ({
    isDuck: object === 'duck',
    isInPond: ponds.some(
      ({ ellipse: [centerX, centerY], rx, ry }) =>
        Math.hypot((x - centerX) / rx, (y - centerY) / ry) < 1,
    ),
    isFacingLeft: !mirror,
  }));
}

export const solvers: Solvers = {
  'kangaroo-2-0089': ({ figure }) => {
    const strawberries = listGridCells(figure, 's');
    return Math.max(
      ...listGridCells(figure, 'sc').map(
        ([selectedRow, selectedColumn]) =>
          strawberries.filter(
            ([row, column]) => row === selectedRow || column === selectedColumn,
          ).length,
      ),
    );
  },

  'kangaroo-2-0090': ({ figure }) => {
    const endsPerRope = 2;
    const [left, bottom, width, height] = listShapes(figure, 'rect')[0].rect;
    const visibleEnds = listShapes(figure, 'rope')
      .flatMap(({ rope }) => [rope[0], rope.at(-1)])
      .filter(
        ([x, y]) =>
          x < left || x > left + width || y < bottom || y > bottom + height,
      );
    return visibleEnds.length / endsPerRope;
  },

  'kangaroo-2-0091': ({ figure, choiceFigures }) => {
    const animals = listAnimalTraits(figure);
    const removedAnimal = getCommonValue(
      animals.filter(candidate => {
        const remaining = animals.filter(animal => animal !== candidate);
        return Object.keys(candidate).every(
          trait =>
            remaining.filter(animal => animal[trait]).length ===
            remaining.length / 2,
        );
      }),
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(listAnimalTraits(choice), [removedAnimal]),
    );
  },

  'kangaroo-2-0092': ({ figure }) => {
    const snails = listShapes(figure, 'line')
      .map(({ line: [[tailX], [headX]] }) => ({
        position: (tailX + headX) / 2,
        isFacingRight: headX > tailX,
      }))
      .sort((left, right) => left.position - right.position);
    return listCombinations(snails, 2).filter(
      ([left, right]) => left.isFacingRight && !right.isFacingRight,
    ).length;
  },

  'kangaroo-2-0093': () => {
    const beadCount = 9;
    // The limit is read as the capacity of each hand.
    const handCapacity = 6;
    return listCompositions(beadCount, 2, 0).filter(hands =>
      hands.every(count => count <= handCapacity),
    ).length;
  },

  'kangaroo-2-0094': () => {
    const likedToys = [
      ['ball', 'kite'],
      ['ball', 'kite', 'drum'],
      ['drum', 'robot'],
    ];
    return listCartesianProduct(likedToys).filter(
      toys => listDistinct(toys).length === toys.length,
    ).length;
  },

  'kangaroo-2-0095': ({ figure }) => {
    const cutPositions = listShapes(figure, 'line').map(({ line: [[x]] }) => x);
    const starPositions = listShapes(figure, 'star').map(({ at: [x] }) => x);
    return listCombinations(cutPositions, 2).filter(
      ([leftCut, rightCut]) =>
        starPositions.some(x => x < leftCut) &&
        starPositions.some(x => x > leftCut && x < rightCut) &&
        starPositions.some(x => x > rightCut),
    ).length;
  },

  'kangaroo-2-0096': () => {
    const snipCount = 9;
    // A snip creates two ends, and every resulting piece has two ends.
    const countPieces = (initialEndCount, snips) =>
      (initialEndCount + 2 * snips) / 2;
    return getCommonValue(
      listCompositions(snipCount, 2).map(
        ([loopSnips, strandSnips]) =>
          countPieces(0, loopSnips) + countPieces(2, strandSnips),
      ),
    );
  },

  'kangaroo-2-0097': () => {
    const betweenCounts = [4, 2, 3];
    const rowLengths = listTuples([-1, 1], betweenCounts.length)
      .map(directions => {
        const positions = [0];
        directions.forEach((direction, index) => {
          positions.push(
            positions[index] + direction * (betweenCounts[index] + 1),
          );
        });
        return positions;
      })
      .filter(positions => listDistinct(positions).length === positions.length)
      .map(positions => calculateRange(positions) + 1);
    return Math.min(...rowLengths);
  },

  'kangaroo-2-0098': ({ figure }) => listShapes(figure, 'circle').length,

  'kangaroo-2-0099': ({ figure }) => {
    const sideCount = 4;
    const { polygon } = getOnlyElement(listShapes(figure, 'polygon'));
    const { line } = getOnlyElement(listShapes(figure, 'line'));
    const segments = [[...polygon, polygon[0]], line].flatMap(path =>
      path.slice(1).map((point, index) => [path[index], point]),
    );
    return countTraceablePolygons(
      listDistinct(segments.flat()),
      segments,
      sideCount,
    );
  },

  'kangaroo-2-0100': () => {
    const newRectangleCount = 5;
    const countRectangles = rungCount =>
      listCombinations(listRange(1, rungCount), 2).length;
    const finalRungCount = getOnlyElement(
      listRange(4, 15).filter(
        rungCount =>
          countRectangles(rungCount) - countRectangles(rungCount - 1) ===
          newRectangleCount,
      ),
    );
    return countRectangles(finalRungCount);
  },
};
