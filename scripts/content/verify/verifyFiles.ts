import type { ProblemFile } from '../load/loadProblemFiles';
import { findDisagreement, isInspection } from './runSolver';
import { getMirroredPath, listOrphanIds, loadSolvers } from './solverFiles';

/** Returns a message for each problem whose key no solver confirms, and for each solver without a problem. */
export function listDisagreements({
  filePath,
  problems,
}: ProblemFile): string[] {
  const solvers = loadSolvers(getMirroredPath(filePath, 'solvers'));
  return [
    ...problems.flatMap(problem => {
      const disagreement = findDisagreement(problem, solvers[problem.id]);
      return disagreement ? [`${problem.id}: ${disagreement}`] : [];
    }),
    ...listOrphanIds(solvers, problems).map(
      id => `${id}: solver has no problem`,
    ),
  ];
}

export function countInspections(files: readonly ProblemFile[]): number {
  return files
    .flatMap(({ filePath }) =>
      Object.values(loadSolvers(getMirroredPath(filePath, 'solvers'))),
    )
    .filter(isInspection).length;
}
