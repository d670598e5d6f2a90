import type { Attempt } from '../types/records';
import type { AttemptIndex } from './attemptIndex';

export const MIN_ACCURACY_ATTEMPTS = 5;

export interface Tally {
  correctCount: number;
  attemptCount: number;
}

/** Has no entry for a group without attempts; read it with `getTally`. */
export type Tallies<GroupId> = ReadonlyMap<GroupId, Tally>;

export function getTally<GroupId>(
  tallies: Tallies<GroupId>,
  groupId: GroupId,
): Tally {
  return tallies.get(groupId) ?? { correctCount: 0, attemptCount: 0 };
}

/** Returns a ratio in 0..1, or null under `MIN_ACCURACY_ATTEMPTS` attempts. */
export function calculateAccuracy({
  correctCount,
  attemptCount,
}: Tally): number | null {
  return attemptCount < MIN_ACCURACY_ATTEMPTS
    ? null
    : correctCount / attemptCount;
}

/** Counts the first attempt per problem per mode, grouped by `getGroupId`. */
export function tallyAttempts<GroupId>(
  index: AttemptIndex,
  getGroupId: (attempt: Attempt) => GroupId,
): Tallies<GroupId> {
  const tallies = new Map<GroupId, Tally>();
  for (const modeAttempts of Object.values(index.firstAttempts)) {
    modeAttempts.forEach(attempt => {
      const groupId = getGroupId(attempt);
      const tally = getTally(tallies, groupId);
      tally.attemptCount += 1;
      tally.correctCount += attempt.correct ? 1 : 0;
      tallies.set(groupId, tally);
    });
  }
  return tallies;
}

export function sumTallies(tallies: Iterable<Tally>): Tally {
  const total = { correctCount: 0, attemptCount: 0 };
  for (const tally of tallies) {
    total.correctCount += tally.correctCount;
    total.attemptCount += tally.attemptCount;
  }
  return total;
}

/** Merges groups into larger ones, such as tracks into competitions. */
export function mergeTallies<GroupId, ParentId>(
  tallies: Tallies<GroupId>,
  getParentId: (groupId: GroupId) => ParentId,
): Tallies<ParentId> {
  const merged = new Map<ParentId, Tally>();
  tallies.forEach((tally, groupId) => {
    const parentId = getParentId(groupId);
    merged.set(parentId, sumTallies([getTally(merged, parentId), tally]));
  });
  return merged;
}

/** Returns the group with the lowest accuracy. A tie goes to the one with more attempts. */
export function findWeakestGroup<GroupId>(
  tallies: Tallies<GroupId>,
): GroupId | undefined {
  const candidates = [...tallies].flatMap(([groupId, tally]) => {
    const accuracy = calculateAccuracy(tally);
    return accuracy === null ? [] : [{ groupId, accuracy, ...tally }];
  });
  candidates.sort(
    (left, right) =>
      left.accuracy - right.accuracy || right.attemptCount - left.attemptCount,
  );
  return candidates.at(0)?.groupId;
}
