import { z } from 'zod';
import { sumValues } from '../arithmetic';

/** A point or a vector. The y axis points up. */
export type Point = [x: number, y: number];
export type Edge = [start: Point, end: Point];

export const pointSchema = z.tuple([z.int(), z.int()]);

export function isSamePoint(left: Point, right: Point): boolean {
  return left[0] === right[0] && left[1] === right[1];
}

export function getVector(start: Point, end: Point): Point {
  return [end[0] - start[0], end[1] - start[1]];
}

/** Returns `start` for a `ratio` of 0, and `end` for a `ratio` of 1. */
export function interpolatePoint(
  start: Point,
  end: Point,
  ratio: number,
): Point {
  const [deltaX, deltaY] = getVector(start, end);
  return [start[0] + deltaX * ratio, start[1] + deltaY * ratio];
}

export function calculateCrossProduct(left: Point, right: Point): number {
  return left[0] * right[1] - left[1] * right[0];
}

export function calculateDotProduct(left: Point, right: Point): number {
  return left[0] * right[0] + left[1] * right[1];
}

/** Returns 1 if `point` is left of the directed edge, -1 if it is right of it, and 0 if it is collinear. */
export function getOrientation([start, end]: Edge, point: Point): number {
  return Math.sign(
    calculateCrossProduct(getVector(start, end), getVector(start, point)),
  );
}

export function isOnEdge(edge: Edge, point: Point): boolean {
  return (
    getOrientation(edge, point) === 0 &&
    calculateDotProduct(getVector(point, edge[0]), getVector(point, edge[1])) <=
      0
  );
}

export function listEdges(polygon: Point[]): Edge[] {
  return polygon.map((point, index) => [
    point,
    polygon[(index + 1) % polygon.length],
  ]);
}

/** The area is positive if `polygon` is counterclockwise. */
export function calculateSignedArea(polygon: Point[]): number {
  return (
    sumValues(listEdges(polygon).map(edge => calculateCrossProduct(...edge))) /
    2
  );
}

function separatesEndpoints(line: Edge, [start, end]: Edge): boolean {
  return getOrientation(line, start) * getOrientation(line, end) < 0;
}

/** Returns true if the edges of `polygon` meet only at their shared vertices. */
export function isSimplePolygon(polygon: Point[]): boolean {
  const edges = listEdges(polygon);
  return (
    polygon.length >= 3 &&
    edges.every(
      edge =>
        polygon.filter(point => isOnEdge(edge, point)).length === 2 &&
        !edges.some(
          other =>
            separatesEndpoints(edge, other) && separatesEndpoints(other, edge),
        ),
    )
  );
}
