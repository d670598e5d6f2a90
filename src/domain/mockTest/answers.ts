import { CHOICE_LETTERS } from '../../types/content';
import type { UnfinishedMockAttempt } from '../../types/records';
import { parseNumericAnswer } from '../numericAnswer';
import { replaceItem } from './replaceItem';

/** `invalid` is a keypad entry that is not a number. It counts as unanswered. */
export type AnswerStatus = 'answered' | 'invalid' | 'empty';

export function getAnswerStatus(answer: string | null): AnswerStatus {
  if (answer === null) {
    return 'empty';
  }
  const isChoice = CHOICE_LETTERS.some(letter => letter === answer);
  return isChoice || parseNumericAnswer(answer) !== null
    ? 'answered'
    : 'invalid';
}

export function countAnswered(answers: readonly (string | null)[]): number {
  return answers.filter(answer => getAnswerStatus(answer) === 'answered')
    .length;
}

export function countFlagged(flags: readonly boolean[]): number {
  return flags.filter(Boolean).length;
}

/** Sets the current question's answer without recording an answer change. An empty `answer` clears it. */
export function overwriteAnswer(
  mockAttempt: UnfinishedMockAttempt,
  answer: string,
): UnfinishedMockAttempt {
  const { answers, crossedOutChoices } = mockAttempt;
  const index = mockAttempt.currentQuestionIndex;
  return {
    ...mockAttempt,
    answers: replaceItem(answers, index, answer === '' ? null : answer),
    crossedOutChoices: replaceItem(
      crossedOutChoices,
      index,
      crossedOutChoices[index].filter(letter => letter !== answer),
    ),
  };
}

/** Like `overwriteAnswer`, but adds the valid answer that it replaces to `previousAnswers`. */
export function changeAnswer(
  mockAttempt: UnfinishedMockAttempt,
  answer: string,
): UnfinishedMockAttempt {
  const { answers, previousAnswers } = mockAttempt;
  const index = mockAttempt.currentQuestionIndex;
  const replacedAnswer = answers[index];
  const updated = overwriteAnswer(mockAttempt, answer);
  if (
    replacedAnswer === null ||
    replacedAnswer === answer ||
    getAnswerStatus(replacedAnswer) === 'invalid'
  ) {
    return updated;
  }
  return {
    ...updated,
    previousAnswers: replaceItem(previousAnswers, index, [
      ...previousAnswers[index],
      replacedAnswer,
    ]),
  };
}

/** Crossing out the selected choice also clears the answer. */
export function toggleCrossedOutChoice(
  mockAttempt: UnfinishedMockAttempt,
  letter: string,
): UnfinishedMockAttempt {
  const { answers, crossedOutChoices } = mockAttempt;
  const index = mockAttempt.currentQuestionIndex;
  const letters = crossedOutChoices[index];
  const nextLetters = letters.includes(letter)
    ? letters.filter(other => other !== letter)
    : [...letters, letter];
  const isSelected = answers[index] === letter;
  return {
    ...(isSelected ? changeAnswer(mockAttempt, '') : mockAttempt),
    crossedOutChoices: replaceItem(crossedOutChoices, index, nextLetters),
  };
}

export function toggleFlag(
  mockAttempt: UnfinishedMockAttempt,
): UnfinishedMockAttempt {
  const { flags, currentQuestionIndex: index } = mockAttempt;
  return { ...mockAttempt, flags: replaceItem(flags, index, !flags[index]) };
}
