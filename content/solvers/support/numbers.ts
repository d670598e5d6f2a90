import { calculateSum, listRange, sortNumbers } from './collections';

export const TOLERANCE = 1e-9;

export const DIGITS = listRange(0, 9);
export const THREE_DIGIT_NUMBERS = listRange(100, 999);

/** Compares two values of ordinary magnitude, ignoring floating-point rounding error. */
export function isCloseTo(left: number, right: number): boolean {
  return Math.abs(left - right) < TOLERANCE;
}

/** Returns the digits of the non-negative integer `value`, most significant first. */
export function listDigits(value: number | bigint): number[] {
  return [...String(value)].map(Number);
}

export function sumDigits(value: number | bigint): number {
  return calculateSum(listDigits(value));
}

export function joinDigits(digits: readonly number[]): number {
  return digits.reduce((value, digit) => value * 10 + digit, 0);
}

/** Returns the prime factors of `value` in ascending order, with repetition. */
export function listPrimeFactors(value: number): number[] {
  const factors: number[] = [];
  let quotient = value;
  for (let factor = 2; factor * factor <= quotient; factor += 1) {
    while (quotient % factor === 0) {
      factors.push(factor);
      quotient /= factor;
    }
  }
  return quotient > 1 ? [...factors, quotient] : factors;
}

export function isPrime(value: number): boolean {
  return Number.isInteger(value) && listPrimeFactors(value).length === 1;
}

export function isPerfectSquare(value: number): boolean {
  return Number.isInteger(Math.sqrt(value));
}

/** Returns the positive divisors of `value` in ascending order. */
export function listDivisors(value: number): number[] {
  const divisors = new Set<number>();
  for (let divisor = 1; divisor * divisor <= value; divisor += 1) {
    if (value % divisor === 0) {
      divisors.add(divisor).add(value / divisor);
    }
  }
  return sortNumbers([...divisors]);
}

export function calculateGcd(left: number, right: number): number {
  return right === 0 ? Math.abs(left) : calculateGcd(right, left % right);
}

export function calculateLcm(left: number, right: number): number {
  return (left / calculateGcd(left, right)) * right;
}

/** Returns the remainder in `0..modulus - 1`, also for a negative `value`. */
export function calculateModulo(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

/** Rounds `value` to the nearest multiple of `unit`. */
export function roundToNearest(value: number, unit: number): number {
  return Math.round(value / unit) * unit;
}

/** Returns the exact product of the integers `first..last`. */
export function multiplyRange(first: number, last: number): bigint {
  return listRange(first, last).reduce(
    (product, factor) => product * BigInt(factor),
    1n,
  );
}
