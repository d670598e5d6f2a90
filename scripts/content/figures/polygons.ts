import { getPolarPoint, type Point } from './vectors';

/** Returns the vertices, in drawing coordinates, of a regular polygon whose bottom side is level at `rotation` 0. */
export function listRegularVertices(
  center: Point,
  radius: number,
  sideCount: number,
  rotation = 0,
): Point[] {
  return Array.from({ length: sideCount }, (_, index) =>
    getPolarPoint(
      center,
      radius,
      90 + rotation + (360 * (index + 0.5)) / sideCount,
    ),
  );
}

/** Returns the vertices, in drawing coordinates, of a star that has a tip at the top at `rotation` 0. */
export function listStarVertices(
  center: Point,
  outerRadius: number,
  innerRadius: number,
  tipCount: number,
  rotation = 0,
): Point[] {
  return Array.from({ length: 2 * tipCount }, (_, index) =>
    getPolarPoint(
      center,
      index % 2 === 0 ? outerRadius : innerRadius,
      rotation - 90 + (180 * index) / tipCount,
    ),
  );
}

/** Returns each pair of consecutive points of a polyline. */
export function listSegments(points: readonly Point[]): [Point, Point][] {
  return points.slice(1).map((end, index) => [points[index], end]);
}

/** Applies the even-odd rule to a horizontal ray from `point`. */
export function isInsidePolygon(
  point: Point,
  vertices: readonly Point[],
): boolean {
  const crossedSides = listSegments([...vertices, vertices[0]]).filter(
    ([start, end]) => {
      const spansRay =
        Math.min(start.y, end.y) <= point.y &&
        point.y < Math.max(start.y, end.y);
      return (
        spansRay &&
        point.x <
          start.x +
            ((end.x - start.x) * (point.y - start.y)) / (end.y - start.y)
      );
    },
  );
  return crossedSides.length % 2 === 1;
}

export function getCentroid(vertices: readonly Point[]): Point {
  let doubleArea = 0;
  const moment = { x: 0, y: 0 };
  for (const [start, end] of listSegments([...vertices, vertices[0]])) {
    const crossProduct = start.x * end.y - end.x * start.y;
    doubleArea += crossProduct;
    moment.x += (start.x + end.x) * crossProduct;
    moment.y += (start.y + end.y) * crossProduct;
  }
  return { x: moment.x / (3 * doubleArea), y: moment.y / (3 * doubleArea) };
}
