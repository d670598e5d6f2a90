import type { z } from 'zod';
import type * as schemas from '../storage/recordSchemas';

/** A date in the device's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export type Attempt = z.infer<typeof schemas.attemptSchema>;
export type AttemptMode = Attempt['mode'];
export type DeckState = z.infer<typeof schemas.deckStateSchema>;
export type Mission = z.infer<typeof schemas.missionSchema>;
export type MissionKey = Pick<Mission, 'competitionId' | 'date'>;
export type MissedItem = z.infer<typeof schemas.missedItemSchema>;
export type Badge = z.infer<typeof schemas.badgeSchema>;
export type BadgePeriod = Badge['period'];
export type LessonCompletion = z.infer<typeof schemas.lessonCompletionSchema>;
export type Settings = z.infer<typeof schemas.settingsSchema>;
export type QuestionResult = z.infer<typeof schemas.questionResultSchema>;
export type UnfinishedMockAttempt = z.infer<
  typeof schemas.unfinishedMockAttemptSchema
>;
export type SubmittedMockAttempt = z.infer<
  typeof schemas.submittedMockAttemptSchema
>;
