import {
  calculateMedian,
  calculateSum,
  getOnlyElement,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import {
  countShadedCellsByColumn,
  listGridCells,
  listShapes,
} from '../support/figureData';
import { isCloseTo } from '../support/numbers';
import {
  findRoot,
  findShortestDistance,
  listReachableStates,
} from '../support/search';
import { areEqual, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

const CANDIDATES = listRange(1, 100);

export const solvers: Solvers = {
  'kangaroo-6-0034': () => {
    const lemonCount = 10;
    // Weights are measured in lemons.
    const pearWeight = 2;
    const pineappleWeight = 3 * pearWeight;
    return getOnlyElement(
      listRange(0, lemonCount).filter(
        count => pineappleWeight + count === pearWeight + lemonCount - count,
      ),
    );
  },

  'kangaroo-6-0035': () => {
    const fruitCounts = [26, 20];
    // With these weights, five lemons balance three pears.
    const lemonWeight = 3;
    const pearWeight = 5;
    const calculateWeight = ([lemons, pears]) =>
      lemons * lemonWeight + pears * pearWeight;
    return getCommonValue(
      listCartesianProduct(
        fruitCounts.map(count => listCompositions(count, 2, 0)),
      )
        .filter(
          ([first, second]) =>
            calculateWeight(first) === calculateWeight(second),
        )
        .map(baskets =>
          baskets.map(([lemons, pears]) => calculateWeight([pears, lemons])),
        )
        .map(
          ([firstWeight, secondWeight]) =>
            Math.abs(firstWeight - secondWeight) / lemonWeight,
        ),
    );
  },

  'kangaroo-6-0036': () => {
    const [firstDelay, secondDelay] = [50, 30];
    const finalSeconds = 40 * 60 + 12;
    const splitSeconds = seconds => [Math.floor(seconds / 60), seconds % 60];
    const swapFields = totalSeconds => {
      const [minutes, seconds] = splitSeconds(totalSeconds);
      return seconds * 60 + minutes;
    };
    const startSeconds = getOnlyElement(
      listRange(firstDelay, 60 * 60 - 1).filter(
        seconds =>
          swapFields(swapFields(seconds - firstDelay) - secondDelay) ===
          finalSeconds,
      ),
    );
    return splitSeconds(startSeconds)
      .map(field => String(field).padStart(2, '0'))
      .join(':');
  },

  'kangaroo-6-0037': () => {
    const finalCounts = [0, 13, 57];
    const nightCount = 5;
    const listNextStates = counts =>
      counts.flatMap((gift, giverIndex) => {
        if (gift === 0 || gift % 2 !== 0) {
          return [];
        }
        return [
          counts.map((count, index) =>
            index === giverIndex ? 0 : count + gift / 2,
          ),
        ];
      });
    return getCommonValue(
      listCompositions(calculateSum(finalCounts), finalCounts.length)
        .filter(start =>
          listRange(1, nightCount)
            .reduce(states => states.flatMap(listNextStates), [start])
            .some(counts => areEqual(counts, finalCounts)),
        )
        .map(start => Math.max(...start)),
    );
  },

  'kangaroo-6-0038': () => {
    const marbleCount = 100;
    const differenceSum = 100;
    const knownDifference = 33;
    return getCommonValue(
      listCompositions(marbleCount, 3)
        .filter(([first, second, third]) => {
          const differences = [
            first - second,
            second - third,
            third - first,
          ].map(Math.abs);
          return (
            calculateSum(differences) === differenceSum &&
            differences.includes(knownDifference)
          );
        })
        .map(calculateMedian),
    );
  },

  'kangaroo-6-0039': ({ figure }) => {
    const oak = { center: 'o', cutYear: 2019 };
    const pine = { center: 'p', cutYear: 2021 };
    const ageRatio = 3;
    const calculateAge = (tree, year) => {
      const bands = listShapes(figure, 'circle').filter(
        band => band.circle === tree.center,
      );
      return bands.length - (tree.cutYear - year);
    };
    return getOnlyElement(
      listRange(2000, oak.cutYear).filter(
        year => calculateAge(oak, year) === ageRatio * calculateAge(pine, year),
      ),
    );
  },

  'kangaroo-6-0040': () => {
    const hitCount = 18;
    const totalPoints = 76;
    const firstHitPoints = 3;
    const repeatHitPoints = 5;
    const listNextStates = ({ hits, points, streak, maxStreak }) => {
      if (hits === hitCount) {
        return [];
      }
      return [1, streak + 1].map(nextStreak => ({
        hits: hits + 1,
        points: points + (nextStreak === 1 ? firstHitPoints : repeatHitPoints),
        streak: nextStreak,
        maxStreak: Math.max(maxStreak, nextStreak),
      }));
    };
    return Math.max(
      ...listReachableStates(
        { hits: 0, points: 0, streak: 0, maxStreak: 0 },
        listNextStates,
      )
        .filter(
          ({ state }) =>
            state.hits === hitCount && state.points === totalPoints,
        )
        .map(({ state }) => state.maxStreak),
    );
  },

  'kangaroo-6-0041': ({ figure }) => {
    const rowMeans = [6, 9, 5];
    const columnMeans = [7, 4, 8];
    const total = calculateSum(
      listGridCells(figure, '#?').map(([row]) => rowMeans[row]),
    );
    const totalWithoutUnknown = calculateSum(
      listGridCells(figure, '#').map(([, column]) => columnMeans[column]),
    );
    return total - totalWithoutUnknown;
  },

  'kangaroo-6-0042': () => {
    const firstCarCount = 58;
    const lastCarCount = 23;
    const meanDifference = 20;
    const trains = listRange(2, 50).map(carCount => {
      // The gap behind the first car determines the total.
      const total =
        firstCarCount + (carCount - 1) * (firstCarCount - meanDifference);
      const prefixSums = listRange(1, carCount - 1).map(aheadCount =>
        findRoot(
          sum =>
            sum / aheadCount -
            (total - sum) / (carCount - aheadCount) -
            meanDifference,
          0,
          total,
        ),
      );
      return { total, prefixSums };
    });
    return getOnlyElement(
      trains.filter(
        ({ total, prefixSums }) =>
          isCloseTo(total - prefixSums.at(-1), lastCarCount) &&
          prefixSums.every(sum => isCloseTo(sum, Math.round(sum))),
      ),
    ).total;
  },

  'kangaroo-6-0043': ({ figure }) => {
    const heights = countShadedCellsByColumn(figure).filter(
      height => height > 0,
    );
    const targetMedian = 2 * calculateMedian(heights);
    return findShortestDistance(
      heights,
      towers =>
        towers.map((_, raisedIndex) =>
          sortNumbers(
            towers.map((height, index) =>
              index === raisedIndex ? height + 1 : height,
            ),
          ),
        ),
      towers => calculateMedian(towers) === targetMedian,
    );
  },

  'kangaroo-6-0044': ({ figure }) => {
    const curveReduction = 3;
    const straightCount = listShapes(figure, 'rect').length;
    const curveCount = listShapes(figure, 'region').length;
    return `$${straightCount + curveCount}x - ${curveCount * curveReduction}$`;
  },

  'kangaroo-6-0045': () => {
    const broughtPerMember = 5;
    const noncontributorCount = 3;
    const stolenCount = 2;
    const eatenPerMember = 4;
    return getOnlyElement(
      CANDIDATES.filter(
        memberCount =>
          (memberCount - noncontributorCount) * broughtPerMember -
            stolenCount ===
          memberCount * eatenPerMember,
      ),
    );
  },

  'kangaroo-6-0046': () => {
    const firstLog = { pieceCount: 4, pieceLength: 73 };
    const secondLog = { pieceCount: 7, pieceLength: 40 };
    const thirdPieceLength = 10;
    const calculateLength = ({ pieceCount, pieceLength }, width) =>
      pieceCount * pieceLength + (pieceCount - 1) * width;
    const cutWidth = findRoot(
      width =>
        calculateLength(firstLog, width) - calculateLength(secondLog, width),
      0,
      100,
    );
    return getOnlyElement(
      CANDIDATES.filter(pieceCount =>
        isCloseTo(
          calculateLength(
            { pieceCount, pieceLength: thirdPieceLength },
            cutWidth,
          ),
          calculateLength(firstLog, cutWidth),
        ),
      ),
    );
  },

  'kangaroo-6-0047': () => {
    const middleCounts = [31, 23];
    const rollMarbles = row =>
      listRange(0, row.length).map(
        index => ((row[index - 1] ?? 0) + (row[index] ?? 0)) / 2,
      );
    // The marbles on each outer path are halved twice, so both counts are multiples of 4.
    const [, countInQ] = getOnlyElement(
      listTuples(listRange(4, 124, 4), 2).filter(topRow =>
        areEqual(rollMarbles(rollMarbles(topRow)).slice(1, -1), middleCounts),
      ),
    );
    return countInQ;
  },

  'kangaroo-6-0048': () => {
    const childCount = 46;
    const familyCount = 27;
    const braceletCount = 50;
    const familySizes = [1, 2, 3];
    const [onlyChildCount] = getOnlyElement(
      listCompositions(familyCount, familySizes.length, 0).filter(counts => {
        const families = familySizes.flatMap((size, index) =>
          Array(counts[index]).fill(size),
        );
        return (
          calculateSum(families) === childCount &&
          calculateSum(families.map(size => size * (size - 1))) ===
            braceletCount
        );
      }),
    );
    return onlyChildCount;
  },

  'kangaroo-6-0049': () => {
    const totalWeight = 100;
    const stoneCount = 4;
    const canCompleteTower = (weightAbove, remainingCount) => {
      if (remainingCount === 0) {
        return weightAbove === totalWeight;
      }
      return listRange(weightAbove + 1, totalWeight - weightAbove).some(
        weight => canCompleteTower(weightAbove + weight, remainingCount - 1),
      );
    };
    return Math.max(
      ...CANDIDATES.filter(topWeight =>
        canCompleteTower(topWeight, stoneCount - 1),
      ),
    );
  },
};
