import {
  MAX_SEARCH_STATES,
  searchSolution,
} from '../../../src/domain/widgets/search';

/** An unbounded counter whose config is the target value. */
const counterModel = {
  createInitialState: () => 0,
  listMoves: () => [-1, 1],
  applyMove: (_target, value, change) => value + change,
  getEquation: () => [],
  isChallengeMet: (target, value) => value === target,
};

test('returns the shortest sequence of moves', () => {
  expect(
    searchSolution({ ...counterModel, listMoves: () => [1, 5] }, 11),
  ).toEqual({ status: 'solved', moves: [1, 5, 5] });
});

test('stops at the state limit', () => {
  expect(searchSolution(counterModel, MAX_SEARCH_STATES - 10)).toEqual({
    status: 'limitExceeded',
  });
});

test('reaches a distant goal by following estimateDistance', () => {
  const model = {
    ...counterModel,
    estimateDistance: (target, value) => Math.abs(target - value),
  };

  expect(searchSolution(model, MAX_SEARCH_STATES - 10).status).toBe('solved');
});
