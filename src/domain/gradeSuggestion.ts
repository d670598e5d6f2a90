import type { Track } from '../types/content';

/** Returns the easiest of `tracks`, which are in rising order, that covers `grade`. */
export function suggestTrackForGrade(
  tracks: readonly Track[],
  grade: number,
): Track | undefined {
  return tracks.find(
    ({ minGrade, maxGrade }) => minGrade <= grade && grade <= maxGrade,
  );
}
