import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCompositions,
} from '../support/combinatorics';
import { listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { calculateGcd, isCloseTo } from '../support/numbers';
import { findRoot } from '../support/search';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '../support/units';
import { findUniqueMaximum } from '../support/values';
import type { Solvers } from '../support/solver';

function calculateManhattanDistance(start, end) {
  return Math.abs(end[0] - start[0]) + Math.abs(end[1] - start[1]);
}

export const solvers: Solvers = {
  'amc8-1-5-0027': () => {
    const lapCount = 20;
    return listRange(1, lapCount - 1)
      .map(lap => lapCount / calculateGcd(lap, lapCount))
      .filter(denominator => denominator < 10).length;
  },

  'amc8-1-5-0028': () => {
    const sailboatCount = 6;
    return getOnlyElement(
      listRange(sailboatCount, 100).filter(
        boatCount =>
          sailboatCount / boatCount > 1 / 4 &&
          sailboatCount / boatCount < 3 / 11,
      ),
    );
  },

  'amc8-1-5-0029': () => {
    const numerator = 5;
    const denominator = 8;
    const results = {
      'Add 1 to the top': (numerator + 1) / denominator,
      'Subtract 1 from the bottom': numerator / (denominator - 1),
      'Add 2 to both': (numerator + 2) / (denominator + 2),
      'Subtract 2 from both': (numerator - 2) / (denominator - 2),
      'Double both': (2 * numerator) / (2 * denominator),
    };
    return findUniqueMaximum(Object.keys(results), change => results[change]);
  },

  'amc8-1-5-0030': () => {
    const smallBusSeatCount = 32;
    const passengerCount = (3 / 4) * smallBusSeatCount;
    return getOnlyElement(
      listRange(0, 200).filter(emptyCount =>
        isCloseTo(passengerCount / (passengerCount + emptyCount), 2 / 5),
      ),
    );
  },

  'amc8-1-5-0031': () => {
    const litCount = 40;
    return getOnlyElement(
      listRange(0, 200).filter(unlitCount => {
        const lampCount = litCount + unlitCount;
        const sunsetCount = (3 / 7) * lampCount;
        return isCloseTo(sunsetCount + (lampCount - sunsetCount) / 2, litCount);
      }),
    );
  },

  'amc8-1-5-0032': () => {
    const lambCount = 84;
    return getOnlyElement(
      listRange(0, lambCount / 2).filter(twinBirthCount => {
        const singleBirthCount = lambCount - 2 * twinBirthCount;
        return isCloseTo(
          twinBirthCount / (twinBirthCount + singleBirthCount),
          2 / 5,
        );
      }),
    );
  },

  'amc8-1-5-0033': ({ figure }) => {
    const { days, circled } = requireFigure(figure, 'calendar');
    const sunnyCount = getOnlyElement(
      listRange(1, days).filter(count =>
        isCloseTo(circled.length / count, 2 / 3),
      ),
    );
    return days - sunnyCount;
  },

  'amc8-1-5-0034': () => {
    const nailLength = 2 + 1 / 4;
    const exposedLength = 1 / 2;
    const boardThicknesses = [3 / 4, 1 + 5 / 8];
    const headHeight = calculateSum(boardThicknesses) + exposedLength;
    return headHeight - nailLength;
  },

  'amc8-1-5-0035': ({ figure }) => {
    const jarHeight = Math.max(
      ...listShapes(figure, 'line').flatMap(({ line }) =>
        line.map(([, y]) => y),
      ),
    );
    const [left, middle, right] = listShapes(figure, 'rect').map(
      ({ rect: [, , , height] }) => height / jarHeight,
    );
    return middle - (1 - left) - (1 - right);
  },

  'amc8-1-5-0036': () => {
    const originalResult = 9 + 1 / 5 - (4 + 1 / 2);
    const swappedResult = 9 + 1 / 2 - (4 + 1 / 5);
    return Math.abs(swappedResult - originalResult);
  },

  'amc8-1-5-0037': () => {
    const lapMiles = 3 / 8;
    const relayMiles = 4 + 1 / 2;
    const lapsPerRunner = 2 / 3;
    return getOnlyElement(
      listRange(1, 100).filter(runnerCount =>
        isCloseTo(runnerCount * lapsPerRunner * lapMiles, relayMiles),
      ),
    );
  },

  'amc8-1-5-0038': () => {
    const factors = [9 / 10, 4 / 3, 5 / 4, 2 / 3, 3 / 4];
    return getOnlyElement(
      factors.filter(removed =>
        isCloseTo(
          calculateProduct(factors.filter(factor => factor !== removed)),
          1,
        ),
      ),
    );
  },

  'amc8-1-5-0039': ({ figure }) => {
    const { rows } = requireFigure(figure, 'table');
    const readRow = name =>
      rows
        .find(([skier]) => skier.text === name)
        .map(cell => Number(cell.text));
    const [, luciaTime, luciaGap] = readRow('Lucia');
    const [, , petraGap] = readRow('Petra');
    return luciaTime - luciaGap + petraGap;
  },

  'amc8-1-5-0040': () => {
    const applySteps = value => ((value * 0.25) / 0.02) * 0.4;
    return applySteps(1);
  },

  'amc8-1-5-0041': () => {
    const original = 268 / 999;
    const studentCount = 10;
    return listRange(1, studentCount).filter(
      digitCount => Number(original.toFixed(digitCount)) > original,
    ).length;
  },

  'amc8-1-5-0042': () => {
    const initialLength = 6;
    const lengthPerPage = 0.08;
    const finalLength = 1.2;
    return getOnlyElement(
      listRange(0, 1000).filter(pageCount =>
        isCloseTo(initialLength - pageCount * lengthPerPage, finalLength),
      ),
    );
  },

  'amc8-1-5-0043': () => {
    const mixtureCups = 20;
    const [redCups, whiteCups] = getOnlyElement(
      listCompositions(mixtureCups, 2).filter(([red, white]) =>
        isCloseTo(red / white, 3 / 2),
      ),
    );
    return findRoot(
      addedCups => redCups / (whiteCups + addedCups) - 2 / 3,
      0,
      100,
    );
  },

  'amc8-1-5-0044': () => {
    const ratio = [2, 7, 3];
    const extraCyclingMinutes = 18;
    return findRoot(
      totalMinutes => {
        const [swimming, cycling, running] = ratio.map(
          part => (totalMinutes * part) / calculateSum(ratio),
        );
        return cycling - swimming - running - extraCyclingMinutes;
      },
      0,
      1000,
    );
  },

  'amc8-1-5-0045': () => {
    const maxAnimalCount = 49;
    const listSplits = (total, ratio) =>
      listCompositions(total, 2).filter(([first, second]) =>
        isCloseTo(first / second, ratio),
      );
    const [catCount] = getOnlyElement(
      listRange(2, maxAnimalCount)
        .filter(animalCount => listSplits(animalCount, 3 / 1).length > 0)
        .flatMap(animalCount => listSplits(animalCount, 2 / 5)),
    );
    return catCount;
  },

  'amc8-1-5-0046': ({ figure }) => {
    const rectangles = listShapes(figure, 'rect');
    const [, , width, height] = rectangles.find(
      ({ fill }) => fill === 'white',
    ).rect;
    const innerShadedCount = rectangles.filter(
      ({ fill }) => fill === 'shade',
    ).length;
    const tileCount = (width + 2) * (height + 2);
    return getOnlyElement(
      listRange(0, tileCount - width * height).filter(borderShadedCount => {
        const shadedCount = innerShadedCount + borderShadedCount;
        return isCloseTo(shadedCount / (tileCount - shadedCount), 2 / 3);
      }),
    );
  },

  'amc8-1-5-0047': ({ figure }) => {
    const routeMeters = 2100;
    const route = getOnlyElement(listShapes(figure, 'line')).line;
    const blockCount = calculateSum(
      route
        .slice(1)
        .map((corner, index) =>
          calculateManhattanDistance(route[index], corner),
        ),
    );
    const minBlockCount = calculateManhattanDistance(route[0], route.at(-1));
    return ((blockCount - minBlockCount) * routeMeters) / blockCount;
  },

  'amc8-1-5-0048': () => {
    const initialCount = 20;
    const finalCount = 24;
    const rollGrams = 90;
    return findRoot(
      removedGrams =>
        initialCount * removedGrams -
        (finalCount - initialCount) * (rollGrams - removedGrams),
      0,
      rollGrams,
    );
  },

  'amc8-1-5-0049': () => {
    const rollFeet = 60;
    const rollPrice = 84;
    const extraFeet = 10;
    const lengths = getOnlyElement(
      listCompositions(rollFeet, 2).filter(
        ([lornaFeet, peteFeet]) => lornaFeet - peteFeet === extraFeet,
      ),
    );
    const [lornaCost, peteCost] = lengths.map(
      length => (length * rollPrice) / rollFeet,
    );
    return lornaCost - peteCost;
  },

  'amc8-1-5-0050': () => {
    const intervalSeconds = 20;
    const framesPerSecond = 24;
    const videoSeconds = 15;
    return (
      (videoSeconds * framesPerSecond * intervalSeconds) / SECONDS_PER_MINUTE
    );
  },

  'amc8-1-5-0051': ({ figure }) => {
    const treeCount = 60;
    const labeledSlices = requireFigure(figure, 'pieChart').slices.filter(
      ({ name }) => name !== 'Pear',
    );
    const pearPercent =
      100 - calculateSum(labeledSlices.map(({ text }) => parseInt(text, 10)));
    const pearCount = (treeCount * pearPercent) / 100;
    return getOnlyElement(
      listRange(0, 200).filter(addedCount =>
        isCloseTo((pearCount + addedCount) / (treeCount + addedCount), 0.5),
      ),
    );
  },

  'amc8-1-5-0052': () => {
    const rowCount = 5;
    const columnCount = 8;
    const players = listCartesianProduct([
      listRange(1, rowCount),
      listRange(1, columnCount),
    ]);
    const innerPlayers = players.filter(
      ([row, column]) =>
        row > 1 && row < rowCount && column > 1 && column < columnCount,
    );
    return (100 * innerPlayers.length) / players.length;
  },

  'amc8-1-5-0053': () => {
    const sharedCount = 24;
    return getOnlyElement(
      listRange(1, 1000).filter(songCount =>
        isCloseTo(0.6 * songCount + 0.48 * songCount - sharedCount, songCount),
      ),
    );
  },

  'amc8-1-5-0054': ({ figure }) => {
    const { categories, series } = requireFigure(figure, 'barChart');
    const [planted, sprouted] = series;
    const failureCounts = planted.values.map(
      (count, index) => count - sprouted.values[index],
    );
    const carrotIndex = categories.findIndex(({ text }) => text === 'Carrot');
    return (100 * failureCounts[carrotIndex]) / calculateSum(failureCounts);
  },

  'amc8-1-5-0055': () => {
    const change = 0.25;
    const intendedPrice = 1 - change;
    const raisedPrice = 1 + change;
    return findRoot(
      percent => raisedPrice * (1 - percent / 100) - intendedPrice,
      0,
      100,
    );
  },

  'amc8-1-5-0056': () => {
    const cubeGrams = 20;
    const lemonadeGrams = 240;
    const sugarGrams = 0.15 * lemonadeGrams;
    return getOnlyElement(
      listRange(0, 100).filter(cubeCount =>
        isCloseTo(sugarGrams / (lemonadeGrams + cubeCount * cubeGrams), 0.1),
      ),
    );
  },

  'amc8-1-5-0057': ({ figure }) => {
    const { points } = requireFigure(figure, 'lineChart');
    const [cyclingMinutes, cyclingDistance] = points[1];
    const [totalMinutes, totalDistance] = points.at(-1);
    return totalMinutes - (totalDistance * cyclingMinutes) / cyclingDistance;
  },

  'amc8-1-5-0058': () => {
    const distance = 180;
    const initialSpeed = 6;
    const earlySeconds = 15;
    const secondsUntilGreen = distance / initialSpeed + earlySeconds;
    return distance / secondsUntilGreen;
  },

  'amc8-1-5-0059': () => {
    const loopLength = 180;
    const suitcaseSpeed = 2;
    const walkingSpeed = 3;
    const meetingSeconds = findRoot(
      seconds => loopLength - walkingSpeed * seconds - suitcaseSpeed * seconds,
      0,
      1000,
    );
    return walkingSpeed * meetingSeconds;
  },

  'amc8-1-5-0060': () => {
    const joggingMinutesPerMile = 10;
    const skatingMilesPerHour = 10;
    const elapsedMinutes = 30;
    return Math.abs(
      (skatingMilesPerHour * elapsedMinutes) / MINUTES_PER_HOUR -
        elapsedMinutes / joggingMinutesPerMile,
    );
  },
};
