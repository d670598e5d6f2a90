import { listAdjacentCells } from '../support/cells';
import {
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import { findGridCell, getGridObject } from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import {
  findObjectLetter,
  listSceneNumbers,
  listSceneTokens,
} from '../support/scenes';
import { listReachableStates } from '../support/search';
import { countOccurrences, findUniqueMaximum } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-3-0101': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice =>
      listSceneTokens(choice).every(
        ({ shape, fill }) => fill === 'black' && shape !== 'star',
      ),
    ),

  'kangaroo-3-0102': ({ figure, choiceFigures }) => {
    const rolls = listRange(1, 6);
    const track = listReachableStates(findGridCell(figure, 'k'), cell =>
      listAdjacentCells(cell).filter(neighbor =>
        getGridObject(figure, neighbor),
      ),
    );
    const fruits = rolls.map(roll => getGridObject(figure, track[roll].state));
    return findObjectLetter(
      choiceFigures,
      findUniqueMaximum(listDistinct(fruits), fruit =>
        countOccurrences(fruits, fruit),
      ),
    );
  },

  'kangaroo-3-0103': ({ figure }) => {
    const shownCards = listSceneNumbers(figure).slice(0, -1);
    const otherCards = listRange(1, 10).filter(
      card => !shownCards.includes(card),
    );
    return getOnlyElement(
      otherCards.filter(
        fourth =>
          otherCards.filter(card => card > fourth).length ===
          otherCards.filter(card => card < fourth).length,
      ),
    );
  },
};
