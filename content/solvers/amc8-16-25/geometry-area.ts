import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listTuples,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import {
  calculateAngle,
  calculateDistance,
  calculatePolygonArea,
  interpolatePoint,
  intersectLines,
  ORIGIN,
  rotatePoint,
} from '../support/geometry';
import {
  calculateArcLength,
  calculateSectorArea,
  convertToRadians,
} from '../support/measurement';
import { isCloseTo } from '../support/numbers';
import { findRoot } from '../support/search';
import { getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

function calculateSegmentArea(radius, degrees) {
  return (
    calculateSectorArea(radius, degrees) -
    (radius ** 2 * Math.sin(convertToRadians(degrees))) / 2
  );
}

/** Returns the area shared by two circles of `radius` whose centers are `centerDistance` apart. */
function calculateLensArea(radius, centerDistance) {
  const halfAngle = Math.acos(centerDistance / (2 * radius));
  return radius ** 2 * (2 * halfAngle - Math.sin(2 * halfAngle));
}

function measureMinorArc(start, center, end) {
  return calculateArcLength(
    calculateDistance(center, start),
    calculateAngle(start, center, end),
  );
}

export const solvers: Solvers = {
  'amc8-16-25-0061': () => {
    const photoArea = 120;
    const tallOnlyArea = 48;
    const wideOnlyArea = 45;
    // An area-preserving stretch makes the third photo a square.
    const side = Math.sqrt(photoArea);
    const tallWidth = (photoArea - tallOnlyArea) / side;
    const wideHeight = (photoArea - wideOnlyArea) / side;
    return (side - tallWidth) * (side - wideHeight);
  },

  'amc8-16-25-0062': () => {
    const centerArea = 8;
    const cornerArea = 50;
    // An area-preserving stretch gives the center rectangle width 1.
    const areas = listRange(0.01, 50, 0.01).map(
      outerWidth => (1 + outerWidth) * (centerArea + cornerArea / outerWidth),
    );
    return Math.min(...areas);
  },

  'amc8-16-25-0063': () => {
    const bases = { top: 15, bottom: 10, left: 9 };
    const side = 30;
    const apexY = findRoot(
      y => bases.bottom * y - bases.top * (side - y),
      0,
      side,
    );
    const doubledArea = bases.bottom * apexY;
    const apexX = doubledArea / bases.left;
    return doubledArea / (side - apexX);
  },

  'amc8-16-25-0064': () => {
    const [lengthAB, lengthDC] = [12, 36];
    const [firstSpeed, secondSpeed] = [2, 1];
    // The height and the slant do not affect the ratio of the two areas.
    const [a, b, c, d] = [
      [0, 1],
      [lengthAB, 1],
      [lengthDC, 0],
      [0, 0],
    ];
    return listRange(0, lengthDC / secondSpeed, 1 / 12).find(time => {
      const lapDistance = (firstSpeed * time) % (2 * lengthAB);
      const first = [Math.min(lapDistance, 2 * lengthAB - lapDistance), 1];
      const second = [secondSpeed * time, 0];
      return isCloseTo(
        calculatePolygonArea([a, first, second, d]),
        calculatePolygonArea([first, b, c, second]),
      );
    });
  },

  'amc8-16-25-0065': () => {
    const spongeArea = 15;
    const parallelogramSum = 96;
    // The slide is horizontal, and the result is the same for any vertex heights.
    const vertexHeights = [0, 2, 6];
    const edgeHeights = listCombinations(vertexHeights, 2).map(
      ([low, high]) => high - low,
    );
    const slideLength = parallelogramSum / calculateSum(edgeHeights);
    return spongeArea + slideLength * Math.max(...edgeHeights);
  },

  'amc8-16-25-0066': () => {
    const lengthAB = 16;
    // Distances from lines AC and AB form an affine coordinate system.
    const pointD = [10, 3];
    const pointE = [2, 9];
    const [, heightOfC] = intersectLines([pointD, pointE], [ORIGIN, [0, 1]]);
    return (lengthAB * heightOfC) / 2;
  },

  'amc8-16-25-0067': () => {
    const areas = { abc: 12, pab: 5, pac: 9 };
    // An area-preserving affine map puts A at the origin and B and C on the axes.
    const pointB = [2, 0];
    const pointC = [0, areas.abc];
    const distances = [
      (2 * areas.pac) / pointC[1],
      (2 * areas.pab) / pointB[0],
    ];
    const positions = listCartesianProduct(
      distances.map(distance => [-distance, distance]),
    );
    return calculateSum(
      listDistinct(
        positions.map(pointP => calculatePolygonArea([pointP, pointB, pointC])),
      ),
    );
  },

  'amc8-16-25-0068': () => {
    const areas = { aed: 12, dge: 11, fbh: 20 };
    // With bases of length 2 on AB, each height equals the triangle's area.
    const pointE = [2, 0];
    const pointB = [6, 0];
    const pointD = [0, areas.aed];
    const xOfH = findRoot(
      x => {
        const pointG = interpolatePoint(pointD, [x, areas.fbh], 1 / 2);
        return calculatePolygonArea([pointD, pointG, pointE]) - areas.dge;
      },
      0,
      100,
    );
    const pointC = interpolatePoint(pointD, [xOfH, areas.fbh], 3 / 2);
    return calculatePolygonArea([ORIGIN, pointB, pointC, pointD]);
  },

  'amc8-16-25-0069': () => {
    const corners = [ORIGIN, [15, 0], [15, 8], [0, 8]];
    const olive = [3, 2];
    const stepLength = 0.25;
    const stepAreas = corners.flatMap((start, index) => {
      const end = corners[(index + 1) % corners.length];
      const stepCount = calculateDistance(start, end) / stepLength;
      return Array(stepCount).fill(
        calculatePolygonArea([olive, start, end]) / stepCount,
      );
    });
    const halfArea = calculatePolygonArea(corners) / 2;
    const crustLengths = stepAreas.map((_, startIndex) => {
      let area = 0;
      let stepCount = 0;
      while (area < halfArea) {
        area += stepAreas[(startIndex + stepCount) % stepAreas.length];
        stepCount += 1;
      }
      return stepCount * stepLength;
    });
    return Math.min(...crustLengths);
  },

  'amc8-16-25-0070': () => {
    const lineGap = 4;
    const lengthAD = 10;
    const lengthXZ = 7;
    const areaSum = 310;
    const upperPoints = [0, 1, lengthXZ].map(x => [x, lineGap]);
    return getOnlyElement(
      listRange(0.5, lengthAD, 0.5).filter(lengthBC => {
        const xOfB = (lengthAD - lengthBC) / 3;
        const lowerPoints = [0, xOfB, xOfB + lengthBC, lengthAD].map(x => [
          x,
          0,
        ]);
        const triangles = listCombinations([...lowerPoints, ...upperPoints], 3);
        return isCloseTo(
          calculateSum(triangles.map(calculatePolygonArea)),
          areaSum,
        );
      }),
    );
  },

  'amc8-16-25-0071': () => {
    const sideCount = 10;
    const shadedPositions = [1, 4, 6];
    const vertices = listRange(0, sideCount - 1).map(index =>
      rotatePoint([0, -1], (-360 * index) / sideCount),
    );
    const shadedAreas = shadedPositions.map(index =>
      calculatePolygonArea([vertices[0], vertices[index], vertices[index + 1]]),
    );
    return calculateSum(shadedAreas) / calculatePolygonArea(vertices);
  },

  'amc8-16-25-0072': () => {
    const side = 20;
    const endWidth = 5;
    const risingEdges = [
      [ORIGIN, [side - endWidth, side]],
      [
        [side, side],
        [endWidth, 0],
      ],
    ];
    const fallingEdges = [
      [
        [0, side],
        [side, endWidth],
      ],
      [
        [side, 0],
        [0, side - endWidth],
      ],
    ];
    const overlap = [
      intersectLines(risingEdges[0], fallingEdges[0]),
      intersectLines(risingEdges[0], fallingEdges[1]),
      intersectLines(risingEdges[1], fallingEdges[1]),
      intersectLines(risingEdges[1], fallingEdges[0]),
    ];
    return (
      side ** 2 -
      calculatePolygonArea(risingEdges.flat()) -
      calculatePolygonArea(fallingEdges.flat()) +
      calculatePolygonArea(overlap)
    );
  },

  'amc8-16-25-0073': () => {
    const tileSide = 2;
    const near = tileSide / 2;
    const far = near + tileSide;
    const radius = Math.hypot(near, far);
    const measureSegment = (start, end) =>
      calculateSegmentArea(radius, calculateAngle(start, ORIGIN, end));
    const axisTileArea = measureSegment([far, -near], [far, near]);
    const diagonalTileArea =
      calculatePolygonArea([
        [near, near],
        [far, near],
        [near, far],
      ]) + measureSegment([far, near], [near, far]);
    return tileSide ** 2 + 4 * (axisTileArea + diagonalTileArea);
  },

  'amc8-16-25-0074': () => {
    const width = 16;
    const height = 11;
    const horizontalDiagonal = 6;
    const verticalDiagonal = 5;
    const [crossingX, crossingY] = [6, 6];
    const shadedAreas = listCartesianProduct([
      listRange(2, 5),
      listRange(2, 5),
    ]).map(([leftX, bottomY]) => {
      const left = [leftX, crossingY];
      const right = [leftX + horizontalDiagonal, crossingY];
      const bottom = [crossingX, bottomY];
      const top = [crossingX, bottomY + verticalDiagonal];
      const triangles = [
        [ORIGIN, left, bottom],
        [[width, 0], bottom, right],
        [[width, height], right, top],
        [[0, height], top, left],
      ];
      return calculateSum(triangles.map(calculatePolygonArea));
    });
    return getCommonValue(shadedAreas);
  },

  'amc8-16-25-0075': () => {
    const lengthAB = 12;
    const areaDifference = 4 * Math.PI;
    const semicircleArea = calculateSectorArea(lengthAB / 2, 180);
    return findRoot(
      degrees =>
        calculateSectorArea(lengthAB, degrees) -
        semicircleArea -
        areaDifference,
      0,
      180,
    );
  },

  'amc8-16-25-0076': () => {
    const radius = 6;
    const angles = { aob: 20, boc: 50, cod: 60 };
    return (
      calculateSegmentArea(radius, calculateSum(Object.values(angles))) -
      calculateSegmentArea(radius, angles.boc)
    );
  },

  'amc8-16-25-0077': () => {
    const radius = 5;
    const triangleArea = 32;
    const listCenters = degrees =>
      [0, degrees, -degrees].map(angle => rotatePoint([0, radius], angle));
    const centralAngle = findRoot(
      degrees => calculatePolygonArea(listCenters(degrees)) - triangleArea,
      120,
      179,
    );
    return calculateSum(
      listCombinations(listCenters(centralAngle), 2).map(centers =>
        calculateLensArea(radius, calculateDistance(...centers)),
      ),
    );
  },

  'amc8-16-25-0078': () => {
    const bladeLength = 6;
    const radius = 6;
    const outlineArea =
      calculateSectorArea(radius, 360) + 2 * radius * bladeLength;
    // The blade misses the points inside both circles that its ends trace.
    return outlineArea - calculateLensArea(radius, bladeLength);
  },

  'amc8-16-25-0079': () => {
    const side = 8;
    const ringArea = 128 * Math.PI;
    return findRoot(
      distance => {
        const outerRadius = Math.hypot(distance + side, side / 2);
        return Math.PI * (outerRadius ** 2 - distance ** 2) - ringArea;
      },
      0,
      100,
    );
  },

  'amc8-16-25-0080': () => {
    const lengthDifference = 20 * Math.PI;
    const [leastDistance, greatestDistance] = [4, 22];
    const radiusDifference = lengthDifference / (2 * Math.PI);
    const smallRadius = getOnlyElement(
      listRange(0.25, greatestDistance, 0.25).filter(radius => {
        const radiusSum = 2 * radius + radiusDifference;
        const centerDistance = greatestDistance - radiusSum;
        const nestedGap = radiusDifference - centerDistance;
        const separateGap = centerDistance - radiusSum;
        return (
          centerDistance >= 0 &&
          isCloseTo(Math.max(nestedGap, separateGap), leastDistance)
        );
      }),
    );
    return Math.PI * ((smallRadius + radiusDifference) ** 2 - smallRadius ** 2);
  },

  'amc8-16-25-0081': () => {
    const threadLength = 24;
    const releaseAngle = 60;
    const bottom = [0, -threadLength];
    const start = rotatePoint(bottom, -releaseAngle);
    const nail = [0, start[1]];
    const end = [calculateDistance(nail, bottom), start[1]];
    return (
      measureMinorArc(start, ORIGIN, bottom) +
      measureMinorArc(bottom, nail, end)
    );
  },

  'amc8-16-25-0082': () => {
    const perimeter = 34;
    const lengthOB = 7;
    // These two radii cancel in the perimeter.
    const [radiusA, radiusC] = [4, 3];
    return findRoot(
      radius => {
        const radiusB = radius - lengthOB;
        const sides = [
          radius - radiusA,
          radiusA + radiusB,
          radiusB + radiusC,
          radius - radiusC,
        ];
        return calculateSum(sides) - perimeter;
      },
      lengthOB,
      perimeter,
    );
  },

  'amc8-16-25-0083': () => {
    const degreesPerMinute = 360 / 60;
    const degreesPerHour = 360 / 12;
    const hourTipDistance = calculateArcLength(1, 3 * degreesPerHour);
    const minuteHandLength =
      hourTipDistance / convertToRadians(10 * degreesPerMinute);
    return (
      calculateSectorArea(1, 9 * degreesPerHour) /
      calculateSectorArea(minuteHandLength, degreesPerMinute)
    );
  },

  'amc8-16-25-0084': ({ figure }) => {
    const radius = 3;
    const vertices = Object.values(requireFigure(figure, 'geometry').points);
    const getNextVertex = index => vertices[(index + 1) % vertices.length];
    // Neighboring circles cross at the apex of an equilateral triangle on their side.
    const crossings = vertices.map((vertex, index) =>
      rotatePoint(getNextVertex(index), -60, vertex),
    );
    const arcAngles = crossings.map((crossing, index) =>
      calculateAngle(
        crossing,
        getNextVertex(index),
        crossings[(index + 1) % crossings.length],
      ),
    );
    return calculateArcLength(radius, calculateSum(arcAngles));
  },

  'amc8-16-25-0085': () => {
    const wheelRadius = 9;
    const drumRadius = 15;
    const padDegrees = 80;
    const lapCount = 100;
    // The unit of length is an arc of 10 degrees on a circle of radius 1.
    const countUnits = (radius, degrees) => (radius * degrees) / 10;
    const drumLength = countUnits(drumRadius, 360);
    const wheelLength = countUnits(wheelRadius, 360);
    const padLength = countUnits(wheelRadius, padDegrees);
    const markedPositions = new Set();
    for (let distance = 0; distance < lapCount * drumLength; distance += 1) {
      if (distance % wheelLength < padLength) {
        markedPositions.add(distance % drumLength);
      }
    }
    return markedPositions.size / drumLength;
  },

  'amc8-16-25-0086': () => {
    const radius = 6;
    const blockHeight = 3;
    const displacement = 40;
    const pivotWidth = Math.sqrt(radius ** 2 - (radius - blockHeight) ** 2);
    const pivotArc = measureMinorArc(
      [-pivotWidth, radius],
      [0, blockHeight],
      [0, blockHeight + radius],
    );
    return displacement + 2 * (pivotArc - pivotWidth);
  },

  'amc8-16-25-0087': () => {
    const smallRadii = [1, 3];
    const largeRadius = 6;
    const expectedCount = 5;
    const centerDistances = listCartesianProduct(
      smallRadii.map(radius => [largeRadius - radius, largeRadius + radius]),
    );
    const countIntersections = ([first, second], distance) => {
      const margin = Math.min(
        first + second - distance,
        distance - Math.abs(first - second),
      );
      return 1 + Math.sign(margin);
    };
    return getOnlyElement(
      listRange(calculateSum(smallRadii) + 0.25, 20, 0.25).filter(
        distance =>
          calculateSum(
            centerDistances.map(radii => countIntersections(radii, distance)),
          ) === expectedCount,
      ),
    );
  },

  'amc8-16-25-0088': () => {
    const [lengthAB, lengthAC, lengthBC] = [6, 5, 4];
    const firstRadius = 2;
    const xOfC =
      (lengthAB ** 2 + lengthAC ** 2 - lengthBC ** 2) / (2 * lengthAB);
    const pointA = ORIGIN;
    const pointB = [lengthAB, 0];
    const pointC = [xOfC, Math.sqrt(lengthAC ** 2 - xOfC ** 2)];
    const pivots = [
      { center: pointA, angle: calculateAngle(pointB, pointA, pointC) },
      { center: pointC, angle: calculateAngle(pointA, pointC, pointB) },
      { center: pointB, angle: calculateAngle(pointC, pointB, pointA) },
    ];
    let position = [-firstRadius, 0];
    let length = 0;
    for (const { center, angle } of [...pivots, ...pivots]) {
      length += calculateArcLength(calculateDistance(center, position), angle);
      position = rotatePoint(position, angle, center);
    }
    return length;
  },

  'amc8-16-25-0089': () => {
    const areaRatio = 9 / 4;
    const perimeterDifference = 20;
    const calculateAspectRatio = sides =>
      Math.max(...sides) / Math.min(...sides);
    const sheetAreas = listTuples(listRange(0.5, 40, 0.5), 2).flatMap(
      ([cutLength, smallWidth]) => {
        const largeWidth = smallWidth * areaRatio;
        const areSimilar = isCloseTo(
          calculateAspectRatio([cutLength, smallWidth]),
          calculateAspectRatio([cutLength, largeWidth]),
        );
        return areSimilar &&
          2 * (largeWidth - smallWidth) === perimeterDifference
          ? [cutLength * (smallWidth + largeWidth)]
          : [];
      },
    );
    return getOnlyElement(sheetAreas);
  },

  'amc8-16-25-0090': () => {
    const firstOverlap = 50;
    const secondOverlap = 18;
    const calculateOverlapShare = shift => (1 - shift) ** 2;
    const slide = findRoot(
      shift =>
        calculateOverlapShare(2 * shift) / calculateOverlapShare(shift) -
        secondOverlap / firstOverlap,
      0,
      0.5,
    );
    return firstOverlap / calculateOverlapShare(slide);
  },

  'amc8-16-25-0091': () => {
    const areaAEP = 8;
    const areaCFP = 18;
    const [pointA, pointE, pointC, pointD] = [ORIGIN, [0.5, 0], [1, 1], [0, 1]];
    const measureAreas = xOfF => {
      const pointF = [xOfF, 1];
      const pointP = intersectLines([pointA, pointC], [pointE, pointF]);
      const scale = areaAEP / calculatePolygonArea([pointA, pointE, pointP]);
      return {
        cfp: scale * calculatePolygonArea([pointC, pointF, pointP]),
        apfd: scale * calculatePolygonArea([pointA, pointP, pointF, pointD]),
      };
    };
    return measureAreas(findRoot(x => measureAreas(x).cfp - areaCFP, 0, 1))
      .apfd;
  },

  'amc8-16-25-0092': () => {
    const parts = [3, 5, 4];
    const [a, b, c, d] = [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ];
    const p = interpolatePoint(a, c, parts[0] / calculateSum(parts));
    const q = interpolatePoint(c, a, parts[2] / calculateSum(parts));
    const e = intersectLines([d, p], [a, b]);
    const f = intersectLines([b, q], [d, c]);
    return (
      calculatePolygonArea([e, b, f, d]) / calculatePolygonArea([a, b, c, d])
    );
  },

  'amc8-16-25-0093': () => {
    // All the triangles are similar, so each has sides proportional to the root of its area.
    const [sideA, sideB, sideC, sideD] = [8, 18, 32, 50].map(Math.sqrt);
    const sideABC = sideA + sideD + sideB;
    const sideE = sideABC - sideB - sideC;
    const sideF = sideABC - sideA - sideC;
    return (sideF + sideC + sideE) ** 2;
  },

  'amc8-16-25-0094': () => {
    const areaBCD = 50;
    const areaDEF = 18;
    const [pointA, pointB, pointC] = [ORIGIN, [1, 0], [0, 1]];
    const measureAreas = ratio => {
      const pointD = interpolatePoint(pointA, pointB, ratio);
      const pointE = interpolatePoint(pointA, pointC, ratio);
      const pointF = interpolatePoint(pointA, pointD, ratio);
      const scale = areaBCD / calculatePolygonArea([pointB, pointC, pointD]);
      return {
        def: scale * calculatePolygonArea([pointD, pointE, pointF]),
        abc: scale * calculatePolygonArea([pointA, pointB, pointC]),
      };
    };
    return measureAreas(
      findRoot(ratio => measureAreas(ratio).def - areaDEF, 0.01, 0.99),
    ).abc;
  },

  'amc8-16-25-0095': () => {
    const shortHeight = 3;
    const tallHeight = 7;
    const calculateWidth = (height, apexHeight) => 1 - height / apexHeight;
    const triangleHeight = findRoot(
      apexHeight =>
        shortHeight * calculateWidth(shortHeight, apexHeight) -
        tallHeight * calculateWidth(tallHeight, apexHeight),
      tallHeight,
      1000,
    );
    const coveredArea =
      shortHeight * calculateWidth(shortHeight, triangleHeight) +
      (tallHeight - shortHeight) * calculateWidth(tallHeight, triangleHeight);
    return (100 * coveredArea) / (triangleHeight / 2);
  },

  'amc8-16-25-0096': () => {
    const areaBPD = 3;
    const [pointA, pointB, pointC] = [[0, 1], ORIGIN, [1, 0]];
    const pointD = interpolatePoint(pointB, pointC, 1 / 3);
    const measureAreas = ratio => {
      const pointE = interpolatePoint(pointA, pointC, ratio);
      const pointP = intersectLines([pointA, pointD], [pointB, pointE]);
      const scale = areaBPD / calculatePolygonArea([pointB, pointP, pointD]);
      return {
        shadedDifference:
          calculatePolygonArea([pointA, pointB, pointP]) -
          calculatePolygonArea([pointP, pointD, pointC, pointE]),
        abc: scale * calculatePolygonArea([pointA, pointB, pointC]),
      };
    };
    return measureAreas(
      findRoot(ratio => measureAreas(ratio).shadedDifference, 0.01, 0.99),
    ).abc;
  },
};
