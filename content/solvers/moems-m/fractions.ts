import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listCombinations } from '../support/combinatorics';
import { calculateGcd, isCloseTo, listDigits } from '../support/numbers';
import { findRoot } from '../support/search';
import type { Solvers } from '../support/solver';
import { countOccurrences, getCommonValue } from '../support/values';

export const solvers: Solvers = {
  'moems-m-0093': () => {
    const pressCount = 8;
    return listRange(1, 5000).filter(initialDenominator => {
      let numerator = 1;
      let denominator = initialDenominator;
      for (let press = 0; press < pressCount; press += 1) {
        const divisor = calculateGcd(numerator + 1, denominator + 1);
        numerator = (numerator + 1) / divisor;
        denominator = (denominator + 1) / divisor;
      }
      return numerator === 1 && denominator === 2;
    }).length;
  },

  'moems-m-0094': () => {
    const usedFraction = 2 / 5;
    const weightRatio = 2 / 3;
    const jarWeight = 140;
    return findRoot(
      honey =>
        (jarWeight + honey * (1 - usedFraction)) / (jarWeight + honey) -
        weightRatio,
      0,
      10_000,
    );
  },

  'moems-m-0095': () => {
    const gardenCount = 20;
    const gallonDifference = 700;
    const gardenNumber = 15;
    const shares = [];
    for (let index = 0; index < gardenCount; index += 1) {
      shares.push(((1 - calculateSum(shares)) * 2) / (21 - index));
    }
    const shareDifference =
      calculateSum(shares.slice(0, 10)) - calculateSum(shares.slice(-10));
    return (shares[gardenNumber - 1] * gallonDifference) / shareDifference;
  },

  'moems-m-0096': () => {
    const addends = [17 + 5 / 6, 24 + 1 / 4, 31 + 8 / 9, 43 + 1 / 3];
    return calculateSum(addends) - calculateSum(addends.map(Math.round));
  },

  'moems-m-0097': () => {
    const fractionSum = 16;
    const knownFraction = 3 / 7;
    const [, choirSize] = getOnlyElement(
      listCombinations(listRange(1, 120), 2).filter(
        ([leftHandedCount, memberCount]) => {
          const leftHandedReport = (leftHandedCount - 1) / (memberCount - 1);
          const rightHandedReport = leftHandedCount / (memberCount - 1);
          const sum =
            leftHandedCount * leftHandedReport +
            (memberCount - leftHandedCount) * rightHandedReport;
          return (
            isCloseTo(sum, fractionSum) &&
            [leftHandedReport, rightHandedReport].some(report =>
              isCloseTo(report, knownFraction),
            )
          );
        },
      ),
    );
    return choirSize;
  },

  'moems-m-0098': () => {
    const topArea = 2;
    const cornerArea = 3;
    const rightArea = 4 + 1 / 2;
    const topHeight = 1 + 1 / 4;
    const leftWidth = topArea / topHeight;
    const bottomHeight = cornerArea / leftWidth;
    return rightArea / bottomHeight;
  },

  'moems-m-0099': () => {
    const productRatio = 385;
    return getOnlyElement(
      listRange(1, 60).filter(termCount => {
        const terms = listRange(0, termCount - 1).map(index => ({
          whole: 2 + index,
          denominator: 5 + index,
        }));
        const correctProduct = calculateProduct(
          terms.map(({ whole, denominator }) => whole + 1 / denominator),
        );
        const swappedProduct = calculateProduct(
          terms.map(({ whole, denominator }) => denominator + 1 / whole),
        );
        return isCloseTo(swappedProduct / correctProduct, productRatio);
      }),
    );
  },

  'moems-m-0100': () => calculateSum([0.7 / 0.07, 0.08 / 0.8, 0.009 / 0.9]),

  'moems-m-0101': () => {
    const periods = ['1', '01', '001', '0001', '00001', '000001'];
    const digitCount = 60;
    const precision = 2 * digitCount;
    const scaledSum = periods.reduce(
      (sum, period) => sum + BigInt(period.padEnd(precision, period)),
      0n,
    );
    return countOccurrences(listDigits(scaledSum).slice(0, digitCount), 2);
  },

  'moems-m-0102': () => {
    const hoursPerDay = 24;
    const ratio = 9 / 7;
    return findRoot(
      daylight => daylight - ratio * (hoursPerDay - daylight),
      0,
      hoursPerDay,
    );
  },

  'moems-m-0103': () => {
    const whiteWidth = 3;
    const fullRatio = 8 / 5;
    const trimmedRatio = 4 / 3;
    return getOnlyElement(
      listRange(2, 200).flatMap(grayCount => {
        const totalWhiteWidth = (grayCount - 1) * whiteWidth;
        const grayWidth = (fullRatio * totalWhiteWidth) / grayCount;
        return isCloseTo(
          ((grayCount - 2) * grayWidth) / totalWhiteWidth,
          trimmedRatio,
        )
          ? [grayWidth]
          : [];
      }),
    );
  },

  'moems-m-0104': () => {
    const fatherHeight = 180;
    const earlyDifference = 30;
    const lateDifference = 50;
    const shadowGrowth = 70;
    const calculateShadow = (height, difference) =>
      (height * difference) / (fatherHeight - height);
    return findRoot(
      height =>
        calculateShadow(height, lateDifference) -
        calculateShadow(height, earlyDifference) -
        shadowGrowth,
      0,
      fatherHeight - 1,
    );
  },

  'moems-m-0105': () => {
    const beansPercent = 38;
    const labeledAngles = [90, 36];
    return (
      100 -
      beansPercent -
      calculateSum(labeledAngles.map(angle => (100 * angle) / 360))
    );
  },

  'moems-m-0106': () => {
    const initialHeight = 100;
    const dailyGrowth = initialHeight * 0.2;
    const elapsedDays = ['Monday', 'Tuesday', 'Wednesday'];
    const thursdayHeight = initialHeight + elapsedDays.length * dailyGrowth;
    return (100 * dailyGrowth) / thursdayHeight;
  },

  'moems-m-0107': () => {
    const meetingMinutes = 21;
    const junoTripMinutes = meetingMinutes + 14;
    // The buoy is 1 unit from the dock.
    const calculateMeetingPosition = tripMinutes =>
      1 - Math.abs(1 - (2 * meetingMinutes) / tripMinutes);
    return findRoot(
      tripMinutes =>
        calculateMeetingPosition(tripMinutes) -
        calculateMeetingPosition(junoTripMinutes),
      2 * meetingMinutes,
      1000,
    );
  },

  'moems-m-0108': () => {
    const pointCount = 18;
    const esmeLapSeconds = 56;
    return getCommonValue(
      listCombinations(listRange(1, 40), 2)
        .filter(([jamalSpeed, esmeSpeed]) => jamalSpeed > esmeSpeed / 2)
        .filter(([jamalSpeed, esmeSpeed]) => {
          // The unit of time is the interval between meetings.
          const trackLength = jamalSpeed + esmeSpeed;
          const meetingPoints = listRange(1, trackLength).map(
            time => (time * esmeSpeed) % trackLength,
          );
          return new Set(meetingPoints).size === pointCount;
        })
        .map(
          ([jamalSpeed, esmeSpeed]) =>
            (esmeLapSeconds * esmeSpeed) / jamalSpeed,
        ),
    );
  },

  'moems-m-0109': () => {
    const dumplingCount = 60;
    const totalSeconds = 12 * 60;
    const eunjiSeconds = 30;
    return findRoot(
      seconds =>
        totalSeconds / eunjiSeconds + totalSeconds / seconds - dumplingCount,
      1,
      totalSeconds,
    );
  },

  'moems-m-0110': () => {
    const tankHeight = 80;
    const hoseRate = tankHeight / 30;
    const oneHoseMinutes = 54;
    const twoHoseMinutes = 18;
    const calculateLeakRate = (holeHeight, inflowRate, fillMinutes) =>
      inflowRate -
      (tankHeight - holeHeight) / (fillMinutes - holeHeight / inflowRate);
    return findRoot(
      height =>
        calculateLeakRate(height, hoseRate, oneHoseMinutes) -
        calculateLeakRate(height, 2 * hoseRate, twoHoseMinutes),
      0,
      tankHeight,
    );
  },
};
