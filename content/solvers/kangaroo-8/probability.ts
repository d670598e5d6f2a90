import { calculateSum, listRange } from '../support/collections';
import {
  calculateProbability,
  listCartesianProduct,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listShapes } from '../support/figureData';
import { rotatePoint } from '../support/geometry';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-8-0103': () => {
    // Pegs are numbered clockwise from P at 0.
    const threads = [
      [2, 7],
      [5, 10],
    ];
    const whitePegs = [1, 3, 4, 6, 8, 9, 11];
    return calculateProbability(
      whitePegs,
      peg =>
        threads.filter(([start, end]) => start < peg && peg < end).length === 1,
    );
  },

  'kangaroo-8-0104': () => {
    const width = 6;
    const height = 4;
    const cuts = listCartesianProduct([
      listRange(1, width - 1),
      listRange(1, height - 1),
    ]);
    return calculateProbability(cuts, ([x, y]) =>
      [x, width - x].some(pieceWidth => [y, height - y].includes(pieceWidth)),
    );
  },

  'kangaroo-8-0105': () => {
    const swapCount = 3;
    const swapLeftCup = ([left, middle, right]) => [middle, left, right];
    const swapRightCup = ([left, middle, right]) => [left, right, middle];
    const startCups = ['pea', 'empty', 'empty'];
    return calculateProbability(
      listTuples([swapLeftCup, swapRightCup], swapCount),
      swaps =>
        swaps.reduce((cups, swap) => swap(cups), startCups).at(-1) === 'pea',
    );
  },

  'kangaroo-8-0106': () => {
    const sections = [1, 2, 3, 4, 6];
    const middle = calculateSum(sections) / 2;
    return calculateProbability(listPermutations(sections), order =>
      order.some((_, index) => calculateSum(order.slice(0, index)) === middle),
    );
  },

  'kangaroo-8-0107': ({ figure }) => {
    const width = 12;
    const height = 8;
    const spots = listShapes(figure, 'circle').map(shape => shape.circle);
    // The outcome changes only at multiples of 0.5, so midpoint sampling is exact.
    const step = 0.5;
    const pins = listCartesianProduct(
      [width, height].map(length => listRange(step / 2, length, step)),
    );
    const isOnCard = ([x, y]) => x > 0 && x < width && y > 0 && y < height;
    return calculateProbability(pins, pin =>
      spots.every(spot => isOnCard(rotatePoint(spot, 180, pin))),
    );
  },
};
