import { z } from 'zod';
import { createControlModel } from '../controls';
import {
  createChip,
  createPhrase,
  createPower,
  type Equation,
} from '../equation';
import { createRange } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';
import { getWeekdayAfter, WEEKDAYS } from './calendar';

const patternShapeSchema = z.enum(['circle', 'square', 'triangle', 'star']);
export type PatternShape = z.output<typeof patternShapeSchema>;

export const remainderClockSchema = z.strictObject({
  type: z.literal('remainderClock'),
  cycle: z.union([
    z.strictObject({ divisors: z.array(z.int().min(2).max(12)).min(1).max(2) }),
    z.strictObject({ shapes: z.array(patternShapeSchema).min(2).max(6) }),
    z.strictObject({ startWeekday: z.enum(WEEKDAYS) }),
    z.strictObject({ powerBase: z.int().min(2).max(99) }),
  ]),
  count: z.int().default(1),
  max: z.int().min(4).max(200).default(40),
  challenge: z.strictObject({
    ...challengeTextShape,
    count: z.int().optional(),
    laps: z.int().optional(),
    remainder: z.int().optional(),
    secondRemainder: z.int().optional(),
  }),
});
export type RemainderClockConfig = z.output<typeof remainderClockSchema>;
export type Cycle = RemainderClockConfig['cycle'];

/** Lists the last digits of `base`¹, `base`², … until they repeat. */
export function listLastDigits(base: number): number[] {
  const digits: number[] = [];
  for (
    let digit = base % 10;
    !digits.includes(digit);
    digit = (digit * base) % 10
  ) {
    digits.push(digit);
  }
  return digits;
}

/** Returns the number of positions on each dial. */
export function listCycleLengths(cycle: Cycle): number[] {
  if ('divisors' in cycle) {
    return cycle.divisors;
  }
  if ('shapes' in cycle) {
    return [cycle.shapes.length];
  }
  return [
    'powerBase' in cycle
      ? listLastDigits(cycle.powerBase).length
      : WEEKDAYS.length,
  ];
}

/** Returns the count at the top of the dial: items and exponents start at 1, the rest at 0. */
export function getFirstCount(cycle: Cycle): number {
  return 'shapes' in cycle || 'powerBase' in cycle ? 1 : 0;
}

export const remainderClockModel = createControlModel<
  RemainderClockConfig,
  'count'
>({
  createInitialState: ({ count }) => ({ count }),
  getRanges: ({ cycle, max }) => ({
    count: createRange(getFirstCount(cycle), max),
  }),
  getMeasures({ cycle }, { count }) {
    const lengths = listCycleLengths(cycle);
    return {
      count,
      laps: Math.floor(count / lengths[0]),
      remainder: count % lengths[0],
      secondRemainder: lengths.length === 2 ? count % lengths[1] : null,
    };
  },
  getEquation({ cycle }, { count }) {
    if ('shapes' in cycle) {
      const shape = cycle.shapes[(count - 1) % cycle.shapes.length];
      return [
        [
          createPhrase('numberWidgets:remainderClock.shapeIs', {
            position: count,
          }),
          createChip(
            'purple',
            createPhrase(`numberWidgets:remainderClock.shapes.${shape}`),
          ),
        ],
      ];
    }
    const rows: Equation = listCycleLengths(cycle).map(length => [
      createChip('purple', count),
      '=',
      Math.floor(count / length),
      '×',
      length,
      '+',
      createChip('amber', count % length),
    ]);
    if ('startWeekday' in cycle) {
      const weekday = getWeekdayAfter(
        WEEKDAYS.indexOf(cycle.startWeekday),
        count,
      );
      rows.push([
        createPhrase('numberWidgets:remainderClock.daysLater', { count }),
        createChip('green', createPhrase(`numberWidgets:weekdays.${weekday}`)),
      ]);
    }
    if ('powerBase' in cycle) {
      const digits = listLastDigits(cycle.powerBase);
      rows.push([
        createPower(cycle.powerBase, count),
        createPhrase('numberWidgets:remainderClock.endsIn'),
        createChip('green', digits[(count - 1) % digits.length]),
      ]);
    }
    return rows;
  },
  findConfigErrors({ cycle }) {
    const lengths = listCycleLengths(cycle);
    return listFailures([
      [lengths[0] === 1, 'every power of powerBase has the same last digit'],
      [
        lengths.length === 2 && Math.max(...lengths) > 9,
        'two divisors must each be at most 9',
      ],
    ]);
  },
});
