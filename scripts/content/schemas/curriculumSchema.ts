import { z } from 'zod';
import { SKILLS } from '../../../src/types/content';
import { gradeSchema, slugSchema, textSchema } from './commonSchemas';

export const curriculumSchema = z.array(
  z.strictObject({
    id: slugSchema,
    skill: z.enum(SKILLS),
    title: textSchema,
    summary: textSchema,
    minGrade: gradeSchema,
    maxGrade: gradeSchema,
    prerequisiteIds: z.array(slugSchema),
  }),
);
