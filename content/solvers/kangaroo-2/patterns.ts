import { getOnlyElement, listRange, sortNumbers } from '../support/collections';
import {
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { getGridRows, getPanels, listGridCells } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import {
  findObjectLetter,
  listSceneNumbers,
  listSceneObjects,
  listSceneTokens,
} from '../support/scenes';
import { findShortestDistance } from '../support/search';
import {
  findRepeatingUnit,
  getArithmeticTerm,
  listDifferences,
} from '../support/sequences';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import {
  areEqual,
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the term at `termIndex` of the shortest repeating pattern that starts with `terms`. */
function getPeriodicTerm(terms, termIndex) {
  const unit = findRepeatingUnit(terms);
  return unit[termIndex % unit.length];
}

function isArithmeticSequence(terms) {
  return new Set(listDifferences(terms)).size === 1;
}

export const solvers: Solvers = {
  'kangaroo-2-0045': ({ figure, choiceFigures }) => {
    const beads = listSceneTokens(figure).filter(token => token.shape);
    return findChoiceLetter(choiceFigures, choice => {
      const nextBead = getOnlyElement(listSceneTokens(choice));
      return ['shape', 'fill'].every(
        trait =>
          nextBead[trait] ===
          getPeriodicTerm(
            beads.map(bead => bead[trait]),
            beads.length,
          ),
      );
    });
  },

  'kangaroo-2-0046': ({ figure, choiceFigures }) => {
    const pattern = 'shc';
    const columnCount = getGridRows(figure)[0].length;
    const stickers = listGridCells(figure).map(([row, column]) => {
      const indexInRow = row % 2 === 0 ? column : columnCount - 1 - column;
      return pattern[(row * columnCount + indexInRow) % pattern.length];
    });
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(getGridRows(choice), stickers),
    );
  },

  'kangaroo-2-0047': () => {
    const pattern = ['tree', 'flower', 'flower', 'flower'];
    const extraFlowerCount = 9;
    return getOnlyElement(
      listRange(1, 60).filter(length => {
        const plants = Array.from(
          { length },
          (_, index) => pattern[index % pattern.length],
        );
        return (
          plants.at(-1) === 'tree' &&
          countOccurrences(plants, 'flower') ===
            countOccurrences(plants, 'tree') + extraFlowerCount
        );
      }),
    );
  },

  'kangaroo-2-0048': ({ figure }) => {
    const shapeCount = 30;
    const [row] = getGridRows(figure);
    const visibleIndexes = listGridCells(figure, 'shc').map(
      ([, column]) => column,
    );
    const period = getOnlyElement(
      listRange(1, shapeCount).filter(length =>
        listCombinations(visibleIndexes, 2).every(([left, right]) => {
          const hasSameShape = row[left] === row[right];
          const hasSamePhase = left % length === right % length;
          return hasSameShape === hasSamePhase;
        }),
      ),
    );
    return listRange(row.indexOf('s') % period, shapeCount - 1, period).length;
  },

  'kangaroo-2-0049': ({ choices }) => {
    const extendSequence = terms =>
      listRange(1, 21).map(termNumber => getArithmeticTerm(terms, termNumber));
    const fayNumbers = extendSequence([3, 7, 11]);
    const nedNumbers = extendSequence([52, 47, 42]);
    return getOnlyElement(
      choices
        .map(Number)
        .filter(
          value => fayNumbers.includes(value) && nedNumbers.includes(value),
        ),
    );
  },

  'kangaroo-2-0050': () => {
    const stones = [0, 5, 3, 8, 6, 11];
    const targetStone = 20;
    const differences = listDifferences(stones);
    return findShortestDistance(
      { stone: stones[0], hopIndex: 0 },
      ({ stone, hopIndex }) => [
        {
          stone: stone + getPeriodicTerm(differences, hopIndex),
          hopIndex: hopIndex + 1,
        },
      ],
      ({ stone }) => stone === targetStone,
    );
  },

  'kangaroo-2-0051': () => {
    const examples = [
      [4, 5],
      [6, 9],
      [7, 11],
      [10, 17],
    ];
    const increase = 12;
    const applyRule = ([factor, offset], input) => factor * input + offset;
    const rule = getOnlyElement(
      listTuples(listRange(-10, 10), 2).filter(candidate =>
        examples.every(
          ([input, output]) => applyRule(candidate, input) === output,
        ),
      ),
    );
    const nicoInput = getOnlyElement(
      listRange(0, 100).filter(
        input => applyRule(rule, input) === input + increase,
      ),
    );
    return applyRule(rule, nicoInput);
  },

  'kangaroo-2-0052': ({ figure }) => {
    const cardsPerKid = 4;
    const visibleCards = listSceneNumbers(figure);
    const indexSelections = listCombinations(
      listRange(0, visibleCards.length),
      cardsPerKid,
    );
    return getOnlyElement(
      listRange(0, 40).filter(lostCard => {
        const cards = sortNumbers([...visibleCards, lostCard]);
        return indexSelections.some(indexes => {
          const idaCards = indexes.map(index => cards[index]);
          const finnCards = cards.filter(
            (_, index) => !indexes.includes(index),
          );
          return (
            isArithmeticSequence(idaCards) && isArithmeticSequence(finnCards)
          );
        });
      }),
    );
  },

  'kangaroo-2-0053': ({ figure }) => {
    const year = 5;
    const patches = getPanels(figure).map(getGridRows);
    const rowCounts = patches.map(rows => rows.length);
    const columnCounts = patches.map(rows => rows[0].length);
    return (
      getArithmeticTerm(rowCounts, year) * getArithmeticTerm(columnCounts, year)
    );
  },

  'kangaroo-2-0054': () => {
    const squareCount = 8;
    const countSticks = (shapeCount, sideCount) => {
      const sharedStickCount = shapeCount - 1;
      return shapeCount * sideCount - sharedStickCount;
    };
    return getOnlyElement(
      listRange(1, 40).filter(
        triangleCount =>
          countSticks(triangleCount, 3) === countSticks(squareCount, 4),
      ),
    );
  },

  'kangaroo-2-0055': ({ figure }) => {
    const rugs = getPanels(figure);
    const whiteCounts = rugs.map(rug => listGridCells(rug, '.').length);
    const shadedCounts = rugs.map(rug => listGridCells(rug, '#').length);
    const rugNumber = getOnlyElement(
      listRange(1, 51).filter(
        termNumber =>
          getArithmeticTerm(whiteCounts, termNumber) ===
          getArithmeticTerm(shadedCounts, termNumber),
      ),
    );
    return getArithmeticTerm(whiteCounts, rugNumber);
  },

  'kangaroo-2-0056': () => {
    // The positions come from the rendered calendar, because its data names the hidden date.
    const visibleDay = { date: 9, row: 2, weekday: 'Thursday' };
    const cakeDay = { row: 4, weekday: 'Wednesday' };
    const getCellIndex = ({ row, weekday }) =>
      row * WEEKDAYS.length + WEEKDAYS.indexOf(weekday);
    return visibleDay.date + getCellIndex(cakeDay) - getCellIndex(visibleDay);
  },

  'kangaroo-2-0057': () => {
    const firstDay = 'Thursday';
    const stickerNumber = 13;
    const schoolDays = listRange(0, 30)
      .map(offset => shiftWeekday(firstDay, offset))
      .filter(day => day !== 'Saturday' && day !== 'Sunday');
    return schoolDays[stickerNumber - 1];
  },

  'kangaroo-2-0058': () => {
    const dayCount = 16;
    const mondayCount = 3;
    const sundayCount = 2;
    const schedules = WEEKDAYS.map(firstDay =>
      listRange(0, dayCount - 1).map(offset => shiftWeekday(firstDay, offset)),
    );
    return getOnlyElement(
      schedules.filter(
        days =>
          countOccurrences(days, 'Monday') === mondayCount &&
          countOccurrences(days, 'Sunday') === sundayCount,
      ),
    ).at(-1);
  },

  'kangaroo-2-0059': ({ figure, choiceFigures }) => {
    const [chart, box] = getPanels(figure);
    const { categories, values } = requireFigure(chart, 'barChart');
    const snacks = categories.map(({ object }) => object);
    const countEaten = snack =>
      values[snacks.indexOf(snack)] -
      countOccurrences(listSceneObjects(box), snack);
    return findObjectLetter(
      choiceFigures,
      findUniqueMaximum(snacks, countEaten),
    );
  },

  'kangaroo-2-0060': ({ figure }) => {
    const niaExtraCount = 3;
    return getCommonValue(
      listPermutations(requireFigure(figure, 'barChart').values)
        .filter(
          ([fay, ian, nia]) => fay === 2 * ian && nia === ian + niaExtraCount,
        )
        .map(([, , , ned]) => ned),
    );
  },
};
