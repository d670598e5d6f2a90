import {
  calculateCellPerimeter,
  hasCell,
  listAdjacentCells,
} from '../support/cells';
import {
  calculateProduct,
  calculateSum,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  calculateFactorial,
  countCombinations,
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { getGridRows, listGridCells, listShapes } from '../support/figureData';
import { calculatePolygonArea } from '../support/geometry';
import {
  calculateModulo,
  joinDigits,
  listDigits,
  sumDigits,
  THREE_DIGIT_NUMBERS,
} from '../support/numbers';
import {
  areEqual,
  calculateRange,
  countOccurrences,
  getCommonValue,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the total distance traveled from 0 through `levels` and back to 0. */
function calculateRoundTripDistance(levels) {
  const starts = [0, ...levels];
  return calculateSum(
    [...levels, 0].map((level, index) => Math.abs(level - starts[index])),
  );
}

/** Counts the complete sequences that extend `sequence`, appending one of `listNextItems(sequence)` at a time. */
function countSequences(sequence, listNextItems, isComplete) {
  if (isComplete(sequence)) {
    return 1;
  }
  return calculateSum(
    listNextItems(sequence).map(item =>
      countSequences([...sequence, item], listNextItems, isComplete),
    ),
  );
}

function getLastItem(items) {
  return items[items.length - 1];
}

export const solvers: Solvers = {
  'amc8-16-25-0121': () => {
    const tokenCount = 43;
    const listNextSizes = piles => {
      if (piles.length === 0) {
        return listRange(1, tokenCount);
      }
      const lastSize = getLastItem(piles);
      return listRange(
        2 * lastSize,
        tokenCount - calculateSum(piles),
        lastSize,
      );
    };
    return countSequences(
      [],
      listNextSizes,
      piles => piles.length >= 2 && calculateSum(piles) === tokenCount,
    );
  },

  'amc8-16-25-0122': () => {
    const gridSide = 5;
    // The axes are 60 degrees apart, and each direction turns 60 degrees from the previous one.
    const directions = [
      [1, 0],
      [0, 1],
      [-1, 1],
      [-1, 0],
      [0, -1],
      [1, -1],
    ];
    const isInGrid = ([x, y]) => x >= 0 && y >= 0 && x + y <= gridSide;
    const listNextVertices = vertices => {
      if (vertices.length > directions.length) {
        return [];
      }
      const [x, y] = getLastItem(vertices);
      const [stepX, stepY] = directions[vertices.length - 1];
      return listRange(1, gridSide)
        .map(length => [x + length * stepX, y + length * stepY])
        .filter(isInGrid);
    };
    const isClosed = vertices =>
      vertices.length > directions.length &&
      areEqual(vertices[0], getLastItem(vertices));
    return calculateSum(
      listTuples(listRange(0, gridSide), 2)
        .filter(isInGrid)
        .map(start => countSequences([start], listNextVertices, isClosed)),
    );
  },

  'amc8-16-25-0123': () => {
    const divisors = [3, 4, 6];
    return listTuples(listRange(1, 6), 5).filter(code =>
      divisors.every(
        (divisor, index) =>
          joinDigits(code.slice(index, index + 3)) % divisor === 0,
      ),
    ).length;
  },

  'amc8-16-25-0124': () => {
    const locks = listRange(1, 4);
    const canOpenChest = (...keySets) =>
      locks.every(lock => keySets.some(keys => keys.includes(lock)));
    return listTuples(listSubsets(locks), 3).filter(
      ([kira, olga, wanda]) =>
        canOpenChest(kira, olga) &&
        canOpenChest(kira, wanda) &&
        canOpenChest(olga, wanda) &&
        !canOpenChest(wanda),
    ).length;
  },

  'amc8-16-25-0125': ({ figure }) => {
    const rows = getGridRows(figure);
    const columnCount = rows[0].length;
    const orientations = listTuples([true, false], 2).map(([top, left]) => ({
      top,
      left,
      bottom: !top,
      right: !left,
    }));
    const listNextTiles = tiles => {
      const index = tiles.length;
      return orientations.filter(
        tile =>
          (index % columnCount === 0 || tiles[index - 1].right === tile.left) &&
          (index < columnCount ||
            tiles[index - columnCount].bottom === tile.top),
      );
    };
    return countSequences(
      [],
      listNextTiles,
      tiles => tiles.length === rows.length * columnCount,
    );
  },

  'amc8-16-25-0126': () => {
    const spread = 4;
    return THREE_DIGIT_NUMBERS.map(listDigits).filter(
      digits => calculateRange(digits) === spread,
    ).length;
  },

  'amc8-16-25-0127': () =>
    THREE_DIGIT_NUMBERS.filter(
      value => sumDigits(value) === sumDigits(2 * value),
    ).length,

  'amc8-16-25-0128': () => {
    const digitCount = 4;
    const divisor = 5;
    const runBounds = listCombinations(listRange(0, digitCount), 2);
    const countDivisibleRuns = digits =>
      runBounds.filter(
        ([start, end]) =>
          calculateSum(digits.slice(start, end)) % divisor === 0,
      ).length;
    return listTuples(listRange(1, 9), digitCount).filter(
      digits => countDivisibleRuns(digits) === 1,
    ).length;
  },

  'amc8-16-25-0129': () => {
    const camperCount = 41;
    const archeryOrBaking = 19;
    const bakingOrCanoeing = 22;
    const archeryOrCanoeing = 17;
    // Each part counts the campers who take only that activity or exactly the other two.
    const inactiveCounts = listRange(0, camperCount).filter(noneCount => {
      const allThreeCount = 2 * noneCount;
      return listCompositions(
        camperCount - noneCount - allThreeCount,
        3,
        0,
      ).some(
        ([archery, baking, canoeing]) =>
          archery + baking === archeryOrBaking &&
          baking + canoeing === bakingOrCanoeing &&
          archery + canoeing === archeryOrCanoeing,
      );
    });
    return camperCount - getCommonValue(inactiveCounts);
  },

  'amc8-16-25-0130': () => {
    const studentCount = 90;
    const clubSizes = listCartesianProduct(
      [3, 5, 4].map(denominator =>
        listRange(denominator, studentCount, denominator),
      ),
    );
    const solutions = clubSizes.filter(([chess, drama, garden]) => {
      const chessAndDrama = (2 * chess) / 3;
      const dramaAndGarden = (3 * drama) / 5;
      const gardenAndChess = garden / 4;
      return (
        chessAndDrama + gardenAndChess <= chess &&
        chessAndDrama + dramaAndGarden <= drama &&
        dramaAndGarden + gardenAndChess <= garden &&
        chess + drama + garden ===
          studentCount + chessAndDrama + dramaAndGarden + gardenAndChess
      );
    });
    return getCommonValue(solutions.map(([, drama]) => drama));
  },

  'amc8-16-25-0131': () => {
    const lunch = { tableCount: 4, seatCount: 6 };
    const dinner = { tableCount: 3, seatCount: 8 };
    const countMealPairs = ({ tableCount, seatCount }) =>
      tableCount * countCombinations(seatCount, 2);
    const splits = listCompositions(lunch.seatCount, dinner.tableCount, 0).map(
      sizes => ({
        sizes,
        pairCount: calculateSum(sizes.map(size => countCombinations(size, 2))),
      }),
    );
    const minimizeRepeatedPairs = freeSeats => {
      if (calculateSum(freeSeats) === 0) {
        return 0;
      }
      return Math.min(
        ...splits
          .filter(({ sizes }) =>
            sizes.every((size, index) => size <= freeSeats[index]),
          )
          .map(
            ({ sizes, pairCount }) =>
              pairCount +
              minimizeRepeatedPairs(
                freeSeats.map((count, index) => count - sizes[index]),
              ),
          ),
      );
    };
    return (
      countMealPairs(lunch) +
      countMealPairs(dinner) -
      minimizeRepeatedPairs(Array(dinner.tableCount).fill(dinner.seatCount))
    );
  },

  'amc8-16-25-0132': () => {
    const firstCutCount = 36;
    const secondCutCount = 23;
    const wholeCounts = listTuples(listRange(1, firstCutCount), 2)
      .filter(sides => calculateProduct(sides) === firstCutCount)
      .flatMap(sides =>
        listCartesianProduct(
          sides.map(pegCount => listCompositions(pegCount, 2, 0)),
        ),
      )
      .filter(
        splits => calculateSum(splits.map(calculateProduct)) === secondCutCount,
      )
      .map(splits =>
        calculateSum(
          splits.flat().map(pegCount => countCombinations(pegCount, 2)),
        ),
      );
    return getCommonValue(wholeCounts);
  },

  'amc8-16-25-0133': ({ figure }) => {
    const borderLength = 22;
    const stones = listGridCells(figure);
    return listCombinations(stones, 2).filter(
      removed =>
        calculateCellPerimeter(
          stones.filter(stone => !removed.includes(stone)),
        ) === borderLength,
    ).length;
  },

  'amc8-16-25-0134': () =>
    listCombinations(listRange(1, 10), 4).filter(weights =>
      listSubsets(weights).some(
        pan => 2 * calculateSum(pan) === calculateSum(weights),
      ),
    ).length,

  'amc8-16-25-0135': () => {
    const sideCount = 6;
    const removedCount = 4;
    const triangles = listRange(0, sideCount - 1).map(index => [
      `side${index}`,
      `radius${index}`,
      `radius${(index + 1) % sideCount}`,
    ]);
    return listCombinations(
      listDistinct(triangles.flat()),
      removedCount,
    ).filter(removed =>
      triangles.every(edges => edges.some(edge => removed.includes(edge))),
    ).length;
  },

  'amc8-16-25-0136': () => {
    const horizontalStrips = ['h1', 'h2'];
    const verticalStrips = ['v1', 'v2', 'v3', 'v4'];
    const crossings = listCartesianProduct([horizontalStrips, verticalStrips]);
    const patterns = listPermutations([
      ...horizontalStrips,
      ...verticalStrips,
    ]).map(order =>
      crossings.map(
        ([horizontal, vertical]) =>
          order.indexOf(horizontal) > order.indexOf(vertical),
      ),
    );
    return listDistinct(patterns).length;
  },

  'amc8-16-25-0137': () => {
    const bedCount = 8;
    return listTuples(['tulip', 'iris', 'poppy'], bedCount).filter(beds =>
      beds.every((flower, index) =>
        [-1, 1].some(
          offset => beds[calculateModulo(index + offset, bedCount)] === flower,
        ),
      ),
    ).length;
  },

  'amc8-16-25-0138': () => {
    const chairCount = 7;
    const countStepsToOona = chair => Math.min(chair, chairCount - chair);
    return listPermutations(listRange(1, chairCount - 1)).filter(
      ([kit, wes]) => countStepsToOona(kit) < countStepsToOona(wes),
    ).length;
  },

  'amc8-16-25-0139': () => {
    const songs = listRange(1, 7);
    return calculateSum(
      listSubsets(songs)
        .filter(
          firstHalf => 2 * calculateSum(firstHalf) === calculateSum(songs),
        )
        .map(
          firstHalf =>
            calculateFactorial(firstHalf.length) *
            calculateFactorial(songs.length - firstHalf.length),
        ),
    );
  },

  'amc8-16-25-0140': () => {
    const distances = listPermutations(listRange(1, 6)).map(
      calculateRoundTripDistance,
    );
    return countOccurrences(distances, Math.max(...distances));
  },

  'amc8-16-25-0141': () => {
    const astronauts = listRange(1, 4);
    const maxOutsideCount = 2;
    const listNextPassages = log => {
      const outside = astronauts.filter(
        name => countOccurrences(log, name) === 1,
      );
      const waiting = astronauts.filter(name => !log.includes(name));
      return outside.length < maxOutsideCount
        ? [...outside, ...waiting]
        : outside;
    };
    return countSequences(
      [],
      listNextPassages,
      log => log.length === 2 * astronauts.length,
    );
  },

  'amc8-16-25-0142': () => {
    const schedules = listCombinations(listRange(1, 8), 3);
    return listTuples(schedules, 2).filter(
      ([kofi, winona]) => Math.min(...winona) >= Math.max(...kofi),
    ).length;
  },

  'amc8-16-25-0143': ({ figure }) => {
    const points = listShapes(figure, 'dots').flatMap(shape => shape.dots);
    return listCombinations(points, 4).filter(vertices => {
      // The four triangles cover the convex hull twice, so a triangular hull is half of their sum.
      const areas = listCombinations(vertices, 3).map(calculatePolygonArea);
      return 2 * Math.max(...areas) < calculateSum(areas);
    }).length;
  },

  'amc8-16-25-0144': () => {
    const pegValues = [1, 2, 4, 8, 16, 32, 64, 128, 256];
    const totalLimit = 400;
    return listDistinct(
      listCombinations(pegValues, 3).map(calculateSum),
    ).filter(total => total < totalLimit).length;
  },

  'amc8-16-25-0145': () =>
    listDistinct(listCombinations(listDigits(123454321), 4)).length,

  'amc8-16-25-0146': () => {
    const rowCount = 5;
    const litCount = 6;
    // In barycentric coordinates, each reflection swaps two coordinates.
    const bulbs = listCompositions(rowCount - 1, 3, 0);
    const reflections = [
      [0, 2, 1],
      [2, 1, 0],
      [1, 0, 2],
    ].map(axes =>
      bulbs.map(bulb => {
        const image = axes.map(axis => bulb[axis]);
        return bulbs.findIndex(other => areEqual(other, image));
      }),
    );
    return listCombinations(listRange(0, bulbs.length - 1), litCount).filter(
      litIndexes =>
        reflections.some(imageIndexes =>
          litIndexes.every(index => litIndexes.includes(imageIndexes[index])),
        ),
    ).length;
  },

  'amc8-16-25-0147': () => {
    const width = 5;
    const height = 4;
    const school = { column: 1, row: 2 };
    const castle = { column: 3, row: 1 };
    return listCombinations(listRange(0, width + height - 1), width).filter(
      rightStepIndexes => {
        const routeHeights = rightStepIndexes.map(
          (stepIndex, column) => stepIndex - column,
        );
        const isBelowRoute = ({ column, row }) => row < routeHeights[column];
        return isBelowRoute(school) !== isBelowRoute(castle);
      },
    ).length;
  },

  'amc8-16-25-0148': () => {
    const width = 4;
    const height = 3;
    const blockCount = 9;
    const corners = listCartesianProduct([
      listRange(0, width),
      listRange(0, height),
    ]);
    const listNextCorners = walk => {
      if (walk.length > blockCount) {
        return [];
      }
      return listAdjacentCells(getLastItem(walk)).filter(
        corner => hasCell(corners, corner) && !hasCell(walk, corner),
      );
    };
    return countSequences(
      [[0, 0]],
      listNextCorners,
      walk =>
        walk.length === blockCount + 1 &&
        areEqual(getLastItem(walk), [width, height]),
    );
  },

  'amc8-16-25-0149': () => {
    const hourCount = 12;
    // Entry n holds the clock positions of the paths that arrive at circle n from inside.
    const entryHours = [
      [3, 7, 11],
      [1, 3, 9],
      [1, 5, 11],
    ];
    const gate = [2, 1];
    const listNextPoints = route => {
      const [circle, hour] = getLastItem(route);
      const neighbors = [-1, 1].map(step => [
        circle,
        calculateModulo(hour + step, hourCount),
      ]);
      if (entryHours[circle + 1]?.includes(hour)) {
        neighbors.push([circle + 1, hour]);
      }
      return neighbors.filter(point => !hasCell(route, point));
    };
    return calculateSum(
      entryHours[0].map(hour =>
        countSequences([[0, hour]], listNextPoints, route =>
          hasCell(route, gate),
        ),
      ),
    );
  },

  'amc8-16-25-0150': () => {
    const spaceCount = 14;
    const vehicleLengths = [2, 3, 4];
    const positions = vehicleLengths.map(length =>
      listRange(0, spaceCount - length).map(start => ({
        start,
        end: start + length,
      })),
    );
    const areSeparated = (first, second) =>
      first.end < second.start || second.end < first.start;
    return listCartesianProduct(positions).filter(
      ([van, truck, bus]) =>
        areSeparated(van, truck) &&
        areSeparated(van, bus) &&
        areSeparated(truck, bus),
    ).length;
  },

  'amc8-16-25-0151': () => {
    const diveCount = 6;
    const maxScore = 10;
    const meanScore = 9;
    const perfectCount = 2;
    return listCompositions(
      diveCount * (maxScore - meanScore),
      diveCount,
      0,
    ).filter(deductions => countOccurrences(deductions, 0) === perfectCount)
      .length;
  },

  'amc8-16-25-0152': () => {
    const mangoCount = 10;
    const limeCount = 14;
    const basketCount = 4;
    const basketSize = 6;
    return listTuples(listCompositions(basketSize, 2), basketCount).filter(
      baskets =>
        calculateSum(baskets.map(([mangoes]) => mangoes)) === mangoCount &&
        calculateSum(baskets.map(([, limes]) => limes)) === limeCount,
    ).length;
  },

  'amc8-16-25-0153': () => {
    const columnCount = 5;
    const maxHeight = 4;
    const perimeter = 18;
    return listTuples(listRange(1, maxHeight), columnCount).filter(
      heights =>
        heights.includes(maxHeight) &&
        2 * columnCount + calculateRoundTripDistance(heights) === perimeter,
    ).length;
  },

  'amc8-16-25-0154': () => {
    const drummerCount = 10;
    const squadCount = 3;
    return calculateSum(
      listCompositions(drummerCount, squadCount).map(calculateProduct),
    );
  },
};
