import {
  calculateMean,
  calculateMedian,
  calculateSum,
  calculateWeightedSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { intersectLines } from '../support/geometry';
import { calculateModulo, isCloseTo } from '../support/numbers';
import { listPartitions } from '../support/partitions';
import { findRoot } from '../support/search';
import { areEqual, getCommonValue, listColumns } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns a table whose entry `[size][sum]` is the number of such subsets of `values`. */
function countSubsetsBySizeAndSum(values) {
  const total = calculateSum(values);
  const counts = listRange(0, values.length).map(() =>
    Array(total + 1).fill(0),
  );
  counts[0][0] = 1;
  for (const value of values) {
    for (let size = values.length; size > 0; size -= 1) {
      for (let sum = value; sum <= total; sum += 1) {
        counts[size][sum] += counts[size - 1][sum - value];
      }
    }
  }
  return counts;
}

export const solvers: Solvers = {
  'kangaroo-7-0033': () => {
    const adaFinalCount = 26;
    const yulFinalCount = 21;
    const starts = listTuples(listRange(0, 100), 2).filter(
      ([yulCount, adaAndKipCount]) => {
        const firstShare = adaAndKipCount / 2;
        const secondShare = (firstShare + yulCount) / 2;
        const thirdShare = (firstShare + secondShare) / 2;
        return secondShare === yulFinalCount && thirdShare === adaFinalCount;
      },
    );
    return getOnlyElement(starts)[0];
  },

  'kangaroo-7-0034': ({ figure }) => {
    const moveCount = 4;
    const finalTowers = sortNumbers(
      requireFigure(figure, 'cubes')
        .heights.flat()
        .filter(height => height > 0),
    );
    const applyMove = towers =>
      sortNumbers([...towers.map(height => height - 1), towers.length]).filter(
        height => height > 0,
      );
    const cubeCount = calculateSum(finalTowers);
    const starts = listRange(1, cubeCount)
      .flatMap(towerCount => listPartitions(cubeCount, towerCount))
      .filter(towers =>
        areEqual(
          listRange(1, moveCount).reduce(applyMove, towers),
          finalTowers,
        ),
      );
    return getCommonValue(starts.map(towers => towers.length));
  },

  'kangaroo-7-0035': () => {
    const ageDifference = 6;
    const keremFraction = 1 / 2;
    const sisterFraction = 4 / 5;
    return findRoot(
      age => age * keremFraction - (age - ageDifference) * sisterFraction,
      ageDifference,
      100,
    );
  },

  'kangaroo-7-0036': () => {
    const treeCount = 20;
    const replacementAge = 10;
    const targetAges = [3, 4, 5];
    const targetYear = 2020;
    const otherYears = [2017, 2024];
    const totalByYear = { 2017: 100, 2020: 90, 2024: 80 };
    // Ages that change the totals equally form one group.
    const ageGroups = listDistinct(
      listRange(0, replacementAge - 1).map(age => ({
        targetWeight: targetAges.includes(age) ? 1 : 0,
        changes: otherYears.map(
          year =>
            calculateModulo(age + year - targetYear, replacementAge) - age,
        ),
      })),
    );
    const changesByYear = listColumns(ageGroups.map(group => group.changes));
    const targetWeights = ageGroups.map(group => group.targetWeight);
    return getCommonValue(
      listCompositions(treeCount, ageGroups.length, 0)
        .filter(counts =>
          otherYears.every(
            (year, index) =>
              calculateWeightedSum(counts, changesByYear[index]) ===
              totalByYear[year] - totalByYear[targetYear],
          ),
        )
        .map(counts => calculateWeightedSum(counts, targetWeights)),
    );
  },

  'kangaroo-7-0037': () => {
    const digits = [4, 5, 6, 7];
    const stickCounts = [4, 5, 6, 3];
    const stickTotal = 80;
    const digitSum = 104;
    return getCommonValue(
      listCartesianProduct(
        stickCounts.slice(1).map(sticks => listRange(0, stickTotal / sticks)),
      )
        .map(otherCounts => {
          const usedSticks = calculateWeightedSum(
            otherCounts,
            stickCounts.slice(1),
          );
          return [(stickTotal - usedSticks) / stickCounts[0], ...otherCounts];
        })
        .filter(([fourCount]) => Number.isInteger(fourCount) && fourCount >= 0)
        .filter(counts => calculateWeightedSum(counts, digits) === digitSum)
        .map(counts => counts[digits.indexOf(7)]),
    );
  },

  'kangaroo-7-0038': () => {
    const faces = listRange(1, 6);
    const oppositeSum = 7;
    const topMean = 4.5;
    const listVisibleFaces = top =>
      faces.filter(face => face !== oppositeSum - top);
    return getCommonValue(
      listRange(1, 4)
        .flatMap(diceCount => listTuples(faces, diceCount))
        .filter(tops => calculateMean(tops) === topMean)
        .map(tops => calculateMean(tops.flatMap(listVisibleFaces))),
    );
  },

  'kangaroo-7-0039': () => {
    const cards = listRange(1, 20);
    const meanDifference = 9;
    const total = calculateSum(cards);
    const subsetCounts = countSubsetsBySizeAndSum(cards);
    return calculateSum(
      listCartesianProduct([
        listRange(1, cards.length - 1),
        listRange(1, total),
      ])
        .filter(([size, sum]) =>
          isCloseTo(
            (total - sum) / (cards.length - size) - sum / size,
            meanDifference,
          ),
        )
        .map(([size, sum]) => subsetCounts[size][sum]),
    );
  },

  'kangaroo-7-0040': () => {
    const removedCount = 5;
    const giantCount = 9;
    const oddCheeseCounts = listRange(11, 61, 2);
    return getCommonValue(
      oddCheeseCounts.map(cheeseCount => {
        const albaWeight = calculateMedian(listRange(1, cheeseCount));
        const weights = listRange(1, cheeseCount + giantCount).slice(
          removedCount,
        );
        const kojiWeight = calculateMedian(weights);
        return weights.filter(
          weight => weight > albaWeight && weight < kojiWeight,
        ).length;
      }),
    );
  },

  'kangaroo-7-0041': () => {
    const calculateMissingLength = x =>
      calculateSum([2 * x + 9, x + 4]) - calculateSum([x - 1, x - 1]);
    const constant = calculateMissingLength(0);
    const coefficient = calculateMissingLength(1) - constant;
    return `$${coefficient === 1 ? '' : coefficient}x + ${constant}$`;
  },

  'kangaroo-7-0042': () => {
    const factor = 3;
    const movedSeatCount = 7;
    return getOnlyElement(
      listRange(1, 101, 2).filter(seatCount =>
        listRange(1, seatCount).some(
          seat =>
            seat === factor * (seatCount + 1 - seat) &&
            Math.abs(seat - (seatCount + 1) / 2) === movedSeatCount,
        ),
      ),
    );
  },

  'kangaroo-7-0043': () => {
    const wireLength = 302;
    const width = 50;
    const height = 34;
    const listPieceLengths = coordinates =>
      coordinates
        .slice(1)
        .map((value, index) => Math.abs(value - coordinates[index]));
    const listHorizontalLengths = gap =>
      listPieceLengths([0, width, 0, width - gap, gap, width - 2 * gap]);
    const listVerticalLengths = gap =>
      listPieceLengths([0, height, gap, height - gap, 2 * gap]);
    const gapWidth = findRoot(
      gap =>
        calculateSum([
          ...listHorizontalLengths(gap),
          ...listVerticalLengths(gap),
        ]) - wireLength,
      0,
      height / 3,
    );
    return listHorizontalLengths(gapWidth).at(-1);
  },

  'kangaroo-7-0044': () => {
    const length = 63;
    const roundCount = 3;
    const moveLeftSeed = position => 2 * position;
    const moveRightSeed = position => 2 * length - 2 * position;
    const moveSeed = position =>
      position <= length / 2 ? moveLeftSeed(position) : moveRightSeed(position);
    const findFirstReturn = start =>
      listRange(1, roundCount).find(count =>
        isCloseTo(listRange(1, count).reduce(moveSeed, start), start),
      );
    // Each sequence of halves is a linear map with one fixed point.
    const fixedPoints = listTuples(
      [moveLeftSeed, moveRightSeed],
      roundCount,
    ).map(moves =>
      findRoot(
        start =>
          moves.reduce((position, move) => move(position), start) - start,
        -length,
        2 * length,
      ),
    );
    return calculateSum(
      fixedPoints.filter(start => findFirstReturn(start) === roundCount),
    );
  },

  'kangaroo-7-0045': () => {
    const gateHeight = 19;
    const openingWidth = 7;
    return findRoot(
      longSide => longSide - 2 * (gateHeight - longSide) - openingWidth,
      0,
      gateHeight,
    );
  },

  'kangaroo-7-0046': () => {
    const finalCount = 15;
    // Every trade adds a token, so the final token count bounds the trades.
    const tradeCounts = listRange(0, 3 * finalCount);
    const tradeTotals = listTuples(tradeCounts, 2).flatMap(
      ([roundTrades, squareTrades]) =>
        tradeCounts
          .filter(starTrades => {
            const roundCount = 1 - roundTrades + starTrades;
            const squareCount = 2 * roundTrades - squareTrades + starTrades;
            const starCount = 3 * squareTrades - starTrades;
            return [roundCount, squareCount, starCount].every(
              count => count === finalCount,
            );
          })
          .map(starTrades => roundTrades + squareTrades + starTrades),
    );
    return getOnlyElement(tradeTotals);
  },

  'kangaroo-7-0047': () => {
    const closestGuess = 52;
    const secondGuess = 70;
    const otherGuesses = [40, 85];
    return listRange(0, 200).filter(acornCount => {
      const calculateError = guess => Math.abs(guess - acornCount);
      return (
        calculateError(closestGuess) < calculateError(secondGuess) &&
        otherGuesses.every(
          guess => calculateError(guess) > calculateError(secondGuess),
        )
      );
    }).length;
  },

  'kangaroo-7-0048': () => {
    const capacity = 100;
    const tripCount = 7;
    const loads = listRange(1, capacity);
    // Merging the parcels of a trip keeps the trips valid, so each load is one parcel.
    const addTrip = states =>
      loads.map(load => ({
        lastLoad: load,
        minTotal: Math.min(
          ...states
            .filter(({ lastLoad }) => lastLoad + load > capacity)
            .map(({ minTotal }) => minTotal + load),
        ),
      }));
    const firstTrips = loads.map(load => ({ lastLoad: load, minTotal: load }));
    const lastTrips = listRange(2, tripCount).reduce(addTrip, firstTrips);
    return Math.min(...lastTrips.map(({ minTotal }) => minTotal));
  },

  'kangaroo-7-0049': () => {
    const shortPoleTop = [0, 3];
    const tallPoleTop = [6, 5];
    const ground = [
      [0, 0],
      [1, 0],
    ];
    const [anchorX] = intersectLines([shortPoleTop, tallPoleTop], ground);
    return Math.abs(anchorX);
  },

  'kangaroo-7-0050': () => {
    const [totalRun, totalRise] = [20, 5];
    const [risingSlope, fallingSlope] = [2, -1 / 2];
    const risingRun = findRoot(
      run => risingSlope * run + fallingSlope * (totalRun - run) - totalRise,
      0,
      totalRun,
    );
    return risingSlope * risingRun;
  },

  'kangaroo-7-0051': () => {
    const squareSide = 58;
    const rowLength = 61;
    return squareSide ** 2 % rowLength;
  },
};
