import {
  hasCell,
  haveSameShape,
  listOrientations,
  normalizeCells,
  parseCells,
} from '../support/cells';
import {
  calculateMean,
  calculateProduct,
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
import { foldCubeNet, OPPOSITE_FACES } from '../support/cubeNets';
import {
  getGridRows,
  listGridCells,
  listShapes,
  readGridSymbols,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import {
  calculateAngle,
  calculateDistance,
  calculatePolygonArea,
  interpolatePoint,
  intersectLines,
  ORIGIN,
  rotatePoint,
} from '../support/geometry';
import { calculateBoxSurfaceArea } from '../support/measurement';
import { calculateModulo, isCloseTo } from '../support/numbers';
import { isInsidePolygon, reflectPoint } from '../support/polygons';
import { findRoot } from '../support/search';
import { listConsecutivePairs } from '../support/sequences';
import {
  areEqual,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

const SAMPLES_PER_UNIT = 4;
/** One sample in each of the four triangles that the diagonals of a unit square form. */
const SAMPLE_OFFSETS = [
  [2, 1],
  [1, 2],
  [3, 2],
  [2, 3],
];

/** Returns the sample points inside the polygon of `figure`, as normalized cells. */
function listPolygonSamples(figure) {
  const { polygon } = getOnlyElement(listShapes(figure, 'polygon'));
  const vertices = polygon.map(vertex =>
    vertex.map(value => value * SAMPLES_PER_UNIT),
  );
  const samples = listTuples(
    listRange(0, Math.max(...vertices.flat()), SAMPLES_PER_UNIT),
    2,
  ).flatMap(([x, y]) =>
    SAMPLE_OFFSETS.map(([offsetX, offsetY]) => [x + offsetX, y + offsetY]),
  );
  return normalizeCells(
    samples.filter(sample => isInsidePolygon(vertices, sample)),
  );
}

/** Returns the least number of rectangles that partition `cells`, which are in reading order. */
function countMinRectangles(cells, cache = new Map()) {
  if (cells.length === 0) {
    return 0;
  }
  const key = JSON.stringify(cells);
  if (!cache.has(key)) {
    const [top, left] = cells[0];
    const counts = cells
      .filter(([, column]) => column >= left)
      .map(([bottom, right]) => {
        const remainder = cells.filter(
          ([row, column]) => row > bottom || column < left || column > right,
        );
        const isRectangle =
          cells.length - remainder.length ===
          (bottom - top + 1) * (right - left + 1);
        return isRectangle
          ? 1 + countMinRectangles(remainder, cache)
          : Infinity;
      });
    cache.set(key, Math.min(...counts));
  }
  return cache.get(key);
}

export const solvers: Solvers = {
  'kangaroo-8-0061': ({ figure, choiceFigures }) => {
    const tiles = listOrientations(listPolygonSamples(figure));
    const canBuildShape = shape =>
      tiles.some(tile => {
        const translatedTile = tile.map(([row, column]) => [
          row + shape[0][0] - tile[0][0],
          column + shape[0][1] - tile[0][1],
        ]);
        const remainder = shape.filter(cell => !hasCell(translatedTile, cell));
        return (
          translatedTile.every(cell => hasCell(shape, cell)) &&
          tiles.some(other => haveSameShape(other, remainder))
        );
      });
    return findChoiceLetter(
      choiceFigures,
      choice => !canBuildShape(listPolygonSamples(choice)),
    );
  },

  'kangaroo-8-0062': ({ figure }) => countMinRectangles(listGridCells(figure)),

  'kangaroo-8-0063': () => {
    const columnCount = 5;
    const rowCount = 4;
    const perimeterDifference = 4;
    // The square is one step narrower and one step taller than the rectangle.
    const calculateRectanglePerimeter = side => {
      const stepWidth = side / (columnCount - 1);
      const stepHeight = side / (rowCount + 1);
      return 2 * (columnCount * stepWidth + rowCount * stepHeight);
    };
    return findRoot(
      side =>
        calculateRectanglePerimeter(side) - 4 * side - perimeterDifference,
      0,
      1000,
    );
  },

  'kangaroo-8-0064': ({ figure }) => {
    const counts = getGridRows(figure).map(row => [...row].map(Number));
    // The strip counts of the four border lines determine the strips that end on each border square.
    const countInnerStrips = ([top, bottom, left, right], index) => {
      const stripCounts = [
        counts[0][index] - top,
        counts[3][index] - bottom,
        counts[index][0] - left,
        counts[index][3] - right,
      ];
      return stripCounts.every(count => count >= 0)
        ? calculateSum(stripCounts)
        : null;
    };
    return getCommonValue(
      listTuples(listRange(0, 8), 4)
        .filter(
          borderCounts => countInnerStrips(borderCounts, 1) === counts[1][1],
        )
        .map(borderCounts => countInnerStrips(borderCounts, 2))
        .filter(count => count !== null),
    );
  },

  'kangaroo-8-0065': ({ figure, choiceFigures }) => {
    const pressCount = 15;
    const flipPicture = rows => rows.map(row => [...row].reverse());
    const turnPicture = rows => flipPicture(listColumns(rows));
    const result = listRange(1, pressCount).reduce(
      (rows, press) =>
        press % 2 === 1 ? turnPicture(rows) : flipPicture(rows),
      readGridSymbols(figure),
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(readGridSymbols(choice), result),
    );
  },

  'kangaroo-8-0066': () => {
    const boardWidth = 4;
    const heightAtA = 5;
    const totalArea = 69;
    // Every edge with both symmetries gives the same areas, so each board has a straight top here.
    const listBoardAreas = heightAtB => {
      const heights = [
        heightAtA,
        heightAtB,
        heightAtA,
        2 * heightAtA - heightAtB,
      ];
      return listConsecutivePairs(heights).map(
        sides => boardWidth * calculateMean(sides),
      );
    };
    const peakHeight = findRoot(
      height => calculateSum(listBoardAreas(height)) - totalArea,
      heightAtA,
      2 * heightAtA,
    );
    return listBoardAreas(peakHeight)[1];
  },

  'kangaroo-8-0067': () => {
    const leftCount = 29;
    const aboveDiagonalCount = 24;
    const centerBeadCount = 1;
    const listOrbit = ([x, y]) =>
      listDistinct(
        listCartesianProduct([
          [x, -x],
          [y, -y],
        ]).flatMap(point => listPermutations(point)),
      );
    // A bead off the center is on a midline, on a diagonal or on neither.
    const orbits = [
      [1, 0],
      [1, 1],
      [2, 1],
    ].map(listOrbit);
    const countBeads = (orbitCounts, isIncluded) =>
      calculateSum(
        orbits.map(
          (orbit, index) =>
            orbitCounts[index] * orbit.filter(isIncluded).length,
        ),
      );
    const totals = listTuples(listRange(0, aboveDiagonalCount), orbits.length)
      .filter(
        orbitCounts => countBeads(orbitCounts, ([x]) => x < 0) === leftCount,
      )
      .filter(
        orbitCounts =>
          countBeads(orbitCounts, ([x, y]) => y > x) === aboveDiagonalCount,
      )
      .map(orbitCounts => countBeads(orbitCounts, () => true));
    return Math.max(...totals) + centerBeadCount;
  },

  'kangaroo-8-0068': () => {
    const ribbonLength = 30;
    const layerCount = 3;
    const cutOffset = 3;
    const layerLength = ribbonLength / layerCount;
    const cuts = listRange(0, layerCount - 1).map(
      layer =>
        layer * layerLength +
        (layer % 2 === 0 ? cutOffset : layerLength - cutOffset),
    );
    const starts = [0, ...cuts];
    return Math.max(
      ...[...cuts, ribbonLength].map((end, index) => end - starts[index]),
    );
  },

  'kangaroo-8-0069': () => {
    const perimeter = 40;
    const lengthAP = 3;
    const lengthPS = 6;
    const lengthsBC = listTuples(
      listRange(0.5, perimeter / 2 - 0.5, 0.5),
      2,
    ).flatMap(([lengthAB, lengthAC]) => {
      const lengthBC = perimeter - lengthAB - lengthAC;
      const lengthCQ = lengthAC - lengthAP;
      const lengthBR = lengthBC - lengthCQ;
      const lengthAS = lengthAB - lengthBR;
      const arePointsOnSides = Math.min(lengthCQ, lengthBR, lengthAS) > 0;
      return arePointsOnSides && Math.abs(lengthAS - lengthAP) === lengthPS
        ? [lengthBC]
        : [];
    });
    return getCommonValue(lengthsBC);
  },

  'kangaroo-8-0070': ({ figure }) => {
    const { heights } = requireFigure(figure, 'cubes');
    const columns = listColumns(heights);
    // Only the top cube of a stack gets paint from above.
    return heights.flatMap((rowHeights, row) =>
      rowHeights.filter(
        (height, column) =>
          height >
          Math.max(
            0,
            ...rowHeights.slice(column + 1),
            ...columns[column].slice(row + 1),
          ),
      ),
    ).length;
  },

  'kangaroo-8-0071': () => {
    const frontOutline = [3, 6, 5];
    const rightOutline = [4, 6];
    const calculateOutline = lines => lines.map(line => Math.max(...line));
    return listPermutations(listRange(1, 6))
      .map(towers => [towers.slice(0, 3), towers.slice(3)])
      .filter(
        rows =>
          areEqual(calculateOutline(rows), rightOutline) &&
          areEqual(calculateOutline(listColumns(rows)), frontOutline),
      ).length;
  },

  'kangaroo-8-0072': () => {
    const size = 5;
    const dipDepths = [1, 2, 3];
    const dryCount = 15;
    // A cube is described by its layer number from each of the six faces.
    const cubes = listTuples(listRange(1, size), 3).map(position =>
      position.flatMap(layer => [layer, size + 1 - layer]),
    );
    return getCommonValue(
      listPermutations(listRange(0, 5), dipDepths.length)
        .map(faces =>
          cubes.map(
            layers =>
              faces.filter((face, index) => layers[face] <= dipDepths[index])
                .length,
          ),
        )
        .filter(soakCounts => countOccurrences(soakCounts, 0) === dryCount)
        .map(soakCounts => countOccurrences(soakCounts, 2)),
    );
  },

  'kangaroo-8-0073': ({ figure }) => {
    const moveCount = 10;
    const { rows, legend } = requireFigure(figure, 'grid');
    const cells = parseCells(rows, Object.keys(legend).join(''));
    const arrows = cells.map(([row, column]) => legend[rows[row][column]]);
    const foldedCells = foldCubeNet(cells);
    const followArrow = index => {
      const { topEdge, rightEdge } = foldedCells[index];
      const faceByRotation = {
        0: rightEdge,
        90: OPPOSITE_FACES[topEdge],
        180: OPPOSITE_FACES[rightEdge],
        270: topEdge,
      };
      const nextFace = faceByRotation[arrows[index].rotate ?? 0];
      return foldedCells.findIndex(({ face }) => face === nextFace);
    };
    const startIndex = arrows.findIndex(arrow => arrow.note === 'A');
    const endIndex = listRange(1, moveCount).reduce(followArrow, startIndex);
    return `Face ${arrows[endIndex].note}`;
  },

  'kangaroo-8-0074': () => {
    const faces = listRange(1, 6);
    const oppositeSum = 7;
    const jointSum = 8;
    const countDice = leftFace => {
      const rightFace = oppositeSum - leftFace;
      return faces.includes(leftFace) ? 1 + countDice(jointSum - rightFace) : 0;
    };
    const diceCount = Math.max(...faces.map(countDice));
    return diceCount * calculateSum(faces) - (diceCount - 1) * jointSum;
  },

  'kangaroo-8-0075': () => {
    const cardSide = 10;
    const newPerimeter = 58;
    const pieceSideCounts = [4, 3];
    // A notch and its attached piece each replace one side with all the other sides.
    const addedSideCount = calculateSum(
      pieceSideCounts.map(sideCount => 2 * (sideCount - 2)),
    );
    return (newPerimeter - 4 * cardSide) / addedSideCount;
  },

  'kangaroo-8-0076': () => {
    const bottomLength = 15;
    const upwardPerimeterSum = 96;
    const downwardPerimeterSum = 75;
    // Each inner horizontal edge borders one upward and one downward triangle.
    const innerLength = upwardPerimeterSum / 3 - bottomLength;
    const topLength = downwardPerimeterSum / 3 - innerLength;
    const legLength = (bottomLength - topLength) / 2 / Math.cos(Math.PI / 3);
    return bottomLength + topLength + 2 * legLength;
  },

  'kangaroo-8-0077': () => {
    const topLeftArea = 10;
    const topRightArea = 25;
    const bottomLeftArea = 40;
    return getCommonValue(
      [1, 2, 4].map(markedWidth => {
        const topHeight = topLeftArea / markedWidth;
        const trayWidth = markedWidth + topRightArea / topHeight;
        const bottomHeight = bottomLeftArea / (trayWidth - markedWidth);
        return markedWidth * bottomHeight;
      }),
    );
  },

  'kangaroo-8-0078': () => {
    const topArea = 60;
    const rightArea = 36;
    const bottomArea = 54;
    const stripWidth = findRoot(
      width => topArea / width - width - bottomArea / width,
      0.01,
      100,
    );
    const shadedWidth = bottomArea / stripWidth;
    const shadedHeight = rightArea / stripWidth - stripWidth;
    return shadedWidth * shadedHeight;
  },

  'kangaroo-8-0079': () => {
    const totalLength = 15;
    const shaftWidth = 4;
    const headWidth = 8;
    return getCommonValue(
      listRange(1, totalLength - 1).map(
        headLength =>
          (totalLength - headLength) * shaftWidth +
          (headLength * headWidth) / 2,
      ),
    );
  },

  'kangaroo-8-0080': () => {
    const areaABC = 16;
    const areaBCD = 22;
    const areaCDA = 38;
    // An area-preserving affine map puts B at the origin, and A and C on the axes.
    const pointA = [0, areaABC];
    const pointB = ORIGIN;
    const pointC = [2, 0];
    const pointD = [
      findRoot(
        x => calculatePolygonArea([pointC, [x, areaBCD], pointA]) - areaCDA,
        0,
        100,
      ),
      areaBCD,
    ];
    return calculatePolygonArea([
      pointA,
      pointB,
      interpolatePoint(pointC, pointD, 0.5),
    ]);
  },

  'kangaroo-8-0081': () => {
    const largeSide = 10;
    const smallSide = 6;
    const calculatePartArea = (side, slope) => {
      const half = side / 2;
      return calculatePolygonArea([
        ORIGIN,
        [half, half * slope],
        [half, half],
        [-half * slope, half],
      ]);
    };
    return getCommonValue(
      [0.25, 0.5, 0.75].map(slope => {
        const shadedInnerArea = calculatePartArea(smallSide, slope);
        const whiteFrameArea =
          calculatePartArea(largeSide, slope) - shadedInnerArea;
        return (
          largeSide ** 2 - smallSide ** 2 - whiteFrameArea + shadedInnerArea
        );
      }),
    );
  },

  'kangaroo-8-0082': () => {
    const leftSlice = { degrees: 210, area: 25 };
    const bottomSlice = { degrees: 270, area: 17 };
    const rightSlice = { degrees: 330, area: 22 };
    const shadedDegrees = 90;
    // Moving the apex toward a chord shrinks the triangle on that chord, whose base equals the radius.
    const calculateSliceArea = (radius, [x, y], degrees) => {
      const radians = (degrees * Math.PI) / 180;
      const offset = x * Math.cos(radians) + y * Math.sin(radians);
      return (Math.PI * radius ** 2) / 6 - (radius * offset) / 2;
    };
    const calculateError = (radius, apex, { degrees, area }) =>
      calculateSliceArea(radius, apex, degrees) - area;
    const findApex = radius => {
      const apexY = findRoot(
        y => calculateError(radius, [0, y], bottomSlice),
        -1000,
        1000,
      );
      const apexX = findRoot(
        x => calculateError(radius, [x, apexY], leftSlice),
        -1000,
        1000,
      );
      return [apexX, apexY];
    };
    const pieRadius = findRoot(
      radius => calculateError(radius, findApex(radius), rightSlice),
      1,
      100,
    );
    return calculateSliceArea(pieRadius, findApex(pieRadius), shadedDegrees);
  },

  'kangaroo-8-0083': () => {
    const squareTilt = 68;
    const leftCorner = rotatePoint([0, 1], squareTilt);
    const topCorner = rotatePoint([1, 1], squareTilt);
    const triangleApex = [leftCorner[0] - 1, leftCorner[1] + Math.sqrt(3)];
    return calculateAngle(topCorner, leftCorner, triangleApex);
  },

  'kangaroo-8-0084': () => {
    const clockwiseAngle = 106;
    const times = listRange(0, 12 * 60 - 1).filter(minutes => {
      const hourHand = minutes / 2;
      const minuteHand = minutes * 6;
      return calculateModulo(hourHand - minuteHand, 360) === clockwiseAngle;
    });
    return getOnlyElement(times) % 60;
  },

  'kangaroo-8-0085': () => {
    const gapAngle = 68;
    return findRoot(
      tipAngle => {
        const baseAngle = (180 - tipAngle) / 2;
        return baseAngle + gapAngle + tipAngle - 180;
      },
      0,
      180,
    );
  },

  'kangaroo-8-0086': () => {
    const knownAngles = [118, 126];
    const getCirclePoint = degrees => rotatePoint([1, 0], degrees);
    // The angle at a vertex depends only on the positions of its two neighbors.
    const calculateVertexAngle = (start, end) =>
      calculateAngle(...[start, (start + end) / 2, end].map(getCirclePoint));
    const fifthVertex = knownAngles.reduce(
      (start, angle) =>
        findRoot(
          end => calculateVertexAngle(start, end) - angle,
          start + 1,
          359,
        ),
      0,
    );
    const seventhVertex = findRoot(
      degrees =>
        calculateDistance(getCirclePoint(degrees), getCirclePoint(0)) - 1,
      180,
      360,
    );
    return calculateVertexAngle(fifthVertex, seventhVertex);
  },

  'kangaroo-8-0087': () => {
    const knownAngles = [140, 60];
    // With equal arc lengths, each radius is inversely proportional to its angle.
    const middleRadius = calculateMean(knownAngles.map(angle => 1 / angle));
    return 1 / middleRadius;
  },

  'kangaroo-8-0088': () => {
    const smallestArea = 6;
    const largestArea = 96;
    const calculateCircleArea = (partLength, partCount) => {
      const squaredChordDistance =
        smallestArea / Math.PI - (partLength / 2) ** 2;
      return (
        Math.PI * (squaredChordDistance + ((partCount * partLength) / 2) ** 2)
      );
    };
    const chordPartLength = findRoot(
      length => calculateCircleArea(length, 7) - largestArea,
      0,
      10,
    );
    return largestArea - calculateCircleArea(chordPartLength, 5);
  },

  'kangaroo-8-0089': () => {
    const firstLeg = 5;
    const thirdHypotenuse = 7;
    const targetHypotenuse = 11;
    const calculateHypotenuse = (outerLeg, triangleCount) =>
      listRange(1, triangleCount).reduce(
        innerLeg => Math.hypot(innerLeg, outerLeg),
        firstLeg,
      );
    const legLength = findRoot(
      length => calculateHypotenuse(length, 3) - thirdHypotenuse,
      0,
      thirdHypotenuse,
    );
    return getOnlyElement(
      listRange(1, 50).filter(count =>
        isCloseTo(calculateHypotenuse(legLength, count), targetHypotenuse),
      ),
    );
  },

  'kangaroo-8-0090': () => {
    const leftArea = 15;
    const rightArea = 60;
    const buildTopScrap = side => {
      const topLeft = [0, side];
      const topRight = [side, side];
      const leftCorner = [(-2 * leftArea) / side, 0];
      const rightCorner = [side + (2 * rightArea) / side, 0];
      return [
        topLeft,
        intersectLines([leftCorner, topLeft], [rightCorner, topRight]),
        topRight,
      ];
    };
    const squareSide = findRoot(
      side => calculateAngle(...buildTopScrap(side)) - 90,
      1,
      100,
    );
    return calculatePolygonArea(buildTopScrap(squareSide));
  },

  'kangaroo-8-0091': () => {
    const pointP = [-8, -1];
    const pointQ = [5, 5];
    // A quarter turn in one of the two directions takes P to the side through Q.
    const areas = [90, -90].map(degrees => {
      const side = [rotatePoint(pointP, degrees), pointQ];
      return calculateDistance(ORIGIN, reflectPoint(ORIGIN, side)) ** 2;
    });
    return getOnlyElement(
      areas.filter(area => {
        const halfDiagonal = Math.sqrt(area / 2);
        return [pointP, pointQ].every(
          point => calculateDistance(ORIGIN, point) <= halfDiagonal,
        );
      }),
    );
  },

  'kangaroo-8-0092': ({ figure }) => {
    const { size } = requireFigure(figure, 'solid');
    const heaviestWeight = 180;
    const faceAreas = listCombinations(size, 2).map(calculateProduct);
    return (heaviestWeight * Math.min(...faceAreas)) / Math.max(...faceAreas);
  },

  'kangaroo-8-0093': () => {
    const cubeEdge = 10;
    const surfaceSum = 344;
    return getCommonValue(
      listTuples(listRange(1, cubeEdge - 1), 3)
        .map(edges => [edges, edges.map(edge => cubeEdge - edge)])
        .filter(
          blocks =>
            calculateSum(blocks.map(calculateBoxSurfaceArea)) === surfaceSum,
        )
        .map(blocks => calculateSum(blocks.map(calculateProduct))),
    );
  },
};
