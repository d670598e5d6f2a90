import {
  combineDrawings,
  EMPTY_DRAWING,
  getCenteredBounds,
  getSize,
  padBounds,
  type Drawing,
} from '../../drawing';
import { drawCircle, drawRectangle } from '../../shapes';
import { COLORS, FILLS, FONT_SIZES } from '../../style';
import { drawText } from '../../text';
import type { Point } from '../../vectors';
import { drawItem, getBackgroundFill, type Item } from './items';

/** Draws `item` in a circle or a rounded square of `diameter` points, which widens for long text. */
export function drawNode(
  item: Item,
  center: Point,
  diameter: number,
  outline: 'circle' | 'square',
): Drawing {
  const fontSize = diameter < 28 ? FONT_SIZES.small : FONT_SIZES.regular;
  const content = drawItem(item, center, 0.7 * diameter, fontSize);
  const contentSize = getSize(content.bounds);
  const height = Math.max(diameter, contentSize.height + 4);
  const width =
    contentSize.width + 6 <= height ? height : contentSize.width + 14;
  return combineDrawings([
    drawRectangle(
      getCenteredBounds(center, width, height),
      { fill: getBackgroundFill(item) },
      outline === 'circle' ? height / 2 : 6,
    ),
    content,
  ]);
}

export function drawDot(item: Item, center: Point): Drawing {
  return drawCircle(center, 5, { fill: FILLS[item.fill ?? 'black'] });
}

/** Draws `text` on a white background that covers the edge beneath it. */
export function drawEdgeText(text: string | undefined, center: Point): Drawing {
  if (!text) {
    return EMPTY_DRAWING;
  }
  const label = drawText(text, center, {
    fontSize: FONT_SIZES.small,
    color: COLORS.purple,
  });
  return combineDrawings([
    drawRectangle(
      padBounds(label.bounds, 3),
      { fill: FILLS.white, stroke: 'none' },
      7,
    ),
    label,
  ]);
}

interface DrawnNode {
  center: Point;
  drawing: Drawing;
  outline?: 'circle' | 'square' | 'dot';
}

/** Returns whether `point` lies outside the rounded outline of `node`, with a small clearance. */
export function isOutsideNode(
  point: Point,
  { center, drawing, outline }: DrawnNode,
): boolean {
  const { width, height } = getSize(drawing.bounds);
  const radius = outline === 'square' ? 0 : height / 2;
  const excessX = Math.max(
    0,
    Math.abs(point.x - center.x) - width / 2 + radius,
  );
  const excessY = Math.max(
    0,
    Math.abs(point.y - center.y) - height / 2 + radius,
  );
  return Math.hypot(excessX, excessY) > radius + 2;
}
