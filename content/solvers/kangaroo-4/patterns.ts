import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listTuples,
} from '../support/combinatorics';
import { getGridRows, listShapes } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculateDistance, calculatePolygonArea } from '../support/geometry';
import { isCloseTo } from '../support/numbers';
import { listSceneNumbers, listSceneTokens } from '../support/scenes';
import { findRepeatingUnit, repeatToLength } from '../support/sequences';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import {
  areEqual,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-4-0048': ({ figure, choiceFigures }) => {
    const shapeCount = 22;
    const endingLength = 3;
    const listGarlandShapes = scene =>
      listSceneTokens(scene).flatMap(token => token.shape ?? []);
    const garland = repeatToLength(
      findRepeatingUnit(listGarlandShapes(figure)),
      shapeCount,
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(listGarlandShapes(choice), garland.slice(-endingLength)),
    );
  },

  'kangaroo-4-0049': ({ figure }) => {
    const walkLength = 60;
    const { line } = getOnlyElement(listShapes(figure, 'line'));
    const unitSteps = line.slice(1).flatMap((end, index) => {
      const start = line[index];
      const direction = end.map((value, axis) =>
        Math.sign(value - start[axis]),
      );
      return repeatToLength([direction], calculateDistance(start, end));
    });
    return calculateSum(
      repeatToLength(findRepeatingUnit(unitSteps), walkLength).map(([x]) => x),
    );
  },

  'kangaroo-4-0050': () => {
    const groupSize = 7;
    const observations = [
      { length: 30, blackCount: 14 },
      { length: 40, blackCount: 17 },
    ];
    const targetLength = 60;
    const countBlackBeads = (group, length) =>
      countOccurrences(repeatToLength(group, length), 'black');
    return getCommonValue(
      listTuples(['black', 'white'], groupSize)
        .filter(group =>
          observations.every(
            ({ length, blackCount }) =>
              countBlackBeads(group, length) === blackCount,
          ),
        )
        .map(group => countBlackBeads(group, targetLength)),
    );
  },

  'kangaroo-4-0051': ({ figure }) => {
    const trials = listColumns(
      requireFigure(figure, 'table').rows.map(row =>
        row.slice(1).map(cell => Number(cell.text)),
      ),
    );
    const areCollinear = points =>
      listCombinations(points, 3).every(
        triangle => calculatePolygonArea(triangle) === 0,
      );
    const [, incorrectResult] = getOnlyElement(
      trials.filter(trial =>
        areCollinear(trials.filter(other => other !== trial)),
      ),
    );
    return incorrectResult;
  },

  'kangaroo-4-0052': ({ figure }) => {
    const tensDigits = listSceneNumbers(figure).filter(Number.isInteger);
    return getCommonValue(
      listCartesianProduct([listRange(10, 99), listRange(1, 20)])
        .filter(([first, step]) =>
          tensDigits.every(
            (digit, index) => Math.floor((first + index * step) / 10) === digit,
          ),
        )
        .map(([first, step]) => first + tensDigits.length * step),
    );
  },

  'kangaroo-4-0053': () => {
    const stickCount = 12;
    const sticks = repeatToLength(['horizontal', 'vertical'], stickCount);
    return listCombinations(sticks, 2).filter(
      ([first, second]) => first !== second,
    ).length;
  },

  'kangaroo-4-0054': () => {
    const minStepCount = 2;
    const extraTileCount = 35;
    const countTiles = stepCount => calculateSum(listRange(1, stepCount));
    return getCommonValue(
      listTuples(listRange(minStepCount, extraTileCount), 2)
        .filter(
          ([elsa, yann]) =>
            countTiles(elsa + yann) ===
            countTiles(elsa) + countTiles(yann) + extraTileCount,
        )
        .map(([elsa, yann]) => countTiles(elsa + yann)),
    );
  },

  'kangaroo-4-0055': ({ figure }) => {
    const dateRatio = 3;
    const days = getGridRows(figure).join('');
    const birthdayIndex = days.indexOf('c');
    const daysUntilGame = days.indexOf('s') - birthdayIndex;
    const birthdayDate = getOnlyElement(
      listRange(1, 31).filter(
        date => date + daysUntilGame === dateRatio * date,
      ),
    );
    return shiftWeekday(
      WEEKDAYS[birthdayIndex % WEEKDAYS.length],
      1 - birthdayDate,
    );
  },

  'kangaroo-4-0056': ({ figure }) => {
    const { values } = requireFigure(figure, 'barChart');
    const boardingCounts = values.slice(1).map((riderCount, index) =>
      getOnlyElement(
        listRange(0, riderCount).filter(onCount => {
          const offCount = values[index] + onCount - riderCount;
          return onCount === 2 * offCount || offCount === 2 * onCount;
        }),
      ),
    );
    return calculateSum(boardingCounts);
  },

  'kangaroo-4-0057': () => {
    const potHeight = 14;
    const stackHeights = [32, 41];
    const combinedHeight = 62;
    return getOnlyElement(
      listRange(2, 100).filter(potCount => {
        const rimHeight = (combinedHeight - potHeight) / (potCount - 1);
        const stackCounts = stackHeights.map(
          height => 1 + (height - potHeight) / rimHeight,
        );
        return (
          stackCounts.every(count => isCloseTo(count, Math.round(count))) &&
          isCloseTo(calculateSum(stackCounts), potCount)
        );
      }),
    );
  },

  'kangaroo-4-0058': () => {
    const barCount = 10;
    const longBar = { position: 3, length: 20 };
    const shortBar = { position: 8, length: 10 };
    const step =
      (shortBar.length - longBar.length) /
      (shortBar.position - longBar.position);
    return calculateSum(
      listRange(1, barCount).map(
        position => longBar.length + (position - longBar.position) * step,
      ),
    );
  },

  'kangaroo-4-0059': () => {
    const stoneCount = 70;
    const targetNumber = 46;
    const rowLengths = [4, 3];
    const stones = [];
    for (let row = 0; stones.length < stoneCount; row += 1) {
      const rowLength = rowLengths[row % rowLengths.length];
      for (const column of listRange(1, rowLength)) {
        stones.push({
          value: stones.length + 1,
          row,
          x: column - rowLength / 2,
        });
      }
    }
    const target = stones[targetNumber - 1];
    return calculateSum(
      stones
        .filter(
          stone =>
            stone !== target &&
            Math.abs(stone.row - target.row) <= 1 &&
            Math.abs(stone.x - target.x) <= 1,
        )
        .map(stone => stone.value),
    );
  },

  'kangaroo-4-0060': () => {
    const carCount = 6;
    const fourthCarLoad = 14;
    return getCommonValue(
      listTuples(listRange(0, fourthCarLoad), 2)
        .map(firstLoads =>
          listRange(3, carCount).reduce(
            loads => [...loads, calculateSum(loads)],
            firstLoads,
          ),
        )
        .filter(loads => loads[3] === fourthCarLoad)
        .map(calculateSum),
    );
  },
};
