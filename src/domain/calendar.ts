import type { LocalDate } from '../types/records';
import { addDays, DAYS_PER_WEEK, getMonthKey, getWeekStart } from './localDate';

interface Run {
  startIndex: number;
  length: number;
}

export function getMonthStart(monthKey: string): LocalDate {
  return `${monthKey}-01`;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice('YYYY-MM-'.length));
}

export function getYearKey(monthKey: string): string {
  return monthKey.slice(0, 'YYYY'.length);
}

export function addMonths(monthKey: string, monthCount: number): string {
  const [year, month] = monthKey.split('-').map(Number);
  return getMonthKey(
    new Date(Date.UTC(year, month - 1 + monthCount)).toISOString(),
  );
}

/** Returns Monday to Sunday of the ISO week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const monday = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    addDays(monday, dayIndex),
  );
}

/** Returns the Monday of each ISO week that has a day in the month `monthKey`. */
export function listWeekStarts(monthKey: string): LocalDate[] {
  const mondays: LocalDate[] = [];
  let monday = getWeekStart(getMonthStart(monthKey));
  while (getMonthKey(monday) <= monthKey) {
    mondays.push(monday);
    monday = addDays(monday, DAYS_PER_WEEK);
  }
  return mondays;
}

/** Returns each maximal run of consecutive true values in `flags`. */
export function listRuns(flags: readonly boolean[]): Run[] {
  return flags.flatMap((flag, startIndex) => {
    if (!flag || flags[startIndex - 1]) {
      return [];
    }
    const falseIndex = flags.indexOf(false, startIndex);
    const endIndex = falseIndex === -1 ? flags.length : falseIndex;
    return { startIndex, length: endIndex - startIndex };
  });
}
