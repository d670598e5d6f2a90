import {
  CHOICE_LETTERS,
  type Problem,
  type RichTextSource,
} from '../types/content';
import { formatNumericAnswer } from './numericEntry';

/** Returns a non-empty `answer` for display: a number, "(C) 18", or the letter of a picture. */
export function formatAnswer(problem: Problem, answer: string): RichTextSource {
  if (problem.choices === undefined) {
    return formatNumericAnswer(answer);
  }
  if (problem.choiceFigures !== undefined) {
    return answer;
  }
  const choiceIndex = CHOICE_LETTERS.findIndex(letter => letter === answer);
  return `(${answer}) ${problem.choices[choiceIndex]}`;
}
