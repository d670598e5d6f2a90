import {
  calculateMean,
  calculateMedian,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { listPrimeFactors } from '../support/numbers';
import { findRoot } from '../support/search';
import { areEqual, getCommonValue, listModes } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-11-15-0033': () => {
    const yearCount = 3;
    const finalPlantCount = 137;
    const outcomes = listRange(2, finalPlantCount).map(initialCount => {
      let plantCount = initialCount;
      let addedCount = 0;
      for (let year = 0; year < yearCount; year += 1) {
        const newPlantCount = 2 * (plantCount - 1);
        addedCount += newPlantCount;
        plantCount += newPlantCount - 2;
      }
      return { plantCount, addedCount };
    });
    return getOnlyElement(
      outcomes.filter(({ plantCount }) => plantCount === finalPlantCount),
    ).addedCount;
  },

  'amc8-11-15-0034': () => {
    const childAges = getOnlyElement(
      listCombinations(listRange(0, 30), 3).filter(
        ([youngest, middle, oldest]) => {
          const motherAge = youngest + middle + oldest;
          const isSumAfter = (years, ages) =>
            motherAge + years === calculateSum(ages.map(age => age + years));
          return (
            isSumAfter(10, [middle, oldest]) &&
            isSumAfter(14, [youngest, oldest]) &&
            isSumAfter(17, [youngest, middle])
          );
        },
      ),
    );
    return calculateSum(childAges) - Math.max(...childAges);
  },

  'amc8-11-15-0035': ({ figure }) => {
    const cabinSizes = requireFigure(figure, 'barChart').values.flatMap(
      (cabinCount, index) => Array(cabinCount).fill(index + 1),
    );
    return calculateMean(cabinSizes.flatMap(size => Array(size).fill(size)));
  },

  'amc8-11-15-0036': () => {
    const windowDays = 7;
    const thirdMondayMinutes = 70;
    const meanChanges = { secondMonday: -2, thirdMonday: 5 };
    // A Monday's update replaces the previous Monday in the window.
    const findPreviousMinutes = (minutes, meanChange) =>
      getOnlyElement(
        listRange(0, 300).filter(
          previousMinutes =>
            (minutes - previousMinutes) / windowDays === meanChange,
        ),
      );
    const secondMondayMinutes = findPreviousMinutes(
      thirdMondayMinutes,
      meanChanges.thirdMonday,
    );
    return findPreviousMinutes(secondMondayMinutes, meanChanges.secondMonday);
  },

  'amc8-11-15-0037': () => {
    const medians = [20, 14, 17, 15, 16];
    let weightLists = [[]];
    for (const median of medians) {
      weightLists = weightLists
        .flatMap(weights =>
          listRange(0.5, 60, 0.5).map(weight => [...weights, weight]),
        )
        .filter(weights => calculateMedian(weights) === median);
    }
    return calculateSum(getOnlyElement(weightLists));
  },

  'amc8-11-15-0038': () => {
    const nestCount = 25;
    const median = 3;
    const mode = 5;
    const solutions = listTuples(listRange(0, nestCount), 2)
      .map(([twoEggNests, fiveEggNests]) =>
        [7, twoEggNests, 3, 4, fiveEggNests].flatMap((frequency, index) =>
          Array(frequency).fill(index + 1),
        ),
      )
      .filter(
        eggCounts =>
          eggCounts.length === nestCount &&
          calculateMedian(eggCounts) === median &&
          areEqual(listModes(eggCounts), [mode]),
      );
    return calculateSum(getOnlyElement(solutions));
  },

  'amc8-11-15-0039': () => {
    const applyStar = (left, right) => 3 * left - right;
    return new Set(
      listPermutations([1, 2, 3, 4]).map(([first, second, third, fourth]) =>
        applyStar(applyStar(first, second), applyStar(third, fourth)),
      ),
    ).size;
  },

  'amc8-11-15-0040': () => {
    const wallWidth = 310;
    const gapIncrease = 18;
    const calculateGap = (posterCount, width) =>
      (wallWidth - posterCount * width) / (posterCount + 1);
    return findRoot(
      width => calculateGap(3, width) - calculateGap(4, width) - gapIncrease,
      0,
      wallWidth / 4,
    );
  },

  'amc8-11-15-0041': () => {
    const twoRiderMiles = 6;
    const oneRiderMiles = 7;
    const threeRiderMiles = findRoot(
      miles => {
        const rioFare = miles / 3 + twoRiderMiles / 2;
        const tessFare = rioFare + oneRiderMiles;
        return tessFare - 2 * rioFare;
      },
      0,
      100,
    );
    return threeRiderMiles + twoRiderMiles + oneRiderMiles;
  },

  'amc8-11-15-0042': () => {
    const roundCount = 20;
    const gains = { chika: 31, teo: 21 };
    const calculateGain = (wins, losses, ties) => 4 * wins - losses + ties;
    const [chikaWins] = getOnlyElement(
      listCompositions(roundCount, 3, 0).filter(
        ([wins, losses, ties]) =>
          calculateGain(wins, losses, ties) === gains.chika &&
          calculateGain(losses, wins, ties) === gains.teo,
      ),
    );
    return chikaWins;
  },

  'amc8-11-15-0043': () => {
    const centerDistances = [26, 22, 21, 23];
    const rowLength = 124;
    const listRadii = firstRadius =>
      centerDistances.reduce(
        (radii, distance) => [...radii, distance - radii.at(-1)],
        [firstRadius],
      );
    return (
      2 *
      findRoot(
        radius => 2 * calculateSum(listRadii(radius)) - rowLength,
        0,
        centerDistances[0],
      )
    );
  },

  'amc8-11-15-0044': () => {
    const pinCounts = listRange(0, 150);
    return pinCounts.find(ciro =>
      pinCounts.some(tala => tala - 5 > ciro + 5 && tala + 3 < 2 * (ciro - 3)),
    );
  },

  'amc8-11-15-0045': ({ figure }) => {
    const [pointX, pointY] = requireFigure(figure, 'geometry').points.P;
    const [left, bottom, width, height] = getOnlyElement(
      listShapes(figure, 'rect'),
    ).rect;
    return listRange(-100, 100).filter(slope => {
      const edgeHeights = [left, left + width].map(
        x => pointY + slope * (x - pointX),
      );
      return (
        Math.max(...edgeHeights) >= bottom &&
        Math.min(...edgeHeights) <= bottom + height
      );
    }).length;
  },

  'amc8-11-15-0046': () => {
    const [pointX, pointY] = [3, 12];
    const rightShift = 6;
    const upShift = 4;
    const evaluateLine = (slope, x) => pointY + slope * (x - pointX);
    const lineSlope = findRoot(
      slope =>
        evaluateLine(slope, -rightShift) - (evaluateLine(slope, 0) + upShift),
      -100,
      100,
    );
    return findRoot(x => evaluateLine(lineSlope, x), -1000, 1000);
  },

  'amc8-11-15-0047': () => {
    const product = 809999;
    return calculateSum(listPrimeFactors(product));
  },

  'amc8-11-15-0048': () => {
    const firstLoss = 49;
    const extraLength = 3;
    const extraLosses = listRange(15, 30).map(side => {
      const calculateArea = length => length * (2 * side - length);
      const firstLength = getOnlyElement(
        listRange(side, 2 * side).filter(
          length => side ** 2 - calculateArea(length) === firstLoss,
        ),
      );
      return (
        calculateArea(firstLength) - calculateArea(firstLength + extraLength)
      );
    });
    return getCommonValue(extraLosses);
  },
};
