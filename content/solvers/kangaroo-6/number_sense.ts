import {
  calculateProduct,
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
import { listShapes } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import {
  isPrime,
  joinDigits,
  listDigits,
  listDivisors,
} from '../support/numbers';
import { listSceneTokens } from '../support/scenes';
import { formatTime } from '../support/time';
import { areDistinct, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-6-0001': ({ figure }) => {
    const rectangles = listShapes(figure, 'rect');
    const digits = rectangles
      .filter(shape => shape.label)
      .map(shape => Number(shape.label));
    const windowOffsets = rectangles
      .filter(shape => shape.fill === 'white')
      .map(({ rect: [x] }) => Math.floor(x));
    return Math.max(
      ...listRange(0, digits.length - 1 - Math.max(...windowOffsets)).map(
        start =>
          joinDigits(windowOffsets.map(offset => digits[start + offset])),
      ),
    );
  },

  'kangaroo-6-0002': () => {
    const chipCount = 200;
    const totalPoints = 812;
    return listCartesianProduct([
      listRange(1, totalPoints / 10),
      listRange(1, totalPoints / 100),
    ]).filter(([tens, hundreds]) => {
      const ones = chipCount - tens - hundreds;
      return ones >= 1 && ones + 10 * tens + 100 * hundreds === totalPoints;
    }).length;
  },

  'kangaroo-6-0003': () => {
    const denominations = [1, 5, 10, 25];
    const coinCount = 9;
    const takenCount = 6;
    const minCents = 42;
    const maxCents = 90;
    return getCommonValue(
      listCompositions(coinCount, denominations.length, 0)
        .map(counts =>
          denominations.flatMap((cents, index) =>
            Array(counts[index]).fill(cents),
          ),
        )
        .filter(
          coins =>
            calculateSum(coins.slice(0, takenCount)) === minCents &&
            calculateSum(coins.slice(-takenCount)) === maxCents,
        )
        .map(calculateSum),
    );
  },

  'kangaroo-6-0004': ({ figure }) => {
    const minutesPerDegree = (12 * 60) / 360;
    const noonDegrees = 90;
    const hand = getOnlyElement(
      listShapes(figure, 'line').filter(shape => shape.arrow),
    );
    const [, handDegrees] = hand.line.at(-1).polar;
    return formatTime((noonDegrees - handDegrees) * minutesPerDegree);
  },

  'kangaroo-6-0005': () => {
    // Speeds are in turns per hour.
    let longSpeed = 1;
    let shortSpeed = 1 / 12;
    let remainingHours = 12;
    let longTurnCount = 0;
    while (remainingHours > 0) {
      const hours = Math.min(
        remainingHours,
        1 / Math.abs(longSpeed - shortSpeed),
      );
      longTurnCount += hours * longSpeed;
      remainingHours -= hours;
      [longSpeed, shortSpeed] = [shortSpeed, longSpeed];
    }
    return longTurnCount;
  },

  'kangaroo-6-0006': () => {
    const millimetersPerMeter = 1000;
    const millimetersPerCentimeter = 10;
    const sheetSide = 0.2 * millimetersPerMeter;
    const stampSides = [25, 4 * millimetersPerCentimeter];
    return calculateProduct(stampSides.map(side => sheetSide / side));
  },

  'kangaroo-6-0007': ({ figure }) => {
    const lengths = requireFigure(figure, 'table')
      .rows.slice(1)
      .map(row => row.slice(1).map(cell => Number(cell.text)));
    return calculateProduct(
      getOnlyElement(
        listTuples(listRange(1, 30), 2).filter(
          ([spansPerOar, thumbsPerSpan]) => {
            const [first, second, total] = lengths.map(
              ([oars, spans, thumbs]) =>
                (oars * spansPerOar + spans) * thumbsPerSpan + thumbs,
            );
            return (
              first + second === total &&
              lengths.every(
                ([, spans, thumbs]) =>
                  spans < spansPerOar && thumbs < thumbsPerSpan,
              )
            );
          },
        ),
      ),
    );
  },

  'kangaroo-6-0008': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const sumProducts = lines =>
      calculateSum(
        lines.map(
          ({ from, to }) => Number(nodes[from].text) * Number(nodes[to].text),
        ),
      );
    return Math.abs(
      sumProducts(edges.filter(edge => edge.dashed)) -
        sumProducts(edges.filter(edge => !edge.dashed)),
    );
  },

  'kangaroo-6-0009': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, removed => {
      const differences = choiceFigures
        .filter(choice => choice !== removed)
        .map(choice => getOnlyElement(choice.dice).domino)
        .map(([top, bottom]) => [
          top.pips - bottom.pips,
          bottom.pips - top.pips,
        ]);
      return listCartesianProduct(differences).some(
        arrangement => calculateSum(arrangement) === 0,
      );
    }),

  'kangaroo-6-0010': () => {
    const friendCount = 4;
    const areFriends = (first, second) =>
      first !== second && (first % second === 0 || second % first === 0);
    const isValidSet = numbers =>
      numbers.every(
        value =>
          numbers.filter(other => areFriends(value, other)).length ===
          friendCount,
      );
    // The greatest number has one non-divisor in the set, and both are friends with the other four.
    return listRange(1, 1000).find(greatest => {
      const divisors = listDivisors(greatest);
      return listRange(1, greatest)
        .filter(value => !divisors.includes(value))
        .some(nonDivisor =>
          listCombinations(
            divisors.filter(divisor => areFriends(divisor, nonDivisor)),
            friendCount,
          ).some(friends => isValidSet([...friends, nonDivisor, greatest])),
        );
    });
  },

  'kangaroo-6-0011': ({ figure }) => {
    const divisor = 36;
    const { rows } = requireFigure(figure, 'pyramid');
    return getCommonValue(
      listTuples([0, 1], rows.length - 1)
        .map(steps =>
          rows.map((row, index) =>
            Number(row[calculateSum(steps.slice(0, index))].text),
          ),
        )
        .filter(digits => joinDigits(digits) % divisor === 0)
        .map(digits => digits.at(-1)),
    );
  },

  'kangaroo-6-0012': () => {
    const divisor = 72;
    return listRange(1000, 9999)
      .filter(prefix => prefix % divisor === 0)
      .flatMap(prefix =>
        listRange(0, 9).map(lastDigit => [...listDigits(prefix), lastDigit]),
      )
      .filter(
        digits =>
          areDistinct(digits) && joinDigits(digits.slice(1)) % divisor === 0,
      ).length;
  },

  'kangaroo-6-0013': ({ choiceFigures }) => {
    const firstProduct = 12;
    const secondProduct = 45;
    const targetProduct = 150;
    const primes = getOnlyElement(
      listPermutations(listRange(2, secondProduct).filter(isPrime), 3)
        .map(([circle, triangle, star]) => ({ circle, triangle, star }))
        .filter(
          ({ circle, triangle, star }) =>
            circle * circle * triangle === firstProduct &&
            triangle * triangle * star === secondProduct,
        ),
    );
    return findChoiceLetter(
      choiceFigures,
      choice =>
        calculateProduct(
          listSceneTokens(choice).map(token => primes[token.shape]),
        ) === targetProduct,
    );
  },

  'kangaroo-6-0014': () => {
    const starSpacing = 28;
    const tileCount = 50;
    const tileWidth = 20;
    return listRange(tileWidth / 2, tileCount * tileWidth, starSpacing).filter(
      position => position % tileWidth === tileWidth / 2,
    ).length;
  },

  'kangaroo-6-0015': () => {
    const smallBoxSize = 11;
    const largeBoxSize = 14;
    return Math.max(
      ...listRange(1, smallBoxSize * largeBoxSize).filter(
        figCount =>
          Math.floor(figCount / smallBoxSize) ===
          Math.floor(figCount / largeBoxSize),
      ),
    );
  },

  'kangaroo-6-0016': ({ figure }) => {
    const rows = requireFigure(figure, 'grid').cells.map(row =>
      row.map(text => Number(text.replace('−', '-'))),
    );
    return Math.max(
      ...listCartesianProduct([
        listTuples([1, -1], rows.length),
        listTuples([1, -1], rows[0].length),
      ]).map(([rowSigns, columnSigns]) =>
        calculateSum(
          rows.flatMap((values, row) =>
            values.map(
              (value, column) => value * rowSigns[row] * columnSigns[column],
            ),
          ),
        ),
      ),
    );
  },

  'kangaroo-6-0017': () => {
    const friendCount = 4;
    const individualRemainder = 17;
    const combinedRemainder = 19;
    const calculateRemainder = tileCount =>
      tileCount - Math.floor(Math.sqrt(tileCount)) ** 2;
    return getOnlyElement(
      listRange(1, 10000).filter(
        tileCount =>
          calculateRemainder(tileCount) === individualRemainder &&
          calculateRemainder(friendCount * tileCount) === combinedRemainder,
      ),
    );
  },
};
