import Fraction from 'fraction.js';
import { createRationalAtom, sumValues } from '../arithmetic';
import {
  createChip,
  createFraction,
  createPhrase,
  type EquationTerm,
  joinTerms,
  type WidgetTone,
} from '../equation';

/** Returns `part` over `whole`, followed by its lowest terms if they differ. */
export function createRatioTerms(
  part: number,
  whole: number,
  tone: WidgetTone = 'purple',
): EquationTerm[] {
  const ratio = new Fraction(part, whole);
  const result = createChip(tone, createRationalAtom(ratio));
  return Number(ratio.d) === whole
    ? [result]
    : [createFraction(part, whole), '=', result];
}

/** Returns the sum of the nonzero `addends`; only the total if there are fewer than two. */
export function createSumTerms(addends: number[]): EquationTerm[] {
  const nonzeroAddends = addends.filter(addend => addend !== 0);
  const total = createChip('purple', sumValues(addends));
  return nonzeroAddends.length < 2
    ? [total]
    : [...joinTerms(nonzeroAddends, '+'), '=', total];
}

/** Returns a chip such as "2 of 5", which turns green when `count` reaches `total`. */
export function createProgressChip(count: number, total: number): EquationTerm {
  return createChip(
    count === total ? 'green' : 'purple',
    createPhrase('shapeWidgets:shared.progress', { count, total }),
  );
}
