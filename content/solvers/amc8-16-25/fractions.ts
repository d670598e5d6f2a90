import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { interpolatePoint } from '../support/geometry';
import { calculateGcd, isCloseTo } from '../support/numbers';
import { findRoot } from '../support/search';
import { listConsecutivePairs } from '../support/sequences';
import { formatTime, parseTime } from '../support/time';
import { getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

function calculateSlope([startX, startY], [endX, endY]) {
  return (endY - startY) / (endX - startX);
}

export const solvers: Solvers = {
  'amc8-16-25-0222': () => {
    const denominator = 1260;
    const numerators = listRange(1, denominator - 1).map(
      value => value / calculateGcd(value, denominator),
    );
    return numerators.filter(
      (numerator, index) => numerator === numerators[index + 1],
    ).length;
  },

  'amc8-16-25-0223': () => {
    const coinShare = 1 / 3;
    const moneyShare = 3 / 5;
    const nickelCents = 5;
    const quarterCents = 25;
    const fractions = listTuples(listRange(1, 20), 3)
      .filter(
        ([nickels, quarters, spent]) =>
          spent <= quarters &&
          isCloseTo(spent / (nickels + quarters), coinShare) &&
          isCloseTo(
            (spent * quarterCents) /
              (nickels * nickelCents + quarters * quarterCents),
            moneyShare,
          ),
      )
      .map(([, quarters, spent]) => spent / quarters);
    return getCommonValue(fractions);
  },

  'amc8-16-25-0224': () => {
    const product = 180;
    const wholeParts = listRange(1, product);
    return getOnlyElement(
      wholeParts.flatMap(first =>
        wholeParts
          .filter(second =>
            isCloseTo((first + 2 / 3) * (second + 3 / 4), product),
          )
          .map(second => first + second),
      ),
    );
  },

  'amc8-16-25-0225': () => {
    const hundredths = 21 * 100;
    return listRange(1, hundredths).filter(
      divisor =>
        hundredths % divisor === 0 && (hundredths / divisor) % 10 !== 0,
    ).length;
  },

  'amc8-16-25-0226': () => {
    const personCount = 87;
    const [adultCount] = getOnlyElement(
      listCompositions(personCount, 2).filter(([adults, children]) => {
        const adultsBehindChild = (adults * 2) / (3 + 2);
        const childrenBehindAdult = (children * 3) / (3 + 4);
        // A ring has as many runs of adults as runs of children.
        return (
          Number.isInteger(adultsBehindChild) &&
          adultsBehindChild === childrenBehindAdult
        );
      }),
    );
    return adultCount;
  },

  'amc8-16-25-0227': () => {
    const first = { bao: 60, nia: 150 };
    const second = { bao: 80, nia: 140 };
    const maxSum = 2000;
    const maxChildCount = 12;
    const thirdShares = [];
    // The unit of time makes each initial age equal to that child's first share.
    for (const childCount of listRange(2, maxChildCount)) {
      for (const sum of listRange(first.bao + first.nia, maxSum)) {
        const calculateShare = (age, elapsed) =>
          (sum * (age + elapsed)) / (sum + childCount * elapsed);
        const interval =
          (sum * (second.bao - first.bao)) / (sum - childCount * second.bao);
        if (
          interval > 0 &&
          isCloseTo(calculateShare(first.nia, interval), second.nia)
        ) {
          thirdShares.push(calculateShare(first.bao, 2 * interval));
        }
      }
    }
    return getCommonValue(thirdShares);
  },

  'amc8-16-25-0228': () => {
    const ratios = [
      [1, 1],
      [2, 3],
      [1, 3],
    ];
    const searchLimit = 200;
    const studentCounts = listRange(1, searchLimit).flatMap(groupSize => {
      const sharedCounts = ratios.map(
        ([shared, exclusive]) => (groupSize * shared) / (shared + exclusive),
      );
      const twoGroupCount = calculateSum(sharedCounts) / 2;
      const overlaps = sharedCounts.map(count => twoGroupCount - count);
      const isFeasible = overlaps.every(
        count => Number.isInteger(count) && count >= 0,
      );
      return isFeasible ? [ratios.length * groupSize - twoGroupCount] : [];
    });
    return Math.min(...studentCounts);
  },

  'amc8-16-25-0229': () => {
    const medium = { extraFeet: 2, fewerTurns: 40 };
    const large = { extraFeet: 3, fewerTurns: 30 };
    const calculatePierLength = (circumference, { extraFeet, fewerTurns }) =>
      fewerTurns / (1 / circumference - 1 / (circumference + extraFeet));
    const smallCircumference = findRoot(
      circumference =>
        calculatePierLength(circumference, medium) -
        calculatePierLength(circumference + medium.extraFeet, large),
      0.01,
      1000,
    );
    return calculatePierLength(smallCircumference, medium);
  },

  'amc8-16-25-0230': () => {
    const growths = { music: 15, photos: 27, games: 48 };
    const videoAngle = calculateSum(Object.values(growths));
    const scale = 360 / (360 - videoAngle);
    const gamesAngle = findRoot(
      angle => angle * scale - angle - growths.games,
      0,
      360,
    );
    return (100 * gamesAngle) / 360;
  },

  'amc8-16-25-0231': () => {
    const coupons = [
      price => price * 0.8,
      price => price * 0.75,
      price => price - 15,
    ];
    const worstToBestRatio = 1.1;
    const orders = listPermutations(coupons);
    return findRoot(
      originalPrice => {
        const costs = orders.map(order =>
          order.reduce(
            (price, applyCoupon) => applyCoupon(price),
            originalPrice,
          ),
        );
        return Math.max(...costs) - worstToBestRatio * Math.min(...costs);
      },
      0,
      10000,
    );
  },

  'amc8-16-25-0232': () => {
    const onlineFactor = 1.5;
    const secondYearTotal = 1.1;
    const calculateTotal = (printFactor, yearCount) => {
      // This share keeps the total at 1 after the first year.
      const onlineShare = (1 - printFactor) / (onlineFactor - printFactor);
      return (
        onlineShare * onlineFactor ** yearCount +
        (1 - onlineShare) * printFactor ** yearCount
      );
    };
    const printFactor = findRoot(
      factor => calculateTotal(factor, 2) - secondYearTotal,
      0,
      1,
    );
    return 100 * (calculateTotal(printFactor, 3) - 1);
  },

  'amc8-16-25-0233': () => {
    const [initialPercent, firstPercent, secondPercent] = [10, 22, 30];
    const targetPercent = 55;
    const calculatePercent = (volume, bottleCount) => {
      const blendPercent =
        firstPercent * (volume + 1) - initialPercent * volume;
      return (
        (initialPercent * volume + blendPercent * bottleCount) /
        (volume + bottleCount)
      );
    };
    const bowlVolume = findRoot(
      volume => calculatePercent(volume, 2) - secondPercent,
      0,
      1000,
    );
    return getOnlyElement(
      listRange(1, 100).filter(count =>
        isCloseTo(calculatePercent(bowlVolume, count), targetPercent),
      ),
    );
  },

  'amc8-16-25-0234': ({ figure }) => {
    const { points } = requireFigure(figure, 'lineChart');
    const [zuriEntryTime, initialGap] = points[1];
    const graphSamples = listConsecutivePairs(points).flatMap(segment =>
      listRange(0, 1, 0.1).map(fraction =>
        interpolatePoint(...segment, fraction),
      ),
    );
    const speeds = listRange(0.25, 3, 0.25);
    const lengths = listRange(5, 250, 5);
    const matchesGraph = ([pace, walkwaySpeed, length]) => {
      const rideDuration = length / (pace + walkwaySpeed);
      const benEntryTime = zuriEntryTime + initialGap / pace;
      const calculatePosition = timeSinceEntry =>
        pace * timeSinceEntry +
        walkwaySpeed * Math.min(Math.max(timeSinceEntry, 0), rideDuration);
      return graphSamples.every(([time, gap]) =>
        isCloseTo(
          calculatePosition(time - zuriEntryTime) -
            calculatePosition(time - benEntryTime),
          gap,
        ),
      );
    };
    const [, , walkwayLength] = getOnlyElement(
      listCartesianProduct([speeds, speeds, lengths]).filter(matchesGraph),
    );
    return walkwayLength;
  },

  'amc8-16-25-0235': () => {
    const lengthBP = 10;
    const lengthCQ = 50;
    const lengthAR = 15;
    const searchLimit = 250;
    const noaDistances = [];
    for (const width of listRange(lengthCQ, searchLimit)) {
      for (const height of listRange(lengthAR, searchLimit)) {
        const perimeter = 2 * (width + height);
        const bilalDistance = width + lengthBP;
        const meetsAtQ =
          (2 * bilalDistance) % perimeter === width + height + lengthCQ;
        const meetsAtR =
          (3 * bilalDistance) % perimeter === perimeter - lengthAR;
        if (meetsAtQ && meetsAtR) {
          noaDistances.push(perimeter - bilalDistance);
        }
      }
    }
    return getOnlyElement(noaDistances);
  },

  'amc8-16-25-0236': () => {
    const arrivals = ['9:48', '10:36', '11:24', '12:00', '12:32'].map(
      parseTime,
    );
    const maxTripMinutes = 400;
    const returnTimes = [];
    for (const interval of listRange(1, maxTripMinutes / arrivals.length)) {
      const releases = arrivals.map((_, index) => (index + 1) * interval);
      for (const tripMinutes of listRange(
        interval * arrivals.length,
        maxTripMinutes,
      )) {
        const distances = releases.map(time =>
          Math.min(time, tripMinutes - time),
        );
        const pigeonPace =
          (arrivals[1] - arrivals[0] - interval) /
          (distances[1] - distances[0]);
        const departures = arrivals.map(
          (arrival, index) =>
            arrival - distances[index] * pigeonPace - releases[index],
        );
        if (
          pigeonPace > 0 &&
          departures.every(time => isCloseTo(time, departures[0]))
        ) {
          returnTimes.push(departures[0] + tripMinutes);
        }
      }
    }
    return formatTime(getOnlyElement(returnTimes), 'am-pm');
  },

  'amc8-16-25-0237': () => {
    const minutesToOvertaking = 8;
    const minutesToSecondMeeting = 12;
    // With length 1, the distances sum to 2 and 4 at the meetings and differ by 2 at the overtaking.
    const speedSum = findRoot(
      sum => 4 / sum - 2 / sum - minutesToOvertaking - minutesToSecondMeeting,
      0.001,
      10,
    );
    const overtakingTime = 2 / speedSum + minutesToOvertaking;
    const walkingSpeed = findRoot(
      speed => {
        const tramSpeed = speedSum - speed;
        return (tramSpeed - speed) * overtakingTime - 2;
      },
      0,
      speedSum,
    );
    return 1 / walkingSpeed;
  },

  'amc8-16-25-0238': ({ figure }) => {
    const [start, zekeStart, boEnd, end] = requireFigure(
      figure,
      'lineChart',
    ).points;
    const zekeRate =
      calculateSlope(start, zekeStart) - calculateSlope(zekeStart, boEnd);
    return zekeRate * (end[0] - zekeStart[0]);
  },

  'amc8-16-25-0239': () => {
    const pairMinutes = [8, 10, 12, 20, 40];
    // Any chair count works; this one keeps every rate exact.
    const chairCount = 240;
    // The unrecorded pair is (c, d).
    const slowestTimes = listPermutations(
      pairMinutes.map(minutes => chairCount / minutes),
    ).flatMap(([ab, ac, bc, ad, bd]) => {
      const rateA = (ab + ac - bc) / 2;
      const [rateB, rateC, rateD] = [ab, ac, ad].map(
        pairRate => pairRate - rateA,
      );
      const minRate = Math.min(rateA, rateB, rateC, rateD);
      return rateB + rateD === bd && minRate > 0 ? [chairCount / minRate] : [];
    });
    return getCommonValue(slowestTimes);
  },

  'amc8-16-25-0240': () => {
    const firstMinutes = 27;
    const secondMinutes = 36;
    const secondEndTime = firstMinutes + secondMinutes;
    // The leak adds 1 unit a minute, and `netRate` is the pump rate less the leak.
    const netRate = findRoot(
      rate => (rate * firstMinutes + firstMinutes) / rate - secondMinutes,
      0.001,
      1000,
    );
    const initialVolume = netRate * firstMinutes;
    const thirdEndTime =
      secondEndTime + (initialVolume + secondEndTime) / netRate;
    return (thirdEndTime - firstMinutes) / netRate;
  },
};
