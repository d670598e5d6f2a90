import { filterQuestions, type ReviewQuestion } from './questions';

const MAX_OBSERVATION_COUNT = 3;
const MAX_EASY_DIFFICULTY = 2;
/** Ratios of a question's time to its target. */
const RUSHED_TIME_RATIO = 0.5;
const SLOW_TIME_RATIO = 2;
/** A minute of work is not a rush, however generous the target is. */
const RUSHED_LIMIT_SECONDS = 60;
/** The ratio of the test's duration that an early finish leaves unused. */
const EARLY_FINISH_RATIO = 0.1;

interface PaceContext {
  questions: readonly ReviewQuestion[];
  durationSeconds: number;
  remainingSeconds: number;
  /** True for a multiple-choice test without a penalty. */
  isGuessingFree: boolean;
}

export type Observation =
  | { kind: 'slowWithBlanks'; question: ReviewQuestion; blankCount: number }
  | { kind: 'rushed' | 'changed'; questions: readonly ReviewQuestion[] }
  | { kind: 'freeGuesses'; blankCount: number }
  | { kind: 'uncheckedFlags'; flagCount: number; remainingSeconds: number };

export type QuestionNote = 'slow' | 'rushed' | 'changed' | 'flagged';

function isRushed(question: ReviewQuestion): boolean {
  return (
    question.outcome === 'incorrect' &&
    question.difficulty <= MAX_EASY_DIFFICULTY &&
    question.elapsedSeconds < question.targetSeconds * RUSHED_TIME_RATIO &&
    question.elapsedSeconds < RUSHED_LIMIT_SECONDS
  );
}

function isSlow({ elapsedSeconds, targetSeconds }: ReviewQuestion): boolean {
  return elapsedSeconds >= targetSeconds * SLOW_TIME_RATIO;
}

function hasFinishedEarly({
  remainingSeconds,
  durationSeconds,
}: PaceContext): boolean {
  return remainingSeconds >= durationSeconds * EARLY_FINISH_RATIO;
}

/** After an early finish, a slow question cannot be the reason for the blanks. */
function findSlowWithBlanks(context: PaceContext): Observation | null {
  const question = context.questions
    .filter(isSlow)
    .sort((left, right) => right.elapsedSeconds - left.elapsedSeconds)
    .at(0);
  if (question === undefined || hasFinishedEarly(context)) {
    return null;
  }
  const blankCount = filterQuestions(context.questions, 'blank').filter(
    blank => blank !== question,
  ).length;
  return blankCount > 0
    ? { kind: 'slowWithBlanks', question, blankCount }
    : null;
}

function findRushed(context: PaceContext): Observation | null {
  const questions = context.questions.filter(isRushed);
  return questions.length > 0 ? { kind: 'rushed', questions } : null;
}

function findChanged(context: PaceContext): Observation | null {
  const questions = context.questions.filter(
    question => question.changedFromCorrect,
  );
  return questions.length > 0 ? { kind: 'changed', questions } : null;
}

function findFreeGuesses({
  questions,
  isGuessingFree,
}: PaceContext): Observation | null {
  const blankCount = filterQuestions(questions, 'blank').length;
  return isGuessingFree && blankCount > 0
    ? { kind: 'freeGuesses', blankCount }
    : null;
}

function findUncheckedFlags(context: PaceContext): Observation | null {
  const { questions, remainingSeconds } = context;
  const flagCount = filterQuestions(questions, 'flagged').length;
  return hasFinishedEarly(context) && flagCount > 0
    ? { kind: 'uncheckedFlags', flagCount, remainingSeconds }
    : null;
}

/** In order of priority. */
const OBSERVATION_RULES = [
  findSlowWithBlanks,
  findRushed,
  findChanged,
  findFreeGuesses,
  findUncheckedFlags,
];

export function listObservations(context: PaceContext): Observation[] {
  return OBSERVATION_RULES.flatMap(applyRule => applyRule(context) ?? []).slice(
    0,
    MAX_OBSERVATION_COUNT,
  );
}

/** Returns the main reason to look at `question` again, if there is one. */
export function findQuestionNote(
  question: ReviewQuestion,
): QuestionNote | null {
  if (isSlow(question)) {
    return 'slow';
  }
  if (isRushed(question)) {
    return 'rushed';
  }
  if (question.changedFromCorrect) {
    return 'changed';
  }
  return question.isFlagged ? 'flagged' : null;
}
