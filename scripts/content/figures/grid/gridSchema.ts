import { z } from 'zod';
import {
  colorSchema,
  createSelectedSchema,
  fillSchema,
  pairSchema,
  textSchema,
} from '../fieldSchemas';
import { FILLS } from '../style';
import { expandShorthand, tokenSchema } from '../tokens/tokenSchema';

const cellSchema = tokenSchema.extend({
  shapeFill: fillSchema.optional(),
  half: z.enum(['nw', 'ne', 'se', 'sw']).optional(),
  rest: fillSchema.optional(),
  quarters: z
    .tuple([fillSchema, fillSchema, fillSchema, fillSchema])
    .optional(),
  note: textSchema.optional(),
  hole: z.boolean().optional(),
});
export type Cell = z.infer<typeof cellSchema>;

/** Expands a fill name or a token shorthand into the fields of a cell. */
function expandLegendEntry(value: unknown): unknown {
  if (typeof value !== 'string' && typeof value !== 'number') {
    return value;
  }
  if (Object.hasOwn(FILLS, value)) {
    return { fill: value };
  }
  if (value === 'hole') {
    return { hole: true };
  }
  const { fill, ...fields } = expandShorthand(String(value));
  return fill === undefined ? fields : { ...fields, shapeFill: fill };
}

const polylineSchema = z.array(pairSchema).min(2);

const strokeSchema = z.strictObject({
  through: polylineSchema,
  color: colorSchema.optional(),
  dashed: z.boolean().optional(),
  arrow: z.boolean().optional(),
});
export type GridStroke = z.infer<typeof strokeSchema>;

const strokesSchema = z
  .array(
    z.preprocess(
      value => (Array.isArray(value) ? { through: value } : value),
      strokeSchema,
    ),
  )
  .optional();

const edgeLabelsSchema = z.array(textSchema).optional();

const rowStringsSchema = z
  .array(z.string('expected a quoted string'))
  .min(1)
  .optional();

export const gridSchema = z.strictObject({
  type: z.literal('grid'),
  rows: rowStringsSchema,
  cells: z
    .array(
      z.array(
        createSelectedSchema<string | Cell>(value =>
          typeof value === 'object' ? cellSchema : textSchema,
        ),
      ),
    )
    .min(1)
    .optional(),
  legend: z
    .record(z.string(), z.preprocess(expandLegendEntry, cellSchema))
    .optional(),
  cell: z.number().min(10).max(100).optional(),
  gridLines: z.enum(['dark', 'light', 'none']).optional(),
  regions: rowStringsSchema,
  walls: z.array(polylineSchema).optional(),
  paths: strokesSchema,
  lines: strokesSchema,
  folds: z.array(z.tuple([pairSchema, pairSchema])).optional(),
  holes: z.array(pairSchema).optional(),
  top: edgeLabelsSchema,
  bottom: edgeLabelsSchema,
  left: edgeLabelsSchema,
  right: edgeLabelsSchema,
});
export type GridSpec = z.infer<typeof gridSchema>;
