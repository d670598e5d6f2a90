import { listAdjacentCells, parseCells } from '../support/cells';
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
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { foldCubeNet, OPPOSITE_FACES } from '../support/cubeNets';
import { listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import {
  calculatePolygonArea,
  calculatePolygonPerimeter,
  intersectLines,
} from '../support/geometry';
import { calculateBoxSurfaceArea } from '../support/measurement';
import { listDivisors } from '../support/numbers';
import { findRoot } from '../support/search';
import { areEqual, countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** In a row, `#` is a square covered from the previous row and `.` is a free square. */
const PAVING_STEPS = [
  { prefix: '#', nextPrefix: '.', usedCount: 0 },
  { prefix: '.', nextPrefix: '#', usedCount: 0 },
  { prefix: '..', nextPrefix: '..', usedCount: 1 },
];

/** Returns the next row that results from each paving of `row` with `brickCount` bricks entirely inside it. */
function listNextRows(row, brickCount) {
  if (brickCount < 0 || 2 * brickCount > row.length) {
    return [];
  }
  if (row === '') {
    return [''];
  }
  return PAVING_STEPS.filter(({ prefix }) => row.startsWith(prefix)).flatMap(
    ({ prefix, nextPrefix, usedCount }) =>
      listNextRows(row.slice(prefix.length), brickCount - usedCount).map(
        suffix => nextPrefix + suffix,
      ),
  );
}

export const solvers: Solvers = {
  'moems-m-0048': ({ figure }) => {
    const { rows, right: labels } = requireFigure(figure, 'grid');
    const emptyRow = '.'.repeat(rows[0].length);
    const unknownIndex = labels.indexOf('?');
    const paveRow = (states, brickCount) =>
      listDistinct(states.flatMap(row => listNextRows(row, brickCount)));
    const brickCounts = labels.map(Number);
    const statesFromAbove = brickCounts
      .slice(0, unknownIndex)
      .reduce(paveRow, [emptyRow]);
    const statesFromBelow = brickCounts
      .slice(unknownIndex + 1)
      .reduceRight(paveRow, [emptyRow]);
    return getOnlyElement(
      listRange(0, emptyRow.length / 2).filter(brickCount =>
        paveRow(statesFromAbove, brickCount).some(row =>
          statesFromBelow.includes(row),
        ),
      ),
    );
  },

  'moems-m-0049': ({ figure }) => {
    const waterDepth = 1.5;
    const { heights } = requireFigure(figure, 'cubes');
    const getDryHeight = ([row, column]) =>
      Math.max(0, (heights[row]?.[column] ?? 0) - waterDepth);
    const dryStacks = listCartesianProduct([
      [...heights.keys()],
      [...heights[0].keys()],
    ]).filter(cell => getDryHeight(cell) > 0);
    const sideAreas = dryStacks.flatMap(cell =>
      listAdjacentCells(cell).map(neighbor =>
        Math.max(0, getDryHeight(cell) - getDryHeight(neighbor)),
      ),
    );
    return dryStacks.length + calculateSum(sideAreas);
  },

  'moems-m-0050': () => {
    const visibleSquareCount = 94;
    const visibleCubeCount = 78;
    return getCommonValue(
      listTuples(listRange(1, visibleSquareCount / 2), 2)
        .map(([width, depth]) => [
          width,
          depth,
          (visibleSquareCount - width * depth) / (width + depth),
        ])
        .filter(edges =>
          edges.every(edge => Number.isInteger(edge) && edge > 0),
        )
        .filter(
          edges =>
            calculateProduct(edges) -
              calculateProduct(edges.map(edge => edge - 1)) ===
            visibleCubeCount,
        )
        .map(calculateProduct),
    );
  },

  'moems-m-0051': ({ figure }) => {
    const netRows = ['##..', '.###', '..#.'];
    const cells = parseCells(netRows);
    const circles = listShapes(figure, 'circle');
    const readLabel = (row, column) =>
      Number(
        circles.find(({ circle }) =>
          areEqual(circle, [column, netRows.length - row]),
        ).label,
      );
    const labelsByCorner = new Map();
    foldCubeNet(cells).forEach(({ face, topEdge, rightEdge }, index) => {
      const [row, column] = cells[index];
      const rowFaces = [topEdge, OPPOSITE_FACES[topEdge]];
      const columnFaces = [OPPOSITE_FACES[rightEdge], rightEdge];
      for (const [rowOffset, columnOffset] of listTuples([0, 1], 2)) {
        const corner = [face, rowFaces[rowOffset], columnFaces[columnOffset]]
          .sort()
          .join();
        const labels = labelsByCorner.get(corner) ?? new Set();
        labelsByCorner.set(
          corner,
          labels.add(readLabel(row + rowOffset, column + columnOffset)),
        );
      }
    });
    return Math.max(
      ...[...labelsByCorner.values()].map(labels => calculateSum([...labels])),
    );
  },

  'moems-m-0052': () => {
    const shaftLength = 13;
    const triangleSide = 9;
    // The perimeter does not depend on the width of the shaft, which is not given.
    const shaftWidth = 3;
    const upperVertices = [
      [0, shaftWidth / 2],
      [shaftLength, shaftWidth / 2],
      [shaftLength, triangleSide / 2],
    ];
    const tip = [shaftLength + (triangleSide * Math.sqrt(3)) / 2, 0];
    const lowerVertices = upperVertices.map(([x, y]) => [x, -y]).reverse();
    return calculatePolygonPerimeter([...upperVertices, tip, ...lowerVertices]);
  },

  'moems-m-0053': () => {
    const cardPerimeter = 50;
    const notchedPerimeters = [59, 64];
    const notchDepths = notchedPerimeters.map(
      perimeter => (perimeter - cardPerimeter) / 2,
    );
    return calculateProduct(notchDepths);
  },

  'moems-m-0054': () => {
    const width = 3;
    const leftEdgeLength = 200;
    const turns = [...Array(7).fill('right'), ...Array(4).fill('left')];
    // The square at each turn adds two of its sides to the outer edge and nothing to the inner edge.
    const calculateOuterLength = direction =>
      2 * width * countOccurrences(turns, direction);
    const straightLength = leftEdgeLength - calculateOuterLength('right');
    const rightEdgeLength = straightLength + calculateOuterLength('left');
    return leftEdgeLength + rightEdgeLength + 2 * width;
  },

  'moems-m-0055': () => {
    const firstReduction = 96;
    const eighthReduction = 5;
    // Halving both longer sides reduces the perimeter by the length of one of them.
    const sheets = listRange(0.25, firstReduction, 0.25).map(width => [
      width,
      firstReduction,
    ]);
    const originalSides = getOnlyElement(
      sheets.filter(sheet => {
        let sides = sheet;
        for (let cut = 1; cut < 8; cut += 1) {
          sides = [Math.min(...sides), Math.max(...sides) / 2];
        }
        return Math.max(...sides) === eighthReduction;
      }),
    );
    return 2 * calculateSum(originalSides);
  },

  'moems-m-0056': () => {
    const length = 20;
    const width = 6;
    const flapLength = findRoot(
      flap => length - 2 * flap - width,
      0,
      length / 2,
    );
    return (length - flapLength) * width;
  },

  'moems-m-0057': () => {
    const areas = [14, 22, 36];
    const listRectangles = area =>
      listDivisors(area).map(width => [width, area / width]);
    // In every rectangle made of three rectangles, two of them form a rectangle.
    const joinRectangles = (leftOptions, rightOptions) =>
      listCartesianProduct([leftOptions, rightOptions])
        .filter(
          ([[, leftHeight], [, rightHeight]]) => leftHeight === rightHeight,
        )
        .flatMap(([[leftWidth, height], [rightWidth]]) =>
          listPermutations([leftWidth + rightWidth, height]),
        );
    return Math.min(
      ...listPermutations(areas)
        .flatMap(order => order.map(listRectangles).reduce(joinRectangles))
        .map(sides => 2 * calculateSum(sides)),
    );
  },

  'moems-m-0058': () => {
    const traySide = 16;
    const parallelOverlap = 24;
    const turnedOverlap = 49;
    const calculateOverlap = (first, second) =>
      Math.max(0, first + second - traySide);
    return getCommonValue(
      listTuples(listRange(0.25, traySide, 0.25), 2)
        .filter(
          ([length, width]) =>
            calculateOverlap(length, length) *
              calculateOverlap(width, width) ===
              parallelOverlap &&
            calculateOverlap(length, width) ** 2 === turnedOverlap,
        )
        .map(calculateProduct),
    );
  },

  'moems-m-0059': () => {
    const squareArea = 119;
    const divisions = listCombinations(listRange(1, squareArea - 1), 2).map(
      ([topLeft, topArea]) => {
        const bottomArea = squareArea - topArea;
        const bottomLeft = (topLeft * bottomArea) / topArea;
        return [
          topLeft,
          topArea - topLeft,
          bottomLeft,
          bottomArea - bottomLeft,
        ];
      },
    );
    return Math.min(
      ...divisions
        .filter(areas => areas.every(Number.isInteger))
        .map(areas => Math.max(...areas)),
    );
  },

  'moems-m-0060': () => {
    const spaceCount = 5;
    const spaceArea = 22;
    const spaceBase = 4;
    const lotLength = 23;
    const bedCount = 2;
    const lotArea = lotLength * (spaceArea / spaceBase);
    return (lotArea - spaceCount * spaceArea) / bedCount;
  },

  'moems-m-0061': () => {
    const boardWidth = 4;
    const coveredLengths = [4, 12, 11, 7, 3];
    // The graph of covered length against depth is a triangle with the area of the scarf.
    const samples = coveredLengths.map((length, index) => [
      index * boardWidth,
      length,
    ]);
    const risingLine = samples.slice(0, 2);
    const fallingLine = samples.slice(-2);
    const axis = [
      [0, 0],
      [1, 0],
    ];
    return calculatePolygonArea(
      listCombinations([risingLine, fallingLine, axis], 2).map(
        ([first, second]) => intersectLines(first, second),
      ),
    );
  },

  'moems-m-0062': () => {
    const circleCount = 6;
    const circleArea = 20;
    const leafArea = 1.5;
    const leavesPerCircle = 2;
    return circleCount * (circleArea - leavesPerCircle * leafArea);
  },

  'moems-m-0063': ({ figure }) =>
    calculateSum(
      listShapes(figure, 'polygon').map(({ polygon }) =>
        calculatePolygonArea(polygon),
      ),
    ),

  'moems-m-0064': () => {
    const [leftTipHeight, rightTipHeight] = [4, 9].map(Math.sqrt);
    const [lowerLeftLeg, upperRightLeg] = [8, 18].map(area =>
      Math.sqrt(2 * area),
    );
    const uprightSide = findRoot(
      side => {
        const turnedDiagonal = leftTipHeight + side + rightTipHeight;
        const turnedSide =
          side * Math.SQRT2 - (lowerLeftLeg + upperRightLeg) / Math.SQRT2;
        return turnedSide * Math.SQRT2 - turnedDiagonal;
      },
      0,
      100,
    );
    const upperLeftLeg = uprightSide - lowerLeftLeg - 2 * leftTipHeight;
    const lowerRightLeg = uprightSide - upperRightLeg - 2 * rightTipHeight;
    const legs = [lowerLeftLeg, upperRightLeg, upperLeftLeg, lowerRightLeg];
    return uprightSide ** 2 - calculateSum(legs.map(leg => leg ** 2 / 2));
  },

  'moems-m-0065': () => {
    const difference = 35;
    const cornerAngle = 90;
    return findRoot(
      angle => calculateSum([angle, cornerAngle, angle + difference]) - 180,
      0,
      90,
    );
  },

  'moems-m-0066': () => {
    const perimeters = [36, 53];
    const [firstSides, secondSides] = perimeters.map(perimeter =>
      listRange(1, perimeter)
        .map(leg => [leg, perimeter - 2 * leg])
        .filter(([leg, base]) => base > 0 && base < 2 * leg)
        .flat(),
    );
    return Math.max(
      ...firstSides
        .filter(side => secondSides.includes(side))
        .map(diagonal => calculateSum(perimeters) - 2 * diagonal),
    );
  },

  'moems-m-0067': () => {
    const innerPaneArea = 45;
    const calculatePaneArea = (innerRadius, outerRadius, paneCount) =>
      (Math.PI * (outerRadius ** 2 - innerRadius ** 2)) / paneCount;
    const areaScale = innerPaneArea / calculatePaneArea(1, 2, 4);
    return areaScale * calculatePaneArea(3, 4, 12);
  },

  'moems-m-0068': () => {
    const lengthAB = 12;
    const lengthBC = 16;
    const calculateTileHeight = width =>
      Math.sqrt(lengthAB ** 2 - width ** 2) / 3;
    const tileWidth = findRoot(
      width => Math.hypot(3 * width, calculateTileHeight(width)) - lengthBC,
      0,
      lengthAB,
    );
    return Math.hypot(4 * tileWidth, 2 * calculateTileHeight(tileWidth));
  },

  'moems-m-0069': () => {
    const posterWidth = 30;
    const pictureWidth = 12;
    const scale = pictureWidth / posterWidth;
    return pictureWidth * scale;
  },

  'moems-m-0070': () => {
    const interiorCount = 49;
    const maxOffset = 10;
    const gridPoints = listCartesianProduct([
      listRange(-maxOffset, maxOffset),
      listRange(0, 2 * maxOffset),
    ]);
    const sideVectors = listRange(1, maxOffset).flatMap(run =>
      listRange(0, run).map(rise => [run, rise]),
    );
    const areas = sideVectors.flatMap(([run, rise]) => {
      const area = run ** 2 + rise ** 2;
      const isBetweenSides = projection => projection > 0 && projection < area;
      const interiorPoints = gridPoints.filter(
        ([x, y]) =>
          isBetweenSides(x * run + y * rise) &&
          isBetweenSides(y * run - x * rise),
      );
      return interiorPoints.length === interiorCount ? [area] : [];
    });
    return calculateSum(listDistinct(areas));
  },

  'moems-m-0071': () => {
    const roofArea = 9 * 8;
    const tankArea = 3 * 2;
    const tankHeightInches = 2 * 12;
    const rainInches = 1.5;
    return Math.min(
      tankHeightInches,
      (rainInches * (roofArea + tankArea)) / tankArea,
    );
  },

  'moems-m-0072': () => {
    const edge = 14;
    // The first cut removes a slab. The second cut is parallel or perpendicular to it.
    const divisions = listTuples(listRange(0.5, edge - 0.5, 0.5), 2).flatMap(
      ([firstCut, secondCut]) => {
        const slab = [edge, edge, firstCut];
        const remainder = edge - firstCut;
        return [
          [slab, [edge, edge, secondCut], [edge, edge, remainder - secondCut]],
          [
            slab,
            [edge, secondCut, remainder],
            [edge, edge - secondCut, remainder],
          ],
        ];
      },
    );
    return getCommonValue(
      divisions
        .filter(
          blocks =>
            new Set(blocks.map(calculateBoxSurfaceArea)).size === 1 &&
            listDistinct(blocks.map(sortNumbers)).length > 1,
        )
        .map(blocks => Math.min(...blocks.map(calculateProduct))),
    );
  },
};
