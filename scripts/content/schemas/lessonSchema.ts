import { z } from 'zod';
import { widgetConfigSchema } from '../../../src/domain/widgets/widgetConfig';
import { GRADE_BANDS } from '../../../src/types/content';
import { figureSchema } from '../figures/figureSchema';
import { textSchema } from './commonSchemas';

const textListSchema = z.array(textSchema).min(1);

const checkpointOptionSchema = z.strictObject({
  text: textSchema,
  correct: z.boolean().default(false),
  feedback: textSchema,
});

const exampleStepSchema = z.strictObject({
  text: textSchema,
  figure: figureSchema.optional(),
  checkpoint: z
    .strictObject({ options: z.array(checkpointOptionSchema) })
    .optional(),
});

const workedExampleSchema = z.strictObject({
  gradeBand: z.enum(GRADE_BANDS),
  stem: textSchema,
  figure: figureSchema.optional(),
  steps: z.array(exampleStepSchema).min(1),
});

export const lessonSchema = z.strictObject({
  body: textSchema,
  figure: figureSchema.optional(),
  widget: widgetConfigSchema.optional(),
  recognitionCues: textListSchema,
  commonMistakes: textListSchema,
  beginnerBody: textSchema.optional(),
  beginnerFigure: figureSchema.optional(),
  beginnerWidget: widgetConfigSchema.optional(),
  beginnerRecognitionCues: textListSchema.optional(),
  beginnerCommonMistakes: textListSchema.optional(),
  examples: z.array(workedExampleSchema),
});

export type LessonSource = z.infer<typeof lessonSchema>;
