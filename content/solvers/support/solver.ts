import type { ProblemSource } from '../../../scripts/content/schemas/problemSchema';

/** The source data that a solver may read. It excludes the key and the solution. */
type SolverInput = Pick<ProblemSource, 'figure'> &
  Required<Pick<ProblemSource, 'choiceFigures' | 'choices'>>;

/** A number, the text of a word choice, or the letter of a picture choice. */
export type SolverAnswer = number | string;

interface Inspection {
  answer: SolverAnswer;
  reasoning: string;
}

export type Solver = ((input: SolverInput) => SolverAnswer) | Inspection;

/** Solvers keyed by problem id. */
export type Solvers = Record<string, Solver>;

/** Declares that `answer` was read from the rendered figure, where no computation can decide it. */
export function declareInspection(
  answer: SolverAnswer,
  reasoning: string,
): Inspection {
  if (!reasoning.trim()) {
    throw new RangeError(`reasoning is empty for answer ${answer}`);
  }
  return { answer, reasoning };
}
