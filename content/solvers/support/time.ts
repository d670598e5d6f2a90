import { calculateModulo } from './numbers';
import { MINUTES_PER_DAY } from './units';

/** In the order of `Date.prototype.getUTCDay`. */
export const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

type Weekday = (typeof WEEKDAYS)[number];

/** Returns the weekday `dayCount` days after `weekday`; `dayCount` may be negative. */
export function shiftWeekday(weekday: Weekday, dayCount: number): Weekday {
  return WEEKDAYS[
    calculateModulo(WEEKDAYS.indexOf(weekday) + dayCount, WEEKDAYS.length)
  ];
}

/** Returns the minutes after midnight of a 24-hour `time` such as `14:05`. */
export function parseTime(time: string): number {
  const match = /^(\d{1,2}):(\d{2})$/.exec(time);
  if (!match) {
    throw new RangeError(`time "${time}" does not have the format H:MM`);
  }
  return Number(match[1]) * 60 + Number(match[2]);
}

/** Formats a time as `2:05` (12-hour), `2:05 PM` (am-pm) or `14:05` (24-hour). */
export function formatTime(
  minutesAfterMidnight: number,
  format: '12-hour' | 'am-pm' | '24-hour' = '12-hour',
): string {
  const minuteOfDay = calculateModulo(
    Math.round(minutesAfterMidnight),
    MINUTES_PER_DAY,
  );
  const hour = Math.floor(minuteOfDay / 60);
  const minuteText = String(minuteOfDay % 60).padStart(2, '0');
  if (format === '24-hour') {
    return `${hour}:${minuteText}`;
  }
  const time = `${hour % 12 || 12}:${minuteText}`;
  const period = hour < 12 ? 'AM' : 'PM';
  return format === 'am-pm' ? `${time} ${period}` : time;
}
