import { parseArgs } from 'node:util';
import type { Solver } from '../../../content/solvers/support/solver';
import { loadProblemFiles } from '../load/loadProblemFiles';
import type { ProblemSource } from '../schemas/problemSchema';
import { listMatchingLetters } from '../verify/matchAnswer';
import { runCommand } from '../verify/runCommand';
import { describeAnswer, isInspection, runSolver } from '../verify/runSolver';
import {
  getMirroredPath,
  listOrphanIds,
  loadSolvers,
} from '../verify/solverFiles';

// The output never depends on a key, so that solvers stay independent of it.

const USAGE = 'Usage: content:solve -- <solver files…>';

interface SolverSummary {
  id: string;
  isValid: boolean;
  description: string;
}

function summarizeSolver(
  problem: ProblemSource,
  solver: Solver | undefined,
): SolverSummary {
  const startMs = performance.now();
  const result = runSolver(problem, solver);
  const elapsedMs = Math.round(performance.now() - startMs);
  if ('error' in result) {
    return { id: problem.id, isValid: false, description: result.error };
  }
  const isValid = problem.choices
    ? listMatchingLetters(problem, result.answer).length === 1
    : typeof result.answer === 'number';
  const suffix = isInspection(solver) ? 'by inspection' : `${elapsedMs} ms`;
  return {
    id: problem.id,
    isValid,
    description: `${describeAnswer(problem, result.answer)}, ${suffix}`,
  };
}

function summarizeSolverFile(filePath: string): SolverSummary[] {
  const solvers = loadSolvers(getMirroredPath(filePath, 'solvers'));
  const [{ problems }] = loadProblemFiles([
    getMirroredPath(filePath, 'problems'),
  ]);
  return [
    ...problems.map(problem => summarizeSolver(problem, solvers[problem.id])),
    ...listOrphanIds(solvers, problems).map(id => ({
      id,
      isValid: false,
      description: 'solver has no problem',
    })),
  ];
}

runCommand(() => {
  const { positionals: filePaths } = parseArgs({ allowPositionals: true });
  if (filePaths.length === 0) {
    throw new Error(USAGE);
  }
  const summaries = filePaths.flatMap(summarizeSolverFile);
  for (const { id, isValid, description } of summaries) {
    console.log(`${isValid ? '' : 'FAIL '}${id}: ${description}`);
  }
  const failureCount = summaries.filter(summary => !summary.isValid).length;
  console.log(`Entries: ${summaries.length}, failures: ${failureCount}`);
  process.exitCode = failureCount > 0 ? 1 : 0;
});
