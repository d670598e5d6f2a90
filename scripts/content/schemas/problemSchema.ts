import { z } from 'zod';
import { CHOICE_LETTERS, DIFFICULTIES } from '../../../src/types/content';
import { choiceFigureSchema, figureSchema } from '../figures/figureSchema';
import { slugSchema, textSchema } from './commonSchemas';

const CHOICE_COUNT = CHOICE_LETTERS.length;

export const problemSchema = z.strictObject({
  id: slugSchema,
  deprecated: z.boolean().optional(),
  difficulty: z.literal(DIFFICULTIES),
  concept: slugSchema,
  relatedConcepts: z.array(slugSchema).optional(),
  stem: textSchema,
  figure: figureSchema.optional(),
  choices: z.array(textSchema).length(CHOICE_COUNT).optional(),
  /** The comparable values of `choices` that cannot be evaluated, such as ones with units. Not bundled. */
  choiceValues: z
    .array(z.union([z.number(), z.string()]))
    .length(CHOICE_COUNT)
    .optional(),
  choiceFigures: z.array(choiceFigureSchema).length(CHOICE_COUNT).optional(),
  answer: textSchema,
  hint: textSchema,
  solutionSteps: z.array(textSchema).min(1),
  solutionFigure: figureSchema.optional(),
  conceptApplication: textSchema,
  incorrectAnswerFeedback: z.record(z.string(), textSchema),
});

export type ProblemSource = z.infer<typeof problemSchema>;
