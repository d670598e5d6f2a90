import { z } from 'zod';
import { type ControlValues, createControlModel } from '../controls';
import {
  createChip,
  createPhrase,
  type Equation,
  formatNumber,
  type WidgetTone,
} from '../equation';
import { createRange, roundFloat } from '../range';
import { labelSchema, listFailures, timelineShape } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

const MAX_SPEED_STEPS = 20;

export const SPEED_NAMES = ['firstSpeed', 'secondSpeed'] as const;
const controlNameSchema = z.enum(['time', ...SPEED_NAMES]);
type ControlName = z.output<typeof controlNameSchema>;

export const motionSchema = z.strictObject({
  type: z.literal('motion'),
  length: z.int().min(4).max(999),
  movers: z
    .array(
      z.strictObject({
        label: labelSchema,
        start: z.int().min(0).default(0),
        speed: z.int().positive(),
        direction: z.enum(['right', 'left']).default('right'),
      }),
    )
    .min(1)
    .max(2),
  distanceUnit: z.enum(['m', 'km', 'ft', 'mi']).default('m'),
  ...timelineShape,
  speedStep: z.int().positive().default(1),
  showGraph: z.boolean().default(false),
  adjustable: z.array(controlNameSchema).default(['time']),
  challenge: z.strictObject({
    ...challengeTextShape,
    gap: z.number().optional(),
    time: z.number().optional(),
    firstPosition: z.number().optional(),
  }),
});
export type MotionConfig = z.output<typeof motionSchema>;
export type MotionState = ControlValues<ControlName>;

export const MOVER_TONES: WidgetTone[] = ['purple', 'blue'];

export function listPositions(
  { movers }: MotionConfig,
  state: MotionState,
): number[] {
  return movers.map(({ start, direction }, index) => {
    const distance = state[SPEED_NAMES[index]] * state.time;
    return roundFloat(
      direction === 'right' ? start + distance : start - distance,
    );
  });
}

/** Returns the time at which the first mover reaches an end of the road. */
function calculateArrivalTime(
  { movers, length }: MotionConfig,
  state: MotionState,
): number {
  return Math.min(
    ...movers.map(
      ({ start, direction }, index) =>
        (direction === 'right' ? length - start : start) /
        state[SPEED_NAMES[index]],
    ),
  );
}

export const motionModel = createControlModel<MotionConfig, ControlName>({
  createInitialState({ movers, speedStep }) {
    const [firstSpeed, secondSpeed = speedStep] = movers.map(
      ({ speed }) => speed,
    );
    return { firstSpeed, secondSpeed, time: 0 };
  },
  listAdjustable: config => config.adjustable,
  getRanges(config, state) {
    const { maxTime, timeStep, speedStep } = config;
    const speedRange = createRange(
      speedStep,
      speedStep * MAX_SPEED_STEPS,
      speedStep,
    );
    return {
      firstSpeed: speedRange,
      secondSpeed: speedRange,
      time: createRange(
        0,
        Math.min(maxTime, calculateArrivalTime(config, state)),
        timeStep,
      ),
    };
  },
  getMeasures(config, state) {
    const positions = listPositions(config, state);
    return {
      time: state.time,
      firstPosition: positions[0],
      gap:
        positions.length === 2 ? Math.abs(positions[0] - positions[1]) : null,
    };
  },
  getEquation(config, state) {
    const formatDistance = (distance: number): string =>
      `${formatNumber(distance)} ${config.distanceUnit}`;
    const rows: Equation = config.movers.map((_mover, index) => {
      const speed = state[SPEED_NAMES[index]];
      return [
        speed,
        '×',
        state.time,
        '=',
        createChip(MOVER_TONES[index], formatDistance(speed * state.time)),
      ];
    });
    const positions = listPositions(config, state);
    if (positions.length === 2) {
      rows.push([
        createPhrase('numberWidgets:motion.gap'),
        createChip(
          'amber',
          formatDistance(Math.abs(positions[0] - positions[1])),
        ),
      ]);
    }
    return rows;
  },
  findConfigErrors: ({ movers, length, adjustable }) =>
    listFailures([
      [
        movers.some(({ start }) => start > length),
        `a mover's start exceeds length ${length}`,
      ],
      [!adjustable.includes('time'), 'adjustable must include time'],
      [
        movers.length === 1 && adjustable.includes('secondSpeed'),
        'adjustable secondSpeed requires two movers',
      ],
    ]),
});
