import {
  findChoiceLetter,
  requireFigure,
} from '../../../content/solvers/support/figures';

test('returns the letter of the only matching choice', () => {
  expect(findChoiceLetter([1, 3, 4, 5, 7], value => value % 2 === 0)).toBe('C');
});

test('rejects two matching choices', () => {
  expect(() => findChoiceLetter([1, 2, 3, 4, 5], value => value > 3)).toThrow(
    '2 elements',
  );
});

test('rejects a figure of another type', () => {
  expect(() => requireFigure({ type: 'clock' }, 'grid')).toThrow(
    'expected grid',
  );
});
