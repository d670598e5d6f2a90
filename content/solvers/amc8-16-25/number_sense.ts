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
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { listGridCells } from '../support/figureData';
import { requireFigure } from '../support/figures';
import {
  calculateGcd,
  calculateLcm,
  DIGITS,
  joinDigits,
  listDigits,
  listDivisors,
  listPrimeFactors,
  multiplyRange,
  THREE_DIGIT_NUMBERS,
} from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import {
  calculateRange,
  countOccurrences,
  getCommonValue,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the number of multiples of `divisor` in `first..last`. */
function countMultiples(divisor, first, last) {
  return Math.floor(last / divisor) - Math.floor((first - 1) / divisor);
}

function calculateBigIntPower(base, exponent) {
  return listRange(1, exponent).reduce(
    product => product * BigInt(base),
    BigInt(1),
  );
}

export const solvers: Solvers = {
  'amc8-16-25-0001': ({ figure }) => {
    const { top, left } = requireFigure(figure, 'grid');
    return calculateSum(
      listGridCells(figure).map(
        ([row, column]) => Number(left[row]) * Number(top[column]),
      ),
    );
  },

  'amc8-16-25-0002': () => {
    const numberCount = 30;
    const oddSumCount = 12;
    const oddProductCount = 8;
    const [evenCount] = getOnlyElement(
      listCompositions(numberCount, 2).filter(([evens, odds]) =>
        listRange(1, Math.min(evens, odds)).some(
          runCount =>
            2 * runCount === oddSumCount && odds - runCount === oddProductCount,
        ),
      ),
    );
    return evenCount;
  },

  'amc8-16-25-0003': () => {
    const tileCount = 50;
    const windowSize = 5;
    // Consecutive windows have equal parity, so the parities repeat with period `windowSize`.
    const lengths = listTuples([0, 1], windowSize)
      .filter(period => calculateSum(period) % 2 === 1)
      .flatMap(period =>
        listRange(windowSize, tileCount).filter(length => {
          const oddCount = calculateSum(
            listRange(0, length - 1).map(index => period[index % windowSize]),
          );
          return Math.max(oddCount, length - oddCount) <= tileCount / 2;
        }),
      );
    return Math.max(...lengths);
  },

  'amc8-16-25-0004': () => {
    const [firstOperand, ...operands] = listRange(2, 10);
    return listTuples(['+', '*'], operands.length).filter(operators => {
      const terms = [firstOperand];
      operands.forEach((operand, index) => {
        terms.push(operators[index] === '+' ? operand : terms.pop() * operand);
      });
      return calculateSum(terms) % 2 === 1;
    }).length;
  },

  'amc8-16-25-0005': () => {
    const divisorCount = 12;
    const shownIndex = 8;
    const shownValue = 45;
    const sums = listRange(shownValue, shownValue ** 2, shownValue)
      .map(listDivisors)
      .filter(
        divisors =>
          divisors.length === divisorCount &&
          divisors[shownIndex] === shownValue,
      )
      .map(divisors => divisors[shownIndex - 1] + divisors[shownIndex + 1]);
    return getCommonValue(sums);
  },

  'amc8-16-25-0006': () => {
    const paintStart = 100;
    const paintEnd = 200;
    return listRange(1, paintEnd).filter(
      hopLength => countMultiples(hopLength, paintStart, paintEnd) === 2,
    ).length;
  },

  'amc8-16-25-0007': () => {
    const expectedSum = 75;
    return calculateSum(
      listRange(1, expectedSum ** 2).filter(value => {
        const [, second, third] = listDivisors(value).reverse();
        return second + third === expectedSum;
      }),
    );
  },

  'amc8-16-25-0008': () => {
    const period = calculateLcm(8, 9);
    const starts = listRange(1, period);
    return Math.max(
      ...listRange(1, 3 * period).filter(length =>
        starts.some(
          start =>
            countMultiples(9, start, start + length - 1) >
            countMultiples(8, start, start + length - 1),
        ),
      ),
    );
  },

  'amc8-16-25-0009': () => {
    const divisors = [11, 9, 5, 4];
    const products = listCartesianProduct([
      listRange(1, 9),
      [4],
      [7],
      DIGITS,
      DIGITS,
    ])
      .filter(digits =>
        divisors.every(
          (divisor, offset) => (joinDigits(digits) + offset) % divisor === 0,
        ),
      )
      .map(digits => digits[0] * digits[3]);
    return getCommonValue(products);
  },

  'amc8-16-25-0010': () => {
    const divisor = 72;
    return listRange(99, 10, -1)
      .map(last => listRange(99, last, -1).flatMap(listDigits))
      .find(
        digits =>
          digits.reduce(
            (remainder, digit) => (10 * remainder + digit) % divisor,
            0,
          ) === 0,
      ).length;
  },

  'amc8-16-25-0011': () =>
    listTuples(listRange(1, 9), 4).filter(digits =>
      digits.every(
        (_, index) =>
          joinDigits([...digits.slice(0, index), ...digits.slice(index + 1)]) %
            6 ===
          0,
      ),
    ).length,

  'amc8-16-25-0012': () => {
    const settings = listTuples(DIGITS, 3);
    const openSettings = settings.filter(
      digits => joinDigits(digits) % 11 === 0,
    );
    const lockedSettings = settings.filter(setting =>
      openSettings.every(
        openSetting =>
          setting.filter((digit, index) => digit !== openSetting[index])
            .length > 1,
      ),
    );
    return getCommonValue(lockedSettings.map(calculateSum));
  },

  'amc8-16-25-0013': () =>
    listRange(0, 99999, 99)
      .map(listDigits)
      .filter(digits => digits.length === 5 && calculateSum(digits) % 2 === 1)
      .length,

  'amc8-16-25-0014': () => {
    const divisor = 88;
    return listRange(divisor, 999999, divisor)
      .map(listDigits)
      .filter(digits =>
        digits.slice(1).every((digit, index) => digit >= digits[index]),
      ).length;
  },

  'amc8-16-25-0015': () => {
    const calculateShare = (divisors, factor) =>
      divisors.filter(divisor => divisor % factor === 0).length /
      divisors.length;
    const shares = listRange(6, 5000, 6)
      .map(listDivisors)
      .filter(
        divisors =>
          calculateShare(divisors, 2) === 3 / 4 &&
          calculateShare(divisors, 6) === 3 / 5,
      )
      .map(divisors => calculateShare(divisors, 36));
    return getCommonValue(shares);
  },

  'amc8-16-25-0016': () => {
    const topValue = 8640;
    // The bottom row a, b, c, d gives the top brick a * (b * c) ** 3 * d.
    const innerPairs = listTuples(listDivisors(topValue).slice(1), 2);
    return innerPairs
      .map(pair => topValue / calculateProduct(pair) ** 3)
      .filter(Number.isInteger)
      .flatMap(outerProduct =>
        listDivisors(outerProduct).filter(
          first => first > 1 && outerProduct / first > 1,
        ),
      ).length;
  },

  'amc8-16-25-0017': () => {
    const primeCount = 7;
    return THREE_DIGIT_NUMBERS.filter(
      value => listPrimeFactors(value).length === primeCount,
    ).length;
  },

  'amc8-16-25-0018': ({ figure }) => {
    const playerCount = 3;
    const handSize = 3;
    const hands = listCombinations(listSceneNumbers(figure), handSize);
    return getOnlyElement(
      listDistinct(hands.map(calculateProduct)).filter(product =>
        listCombinations(
          hands.filter(hand => calculateProduct(hand) === product),
          playerCount,
        ).some(deal => new Set(deal.flat()).size === playerCount * handSize),
      ),
    );
  },

  'amc8-16-25-0019': () => {
    const sectors = [4, 6, 9, 10, 15];
    const spinCount = 6;
    const products = listCompositions(spinCount, sectors.length, 0).map(
      counts =>
        calculateProduct(counts.map((count, index) => sectors[index] ** count)),
    );
    return listDistinct(products).length;
  },

  'amc8-16-25-0020': () => {
    const [smaller, larger] = [20, 21].map(last => multiplyRange(1, last));
    const isDivisible = (value, divisor) =>
      Number(value % BigInt(divisor)) === 0;
    return listRange(1, 9999).filter(
      divisor => isDivisible(larger, divisor) && !isDivisible(smaller, divisor),
    ).length;
  },

  'amc8-16-25-0021': () => {
    const squareCount = 12;
    const cubeCount = 4;
    // 12 has three prime factors, so at most three primes contribute square divisors.
    const primes = [2, 3, 5];
    const countPowerDivisors = (exponents, degree) =>
      calculateProduct(
        exponents.map(exponent => Math.floor(exponent / degree) + 1),
      );
    const candidates = listTuples(listRange(0, 3 * cubeCount), primes.length)
      .filter(
        exponents =>
          countPowerDivisors(exponents, 2) === squareCount &&
          countPowerDivisors(exponents, 3) === cubeCount,
      )
      .map(exponents =>
        calculateProduct(
          exponents.map((exponent, index) => primes[index] ** exponent),
        ),
      );
    return listDivisors(Math.min(...candidates)).length;
  },

  'amc8-16-25-0022': () => {
    const twoCount = 10;
    const threeCount = 16;
    return listCartesianProduct([
      listRange(0, twoCount),
      listRange(0, threeCount),
    ]).filter(
      ([twos, threes]) =>
        (twos + 1) * (threes + 1) ===
        (twoCount - twos + 1) * (threeCount - threes + 1),
    ).length;
  },

  'amc8-16-25-0023': () => {
    const yasminCount = 18;
    const pieceCount = 30;
    const listPieceEnds = count =>
      listRange(1, count).map(index => index / count);
    return calculateSum(
      listRange(1, pieceCount).filter(
        count =>
          new Set([yasminCount, count].flatMap(listPieceEnds)).size ===
          pieceCount,
      ),
    );
  },

  'amc8-16-25-0024': () => {
    const squareCount = 60;
    const tiledSide = 420;
    const perimeters = listTuples(listDivisors(tiledSide), 2)
      .filter(
        sides =>
          calculateLcm(...sides) === tiledSide &&
          calculateProduct(sides) === squareCount * calculateGcd(...sides) ** 2,
      )
      .map(sides => 2 * calculateSum(sides));
    return Math.min(...perimeters);
  },

  'amc8-16-25-0025': () => {
    const buoyAndLighthouse = 360;
    const lighthouseAndTower = 840;
    const listPartnerIntervals = (interval, period) =>
      listDivisors(period).filter(
        other => calculateLcm(interval, other) === period,
      );
    const periods = listDivisors(buoyAndLighthouse)
      .flatMap(lighthouse =>
        listCartesianProduct([
          listPartnerIntervals(lighthouse, buoyAndLighthouse),
          listPartnerIntervals(lighthouse, lighthouseAndTower),
        ]),
      )
      .map(([buoy, tower]) => calculateLcm(buoy, tower));
    return listDistinct(periods).length;
  },

  'amc8-16-25-0026': () => {
    const total = 101;
    const partCount = 4;
    const listDivisorPartitions = multiple =>
      listCombinations(listDivisors(multiple), partCount).filter(
        parts => calculateSum(parts) === total,
      );
    const minMultiple = listRange(1, 1000).find(
      multiple => listDivisorPartitions(multiple).length > 0,
    );
    return getCommonValue(
      listDivisorPartitions(minMultiple).map(calculateRange),
    );
  },

  'amc8-16-25-0027': () => {
    const increase = 12;
    const searchLimit = 100;
    return listCombinations(listRange(1, searchLimit), 2).filter(
      pair =>
        calculateGcd(...pair) + calculateLcm(...pair) ===
        calculateSum(pair) + increase,
    ).length;
  },

  'amc8-16-25-0028': () => {
    const mondayEggs = 101;
    const tuesdayEggs = 130;
    return listRange(1, 2 * tuesdayEggs).filter(
      size =>
        mondayEggs % size > 0 && tuesdayEggs % size === 2 * (mondayEggs % size),
    ).length;
  },

  'amc8-16-25-0029': () => {
    const integerCount = 50;
    const divisor = 15;
    const remainderSum = 355;
    return calculateSum(
      listRange(0, divisor - 1).filter(
        first =>
          calculateSum(
            listRange(first, first + integerCount - 1).map(
              value => value % divisor,
            ),
          ) === remainderSum,
      ),
    );
  },

  'amc8-16-25-0030': () => {
    const divisors = [8, 9, 10, 12, 15];
    const remainders = [3, 7, 9, 11, 4];
    const candidates = listRange(1, 359).filter(
      value =>
        divisors.filter(
          (divisor, index) => value % divisor !== remainders[index],
        ).length === 1,
    );
    return getOnlyElement(candidates) % 11;
  },

  'amc8-16-25-0031': () => {
    const divisors = [4, 6, 9];
    const score = 11;
    return THREE_DIGIT_NUMBERS.filter(
      value => calculateSum(divisors.map(divisor => value % divisor)) === score,
    ).length;
  },

  'amc8-16-25-0032': () => {
    const stickerPrice = 7;
    const badgePrice = 10;
    const countObjects = (tokenCount, price) =>
      Math.floor(tokenCount / price) + (tokenCount % price);
    return listRange(11, 2000).filter(
      tokenCount =>
        countObjects(tokenCount, stickerPrice) ===
        countObjects(tokenCount, badgePrice),
    ).length;
  },

  'amc8-16-25-0033': () => {
    const sumRemainders = dividend =>
      calculateSum(listRange(1, 100).map(divisor => dividend % divisor));
    return sumRemainders(999) - sumRemainders(1000);
  },

  'amc8-16-25-0034': () => {
    const modulus = 7;
    return listCombinations(listRange(1, 25), 2).filter(
      pair => calculateSum(pair) % modulus === calculateProduct(pair) % modulus,
    ).length;
  },

  'amc8-16-25-0035': () => {
    const lowerBound = calculateBigIntPower(5, 40);
    const upperBound = calculateBigIntPower(7, 45);
    return listRange(1, 100)
      .map(base => calculateBigIntPower(base, 30))
      .filter(power => lowerBound < power && power < upperBound).length;
  },

  'amc8-16-25-0036': () => {
    const searchLimit = 5000;
    return listRange(1, searchLimit).filter(
      count =>
        Math.floor(Math.sqrt(count)) === 2 * Math.floor(Math.cbrt(count)),
    ).length;
  },

  'amc8-16-25-0037': () => {
    const baseAndExponentSum = 101;
    return listRange(1, baseAndExponentSum - 1).filter(base => {
      const factors = listPrimeFactors(base);
      const exponents = factors.map(
        prime => countOccurrences(factors, prime) * (baseAndExponentSum - base),
      );
      return [2, 3].some(degree =>
        exponents.every(exponent => exponent % degree === 0),
      );
    }).length;
  },

  'amc8-16-25-0038': () => {
    const maxExponent = 100;
    const listPowers = base =>
      listRange(1, maxExponent / Math.log2(base)).map(exponent =>
        calculateBigIntPower(base, exponent),
      );
    const [targets, powersOf4, powersOf8, powersOf32] = [2, 4, 8, 32].map(
      listPowers,
    );
    const pairSums = new Set(
      listCartesianProduct([powersOf4, powersOf8]).map(([first, second]) =>
        String(first + second),
      ),
    );
    return targets.filter(target =>
      powersOf32.some(power => pairSums.has(String(target - power))),
    ).length;
  },

  'amc8-16-25-0039': () => {
    const squares = listRange(1, 1000)
      .map(root => String(root ** 2))
      .filter(text => text.length === 6);
    return listDistinct(squares.map(text => text.slice(0, -3))).length;
  },

  'amc8-16-25-0040': () =>
    listRange(1, 999).filter(
      value => Math.floor(10 * Math.sqrt(value)) % 10 === 9,
    ).length,
};
