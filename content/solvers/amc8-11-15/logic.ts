import { hasCell } from '../support/cells';
import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listGridCells, readTableRows } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { joinDigits } from '../support/numbers';
import {
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-11-15-0114': ({ figure }) => {
    const correctCounts = [3, 3, 1];
    const [, ...guessLists] = listColumns(readTableRows(figure).slice(1));
    const solutions = listPermutations(guessLists[0]).filter(flavors =>
      guessLists.every(
        (guesses, tasterIndex) =>
          guesses.filter((guess, cupIndex) => guess === flavors[cupIndex])
            .length === correctCounts[tasterIndex],
      ),
    );
    return getCommonValue(solutions.map(flavors => flavors.at(-1)));
  },

  'amc8-11-15-0115': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const winningRank = 5;
    const extendRanking = ranking =>
      Object.keys(nodes)
        .filter(
          node =>
            !ranking.includes(node) &&
            edges.every(
              ({ from, to }) => to !== node || ranking.includes(from),
            ),
        )
        .map(node => [...ranking, node]);
    let rankings = [[]];
    for (let rank = 1; rank <= winningRank; rank += 1) {
      rankings = rankings.flatMap(extendRanking);
    }
    return new Set(rankings.map(ranking => ranking.at(-1))).size;
  },

  'amc8-11-15-0116': () => {
    const placedNumbers = [3, 4];
    const allowedNumbers = listRange(1, 9);
    const cellCount = 8;
    const products = listTuples(allowedNumbers, 2)
      .filter(shadedNumbers =>
        listRange(3, 17).some(columnSum => {
          const topRow = [...placedNumbers, ...shadedNumbers];
          const bottomRow = topRow.map(value => columnSum - value);
          return (
            bottomRow.every(value => allowedNumbers.includes(value)) &&
            new Set([...topRow, ...bottomRow]).size === cellCount &&
            calculateSum(topRow) === calculateSum(bottomRow)
          );
        }),
      )
      .map(calculateProduct);
    return getCommonValue(products);
  },

  'amc8-11-15-0117': ({ figure }) => {
    const { operands, result } = requireFigure(figure, 'columnArithmetic');
    const letters = 'OPT';
    const solutions = listPermutations(listRange(0, 9), letters.length).filter(
      digits => {
        const getDigit = letter => digits[letters.indexOf(letter)];
        const evaluateWord = word => joinDigits([...word].map(getDigit));
        return (
          [...operands, result].every(word => getDigit(word[0]) !== 0) &&
          calculateSum(operands.map(evaluateWord)) === evaluateWord(result)
        );
      },
    );
    return calculateSum(getOnlyElement(solutions));
  },

  'amc8-11-15-0118': ({ figure }) => {
    const words = ['TOOT', 'TENT'];
    const [letters, tileCounts] = readTableRows(figure).map(row =>
      row.slice(1),
    );
    const requiredCounts = words.map(word =>
      letters.map(letter => countOccurrences([...word], letter)),
    );
    const failingSizes = listCartesianProduct(
      tileCounts.map(count => listRange(0, Number(count))),
    )
      .filter(
        drawnCounts =>
          !requiredCounts.some(counts =>
            counts.every((count, index) => drawnCounts[index] >= count),
          ),
      )
      .map(calculateSum);
    return Math.max(...failingSizes) + 1;
  },

  'amc8-11-15-0119': () => {
    const customerCount = 20;
    const maxStars = 5;
    const starTotals = listCompositions(customerCount, maxStars, 0)
      .filter(counts => counts.at(-1) > Math.max(...counts.slice(0, -1)))
      .map(counts =>
        calculateSum(counts.map((count, index) => count * (index + 1))),
      );
    return Math.min(...starTotals);
  },

  'amc8-11-15-0120': ({ figure, choices }) => {
    const openCells = listGridCells(figure, '.fPQRST');
    const listSlideTargets = ([row, column], rowStep, columnStep) => {
      const nextCell = [row + rowStep, column + columnStep];
      return hasCell(openCells, nextCell)
        ? [nextCell, ...listSlideTargets(nextCell, rowStep, columnStep)]
        : [];
    };
    // The flag is the only open cell without a move, so the player to move from it has lost.
    const isLosingCell = cell =>
      ![...listSlideTargets(cell, 0, 1), ...listSlideTargets(cell, 1, 0)].some(
        isLosingCell,
      );
    return getOnlyElement(
      choices.filter(letter =>
        isLosingCell(getOnlyElement(listGridCells(figure, letter))),
      ),
    );
  },
};
