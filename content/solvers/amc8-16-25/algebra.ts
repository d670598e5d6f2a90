import { listAdjacentCells, parseCells } from '../support/cells';
import {
  calculateMean,
  calculateMedian,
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
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { readGridNumbers } from '../support/figureData';
import { calculatePolygonArea, intersectLines } from '../support/geometry';
import { isCloseTo } from '../support/numbers';
import { findRoot } from '../support/search';
import {
  areEqual,
  calculateRange,
  getCommonValue,
  listModes,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the greatest `x[target] - x[source]`, where each constraint requires `x[to] - x[from] <= limit`. */
function maximizeDifference(constraints, variableCount, source, target) {
  const bounds = Array(variableCount).fill(Infinity);
  bounds[source] = 0;
  for (let iteration = 0; iteration < variableCount; iteration += 1) {
    for (const { from, to, limit } of constraints) {
      bounds[to] = Math.min(bounds[to], bounds[from] + limit);
    }
  }
  if (
    constraints.some(({ from, to, limit }) => bounds[to] > bounds[from] + limit)
  ) {
    throw new RangeError('constraints contain a negative cycle');
  }
  return bounds[target];
}

export const solvers: Solvers = {
  'amc8-16-25-0041': () => {
    const stickLength = 100;
    const jumpCount = 5;
    const finalPosition = 37;
    const reversedPaths = listTuples([0, stickLength], jumpCount).map(ends => {
      const positions = [finalPosition];
      ends.forEach((end, index) => positions.push(2 * positions[index] - end));
      return positions;
    });
    const path = getOnlyElement(
      reversedPaths.filter(positions =>
        positions.every(position => position >= 0 && position <= stickLength),
      ),
    );
    return calculateSum(
      path.slice(1).map((position, index) => Math.abs(position - path[index])),
    );
  },

  'amc8-16-25-0042': () => {
    const fencing = { count: 12, mean: 150 };
    const rowing = { count: 18, mean: 160 };
    const sharedMean = 151;
    const roomMean = 157;
    return getOnlyElement(
      listRange(1, fencing.count).filter(sharedCount => {
        const heightSum =
          fencing.count * fencing.mean +
          rowing.count * rowing.mean -
          sharedCount * sharedMean;
        return (
          heightSum === roomMean * (fencing.count + rowing.count - sharedCount)
        );
      }),
    );
  },

  'amc8-16-25-0043': () => {
    const iterationCount = 200;
    const values = { a: 0, b: 0, c: 0, d: 0, hub: 20, end: 122 };
    const neighborsByCircle = {
      a: ['b', 'hub'],
      b: ['a', 'c', 'hub'],
      c: ['b', 'd', 'hub'],
      d: ['c', 'end', 'hub'],
    };
    for (let iteration = 0; iteration < iterationCount; iteration += 1) {
      for (const [circle, neighbors] of Object.entries(neighborsByCircle)) {
        values[circle] = calculateMean(neighbors.map(node => values[node]));
      }
    }
    return values.d;
  },

  'amc8-16-25-0044': () => {
    const maxScore = 100;
    // For a given third-lowest score, 0, 1 and a consecutive run minimize the mean.
    const lowScores = [0, 1];
    let maxClassSize = 0;
    for (const thirdLowest of listRange(lowScores.length, maxScore)) {
      const scores = [...lowScores];
      for (const score of listRange(thirdLowest, maxScore)) {
        scores.push(score);
        if (thirdLowest > calculateMean(scores)) {
          maxClassSize = Math.max(maxClassSize, scores.length);
        }
      }
    }
    return maxClassSize;
  },

  'amc8-16-25-0045': () => {
    const mean = 17;
    const expectedMedians = [12, 12, 15, 19, 19];
    const total = mean * expectedMedians.length;
    const listMedians = values =>
      sortNumbers(
        values.map((_, coveredIndex) =>
          calculateMedian([
            ...values.slice(0, coveredIndex),
            ...values.slice(coveredIndex + 1),
          ]),
        ),
      );
    const lowValues = listRange(-10, expectedMedians[0], 0.5);
    const candidates = listTuples(lowValues, 2).map(([first, second]) => {
      const third = 2 * Math.min(...expectedMedians) - second;
      const fourth = 2 * Math.max(...expectedMedians) - third;
      const firstFour = [first, second, third, fourth];
      return [...firstFour, total - calculateSum(firstFour)];
    });
    return getCommonValue(
      candidates
        .filter(values => areEqual(listMedians(values), expectedMedians))
        .filter(values => listModes(values).length === 1)
        .map(calculateRange),
    );
  },

  'amc8-16-25-0046': () => {
    const knownCounts = [7, 5, 8, 1];
    const searchLimit = 200;
    return calculateSum(
      listRange(0, searchLimit).filter(fiveStarCount => {
        const ratings = [...knownCounts, fiveStarCount].flatMap(
          (count, index) => Array(count).fill(index + 1),
        );
        return isCloseTo(calculateMean(ratings), calculateMedian(ratings));
      }),
    );
  },

  'amc8-16-25-0047': () => {
    const start = 8;
    const minValue = 1000;
    const maxValue = 9999;
    const displays = new Set([start]);
    for (const display of displays) {
      [2 * display - 3, 3 * display - 6]
        .filter(value => value <= maxValue)
        .forEach(value => displays.add(value));
    }
    return [...displays].filter(value => value >= minValue).length;
  },

  'amc8-16-25-0048': () => {
    const balloons = [
      { start: 0, speed: 8 },
      { start: 240, speed: 1 },
      { start: 300, speed: 3 },
    ];
    const searchLimit = 10000;
    const times = balloons.map((_, middleIndex) =>
      findRoot(
        time => {
          const heights = balloons.map(
            ({ start, speed }) => start + speed * time,
          );
          return heights[middleIndex] - calculateMean(heights);
        },
        0,
        searchLimit,
      ),
    );
    return calculateRange(times);
  },

  'amc8-16-25-0049': () => {
    const hal = 0;
    const uma = hal + 30;
    const yuri = uma + 50;
    const searchLimit = 100;
    const roads = listRange(1, searchLimit).map(eastCount => [
      ...listRange(1, 2 * eastCount).map(index => hal - index ** 2),
      hal,
      uma,
      yuri,
      ...listRange(1, eastCount).map(index => yuri + index ** 2),
    ]);
    return getOnlyElement(
      roads.filter(houses => {
        const sumDistances = home =>
          calculateSum(houses.map(house => Math.abs(house - home)));
        return (
          sumDistances(yuri) - sumDistances(uma) ===
          2 * (sumDistances(uma) - sumDistances(hal))
        );
      }),
    ).length;
  },

  'amc8-16-25-0050': () => {
    const hikes = { pr: 18, ps: 30, qr: 15, rs: 22, rt: 16 };
    // Every listed hike, and the hike from Q to T, passes the middle junction.
    const junctionToR = findRoot(
      length => hikes.pr - length + (hikes.rs - length) - hikes.ps,
      0,
      hikes.qr,
    );
    const junctionToQ = hikes.qr - junctionToR;
    const junctionToT = hikes.rt - junctionToR;
    return junctionToQ + junctionToT;
  },

  'amc8-16-25-0051': () => {
    const treeCount = 24;
    const tulipCount = 131;
    const tulipsPerGap = { birches: 2, pines: 5, mixed: 9 };
    const [pineCount] = getOnlyElement(
      listCompositions(treeCount, 2).filter(([pines, birches]) =>
        listRange(1, Math.min(pines, birches)).some(
          runCount =>
            (pines - runCount) * tulipsPerGap.pines +
              (birches - runCount) * tulipsPerGap.birches +
              2 * runCount * tulipsPerGap.mixed ===
            tulipCount,
        ),
      ),
    );
    return pineCount;
  },

  'amc8-16-25-0052': ({ figure }) => {
    const readings = readGridNumbers(figure);
    const cells = parseCells(['###', '###', '###']);
    const readDetector = (coins, cell) =>
      calculateSum(
        [cell, ...listAdjacentCells(cell)].map(
          ([row, column]) => coins[row]?.[column] ?? 0,
        ),
      );
    // The top row determines the field: each reading fixes the square below it.
    const topRows = listCompositions(readings[0][1], 4, 0).map(parts =>
      parts.slice(0, 3),
    );
    const fields = topRows.map(topRow => {
      const coins = [topRow, [0, 0, 0], [0, 0, 0]];
      for (const [row, column] of cells.slice(0, -topRow.length)) {
        coins[row + 1][column] =
          readings[row][column] - readDetector(coins, [row, column]);
      }
      return coins;
    });
    const field = getOnlyElement(
      fields.filter(coins =>
        cells.every(
          ([row, column]) =>
            coins[row][column] >= 0 &&
            readDetector(coins, [row, column]) === readings[row][column],
        ),
      ),
    );
    return field[1][1];
  },

  'amc8-16-25-0053': () => {
    const players = [
      { gems: 7, keys: 3 },
      { gems: 3, keys: 10 },
      { gems: 8, keys: 1 },
    ];
    const searchLimit = 75;
    const winningScores = listTuples(listRange(1, searchLimit), 2)
      .map(([gemValue, keyValue]) =>
        players.map(({ gems, keys }) => gems * gemValue + keys * keyValue),
      )
      .filter(([hilda, quinn, usha]) => hilda > quinn && quinn > usha)
      .map(([hilda]) => hilda);
    return Math.min(...winningScores);
  },

  'amc8-16-25-0054': () => {
    const carCount = 10;
    const maxInThreeCars = 60;
    const minInFiveCars = 94;
    // Variable n is the number of people in the first n cars.
    const constraints = [
      ...listRange(3, carCount).map(end => ({
        from: end - 3,
        to: end,
        limit: maxInThreeCars,
      })),
      ...listRange(5, carCount).map(end => ({
        from: end,
        to: end - 5,
        limit: -minInFiveCars,
      })),
      ...listRange(1, carCount).map(end => ({
        from: end,
        to: end - 1,
        limit: 0,
      })),
    ];
    const maxFirstCar = maximizeDifference(constraints, carCount + 1, 0, 1);
    const minFirstCar = -maximizeDifference(constraints, carCount + 1, 1, 0);
    return maxFirstCar - minFirstCar;
  },

  'amc8-16-25-0055': () => {
    const crossingHeight = 10;
    const areaWithYAxis = 3;
    const buildLine = (slope, intercept) => [
      [0, intercept],
      [1, intercept + slope],
    ];
    const areas = listCombinations(listRange(-20, 20, 0.5), 2).flatMap(
      ([slope, intercept]) => {
        const lines = [
          buildLine(slope, intercept),
          buildLine(intercept, slope),
        ];
        const crossing = intersectLines(...lines);
        const area = calculatePolygonArea([
          crossing,
          [0, slope],
          [0, intercept],
        ]);
        if (
          !isCloseTo(crossing[1], crossingHeight) ||
          !isCloseTo(area, areaWithYAxis)
        ) {
          return [];
        }
        const xIntercepts = lines.map(line =>
          intersectLines(line, buildLine(0, 0)),
        );
        return [calculatePolygonArea([crossing, ...xIntercepts])];
      },
    );
    return getOnlyElement(areas);
  },

  'amc8-16-25-0056': () => {
    const knownSlopes = [2, 3];
    // Scaling and translation move the common point to (0, 1).
    const [first, second] = knownSlopes.map(slope => -1 / slope);
    const thirdIntercepts = [
      (first + second) / 2,
      2 * first - second,
      2 * second - first,
    ];
    return calculateSum(thirdIntercepts.map(intercept => -1 / intercept));
  },

  'amc8-16-25-0057': () => {
    const width = 8;
    const threads = listCartesianProduct([listRange(1, 5), listRange(1, 7)]);
    const coordinates = listPermutations(threads, 2)
      .map(([first, second]) => [first[0] - second[0], second[1] - first[1]])
      .filter(([leftGap, rightGap]) => leftGap > 0 && rightGap > 0)
      .map(([leftGap, rightGap]) => (width * leftGap) / (leftGap + rightGap));
    return listDistinct(coordinates).length;
  },

  'amc8-16-25-0058': () => {
    const maxColumnCount = 29;
    const expectedDifference = 720;
    const blockSizes = [];
    for (const columnCount of listRange(2, maxColumnCount)) {
      for (const [topLeft, topRight] of listCombinations(
        listRange(1, columnCount),
        2,
      )) {
        const side = topRight - topLeft + 1;
        const bottomLeft = topLeft + (side - 1) * columnCount;
        const bottomRight = topRight + (side - 1) * columnCount;
        if (
          Math.abs(topLeft * bottomRight - topRight * bottomLeft) ===
          expectedDifference
        ) {
          blockSizes.push(side ** 2);
        }
      }
    }
    return getCommonValue(blockSizes);
  },

  'amc8-16-25-0059': () => {
    const maxSide = 50;
    const areaDivisor = 100;
    return listCombinations(listRange(1, maxSide), 2).filter(
      ([hole, sheet]) => (sheet ** 2 - hole ** 2) % areaDivisor === 0,
    ).length;
  },

  'amc8-16-25-0060': () => {
    const volumeGain = 140;
    const volumeLoss = 102;
    const searchLimit = 20;
    const calculateVolumeChange = (edges, change) =>
      calculateProduct(edges.map(edge => edge + change)) -
      calculateProduct(edges);
    const squaredDiagonals = listTuples(listRange(2, searchLimit), 3)
      .filter(
        edges =>
          calculateVolumeChange(edges, 1) === volumeGain &&
          calculateVolumeChange(edges, -1) === -volumeLoss,
      )
      .map(edges => calculateSum(edges.map(edge => edge ** 2)));
    return Math.sqrt(getCommonValue(squaredDiagonals));
  },
};
