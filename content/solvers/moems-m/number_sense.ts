import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import {
  calculateGcd,
  calculateLcm,
  joinDigits,
  listDigits,
  listDivisors,
  listPrimeFactors,
  multiplyRange,
  THREE_DIGIT_NUMBERS,
} from '../support/numbers';
import { findRoot } from '../support/search';
import { findUniqueMaximum, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns how many entries of `values` are less than the previous entry. */
function countDescents(values) {
  return values.slice(1).filter((value, index) => value < values[index]).length;
}

export const solvers: Solvers = {
  'moems-m-0001': () => {
    const original = 18_365;
    const digits = listDigits(original);
    return Math.min(
      ...listCombinations([...digits.keys()], 2)
        .map(
          ([left, right]) =>
            joinDigits(
              digits.with(left, digits[right]).with(right, digits[left]),
            ) - original,
        )
        .filter(growth => growth > 0),
    );
  },

  'moems-m-0002': () => {
    const digits = listDigits(5409386271);
    const erasedCount = 6;
    const decimals = listCombinations(digits, digits.length - erasedCount).map(
      keptDigits => Number(`0.${keptDigits.join('')}`),
    );
    return findUniqueMaximum(decimals, decimal => -Math.abs(decimal - 1 / 2));
  },

  'moems-m-0003': () => {
    const limeCents = 49;
    const limeCount = 20;
    const calculatePrice = count => 5 * Math.round((count * limeCents) / 5);
    const minCosts = [0];
    for (const total of listRange(1, limeCount)) {
      minCosts.push(
        Math.min(
          ...listRange(1, total).map(
            count => calculatePrice(count) + minCosts[total - count],
          ),
        ),
      );
    }
    return minCosts[limeCount];
  },

  'moems-m-0004': () => {
    const startMinutesPastFour = -10;
    const initialSeconds = 25 * 60;
    const remainingSeconds = [7 * 60 + 40, 11 * 60 + 20];
    const elapsedSeconds = calculateSum(
      remainingSeconds.map(seconds => initialSeconds - seconds),
    );
    return startMinutesPastFour + elapsedSeconds / 60;
  },

  'moems-m-0005': () => {
    const fastRate = (60 + 3) / 60;
    const slowRate = (60 - 4) / 60;
    const gapMinutes = 60;
    const minutesUntilAlarm = findRoot(
      minutes => minutes / slowRate - minutes / fastRate - gapMinutes,
      0,
      24 * 60,
    );
    return minutesUntilAlarm - minutesUntilAlarm / fastRate;
  },

  'moems-m-0006': () => {
    const sidesMm = [1500, 400];
    const threadsPerMm = 3;
    const gramsPerKm = 15;
    const mmPerKm = 1_000_000;
    const threadMm = calculateSum(
      listPermutations(sidesMm).map(
        ([threadLength, span]) => threadLength * span * threadsPerMm,
      ),
    );
    return (threadMm * gramsPerKm) / mmPerKm;
  },

  'moems-m-0007': () => 100 / 7 + 100 / 9 - 30 / 7 - 28 / 9,

  'moems-m-0008': () => (444 * 666 + 222 * 555) / (333 * 888 - 222 * 222),

  'moems-m-0009': () => {
    const sum = 1000;
    const excess = 1480;
    const replaceOnesDigit = (value, source) =>
      value - (value % 10) + (source % 10);
    return getOnlyElement(
      listRange(sum / 2, sum - 100).filter(greater => {
        const lesser = sum - greater;
        return (
          replaceOnesDigit(greater, lesser) *
            replaceOnesDigit(lesser, greater) -
            greater * lesser ===
          excess
        );
      }),
    );
  },

  'moems-m-0010': () => {
    const center = 7;
    const productSum = 342;
    // The four sides multiply each of A and C by each of B and D, so only the two diagonal sums matter.
    return getCommonValue(
      listTuples(listRange(2, productSum / center), 2)
        .filter(
          ([sumAC, sumBD]) =>
            sumAC * sumBD + center * (sumAC + sumBD) === productSum,
        )
        .map(calculateSum),
    );
  },

  'moems-m-0011': () =>
    listRange(1, 97, 3).filter(
      first => (first * (first + 1) + (first + 2)) % 2 === 1,
    ).length,

  'moems-m-0012': () => {
    const topLeft = 72;
    const middleRight = 98;
    return getOnlyElement(
      listTuples(listRange(1, topLeft), 2)
        .filter(
          ([row, column]) =>
            row * column === topLeft &&
            (row + 1) * (column + 2) === middleRight,
        )
        .map(([row, column]) => (row + 2) * (column + 1)),
    );
  },

  'moems-m-0013': () =>
    Math.max(
      ...THREE_DIGIT_NUMBERS.filter(value => {
        const divisors = listDivisors(value);
        return (
          divisors.includes(21) && divisors[divisors.indexOf(21) + 1] === 35
        );
      }),
    ),

  'moems-m-0014': () =>
    listRange(1, 799).filter(
      value => listDivisors(value).filter(divisor => divisor >= 100).length > 4,
    ).length,

  'moems-m-0015': () =>
    Math.min(
      ...listPermutations(listRange(1, 9, 2), 4)
        .map(joinDigits)
        .filter(value => value % 15 === 0),
    ),

  'moems-m-0016': () => {
    const recordedDigits = listDigits(47_326);
    const cartonSize = 72;
    return getOnlyElement(
      listCartesianProduct([[...recordedDigits.keys()], listRange(0, 9)])
        .filter(([index, digit]) => digit !== recordedDigits[index])
        .map(([index, digit]) => joinDigits(recordedDigits.with(index, digit)))
        .filter(count => count % cartonSize === 0),
    );
  },

  'moems-m-0017': () => {
    const countMultiples = (values, divisor) =>
      values.filter(value => value % divisor === 0).length;
    return Math.max(
      ...getOnlyElement(
        listCombinations(listRange(1, 9), 4)
          .map(cards => listPermutations(cards).map(joinDigits))
          .filter(
            values =>
              countMultiples(values, 55) >= 1 &&
              countMultiples(values, 36) === 4,
          ),
      ),
    );
  },

  'moems-m-0018': () => {
    const digitCount = 17;
    const nonzeroDigits = listRange(1, 9);
    let candidates = listTuples(nonzeroDigits, 2);
    for (let length = 3; length <= digitCount; length += 1) {
      candidates = candidates
        .flatMap(digits => nonzeroDigits.map(digit => [...digits, digit]))
        .filter(digits => joinDigits(digits.slice(-3)) % 11 === 0);
    }
    return getCommonValue(
      candidates
        .filter(digits => BigInt(digits.join('')) % 36n === 0n)
        .map(digits => joinDigits(digits.slice(0, 3))),
    );
  },

  'moems-m-0019': () =>
    listRange(301, 499).filter(
      number => number % 10 === 0 && listPrimeFactors(number).length === 3,
    ).length,

  'moems-m-0020': () => {
    const firstFactor = 50;
    const divisor = 45n ** 3n;
    return listRange(firstFactor, 1, -1).find(
      lastFactor => multiplyRange(lastFactor, firstFactor) % divisor === 0n,
    );
  },

  'moems-m-0021': () =>
    THREE_DIGIT_NUMBERS.filter(
      value =>
        listDivisors(10 * value).length === 2 * listDivisors(value).length,
    ).length,

  'moems-m-0022': () =>
    listRange(100, 995).filter(first => {
      const digits = listDigits(multiplyRange(first, first + 4));
      return digits.findLast(digit => digit !== 0) % 2 === 1;
    }).length,

  'moems-m-0023': () =>
    Math.max(
      ...listTuples(listRange(1, 9), 2)
        .filter(pair => calculateLcm(...pair) !== calculateProduct(pair))
        .map(pair => calculateLcm(...pair)),
    ),

  'moems-m-0024': () => {
    const durationSeconds = 60 * 60;
    const kitchenTimes = listRange(0, durationSeconds, 24);
    const bathroomTimes = listRange(10, durationSeconds, 42);
    return listCartesianProduct([kitchenTimes, bathroomTimes]).filter(
      ([kitchen, bathroom]) => Math.abs(kitchen - bathroom) < 5,
    ).length;
  },

  'moems-m-0025': () => {
    const sum = 1110;
    return getOnlyElement(
      listRange(1, sum).filter(
        value => calculateGcd(value, 60) + calculateLcm(value, 72) === sum,
      ),
    );
  },

  'moems-m-0026': () =>
    countDescents(
      listRange(1, 60).map(value => calculateLcm(value, value + 12)),
    ),

  'moems-m-0027': () => {
    const boatSize = 12;
    const boatRemainder = 7;
    const busSize = 30;
    return Math.max(
      ...listRange(boatRemainder, boatSize * busSize, boatSize).map(
        camperCount => camperCount % busSize,
      ),
    );
  },

  'moems-m-0028': () =>
    THREE_DIGIT_NUMBERS.filter(value => (value % 28) % 6 === value % 6).length,

  'moems-m-0029': () => {
    const modulus = 120;
    const multipliers = listRange(1, 40);
    const descentCount = 17;
    return getOnlyElement(
      listRange(0, modulus - 1).filter(firstRemainder => {
        const remainders = multipliers.map(
          multiplier => (multiplier * firstRemainder) % modulus,
        );
        return (
          !remainders.includes(0) && countDescents(remainders) === descentCount
        );
      }),
    );
  },

  'moems-m-0030': () => {
    const cards = [-8, -5, -2, 3, 7];
    return Math.min(
      ...listPermutations(cards, 3).map(
        ([first, second, third]) => (first - second) * third,
      ),
    );
  },

  'moems-m-0031': () =>
    listRange(0, 100).filter(
      value =>
        listDigits(value ** 2).length === 3 &&
        listDigits(value ** 3).length === 4,
    ).length,

  'moems-m-0032': () =>
    listDistinct(
      listPermutations([2n, 4n, 8n, 16n]).map(([a, b, c, d]) =>
        String(a ** b * c ** d),
      ),
    ).length,

  'moems-m-0033': () =>
    Math.max(
      ...listRange(0, 200).filter(
        exponent => 4n ** BigInt(exponent) < 6n ** 40n,
      ),
    ),
};
