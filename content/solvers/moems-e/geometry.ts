import { listRotations, parseCells } from '../support/cells';
import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { listCubes } from '../support/cubes';
import { requireFigure } from '../support/figures';
import {
  calculatePolygonArea,
  calculatePolygonPerimeter,
} from '../support/geometry';
import { findRoot } from '../support/search';
import { areDistinct, getCommonValue, listColumns } from '../support/values';
import type { Solvers } from '../support/solver';

/**
 * Returns the least total cost of `placements` that cover every index in `0..cellCount - 1` exactly once.
 * Each placement has a `cost` and its `cellIndices` in ascending order.
 */
function findMinimumCoverCost(cellCount, placements) {
  const placementsByFirstCell = listRange(0, cellCount - 1).map(index =>
    placements.filter(({ cellIndices }) => cellIndices[0] === index),
  );
  // Binary digit `index` of a state is 1 when that cell is covered, which is exact for up to 53 cells.
  const cellValues = listRange(0, cellCount - 1).map(index => 2 ** index);
  const isUncovered = (state, index) =>
    Math.floor(state / cellValues[index]) % 2 === 0;
  const coverCell = (state, index) => state + cellValues[index];
  const costByState = new Map();
  function findRemainingCost(state) {
    if (costByState.has(state)) {
      return costByState.get(state);
    }
    const candidates = placementsByFirstCell.find((_, index) =>
      isUncovered(state, index),
    );
    if (!candidates) {
      return 0;
    }
    const minCost = Math.min(
      ...candidates
        .filter(({ cellIndices }) =>
          cellIndices.every(index => isUncovered(state, index)),
        )
        .map(
          ({ cellIndices, cost }) =>
            cost + findRemainingCost(cellIndices.reduce(coverCell, state)),
        ),
    );
    costByState.set(state, minCost);
    return minCost;
  }
  return findRemainingCost(0);
}

/** Returns every way to give a sign to each entry of `lengths`. */
function listSignedLengths(lengths) {
  return listCartesianProduct(lengths.map(length => [length, -length]));
}

/** Returns true when the closed path that alternates `horizontalSteps` and `verticalSteps` never touches itself. */
function isSimplePolygon(horizontalSteps, verticalSteps) {
  const position = [0, 0];
  const visitedPoints = [];
  for (const steps of listColumns([horizontalSteps, verticalSteps])) {
    steps.forEach((step, axis) => {
      for (let distance = 0; distance < Math.abs(step); distance += 1) {
        position[axis] += Math.sign(step);
        visitedPoints.push(position.join());
      }
    });
  }
  return areDistinct(visitedPoints);
}

