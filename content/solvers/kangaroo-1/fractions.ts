import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listGridCells, listShapes } from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { declareInspection, type Solvers } from '../support/solver';

/** Returns the total angle of the circles and sectors of `figure`, which have equal radii. */
function calculatePieDegrees(figure) {
  return (
    360 * listShapes(figure, 'circle').length +
    calculateSum(listShapes(figure, 'sector').map(({ from, to }) => to - from))
  );
}

export const solvers: Solvers = {
  'kangaroo-1-0031': declareInspection(
    'C',
    'Four children need four equal pieces. A has three pieces and E has five. The outer strips of B are smaller than its inner strips, and the cuts of D are off center. The diagonals of C make four congruent triangles.',
  ),

  'kangaroo-1-0032': ({ figure, choiceFigures }) =>
    findChoiceLetter(
      choiceFigures,
      choice =>
        listGridCells(choice, 'b').length / 2 ===
        listGridCells(figure, 'b').length,
    ),

  'kangaroo-1-0033': ({ figure, choiceFigures }) => {
    const bearCount = 4;
    return findChoiceLetter(
      choiceFigures,
      choice =>
        bearCount * calculatePieDegrees(choice) === calculatePieDegrees(figure),
    );
  },

  'kangaroo-1-0034': () => {
    const childCount = 3;
    const shareDecrease = 2;
    return getOnlyElement(
      listRange(1, 100).filter(
        grapeCount =>
          grapeCount / childCount - grapeCount / (childCount + 1) ===
          shareDecrease,
      ),
    );
  },
};
