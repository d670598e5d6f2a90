import Fraction from 'fraction.js';
import { z } from 'zod';
import { createRationalAtom } from '../arithmetic';
import { createControlModel } from '../controls';
import {
  createChip,
  createFraction,
  createPhrase,
  joinTerms,
  type WidgetTone,
} from '../equation';
import { createRange } from '../range';
import {
  fractionGoalSchema,
  listFailures,
  timelineShape,
} from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

export const tankSchema = z.strictObject({
  type: z.literal('tank'),
  fillTimes: z.array(z.int().min(2).max(60)).min(1).max(2),
  drainTime: z.int().min(2).max(60).optional(),
  ...timelineShape,
  challenge: z.strictObject({
    ...challengeTextShape,
    filled: fractionGoalSchema,
  }),
});
export type TankConfig = z.output<typeof tankSchema>;

export const TAP_TONES: WidgetTone[] = ['purple', 'blue'];

/** Returns the fraction of the tank that fills in one unit of time. */
export function calculateNetRate({
  fillTimes,
  drainTime,
}: TankConfig): Fraction {
  const fillRate = fillTimes.reduce(
    (rate, fillTime) => rate.add(1, fillTime),
    new Fraction(0),
  );
  return drainTime === undefined ? fillRate : fillRate.sub(1, drainTime);
}

export const tankModel = createControlModel<TankConfig, 'time'>({
  createInitialState: () => ({ time: 0 }),
  getRanges: config => ({
    time: createRange(
      0,
      Math.min(config.maxTime, calculateNetRate(config).inverse().valueOf()),
      config.timeStep,
    ),
  }),
  getMeasures: (config, { time }) => ({
    filled: calculateNetRate(config).mul(time).toFraction(),
  }),
  getEquation(config, { time }) {
    const fillChips = config.fillTimes.map((fillTime, index) =>
      createChip(TAP_TONES[index], createFraction(time, fillTime)),
    );
    const drainTerms =
      config.drainTime === undefined
        ? []
        : ['−', createChip('pink', createFraction(time, config.drainTime))];
    return [
      [
        ...joinTerms(fillChips, '+'),
        ...drainTerms,
        '=',
        createChip(
          'green',
          createRationalAtom(calculateNetRate(config).mul(time)),
        ),
        createPhrase('numberWidgets:tank.unit'),
      ],
    ];
  },
  findConfigErrors: config =>
    listFailures([
      [
        calculateNetRate(config).valueOf() <= 0,
        'drainTime empties the tank at least as fast as fillTimes fill it',
      ],
    ]),
});
