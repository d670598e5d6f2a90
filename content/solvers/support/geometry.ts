import { calculateSum } from './collections';
import { isCloseTo } from './numbers';

export type Point = readonly [x: number, y: number];
type Line = readonly [Point, Point];

export const ORIGIN: Point = [0, 0];

export function calculateDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns the point at `fraction` of the way from `start` to `end`. */
export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

/** Rotates `point` counterclockwise about `center`, with the y-axis pointing up. */
export function rotatePoint(
  point: Point,
  degrees: number,
  center: Point = ORIGIN,
): Point {
  const radians = calculateDirection(center, point) + (degrees * Math.PI) / 180;
  const radius = calculateDistance(center, point);
  return [
    center[0] + radius * Math.cos(radians),
    center[1] + radius * Math.sin(radians),
  ];
}

/** Returns the angle at `vertex` in degrees, from 0 to 180. */
export function calculateAngle(
  start: Point,
  vertex: Point,
  end: Point,
): number {
  const radians =
    calculateDirection(vertex, start) - calculateDirection(vertex, end);
  const degrees = (Math.abs(radians) * 180) / Math.PI;
  return Math.min(degrees, 360 - degrees);
}

/** Returns the area of the simple polygon whose `vertices` are in boundary order. */
export function calculatePolygonArea(vertices: readonly Point[]): number {
  return Math.abs(
    calculateSum(
      listEdges(vertices).map(edge => calculateSignedArea(edge, vertices[0])),
    ),
  );
}

export function calculatePolygonPerimeter(vertices: readonly Point[]): number {
  return calculateSum(
    listEdges(vertices).map(edge => calculateDistance(...edge)),
  );
}

/** Returns the intersection of two infinite lines, each given by two points. Throws when they are parallel. */
export function intersectLines(first: Line, second: Line): Point {
  const startArea = calculateSignedArea(second, first[0]);
  const endArea = calculateSignedArea(second, first[1]);
  if (isCloseTo(startArea, endArea)) {
    throw new RangeError(
      `Lines ${JSON.stringify(first)} and ${JSON.stringify(second)} are parallel`,
    );
  }
  return interpolatePoint(...first, startArea / (startArea - endArea));
}

export function listEdges(vertices: readonly Point[]): Line[] {
  return vertices.map((vertex, index) => [
    vertex,
    vertices[(index + 1) % vertices.length],
  ]);
}

function calculateDirection(start: Point, end: Point): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

function calculateSignedArea([start, end]: Line, apex: Point): number {
  return (
    ((end[0] - start[0]) * (apex[1] - start[1]) -
      (end[1] - start[1]) * (apex[0] - start[0])) /
    2
  );
}
