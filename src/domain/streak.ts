import type { LocalDate } from '../types/records';
import { getEpochDay } from './localDate';

// Time zones span 26 hours, so travel moves the local date back by at most two days.
const STREAK_END_OFFSETS = [-1, 0, 1, 2];

function countConsecutiveDays(
  completedDays: ReadonlySet<number>,
  endDay: number,
): number {
  let dayCount = 0;
  while (completedDays.has(endDay - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}

/**
 * Returns the number of consecutive completed dates ending on `today`, or on
 * the previous date if `today` is not completed. A date completed before a
 * time-zone change still counts while it is later than `today`.
 */
export function calculateStreak(
  completedDates: readonly LocalDate[],
  today: LocalDate,
): number {
  const completedDays = new Set(completedDates.map(getEpochDay));
  const currentDay = getEpochDay(today);
  return Math.max(
    ...STREAK_END_OFFSETS.map(offset =>
      countConsecutiveDays(completedDays, currentDay + offset),
    ),
  );
}

export function calculateLongestStreak(
  completedDates: readonly LocalDate[],
): number {
  const completedDays = new Set(completedDates.map(getEpochDay));
  const streaks = [...completedDays]
    .filter(day => !completedDays.has(day + 1))
    .map(endDay => countConsecutiveDays(completedDays, endDay));
  return Math.max(0, ...streaks);
}
