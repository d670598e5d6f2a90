import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listTuples } from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { listConsecutivePairs } from '../support/sequences';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import { DAYS_PER_WEEK } from '../support/units';
import { getCommonValue, listColumns } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the entries of the matrix `rows` in clockwise spiral order from the top left. */
function listSpiralEntries([firstRow, ...otherRows]) {
  if (otherRows.length === 0) {
    return firstRow;
  }
  return [...firstRow, ...listSpiralEntries(listColumns(otherRows).reverse())];
}

export const solvers: Solvers = {
  'math-league-4-5-0047': () => {
    const letterCount = 100;
    const letters = [...''.padEnd(letterCount, 'TOOT')];
    return letters.filter((letter, index) => letter === letters[index + 1])
      .length;
  },

  'math-league-4-5-0048': () => {
    const words = ['fee', 'fi', 'fo', 'fum'];
    const speakers = [1, 2, 3, 4, 3, 2];
    const wordCount = 200;
    return listRange(0, wordCount - 1).filter(
      index =>
        speakers[index % speakers.length] === 2 &&
        words[index % words.length] === 'fum',
    ).length;
  },

  'math-league-4-5-0049': () => {
    const termCount = 20;
    let jump = 3;
    let term = 0;
    for (let index = 0; index < termCount; index += 1) {
      term += jump;
      if (term % 10 === 0) {
        jump += 1;
      }
    }
    return term;
  },

  'math-league-4-5-0050': () => {
    const applyRule = ([multiplier, addend], value) =>
      multiplier * value + addend;
    const applyRuleTwice = (rule, value) =>
      applyRule(rule, applyRule(rule, value));
    const secretRule = getOnlyElement(
      listTuples(listRange(0, 50), 2).filter(
        rule =>
          applyRuleTwice(rule, 2) === 47 && applyRuleTwice(rule, 5) === 95,
      ),
    );
    return applyRule(secretRule, 10);
  },

  'math-league-4-5-0051': () => {
    const countAddedMatches = side => 4 * side - (side - 1);
    let remainingCount = 200;
    for (let side = 1; countAddedMatches(side) <= remainingCount; side += 1) {
      remainingCount -= countAddedMatches(side);
    }
    return remainingCount;
  },

  'math-league-4-5-0052': ({ figure }) => {
    const { circled, days, firstDay } = requireFigure(figure, 'calendar');
    const julyDayCount = 31;
    const firstWeekday = WEEKDAYS.find(weekday => weekday.startsWith(firstDay));
    const interval = getCommonValue(
      listConsecutivePairs(circled).map(([earlier, later]) => later - earlier),
    );
    return getOnlyElement(
      listRange(1, julyDayCount).filter(
        date =>
          (days + date - circled[0]) % interval === 0 &&
          shiftWeekday(firstWeekday, days + date - 1) === 'Saturday',
      ),
    );
  },

  'math-league-4-5-0053': () => {
    const weekTotal = 91;
    // These 28 years contain every calendar layout.
    const years = listRange(2001, 2028);
    const createDate = (year, dayOfYear) =>
      new Date(Date.UTC(year, 0, dayOfYear));
    const sumWeek = (year, firstDay) =>
      calculateSum(
        listRange(firstDay, firstDay + DAYS_PER_WEEK - 1).map(day =>
          createDate(year, day).getUTCDate(),
        ),
      );
    const hasMatchingWeek = year =>
      listRange(1, 366).some(
        day =>
          WEEKDAYS[createDate(year, day).getUTCDay()] === 'Sunday' &&
          sumWeek(year, day) === weekTotal &&
          sumWeek(year, day + DAYS_PER_WEEK) < weekTotal,
      );
    return getCommonValue(
      years
        .filter(hasMatchingWeek)
        .map(year => WEEKDAYS[new Date(`${year}-04-01`).getUTCDay()]),
    );
  },

  'math-league-4-5-0054': ({ figure }) => {
    const towerHeight = 60;
    const { points } = requireFigure(figure, 'lineChart');
    return calculateSum(
      points.slice(1).map(([endMinute, endHeight], index) => {
        const [startMinute, startHeight] = points[index];
        const fractionAbove =
          (Math.max(startHeight, endHeight) - towerHeight) /
          Math.abs(endHeight - startHeight);
        return (
          (endMinute - startMinute) * Math.min(1, Math.max(0, fractionAbove))
        );
      }),
    );
  },

  'math-league-4-5-0055': () => {
    const firstLength = 7;
    const growth = 4;
    const tellingCount = 21;
    return listRange(2, tellingCount).reduce(
      length => length + growth,
      firstLength,
    );
  },

  'math-league-4-5-0056': () => {
    const targetPosition = 21;
    const cards = listRange(4, 500, 5);
    const firstEatenIndex = cards.indexOf(14);
    return cards.filter((_, index) => index % 3 !== firstEatenIndex)[
      targetPosition - 1
    ];
  },

  'math-league-4-5-0057': () => {
    const lastTerm = 40;
    const typedTotal = 3097;
    const correctTotal = calculateSum(listRange(1, lastTerm));
    return getOnlyElement(
      listRange(10, lastTerm - 1).filter(
        term =>
          correctTotal - term - (term + 1) + Number(`${term}${term + 1}`) ===
          typedTotal,
      ),
    );
  },

  'math-league-4-5-0058': ({ figure }) => {
    const starSymbol = 's';
    return (
      listSpiralEntries(requireFigure(figure, 'grid').cells).indexOf(
        starSymbol,
      ) + 1
    );
  },

  'math-league-4-5-0059': () => {
    const thursday = 17;
    const sunday = 75;
    return getOnlyElement(
      listRange(0, sunday).filter(wednesday => {
        const friday = wednesday + thursday;
        const saturday = thursday + friday;
        return friday + saturday === sunday;
      }),
    );
  },

  'math-league-4-5-0060': () =>
    listRange(4, 99, 10).reduce(
      (onesDigit, factor) => (onesDigit * factor) % 10,
      1,
    ),
};
