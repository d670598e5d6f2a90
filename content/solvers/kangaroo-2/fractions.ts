import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listTuples } from '../support/combinatorics';
import { listGridCells, listShapes } from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { countOccurrences } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-2-0028': ({ choiceFigures }) =>
    findChoiceLetter(
      choiceFigures,
      choice =>
        listGridCells(choice).length + 1 ===
        listGridCells(choice, '#.').length / 2,
    ),

  'kangaroo-2-0029': () => {
    const longestLength = 8;
    const pieceCountsByHalf = [3, 4];
    const pieceLengths = getOnlyElement(
      listRange(1, 100)
        .map(stringLength =>
          pieceCountsByHalf.map(count => stringLength / 2 / count),
        )
        .filter(lengths => Math.max(...lengths) === longestLength),
    );
    return Math.min(...pieceLengths);
  },

  'kangaroo-2-0030': ({ figure }) => {
    const beads = listShapes(figure, 'circle').map(({ fill }) => fill);
    const calculateBlackShare = piece =>
      countOccurrences(piece, 'black') / piece.length;
    return getOnlyElement(
      listRange(1, beads.length - 1).filter(
        leftCount =>
          calculateBlackShare(beads.slice(0, leftCount)) === 1 / 2 &&
          calculateBlackShare(beads.slice(leftCount)) === 1 / 3,
      ),
    );
  },

  'kangaroo-2-0031': () =>
    Math.min(
      ...listTuples(listRange(1, 15), 3)
        .filter(
          ([halvedPies, thirdedPies, quarteredPies]) =>
            2 * halvedPies === 3 * thirdedPies &&
            3 * thirdedPies === 4 * quarteredPies,
        )
        .map(calculateSum),
    ),
};
