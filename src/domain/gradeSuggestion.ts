import type { Competition, Track } from '../types/content';

/** Returns the easiest of `tracks`, which are in rising order, that covers `grade`. */
export function suggestTrackForGrade(
  tracks: readonly Track[],
  grade: number,
): Track | undefined {
  return tracks.find(
    ({ minGrade, maxGrade }) => minGrade <= grade && grade <= maxGrade,
  );
}

/** Returns the competitions that have one of `tracks` for `grade`. */
export function listCompetitionsForGrade(
  competitions: readonly Competition[],
  tracks: readonly Track[],
  grade: number,
): Competition[] {
  return competitions.filter(({ id }) =>
    suggestTrackForGrade(
      tracks.filter(track => track.competitionId === id),
      grade,
    ),
  );
}
