import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
  sortNumbers,
} from '../support/collections';
import { listCombinations, listTuples } from '../support/combinatorics';
import { listAssignments, sumAssignedValues } from '../support/equations';
import {
  getPanels,
  listGridCells,
  readGridNumbers,
  readTableRows,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { listDigits } from '../support/numbers';
import {
  expandItems,
  getSceneRows,
  getTokenName,
  listSceneGroups,
  listSceneNames,
  listSceneTokens,
} from '../support/scenes';
import {
  findRepeatingUnit,
  getArithmeticTerm,
  listConsecutivePairs,
  repeatToLength,
} from '../support/sequences';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import { DAYS_PER_WEEK } from '../support/units';
import { areEqual, countOccurrences, listColumns } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-3-0047': ({ figure, choiceFigures }) => {
    const boxNumber = 11;
    const rotations = requireFigure(figure, 'grid').cells[0].map(
      ({ rotate = 0 }) => rotate,
    );
    const expectedRotation = repeatToLength(
      findRepeatingUnit(rotations),
      boxNumber,
    ).at(-1);
    return findChoiceLetter(choiceFigures, choice => {
      const { mirror, rotate = 0 } = getOnlyElement(listSceneTokens(choice));
      return !mirror && rotate === expectedRotation;
    });
  },

  'kangaroo-3-0048': () => {
    const squareCount = 44;
    const strip = repeatToLength(['star', 'circle', 'heart'], squareCount);
    return strip
      .slice(0, squareCount / 2)
      .filter((shape, index) => shape === strip.at(-1 - index)).length;
  },

  'kangaroo-3-0049': ({ figure }) => {
    const units = listSceneGroups(figure).map(findRepeatingUnit);
    // The group holds a whole number of each unit, and both units count the same circles.
    const groupSizes = listTuples(listRange(1, 10), 2)
      .map(repeatCounts =>
        units.map((unit, index) =>
          repeatToLength(unit, unit.length * repeatCounts[index]),
        ),
      )
      .filter(
        ([withoutHearts, withoutStars]) =>
          countOccurrences(withoutHearts, 'circle') ===
          countOccurrences(withoutStars, 'circle'),
      )
      .map(
        ([withoutHearts, withoutStars]) =>
          withoutHearts.length + countOccurrences(withoutStars, 'heart'),
      );
    return Math.min(...groupSizes);
  },

  'kangaroo-3-0050': ({ figure, choiceFigures }) => {
    const targetValue = 14;
    const values = getOnlyElement(
      listAssignments(['circle', 'triangle'], listRange(0, 9)).filter(
        assignment =>
          getSceneRows(figure).every(
            ([total, , ...shapes]) =>
              sumAssignedValues(
                expandItems(shapes).map(getTokenName),
                assignment,
              ) === Number(total.text),
          ),
      ),
    );
    return findChoiceLetter(
      choiceFigures,
      choice =>
        sumAssignedValues(listSceneNames(choice), values) === targetValue,
    );
  },

  'kangaroo-3-0051': ({ figure }) => {
    const targetOutput = 36;
    const candidateRules = [
      calculateSum,
      calculateProduct,
      ([tens, ones]) => Math.abs(tens - ones),
    ];
    const examples = listColumns(readTableRows(figure)).slice(1);
    const applyRule = getOnlyElement(
      candidateRules.filter(rule =>
        examples.every(
          ([input, output]) =>
            rule(listDigits(Number(input))) === Number(output),
        ),
      ),
    );
    return listRange(10, 99).filter(
      value => applyRule(listDigits(value)) === targetOutput,
    ).length;
  },

  'kangaroo-3-0052': () => {
    const roundCount = 5;
    const secondFromLeft = 27;
    const secondFromRight = 39;
    const insertSums = row => [
      row[0],
      ...listConsecutivePairs(row).flatMap(([left, right]) => [
        left + right,
        right,
      ]),
    ];
    const finalRow = getOnlyElement(
      listTuples(listRange(0, 15), 2)
        .map(start => listRange(1, roundCount).reduce(insertSums, start))
        .filter(
          row => row[1] === secondFromLeft && row.at(-2) === secondFromRight,
        ),
    );
    return finalRow[(finalRow.length - 1) / 2];
  },

  'kangaroo-3-0053': ({ figure }) => {
    const chairNumber = 5;
    return getArithmeticTerm(
      getPanels(figure).map(chair => listGridCells(chair).length),
      chairNumber,
    );
  },

  'kangaroo-3-0054': () => {
    const totalInches = 80;
    const unitSteps = repeatToLength(
      ['right', 'up', 'left', 'down'],
      totalInches,
    ).flatMap((direction, sideIndex) =>
      Array(Math.floor(sideIndex / 2) + 1).fill(direction),
    );
    return countOccurrences(unitSteps.slice(0, totalInches), 'right');
  },

  'kangaroo-3-0055': ({ choiceFigures }) => {
    const daysInMay = 31;
    return findChoiceLetter(choiceFigures, choice => {
      const [first, second] = readGridNumbers(choice)
        .flatMap((dates, row) =>
          dates.map((date, column) => ({
            date,
            offset: row * DAYS_PER_WEEK + column,
          })),
        )
        .filter(({ date }) => Number.isInteger(date));
      return (
        second.date <= daysInMay &&
        second.date - first.date === second.offset - first.offset
      );
    });
  },

  'kangaroo-3-0056': () => {
    const difference = 26;
    return getOnlyElement(
      WEEKDAYS.filter(firstWeekday =>
        listRange(28, 31).some(dayCount => {
          const sumDates = weekday =>
            calculateSum(
              listRange(1, dayCount).filter(
                date => shiftWeekday(firstWeekday, date - 1) === weekday,
              ),
            );
          return sumDates('Monday') - sumDates('Tuesday') === difference;
        }),
      ),
    );
  },

  'kangaroo-3-0057': ({ figure }) => {
    const difference = 12;
    const pictureCounts = Object.fromEntries(
      requireFigure(figure, 'table').rows.map(([diver, pictures]) => [
        diver.text,
        pictures.count,
      ]),
    );
    const fishPerPicture = difference / (pictureCounts.Tui - pictureCounts.Dax);
    return pictureCounts.Vee * fishPerPicture;
  },

  'kangaroo-3-0058': ({ figure }) => {
    const eggCount = 40;
    const { values } = requireFigure(figure, 'barChart');
    const charts = listRange(0, eggCount)
      .map(missingCount =>
        values.map(value => (value === '?' ? missingCount : value)),
      )
      .filter(
        nestCounts =>
          calculateSum(
            nestCounts.map((count, index) => count * (index + 1)),
          ) === eggCount,
      );
    return calculateSum(getOnlyElement(charts));
  },

  'kangaroo-3-0059': ({ figure }) => {
    const expectedIncreases = [0, 0, 12];
    const [oldBars, newBars] = getPanels(figure).map(chart => chart.values);
    const scales = getOnlyElement(
      listCombinations(listRange(1, 24), 2).filter(([oldScale, newScale]) => {
        const increases = newBars.map(
          (bar, index) => bar * newScale - oldBars[index] * oldScale,
        );
        return areEqual(sortNumbers(increases), expectedIncreases);
      }),
    );
    return calculateSum(oldBars) * scales[0];
  },

  'kangaroo-3-0060': () => {
    const step = 4;
    const fourthFromLeft = 17;
    const fourthFromRight = 53;
    return listRange(
      fourthFromLeft - 3 * step,
      fourthFromRight + 3 * step,
      step,
    ).length;
  },
};
