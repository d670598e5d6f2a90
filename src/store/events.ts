import { createAction } from '@reduxjs/toolkit';
import type { MissionUpdate } from '../domain/missions';
import type { SegmentedRecords } from '../storage/collections';
import type {
  Attempt,
  Badge,
  DeckState,
  LessonCompletion,
  Mission,
  Settings,
} from '../types/records';

/** The records that an answer changes besides its attempt and missed item. */
export interface AnswerEffects {
  mission?: Mission;
  deck?: DeckState;
  earnedBadges: Badge[];
  finishedDeck: boolean;
}

export interface AnswerSubmission extends AnswerEffects {
  attempt: Attempt;
  isImmediateRetry: boolean;
}

export const recordsLoaded = createAction<SegmentedRecords>('records/loaded');

export const recordsReset = createAction('records/reset');

// The events below change stored records. Only `runTransaction` dispatches them.

export const settingsUpdated = createAction<Settings>('settings/updated');

export const trackChosen = createAction<{
  settings: Settings;
  missionUpdate?: MissionUpdate;
}>('settings/trackChosen');

export const missionDrawn = createAction<MissionUpdate>(
  'practice/missionDrawn',
);

export const practiceProblemServed = createAction<{
  deck: DeckState;
  problemId: string;
}>('practice/problemServed');

export const answerSubmitted = createAction<AnswerSubmission>(
  'practice/answerSubmitted',
);

export const lessonCompleted =
  createAction<LessonCompletion>('lessons/completed');
