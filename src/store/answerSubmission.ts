import { getProblem } from '../catalog/problems';
import { listQualifyingBadges } from '../domain/badges';
import {
  deferProblems,
  isDeckExhausted,
  markProblemDrawn,
  synchronizeDeck,
} from '../domain/decks';
import { gradeAnswer } from '../domain/grading';
import {
  addDays,
  DAYS_PER_WEEK,
  getMonthKey,
  getWeekStart,
} from '../domain/localDate';
import {
  advanceMission,
  isAtCycleEnd,
  isNextMissionProblem,
} from '../domain/missions';
import { COLLECTIONS } from '../storage/collections';
import type {
  Attempt,
  AttemptMode,
  Badge,
  LocalDate,
  Mission,
  MissionKey,
} from '../types/records';
import { selectDeck } from './deckSelectors';
import { createDeckSource } from './deckSource';
import type { AnswerEffects, AnswerSubmission } from './events';
import { listCompletedDatesInMonth, selectMission } from './missionSelectors';
import type { RootState } from './types';

export interface AnswerInput {
  /** From `createAttemptId`. Reuse it when the same answer is submitted again. */
  attemptId: string;
  problemId: string;
  /** Empty if the student opened the solution without answering. */
  answer: string;
  usedHint: boolean;
  mode: Exclude<AttemptMode, 'mock'>;
  /** The mission on screen, which after midnight is not today's. */
  mission?: MissionKey;
  /** True for "Try again" on the screen where the problem was missed. */
  isImmediateRetry: boolean;
}

const NO_EFFECTS: AnswerEffects = { earnedBadges: [], finishedDeck: false };

/** A repeated submission closely follows the original, so older segments are not searched. */
const RECENT_SEGMENT_COUNT = 2;

function createAttempt(input: AnswerInput, now: Date): Attempt {
  const { attemptId, problemId, answer, usedHint, mode } = input;
  const problem = getProblem(problemId);
  const verdict = answer === '' ? 'incorrect' : gradeAnswer(problem, answer);
  if (verdict === 'invalid') {
    throw new RangeError(`answer "${answer}" is invalid for ${problemId}`);
  }
  return {
    id: attemptId,
    problemId,
    trackId: problem.trackId,
    mode,
    answer,
    correct: verdict === 'correct',
    usedHint,
    createdAt: now.toISOString(),
  };
}

/** Returns the badges that completing a mission on `date` adds. */
function listNewBadges(
  state: RootState,
  date: LocalDate,
  earnedAt: string,
): Badge[] {
  const monday = getWeekStart(date);
  const sunday = addDays(monday, DAYS_PER_WEEK - 1);
  const monthKeys = new Set([monday, sunday].map(getMonthKey));
  const completedDates = [...monthKeys].flatMap(monthKey =>
    listCompletedDatesInMonth(state, monthKey),
  );
  return listQualifyingBadges([...completedDates, date], date, earnedAt).filter(
    badge => !COLLECTIONS.badges.find(state.records.badges, badge.id),
  );
}

function getMissionEffects(
  state: RootState,
  attempt: Attempt,
  mission: Mission,
): AnswerEffects {
  const deck = selectDeck(state, attempt.trackId);
  const nextMission = advanceMission(mission, attempt.correct);
  return {
    mission: nextMission,
    earnedBadges:
      nextMission.status === 'done'
        ? listNewBadges(state, mission.date, attempt.createdAt)
        : [],
    finishedDeck: deck !== undefined && isAtCycleEnd(mission, deck),
  };
}

/** A problem that the deck served moves the cursor. Any other is deferred. */
function getPracticeEffects(
  state: RootState,
  { problemId, trackId }: Attempt,
  now: Date,
): AnswerEffects {
  const deck = synchronizeDeck(
    selectDeck(state, trackId),
    createDeckSource(trackId, now),
  );
  if (isDeckExhausted(deck)) {
    return NO_EFFECTS;
  }
  if (problemId !== state.session.servedProblemId) {
    return { ...NO_EFFECTS, deck: deferProblems(deck, [problemId]) };
  }
  const nextDeck = markProblemDrawn(deck, problemId);
  return {
    ...NO_EFFECTS,
    deck: nextDeck,
    finishedDeck: isDeckExhausted(nextDeck),
  };
}

/** Grades `input` and returns everything that it changes. */
export function buildSubmission(
  state: RootState,
  input: AnswerInput,
  now: Date,
): AnswerSubmission {
  const { mode, isImmediateRetry } = input;
  const attempt = createAttempt(input, now);
  const submission = { ...NO_EFFECTS, attempt, isImmediateRetry };
  if (mode === 'mission') {
    const mission =
      input.mission &&
      selectMission(state, input.mission.competitionId, input.mission.date);
    if (mission && isNextMissionProblem(mission, attempt.problemId)) {
      return { ...submission, ...getMissionEffects(state, attempt, mission) };
    }
    return { ...submission, attempt: { ...attempt, mode: 'practice' } };
  }
  if (mode === 'practice' && !isImmediateRetry) {
    return { ...submission, ...getPracticeEffects(state, attempt, now) };
  }
  return submission;
}

/** Returns the submission already saved with `attemptId`. Only the last one still has its effects. */
export function findSavedSubmission(
  state: RootState,
  attemptId: string,
): (AnswerEffects & { attempt: Attempt }) | undefined {
  const { lastSubmission } = state.session;
  if (lastSubmission?.attempt.id === attemptId) {
    return lastSubmission;
  }
  const recentSegments = state.records.attempts.slice(-RECENT_SEGMENT_COUNT);
  const attempt = COLLECTIONS.attempts.find(recentSegments, attemptId);
  return attempt && { ...NO_EFFECTS, attempt };
}
