import type { LocalDate, SubmittedMockAttempt } from '../../types/records';
import { formatLocalDate, getMonthKey } from '../localDate';

interface MonthGroup {
  monthKey: string;
  mockAttempts: SubmittedMockAttempt[];
}

export function getSubmissionDate({
  submittedAt,
}: SubmittedMockAttempt): LocalDate {
  return formatLocalDate(new Date(submittedAt));
}

/** Groups `mockAttempts`, given oldest first, by local month with the last submitted first. */
export function groupByMonth(
  mockAttempts: readonly SubmittedMockAttempt[],
): MonthGroup[] {
  const groups = new Map<string, MonthGroup>();
  for (const mockAttempt of [...mockAttempts].reverse()) {
    const monthKey = getMonthKey(getSubmissionDate(mockAttempt));
    const group = groups.get(monthKey) ?? { monthKey, mockAttempts: [] };
    group.mockAttempts.push(mockAttempt);
    groups.set(monthKey, group);
  }
  return [...groups.values()];
}

/** Returns the slice bounds of a page, counted back from the newest item. Every page is full if `itemCount` allows. */
export function getPageRange(
  itemCount: number,
  pageSize: number,
  pageIndex: number,
): { startIndex: number; endIndex: number } {
  const startIndex = Math.max(0, itemCount - (pageIndex + 1) * pageSize);
  return { startIndex, endIndex: Math.min(itemCount, startIndex + pageSize) };
}
