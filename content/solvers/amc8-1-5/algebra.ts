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
  listTuples,
} from '../support/combinatorics';
import { calculateLoadWeight } from '../support/equations';
import { getPanels } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { listSceneNumbers } from '../support/scenes';
import { findRoot } from '../support/search';
import {
  areEqual,
  calculateRange,
  getCommonValue,
  listModes,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-1-5-0061': ({ figure }) => {
    const [balance, scale] = getPanels(figure);
    const reading = parseInt(scale.reading, 10);
    const robotWeights = listTuples(listRange(10, reading, 10), 2)
      .map(([drum, bell]) => ({
        drum,
        bell,
        robot: calculateLoadWeight(balance.right, { drum, bell }),
      }))
      .filter(weights => calculateLoadWeight(scale.load, weights) === reading)
      .map(({ robot }) => robot);
    return getCommonValue(robotWeights);
  },

  'amc8-1-5-0062': () => {
    const trimWidth = 3;
    const finalWidth = 8;
    return findRoot(
      width => (2 * width - 2 * trimWidth) / 3 - finalWidth,
      0,
      100,
    );
  },

  'amc8-1-5-0063': () => {
    const finalCount = 14;
    const returningCount = 5;
    const [, initialLowerCount] = getOnlyElement(
      listCompositions(2 * finalCount, 2, 0).filter(
        ([upperCount, lowerCount]) =>
          lowerCount + upperCount / 2 - returningCount === finalCount,
      ),
    );
    return initialLowerCount;
  },

  'amc8-1-5-0064': () => {
    const tailRatio = 4;
    const tornLength = 30;
    const headLength = findRoot(
      length => tailRatio * length - tornLength - 2 * length,
      0,
      100,
    );
    return headLength + tailRatio * headLength;
  },

  'amc8-1-5-0065': () => {
    const cutOffset = 3;
    return findRoot(
      length => length / 2 + cutOffset - 2 * (length / 2 - cutOffset),
      0,
      100,
    );
  },

  'amc8-1-5-0066': () => {
    const candleCount = 20;
    const childCount = 3;
    return getCommonValue(
      listCompositions(candleCount, childCount).map(ages =>
        calculateSum(ages.flatMap(age => [age + 1, age + 2])),
      ),
    );
  },

  'amc8-1-5-0067': () => {
    const pageCount = 31;
    const sheetCount = 20;
    return getOnlyElement(
      listRange(0, sheetCount).filter(
        oneSidedCount =>
          oneSidedCount + 2 * (sheetCount - oneSidedCount) === pageCount,
      ),
    );
  },

  'amc8-1-5-0068': ({ figure }) => {
    const depths = requireFigure(figure, 'barChart').values;
    return Math.max(...depths) - calculateMean(depths);
  },

  'amc8-1-5-0069': () => {
    const fallMean = 50;
    const weightChanges = [5, 5, 5, 5, -1, -1];
    return calculateMean(weightChanges.map(change => fallMean + change));
  },

  'amc8-1-5-0070': () => {
    const hexagonSides = { count: 6, mean: 10 };
    const knownSides = { count: 3, mean: 13 };
    return (
      hexagonSides.count * hexagonSides.mean -
      knownSides.count * knownSides.mean
    );
  },

  'amc8-1-5-0071': ({ figure }) => {
    const mean = 20;
    const { points } = requireFigure(figure, 'numberLine');
    const offset = mean - calculateMean(points.map(point => point.at));
    return points.find(point => point.text === 'P').at + offset;
  },

  'amc8-1-5-0072': () => {
    const mode = 5;
    const median = 7;
    const range = 9;
    const totals = listTuples(listRange(1, mode + range), 3)
      .map(otherLengths => [mode, ...otherLengths])
      .filter(
        lengths =>
          calculateRange(lengths) === range &&
          calculateMedian(lengths) === median &&
          areEqual(listModes(lengths), [mode]),
      )
      .map(calculateSum);
    return getCommonValue(totals);
  },

  'amc8-1-5-0073': ({ figure }) => {
    const { categories, values } = requireFigure(figure, 'barChart');
    return calculateMedian(
      categories.flatMap(({ text }, index) =>
        Array(values[index]).fill(Number(text)),
      ),
    );
  },

  'amc8-1-5-0074': ({ figure }) => {
    const remainingCount = 5;
    return Math.min(
      ...listCombinations(listSceneNumbers(figure), remainingCount).map(
        calculateRange,
      ),
    );
  },

  'amc8-1-5-0075': () => {
    const applyStar = (left, right) => 5 * left + right;
    return applyStar(87, 78) - applyStar(78, 87);
  },

  'amc8-1-5-0076': () =>
    getCommonValue(
      listRange(6, 100).map(input =>
        calculateSum([3 * input, -(input + 4), 10, -2 * input]),
      ),
    ),

  'amc8-1-5-0077': () => {
    const applyHeart = value => (value - 1) * (value + 1);
    return applyHeart(applyHeart(applyHeart(2)));
  },

  'amc8-1-5-0078': () => {
    const emptyLength = 15;
    const overhangLength = 3;
    return findRoot(
      shelfLength =>
        (shelfLength - emptyLength) / 4 - (shelfLength + overhangLength) / 6,
      0,
      1000,
    );
  },

  'amc8-1-5-0079': () => {
    const displayError = 70;
    const calculateDisplay = weight => 3 * weight - 50;
    return findRoot(
      weight => calculateDisplay(weight) - weight - displayError,
      0,
      1000,
    );
  },
};
