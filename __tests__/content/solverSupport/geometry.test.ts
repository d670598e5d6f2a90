import {
  calculateAngle,
  calculatePolygonArea,
  calculatePolygonPerimeter,
  intersectLines,
  rotatePoint,
} from '../../../content/solvers/support/geometry';

test('calculates the area of a concave polygon', () => {
  expect(
    calculatePolygonArea([
      [0, 0],
      [4, 0],
      [4, 4],
      [2, 2],
      [0, 4],
    ]),
  ).toBe(12);
});

test('the perimeter includes the closing edge', () => {
  expect(
    calculatePolygonPerimeter([
      [0, 0],
      [4, 0],
      [0, 3],
    ]),
  ).toBe(12);
});

test('intersects lines beyond their defining points', () => {
  expect(
    intersectLines(
      [
        [0, 0],
        [1, 1],
      ],
      [
        [3, 0],
        [3, 1],
      ],
    ),
  ).toEqual([3, 3]);
});

test('rejects parallel lines', () => {
  expect(() =>
    intersectLines(
      [
        [0, 0],
        [1, 1],
      ],
      [
        [0, 1],
        [1, 2],
      ],
    ),
  ).toThrow('parallel');
});

test('rotates counterclockwise about a center', () => {
  expect(rotatePoint([3, 1], 90, [1, 1])).toEqual([
    expect.closeTo(1),
    expect.closeTo(3),
  ]);
});

test('measures the smaller angle at a vertex', () => {
  expect(calculateAngle([-1, 1], [0, 0], [-1, -1])).toBeCloseTo(90);
});
