import { resolveCells } from '../../../scripts/content/figures/grid/cells';
import { renderYaml } from './renderYaml';

test('underscores and spaces are absent cells', () => {
  expect(
    resolveCells({ type: 'grid', rows: ['#_', ' .'] }).cells,
  ).toMatchObject([
    { rowIndex: 0, columnIndex: 0 },
    { rowIndex: 1, columnIndex: 1 },
  ]);
});

test('a legend entry can name an object', () => {
  expect(
    renderYaml("type: grid, rows: ['c.'], legend: {c: cat}").objectNames,
  ).toEqual(['cat']);
});

test('choices of different dimensions have equal cells', () => {
  const short = renderYaml("type: grid, rows: ['##']", 'choice');
  const long = renderYaml("type: grid, rows: ['#####']", 'choice');

  expect(long.height).toBe(short.height);
});

test.each([
  ['cells: [[123456789]]', 'text "123456789" does not fit'],
  [
    "rows: ['..'], walls: [[[0, 0], [2, 0]]]",
    'walls[0]: position [2, 0] is outside',
  ],
  ["rows: ['..'], top: [A]", 'top has 1 labels, expected 2'],
  [`rows: ['${'.'.repeat(30)}']`, 'a full figure has at most 280'],
])('%s is rejected', (fields, expectedMessage) => {
  expect(() => renderYaml(`type: grid, ${fields}`)).toThrow(expectedMessage);
});
