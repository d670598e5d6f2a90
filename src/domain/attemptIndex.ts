import type { Attempt } from '../types/records';

/** The attempts that statistics use. Its size is bounded by the catalog, not by the history. */
export interface AttemptIndex {
  /** The first attempt for each pair of mode and problem. */
  firstAttempts: ReadonlyMap<string, Attempt>;
  /** The last attempt in any mode, by problem id. */
  lastAttempts: ReadonlyMap<string, Attempt>;
}

/** Indexes `attempts`, given in recording order, after those in `baseIndex`. */
export function indexAttempts(
  attempts: readonly Attempt[],
  baseIndex?: AttemptIndex,
): AttemptIndex {
  const firstAttempts = new Map(baseIndex?.firstAttempts);
  const lastAttempts = new Map(baseIndex?.lastAttempts);
  for (const attempt of attempts) {
    const key = `${attempt.mode}:${attempt.problemId}`;
    if (!firstAttempts.has(key)) {
      firstAttempts.set(key, attempt);
    }
    lastAttempts.set(attempt.problemId, attempt);
  }
  return { firstAttempts, lastAttempts };
}
