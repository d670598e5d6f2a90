import type { LocalDate, MissedItem } from '../types/records';
import type { AttemptIndex } from './attemptIndex';
import { formatLocalDate } from './localDate';

/** An untried problem has `lastSeenAt` if it was left blank in a mock test. */
export type ProblemStatus =
  | { kind: 'untried'; lastSeenAt?: string }
  | { kind: 'solved'; lastSeenAt: string }
  | { kind: 'missed'; lastSeenAt: string; missedOn: LocalDate };

/** Has no entry for an unseen problem; read it with `getProblemStatus`. */
export type ProblemStatuses = ReadonlyMap<string, ProblemStatus>;

const UNSEEN_STATUS: ProblemStatus = { kind: 'untried' };

export function getProblemStatus(
  statuses: ProblemStatuses,
  problemId: string,
): ProblemStatus {
  return statuses.get(problemId) ?? UNSEEN_STATUS;
}

/**
 * An attempted problem is `missed` while it is in Review, and otherwise
 * `solved`. `lastTestedAt` maps a problem id to the time of its last mock test.
 */
export function buildProblemStatuses(
  index: AttemptIndex,
  missedItems: readonly MissedItem[],
  lastTestedAt: ReadonlyMap<string, string>,
): ProblemStatuses {
  const statuses = new Map<string, ProblemStatus>();
  lastTestedAt.forEach((lastSeenAt, problemId) => {
    statuses.set(problemId, { kind: 'untried', lastSeenAt });
  });
  index.lastAttempts.forEach(({ createdAt }, problemId) => {
    const testedAt = lastTestedAt.get(problemId) ?? createdAt;
    const lastSeenAt = testedAt > createdAt ? testedAt : createdAt;
    statuses.set(problemId, { kind: 'solved', lastSeenAt });
  });
  for (const { problemId, lastWrongAt, cleared } of missedItems) {
    if (!cleared) {
      statuses.set(problemId, {
        kind: 'missed',
        lastSeenAt: statuses.get(problemId)?.lastSeenAt ?? lastWrongAt,
        missedOn: formatLocalDate(new Date(lastWrongAt)),
      });
    }
  }
  return statuses;
}
