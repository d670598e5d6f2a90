import { createSelector } from '@reduxjs/toolkit';
import { getConceptSummary } from '../catalog/concepts';
import { getProblemSummary } from '../catalog/problems';
import { getTrack } from '../catalog/tracks';
import {
  findWeakestGroup,
  getTally,
  mergeTallies,
  sumTallies,
  tallyAttempts,
} from '../domain/accuracy';
import { selectAttemptIndex } from './attemptSelectors';

export const selectTrackTallies = createSelector([selectAttemptIndex], index =>
  tallyAttempts(index, attempt => attempt.trackId),
);

export const selectCompetitionTallies = createSelector(
  [selectTrackTallies],
  tallies => mergeTallies(tallies, trackId => getTrack(trackId).competitionId),
);

export const selectOverallTally = createSelector(
  [selectTrackTallies],
  tallies => sumTallies(tallies.values()),
);

export const selectConceptTallies = createSelector(
  [selectAttemptIndex],
  index =>
    tallyAttempts(
      index,
      attempt => getProblemSummary(attempt.problemId).concept,
    ),
);

export const selectSkillTallies = createSelector(
  [selectConceptTallies],
  tallies =>
    mergeTallies(tallies, conceptId => getConceptSummary(conceptId).skill),
);

/** The concept with the lowest accuracy, or undefined until one has enough attempts. */
export const selectWeakestConcept = createSelector(
  [selectConceptTallies],
  tallies => {
    const conceptId = findWeakestGroup(tallies);
    if (conceptId === undefined) {
      return undefined;
    }
    return {
      concept: getConceptSummary(conceptId),
      tally: getTally(tallies, conceptId),
    };
  },
);
