import { z } from 'zod';
import { diagramSchemas } from '../diagrams/diagramSchemas';
import { extendUnionSchema, textSchema } from '../fieldSchemas';
import { geometrySchema } from '../geometry/geometrySchema';
import { gridSchema } from '../grid/gridSchema';
import { sceneSchema } from '../scene/sceneSchema';

export const singleFigureSchema = z.discriminatedUnion('type', [
  geometrySchema,
  gridSchema,
  sceneSchema,
  ...diagramSchemas,
]);
export type SingleFigureSpec = z.infer<typeof singleFigureSchema>;

export const panelsSchema = z.strictObject({
  type: z.literal('panels'),
  panels: z
    .array(
      extendUnionSchema(
        singleFigureSchema,
        z.object({ caption: textSchema.optional() }),
      ),
    )
    .min(1),
  columns: z.int().positive().optional(),
  between: z.union([textSchema, z.array(textSchema)]).optional(),
  sameScale: z.boolean().optional(),
});
export type PanelsSpec = z.infer<typeof panelsSchema>;
