import type { Attempt } from '../types/records';

/** The attempts that statistics use. Its size is bounded by the catalog, not by the history. */
export interface AttemptIndex {
  /** The first attempt, by mode and then by problem id. */
  firstAttempts: Record<Attempt['mode'], ReadonlyMap<string, Attempt>>;
  /** The last attempt in any mode, by problem id. */
  lastAttempts: ReadonlyMap<string, Attempt>;
}

/** Indexes `attempts`, given in recording order, after those in `baseIndex`. */
export function indexAttempts(
  attempts: readonly Attempt[],
  baseIndex?: AttemptIndex,
): AttemptIndex {
  // One map for each mode avoids building a key string for every attempt.
  const firstAttempts = {
    mission: new Map(baseIndex?.firstAttempts.mission),
    practice: new Map(baseIndex?.firstAttempts.practice),
    review: new Map(baseIndex?.firstAttempts.review),
    mock: new Map(baseIndex?.firstAttempts.mock),
  };
  const lastAttempts = new Map(baseIndex?.lastAttempts);
  for (const attempt of attempts) {
    const { mode, problemId } = attempt;
    if (!firstAttempts[mode].has(problemId)) {
      firstAttempts[mode].set(problemId, attempt);
    }
    lastAttempts.set(problemId, attempt);
  }
  return { firstAttempts, lastAttempts };
}
