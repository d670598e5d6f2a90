import {
  getPolarPoint,
  interpolatePoints,
  ORIGIN,
  type Point,
} from '../vectors';
import type { PointListSpec, PointSpec } from './pointSchemas';

/** Maps authored coordinates (y up) to drawing coordinates (y down). */
export interface Plane {
  /** Points per coordinate unit. */
  scale: number;
  namedPoints: ReadonlyMap<string, Point>;
}

function intersectLines([
  firstStart,
  firstEnd,
  secondStart,
  secondEnd,
]: Point[]): Point {
  const getSignedOffset = ({ x, y }: Point) =>
    (secondEnd.x - secondStart.x) * (y - secondStart.y) -
    (secondEnd.y - secondStart.y) * (x - secondStart.x);
  const offsetChange = getSignedOffset(firstStart) - getSignedOffset(firstEnd);
  if (Math.abs(offsetChange) < 1e-9) {
    throw new Error('the lines of intersect are parallel');
  }
  return interpolatePoints(
    firstStart,
    firstEnd,
    getSignedOffset(firstStart) / offsetChange,
  );
}

export function locatePoint(spec: PointSpec, plane: Plane): Point {
  if (typeof spec === 'string') {
    const point = plane.namedPoints.get(spec);
    if (point === undefined) {
      throw new RangeError(
        `unknown point "${spec}"; the points defined so far are: ${[...plane.namedPoints.keys()].join(' ')}`,
      );
    }
    return point;
  }
  if (Array.isArray(spec)) {
    return { x: spec[0] * plane.scale, y: -spec[1] * plane.scale };
  }
  if ('polar' in spec) {
    const [radius, degrees] = spec.polar;
    return getPolarPoint(
      spec.from ? locatePoint(spec.from, plane) : ORIGIN,
      radius * plane.scale,
      -degrees,
    );
  }
  if ('between' in spec) {
    const [start, end] = locatePoints(spec.between, plane, 2, 2);
    return interpolatePoints(start, end, spec.ratio ?? 0.5);
  }
  return intersectLines(locatePoints(spec.intersect, plane, 4, 4));
}

export function locatePoints(
  spec: PointListSpec,
  plane: Plane,
  minCount: number,
  maxCount = Infinity,
): Point[] {
  const entries = typeof spec === 'string' ? spec.trim().split(/\s+/) : spec;
  if (entries.length < minCount || entries.length > maxCount) {
    const expected = minCount === maxCount ? minCount : `at least ${minCount}`;
    throw new RangeError(
      `expected ${expected} points, with spaces between names; received ${JSON.stringify(spec)}`,
    );
  }
  return entries.map(entry => locatePoint(entry, plane));
}

/** Locates `points` in order, so that each may refer to earlier ones. */
export function createPlane(
  points: Record<string, PointSpec>,
  scale: number,
): Plane {
  const plane = { scale, namedPoints: new Map<string, Point>() };
  for (const [name, spec] of Object.entries(points)) {
    plane.namedPoints.set(name, locatePoint(spec, plane));
  }
  return plane;
}
