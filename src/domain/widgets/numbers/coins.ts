import { z } from 'zod';
import { sumValues } from '../arithmetic';
import {
  createChip,
  createPhrase,
  joinTerms,
  type WidgetTone,
} from '../equation';
import { createRange, snapToRange } from '../range';
import { challengeTextShape, type WidgetModel } from '../widgetModel';

export const MAX_COINS_PER_VALUE = 8;

const STANDARD_VALUES = [25, 10, 5, 1];
const STANDARD_TONES: WidgetTone[] = ['blue', 'amber', 'gray', 'pink'];

export const coinsSchema = z.strictObject({
  type: z.literal('coins'),
  values: z
    .array(z.int().min(1).max(99))
    .min(2)
    .max(4)
    .default(STANDARD_VALUES),
  price: z.int().positive().optional(),
  challenge: z.strictObject({
    ...challengeTextShape,
    total: z.int().min(1).max(999),
    coinCount: z.int().optional(),
    fewest: z.literal(true).optional(),
  }),
});
export type CoinsConfig = z.output<typeof coinsSchema>;

interface CoinMove {
  index: number;
  change: 1 | -1;
}

/** Gives each standard coin the same tone in every widget, and other values the remaining tones. */
export function listCoinTones(values: number[]): WidgetTone[] {
  const otherValues = values.filter(value => !STANDARD_VALUES.includes(value));
  const remainingTones = STANDARD_TONES.filter(
    (_tone, index) => !values.includes(STANDARD_VALUES[index]),
  );
  return values.map(value =>
    STANDARD_VALUES.includes(value)
      ? STANDARD_TONES[STANDARD_VALUES.indexOf(value)]
      : remainingTones[otherValues.indexOf(value)],
  );
}

/** Returns the fewest coins of `values` that add up to `total`, or Infinity if none do. */
export function countFewestCoins(values: number[], total: number): number {
  const fewestByTotal = [0];
  for (let amount = 1; amount <= total; amount += 1) {
    const candidates = values
      .filter(value => value <= amount)
      .map(value => fewestByTotal[amount - value] + 1);
    fewestByTotal.push(Math.min(...candidates));
  }
  return fewestByTotal[total];
}

function calculateTotal({ values }: CoinsConfig, counts: number[]): number {
  return sumValues(counts.map((count, index) => count * values[index]));
}

/** The state is the number of coins of each value. */
export const coinsModel: WidgetModel<CoinsConfig, number[], CoinMove> = {
  createInitialState: ({ values }) => values.map(() => 0),
  listMoves: ({ values }) =>
    values.map((_value, index) => ({ index, change: 1 })),
  applyMove: (_config, counts, move) =>
    counts.map((count, index) =>
      index === move.index
        ? snapToRange(count + move.change, createRange(0, MAX_COINS_PER_VALUE))
        : count,
    ),
  getEquation(config, counts) {
    const total = calculateTotal(config, counts);
    const totalChip = createChip('purple', `${total}¢`);
    const tones = listCoinTones(config.values);
    const subtotals = counts.flatMap((count, index) =>
      count === 0
        ? []
        : [createChip(tones[index], count * config.values[index])],
    );
    const countRow = [
      createPhrase('numberWidgets:coins.make', { count: sumValues(counts) }),
      totalChip,
    ];
    if (config.price !== undefined) {
      return [
        countRow,
        [`${config.price}¢`, '+', totalChip, '=', `${config.price + total}¢`],
      ];
    }
    return subtotals.length > 1
      ? [joinTerms(subtotals, '+'), countRow]
      : [countRow];
  },
  isChallengeMet(config, counts) {
    const { total, coinCount, fewest } = config.challenge;
    if (calculateTotal(config, counts) !== total) {
      return false;
    }
    const expectedCount = fewest
      ? countFewestCoins(config.values, total)
      : coinCount;
    return expectedCount === undefined || sumValues(counts) === expectedCount;
  },
};
