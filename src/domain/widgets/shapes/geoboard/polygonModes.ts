import { createChip, createPhrase, createPower } from '../../equation';
import {
  calculateDotProduct,
  calculateSignedArea,
  getVector,
  interpolatePoint,
  isSimplePolygon,
  type Point,
} from '../plane';
import type { GeoboardConfig, GeoboardMode } from './geoboardSchema';
import {
  classifyPolygon,
  countEqualSides,
  countParallelPairs,
  listCorners,
  listRightAngles,
} from './polygonProperties';

export const shapeMode: GeoboardMode = {
  requirement: 'the 3 to 6 vertices of a simple polygon, in order',
  isValid: isSimplePolygon,
  getMeasures(points) {
    const corners = listCorners(points);
    return {
      name: classifyPolygon(corners),
      corners: corners.length,
      rightAngles: listRightAngles(corners).length,
      equalSides: countEqualSides(corners),
    };
  },
  getEquation(points) {
    const corners = listCorners(points);
    const count = corners.length;
    return [
      [
        createChip(
          'purple',
          createPhrase(
            `shapeWidgets:geoboard.names.${classifyPolygon(corners)}`,
          ),
        ),
      ],
      [createPhrase('shapeWidgets:geoboard.sidesAndCorners', { count })],
    ];
  },
};

/** Returns the positive integer factor of the dilation about A that takes point `index` nearest to `target`. */
function findNearestFactor(
  { points }: GeoboardConfig,
  index: number,
  target: Point,
): number {
  const ray = getVector(points[0], points[index]);
  const projection =
    calculateDotProduct(ray, getVector(points[0], target)) /
    calculateDotProduct(ray, ray);
  return Math.max(1, Math.round(projection));
}

export function getScaleFactor(
  points: Point[],
  config: GeoboardConfig,
): number {
  return findNearestFactor(config, 1, points[1]);
}

export const scaleMode: GeoboardMode = {
  requirement:
    'the vertices of a triangle or parallelogram, with A not adjustable',
  isValid: (points, { adjustable = [] }) =>
    isSimplePolygon(points) &&
    !adjustable.includes('A') &&
    (points.length === 3 ||
      (points.length === 4 && countParallelPairs(points) === 2)),
  movePoint(_points, { index, target }, config) {
    const factor = findNearestFactor(config, index, target);
    return config.points.map(point =>
      interpolatePoint(config.points[0], point, factor),
    );
  },
  getMeasures: (points, config) => ({
    factor: getScaleFactor(points, config),
    area: Math.abs(calculateSignedArea(points)),
  }),
  getEquation(points, config) {
    const factor = getScaleFactor(points, config);
    const originalArea = Math.abs(calculateSignedArea(config.points));
    return [
      [
        createPhrase('shapeWidgets:geoboard.everySide'),
        '×',
        createChip('blue', factor),
      ],
      [
        createPhrase('shapeWidgets:shared.area'),
        createChip('amber', originalArea),
        '×',
        createPower(factor, 2),
        '=',
        createChip('purple', originalArea * factor ** 2),
      ],
    ];
  },
};
