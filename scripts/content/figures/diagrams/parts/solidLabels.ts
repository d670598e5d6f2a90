import { z } from 'zod';
import { combineDrawings, EMPTY_DRAWING, type Drawing } from '../../drawing';
import { textSchema } from '../../fieldSchemas';
import { drawCircle, drawLine } from '../../shapes';
import { COLORS } from '../../style';
import { drawTextBeside } from '../../text';
import { getDirection, interpolatePoints, type Point } from '../../vectors';

export const solidLabelsSchema = z.partialRecord(
  z.enum(['width', 'depth', 'height', 'slant', 'radius', 'diameter', 'water']),
  textSchema,
);
export type SolidLabels = z.infer<typeof solidLabelsSchema>;

/** Draws `text` on the right-hand side of the edge that runs from `start` to `end`. */
export function drawEdgeLabel(
  text: string | undefined,
  start: Point,
  end: Point,
  ratio = 0.5,
): Drawing {
  return drawTextBeside(
    text ?? '',
    interpolatePoints(start, end, ratio),
    getDirection(start, end) + 90,
    6,
    { color: COLORS.purple },
  );
}

/** Draws the labeled altitude from `foot` to `apex`, or nothing if `text` is undefined. */
export function drawAltitude(
  text: string | undefined,
  foot: Point,
  apex: Point,
): Drawing {
  if (text === undefined) {
    return EMPTY_DRAWING;
  }
  return combineDrawings([
    drawLine(foot, apex, { stroke: COLORS.purple, dashed: true }),
    drawCircle(foot, 2.5, { fill: COLORS.purple, stroke: 'none' }),
    drawEdgeLabel(text, foot, apex, 0.33),
  ]);
}
