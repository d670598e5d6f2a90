import { z } from 'zod';
import { DIFFICULTIES, SKILLS } from '../../../src/types/content';
import { slugSchema } from './commonSchemas';

const countSchema = z.int().nonnegative();
const percentSchema = z.number().min(0).max(100);

const trackTargetsSchema = z.strictObject({
  problemCount: countSchema,
  minFigurePercent: percentSchema,
  minPictureChoicePercent: percentSchema.default(0),
  difficulties: z.array(z.literal(DIFFICULTIES)).default([...DIFFICULTIES]),
  optionalSkills: z.array(z.enum(SKILLS)).default([]),
});

export const bankTargetsSchema = z.strictObject({
  minKeyLetterPercent: percentSchema,
  maxKeyLetterPercent: percentSchema,
  minProblemsPerConcept: countSchema,
  minConceptProblemsWithinOneGrade: countSchema,
  minSolutionFigureCount: countSchema,
  minWidgetLessonCount: countSchema,
  tracks: z.record(slugSchema, trackTargetsSchema),
});

export type BankTargets = z.infer<typeof bankTargetsSchema>;
