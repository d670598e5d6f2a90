import {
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
  listTuples,
} from '../support/combinatorics';
import { getGridRows, listGridCells } from '../support/figureData';
import { joinDigits, roundToNearest } from '../support/numbers';
import { areDistinct, countOccurrences } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'moems-m-0073': () => {
    const stoneCount = 7;
    const maxWeight = 20;
    // The closest comparisons put the lightest stones against one fewer of the heaviest.
    const isCountDecisive = ascendingWeights =>
      listRange(1, (ascendingWeights.length - 1) / 2).every(
        count =>
          calculateSum(ascendingWeights.slice(0, count + 1)) >
          calculateSum(ascendingWeights.slice(-count)),
      );
    let weightSets = [[maxWeight]];
    for (let size = 2; size <= stoneCount; size += 1) {
      weightSets = weightSets
        .flatMap(weights =>
          listRange(1, weights[0] - 1).map(weight => [weight, ...weights]),
        )
        .filter(isCountDecisive);
    }
    return weightSets.length;
  },

  'moems-m-0074': () => {
    const mayaSeat = 23;
    const zaneSeat = 30;
    const seats = [...listRange(49, 1, -2), ...listRange(2, 50, 2)];
    return seats.slice(seats.indexOf(mayaSeat) + 1, seats.indexOf(zaneSeat))
      .length;
  },

  'moems-m-0075': () => {
    const personCount = 40;
    const passingCount = 3;
    const increase = 30;
    const indices = listRange(0, personCount - 1);
    const sumCounts = devIndex =>
      calculateSum(
        indices
          .filter(index => index !== devIndex)
          .map(index => Math.abs(index - devIndex) - 1),
      );
    return getOnlyElement(
      indices
        .slice(passingCount)
        .filter(
          finalIndex =>
            sumCounts(finalIndex) - sumCounts(finalIndex - passingCount) ===
            increase,
        ),
    );
  },

  'moems-m-0076': ({ figure }) => {
    const rows = getGridRows(figure);
    const listSpans = length => listCombinations(listRange(0, length), 2);
    return listCartesianProduct([
      listSpans(rows.length),
      listSpans(rows[0].length),
    ])
      .map(([rowSpan, columnSpan]) =>
        rows.slice(...rowSpan).flatMap(row => [...row.slice(...columnSpan)]),
      )
      .filter(
        cells => countOccurrences(cells, 'b') > countOccurrences(cells, '.'),
      ).length;
  },

  'moems-m-0077': () => {
    const bothSidesDigits = [0, 6, 8];
    const bottomAndRightDigits = [3, 5, 9];
    const rightOnlyDigits = [1, 4, 7];
    const halfDisplay = [
      bothSidesDigits,
      bottomAndRightDigits,
      rightOnlyDigits,
    ];
    return listCartesianProduct([...halfDisplay, ...halfDisplay]).filter(
      digits =>
        digits[0] !== 0 && joinDigits(digits) % 2 === 1 && areDistinct(digits),
    ).length;
  },

  'moems-m-0078': () => {
    return listRange(100, 999).filter(
      value =>
        roundToNearest(value, 100) !==
        roundToNearest(roundToNearest(value, 10), 100),
    ).length;
  },

  'moems-m-0079': () => {
    const digits = listRange(1, 9);
    const palindromes = listTuples(digits, 2).map(([outer, inner]) => [
      outer,
      inner,
      inner,
      outer,
    ]);
    const numbers = palindromes.flatMap(palindrome =>
      listCartesianProduct([listRange(0, palindrome.length), digits]).map(
        ([index, digit]) => joinDigits(palindrome.toSpliced(index, 0, digit)),
      ),
    );
    return new Set(numbers).size;
  },

  'moems-m-0080': () => {
    const prices = { maze: 3, pony: 5, both: 6 };
    const [childCount, mazeCount, ponyCount] = [50, 28, 19];
    const ticketCount = 157;
    const bothCount = getOnlyElement(
      listRange(0, ponyCount).filter(
        count =>
          (mazeCount - count) * prices.maze +
            (ponyCount - count) * prices.pony +
            count * prices.both ===
          ticketCount,
      ),
    );
    return childCount - (mazeCount + ponyCount - bothCount);
  },

  'moems-m-0081': () => {
    const ballCount = 10;
    const fiveStrawBallCount = 4;
    const strawEndCounts = listRange(1, ballCount).map(ball =>
      ball <= fiveStrawBallCount ? 5 : 3,
    );
    return calculateSum(strawEndCounts) / 2;
  },

  'moems-m-0082': () => {
    const [firstNumber, ...otherNumbers] = listRange(2, 8);
    const evaluateExpression = expression =>
      calculateSum(
        expression
          .split('+')
          .map(term => calculateProduct(term.split('*').map(Number))),
      );
    return listTuples(['+', '*'], otherNumbers.length)
      .map(operators =>
        [
          firstNumber,
          ...otherNumbers.map((value, index) => `${operators[index]}${value}`),
        ].join(''),
      )
      .filter(expression => evaluateExpression(expression) % 2 === 1).length;
  },

  'moems-m-0083': () => {
    const allLanguages = ['Danish', 'Zulu'];
    const guests = [
      ...Array(3).fill(['Danish']),
      ...Array(2).fill(['Zulu']),
      ...Array(2).fill(allLanguages),
    ];
    function countOrders(previousLanguages, unseatedGuests) {
      if (unseatedGuests.length === 0) {
        return 1;
      }
      return calculateSum(
        unseatedGuests.map((languages, index) =>
          languages.some(language => previousLanguages.includes(language))
            ? countOrders(languages, unseatedGuests.toSpliced(index, 1))
            : 0,
        ),
      );
    }
    return countOrders(allLanguages, guests);
  },

  'moems-m-0084': () => {
    const ringSize = 4;
    const rings = listTuples(listRange(1, 6), ringSize)
      .map(joints =>
        joints.map((value, index) =>
          sortNumbers([value, joints.at(index - 1)]).join('-'),
        ),
      )
      .filter(dominoes => new Set(dominoes).size === ringSize);
    return listDistinct(rings.map(dominoes => dominoes.sort())).length;
  },

  'moems-m-0085': ({ figure }) => {
    const rows = getGridRows(figure);
    function countRoutes([row, column]) {
      const symbol = rows[row]?.[column];
      if (symbol === undefined || symbol === 'r') {
        return 0;
      }
      if (symbol === 'f') {
        return 1;
      }
      return calculateSum(
        [row - 1, row, row + 1].map(nextRow =>
          countRoutes([nextRow, column + 1]),
        ),
      );
    }
    return countRoutes(getOnlyElement(listGridCells(figure, 'c')));
  },

  'moems-m-0086': () => {
    const letters = [...'WHOOSH'];
    const stretchedLength = 9;
    return listDistinct(
      listCompositions(stretchedLength, letters.length).map(counts =>
        letters.map((letter, index) => letter.repeat(counts[index])).join(''),
      ),
    ).length;
  },
};
