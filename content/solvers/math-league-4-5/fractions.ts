import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { listShapes } from '../support/figureData';
import { calculatePolygonArea } from '../support/geometry';
import { calculateGcd, isCloseTo } from '../support/numbers';
import { findRoot, findShortestDistance } from '../support/search';
import { MINUTES_PER_HOUR } from '../support/units';
import { countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'math-league-4-5-0121': () => {
    const denominators = [2, 3, 6];
    return listCartesianProduct(
      denominators.map(denominator => listRange(0, denominator)),
    ).filter(counts =>
      isCloseTo(
        calculateSum(counts.map((count, index) => count / denominators[index])),
        1,
      ),
    ).length;
  },

  'math-league-4-5-0122': ({ figure }) => {
    const [, , width, height] = getOnlyElement(listShapes(figure, 'rect')).rect;
    const shadedAreas = listShapes(figure, 'polygon')
      .filter(({ fill }) => fill === 'shade')
      .map(({ polygon }) => calculatePolygonArea(polygon));
    return calculateSum(shadedAreas) / (width * height);
  },

  'math-league-4-5-0123': () =>
    [3 / 7, 5 / 9, 6 / 12, 8 / 15, 10 / 21, 13 / 25].filter(
      fraction => fraction > 1 / 2,
    ).length,

  'math-league-4-5-0124': () => {
    const numerator = 15;
    const denominator = 35;
    const newNumerator = numerator - 6;
    return getOnlyElement(
      listRange(0, denominator - 1).filter(decrease =>
        isCloseTo(
          newNumerator / (denominator - decrease),
          numerator / denominator,
        ),
      ),
    );
  },

  'math-league-4-5-0125': () => {
    const isAllowed = (numerator, denominator) =>
      numerator / denominator > 3 / 8 &&
      calculateGcd(numerator, denominator) === 1;
    return listRange(1, 100).filter(
      value => isAllowed(value, 40) && isAllowed(12, value),
    ).length;
  },

  'math-league-4-5-0126': () => {
    const start = {
      catchCount: 0,
      tossCount: 0,
      pendingFractions: [2 / 5, 5 / 7, 3 / 4],
    };
    const listNextStates = state => {
      const tossCount = state.tossCount + 1;
      return [state.catchCount, state.catchCount + 1].map(catchCount => ({
        catchCount,
        tossCount,
        pendingFractions: state.pendingFractions.filter(
          fraction => !isCloseTo(fraction, catchCount / tossCount),
        ),
      }));
    };
    return findShortestDistance(
      start,
      listNextStates,
      state => state.pendingFractions.length === 0,
    );
  },

  'math-league-4-5-0127': () => {
    const priyaHours = 2 / 3;
    const declanHours = 3 / 5;
    return (priyaHours - declanHours) * MINUTES_PER_HOUR;
  },

  'math-league-4-5-0128': () => {
    const climbFeet = 22;
    return findRoot(
      height => {
        const partBelow = height / 4 + climbFeet;
        const partAbove = height - partBelow;
        return partAbove - partBelow / 4;
      },
      climbFeet,
      1000,
    );
  },

  'math-league-4-5-0129': () => {
    const rowShare = 1 / 6;
    const columnShare = 1 / 12;
    const [rowCount, columnCount] = getOnlyElement(
      listTuples(listRange(1, 40), 2).filter(
        ([rows, columns]) =>
          isCloseTo(columns / (rows * columns), rowShare) &&
          isCloseTo((rows - 1) / (rows * columns), columnShare),
      ),
    );
    return (rowCount - 1) * (columnCount - 1);
  },

  'math-league-4-5-0130': () => {
    const thirdSwapLoss = 4;
    const swapCoins = ({ peg, dirk }) => ({
      peg: peg - peg / 3 + dirk / 3,
      dirk: dirk - dirk / 3 + peg / 3,
    });
    return getCommonValue(
      listTuples(listRange(0, 210, 3), 2)
        .filter(([peg, dirk]) => {
          const beforeThirdSwap = swapCoins(swapCoins({ peg, dirk }));
          return isCloseTo(
            beforeThirdSwap.peg - swapCoins(beforeThirdSwap).peg,
            thirdSwapLoss,
          );
        })
        .map(([peg, dirk]) => peg - dirk),
    );
  },

  'math-league-4-5-0131': () =>
    calculateSum([2 / 4, 3 / 6, 4 / 8, 5 / 10, 6 / 12, 7 / 14, 8 / 16]),

  'math-league-4-5-0132': () => {
    const fractions = [1 / 2, 1 / 3, 1 / 4, 1 / 6, 1 / 12];
    return getOnlyElement(
      fractions.filter(subtracted =>
        isCloseTo(
          calculateSum(
            fractions.map(fraction =>
              fraction === subtracted ? -fraction : fraction,
            ),
          ),
          1,
        ),
      ),
    );
  },

  'math-league-4-5-0133': () => {
    const hopLengths = [1 / 2, 1 / 3, 1 / 5];
    const bellPositions = [];
    let position = 0;
    for (let hopIndex = 0; bellPositions.length < 2; hopIndex += 1) {
      position += hopLengths[hopIndex % hopLengths.length];
      if (isCloseTo(position, Math.round(position))) {
        bellPositions.push(Math.round(position));
      }
    }
    return bellPositions.at(-1);
  },

  'math-league-4-5-0134': () =>
    calculateProduct([1 / 2, 1 / 3, 1 / 4, ...listRange(2, 6)]),

  'math-league-4-5-0135': () => {
    const firstProduct = 10;
    return getCommonValue(
      listTuples(listRange(1, 30), 2)
        .filter(([catAge, dogAge]) =>
          isCloseTo((4 / 9) * catAge * ((3 / 8) * dogAge), firstProduct),
        )
        .map(([catAge, dogAge]) => (3 * catAge * (5 * dogAge)) / (2 * 6)),
    );
  },

  'math-league-4-5-0136': () => 3 - calculateSum([0.9, 0.99, 0.999]),

  'math-league-4-5-0137': () => {
    const reportedTotal = 12.6;
    const copiedWeight = 4.05;
    const trueWeight = 4.5;
    return reportedTotal - copiedWeight + trueWeight;
  },

  'math-league-4-5-0138': () =>
    listRange(1, 300).filter(value => Number(`0.${value}`) > 0.25).length,

  'math-league-4-5-0139': () =>
    listRange(1, 99).filter(
      hundredths => (hundredths * 7) % 100 === (hundredths * 67) % 100,
    ).length,

  'math-league-4-5-0140': () => {
    const width = 18;
    const lengthToPerimeter = 3 / 10;
    return findRoot(
      length => length / (2 * (length + width)) - lengthToPerimeter,
      1,
      1000,
    );
  },

  'math-league-4-5-0141': () => {
    const clownCount = 65;
    const wheelRatio = 3 / 2;
    return getOnlyElement(
      listRange(1, clownCount).filter(tricycleCount =>
        isCloseTo(
          (2 * (clownCount - tricycleCount)) / (3 * tricycleCount),
          wheelRatio,
        ),
      ),
    );
  },

  'math-league-4-5-0142': () => {
    const guestCount = 75;
    const [, trollCount] = getOnlyElement(
      listCompositions(guestCount, 3).filter(
        ([elves, trolls, gnomes]) =>
          3 * elves === 2 * trolls && 5 * trolls === 2 * gnomes,
      ),
    );
    return trollCount;
  },

  'math-league-4-5-0143': () => {
    const conesPerBucket = 14 / 4;
    const bucketCount = 6;
    return conesPerBucket * bucketCount;
  },

  'math-league-4-5-0144': () => {
    const milesPerInch = 15 / 2;
    const inchesPerMinute = 6;
    const claimedMiles = 180;
    return claimedMiles / milesPerInch / inchesPerMinute;
  },

  'math-league-4-5-0145': () => {
    const catsPerPen = 24;
    const micePerPen = 40;
    const animalCount = 34;
    return getOnlyElement(
      listRange(1, animalCount - 1).filter(mouseCount =>
        isCloseTo(
          mouseCount / micePerPen + (animalCount - mouseCount) / catsPerPen,
          1,
        ),
      ),
    );
  },

  'math-league-4-5-0146': () => {
    const firstLoss = 80;
    const secondLoss = 48;
    return getOnlyElement(
      listRange(1, 1000).filter(finalHeight => {
        const middleHeight = finalHeight + secondLoss;
        return isCloseTo(
          finalHeight / middleHeight,
          middleHeight / (middleHeight + firstLoss),
        );
      }),
    );
  },

  'math-league-4-5-0147': () => {
    const letters = [...'PURPLE PUPPIES POP PEAS'.replaceAll(' ', '')];
    return (100 * countOccurrences(letters, 'P')) / letters.length;
  },

  'math-league-4-5-0148': () => {
    const labeledPercents = { sleeping: 60, eating: 12, washing: 18 };
    const pouncingPercent = 100 - calculateSum(Object.values(labeledPercents));
    return (100 * pouncingPercent) / (100 - labeledPercents.sleeping);
  },

  'math-league-4-5-0149': () => {
    const wordCount = 25;
    const excess = 51;
    return (
      wordCount -
      getOnlyElement(
        listRange(0, wordCount).filter(
          correctCount =>
            (100 * correctCount) / wordCount === correctCount + excess,
        ),
      )
    );
  },

  'math-league-4-5-0150': () => {
    const distance = 120;
    const poodleSpeed = 6;
    const kipSpeed = 2;
    return distance / kipSpeed - distance / poodleSpeed;
  },

  'math-league-4-5-0151': () => {
    const startGap = 70;
    const laterGap = 14;
    const firstMinute = 8;
    const closingSpeed = (startGap - laterGap) / firstMinute;
    return getOnlyElement(
      listRange(firstMinute + 1, 100).filter(minute =>
        isCloseTo(Math.abs(startGap - closingSpeed * minute), laterGap),
      ),
    );
  },

  'math-league-4-5-0152': () => {
    const speedRatio = 4;
    const homewardMinutes = 9;
    return findRoot(
      walkMinutes => {
        const outwardMinutes = walkMinutes - homewardMinutes;
        return speedRatio * (outwardMinutes - homewardMinutes) - walkMinutes;
      },
      homewardMinutes,
      1000,
    );
  },

  'math-league-4-5-0153': () => {
    const dukeSeconds = 20;
    const sharedSeconds = 15;
    return findRoot(
      pixieSeconds =>
        sharedSeconds / dukeSeconds + sharedSeconds / pixieSeconds - 1,
      1,
      1000,
    );
  },
};
