import {
  calculateMean,
  getOnlyElement,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { calculateLoadWeight } from '../support/equations';
import { getGridRows, getPanels } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { isCloseTo } from '../support/numbers';
import { areEqual, calculateRange, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

const CANDIDATES = listRange(1, 20);

/** Returns the weight of the left pan of `balance` minus that of its right pan. */
function calculateImbalance(balance, weights) {
  const { left, right } = requireFigure(balance, 'balance');
  return (
    calculateLoadWeight(left, weights) - calculateLoadWeight(right, weights)
  );
}

export const solvers: Solvers = {
  'kangaroo-4-0033': () => {
    const total = 12;
    return getOnlyElement(
      listCompositions(total, 2, 0)
        .filter(
          ([leaf, mushroom]) =>
            leaf !== 0 &&
            leaf !== mushroom &&
            leaf + leaf + leaf === mushroom * leaf,
        )
        .map(([leaf]) => leaf),
    );
  },

  'kangaroo-4-0034': ({ figure }) => {
    const totals = [26, 30, 32, 38];
    const rows = requireFigure(figure, 'scene').rows.map(row =>
      row.filter(token => token.object),
    );
    // Every animal appears at least twice in some row.
    const maxValue = Math.max(...totals) / 2;
    return getCommonValue(
      listTuples(listRange(0, maxValue), 3)
        .map(([fox, panda, owl]) => ({ fox, panda, owl }))
        .filter(values =>
          areEqual(
            sortNumbers(rows.map(row => calculateLoadWeight(row, values))),
            totals,
          ),
        )
        .map(({ owl }) => owl),
    );
  },

  'kangaroo-4-0035': ({ figure, choiceFigures }) => {
    const squareCount = 2;
    return getCommonValue(
      listPermutations(listRange(1, 12), 3)
        .map(([square, triangle, circle]) => ({ square, triangle, circle }))
        .filter(weights => calculateImbalance(figure, weights) === 0)
        .map(weights =>
          findChoiceLetter(
            choiceFigures,
            choice =>
              calculateLoadWeight(choice.rows.flat(), weights) ===
              squareCount * weights.square,
          ),
        ),
    );
  },

  'kangaroo-4-0036': ({ figure }) => {
    const { left, right } = requireFigure(figure, 'balance');
    const weights = getOnlyElement(
      CANDIDATES.map(weight => ({
        'teddy-bear': weight,
        basketball: 1,
      })).filter(candidate => calculateImbalance(figure, candidate) === 0),
    );
    return getOnlyElement(
      listRange(0, getOnlyElement(right).count).filter(ballCount => {
        const transferredWeight =
          weights['teddy-bear'] - ballCount * weights.basketball;
        return (
          calculateLoadWeight(left, weights) - transferredWeight ===
          calculateLoadWeight(right, weights) + transferredWeight
        );
      }),
    );
  },

  'kangaroo-4-0037': ({ figure }) => {
    const addedGrams = 80;
    const { left, right } = requireFigure(figure, 'balance');
    return getOnlyElement(
      listRange(1, 1000).filter(drum => {
        const panGrams = drum * getOnlyElement(left).count;
        const bell = panGrams / getOnlyElement(right).count;
        const leftGrams = panGrams - drum + bell;
        const rightGrams = panGrams - bell + drum;
        return isCloseTo(Math.abs(leftGrams - rightGrams), addedGrams);
      }),
    );
  },

  'kangaroo-4-0038': ({ figure }) =>
    getOnlyElement(
      listTuples(CANDIDATES, 3)
        .map(([pear, pineapple, magnet]) => ({
          pear,
          pineapple,
          magnet,
          tangerine: 1,
        }))
        .filter(weights =>
          getPanels(figure).every(
            balance =>
              calculateImbalance(balance, weights) + weights.magnet === 0,
          ),
        ),
    ).pineapple,

  'kangaroo-4-0039': ({ figure, choiceFigures }) => {
    const [topLeft, topRight, bottomLeft, bottomRight] = listRange(0, 3);
    const swaps = [
      [topLeft, topRight],
      [topRight, bottomRight],
      [bottomLeft, bottomRight],
    ];
    return findChoiceLetter(choiceFigures, choice => {
      const snacks = [...getGridRows(choice).join('')];
      for (const [first, second] of swaps) {
        [snacks[first], snacks[second]] = [snacks[second], snacks[first]];
      }
      return snacks.join('') === getGridRows(figure).join('');
    });
  },

  'kangaroo-4-0040': () => {
    const machines = [
      value => value * 4,
      value => value + 5,
      value => value * 3,
      value => value - 7,
    ];
    const output = 54;
    const runMachines = (input, brokenMachine) =>
      machines
        .filter(machine => machine !== brokenMachine)
        .reduce((value, machine) => machine(value), input);
    return getOnlyElement(
      listRange(0, 100).filter(input =>
        machines.some(machine => runMachines(input, machine) === output),
      ),
    );
  },

  'kangaroo-4-0041': () => {
    const totalHeight = 130;
    const heightDifference = 30;
    return getOnlyElement(
      listCompositions(totalHeight, 2)
        .filter(([penguin, block]) => penguin - block === heightDifference)
        .map(([penguin]) => penguin),
    );
  },

  'kangaroo-4-0042': () => {
    const acornCount = 88;
    const pileCount = 3;
    const ratios = [2, 3];
    return getCommonValue(
      listCompositions(acornCount, pileCount)
        .filter(piles =>
          ratios.every(ratio =>
            piles.some(pile => piles.includes(pile * ratio)),
          ),
        )
        .map(calculateRange),
    );
  },

  'kangaroo-4-0043': () => {
    const snow = { eva: 5, pau: 9 };
    const zoo = { pau: 12, yael: 4 };
    const park = { yael: 10 };
    const yearsFromSnowToZoo = zoo.pau - snow.pau;
    const yearsFromZooToPark = park.yael - zoo.yael;
    return snow.eva + yearsFromSnowToZoo + yearsFromZooToPark;
  },

  'kangaroo-4-0044': () => {
    const ageRatio = 4;
    const elapsedYears = 12;
    return getCommonValue(
      listRange(1, 20).map(yokoAge => {
        const laterMomAge = ageRatio * yokoAge + elapsedYears;
        const laterEliAge = laterMomAge / ageRatio;
        return yokoAge + elapsedYears - laterEliAge;
      }),
    );
  },

  'kangaroo-4-0045': () => {
    const sheetCount = 14;
    const triangleSurplus = 11;
    const firstCut = { triangleCount: 4 };
    const secondCut = { triangleCount: 2, squareCount: 3 };
    return getOnlyElement(
      listCompositions(sheetCount, 2, 0)
        .map(([firstCount, secondCount]) => ({
          triangleCount:
            firstCount * firstCut.triangleCount +
            secondCount * secondCut.triangleCount,
          squareCount: secondCount * secondCut.squareCount,
        }))
        .filter(
          pieces =>
            pieces.triangleCount - pieces.squareCount === triangleSurplus,
        ),
    ).squareCount;
  },

  'kangaroo-4-0046': ({ figure }) => {
    const loss = 8;
    const { values } = requireFigure(figure, 'barChart');
    return getOnlyElement(
      listRange(0, 100).filter(
        yunaCount =>
          calculateMean(
            values.map(value => (value === '?' ? yunaCount : value)),
          ) ===
          yunaCount - loss,
      ),
    );
  },

  'kangaroo-4-0047': ({ choiceFigures }) => {
    const operations = {
      star: value => value,
      circle: value => value * 2,
      rect: value => value + 3,
    };
    // Shapes are listed from the outermost to the innermost.
    const premKinds = ['circle', 'rect', 'star'];
    const evaluatePicture = (kinds, star) =>
      kinds.reduceRight((value, kind) => operations[kind](value), star);
    return findChoiceLetter(choiceFigures, choice => {
      const kinds = choice.shapes.map(shape => shape.kind);
      return CANDIDATES.every(
        star =>
          evaluatePicture(kinds, star) === evaluatePicture(premKinds, star),
      );
    });
  },
};
