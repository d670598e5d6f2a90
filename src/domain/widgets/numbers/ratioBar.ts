import Fraction from 'fraction.js';
import { z } from 'zod';
import { sumValues } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import { createChip, joinTerms, type WidgetTone } from '../equation';
import { createRange, listIntegers } from '../range';
import { labelSchema, listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

const MAX_UNITS = 8;

const controlNameSchema = z.enum([
  'unitValue',
  'firstUnits',
  'secondUnits',
  'added',
  'moved',
]);
type ControlName = z.output<typeof controlNameSchema>;

export const ratioBarSchema = z.strictObject({
  type: z.literal('ratioBar'),
  bars: z
    .array(
      z.strictObject({
        label: labelSchema,
        units: z.int().min(0).max(MAX_UNITS).default(0),
        extra: z.int().min(0).default(0),
      }),
    )
    .min(2)
    .max(3),
  unitValue: z.int().default(1),
  max: z.int().min(2).max(40).default(12),
  show: z
    .array(z.enum(['total', 'difference', 'ratio']))
    .min(1)
    .default(['total']),
  addedLabel: labelSchema.optional(),
  adjustable: z.array(controlNameSchema).default(['unitValue']),
  challenge: z.strictObject({
    ...challengeTextShape,
    total: z.int().optional(),
    difference: z.int().optional(),
    first: z.int().optional(),
    second: z.int().optional(),
    ratio: z
      .string()
      .regex(/^\d+(:\d+){1,2}$/)
      .optional(),
  }),
});
export type RatioBarConfig = z.output<typeof ratioBarSchema>;

export const BAR_TONES: WidgetTone[] = ['purple', 'blue', 'pink'];

export interface BarSegment {
  kind: 'unit' | 'extra' | 'added' | 'moved';
  value: number;
}

/** Returns the segments of each bar. `moved` goes from the first bar's `extra` to the second bar. */
export function listBarSegments(
  { bars }: RatioBarConfig,
  state: ControlValues<ControlName>,
): BarSegment[][] {
  return bars.map((bar, index) => {
    const unitCount = [state.firstUnits, state.secondUnits, bar.units][index];
    const segments: BarSegment[] = [
      { kind: 'added', value: state.added },
      ...listIntegers(1, unitCount).map((): BarSegment => ({
        kind: 'unit',
        value: state.unitValue,
      })),
      {
        kind: 'extra',
        value: index === 0 ? bar.extra - state.moved : bar.extra,
      },
      { kind: 'moved', value: index === 1 ? state.moved : 0 },
    ];
    return segments.filter(({ value }) => value > 0);
  });
}

export function listBarTotals(
  config: RatioBarConfig,
  state: ControlValues<ControlName>,
): number[] {
  return listBarSegments(config, state).map(segments =>
    sumValues(segments.map(({ value }) => value)),
  );
}

function simplifyRatio(values: number[]): number[] {
  const divisor = values
    .reduce((gcd, value) => gcd.gcd(value), new Fraction(0))
    .valueOf();
  return values.map(value => value / divisor);
}

export const ratioBarModel = createControlModel<RatioBarConfig, ControlName>({
  createInitialState: ({ unitValue, bars }) => ({
    unitValue,
    firstUnits: bars[0].units,
    secondUnits: bars[1].units,
    added: 0,
    moved: 0,
  }),
  listAdjustable: config => config.adjustable,
  getRanges: ({ max, bars }) => ({
    unitValue: createRange(1, max),
    firstUnits: createRange(Math.min(1, bars[0].units), MAX_UNITS),
    secondUnits: createRange(Math.min(1, bars[1].units), MAX_UNITS),
    added: createRange(0, max),
    moved: createRange(0, bars[0].extra),
  }),
  getMeasures(config, state) {
    const totals = listBarTotals(config, state);
    const [first, second] = totals;
    return {
      first,
      second,
      total: sumValues(totals),
      difference: Math.abs(first - second),
      ratio: simplifyRatio(totals).join(':'),
    };
  },
  getEquation(config, state) {
    const totals = listBarTotals(config, state);
    const chips = totals.map((total, index) =>
      createChip(BAR_TONES[index], total),
    );
    const [largerChip, smallerChip] =
      totals[0] >= totals[1] ? chips : [chips[1], chips[0]];
    const lowestTerms = simplifyRatio(totals).join(' : ');
    const simplifiedTerms =
      lowestTerms === totals.join(' : ') ? [] : ['=', lowestTerms];
    const rows = {
      total: [...joinTerms(chips, '+'), '=', sumValues(totals)],
      difference: [
        largerChip,
        '−',
        smallerChip,
        '=',
        Math.abs(totals[0] - totals[1]),
      ],
      ratio: [...joinTerms(chips, ':'), ...simplifiedTerms],
    };
    return config.show.map(name => rows[name]);
  },
  findConfigErrors: ({ bars }) =>
    listFailures([
      [
        bars.some(({ units, extra }) => units + extra === 0),
        'every bar requires units or extra',
      ],
    ]),
});
