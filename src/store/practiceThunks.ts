import { v4 as uuidv4 } from 'uuid';
import { peekProblem } from '../domain/decks';
import { createMission, needsRedraw, redrawMission } from '../domain/missions';
import type { Attempt, Mission } from '../types/records';
import {
  buildSubmission,
  findSavedSubmission,
  type AnswerInput,
} from './answerSubmission';
import { selectDeck, selectDecks } from './deckSelectors';
import { createDeckSource } from './deckSource';
import {
  answerSubmitted,
  lessonCompleted,
  missionDrawn,
  practiceProblemServed,
  type AnswerEffects,
} from './events';
import { selectCompletedLessonIds } from './lessonSelectors';
import { selectMission } from './missionSelectors';
import { selectToday } from './sessionSelectors';
import { selectActiveTrack } from './settingsSelectors';
import { runTransaction } from './transaction';
import type { SaveThunk } from './types';

export interface AnswerOutcome {
  correct: boolean;
  earnedBadgeIds: string[];
  /** True if the answer was to the last problem of a deck cycle. */
  finishedDeck: boolean;
}

function getOutcome(attempt: Attempt, effects: AnswerEffects): AnswerOutcome {
  return {
    correct: attempt.correct,
    earnedBadgeIds: effects.earnedBadges.map(badge => badge.id),
    finishedDeck: effects.finishedDeck,
  };
}

export function createAttemptId(): string {
  return uuidv4();
}

/** Resolves to today's mission of the active competition, and creates it on first use. */
export function openMission(): SaveThunk<Mission> {
  return runTransaction((state, now) => {
    const { id: trackId, competitionId } = selectActiveTrack(state);
    const date = selectToday(state);
    const source = createDeckSource(trackId, now);
    const mission = selectMission(state, competitionId, date);
    if (mission && !needsRedraw(mission, source)) {
      return { value: mission };
    }
    const update = mission
      ? redrawMission(mission, selectDecks(state), source)
      : createMission({ competitionId, date }, selectDecks(state), source);
    return { event: missionDrawn(update), value: update.mission };
  });
}

/**
 * Resolves to the id of the next problem in the active track's deck. The cursor
 * moves when the problem is answered, so until then every call returns it.
 */
export function drawPracticeProblem(): SaveThunk<string> {
  return runTransaction((state, now) => {
    const trackId = selectActiveTrack(state).id;
    const next = peekProblem(
      selectDeck(state, trackId),
      createDeckSource(trackId, now),
    );
    return { event: practiceProblemServed(next), value: next.problemId };
  });
}

/**
 * Grades and records an answer, once for each `attemptId`. Rejects with a
 * RangeError if `gradeAnswer` finds a nonempty `answer` invalid.
 */
export function submitAnswer(input: AnswerInput): SaveThunk<AnswerOutcome> {
  return runTransaction((state, now) => {
    const saved = findSavedSubmission(state, input.attemptId);
    if (saved !== undefined) {
      return { value: getOutcome(saved.attempt, saved) };
    }
    const submission = buildSubmission(state, input, now);
    return {
      event: answerSubmitted(submission),
      value: getOutcome(submission.attempt, submission),
    };
  });
}

/** Records the first completion of a lesson. */
export function completeLesson(conceptId: string): SaveThunk {
  return runTransaction((state, now) => {
    if (selectCompletedLessonIds(state).has(conceptId)) {
      return { value: undefined };
    }
    const completion = { conceptId, completedAt: now.toISOString() };
    return { event: lessonCompleted(completion), value: undefined };
  });
}
