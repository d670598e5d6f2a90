import type { Badge, BadgePeriod, LocalDate } from '../types/records';
import {
  addDays,
  DAYS_PER_WEEK,
  getIsoWeekKey,
  getMonthKey,
  getWeekStart,
} from './localDate';

export const BADGE_PERIODS: readonly BadgePeriod[] = [
  'daily',
  'weekly',
  'monthly',
];

const REQUIRED_DAY_COUNTS: Record<BadgePeriod, number> = {
  daily: 1,
  weekly: 5,
  monthly: 20,
};

export interface BadgeProgress {
  period: BadgePeriod;
  periodKey: string;
  /** Can exceed `requiredDayCount`. */
  completedDayCount: number;
  requiredDayCount: number;
}

interface CalendarPeriod {
  periodKey: string;
  includesDate(date: LocalDate): boolean;
}

export function getCalendarPeriod(
  period: BadgePeriod,
  date: LocalDate,
): CalendarPeriod {
  switch (period) {
    case 'daily':
      return { periodKey: date, includesDate: other => other === date };
    case 'weekly': {
      const monday = getWeekStart(date);
      const nextMonday = addDays(monday, DAYS_PER_WEEK);
      return {
        periodKey: getIsoWeekKey(date),
        includesDate: other => other >= monday && other < nextMonday,
      };
    }
    case 'monthly': {
      const periodKey = getMonthKey(date);
      return { periodKey, includesDate: other => other.startsWith(periodKey) };
    }
  }
}

/** Returns an id such as `weekly:2026-W53`, so that a period has at most one badge. */
export function getBadgeId(badge: Pick<Badge, 'period' | 'periodKey'>): string {
  return `${badge.period}:${badge.periodKey}`;
}

/** Returns the progress toward the badge of the day, week or month that contains `date`. */
export function calculateBadgeProgress(
  period: BadgePeriod,
  completedDates: readonly LocalDate[],
  date: LocalDate,
): BadgeProgress {
  const { periodKey, includesDate } = getCalendarPeriod(period, date);
  return {
    period,
    periodKey,
    completedDayCount: new Set(completedDates.filter(includesDate)).size,
    requiredDayCount: REQUIRED_DAY_COUNTS[period],
  };
}

/** Returns the badges of the periods containing `date` whose requirement is met, awarded before or not. */
export function listQualifyingBadges(
  completedDates: readonly LocalDate[],
  date: LocalDate,
  earnedAt: string,
): Badge[] {
  return BADGE_PERIODS.map(period =>
    calculateBadgeProgress(period, completedDates, date),
  )
    .filter(progress => progress.completedDayCount >= progress.requiredDayCount)
    .map(({ period, periodKey }) => ({
      id: getBadgeId({ period, periodKey }),
      period,
      periodKey,
      earnedAt,
    }));
}
