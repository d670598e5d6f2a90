import { CHOICE_LETTERS, type Problem } from '../types/content';
import {
  gradeNumericAnswer,
  parseNumericAnswer,
  type Verdict,
} from './numericAnswer';

/** Grades a choice letter, or keypad input if `problem` has no choices. */
export function gradeAnswer(
  problem: Pick<Problem, 'answer' | 'choices'>,
  answer: string,
): Verdict {
  if (problem.choices === undefined) {
    return gradeNumericAnswer(answer, problem.answer);
  }
  if (!CHOICE_LETTERS.some(letter => letter === answer)) {
    return 'invalid';
  }
  return answer === problem.answer ? 'correct' : 'incorrect';
}

/** Returns the authored explanation of an incorrect `answer`. Numeric keys match by value. */
export function findMistakeFeedback(
  problem: Pick<Problem, 'choices' | 'incorrectAnswerFeedback'>,
  answer: string,
): string | undefined {
  const entries = Object.entries(problem.incorrectAnswerFeedback);
  if (problem.choices !== undefined) {
    return entries.find(([letter]) => letter === answer)?.[1];
  }
  const value = parseNumericAnswer(answer);
  if (value === null) {
    return undefined;
  }
  return entries.find(([key]) => parseNumericAnswer(key)?.equals(value))?.[1];
}
