import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listPermutations, listTuples } from '../support/combinatorics';
import { buildAssignment, matchesBalance } from '../support/equations';
import { getGridRows, getPanels, listGridCells } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { findObjectLetter, listSceneObjects } from '../support/scenes';
import { listReachableStates } from '../support/search';
import { areEqual, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

const CANDIDATES = listRange(1, 30);

export const solvers: Solvers = {
  'kangaroo-2-0032': () => {
    const addend = 12;
    return getOnlyElement(
      CANDIDATES.filter(snail => snail + snail + snail === snail + addend),
    );
  },

  'kangaroo-2-0033': () => {
    const addend = 9;
    const subtrahend = 4;
    return getCommonValue(
      CANDIDATES.map(frog => {
        const duck = frog + addend;
        const crab = duck - subtrahend;
        return crab - frog;
      }),
    );
  },

  'kangaroo-2-0034': () => {
    const numbers = [2, 4, 5, 8, 10];
    return getCommonValue(
      listPermutations(numbers)
        .map(([cat, dog, fox, pig, owl]) => ({ cat, dog, fox, pig, owl }))
        .filter(
          ({ cat, dog, fox, pig }) => cat + cat === dog && dog + fox === pig,
        )
        .map(({ owl, fox }) => owl + fox),
    );
  },

  'kangaroo-2-0035': () => {
    const firstAddend = 5;
    const secondAddend = 13;
    const pairs = listTuples(CANDIDATES, 2);
    return getOnlyElement(
      CANDIDATES.filter(star =>
        pairs.some(
          ([heart, square]) =>
            heart + star === square + firstAddend &&
            square + star === heart + secondAddend,
        ),
      ),
    );
  },

  'kangaroo-2-0036': ({ figure, choiceFigures }) => {
    const balances = getPanels(figure);
    const toys = choiceFigures.flatMap(listSceneObjects);
    const { left, right } = balances[1];
    const removedToys = listPermutations(listRange(1, toys.length))
      .map(values => buildAssignment(toys, values))
      .filter(weights =>
        balances.every(balance => matchesBalance(balance, weights)),
      )
      .flatMap(weights =>
        [...left, ...right].filter(removed => {
          const isKept = toy => toy !== removed;
          return matchesBalance(
            {
              type: 'balance',
              left: left.filter(isKept),
              right: right.filter(isKept),
            },
            weights,
          );
        }),
      );
    return findObjectLetter(choiceFigures, getCommonValue(removedToys).object);
  },

  'kangaroo-2-0037': () => {
    // Each tuple counts shells, balls and kites.
    const trades = [
      [-3, 1, 0],
      [-1, -2, 1],
    ];
    const finalCounts = [2, 1, 2];
    const listTradeResults = counts =>
      trades
        .map(trade => counts.map((count, index) => count + trade[index]))
        .filter(nextCounts => nextCounts.every(count => count >= 0));
    return getOnlyElement(
      CANDIDATES.filter(shellCount =>
        listReachableStates([shellCount, 0, 0], listTradeResults).some(
          ({ state }) => areEqual(state, finalCounts),
        ),
      ),
    );
  },

  'kangaroo-2-0038': () => {
    const smallWeight = 3;
    const largeWeight = 21;
    const [dogWeight] = getOnlyElement(
      listTuples(CANDIDATES, 2).filter(
        ([dog, duck]) =>
          dog === duck + duck + smallWeight && dog + duck === largeWeight,
      ),
    );
    return dogWeight;
  },

  'kangaroo-2-0039': () => {
    const berriesPerPear = 3;
    const berriesPerLemon = 2;
    const extraLemonCount = 4;
    return calculateSum(
      getOnlyElement(
        listTuples(CANDIDATES, 2).filter(
          ([pears, lemons]) =>
            lemons === pears + extraLemonCount &&
            pears * berriesPerPear === lemons * berriesPerLemon,
        ),
      ),
    );
  },

  'kangaroo-2-0040': ({ figure, choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const [topBlock, ...lowerBlocks] = getGridRows(choice);
      return areEqual([...lowerBlocks, topBlock], getGridRows(figure));
    }),

  'kangaroo-2-0041': ({ figure, choiceFigures }) => {
    const hops = { right: 3, up: 2, left: 1 };
    const { legend } = requireFigure(figure, 'grid');
    const endCell = getOnlyElement(listGridCells(figure, 'k'));
    const startSymbol = getOnlyElement(
      Object.keys(legend).filter(symbol => {
        const [row, column] = getOnlyElement(listGridCells(figure, symbol));
        return areEqual(
          [row - hops.up, column + hops.right - hops.left],
          endCell,
        );
      }),
    );
    return findObjectLetter(choiceFigures, legend[startSymbol].object);
  },

  'kangaroo-2-0042': () => {
    const eatenCount = 5;
    const finalCount = 14;
    return getOnlyElement(
      CANDIDATES.filter(
        pancakeCount => (pancakeCount * 2 - eatenCount) * 2 === finalCount,
      ),
    );
  },

  'kangaroo-2-0043': () => {
    const fayCarCount = 3;
    const ianCarCount = 5;
    const lengthDifference = 8;
    const carLength = getOnlyElement(
      CANDIDATES.filter(
        length =>
          ianCarCount * length === fayCarCount * length + lengthDifference,
      ),
    );
    return fayCarCount * carLength;
  },

  'kangaroo-2-0044': () => {
    const animalCount = 28;
    const extraDuckCount = 4;
    return getOnlyElement(
      CANDIDATES.filter(goats => {
        const ducks = goats + extraDuckCount;
        const hens = goats + ducks;
        return goats + ducks + hens === animalCount;
      }),
    );
  },
};
