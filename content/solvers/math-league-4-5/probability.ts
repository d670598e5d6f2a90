import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  calculateProbability,
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { calculateGcd, isCloseTo } from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import { findUniqueMaximum, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'math-league-4-5-0102': ({ figure, choices }) => {
    const totals = listCombinations(listSceneNumbers(figure), 2).map(
      calculateSum,
    );
    return getOnlyElement(
      choices.map(Number).filter(total => !totals.includes(total)),
    );
  },

  'math-league-4-5-0103': ({ choices }) => {
    const tickets = listRange(1, 500);
    return findUniqueMaximum(choices, choice => {
      const luckyNumbers = choice.split(' and ').map(Number);
      return calculateProbability(tickets, ticket =>
        luckyNumbers.every(divisor => ticket % divisor === 0),
      );
    });
  },

  'math-league-4-5-0104': () => {
    const frogCount = 5;
    const mouseCount = 7;
    const changedCount = 3;
    const animals = [
      ...Array(frogCount + changedCount).fill('frog'),
      ...Array(mouseCount - changedCount).fill('mouse'),
    ];
    return calculateProbability(animals, animal => animal === 'frog');
  },

  'math-league-4-5-0105': () => {
    const avaPosition = 9;
    const behindProbability = 5 / 7;
    return getOnlyElement(
      listRange(avaPosition, 100).filter(childCount => {
        const otherPositions = listRange(1, childCount).filter(
          position => position !== avaPosition,
        );
        return isCloseTo(
          calculateProbability(
            otherPositions,
            position => position > avaPosition,
          ),
          behindProbability,
        );
      }),
    );
  },

  'math-league-4-5-0106': () => {
    const cards = listRange(1, 60);
    const probability = 3 / 4;
    // The greatest common divisor with 6 classifies a card by both properties.
    const listKeptCounts = gcd =>
      listRange(0, cards.filter(card => calculateGcd(card, 6) === gcd).length);
    const [bothCounts, evenOnlyCounts, multipleOnlyCounts, neitherCounts] = [
      6, 2, 3, 1,
    ].map(listKeptCounts);
    // Equal probabilities require equally many cards with each single property.
    const singleCounts = evenOnlyCounts.filter(count =>
      multipleOnlyCounts.includes(count),
    );
    return Math.max(
      ...listCartesianProduct([
        bothCounts,
        singleCounts,
        neitherCounts,
      ]).flatMap(([both, single, neither]) => {
        const total = both + 2 * single + neither;
        return both + single === probability * total ? [total] : [];
      }),
    );
  },

  'math-league-4-5-0107': () => {
    const maxAnimalCount = 11;
    const calculateChanceBehindDog = (circle, animal) =>
      calculateProbability(
        [...circle.keys()].filter(index => circle[index] === animal),
        index => circle.at(index - 1) === 'dog',
      );
    return getCommonValue(
      listRange(2, maxAnimalCount)
        .flatMap(animalCount => listTuples(['cat', 'dog'], animalCount))
        .filter(
          circle =>
            isCloseTo(calculateChanceBehindDog(circle, 'cat'), 1 / 3) &&
            isCloseTo(calculateChanceBehindDog(circle, 'dog'), 4 / 5),
        )
        .map(circle =>
          calculateProbability(circle, animal => animal === 'cat'),
        ),
    );
  },

  'math-league-4-5-0108': ({ figure }) =>
    calculateProbability(
      listPermutations(listSceneNumbers(figure), 2),
      ([ann, zeb]) => ann >= 2 * zeb || zeb >= 2 * ann,
    ),

  'math-league-4-5-0109': () => {
    const penguinCount = 4;
    return calculateProbability(
      listTuples(['<', '>'], penguinCount),
      directions => directions.join('').includes('><'),
    );
  },
};
