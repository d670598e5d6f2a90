import { z } from 'zod';
import { getEqualitySign, getRelation } from '../arithmetic';
import { createControlModel } from '../controls';
import {
  createChip,
  createFraction,
  createPhrase,
  type EquationAtom,
  type EquationTerm,
  formatNumber,
} from '../equation';
import { createRange, roundFloat } from '../range';
import { listFailures, MAX_DENOMINATOR } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

export const MAX_LINE_STEPS = 50;

export const numberLineSchema = z.strictObject({
  type: z.literal('numberLine'),
  min: z.number(),
  max: z.number(),
  step: z.number().positive().default(1),
  denominator: z.int().min(2).max(MAX_DENOMINATOR).optional(),
  a: z.number(),
  b: z.number().optional(),
  show: z.enum(['compare', 'distance', 'halfway']).default('compare'),
  roundTo: z.number().positive().optional(),
  adjustable: z.array(z.enum(['a', 'b'])).default(['a']),
  challenge: z.strictObject({
    ...challengeTextShape,
    a: z.number().optional(),
    b: z.number().optional(),
    distance: z.number().optional(),
    halfway: z.number().optional(),
  }),
});
export type NumberLineConfig = z.output<typeof numberLineSchema>;

/** Rounds `value` to the nearest multiple of `unit`; a tie rounds up. */
export function roundToMultiple(value: number, unit: number): number {
  return roundFloat(Math.round(roundFloat(value / unit)) * unit);
}

/** With `denominator`, every position is a numerator. A halfway point can be half of one. */
function createPosition(
  { denominator }: NumberLineConfig,
  value: number,
): EquationAtom {
  if (denominator === undefined) {
    return value;
  }
  const multiplier = Number.isInteger(value) ? 1 : 2;
  return createFraction(
    formatNumber(value * multiplier),
    denominator * multiplier,
  );
}

function getSinglePointRow(
  config: NumberLineConfig,
  a: number,
): EquationTerm[] {
  const chip = createChip('purple', createPosition(config, a));
  if (config.roundTo !== undefined) {
    return [
      chip,
      createPhrase('numberWidgets:numberLine.roundsTo'),
      createChip(
        'amber',
        createPosition(config, roundToMultiple(a, config.roundTo)),
      ),
    ];
  }
  if (config.show === 'distance') {
    return [
      createPhrase('numberWidgets:numberLine.fromZeroTo'),
      chip,
      '=',
      createChip('amber', createPosition(config, Math.abs(a))),
    ];
  }
  if (config.denominator !== undefined) {
    const decimal = a / config.denominator;
    return [chip, getEqualitySign(decimal), decimal];
  }
  return [createPhrase('numberWidgets:numberLine.isAt'), chip];
}

function getTwoPointRow(
  config: NumberLineConfig,
  a: number,
  b: number,
): EquationTerm[] {
  const chipA = createChip('purple', createPosition(config, a));
  const chipB = createChip('blue', createPosition(config, b));
  if (config.show === 'compare') {
    return [chipA, getRelation(a, b), chipB];
  }
  if (config.show === 'halfway') {
    return [
      createPhrase('numberWidgets:numberLine.halfwayIs'),
      createChip('amber', createPosition(config, (a + b) / 2)),
    ];
  }
  const [lowChip, highChip] = a <= b ? [chipA, chipB] : [chipB, chipA];
  const subtrahend = Math.min(a, b) < 0 ? ['(', lowChip, ')'] : [lowChip];
  return [
    highChip,
    '−',
    ...subtrahend,
    '=',
    createChip('amber', createPosition(config, Math.abs(a - b))),
  ];
}

export const numberLineModel = createControlModel<NumberLineConfig, 'a' | 'b'>({
  createInitialState: ({ a, b, min }) => ({ a, b: b ?? min }),
  listAdjustable: config => config.adjustable,
  getRanges: ({ min, max, step }) => ({
    a: createRange(min, max, step),
    b: createRange(min, max, step),
  }),
  getMeasures: (config, { a, b }) =>
    config.b === undefined
      ? { a, b: null, distance: Math.abs(a), halfway: null }
      : { a, b, distance: Math.abs(a - b), halfway: (a + b) / 2 },
  getEquation: (config, { a, b }) => [
    config.b === undefined
      ? getSinglePointRow(config, a)
      : getTwoPointRow(config, a, b),
  ],
  findConfigErrors: ({ min, max, step, b, show, roundTo, adjustable }) =>
    listFailures([
      [
        max <= min || roundFloat((max - min) / step) > MAX_LINE_STEPS,
        `min..max must span 1 to ${MAX_LINE_STEPS} steps`,
      ],
      [
        b === undefined && (show === 'halfway' || adjustable.includes('b')),
        'b is required by show or adjustable',
      ],
      [
        b === undefined && show === 'distance' && (min > 0 || max < 0),
        'min..max must contain 0 to show the distance of one point',
      ],
      [
        roundTo !== undefined &&
          (b !== undefined ||
            [min, max].some(end => roundToMultiple(end, roundTo) !== end)),
        'roundTo requires one point, and min and max that are its multiples',
      ],
    ]),
});
