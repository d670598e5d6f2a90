import type { Attempt, MissedItem } from '../types/records';

/**
 * Returns the problem's missed item after `attempt`, or undefined if the
 * problem has never been missed. An immediate retry does not clear the item,
 * because the student has just seen the feedback.
 */
export function updateMissedItem(
  missedItem: MissedItem | undefined,
  attempt: Attempt,
  isImmediateRetry: boolean,
): MissedItem | undefined {
  if (!attempt.correct) {
    return {
      problemId: attempt.problemId,
      lastWrongAt: attempt.createdAt,
      cleared: false,
    };
  }
  if (missedItem === undefined || missedItem.cleared || isImmediateRetry) {
    return missedItem;
  }
  return { ...missedItem, cleared: true };
}
