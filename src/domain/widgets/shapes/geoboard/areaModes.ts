import { sumValues } from '../../arithmetic';
import { createChip, createFraction, type EquationTerm } from '../../equation';
import { replaceItem } from '../../lists';
import {
  calculateSignedArea,
  getOrientation,
  isSimplePolygon,
  listEdges,
  type Point,
} from '../plane';
import type { GeoboardMode, GeoboardMove } from './geoboardSchema';

const BASE_POINT_COUNT = 2;

/** A and B slide along the base. The other points move freely, and share one height. */
function moveAboveBase(
  points: Point[],
  { index, target }: GeoboardMove,
): Point[] {
  if (index < BASE_POINT_COUNT) {
    return replaceItem(points, index, [target[0], points[index][1]]);
  }
  return replaceItem(points, index, target).map(([x, y], pointIndex) => [
    x,
    pointIndex < BASE_POINT_COUNT ? y : target[1],
  ]);
}

function hasHorizontalBase([a, b, c]: Point[]): boolean {
  return a[1] === b[1] && a[0] < b[0] && c[1] > a[1];
}

/** `offset` is the horizontal distance from A to the last point. */
function measureBaseAndHeight(
  points: Point[],
): Record<'base' | 'height' | 'offset', number> {
  const [a, b] = points;
  const top = points[points.length - 1];
  return { base: b[0] - a[0], height: top[1] - a[1], offset: top[0] - a[0] };
}

interface BaseHeightDefinition extends Pick<
  GeoboardMode,
  'requirement' | 'isValid'
> {
  listVertices(points: Point[]): Point[];
  /** Returns the factors of the area formula that precede the height. */
  getBaseTerms(base: number, points: Point[]): EquationTerm[];
}

function createBaseHeightMode({
  listVertices,
  getBaseTerms,
  ...validation
}: BaseHeightDefinition): GeoboardMode {
  return {
    ...validation,
    movePoint: moveAboveBase,
    getMeasures: points => ({
      ...measureBaseAndHeight(points),
      area: calculateSignedArea(listVertices(points)),
    }),
    getEquation(points) {
      const { base, height } = measureBaseAndHeight(points);
      const area = calculateSignedArea(listVertices(points));
      return [
        [
          ...getBaseTerms(base, points),
          '×',
          createChip('pink', height),
          '=',
          createChip('purple', area),
        ],
      ];
    },
  };
}

export const triangleMode = createBaseHeightMode({
  requirement: 'a horizontal base from A rightward to B, and C above it',
  isValid: points => points.length === 3 && hasHorizontalBase(points),
  listVertices: points => points,
  getBaseTerms: base => [createFraction(1, 2), '×', createChip('blue', base)],
});

/** Returns the vertices of the parallelogram with base AB and top-left vertex C. */
export function completeParallelogram([a, b, c]: Point[]): Point[] {
  return [a, b, [c[0] + b[0] - a[0], c[1]], c];
}

export const parallelogramMode = createBaseHeightMode({
  requirement: `${triangleMode.requirement}, with the fourth vertex on the grid`,
  isValid: (points, config) =>
    triangleMode.isValid(points, config) &&
    completeParallelogram(points).every(([x]) => x <= config.columns),
  listVertices: completeParallelogram,
  getBaseTerms: base => [createChip('blue', base)],
});

export const trapezoidMode = createBaseHeightMode({
  requirement:
    'a horizontal base from A rightward to B, and a horizontal top from C leftward to D',
  isValid(points) {
    const [, , c, d] = points;
    return (
      points.length === 4 &&
      hasHorizontalBase(points) &&
      c[1] === d[1] &&
      d[0] < c[0]
    );
  },
  listVertices: points => points,
  getBaseTerms: (base, [, , c, d]) => [
    createChip('blue', createFraction(`${base} + ${c[0] - d[0]}`, 2)),
  ],
});

interface CornerTriangle {
  /** The vertex of the right angle comes first. */
  vertices: Point[];
  area: number;
}

/** Lists the right triangle outside each slanted edge of `polygon`. */
export function listCornerTriangles(polygon: Point[]): CornerTriangle[] {
  const interiorSide = Math.sign(calculateSignedArea(polygon));
  return listEdges(polygon)
    .map(([start, end]) => {
      const candidate: Point = [start[0], end[1]];
      const isInterior =
        getOrientation([start, end], candidate) === interiorSide;
      const vertices: Point[] = [
        isInterior ? [end[0], start[1]] : candidate,
        start,
        end,
      ];
      return { vertices, area: Math.abs(calculateSignedArea(vertices)) };
    })
    .filter(({ area }) => area > 0);
}

function listCornerAreas(polygon: Point[]): number[] {
  return listCornerTriangles(polygon).map(({ area }) => area);
}

export const boxMode: GeoboardMode = {
  requirement:
    '3 or 4 vertices on the border that leave only right triangles outside',
  isValid: (points, { columns, rows }) =>
    points.length <= 4 &&
    isSimplePolygon(points) &&
    points.every(([x, y]) => x % columns === 0 || y % rows === 0) &&
    sumValues(listCornerAreas(points)) +
      Math.abs(calculateSignedArea(points)) ===
      columns * rows,
  // Each point slides along the side of the box on which it starts.
  movePoint(points, { index, target }, config) {
    const [x, y] = config.points[index];
    return replaceItem(points, index, [
      x % config.columns === 0 ? x : target[0],
      y % config.rows === 0 ? y : target[1],
    ]);
  },
  getMeasures: points => ({ area: Math.abs(calculateSignedArea(points)) }),
  getEquation(points, { columns, rows }) {
    const areas = listCornerAreas(points);
    const cornerArea = sumValues(areas);
    return [
      [
        columns * rows,
        '−',
        createChip(
          'amber',
          areas.length > 1 ? `(${areas.join(' + ')})` : cornerArea,
        ),
        '=',
        createChip('purple', columns * rows - cornerArea),
      ],
    ];
  },
};
