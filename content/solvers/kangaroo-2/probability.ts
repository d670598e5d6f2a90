import { calculateMean, getOnlyElement } from '../support/collections';
import { listGridCells } from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { listDigits } from '../support/numbers';
import { listSceneFills, listSceneNumbers } from '../support/scenes';
import { countOccurrences, findUniqueMaximum } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-2-0101': ({ choiceFigures }) =>
    findChoiceLetter(
      choiceFigures,
      choice =>
        listGridCells(choice, '#').length > listGridCells(choice, '.').length,
    ),

  'kangaroo-2-0102': ({ figure, choices }) => {
    const predicates = {
      'It is odd.': card => card % 2 === 1,
      'It is more than 20.': card => card > 20,
      'It is less than 33.': card => card < 33,
      'It ends in 3.': card => card % 10 === 3,
      'It has a 3 in it.': card => listDigits(card).includes(3),
    };
    return getOnlyElement(
      choices.filter(choice =>
        listSceneNumbers(figure).every(predicates[choice]),
      ),
    );
  },

  'kangaroo-2-0103': ({ figure, choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const countRemaining = fill =>
        countOccurrences(listSceneFills(figure), fill) -
        countOccurrences(listSceneFills(choice), fill);
      return ['black', 'hatch'].every(
        fill => countRemaining('white') > countRemaining(fill),
      );
    }),

  'kangaroo-2-0104': ({ choices }) => {
    // An array is a fork and a number is a cup.
    const pipeTree = [
      [
        [1, 2],
        [2, 3],
      ],
      [4, [4, 5]],
    ];
    const calculateCupProbability = (node, cup) => {
      if (Array.isArray(node)) {
        return calculateMean(
          node.map(branch => calculateCupProbability(branch, cup)),
        );
      }
      return node === cup ? 1 : 0;
    };
    return findUniqueMaximum(choices.map(Number), cup =>
      calculateCupProbability(pipeTree, cup),
    );
  },
};
