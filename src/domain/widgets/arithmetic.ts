import Fraction from 'fraction.js';
import { createFraction, type EquationAtom, formatNumber } from './equation';
import { listIntegers, roundFloat } from './range';

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function getRelation(left: number, right: number): '<' | '=' | '>' {
  if (roundFloat(left - right) === 0) {
    return '=';
  }
  return left < right ? '<' : '>';
}

/** Returns `≈` if `formatNumber` rounds `value`. */
export function getEqualitySign(value: number): '=' | '≈' {
  return roundFloat(value - Number(value.toFixed(3))) === 0 ? '=' : '≈';
}

/** Formats `value` to follow an operator: a negative number gets parentheses. */
export function formatOperand(value: number): string {
  return value < 0 ? `(${formatNumber(value)})` : formatNumber(value);
}

/** Formats a multiple of `letter`, omitting a coefficient of 1. */
export function formatMonomial(coefficient: number, letter: string): string {
  return formatNumber(coefficient).replace(/^(−?)1$/, '$1') + letter;
}

/** Lists the factor pairs of `value`, smaller factor first, starting with `[1, value]`. */
export function listFactorPairs(value: number): [number, number][] {
  return listIntegers(1, Math.floor(Math.sqrt(value)))
    .filter(factor => value % factor === 0)
    .map(factor => [factor, value / factor]);
}

export function listPrimeFactors(value: number): number[] {
  const pairs = listFactorPairs(value);
  return pairs.length === 1
    ? [value]
    : [pairs[1][0], ...listPrimeFactors(pairs[1][1])];
}

export function calculateLcm(left: number, right: number): number {
  return new Fraction(left).lcm(right).valueOf();
}

export function formatLowestTerms(
  numerator: number,
  denominator: number,
): string {
  return new Fraction(numerator, denominator).toFraction();
}

/** Returns `value` as an integer, or as a fraction in lowest terms. */
export function createRationalAtom(value: Fraction): EquationAtom {
  const numerator = Number(value.s) * Number(value.n);
  const denominator = Number(value.d);
  return denominator === 1
    ? numerator
    : createFraction(formatNumber(numerator), denominator);
}
