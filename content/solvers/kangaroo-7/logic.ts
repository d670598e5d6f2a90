import {
  calculateMedian,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { getPanels, readGridNumbers } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { calculateModulo, joinDigits } from '../support/numbers';
import {
  areEqual,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the `deals` in which the player at `playerIndex` cannot tell whether their card is the median. */
function listUndecidedDeals(deals, playerIndex) {
  const hasWon = deal => deal[playerIndex] === calculateMedian(deal);
  const getCard = deal => deal[playerIndex];
  const winningCards = new Set(deals.filter(hasWon).map(getCard));
  const losingCards = new Set(deals.filter(deal => !hasWon(deal)).map(getCard));
  return deals.filter(
    deal => winningCards.has(getCard(deal)) && losingCards.has(getCard(deal)),
  );
}

/** Returns the minimax value of `grid`. Each move removes a row and transposes the grid for the opponent. */
function calculateGameValue(grid, isMaximizing) {
  if (grid.flat().length === 1) {
    return grid[0][0];
  }
  const values = listRange(0, grid.length - 1).map(removedIndex => {
    const remainingRows = grid.filter((_, index) => index !== removedIndex);
    return calculateGameValue(listColumns(remainingRows), !isMaximizing);
  });
  return isMaximizing ? Math.max(...values) : Math.min(...values);
}

export const solvers: Solvers = {
  'kangaroo-7-0108': ({ figure, choices }) => {
    const plates = requireFigure(figure, 'scene').rows.flat();
    const hasFruit = (plate, fruit) =>
      plate.group.some(token => token.object.endsWith(fruit.toLowerCase()));
    return getOnlyElement(
      choices.filter(fruit =>
        plates.every(
          plate => hasFruit(plate, fruit) === (plate.caption === 'Refused'),
        ),
      ),
    );
  },

  'kangaroo-7-0109': ({ choices }) => {
    const deals = listPermutations(listRange(1, 8), 3);
    const speakerIndices = [0, 1, 2, 0, 1, 2];
    const possibleSums = speakerIndices
      .reduce(listUndecidedDeals, deals)
      .map(calculateSum);
    return getOnlyElement(
      choices.map(Number).filter(sum => possibleSums.includes(sum)),
    );
  },

  'kangaroo-7-0110': ({ figure }) => {
    const photos = getPanels(figure).map(panel => ({
      label: panel.caption,
      vehicles: panel.cells
        .flat()
        .map(cell => cell.object)
        .filter(Boolean),
    }));
    const listArrivals = order =>
      order.flatMap((photo, index) =>
        photo.vehicles.filter(
          vehicle => !order[index - 1]?.vehicles.includes(vehicle),
        ),
      );
    const vehicleCount = listDistinct(
      photos.flatMap(photo => photo.vehicles),
    ).length;
    return getCommonValue(
      listPermutations(photos)
        .filter(order => listArrivals(order).length === vehicleCount)
        .map(order => order[2].label),
    );
  },

  'kangaroo-7-0111': () => {
    const days = [
      { order: ['Eva', 'Sid', 'Udo', 'Emil', 'Sian', 'Uma'], groupCount: 3 },
      { order: ['Uma', 'Sian', 'Emil', 'Udo', 'Sid', 'Eva'], groupCount: 4 },
      { order: ['Emil', 'Eva', 'Uma', 'Sid', 'Udo', 'Sian'], groupCount: 3 },
    ];
    // A hiker leads a group when everyone ahead is faster.
    const countGroups = speeds =>
      speeds.filter(
        (speed, index) => speed < Math.min(...speeds.slice(0, index)),
      ).length;
    const rankings = listPermutations(days[0].order).filter(slowestFirst =>
      days.every(
        ({ order, groupCount }) =>
          countGroups(order.map(hiker => slowestFirst.indexOf(hiker))) ===
          groupCount,
      ),
    );
    return getCommonValue(rankings.map(slowestFirst => slowestFirst[2]));
  },

  'kangaroo-7-0112': () => {
    const rowCount = 3;
    const columnCount = 4;
    const rowSum = 20;
    const topRowNumbers = [2, 7, 6];
    const middleNumber = 1;
    const columnSum = (rowCount * rowSum) / columnCount;
    const topNumber = rowSum - calculateSum(topRowNumbers);
    return columnSum - topNumber - middleNumber;
  },

  'kangaroo-7-0113': ({ figure }) => {
    const labels = readGridNumbers(figure);
    // The labels of a line count its own boxes twice and every other box once.
    const listLineSums = (lines, total) =>
      lines.map(line => calculateSum(line) - total);
    const solutions = listRange(0, calculateSum(labels.flat())).flatMap(
      total => {
        const rowSums = listLineSums(labels, total);
        const columnSums = listLineSums(listColumns(labels), total);
        const boxes = labels.map((rowLabels, row) =>
          rowLabels.map(
            (label, column) => (rowSums[row] + columnSums[column] - label) / 2,
          ),
        );
        const isConsistent =
          boxes.flat().every(count => Number.isInteger(count) && count >= 0) &&
          areEqual(boxes.map(calculateSum), rowSums) &&
          areEqual(listColumns(boxes).map(calculateSum), columnSums);
        return isConsistent ? [boxes] : [];
      },
    );
    return getOnlyElement(solutions)[0][0];
  },

  'kangaroo-7-0114': () => {
    const result = 1226;
    return getCommonValue(
      listPermutations(listRange(0, 9), 3)
        .filter(
          ([s, u, e]) =>
            joinDigits([s, u, e]) + joinDigits([u, s, e]) === result,
        )
        .map(calculateSum),
    );
  },

  'kangaroo-7-0115': () => {
    const triangles = listCompositions(180, 3).filter(angles => {
      const statements = [
        angles.includes(90),
        new Set(angles).size < angles.length,
        angles.includes(20),
        angles.some(angle => angles.includes(4 * angle)),
      ];
      return countOccurrences(statements, false) === 1;
    });
    return getCommonValue(triangles.map(angles => Math.max(...angles)));
  },

  'kangaroo-7-0116': () => {
    const scores = [0, 2, 4, 7];
    const totals = listDistinct(listTuples(scores, 2).map(calculateSum));
    return totals.length + 1;
  },

  'kangaroo-7-0117': () => {
    const cherryCount = 100;
    const bowlCount = 8;
    const maxDifference = 2;
    // An offset is the count of a bowl minus the count of the first bowl.
    const listNextStates = ({ offset, offsetSum }) =>
      listRange(offset - maxDifference, offset + maxDifference).map(
        nextOffset => ({
          offset: nextOffset,
          offsetSum: offsetSum + nextOffset,
        }),
      );
    const firstBowlCounts = listRange(2, bowlCount)
      .reduce(
        states => listDistinct(states.flatMap(listNextStates)),
        [{ offset: 0, offsetSum: 0 }],
      )
      .filter(({ offset }) => Math.abs(offset) <= maxDifference)
      .map(({ offsetSum }) => (cherryCount - offsetSum) / bowlCount);
    return Math.max(...firstBowlCounts.filter(Number.isInteger));
  },

  'kangaroo-7-0118': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const beads = Object.keys(nodes);
    const depths = Object.fromEntries(
      beads.map(bead => [bead, nodes[bead].fill === 'black' ? 0 : Infinity]),
    );
    for (let pass = 0; pass < beads.length; pass += 1) {
      for (const { from, to, text } of edges) {
        depths[to] = Math.min(depths[to], depths[from] + Number(text));
        depths[from] = Math.min(depths[from], depths[to] + Number(text));
      }
    }
    return edges.filter(
      ({ from, to, text }) =>
        Math.abs(depths[from] - depths[to]) < Number(text),
    ).length;
  },

  'kangaroo-7-0119': () => {
    const hourCount = 12;
    const [topLeft, topMiddle, topRight] = [3, 8, 5];
    const [bottomLeft, bottomRight] = [11, 7];
    // The moves on the two outer columns determine the moves on every other pair.
    const blankHours = listTuples(listRange(0, hourCount - 1), 2).map(
      ([leftMoves, rightMoves]) => {
        const topMoves = topLeft - leftMoves + (topRight - rightMoves);
        const bottomMoves = bottomLeft - leftMoves + (bottomRight - rightMoves);
        const middleMoves = topMiddle - topMoves;
        return (
          calculateModulo(bottomMoves + middleMoves, hourCount) || hourCount
        );
      },
    );
    return getCommonValue(blankHours);
  },

  'kangaroo-7-0120': ({ figure }) =>
    calculateGameValue(readGridNumbers(figure), true),
};
