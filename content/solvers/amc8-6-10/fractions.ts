import {
  calculateProduct,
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
import { intersectLines } from '../support/geometry';
import { isCloseTo, listDigits } from '../support/numbers';
import { findRoot } from '../support/search';
import { SECONDS_PER_MINUTE } from '../support/units';
import { calculateRange, findUniqueMaximum } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-6-10-0017': ({ figure }) => {
    const goalies = requireFigure(figure, 'table')
      .rows.slice(1)
      .map(row => row.map(cell => cell.text));
    const [name] = findUniqueMaximum(
      goalies,
      ([, saves, shots]) => Number(saves) / Number(shots),
    );
    return name;
  },

  'amc8-6-10-0018': () => {
    const cards = [5, 7, 8].flatMap(denominator =>
      listRange(1, denominator - 1).map(numerator => numerator / denominator),
    );
    return cards.filter(value => value < 5 / 8).length;
  },

  'amc8-6-10-0019': () => {
    const totalLength = 132;
    return findRoot(
      longerLength => {
        const overlap = (2 / 7) * longerLength;
        const shorterLength = 3 * overlap;
        return longerLength + shorterLength - overlap - totalLength;
      },
      0,
      totalLength,
    );
  },

  'amc8-6-10-0020': () => {
    const noahFinalCount = 54;
    const [, giftCount] = getOnlyElement(
      listCompositions(noahFinalCount, 2).filter(
        ([initial, gift]) => gift === initial / 2,
      ),
    );
    return getOnlyElement(
      listRange(0, 200).filter(keptCount =>
        isCloseTo(giftCount / (keptCount + giftCount), 3 / 8),
      ),
    );
  },

  'amc8-6-10-0021': () => {
    const seatCount = 240;
    const calculateRemaining = audience => audience - (2 * audience) / 7;
    const initialAudience = getOnlyElement(
      listRange(1, seatCount).filter(
        audience =>
          seatCount - calculateRemaining(audience) ===
          3 * (seatCount - audience),
      ),
    );
    return calculateRemaining(initialAudience);
  },

  'amc8-6-10-0022': () => {
    const hopLengths = [2 + 1 / 4, 1 + 5 / 6, 1 + 1 / 3, 3 / 4];
    const routes = listCartesianProduct(
      hopLengths.map(length => [-length, length]),
    );
    return Math.min(...routes.map(hops => Math.abs(calculateSum(hops))));
  },

  'amc8-6-10-0023': () => {
    const smallScoopCups = 2 / 3;
    const largeScoopCups = 3 / 4;
    const totalCups = 5 + 7 / 12;
    const [smallScoopCount] = getOnlyElement(
      listTuples(listRange(0, 10), 2).filter(([smallCount, largeCount]) =>
        isCloseTo(
          smallCount * smallScoopCups + largeCount * largeScoopCups,
          totalCups,
        ),
      ),
    );
    return smallScoopCount;
  },

  'amc8-6-10-0024': () => {
    const quotients = listPermutations([4, 6, 9, 10]).map(boxes => {
      const dividend = boxes[0] / boxes[1];
      const divisor = boxes[2] / boxes[3];
      return dividend / divisor;
    });
    return Math.max(...quotients.filter(quotient => quotient < 1));
  },

  'amc8-6-10-0025': () => {
    const mugsPerThermos = 4 + 2 / 3;
    const teacupsPerMug = 2 + 1 / 4;
    const pouredTeacups = 6;
    return 1 - pouredTeacups / (mugsPerThermos * teacupsPerMug);
  },

  'amc8-6-10-0026': () => {
    const digitCount = 20;
    // The extra precision supplies the carry into the last counted digit.
    const precision = 2 * digitCount;
    const scaledSum =
      BigInt('6'.repeat(precision)) + BigInt('58'.repeat(precision / 2));
    const fractionalDigits = listDigits(scaledSum).slice(-precision);
    return calculateSum(fractionalDigits.slice(0, digitCount));
  },

  'amc8-6-10-0027': () => {
    const total = 24.83;
    const candidates = [375, 48, 206].map(value =>
      listRange(0, listDigits(value).length).map(
        exponent => value / 10 ** exponent,
      ),
    );
    const [first, second] = getOnlyElement(
      listCartesianProduct(candidates).filter(terms =>
        isCloseTo(calculateSum(terms), total),
      ),
    );
    return first * second;
  },

  'amc8-6-10-0028': () => {
    const leftoverCount = 24;
    const itemCounts = getOnlyElement(
      listRange(1, 500)
        .map(saucerCount => [
          (5 * saucerCount) / 7,
          saucerCount,
          (2 * saucerCount) / 3,
        ])
        .filter(
          counts =>
            counts.every(Number.isInteger) &&
            calculateSum(counts) - counts.length * Math.min(...counts) ===
              leftoverCount,
        ),
    );
    return Math.min(...itemCounts);
  },

  'amc8-6-10-0029': () => {
    const gameCount = 36;
    const [, , streakLength] = getOnlyElement(
      listCompositions(gameCount, 4).filter(
        ([earlyWins, earlyLosses, streakWins, lateLosses]) => {
          const totalWins = earlyWins + streakWins;
          return (
            isCloseTo(earlyWins / earlyLosses, 2 / 3) &&
            isCloseTo(totalWins / earlyLosses, 3 / 2) &&
            totalWins === earlyLosses + lateLosses
          );
        },
      ),
    );
    return streakLength;
  },

  'amc8-6-10-0030': () => {
    const squareSide = 1;
    const perimeterRatio = 7 / 5;
    const rectangleWidth = findRoot(
      width => (4 * squareSide) / (2 * (squareSide + width)) - perimeterRatio,
      0,
      squareSide,
    );
    return squareSide / (squareSide + rectangleWidth);
  },

  'amc8-6-10-0031': () => {
    const initialBridgeCentimeters = 6;
    const initialBar = { centimeters: 2, meters: 500 };
    const zoomedBar = { centimeters: 3, meters: 250 };
    const bridgeMeters =
      (initialBridgeCentimeters / initialBar.centimeters) * initialBar.meters;
    return (bridgeMeters / zoomedBar.meters) * zoomedBar.centimeters;
  },

  'amc8-6-10-0032': () => {
    const [initialSeconds, currentSeconds, targetSeconds] = [8, 6, 4];
    const addedCount = 9;
    const currentCount = getOnlyElement(
      listRange(addedCount, 200).filter(
        count =>
          count * currentSeconds === (count - addedCount) * initialSeconds,
      ),
    );
    const songSeconds = currentCount * currentSeconds;
    return songSeconds / targetSeconds - currentCount;
  },

  'amc8-6-10-0033': () => {
    const countedPerRealKilometer = 12 / 10.5;
    const trailKilometers = 35;
    const currentReading = 24;
    return trailKilometers * countedPerRealKilometer - currentReading;
  },

  'amc8-6-10-0034': ({ figure }) => {
    const [spray, neptune, flash, swan] = requireFigure(
      figure,
      'pieChart',
    ).slices.map(({ text }) => parseInt(text, 10));
    const switchedVotes = flash + swan;
    return findRoot(
      percent => {
        const neptuneGain = (switchedVotes * percent) / 100;
        return neptune + neptuneGain - (spray + switchedVotes - neptuneGain);
      },
      0,
      100,
    );
  },

  'amc8-6-10-0035': () => {
    const fileProgress = 0.6;
    const firstBarPercent = 15;
    const firstFilePercent = firstBarPercent / fileProgress;
    return firstFilePercent + fileProgress * (100 - firstFilePercent);
  },

  'amc8-6-10-0036': () => {
    const finishedFraction = 0.32;
    const extraRowCount = 63;
    return getOnlyElement(
      listRange(extraRowCount, 1000).filter(remainingCount => {
        const finishedCount = remainingCount - extraRowCount;
        return isCloseTo(
          finishedCount / (finishedCount + remainingCount),
          finishedFraction,
        );
      }),
    );
  },

  'amc8-6-10-0037': () => {
    const countRange = 72;
    const factors = [20, 25, -40, 50].map(percent => 1 + percent / 100);
    return findRoot(
      aprilCount => {
        const counts = listRange(0, factors.length).map(
          monthIndex =>
            aprilCount * calculateProduct(factors.slice(0, monthIndex)),
        );
        return calculateRange(counts) - countRange;
      },
      0,
      1000,
    );
  },

  'amc8-6-10-0038': () => {
    const raisinWeight = 40;
    const nutWeight = 100 - raisinWeight;
    const finalRaisinFraction = 0.2;
    return findRoot(
      eatenPercent => {
        const remainingWeight = raisinWeight * (1 - eatenPercent / 100);
        return (
          remainingWeight / (remainingWeight + nutWeight) - finalRaisinFraction
        );
      },
      0,
      100,
    );
  },

  'amc8-6-10-0039': () => {
    const squarePerimeter = 240;
    const lossFractions = [0.25, 0.2];
    const squareSide = squarePerimeter / 4;
    return 2 * calculateSum(lossFractions.map(loss => squareSide / (1 - loss)));
  },

  'amc8-6-10-0040': ({ figure }) => {
    const [nora, sam] = requireFigure(figure, 'lineChart').series;
    const [, kilometers] = intersectLines(nora.points, sam.points);
    return kilometers;
  },

  'amc8-6-10-0041': () => {
    const chairSpacing = 20;
    const passingSeconds = 4;
    const rideSeconds = 6 * SECONDS_PER_MINUTE;
    const cableSpeed = findRoot(
      speed => {
        const riderPosition = speed * passingSeconds;
        const oncomingPosition = chairSpacing - speed * passingSeconds;
        return oncomingPosition - riderPosition;
      },
      0,
      100,
    );
    return cableSpeed * rideSeconds;
  },

  'amc8-6-10-0042': () => {
    const movingSpeed = 20;
    const averageSpeed = 12;
    const tourMinutes = 45;
    const stopCount = 6;
    return findRoot(
      stopMinutes =>
        movingSpeed * (tourMinutes - stopCount * stopMinutes) -
        averageSpeed * tourMinutes,
      0,
      tourMinutes,
    );
  },

  'amc8-6-10-0043': () => {
    const fernMinutes = 40;
    const solMinutes = 60;
    const finishTime = findRoot(
      minutes => minutes / fernMinutes + minutes / solMinutes - 1,
      0,
      solMinutes,
    );
    return finishTime - fernMinutes / 2;
  },
};
