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
  listPermutations,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import {
  calculateGcd,
  isCloseTo,
  joinDigits,
  listDivisors,
  listPrimeFactors,
} from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import { findRoot } from '../support/search';
import {
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-8-0001': () => {
    const leftCards = [12, 25];
    const rightCards = [40, 50];
    const hiddenValues = listRange(leftCards[1] + 1, rightCards[0] - 1);
    return getCommonValue(
      listCombinations(hiddenValues, 2).map(hiddenCards => {
        const cards = [...leftCards, ...hiddenCards, ...rightCards];
        return calculateSum(
          listRange(1, cards.length - 2).map(
            index => cards[index] * (cards[index + 1] - cards[index - 1]),
          ),
        );
      }),
    );
  },

  'kangaroo-8-0002': () => {
    const side = 10;
    const shadedArea = 11;
    const shadedPerimeter = 14;
    const shadedHeight = findRoot(
      height => height * (shadedPerimeter / 2 - height) - shadedArea,
      0,
      shadedPerimeter / 4,
    );
    const shadedSides = [shadedArea / shadedHeight, shadedHeight];
    const listSpans = (offset, length) =>
      listCombinations([0, offset, offset + length, side], 2).map(
        ([start, end]) => end - start,
      );
    const areaSums = listRange(1, 5).map(offset =>
      calculateSum(
        listCartesianProduct(
          shadedSides.map(length => listSpans(offset, length)),
        ).map(calculateProduct),
      ),
    );
    return getCommonValue(areaSums.map(sum => Number(sum.toFixed(6))));
  },

  'kangaroo-8-0003': () => {
    const ticketCount = 25;
    return getCommonValue(
      listRange(1, 100)
        .map(first => listRange(first, first + ticketCount - 1))
        .filter(tickets => calculateSum(tickets) % 2 === 0)
        .map(tickets => tickets.filter(ticket => ticket % 2 === 0).length),
    );
  },

  'kangaroo-8-0004': () => {
    const size = 5;
    const oddProductCount = 3;
    const cells = listRange(1, size ** 2);
    const oddValueCount = Math.ceil(cells.length / 2);
    const rows = listRange(0, size - 1).map(row =>
      cells.slice(row * size, (row + 1) * size),
    );
    const lines = [...rows, ...listColumns(rows)];
    // A line has an odd product only when all its cells are odd.
    const oddCellSets = listCombinations(lines, oddProductCount)
      .map(oddLines => listDistinct(oddLines.flat()))
      .filter(forcedCells => forcedCells.length <= oddValueCount)
      .flatMap(forcedCells =>
        listCombinations(
          cells.filter(cell => !forcedCells.includes(cell)),
          oddValueCount - forcedCells.length,
        ).map(extraCells => [...forcedCells, ...extraCells]),
      );
    return getCommonValue(
      oddCellSets
        .map(oddCells =>
          lines.map(
            line => line.filter(cell => oddCells.includes(cell)).length,
          ),
        )
        .filter(
          oddCounts => countOccurrences(oddCounts, size) === oddProductCount,
        )
        .map(oddCounts => oddCounts.filter(count => count % 2 === 1).length),
    );
  },

  'kangaroo-8-0005': () => {
    const flagPosition = 90;
    const cactusPositions = [20, 42, 63];
    const jumpLengths = listDivisors(flagPosition).filter(length =>
      cactusPositions.every(position => position % length !== 0),
    );
    return flagPosition / Math.min(...jumpLengths);
  },

  'kangaroo-8-0006': () => {
    const output = 66;
    return listRange(2, 500).filter(
      input => input - listDivisors(input).at(-2) === output,
    ).length;
  },

  'kangaroo-8-0007': ({ figure }) => {
    const divisor = 12;
    const digits = listSceneNumbers(figure);
    return digits
      .map((_, index) =>
        joinDigits([...digits.slice(index), ...digits.slice(0, index)]),
      )
      .filter(value => value % divisor === 0).length;
  },

  'kangaroo-8-0008': () => {
    const divisor = 11;
    const maxLength = 50;
    const appendDigit = ({ lastDigit, remainder }) =>
      [lastDigit - 1, lastDigit + 1]
        .filter(digit => digit >= 0 && digit <= 9)
        .map(digit => ({
          lastDigit: digit,
          remainder: (10 * remainder + digit) % divisor,
        }));
    let states = listRange(1, 9).map(digit => ({
      lastDigit: digit,
      remainder: digit,
    }));
    let lengthCount = 0;
    for (let length = 2; length <= maxLength; length += 1) {
      states = listDistinct(states.flatMap(appendDigit));
      if (states.some(({ remainder }) => remainder === 0)) {
        lengthCount += 1;
      }
    }
    return lengthCount;
  },

  'kangaroo-8-0009': () => {
    const sideProducts = [66, 147, 42];
    // Each side is listed clockwise, so it starts with the last prime of the previous side.
    return getCommonValue(
      listCartesianProduct(
        sideProducts.map(product =>
          listPermutations(listPrimeFactors(product)),
        ),
      )
        .filter(sides =>
          sides.every((side, index) => side[0] === sides.at(index - 1).at(-1)),
        )
        .map(sides => calculateSum(sides.flatMap(side => side.slice(1)))),
    );
  },

  'kangaroo-8-0010': () => {
    const endingInZeroCount = 18;
    const endingInFiveCount = 6;
    const smallest = listRange(10, 10_000, 10).find(value => {
      const lastDigits = listDivisors(value).map(divisor => divisor % 10);
      return (
        countOccurrences(lastDigits, 0) === endingInZeroCount &&
        countOccurrences(lastDigits, 5) === endingInFiveCount
      );
    });
    return listDivisors(smallest).length;
  },

  'kangaroo-8-0011': ({ choices }) => {
    const koalaFoxGcd = 12;
    const koalaPandaGcd = 18;
    const maxValue = 500;
    const foxValues = listRange(koalaFoxGcd, maxValue, koalaFoxGcd);
    const pandaValues = listRange(koalaPandaGcd, maxValue, koalaPandaGcd);
    const koalaValues = foxValues.filter(value => pandaValues.includes(value));
    const possibleGcds = listCartesianProduct([
      koalaValues,
      foxValues,
      pandaValues,
    ])
      .filter(
        ([koala, fox, panda]) =>
          calculateGcd(koala, fox) === koalaFoxGcd &&
          calculateGcd(koala, panda) === koalaPandaGcd,
      )
      .map(([, fox, panda]) => calculateGcd(fox, panda));
    return getOnlyElement(
      choices.map(Number).filter(choice => possibleGcds.includes(choice)),
    );
  },

  'kangaroo-8-0012': () => {
    const packCount = 26;
    const packSize = 35;
    const giftCount = 4;
    const pageSize = 14;
    return (packCount * packSize - giftCount) % pageSize;
  },

  'kangaroo-8-0013': () => {
    const zekeCount = 110;
    const linaCount = 220;
    const spareDifference = 10;
    return listRange(1, 500).filter(
      n => (zekeCount % n) - (linaCount % n) === spareDifference,
    ).length;
  },

  'kangaroo-8-0014': ({ figure }) => {
    const { points } = requireFigure(figure, 'numberLine');
    return getOnlyElement(
      listRange(-50, 50).filter(valueP => {
        const values = points.map(point => valueP + point.at - points[0].at);
        return calculateProduct(values) > 0 && calculateSum(values) < 0;
      }),
    );
  },

  'kangaroo-8-0015': ({ figure }) => {
    const ladybugValue = 4 ** 10;
    const targetValue = 8 ** 7;
    const { points } = requireFigure(figure, 'numberLine');
    const markSpacing = ladybugValue / points.find(point => point.object).at;
    return getOnlyElement(
      points.filter(point => point.at * markSpacing === targetValue),
    ).text;
  },

  'kangaroo-8-0016': () => {
    const rodCount = 100;
    return listCombinations(listRange(1, rodCount), 2).filter(
      ([first, second]) => {
        const totalLength = Math.sqrt(first) + Math.sqrt(second);
        const third = Math.round(totalLength ** 2);
        return third <= rodCount && isCloseTo(Math.sqrt(third), totalLength);
      },
    ).length;
  },
};
