import i18next from 'i18next';
import type { BadgeStatus } from '../../domain/badgeCollection';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../domain/localDate';
import { formatDate } from '../../i18n/formatters';

/** Names the day, week or month of a badge. */
export function formatBadgePeriod({ period, date }: BadgeStatus): string {
  switch (period) {
    case 'daily':
      return formatDate(date, 'long');
    case 'weekly': {
      const monday = getWeekStart(date);
      return i18next.t('progress:badges.dateRange', {
        first: formatDate(monday, 'short'),
        last: formatDate(addDays(monday, DAYS_PER_WEEK - 1), 'shortWithYear'),
      });
    }
    case 'monthly':
      return formatDate(date, 'monthWithYear');
  }
}

export function formatBadgeProgress({
  period,
  earnedAt,
  completedDayCount,
  requiredDayCount,
}: BadgeStatus): string {
  const isEarned = earnedAt !== undefined;
  if (period === 'daily') {
    return i18next.t(
      isEarned ? 'progress:badges.earned' : 'progress:badges.missionNeeded',
    );
  }
  return isEarned
    ? i18next.t('progress:badges.earnedWithDays', { count: completedDayCount })
    : i18next.t('progress:badges.dayProgress', {
        completedDayCount,
        requiredDayCount,
      });
}
