import {
  combineDrawings,
  getBounds,
  padBounds,
  type Drawing,
} from '../drawing';
import { drawCircle, drawPath } from '../shapes';
import { COLORS, FILLS } from '../style';
import { buildElement } from '../svg';
import { traceSplinePieces, type Contour } from './contours';
import type { ShapeOfKind } from './geometrySchema';
import { locatePoints, type Plane } from './plane';

type Rope = ShapeOfKind<'rope'>;

const ROPE_WIDTHS = { outer: 10, inner: 6.4 };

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
