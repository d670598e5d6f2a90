import { z } from 'zod';
import { createChip, createPhrase, joinTerms } from '../equation';
import { listIndexSequences, swapItems } from '../lists';
import { listIntegers } from '../range';
import { challengeTextShape, type WidgetModel } from '../widgetModel';

const MAX_CARD_COUNT = 6;

export const digitCardsSchema = z.strictObject({
  type: z.literal('digitCards'),
  numbers: z.array(z.int().min(1).max(9999)).min(1).max(2),
  operation: z.enum(['add', 'subtract', 'multiply']).default('add'),
  challenge: z.strictObject({
    ...challengeTextShape,
    value: z.int(),
    extreme: z.enum(['largest', 'smallest']).optional(),
  }),
});
export type DigitCardsConfig = z.output<typeof digitCardsSchema>;

interface DigitCardsState {
  /** The digits of all the numbers, concatenated. */
  digits: string;
  selectedIndex: number | null;
}

export const CARD_OPERATORS = { add: '+', subtract: '−', multiply: '×' };

/** Splits `digits` into numerals with the lengths of `config.numbers`. */
export function splitNumerals(
  { numbers }: DigitCardsConfig,
  digits: string,
): string[] {
  const firstLength = String(numbers[0]).length;
  return [digits.slice(0, firstLength), digits.slice(firstLength)].slice(
    0,
    numbers.length,
  );
}

/** Returns null if a numeral has a leading zero. */
function calculateResult(
  config: DigitCardsConfig,
  digits: string,
): number | null {
  const numerals = splitNumerals(config, digits);
  if (numerals.some(numeral => /^0./.test(numeral))) {
    return null;
  }
  const [first, second] = numerals.map(Number);
  if (numerals.length === 1) {
    return first;
  }
  return {
    add: first + second,
    subtract: first - second,
    multiply: first * second,
  }[config.operation];
}

function listPermutations(digits: string): string[] {
  const indexCounts = [...digits].map(() => digits.length);
  const allowRepeats = false;
  return listIndexSequences(indexCounts, allowRepeats).map(indexes =>
    indexes.map(index => digits[index]).join(''),
  );
}

/** A move is the index of the tapped card. The second tap swaps two cards. */
export const digitCardsModel: WidgetModel<
  DigitCardsConfig,
  DigitCardsState,
  number
> = {
  createInitialState: ({ numbers }) => ({
    digits: numbers.join(''),
    selectedIndex: null,
  }),
  listMoves: (_config, { digits }) => listIntegers(0, digits.length - 1),
  applyMove(_config, { digits, selectedIndex }, index) {
    if (selectedIndex === null) {
      return { digits, selectedIndex: index };
    }
    const swapped = swapItems([...digits], [selectedIndex, index]);
    return { digits: swapped.join(''), selectedIndex: null };
  },
  getEquation(config, { digits }) {
    const result = calculateResult(config, digits);
    if (result === null) {
      return [[createPhrase('numberWidgets:digitCards.leadingZero')]];
    }
    const terms =
      config.numbers.length === 1
        ? joinTerms(
            [...digits].map(
              (digit, index) =>
                Number(digit) * 10 ** (digits.length - 1 - index),
            ),
            '+',
          )
        : joinTerms(
            splitNumerals(config, digits),
            CARD_OPERATORS[config.operation],
          );
    return [[...terms, '=', createChip('purple', result)]];
  },
  isChallengeMet: (config, { digits }) =>
    calculateResult(config, digits) === config.challenge.value,
  findConfigErrors(config) {
    const digits = config.numbers.join('');
    const { value, extreme } = config.challenge;
    if (digits.length > MAX_CARD_COUNT) {
      return [`numbers have more than ${MAX_CARD_COUNT} digits in total`];
    }
    if (extreme === undefined) {
      return [];
    }
    const results = listPermutations(digits)
      .flatMap(permutation => calculateResult(config, permutation) ?? [])
      .filter(result => result >= 0);
    const expectedValue =
      extreme === 'largest' ? Math.max(...results) : Math.min(...results);
    return value === expectedValue
      ? []
      : [`the ${extreme} value is ${expectedValue}, not ${value}`];
  },
};
