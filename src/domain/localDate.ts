import type { LocalDate } from '../types/records';

// Calendar arithmetic runs in UTC, where every day has 24 hours. Only
// `formatLocalDate` and `parseLocalDate` depend on the device's time zone.
const MS_PER_DAY = 24 * 60 * 60 * 1000;
const THURSDAY_OFFSET = 3;
export const DAYS_PER_WEEK = 7;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the date of the instant `date` in the device's time zone. */
export function formatLocalDate(date: Date): LocalDate {
  const month = padTwoDigits(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${padTwoDigits(date.getDate())}`;
}

/** Returns local noon on `localDate`. Daylight saving can skip midnight, but not noon. */
export function parseLocalDate(localDate: LocalDate): Date {
  const [year, month, day] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Returns the number of days from 1970-01-01 to `localDate`. */
export function getEpochDay(localDate: LocalDate): number {
  return Date.parse(`${localDate}T00:00:00Z`) / MS_PER_DAY;
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  const epochMs = (getEpochDay(localDate) + dayCount) * MS_PER_DAY;
  return new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the Monday of the ISO week that contains `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  const weekday = new Date(getEpochDay(localDate) * MS_PER_DAY).getUTCDay();
  const daysSinceMonday = (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(localDate, -daysSinceMonday);
}

/** Returns a key such as `2026-W53`. An ISO week belongs to the year of its Thursday. */
export function getIsoWeekKey(localDate: LocalDate): string {
  const thursday = addDays(getWeekStart(localDate), THURSDAY_OFFSET);
  const year = thursday.slice(0, 'YYYY'.length);
  const dayIndex = getEpochDay(thursday) - getEpochDay(`${year}-01-01`);
  return `${year}-W${padTwoDigits(Math.floor(dayIndex / DAYS_PER_WEEK) + 1)}`;
}

/** Returns a key such as `2027-01`. */
export function getMonthKey(localDate: LocalDate): string {
  return localDate.slice(0, 'YYYY-MM'.length);
}

/** Orders local dates, or ISO 8601 UTC timestamps, from earliest to latest. */
export function compareChronologically(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
