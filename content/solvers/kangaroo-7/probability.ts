import { listRange } from '../support/collections';
import {
  calculateProbability,
  listCombinations,
  listTuples,
} from '../support/combinatorics';
import { listGridCells } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { joinDigits } from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import { findUniqueMaximum } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-7-0104': ({ figure }) => {
    const digits = listSceneNumbers(figure);
    const indexPairs = listCombinations(listRange(0, digits.length - 1), 2);
    return calculateProbability(indexPairs, ([left, right]) => {
      const swappedDigits = [...digits];
      swappedDigits[left] = digits[right];
      swappedDigits[right] = digits[left];
      return joinDigits(swappedDigits) > joinDigits(digits);
    });
  },

  'kangaroo-7-0105': ({ figure }) => {
    const boardSize = 6;
    const stars = listGridCells(figure, 's');
    const countStars = ([width, height]) =>
      stars.filter(
        ([row, column]) => column < width && row >= boardSize - height,
      ).length;
    return calculateProbability(
      listTuples(listRange(1, 6), 2),
      rolls => countStars(rolls) === 2,
    );
  },

  'kangaroo-7-0106': () => {
    const duckCount = 5;
    const duckIndex = 1;
    return calculateProbability(listTuples(['L', 'R'], duckCount), start => {
      let directions = start.join('');
      while (directions.includes('RL')) {
        directions = directions.replace('RL', 'LR');
      }
      return directions[duckIndex] === start[duckIndex];
    });
  },

  'kangaroo-7-0107': ({ figure }) => {
    const { min, max, points: birds } = requireFigure(figure, 'numberLine');
    // The nearest bird changes only at multiples of 0.5, so midpoint sampling is exact.
    const step = 0.5;
    const findNearestBird = crumb =>
      findUniqueMaximum(birds, bird => -Math.abs(bird.at - crumb));
    return calculateProbability(
      listRange(min + step / 2, max, step),
      crumb => findNearestBird(crumb).object === 'chicken',
    );
  },
};
