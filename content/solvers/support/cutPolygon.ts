import { intersectLines, listEdges } from './geometry';
import {
  getSideOfLine,
  getTurn,
  listCorners,
  projectOntoLine,
} from './polygons';

/** Returns the corners of each piece that results from cutting the counterclockwise polygon `vertices` along the infinite `line`. */
export function cutPolygon(vertices, line) {
  const boundary = listEdges(vertices).flatMap(([start, end]) => {
    const isCrossed = getSideOfLine(line, start) * getSideOfLine(line, end) < 0;
    return isCrossed ? [start, intersectLines([start, end], line)] : [start];
  });
  return [line, [...line].reverse()].flatMap(directedLine =>
    joinChains(listLeftChains(boundary, directedLine), directedLine),
  );
}

/** Returns the polylines of `boundary` that start on `line`, stay to its left and end on it. */
function listLeftChains(boundary, line) {
  const sides = boundary.map(point => getSideOfLine(line, point));
  // A convex corner that only touches the line is not cut.
  const isLeft = sides.map((side, index) => {
    const hasLeftNeighbors =
      sides.at(index - 1) > 0 && sides[(index + 1) % sides.length] > 0;
    return side > 0 || (hasLeftNeighbors && getTurn(boundary, index) > 0);
  });
  if (isLeft.every(Boolean)) {
    return [boundary];
  }
  return boundary.flatMap((point, startIndex) => {
    if (!isLeft[startIndex] || isLeft.at(startIndex - 1)) {
      return [];
    }
    const chain = [boundary.at(startIndex - 1), point];
    let index = startIndex;
    while (isLeft[index]) {
      index = (index + 1) % boundary.length;
      chain.push(boundary[index]);
    }
    return [chain];
  });
}

/** Closes `chains` into polygons by following `line` from the end of each chain to the nearest start. */
function joinChains(chains, line) {
  const getPosition = point => projectOntoLine(line, point);
  const sortedChains = [...chains].sort(
    (first, second) => getPosition(first[0]) - getPosition(second[0]),
  );
  const findNextChain = chain =>
    sortedChains.find(
      ([start]) => getPosition(start) > getPosition(chain.at(-1)),
    );
  const unusedChains = new Set(chains);
  const pieces = [];
  while (unusedChains.size > 0) {
    const vertices = [];
    let [chain] = unusedChains;
    while (unusedChains.has(chain)) {
      unusedChains.delete(chain);
      vertices.push(...chain);
      chain = findNextChain(chain);
    }
    pieces.push(listCorners(vertices));
  }
  return pieces;
}
