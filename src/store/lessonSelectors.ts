import { createSelector } from '@reduxjs/toolkit';
import { CONCEPT_SUMMARIES } from '../catalog/concepts';
import { getProblemSummary, listConceptProblems } from '../catalog/problems';
import { getTrack } from '../catalog/tracks';
import { chooseConceptPractice } from '../domain/conceptPractice';
import { suggestFirstLessonId } from '../domain/suggestions';
import { selectMissedItems, selectProblemStatuses } from './attemptSelectors';
import { selectActiveTrack } from './settingsSelectors';
import type { RootState } from './types';

export const selectCompletedLessonIds = createSelector(
  [(state: RootState) => state.records.lessonCompletions],
  (segments): ReadonlySet<string> =>
    new Set(segments.flat().map(completion => completion.conceptId)),
);

/** The concept of the latest miss, or else a first lesson for the active track. */
export const selectSuggestedLessonId = createSelector(
  [selectMissedItems, selectActiveTrack, selectCompletedLessonIds],
  (missedItems, track, completedLessonIds) => {
    const latestMiss = missedItems.at(0);
    return latestMiss === undefined
      ? suggestFirstLessonId(CONCEPT_SUMMARIES, track, completedLessonIds)
      : getProblemSummary(latestMiss.problemId).concept;
  },
);

/** The result changes with each answer, so a practice set reads it once, when it starts. */
export const selectConceptPracticeProblemIds = createSelector(
  [
    selectActiveTrack,
    selectProblemStatuses,
    (_state: RootState, conceptId: string) => conceptId,
  ],
  (track, statuses, conceptId) =>
    chooseConceptPractice({
      problems: listConceptProblems(conceptId),
      activeTrackId: track.id,
      statuses,
      getGradeRange: getTrack,
    }),
);
