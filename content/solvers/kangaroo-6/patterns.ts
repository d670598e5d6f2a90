import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listPermutations } from '../support/combinatorics';
import { listShapes } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculateDistance } from '../support/geometry';
import { joinDigits } from '../support/numbers';
import { listSceneNumbers, listSceneTokens } from '../support/scenes';
import { listDifferences } from '../support/sequences';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import { areEqual, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the cells of a square of `side` cells in clockwise spiral order from its top left cell, `[first, first]`. */
function listSpiralCells(side, first = 0) {
  if (side <= 1) {
    return side === 1 ? [[first, first]] : [];
  }
  const last = first + side - 1;
  const steps = listRange(0, side - 2);
  return [
    ...steps.map(step => [first, first + step]),
    ...steps.map(step => [first + step, last]),
    ...steps.map(step => [last, last - step]),
    ...steps.map(step => [last - step, first]),
  ].concat(listSpiralCells(side - 2, first + 1));
}

export const solvers: Solvers = {
  'kangaroo-6-0050': ({ choiceFigures }) => {
    const crossingCount = 20;
    const order = listRange(1, crossingCount).reduce(
      ([top, middle, bottom], crossing) =>
        crossing % 2 === 1 ? [middle, top, bottom] : [top, bottom, middle],
      ['star', 'triangle', 'circle'],
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(
        listSceneTokens(choice).map(token => token.shape),
        order,
      ),
    );
  },

  'kangaroo-6-0051': ({ figure }) => {
    const visibleCards = listSceneNumbers(figure).filter(Number.isInteger);
    const lastCard = visibleCards.at(-1);
    const cards = visibleCards.slice(0, -1);
    const secondDifference = getCommonValue(
      listDifferences(listDifferences(cards)),
    );
    while (cards.at(-1) < lastCard) {
      cards.push(
        cards.at(-1) + listDifferences(cards).at(-1) + secondDifference,
      );
    }
    return cards.indexOf(lastCard) - visibleCards.indexOf(lastCard);
  },

  'kangaroo-6-0052': () => {
    const outlineCount = 36;
    const sideLength = outlineCount / 3;
    const innerRowLengths = listRange(1, sideLength - 1);
    return calculateSum(innerRowLengths);
  },

  'kangaroo-6-0053': () => {
    const monthLength = 31;
    const julyLuckyCount = 2;
    const augustLuckyCount = 0;
    const augustDate = 20;
    const countLuckyDays = firstDay =>
      listRange(1, monthLength).filter(
        date => shiftWeekday(firstDay, date - 1).length === date,
      ).length;
    const julyFirstDay = getOnlyElement(
      WEEKDAYS.filter(
        day =>
          countLuckyDays(day) === julyLuckyCount &&
          countLuckyDays(shiftWeekday(day, monthLength)) === augustLuckyCount,
      ),
    );
    return shiftWeekday(julyFirstDay, monthLength + augustDate - 1);
  },

  'kangaroo-6-0054': ({ figure }) => {
    const openDayCount = 3;
    const newCounts = [];
    for (const openCount of requireFigure(figure, 'barChart').values) {
      const olderCount = calculateSum(newCounts.slice(-(openDayCount - 1)));
      newCounts.push(openCount - olderCount);
    }
    return calculateSum(newCounts);
  },

  'kangaroo-6-0055': () => {
    const termNumber = 30;
    // Each shape is a leading digit somewhere, so none is 0.
    const [first, second] = getOnlyElement(
      listPermutations(listRange(1, 9), 3)
        .map(([star, circle, triangle]) =>
          [[star], [circle, circle], [triangle, star], [star, circle]].map(
            joinDigits,
          ),
        )
        .filter(terms =>
          terms.every(
            (term, index) => term === terms[0] + index * (terms[1] - terms[0]),
          ),
        ),
    );
    return first + (termNumber - 1) * (second - first);
  },

  'kangaroo-6-0056': ({ figure }) =>
    calculateSum(
      requireFigure(figure, 'grid')
        .cells.flat()
        .map((text, index) => (text === '#' ? index + 1 : 0)),
    ),

  'kangaroo-6-0057': () => {
    const upperNumber = 172;
    const lowerNumber = 211;
    const minSide = Math.ceil(Math.sqrt(lowerNumber));
    // The two numbers are not consecutive, so `lowerNumber` lies inside the outer ring of 4 × (side - 1) cells.
    const maxSide = lowerNumber / 4 + 1;
    return getCommonValue(
      listRange(minSide, maxSide).flatMap(side => {
        const cells = listSpiralCells(side);
        const [row, column] = cells[upperNumber - 1];
        if (!areEqual(cells[lowerNumber - 1], [row + 1, column])) {
          return [];
        }
        return [cells.findIndex(cell => areEqual(cell, [0, column])) + 1];
      }),
    );
  },

  'kangaroo-6-0058': ({ figure }) => {
    // The bee is in the first cell and the honey is in the last.
    const cells = listShapes(figure, 'regular');
    const countRoutes = path => {
      const current = path.at(-1);
      if (current === cells.at(-1)) {
        return path.length === cells.length ? 1 : 0;
      }
      return calculateSum(
        cells
          .filter(
            next =>
              !path.includes(next) &&
              calculateDistance(current.at, next.at) < current.r + next.r,
          )
          .map(next => countRoutes([...path, next])),
      );
    };
    return countRoutes([cells[0]]);
  },

  'kangaroo-6-0059': ({ figure }) => {
    const hopCount = 80;
    const factors = requireFigure(figure, 'graph').edges.map(edge =>
      Number(edge.text.replace('×', '')),
    );
    return listRange(0, hopCount - 1).reduce(
      (lastDigit, index) => (lastDigit * factors[index % factors.length]) % 10,
      1,
    );
  },

  'kangaroo-6-0060': () => {
    const squirrels = listRange(11, 20);
    const countGivenNuts = squirrel => squirrel * squirrel;
    return calculateSum(
      squirrels.map(
        squirrel => countGivenNuts(squirrel) - countGivenNuts(squirrel - 1),
      ),
    );
  },
};
