import {
  calculateMean,
  calculateMedian,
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
  listTuples,
} from '../support/combinatorics';
import { listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { intersectLines } from '../support/geometry';
import { findRoot, findShortestDistance } from '../support/search';
import { calculateRange, getCommonValue, listColumns } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'math-league-6-8-0156': () => {
    const tangerine = 1;
    const weighPineapple = pear => pear + 3 * tangerine;
    const pearWeight = findRoot(
      pear => 2 * weighPineapple(pear) - (4 * pear + tangerine),
      0,
      100,
    );
    return weighPineapple(pearWeight) + pearWeight;
  },

  'math-league-6-8-0157': () => {
    const result = 400;
    const tripleAndRound = (value, unit) =>
      Math.round((3 * value) / unit) * unit;
    return Math.max(
      ...listRange(0, result).filter(
        start => tripleAndRound(tripleAndRound(start, 10), 100) === result,
      ),
    );
  },

  'math-league-6-8-0158': () => {
    const finalHeights = [57, 156];
    const listPreviousHeights = ([first, second]) =>
      [
        [first - second, second],
        [first, second - first],
      ].filter(heights => heights.every(height => height > 0));
    return findShortestDistance(
      finalHeights,
      listPreviousHeights,
      ([first, second]) => first === second,
    );
  },

  'math-league-6-8-0159': () => {
    const lengthRatio = 3;
    const finalDifference = 7;
    const camLength = findRoot(
      length => (length / lengthRatio) * 2 - length / 2 - finalDifference,
      0,
      1000,
    );
    return camLength / 2;
  },

  'math-league-6-8-0160': () => {
    const ageGap = 4;
    const ageTotal = 40;
    const sumAges = tripletAge => 3 * tripletAge + (tripletAge + ageGap);
    return sumAges(
      getOnlyElement(
        listRange(0, ageTotal).filter(age => sumAges(age) === ageTotal),
      ) + ageGap,
    );
  },

  'math-league-6-8-0161': () => {
    const [cleoAge] = getOnlyElement(
      listTuples(listRange(1, 30), 3).filter(
        ([cleo, gus, wes]) =>
          wes - (cleo - gus) === 5 &&
          wes + (cleo - gus) === 19 &&
          cleo + (gus - wes) === 25,
      ),
    );
    return cleoAge;
  },

  'math-league-6-8-0162': () => {
    const gagCount = 15;
    const shortfallCents = 200;
    const calculateShortfall = cents => cents - 100 * Math.round(cents / 100);
    return getOnlyElement(
      listRange(0, gagCount).filter(
        count =>
          count * calculateShortfall(90) +
            (gagCount - count) * calculateShortfall(25) ===
          shortfallCents,
      ),
    );
  },

  'math-league-6-8-0163': () =>
    getOnlyElement(
      listRange(1, 500).filter(
        lockerNumber => calculateMean([98, 99, 100, 101, lockerNumber]) === 101,
      ),
    ),

  'math-league-6-8-0164': ({ figure }) => {
    const totals = requireFigure(figure, 'lineChart').values.map(
      (mean, index) => mean * (index + 1),
    );
    const scores = totals.map(
      (total, index) => total - (totals[index - 1] ?? 0),
    );
    return calculateRange(scores);
  },

  'math-league-6-8-0165': () => {
    const dogCount = 13;
    const meanRise = 2;
    const sampleWeights = [30, 45, 60];
    // porchCount and lawnCount exclude Waffles.
    return getCommonValue(
      listCompositions(dogCount - 1, 2).flatMap(([porchCount, lawnCount]) =>
        sampleWeights.map(waffles => {
          const includeWaffles = (mean, count) =>
            (mean * count + waffles) / (count + 1);
          const means = listRange(1, 120);
          const newPorchMean = getOnlyElement(
            means.filter(
              mean => mean - includeWaffles(mean, porchCount) === meanRise,
            ),
          );
          const oldLawnMean = getOnlyElement(
            means.filter(
              mean => includeWaffles(mean, lawnCount) - mean === meanRise,
            ),
          );
          return Math.abs(
            newPorchMean - includeWaffles(oldLawnMean, lawnCount),
          );
        }),
      ),
    );
  },

  'math-league-6-8-0166': () => {
    const counts = [2, 6, 9, 14, 15];
    const medianRise = 3;
    return getOnlyElement(
      listRange(1, 50).filter(gain =>
        counts.some(diggerCount => {
          const newCounts = counts.map(count =>
            count === diggerCount ? count + gain : count,
          );
          return (
            calculateMedian(newCounts) ===
              calculateMedian(counts) + medianRise &&
            calculateRange(newCounts) < calculateRange(counts)
          );
        }),
      ),
    );
  },

  'math-league-6-8-0167': () => {
    const x = 687;
    return 7 * x + 3 * (x - 1);
  },

  'math-league-6-8-0168': () => {
    const difference = 42;
    const applyHeart = (x, y) => x + 3 * y;
    return getCommonValue(
      listCartesianProduct([
        listRange(-2, 2),
        listRange(-2, 2),
        listRange(-50, 50, 0.5),
      ])
        .filter(
          ([a, b, c]) =>
            applyHeart(a, applyHeart(b, c)) -
              applyHeart(applyHeart(a, b), c) ===
            difference,
        )
        .map(([, , c]) => c),
    );
  },

  'math-league-6-8-0169': () => {
    const chainResults = [2, 3, 4, 5];
    const applyDiamond = (x, y) => (x + y) / (x - y);
    // The operation is invariant under scaling, so a can be 1.
    const a = 1;
    const e = chainResults.reduce(
      (x, result) => findRoot(y => x + y - result * (x - y), -100, 100),
      a,
    );
    return applyDiamond(a, e);
  },

  'math-league-6-8-0170': () => {
    const addend = 34;
    return findRoot(value => 3 * value - (value + addend), 0, 1000) + addend;
  },

  'math-league-6-8-0171': () => {
    const beats = listRange(0, 100).map(index => ({
      cy: 10 + 4 * index,
      wen: 100 - 3 * index,
    }));
    return getOnlyElement(beats.filter(({ cy, wen }) => cy === 2 * wen)).cy;
  },

  'math-league-6-8-0172': () =>
    getOnlyElement(
      listRange(1, 60).flatMap(width => {
        const getSquareNumber = (row, column) =>
          (row - 1) * width + (row % 2 === 1 ? column : width + 1 - column);
        return listRange(1, width)
          .filter(
            column =>
              getSquareNumber(2, column) === 30 &&
              getSquareNumber(5, column) === 109,
          )
          .map(column => getSquareNumber(1, column));
      }),
    ),

  'math-league-6-8-0173': () =>
    calculateProduct(
      getOnlyElement(
        listCartesianProduct([listRange(7, 60), listRange(1, 100)]).filter(
          ([penguinCount, startCount]) => {
            const countPebbles = position =>
              startCount + (position - 1) - (penguinCount - position);
            return (
              countPebbles(7) === 2 * countPebbles(1) &&
              countPebbles(penguinCount) === 5 * countPebbles(1)
            );
          },
        ),
      ),
    ),

  'math-league-6-8-0174': () => {
    const withStilts = 80;
    const withHat = 65;
    const withBoth = 89;
    return getOnlyElement(
      listRange(1, withHat).filter(
        height =>
          height + (withStilts - height) + (withHat - height) === withBoth,
      ),
    );
  },

  'math-league-6-8-0175': () => {
    const paidTotal = 81;
    const swappedTotal = 80;
    const minPrice = 6;
    const purchases = listTuples(listRange(1, paidTotal / minPrice), 2);
    const [, cactusPrice] = getOnlyElement(
      listCombinations(listRange(minPrice, paidTotal), 2).filter(
        ([lowPrice, highPrice]) =>
          purchases.some(
            ([ferns, cactuses]) =>
              ferns * lowPrice + cactuses * highPrice === paidTotal &&
              ferns * highPrice + cactuses * lowPrice === swappedTotal,
          ),
      ),
    );
    return cactusPrice;
  },

  'math-league-6-8-0176': () => {
    const mugVolume = 600;
    const countFullMugs = (potCount, potVolume) =>
      Math.floor((potCount * potVolume) / mugVolume);
    return listDistinct(
      listRange(1, 10 * mugVolume)
        .filter(
          potVolume =>
            countFullMugs(3, potVolume) === 13 &&
            countFullMugs(5, potVolume) === 23,
        )
        .map(potVolume => countFullMugs(60, potVolume)),
    ).length;
  },

  'math-league-6-8-0177': ({ figure }) => {
    const targetX = 20;
    const { dots } = getOnlyElement(listShapes(figure, 'dots'));
    const [, y] = intersectLines(
      [dots[0], dots.at(-1)],
      [
        [targetX, 0],
        [targetX, 1],
      ],
    );
    return y;
  },

  'math-league-6-8-0178': () =>
    getOnlyElement(
      listRange(0, 1000).filter(value => 63 ** 2 - 37 ** 2 === 13 * value),
    ),

  'math-league-6-8-0179': () => {
    const squareAreas = listRange(21, 30).map(side => side ** 2);
    const rectangleAreas = listColumns([
      listRange(11, 20),
      listRange(31, 40),
    ]).map(calculateProduct);
    return calculateSum(squareAreas) - calculateSum(rectangleAreas);
  },

  'math-league-6-8-0180': () => {
    const difference = 225;
    const products = listRange(1, 50).map(factor => factor * (100 - factor));
    return listCombinations(products, 2).filter(
      ([first, second]) => Math.abs(first - second) === difference,
    ).length;
  },
};
