import {
  calculateCrossProduct,
  calculateDotProduct,
  calculateSignedArea,
  getOrientation,
  getVector,
  listEdges,
  type Point,
} from '../plane';

export const POLYGON_NAMES = [
  'triangle',
  'square',
  'rectangle',
  'rhombus',
  'parallelogram',
  'trapezoid',
  'quadrilateral',
  'pentagon',
  'hexagon',
] as const;
type PolygonName = (typeof POLYGON_NAMES)[number];

interface Angle {
  previous: Point;
  vertex: Point;
  next: Point;
}

function listAngles(polygon: Point[]): Angle[] {
  return polygon.map((vertex, index) => ({
    previous: polygon[(index + polygon.length - 1) % polygon.length],
    vertex,
    next: polygon[(index + 1) % polygon.length],
  }));
}

function getTurnDirection({ previous, vertex, next }: Angle): number {
  return getOrientation([previous, vertex], next);
}

/** Lists the vertices of `polygon`, without those that lie on a straight side. */
export function listCorners(polygon: Point[]): Point[] {
  return listAngles(polygon)
    .filter(angle => getTurnDirection(angle) !== 0)
    .map(({ vertex }) => vertex);
}

/** Lists the interior angles of 90 degrees, which excludes those of 270 degrees. */
export function listRightAngles(polygon: Point[]): Angle[] {
  const convexDirection = Math.sign(calculateSignedArea(polygon));
  return listAngles(polygon).filter(
    angle =>
      getTurnDirection(angle) === convexDirection &&
      calculateDotProduct(
        getVector(angle.vertex, angle.previous),
        getVector(angle.vertex, angle.next),
      ) === 0,
  );
}

export function listSquaredLengths(corners: Point[]): number[] {
  return listEdges(corners)
    .map(edge => getVector(...edge))
    .map(side => calculateDotProduct(side, side));
}

/** Returns the size of the largest group of sides of equal length, or 0 if all lengths differ. */
export function countEqualSides(corners: Point[]): number {
  const lengths = listSquaredLengths(corners);
  const groupSize = Math.max(
    ...lengths.map(length => lengths.filter(other => other === length).length),
  );
  return groupSize === 1 ? 0 : groupSize;
}

export function countParallelPairs(quadrilateral: Point[]): number {
  const sides = listEdges(quadrilateral).map(edge => getVector(...edge));
  return [0, 1].filter(
    index => calculateCrossProduct(sides[index], sides[index + 2]) === 0,
  ).length;
}

function classifyQuadrilateral(corners: Point[]): PolygonName {
  const parallelPairCount = countParallelPairs(corners);
  if (parallelPairCount < 2) {
    return parallelPairCount === 1 ? 'trapezoid' : 'quadrilateral';
  }
  const isEquilateral = countEqualSides(corners) === 4;
  if (listRightAngles(corners).length === 4) {
    return isEquilateral ? 'square' : 'rectangle';
  }
  return isEquilateral ? 'rhombus' : 'parallelogram';
}

/** Returns the most specific name of a polygon with three to six `corners`. */
export function classifyPolygon(corners: Point[]): PolygonName {
  switch (corners.length) {
    case 3:
      return 'triangle';
    case 4:
      return classifyQuadrilateral(corners);
    case 5:
      return 'pentagon';
    default:
      return 'hexagon';
  }
}
