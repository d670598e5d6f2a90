import {
  combineDrawings,
  getBounds,
  padBounds,
  type Drawing,
} from '../drawing';
import { drawCircle, drawLine, drawPath } from '../shapes';
import { COLORS, FILLS, STROKE_WIDTHS } from '../style';
import { buildElement } from '../svg';
import { getDirection, getPolarPoint, type Point } from '../vectors';
import { traceSplinePieces, type Contour } from './contours';
import type { ShapeOfKind } from './geometrySchema';
import { locatePoints, type Plane } from './plane';

type Rope = ShapeOfKind<'rope'>;

const ROPE_WIDTHS = { outer: 10, inner: 6.4 };
const MATCH_INSET = 4.5;

export function traceRopePieces(rope: Rope, plane: Plane): Contour[] {
  return traceSplinePieces(locatePoints(rope.rope, plane, 2), rope.closed);
}

/** The outline has flat ends, so that consecutive pieces join without a seam. */
function drawRopePiece(
  { pathData, points }: Contour,
  { fill = 'orange' }: Rope,
): Drawing {
  const bounds = padBounds(getBounds(points), ROPE_WIDTHS.outer / 2);
  const outline = drawPath(pathData, bounds, {
    strokeWidth: ROPE_WIDTHS.outer,
  });
  return combineDrawings([
    {
      ...outline,
      markup: buildElement('g', { 'stroke-linecap': 'butt' }, outline.markup),
    },
    drawPath(pathData, bounds, {
      stroke: FILLS[fill],
      strokeWidth: ROPE_WIDTHS.inner,
    }),
  ]);
}

/** Draws `rope` piece by piece, so that a later piece passes over an earlier one. */
export function drawRope(rope: Rope, plane: Plane): Drawing {
  const points = locatePoints(rope.rope, plane, 2);
  const ends = rope.closed ? [] : [points[0], points[points.length - 1]];
  return combineDrawings([
    ...ends.map(end =>
      drawCircle(end, ROPE_WIDTHS.outer / 2, {
        fill: COLORS.black,
        stroke: 'none',
      }),
    ),
    ...traceRopePieces(rope, plane).map(piece => drawRopePiece(piece, rope)),
  ]);
}

/** Draws the pieces that `rope.over` lists again, for the layer above all ropes. */
export function drawRaisedPieces(rope: Rope, plane: Plane): Drawing {
  const pieces = traceRopePieces(rope, plane);
  return combineDrawings(
    (rope.over ?? []).map(pieceNumber => {
      if (pieceNumber > pieces.length) {
        throw new RangeError(
          `over lists piece ${pieceNumber}, which is outside 1..${pieces.length}`,
        );
      }
      return drawRopePiece(pieces[pieceNumber - 1], rope);
    }),
  );
}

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
