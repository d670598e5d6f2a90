import { z } from 'zod';
import { COMPETITION_IDS, DIFFICULTIES, SKILLS } from '../types/content';

// Ids and ISO 8601 timestamps are plain strings: zod's UUID and datetime
// checks double the load time on an engine without a JIT.
const timestampSchema = z.string();
const localDateSchema = z.string().regex(/^\d{4}-\d{2}-\d{2}$/);

export const attemptSchema = z.object({
  id: z.string(),
  problemId: z.string(),
  trackId: z.string(),
  mode: z.enum(['mission', 'practice', 'review', 'mock']),
  answer: z.string(),
  correct: z.boolean(),
  usedHint: z.boolean(),
  createdAt: timestampSchema,
});

export const deckStateSchema = z.object({
  trackId: z.string(),
  order: z.array(z.string()),
  cursor: z.number(),
  cycle: z.number(),
});

export const missionSchema = z.object({
  competitionId: z.enum(COMPETITION_IDS),
  date: localDateSchema,
  problemIds: z.array(z.string()),
  answeredCount: z.number(),
  correctCount: z.number(),
  status: z.enum(['open', 'done']),
  /** The deck cycle that each unanswered problem came from. Absent once done. */
  unansweredDraws: z
    .array(z.object({ problemId: z.string(), cycle: z.number() }))
    .optional(),
});

export const missedItemSchema = z.object({
  problemId: z.string(),
  lastWrongAt: timestampSchema,
  cleared: z.boolean(),
});

export const badgeSchema = z.object({
  id: z.string(),
  period: z.enum(['daily', 'weekly', 'monthly']),
  periodKey: z.string(),
  earnedAt: timestampSchema,
});

export const lessonCompletionSchema = z.object({
  conceptId: z.string(),
  completedAt: timestampSchema,
});

export const settingsSchema = z.object({
  activeTrackId: z.string(),
  onboarded: z.boolean(),
  hapticsOn: z.boolean(),
  reminderOn: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  notificationId: z.string().optional(),
  /** The device's UTC offset when the reminder was scheduled. */
  reminderUtcOffsetMinutes: z.number().optional(),
  /** True while the reminder is off because the system denies notifications. */
  reminderPermissionDenied: z.boolean().optional(),
});

// Every array has one element for each question.
const mockAttemptFields = {
  id: z.string(),
  trackId: z.string(),
  problemIds: z.array(z.string()),
  answers: z.array(z.string().nullable()),
  flags: z.array(z.boolean()),
  /** Foreground time spent on each question. */
  questionElapsedMs: z.array(z.number()),
  /** The answers that the student replaced or cleared, oldest first. */
  previousAnswers: z.array(z.array(z.string())),
  startedAt: timestampSchema,
  durationSeconds: z.number(),
  remainingSeconds: z.number(),
  maxScore: z.number(),
  previouslySeenCount: z.number(),
};

export const unfinishedMockAttemptSchema = z.object({
  ...mockAttemptFields,
  status: z.literal('in_progress'),
  currentQuestionIndex: z.number(),
  crossedOutChoices: z.array(z.array(z.string())),
});

/** A snapshot taken at submission, so that a content update never changes a past result. */
export const questionResultSchema = z.object({
  outcome: z.enum(['correct', 'incorrect', 'blank']),
  points: z.number(),
  maxPoints: z.number(),
  expectedAnswer: z.string(),
  conceptId: z.string(),
  skill: z.enum(SKILLS),
  difficulty: z.literal(DIFFICULTIES),
  /** True if a replaced answer was correct and the final one is not. */
  changedFromCorrect: z.boolean(),
  /** `revealed`: the solution was opened without a retry. */
  retryStatus: z.enum(['none', 'revealed', 'incorrect', 'correct']),
});

export const submittedMockAttemptSchema = z.object({
  ...mockAttemptFields,
  status: z.literal('submitted'),
  score: z.number(),
  submittedAt: timestampSchema,
  questionResults: z.array(questionResultSchema),
});
