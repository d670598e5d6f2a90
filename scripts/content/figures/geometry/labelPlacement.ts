import {
  getBounds,
  getCenter,
  hasOverlap,
  padBounds,
  type Bounds,
  type Drawing,
} from '../drawing';
import { isInsidePolygon, listSegments } from '../polygons';
import {
  arePointsEqual,
  getDistance,
  interpolatePoints,
  ORIGIN,
  type Point,
} from '../vectors';

/** What an automatically positioned label must avoid. */
export interface Obstacles {
  /** Samples along every line. */
  linePoints: readonly Point[];
  closedPolylines: readonly Point[][];
  occupiedBounds: readonly Bounds[];
  center: Point;
}

const SAMPLE_SPACING = 2;

/** A label gains nothing from being farther than this from a line. */
const SUFFICIENT_CLEARANCE = 4;

const SCORE_WEIGHTS = {
  overlap: -100,
  touchesLine: -20,
  clearance: 2,
  insideShape: -3,
  centerDistance: 0.05,
  fallback: -1,
};

export function createObstacles(
  polylines: readonly Point[][],
  occupiedBounds: readonly Bounds[],
): Obstacles {
  const linePoints = polylines.flatMap(listSegments).flatMap(([start, end]) => {
    const stepCount = Math.max(
      1,
      Math.ceil(getDistance(start, end) / SAMPLE_SPACING),
    );
    return Array.from({ length: stepCount + 1 }, (_, step) =>
      interpolatePoints(start, end, step / stepCount),
    );
  });
  return {
    linePoints,
    closedPolylines: polylines.filter(points =>
      arePointsEqual(points[0], points[points.length - 1]),
    ),
    occupiedBounds,
    center:
      polylines.length > 0 ? getCenter(getBounds(polylines.flat())) : ORIGIN,
  };
}

function measureClearance(
  { left, top, right, bottom }: Bounds,
  points: readonly Point[],
): number {
  return points.reduce(
    (clearance, { x, y }) =>
      Math.min(
        clearance,
        Math.max(left - x, x - right, top - y, y - bottom, 0),
      ),
    SUFFICIENT_CLEARANCE,
  );
}

function scoreLabel(bounds: Bounds, obstacles: Obstacles): number {
  const center = getCenter(bounds);
  const clearance = measureClearance(
    padBounds(bounds, -1),
    obstacles.linePoints,
  );
  const overlapCount = obstacles.occupiedBounds.filter(other =>
    hasOverlap(padBounds(bounds, 1), other),
  ).length;
  const isInsideShape = obstacles.closedPolylines.some(polyline =>
    isInsidePolygon(center, polyline),
  );
  return (
    SCORE_WEIGHTS.overlap * overlapCount +
    SCORE_WEIGHTS.touchesLine * Number(clearance < 1) +
    SCORE_WEIGHTS.clearance * clearance +
    SCORE_WEIGHTS.insideShape * Number(isInsideShape) +
    SCORE_WEIGHTS.centerDistance * getDistance(center, obstacles.center)
  );
}

/**
 * Returns the candidate whose label is clearest of lines and other labels, preferring the outside
 * of the figure. One of `fallbacks` is returned only if it is clearly better than all of `preferred`.
 */
export function selectClearestCandidate(
  preferred: readonly Drawing[],
  obstacles: Obstacles,
  fallbacks: readonly Drawing[] = [],
): Drawing {
  const candidates = [...preferred, ...fallbacks];
  const scores = candidates.map(({ labels }, index) => {
    const baseScore = index < preferred.length ? 0 : SCORE_WEIGHTS.fallback;
    return labels.reduce(
      (sum, label) => sum + scoreLabel(label.bounds, obstacles),
      baseScore,
    );
  });
  return candidates[scores.indexOf(Math.max(...scores))];
}
