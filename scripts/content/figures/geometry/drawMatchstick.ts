import { combineDrawings, type Drawing } from '../drawing';
import { drawCircle, drawLine } from '../shapes';
import { FILLS, STROKE_WIDTHS } from '../style';
import { getDirection, getPolarPoint, type Point } from '../vectors';

const MATCH_INSET = 4.5;

export function drawMatchstick([start, end]: [Point, Point]): Drawing {
  const direction = getDirection(start, end);
  const tail = getPolarPoint(start, MATCH_INSET, direction);
  const head = getPolarPoint(end, -MATCH_INSET - 2, direction);
  return combineDrawings([
    drawLine(tail, head, { strokeWidth: 5.4 }),
    drawLine(tail, head, { stroke: FILLS.yellow, strokeWidth: 3 }),
    drawCircle(head, 3.6, { fill: FILLS.red, strokeWidth: STROKE_WIDTHS.thin }),
  ]);
}
