import { z } from 'zod';
import { createControlModel } from '../controls';
import { createChip, createPhrase, type EquationAtom } from '../equation';
import { createRange } from '../range';
import { challengeTextShape } from '../widgetModel';

export const MINUTES_PER_HOUR = 60;

const timeSchema = z.string().regex(/^([1-9]|1[0-2]):[0-5]\d$/);

export const clockSchema = z.strictObject({
  type: z.literal('clock'),
  start: timeSchema,
  stepMinutes: z.literal([1, 5, 10, 15, 30]).default(5),
  maxHours: z.int().min(1).max(12).default(4),
  challenge: z.strictObject({
    ...challengeTextShape,
    time: timeSchema.optional(),
    elapsedMinutes: z.int().optional(),
  }),
});
export type ClockConfig = z.output<typeof clockSchema>;

/** Returns the minutes from 12:00 to `time`, which has the form `H:MM`. */
export function parseClockTime(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return (hours % 12) * MINUTES_PER_HOUR + minutes;
}

export function formatClockTime(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR) % 12 || 12;
  return `${hours}:${String(totalMinutes % MINUTES_PER_HOUR).padStart(2, '0')}`;
}

/** Returns the signed minutes of the shorter turn from the minute hand at `totalMinutes` to `degrees`. */
export function calculateHandTurn(
  totalMinutes: number,
  degrees: number,
): number {
  const turns = degrees / 360 - totalMinutes / MINUTES_PER_HOUR;
  return (turns - Math.round(turns)) * MINUTES_PER_HOUR;
}

function createDuration(totalMinutes: number): EquationAtom {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return createPhrase('numberWidgets:clock.minutes', { count: minutes });
  }
  return minutes === 0
    ? createPhrase('numberWidgets:clock.hours', { count: hours })
    : createPhrase('numberWidgets:clock.hoursAndMinutes', {
        count: hours,
        minutes,
      });
}

export const clockModel = createControlModel<ClockConfig, 'elapsedMinutes'>({
  createInitialState: () => ({ elapsedMinutes: 0 }),
  getRanges: ({ maxHours, stepMinutes }) => ({
    elapsedMinutes: createRange(0, maxHours * MINUTES_PER_HOUR, stepMinutes),
  }),
  getMeasures: ({ start }, { elapsedMinutes }) => ({
    time: formatClockTime(parseClockTime(start) + elapsedMinutes),
    elapsedMinutes,
  }),
  getEquation: ({ start }, { elapsedMinutes }) => [
    [
      start,
      '+',
      createChip('amber', createDuration(elapsedMinutes)),
      '=',
      createChip(
        'purple',
        formatClockTime(parseClockTime(start) + elapsedMinutes),
      ),
    ],
  ],
});
