import { parseCells } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listMatchsticks, listPolygons } from '../support/drawings';
import { listAssignments, sumAssignedValues } from '../support/equations';
import {
  getGridRows,
  getPanels,
  listGridCells,
  listShapes,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import {
  findObjectLetter,
  getTokenName,
  listSceneNames,
  listSceneObjects,
} from '../support/scenes';
import { listReachableStates } from '../support/search';
import {
  findRepeatingUnit,
  getArithmeticTerm,
  listSlices,
  repeatToLength,
} from '../support/sequences';
import {
  areEqual,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the symbols of a grid `row` with its trailing empty cells filled by the repeating pattern. */
function completeRow(row) {
  return repeatToLength(
    findRepeatingUnit([...row.replaceAll('.', '')]),
    row.length,
  );
}

/** Returns the block counts of each crown in `figure`: a base of unit squares under one zigzag polygon. */
function listCrowns(figure) {
  const squareLeftEdges = listShapes(figure, 'rect').flatMap(
    ({ rect: [x, , width] }) => listRange(x, x + width - 1),
  );
  return listPolygons(figure).map(zigzag => {
    const [[zigzagStart]] = zigzag;
    const firstSquare = squareLeftEdges.find(
      x => x <= zigzagStart && zigzagStart < x + 1,
    );
    const baseSquares = listReachableStates(firstSquare, x =>
      [x - 1, x + 1].filter(neighbor => squareLeftEdges.includes(neighbor)),
    );
    return {
      squareCount: baseSquares.length,
      triangleCount: (zigzag.length - 1) / 2,
    };
  });
}

export const solvers: Solvers = {
  'kangaroo-1-0046': ({ figure }) => {
    const row = getOnlyElement(getGridRows(figure));
    return (
      countOccurrences(completeRow(row), 'h') - countOccurrences([...row], 'h')
    );
  },

  'kangaroo-1-0047': ({ figure, choiceFigures }) => {
    const stamp = listSceneNames(figure);
    const slices = listSlices([...stamp, ...stamp]);
    return findChoiceLetter(choiceFigures, choice =>
      slices.some(slice => areEqual(slice, listSceneNames(choice))),
    );
  },

  'kangaroo-1-0048': ({ figure }) =>
    listColumns(getGridRows(figure).map(completeRow)).filter(
      ([top, bottom]) => top === bottom,
    ).length,

  'kangaroo-1-0049': ({ figure, choiceFigures }) => {
    const turnCount = 12;
    const [, ...queue] = listSceneObjects(figure);
    for (let turn = turnCount; turn > 0; turn -= 1) {
      queue.unshift(queue.pop());
    }
    return findObjectLetter(choiceFigures, queue[0]);
  },

  'kangaroo-1-0050': ({ figure }) => {
    const starCount = 4;
    const unit = findRepeatingUnit([...getOnlyElement(getGridRows(figure))]);
    const tape = repeatToLength(unit, (starCount + 2) * unit.length);
    const pieces = listSlices(tape).filter(
      piece => countOccurrences(piece, 's') === starCount,
    );
    return Math.max(...pieces.map(piece => piece.length));
  },

  'kangaroo-1-0051': ({ figure, choiceFigures }) => {
    const { points, jumps, max } = requireFigure(figure, 'numberLine');
    const hopLength = getCommonValue(jumps.map(({ from, to }) => to - from));
    const landings = listRange(jumps[0].to, max, hopLength);
    return findObjectLetter(
      choiceFigures,
      getOnlyElement(points.filter(({ at }) => landings.includes(at))).object,
    );
  },

  'kangaroo-1-0052': ({ figure }) => {
    const values = listShapes(figure, 'text').map(({ text }) => Number(text));
    const kites = listRange(0, values.length - 2, 2).map(index =>
      values.slice(index, index + 2),
    );
    const kiteSum = getCommonValue(kites.slice(0, -1).map(calculateSum));
    return kiteSum - kites.at(-1)[0];
  },

  'kangaroo-1-0053': ({ figure }) => {
    const rows = requireFigure(figure, 'grid').cells.map(row => row.join(''));
    const getValue = ([row, column], { down, right }) =>
      Number(rows[0][0]) + row * down + column * right;
    const increments = getOnlyElement(
      listAssignments(['down', 'right'], listRange(0, 10)).filter(candidate =>
        parseCells(rows, '0123456789').every(
          ([row, column]) =>
            getValue([row, column], candidate) === Number(rows[row][column]),
        ),
      ),
    );
    return getValue(getOnlyElement(parseCells(rows, '?')), increments);
  },

  'kangaroo-1-0054': () => {
    const thirdFlag = 8;
    const sixthFlag = 17;
    return getOnlyElement(
      listAssignments(['first', 'step'], listRange(0, sixthFlag)).filter(
        ({ first, step }) =>
          first + 2 * step === thirdFlag && first + 5 * step === sixthFlag,
      ),
    ).first;
  },

  'kangaroo-1-0055': ({ figure }) => {
    const nodes = Object.values(requireFigure(figure, 'graph').nodes);
    const [topRow, middleRow, bottomRow] = [2, 1, 0].map(y =>
      nodes.filter(({ at }) => at[1] === y),
    );
    const evaluateRow = (row, { star, heart }) =>
      Number(row[0].text) +
      sumAssignedValues(row.slice(1, -1).map(getTokenName), {
        star,
        heart: -heart,
      });
    const values = getOnlyElement(
      listAssignments(['star', 'heart'], listRange(0, 20)).filter(candidate =>
        [topRow, middleRow].every(
          row => evaluateRow(row, candidate) === Number(row.at(-1).text),
        ),
      ),
    );
    return evaluateRow(bottomRow, values);
  },

  'kangaroo-1-0056': ({ figure, choiceFigures }) => {
    const crowns = listCrowns(figure);
    const getNextCount = field =>
      getArithmeticTerm(
        crowns.map(crown => crown[field]),
        crowns.length + 1,
      );
    const nextCrown = {
      squareCount: getNextCount('squareCount'),
      triangleCount: getNextCount('triangleCount'),
    };
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(listCrowns(choice), [nextCrown]),
    );
  },

  'kangaroo-1-0057': ({ figure }) => {
    const currentFish = 3;
    const targetFish = 6;
    const maxDistanceFromLabel = 0.9;
    const stickCounts = listShapes(figure, 'text').map(
      label =>
        listMatchsticks(figure).filter(
          ([[, y]]) => Math.abs(y - label.at[1]) < maxDistanceFromLabel,
        ).length,
    );
    return (
      getArithmeticTerm(stickCounts, targetFish) -
      getArithmeticTerm(stickCounts, currentFish)
    );
  },

  'kangaroo-1-0058': ({ figure }) => {
    const blockCount = 20;
    const countBlocks = (symbols, day) =>
      getArithmeticTerm(
        getPanels(figure).map(pet => listGridCells(pet, symbols).length),
        day,
      );
    const targetDay = getOnlyElement(
      listRange(1, blockCount).filter(
        day => countBlocks('yk', day) === blockCount,
      ),
    );
    return countBlocks('k', targetDay);
  },

  'kangaroo-1-0059': () => {
    const rowCount = 7;
    const balls = repeatToLength(['black', 'white'], rowCount).flatMap(
      (color, rowIndex) => Array(rowIndex + 1).fill(color),
    );
    return countOccurrences(balls, 'black') - countOccurrences(balls, 'white');
  },

  'kangaroo-1-0060': () => {
    const firstRowLengths = [1, 3, 5];
    const extraRowCount = 2;
    const extraBlockCount = 24;
    const countBlocks = rowCount =>
      calculateSum(
        listRange(1, rowCount).map(rowNumber =>
          getArithmeticTerm(firstRowLengths, rowNumber),
        ),
      );
    return getOnlyElement(
      listRange(extraRowCount + 1, 20).filter(
        rowCount =>
          countBlocks(rowCount) - countBlocks(rowCount - extraRowCount) ===
          extraBlockCount,
      ),
    );
  },
};
