import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCombinations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import {
  getGridRows,
  getPanels,
  listGridCells,
  listShapes,
} from '../support/figureData';
import { requireFigure } from '../support/figures';
import { calculateDistance } from '../support/geometry';
import { calculateGcd, isCloseTo } from '../support/numbers';
import { listSceneTokens } from '../support/scenes';
import { findRoot } from '../support/search';
import { areEqual, findUniqueMaximum, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

const CANDIDATES = listRange(1, 100);

export const solvers: Solvers = {
  'kangaroo-6-0018': ({ figure }) =>
    findUniqueMaximum(listShapes(figure, 'text'), ({ at: [cutX] }) => {
      const keptBeads = listShapes(figure, 'circle').filter(
        ({ circle: [x] }) => x < cutX,
      );
      return (
        keptBeads.filter(bead => bead.fill === 'black').length /
        keptBeads.length
      );
    }).text,

  'kangaroo-6-0019': () => {
    const decrease = 20;
    // Simplifying at least halves the sum, which bounds both terms.
    return listCombinations(listRange(1, 2 * decrease), 2).filter(
      ([numerator, denominator]) => {
        const sum = numerator + denominator;
        return sum - sum / calculateGcd(numerator, denominator) === decrease;
      },
    ).length;
  },

  'kangaroo-6-0020': () => {
    const wearingFraction = 3 / 4;
    const losingFraction = 1 / 3;
    const mittenCount = 35;
    const childCount = getOnlyElement(
      CANDIDATES.filter(count => {
        const wearerCount = count * wearingFraction;
        return isCloseTo(
          2 * wearerCount - wearerCount * losingFraction,
          mittenCount,
        );
      }),
    );
    return 2 * childCount - mittenCount;
  },

  'kangaroo-6-0021': () => {
    const guestCount = 20;
    const lastShare = 1 / 24;
    const earlierGuests = listRange(1, guestCount - 1);
    return getOnlyElement(
      earlierGuests.filter(cheater => {
        const remainder = earlierGuests.reduce((cake, guest) => {
          const share = cake / (guestCount + 1 - guest);
          return cake - (guest === cheater ? 2 * share : share);
        }, 1);
        return isCloseTo(remainder, lastShare);
      }),
    );
  },

  'kangaroo-6-0022': () => {
    const left = 5 / 6;
    const middle = 1 / 4;
    const right = 2 / 3;
    return findRoot(
      total => {
        const leftOverlap = total - left;
        const rightOverlap = total - right;
        return leftOverlap + middle + rightOverlap - total;
      },
      0,
      10,
    );
  },

  'kangaroo-6-0023': ({ figure }) => {
    const requiredCard = 1 / 2;
    const cards = listSceneTokens(figure)
      .map(token => token.text.split('/').map(Number))
      .map(([numerator, denominator]) => numerator / denominator);
    return listSubsets(cards).filter(boCards => {
      const sukiCards = cards.filter(card => !boCards.includes(card));
      return (
        boCards.includes(requiredCard) &&
        boCards.length > 1 &&
        isCloseTo(calculateProduct(boCards), calculateProduct(sukiCards))
      );
    }).length;
  },

  'kangaroo-6-0024': ({ figure }) => {
    const books = listShapes(figure, 'rect').map(book => Number(book.label));
    // The books that never move must already be in order, and each other book takes one move.
    return Math.min(
      ...listSubsets(books)
        .filter(unmoved => areEqual(unmoved, sortNumbers(unmoved)))
        .map(unmoved => books.length - unmoved.length),
    );
  },

  'kangaroo-6-0025': ({ figure }) => {
    const ringCount = 18;
    const shadedToWhiteRatio = 5 / 4;
    const [ring, stair] = getPanels(figure);
    return getOnlyElement(
      CANDIDATES.filter(stairCount => {
        const countSquares = symbol =>
          ringCount * listGridCells(ring, symbol).length +
          stairCount * listGridCells(stair, symbol).length;
        return isCloseTo(
          countSquares('#') / countSquares('.'),
          shadedToWhiteRatio,
        );
      }),
    );
  },

  'kangaroo-6-0026': () => {
    const shortestLength = 18;
    const ratios = [2 / 1, 3 / 2, 4 / 3, 5 / 2, 5 / 3];
    const factors = [1, ...ratios, ...ratios.map(ratio => 1 / ratio)];
    // Only one ratio is unknown, so at most two known ratios link each rod to the shortest.
    const lengths = sortNumbers(
      listTuples(factors, 2).map(
        pair => shortestLength * calculateProduct(pair),
      ),
    ).filter(
      (length, index, sorted) =>
        length > shortestLength && !isCloseTo(length, sorted[index - 1]),
    );
    return Math.max(
      ...listCombinations(lengths, 3)
        .map(longerRods => [shortestLength, ...longerRods])
        .filter(rods =>
          ratios.every(ratio =>
            rods.some(shorter =>
              rods.some(longer => isCloseTo(longer / shorter, ratio)),
            ),
          ),
        )
        .flat(),
    );
  },

  'kangaroo-6-0027': () => {
    const smallPrice = 6;
    const smallDegrees = 45;
    const missingDegrees = 120;
    return ((360 - missingDegrees) * smallPrice) / smallDegrees;
  },

  'kangaroo-6-0028': ({ figure }) => {
    const heights = requireFigure(figure, 'cubes').heights.flat();
    return (
      (100 * heights.filter(height => height > 0).length) /
      calculateSum(heights)
    );
  },

  'kangaroo-6-0029': () => {
    const onlyAdultPercent = 20;
    return getCommonValue(
      listTuples(listRange(1, 30), 2)
        .map(([oneAdultCanoes, oneChildCanoes]) => ({
          adultPercent:
            (100 * oneAdultCanoes) / (oneAdultCanoes + 2 * oneChildCanoes),
          childPercent:
            (100 * oneChildCanoes) / (oneChildCanoes + 2 * oneAdultCanoes),
        }))
        .filter(({ adultPercent }) => adultPercent === onlyAdultPercent)
        .map(({ childPercent }) => childPercent),
    );
  },

  'kangaroo-6-0030': ({ figure }) => {
    const rows = getGridRows(figure);
    const oldArea = rows.length * rows[0].length;
    const newArea = (rows.length + 1) * (rows[0].length + 1);
    return (100 * (newArea - oldArea)) / oldArea;
  },

  'kangaroo-6-0031': ({ figure }) => {
    const antSpeed = 3;
    const [antDistance, ladybugDistance] = listShapes(figure, 'line').map(
      ({ line }) =>
        calculateSum(
          line
            .slice(1)
            .map((point, index) => calculateDistance(line[index], point)),
        ),
    );
    const seconds = antDistance / antSpeed;
    return ladybugDistance / seconds;
  },

  'kangaroo-6-0032': () => {
    const raceMinutes = 33;
    const runningRatio = 4;
    const swimmingRatio = 3;
    const hareRunMinutes = findRoot(
      minutes => {
        const otterRunMinutes = minutes * runningRatio;
        const otterSwimMinutes = (raceMinutes - minutes) / swimmingRatio;
        return otterRunMinutes + otterSwimMinutes - raceMinutes;
      },
      0,
      raceMinutes,
    );
    return hareRunMinutes * runningRatio - hareRunMinutes;
  },

  'kangaroo-6-0033': () => {
    const thirdTubMinutes = 15;
    const fourthTubMinutes = 18;
    // When tub n becomes full, the first n taps have supplied exactly n tubs of water.
    const firstThreeTapsRate = 3 / thirdTubMinutes;
    const allTapsRate = 4 / fourthTubMinutes;
    return 1 / (allTapsRate - firstThreeTapsRate);
  },
};
