import type {
  Solver,
  SolverAnswer,
} from '../../../content/solvers/support/solver';
import type { ProblemSource } from '../schemas/problemSchema';
import { listMatchingLetters, matchesKey } from './matchAnswer';

const SIGNIFICANT_DIGIT_COUNT = 12;
const COMMENT_OR_WHITESPACE = /\/\*[^]*?\*\/|\/\/.*|\s/g;
/** Captures the body expression of an arrow function, or of the function that Babel compiles it to. */
const RETURNED_EXPRESSION =
  /^[\w$]*(?:\([^()]*\))?(?:=>)?(?:\{return)?(.*?);?\}?$/;
const LITERAL = /^(?:-?[\d.][\d._e]*|'[^']*'|"[^"]*"|`[^`$]*`)$/;

type SolverResult = { answer: SolverAnswer } | { error: string };

/** Runs `solver` on a copy of the givens of `problem`. A missing, literal or throwing solver yields an error. */
export function runSolver(
  problem: ProblemSource,
  solver: Solver | undefined,
): SolverResult {
  if (solver === undefined) {
    return { error: 'no solver' };
  }
  if (typeof solver === 'object') {
    return { answer: solver.answer };
  }
  if (typeof solver !== 'function' || returnsLiteral(solver.toString())) {
    return { error: 'solver is a bare literal' };
  }
  const { figure, choiceFigures = [], choices = [] } = problem;
  try {
    const answer = solver(structuredClone({ figure, choiceFigures, choices }));
    return typeof answer === 'string' || Number.isFinite(answer)
      ? { answer }
      : {
          error: `solver returned ${typeof answer} ${answer}, expected a finite number or a string`,
        };
  } catch (error) {
    return { error: `solver threw ${error}` };
  }
}

/** Returns why `solver` does not confirm the key of `problem`, or null when it does. */
export function findDisagreement(
  problem: ProblemSource,
  solver: Solver | undefined,
): string | null {
  const result = runSolver(problem, solver);
  if ('error' in result) {
    return result.error;
  }
  return matchesKey(problem, result.answer)
    ? null
    : `key is ${problem.answer}, solver returned ${describeAnswer(problem, result.answer)}`;
}

/** Formats `answer` with the choices that it matches, without reference to the key. */
export function describeAnswer(
  problem: ProblemSource,
  answer: SolverAnswer,
): string {
  const answerText =
    typeof answer === 'string' || Number.isInteger(answer)
      ? JSON.stringify(answer)
      : String(Number(answer.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (!problem.choices) {
    return answerText;
  }
  const letters = listMatchingLetters(problem, answer);
  return `${answerText} (matches ${letters.join(' and ') || 'no choice'})`;
}

export function isInspection(solver: Solver | undefined): boolean {
  return typeof solver === 'object';
}

function returnsLiteral(functionSource: string): boolean {
  const match = RETURNED_EXPRESSION.exec(
    functionSource.replace(COMMENT_OR_WHITESPACE, ''),
  );
  return match !== null && LITERAL.test(match[1]);
}
