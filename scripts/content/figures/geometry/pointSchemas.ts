import { z } from 'zod';
import {
  createSelectedSchema,
  pairSchema,
  selectSchemaByKey,
} from '../fieldSchemas';

export type PointSpec =
  | string
  | [number, number]
  | { polar: [number, number]; from?: PointSpec }
  | { between: PointListSpec; ratio?: number }
  | { intersect: PointListSpec };

/** Space-separated point names, or a list of points. */
export type PointListSpec = string | PointSpec[];

export const pointSchema: z.ZodType<PointSpec> =
  createSelectedSchema<PointSpec>(value => {
    if (typeof value === 'string') {
      return z.string();
    }
    if (Array.isArray(value)) {
      return pairSchema;
    }
    return typeof value === 'object'
      ? selectSchemaByKey<PointSpec>(DERIVED_POINT_SCHEMAS, value)
      : `expected a point name or [x, y]; received ${value}`;
  });

export const pointListSchema: z.ZodType<PointListSpec> =
  createSelectedSchema<PointListSpec>(value =>
    typeof value === 'string' ? z.string() : z.array(pointSchema),
  );

const DERIVED_POINT_SCHEMAS = {
  polar: z.strictObject({ polar: pairSchema, from: pointSchema.optional() }),
  between: z.strictObject({
    between: pointListSchema,
    ratio: z.number().optional(),
  }),
  intersect: z.strictObject({ intersect: pointListSchema }),
};
