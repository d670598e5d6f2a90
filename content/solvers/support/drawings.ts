import { listDistinct } from './collections';
import { listCombinations } from './combinatorics';
import { listShapes } from './figureData';
import { interpolatePoint, listEdges } from './geometry';
import { getSideOfLine, isOnSegment } from './polygons';
import { listConsecutivePairs } from './sequences';

/** Returns the counterclockwise vertices of each `rect` of a geometry `figure`, from the bottom left. */
export function listRectangles(figure) {
  return listShapes(figure, 'rect').map(({ rect: [x, y, width, height] }) => [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ]);
}

export function listPolygons(figure) {
  return listShapes(figure, 'polygon').map(({ polygon }) =>
    resolvePoints(figure, polygon),
  );
}

export function listPolylines(figure) {
  return listShapes(figure, 'line').map(({ line }) =>
    resolvePoints(figure, line),
  );
}

/** Returns one segment for each matchstick of a geometry `figure`. */
export function listMatchsticks(figure) {
  return listShapes(figure, 'matches').flatMap(({ matches, closed }) =>
    closed ? listEdges(matches) : listConsecutivePairs(matches),
  );
}

/** Counts the triangles formed by the polygons and lines of `figure`, in which every intersection must be the end of a segment. */
export function countTriangles(figure) {
  const segments = [
    ...listPolygons(figure).flatMap(listEdges),
    ...listPolylines(figure).flatMap(listConsecutivePairs),
  ];
  const isDrawn = edge =>
    segments.some(segment => edge.every(point => isOnSegment(segment, point)));
  return listCombinations(listDistinct(segments.flat()), 3).filter(
    ([first, second, third]) =>
      getSideOfLine([first, second], third) !== 0 &&
      listEdges([first, second, third]).every(isDrawn),
  ).length;
}

/** Converts names and `between` points to coordinates. `points` is an array or a string of names. */
export function resolvePoints(figure, points) {
  const entries = typeof points === 'string' ? points.split(' ') : points;
  return entries.map(point => {
    if (typeof point === 'string') {
      return figure.points[point];
    }
    if (point.between) {
      return interpolatePoint(
        ...resolvePoints(figure, point.between),
        point.ratio ?? 0.5,
      );
    }
    return point;
  });
}
