import {
  areCellsConnected,
  calculateCellPerimeter,
  parseCells,
} from '../support/cells';
import {
  calculateProduct,
  calculateSum,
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
import {
  calculateAngle,
  calculateDistance,
  calculatePolygonArea,
  intersectLines,
  ORIGIN,
  rotatePoint,
} from '../support/geometry';
import { calculateGcd, isCloseTo, isPerfectSquare } from '../support/numbers';
import { findRoot } from '../support/search';
import { getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the vertices of a path from the origin that turns left by `turnDegrees` after each of `lengths`. */
function tracePolyline(lengths, turnDegrees) {
  const vertices = [ORIGIN];
  lengths.forEach((length, index) => {
    const [x, y] = vertices[index];
    vertices.push(rotatePoint([x + length, y], index * turnDegrees, [x, y]));
  });
  return vertices;
}

function measureDisplacement(lengths, turnDegrees) {
  return calculateDistance(
    ORIGIN,
    tracePolyline(lengths, turnDegrees)[lengths.length],
  );
}

/** Returns the sides of the axis-parallel rectangle with the given corners, each from its lesser end. */
function listRectangleSides([left, bottom], [right, top]) {
  return [
    ...[bottom, top].map(y => [
      [left, y],
      [right, y],
    ]),
    ...[left, right].map(x => [
      [x, bottom],
      [x, top],
    ]),
  ];
}

export const solvers: Solvers = {
  'amc8-16-25-0097': () => {
    const closet = { width: 5, height: 2 };
    const roomSizes = [26, 34].map(perimeter =>
      listCompositions(perimeter / 2, 2).filter(
        ([width]) => width > closet.width,
      ),
    );
    const perimeters = listCartesianProduct(roomSizes).map(([lower, upper]) => {
      const width = lower[0] + upper[0] - closet.width;
      const height = lower[1] + closet.height + upper[1];
      return 2 * (width + height);
    });
    return getCommonValue(perimeters);
  },

  'amc8-16-25-0098': () => {
    const width = 7;
    const length = 10;
    const perimeterSum = 184;
    return getOnlyElement(
      listTuples(listRange(1, 20), 2)
        .filter(([rows, columns]) =>
          isCloseTo(
            rows * columns * 2 * (width / columns + length / rows),
            perimeterSum,
          ),
        )
        .map(calculateProduct),
    );
  },

  'amc8-16-25-0099': () => {
    const side = 6;
    // With both pieces connected, a boundary visits no grid vertex twice, and its length is even.
    const vertexCount = (side + 1) ** 2;
    const upperBound = vertexCount - (vertexCount % 2);
    const construction = [
      '#.####',
      '#....#',
      '#.##.#',
      '#.##.#',
      '#..#.#',
      '######',
    ];
    const pieces = ['#', '.'].map(symbol => parseCells(construction, symbol));
    if (!pieces.every(areCellsConnected)) {
      throw new RangeError(
        `construction ${construction} has a disconnected piece`,
      );
    }
    return getCommonValue([
      upperBound,
      Math.max(...pieces.map(calculateCellPerimeter)),
    ]);
  },

  'amc8-16-25-0100': () => {
    const icingAngles = [55, 83, 73, 77, 72];
    const listWedges = firstWedge => {
      const wedges = [firstWedge];
      icingAngles.forEach((angle, index) =>
        wedges.push(2 * angle - wedges[index]),
      );
      return wedges;
    };
    const firstWedge = findRoot(
      angle => listWedges(angle)[icingAngles.length] - angle,
      0,
      360,
    );
    return Math.max(...listWedges(firstWedge));
  },

  'amc8-16-25-0101': () => {
    const elapsedMinutes = 24;
    const angleRatio = 3;
    const relativeRotation = elapsedMinutes * (360 / 60 - 360 / 720);
    const reduceAngle = degrees =>
      Math.min(degrees % 360, 360 - (degrees % 360));
    const angles = listRange(0, 360, 0.25)
      .filter(
        degrees =>
          reduceAngle(degrees + relativeRotation) ===
          angleRatio * reduceAngle(degrees),
      )
      .map(reduceAngle);
    return calculateSum(listDistinct(angles));
  },

  'amc8-16-25-0102': () => {
    const angleAPE = 144;
    return getOnlyElement(
      listRange(5, 100).filter(sideCount => {
        const [pointA, pointB, pointC, , pointE] = tracePolyline(
          [1, 1, 1, 1],
          360 / sideCount,
        );
        const pointP = intersectLines([pointA, pointC], [pointB, pointE]);
        return isCloseTo(calculateAngle(pointA, pointP, pointE), angleAPE);
      }),
    );
  },

  'amc8-16-25-0103': () => {
    const perimeter = 37;
    const knownSides = [2, 5, 7];
    const hexagon = getOnlyElement(
      listCompositions(perimeter - calculateSum(knownSides), 3)
        .map(otherSides =>
          knownSides.flatMap((side, index) => [side, otherSides[index]]),
        )
        .filter(sides =>
          isCloseTo(measureDisplacement(sides, 360 / sides.length), 0),
        ),
    );
    return Math.max(...hexagon);
  },

  'amc8-16-25-0104': () => {
    const angleStep = 7;
    const maxAngle = Math.max(...listRange(angleStep, 179, angleStep));
    return listRange(3, 360).filter(sideCount => {
      const angleSum = 180 * (sideCount - 2);
      return angleSum % angleStep === 0 && angleSum <= sideCount * maxAngle;
    }).length;
  },

  'amc8-16-25-0105': () => {
    const [, , , pointQ] = tracePolyline([1, 1, 1], 360 / 10);
    const [, , pointX, pointY] = tracePolyline([1, 1, 1], -360 / 15);
    return calculateAngle(pointQ, pointX, pointY);
  },

  'amc8-16-25-0106': () => {
    const totalLength = 60;
    const formsTriangleAfter = (lengths, hours) => {
      const [short, medium, long] = lengths.map(length => length - hours);
      return short > 0 && short + medium > long;
    };
    return listCompositions(totalLength, 3)
      .filter(([short, medium, long]) => short < medium && medium < long)
      .filter(
        lengths =>
          formsTriangleAfter(lengths, 5) && !formsTriangleAfter(lengths, 6),
      ).length;
  },

  'amc8-16-25-0107': () => {
    const tokenCount = 10;
    const slotWidth = 18;
    const radii = [8, 5];
    const centerDistance = calculateSum(radii);
    const horizontalOffset = slotWidth - centerDistance;
    const rise = Math.sqrt(centerDistance ** 2 - horizontalOffset ** 2);
    return (
      radii[0] +
      (tokenCount - 1) * rise +
      radii[(tokenCount - 1) % radii.length]
    );
  },

  'amc8-16-25-0108': () => {
    const lengthPA = 13;
    const areaPAB = 50;
    const areaPAD = 120;
    const locatePoint = side => [(2 * areaPAD) / side, (2 * areaPAB) / side];
    const squareSide = findRoot(
      side => calculateDistance(ORIGIN, locatePoint(side)) - lengthPA,
      1,
      100,
    );
    return calculateDistance(locatePoint(squareSide), [squareSide, squareSide]);
  },

  'amc8-16-25-0109': () => {
    const leftWidth = 16;
    const rightWidth = 6;
    const postDistance = 22;
    const swingAngle = 60;
    return calculateDistance(
      rotatePoint([leftWidth, 0], swingAngle),
      rotatePoint([postDistance - rightWidth, 0], -swingAngle, [
        postDistance,
        0,
      ]),
    );
  },

  'amc8-16-25-0110': () => {
    const cordLength = 30;
    const leftTop = [0, 19];
    const rightTop = [24, 15];
    return findRoot(
      height => {
        const leftDrop = leftTop[1] - height;
        const rightDrop = rightTop[1] - height;
        const ring = [
          (rightTop[0] * leftDrop) / (leftDrop + rightDrop),
          height,
        ];
        return (
          calculateDistance(leftTop, ring) +
          calculateDistance(ring, rightTop) -
          cordLength
        );
      },
      0,
      rightTop[1],
    );
  },

  'amc8-16-25-0111': () => {
    const areas = listPermutations([2, 6, 9]).flatMap(
      ([first, second, third]) => {
        const fourth = Math.sqrt(first ** 2 + second ** 2 - third ** 2);
        return Number.isInteger(fourth) && fourth > 0
          ? [(first * second + third * fourth) / 2]
          : [];
      },
    );
    return getCommonValue(areas);
  },

  'amc8-16-25-0112': () => {
    const stitchCount = 20;
    const turnDegrees = 60;
    return measureDisplacement(listRange(1, stitchCount), turnDegrees);
  },

  'amc8-16-25-0113': () => {
    const [firstHour, secondHour, thirdHour, finalHour] = [1, 2, 5, 7];
    const repeatedDistance = 13;
    const secondDistance = 11;
    const closestHour = (firstHour + thirdHour) / 2;
    const measureDistance = (minDistance, hour) => {
      const speed =
        Math.sqrt(repeatedDistance ** 2 - minDistance ** 2) /
        (closestHour - firstHour);
      return Math.hypot(minDistance, speed * (hour - closestHour));
    };
    const minDistance = findRoot(
      distance => measureDistance(distance, secondHour) - secondDistance,
      0,
      repeatedDistance,
    );
    return measureDistance(minDistance, finalHour);
  },

  'amc8-16-25-0114': () => {
    const mastHeight = 12;
    const searchLimit = mastHeight ** 2;
    const stakePositions = listRange(-searchLimit, searchLimit).filter(
      x => x !== 0 && isPerfectSquare(x ** 2 + mastHeight ** 2),
    );
    return listDistinct(
      listCombinations(stakePositions, 2).map(([left, right]) => right - left),
    ).length;
  },

  'amc8-16-25-0115': () => {
    const bookCount = 5;
    const bookHeight = 30;
    const thickness = 4;
    const contactHeight = 24;
    const tilt = Math.acos(contactHeight / bookHeight);
    const firstBaseX = bookHeight * Math.sin(tilt);
    const baseSpacing = thickness / Math.cos(tilt);
    return (
      firstBaseX + (bookCount - 1) * baseSpacing + thickness * Math.cos(tilt)
    );
  },

  'amc8-16-25-0116': () => {
    const pointB = [72, 40];
    const streetWidths = [12, 8];
    // The crossings are fixed translations, and the remaining displacement is one straight walk.
    return calculateSum(streetWidths) + calculateDistance(streetWidths, pointB);
  },

  'amc8-16-25-0117': () => {
    const raftSide = 4;
    const axes = [
      { speed: 3, min: 13, max: 24 },
      { speed: 2, min: 6, max: 13 },
    ];
    const entryTime = Math.max(
      ...axes.map(({ speed, min }) => (min - raftSide) / speed),
    );
    const exitTime = Math.min(...axes.map(({ speed, max }) => max / speed));
    return exitTime - entryTime;
  },

  'amc8-16-25-0118': () => {
    const farCorner = [12, 8];
    const area = 10;
    const pegs = listCartesianProduct(farCorner.map(max => listRange(0, max)));
    return pegs.filter(
      peg => calculatePolygonArea([ORIGIN, farCorner, peg]) === area,
    ).length;
  },

  'amc8-16-25-0119': ({ choices }) => {
    const [pointCountAB, pointCountBC] = [13, 19];
    const gridSteps = listTuples(listRange(-7, 7), 2).filter(
      ([x, y]) => calculateGcd(x, y) === 1,
    );
    // B is the origin.
    const listEndpoints = pointCount =>
      gridSteps.map(step => step.map(offset => offset * (pointCount - 1)));
    const pointCounts = listCartesianProduct([
      listEndpoints(pointCountAB),
      listEndpoints(pointCountBC),
    ])
      .filter(([a, c]) => a[0] * c[1] !== a[1] * c[0])
      .map(([a, c]) => calculateGcd(a[0] - c[0], a[1] - c[1]) + 1);
    return getOnlyElement(
      choices.map(Number).filter(count => pointCounts.includes(count)),
    );
  },

  'amc8-16-25-0120': () => {
    const sidePairs = listCartesianProduct([
      listRectangleSides(ORIGIN, [12, 8]),
      listRectangleSides([14, 10], [18, 12]),
    ]);
    // The sums P + Q fill whole unit cells, and the midpoints are those sums at half scale.
    const sumCells = sidePairs.flatMap(([[startP, endP], [startQ, endQ]]) =>
      listCartesianProduct(
        [0, 1].map(axis =>
          listRange(startP[axis] + startQ[axis], endP[axis] + endQ[axis] - 1),
        ),
      ),
    );
    return listDistinct(sumCells).length / 4;
  },
};
