import { hasCell } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listSubsets,
} from '../support/combinatorics';
import { listGridCells, listShapes } from '../support/figureData';
import { listDigits } from '../support/numbers';
import type { Solvers } from '../support/solver';

function hasAdjacentDuplicates(items) {
  return items.some((item, index) => item === items[index + 1]);
}

export const solvers: Solvers = {
  'amc8-6-10-0084': () => {
    const runners = ['Gia', 'Kai', 'Val'];
    return listDistinct(listPermutations([...runners, ...runners])).filter(
      order => order[0] === 'Gia' && !hasAdjacentDuplicates(order),
    ).length;
  },

  'amc8-6-10-0085': () => {
    const filmMinutes = 84;
    const broadcastMinutes = 108;
    const breakMinutes = 4;
    const breakCount = (broadcastMinutes - filmMinutes) / breakMinutes;
    const partMinutes = filmMinutes / (breakCount + 1);
    const [, , thirdBreakStart] = listRange(
      partMinutes,
      broadcastMinutes,
      partMinutes + breakMinutes,
    );
    return thirdBreakStart;
  },

  'amc8-6-10-0086': ({ figure }) => {
    const perimeter = 8;
    const wall = listGridCells(figure);
    return listCompositions(perimeter / 2, 2)
      .flatMap(([height, width]) =>
        wall.map(([row, column]) =>
          listCartesianProduct([
            listRange(row, row + height - 1),
            listRange(column, column + width - 1),
          ]),
        ),
      )
      .filter(rectangle => rectangle.every(cell => hasCell(wall, cell))).length;
  },

  'amc8-6-10-0087': () => {
    const teams = listRange(1, 8);
    const [geckos] = teams;
    const listRoundResults = entrants =>
      listCartesianProduct(
        listRange(0, entrants.length - 2, 2).map(index =>
          entrants.slice(index, index + 2),
        ),
      );
    return listRoundResults(teams)
      .flatMap(listRoundResults)
      .filter(finalists => finalists.includes(geckos))
      .flatMap(listRoundResults).length;
  },

  'amc8-6-10-0088': () => {
    const digitSum = 13;
    const palindromes = listRange(100, 999)
      .map(listDigits)
      .map(([first, second, middle]) => [first, second, middle, second, first]);
    return palindromes.filter(digits => calculateSum(digits) === digitSum)
      .length;
  },

  'amc8-6-10-0089': () => {
    const gustavoCount = 34;
    const kimCount = 26;
    const sharedCount = getOnlyElement(
      listRange(0, kimCount).filter(
        count => count === (gustavoCount + kimCount - count) / 4,
      ),
    );
    return gustavoCount - sharedCount;
  },

  'amc8-6-10-0090': () => {
    const exitOrder = [9, 10, 7, 8, 5, 6, 3, 4, 1, 2];
    // The least number of adjacent swaps equals the number of inversions.
    return listCombinations(exitOrder, 2).filter(
      ([earlier, later]) => earlier > later,
    ).length;
  },

  'amc8-6-10-0091': ({ figure }) => {
    const shows = listShapes(figure, 'rect').map(
      ({ rect: [start, , duration] }) => ({ start, end: start + duration }),
    );
    return listCombinations(shows, 2).filter(
      ([first, second]) =>
        first.end <= second.start || second.end <= first.start,
    ).length;
  },

  'amc8-6-10-0092': () =>
    listPermutations([
      'patty',
      'cheese',
      'lettuce',
      'onion',
      'pickle',
      'tomato',
    ]).filter(
      layers =>
        Math.abs(layers.indexOf('cheese') - layers.indexOf('patty')) === 1 &&
        layers.slice(1, -1).includes('tomato'),
    ).length,

  'amc8-6-10-0093': () => {
    const objectValues = [...Array(6).fill(3), ...Array(4).fill(5)];
    const score = 19;
    return listSubsets(objectValues).filter(
      values => calculateSum(values) === score,
    ).length;
  },

  'amc8-6-10-0094': ({ figure }) => {
    const platforms = listShapes(figure, 'rect').map(({ rect }) => rect);
    const findPlatform = ([x, y]) =>
      getOnlyElement(
        platforms.filter(
          ([left, bottom, width, height]) =>
            left <= x &&
            x <= left + width &&
            bottom <= y &&
            y <= bottom + height,
        ),
      );
    const poles = listShapes(figure, 'line').map(({ line }) =>
      line.map(findPlatform),
    );
    const groundPlatform = platforms[0];
    const topPlatform = platforms.at(-1);
    const countRoutes = platform => {
      if (platform === topPlatform) {
        return 1;
      }
      return calculateSum(
        poles
          .filter(([lower]) => lower === platform)
          .map(([, upper]) => countRoutes(upper)),
      );
    };
    return countRoutes(groundPlatform);
  },

  'amc8-6-10-0095': () => {
    const maxSpoonfulCount = 5;
    const toppingCount = 3;
    return listRange(1, maxSpoonfulCount).flatMap(total =>
      listCompositions(total, toppingCount, 0),
    ).length;
  },
};
