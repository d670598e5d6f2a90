import type { Problem, ProblemSummary } from '../types/content';
import { CATALOG_INDEX } from './catalogIndex';
import { getConceptSummary } from './concepts';
import { LOADERS as PROBLEM_LOADERS } from './generated/modules/problemLoaders';
import { createIdLookup, createLookup } from './lookup';
import { getTrack } from './tracks';

const getTrackLookup = createLookup('trackId', () =>
  PROBLEM_LOADERS.map(([trackId, loadProblems]) => [
    trackId,
    createIdLookup('problemId', loadProblems),
  ]),
);

export const getProblemSummary = createIdLookup(
  'problemId',
  () => CATALOG_INDEX.problems,
);

/** Returns a problem, deprecated or not. The first call for a track parses that track's text. */
export function getProblem(problemId: string): Problem {
  const getTrackProblem = getTrackLookup(getProblemSummary(problemId).trackId);
  return getTrackProblem(problemId);
}

/** Returns the problems of `trackId` in id order, without deprecated ones. */
export function listTrackProblems(trackId: string): ProblemSummary[] {
  const track = getTrack(trackId);
  return CATALOG_INDEX.problems.filter(
    problem => problem.trackId === track.id && !problem.deprecated,
  );
}

/** Returns the problems of `conceptId` in every track, without deprecated ones. */
export function listConceptProblems(conceptId: string): ProblemSummary[] {
  const concept = getConceptSummary(conceptId);
  return CATALOG_INDEX.problems.filter(
    problem => problem.concept === concept.id && !problem.deprecated,
  );
}
