import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCompositions,
} from '../support/combinatorics';
import { getPanels } from '../support/figureData';
import {
  calculateGcd,
  joinDigits,
  listDigits,
  listDivisors,
  listPrimeFactors,
} from '../support/numbers';
import { listReachableStates } from '../support/search';
import { findUniqueMaximum, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-11-15-0001': () => {
    const factor = 7;
    const terms = listRange(1, 30);
    const increase = 462;
    // Only an opening parenthesis directly after the multiplication sign can change the value.
    const evaluateExpression = groupedCount =>
      factor * calculateSum(terms.slice(0, groupedCount)) +
      calculateSum(terms.slice(groupedCount));
    return getOnlyElement(
      terms.filter(
        lastTerm =>
          evaluateExpression(lastTerm) - evaluateExpression(1) === increase,
      ),
    );
  },

  'amc8-11-15-0002': () => {
    const tokens = listRange(1, 30);
    const oddTokenCount = tokens.filter(token => token % 2 === 1).length;
    const evenTokenCount = tokens.length - oddTokenCount;
    const states = listReachableStates(
      { oddCount: 0, evenCount: 0, score: 0 },
      ({ oddCount, evenCount, score }) =>
        [
          { oddCount: oddCount + 1, evenCount },
          { oddCount, evenCount: evenCount + 1 },
        ]
          .filter(
            bowl =>
              bowl.oddCount <= oddTokenCount &&
              bowl.evenCount <= evenTokenCount,
          )
          .map(bowl => ({ ...bowl, score: score + (bowl.oddCount % 2) })),
    );
    return Math.max(...states.map(({ state }) => state.score));
  },

  'amc8-11-15-0003': () => {
    const clipSeconds = 90;
    return listCompositions(clipSeconds, 2).filter(
      ([elapsed, remaining]) =>
        elapsed % remaining === 0 || remaining % elapsed === 0,
    ).length;
  },

  'amc8-11-15-0004': () => {
    const digits = listDigits(5836);
    const divisor = 12;
    const numbers = listCartesianProduct([
      listRange(0, digits.length),
      listRange(0, 9),
    ]).map(([index, digit]) =>
      joinDigits([...digits.slice(0, index), digit, ...digits.slice(index)]),
    );
    return listDistinct(numbers).filter(
      value => listDigits(value).length === 5 && value % divisor === 0,
    ).length;
  },

  'amc8-11-15-0005': () => {
    const divisor = 99n;
    return listRange(2, 100).find(digitCount =>
      listCompositions(digitCount, 2).some(
        ([sevenCount, fiveCount]) =>
          BigInt('7'.repeat(sevenCount) + '5'.repeat(fiveCount)) % divisor ===
          0n,
      ),
    );
  },

  'amc8-11-15-0006': () => {
    const factors = listDivisors(7200);
    return factors.filter(
      factor => factors.includes(2 * factor) && !factors.includes(3 * factor),
    ).length;
  },

  'amc8-11-15-0007': () => {
    const price = 12;
    // Every prime factor p is less than 2 ** p, which bounds the product.
    return listRange(2, 2 ** price).filter(
      value => calculateSum(listPrimeFactors(value)) === price,
    ).length;
  },

  'amc8-11-15-0008': () => {
    const irisCount = 90;
    const maxDaisyCount = 199;
    const bouquetCount = 6;
    return listRange(0, maxDaisyCount).filter(
      daisyCount => calculateGcd(irisCount, daisyCount) === bouquetCount,
    ).length;
  },

  'amc8-11-15-0009': ({ figure }) => {
    const pressCount = 100;
    const [leftSize, rightSize] = getPanels(figure).map(
      dial => dial.sectors.length,
    );
    return listRange(1, pressCount).filter(
      press => press % leftSize === press % rightSize,
    ).length;
  },

  'amc8-11-15-0010': () => {
    const countLeftoverBags = (rollCount, bagSize, crateSize) =>
      Math.floor(rollCount / bagSize) % crateSize;
    return getCommonValue(
      listRange(1, 1000)
        .filter(
          rollCount =>
            rollCount % 4 === 3 && countLeftoverBags(rollCount, 4, 9) === 7,
        )
        .map(rollCount => countLeftoverBags(rollCount, 3, 6)),
    );
  },

  'amc8-11-15-0011': () => {
    const initialValue = -100;
    const pressCount = 50;
    return listRange(1, pressCount).reduce(
      value => Math.abs(value) - 7,
      initialValue,
    );
  },

  'amc8-11-15-0012': () => {
    const plotAreas = listRange(4, 7).map(exponent => 7 ** exponent);
    return Math.sqrt(calculateSum(plotAreas));
  },

  'amc8-11-15-0013': () => {
    const product = 4n ** 9n * 27n ** 4n;
    const powers = listRange(1, 64)
      .map(exponent => ({
        base: Math.round(Number(product) ** (1 / exponent)),
        exponent,
      }))
      .filter(
        ({ base, exponent }) => BigInt(base) ** BigInt(exponent) === product,
      );
    const power = findUniqueMaximum(powers, ({ base }) => -base);
    return power.base + power.exponent;
  },
};
