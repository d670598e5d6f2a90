import {
  findOppositeCellIndex,
  foldCubeNet,
} from '../../../content/solvers/support/cubeNets';
import {
  listOrientations,
  parseCells,
} from '../../../content/solvers/support/cells';
import { listCombinations } from '../../../content/solvers/support/combinatorics';

const cross = parseCells(['.#.', '###', '.#.', '.#.']);

test('folds a cross around its first cell', () => {
  expect(foldCubeNet(cross).map(cell => cell.face)).toEqual([
    'front',
    'left',
    'bottom',
    'right',
    'back',
    'top',
  ]);
});

test('tracks the orientation of a face', () => {
  expect(foldCubeNet(cross)[4]).toEqual({
    face: 'back',
    topEdge: 'bottom',
    rightEdge: 'right',
  });
});

test('finds the opposite cell', () => {
  expect(findOppositeCellIndex(cross, 1)).toBe(3);
});

test('accepts exactly the 11 cube nets', () => {
  const grids = [
    ['####', '####', '####'],
    ['#####', '#####'],
  ];
  const candidates = grids.flatMap(rows =>
    listCombinations(parseCells(rows), 6),
  );

  const canonicalNets = candidates
    .filter(foldCubeNet)
    .map(net => listOrientations(net).map(String).sort()[0]);

  expect(new Set(canonicalNets).size).toBe(11);
});
