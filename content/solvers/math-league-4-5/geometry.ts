import { listAdjacentCells, parseCells } from '../support/cells';
import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
  sortNumbers,
} from '../support/collections';
import { listCompositions, listTuples } from '../support/combinatorics';
import { findOppositeCellIndex } from '../support/cubeNets';
import { getPanels, listGridCells, listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import {
  calculateAngle,
  calculateDistance,
  calculatePolygonArea,
  calculatePolygonPerimeter,
  interpolatePoint,
} from '../support/geometry';
import { isCloseTo } from '../support/numbers';
import { findRoot, findShortestDistance } from '../support/search';
import { FULL_TURN, RIGHT_ANGLE, STRAIGHT_ANGLE } from '../support/units';
import {
  areEqual,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns how many of the names parallelogram, rectangle, rhombus and square fit the quadrilateral. */
function countQuadrilateralNames([first, second, third, fourth]) {
  const isParallelogram = areEqual(
    interpolatePoint(first, third, 0.5),
    interpolatePoint(second, fourth, 0.5),
  );
  const isRectangle =
    isParallelogram &&
    isCloseTo(calculateAngle(first, second, third), RIGHT_ANGLE);
  const isRhombus =
    isParallelogram &&
    isCloseTo(
      calculateDistance(first, second),
      calculateDistance(second, third),
    );
  return countOccurrences(
    [isParallelogram, isRectangle, isRhombus, isRectangle && isRhombus],
    true,
  );
}

export const solvers: Solvers = {
  'math-league-4-5-0061': ({ figure }) =>
    calculateSum(
      listShapes(figure, 'polygon').map(({ polygon }) =>
        countQuadrilateralNames(polygon),
      ),
    ),

  'math-league-4-5-0062': () => {
    const cornerTotal = 85;
    // A snip leaves 2 corners on the shape and 3 on the scrap.
    const cornersPerSnip = 2 + 3;
    return calculateSum(
      getOnlyElement(
        listTuples(listRange(1, 30), 2).filter(
          ([triangles, squares]) =>
            cornersPerSnip * (3 * triangles + 4 * squares) === cornerTotal,
        ),
      ),
    );
  },

  'math-league-4-5-0063': ({ figure }) => {
    const boardSide = 12;
    const cardCount = boardSide ** 2 / listGridCells(figure).length;
    return Math.floor(
      (cardCount * listGridCells(figure, '.').length) / boardSide,
    );
  },

  'math-league-4-5-0064': () => {
    const letterBitmaps = {
      A: ['.#.', '#.#', '#.#', '###', '#.#'],
      E: ['###', '#..', '###', '#..', '###'],
      H: ['#.#', '#.#', '###', '#.#', '#.#'],
      T: ['###', '.#.', '.#.', '.#.', '.#.'],
      Z: ['###', '..#', '.#.', '#..', '###'],
    };
    return listTuples(Object.values(letterBitmaps), 3).filter(bitmaps => {
      const lines = listColumns(bitmaps).map(parts => parts.join('.'));
      const hasHorizontalAxis = areEqual(lines, [...lines].reverse());
      const hasVerticalAxis = lines.every(
        line => line === [...line].reverse().join(''),
      );
      return hasHorizontalAxis || hasVerticalAxis;
    }).length;
  },

  'math-league-4-5-0065': ({ figure }) => {
    // Each day's map is one horizontal layer of Monday's castle.
    const layers = getPanels(figure).map(panel => listGridCells(panel));
    return layers.flatMap(cells =>
      cells.filter(([row, column]) =>
        cells.some(
          ([otherRow, otherColumn]) => otherColumn === column && otherRow > row,
        ),
      ),
    ).length;
  },

  'math-league-4-5-0066': ({ figure }) => {
    const sideTotal = 22;
    const rows = requireFigure(figure, 'net').rows.map(row =>
      row.map(cell => cell.text).join(''),
    );
    const cells = parseCells(rows, '123456789');
    const faces = cells.map(([row, column]) => Number(rows[row][column]));
    return Math.max(
      ...faces.filter(
        (top, index) =>
          calculateSum(faces) -
            top -
            faces[findOppositeCellIndex(cells, index)] ===
          sideTotal,
      ),
    );
  },

  'math-league-4-5-0067': () => {
    const sideCount = 8;
    const finishedSideCount = 3;
    const remainingInches = 60;
    return (sideCount * remainingInches) / (sideCount - finishedSideCount);
  },

  'math-league-4-5-0068': () => {
    const halfDownPerimeter = 38;
    const fullPerimeter = 46;
    const [doorWidth] = getOnlyElement(
      listCompositions(fullPerimeter / 2, 2).filter(
        ([width, height]) => 2 * (width + height / 2) === halfDownPerimeter,
      ),
    );
    return doorWidth;
  },

  'math-league-4-5-0069': () => {
    const ashaPerimeter = 73;
    const hiroPerimeter = 67;
    const measureOutline = (squareSide, triangleSide) =>
      2 * (3 * squareSide + 2 * triangleSide);
    return (
      2 *
      calculateSum(
        getOnlyElement(
          listTuples(listRange(0.5, 20, 0.5), 2).filter(
            ([length, width]) =>
              measureOutline(length, width) === ashaPerimeter &&
              measureOutline(width, length) === hiroPerimeter,
          ),
        ),
      )
    );
  },

  'math-league-4-5-0070': () => {
    const frogCount = 7;
    const feetPastTopLeft = 2;
    const feetPastBottomRight = 8;
    const clockwiseGapCount = 4;
    // Opposite corners of a rectangle are half of its perimeter apart.
    return findRoot(
      perimeter =>
        feetPastTopLeft +
        (clockwiseGapCount * perimeter) / frogCount -
        feetPastBottomRight -
        perimeter / 2,
      1,
      1000,
    );
  },

  'math-league-4-5-0071': () => {
    const missingInches = 2;
    const lengthReading = 9;
    const reportedArea = 63;
    return calculateProduct(
      [lengthReading, reportedArea / lengthReading].map(
        reading => reading - missingInches,
      ),
    );
  },

  'math-league-4-5-0072': () => {
    const bareArea = 28;
    const overlapArea = 21;
    const getToastLength = side => side + bareArea / side;
    return getToastLength(
      findRoot(
        side => side * (2 * side - getToastLength(side)) - overlapArea,
        1,
        100,
      ),
    );
  },

  'math-league-4-5-0073': () => {
    const firstColumnGain = 3;
    const secondColumnGain = 4;
    return calculateProduct(
      getOnlyElement(
        listTuples(listRange(1, 60), 2).filter(
          ([rows, columns]) =>
            columns === firstColumnGain * (rows - 1) &&
            columns + firstColumnGain === secondColumnGain * (rows - 2),
        ),
      ),
    );
  },

  'math-league-4-5-0074': () => {
    const squareExcess = 56;
    const rectangleExcess = 40;
    const squareSide = findRoot(
      side => {
        const height = side - squareExcess / side;
        const width = side + rectangleExcess / height;
        return 2 * (width + height) - 4 * side;
      },
      Math.sqrt(squareExcess + 1),
      1000,
    );
    return squareSide ** 2 - squareExcess;
  },

  'math-league-4-5-0075': ({ figure }) =>
    calculateSum(
      listShapes(figure, 'polygon')
        .filter(({ fill }) => fill === 'shade')
        .map(({ polygon }) => calculatePolygonArea(polygon)),
    ),

  'math-league-4-5-0076': () => {
    const cutOffset = 5;
    const areaDifference = 60;
    const measureTriangle = side =>
      calculatePolygonArea([
        [cutOffset, side],
        [side, side],
        [side, 0],
      ]);
    return measureTriangle(
      findRoot(
        side => side ** 2 - 2 * measureTriangle(side) - areaDifference,
        cutOffset,
        100,
      ),
    );
  },

  'math-league-4-5-0077': ({ figure }) => {
    const wallLength = 80;
    const moatWidth = 2;
    const wall = getOnlyElement(
      listShapes(figure, 'polygon').filter(
        ({ polygon }) => calculatePolygonPerimeter(polygon) === wallLength,
      ),
    ).polygon;
    // The wall runs counterclockwise, so the moat lies to the right of each side.
    const outerEdge = wall.map(([x, y], index) => {
      const [previousX, previousY] = wall.at(index - 1);
      const [nextX, nextY] = wall[(index + 1) % wall.length];
      return [
        x + moatWidth * Math.sign(nextY - previousY),
        y - moatWidth * Math.sign(nextX - previousX),
      ];
    });
    return calculatePolygonArea(outerEdge) - calculatePolygonArea(wall);
  },

  'math-league-4-5-0078': () => {
    const pushDegrees = 35;
    return STRAIGHT_ANGLE - (RIGHT_ANGLE + pushDegrees);
  },

  'math-league-4-5-0079': () => {
    const measuredTotal = 264;
    return getOnlyElement(
      listRange(1, STRAIGHT_ANGLE - 1).filter(angle => {
        const otherAngleTotal = STRAIGHT_ANGLE - angle;
        const misreadAngle = STRAIGHT_ANGLE - angle;
        return otherAngleTotal + misreadAngle === measuredTotal;
      }),
    );
  },

  'math-league-4-5-0080': () => {
    const turnDegrees = 70;
    const maxSliceDegrees = 30;
    return listRange(1, FULL_TURN).find(cutCount => {
      const cuts = sortNumbers(
        listRange(0, cutCount - 1).map(
          index => (index * turnDegrees) % FULL_TURN,
        ),
      );
      return cuts.every(
        (cut, index) => (cuts[index + 1] ?? FULL_TURN) - cut <= maxSliceDegrees,
      );
    });
  },

  'math-league-4-5-0081': () => {
    const knownAngles = [15, 40, 50, 65];
    const acuteAngles = listRange(5, RIGHT_ANGLE - 5, 5);
    const triangles = listTuples(acuteAngles, 3).filter(
      angles => calculateSum(angles) === STRAIGHT_ANGLE,
    );
    const hasMatchingCut = ([corner, left, right]) =>
      listRange(1, corner - 1).some(leftPart => {
        const leftFoot = STRAIGHT_ANGLE - left - leftPart;
        const angles = [
          left,
          leftPart,
          leftFoot,
          right,
          corner - leftPart,
          STRAIGHT_ANGLE - leftFoot,
        ];
        return knownAngles.every(angle => angles.includes(angle));
      });
    return getCommonValue(
      triangles.filter(hasMatchingCut).map(([corner]) => corner),
    );
  },

  'math-league-4-5-0082': () => {
    const triangleCount = 14;
    return (triangleCount * STRAIGHT_ANGLE) / FULL_TURN;
  },

  'math-league-4-5-0083': () => {
    const knownLengths = [4, 6, 19];
    return listRange(1, 100).find(length => {
      const sides = [...knownLengths, length];
      const longestSide = Math.max(...sides);
      return longestSide < calculateSum(sides) - longestSide;
    });
  },

  'math-league-4-5-0084': ({ figure }) => {
    const [x, y] = requireFigure(figure, 'geometry').points.Z;
    return findShortestDistance([x, y], listAdjacentCells, point =>
      areEqual(point, [y, x]),
    );
  },

  'math-league-4-5-0085': ({ figure }) => {
    const removedVolume = 48;
    const [width, depth, height] = requireFigure(figure, 'solid').size;
    return (width * depth * height - removedVolume) / (width * depth);
  },

  'math-league-4-5-0086': () => {
    const snowDepth = 6;
    const deckSides = [12, 10];
    const pathWidth = 2;
    const middleSides = deckSides.map(side => side - 2 * pathWidth);
    return (
      (snowDepth * calculateProduct(deckSides)) / calculateProduct(middleSides)
    );
  },
};
