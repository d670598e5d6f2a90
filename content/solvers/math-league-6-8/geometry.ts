import { calculateCellPerimeter, parseCells } from '../support/cells';
import {
  calculateProduct,
  calculateSum,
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
import { requireFigure } from '../support/figures';
import {
  calculateAngle,
  calculateDistance,
  calculatePolygonArea,
  rotatePoint,
} from '../support/geometry';
import { listRectangleCells } from '../support/grids';
import { calculateBoxSurfaceArea } from '../support/measurement';
import { isCloseTo, listDivisors } from '../support/numbers';
import { findRoot, listReachableStates } from '../support/search';
import { FULL_TURN, RIGHT_ANGLE, STRAIGHT_ANGLE } from '../support/units';
import { areEqual, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

function canFormPolygon(sides) {
  return 2 * Math.max(...sides) < calculateSum(sides);
}

/** Returns, for each kind of box net, the axes (0 to 2) of its five uncut edges. */
function listNetFoldAxes() {
  const axes = [0, 1, 2];
  const faces = listRange(0, 5);
  const getNormalAxis = face => face % axes.length;
  const edges = listCombinations(faces, 2).filter(
    ([first, second]) => getNormalAxis(first) !== getNormalAxis(second),
  );
  const getEdgeAxis = edge =>
    axes.find(axis => !edge.map(getNormalAxis).includes(axis));
  const connectsAllFaces = folds =>
    listReachableStates(faces[0], face =>
      folds.filter(edge => edge.includes(face)).flat(),
    ).length === faces.length;
  return listDistinct(
    listCombinations(edges, faces.length - 1)
      .filter(connectsAllFaces)
      .map(folds => sortNumbers(folds.map(getEdgeAxis))),
  );
}

/** Returns `cellCount` cells without holes: the top row and left column of a `height` by `width` box, then its other cells in reading order. */
function buildIsland(height, width, cellCount) {
  const cells = listRectangleCells(height, width);
  return [
    ...cells.filter(cell => cell.includes(0)),
    ...cells.filter(cell => !cell.includes(0)),
  ].slice(0, cellCount);
}

export const solvers: Solvers = {
  'math-league-6-8-0061': () => {
    const pieceCount = 96;
    const oneKnobCount = 22;
    const knobTotal = oneKnobCount + 2 * (pieceCount - oneKnobCount);
    return getCommonValue(
      listDivisors(pieceCount)
        .map(rows => [rows, pieceCount / rows])
        .filter(
          ([rows, columns]) =>
            rows * (columns - 1) + columns * (rows - 1) === knobTotal,
        )
        .map(([rows, columns]) => (rows - 2) * (columns - 2)),
    );
  },

  'math-league-6-8-0062': ({ choices }) => {
    const knownSides = [3, 5, 8, 10];
    // The axis of a heptagon bisects one side and pairs the other six.
    const perimeters = knownSides
      .map(bisected => [
        ...knownSides,
        ...knownSides.filter(side => side !== bisected),
      ])
      .filter(canFormPolygon)
      .map(calculateSum);
    return getOnlyElement(
      choices.map(Number).filter(perimeter => perimeters.includes(perimeter)),
    );
  },

  'math-league-6-8-0063': ({ figure }) => {
    const areaGain = 2;
    const faceCount = 6;
    const { heights } = requireFigure(figure, 'cubes');
    const dimensions = [
      heights.length,
      heights[0].length,
      getCommonValue(heights.flat()),
    ];
    return listCartesianProduct(
      dimensions.map(size => listRange(1, size)),
    ).filter(cube => {
      const exposedCount = cube.filter(
        (coordinate, axis) =>
          coordinate === 1 || coordinate === dimensions[axis],
      ).length;
      const neighborCount = faceCount - exposedCount;
      return neighborCount - exposedCount === areaGain;
    }).length;
  },

  'math-league-6-8-0064': () => {
    const minPerimeter = 54;
    const maxPerimeter = 78;
    const nets = listNetFoldAxes();
    // Some net cuts two of the longest edges, and each cut counts twice in its perimeter.
    const boxes = listTuples(listRange(1, maxPerimeter / 4), 3).filter(
      ([short, middle, long]) => short <= middle && middle <= long,
    );
    return calculateProduct(
      getOnlyElement(
        boxes.filter(dimensions => {
          const facePerimeterTotal = 8 * calculateSum(dimensions);
          const perimeters = nets.map(
            foldAxes =>
              facePerimeterTotal -
              2 * calculateSum(foldAxes.map(axis => dimensions[axis])),
          );
          return (
            Math.min(...perimeters) === minPerimeter &&
            Math.max(...perimeters) === maxPerimeter
          );
        }),
      ),
    );
  },

  'math-league-6-8-0065': () => {
    const width = 11;
    const height = 4;
    const triangleCount = 4;
    return getCommonValue(
      listCompositions(width, triangleCount).map(bases =>
        calculateSum([
          height,
          width,
          height,
          ...bases.flatMap(base => [base, base]),
        ]),
      ),
    );
  },

  'math-league-6-8-0066': () => {
    const parallelogramPerimeters = [22, 26, 28];
    const listPerimeters = sides =>
      sortNumbers(
        listCombinations(sides, 2).map(pair => 2 * calculateSum(pair)),
      );
    return getCommonValue(
      listTuples(listRange(1, 13), 3)
        .filter(
          sides =>
            canFormPolygon(sides) &&
            areEqual(listPerimeters(sides), parallelogramPerimeters),
        )
        .map(calculateSum),
    );
  },

  'math-league-6-8-0067': () => {
    const shadedTotal = 74;
    const whiteTotal = 58;
    const pattern = ['#.#', '.#.', '#.#'];
    const shadedCells = parseCells(pattern, '#');
    const whiteCells = parseCells(pattern, '.');
    const sumPerimeters = (cells, [heights, widths]) =>
      calculateSum(
        cells.map(([row, column]) => 2 * (heights[row] + widths[column])),
      );
    const flags = listTuples(listTuples(listRange(1, 5), 3), 2);
    return getCommonValue(
      flags
        .filter(
          flag =>
            sumPerimeters(shadedCells, flag) === shadedTotal &&
            sumPerimeters(whiteCells, flag) === whiteTotal,
        )
        .map(flag => sumPerimeters([[1, 1]], flag)),
    );
  },

  'math-league-6-8-0068': () => {
    const cellCount = 38;
    // Any perimeter is even, at least that of the bounding box and at most that of a single row, so these islands cover all values.
    const boxes = listTuples(listRange(1, cellCount), 2).filter(
      ([height, width]) =>
        height <= width &&
        height + width - 1 <= cellCount &&
        height * width >= cellCount,
    );
    const boxesBySideSum = new Map(boxes.map(box => [calculateSum(box), box]));
    return listDistinct(
      [...boxesBySideSum.values()].map(([height, width]) =>
        calculateCellPerimeter(buildIsland(height, width, cellCount)),
      ),
    ).length;
  },

  'math-league-6-8-0069': () => {
    const topStrip = 2;
    const leftStrip = 3;
    const snackArea = 30;
    return getOnlyElement(
      listTuples(listRange(1, 40), 2)
        .filter(
          ([width, height]) =>
            topStrip * width === snackArea &&
            leftStrip * (height - topStrip) === snackArea,
        )
        .map(([width, height]) => (width - leftStrip) * (height - topStrip)),
    );
  },

  'math-league-6-8-0070': () => {
    const shortSide = 3;
    const longSide = 5;
    const rowDifference = 8;
    const panelSide = findRoot(
      side => side / shortSide - side / longSide - rowDifference,
      0,
      1000,
    );
    return panelSide ** 2 / (shortSide * longSide);
  },

  'math-league-6-8-0071': () => {
    const bottomOverlap = 12;
    const leftOverlap = 20;
    const diagonalOverlap = 6;
    const rugSide = findRoot(
      side => (bottomOverlap / side) * (leftOverlap / side) - diagonalOverlap,
      1,
      100,
    );
    return calculateProduct(
      [bottomOverlap, leftOverlap].map(
        overlap => 2 * rugSide - overlap / rugSide,
      ),
    );
  },

  'math-league-6-8-0072': () => {
    const drop = 2;
    const rectangleArea = 84;
    const parallelogramArea = 60;
    const width = findRoot(
      base => base * (rectangleArea / base - drop) - parallelogramArea,
      1,
      rectangleArea,
    );
    return 2 * (width + rectangleArea / width);
  },

  'math-league-6-8-0073': () => {
    const noonArea = 20;
    const laterArea = 12;
    const laterMinute = 4;
    const targetMinute = 10;
    // The signed area is linear in time, and changes sign at the line through the flagpoles.
    const calculateArea = (rate, minute) => Math.abs(noonArea + rate * minute);
    const rates = [laterArea, -laterArea].map(
      signedArea => (signedArea - noonArea) / laterMinute,
    );
    return calculateArea(
      getOnlyElement(
        rates.filter(
          rate => calculateArea(rate, laterMinute + 0.01) > laterArea,
        ),
      ),
      targetMinute,
    );
  },

  'math-league-6-8-0074': () => {
    const planetArea = Math.PI * 3 ** 2;
    const moonArea = Math.PI * 1 ** 2;
    const trapezoidArea = calculatePolygonArea([
      [0, 0],
      [4, 0],
      [8, 8],
      [0, 8],
    ]);
    const leftShadedArea = trapezoidArea - planetArea / 2 - moonArea;
    return leftShadedArea + planetArea / 2;
  },

  'math-league-6-8-0075': () => {
    const [leftDegrees, rightDegrees] = [250, 215];
    const owl = [0, 0];
    const tree = [0, 1];
    return calculateAngle(
      rotatePoint(tree, leftDegrees, owl),
      owl,
      rotatePoint(tree, -rightDegrees, owl),
    );
  },

  'math-league-6-8-0076': () => {
    const difference = 20;
    // Sixtieths of a degree include any fractional solutions.
    const unitsPerDegree = 60;
    const angleTotal = STRAIGHT_ANGLE * unitsPerDegree;
    const triangles = listRange(1, angleTotal / 3 - 1).map(angle =>
      sortNumbers([angle, 2 * angle, angleTotal - 3 * angle]),
    );
    return listDistinct(
      triangles.filter(angles =>
        angles.some(angle =>
          angles.includes(angle + difference * unitsPerDegree),
        ),
      ),
    ).length;
  },

  'math-league-6-8-0077': () => {
    const leftTurnCount = 10;
    const rightTurnCount = 2;
    return getOnlyElement(
      listRange(1, RIGHT_ANGLE - 1).filter(
        angle =>
          ((leftTurnCount - rightTurnCount) * (STRAIGHT_ANGLE - angle)) %
            FULL_TURN ===
          0,
      ),
    );
  },

  'math-league-6-8-0078': () => {
    const difference = 900;
    const sumInteriorAngles = sideCount => (sideCount - 2) * STRAIGHT_ANGLE;
    return getCommonValue(
      listTuples(listRange(3, 30), 2)
        .filter(
          ([lamar, yoko]) =>
            sumInteriorAngles(lamar) - sumInteriorAngles(yoko) === difference,
        )
        .map(([lamar, yoko]) => lamar - yoko),
    );
  },

  'math-league-6-8-0079': () => {
    const stickCount = 40;
    return Math.max(
      ...getOnlyElement(
        listCompositions(stickCount, 3).filter(
          sides => sides[0] === 3 * sides[1] && canFormPolygon(sides),
        ),
      ),
    );
  },

  'math-league-6-8-0080': () => {
    const difference = 30;
    // Walks from the least exterior angle. An excess is an exterior angle minus that least one, which is positive while excessTotal < FULL_TURN.
    const listNextStates = ({ cornerCount, excess, excessTotal }) =>
      [excess - difference, excess + difference]
        .filter(
          nextExcess => nextExcess >= 0 && excessTotal + nextExcess < FULL_TURN,
        )
        .map(nextExcess => ({
          cornerCount: cornerCount + 1,
          excess: nextExcess,
          excessTotal: excessTotal + nextExcess,
        }));
    const closedWalks = listReachableStates(
      { cornerCount: 1, excess: 0, excessTotal: 0 },
      listNextStates,
    ).filter(({ state }) => state.excess === difference);
    return Math.max(...closedWalks.map(({ state }) => state.cornerCount));
  },

  'math-league-6-8-0081': () => {
    const spotCount = 4;
    const span = 60 * Math.PI;
    const circumference = span / (spotCount - 1);
    return circumference / (2 * Math.PI);
  },

  'math-league-6-8-0082': () => {
    const calculateSectorPerimeter = (radius, area) => {
      const circleShare = area / (Math.PI * radius ** 2);
      return 2 * radius + circleShare * 2 * Math.PI * radius;
    };
    const smallRadius = 6;
    const largeRadius = 8;
    return findRoot(
      area =>
        calculateSectorPerimeter(smallRadius, area) -
        calculateSectorPerimeter(largeRadius, area),
      0,
      Math.PI * smallRadius ** 2,
    );
  },

  'math-league-6-8-0083': () => {
    const bridgeLength = 17;
    const tipHeight = 8;
    return (
      bridgeLength -
      findRoot(
        x => calculateDistance([0, 0], [x, tipHeight]) - bridgeLength,
        0,
        bridgeLength,
      )
    );
  },

  'math-league-6-8-0084': () => {
    const threadLengths = [5, 7, 6];
    const sampleFirstSides = [2, 3, 4];
    const findNextSide = (side, length) =>
      findRoot(
        nextSide =>
          calculateDistance(
            [-side / 2, side / 2],
            [nextSide / 2, nextSide / 2],
          ) - length,
        0,
        2 * length,
      );
    return getCommonValue(
      sampleFirstSides.map(firstSide => {
        const sides = [firstSide];
        for (const length of threadLengths) {
          sides.push(findNextSide(sides.at(-1), length));
        }
        return Number(calculateSum(sides.map(side => side ** 2)).toFixed(9));
      }),
    );
  },

  'math-league-6-8-0085': () => {
    const oldArea = 80;
    const oldCalfLength = 6;
    const newWhaleLength = 15;
    const oldWhaleLength = findRoot(
      length => length / oldCalfLength - newWhaleLength / length,
      oldCalfLength,
      newWhaleLength,
    );
    return oldArea * (newWhaleLength / oldWhaleLength) ** 2;
  },

  'math-league-6-8-0086': ({ figure }) => {
    const posts = Object.values(requireFigure(figure, 'geometry').points);
    // The points of an axis-parallel square have one Chebyshev distance from its center.
    const center = getOnlyElement(
      listTuples(listRange(-10, 25, 0.5), 2).filter(
        ([centerX, centerY]) =>
          new Set(
            posts.map(([x, y]) =>
              Math.max(Math.abs(x - centerX), Math.abs(y - centerY)),
            ),
          ).size === 1,
      ),
    );
    return `$(${center.join(', ')})$`;
  },

  'math-league-6-8-0087': ({ figure }) => {
    const { size } = requireFigure(figure, 'solid');
    return calculateProduct(size) - Math.min(...size) ** 3;
  },

  'math-league-6-8-0088': () => {
    const length = 15;
    const halfHeightLoss = 0.25;
    const halfWidthLoss = 0.35;
    return (
      length *
      calculateProduct(
        getOnlyElement(
          listTuples(listRange(1, 50), 2).filter(([width, height]) => {
            const area = calculateBoxSurfaceArea([length, width, height]);
            return (
              isCloseTo(
                calculateBoxSurfaceArea([length, width, height / 2]) / area,
                1 - halfHeightLoss,
              ) &&
              isCloseTo(
                calculateBoxSurfaceArea([length, width / 2, height]) / area,
                1 - halfWidthLoss,
              )
            );
          }),
        ),
      )
    );
  },
};
