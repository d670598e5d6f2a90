import type { SolverAnswer } from '../../../content/solvers/support/solver';
import { parseNumericAnswer } from '../../../src/domain/numericAnswer';
import { getPlainText } from '../../../src/domain/richText/plainText';
import { CHOICE_LETTERS, type ChoiceLetter } from '../../../src/types/content';
import { evaluateChoice } from '../math/evaluateChoice';
import { areNumbersEqual } from '../math/numberComparison';
import type { ProblemSource } from '../schemas/problemSchema';

type ProblemChoices = Pick<
  ProblemSource,
  'choices' | 'choiceValues' | 'choiceFigures'
>;

/** Matches a number by value, and a string by text or, for picture choices, by letter. */
export function listMatchingLetters(
  { choices = [], choiceValues, choiceFigures }: ProblemChoices,
  answer: SolverAnswer,
): ChoiceLetter[] {
  if (choiceFigures) {
    return CHOICE_LETTERS.filter(letter => letter === answer);
  }
  return choices.flatMap((choice, index) =>
    matchesChoice(answer, choice, choiceValues?.[index] ?? choice)
      ? [CHOICE_LETTERS[index]]
      : [],
  );
}

/** Returns true when `answer` matches the key of `problem` and no other choice. */
export function matchesKey(
  problem: ProblemSource,
  answer: SolverAnswer,
): boolean {
  if (problem.choices) {
    const letters = listMatchingLetters(problem, answer);
    return letters.length === 1 && letters[0] === problem.answer;
  }
  const keyValue = parseNumericAnswer(problem.answer);
  return (
    typeof answer === 'number' &&
    keyValue !== null &&
    areNumbersEqual(answer, keyValue.valueOf())
  );
}

function matchesChoice(
  answer: SolverAnswer,
  choice: string,
  choiceValue: number | string,
): boolean {
  if (typeof answer === 'string') {
    return [choice, getPlainText(choice), String(choiceValue)]
      .map(normalizeText)
      .includes(normalizeText(answer));
  }
  const value =
    typeof choiceValue === 'number' ? choiceValue : evaluateChoice(choiceValue);
  return value !== null && areNumbersEqual(answer, value);
}

/** Ignores case, spacing, typographic variants, periods that are not decimal points, and the leading zero of a time. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('−', '-')
    .replaceAll('’', "'")
    .replace(/\s|\.(?!\d)|^0(?=\d:)/g, '');
}
