import { calculateCellPerimeter, parseCells } from '../support/cells';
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
import { findOppositeCellIndex } from '../support/cubeNets';
import { resolvePoints } from '../support/drawings';
import { listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import {
  calculateAngle,
  calculateDistance,
  calculatePolygonArea,
  calculatePolygonPerimeter,
  interpolatePoint,
  rotatePoint,
} from '../support/geometry';
import { isCloseTo, listDivisors } from '../support/numbers';
import { findRoot } from '../support/search';
import { getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the bottom left corner of each unit square of a rectangle. */
function listUnitSquares([left, bottom], [width, height]) {
  return listCartesianProduct([
    listRange(left, left + width - 1),
    listRange(bottom, bottom + height - 1),
  ]);
}

function subtractSquares(squares, removedSquares) {
  const formatKey = ([x, y]) => `${x},${y}`;
  const removedKeys = new Set(removedSquares.map(formatKey));
  return squares.filter(square => !removedKeys.has(formatKey(square)));
}

/** Returns true when rectangles of `sizes`, in either orientation, exactly cover `squares`, which are in `listUnitSquares` order. */
function canTileRegion(squares, sizes) {
  if (squares.length === 0) {
    return sizes.length === 0;
  }
  return sizes.some((size, index) => {
    const otherSizes = sizes.filter((_, otherIndex) => otherIndex !== index);
    return listPermutations(size)
      .map(orientation => listUnitSquares(squares[0], orientation))
      .filter(piece => subtractSquares(piece, squares).length === 0)
      .some(piece =>
        canTileRegion(subtractSquares(squares, piece), otherSizes),
      );
  });
}

function countFrameCubes(edgeLength) {
  const isOnBoundary = coordinate =>
    coordinate === 1 || coordinate === edgeLength;
  return listTuples(listRange(1, edgeLength), 3).filter(
    cube => cube.filter(isOnBoundary).length >= 2,
  ).length;
}

export const solvers: Solvers = {
  'amc8-6-10-0061': ({ figure }) => {
    const knownSizes = listShapes(figure, 'rect').map(({ rect }) =>
      rect.slice(2),
    );
    const knownArea = calculateSum(knownSizes.map(calculateProduct));
    const minSide = Math.floor(Math.sqrt(knownArea)) + 1;
    // The known pieces have no length common to all three, so at most two of them span some side of the square.
    const longSides = knownSizes.map(size => Math.max(...size));
    const maxSide = Math.max(
      ...listCombinations(longSides, 2).map(calculateSum),
    );
    const lostSizes = listRange(minSide, maxSide).flatMap(side => {
      const lostArea = side ** 2 - knownArea;
      return listDivisors(lostArea)
        .map(width => [width, lostArea / width])
        .filter(([width, height]) => width <= height && height <= side)
        .filter(size =>
          canTileRegion(listUnitSquares([0, 0], [side, side]), [
            ...knownSizes,
            size,
          ]),
        );
    });
    return getCommonValue(lostSizes.map(size => 2 * calculateSum(size)));
  },

  'amc8-6-10-0062': () => {
    const size = [10, 6];
    const pin = [3, 2];
    // A half turn maps the top right corner to the new bottom left corner.
    const rotatedCorner = rotatePoint(size, 180, pin).map(Math.round);
    return subtractSquares(
      listUnitSquares([0, 0], size),
      listUnitSquares(rotatedCorner, size),
    ).length;
  },

  'amc8-6-10-0063': () => {
    const foldCount = 3;
    const punchCount = 8;
    const holeCount = 28;
    const [firstFoldPunchCount] = getOnlyElement(
      listCompositions(punchCount, foldCount).filter(
        counts =>
          calculateSum(
            counts.map((count, foldIndex) => count * 2 ** (foldIndex + 1)),
          ) === holeCount,
      ),
    );
    return firstFoldPunchCount;
  },

  'amc8-6-10-0064': () => {
    const frameCount = 4;
    const smallEdgeLength = 4;
    const cubeCount = frameCount * countFrameCubes(smallEdgeLength);
    return getOnlyElement(
      listRange(smallEdgeLength, frameCount * smallEdgeLength).filter(
        edgeLength => countFrameCubes(edgeLength) === cubeCount,
      ),
    );
  },

  'amc8-6-10-0065': ({ figure }) => {
    const rows = requireFigure(figure, 'net').rows.map(row =>
      row.map(cell => cell.text).join(''),
    );
    const cells = parseCells(rows, '123456');
    const values = cells.map(([row, column]) => Number(rows[row][column]));
    return listCombinations([...cells.keys()], 2)
      .filter(
        ([first, second]) => findOppositeCellIndex(cells, first) !== second,
      )
      .filter(([first, second]) => (values[first] + values[second]) % 2 === 1)
      .length;
  },

  'amc8-6-10-0066': ({ figure }) => {
    const [, , width, height] = getOnlyElement(listShapes(figure, 'rect')).rect;
    const cut = resolvePoints(figure, 'a b c d e f g h');
    return calculateSum(
      [0, width].map(edgeX =>
        calculatePolygonPerimeter([[edgeX, 0], [edgeX, height], ...cut]),
      ),
    );
  },

  'amc8-6-10-0067': () => {
    const combHeight = 6;
    const toothLength = 4;
    const perimeter = 170;
    const buildComb = toothCount => {
      const toothRow = Array(toothCount).fill('#').join('.');
      const baseRow = '#'.repeat(toothRow.length);
      return parseCells([
        ...Array(toothLength).fill(toothRow),
        ...Array(combHeight - toothLength).fill(baseRow),
      ]);
    };
    return getOnlyElement(
      listRange(5, 20).filter(
        toothCount =>
          calculateCellPerimeter(buildComb(toothCount)) === perimeter,
      ),
    );
  },

  'amc8-6-10-0068': () => {
    const width = 30;
    const height = 24;
    const plotCount = 5;
    const plotArea = (width * height) / plotCount;
    const topPlotWidth = width - plotArea / height;
    const rightPlotHeight = height - plotArea / topPlotWidth;
    const shadedWidth = topPlotWidth - plotArea / rightPlotHeight;
    return 2 * (shadedWidth + plotArea / shadedWidth);
  },

  'amc8-6-10-0069': () => {
    const smallArea = 60;
    const largeArea = 132;
    const slideDistance = 3;
    const dividerLength = findRoot(
      length =>
        smallArea +
        slideDistance * length -
        (largeArea - slideDistance * length),
      0,
      100,
    );
    return 2 * (dividerLength + (smallArea + largeArea) / dividerLength);
  },

  'amc8-6-10-0070': () => {
    const smallSquareArea = 36;
    const forkArea = 12;
    const smallSide = Math.sqrt(smallSquareArea);
    const mediumSide = smallSide + forkArea / smallSide;
    const largeSide = smallSide + mediumSide;
    return largeSide * (largeSide + mediumSide);
  },

  'amc8-6-10-0071': () => {
    const calculateArea = (base, height) => (base * height) / 2;
    const dimensions = getOnlyElement(
      listTuples(listRange(1, 40), 2).filter(([base, height]) => {
        const area = calculateArea(base, height);
        return (
          calculateArea(base, height + 2) === area + 14 &&
          calculateArea(base + 3, height) === area + 12
        );
      }),
    );
    return calculateArea(...dimensions);
  },

  'amc8-6-10-0072': () => {
    const [topLength, bottomLength] = [10, 16];
    const areaDifference = 21;
    const calculateShadedArea = height => (bottomLength * height) / 2;
    const calculateWhiteArea = height => (topLength * height) / 2;
    const clothHeight = findRoot(
      height =>
        calculateShadedArea(height) -
        calculateWhiteArea(height) -
        areaDifference,
      0,
      100,
    );
    return calculateShadedArea(clothHeight) + calculateWhiteArea(clothHeight);
  },

  'amc8-6-10-0073': ({ figure }) =>
    calculateSum(
      listShapes(figure, 'polygon')
        .filter(({ fill }) => fill === 'shade')
        .map(({ polygon }) => calculatePolygonArea(polygon)),
    ),

  'amc8-6-10-0074': () => {
    const outerSize = [8, 10];
    const holeSize = [4, 6];
    const holeCorner = outerSize.map(
      (length, axis) => (length - holeSize[axis]) / 2,
    );
    const topLetter = subtractSquares(
      listUnitSquares([0, 0], outerSize),
      listUnitSquares(holeCorner, holeSize),
    );
    const bottomLetter = topLetter.map(([x, y]) => [x + 1, y - 1]);
    return subtractSquares(bottomLetter, topLetter).length;
  },

  'amc8-6-10-0075': () => {
    const groundAngle = 20;
    const turnAngle = 52;
    const pivot = [0, 0];
    const postBase = [0, -1];
    const raisedEnd = rotatePoint([1, 0], groundAngle);
    const loweredEnd = rotatePoint(raisedEnd, -turnAngle);
    return calculateAngle(postBase, pivot, loweredEnd);
  },

  'amc8-6-10-0076': () => {
    const angleRatio = 13;
    return getOnlyElement(
      listRange(3, 100).filter(sideCount => {
        const [first, second, third] = [0, 1, 2].map(index =>
          rotatePoint([1, 0], (360 * index) / sideCount),
        );
        return isCloseTo(
          calculateAngle(first, second, third),
          angleRatio * calculateAngle(second, first, third),
        );
      }),
    );
  },

  'amc8-6-10-0077': () => {
    const addedPerimeter = 36;
    const addedArea = 720;
    const boardWidth = addedPerimeter / 2;
    const diameter = addedArea / boardWidth;
    return Math.PI * (diameter / 2) ** 2;
  },

  'amc8-6-10-0078': ({ figure }) => {
    const radius = 8;
    const wedgesPerCircle = 8;
    const wedgeCount = listShapes(figure, 'sector').length;
    const wedgePerimeter =
      2 * radius + (2 * Math.PI * radius) / wedgesPerCircle;
    const hiddenEdgeCount = 2 * (wedgeCount - 1);
    return wedgeCount * wedgePerimeter - hiddenEdgeCount * radius;
  },

  'amc8-6-10-0079': () => {
    const totalWidth = 24;
    const distancePQ = 26;
    const shortSide = findRoot(
      side =>
        calculateDistance([0, totalWidth - side], [totalWidth, side]) -
        distancePQ,
      0,
      totalWidth / 2,
    );
    return shortSide * (totalWidth - shortSide);
  },

  'amc8-6-10-0080': () => {
    const locateBee = seconds => [-7 + 2 * seconds, 2 + seconds];
    const locateMoth = seconds => [13 - 3 * seconds, 20 - 2 * seconds];
    const alignedSeconds = findRoot(
      seconds => locateMoth(seconds)[0] - locateBee(seconds)[0],
      0,
      100,
    );
    return locateMoth(alignedSeconds)[1] - locateBee(alignedSeconds)[1];
  },

  'amc8-6-10-0081': ({ figure }) => {
    const [vertexA, midpointM, midpointN] = resolvePoints(figure, 'A M N');
    const vertexB = interpolatePoint(vertexA, midpointM, 2);
    const vertexC = interpolatePoint(vertexB, midpointN, 2);
    return calculatePolygonArea([vertexA, vertexB, vertexC]);
  },

  'amc8-6-10-0082': () => {
    const size = [12, 6, 5];
    const holes = [
      [5, 2, 0],
      [5, 2, size[2]],
    ];
    const filledFractions = size.flatMap((length, axis) =>
      [0, length].map(
        floor =>
          Math.min(...holes.map(hole => Math.abs(hole[axis] - floor))) / length,
      ),
    );
    return calculateProduct(size) * Math.max(...filledFractions);
  },

  'amc8-6-10-0083': () => {
    const edgeLengths = [2, 3, 4];
    const separateArea = calculateSum(edgeLengths.map(edge => 6 * edge ** 2));
    const surfaceAreas = listPermutations(edgeLengths).map(
      ([bottom, middle, top]) => {
        const contactArea =
          Math.min(bottom, middle) ** 2 + Math.min(middle, top) ** 2;
        return separateArea - 2 * contactArea;
      },
    );
    return Math.max(...surfaceAreas);
  },
};
