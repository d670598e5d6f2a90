import { combineDrawings, getBounds, type Drawing } from '../drawing';
import { drawPath, drawPolylines } from '../shapes';
import { COLORS, FILLS } from '../style';
import { drawText, measureText } from '../text';
import {
  getDirection,
  getDistance,
  getPolarPoint,
  ORIGIN,
  type Point,
} from '../vectors';
import {
  closeContour,
  joinContours,
  normalizeSweep,
  traceArc,
  tracePolyline,
} from './contours';
import type { ShapeOfKind } from './geometrySchema';
import { locatePoints, type Plane } from './plane';
import type { PointListSpec } from './pointSchemas';

/** An angle that runs clockwise from the direction `start`. */
interface Angle {
  vertex: Point;
  start: number;
  sweep: number;
  armLength: number;
}

const MARK_STYLE = { stroke: COLORS.purple, strokeWidth: 1.5 };
const LABEL_FONT_SIZE = 14;
const ARC_SPACING = 3.5;
const RIGHT_MARK_SIZE = 10;

export function measureAngle(
  points: PointListSpec,
  plane: Plane,
  isReflex = false,
): Angle {
  const [first, vertex, last] = locatePoints(points, plane, 3, 3);
  const armLength = Math.min(
    getDistance(vertex, first),
    getDistance(vertex, last),
  );
  const sweep = normalizeSweep(
    getDirection(vertex, last) - getDirection(vertex, first),
  );
  const isSweepReflex = sweep > 180;
  return isSweepReflex === isReflex
    ? { vertex, armLength, start: getDirection(vertex, first), sweep }
    : {
        vertex,
        armLength,
        start: getDirection(vertex, last),
        sweep: 360 - sweep,
      };
}

/** Draws `label` on the bisector, beyond `arcRadius` and far enough out to clear both arms. */
function drawAngleLabel(
  label: string,
  { vertex, start, sweep, armLength }: Angle,
  arcRadius: number,
): Drawing {
  const { width, height } = measureText(label, LABEL_FONT_SIZE);
  const getHalfExtent = (degrees: number) => {
    const { x, y } = getPolarPoint(ORIGIN, 0.5, degrees);
    return Math.abs(x) * width + Math.abs(y) * height;
  };
  const bisector = start + sweep / 2;
  const armClearance = Math.max(
    getHalfExtent(start + 90),
    getHalfExtent(start + sweep + 90),
  );
  const fittingDistance =
    armClearance / Math.sin((Math.min(sweep, 180) * Math.PI) / 360);
  const style = { fontSize: LABEL_FONT_SIZE, color: COLORS.purple };
  if (fittingDistance > armLength) {
    // The angle is too narrow for its label, which goes behind the vertex.
    return drawText(
      label,
      getPolarPoint(vertex, -4 - getHalfExtent(bisector), bisector),
      style,
    );
  }
  const distance = Math.max(
    arcRadius + 2 + getHalfExtent(bisector),
    fittingDistance,
  );
  return drawText(label, getPolarPoint(vertex, distance, bisector), style);
}

export function drawAngleMark(
  shape: ShapeOfKind<'angle'>,
  plane: Plane,
): Drawing {
  const { label = '', count = 1, fill = 'purple' } = shape;
  const angle = measureAngle(shape.angle, plane, shape.reflex);
  const { vertex, start, sweep, armLength } = angle;
  const radius = Math.min(sweep < 50 ? 26 : 18, 0.45 * armLength);
  const arcs = Array.from({ length: count }, (_, index) =>
    traceArc(vertex, radius + index * ARC_SPACING, start, sweep),
  );
  const sector = closeContour(joinContours([tracePolyline([vertex]), arcs[0]]));
  return combineDrawings([
    drawPath(sector.pathData, getBounds(sector.points), {
      fill: FILLS[fill],
      stroke: 'none',
      opacity: shape.fill ? 0.6 : 0.3,
    }),
    ...arcs.map(arc =>
      drawPath(arc.pathData, getBounds(arc.points), MARK_STYLE),
    ),
    drawAngleLabel(label, angle, radius + (count - 1) * ARC_SPACING),
  ]);
}

export function drawRightAngleMark(
  shape: ShapeOfKind<'right'>,
  plane: Plane,
): Drawing {
  const { vertex, start, sweep, armLength } = measureAngle(shape.right, plane);
  const size = Math.min(RIGHT_MARK_SIZE, 0.45 * armLength);
  const first = getPolarPoint(vertex, size, start);
  const last = getPolarPoint(vertex, size, start + sweep);
  return drawPolylines(
    [[first, getPolarPoint(first, size, start + sweep), last]],
    MARK_STYLE,
  );
}
