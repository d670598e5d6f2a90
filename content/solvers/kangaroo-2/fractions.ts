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

  'kangaroo-2-0030': () => {
    const totalLength = 30;
    const longPartCount = 4;
    const shortPartCount = 3;
    return getOnlyElement(
      listRange(1, totalLength).filter(longLength => {
        const overlap = longLength / longPartCount;
        const shortLength = overlap * shortPartCount;
        return longLength + shortLength - overlap === totalLength;
      }),
    );
  },

  'kangaroo-2-0031': () => {
    const removedCount = 6;
    const initialBlackFraction = 1 / 2;
    const finalBlackFraction = 1 / 4;
    return getOnlyElement(
      listRange(removedCount, 100).filter(
        beadCount =>
          beadCount * initialBlackFraction - removedCount ===
          (beadCount - removedCount) * finalBlackFraction,
      ),
    );
  },
};
