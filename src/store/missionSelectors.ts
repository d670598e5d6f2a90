import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { calculateBadgeProgress } from '../domain/badges';
import { getMonthKey } from '../domain/localDate';
import { calculateLongestStreak, calculateStreak } from '../domain/streak';
import { COLLECTIONS, getMissionId } from '../storage/collections';
import type { CompetitionId } from '../types/content';
import type { LocalDate, Mission } from '../types/records';
import { selectToday } from './sessionSelectors';
import type { RootState } from './types';

/** Returns undefined until `openMission` has created the mission. */
export function selectMission(
  state: RootState,
  competitionId: CompetitionId,
  date: LocalDate,
): Mission | undefined {
  const missionId = getMissionId({ competitionId, date });
  return COLLECTIONS.missions.find(state.records.missions, missionId);
}

// Memoized for each segment, so an answer causes one segment to be rescanned.
const groupCompletedDatesByMonth = weakMapMemoize(
  (segment: readonly Mission[]) => {
    const datesByMonth = new Map<string, LocalDate[]>();
    for (const { date, status } of segment) {
      if (status === 'done') {
        const dates = datesByMonth.get(getMonthKey(date)) ?? [];
        dates.push(date);
        datesByMonth.set(getMonthKey(date), dates);
      }
    }
    return datesByMonth;
  },
);

/** Returns the date of each mission done in the month `monthKey`, without scanning the history. */
export function listCompletedDatesInMonth(
  state: RootState,
  monthKey: string,
): LocalDate[] {
  return state.records.missions.flatMap(
    segment => groupCompletedDatesByMonth(segment).get(monthKey) ?? [],
  );
}

/** The distinct dates with a mission done, earliest first. */
export const selectCompletedDates = createSelector(
  [(state: RootState) => state.records.missions],
  (segments): readonly LocalDate[] => {
    const dates = segments.flatMap(segment =>
      [...groupCompletedDatesByMonth(segment).values()].flat(),
    );
    return [...new Set(dates)].sort();
  },
  // Most answers leave the dates equal, and then the streak is not recomputed.
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

export const selectStreak = createSelector(
  [selectCompletedDates, selectToday],
  calculateStreak,
);

export const selectLongestStreak = createSelector(
  [selectCompletedDates],
  calculateLongestStreak,
);

/** The earned badges, oldest first. */
export const selectBadges = createSelector(
  [(state: RootState) => state.records.badges],
  segments => segments.flat(),
);

/** Progress toward the badges of today, this week and this month. */
export const selectBadgeProgress = createSelector(
  [selectCompletedDates, selectToday],
  (completedDates, today) => ({
    daily: calculateBadgeProgress('daily', completedDates, today),
    weekly: calculateBadgeProgress('weekly', completedDates, today),
    monthly: calculateBadgeProgress('monthly', completedDates, today),
  }),
);
