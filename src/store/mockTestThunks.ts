import { getProblem, listTrackProblems } from '../catalog/problems';
import { getTrack } from '../catalog/tracks';
import { deferProblems, synchronizeDeck } from '../domain/decks';
import { createMockAttempt } from '../domain/mockTest/assembly';
import { applyRetry, applyReveal } from '../domain/mockTest/retries';
import { gradeMockAttempt } from '../domain/mockTest/scoring';
import type {
  Attempt,
  DeckState,
  SubmittedMockAttempt,
  UnfinishedMockAttempt,
} from '../types/records';
import {
  buildSubmission,
  findSavedSubmission,
  type AnswerInput,
} from './answerSubmission';
import { selectProblemStatuses } from './attemptSelectors';
import { selectDeck } from './deckSelectors';
import { createDeckSource } from './deckSource';
import {
  mockQuestionRetried,
  mockQuestionRevealed,
  mockTestDiscarded,
  mockTestProgressed,
  mockTestStarted,
  mockTestSubmitted,
} from './mockTestEvents';
import {
  selectSubmittedMockAttempt,
  selectUnfinishedMockAttempt,
} from './mockTestSelectors';
import { createAttemptId } from './practiceThunks';
import { runTransaction } from './transaction';
import type { RootState, SaveThunk } from './types';

interface MockQuestionKey {
  mockAttemptId: string;
  questionIndex: number;
}

/** Resolves to the id of a new test, which replaces the track's unfinished one. */
export function startMockTest(trackId: string): SaveThunk<string> {
  return runTransaction((state, now) => {
    const track = getTrack(trackId);
    const mockAttempt = createMockAttempt({
      id: createAttemptId(),
      track,
      problems: track.mockSourceTrackIds.flatMap(listTrackProblems),
      statuses: selectProblemStatuses(state),
      seed: now.getTime(),
      startedAt: now.toISOString(),
    });
    return { event: mockTestStarted(mockAttempt), value: mockAttempt.id };
  });
}

/** Reads an unfinished test after the saves that are already queued, one of which may submit it. */
export function openMockTest(
  mockAttemptId: string,
): SaveThunk<UnfinishedMockAttempt | undefined> {
  return runTransaction(state => ({
    value: selectUnfinishedMockAttempt(state, mockAttemptId),
  }));
}

/** Stores all of `draft`, unless the test has been submitted or discarded. */
export function saveMockTestProgress(draft: UnfinishedMockAttempt): SaveThunk {
  return runTransaction(state => {
    if (selectUnfinishedMockAttempt(state, draft.id) === undefined) {
      return { value: undefined };
    }
    return { event: mockTestProgressed(draft), value: undefined };
  });
}

export function discardMockTest(mockAttemptId: string): SaveThunk {
  return runTransaction(state => {
    const mockAttempt = selectUnfinishedMockAttempt(state, mockAttemptId);
    return {
      event: mockAttempt && mockTestDiscarded({ trackId: mockAttempt.trackId }),
      value: undefined,
    };
  });
}

function deferAnsweredProblems(
  state: RootState,
  attempts: readonly Attempt[],
  now: Date,
): DeckState[] {
  const problemIds = attempts.map(attempt => attempt.problemId);
  const trackIds = new Set(attempts.map(attempt => attempt.trackId));
  return [...trackIds].map(trackId => {
    const deck = synchronizeDeck(
      selectDeck(state, trackId),
      createDeckSource(trackId, now),
    );
    return deferProblems(deck, problemIds);
  });
}

/** Scores and records `draft` once, including any answers whose own save failed. */
export function submitMockTest(draft: UnfinishedMockAttempt): SaveThunk {
  return runTransaction((state, now) => {
    if (selectUnfinishedMockAttempt(state, draft.id) === undefined) {
      return { value: undefined };
    }
    const graded = gradeMockAttempt(draft, {
      problems: draft.problemIds.map(getProblem),
      scoring: getTrack(draft.trackId).scoring,
      submittedAt: now.toISOString(),
      createAttemptId,
    });
    const changedDecks = deferAnsweredProblems(state, graded.attempts, now);
    return {
      event: mockTestSubmitted({ ...graded, changedDecks }),
      value: undefined,
    };
  });
}

function getSubmittedMockAttempt(
  state: RootState,
  mockAttemptId: string,
): SubmittedMockAttempt {
  const mockAttempt = selectSubmittedMockAttempt(state, mockAttemptId);
  if (mockAttempt === undefined) {
    throw new RangeError(`mockAttemptId ${mockAttemptId} is not submitted`);
  }
  return mockAttempt;
}

/**
 * Records a `review` attempt at a question of a submitted test, once for each
 * `attemptId`, and updates its `retryStatus`. The score does not change.
 */
export function retryMockQuestion({
  mockAttemptId,
  questionIndex,
  ...input
}: MockQuestionKey & Omit<AnswerInput, 'mode' | 'mission'>): SaveThunk<{
  correct: boolean;
}> {
  return runTransaction((state, now) => {
    const saved = findSavedSubmission(state, input.attemptId);
    if (saved !== undefined) {
      return { value: { correct: saved.attempt.correct } };
    }
    const { attempt, isImmediateRetry } = buildSubmission(
      state,
      { ...input, mode: 'review' },
      now,
    );
    const mockAttempt = applyRetry(
      getSubmittedMockAttempt(state, mockAttemptId),
      questionIndex,
      attempt,
      isImmediateRetry,
    );
    return {
      event: mockQuestionRetried({ mockAttempt, attempt, isImmediateRetry }),
      value: { correct: attempt.correct },
    };
  });
}

/** Records that the solution of a miss was opened before any retry. */
export function revealMockQuestion({
  mockAttemptId,
  questionIndex,
}: MockQuestionKey): SaveThunk {
  return runTransaction(state => {
    const mockAttempt = applyReveal(
      getSubmittedMockAttempt(state, mockAttemptId),
      questionIndex,
    );
    return { event: mockQuestionRevealed({ mockAttempt }), value: undefined };
  });
}
