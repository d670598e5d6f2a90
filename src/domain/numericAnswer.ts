import Fraction from 'fraction.js';

export const MAX_ANSWER_LENGTH = 12;

/** `invalid` input is not an answer at all, and records no attempt. */
export type Verdict = 'correct' | 'incorrect' | 'invalid';

const UNICODE_MINUS = '\u2212';
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
// An optional whole part, a numerator and a nonzero denominator.
const FRACTION_PATTERN = /^-?(\d+ )?\d+\/0*[1-9]\d*$/;

/**
 * Returns the exact value of an integer, a decimal, a fraction or a mixed
 * number such as `2 1/4`, or null if `input` is none of these.
 */
export function parseNumericAnswer(input: string): Fraction | null {
  const text = input.trim().replace(UNICODE_MINUS, '-');
  const isNumber = DECIMAL_PATTERN.test(text) || FRACTION_PATTERN.test(text);
  if (!isNumber || text.length > MAX_ANSWER_LENGTH) {
    return null;
  }
  return new Fraction(text);
}

/** Compares `input` with `expectedAnswer` as exact rationals. */
export function gradeNumericAnswer(
  input: string,
  expectedAnswer: string,
): Verdict {
  const expectedValue = parseNumericAnswer(expectedAnswer);
  if (expectedValue === null) {
    throw new RangeError(`expectedAnswer "${expectedAnswer}" is not a number`);
  }
  const value = parseNumericAnswer(input);
  if (value === null) {
    return 'invalid';
  }
  return value.equals(expectedValue) ? 'correct' : 'incorrect';
}
