import { parseCells } from '../support/cells';
import {
  calculateMedian,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import {
  getPanels,
  listGridCells,
  readGridSymbols,
} from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { joinDigits, listDigits } from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import { findRoot } from '../support/search';
import {
  areEqual,
  calculateRange,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the state after the seeds of `bowls[bowlIndex]` are dropped one by one clockwise. */
function distributeSeeds({ bowls, bowlIndex }) {
  const nextBowls = [...bowls];
  const seedCount = bowls[bowlIndex];
  nextBowls[bowlIndex] = 0;
  for (let offset = 1; offset <= seedCount; offset += 1) {
    nextBowls[(bowlIndex + offset) % bowls.length] += 1;
  }
  return {
    bowls: nextBowls,
    bowlIndex: (bowlIndex + seedCount) % bowls.length,
  };
}

function combineDigits(left, right, selectDigit) {
  const rightDigits = listDigits(right);
  return joinDigits(
    listDigits(left).map((digit, index) =>
      selectDigit(digit, rightDigits[index]),
    ),
  );
}

/** Returns true when `balance` is level with `hiddenShape` substituted for its question mark. */
function isBalanced(balance, weights, hiddenShape) {
  const calculateWeight = tokens =>
    calculateSum(
      tokens.map(token => weights[token.shape ?? hiddenShape] * token.count),
    );
  return calculateWeight(balance.left) === calculateWeight(balance.right);
}

export const solvers: Solvers = {
  'kangaroo-5-0034': () => {
    const [pearWeight, strawberryWeight] = [3, 1];
    const [pearCount, strawberryCount] = [7, 9];
    return getOnlyElement(
      listRange(0, pearCount).filter(moveCount => {
        const leftWeight =
          (pearCount - moveCount) * pearWeight + moveCount * strawberryWeight;
        const rightWeight =
          (strawberryCount - moveCount) * strawberryWeight +
          moveCount * pearWeight;
        return leftWeight === rightWeight;
      }),
    );
  },

  'kangaroo-5-0035': () => {
    const emptyJarWeight = 1;
    const fullJarWeight = 4 * emptyJarWeight;
    const fullJarCount = 5;
    const honeyWeight = fullJarWeight - emptyJarWeight;
    return (fullJarCount * fullJarWeight) / (emptyJarWeight + honeyWeight / 2);
  },

  'kangaroo-5-0036': ({ figure }) => {
    const maxWeight = 16;
    const balances = getPanels(figure);
    const hiddenShapeOrders = listPermutations([
      'circle',
      'triangle',
      'square',
    ]);
    const weightRatios = listPermutations(listRange(1, maxWeight), 3)
      .map(([circle, triangle, square]) => ({ circle, triangle, square }))
      .filter(weights =>
        hiddenShapeOrders.some(hiddenShapes =>
          balances.every((balance, index) =>
            isBalanced(balance, weights, hiddenShapes[index]),
          ),
        ),
      )
      .map(({ circle, square }) => square / circle);
    return getCommonValue(weightRatios);
  },

  'kangaroo-5-0037': ({ figure, choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const rotatedRows = listColumns(readGridSymbols(choice)).map(column =>
        column.reverse().join(''),
      );
      const movedPieces = parseCells(rotatedRows, 'o').map(([row, column]) => [
        row + 1,
        column,
      ]);
      return (
        areEqual(parseCells(rotatedRows), listGridCells(figure)) &&
        areEqual(movedPieces, listGridCells(figure, 'o'))
      );
    }),

  'kangaroo-5-0038': () => {
    const labels = ['P', 'Q', 'R', 'S', 'T'];
    const finalBowls = [2, 4, 1, 2, 5];
    const moveCount = 3;
    const reachesFinalState = initialState => {
      let state = initialState;
      for (let move = 0; move < moveCount; move += 1) {
        state = distributeSeeds(state);
      }
      return (
        labels[state.bowlIndex] === 'T' && areEqual(state.bowls, finalBowls)
      );
    };
    const initialBowls = getOnlyElement(
      listCompositions(calculateSum(finalBowls), labels.length, 0).filter(
        bowls =>
          bowls.some((_, bowlIndex) => reachesFinalState({ bowls, bowlIndex })),
      ),
    );
    return initialBowls[labels.indexOf('R')];
  },

  'kangaroo-5-0039': () => {
    const lead = 36;
    const stepCounts = listRange(1, 200);
    const grandpaSteps = getOnlyElement(
      stepCounts.filter(steps => steps + lead === 4 * steps),
    );
    const veraSteps = grandpaSteps + lead;
    return getOnlyElement(
      stepCounts.filter(
        total => total - grandpaSteps === 3 * (total - veraSteps),
      ),
    );
  },

  'kangaroo-5-0040': () => {
    const solutions = listTuples(listRange(0, 80), 2)
      .map(([max, vito]) => [max + vito - 5, max, vito])
      .filter(
        ([jill, max, vito]) =>
          max === jill + vito - 19 && (jill === 3 * max || jill === 3 * vito),
      );
    return calculateSum(getOnlyElement(solutions));
  },

  'kangaroo-5-0041': () => {
    const josieBirthYear = 0;
    const foalBirthYear = josieBirthYear + 4;
    const brotherBirthYear = foalBirthYear + 3;
    const brotherTargetAge = 10;
    return brotherBirthYear + brotherTargetAge - josieBirthYear;
  },

  'kangaroo-5-0042': () => {
    const pastSum = 26;
    const futureSum = 50;
    const [maraAge] = getOnlyElement(
      listTuples(listRange(1, futureSum), 2).filter(([mara, val]) => {
        const jon = 2 * val;
        const calculateAgeSum = yearOffset =>
          calculateSum([jon, mara, val].map(age => age + yearOffset));
        return (
          calculateAgeSum(val - mara) === pastSum &&
          calculateAgeSum(jon - mara) === futureSum
        );
      }),
    );
    return maraAge;
  },

  'kangaroo-5-0043': () => {
    const buttonCount = 10;
    const holeCount = 24;
    const [, triangleCount] = getOnlyElement(
      listCompositions(buttonCount, 3).filter(
        ([circles, triangles, squares]) =>
          2 * circles + 3 * triangles + 4 * squares === holeCount,
      ),
    );
    return triangleCount;
  },

  'kangaroo-5-0044': () => {
    const maxChildCount = 39;
    const means = { all: 20, fewer: 17, exact: 20, more: 25, atLeast: 22 };
    const [, exactCount] = getOnlyElement(
      listRange(3, maxChildCount)
        .flatMap(childCount => listCompositions(childCount, 3))
        .filter(([fewer, exact, more]) => {
          const atLeastTotal = exact * means.exact + more * means.more;
          return (
            atLeastTotal === (exact + more) * means.atLeast &&
            fewer * means.fewer + atLeastTotal ===
              (fewer + exact + more) * means.all
          );
        }),
    );
    return exactCount;
  },

  'kangaroo-5-0045': ({ figure }) => {
    const sums = listPermutations(listSceneNumbers(figure))
      .filter(
        ([median, range, ...numbers]) =>
          range === calculateRange(numbers) &&
          median === calculateMedian([...numbers, range]),
      )
      .map(([, , ...numbers]) => calculateSum(numbers));
    return getCommonValue(sums);
  },

  'kangaroo-5-0046': () => {
    const operand = 457;
    const total = 1085;
    const unknown = getOnlyElement(
      listRange(100, 999).filter(
        value =>
          combineDigits(value, operand, Math.max) +
            combineDigits(value, operand, Math.min) ===
          total,
      ),
    );
    return combineDigits(unknown, operand, Math.max);
  },

  'kangaroo-5-0047': () => {
    const listResults = first => {
      const second = first * 4;
      const third = second - 5;
      const fourth = third * 2;
      return [second, third, fourth, fourth - 39];
    };
    const start = findRoot(
      value => listResults(value).at(-1) - value,
      -100,
      100,
    );
    return calculateSum(listResults(start));
  },

  'kangaroo-5-0048': () => {
    const prices = { may: 24, joe: 16, jay: 19 };
    const moePrices = listRange(1, prices.joe - 2).map(priceOfJ => {
      const priceOfAy = prices.jay - priceOfJ;
      const priceOfOe = prices.joe - priceOfJ;
      const priceOfM = prices.may - priceOfAy;
      return priceOfM + priceOfOe;
    });
    return getCommonValue(moePrices);
  },
};
