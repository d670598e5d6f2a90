import fc from 'fast-check';
import { findStepMove } from '../../../../src/domain/widgets/shapes/geoboard/geoboardModel';
import {
  classifyPolygon,
  listCorners,
  listRightAngles,
} from '../../../../src/domain/widgets/shapes/geoboard/polygonProperties';
import { applyMoves, buildWidgetConfig } from '../../../support/widgetModels';

/** Parses points written as "0,0 4,0 2,3". */
function parsePoints(text) {
  return text.split(' ').map(point => point.split(',').map(Number));
}

function buildGeoboard(mode, points) {
  return buildWidgetConfig({
    type: 'geoboard',
    mode,
    columns: 7,
    rows: 5,
    points: parsePoints(points),
  });
}

test.each([
  ['square', '1,0 3,1 2,3 0,2'],
  ['rectangle', '0,0 3,0 3,2 0,2'],
  ['rhombus', '0,1 2,0 4,1 2,2'],
  ['parallelogram', '0,0 3,0 4,2 1,2'],
  ['trapezoid', '0,0 4,0 3,2 1,2'],
  ['quadrilateral', '0,0 4,0 3,3 0,2'],
  ['triangle', '0,0 2,0 4,0 1,3'],
  ['pentagon', '0,0 2,0 2,2 1,3 0,2'],
])('classifies a %s from the points %s', (expectedName, points) => {
  expect(classifyPolygon(listCorners(parsePoints(points)))).toBe(expectedName);
});

test('the reflex corner of an L shape is not a right angle', () => {
  expect(listRightAngles(parsePoints('0,0 2,0 2,1 1,1 1,2 0,2'))).toHaveLength(
    5,
  );
});

test.each([
  ['triangle', '0,0 3,0 6,3', '1 over 2 times 3 times 3 equals 4.5'],
  ['parallelogram', '0,0 4,0 2,3', '4 times 3 equals 12'],
  ['trapezoid', '0,0 6,0 5,3 2,3', '6 plus 3 over 2 times 3 equals 13.5'],
  ['box', '0,5 7,3 3,0', '35 minus (7 plus 6 plus 7.5) equals 14.5'],
  ['box', '2,0 7,2 4,5 0,1', '35 minus (5 plus 4.5 plus 8 plus 1) equals 16.5'],
  ['pythagorean', '3,0 0,4', '√25 equals 5'],
  ['pythagorean', '1,0 0,1', '√2 is about 1.414'],
  ['coordinates', '1,1 4,5', 'x equals 1 plus 4 over 2 equals 2.5'],
  ['slope', '4,1 2,2', 'y equals minus 1 over 2 x plus 3'],
  ['slope', '2,1 2,4', 'you cannot divide by 0'],
])('mode %s with points %s shows "%s"', (mode, points, expectedText) => {
  expect(applyMoves(buildGeoboard(mode, points)).equation).toContain(
    expectedText,
  );
});

test.each([
  ['snaps to the grid', 'shape', '0,0 2,0 1,1', [2.6, 9], '0,0 2,0 3,5'],
  [
    'cannot cross two sides',
    'shape',
    '0,0 2,0 2,2 0,2',
    [4, 1],
    '0,0 2,0 2,2 0,2',
  ],
  [
    'cannot merge two vertices',
    'shape',
    '0,0 2,0 2,2 0,2',
    [2, 2],
    '0,0 2,0 2,2 0,2',
  ],
  [
    'cannot make a triangle collinear',
    'triangle',
    '0,0 4,0 2,3',
    [2, 0],
    '0,0 4,0 2,3',
  ],
  [
    'keeps a point on its side of the box',
    'box',
    '0,5 7,3 3,0',
    [5, 2],
    '0,5 7,3 5,0',
  ],
  [
    'keeps the bases parallel',
    'trapezoid',
    '0,0 6,0 5,3 2,3',
    [1, 4],
    '0,0 6,0 5,4 1,4',
  ],
  [
    'keeps the derived vertex on the grid',
    'parallelogram',
    '0,0 4,0 2,2',
    [6, 2],
    '0,0 4,0 2,2',
  ],
  ['dilates every vertex', 'scale', '0,0 2,0 1,1', [3, 3], '0,0 6,0 3,3'],
])(
  'moving the last point %s',
  (_title, mode, points, target, expectedPoints) => {
    const config = buildGeoboard(mode, points);

    const { state } = applyMoves(config, [
      { index: config.points.length - 1, target },
    ]);

    expect(state).toEqual(parsePoints(expectedPoints));
  },
);

test('shearing a triangle preserves its area', () => {
  const config = buildGeoboard('triangle', '0,0 4,0 2,3');

  fc.assert(
    fc.property(fc.nat(7), x => {
      expect(
        applyMoves(config, [{ index: 2, target: [x, 3] }]).equation,
      ).toMatch(/equals 6$/);
    }),
  );
});

test.each([
  ['skips a rejected position', 'slope', '3,2 2,2', [4, 2]],
  ['follows the vertical side of a box', 'box', '0,5 7,3 3,0', [7, 4]],
  ['stops at the border', 'slope', '0,0 7,2', [7, 2]],
])('an increment of point B %s', (_title, mode, points, expectedTarget) => {
  const config = buildGeoboard(mode, points);

  expect(findStepMove(config, config.points, 1, [1, 0]).target).toEqual(
    expectedTarget,
  );
});
