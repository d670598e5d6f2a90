import type { Badge, BadgePeriod, LocalDate } from '../types/records';
import {
  calculateBadgeProgress,
  getBadgeId,
  getCalendarPeriod,
  type BadgeProgress,
} from './badges';
import { getMonthKey } from './localDate';

export interface BadgeCollection {
  badgesById: ReadonlyMap<string, Badge>;
  earnedCounts: Record<BadgePeriod, number>;
  completedDates: readonly LocalDate[];
  today: LocalDate;
  /** The current month and each month with a completed date, latest first. */
  monthKeys: string[];
}

type PeriodTiming = 'past' | 'current' | 'future';

export interface BadgeStatus extends BadgeProgress {
  /** A date in the period. */
  date: LocalDate;
  timing: PeriodTiming;
  /** Absent while the badge is locked. */
  earnedAt?: string;
}

export function buildBadgeCollection(
  badges: readonly Badge[],
  completedDates: readonly LocalDate[],
  today: LocalDate,
): BadgeCollection {
  const badgesById = new Map<string, Badge>();
  const earnedCounts = { daily: 0, weekly: 0, monthly: 0 };
  for (const badge of badges) {
    badgesById.set(badge.id, badge);
    earnedCounts[badge.period] += 1;
  }
  const monthKeys = new Set([...completedDates, today].map(getMonthKey));
  return {
    badgesById,
    earnedCounts,
    completedDates,
    today,
    monthKeys: [...monthKeys].sort().reverse(),
  };
}

export function hasDailyBadge(
  { badgesById }: BadgeCollection,
  date: LocalDate,
): boolean {
  return badgesById.has(getBadgeId({ period: 'daily', periodKey: date }));
}

function getPeriodTiming(
  period: BadgePeriod,
  date: LocalDate,
  today: LocalDate,
): PeriodTiming {
  if (getCalendarPeriod(period, date).includesDate(today)) {
    return 'current';
  }
  return date < today ? 'past' : 'future';
}

/** Returns the status of the badge for the day, week or month that contains `date`. */
export function getBadgeStatus(
  { badgesById, completedDates, today }: BadgeCollection,
  period: BadgePeriod,
  date: LocalDate,
): BadgeStatus {
  const progress = calculateBadgeProgress(period, completedDates, date);
  return {
    ...progress,
    date,
    timing: getPeriodTiming(period, date, today),
    earnedAt: badgesById.get(getBadgeId(progress))?.earnedAt,
  };
}
