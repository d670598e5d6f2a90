import { z } from 'zod';
import { COMPETITION_IDS } from '../../../src/types/content';
import { gradeSchema, slugSchema, textSchema } from './commonSchemas';

const competitionSchema = z.strictObject({
  id: z.enum(COMPETITION_IDS),
  name: textSchema,
  description: textSchema,
  answerFormat: z.enum(['choice5', 'numeric']),
});

const scoringRuleSchema = z.strictObject({
  kind: z.enum(['onePerCorrect', 'weighted']),
  weightsByIndex: z.array(z.int().positive()).optional(),
  startPoints: z.int().optional(),
  penaltyFraction: z.number().optional(),
});

const trackSchema = z
  .strictObject({
    id: slugSchema,
    competitionId: z.enum(COMPETITION_IDS),
    label: textSchema,
    description: textSchema,
    minGrade: gradeSchema,
    maxGrade: gradeSchema,
    mockQuestionCount: z.int().positive(),
    mockMinutes: z.int().positive(),
    scoring: scoringRuleSchema,
    mockSourceTrackIds: z.array(slugSchema).min(1),
    mockLabel: textSchema,
    mockFormatNote: textSchema.optional(),
  })
  .refine(
    ({ scoring, mockQuestionCount }) =>
      scoring.kind !== 'weighted' ||
      scoring.weightsByIndex?.length === mockQuestionCount,
    {
      path: ['scoring', 'weightsByIndex'],
      error: 'length differs from mockQuestionCount',
    },
  );

export const competitionsSchema = z.strictObject({
  competitions: z.array(competitionSchema),
  tracks: z.array(trackSchema),
});
