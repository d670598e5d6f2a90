import {
  getCenter,
  getSize,
} from '../../../../scripts/content/figures/drawing';
import { FILLS } from '../../../../scripts/content/figures/style';
import {
  getDirection,
  getDistance,
  ORIGIN,
} from '../../../../scripts/content/figures/vectors';
import { renderSource } from './renderSource';

function locateLabel(drawing, text) {
  return getCenter(drawing.labels.find(label => label.text === text).bounds);
}

test('a face between two cubes is not drawn', () => {
  const { markup } = renderSource('type: cubes, heights: [[1, 1]]');

  expect(markup.match(/<path/g)).toHaveLength(5);
});

test('a front cube is painted after the cube behind it', () => {
  const { markup } = renderSource(
    'type: cubes, cubes: [[0, 0, 0, dots], [0, 1, 0, hatch]]',
  );

  expect(markup.indexOf(FILLS.dots)).toBeGreaterThan(
    markup.lastIndexOf(FILLS.hatch),
  );
});

test('net choices of different sizes share one scale', () => {
  const small = renderSource('type: net, rows: [[A, B]]', 'choice');
  const large = renderSource('type: net, rows: [[A, B, C, D]]', 'choice');

  expect(getSize(large.bounds).width).toBe(2 * getSize(small.bounds).width);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
  'a face of %i has that many pips',
  pipCount => {
    const { markup } = renderSource(`type: dice, dice: [${pipCount}]`);

    expect(markup.match(/<circle/g)).toHaveLength(pipCount);
  },
);

test('a box has three dashed edges', () => {
  const { markup } = renderSource('type: solid, shape: box, size: [3, 2, 1]');

  const [, pathData] = markup.match(/<path d="([^"]*)"[^>]*dasharray/);
  expect(pathData.match(/M/g)).toHaveLength(3);
});

test('a fraction lies to scale on a number line', () => {
  const drawing = renderSource(
    'type: numberLine, min: 0, max: 1, points: [{at: 2/3, text: P}]',
  );

  expect(locateLabel(drawing, 'P').x / locateLabel(drawing, '1').x).toBeCloseTo(
    2 / 3,
  );
});

test('bar heights are proportional to their values', () => {
  const { markup } = renderSource(
    'type: barChart, categories: [A, B], values: [2, 6]',
  );

  const heights = Array.from(markup.matchAll(/ height="([\d.]+)"/g), match =>
    Number(match[1]),
  );
  expect(heights[1] / heights[0]).toBeCloseTo(3);
});

test('the hour hand advances with the minutes', () => {
  const { markup } = renderSource("type: clock, time: '4:30', hands: hour");

  const [, x, y] = markup.match(/M0 0L([\d.]+) ([\d.]+)/).map(Number);
  expect(getDirection(ORIGIN, { x, y })).toBeCloseTo(45);
});

test('the heavier pan is lower', () => {
  const drawing = renderSource(
    'type: balance, left: [9], right: [1], heavier: left',
  );

  expect(locateLabel(drawing, '9').y).toBeGreaterThan(
    locateLabel(drawing, '1').y,
  );
});

test('a sector named after a color has that color', () => {
  const { markup } = renderSource('type: spinner, sectors: [Red, Blue]');

  expect(markup).toContain(FILLS.red);
});

test.each(['A', 'B', 'C', 'AB', 'AC', 'BC', 'ABC'])(
  'the content of region %s lies in exactly those sets',
  regionName => {
    const drawing = renderSource(
      `type: venn, sets: [X, Y, Z], regions: {${regionName}: 7}`,
    );

    const circles = Array.from(
      drawing.markup.matchAll(/cx="(\S+)" cy="(\S+)" r="(\S+)" fill="none"/g),
      match => match.slice(1).map(Number),
    );
    const setNames = circles.map(([x, y, radius], index) =>
      getDistance({ x, y }, locateLabel(drawing, '7')) < radius
        ? 'ABC'[index]
        : '',
    );
    expect(setNames.join('')).toBe(regionName);
  },
);

test('a tree centers a parent on its children', () => {
  const drawing = renderSource('type: tree, root: [6, 2, 3]');

  expect(2 * locateLabel(drawing, '6').x).toBeCloseTo(
    locateLabel(drawing, '2').x + locateLabel(drawing, '3').x,
  );
});

test('the second partial product ends in the tens column', () => {
  const drawing = renderSource(
    'type: columnArithmetic, operator: x, operands: [2, 34], partials: [P, Q], result: 68',
  );

  expect(locateLabel(drawing, 'Q').x).toBeCloseTo(locateLabel(drawing, '6').x);
});

describe('a leftward jump', () => {
  /** Returns how far the label of a leftward jump from `start` is above that of an equal rightward jump. */
  function measureRise(start) {
    const drawing = renderSource(
      `type: numberLine, min: 0, max: 8, jumps: [{from: 0, to: 4, text: R}, {from: ${start}, to: ${start - 4}, text: L}]`,
    );
    return locateLabel(drawing, 'R').y - locateLabel(drawing, 'L').y;
  }

  test('is as high as a rightward jump that it does not overlap', () => {
    expect(measureRise(8)).toBeCloseTo(0);
  });

  test('is higher than a rightward jump that it overlaps', () => {
    expect(measureRise(6)).toBeGreaterThan(20);
  });
});
