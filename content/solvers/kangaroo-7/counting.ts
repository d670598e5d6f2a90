import {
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
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { ORIGIN, rotatePoint } from '../support/geometry';
import { listDigits } from '../support/numbers';
import { getSideOfLine, isOnSegment } from '../support/polygons';
import { shiftWeekday } from '../support/time';
import { calculateRange, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

function isCounterclockwiseTrapezoid(vertices) {
  const sides = vertices.map(([x, y], index) => {
    const [previousX, previousY] = vertices.at(index - 1);
    return [x - previousX, y - previousY];
  });
  const parallelPairCount = [0, 1].filter(
    index => getSideOfLine([ORIGIN, sides[index]], sides[index + 2]) === 0,
  ).length;
  return (
    parallelPairCount === 1 &&
    sides.every(
      (side, index) => getSideOfLine([ORIGIN, sides.at(index - 1)], side) === 1,
    )
  );
}

/** Returns the left-to-right orders of `mobile`, which is an ornament or a pair of mobiles. */
function listMobileOrders(mobile) {
  if (!Array.isArray(mobile)) {
    return [[mobile]];
  }
  return listCartesianProduct(mobile.map(listMobileOrders)).flatMap(
    ([left, right]) => [
      [...left, ...right],
      [...right, ...left],
    ],
  );
}

export const solvers: Solvers = {
  'kangaroo-7-0094': () => {
    const partLengths = [4, 2, 5, 3];
    const overallLengths = listTuples([1, -1], partLengths.length).map(
      directions => {
        const positions = [0];
        partLengths.forEach((length, index) => {
          positions.push(positions[index] + directions[index] * length);
        });
        return calculateRange(positions);
      },
    );
    return listDistinct(overallLengths).length;
  },

  'kangaroo-7-0095': () => {
    const trains = [
      { length: 100, poleCount: 7 },
      { length: 55, poleCount: 5 },
    ];
    const offsetStep = 0.5;
    return getOnlyElement(
      listRange(1, 55).filter(spacing =>
        trains.every(({ length, poleCount }) =>
          listRange(0, spacing - offsetStep, offsetStep).some(
            offset => listRange(offset, length, spacing).length === poleCount,
          ),
        ),
      ),
    );
  },

  'kangaroo-7-0096': () => {
    const hexagons = [1, 2, 3].map(radius =>
      listRange(0, 300, 60).map(degrees => rotatePoint([radius, 0], degrees)),
    );
    const outerHexagon = hexagons.at(-1);
    const segments = [
      ...hexagons.flatMap(hexagon =>
        hexagon.map((vertex, index) => [hexagon.at(index - 1), vertex]),
      ),
      ...[0, 1, 2].map(index => [outerHexagon[index], outerHexagon[index + 3]]),
    ];
    const points = [[0, 0], ...hexagons.flat()];
    const indices = listRange(0, points.length - 1);
    const indicesBySegment = segments.map(segment =>
      indices.filter(index => isOnSegment(segment, points[index])),
    );
    const neighbors = indices.map(index =>
      listDistinct(
        indicesBySegment.filter(members => members.includes(index)).flat(),
      ),
    );
    const extendPath = path =>
      neighbors[path.at(-1)]
        .filter(index => !path.includes(index))
        .map(index => [...path, index]);
    const trapezoids = indices
      .map(index => [index])
      .flatMap(extendPath)
      .flatMap(extendPath)
      .flatMap(extendPath)
      .filter(path => neighbors[path[0]].includes(path.at(-1)))
      .filter(path =>
        isCounterclockwiseTrapezoid(path.map(index => points[index])),
      );
    return listDistinct(trapezoids.map(sortNumbers)).length;
  },

  'kangaroo-7-0097': () => {
    const leftBar = ['sun', ['moon', 'moon']];
    const rightBar = [['snowflake', 'balloon'], 'rocket'];
    return listDistinct(listMobileOrders([leftBar, rightBar])).length;
  },

  'kangaroo-7-0098': () => {
    const winningDifference = 5;
    const winningSum = 5;
    return listRange(1000, 9999)
      .map(listDigits)
      .filter(
        ([first, second, third, fourth]) =>
          Math.abs(first - second) === winningDifference &&
          third + fourth === winningSum,
      ).length;
  },

  'kangaroo-7-0099': () => {
    const tokens = listRange(1, 9);
    const leftCount = 5;
    const sharedCount = 2;
    const leftSum = 29;
    const rightSum = 32;
    const sharedPairs = listCombinations(tokens, leftCount)
      .filter(leftTokens => calculateSum(leftTokens) === leftSum)
      .flatMap(leftTokens => {
        const rightOnlyTokens = tokens.filter(
          token => !leftTokens.includes(token),
        );
        return listCombinations(leftTokens, sharedCount).filter(
          pair => calculateSum([...pair, ...rightOnlyTokens]) === rightSum,
        );
      });
    return getCommonValue(sharedPairs.map(pair => Math.min(...pair)));
  },

  'kangaroo-7-0100': () => {
    const orders = listPermutations(['goat', 'pony', 'rabbit', 'hen']);
    return shiftWeekday('Monday', orders.length - 1);
  },

  'kangaroo-7-0101': () => {
    const posts = listRange(1, 10);
    return listCombinations(posts, 3).filter(
      ([left, middle, right]) => middle - left < right - middle,
    ).length;
  },

  'kangaroo-7-0102': () => {
    const size = 4;
    const cornerRouteCount = 136;
    const countRoutes = (gateCounts, x, y) =>
      x + y === size
        ? gateCounts[x]
        : countRoutes(gateCounts, x - 1, y) + countRoutes(gateCounts, x, y - 1);
    const blankCounts = listRange(0, cornerRouteCount);
    return getCommonValue(
      listCartesianProduct([[3], blankCounts, [10], blankCounts, [5]])
        .filter(
          gateCounts =>
            countRoutes(gateCounts, size, size) === cornerRouteCount,
        )
        .map(gateCounts => countRoutes(gateCounts, size - 1, size - 1)),
    );
  },

  'kangaroo-7-0103': () => {
    const nightCount = 7;
    const stayCount = 3;
    return listCompositions(nightCount, stayCount).length;
  },
};
