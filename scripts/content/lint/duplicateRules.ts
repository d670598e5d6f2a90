import type { ContentError } from '../load/contentErrors';
import { getContentKey } from '../load/contentPaths';
import type { ProblemFile } from '../load/loadProblemFiles';
import type { ProblemSource } from '../schemas/problemSchema';
import { findSimilarityErrors } from '../similarity';

type LocatedProblem = ProblemSource & { filePath: string };

function findRepeatedValues(
  problems: readonly LocatedProblem[],
  field: 'id' | 'hint' | 'conceptApplication',
): ContentError[] {
  const firstProblemByValue = new Map<string, LocatedProblem>();
  const errors: ContentError[] = [];
  for (const problem of problems) {
    const value = problem[field].toLowerCase().replace(/\s+/g, ' ');
    const firstProblem = firstProblemByValue.get(value);
    if (firstProblem) {
      errors.push({
        filePath: problem.filePath,
        id: problem.id,
        field,
        message: `repeats the ${field} of ${firstProblem.id} in ${getContentKey(firstProblem.filePath)}`,
      });
    } else {
      firstProblemByValue.set(value, problem);
    }
  }
  return errors;
}

function findSimilarStems(problems: readonly LocatedProblem[]): ContentError[] {
  const similarityErrors = findSimilarityErrors(problems);
  return problems.flatMap(({ id, filePath }) =>
    similarityErrors
      .filter(error => error.id === id)
      .map(error => ({ filePath, field: 'stem', ...error })),
  );
}

/** Compares problems across `files`. A repeated value is reported on its later occurrences. */
export function findDuplicateErrors(
  files: readonly ProblemFile[],
): ContentError[] {
  const problems = files.flatMap(file =>
    file.problems.map(problem => ({ ...problem, filePath: file.filePath })),
  );
  // A corrected problem may resemble the deprecated one that it replaces.
  const activeProblems = problems.filter(problem => !problem.deprecated);
  return [
    ...findRepeatedValues(problems, 'id'),
    ...findRepeatedValues(activeProblems, 'hint'),
    ...findRepeatedValues(activeProblems, 'conceptApplication'),
    ...findSimilarStems(activeProblems),
  ];
}
