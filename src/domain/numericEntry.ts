import type { RichTextSource } from '../types/content';
import { MAX_ANSWER_LENGTH, parseNumericAnswer } from './numericAnswer';

export const BACKSPACE_KEY = 'backspace';

interface NumericEntryParts {
  /** The sign and whole part, or all of an entry that has no fraction. */
  prefix: string;
  /** `denominator` is null until the slash is typed. */
  fraction: { numerator: string; denominator: string | null } | null;
}

/** Returns `entry` after a press of `keyValue`, which is a character or `BACKSPACE_KEY`. */
export function applyKeypadKey(entry: string, keyValue: string): string {
  if (keyValue === BACKSPACE_KEY) {
    return entry.slice(0, -1);
  }
  // A space anywhere but after a whole number would be invisible in the typeset entry.
  const isMisplacedSpace = keyValue === ' ' && !/^-?\d+$/.test(entry);
  if (isMisplacedSpace || entry.length >= MAX_ANSWER_LENGTH) {
    return entry;
  }
  return entry + keyValue;
}

/** Splits `entry`, which may be incomplete, into the parts that are typeset separately. */
export function splitNumericEntry(entry: string): NumericEntryParts {
  const match = /^([^ /]* |-?)([^/]*)(?:\/(.*))?$/.exec(entry);
  if (match === null || !/[ /]/.test(entry)) {
    return { prefix: entry, fraction: null };
  }
  const [, prefix, numerator, denominator = null] = match;
  return { prefix: prefix.trim(), fraction: { numerator, denominator } };
}

/** Returns `entry` as a formula, with a stacked fraction if it is a valid one. */
export function formatNumericAnswer(entry: string): RichTextSource {
  const trimmedEntry = entry.trim();
  const { prefix, fraction } = splitNumericEntry(trimmedEntry);
  if (fraction === null || parseNumericAnswer(trimmedEntry) === null) {
    return `$${trimmedEntry.replaceAll(' ', '\\;')}$`;
  }
  return `$${prefix}\\frac{${fraction.numerator}}{${fraction.denominator}}$`;
}

/** Returns the reason why `entry`, which the grader rejected, is not a number. */
export function classifyInvalidEntry(
  entry: string,
): 'zeroDenominator' | 'missingDenominator' | 'malformed' {
  if (/\d\/0+$/.test(entry)) {
    return 'zeroDenominator';
  }
  return /(\d\/| \d+)$/.test(entry) ? 'missingDenominator' : 'malformed';
}
