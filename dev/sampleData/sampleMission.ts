import { getProblem, listTrackProblems } from '../../src/catalog/problems';
import { getTrack } from '../../src/catalog/tracks';
import { MISSION_LENGTH } from '../../src/domain/missions';
import type { Problem } from '../../src/types/content';
import type { LocalDate, Mission } from '../../src/types/records';

/** Returns the first problem of `trackId` that satisfies `predicate`. */
export function findProblem(
  trackId: string,
  predicate: (problem: Problem) => unknown = () => true,
): Problem {
  const problem = listTrackProblems(trackId)
    .map(({ id }) => getProblem(id))
    .find(predicate);
  if (problem === undefined) {
    throw new RangeError(`No problem of ${trackId} satisfies ${predicate}`);
  }
  return problem;
}

/** Returns an unanswered mission for `date` that starts with `problem`. */
export function buildMissionStartingWith(
  problem: Problem,
  date: LocalDate,
): Mission {
  const otherIds = listTrackProblems(problem.trackId)
    .map(({ id }) => id)
    .filter(id => id !== problem.id);
  return {
    competitionId: getTrack(problem.trackId).competitionId,
    date,
    problemIds: [problem.id, ...otherIds].slice(0, MISSION_LENGTH),
    answeredCount: 0,
    correctCount: 0,
    status: 'open',
  };
}