export const solvers: Solvers = {
  'moems-e-0049': () => {
    const rowCount = 8;
    const columnCount = 5;
    const tiles = [
      { cells: parseCells(['##', '##']), cost: 0 },
      ...listRotations(parseCells(['#.', '##'])).map(cells => ({
        cells,
        cost: 1,
      })),
    ];
    const offsets = listCartesianProduct([
      listRange(0, rowCount - 2),
      listRange(0, columnCount - 2),
    ]);
    const placements = offsets.flatMap(([top, left]) =>
      tiles.map(({ cells, cost }) => ({
        cellIndices: cells.map(
          ([row, column]) => (top + row) * columnCount + left + column,
        ),
        cost,
      })),
    );
    return findMinimumCoverCost(rowCount * columnCount, placements);
  },

  'moems-e-0050': () => {
    const splitCount = 3;
    const seenCounts = [15, 23];
    const wholeCounts = seenCounts.map(seenCount =>
      getOnlyElement(
        listRange(0, seenCount).filter(
          count => 2 * count + splitCount === seenCount,
        ),
      ),
    );
    return calculateSum(wholeCounts) + splitCount;
  },

  'moems-e-0051': ({ figure }) =>
    calculateSum(listCubes(figure).map(({ z }) => z + 1)),

  'moems-e-0052': () => {
    const dimensions = [4, 4, 3];
    const cubes = listCartesianProduct(
      dimensions.map(size => listRange(1, size)),
    );
    const exposedAreas = cubes.map(
      cube =>
        cube.filter(
          (coordinate, axis) =>
            coordinate === 1 || coordinate === dimensions[axis],
        ).length,
    );
    const areAdjacent = ([first, second]) =>
      calculateSum(
        cubes[first].map((coordinate, axis) =>
          Math.abs(coordinate - cubes[second][axis]),
        ),
      ) === 1;
    // The cost of a brick is its visible white area, with the white cube in the less exposed position.
    const placements = listCombinations([...cubes.keys()], 2)
      .filter(areAdjacent)
      .map(cellIndices => ({
        cellIndices,
        cost: Math.min(...cellIndices.map(index => exposedAreas[index])),
      }));
    return (
      calculateSum(exposedAreas) -
      findMinimumCoverCost(cubes.length, placements)
    );
  },

  'moems-e-0053': () => {
    const reportedTotals = [14, 17, 19, 22, 23, 24, 28, 31];
    // Some corner and its three neighbors have correct totals, and those four determine all eight.
    const candidates = reportedTotals.flatMap(corner =>
      listCombinations(
        reportedTotals.filter(total => total !== corner),
        3,
      ).map(neighbors =>
        listSubsets(neighbors.map(neighbor => neighbor - corner)).map(
          differences => corner + calculateSum(differences),
        ),
      ),
    );
    return getCommonValue(
      candidates.flatMap(totals => {
        const correctTotals = reportedTotals.filter(total =>
          totals.includes(total),
        );
        return correctTotals.length === reportedTotals.length - 1
          ? [calculateSum(totals) - calculateSum(correctTotals)]
          : [];
      }),
    );
  },

  'moems-e-0054': () => {
    const walkLength = 17;
    return getCommonValue(
      listTuples(listRange(1, 2 * walkLength), 2)
        .filter(([width, height]) => width / 2 + height / 2 === walkLength)
        .map(([width, height]) => 2 * (width + height)),
    );
  },

  'moems-e-0055': () => {
    const width = 16;
    const height = 10;
    const topEdge = 5;
    const perimeterDifference = 4;
    return findRoot(
      bottomEdge => {
        // Both pieces share the crack, so a straight crack gives the same difference.
        const crack = [
          [topEdge, height],
          [bottomEdge, 0],
        ];
        const calculatePiecePerimeter = sideX =>
          calculatePolygonPerimeter([[sideX, 0], [sideX, height], ...crack]);
        return (
          calculatePiecePerimeter(0) -
          calculatePiecePerimeter(width) -
          perimeterDifference
        );
      },
      0,
      width,
    );
  },

  'moems-e-0056': () => {
    const panePerimeter = 55;
    const paneCountsByColumn = [2, 3];
    const calculateWidth = height =>
      calculateSum(
        paneCountsByColumn.map(
          paneCount => panePerimeter / 2 - height / paneCount,
        ),
      );
    return (
      4 * findRoot(height => calculateWidth(height) - height, 0, panePerimeter)
    );
  },

  'moems-e-0057': () => {
    const knownSides = [2, 3, 5, 9, 11, 16, 20];
    // The patio is oriented so that the unknown side is vertical.
    const candidates = listCombinations(knownSides, 4).flatMap(
      horizontalSides => {
        const verticalSides = knownSides.filter(
          side => !horizontalSides.includes(side),
        );
        return listSignedLengths(horizontalSides)
          .filter(steps => calculateSum(steps) === 0)
          .flatMap(horizontalSteps =>
            listSignedLengths(verticalSides).map(verticalSteps => ({
              horizontalSteps,
              verticalSteps,
              closingStep: -calculateSum(verticalSteps),
            })),
          );
      },
    );
    const largestPatio = candidates
      .sort((left, right) => right.closingStep - left.closingStep)
      .find(({ horizontalSteps, verticalSteps, closingStep }) =>
        listPermutations(horizontalSteps).some(horizontalOrder =>
          listPermutations(verticalSteps).some(verticalOrder =>
            isSimplePolygon(horizontalOrder, [...verticalOrder, closingStep]),
          ),
        ),
      );
    return calculateSum(knownSides) + largestPatio.closingStep;
  },

  'moems-e-0058': () => {
    const smallArea = 16;
    const smallCount = 3;
    const shadedCount = 2;
    const width = smallCount * Math.sqrt(smallArea);
    return (width / shadedCount) ** 2;
  },

  'moems-e-0059': () => {
    const leftEdge = 8;
    const topEdge = 3;
    const stepLength = 12;
    const rightEdge = 4;
    const width = topEdge + stepLength;
    const calculateLeftArea = cutX =>
      calculatePolygonArea([
        [0, 0],
        [cutX, 0],
        [cutX, rightEdge],
        [topEdge, rightEdge],
        [topEdge, leftEdge],
        [0, leftEdge],
      ]);
    return findRoot(
      cutX => calculateLeftArea(cutX) - calculateLeftArea(width) / 2,
      topEdge,
      width,
    );
  },

  'moems-e-0060': () => {
    const horizontalArea = 60;
    const verticalArea = 48;
    const coveredArea = 96;
    return findRoot(
      flagArea => {
        const widthFraction = verticalArea / flagArea;
        const overlapArea = horizontalArea * widthFraction;
        return horizontalArea + verticalArea - overlapArea - coveredArea;
      },
      coveredArea,
      10_000,
    );
  },

  'moems-e-0061': () => {
    const heightStep = 3;
    const firstArea = 100;
    const secondArea = 140;
    const calculateArea = (firstHeight, stepCount) =>
      (firstHeight + stepCount * heightStep) *
      (firstArea / firstHeight - stepCount * heightStep);
    const height = findRoot(
      candidate => calculateArea(candidate, 1) - secondArea,
      0.01,
      firstArea,
    );
    return calculateArea(height, 2);
  },

  'moems-e-0062': () => {
    const [width, height] = [15, 8];
    const rightBase = 4;
    const corner = [0, height];
    const litArea = calculatePolygonArea([
      corner,
      [width, 0],
      [width, rightBase],
    ]);
    return findRoot(
      base => calculatePolygonArea([corner, [0, 0], [base, 0]]) - litArea,
      0,
      width,
    );
  },

  'moems-e-0063': ({ figure }) => {
    const {
      P: post,
      Q: corner,
      m: bend,
      e: fenceEnd,
      t: topLeft,
    } = requireFigure(figure, 'geometry').points;
    const goatArea = calculatePolygonArea([
      corner,
      fenceEnd,
      bend,
      post,
      topLeft,
    ]);
    return findRoot(
      distance =>
        calculatePolygonArea([corner, [distance, 0], post, topLeft]) - goatArea,
      0,
      100,
    );
  },

  'moems-e-0064': () => {
    const calculateHalfCircleArea = radius => (Math.PI * radius ** 2) / 2;
    const bodyArea = 6 * 4;
    const headArea = calculateHalfCircleArea(2);
    const tailCutoutArea = calculateHalfCircleArea(2);
    const finArea = calculateHalfCircleArea(1);
    const eyeArea = 2 * calculateHalfCircleArea(1);
    return bodyArea + headArea + 2 * finArea - tailCutoutArea - eyeArea;
  },

  'moems-e-0065': () => {
    const length = 50;
    const width = 4;
    const foldCount = 3;
    const overlapArea = calculatePolygonArea([
      [0, 0],
      [width, 0],
      [width, width],
    ]);
    return length * width - foldCount * overlapArea;
  },

  'moems-e-0066': () => {
    const topMargin = 2;
    const bottomMargin = 4;
    const shadedArea = 66;
    const totalMargin = topMargin + bottomMargin;
    const calculateTrapezoidArea = (photoSide, margin) =>
      calculatePolygonArea([
        [0, 0],
        [margin, bottomMargin],
        [margin, bottomMargin + photoSide],
        [0, photoSide + totalMargin],
      ]);
    return getCommonValue(
      listCartesianProduct([
        listRange(1, shadedArea),
        listRange(1, totalMargin - 1),
      ])
        .filter(
          ([photoSide, leftMargin]) =>
            calculateTrapezoidArea(photoSide, leftMargin) +
              calculateTrapezoidArea(photoSide, totalMargin - leftMargin) ===
            shadedArea,
        )
        .map(([photoSide]) => photoSide ** 2),
    );
  },

  'moems-e-0067': () => {
    const topLeftArea = 4;
    const topRightArea = 6;
    const bottomLeftArea = 10;
    const leftFraction = topLeftArea / (topLeftArea + topRightArea);
    const topFraction = topLeftArea / (topLeftArea + bottomLeftArea);
    const tileArea = topLeftArea / (leftFraction * topFraction);
    const widths = [leftFraction, 1, 1, 1 - leftFraction];
    const heights = [topFraction, 1, 1, 1 - topFraction];
    const shadedCells = parseCells(['#.#.', '.#.#', '#.#.', '.#.#']);
    return calculateSum(
      shadedCells.map(
        ([row, column]) => heights[row] * widths[column] * tileArea,
      ),
    );
  },

  'moems-e-0068': () => {
    const hour = 4;
    const degreesPastHour = 20;
    const degreesPerHour = 360 / 12;
    const hourHandDegrees = hour * degreesPerHour + degreesPastHour;
    const minuteHandDegrees = (360 * degreesPastHour) / degreesPerHour;
    const angle = Math.abs(minuteHandDegrees - hourHandDegrees);
    return Math.min(angle, 360 - angle);
  },

  'moems-e-0069': () => {
    const firstTopAngle = 46;
    const gapAngles = [55, 73];
    let baseAngle = (180 - firstTopAngle) / 2;
    for (const gapAngle of gapAngles) {
      baseAngle = 180 - baseAngle - gapAngle;
    }
    return 180 - 2 * baseAngle;
  },

  'moems-e-0070': () => {
    const width = 25;
    const height = 16;
    const radius = height / 2;
    const centerXs = [radius, width - radius];
    const calculateInnerRadius = x =>
      Math.min(...centerXs.map(centerX => radius - Math.abs(x - centerX)));
    return 2 * Math.max(...listRange(0, width, 0.25).map(calculateInnerRadius));
  },

  'moems-e-0071': () => {
    const cornerA = { x: 4, y: 6 };
    const cornerB = { x: 35, y: 29 };
    const [longSide, shortSide] = getOnlyElement(
      listTuples(listRange(1, cornerB.x), 2).filter(
        ([length, width]) =>
          cornerA.x + 2 * length + width === cornerB.x &&
          cornerA.y + 2 * width + length === cornerB.y,
      ),
    );
    const cornerC = { x: cornerB.x + shortSide, y: cornerB.y - longSide };
    return cornerC.x + cornerC.y;
  },

  'moems-e-0072': ({ figure }) => {
    const cubeCount = 3;
    return Math.cbrt(
      calculateProduct(requireFigure(figure, 'solid').size) / cubeCount,
    );
  },

  'moems-e-0073': () => {
    const firstDepths = [12, 3];
    const secondDepths = [6, 12];
    const calculateMeanDepth = ([left, right], leftFraction) =>
      left * leftFraction + right * (1 - leftFraction);
    const wallPosition = findRoot(
      fraction =>
        calculateMeanDepth(firstDepths, fraction) -
        calculateMeanDepth(secondDepths, fraction),
      0,
      1,
    );
    return calculateMeanDepth(firstDepths, wallPosition);
  },
};
