import { z } from 'zod';
import {
  combineDrawings,
  getCenteredBounds,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { fillSchema } from '../fieldSchemas';
import { drawRectangle } from '../shapes';
import { FILLS } from '../style';
import { drawFaceItem, itemSchema } from './parts/items';
import { resolveUnit } from './parts/layout';

const UNIT_LIMITS = { full: 50, choice: 24, min: 16 };
const NO_FACE = '.';

export const netSchema = z.strictObject({
  type: z.literal('net'),
  rows: z.array(z.array(itemSchema).min(1)).min(1),
  fill: fillSchema.default('light'),
  unit: z.number().positive().optional(),
});

export function renderNet(
  spec: z.infer<typeof netSchema>,
  context: RenderContext,
): Drawing {
  const extent = {
    width: Math.max(...spec.rows.map(row => row.length)),
    height: spec.rows.length,
  };
  const unit = resolveUnit(spec.unit, extent, UNIT_LIMITS, context);
  return combineDrawings(
    spec.rows.flatMap((row, rowIndex) =>
      row.flatMap((face, columnIndex) => {
        if (face.text === NO_FACE) {
          return [];
        }
        const center = { x: columnIndex * unit, y: rowIndex * unit };
        const fill = face.fill ?? spec.fill;
        return [
          drawRectangle(getCenteredBounds(center, unit, unit), {
            fill: FILLS[fill],
          }),
          drawFaceItem({ ...face, fill }, center, unit),
        ];
      }),
    ),
  );
}
