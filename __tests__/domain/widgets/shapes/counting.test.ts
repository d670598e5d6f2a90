import { listAllOutcomes } from '../../../../src/domain/widgets/shapes/organizedList';
import {
  applyMoves,
  buildWidgetConfig,
  getEquationText,
} from '../../../support/widgetModels';

describe('venn', () => {
  const parameters = {
    type: 'venn',
    labels: ['A', 'B'],
    a: 12,
    b: 9,
    both: 5,
    total: 18,
  };

  test('subtracts the intersection once', () => {
    expect(getEquationText(parameters)).toBe(
      '12 plus 9 minus 5 equals 16. Neither 18 minus 16 equals 2',
    );
  });

  test('the union cannot exceed the total', () => {
    expect(getEquationText(parameters, { both: 0 })).toContain(
      'minus 3 equals 18',
    );
  });
});

describe('treeDiagram', () => {
  test.each([
    [{ counts: [2, 3, 2] }, '2 times 3 times 2 equals 12 ways'],
    [{ counts: [4], pool: 'Runners' }, '4 times 3 times 2 equals 24 ways'],
  ])('multiplies the choices of %j', (parameters, expectedText) => {
    const config = buildWidgetConfig(
      { type: 'treeDiagram', labels: ['A', 'B', 'C'], ...parameters },
      { outcomes: 6 },
    );

    expect(applyMoves(config).equation).toBe(expectedText);
  });
});

describe('latticePaths', () => {
  test.each([
    [[], '35 plus 35 equals 70 routes'],
    [[[2, 2]], '17 plus 17 equals 34 routes'],
    [[[4, 0]], '35 plus 34 equals 69 routes'],
  ])('counts the paths that avoid %j', (blocked, expectedText) => {
    const config = buildWidgetConfig(
      { type: 'latticePaths', columns: 4, rows: 4, blocked },
      { paths: 0 },
    );

    expect(applyMoves(config).equation).toBe(expectedText);
  });
});

describe('pairGraph', () => {
  test.each([
    [{ mode: 'handshakes' }, '1 plus 2 plus 3 plus 4 plus 5 equals 15 pairs'],
    [{ showRule: true }, '6 times 5 divided by 2 equals 15 pairs'],
    [{ mode: 'diagonals' }, '6 times 3 divided by 2 equals 9 diagonals'],
    [{ mode: 'row', gapLength: 4 }, '5 gaps. Length 5 times 4 equals 20'],
    [{ mode: 'ring' }, '6 gaps'],
    [{ mode: 'cuts' }, '7 pieces'],
  ])('a count of 6 with %j shows %s', (parameters, expectedText) => {
    expect(
      getEquationText({ type: 'pairGraph', count: 6, ...parameters }),
    ).toContain(expectedText);
  });
});

describe('organizedList', () => {
  test.each([
    ['orders', 'ABC', 2, 'AB AC BA BC CA CB'],
    ['orders', 'AAB', 3, 'AAB ABA BAA'],
    ['teams', 'CBA', 2, 'AB AC BC'],
    ['codes', '12', 2, '11 12 21 22'],
  ])(
    'lists the %s of %s with size %i',
    (kind, cards, size, expectedOutcomes) => {
      expect(listAllOutcomes({ kind, cards, size }).join(' ')).toBe(
        expectedOutcomes,
      );
    },
  );

  test('a team in another order is a duplicate', () => {
    const config = buildWidgetConfig(
      { type: 'organizedList', cards: 'ABC', size: 2, kind: 'teams' },
      { found: 3 },
    );

    expect(applyMoves(config, [0, 1, 1, 0]).equation).toBe(
      'Found 1 of 3 Already listed',
    );
  });

  test('the complete list shows the probability of a favorable outcome', () => {
    const config = buildWidgetConfig(
      { type: 'organizedList', cards: 'AB', size: 2, favorable: ['BA'] },
      { found: 2 },
    );

    expect(applyMoves(config, [0, 1, 1, 0]).equation).toContain(
      'Chance of green 1 over 2',
    );
  });
});
