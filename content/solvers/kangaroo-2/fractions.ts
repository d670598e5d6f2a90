import { getOnlyElement, listRange } from '../support/collections';
import { findChoiceLetter } from '../support/figures';
import { listGridCells } from '../support/figureData';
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
};
