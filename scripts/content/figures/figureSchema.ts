import { z } from 'zod';
import { extendUnionSchema } from './fieldSchemas';
import { panelsSchema, singleFigureSchema } from './panels/panelsSchema';

/** A figure without `altText`: the text of its choice describes it. */
export const choiceFigureSchema = z.discriminatedUnion('type', [
  ...singleFigureSchema.options,
  panelsSchema,
]);
export type FigureSpec = z.infer<typeof choiceFigureSchema>;

export const figureSchema = extendUnionSchema(
  choiceFigureSchema,
  z.object({ altText: z.string().trim().min(1) }),
);
