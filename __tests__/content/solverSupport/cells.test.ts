import {
  areCellsConnected,
  calculateCellPerimeter,
  haveSameShape,
  listOrientations,
  listRotations,
  parseCells,
  reflectCells,
  rotateCells,
} from '../../../content/solvers/support/cells';

const tetromino = parseCells(['#.', '#.', '##']);

test('rotates a quarter turn clockwise', () => {
  expect(rotateCells(tetromino)).toEqual(parseCells(['###', '#..']));
});

test('reflects left to right', () => {
  expect(reflectCells(tetromino)).toEqual(parseCells(['.#', '.#', '##']));
});

test('an asymmetric shape has eight orientations', () => {
  expect(listOrientations(tetromino)).toHaveLength(8);
});

test('a domino has two distinct rotations', () => {
  expect(listRotations(parseCells(['##']))).toHaveLength(2);
});

test('a translation has the same shape', () => {
  expect(
    haveSameShape(tetromino, parseCells(['...', '.#.', '.#.', '.##'])),
  ).toBe(true);
});

test('cells that share edges are connected', () => {
  expect(areCellsConnected(tetromino)).toBe(true);
});

test('cells that share only a corner are not connected', () => {
  expect(areCellsConnected(parseCells(['#.', '.#']))).toBe(false);
});

test('the perimeter counts unshared edges', () => {
  expect(calculateCellPerimeter(tetromino)).toBe(10);
});
