import { isClueSatisfied } from '../../../../src/domain/widgets/shapes/arrangement';
import { UNDO_MOVE } from '../../../../src/domain/widgets/shapes/routeGraph';
import { countRequiredDraws } from '../../../../src/domain/widgets/shapes/worstCaseDraw';
import { applyMoves, buildWidgetConfig } from '../../../support/widgetModels';

describe('worstCaseDraw', () => {
  test.each([
    ['sameColor', 2, 4],
    ['sameColor', 4, 9],
    ['purple', 2, 10],
    ['everyColor', 1, 11],
    ['everyColor', 2, 12],
  ])(
    '%s with eventCount %i requires %i draws',
    (event, eventCount, expectedCount) => {
      expect(
        countRequiredDraws({
          purple: 4,
          yellow: 2,
          green: 6,
          event,
          eventCount,
        }),
      ).toBe(expectedCount);
    },
  );
});

describe('arrangement', () => {
  test.each([
    [{ rule: 'at', item: 'C', positions: [1, 3] }, true],
    [{ rule: 'notAt', item: 'A', positions: [1] }, false],
    [{ rule: 'before', item: 'A', other: 'C' }, true],
    [{ rule: 'justBefore', item: 'A', other: 'C' }, false],
    [{ rule: 'nextTo', item: 'C', other: 'B' }, true],
    [{ rule: 'notNextTo', item: 'A', other: 'B' }, false],
  ])('clue %j is %s of the order A, B, C', (clue, expectedResult) => {
    expect(isClueSatisfied(clue, ['A', 'B', 'C'])).toBe(expectedResult);
  });
});

describe('numberGrid', () => {
  test.each([
    ['square', [2, 7, 6, 9, 5, 1, 4, 3, 8], '8 of 8'],
    ['square', [9, 5, 1, 2, 7, 6, 4, 3, 8], '6 of 8'],
    ['triangle', [1, 2, 3, 4, 5, 6], '1 plus 3 plus 6 equals 10'],
    ['cross', [1, 2, 3, 4, 5], '1 plus 3 plus 5 equals 9'],
    ['wall', [1, 5, 3], '1 plus 5 plus 5 plus 3 equals 14'],
    ['wall', [1, 2, 3, 4], '1 plus 3 times (2 plus 3) plus 4 equals 20'],
  ])('a %s of %j shows %s', (layout, numbers, expectedText) => {
    const config = buildWidgetConfig(
      { type: 'numberGrid', layout, numbers },
      { sum: 15 },
    );

    expect(applyMoves(config).equation).toContain(expectedText);
  });
});

describe('routeGraph', () => {
  const config = buildWidgetConfig(
    {
      type: 'routeGraph',
      nodes: { A: [0, 0], B: [2, 2], C: [4, 0], D: [4, 2] },
      edges: [
        ['A', 'B', 2],
        ['C', 'B', 3],
        ['A', 'C', 6],
        ['C', 'D', 1],
      ],
      start: 'A',
      end: 'C',
    },
    { shortest: true },
  );

  test.each([
    [['B', 'C'], true],
    [['C'], false],
    [['B'], false],
  ])(
    'moves %j give the shortest route to the end: %s',
    (moves, expectedResult) => {
      expect(applyMoves(config, moves).isChallengeMet).toBe(expectedResult);
    },
  );

  test.each([
    ['ignores a node that is not adjacent', ['D'], ['A']],
    ['ignores a used edge', ['B', 'A'], ['A', 'B']],
    ['undoes the last move', ['B', 'C', UNDO_MOVE], ['A', 'B']],
    ['does not undo the start', [UNDO_MOVE], ['A']],
  ])('%s', (_title, moves, expectedRoute) => {
    expect(applyMoves(config, moves).state).toEqual(expectedRoute);
  });
});
