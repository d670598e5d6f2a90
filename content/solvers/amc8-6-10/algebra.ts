import { calculateCellPerimeter } from '../support/cells';
import {
  calculateMean,
  calculateMedian,
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { listCoveredCells } from '../support/grids';
import { findRoot } from '../support/search';
import {
  areEqual,
  calculateRange,
  getCommonValue,
  listModes,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-6-10-0044': () => {
    const whaleCount = 3;
    const fishCounts = listTuples(listRange(1, 9), 4)
      .filter(([whale, fish, crab, turtle]) => {
        const leftRod = [whale + crab, 3 * crab];
        const rightRod = [2 * turtle, turtle + 2 * fish];
        const topRod = [leftRod, rightRod].map(calculateSum);
        return [leftRod, rightRod, topRod].every(
          ([leftLoad, rightLoad]) => leftLoad === rightLoad,
        );
      })
      .map(([whale, fish]) => (whaleCount * whale) / fish);
    return getCommonValue(fishCounts);
  },

  'amc8-6-10-0045': () => {
    const finalPair = [46, 10];
    const pressButton = ([first, second]) => [
      first + second,
      Math.abs(first - second),
    ];
    const initialPairs = listTuples(listRange(1, finalPair[0]), 2).filter(
      pair => areEqual(pressButton(pressButton(pressButton(pair))), finalPair),
    );
    return getCommonValue(initialPairs.map(calculateProduct));
  },

  'amc8-6-10-0046': () => {
    const totalMinutes = 260;
    const extraClimbMinutes = 40;
    const schedules = listRange(1, totalMinutes).map(descent => {
      const climb = 3 * descent;
      return { climb, descent, picnic: totalMinutes - climb - descent };
    });
    return getOnlyElement(
      schedules.filter(
        ({ climb, descent, picnic }) =>
          climb === picnic + descent + extraClimbMinutes,
      ),
    ).picnic;
  },

  'amc8-6-10-0047': () => {
    const elapsedYears = 5;
    const earlierSum = 38;
    const currentSum = 71;
    const [earlierCount] = getOnlyElement(
      listCartesianProduct([
        listRange(1, currentSum),
        listRange(0, elapsedYears - 1),
      ]).filter(
        ([count, youngestAge]) =>
          earlierSum + count * elapsedYears + youngestAge === currentSum,
      ),
    );
    return earlierCount + 1;
  },

  'amc8-6-10-0048': () => {
    const totalMinutes = 60;
    const initialReading = 70;
    const finalReading = 45;
    const [chargingMinutes] = getOnlyElement(
      listCompositions(totalMinutes, 2, 0).filter(
        ([charging, cleaning]) =>
          initialReading + 3 * charging - 2 * cleaning === finalReading,
      ),
    );
    return chargingMinutes;
  },

  'amc8-6-10-0049': ({ figure }) => {
    const meanRating = 4;
    const missingRating = 5;
    const knownRatings = requireFigure(figure, 'barChart')
      .values.slice(0, -1)
      .flatMap((count, index) => Array(count).fill(index + 1));
    return getOnlyElement(
      listRange(0, 100).filter(
        count =>
          calculateMean([
            ...knownRatings,
            ...Array(count).fill(missingRating),
          ]) === meanRating,
      ),
    );
  },

  'amc8-6-10-0050': () => {
    const chapterCount = 12;
    const overallMean = 18;
    const readMean = 14;
    const unreadMean = 20;
    const [readCount] = getOnlyElement(
      listCompositions(chapterCount, 2).filter(
        ([read, unread]) =>
          read * readMean + unread * unreadMean === chapterCount * overallMean,
      ),
    );
    return readCount * readMean;
  },

  'amc8-6-10-0051': () => {
    const earlierGameCount = 4;
    const earlierMean = 120;
    const incorrectMean = 135;
    const newScore = findRoot(
      score => calculateMean([earlierMean, score]) - incorrectMean,
      0,
      300,
    );
    return calculateMean([
      ...Array(earlierGameCount).fill(earlierMean),
      newScore,
    ]);
  },

  'amc8-6-10-0052': () => {
    const median = 12;
    const medianWithoutSmallest = 15;
    const medianWithoutLargest = 10;
    const lowerPairs = listCombinations(listRange(0, median - 1), 2);
    const upperPairs = listCombinations(listRange(median + 1, 2 * median), 2);
    const ranges = listCartesianProduct([lowerPairs, upperPairs])
      .map(([lowerPair, upperPair]) => [...lowerPair, median, ...upperPair])
      .filter(
        values =>
          calculateMedian(values.slice(1)) === medianWithoutSmallest &&
          calculateMedian(values.slice(0, -1)) === medianWithoutLargest,
      )
      .map(calculateRange);
    return Math.min(...ranges);
  },

  'amc8-6-10-0053': () => {
    const nightCount = 5;
    const mean = 13;
    const median = 11;
    const mode = 18;
    // A unique mode occurs at least twice.
    const ranges = listCompositions(
      nightCount * mean - 2 * mode,
      nightCount - 2,
      0,
    )
      .map(otherCounts => [mode, mode, ...otherCounts])
      .filter(
        counts =>
          calculateMedian(counts) === median &&
          areEqual(listModes(counts), [mode]),
      )
      .map(calculateRange);
    return getCommonValue(ranges);
  },

  'amc8-6-10-0054': () => {
    const applyDiamond = (left, right) => left * right - 4 * left + 3 * right;
    const rightOperand = getOnlyElement(
      listRange(-100, 100).filter(
        right => applyDiamond(1, right) === applyDiamond(2, right),
      ),
    );
    return getCommonValue(
      listRange(1, 20).map(left => applyDiamond(left, rightOperand)),
    );
  },

  'amc8-6-10-0055': ({ choices }) => {
    const sampleSizes = [
      [11, 4],
      [7, 2],
    ];
    const calculatePerimeter = (long, short) => {
      const tiles = [
        [0, 0, long, short],
        [0, short, short, long],
        [short, short, long, short],
        [long, 2 * short, short, long],
      ];
      return calculateCellPerimeter(tiles.flatMap(listCoveredCells));
    };
    return getOnlyElement(
      choices.filter(choice => {
        const [longCount, shortCount] = choice.match(/\d+/g).map(Number);
        return sampleSizes.every(
          ([long, short]) =>
            longCount * long + shortCount * short ===
            calculatePerimeter(long, short),
        );
      }),
    );
  },

  'amc8-6-10-0056': () => {
    const chimeCount = 7;
    const lengthStep = 2;
    return findRoot(
      longest => {
        const descendingLengths = listRange(0, chimeCount - 1).map(
          index => longest - index * lengthStep,
        );
        return (
          calculateSum(descendingLengths.slice(0, 3)) -
          calculateSum(descendingLengths.slice(3))
        );
      },
      0,
      100,
    );
  },

  'amc8-6-10-0057': () => {
    const calculateFirstYield = liters => liters - liters / 5;
    const calculateSecondYield = liters => liters - liters / 8 - 9;
    const pressedLiters = findRoot(
      liters => calculateFirstYield(liters) - calculateSecondYield(liters),
      0,
      1000,
    );
    return calculateFirstYield(pressedLiters);
  },

  'amc8-6-10-0058': () => {
    const firstJump = [5, 2];
    const secondJump = [3, 4];
    const destination = [47, 30];
    const jumpCounts = getOnlyElement(
      listTuples(listRange(0, 20), 2).filter(([firstCount, secondCount]) =>
        destination.every(
          (distance, axis) =>
            firstCount * firstJump[axis] + secondCount * secondJump[axis] ===
            distance,
        ),
      ),
    );
    return calculateSum(jumpCounts);
  },

  'amc8-6-10-0059': () => {
    const capacity = 600;
    const crateCount = 7;
    const riderWeight = 60;
    return listRange(1, capacity)
      .map(weight => crateCount * weight)
      .filter(load => load <= capacity && load + riderWeight > capacity).length;
  },

  'amc8-6-10-0060': () => {
    const slopes = [2, -1 / 2];
    const interceptDistance = 30;
    return findRoot(
      xIntercept =>
        calculateRange(slopes.map(slope => -slope * xIntercept)) -
        interceptDistance,
      0,
      100,
    );
  },
};
