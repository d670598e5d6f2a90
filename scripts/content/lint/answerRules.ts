import { isDeepStrictEqual } from 'node:util';
import { gradeAnswer } from '../../../src/domain/grading';
import {
  MAX_ANSWER_LENGTH,
  parseNumericAnswer,
} from '../../../src/domain/numericAnswer';
import { CHOICE_LETTERS } from '../../../src/types/content';
import type { FieldError } from '../load/contentErrors';
import { evaluateChoice } from '../math/evaluateChoice';
import { areNumbersEqual } from '../math/numberComparison';
import type { ProblemSource } from '../schemas/problemSchema';
import { checkDistinct, checkField } from './fieldErrors';

const KEYPAD_INPUT = /^[\d./ -]+$/;
const INTEGER_CHOICE = /^\$?\d+\$?$/;
const THOUSANDS_SEPARATOR = /(?<=\d)(?:,|\{,\}|\\,)(?=\d{3}(?!\d))/g;
const UNBRACED_FRACTION = /frac\s*(\d)(\d)/g;
const UNSIGNED_NUMBER = /\d*\.?\d+/g;

/** Returns each choice's number, or its text if it has no numeric value. */
function listChoiceValues(problem: ProblemSource): (number | string)[] {
  return (
    problem.choiceValues ??
    (problem.choices ?? []).map(choice => evaluateChoice(choice) ?? choice)
  );
}

function areValuesEqual(
  left: number | string,
  right: number | string,
): boolean {
  return typeof left === 'number' && typeof right === 'number'
    ? areNumbersEqual(left, right)
    : left === right;
}

/** Returns the numerals in rich text, so `\frac{3}{4}` and `3/4` both give 3 and 4. */
function listNumerals(source: string): number[] {
  const text = source
    .replace(THOUSANDS_SEPARATOR, '')
    .replace(UNBRACED_FRACTION, ' $1 $2 ');
  return (text.match(UNSIGNED_NUMBER) ?? []).map(Number);
}

/** Returns the answer as the student sees it, or undefined if it is not a number. */
function getNumericAnswerText(problem: ProblemSource): string | undefined {
  if (!problem.choices) {
    return problem.answer;
  }
  const keyIndex = CHOICE_LETTERS.findIndex(
    letter => letter === problem.answer,
  );
  const isNumeric = typeof listChoiceValues(problem)[keyIndex] === 'number';
  return isNumeric && !problem.choiceFigures
    ? problem.choices[keyIndex]
    : undefined;
}

function checkEnterable(
  problem: ProblemSource,
  answer: string,
  field: string,
): FieldError[] {
  if (problem.choices) {
    return checkField(
      gradeAnswer(problem, answer) !== 'invalid',
      field,
      `"${answer}" is not a letter from A to E`,
    );
  }
  return checkField(
    KEYPAD_INPUT.test(answer) && parseNumericAnswer(answer) !== null,
    field,
    `"${answer}" is not a keypad number of at most ${MAX_ANSWER_LENGTH} characters, such as 12, -0.5, 3/4 or 1 1/2`,
  );
}

export function checkAnswerAndFeedback(problem: ProblemSource): FieldError[] {
  const answerErrors = checkEnterable(problem, problem.answer, 'answer');
  if (answerErrors.length > 0) {
    return answerErrors;
  }
  return Object.keys(problem.incorrectAnswerFeedback).flatMap(answer => {
    const field = `incorrectAnswerFeedback.${answer}`;
    return [
      ...checkEnterable(problem, answer, field),
      ...checkField(
        gradeAnswer(problem, answer) !== 'correct',
        field,
        `"${answer}" is the correct answer`,
      ),
    ];
  });
}

export function checkFeedbackCount(problem: ProblemSource): FieldError[] {
  return checkField(
    Object.keys(problem.incorrectAnswerFeedback).length > 0,
    'incorrectAnswerFeedback',
    'is empty, expected at least one entry',
  );
}

export function checkDistinctChoices(problem: ProblemSource): FieldError[] {
  const textErrors = checkDistinct(problem.choices ?? [], 'choices');
  if (textErrors.length > 0) {
    return textErrors;
  }
  return [
    ...checkDistinct(listChoiceValues(problem), 'choices', areValuesEqual),
    ...checkDistinct(
      problem.choiceFigures ?? [],
      'choiceFigures',
      isDeepStrictEqual,
    ),
  ];
}

/** Solvers are compared with `choiceValues`, so a value that contradicts its choice would hide an incorrect key. */
export function checkChoiceValues({
  choices = [],
  choiceValues,
}: ProblemSource): FieldError[] {
  return choices.flatMap((choice, index) => {
    const declaredValue = choiceValues?.[index];
    if (typeof declaredValue !== 'number') {
      return [];
    }
    const value = evaluateChoice(choice);
    return checkField(
      value === null || areNumbersEqual(value, declaredValue),
      `choiceValues[${index}]`,
      `is ${declaredValue}, but choices[${index}] evaluates to ${value}`,
    );
  });
}

/** A "which" question about fractions or expressions is exempt: sorting would reveal which is greatest. */
export function checkChoiceOrder(problem: ProblemSource): FieldError[] {
  const values = listChoiceValues(problem);
  const comparesChoices =
    /\bwhich\b[^.?]*\?/i.test(problem.stem) &&
    !problem.choices?.every(choice => INTEGER_CHOICE.test(choice));
  if (
    comparesChoices ||
    problem.choiceFigures ||
    !values.every(value => typeof value === 'number')
  ) {
    return [];
  }
  return checkField(
    values.every((value, index) => index === 0 || value >= values[index - 1]),
    'choices',
    `values ${values.join(', ')} are not in ascending order`,
  );
}

export function checkLastStepStatesAnswer(
  problem: ProblemSource,
): FieldError[] {
  const answerText = getNumericAnswerText(problem);
  if (answerText === undefined) {
    return [];
  }
  const lastIndex = problem.solutionSteps.length - 1;
  const statedNumerals = listNumerals(problem.solutionSteps[lastIndex]);
  return checkField(
    listNumerals(answerText).every(numeral => statedNumerals.includes(numeral)),
    `solutionSteps[${lastIndex}]`,
    `the last step does not state the answer ${answerText} in digits`,
  );
}
