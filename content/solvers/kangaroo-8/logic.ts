import { hasCell, listAdjacentCells } from '../support/cells';
import {
  calculateMedian,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import {
  calculateModulo,
  isCloseTo,
  isPerfectSquare,
  joinDigits,
} from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import { listReachableStates } from '../support/search';
import { listConsecutivePairs } from '../support/sequences';
import { areEqual, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the `deals` in which the other cards do not determine the card at `playerIndex`. */
function listAmbiguousDeals(deals, playerIndex) {
  const haveSameView = (first, second) =>
    first.every(
      (card, index) => index === playerIndex || card === second[index],
    );
  return deals.filter(
    deal => deals.filter(other => haveSameView(deal, other)).length > 1,
  );
}

export const solvers: Solvers = {
  'kangaroo-8-0108': ({ figure }) => {
    const assignments = listPermutations(listSceneNumbers(figure)).filter(
      ([faye, hugh, pilar, femi]) =>
        [faye, hugh].every(isPerfectSquare) &&
        [hugh, pilar].every(value => value % 7 === 0) &&
        [faye, femi].every(value => value % 9 === 0),
    );
    return getOnlyElement(assignments).at(-1);
  },

  'kangaroo-8-0109': () => {
    const hugoIndex = 1;
    const piaIndex = 2;
    const deals = listPermutations(listRange(1, 6), 3);
    const fernBetweenDeals = deals.filter(
      deal => deal[0] === calculateMedian(deal),
    );
    const dealsAfterFern = deals.filter(
      deal =>
        !fernBetweenDeals.some(other =>
          areEqual(other.slice(1), deal.slice(1)),
        ),
    );
    return getCommonValue(
      [hugoIndex, piaIndex]
        .reduce(listAmbiguousDeals, dealsAfterFern)
        .map(([fern, hugo]) => Math.abs(fern - hugo)),
    );
  },

  'kangaroo-8-0110': () => {
    const riders = ['Fritz', 'Hiro', 'Polly', 'Hana', 'Pablo', 'Farah'];
    const halfTurn = riders.length / 2;
    // Each order lists the riders as they reach the top.
    const oppositeRiders = listPermutations(riders).flatMap(order => {
      const getRiderAfter = (rider, offset) =>
        order[calculateModulo(order.indexOf(rider) + offset, order.length)];
      const isConsistent =
        getRiderAfter('Fritz', halfTurn) === 'Hiro' &&
        getRiderAfter('Fritz', 1) === 'Polly' &&
        getRiderAfter('Hana', halfTurn + 1) === 'Hiro' &&
        [-1, 1].every(offset => getRiderAfter('Hana', offset) !== 'Pablo');
      return isConsistent ? [getRiderAfter('Polly', halfTurn)] : [];
    });
    return getCommonValue(oppositeRiders);
  },

  'kangaroo-8-0111': ({ figure }) => {
    const cards = listSceneNumbers(figure);
    const ranks = listRange(1, cards.length);
    const listTeamCards = teamRanks =>
      teamRanks.map((rank, teammatesAhead) => rank - 1 - teammatesAhead);
    const smallerTeams = listRange(1, cards.length / 2)
      .flatMap(size => listCombinations(ranks, size))
      .filter(team => {
        const otherTeam = ranks.filter(rank => !team.includes(rank));
        return areEqual(
          sortNumbers([...listTeamCards(team), ...listTeamCards(otherTeam)]),
          cards,
        );
      });
    return getCommonValue(smallerTeams.map(calculateSum));
  },

  'kangaroo-8-0112': () => {
    const middleRowSum = 11;
    const middleColumnSum = 15;
    const cells = listTuples([0, 1, 2], 2);
    const extendPath = path =>
      listAdjacentCells(path.at(-1))
        .filter(cell => hasCell(cells, cell) && !hasCell(path, cell))
        .map(cell => [...path, cell]);
    const sumCells = (path, isIncluded) =>
      calculateSum(
        path.map((cell, index) => (isIncluded(cell) ? index + 1 : 0)),
      );
    return getCommonValue(
      listRange(2, cells.length)
        .reduce(
          paths => paths.flatMap(extendPath),
          cells.map(cell => [cell]),
        )
        .filter(path => sumCells(path, ([row]) => row === 1) === middleRowSum)
        .filter(
          path =>
            sumCells(path, ([, column]) => column === 1) === middleColumnSum,
        )
        .map(path => path.findIndex(cell => areEqual(cell, [1, 1])) + 1),
    );
  },

  'kangaroo-8-0113': () => {
    const total = 200;
    const buildGrid = ([topRight, bottomLeft]) => {
      const rows = [[4, 9, 2, topRight], [7], [13], [bottomLeft]];
      for (const [upperRow, row] of listConsecutivePairs(rows)) {
        for (let column = 1; column < upperRow.length; column += 1) {
          row.push(upperRow[column] + row[column - 1] - upperRow[column - 1]);
        }
      }
      return rows.flat();
    };
    return getCommonValue(
      listTuples(listRange(0, 40), 2)
        .map(buildGrid)
        .filter(cells => calculateSum(cells) === total)
        .map(cells => cells.at(-1)),
    );
  },

  'kangaroo-8-0114': () => {
    const solutions = listPermutations(listRange(0, 9), 4).filter(
      ([n, a, p, z]) =>
        n > 0 &&
        z > 0 &&
        joinDigits([n, a, p]) * joinDigits([z, a, p]) ===
          joinDigits([z, z, z, z, z, z]),
    );
    return getCommonValue(solutions.map(([n, a, p]) => n + a + p));
  },

  'kangaroo-8-0115': () => {
    const rankings = listPermutations([
      'Felix',
      'Hadia',
      'Hiro',
      'Petra',
    ]).filter(oldestFirst => {
      const isOlder = (first, second) =>
        oldestFirst.indexOf(first) < oldestFirst.indexOf(second);
      return (
        isOlder('Hiro', 'Petra') === isOlder('Petra', 'Felix') &&
        isOlder('Felix', 'Petra') === isOlder('Hadia', 'Felix') &&
        isOlder('Hadia', 'Hiro') === (oldestFirst[0] === 'Petra')
      );
    });
    const candidates = listDistinct(
      rankings.map(oldestFirst => oldestFirst[1]),
    );
    return candidates.length > 1
      ? 'It cannot be determined'
      : getOnlyElement(candidates);
  },

  'kangaroo-8-0116': () => {
    const bulbCount = 20;
    const deadCount = 3;
    const longestRuns = listCompositions(
      bulbCount - deadCount,
      deadCount + 1,
      0,
    ).map(runs => Math.max(...runs));
    return Math.min(...longestRuns);
  },

  'kangaroo-8-0117': () => {
    const rowCount = 5;
    const columnCount = 7;
    // Filling the columns cyclically balances any total that is a multiple of columnCount.
    const totals = listCombinations(listRange(0, columnCount), rowCount).map(
      calculateSum,
    );
    return Math.max(...totals.filter(total => total % columnCount === 0));
  },

  'kangaroo-8-0118': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const plazas = Object.keys(nodes);
    const isStronglyConnected = streets => {
      const listNextPlazas = plaza =>
        streets.filter(({ from }) => from === plaza).map(({ to }) => to);
      return plazas.every(
        plaza =>
          listReachableStates(plaza, listNextPlazas).length === plazas.length,
      );
    };
    const reverseStreet = street =>
      edges.map(edge =>
        edge === street ? { from: edge.to, to: edge.from } : edge,
      );
    const candidates = edges.filter(street =>
      isStronglyConnected(reverseStreet(street)),
    );
    return Number(getOnlyElement(candidates).text);
  },

  'kangaroo-8-0119': ({ choices }) => {
    const width = 12;
    const height = 18;
    const sizes = listTuples(listRange(0, 20), 2).map(
      ([firstPressCount, secondPressCount]) => {
        const widthScale = 2 ** firstPressCount / 3 ** secondPressCount;
        return [width * widthScale, height / widthScale];
      },
    );
    return getOnlyElement(
      choices.filter(choice => {
        const choiceSize = choice.split(' by ').map(Number);
        return sizes.some(size =>
          size.every((length, index) => isCloseTo(length, choiceSize[index])),
        );
      }),
    );
  },

  'kangaroo-8-0120': () => {
    const counterCount = 6;
    const listNextPatterns = colors =>
      listRange(0, counterCount - 2)
        .filter(left => colors[left] === colors[left + 1])
        .map(left =>
          colors.map((color, index) =>
            index === left || index === left + 1 ? 1 - color : color,
          ),
        );
    return listReachableStates(Array(counterCount).fill(0), listNextPatterns)
      .length;
  },
};
