import { sortNumbers } from './collections';
import { listCombinations } from './combinatorics';
import { calculateDistance, interpolatePoint, listEdges } from './geometry';
import { isCloseTo, TOLERANCE } from './numbers';

/** Returns 1 when `point` is left of the directed line, -1 when it is right of it and 0 when it is on it. The y-axis points up. */
export function getSideOfLine([start, end], point) {
  const crossProduct =
    (end[0] - start[0]) * (point[1] - start[1]) -
    (end[1] - start[1]) * (point[0] - start[0]);
  return isCloseTo(crossProduct, 0) ? 0 : Math.sign(crossProduct);
}

/** Returns the position of the projection of `point` on a line: 0 at `start` and 1 at `end`. */
export function projectOntoLine([start, end], point) {
  const dotProduct =
    (end[0] - start[0]) * (point[0] - start[0]) +
    (end[1] - start[1]) * (point[1] - start[1]);
  return dotProduct / calculateDistance(start, end) ** 2;
}

export function reflectPoint(point, line) {
  const projection = interpolatePoint(...line, projectOntoLine(line, point));
  return interpolatePoint(point, projection, 2);
}

export function isOnSegment([start, end], point) {
  return isCloseTo(
    calculateDistance(start, point) + calculateDistance(point, end),
    calculateDistance(start, end),
  );
}

export function hasPoint(points, target, tolerance = TOLERANCE) {
  return points.some(point => calculateDistance(point, target) < tolerance);
}

/** Compares `left` and `right` as sets of points. Points closer than `tolerance` are equal. */
export function haveSamePoints(left, right, tolerance = TOLERANCE) {
  return (
    left.every(point => hasPoint(right, point, tolerance)) &&
    right.every(point => hasPoint(left, point, tolerance))
  );
}

/** Returns the turn of the boundary at `vertices[index]`: 1 for left, -1 for right and 0 for straight. */
export function getTurn(vertices, index) {
  const incomingEdge = [vertices.at(index - 1), vertices[index]];
  return getSideOfLine(incomingEdge, vertices[(index + 1) % vertices.length]);
}

/** Returns the `vertices` at which the boundary changes direction. */
export function listCorners(vertices) {
  return vertices.filter((_, index) => getTurn(vertices, index) !== 0);
}

/** Applies the even-odd rule to a horizontal ray from the point. */
export function isInsidePolygon(vertices, [x, y]) {
  const crossedEdges = listEdges(vertices).filter(([start, end]) => {
    const spansRay =
      Math.min(start[1], end[1]) <= y && y < Math.max(start[1], end[1]);
    return (
      spansRay &&
      x < interpolatePoint(start, end, (y - start[1]) / (end[1] - start[1]))[0]
    );
  });
  return crossedEdges.length % 2 === 1;
}

/** Returns the ascending distances between all pairs of `points`, which rigid motions preserve. */
export function listPairDistances(points) {
  return sortNumbers(
    listCombinations(points, 2).map(pair => calculateDistance(...pair)),
  );
}

/** Returns true when `points`, in any order, are the corners of a square. */
export function isSquare(points) {
  const expectedRatios = [1, 1, 1, 1, Math.SQRT2, Math.SQRT2];
  const distances = listPairDistances(points);
  return (
    distances.length === expectedRatios.length &&
    distances.every((distance, index) =>
      isCloseTo(distance / distances[0], expectedRatios[index]),
    )
  );
}

/** Returns the corners of the union of two counterclockwise polygons that share one whole edge. */
export function joinPolygons(first, second) {
  const listVerticesAfterSharedEdge = (vertices, otherVertices) => {
    const edgeIndex = listEdges(vertices).findIndex(edge =>
      edge.every(point => hasPoint(otherVertices, point)),
    );
    if (edgeIndex === -1) {
      throw new RangeError(
        `Polygons ${JSON.stringify([first, second])} share no edge`,
      );
    }
    return [...vertices.slice(edgeIndex + 1), ...vertices.slice(0, edgeIndex)];
  };
  return listCorners([
    ...listVerticesAfterSharedEdge(first, second),
    ...listVerticesAfterSharedEdge(second, first),
  ]);
}
