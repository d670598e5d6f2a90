import { calculateCellPerimeter, hasCell } from '../support/cells';
import {
  calculateMean,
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
import { getGridRows, listGridCells } from '../support/figureData';
import { requireFigure } from '../support/figures';
import {
  calculateAngle,
  calculateDistance,
  calculatePolygonArea,
  intersectLines,
  rotatePoint,
} from '../support/geometry';
import { listDominoTilings } from '../support/grids';
import { calculateSectorArea } from '../support/measurement';
import { isCloseTo } from '../support/numbers';
import { findRoot, listReachableStates } from '../support/search';
import {
  areEqual,
  getCommonMeasure,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the perimeter of squares with `sides` that stand side by side on a line. */
function calculateSquareRowPerimeter(sides) {
  const verticalEdges = [...sides, 0].map((side, index) =>
    Math.abs(side - (sides[index - 1] ?? 0)),
  );
  return 2 * calculateSum(sides) + calculateSum(verticalEdges);
}

export const solvers: Solvers = {
  'amc8-11-15-0061': ({ figure }) =>
    listDominoTilings(listGridCells(figure)).length,

  'amc8-11-15-0062': ({ figure }) => {
    const lastIndex = getGridRows(figure).length - 1;
    const shadedCells = listGridCells(figure);
    const orbits = listDistinct(
      listGridCells(figure, '#.').map(cell =>
        listReachableStates(cell, ([row, column]) => [
          [column, lastIndex - row],
        ])
          .map(({ state }) => state)
          .sort(),
      ),
    );
    return calculateSum(
      orbits.map(orbit => {
        const shadedCount = orbit.filter(cell =>
          hasCell(shadedCells, cell),
        ).length;
        return Math.min(shadedCount, orbit.length - shadedCount);
      }),
    );
  },

  'amc8-11-15-0063': () => {
    const knownHoles = [7, 19, 45];
    const reflectPosition = (position, crease) => 2 * crease - position;
    const lastCreases = listCombinations(listRange(knownHoles[0] + 1, 70), 2)
      .filter(([secondFold, firstFold]) => {
        const leftHoles = [
          knownHoles[0],
          reflectPosition(knownHoles[0], secondFold),
        ];
        const rightHoles = leftHoles.map(hole =>
          reflectPosition(hole, firstFold),
        );
        const holes = sortNumbers([...leftHoles, ...rightHoles]);
        return (
          leftHoles.every(hole => hole < firstFold) &&
          areEqual(holes.slice(0, knownHoles.length), knownHoles)
        );
      })
      .map(([secondFold, firstFold]) => reflectPosition(secondFold, firstFold));
    return getOnlyElement(lastCreases);
  },

  'amc8-11-15-0064': ({ figure }) => {
    const { heights } = requireFigure(figure, 'cubes');
    const listColumnMaxima = rows =>
      listColumns(rows).map(column => Math.max(...column));
    const frontOutline = listColumnMaxima(heights);
    // The outline from above keeps every stack nonempty, and the outline from the right fixes each row's maximum.
    const rowOptions = heights.map(row =>
      listCartesianProduct(row.map(height => listRange(1, height))).filter(
        option => Math.max(...option) === Math.max(...row),
      ),
    );
    const cubeCounts = listCartesianProduct(rowOptions)
      .filter(rows => areEqual(listColumnMaxima(rows), frontOutline))
      .map(rows => calculateSum(rows.flat()));
    return calculateSum(heights.flat()) - Math.min(...cubeCounts);
  },

  'amc8-11-15-0065': () => {
    const cutEdgeCount = 15;
    const prisms = listRange(3, 30).map(sideCount => ({
      faceCount: sideCount + 2,
      edgeCount: 3 * sideCount,
    }));
    // The uncut edges of a net form a spanning tree of its faces.
    return getOnlyElement(
      prisms.filter(
        ({ faceCount, edgeCount }) =>
          edgeCount - cutEdgeCount === faceCount - 1,
      ),
    ).faceCount;
  },

  'amc8-11-15-0066': () => {
    const rowLength = 26;
    const sides = getOnlyElement(
      listCompositions(rowLength, 3).filter(
        ([small, medium, large]) =>
          small < medium &&
          medium < large &&
          calculateSquareRowPerimeter([small, large, medium]) === 76 &&
          calculateSquareRowPerimeter([large, small, medium]) === 84,
      ),
    );
    return calculateSum(sides.map(side => side ** 2));
  },

  'amc8-11-15-0067': () => {
    const sheetWidth = 12;
    const sheetHeight = 9;
    const overlapPerimeter = 18;
    const sheetCells = listCartesianProduct([
      listRange(1, sheetHeight),
      listRange(1, sheetWidth),
    ]);
    const sampleOffsets = [
      [0, 0],
      [1, 1],
      [2, 2],
    ];
    const perimeters = listCompositions(overlapPerimeter / 2, 2)
      .map(([height, width]) => [sheetHeight - height, sheetWidth - width])
      .filter(lastOffset => Math.min(...lastOffset) >= sampleOffsets.length)
      .map(lastOffset =>
        [...sampleOffsets, lastOffset].flatMap(([rowOffset, columnOffset]) =>
          sheetCells.map(([row, column]) => [
            row + rowOffset,
            column + columnOffset,
          ]),
        ),
      )
      .map(cells => calculateCellPerimeter(listDistinct(cells)));
    return getCommonValue(perimeters);
  },

  'amc8-11-15-0068': () => {
    const borderWidths = [1, 2, 3];
    const innerBorderArea = 40;
    const calculateEnclosedArea = (patchSides, borderCount) =>
      calculateProduct(
        patchSides.map(
          side => side + 2 * calculateSum(borderWidths.slice(0, borderCount)),
        ),
      );
    const outerAreas = listTuples(listRange(1, 20), 2)
      .filter(
        sides =>
          calculateEnclosedArea(sides, 1) - calculateEnclosedArea(sides, 0) ===
          innerBorderArea,
      )
      .map(
        sides =>
          calculateEnclosedArea(sides, 3) - calculateEnclosedArea(sides, 2),
      );
    return getCommonValue(outerAreas);
  },

  'amc8-11-15-0069': () => {
    const topArea = 42;
    const rightArea = 30;
    const largeSide = findRoot(
      side => {
        const shadedSide = side - topArea / side;
        return shadedSide * (side - shadedSide) - rightArea;
      },
      Math.sqrt(topArea),
      100,
    );
    return largeSide ** 2;
  },

  'amc8-11-15-0070': () => {
    const perimeter = 90;
    const heights = [9 + 7, 8 + 12];
    return findRoot(
      area =>
        2 * calculateSum(heights.map(height => area / height)) - perimeter,
      0,
      perimeter ** 2,
    );
  },

  'amc8-11-15-0071': () => {
    const shortPoleTop = [0, 5];
    const tallPoleTop = [16, 11];
    const backdropArea = 58;
    return findRoot(
      hookX =>
        calculatePolygonArea([shortPoleTop, [hookX, 0], tallPoleTop]) -
        backdropArea,
      0,
      tallPoleTop[0],
    );
  },

  'amc8-11-15-0072': () => {
    const upperArea = 33;
    const lowerArea = 47;
    const triangleAreas = listRange(1, 8).map(height => {
      const midline = (upperArea + lowerArea) / height;
      const topBase = findRoot(
        base => calculateMean([base, midline]) * (height / 2) - upperArea,
        0,
        midline,
      );
      const bottomBase = 2 * midline - topBase;
      return calculatePolygonArea([
        [0, height],
        [topBase, height],
        [bottomBase, 0],
      ]);
    });
    return getCommonMeasure(triangleAreas);
  },

  'amc8-11-15-0073': () => {
    const flagWidth = 17;
    const flagHeight = 13;
    const starArea = 75;
    const squareAreas = listTuples([1, 2, 3], 2).map(([left, bottom]) => {
      const calculateStarArea = side => {
        const right = left + side;
        const top = bottom + side;
        return calculatePolygonArea([
          [left, bottom],
          [left, 0],
          [right, bottom],
          [flagWidth, bottom],
          [right, top],
          [right, flagHeight],
          [left, top],
          [0, top],
        ]);
      };
      return (
        findRoot(
          side => calculateStarArea(side) - starArea,
          0,
          flagHeight - bottom,
        ) ** 2
      );
    });
    return getCommonMeasure(squareAreas);
  },

  'amc8-11-15-0074': () => {
    const bottomBase = 26;
    const topBase = 12;
    const height = 12;
    const radii = [4, 6, 6, 4];
    const lawnAreas = listRange(3, 9).map(topOffset => {
      const corners = [
        [0, 0],
        [bottomBase, 0],
        [topOffset + topBase, height],
        [topOffset, height],
      ];
      const bedAreas = corners.map((corner, index) =>
        calculateSectorArea(
          radii[index],
          calculateAngle(
            corners.at(index - 1),
            corner,
            corners[(index + 1) % corners.length],
          ),
        ),
      );
      return calculatePolygonArea(corners) - calculateSum(bedAreas);
    });
    return getCommonMeasure(lawnAreas);
  },

  'amc8-11-15-0075': () => {
    const paneWidth = 12;
    const paneHeight = 8;
    const bareArea = 42;
    const triangleAreas = [(7 * paneHeight) / 2, (6 * paneWidth) / 2];
    const [singleLayerArea] = getOnlyElement(
      listCompositions(paneWidth * paneHeight - bareArea, 2, 0).filter(
        ([oneLayer, twoLayers]) =>
          oneLayer + 2 * twoLayers === calculateSum(triangleAreas),
      ),
    );
    return singleLayerArea;
  },

  'amc8-11-15-0076': () => {
    const angleA = 68;
    // Directions are in degrees counterclockwise from ray AB.
    const reflectDirection = (direction, sideDirection) =>
      2 * sideDirection - direction;
    const directionPq = 180;
    const directionQr = reflectDirection(directionPq, angleA);
    const directionRs = reflectDirection(directionQr, 0);
    const vertexA = [0, 0];
    const vertexB = [1, 0];
    const vertexC = intersectLines(
      [vertexA, rotatePoint(vertexB, angleA, vertexA)],
      [vertexB, rotatePoint(vertexA, directionRs + 90, vertexB)],
    );
    return calculateAngle(vertexA, vertexC, vertexB);
  },

  'amc8-11-15-0077': () => {
    const apexCornerCount = 6;
    const baseCornerCount = 3;
    const calculateBaseAngle = apex => (180 - apex) / 2;
    const apexAngle = findRoot(
      apex =>
        apexCornerCount * apex +
        baseCornerCount * calculateBaseAngle(apex) -
        360,
      0,
      180,
    );
    return Math.min(apexAngle, calculateBaseAngle(apexAngle));
  },

  'amc8-11-15-0078': () => {
    const smallAngle = 135;
    const largeAngle = 160;
    return calculateSum(
      getOnlyElement(
        listTuples(listRange(1, 30), 2).filter(
          ([smallCount, largeCount]) =>
            smallCount * smallAngle + largeCount * largeAngle ===
            180 * (smallCount + largeCount - 2),
        ),
      ),
    );
  },

  'amc8-11-15-0079': () => {
    const oldRadius = 6;
    const newRadius = 10;
    const angleDecrease = 160;
    const oldAngle = findRoot(
      angle =>
        calculateSectorArea(oldRadius, angle) -
        calculateSectorArea(newRadius, angle - angleDecrease),
      angleDecrease,
      360,
    );
    return calculateSectorArea(oldRadius, oldAngle);
  },

  'amc8-11-15-0080': () => {
    const stoneWidth = 15;
    const arcLengths = [6 * Math.PI, 9 * Math.PI];
    return getOnlyElement(
      listRange(2, 100).filter(stoneCount => {
        const [innerRadius, outerRadius] = arcLengths.map(
          length => (stoneCount * length) / (2 * Math.PI),
        );
        return isCloseTo(outerRadius - innerRadius, stoneWidth);
      }),
    );
  },

  'amc8-11-15-0081': () => {
    const pathWidth = 2;
    const span = 30;
    const bendCount = 3;
    // The span consists of the inner diameters and one path width at each crossing of the dashed line.
    const edgeLengths = listCompositions(
      span - (bendCount + 1) * pathWidth,
      bendCount,
    )
      .map(innerDiameters =>
        innerDiameters.flatMap(diameter => [
          diameter,
          diameter + 2 * pathWidth,
        ]),
      )
      .map(diameters => (Math.PI * calculateSum(diameters)) / 2);
    return getCommonValue(edgeLengths);
  },

  'amc8-11-15-0082': () => {
    const rhombusCount = 3;
    const side = 25;
    const initialLength = 90;
    const heightDecrease = 26;
    const calculateOtherDiagonal = diagonal =>
      2 * Math.sqrt(side ** 2 - (diagonal / 2) ** 2);
    const initialHeight = calculateOtherDiagonal(initialLength / rhombusCount);
    return (
      rhombusCount * calculateOtherDiagonal(initialHeight - heightDecrease)
    );
  },

  'amc8-11-15-0083': () => {
    const cutLength = 13;
    const topLength = 3;
    const rightLength = 10;
    const listCutEndpoints = side => [
      [side, rightLength],
      [topLength, side],
    ];
    const tileSide = findRoot(
      side => calculateDistance(...listCutEndpoints(side)) - cutLength,
      rightLength,
      100,
    );
    return calculatePolygonArea([
      [0, 0],
      [tileSide, 0],
      ...listCutEndpoints(tileSide),
      [0, tileSide],
    ]);
  },

  'amc8-11-15-0084': () => {
    const side = 2;
    const hexagonCount = 4;
    const lowerLeftVertex = rotatePoint([side, 0], 210);
    const [upperRightX, upperRightY] = rotatePoint([side, 0], 30);
    const hexagonWidth = upperRightX - lowerLeftVertex[0];
    return calculateDistance(lowerLeftVertex, [
      upperRightX + (hexagonCount - 1) * hexagonWidth,
      upperRightY,
    ]);
  },

  'amc8-11-15-0085': () => {
    const puppetArea = 12;
    const shadowAreas = [300, 108];
    const movedDistance = 16;
    return findRoot(
      wallDistance => {
        const [firstDistance, secondDistance] = shadowAreas.map(
          area => wallDistance * Math.sqrt(puppetArea / area),
        );
        return secondDistance - firstDistance - movedDistance;
      },
      0,
      1000,
    );
  },

  'amc8-11-15-0086': () => {
    const triangleAreas = [12, 48, 27];
    const sides = triangleAreas.map(area =>
      Math.sqrt((4 * area) / Math.sqrt(3)),
    );
    const shadedAreas = sides.slice(1).map((rightSide, index) => {
      const sharedCorner = [0, 0];
      const leftPeak = rotatePoint([-sides[index], 0], -60);
      const rightPeak = rotatePoint([rightSide, 0], 60);
      return calculatePolygonArea([sharedCorner, leftPeak, rightPeak]);
    });
    return calculateSum(shadedAreas);
  },

  'amc8-11-15-0087': () => {
    const targets = [
      [0, 0],
      [13, 0],
      [4, 7],
    ];
    const startPoint = listColumns(targets).map(coordinates =>
      findRoot(
        start =>
          coordinates.reduce(
            (position, target) => (position + target) / 2,
            start,
          ) - start,
        -100,
        100,
      ),
    );
    return calculateSum(startPoint);
  },

  'amc8-11-15-0088': () => {
    const cubeEdge = 10;
    const depthByCubeCount = { 1: 6, 2: 8 };
    const calculateWaterVolume = (floorArea, cubeCount) =>
      (floorArea - cubeCount * cubeEdge ** 2) * depthByCubeCount[cubeCount];
    const tankArea = findRoot(
      area => calculateWaterVolume(area, 1) - calculateWaterVolume(area, 2),
      0,
      10000,
    );
    return calculateWaterVolume(tankArea, 1);
  },

  'amc8-11-15-0089': () => {
    const blockLength = 20;
    const removedLength = 5;
    const volumeLoss = 240;
    const surfaceLoss = 160;
    const endArea = volumeLoss / removedLength;
    const calculateSurfaceArea = (perimeter, length) =>
      2 * endArea + perimeter * length;
    const endPerimeter = findRoot(
      perimeter =>
        calculateSurfaceArea(perimeter, blockLength) -
        calculateSurfaceArea(perimeter, blockLength - removedLength) -
        surfaceLoss,
      0,
      1000,
    );
    return calculateSurfaceArea(endPerimeter, blockLength);
  },
};
