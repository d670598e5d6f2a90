import { combineDrawings, type Drawing } from '../drawing';
import { splitIntoRows } from '../layout';
import { drawPolylines } from '../shapes';
import { COLORS, STROKE_WIDTHS } from '../style';
import { drawTextBeside } from '../text';
import {
  getDirection,
  getPolarPoint,
  interpolatePoints,
  type Point,
} from '../vectors';
import { SIDE_DEGREES, type ShapeOfKind } from './geometrySchema';
import { selectClearestCandidate, type Obstacles } from './labelPlacement';
import { locatePoints, type Plane } from './plane';

type SegmentLabel = Partial<
  Pick<ShapeOfKind<'length'>, 'label' | 'side' | 'color'>
>;

const MARK_SPACING = 5;
const LABEL_GAP = 5;
const DIMENSION_OFFSET = 12;

/** Draws equal-length ticks or parallel chevrons on each pair of points. */
export function drawSegmentMarks(
  shape: ShapeOfKind<'ticks' | 'parallel'>,
  plane: Plane,
): Drawing {
  const { count = 1 } = shape;
  const points = locatePoints(
    shape.kind === 'ticks' ? shape.ticks : shape.parallel,
    plane,
    2,
  );
  if (points.length % 2 === 1) {
    throw new Error(
      `${shape.kind} needs two points for each segment; received ${points.length} points`,
    );
  }
  const marks = splitIntoRows(points, 2).flatMap(([start, end]) => {
    const direction = getDirection(start, end);
    return Array.from({ length: count }, (_, index) => {
      const center = getPolarPoint(
        interpolatePoints(start, end, 0.5),
        (index - (count - 1) / 2) * MARK_SPACING,
        direction,
      );
      return shape.kind === 'ticks'
        ? [
            getPolarPoint(center, 4.5, direction + 90),
            getPolarPoint(center, 4.5, direction - 90),
          ]
        : [
            getPolarPoint(center, 7, direction + 140),
            center,
            getPolarPoint(center, 7, direction - 140),
          ];
    });
  });
  return drawPolylines(marks, { stroke: COLORS.purple });
}

/** Returns both directions perpendicular to a segment, or only the one that faces `side`. */
function listNormals(
  [start, end]: Point[],
  side: SegmentLabel['side'],
): number[] {
  const normals = [-90, 90].map(turn => getDirection(start, end) + turn);
  if (side === undefined) {
    return normals;
  }
  const facingNormals = normals.filter(
    normal => Math.cos(((normal - SIDE_DEGREES[side]) * Math.PI) / 180) > 0.01,
  );
  if (facingNormals.length === 0) {
    throw new Error(
      `side "${side}" points along the segment; choose a side across it`,
    );
  }
  return facingNormals;
}

export function drawSegmentLabel(
  segment: Point[],
  { label = '', side, color = 'purple' }: SegmentLabel,
  obstacles: Obstacles,
): Drawing {
  const midpoint = interpolatePoints(segment[0], segment[1], 0.5);
  const candidates = listNormals(segment, side).map(normal =>
    drawTextBeside(label, midpoint, normal, LABEL_GAP, {
      color: COLORS[color],
    }),
  );
  return selectClearestCandidate(candidates, obstacles);
}

export function drawDimension(
  shape: ShapeOfKind<'dimension'>,
  plane: Plane,
  obstacles: Obstacles,
): Drawing {
  const { label, side, color = 'purple', offset = DIMENSION_OFFSET } = shape;
  const segment = locatePoints(shape.dimension, plane, 2, 2);
  const candidates = listNormals(segment, side).map(normal => {
    const ends = segment.map(point => getPolarPoint(point, offset, normal));
    const endBars = ends.map(end => [
      getPolarPoint(end, -4, normal),
      getPolarPoint(end, 4, normal),
    ]);
    return combineDrawings([
      drawPolylines([ends, ...endBars], {
        stroke: COLORS[color],
        strokeWidth: STROKE_WIDTHS.thin,
      }),
      drawTextBeside(
        label,
        interpolatePoints(ends[0], ends[1], 0.5),
        normal,
        4,
        { color: COLORS[color] },
      ),
    ]);
  });
  return selectClearestCandidate(candidates, obstacles);
}
