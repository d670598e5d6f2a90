import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { calculateGcd, isCloseTo } from '../support/numbers';
import { listSceneGroups } from '../support/scenes';
import { findRoot } from '../support/search';
import { listConsecutivePairs } from '../support/sequences';
import { getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'moems-e-0095': () => {
    const difference = 12;
    return listRange(1, 1000).filter(numerator => {
      const denominator = numerator + difference;
      const value = numerator / denominator;
      return (
        calculateGcd(numerator, denominator) === 1 &&
        value > 3 / 5 &&
        value < 7 / 9
      );
    }).length;
  },

  'moems-e-0096': ({ figure }) => {
    const [beaCount, halCount] = listSceneGroups(figure).map(box => box.length);
    const giftToHal = (beaCount * 2) / 5;
    const giftToBea = ((halCount + giftToHal) * 2) / 7;
    return beaCount - giftToHal + giftToBea;
  },

  'moems-e-0097': () => {
    const shares = { Bao: 1 / 3, Hana: 1 / 4, Theo: 1 / 5, Bianca: 1 / 6 };
    const finalCount = 60;
    const theoCount = 27;
    const outcomes = listPermutations(Object.keys(shares)).map(reverseOrder => {
      const takenCounts = {};
      let basketCount = finalCount;
      for (const child of reverseOrder) {
        basketCount /= 1 - shares[child];
        takenCounts[child] = basketCount * shares[child];
      }
      return takenCounts;
    });
    return getOnlyElement(
      listRange(0, 200).filter(hanaCount =>
        outcomes.some(
          outcome =>
            isCloseTo(outcome.Theo, theoCount) &&
            isCloseTo(outcome.Hana, hanaCount),
        ),
      ),
    );
  },

  'moems-e-0098': () => {
    const closetWidth = 5;
    const leftDoorWidth = 2 + 1 / 2;
    const rightDoorWidth = 3 + 1 / 4;
    const rightDoorStart = closetWidth - rightDoorWidth;
    return leftDoorWidth - rightDoorStart;
  },

  'moems-e-0099': () => {
    const cards = listRange(1, 14).map(
      numerator => numerator / (numerator + 1),
    );
    return getCommonValue(
      listCombinations(cards, 5)
        .filter(selection => {
          const sum = calculateSum(selection);
          return isCloseTo(sum, Math.round(sum));
        })
        .map(([, , middle]) => middle),
    );
  },

  'moems-e-0100': () => {
    const [first, last] = [4, 6];
    const expectedProduct = 54;
    const innerNumbers = listRange(1, 9).filter(
      number => number !== first && number !== last,
    );
    return listPermutations(innerNumbers).filter(order => {
      const fractions = listConsecutivePairs([first, ...order, last]).map(
        pair => Math.max(...pair) / Math.min(...pair),
      );
      return isCloseTo(calculateProduct(fractions), expectedProduct);
    }).length;
  },

  'moems-e-0101': () => {
    const stepHundredths = 35;
    const lastHundredths = 4200;
    return listRange(stepHundredths, lastHundredths, stepHundredths)
      .map(hundredths => String(hundredths / 100).split('.')[1] ?? '')
      .join('').length;
  },

  'moems-e-0102': () => {
    const extraDrumsticks = 12;
    return calculateSum(
      getOnlyElement(
        listTuples(listRange(1, 100), 2).filter(
          ([drummers, trumpeters]) =>
            4 * drummers === 3 * trumpeters &&
            2 * drummers - trumpeters === extraDrumsticks,
        ),
      ),
    );
  },

  'moems-e-0103': () => {
    const betweenCount = 20;
    const countPeopleAhead = (lineLength, [ahead, behind]) =>
      ((lineLength - 1) * ahead) / (ahead + behind);
    return getOnlyElement(
      listRange(2, 1000).filter(lineLength => {
        const taraIndex = countPeopleAhead(lineLength, [2, 3]);
        const hugoIndex = countPeopleAhead(lineLength, [3, 1]);
        return (
          Number.isInteger(taraIndex) &&
          Math.abs(hugoIndex - taraIndex) - 1 === betweenCount
        );
      }),
    );
  },

  'moems-e-0104': () => {
    const recipeCups = [6, 3, 2];
    const tubCups = [14, 9, 7];
    const batchCount = Math.max(
      ...tubCups.map((cups, index) => cups / recipeCups[index]),
    );
    return batchCount * calculateSum(recipeCups) - calculateSum(tubCups);
  },

  'moems-e-0105': () => {
    const [topLeftPercent, topRightPercent] = [15, 10];
    // The garden is scaled to 10 by 10, so that an area equals its percentage.
    const side = 10;
    const topHeight = (topLeftPercent + topRightPercent) / side;
    const leftWidth = topLeftPercent / topHeight;
    return leftWidth * (side - topHeight);
  },

  'moems-e-0106': () => {
    const walkingSpeed = 3;
    const bikingSpeed = 12;
    const leadHours = 14 / 60;
    return findRoot(
      distance => {
        const bikedDistance = distance / 2 + distance / 2 + distance;
        return (
          distance / walkingSpeed - bikedDistance / bikingSpeed - leadHours
        );
      },
      0,
      100,
    );
  },

  'moems-e-0107': () => {
    const jobMinutes = 26;
    const soloMinutes = 8;
    return findRoot(
      totalMinutes => {
        const bilalMinutes = totalMinutes - soloMinutes;
        return totalMinutes + bilalMinutes - jobMinutes;
      },
      soloMinutes,
      jobMinutes,
    );
  },
};
