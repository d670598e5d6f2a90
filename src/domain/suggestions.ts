import type { ConceptSummary, GradeRange, Track } from '../types/content';
import { hasCommonGrade } from './lessons';

/**
 * Returns the track to suggest when the deck of `track` is finished: the next
 * one of its competition or, after the last, a track of another competition
 * that reaches the same grade.
 */
export function suggestNextTrack(
  track: Track,
  tracks: readonly Track[],
): Track | undefined {
  const siblings = tracks.filter(
    other => other.competitionId === track.competitionId,
  );
  const trackIndex = siblings.findIndex(other => other.id === track.id);
  return (
    siblings.at(trackIndex + 1) ??
    tracks.find(
      other => !siblings.includes(other) && other.maxGrade >= track.maxGrade,
    )
  );
}

/**
 * Returns the first lesson for `grades` that is not completed, or the first one
 * if all are. Lessons that stop below `grades.maxGrade` come last.
 */
export function suggestFirstLessonId(
  concepts: readonly ConceptSummary[],
  grades: GradeRange,
  completedLessonIds: ReadonlySet<string>,
): string {
  const candidates = concepts.filter(concept =>
    hasCommonGrade(concept, grades),
  );
  const lessons = [
    ...candidates.filter(({ maxGrade }) => maxGrade >= grades.maxGrade),
    ...candidates.filter(({ maxGrade }) => maxGrade < grades.maxGrade),
  ];
  const lesson =
    lessons.find(({ id }) => !completedLessonIds.has(id)) ?? lessons.at(0);
  if (lesson === undefined) {
    throw new RangeError(
      `No concept covers grades ${grades.minGrade}..${grades.maxGrade}`,
    );
  }
  return lesson.id;
}
