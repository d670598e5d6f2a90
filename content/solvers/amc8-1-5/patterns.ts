import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listCartesianProduct, listTuples } from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { sumDigits } from '../support/numbers';
import { listSceneTokens } from '../support/scenes';
import { findRoot } from '../support/search';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import {
  areEqual,
  countOccurrences,
  findUniqueMaximum,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-1-5-0110': ({ figure }) => {
    const period = 5;
    const roundCount = 20;
    const pattern = listSceneTokens(figure).map(token => token.shape);
    const beads = [];
    while (countOccurrences(beads, 'circle') < roundCount) {
      beads.push(pattern[beads.length % period]);
    }
    return beads.length;
  },

  'amc8-1-5-0111': () => {
    const encodeWord = (word, [start, step]) =>
      [...word].map(
        letter => start - step * (letter.charCodeAt(0) - 'A'.charCodeAt(0)),
      );
    const code = getOnlyElement(
      listCartesianProduct([listRange(1, 150), listRange(1, 10)]).filter(
        candidate => areEqual(encodeWord('BED', candidate), [77, 68, 71]),
      ),
    );
    return getOnlyElement(encodeWord('J', code));
  },

  'amc8-1-5-0112': () => {
    const expectedShadedCount = 21;
    const designs = listRange(3, expectedShadedCount, 2).map(side => {
      const patches = listTuples(listRange(0, side - 1), 2);
      const shadedCount = patches.filter(
        ([row, column]) => row === column || row + column === side - 1,
      ).length;
      return { shadedCount, whiteCount: patches.length - shadedCount };
    });
    return getOnlyElement(
      designs.filter(({ shadedCount }) => shadedCount === expectedShadedCount),
    ).whiteCount;
  },

  'amc8-1-5-0113': () => {
    const visitWeekdays = ['Tuesday', 'Friday'];
    const firstVisitDate = 4;
    const targetDate = 20;
    const firstWeekday = getOnlyElement(
      WEEKDAYS.filter(
        weekday =>
          listRange(1, 31).find(date =>
            visitWeekdays.includes(shiftWeekday(weekday, date - 1)),
          ) === firstVisitDate,
      ),
    );
    return shiftWeekday(firstWeekday, targetDate - 1);
  },

  'amc8-1-5-0114': ({ figure }) => {
    const amounts = requireFigure(figure, 'lineChart').points.map(
      ([, ounces]) => ounces,
    );
    return calculateSum(
      amounts
        .slice(1)
        .map((amount, index) => Math.max(0, amounts[index] - amount)),
    );
  },

  'amc8-1-5-0115': ({ figure }) => {
    const { categories, series } = requireFigure(figure, 'barChart');
    const [made, sold] = series;
    const bestIndex = findUniqueMaximum(
      [...categories.keys()],
      index => sold.values[index] / made.values[index],
    );
    return categories[bestIndex].text;
  },

  'amc8-1-5-0116': ({ figure }) => {
    const voteMargin = 8;
    const [otterPercent, owlPercent, foxPercent] = requireFigure(
      figure,
      'pieChart',
    ).slices.map(({ text }) => parseInt(text, 10));
    const yakPercent = 100 - otterPercent - owlPercent - foxPercent;
    return (yakPercent * voteMargin) / (otterPercent - owlPercent);
  },

  'amc8-1-5-0117': ({ figure }) => {
    const tents = requireFigure(figure, 'lineChart').points;
    return tents.filter(
      ([weight, price]) =>
        !tents.some(
          ([otherWeight, otherPrice]) =>
            otherWeight < weight && otherPrice < price,
        ),
    ).length;
  },

  'amc8-1-5-0118': () => {
    const pipeCount = 13;
    const lastLength = 12;
    const firstToFifthDifference = 6;
    const calculateLength = (position, step) =>
      lastLength + (pipeCount - position) * step;
    const commonDifference = findRoot(
      step =>
        calculateLength(1, step) -
        calculateLength(5, step) -
        firstToFifthDifference,
      0,
      100,
    );
    return calculateLength(1, commonDifference);
  },

  'amc8-1-5-0119': () => {
    const digitSum = 10;
    return calculateSum(
      listRange(10, 99).filter(value => sumDigits(value) === digitSum),
    );
  },

  'amc8-1-5-0120': () => {
    const targetRow = 5;
    const replacements = {
      star: ['star', 'circle', 'circle'],
      circle: ['star'],
    };
    let shapes = ['star'];
    for (let row = 1; row < targetRow; row += 1) {
      shapes = shapes.flatMap(shape => replacements[shape]);
    }
    return shapes.length;
  },
};
