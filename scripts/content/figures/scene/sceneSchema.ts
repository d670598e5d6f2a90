import { z } from 'zod';
import {
  createSelectedSchema,
  fillSchema,
  pairSchema,
  selectSchemaByKey,
  textSchema,
} from '../fieldSchemas';
import { expandShorthand, tokenSchema } from '../tokens/tokenSchema';

const placementFields = {
  count: z.int().min(1).max(60).optional(),
  scale: z.number().min(0.3).max(5).optional(),
  caption: textSchema.optional(),
  crossed: z.boolean().optional(),
  at: pairSchema.optional(),
};

const tokenItemSchema = tokenSchema.extend(placementFields);

const groupFieldsSchema = z.strictObject({
  in: z
    .enum(['box', 'plate', 'bag', 'jar', 'loop', 'string', 'necklace', 'table'])
    .optional(),
  columns: z.int().positive().optional(),
  fill: fillSchema.optional(),
  ...placementFields,
});

export type GroupItem = z.infer<typeof groupFieldsSchema> & {
  group: SceneItem[];
};
export type SceneItem = z.infer<typeof tokenItemSchema> | GroupItem;

const itemSchema: z.ZodType<SceneItem> = createSelectedSchema<SceneItem>(
  value => {
    if (typeof value === 'string' || typeof value === 'number') {
      return shorthandItemSchema;
    }
    return selectSchemaByKey<SceneItem>(
      {
        object: tokenItemSchema,
        shape: tokenItemSchema,
        text: tokenItemSchema,
        group: groupItemSchema,
      },
      value,
    );
  },
);

const shorthandItemSchema = z.preprocess(
  value => expandShorthand(String(value)),
  tokenItemSchema,
);

const groupItemSchema = groupFieldsSchema.extend({
  group: z.array(itemSchema),
});

export const sceneSchema = z.strictObject({
  type: z.literal('scene'),
  rows: z.array(z.array(itemSchema).min(1)).min(1).optional(),
  items: z.array(itemSchema).min(1).optional(),
  size: z.number().min(14).max(100).optional(),
  align: z.enum(['center', 'left', 'columns']).optional(),
  ground: z.boolean().optional(),
});
export type SceneSpec = z.infer<typeof sceneSchema>;
