import type { UnfinishedMockAttempt } from '../../types/records';
import { replaceItem } from './replaceItem';

export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;

/** The minutes left at which a warning appears, earliest first. */
const WARNING_MINUTES = [5, 1];
const WARNING_DURATION_SECONDS = 10;

/** `remainingSeconds` is rounded up; the question times hold the fraction already used. */
function getPartialSecondMs(mockAttempt: UnfinishedMockAttempt): number {
  const totalElapsedMs = mockAttempt.questionElapsedMs.reduce(
    (total, elapsedMs) => total + elapsedMs,
    0,
  );
  return totalElapsedMs % MS_PER_SECOND;
}

/** Returns the active time after which `remainingSeconds` next changes. */
export function getTickDelayMs(mockAttempt: UnfinishedMockAttempt): number {
  return MS_PER_SECOND - getPartialSecondMs(mockAttempt);
}

/** Adds `elapsedMs` of active time to the current question, up to the time that remains. */
export function addElapsedTime(
  mockAttempt: UnfinishedMockAttempt,
  elapsedMs: number,
): UnfinishedMockAttempt {
  const { questionElapsedMs, remainingSeconds } = mockAttempt;
  const index = mockAttempt.currentQuestionIndex;
  const remainingMs = Math.max(
    0,
    remainingSeconds * MS_PER_SECOND - getPartialSecondMs(mockAttempt),
  );
  const addedMs = Math.min(Math.round(elapsedMs), remainingMs);
  return {
    ...mockAttempt,
    remainingSeconds: Math.ceil((remainingMs - addedMs) / MS_PER_SECOND),
    questionElapsedMs: replaceItem(
      questionElapsedMs,
      index,
      questionElapsedMs[index] + addedMs,
    ),
  };
}

export function isTimeLow(remainingSeconds: number): boolean {
  return remainingSeconds <= WARNING_MINUTES[0] * SECONDS_PER_MINUTE;
}

/** Returns the minutes of the warning that is showing at `remainingSeconds`, if any. */
export function findWarningMinutes(
  remainingSeconds: number,
): number | undefined {
  return WARNING_MINUTES.find(minutes => {
    const shownSeconds = minutes * SECONDS_PER_MINUTE - remainingSeconds;
    return shownSeconds >= 0 && shownSeconds < WARNING_DURATION_SECONDS;
  });
}
