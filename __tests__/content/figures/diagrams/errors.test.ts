import { renderSource } from './renderSource';

test.each([
  [
    'a hidden stack',
    'type: cubes, heights: [[1, 1], [3, 3]]',
    'stack at [0,1,0] is hidden',
  ],
  [
    'removal of an absent cube',
    'type: cubes, heights: [[1]], remove: [[0, 0, 1]]',
    'there is no cube',
  ],
  [
    'water above the rim',
    'type: solid, shape: cylinder, size: [2, 5], water: 6',
    'water 6 is outside 0..5',
  ],
  [
    'a label that the solid lacks',
    'type: solid, shape: box, size: [1, 1, 1], labels: {radius: 1}',
    'does not support "radius"',
  ],
  [
    'a point off the number line',
    'type: numberLine, min: 0, max: 5, points: [6]',
    'position 6 is outside 0..5',
  ],
  ['crowded ticks', 'type: numberLine, min: 0, max: 500', 'tick spacing'],
  [
    'a bar above its axis',
    'type: barChart, categories: [A], values: [9], y: {max: 5}',
    'chart value 9 is outside 0..5',
  ],
  [
    'a category without a value',
    'type: barChart, categories: [A, B], values: [1]',
    'categories has 2',
  ],
  [
    'uneven table rows',
    'type: table, rows: [[A, B], [1]]',
    'rows[1] must have 2 cells',
  ],
  [
    'an overloaded pan',
    'type: balance, left: [{shape: circle, count: 30}]',
    'do not fit in 3 rows',
  ],
  [
    'an object name written as text',
    'type: balance, left: [3 red-apple]',
    'is ambiguous',
  ],
  [
    'a region of a missing set',
    'type: venn, sets: [X, Y], regions: {AC: 1}',
    'needs a third entry',
  ],
  [
    'an edge to an unknown node',
    'type: graph, nodes: {A: [0, 0], B: [1, 0]}, edges: [[A, C]]',
    'unknown node "C"',
  ],
  [
    'a date after the month ends',
    'type: calendar, firstDay: Mon, days: 30, circled: [31]',
    'date 31 is outside 1..30',
  ],
])('rejects %s', (_description, source, expectedMessage) => {
  expect(() => renderSource(source)).toThrow(expectedMessage);
});

test('an oversized choice names the unit that fits instead of shrinking', () => {
  expect(() =>
    renderSource('type: net, rows: [[A, B, C], [., ., D, E, F]]', 'choice'),
  ).toThrow('unit: 20');
});

test('a chart choice needs an explicit axis maximum', () => {
  expect(() =>
    renderSource('type: barChart, categories: [A], values: [1]', 'choice'),
  ).toThrow('needs max');
});
