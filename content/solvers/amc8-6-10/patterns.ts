import {
  calculateMedian,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listTuples } from '../support/combinatorics';
import { getPanels, readGridNumbers } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { interpolatePoint } from '../support/geometry';
import { findRoot } from '../support/search';
import { listConsecutivePairs } from '../support/sequences';
import type { Solvers } from '../support/solver';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export const solvers: Solvers = {
  'amc8-6-10-0108': () => {
    const knownTerms = [23, 58, 79];
    const threshold = 150;
    const commonDifference = getOnlyElement(
      listRange(2, threshold).filter(step =>
        knownTerms.every(term => (term - knownTerms[0]) % step === 0),
      ),
    );
    return listRange(knownTerms[0], 2 * threshold, commonDifference).find(
      term => term > threshold,
    );
  },

  'amc8-6-10-0109': () => {
    const snakeNumber = 10;
    const rowCount = snakeNumber + 1;
    const rowLength = snakeNumber + 2;
    const linkCount = rowCount - 1;
    return rowCount * rowLength + linkCount;
  },

  'amc8-6-10-0110': () => {
    const commonYear = 2023;
    const cycleLength = 31;
    const elapsedMs =
      Date.parse(`${commonYear}-07-04`) - Date.parse(`${commonYear}-02-01`);
    return ((elapsedMs / MS_PER_DAY) % cycleLength) + 1;
  },

  'amc8-6-10-0111': ({ figure }) => {
    const { points } = requireFigure(figure, 'lineChart');
    const orderedPounds = [2, 6];
    const calculateCost = pounds => {
      const [start, end] = listConsecutivePairs(points).find(
        ([, [endPounds]]) => pounds <= endPounds,
      );
      return interpolatePoint(
        start,
        end,
        (pounds - start[0]) / (end[0] - start[0]),
      )[1];
    };
    const totalCost = calculateSum(orderedPounds.map(calculateCost));
    const [maxPounds] = points.at(-1);
    return (
      findRoot(pounds => calculateCost(pounds) - totalCost, 0, maxPounds) -
      calculateSum(orderedPounds)
    );
  },

  'amc8-6-10-0112': ({ figure }) => {
    const { categories, values } = requireFigure(figure, 'barChart');
    const priceLimits = categories.flatMap(({ text }, index) =>
      Array(values[index]).fill(Number(text.replace('$', ''))),
    );
    return Math.max(
      ...priceLimits.map(
        price => price * priceLimits.filter(limit => limit >= price).length,
      ),
    );
  },

  'amc8-6-10-0113': ({ figure }) => {
    const figPrice = 40;
    // With 100 pieces sold, each percentage of the pieces is a count.
    const [pieceCounts, moneyShares] = getPanels(figure).map(({ slices }) =>
      Object.fromEntries(slices.map(({ name, value }) => [name, value])),
    );
    const centsPerShare = (figPrice * pieceCounts.Figs) / moneyShares.Figs;
    return (centsPerShare * moneyShares.Kiwis) / pieceCounts.Kiwis;
  },

  'amc8-6-10-0114': ({ figure }) =>
    calculateMedian(
      requireFigure(figure, 'lineChart').points.map(distances =>
        Math.max(...distances),
      ),
    ),

  'amc8-6-10-0115': () => {
    const [firstSum, nextSum, lastSum] = [27, 63, 219];
    const sumThreeRows = ([start, step], lastRow) =>
      calculateSum(
        listRange(lastRow - 2, lastRow).map(row => start + (row - 1) * step),
      );
    const sequence = getOnlyElement(
      listTuples(listRange(1, firstSum), 2).filter(
        candidate =>
          sumThreeRows(candidate, 3) === firstSum &&
          sumThreeRows(candidate, 6) === nextSum,
      ),
    );
    return getOnlyElement(
      listRange(6, lastSum).filter(
        rowCount => sumThreeRows(sequence, rowCount) === lastSum,
      ),
    );
  },

  'amc8-6-10-0116': () => {
    const dayCount = 30;
    const skippedDayCount = 7;
    const pushUpCount = 339;
    return getOnlyElement(
      listRange(1, dayCount - skippedDayCount + 1).filter(firstSkippedDate => {
        const activeDates = listRange(1, dayCount).filter(
          date =>
            date < firstSkippedDate ||
            date >= firstSkippedDate + skippedDayCount,
        );
        return calculateSum(activeDates) === pushUpCount;
      }),
    );
  },

  'amc8-6-10-0117': ({ figure }) => {
    const sticker = 82;
    const rows = readGridNumbers(figure).map(row =>
      row.filter(Number.isFinite),
    );
    const stickersPerSpread = rows.flat().length;
    const offset =
      Math.floor((sticker - 1) / stickersPerSpread) * stickersPerSpread;
    const stickerRow = getOnlyElement(
      rows
        .map(row => row.map(value => value + offset))
        .filter(row => row.includes(sticker)),
    );
    return stickerRow[stickerRow.length - 1 - stickerRow.indexOf(sticker)];
  },

  'amc8-6-10-0118': () => {
    const initialHeight = 2;
    const targetHeight = 12;
    const countSequences = height => {
      if (height >= targetHeight) {
        return height === targetHeight ? 1 : 0;
      }
      return countSequences(height + 1) + countSequences(2 * height);
    };
    return countSequences(initialHeight);
  },

  'amc8-6-10-0119': () => {
    const roundCount = 50;
    const getOnesDigit = (base, exponent) =>
      listRange(1, exponent).reduce(digit => (digit * base) % 10, 1);
    return listRange(1, roundCount).filter(
      round => getOnesDigit(2, round) > getOnesDigit(3, round),
    ).length;
  },

  'amc8-6-10-0120': () => {
    const cubes = listRange(1, 10).map(value => value ** 3);
    return calculateSum(
      listRange(1, cubes.length - 2).map(
        index => cubes[index + 1] - cubes[index - 1],
      ),
    );
  },
};
