import type { Problem } from '../../types/content';
import type { QuestionResult, SubmittedMockAttempt } from '../../types/records';
import { MS_PER_SECOND } from '../mockTest/timing';
import { getMissStatus, type MissContext, type MissStatus } from './misses';
import { calculateTargetSeconds } from './targets';

/** A blank question that was open for less time than this was not worked on. */
const MIN_WORKING_SECONDS = 20;

export const QUESTION_FILTERS = [
  'all',
  'incorrect',
  'blank',
  'flagged',
] as const;
export type QuestionFilter = (typeof QUESTION_FILTERS)[number];

/** Everything that a submitted test holds about one question. */
export interface ReviewQuestion extends QuestionResult {
  questionIndex: number;
  /** The number that the student sees, from 1. */
  position: number;
  problemId: string;
  answer: string | null;
  /** The other answers that the student entered and then replaced, earliest first. */
  replacedAnswers: string[];
  isFlagged: boolean;
  elapsedSeconds: number;
  targetSeconds: number;
  missStatus: MissStatus | null;
}

export function listReviewQuestions(
  mockAttempt: SubmittedMockAttempt,
  context: MissContext,
): ReviewQuestion[] {
  const { questionResults, questionElapsedMs, durationSeconds } = mockAttempt;
  const targets = calculateTargetSeconds(questionResults, durationSeconds);
  return questionResults.map((result, index) => ({
    ...result,
    questionIndex: index,
    position: index + 1,
    problemId: mockAttempt.problemIds[index],
    answer: mockAttempt.answers[index],
    replacedAnswers: [...new Set(mockAttempt.previousAnswers[index])].filter(
      answer => answer !== mockAttempt.answers[index],
    ),
    isFlagged: mockAttempt.flags[index],
    elapsedSeconds: Math.round(questionElapsedMs[index] / MS_PER_SECOND),
    targetSeconds: targets[index],
    missStatus: getMissStatus(mockAttempt, index, context),
  }));
}

export function filterQuestions(
  questions: readonly ReviewQuestion[],
  filter: QuestionFilter,
): readonly ReviewQuestion[] {
  if (filter === 'all') {
    return questions;
  }
  return questions.filter(({ isFlagged, outcome }) =>
    filter === 'flagged' ? isFlagged : outcome === filter,
  );
}

export function sumMaxPoints(questions: readonly QuestionResult[]): number {
  return questions.reduce((total, { maxPoints }) => total + maxPoints, 0);
}

/** Such a question costs points, but says nothing about its concept. */
export function isUnattempted({
  outcome,
  elapsedSeconds,
}: ReviewQuestion): boolean {
  return outcome === 'blank' && elapsedSeconds < MIN_WORKING_SECONDS;
}

export function isKeyVisible(
  { missStatus }: ReviewQuestion,
  showsAllKeys: boolean,
): boolean {
  return showsAllKeys || missStatus !== 'untried';
}

/** Compares the snapshot in `result` with the catalog's current `problem`. */
export function findProblemChange(
  result: QuestionResult,
  problem: Pick<Problem, 'answer' | 'deprecated'>,
): 'corrected' | 'deprecated' | null {
  if (problem.answer !== result.expectedAnswer) {
    return 'corrected';
  }
  return problem.deprecated ? 'deprecated' : null;
}
