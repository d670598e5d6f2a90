import { formatNumber, formatPoint, formatPolyline } from '../svg';
import {
  getDirection,
  getDistance,
  getPolarPoint,
  interpolatePoints,
  type Point,
} from '../vectors';
import type { ArcStep, Boundary } from './geometrySchema';
import { locatePoint, locatePoints, type Plane } from './plane';
import type { PointSpec } from './pointSchemas';

/** SVG path data and a polyline that approximates it. */
export interface Contour {
  pathData: string;
  points: Point[];
}

const ARC_SAMPLE_DEGREES = 5;
const CURVE_SAMPLE_COUNT = 12;
const RADIUS_TOLERANCE = 0.02;

export function tracePolyline(points: Point[]): Contour {
  return { pathData: formatPolyline(points), points };
}

export function closeContour({ pathData, points }: Contour): Contour {
  return { pathData: `${pathData}Z`, points: [...points, points[0]] };
}

/** Joins `contours` with straight lines wherever one does not begin at the end of the previous one. */
export function joinContours(contours: readonly Contour[]): Contour {
  return contours.reduce((joined, { pathData, points }) => {
    const start = formatPoint(points[0]);
    const isConnected =
      start === formatPoint(joined.points[joined.points.length - 1]);
    return {
      pathData:
        joined.pathData +
        pathData.replace(`M${start}`, isConnected ? '' : `L${start}`),
      points: [...joined.points, ...points],
    };
  });
}

/** Angles are in drawing coordinates, where a positive `sweep` is clockwise. */
export function traceArc(
  center: Point,
  radius: number,
  start: number,
  sweep: number,
): Contour {
  const divideArc = (maxDegrees: number) => {
    const partCount = Math.ceil(Math.abs(sweep) / maxDegrees);
    return Array.from({ length: partCount + 1 }, (_, index) =>
      getPolarPoint(center, radius, start + (sweep * index) / partCount),
    );
  };
  // Rounded endpoints visibly displace the center of an SVG arc near 180°, so each part is at most 90°.
  const [first, ...ends] = divideArc(90);
  const command = `A${formatNumber(radius)} ${formatNumber(radius)} 0 0 ${sweep > 0 ? 1 : 0} `;
  return {
    pathData: `M${formatPoint(first)}${ends.map(end => command + formatPoint(end)).join('')}`,
    points: divideArc(ARC_SAMPLE_DEGREES),
  };
}

/** Returns `degrees` as an angle in (0, 360]. */
export function normalizeSweep(degrees: number): number {
  return ((degrees % 360) + 360) % 360 || 360;
}

function evaluateBezier(controls: readonly Point[], ratio: number): Point {
  if (controls.length === 1) {
    return controls[0];
  }
  return evaluateBezier(
    controls
      .slice(1)
      .map((point, index) => interpolatePoints(controls[index], point, ratio)),
    ratio,
  );
}

/** Returns one contour for each piece of the Catmull-Rom spline through `points`. */
export function traceSplinePieces(
  points: readonly Point[],
  isClosed = false,
): Contour[] {
  const count = points.length;
  const getPoint = (index: number) =>
    points[
      isClosed
        ? (index + count) % count
        : Math.max(0, Math.min(count - 1, index))
    ];
  const getTangent = (index: number) =>
    getDirection(getPoint(index - 1), getPoint(index + 1));

  return Array.from({ length: isClosed ? count : count - 1 }, (_, index) => {
    const [start, end] = [getPoint(index), getPoint(index + 1)];
    // This handle length gives a circular arc between evenly spaced points of a circle.
    const turnDegrees =
      normalizeSweep(getTangent(index + 1) - getTangent(index) + 180) - 180;
    const handleLength =
      getDistance(start, end) /
      (3 * Math.cos((turnDegrees * Math.PI) / 720) ** 2);
    const controls = [
      getPolarPoint(start, handleLength, getTangent(index)),
      getPolarPoint(end, -handleLength, getTangent(index + 1)),
      end,
    ];
    return {
      pathData: `M${formatPoint(start)}C${controls.map(formatPoint).join(' ')}`,
      points: Array.from({ length: CURVE_SAMPLE_COUNT + 1 }, (_sample, step) =>
        evaluateBezier([start, ...controls], step / CURVE_SAMPLE_COUNT),
      ),
    };
  });
}

function isArcStep(step: PointSpec | ArcStep): step is ArcStep {
  return typeof step === 'object' && 'arc' in step;
}

function traceArcStep(
  start: Point | undefined,
  step: ArcStep,
  plane: Plane,
): Contour {
  if (start === undefined) {
    throw new Error('a region must begin with a point, not an arc');
  }
  const center = locatePoint(step.arc, plane);
  const end = locatePoint(step.to, plane);
  const radius = getDistance(center, start);
  const endRadius = getDistance(center, end);
  if (Math.abs(radius - endRadius) > RADIUS_TOLERANCE * radius) {
    throw new Error(
      `arc to ${JSON.stringify(step.to)} starts ${formatNumber(radius / plane.scale, 2)} from its center but ends ${formatNumber(endRadius / plane.scale, 2)} from it`,
    );
  }
  const startDegrees = getDirection(center, start);
  const turn = getDirection(center, end) - startDegrees;
  return traceArc(
    center,
    radius,
    startDegrees,
    step.clockwise ? normalizeSweep(turn) : -normalizeSweep(-turn),
  );
}

export function traceBoundary(boundary: Boundary, plane: Plane): Contour {
  if (typeof boundary === 'string') {
    return closeContour(tracePolyline(locatePoints(boundary, plane, 3)));
  }
  if (!Array.isArray(boundary)) {
    return closeContour(
      traceArc(
        locatePoint(boundary.circle, plane),
        boundary.r * plane.scale,
        0,
        360,
      ),
    );
  }
  const contours: Contour[] = [];
  for (const step of boundary) {
    contours.push(
      isArcStep(step)
        ? traceArcStep(contours.at(-1)?.points.at(-1), step, plane)
        : tracePolyline([locatePoint(step, plane)]),
    );
  }
  return closeContour(joinContours(contours));
}
