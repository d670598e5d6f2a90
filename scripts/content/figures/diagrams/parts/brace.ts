import { combineDrawings, getBounds, type Drawing } from '../../drawing';
import { drawPath } from '../../shapes';
import { COLORS } from '../../style';
import { formatPoint } from '../../svg';
import { drawTextBeside } from '../../text';
import {
  getDirection,
  getDistance,
  getPolarPoint,
  type Point,
} from '../../vectors';

const DEPTH = 10;

/** Draws a curly brace and `text` on the right-hand side of the segment from `start` to `end`. */
export function drawBrace(start: Point, end: Point, text: string): Drawing {
  const direction = getDirection(start, end);
  const length = getDistance(start, end);
  const middle = length / 2;
  const radius = Math.min(7, length / 4);
  const getPoint = (along: number, across: number) =>
    getPolarPoint(
      getPolarPoint(start, along, direction),
      across,
      direction + 90,
    );
  const formatShaftPoint = (along: number) =>
    formatPoint(getPoint(along, DEPTH / 2));
  const tip = getPoint(middle, DEPTH);
  const pathData = [
    `M${formatPoint(start)}`,
    `Q${formatShaftPoint(0)} ${formatShaftPoint(radius)}`,
    `L${formatShaftPoint(middle - radius)}`,
    `Q${formatShaftPoint(middle)} ${formatPoint(tip)}`,
    `Q${formatShaftPoint(middle)} ${formatShaftPoint(middle + radius)}`,
    `L${formatShaftPoint(length - radius)}`,
    `Q${formatShaftPoint(length)} ${formatPoint(end)}`,
  ].join('');
  return combineDrawings([
    drawPath(pathData, getBounds([start, end, tip]), { stroke: COLORS.purple }),
    drawTextBeside(text, tip, direction + 90, 4, { color: COLORS.purple }),
  ]);
}
