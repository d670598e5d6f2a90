import { createPlane } from '../../../scripts/content/figures/geometry/plane';
import { getTextPosition, renderYaml } from './renderYaml';

const TRIANGLE =
  'type: geometry, points: {A: [0, 0], B: [4, 0], C: [0, 3], m: [1, 1]}';

test('both axes have the same scale', () => {
  const { width, height } = renderYaml(
    'type: geometry, shapes: [{rect: [0, 0, 6, 3]}]',
  );

  expect(width / height).toBeCloseTo(2, 1);
});

test('a point label lies outside its polygon', () => {
  const { x, y } = getTextPosition(
    renderYaml(`${TRIANGLE}, shapes: [{polygon: A B C}]`).markup,
    'A',
  );

  expect([Math.sign(x), Math.sign(y)]).toEqual([-1, 1]);
});

test('a lowercase point has no label', () => {
  expect(
    renderYaml(`${TRIANGLE}, shapes: [{polygon: A B C}]`).markup,
  ).not.toContain('>m<');
});

test('intersect locates the crossing of two lines', () => {
  const plane = createPlane(
    {
      X: {
        intersect: [
          [0, 0],
          [4, 4],
          [0, 2],
          [2, 0],
        ],
      },
    },
    1,
  );

  expect(plane.namedPoints.get('X')).toEqual({ x: 1, y: -1 });
});

test.each([
  ['{line: A Z}', 'shapes[0]: unknown point "Z"'],
  ['{right: A B C}', 'marked 90° measures 36.9°'],
  ['{angle: A B C, label: 60°}', 'marked 60° measures 36.9°'],
  [
    '{length: A B, label: 8}, {length: A C, label: 5}',
    'labeled "5" measures 6',
  ],
  ['{region: [A, B, {arc: A, to: C}]}', 'starts 4 from its center but ends 3'],
])('%s is rejected', (shapes, expectedMessage) => {
  expect(() => renderYaml(`${TRIANGLE}, shapes: [${shapes}]`)).toThrow(
    expectedMessage,
  );
});

test('toScale: false accepts a label that contradicts the coordinates', () => {
  expect(
    renderYaml(
      `${TRIANGLE}, toScale: false, shapes: [{angle: A B C, label: 60°}]`,
    ).markup,
  ).toContain('60°');
});

test('a choice requires a frame', () => {
  expect(() =>
    renderYaml('type: geometry, shapes: [{regular: 5, r: 1}]', 'choice'),
  ).toThrow('needs frame');
});

test('choices with equal frames have equal scales', () => {
  const [small, large] = [1, 2].map(radius => {
    const { markup } = renderYaml(
      `type: geometry, frame: [-2, -2, 2, 2], shapes: [{circle: [0, 0], r: ${radius}}]`,
      'choice',
    );
    return Number(/ r="([^"]+)"/.exec(markup)?.[1]);
  });

  expect(large / small).toBe(2);
});
