import { listAdjacentCells } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listTuples } from '../support/combinatorics';
import {
  getGridRows,
  listGridCells,
  readGridNumbers,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { isCloseTo } from '../support/numbers';
import { listSceneFills, listSceneObjects } from '../support/scenes';
import { findRoot, listReachableStates } from '../support/search';
import { countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-5-0019': ({ choiceFigures }) => {
    const blackFraction = 3 / 8;
    const sampleJarSizes = [8, 80, 800];
    return findChoiceLetter(choiceFigures, choice => {
      const fills = listSceneFills(choice);
      return sampleJarSizes.every(jarSize => {
        const blackCount =
          jarSize * blackFraction + countOccurrences(fills, 'black');
        return blackCount > (jarSize + fills.length) * blackFraction;
      });
    });
  },

  'kangaroo-5-0020': ({ figure }) => {
    const antCount = 72;
    const { edges } = requireFigure(figure, 'graph');
    const countExits = node => edges.filter(edge => edge.from === node).length;
    const countArrivals = node => {
      if (node === 'start') {
        return antCount;
      }
      return calculateSum(
        edges
          .filter(edge => edge.to === node)
          .map(edge => countArrivals(edge.from) / countExits(edge.from)),
      );
    };
    return countArrivals('cookie');
  },

  'kangaroo-5-0021': () => {
    const lilyCount = 15;
    const otherCounts = getOnlyElement(
      listTuples(listRange(1, 80), 2).filter(([roseCount, tulipCount]) => {
        const total = roseCount + tulipCount + lilyCount;
        const soldRoses = (2 / 3) * roseCount;
        const soldTulips = (3 / 5) * tulipCount;
        return (
          isCloseTo(soldRoses, total / 4) &&
          isCloseTo(soldTulips, (total - soldRoses) / 3)
        );
      }),
    );
    return calculateSum(otherCounts) + lilyCount;
  },

  'kangaroo-5-0022': () => {
    const plankLength = 1;
    const alignedMarks = [
      { upper: 3 / 4, lower: 1 / 6 },
      { upper: 4 / 6, lower: 1 / 3 },
    ];
    const lastPlankStart = calculateSum(
      alignedMarks.map(({ upper, lower }) => upper - lower),
    );
    return lastPlankStart + plankLength;
  },

  'kangaroo-5-0023': () => {
    const initialHeight = 1;
    const washedHeight = (5 / 6) * initialHeight;
    const driedHeight = (3 / 10) * washedHeight;
    return initialHeight / driedHeight;
  },

  'kangaroo-5-0024': ({ figure }) => {
    const values = readGridNumbers(figure);
    const startCell = [0, 2];
    const getValue = ([row, column]) => values[row]?.[column] ?? -Infinity;
    const reachableCells = listReachableStates(startCell, cell =>
      listAdjacentCells(cell).filter(
        neighbor => getValue(neighbor) > getValue(cell),
      ),
    ).map(({ state }) => state);
    return getValue(
      getOnlyElement(
        reachableCells.filter(([row]) => row === values.length - 1),
      ),
    );
  },

  'kangaroo-5-0025': ({ figure }) => {
    const objects = listSceneObjects(figure);
    const eggCount = countOccurrences(objects, 'egg');
    const chickCount = countOccurrences(objects, 'baby-chick');
    return getOnlyElement(
      listRange(0, eggCount).filter(
        hatchedCount =>
          2 * (chickCount + hatchedCount) === 3 * (eggCount - hatchedCount),
      ),
    );
  },

  'kangaroo-5-0026': () => {
    const stickerDifference = 10;
    const catCounts = listTuples(listRange(1, 80), 2).filter(
      ([joyCats, musaCats]) => {
        const joyDogs = (joyCats / 2) * 3;
        const musaDogs = musaCats / 4;
        return (
          joyDogs === musaCats &&
          joyCats + joyDogs === musaCats + musaDogs + stickerDifference
        );
      },
    );
    return calculateSum(getOnlyElement(catCounts));
  },

  'kangaroo-5-0027': () => {
    const pairCount = 3;
    const vikExtraLosses = 6;
    const gamesPerPair = getOnlyElement(
      listRange(1, 100).filter(gameCount => {
        const gamesPerPlayer = 2 * gameCount;
        const janaWins = (gamesPerPlayer * 3) / (3 + 1);
        const miloWins = gamesPerPlayer / (1 + 2);
        const vikWins = pairCount * gameCount - janaWins - miloWins;
        return (
          [janaWins, miloWins].every(Number.isInteger) &&
          gamesPerPlayer - vikWins === vikWins + vikExtraLosses
        );
      }),
    );
    return pairCount * gamesPerPair;
  },

  'kangaroo-5-0028': () => {
    const dogHeight = 60;
    const firstPhoto = { dog: 4, snowman: 10 };
    const secondPhoto = { snowman: 3, tree: 8 };
    const snowmanHeight = (dogHeight / firstPhoto.dog) * firstPhoto.snowman;
    return (snowmanHeight / secondPhoto.snowman) * secondPhoto.tree;
  },

  'kangaroo-5-0029': () => {
    // Water levels are measured from the base of the short post.
    const shortLength = 1;
    const firstLevel = shortLength / 6;
    const secondLevel = shortLength / 2;
    const calculateLongBase = length => firstLevel - length / 3;
    const longLength = findRoot(
      length => calculateLongBase(length) + length / 2 - secondLevel,
      shortLength,
      100,
    );
    return (shortLength - calculateLongBase(longLength)) / longLength;
  },

  'kangaroo-5-0030': ({ figure }) => {
    const shadedArea =
      listGridCells(figure).length + listGridCells(figure, 'abcd').length / 2;
    return (100 * shadedArea) / getGridRows(figure).join('').length;
  },

  'kangaroo-5-0031': () => {
    const walkingMinutes = 24;
    const speedRatio = 3;
    return getOnlyElement(
      listRange(0, walkingMinutes).filter(
        delay => speedRatio * (walkingMinutes - delay) === walkingMinutes,
      ),
    );
  },

  'kangaroo-5-0032': () => {
    const mondayOffset = 180;
    const sampleRoadLength = 10000;
    const sampleCyclingSpeeds = [150, 180, 300];
    const distances = sampleCyclingSpeeds.map(mattSpeed => {
      const findMeetingPoint = (speed, jamilaDelay, mattDelay) =>
        findRoot(
          position =>
            jamilaDelay +
            position / speed -
            (mattDelay + (sampleRoadLength - position) / mattSpeed),
          0,
          sampleRoadLength,
        );
      const jamilaSpeed = findRoot(
        speed =>
          findMeetingPoint(speed, 0, 0) -
          findMeetingPoint(speed, 4, 0) -
          mondayOffset,
        1,
        mattSpeed,
      );
      return Math.abs(
        findMeetingPoint(jamilaSpeed, 1, 7) -
          findMeetingPoint(jamilaSpeed, 4, 0),
      );
    });
    return getCommonValue(
      distances.map(distance => Number(distance.toFixed(6))),
    );
  },

  'kangaroo-5-0033': () => {
    const foldingMinutes = 2;
    const paintingMinutes = 3;
    const boatCount = 10;
    return listRange(1, boatCount).reduce(
      (finishTime, boatNumber) =>
        Math.max(finishTime, boatNumber * foldingMinutes) + paintingMinutes,
      0,
    );
  },
};
