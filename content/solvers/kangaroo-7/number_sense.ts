import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { getPanels } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { joinDigits, listDivisors } from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import { formatTime, parseTime } from '../support/time';
import {
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-7-0001': ({ figure }) => {
    const [wallMinutes, minutesSinceRestart] = getPanels(figure).map(clock =>
      parseTime(clock.time),
    );
    return formatTime(wallMinutes - minutesSinceRestart);
  },

  'kangaroo-7-0002': () => {
    const fallMinutes = 20;
    const climbMinutes = 40;
    const napMinutes = 36;
    const calculateHandAngle = minute =>
      minute <= fallMinutes
        ? (180 * minute) / fallMinutes
        : 180 + (180 * (minute - fallMinutes)) / climbMinutes;
    const startMinute = getOnlyElement(
      listRange(0, 60 - napMinutes).filter(
        minute =>
          calculateHandAngle(minute + napMinutes) -
            calculateHandAngle(minute) ===
          180,
      ),
    );
    return formatTime(parseTime('5:00') + startMinute);
  },

  'kangaroo-7-0003': () => {
    const lineCm = 200_000;
    const dashCm = 200;
    const gapCm = 300;
    const widthCm = 15;
    const thicknessCm = 0.05;
    const cubicCmPerLiter = 1000;
    const dashCount = lineCm / (dashCm + gapCm);
    return (dashCount * dashCm * widthCm * thicknessCm) / cubicCmPerLiter;
  },

  'kangaroo-7-0004': () => {
    const operands = [13, 32, 27, 18, 44];
    const evaluateExpression = ([first, second, third, fourth, fifth]) =>
      (first + second) * third + fourth * fifth;
    return findUniqueMaximum(operands, increasedOperand =>
      evaluateExpression(
        operands.map(operand =>
          operand === increasedOperand ? operand + 1 : operand,
        ),
      ),
    );
  },

  'kangaroo-7-0005': ({ figure }) => {
    const arrowCount = 3;
    const { nodes, edges } = requireFigure(figure, 'graph');
    const starts = Object.keys(nodes)
      .filter(node => nodes[node].at[0] === 0)
      .map(node => [node]);
    const extendRoute = route =>
      edges
        .filter(edge => edge.from === route.at(-1))
        .map(edge => [...route, edge.to]);
    const scores = listRange(1, arrowCount)
      .reduce(routes => routes.flatMap(extendRoute), starts)
      .map(route =>
        calculateProduct(route.map(node => Number(nodes[node].text))),
      );
    return calculateSum(scores);
  },

  'kangaroo-7-0006': () => {
    const rowCount = 4;
    const columnCount = 5;
    const marks = [
      { row: 0, column: 0, parity: 1 },
      { row: 0, column: 4, parity: 1 },
      { row: 1, column: 3, parity: 0 },
      { row: 2, column: 1, parity: 1 },
      { row: 2, column: 2, parity: 0 },
      { row: 3, column: 3, parity: 1 },
    ];
    return getCommonValue(
      listCartesianProduct([
        listTuples([0, 1], rowCount),
        listTuples([0, 1], columnCount),
      ])
        .map(([heights, widths]) =>
          heights.map(height => widths.map(width => height * width)),
        )
        .filter(parities =>
          marks.every(
            ({ row, column, parity }) => parities[row][column] === parity,
          ),
        )
        .map(parities => countOccurrences(parities.flat(), 1)),
    );
  },

  'kangaroo-7-0007': ({ figure }) => {
    const values = [2, 3, 4, 5, 6, 8, 9, 10, 12];
    const { nodes, edges } = requireFigure(figure, 'graph');
    const names = Object.keys(nodes);
    const indexPairs = edges.map(({ from, to }) => [
      names.indexOf(from),
      names.indexOf(to),
    ]);
    const areJoined = (first, second) =>
      indexPairs.some(pair => pair.includes(first) && pair.includes(second));
    const canAppend = (labeling, candidate) =>
      !labeling.includes(candidate) &&
      labeling.every(
        (value, index) =>
          areJoined(index, labeling.length) ===
          (value % candidate === 0 || candidate % value === 0),
      );
    const extendLabeling = labeling =>
      values
        .filter(value => canAppend(labeling, value))
        .map(value => [...labeling, value]);
    return getCommonValue(
      names
        .reduce(labelings => labelings.flatMap(extendLabeling), [[]])
        .map(labeling =>
          labeling.filter((_, index) => nodes[names[index]].fill === 'shade'),
        )
        .map(calculateSum),
    );
  },

  'kangaroo-7-0008': ({ figure, choices }) => {
    const values = listPermutations(listSceneNumbers(figure)).map(cards =>
      Number(cards.join('')),
    );
    return getOnlyElement(
      choices
        .map(Number)
        .filter(divisor => values.every(value => value % divisor === 0)),
    );
  },

  'kangaroo-7-0009': () => {
    const cornerDigit = 8;
    const rowDivisor = 11;
    const columnDivisor = 9;
    const rows = listTuples(listRange(1, 9), 3).filter(
      digits => joinDigits(digits) % rowDivisor === 0,
    );
    const topRows = rows.filter(digits => digits[0] === cornerDigit);
    return listCartesianProduct([topRows, rows, rows]).filter(
      ([top, middle, bottom]) =>
        top.every(
          (digit, column) =>
            joinDigits([digit, middle[column], bottom[column]]) %
              columnDivisor ===
            0,
        ),
    ).length;
  },

  'kangaroo-7-0010': () => {
    const rootValue = 121_500;
    const pairs = listPermutations(listDivisors(rootValue), 2).filter(
      ([star, heart]) =>
        calculateProduct([star, heart, star, heart, star]) === rootValue,
    );
    return calculateSum(getOnlyElement(pairs));
  },

  'kangaroo-7-0011': () => {
    const angles = [75, 135];
    return listRange(3, 360).find(seatCount =>
      angles.every(angle => (angle * seatCount) % 360 === 0),
    );
  },

  'kangaroo-7-0012': () => {
    const teamSize = 7;
    const rowLengths = listRange(3, 100, teamSize);
    const columnLengths = listRange(4, 100, teamSize);
    return getCommonValue(
      listCartesianProduct([rowLengths, columnLengths]).map(
        sides => calculateProduct(sides) % teamSize,
      ),
    );
  },

  'kangaroo-7-0013': () => {
    const total = 1000;
    const remainderSum = 100;
    return calculateSum(
      listRange(1, total / 2).filter(smaller => {
        const larger = total - smaller;
        return (larger % smaller) + (smaller % larger) === remainderSum;
      }),
    );
  },

  'kangaroo-7-0014': () => {
    const start = -2;
    const results = [start]
      .flatMap(value => [value + 5, value - 4])
      .flatMap(value => [value * 3, value * -2])
      .flatMap(value => [value + 1, value - -5]);
    return Math.max(...results);
  },

  'kangaroo-7-0015': () => {
    const capacity = 4 ** 10;
    const videoTotal = 3 * 4 ** 9;
    const gameTotal = 2 * 4 ** 8;
    const songSize = 2 ** 14;
    return (capacity - videoTotal - gameTotal) / songSize;
  },

  'kangaroo-7-0016': () => {
    const squareCount = 10;
    const squares = listRange(1, 100).map(root => root ** 2);
    const matches = listRange(1, 1000).filter(
      n =>
        squares.filter(square => square > n && square < 4 * n).length ===
        squareCount,
    );
    return Math.min(...matches) + Math.max(...matches);
  },
};
