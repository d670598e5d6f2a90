import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { calculateGcd, isCloseTo, joinDigits } from '../support/numbers';
import { findRoot } from '../support/search';
import { parseTime } from '../support/time';
import { findUniqueMaximum } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-11-15-0014': () => {
    const target = 1 / 2;
    const fractions = listPermutations([2, 3, 5, 6]).map(digits => ({
      numerator: joinDigits(digits.slice(0, 2)),
      denominator: joinDigits(digits.slice(2)),
    }));
    return findUniqueMaximum(
      fractions,
      ({ numerator, denominator }) =>
        -Math.abs(numerator / denominator - target),
    ).denominator;
  },

  'amc8-11-15-0015': () => {
    const initialSesame = 2 / 5;
    const remainingSesame = initialSesame * (1 - 3 / 4);
    const finalSesameShare = 2 / 7;
    return findRoot(
      soldFraction => {
        const remainingOthers = (1 - initialSesame) * (1 - soldFraction);
        return (
          remainingSesame / (remainingSesame + remainingOthers) -
          finalSesameShare
        );
      },
      0,
      1,
    );
  },

  'amc8-11-15-0016': () => {
    const outboundFraction = 2 / 7;
    const returnFraction = 1 / 4;
    const addedGallons = 9;
    const calculateRefueledGallons = gallons =>
      gallons * (1 - outboundFraction) + addedGallons;
    const initialGallons = findRoot(
      gallons =>
        gallons * outboundFraction -
        calculateRefueledGallons(gallons) * returnFraction,
      0,
      1000,
    );
    return calculateRefueledGallons(initialGallons) * (1 - returnFraction);
  },

  'amc8-11-15-0017': () => {
    const lengths = [2 + 1 / 2, 3 + 8 / 15, 4 + 2 / 3, 5 + 4 / 5, 6 + 3 / 10];
    return getOnlyElement(
      listCombinations(lengths, 4)
        .map(calculateSum)
        .filter(total => isCloseTo(total, Math.round(total))),
    );
  },

  'amc8-11-15-0018': () => {
    const divisor = 1 + 1 / 2;
    const multiplier = 4 + 1 / 6;
    return findRoot(
      value => (1 / (value / divisor)) * multiplier - value,
      0.01,
      100,
    );
  },

  'amc8-11-15-0019': () => {
    const period = 3;
    const knownDigits = [
      { position: 20, digit: 4 },
      { position: 30, digit: 8 },
      { position: 40, digit: 6 },
    ];
    const repetend = joinDigits(
      getOnlyElement(
        listTuples(listRange(0, 9), period).filter(digits =>
          knownDigits.every(
            ({ position, digit }) => digits[(position - 1) % period] === digit,
          ),
        ),
      ),
    );
    return repetend / calculateGcd(repetend, 10 ** period - 1);
  },

  'amc8-11-15-0020': () => {
    const gameCount = 48;
    const ratio = [4, 5, 7];
    const [cleonTamGames] = getOnlyElement(
      listCompositions(gameCount, 3, 0).filter(
        ([cleonTam, cleonRitu, rituTam]) => {
          const playedCounts = [
            cleonTam + cleonRitu,
            cleonRitu + rituTam,
            cleonTam + rituTam,
          ];
          return playedCounts.every(
            (count, index) =>
              count * ratio[0] === playedCounts[0] * ratio[index],
          );
        },
      ),
    );
    return cleonTamGames;
  },

  'amc8-11-15-0021': () => {
    const difference = 15;
    return getOnlyElement(
      listRange(1, 500).filter(total => {
        const seventhCount = (total * 4) / (4 + 5);
        const stringCount = (total * 7) / (7 + 5);
        return (
          [seventhCount, stringCount].every(Number.isInteger) &&
          listRange(0, seventhCount).some(seventhStrings => {
            const eighthStrings = stringCount - seventhStrings;
            const seventhWinds = seventhCount - seventhStrings;
            return (
              eighthStrings <= total - seventhCount &&
              eighthStrings - seventhWinds === difference
            );
          })
        );
      }),
    );
  },

  'amc8-11-15-0022': () => {
    const blockCount = 7;
    const candles = [
      { perBlock: 60, perSet: 3 },
      { perBlock: 24, perSet: 2 },
      { perBlock: 10, perSet: 1 },
    ];
    const unitsPerBlock = calculateProduct(
      candles.map(({ perBlock }) => perBlock),
    );
    const unitsPerSet = calculateSum(
      candles.map(
        ({ perBlock, perSet }) => (unitsPerBlock / perBlock) * perSet,
      ),
    );
    return Math.floor((blockCount * unitsPerBlock) / unitsPerSet);
  },

  'amc8-11-15-0023': () => {
    const sheetSides = [20, 30];
    const kilometersPerCentimeter = 2 / 5;
    const sheetGrams = 48;
    const lakeGrams = 14;
    const mappedArea = calculateProduct(
      sheetSides.map(side => side * kilometersPerCentimeter),
    );
    return (mappedArea * lakeGrams) / sheetGrams;
  },

  'amc8-11-15-0024': () => {
    const dailyPercents = [
      { canoe: 30, kayak: 45 },
      { canoe: 20, kayak: 25 },
    ];
    const sampleCanoeCount = 60;
    const rentalCount = calculateSum(
      dailyPercents.map(({ canoe }) => (sampleCanoeCount * 100) / canoe),
    );
    const kayakCount = calculateSum(
      dailyPercents.map(
        ({ canoe, kayak }) => (sampleCanoeCount * kayak) / canoe,
      ),
    );
    return (100 * kayakCount) / rentalCount;
  },

  'amc8-11-15-0025': () => {
    const wrenAccuracy = 90;
    const finchAccuracy = 60;
    const wrenLabelPercent = 70;
    const wrenShare = findRoot(
      share =>
        share * wrenAccuracy +
        (1 - share) * (100 - finchAccuracy) -
        wrenLabelPercent,
      0,
      1,
    );
    return wrenShare * wrenAccuracy + (1 - wrenShare) * finchAccuracy;
  },

  'amc8-11-15-0026': () => {
    const changeCount = 15;
    const initialPrice = 250;
    const finalPrice = 128;
    const riseFactor = 1.25;
    const fallFactor = 0.8;
    return getOnlyElement(
      listRange(0, changeCount).filter(riseCount =>
        isCloseTo(
          initialPrice *
            riseFactor ** riseCount *
            fallFactor ** (changeCount - riseCount),
          finalPrice,
        ),
      ),
    );
  },

  'amc8-11-15-0027': () => {
    const elapsedHours = 4;
    const sugarPercents = [2, 3, 12];
    const [initialWeight, currentWeight, targetWeight] = sugarPercents.map(
      percent => 100 / percent,
    );
    const lossPerHour = (initialWeight - currentWeight) / elapsedHours;
    return (currentWeight - targetWeight) / lossPerHour;
  },

  'amc8-11-15-0028': () => {
    const assumedSpeed = 50;
    const fogHours = 1 / 2;
    const delayHours = (parseTime('4:22') - parseTime('4:10')) / 60;
    const sampleDistance = 100;
    return findRoot(
      speed => {
        const predictedHours =
          fogHours + (sampleDistance - speed * fogHours) / assumedSpeed;
        return predictedHours - sampleDistance / assumedSpeed - delayHours;
      },
      0,
      assumedSpeed,
    );
  },

  'amc8-11-15-0029': () => {
    const runnerCount = 6;
    const gap = 4;
    const joggingSpeed = 3;
    const sprintSpeed = 5;
    // Positions are ordered from the last runner, who starts at 0, to the leader.
    let positions = listRange(0, runnerCount - 1).map(index => index * gap);
    for (let sprint = 0; sprint < runnerCount; sprint += 1) {
      const [sprinter, ...joggers] = positions;
      const seconds =
        (joggers.at(-1) + gap - sprinter) / (sprintSpeed - joggingSpeed);
      positions = [
        ...joggers.map(position => position + joggingSpeed * seconds),
        sprinter + sprintSpeed * seconds,
      ];
    }
    return positions[0];
  },

  'amc8-11-15-0030': () => {
    const shortTunnel = { length: 400, hiddenSeconds: 8 };
    const longTunnel = { length: 600, hiddenSeconds: 18 };
    const gapLength = 100;
    const calculateTrainLength = (tunnel, speed) =>
      tunnel.length - speed * tunnel.hiddenSeconds;
    const trainSpeed = findRoot(
      speed =>
        calculateTrainLength(shortTunnel, speed) -
        calculateTrainLength(longTunnel, speed),
      0,
      100,
    );
    return (
      (calculateTrainLength(shortTunnel, trainSpeed) - gapLength) / trainSpeed
    );
  },

  'amc8-11-15-0031': () => {
    const printDurations = [12, 20];
    const whistleCount = 30;
    return listRange(1, 600).find(
      minutes =>
        calculateSum(
          printDurations.map(duration => Math.floor(minutes / duration)),
        ) >= whistleCount,
    );
  },

  'amc8-11-15-0032': () => {
    const offChargeRate = 1 / 60;
    const videoChargeRate = 1 / 100;
    const chargingMinutes = 80;
    const pluggedVideoMinutes = findRoot(
      minutes =>
        minutes * videoChargeRate +
        (chargingMinutes - minutes) * offChargeRate -
        1,
      0,
      chargingMinutes,
    );
    const videoDrainRate = offChargeRate - videoChargeRate;
    return pluggedVideoMinutes + 1 / videoDrainRate;
  },
};
