import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listShapes, readGridNumbers } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { isCloseTo } from '../support/numbers';
import { findRoot } from '../support/search';
import { listConsecutivePairs } from '../support/sequences';
import { shiftWeekday } from '../support/time';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-8-0052': () => {
    const bladeCount = 4;
    const increase = 40;
    const tileCounts = listRange(1, 50).map(
      size => 1 + bladeCount * calculateSum(listRange(1, size)),
    );
    return getOnlyElement(
      listConsecutivePairs(tileCounts).filter(
        ([previous, next]) => next - previous === increase,
      ),
    )[1];
  },

  'kangaroo-8-0053': ({ figure }) => {
    const [distancesFromMonday] = readGridNumbers(figure);
    const dayCount = 30;
    const monthDistance = 65;
    const calculateMonthDistance = firstIndex =>
      calculateSum(
        listRange(firstIndex, firstIndex + dayCount - 1).map(
          index => distancesFromMonday[index % distancesFromMonday.length],
        ),
      );
    return shiftWeekday(
      'Monday',
      getOnlyElement(
        [...distancesFromMonday.keys()].filter(
          index => calculateMonthDistance(index) === monthDistance,
        ),
      ),
    );
  },

  'kangaroo-8-0054': ({ figure }) => {
    const walkingSpeed = 50;
    const dogStates = requireFigure(figure, 'lineChart').points.map(
      ([minute, lead]) => ({
        minute,
        position: walkingSpeed * minute + lead,
      }),
    );
    return calculateSum(
      listConsecutivePairs(dogStates)
        .filter(([start, end]) => start.position === end.position)
        .map(([start, end]) => end.minute - start.minute),
    );
  },

  'kangaroo-8-0055': () => {
    const factor = 3;
    const shortCount = 5;
    const tallCount = 20;
    // One bowl has height 1.
    const calculateHeight = (bowlCount, rise) => 1 + (bowlCount - 1) * rise;
    const bowlRise = findRoot(
      rise =>
        calculateHeight(tallCount, rise) -
        factor * calculateHeight(shortCount, rise),
      0,
      1,
    );
    const targetHeight = factor * calculateHeight(tallCount, bowlRise);
    return getOnlyElement(
      listRange(1, 200).filter(count =>
        isCloseTo(calculateHeight(count, bowlRise), targetHeight),
      ),
    );
  },

  'kangaroo-8-0056': () => {
    const unvisitedMarks = listRange(10, 40);
    const route = [];
    while (unvisitedMarks.length > 0) {
      route.push(
        route.length % 2 === 0 ? unvisitedMarks.shift() : unvisitedMarks.pop(),
      );
    }
    return calculateSum(
      listConsecutivePairs(route).map(([start, end]) => Math.abs(end - start)),
    );
  },

  'kangaroo-8-0057': () => {
    const targetSum = 400;
    const rows = listRange(1, Math.sqrt(targetSum)).map(row =>
      listRange((row - 1) ** 2 + 1, row ** 2),
    );
    const horizontalPairs = rows.flatMap(listConsecutivePairs);
    // A triangle at an even index points up and shares its base with the next row.
    const verticalPairs = listConsecutivePairs(rows).flatMap(
      ([upperRow, lowerRow]) =>
        listRange(0, upperRow.length - 1, 2).map(index => [
          upperRow[index],
          lowerRow[index + 1],
        ]),
    );
    return Math.max(
      ...getOnlyElement(
        [...horizontalPairs, ...verticalPairs].filter(
          pair => calculateSum(pair) === targetSum,
        ),
      ),
    );
  },

  'kangaroo-8-0058': () => {
    const minSplitSize = 4;
    const groupCount = 100;
    const countGroups = size =>
      size < minSplitSize
        ? 1
        : countGroups(Math.floor(size / 2)) + countGroups(Math.ceil(size / 2));
    return getOnlyElement(
      listRange(2 * groupCount, 3 * groupCount).filter(
        size => countGroups(size) === groupCount,
      ),
    );
  },

  'kangaroo-8-0059': ({ choices }) => {
    const cardCount = 40;
    const lastDigit = 3;
    const calculateLastDigit = sevenCount =>
      listRange(1, cardCount)
        .map(position => (position <= sevenCount ? 7 : 9))
        .reduce((digit, card) => (digit * card) % 10);
    return getOnlyElement(
      choices
        .map(Number)
        .filter(sevenCount => calculateLastDigit(sevenCount) === lastDigit),
    );
  },

  'kangaroo-8-0060': ({ figure }) => {
    const sides = listShapes(figure, 'rect').map(square =>
      Math.sqrt(Number(square.label)),
    );
    return calculateSum(
      listConsecutivePairs(sides).map(([lower, upper]) => upper - lower),
    );
  },
};
