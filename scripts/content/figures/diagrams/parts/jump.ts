import { combineDrawings, getBounds, type Drawing } from '../../drawing';
import { drawArrowhead, drawPath } from '../../shapes';
import { COLORS, STROKE_WIDTHS } from '../../style';
import { formatPoint } from '../../svg';
import { drawTextBeside } from '../../text';
import { interpolatePoints, type Point } from '../../vectors';

const RAISED_OFFSET = 30;

/** A jump with `isRaised` clears any other jump and its label. */
export function drawJump(
  start: Point,
  end: Point,
  text = '',
  isRaised = false,
): Drawing {
  const color = end.x < start.x ? COLORS.orange : COLORS.purple;
  const height =
    Math.min(28, 10 + Math.abs(end.x - start.x) / 5) +
    (isRaised ? RAISED_OFFSET : 0);
  const peak = { x: (start.x + end.x) / 2, y: start.y - height };
  const controls = [0.12, 0.88].map(ratio => ({
    x: start.x + ratio * (end.x - start.x),
    y: start.y - (4 * height) / 3,
  }));
  return combineDrawings([
    drawPath(
      `M${formatPoint(start)}C${[...controls, end].map(formatPoint).join(' ')}`,
      getBounds([start, peak, end]),
      { stroke: color },
    ),
    drawArrowhead(interpolatePoints(controls[1], peak, 0.1), end, {
      stroke: color,
      strokeWidth: STROKE_WIDTHS.thin,
    }),
    drawTextBeside(text, peak, -90, 3, { color }),
  ]);
}
