import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCombinations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import {
  calculateGcd,
  calculateLcm,
  isPrime,
  joinDigits,
  listDigits,
  listDivisors,
  listPrimeFactors,
  sumDigits,
} from '../support/numbers';
import { listReachableStates } from '../support/search';
import { formatTime, parseTime } from '../support/time';
import {
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

function isOdd(value) {
  return value % 2 === 1;
}

function countFactorTreeNodes(value) {
  if (isPrime(value)) {
    return 1;
  }
  const [factor] = listPrimeFactors(value);
  return (
    1 + countFactorTreeNodes(factor) + countFactorTreeNodes(value / factor)
  );
}

export const solvers: Solvers = {
  'math-league-6-8-0026': () => {
    const oddNumbers = listRange(1, 30).filter(isOdd);
    const subsetSums = oddNumbers.reduce(
      (sums, value) => listDistinct(sums.flatMap(sum => [sum, sum + value])),
      [0],
    );
    return Math.max(...subsetSums.filter(sum => !isOdd(sum)));
  },

  'math-league-6-8-0027': () => {
    const nestCount = 10;
    const oddTotalCount = 3;
    return getCommonValue(
      listTuples([0, 1], nestCount)
        .filter(
          parities =>
            parities.filter(overlooked =>
              isOdd(calculateSum(parities) - overlooked),
            ).length === oddTotalCount,
        )
        .map(calculateSum),
    );
  },

  'math-league-6-8-0028': ({ choices }) => {
    const carCount = 9;
    const stretches = listCombinations(listRange(0, carCount), 2);
    const oddCounts = listTuples([0, 1], carCount).map(
      parities =>
        stretches.filter(([start, end]) =>
          isOdd(calculateSum(parities.slice(start, end))),
        ).length,
    );
    return getOnlyElement(
      choices.map(Number).filter(count => oddCounts.includes(count)),
    );
  },

  'math-league-6-8-0029': () => {
    const iggyNumbers = listRange(1, 20).map(multiplier => 18 * multiplier);
    return listRange(6, iggyNumbers.at(-1), 6).filter(
      value => !iggyNumbers.includes(value),
    ).length;
  },

  'math-league-6-8-0030': () =>
    listRange(parseTime('6:00'), parseTime('9:59'))
      .map(time => Number(formatTime(time).replace(':', '')))
      .filter(reading => reading % listDigits(reading)[0] === 0).length,

  'math-league-6-8-0031': () => {
    const firstFourDigitMultiple = 1020;
    return listRange(1, firstFourDigitMultiple).filter(
      favorite =>
        Math.ceil(1000 / favorite) * favorite === firstFourDigitMultiple,
    ).length;
  },

  'math-league-6-8-0032': () => {
    const monkeys = listRange(1, 80);
    const tosses = listCombinations(monkeys, 2).filter(
      ([thrower, catcher]) => catcher % thrower === 0,
    );
    const [throwers, catchers] = listColumns(tosses);
    return monkeys.filter(
      monkey =>
        countOccurrences(throwers, monkey) ===
        countOccurrences(catchers, monkey),
    ).length;
  },

  'math-league-6-8-0033': ({ choices }) => {
    const setSize = 8;
    return getOnlyElement(
      choices
        .map(choice => Number(choice.replace(',', '')))
        .filter(count => count % setSize === 0),
    );
  },

  'math-league-6-8-0034': ({ choices }) => {
    const grainCount = BigInt(1e20) - 28n;
    return getOnlyElement(
      choices
        .map(Number)
        .filter(pileCount => grainCount % BigInt(pileCount) !== 0n),
    );
  },

  'math-league-6-8-0035': () => {
    const digitCount = 7;
    // Any two digits can be dialed last, so each ordered pair must be a multiple of 4. Divisibility by 9 does not depend on order.
    const listExtensions = digits =>
      listRange(1, 9)
        .filter(next =>
          digits.every(
            digit =>
              joinDigits([digit, next]) % 4 === 0 &&
              joinDigits([next, digit]) % 4 === 0,
          ),
        )
        .map(next => [...digits, next]);
    const candidates = listRange(1, digitCount).reduce(
      prefixes => prefixes.flatMap(listExtensions),
      [[]],
    );
    return candidates.filter(digits => joinDigits(digits) % 36 === 0).length;
  },

  'math-league-6-8-0036': () => {
    const divisor = 11;
    const halfDigitSums = listRange(0, 999).map(sumDigits);
    const multiples = listRange(
      Math.ceil(100000 / divisor) * divisor,
      999999,
      divisor,
    );
    const digitSums = new Set(
      multiples.map(
        value =>
          halfDigitSums[Math.floor(value / 1000)] + halfDigitSums[value % 1000],
      ),
    );
    return listRange(1, 54).filter(sum => !digitSums.has(sum)).length;
  },

  'math-league-6-8-0037': () => {
    const ageProduct = 1980;
    return calculateSum(listPrimeFactors(ageProduct).map(age => age + 1));
  },

  'math-league-6-8-0038': () => countFactorTreeNodes(20_000_000),

  'math-league-6-8-0039': () => {
    const base = 1000;
    const factorLimit = 30;
    // Multiplying only adds factors, and all primes that do not divide base add equally many.
    const primes = listRange(2, 20).filter(isPrime);
    return listReachableStates(base, value =>
      primes
        .map(prime => value * prime)
        .filter(multiple => listDivisors(multiple).length < factorLimit),
    ).length;
  },

  'math-league-6-8-0040': () => {
    const operands = listRange(2, 10);
    const results = listSubsets(operands).map(
      divisors =>
        calculateProduct(
          operands.filter(operand => !divisors.includes(operand)),
        ) / calculateProduct(divisors),
    );
    return listDistinct(results.filter(Number.isInteger)).length;
  },

  'math-league-6-8-0041': () => {
    const periods = [7, 8, 9, 10, 12];
    const shakePeriod = periods.reduce(calculateLcm);
    return getOnlyElement(
      periods.filter(
        removed =>
          periods.filter(period => period !== removed).reduce(calculateLcm) ===
          shakePeriod,
      ),
    );
  },

  'math-league-6-8-0042': () => {
    const caramelCount = 9 * 10 * 11;
    const fudgeCount = 10 * 11 * 12;
    return calculateGcd(caramelCount, fudgeCount);
  },

  'math-league-6-8-0043': () => {
    const currentGcd = 12;
    const nextGcd = 7;
    return Math.min(
      ...listTuples(listRange(currentGcd, 600, currentGcd), 2)
        .filter(
          ([first, second]) =>
            calculateGcd(first, second) === currentGcd &&
            calculateGcd(first + 1, second + 1) === nextGcd,
        )
        .map(calculateSum),
    );
  },

  'math-league-6-8-0044': () => {
    const lcm = 180;
    const divisors = listDivisors(lcm);
    const listLargerClubs = members =>
      divisors
        .filter(candidate =>
          members.every(
            member =>
              member < candidate && calculateLcm(member, candidate) === lcm,
          ),
        )
        .map(candidate => [...members, candidate]);
    const clubs = listReachableStates([], listLargerClubs).map(
      ({ state }) => state,
    );
    const maxSize = Math.max(...clubs.map(club => club.length));
    return Math.min(
      ...clubs.filter(club => club.length === maxSize).map(calculateSum),
    );
  },

  'math-league-6-8-0045': () => calculateSum([71, 702, 7003, 70004]) % 7,

  'math-league-6-8-0046': () => {
    const biscuitCount = 97 * 98 * 99;
    const dogCount = 101;
    return biscuitCount % dogCount;
  },

  'math-league-6-8-0047': () =>
    listRange(100, 999).filter(value => value % 9 > value % 10).length,

  'math-league-6-8-0048': () => {
    const divisor = 7;
    return listRange(1000, 9999).filter(value =>
      [10, 100, 1000].every(
        unit => Math.floor(value / unit) % divisor === value % divisor,
      ),
    ).length;
  },
};
