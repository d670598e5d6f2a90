import { z } from 'zod';
import type { Drawing, RenderContext } from '../drawing';
import { createKeySchema, fillSchema, textSchema } from '../fieldSchemas';
import { fitDrawing } from './parts/layout';
import { assertInRange } from './parts/numbers';
import { drawBox, drawPrism, drawPyramid } from './parts/polyhedra';
import { drawCone, drawCylinder } from './parts/roundSolids';
import { solidLabelsSchema } from './parts/solidLabels';

/** Limits, in points, of the longest entry of `size`. */
const MIN_LENGTH = 30;
const MAX_LENGTH = 160;

const BOX_DIMENSIONS = ['width', 'depth', 'height'];
const ROUND_DIMENSIONS = ['radius', 'height'];

/** `options` lists the fields and labels that a shape supports besides its dimensions. */
const SHAPES = {
  box: {
    drawSolid: drawBox,
    dimensions: BOX_DIMENSIONS,
    options: ['water', 'vertices'],
  },
  prism: {
    drawSolid: drawPrism,
    dimensions: BOX_DIMENSIONS,
    options: ['slant', 'apex'],
  },
  pyramid: { drawSolid: drawPyramid, dimensions: BOX_DIMENSIONS, options: [] },
  cylinder: {
    drawSolid: drawCylinder,
    dimensions: ROUND_DIMENSIONS,
    options: ['diameter', 'water'],
  },
  cone: {
    drawSolid: drawCone,
    dimensions: ROUND_DIMENSIONS,
    options: ['diameter', 'slant'],
  },
};

export const solidSchema = z.strictObject({
  type: z.literal('solid'),
  shape: createKeySchema(SHAPES),
  size: z.array(z.number().positive()),
  labels: solidLabelsSchema.default({}),
  fill: fillSchema.default('light'),
  water: z.number().positive().optional(),
  vertices: z.array(textSchema).length(8).optional(),
  apex: z.number().min(0).max(0.9).optional(),
  unit: z.number().positive().optional(),
});
type SolidSpec = z.infer<typeof solidSchema>;

function validateSolid(spec: SolidSpec): void {
  const { dimensions, options } = SHAPES[spec.shape];
  if (spec.size.length !== dimensions.length) {
    throw new Error(
      `size of a ${spec.shape} must be [${dimensions.join(', ')}]`,
    );
  }
  const fieldNames = (['water', 'vertices', 'apex'] as const).filter(
    name => spec[name] !== undefined,
  );
  const unsupportedName = [...fieldNames, ...Object.keys(spec.labels)].find(
    name => ![...dimensions, ...options].includes(name),
  );
  if (unsupportedName !== undefined) {
    throw new Error(
      `shape ${spec.shape} does not support "${unsupportedName}"`,
    );
  }
  assertInRange(
    'water',
    spec.water ?? 0,
    0,
    spec.size[dimensions.indexOf('height')],
  );
}

export function renderSolid(spec: SolidSpec, context: RenderContext): Drawing {
  validateSolid(spec);
  const drawAtUnit = (unit: number) =>
    SHAPES[spec.shape].drawSolid({
      ...spec,
      size: spec.size.map(length => length * unit),
      water: (spec.water ?? 0) * unit,
    });
  if (spec.unit !== undefined) {
    return drawAtUnit(spec.unit);
  }
  return fitDrawing(
    length => drawAtUnit(length / Math.max(...spec.size)),
    MIN_LENGTH,
    MAX_LENGTH,
    context,
  );
}
