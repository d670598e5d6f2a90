import { z } from 'zod';
import {
  colorSchema,
  createKeySchema,
  createSelectedSchema,
  fillSchema,
  orientationFields,
  selectSchemaByKey,
  textSchema,
} from '../fieldSchemas';
import { FONT_SIZES, STROKE_WIDTHS } from '../style';
import { pointListSchema, pointSchema, type PointSpec } from './pointSchemas';

/** Compass directions as degrees in drawing coordinates. */
export const SIDE_DEGREES = {
  e: 0,
  se: 45,
  s: 90,
  sw: 135,
  w: 180,
  nw: 225,
  n: 270,
  ne: 315,
};

const side = createKeySchema(SIDE_DEGREES).optional();
const flag = z.boolean().optional();
const label = textSchema.optional();
const color = colorSchema.optional();
const fill = fillSchema.optional();
const distance = z.number().positive();
const markCount = z.int().min(1).max(3).optional();
const arrow = z.literal([true, false, 'start', 'end', 'both']).optional();

const strokeFields = {
  color: z.enum([...colorSchema.options, 'none']).optional(),
  width: createKeySchema(STROKE_WIDTHS).optional(),
  dashed: flag,
};
const areaFields = { ...strokeFields, fill, label };
const radialFields = {
  at: pointSchema.optional(),
  r: distance,
  rotate: z.number().optional(),
  ...areaFields,
};
const sweepFields = { r: distance, from: z.number(), to: z.number() };

const arcStepSchema = z.strictObject({
  arc: pointSchema,
  to: pointSchema,
  clockwise: flag,
});
export type ArcStep = z.infer<typeof arcStepSchema>;

const boundaryStepSchema = createSelectedSchema<PointSpec | ArcStep>(value =>
  Object.hasOwn(value ?? {}, 'arc') ? arcStepSchema : pointSchema,
);
const circleBoundarySchema = z.strictObject({
  circle: pointSchema,
  r: distance,
});
export type Boundary =
  string | (PointSpec | ArcStep)[] | z.infer<typeof circleBoundarySchema>;

const boundarySchema = createSelectedSchema<Boundary>(value => {
  if (typeof value === 'string') {
    return z.string();
  }
  return Array.isArray(value)
    ? z.array(boundaryStepSchema).min(2)
    : circleBoundarySchema;
});

/** Returns the schema of the shape that has the key `kind`, and adds `kind` to its output as a discriminator. */
function defineShape<
  Kind extends string,
  Fields extends Record<Kind, z.ZodType>,
>(kind: Kind, fields: Fields) {
  return z
    .strictObject({ ...fields, kind: z.literal(kind).optional() })
    .transform(shape => ({ ...shape, kind }));
}

const OUTLINE_SCHEMAS = {
  polygon: defineShape('polygon', { polygon: pointListSchema, ...areaFields }),
  rect: defineShape('rect', {
    rect: z.tuple([z.number(), z.number(), distance, distance]),
    round: distance.optional(),
    ...areaFields,
  }),
  regular: defineShape('regular', { regular: z.int().min(3), ...radialFields }),
  star: defineShape('star', {
    star: z.int().min(3),
    inner: distance.optional(),
    ...radialFields,
  }),
  circle: defineShape('circle', {
    circle: pointSchema,
    r: distance,
    ...areaFields,
  }),
  ellipse: defineShape('ellipse', {
    ellipse: pointSchema,
    rx: distance,
    ry: distance,
    ...areaFields,
  }),
  sector: defineShape('sector', {
    sector: pointSchema,
    ...sweepFields,
    ...areaFields,
  }),
  region: defineShape('region', {
    region: boundarySchema,
    holes: z.array(boundarySchema).optional(),
    ...areaFields,
  }),
  arc: defineShape('arc', {
    arc: pointSchema,
    ...sweepFields,
    arrow,
    ...strokeFields,
  }),
  line: defineShape('line', {
    line: pointListSchema,
    arrow,
    label,
    side,
    ...strokeFields,
  }),
  curve: defineShape('curve', {
    curve: pointListSchema,
    closed: flag,
    arrow,
    fill,
    ...strokeFields,
  }),
  rope: defineShape('rope', {
    rope: pointListSchema,
    closed: flag,
    fill,
    over: z.array(z.int().positive()).optional(),
  }),
  matches: defineShape('matches', { matches: pointListSchema, closed: flag }),
};

const MARK_SCHEMAS = {
  angle: defineShape('angle', {
    angle: pointListSchema,
    label,
    count: markCount,
    reflex: flag,
    fill,
  }),
  right: defineShape('right', { right: pointListSchema }),
  ticks: defineShape('ticks', { ticks: pointListSchema, count: markCount }),
  parallel: defineShape('parallel', {
    parallel: pointListSchema,
    count: markCount,
  }),
  length: defineShape('length', {
    length: pointListSchema,
    label: textSchema,
    side,
    color,
  }),
  dimension: defineShape('dimension', {
    dimension: pointListSchema,
    label: textSchema,
    side,
    color,
    offset: z.number().min(0).optional(),
  }),
  text: defineShape('text', {
    text: textSchema,
    at: pointSchema,
    side,
    color,
    size: createKeySchema(FONT_SIZES).optional(),
  }),
  object: defineShape('object', {
    object: z.string(),
    at: pointSchema,
    size: distance.optional(),
    ...orientationFields,
  }),
  dots: defineShape('dots', { dots: pointListSchema, color, open: flag }),
};

export type OutlineShape = z.infer<
  (typeof OUTLINE_SCHEMAS)[keyof typeof OUTLINE_SCHEMAS]
>;
type MarkShape = z.infer<(typeof MARK_SCHEMAS)[keyof typeof MARK_SCHEMAS]>;
export type Shape = OutlineShape | MarkShape;
export type ShapeOfKind<Kind extends Shape['kind']> = Extract<
  Shape,
  { kind: Kind }
>;

/** Marks are annotations: they keep their size in points and are drawn above all outlines. */
export function isMark(shape: Shape): shape is MarkShape {
  return shape.kind in MARK_SCHEMAS;
}

const pointLabelSchema = z.union(
  [z.literal(false), side.unwrap(), z.strictObject({ text: label, side })],
  {
    error:
      'expected false, a side (n, ne, e, se, s, sw, w, nw) or {text, side}',
  },
);

export const geometrySchema = z.strictObject({
  type: z.literal('geometry'),
  points: z.record(z.string().regex(/^\S+$/), pointSchema).optional(),
  labels: z
    .union([z.literal(false), z.record(z.string(), pointLabelSchema)])
    .optional(),
  shapes: z
    .array(
      createSelectedSchema(value =>
        selectSchemaByKey<Shape>(
          { ...OUTLINE_SCHEMAS, ...MARK_SCHEMAS },
          value,
        ),
      ),
    )
    .default([]),
  frame: z
    .tuple([z.number(), z.number(), z.number(), z.number()])
    .refine(
      ([minX, minY, maxX, maxY]) => minX < maxX && minY < maxY,
      'expected [minX, minY, maxX, maxY]',
    )
    .optional(),
  grid: z.enum(['square', 'dots']).optional(),
  axes: flag,
  toScale: flag,
});
export type GeometrySpec = z.infer<typeof geometrySchema>;
