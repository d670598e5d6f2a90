import { declareInspection } from '../../../content/solvers/support/solver';
import { findDisagreement } from '../../../scripts/content/verify/runSolver';

const problem = {
  choices: ['5', '9', '10', '15', '20'],
  answer: 'C',
  hint: 'Count the pairs.',
};

test('accepts a solver that computes the key', () => {
  expect(findDisagreement(problem, () => 15 - 5)).toBeNull();
});

test('names the choice that a disagreeing solver matches', () => {
  expect(findDisagreement(problem, () => 3 * 5)).toBe(
    'key is C, solver returned 15 (matches D)',
  );
});

test('rejects a value that matches the key and another choice', () => {
  const choices = ['5', '9', '10', '$\\frac{20}{2}$', '20'];

  expect(findDisagreement({ ...problem, choices }, () => 15 - 5)).toContain(
    'matches C and D',
  );
});

test('compares a numeric key by value', () => {
  expect(findDisagreement({ answer: '2 1/3' }, () => 7 / 3)).toBeNull();
});

test('rejects a value that only approximates a numeric key', () => {
  expect(findDisagreement({ answer: '2.33' }, () => 7 / 3)).toContain(
    'key is 2.33',
  );
});

test('reports a missing solver', () => {
  expect(findDisagreement(problem, undefined)).toBe('no solver');
});

test.each([() => 10, () => -0.5, () => 'C', 10])(
  'rejects bare literal %#',
  solver => {
    expect(findDisagreement(problem, solver)).toBe('solver is a bare literal');
  },
);

test('reports the error that a solver throws', () => {
  expect(findDisagreement(problem, ({ figure }) => figure.rows)).toContain(
    'solver threw TypeError',
  );
});

test('passes only the givens to a solver', () => {
  const solver = jest.fn();

  findDisagreement(problem, solver);

  expect(Object.keys(solver.mock.calls[0][0])).toEqual([
    'figure',
    'choiceFigures',
    'choices',
  ]);
});

test('compares an inspection with the key', () => {
  expect(
    findDisagreement(problem, declareInspection(9, 'Nine ropes cross.')),
  ).toContain('matches B');
});
