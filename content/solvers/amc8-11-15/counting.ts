import { hasCell, listAdjacentCells, parseCells } from '../support/cells';
import {
  calculateProduct,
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
  listTuples,
} from '../support/combinatorics';
import { listShapes, readGridNumbers } from '../support/figureData';
import { listTranslations } from '../support/grids';
import { joinDigits, listDigits } from '../support/numbers';
import {
  calculateRange,
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-11-15-0090': () => {
    const weights = listRange(1, 6);
    const bags = listRange(1, 3);
    const maxLoad = 8;
    const packings = listTuples(bags, weights.length)
      .map(bagByMelon =>
        bags.map(bag =>
          weights.filter((_, index) => bagByMelon[index] === bag),
        ),
      )
      .filter(packing => packing.every(load => calculateSum(load) <= maxLoad));
    return listDistinct(packings.map(packing => packing.map(String).sort()))
      .length;
  },

  'amc8-11-15-0091': ({ figure }) => {
    const panes = listShapes(figure, 'rect').map(
      ({ rect: [left, bottom, width, height] }) => ({
        xBounds: [left, left + width],
        yBounds: [bottom, bottom + height],
        area: width * height,
      }),
    );
    return listSubsets(panes)
      .filter(subset => subset.length > 0)
      .filter(subset => {
        const boundingArea =
          calculateRange(subset.flatMap(pane => pane.xBounds)) *
          calculateRange(subset.flatMap(pane => pane.yBounds));
        return boundingArea === calculateSum(subset.map(pane => pane.area));
      }).length;
  },

  'amc8-11-15-0092': () => {
    const huts = listRange(1, 7);
    const constrainedPairs = listCombinations(huts, 2).filter(
      ([lower, higher]) => higher === 2 * lower,
    );
    return listTuples(['coral', 'mint', 'navy'], huts.length).filter(colors =>
      constrainedPairs.every(
        ([lower, higher]) => colors[lower - 1] !== colors[higher - 1],
      ),
    ).length;
  },

  'amc8-11-15-0093': () =>
    listRange(100, 999).filter(score => {
      const [firstDigit, ...otherDigits] = listDigits(score);
      return joinDigits([...otherDigits, firstDigit]) > score;
    }).length,

  'amc8-11-15-0094': () => {
    const actCount = 40;
    const yesVoteCounts = [21, 18, 16];
    const acceptedCount = 17;
    const zeroVoteCount = 9;
    const oneVoteCount = actCount - acceptedCount - zeroVoteCount;
    const [, unanimousCount] = getOnlyElement(
      listCompositions(acceptedCount, 2, 0).filter(
        ([twoVoteCount, threeVoteCount]) =>
          oneVoteCount + 2 * twoVoteCount + 3 * threeVoteCount ===
          calculateSum(yesVoteCounts),
      ),
    );
    return unanimousCount;
  },

  'amc8-11-15-0095': () => {
    const integerCount = 12;
    const negativePairCount = 28;
    const positivePairCounts = listCompositions(integerCount, 3, 0)
      .filter(([, zeroCount]) => zeroCount <= 1)
      .map(counts =>
        [-1, 0, 1].flatMap((sign, index) => Array(counts[index]).fill(sign)),
      )
      .map(signs => listCombinations(signs, 2).map(calculateProduct))
      .filter(products => countOccurrences(products, -1) === negativePairCount)
      .map(products => countOccurrences(products, 1));
    return getCommonValue(positivePairCounts);
  },

  'amc8-11-15-0096': () => {
    const itemPrices = [2, 2, 2, 3, 3, 4];
    const customerCount = 3;
    const total = 9;
    return listTuples(itemPrices, customerCount).filter(
      prices => calculateSum(prices) === total,
    ).length;
  },

  'amc8-11-15-0097': () => {
    const boardCells = listCartesianProduct([listRange(1, 4), listRange(1, 5)]);
    return listCartesianProduct([
      listTranslations(parseCells(['###']), boardCells),
      listTranslations(parseCells(['#', '#']), boardCells),
    ]).filter(([truck, car]) => !car.some(cell => hasCell(truck, cell))).length;
  },

  'amc8-11-15-0098': () => {
    const cards = ['1', '2', '3', '4', '5', '×'];
    return listPermutations(cards)
      .map(row => row.join('').split('×'))
      .filter(factors => !factors.includes(''))
      .filter(factors => calculateProduct(factors.map(Number)) % 2 === 0)
      .length;
  },

  'amc8-11-15-0099': () => {
    const flowerCounts = { tulip: 5, rose: 4, sunflower: 3 };
    const rowLength = 11;
    const kinds = Object.keys(flowerCounts);
    return listTuples(kinds, Math.ceil(rowLength / 2))
      .map(prefix => [...prefix, ...prefix.slice(0, -1).reverse()])
      .filter(row =>
        kinds.every(kind => countOccurrences(row, kind) <= flowerCounts[kind]),
      ).length;
  },

  'amc8-11-15-0100': () => {
    const questions = listRange(1, 10);
    const pabloAnswers = questions.map(() => true);
    const minaAnswers = questions.map(question => question <= 5);
    const calculateScore = (answers, key) =>
      answers.filter((answer, index) => answer === key[index]).length;
    return listTuples([true, false], questions.length).filter(
      key =>
        calculateScore(pabloAnswers, key) === 7 &&
        calculateScore(minaAnswers, key) === 6,
    ).length;
  },

  'amc8-11-15-0101': () => {
    const ageRanks = listRange(1, 10);
    const itzelRank = 3;
    const crewSize = 4;
    return listCombinations(ageRanks, crewSize).filter(
      crew => crew.includes(itzelRank) && Math.min(...crew) !== itzelRank,
    ).length;
  },

  'amc8-11-15-0102': ({ figure }) => {
    const heights = readGridNumbers(figure);
    const getHeight = ([row, column]) => heights[row]?.[column] ?? Infinity;
    const minHeight = Math.min(...heights.flat());
    const countRoutes = cell => {
      if (getHeight(cell) === minHeight) {
        return 1;
      }
      return calculateSum(
        listAdjacentCells(cell)
          .filter(neighbor => getHeight(neighbor) < getHeight(cell))
          .map(countRoutes),
      );
    };
    return countRoutes(
      findUniqueMaximum(listTuples([...heights.keys()], 2), getHeight),
    );
  },

  'amc8-11-15-0103': () => {
    const voteCount = 15;
    const mascotCount = 3;
    return listCompositions(voteCount, mascotCount, 0).filter(
      totals => Math.max(...totals) <= voteCount / 2,
    ).length;
  },

  'amc8-11-15-0104': () => {
    const blackCount = 6;
    const whiteCount = 5;
    const bandCount = 5;
    const countBands = cells =>
      cells.filter((color, index) => color !== cells[index - 1]).length;
    return listTuples(['black', 'white'], blackCount + whiteCount).filter(
      cells =>
        countOccurrences(cells, 'black') === blackCount &&
        countBands(cells) === bandCount,
    ).length;
  },
};
