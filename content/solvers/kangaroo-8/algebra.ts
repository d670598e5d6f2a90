import {
  calculateMean,
  calculateMedian,
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { getGridRows } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { listNeighborIds } from '../support/graphs';
import { isCloseTo } from '../support/numbers';
import { findRoot } from '../support/search';
import { listConsecutivePairs } from '../support/sequences';
import { getCommonValue, listModes } from '../support/values';
import type { Solvers } from '../support/solver';

/** Applies Gauss-Jordan elimination to `equations`, each a row of coefficients followed by its constant. */
function solveLinearSystem(equations) {
  let rows = [...equations];
  for (let column = 0; column < rows.length; column += 1) {
    const magnitudes = rows.slice(column).map(row => Math.abs(row[column]));
    const pivotIndex = column + magnitudes.indexOf(Math.max(...magnitudes));
    const [pivotRow] = rows.splice(pivotIndex, 1);
    const unitRow = pivotRow.map(value => value / pivotRow[column]);
    rows = rows.map(row =>
      row.map((value, index) => value - row[column] * unitRow[index]),
    );
    rows.splice(column, 0, unitRow);
  }
  return rows.map(row => row.at(-1));
}

export const solvers: Solvers = {
  'kangaroo-8-0032': ({ figure }) => {
    const { edges } = requireFigure(figure, 'graph');
    const values = { p: 10, q: 19, r: 12, s: 26 };
    const taps = ['p', 'q', 'r'];
    for (const tappedId of taps.reverse()) {
      for (const neighborId of listNeighborIds(edges, tappedId)) {
        values[neighborId] -= values[tappedId];
      }
    }
    return values.s;
  },

  'kangaroo-8-0033': () => {
    const whistleCount = 5;
    const cleoRank = 8;
    const zakRank = 9;
    const removeEveryThird = players =>
      players.filter((_, index) => (index + 1) % 3 !== 0);
    const startRanks = listRange(1, whistleCount).reduce(
      removeEveryThird,
      listRange(1, 200),
    );
    return startRanks[zakRank - 1] - startRanks[cleoRank - 1] - 1;
  },

  'kangaroo-8-0034': () => {
    const firstPhoto = { celia: 4, luis: 11 };
    const secondPhoto = { luis: 18, zoe: 3 };
    return getOnlyElement(
      listRange(0, 100).filter(luisAge => {
        const celiaAge = firstPhoto.celia + luisAge - firstPhoto.luis;
        const zoeAge = secondPhoto.zoe + luisAge - secondPhoto.luis;
        return celiaAge === 2 * zoeAge;
      }),
    );
  },

  'kangaroo-8-0035': ({ figure }) => {
    const childCount = 4;
    const yearStep = 5;
    const sumsFromLatest = [
      ...requireFigure(figure, 'barChart').values,
    ].reverse();
    const calculateAgeSum = (ages, yearsAgo) =>
      calculateSum(ages.map(age => Math.max(age - yearsAgo, 0)));
    return getCommonValue(
      listCompositions(sumsFromLatest[0], childCount, 0)
        .filter(ages =>
          sumsFromLatest.every(
            (sum, index) => calculateAgeSum(ages, index * yearStep) === sum,
          ),
        )
        .map(sortNumbers)
        .map(ages => ages[2] - ages[1]),
    );
  },

  'kangaroo-8-0036': ({ figure }) => {
    const towers = requireFigure(figure, 'cubes')
      .heights.flat()
      .filter(height => height > 0);
    return getOnlyElement(
      listRange(1, 50).filter(
        height =>
          calculateMean([...towers, height]) === calculateMean(towers) + 1,
      ),
    );
  },

  'kangaroo-8-0037': ({ figure }) => {
    const numbers = [...getOnlyElement(getGridRows(figure))].map(Number);
    return listSubsets(listRange(1, numbers.length - 1)).filter(cuts => {
      const means = listConsecutivePairs([0, ...cuts, numbers.length]).map(
        ([start, end]) => calculateMean(numbers.slice(start, end)),
      );
      return cuts.length > 0 && means.every(mean => isCloseTo(mean, means[0]));
    }).length;
  },

  'kangaroo-8-0038': () => {
    const visibleFaces = [5, 1, 6, 2];
    const coveredPairs = listTuples(listRange(1, 6), 2).filter(pair => {
      const faces = [...visibleFaces, ...pair];
      const modes = listModes(faces);
      return modes.length === 1 && modes[0] === calculateMedian(faces) + 1;
    });
    return getCommonValue(coveredPairs.map(calculateProduct));
  },

  'kangaroo-8-0039': () => {
    const applyDiamond = (left, right) =>
      left === right ? NaN : 2 * Math.max(left, right) - Math.min(left, right);
    return calculateSum(
      listRange(-100, 100, 0.25).filter(
        x => applyDiamond(applyDiamond(x, 6), 11) === 17,
      ),
    );
  },

  'kangaroo-8-0040': () => {
    const pairs = listTuples(listRange(0, 30, 0.5), 2).filter(
      ([star, snail]) =>
        calculateSum([star, star, snail, star, 4]) ===
        calculateSum([9, star, snail, 7, 10]),
    );
    return getCommonValue(pairs.map(([star]) => star));
  },

  'kangaroo-8-0041': () => {
    const side = 60;
    const calculateLastPerimeter = perimeter => {
      const leftWidth = perimeter / 2 - side;
      const topHeight = perimeter / 2 - (side - leftWidth);
      const thirdWidth = perimeter / 2 - (side - topHeight);
      const lastWidth = side - leftWidth - thirdWidth;
      const lastHeight = (side - topHeight) / 2;
      return 2 * (lastWidth + lastHeight);
    };
    return findRoot(
      perimeter => calculateLastPerimeter(perimeter) - perimeter,
      2 * side,
      4 * side,
    );
  },

  'kangaroo-8-0042': () => {
    const timerCount = 3;
    const minutesBeforeFlips = [13, 8];
    const finalMinutes = 3;
    const durations = listRange(0.5, 100, 0.5).filter(duration => {
      const runAndFlip = (topSand, minutes) =>
        duration - Math.max(topSand - minutes, 0);
      return (
        minutesBeforeFlips.reduce(runAndFlip, duration) - finalMinutes ===
        duration / 2
      );
    });
    return calculateSum(
      getOnlyElement(listCombinations(durations, timerCount)),
    );
  },

  'kangaroo-8-0043': () => {
    // Each row holds the outer base count, the outer leg count and the perimeter.
    const triangleEquation = [2, 4, 42];
    const trapezoidEquation = [3, 2, 31];
    const [base, leg] = solveLinearSystem([
      triangleEquation,
      trapezoidEquation,
    ]);
    return 6 * base + 2 * leg;
  },

  'kangaroo-8-0044': () => {
    const triangleCount = 31;
    const quadrilateralCount = 14;
    const pentagonCount = 5;
    const squareCount =
      (triangleCount + quadrilateralCount + pentagonCount) / 2;
    return getCommonValue(
      listCompositions(squareCount, 4, 0)
        .filter(
          ([p, q, r, s]) =>
            2 * p + q + r === triangleCount &&
            q + 2 * s === quadrilateralCount &&
            r === pentagonCount,
        )
        .map(([p, , , s]) => p - s),
    );
  },

  'kangaroo-8-0045': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const stones = Object.keys(nodes);
    const hasEdge = (start, end) =>
      edges.some(({ from, to }) => from === start && to === end);
    const nutCounts = solveLinearSystem(
      stones.map(stone => [
        ...stones.map(other =>
          hasEdge(stone, other) || hasEdge(other, stone) ? 1 : 0,
        ),
        Number(nodes[stone].text),
      ]),
    );
    return nutCounts[stones.findIndex(stone => nodes[stone].fill === 'yellow')];
  },

  'kangaroo-8-0046': () => {
    const weights = listTuples(listRange(1, 25), 2).filter(
      ([block, ball]) =>
        block > 2 * ball && block + 5 < 3 * ball && block + ball < 25,
    );
    return getCommonValue(weights.map(([block]) => block));
  },

  'kangaroo-8-0047': () => {
    const isPossibleTotal = total => {
      const weights = listRange(1, total).filter(
        weight => 9 * weight > total - weight && 6 * weight < total - weight,
      );
      // The weights are consecutive, so a selection reaches every sum between its extremes.
      return listRange(1, weights.length).some(
        count =>
          calculateSum(weights.slice(0, count)) <= total &&
          calculateSum(weights.slice(-count)) >= total,
      );
    };
    return listRange(1, 1000).find(isPossibleTotal);
  },

  'kangaroo-8-0048': () => {
    const slopeP = 3;
    const tileStepP = { run: 1, rise: 2 };
    const tileStepQ = { run: 3, rise: -1 };
    const calculateSlope = ({ run, rise }, aspectRatio) =>
      (rise * aspectRatio) / run;
    const tileRatio = findRoot(
      ratio => calculateSlope(tileStepP, ratio) - slopeP,
      0,
      100,
    );
    return calculateSlope(tileStepQ, tileRatio);
  },

  'kangaroo-8-0049': () => {
    const lines = listCartesianProduct([listRange(1, 3), listRange(1, 4)]).map(
      ([slope, intercept]) => ({ slope, intercept }),
    );
    const crossings = listCombinations(lines, 2)
      .filter(([first, second]) => first.slope !== second.slope)
      .map(([first, second]) => {
        const x =
          (second.intercept - first.intercept) / (first.slope - second.slope);
        return [x, first.slope * x + first.intercept];
      });
    return listDistinct(crossings).length;
  },

  'kangaroo-8-0050': () => {
    const bottomRightArea = 28;
    const calculatePerimeter = x => {
      const topRightArea = 7 * x;
      const rightWidth = topRightArea / x;
      const bottomHeight = bottomRightArea / rightWidth;
      return 2 * (x + rightWidth) + 2 * (x + bottomHeight);
    };
    const coefficient = calculatePerimeter(2) - calculatePerimeter(1);
    return `$${coefficient}x + ${calculatePerimeter(1) - coefficient}$`;
  },

  'kangaroo-8-0051': () => {
    const largerSum = 288;
    const smallerSum = 239;
    const topLeftCells = listRange(1, largerSum).flatMap(row =>
      listRange(1, largerSum / row).map(column => [row, column]),
    );
    const sides = listRange(1, Math.sqrt(largerSum));
    return getCommonValue(
      topLeftCells
        .filter(([row, column]) =>
          sides.some(side => {
            const sums = [
              row * column + (row + side) * (column + side),
              row * (column + side) + (row + side) * column,
            ];
            return sums.includes(largerSum) && sums.includes(smallerSum);
          }),
        )
        .map(calculateProduct),
    );
  },
};
