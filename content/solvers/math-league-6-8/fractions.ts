import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { calculateGcd, isCloseTo } from '../support/numbers';
import { findRoot } from '../support/search';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '../support/units';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'math-league-6-8-0121': () =>
    listTuples(listRange(10, 99), 2).filter(
      ([numerator, denominator]) => numerator * 49 === denominator * 21,
    ).length,

  'math-league-6-8-0122': () =>
    listRange(1, 59)
      .map(numerator => numerator / (60 - numerator))
      .filter(fraction => fraction > 1 / 3 && fraction < 2 / 3).length,

  'math-league-6-8-0123': () =>
    listTuples(listRange(1, 49), 2).filter(
      ([numerator, denominator]) =>
        calculateGcd(numerator, denominator) === 1 &&
        numerator / denominator > 6 / 7 &&
        numerator / denominator < 7 / 8,
    ).length,

  'math-league-6-8-0124': () => {
    const flossedShare = 4 / 5;
    const remainingCount = 14;
    return getOnlyElement(
      listRange(1, 500).filter(flossedCount =>
        isCloseTo(flossedCount / (flossedCount + remainingCount), flossedShare),
      ),
    );
  },

  'math-league-6-8-0125': () => {
    const previewShare = 1 / 5;
    const movieShare = (3 / 4) * (1 - previewShare);
    const differenceCups = 8;
    const totalCups = differenceCups / (movieShare - previewShare);
    return totalCups * (1 - previewShare - movieShare);
  },

  'math-league-6-8-0126': () => {
    const removedCount = 11;
    const finalShare = 3 / 7;
    return Math.max(
      ...listRange(4, 300).flatMap(stripedCount => {
        const remainingCount = 3 * stripedCount - removedCount;
        return listRange(
          Math.max(0, stripedCount - removedCount),
          stripedCount,
        ).filter(stripedLeft =>
          isCloseTo(stripedLeft / remainingCount, finalShare),
        );
      }),
    );
  },

  'math-league-6-8-0127': () => {
    const eatenShares = [1 / 4, 1 / 5, 1 / 6];
    const finalShare = 1 / 9;
    return calculateSum(
      getOnlyElement(
        listTuples(listRange(0, 13), eatenShares.length).filter(mouseCounts =>
          isCloseTo(
            calculateProduct(
              eatenShares.map(
                (share, index) => (1 - share) ** mouseCounts[index],
              ),
            ),
            finalShare,
          ),
        ),
      ),
    );
  },

  'math-league-6-8-0128': () =>
    calculateSum([1 + 1 / 7, 2 + 2 / 5, 3 + 6 / 7, 4 + 3 / 5]),

  'math-league-6-8-0129': () => {
    const chenTerms = listRange(2, 9).map(
      denominator => (denominator - 1) / denominator,
    );
    const gretaTerms = listRange(3, 10).map(
      denominator => (denominator + 1) / denominator,
    );
    return calculateSum([...chenTerms, ...gretaTerms]);
  },

  'math-league-6-8-0130': () =>
    Math.min(
      ...listPermutations(listRange(1, 6))
        .map(digits => [digits.slice(0, 3), digits.slice(3)])
        .filter(pair =>
          pair.every(([, numerator, denominator]) => numerator < denominator),
        )
        .map(pair =>
          calculateSum(
            pair.map(
              ([whole, numerator, denominator]) =>
                whole + numerator / denominator,
            ),
          ),
        )
        .filter(sum => isCloseTo(sum, Math.round(sum))),
    ),

  'math-league-6-8-0131': () => {
    const correctResult = 3 / 4 / 5;
    const actualResult = 3 / (4 / 5);
    return actualResult / correctResult;
  },

  'math-league-6-8-0132': () => {
    const left = 3 / 4;
    const right = 2 / 9;
    const top = 3 / 8;
    return findRoot(
      middle => calculateProduct([left * middle, middle * right]) - top,
      0,
      100,
    );
  },

  'math-league-6-8-0133': () => {
    const misreadCount = 12;
    const result = 1 / 8;
    const fractions = listRange(1, 49).map(
      numerator => numerator / (numerator + 1),
    );
    const invertRun = start =>
      fractions.map((fraction, index) =>
        index >= start && index < start + misreadCount
          ? 1 / fraction
          : fraction,
      );
    const startIndex = getOnlyElement(
      listRange(0, fractions.length - misreadCount).filter(start =>
        isCloseTo(calculateProduct(invertRun(start)), result),
      ),
    );
    return fractions[startIndex];
  },

  'math-league-6-8-0134': () => calculateProduct([0.25, 6.3, 40]),

  'math-league-6-8-0135': ({ figure }) => {
    const { labels, points } = requireFigure(figure, 'numberLine');
    const [first, second] = labels;
    const step =
      (Number(second.text) - Number(first.text)) / (second.at - first.at);
    return Number(first.text) + step * (getOnlyElement(points).at - first.at);
  },

  'math-league-6-8-0136': () => {
    const shortfall = 1 / 198;
    const repeatCount = 20;
    const parseRepeatingDecimal = (prefix, repetend) =>
      Number(prefix + repetend.repeat(repeatCount));
    return listTuples([...'123456789'], 2).filter(([a, b]) =>
      isCloseTo(
        parseRepeatingDecimal('0.', a + b) - parseRepeatingDecimal(`0.${a}`, b),
        shortfall,
      ),
    ).length;
  },

  'math-league-6-8-0137': () => {
    const growthFactor = 1.5;
    return listRange(0, 9).filter(tenthsDigit => {
      // The bite maps value to 10 * value - tenthsDigit, which must be growthFactor * value.
      const value = tenthsDigit / (10 - growthFactor);
      return value > 0 && value < 1 && Math.floor(10 * value) === tenthsDigit;
    }).length;
  },

  'math-league-6-8-0138': () => {
    const total = 45;
    const ratio = 7 / 2;
    return getOnlyElement(
      listCompositions(total, 2)
        .filter(([hiccups, sneezes]) => hiccups / sneezes === ratio)
        .map(([hiccups, sneezes]) => hiccups - sneezes),
    );
  },

  'math-league-6-8-0139': () => {
    const blendOunces = 76;
    const campShares = { nuts: 5 / (5 + 3), raisins: 3 / (5 + 3) };
    const wildRaisinShare = 3 / (3 + 4);
    return findRoot(
      wildOunces =>
        (blendOunces - wildOunces) * (campShares.nuts - campShares.raisins) -
        wildOunces * wildRaisinShare,
      0,
      blendOunces,
    );
  },

  'math-league-6-8-0140': () => {
    const oldRatio = [2, 3, 4];
    const newRatio = [3, 4, 6];
    const eatenCount = 10;
    const hasNewRatio = bowls =>
      sortNumbers(bowls).every((count, index) =>
        isCloseTo(
          count / calculateSum(bowls),
          newRatio[index] / calculateSum(newRatio),
        ),
      );
    const listOutcomes = bowls =>
      bowls
        .filter(count => count > eatenCount)
        .map(chosen =>
          bowls.map(count => (count === chosen ? count - eatenCount : count)),
        );
    return Math.max(
      ...listRange(1, 300)
        .map(scale => oldRatio.map(part => part * scale))
        .filter(bowls => listOutcomes(bowls).some(hasNewRatio))
        .map(calculateSum),
    );
  },

  'math-league-6-8-0141': () => {
    const modelHeight = 10;
    const modelNeck = 4;
    const realHeight = 15;
    return (modelNeck * realHeight) / modelHeight;
  },

  'math-league-6-8-0142': () => {
    const slowSpeed = 1.25;
    const fastSpeed = 1.5;
    const savedMinutes = 32;
    return findRoot(
      minutes => minutes / slowSpeed - minutes / fastSpeed - savedMinutes,
      0,
      10000,
    );
  },

  'math-league-6-8-0143': () => {
    const firstScale = 3;
    const secondScale = 5;
    const mapAreaDifference = 32;
    return findRoot(
      area =>
        area / firstScale ** 2 - area / secondScale ** 2 - mapAreaDifference,
      0,
      10000,
    );
  },

  'math-league-6-8-0144': () => {
    const slipperCount = 15;
    const bareCount = 35;
    return (100 * bareCount) / (slipperCount + bareCount);
  },

  'math-league-6-8-0145': () => {
    const labeledPercents = { owl: 35, yak: 20, newt: 15 };
    const voteMargin = 12;
    const mothPercent = 100 - calculateSum(Object.values(labeledPercents));
    return (
      (labeledPercents.yak * voteMargin) / (labeledPercents.owl - mothPercent)
    );
  },

  'math-league-6-8-0146': () =>
    calculateSum([(37 / 100) * 48, (24 / 100) * 126]),

  'math-league-6-8-0147': () => {
    const cherryShareWithoutLime = 0.7;
    const limeShareWithoutCherry = 0.4;
    const neitherAmount = 1;
    const findAmount = share =>
      findRoot(amount => amount / (amount + neitherAmount) - share, 0, 100);
    const totalAmount =
      neitherAmount +
      findAmount(cherryShareWithoutLime) +
      findAmount(limeShareWithoutCherry);
    return (100 * neitherAmount) / totalAmount;
  },

  'math-league-6-8-0148': () => {
    const length = 20;
    const increasePercent = 150;
    return length + (length * increasePercent) / 100;
  },

  'math-league-6-8-0149': () => {
    const oldJuiceShare = 0.3;
    const newJuiceShare = 0.44;
    return (
      100 *
      findRoot(
        drunkShare =>
          (1 - drunkShare) * oldJuiceShare + drunkShare - newJuiceShare,
        0,
        1,
      )
    );
  },

  'math-league-6-8-0150': () =>
    listRange(1, 99).filter(discountPercent => {
      const raisePercent = (100 * 100) / (100 - discountPercent) - 100;
      return Number.isInteger(raisePercent);
    }).length,

  'math-league-6-8-0151': () => {
    const metersPerSecond = 5 / 2;
    return metersPerSecond * SECONDS_PER_MINUTE;
  },

  'math-league-6-8-0152': () => {
    const gooseSeconds = 28;
    const leadSecondsAtThird = 4;
    const winningMeters = 6;
    const duckSeconds = findRoot(
      seconds => seconds / 3 - gooseSeconds / 3 - leadSecondsAtThird,
      gooseSeconds,
      1000,
    );
    return findRoot(
      length => length - (length / duckSeconds) * gooseSeconds - winningMeters,
      0,
      1000,
    );
  },

  'math-league-6-8-0153': () => {
    const halfDistanceMinutes = 25;
    const halfTimeMinutes = 16;
    return getOnlyElement(
      listCompositions(2 * halfDistanceMinutes, 2)
        .filter(
          ([walkMinutes, skateMinutes]) =>
            skateMinutes < walkMinutes &&
            isCloseTo(
              halfTimeMinutes / 2 / walkMinutes +
                halfTimeMinutes / 2 / skateMinutes,
              1,
            ),
        )
        .map(([walkMinutes]) => walkMinutes),
    );
  },

  'math-league-6-8-0154': () => {
    const pilingRate = 3 / 2;
    const erosionRate = 2 / 3;
    const targetGrowth = 30;
    return targetGrowth / (pilingRate - erosionRate);
  },

  'math-league-6-8-0155': () => {
    const teamHours = 4;
    const teamRate = 1 / teamHours;
    const lateHours = 1;
    const findRate = delayMinutes => {
      const hours = teamHours + delayMinutes / MINUTES_PER_HOUR;
      return findRoot(
        rate => rate * (hours - lateHours) + (teamRate - rate) * hours - 1,
        0,
        teamRate,
      );
    };
    const chipRate = findRate(15);
    const gnashRate = findRate(35);
    return 1 / (teamRate - chipRate - gnashRate);
  },
};
