import { listAdjacentCells } from '../support/cells';
import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import { listCartesianProduct, listSubsets } from '../support/combinatorics';
import { getPanels, listGridCells } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { listDigits } from '../support/numbers';
import { findRoot } from '../support/search';
import { listDifferences } from '../support/sequences';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-7-0052': ({ figure }) => {
    const lastDay = 10;
    const firstDayCells = listGridCells(getPanels(figure)[0], 'm');
    const spreadMoss = cells =>
      listDistinct([...cells, ...cells.flatMap(listAdjacentCells)]);
    return listRange(2, lastDay).reduce(spreadMoss, firstDayCells).length;
  },

  'kangaroo-7-0053': () => {
    const juneDayCount = 30;
    const rowCount = 6;
    const julyDate = 4;
    const juneFirstWeekday = getOnlyElement(
      WEEKDAYS.filter(
        (_, offset) =>
          Math.ceil((offset + juneDayCount) / WEEKDAYS.length) === rowCount,
      ),
    );
    return shiftWeekday(juneFirstWeekday, juneDayCount + julyDate - 1);
  },

  'kangaroo-7-0054': ({ figure }) => {
    const leads = requireFigure(figure, 'lineChart').points.map(
      ([, lead]) => lead,
    );
    return listDifferences(leads).filter(change => change > 0).length;
  },

  'kangaroo-7-0055': () => {
    const dice = [listRange(3, 60, 3), listRange(5, 100, 5)];
    return listDistinct(listCartesianProduct(dice).map(calculateSum)).length;
  },

  'kangaroo-7-0056': () => {
    const evenSum = 390;
    const oddSum = 360;
    return getOnlyElement(
      listRange(1, evenSum).filter(greatest => {
        const sumsByParity = [0, 0];
        for (
          let canoe = greatest;
          canoe > 0 && calculateSum(sumsByParity) < evenSum + oddSum;
          canoe -= 1
        ) {
          sumsByParity[canoe % 2] += canoe;
        }
        return sumsByParity[0] === evenSum && sumsByParity[1] === oddSum;
      }),
    );
  },

  'kangaroo-7-0057': () => {
    const targetNumber = 150;
    const rows = [];
    for (let topRow = 2; rows.length < targetNumber; topRow += 1) {
      rows.push(...listRange(1, topRow), ...listRange(2, topRow - 1).reverse());
    }
    return rows[targetNumber - 1];
  },

  'kangaroo-7-0058': () => {
    const totalRodCount = 5;
    const lowestBallWeight = 4;
    const markedBallWeight = 53;
    const rodCountBelowMarkedBall = 3;
    const calculateLoad = (rodCount, rodWeight) =>
      rodCount === 0
        ? lowestBallWeight
        : 2 * calculateLoad(rodCount - 1, rodWeight) + rodWeight;
    const balancingRodWeight = findRoot(
      weight =>
        calculateLoad(rodCountBelowMarkedBall, weight) - markedBallWeight,
      0,
      markedBallWeight,
    );
    return calculateLoad(totalRodCount, balancingRodWeight);
  },

  'kangaroo-7-0059': () => {
    const lastDigit = 2;
    return listSubsets(listRange(1, 9)).filter(
      cards => cards.length >= 2 && calculateProduct(cards) % 10 === lastDigit,
    ).length;
  },

  'kangaroo-7-0060': () => {
    const lastCount = 4567;
    const digitSums = listRange(0, lastCount).map(listDigits).map(calculateSum);
    return -calculateSum(
      listDifferences(digitSums).filter(change => change < 0),
    );
  },
};
