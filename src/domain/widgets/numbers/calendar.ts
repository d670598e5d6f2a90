import { z } from 'zod';
import { createControlModel } from '../controls';
import { createChip, createPhrase } from '../equation';
import { createRange, listIntegers } from '../range';
import { challengeTextShape } from '../widgetModel';

export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
type Weekday = (typeof WEEKDAYS)[number];

export const calendarSchema = z.strictObject({
  type: z.literal('calendar'),
  dayCount: z.int().min(28).max(31).default(30),
  firstWeekday: z.enum(WEEKDAYS),
  date: z.int().default(1),
  adjustable: z.array(z.enum(['date', 'firstWeekday'])).default(['date']),
  challenge: z.strictObject({
    ...challengeTextShape,
    date: z.int().optional(),
    weekday: z.enum(WEEKDAYS).optional(),
    occurrence: z.int().optional(),
  }),
});
export type CalendarConfig = z.output<typeof calendarSchema>;

/** Returns the weekday `dayCount` days after the weekday at `weekdayIndex`. */
export function getWeekdayAfter(
  weekdayIndex: number,
  dayCount: number,
): Weekday {
  return WEEKDAYS[(weekdayIndex + dayCount) % WEEKDAYS.length];
}

/** Lists the dates of the month that fall on the same weekday as `date`. */
export function listSameWeekdayDates(
  { dayCount }: CalendarConfig,
  date: number,
): number[] {
  return listIntegers(1, dayCount).filter(
    other => (other - date) % WEEKDAYS.length === 0,
  );
}

export const calendarModel = createControlModel<
  CalendarConfig,
  'date' | 'firstWeekday'
>({
  createInitialState: ({ date, firstWeekday }) => ({
    date,
    firstWeekday: WEEKDAYS.indexOf(firstWeekday),
  }),
  listAdjustable: config => config.adjustable,
  getRanges: ({ dayCount }) => ({
    date: createRange(1, dayCount),
    firstWeekday: createRange(0, WEEKDAYS.length - 1),
  }),
  getMeasures: (_config, { date, firstWeekday }) => ({
    date,
    weekday: getWeekdayAfter(firstWeekday, date - 1),
    occurrence: Math.ceil(date / WEEKDAYS.length),
  }),
  getEquation: (config, { date, firstWeekday }) => [
    [
      createPhrase('numberWidgets:calendar.dateIs', { date }),
      createChip(
        'purple',
        createPhrase(
          `numberWidgets:weekdays.${getWeekdayAfter(firstWeekday, date - 1)}`,
        ),
      ),
    ],
    [createChip('amber', listSameWeekdayDates(config, date).join(', '))],
  ],
});
