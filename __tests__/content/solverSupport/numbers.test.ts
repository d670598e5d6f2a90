import {
  calculateGcd,
  calculateLcm,
  calculateModulo,
  isCloseTo,
  isPerfectSquare,
  isPrime,
  joinDigits,
  listDigits,
  listDivisors,
  listPrimeFactors,
} from '../../../content/solvers/support/numbers';

test('ignores rounding error', () => {
  expect(isCloseTo(0.1 + 0.2, 0.3)).toBe(true);
});

test('lists the digits of a bigint', () => {
  expect(listDigits(2n ** 100n)).toHaveLength(31);
});

test('joins digits into a number', () => {
  expect(joinDigits([4, 0, 7])).toBe(407);
});

test('lists prime factors with repetition', () => {
  expect(listPrimeFactors(84)).toEqual([2, 2, 3, 7]);
});

test('recognizes primes', () => {
  expect([-3, 0, 1, 2, 2.5, 9, 97].filter(isPrime)).toEqual([2, 97]);
});

test('recognizes perfect squares', () => {
  expect([-4, 0, 8, 49].filter(isPerfectSquare)).toEqual([0, 49]);
});

test('lists the square root once among the divisors', () => {
  expect(listDivisors(16)).toEqual([1, 2, 4, 8, 16]);
});

test('calculates the greatest common divisor', () => {
  expect(calculateGcd(12, 18)).toBe(6);
});

test('calculates the least common multiple', () => {
  expect(calculateLcm(12, 18)).toBe(36);
});

test('the modulo of a negative value is not negative', () => {
  expect(calculateModulo(-1, 7)).toBe(6);
});
