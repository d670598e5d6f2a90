import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { calculateProbability } from '../support/combinatorics';
import { readGridSymbols } from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { listSceneTokens } from '../support/scenes';
import {
  countOccurrences,
  findUniqueMaximum,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-4-0100': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, ({ sectors }) => {
      const [heart, star, circle] = ['heart', 'star', 'circle'].map(shape =>
        calculateSum(
          sectors
            .filter(sector => sector.shape === shape)
            .map(sector => sector.size),
        ),
      );
      return heart < star && star < circle;
    }),

  'kangaroo-4-0101': ({ figure, choices }) => {
    const lostCount = 3;
    const ring = listSceneTokens(figure).map(token => token.shape);
    const outcomes = ring.map((_, index) =>
      [...ring, ...ring].slice(index, index + lostCount),
    );
    const predicates = {
      'Exactly one is a heart.': beads =>
        countOccurrences(beads, 'heart') === 1,
      'At least one is a circle.': beads => beads.includes('circle'),
      'None of them is a star.': beads => !beads.includes('star'),
      'Two have the same shape.': beads => new Set(beads).size < lostCount,
      'All three have different shapes.': beads =>
        new Set(beads).size === lostCount,
    };
    return getOnlyElement(
      choices.filter(choice => outcomes.every(predicates[choice])),
    );
  },

  'kangaroo-4-0102': ({ figure }) => {
    const boneLength = 3;
    const rows = readGridSymbols(figure);
    const positions = [...rows, ...listColumns(rows)]
      .flatMap(line =>
        listRange(0, line.length - boneLength).map(start =>
          line.slice(start, start + boneLength),
        ),
      )
      .filter(squares => !squares.includes('r'));
    const bestLabel = findUniqueMaximum([...'ABCDE'], label =>
      calculateProbability(positions, squares => squares.includes(label)),
    );
    return `Square ${bestLabel}`;
  },

  'kangaroo-4-0103': ({ figure }) => {
    const rows = readGridSymbols(figure);
    const countNuts = piece => countOccurrences(piece.flat(), 'n');
    const splits = [rows, listColumns(rows)].flatMap(lines =>
      listRange(1, lines.length - 1).map(index => [
        lines.slice(0, index),
        lines.slice(index),
      ]),
    );
    return calculateProbability(
      splits,
      ([first, second]) => countNuts(first) === countNuts(second),
    );
  },
};
