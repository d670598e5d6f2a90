import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { joinDigits, listDigits } from '../support/numbers';
import { areDistinct, areEqual, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

function areNeighbors(order, first, second) {
  return Math.abs(order.indexOf(first) - order.indexOf(second)) === 1;
}

export const solvers: Solvers = {
  'math-league-4-5-0110': ({ choices }) => {
    const countSharedLetters = (word, clue) =>
      [...clue].filter(letter => word.includes(letter)).length;
    return getOnlyElement(
      choices.filter(
        word =>
          countSharedLetters(word, 'CAT') === 1 &&
          countSharedLetters(word, 'HOP') === 2,
      ),
    );
  },

  'math-league-4-5-0111': () => {
    const toothCounts = listRange(1, 5);
    const nameAssignments = listPermutations(toothCounts, 3);
    return getCommonValue(
      listPermutations(toothCounts, 4)
        .filter(([gray, red, green, blue]) =>
          nameAssignments.some(
            ([ash, hob, zog]) =>
              red === 2 * ash &&
              hob === 2 * green &&
              zog === red + blue &&
              gray < hob,
          ),
        )
        .map(([gray]) => gray),
    );
  },

  'math-league-4-5-0112': () => {
    const stack = getOnlyElement(
      listPermutations(['Banana', 'Cherry', 'Lemon', 'Mint', 'Peach']).filter(
        order =>
          order[0] === 'Cherry' &&
          areEqual(
            order.filter(scoop => areNeighbors(order, scoop, 'Mint')),
            ['Lemon'],
          ) &&
          !areNeighbors(order, 'Peach', 'Cherry'),
      ),
    );
    return stack[2];
  },

  'math-league-4-5-0113': () => {
    const oldOrder = ['Abe', 'Ava', 'Hal', 'Hope', 'Zed'];
    const oldNeighbors = listCombinations(oldOrder, 2).filter(pair =>
      areNeighbors(oldOrder, ...pair),
    );
    return getCommonValue(
      listPermutations(oldOrder)
        .filter(
          order =>
            order.every((name, index) => name !== oldOrder[index]) &&
            oldNeighbors.every(pair => !areNeighbors(order, ...pair)) &&
            order.indexOf('Ava') < order.indexOf('Hal'),
        )
        .map(order => order[2]),
    );
  },

  'math-league-4-5-0114': () => {
    const digits = listRange(1, 9);
    const numberTotal = 837;
    const givenDigit = 2;
    const rows = listPermutations(digits, 3).filter(
      row => calculateSum(row) === calculateSum(digits) / 3,
    );
    const middleRows = rows.filter(row => row[0] === givenDigit);
    return getCommonValue(
      listCartesianProduct([rows, middleRows, rows])
        .filter(
          grid =>
            calculateSum(grid.map(joinDigits)) === numberTotal &&
            areDistinct(grid.flat()),
        )
        .map(grid => grid[1][2]),
    );
  },

  'math-league-4-5-0115': () => {
    const digit = getOnlyElement(
      listRange(1, 9).filter(
        z => joinDigits([z, z, z]) - joinDigits([z, z]) === 600,
      ),
    );
    return joinDigits([digit, digit]) + digit;
  },

  'math-league-4-5-0116': () => {
    const products = listPermutations(listRange(0, 9), 4).flatMap(
      ([w, o, m, e]) => {
        const product = joinDigits([w, o, w]) * joinDigits([m, e]);
        const [h, a] = listDigits(product);
        const isSolution =
          w !== 0 &&
          m !== 0 &&
          product === joinDigits([h, a, h, a]) &&
          areDistinct([w, o, m, e, h, a]);
        return isSolution ? [product] : [];
      },
    );
    return calculateSum(listDigits(Math.min(...products)).slice(0, 2));
  },

  'math-league-4-5-0117': () =>
    getOnlyElement(
      listRange(1, 5).filter(culprit => {
        const statements = [
          { speaker: 1, isTrue: culprit % 2 === 1 },
          { speaker: 2, isTrue: culprit !== 2 },
          { speaker: 4, isTrue: culprit === 1 },
        ];
        const isTruthful = goat => Math.abs(goat - culprit) > 1;
        return statements.every(
          ({ speaker, isTrue }) => isTrue === isTruthful(speaker),
        );
      }),
    ),

  'math-league-4-5-0118': () => {
    const coinValues = [1, 5, 10, 25];
    const coinCounts = [6, 4, 5, 3];
    const targetCents = 50;
    const failingDraws = listCartesianProduct(
      coinCounts.map(count => listRange(0, count)),
    ).filter(
      draw =>
        calculateSum(draw.map((count, index) => count * coinValues[index])) <
        targetCents,
    );
    return Math.max(...failingDraws.map(calculateSum)) + 1;
  },

  'math-league-4-5-0119': () => {
    const requests = [6, 5, 2];
    const flavorCount = 3;
    const flavorAssignments = listTuples(
      listRange(0, flavorCount - 1),
      requests.length,
    );
    const canMeetRequests = scoop =>
      flavorAssignments.some(assignment =>
        scoop.every(
          (beanCount, flavor) =>
            beanCount >=
            calculateSum(
              requests.filter((_, child) => assignment[child] === flavor),
            ),
        ),
      );
    return listRange(1, 40).find(scoopSize =>
      listCompositions(scoopSize, flavorCount, 0).every(canMeetRequests),
    );
  },

  'math-league-4-5-0120': () => {
    const squirrelCount = 6;
    const acornTotal = 100;
    const leastCounts = listRange(1, acornTotal).filter(
      least =>
        calculateSum(listRange(least, least + squirrelCount - 1)) <= acornTotal,
    );
    const distributions = leastCounts.flatMap(least =>
      listCombinations(
        listRange(least + 1, 2 * least),
        squirrelCount - 1,
      ).filter(others => least + calculateSum(others) === acornTotal),
    );
    return Math.max(...distributions.flat());
  },
};
