import { combineReducers, type Action } from '@reduxjs/toolkit';
import { updateMissedItem } from '../domain/missedItems';
import { COLLECTIONS, type SegmentedRecords } from '../storage/collections';
import type { Segments } from '../storage/segments';
import type {
  Attempt,
  Badge,
  DeckState,
  LessonCompletion,
  MissedItem,
  Mission,
  Settings,
} from '../types/records';
import {
  answerSubmitted,
  lessonCompleted,
  missionDrawn,
  practiceProblemServed,
  recordsLoaded,
  recordsReset,
  settingsUpdated,
  trackChosen,
} from './events';
import { mockQuestionRetried, mockTestSubmitted } from './mockTestEvents';
import {
  reduceSubmittedMockAttempts,
  reduceUnfinishedMockAttempts,
} from './mockTestReducers';

// These are plain reducers because `createSlice` uses Immer, which would
// traverse and freeze the whole history.

function reduceSettings(state: Segments<Settings> = [], event: Action) {
  const { upsert } = COLLECTIONS.settings;
  if (settingsUpdated.match(event)) {
    return upsert(state, event.payload);
  }
  if (trackChosen.match(event)) {
    return upsert(state, event.payload.settings);
  }
  return state;
}

function reduceAttempts(state: Segments<Attempt> = [], event: Action) {
  const { append } = COLLECTIONS.attempts;
  if (answerSubmitted.match(event) || mockQuestionRetried.match(event)) {
    return append(state, [event.payload.attempt]);
  }
  if (mockTestSubmitted.match(event)) {
    return append(state, event.payload.attempts);
  }
  return state;
}

function reduceDecks(state: Segments<DeckState> = [], event: Action) {
  const { upsert } = COLLECTIONS.decks;
  if (missionDrawn.match(event)) {
    return event.payload.changedDecks.reduce(upsert, state);
  }
  if (trackChosen.match(event) && event.payload.missionUpdate) {
    return event.payload.missionUpdate.changedDecks.reduce(upsert, state);
  }
  if (practiceProblemServed.match(event)) {
    return upsert(state, event.payload.deck);
  }
  if (answerSubmitted.match(event) && event.payload.deck) {
    return upsert(state, event.payload.deck);
  }
  if (mockTestSubmitted.match(event)) {
    return event.payload.changedDecks.reduce(upsert, state);
  }
  return state;
}

function reduceMissions(state: Segments<Mission> = [], event: Action) {
  const { upsert } = COLLECTIONS.missions;
  if (missionDrawn.match(event)) {
    return upsert(state, event.payload.mission);
  }
  if (trackChosen.match(event) && event.payload.missionUpdate) {
    return upsert(state, event.payload.missionUpdate.mission);
  }
  if (answerSubmitted.match(event) && event.payload.mission) {
    return upsert(state, event.payload.mission);
  }
  return state;
}

function applyAttemptToMissedItems(
  state: Segments<MissedItem>,
  attempt: Attempt,
  isImmediateRetry: boolean,
) {
  const { find, upsert } = COLLECTIONS.missedItems;
  const previousItem = find(state, attempt.problemId);
  const item = updateMissedItem(previousItem, attempt, isImmediateRetry);
  return item === undefined ? state : upsert(state, item);
}

function reduceMissedItems(state: Segments<MissedItem> = [], event: Action) {
  if (answerSubmitted.match(event) || mockQuestionRetried.match(event)) {
    const { attempt, isImmediateRetry } = event.payload;
    return applyAttemptToMissedItems(state, attempt, isImmediateRetry);
  }
  if (mockTestSubmitted.match(event)) {
    return event.payload.attempts.reduce(
      (items, attempt) => applyAttemptToMissedItems(items, attempt, false),
      state,
    );
  }
  return state;
}

function reduceBadges(state: Segments<Badge> = [], event: Action) {
  if (answerSubmitted.match(event)) {
    return COLLECTIONS.badges.append(state, event.payload.earnedBadges);
  }
  return state;
}

function reduceLessonCompletions(
  state: Segments<LessonCompletion> = [],
  event: Action,
) {
  if (lessonCompleted.match(event)) {
    return COLLECTIONS.lessonCompletions.upsert(state, event.payload);
  }
  return state;
}

const reduceCollections = combineReducers({
  settings: reduceSettings,
  attempts: reduceAttempts,
  decks: reduceDecks,
  missions: reduceMissions,
  missedItems: reduceMissedItems,
  badges: reduceBadges,
  lessonCompletions: reduceLessonCompletions,
  unfinishedMockAttempts: reduceUnfinishedMockAttempts,
  submittedMockAttempts: reduceSubmittedMockAttempts,
});

/** Reduces the part of the state that mirrors storage. */
export function reduceRecords(
  state: SegmentedRecords | undefined,
  event: Action,
): SegmentedRecords {
  if (recordsLoaded.match(event)) {
    return event.payload;
  }
  return reduceCollections(
    recordsReset.match(event) ? undefined : state,
    event,
  );
}
