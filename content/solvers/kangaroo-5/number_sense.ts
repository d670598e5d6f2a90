import {
  calculateMean,
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { listShapes, readGridNumbers } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import {
  calculateModulo,
  isPrime,
  joinDigits,
  listDivisors,
  listPrimeFactors,
} from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import { findShortestDistance, listReachableStates } from '../support/search';
import { formatTime, parseTime } from '../support/time';
import { countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the least number of `coinValues` that pay each amount from 0 to `maxAmount`. */
function listMinCoinCounts(coinValues, maxAmount) {
  const coinCounts = [0];
  for (const amount of listRange(1, maxAmount)) {
    const previousCounts = coinValues
      .filter(coin => coin <= amount)
      .map(coin => coinCounts[amount - coin]);
    coinCounts.push(1 + Math.min(...previousCounts));
  }
  return coinCounts;
}

export const solvers: Solvers = {
  'kangaroo-5-0001': ({ figure }) => {
    const target = 50000;
    const digits = listSceneNumbers(figure);
    const distances = listCombinations([...digits.keys()], 2).map(
      ([firstIndex, secondIndex]) => {
        const swappedDigits = [...digits];
        swappedDigits[firstIndex] = digits[secondIndex];
        swappedDigits[secondIndex] = digits[firstIndex];
        return Math.abs(joinDigits(swappedDigits) - target);
      },
    );
    return Math.min(...distances);
  },

  'kangaroo-5-0002': () => {
    const thirdMinusSecond = 234;
    const ranges = listCombinations(listRange(1, 9), 3)
      .map(digits => sortNumbers(listPermutations(digits).map(joinDigits)))
      .filter(numbers => numbers[2] - numbers[1] === thirdMinusSecond)
      .map(numbers => numbers.at(-1) - numbers[0]);
    return getCommonValue(ranges);
  },

  'kangaroo-5-0003': () => {
    const jadaCoins = [25, 25, 10, 5, 1];
    const milesCoins = [25, 10, 5, 5, 1];
    return getCommonValue(
      listSubsets(jadaCoins)
        .map(calculateSum)
        .filter(
          amount =>
            calculateSum(jadaCoins) - amount ===
            calculateSum(milesCoins) + amount,
        ),
    );
  },

  'kangaroo-5-0004': () => {
    const coinValues = [1, 5, 10, 25];
    const coinsForOne = 5;
    const coinsForTwo = 3;
    const maxPrice = coinsForOne * Math.max(...coinValues);
    const coinCounts = listMinCoinCounts(coinValues, 3 * maxPrice);
    return getCommonValue(
      listRange(1, maxPrice)
        .filter(
          price =>
            coinCounts[price] === coinsForOne &&
            coinCounts[2 * price] === coinsForTwo,
        )
        .map(price => coinCounts[3 * price]),
    );
  },

  'kangaroo-5-0005': ({ figure, choiceFigures }) => {
    const hourHandPeriod = 12 * 60;
    const minuteHandPeriod = 60;
    const startTime = parseTime(requireFigure(figure, 'clock').time);
    const endTime = formatTime(
      startTime + hourHandPeriod / 4 + (3 / 4) * minuteHandPeriod,
    );
    return findChoiceLetter(
      choiceFigures,
      choice => requireFigure(choice, 'clock').time === endTime,
    );
  },

  'kangaroo-5-0006': () => {
    const periodSeconds = 70;
    const startMinute = parseTime('8:00');
    const endMinute = parseTime('10:00');
    const skippedMinutes = listRange(0, periodSeconds - 1)
      .map(offset =>
        listRange(startMinute * 60 + offset, endMinute * 60, periodSeconds).map(
          second => Math.floor(second / 60),
        ),
      )
      .filter(minutes => !minutes.includes(parseTime('8:16')))
      .map(minutes =>
        listRange(parseTime('9:01'), endMinute).find(
          minute => !minutes.includes(minute),
        ),
      );
    return formatTime(getCommonValue(skippedMinutes));
  },

  'kangaroo-5-0007': () => {
    const rowCount = 8;
    const removedRowCount = 2;
    const addedLength = 3;
    const rowLength = getOnlyElement(
      listRange(1, 100).filter(
        length =>
          rowCount * length ===
          (rowCount - removedRowCount) * (length + addedLength),
      ),
    );
    return rowCount * rowLength;
  },

  'kangaroo-5-0008': ({ choices }) => {
    const packedGrams = 2000;
    const gramsByItem = {
      'The tent': 1050,
      'The book': 400,
      'The umbrella': 350,
      'The apple': 150,
      'The teddy bear': 450,
    };
    return getOnlyElement(
      choices.filter(
        omittedItem =>
          calculateSum(
            choices
              .filter(item => item !== omittedItem)
              .map(item => gramsByItem[item]),
          ) === packedGrams,
      ),
    );
  },

  'kangaroo-5-0009': () => {
    const firstReading = 8;
    const laterMarks = [
      { sideCount: 6, reading: 113 },
      { sideCount: 9, reading: 170 },
    ];
    const boxSides = getOnlyElement(
      listTuples(listRange(1, 50), 2).filter(sides =>
        laterMarks.every(({ sideCount, reading }) => {
          const tapeLength = calculateSum(
            listRange(0, sideCount - 1).map(index => sides[index % 2]),
          );
          return firstReading + tapeLength === reading;
        }),
      ),
    );
    return Math.min(...boxSides);
  },

  'kangaroo-5-0010': () => {
    const pairCount = 12;
    const mayaSum = 900;
    const jonasSum = 1112;
    const sumProducts = (pairs, increase) =>
      calculateSum(
        pairs.map(([left, right]) => (left + increase) * (right + increase)),
      );
    // Each sample list repeats one pair and ends with a pair that completes mayaSum.
    const sampleLists = listTuples(listRange(1, 12), 2).flatMap(
      repeatedPair => {
        const pairs = Array(pairCount - 1).fill(repeatedPair);
        const lastProduct = mayaSum - sumProducts(pairs, 0);
        return listDivisors(lastProduct).map(divisor => [
          ...pairs,
          [divisor, lastProduct / divisor],
        ]);
      },
    );
    return getCommonValue(
      sampleLists
        .filter(pairs => sumProducts(pairs, 1) === jonasSum)
        .map(pairs => sumProducts(pairs, 3)),
    );
  },

  'kangaroo-5-0011': ({ figure }) => {
    const [numbers] = readGridNumbers(figure);
    return listCombinations(listRange(1, numbers.length - 1), 2)
      .map(([firstCut, secondCut]) => [
        numbers.slice(0, firstCut),
        numbers.slice(firstCut, secondCut),
        numbers.slice(secondCut),
      ])
      .filter(pieces => pieces.every(piece => calculateSum(piece) % 2 === 1))
      .length;
  },

  'kangaroo-5-0012': () => {
    const frogCount = 3;
    const lastShownStone = 99;
    const shownStones = listRange(90, lastShownStone);
    const landings = [90, 90, 91, 96, 98, 99];
    const countLandings = (hopLengths, stone) =>
      hopLengths.filter(length => stone % length === 0).length;
    const candidateLengths = listDistinct(
      landings.flatMap(listDivisors),
    ).filter(length =>
      shownStones.every(
        stone => stone % length !== 0 || landings.includes(stone),
      ),
    );
    const nextStones = listTuples(candidateLengths, frogCount)
      .filter(hopLengths =>
        shownStones.every(
          stone =>
            countLandings(hopLengths, stone) ===
            countOccurrences(landings, stone),
        ),
      )
      .map(hopLengths =>
        listRange(lastShownStone + 1, 1000).find(
          stone => countLandings(hopLengths, stone) >= 2,
        ),
      );
    return getCommonValue(nextStones);
  },

  'kangaroo-5-0013': ({ figure }) => {
    const divisor = 45;
    const wheelSize = 10;
    const initialDigits = listShapes(figure, 'text').map(({ text }) =>
      Number(text),
    );
    const turnWheel = (digits, wheelIndex, step) =>
      digits.map((digit, index) =>
        index === wheelIndex ? calculateModulo(digit + step, wheelSize) : digit,
      );
    return findShortestDistance(
      initialDigits,
      digits =>
        digits.flatMap((_, index) => [
          turnWheel(digits, index, 1),
          turnWheel(digits, index, -1),
        ]),
      digits => joinDigits(digits) % divisor === 0,
    );
  },

  'kangaroo-5-0014': () => {
    const dividend = 840;
    // A solution is a proper divisor times a prime, and both divide dividend.
    const candidates = listDistinct(
      listCartesianProduct([
        listDivisors(dividend),
        listPrimeFactors(dividend),
      ]).map(calculateProduct),
    );
    return calculateSum(
      candidates.filter(
        value =>
          !isPrime(value) &&
          listDivisors(value).filter(divisor => dividend % divisor !== 0)
            .length === 1,
      ),
    );
  },

  'kangaroo-5-0015': ({ choiceFigures }) => {
    const pegCount = 35;
    const pegStep = 15;
    const visitedPegs = listReachableStates(0, peg => [
      (peg + pegStep) % pegCount,
    ]);
    const chordDegrees = Math.round((360 * pegStep) / pegCount);
    const measurePolygon = choice => {
      const {
        points,
        shapes: [, shape],
      } = requireFigure(choice, 'geometry');
      if (shape.kind === 'regular') {
        return { vertexCount: shape.regular, degrees: 360 / shape.regular };
      }
      const angles = shape.polygon
        .split(' ')
        .map(name => points[name].polar[1]);
      return { vertexCount: angles.length, degrees: angles[1] - angles[0] };
    };
    return findChoiceLetter(
      choiceFigures.map(measurePolygon),
      ({ vertexCount, degrees }) =>
        vertexCount === visitedPegs.length &&
        Math.round(degrees) === chordDegrees,
    );
  },

  'kangaroo-5-0016': () => {
    const remainders = { jiaMax: 8, maxVera: 9, jiaVera: 10, all: 6 };
    const minBoxSize = Math.max(...Object.values(remainders)) + 1;
    const jiaRemainders = listRange(minBoxSize, 100).flatMap(boxSize =>
      listRange(0, boxSize - 1).filter(jia => {
        const max = calculateModulo(remainders.jiaMax - jia, boxSize);
        const vera = calculateModulo(remainders.jiaVera - jia, boxSize);
        return (
          (max + vera) % boxSize === remainders.maxVera &&
          (jia + max + vera) % boxSize === remainders.all
        );
      }),
    );
    return getOnlyElement(jiaRemainders);
  },

  'kangaroo-5-0017': ({ figure }) => {
    const [leaf, ant, ladybug] = requireFigure(figure, 'numberLine').points;
    const foldPosition = calculateMean([leaf.at, ladybug.at]);
    return 2 * foldPosition - ant.at;
  },

  'kangaroo-5-0018': () => {
    const initialValue = 10n;
    const target = 10n ** 72n;
    const listPressCounts = value => {
      if (value >= target) {
        return value === target ? [0] : [];
      }
      return [value ** 2n, value ** 3n]
        .flatMap(listPressCounts)
        .map(count => count + 1);
    };
    return getCommonValue(listPressCounts(initialValue));
  },
};
