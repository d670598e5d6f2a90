/** A position or a vector. Drawings use points, with y increasing downward. */
export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

const EQUALITY_TOLERANCE = 0.01;

/** Returns the point `distance` away from `origin`. `degrees` runs from the x axis toward the y axis. */
export function getPolarPoint(
  origin: Point,
  distance: number,
  degrees: number,
): Point {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: origin.x + distance * Math.cos(radians),
    y: origin.y + distance * Math.sin(radians),
  };
}

/** Returns the direction from `start` to `end`, in the degrees of `getPolarPoint`. */
export function getDirection(start: Point, end: Point): number {
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Compares two points within `EQUALITY_TOLERANCE`. */
export function arePointsEqual(first: Point, second: Point): boolean {
  return getDistance(first, second) < EQUALITY_TOLERANCE;
}

/** Returns `start` for a `ratio` of 0 and `end` for a `ratio` of 1. */
export function interpolatePoints(
  start: Point,
  end: Point,
  ratio: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * ratio,
    y: start.y + (end.y - start.y) * ratio,
  };
}
