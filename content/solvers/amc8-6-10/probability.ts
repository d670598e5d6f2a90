import { calculateMean, listRange } from '../support/collections';
import {
  calculateProbability,
  listCartesianProduct,
  listCombinations,
  listTuples,
} from '../support/combinatorics';
import { listSceneNumbers } from '../support/scenes';
import type { Solvers } from '../support/solver';

/** Returns the probability that draw number `drawNumber` from `pieces` is a half biscuit. */
function calculateHalfProbability(pieces, drawNumber) {
  if (drawNumber === 1) {
    return calculateProbability(pieces, piece => piece === 'half');
  }
  return calculateMean(
    pieces.map((piece, drawnIndex) => {
      const otherPieces = pieces.filter((_, index) => index !== drawnIndex);
      const nextPieces =
        piece === 'whole' ? [...otherPieces, 'half'] : otherPieces;
      return calculateHalfProbability(nextPieces, drawNumber - 1);
    }),
  );
}

export const solvers: Solvers = {
  'amc8-6-10-0096': ({ figure }) => {
    const tileCount = 20;
    const heldTiles = listSceneNumbers(figure);
    const bagTiles = listRange(1, tileCount).filter(
      tile => !heldTiles.includes(tile),
    );
    return calculateProbability(bagTiles, drawnTile => {
      const tiles = [...heldTiles, drawnTile];
      return tiles.some(
        tile => tiles.includes(tile + 1) && tiles.includes(tile + 2),
      );
    });
  },

  'amc8-6-10-0097': () => {
    const gabeCards = [3, 6];
    const valCards = [2, 5, 8, 12];
    const calculateWinProbability = hiddenCard =>
      calculateProbability(
        listCartesianProduct([[...gabeCards, hiddenCard], valCards]),
        ([gabe, val]) => gabe > val,
      );
    return Math.max(
      ...listRange(0, 100).filter(
        card => calculateWinProbability(card) === 1 / 2,
      ),
    );
  },

  'amc8-6-10-0098': () => {
    const sectionCount = 4;
    return calculateProbability(
      listTuples(['gold', 'green', 'violet'], sectionCount),
      colors => {
        const stripeCount = colors.filter(
          (color, index) => color !== colors[index - 1],
        ).length;
        return stripeCount < sectionCount;
      },
    );
  },

  'amc8-6-10-0099': () => {
    const biscuitCount = 5;
    const drawNumber = 3;
    return calculateHalfProbability(
      Array(biscuitCount).fill('whole'),
      drawNumber,
    );
  },

  'amc8-6-10-0100': () =>
    calculateProbability(
      listCombinations(listRange(1, 7), 3),
      ([shortest, middle, longest]) => shortest + middle === longest,
    ),

  'amc8-6-10-0101': () => {
    const width = 10;
    const height = 6;
    const reach = 2;
    // All boundaries have integer coordinates, so each unit square is entirely reachable or unreachable.
    const squareCenters = listCartesianProduct([
      listRange(0.5, width),
      listRange(0.5, height),
    ]);
    return calculateProbability(
      squareCenters,
      ([x, y]) => Math.min(x, width - x, y) <= reach,
    );
  },
};
