import { evaluateLatex } from './evaluateLatex';

const MATH_DELIMITER = /(?<!\\)\$/g;
const PERCENT_SIGN = /\\?%/g;
/** Outside a formula, `3-5` is a range or a score, not a subtraction. */
const HYPHENATED_NUMBERS = /^\d+(?:-\d+)+$/;

/**
 * Returns the value of the Markdown choice `choiceSource`, or null for words,
 * times and ratios. The value of a percent choice is the number of percent.
 */
export function evaluateChoice(choiceSource: string): number | null {
  if (HYPHENATED_NUMBERS.test(choiceSource)) {
    return null;
  }
  return evaluateLatex(
    choiceSource.replace(MATH_DELIMITER, '').replace(PERCENT_SIGN, ''),
  );
}
