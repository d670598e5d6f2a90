import Fraction from 'fraction.js';
import { z } from 'zod';
import { createRationalAtom } from '../arithmetic';
import { createControlModel } from '../controls';
import {
  createChip,
  createPhrase,
  type EquationTerm,
  joinTerms,
} from '../equation';
import { createRange, roundFloat } from '../range';
import { challengeTextShape } from '../widgetModel';

export const percentBarSchema = z.strictObject({
  type: z.literal('percentBar'),
  whole: z.int().positive(),
  percent: z.number(),
  percentStep: z.literal([1, 2, 5, 10, 12.5, 20, 25]).default(5),
  wholeStep: z.int().positive().default(10),
  adjustable: z.array(z.enum(['percent', 'whole'])).default(['percent']),
  challenge: z.strictObject({
    ...challengeTextShape,
    part: z.number().optional(),
    percent: z.number().optional(),
    whole: z.int().optional(),
  }),
});
export type PercentBarConfig = z.output<typeof percentBarSchema>;

const MAX_WHOLE_STEPS = 40;

export function calculatePercentOf(percent: number, whole: number): number {
  return roundFloat((percent * whole) / 100);
}

function getConversionRow(percent: number): EquationTerm[] {
  const decimal = percent / 100;
  const fractionTerms = Number.isInteger(decimal)
    ? []
    : [createRationalAtom(new Fraction(percent).div(100))];
  return joinTerms([`${percent}%`, ...fractionTerms, decimal], '=');
}

export const percentBarModel = createControlModel<
  PercentBarConfig,
  'percent' | 'whole'
>({
  createInitialState: ({ percent, whole }) => ({ percent, whole }),
  listAdjustable: config => config.adjustable,
  getRanges: ({ percentStep, whole, wholeStep, adjustable }) => ({
    percent: createRange(0, 100, percentStep),
    whole: adjustable.includes('whole')
      ? createRange(wholeStep, wholeStep * MAX_WHOLE_STEPS, wholeStep)
      : createRange(whole, whole),
  }),
  getMeasures: (_config, { percent, whole }) => ({
    percent,
    whole,
    part: calculatePercentOf(percent, whole),
  }),
  getEquation: (_config, { percent, whole }) => [
    [
      createChip('purple', `${percent}%`),
      createPhrase('numberWidgets:shared.of'),
      whole,
      '=',
      createChip('amber', calculatePercentOf(percent, whole)),
    ],
    getConversionRow(percent),
  ],
});
