import { calculateHandTurn } from '../../../../src/domain/widgets/numbers/clock';
import {
  countFewestCoins,
  listCoinTones,
} from '../../../../src/domain/widgets/numbers/coins';
import { findWidgetErrors } from '../../../../src/domain/widgets/validation';
import {
  applyMoves,
  buildWidgetConfig,
  getEquationText,
} from '../../../support/widgetModels';

describe('numberLine', () => {
  test.each([
    [{ a: -3, b: -1 }, 'minus 3 is less than minus 1'],
    [{ a: 7, b: 2, show: 'distance' }, '7 minus 2 equals 5'],
    [{ a: -4, show: 'distance' }, 'Distance from 0 to minus 4 equals 4'],
    [{ a: 1, b: 2, denominator: 4, show: 'halfway' }, 'Halfway is 3 over 8'],
    [{ a: 1, denominator: 3 }, '1 over 3 is about 0.333'],
    [{ a: 0.35, roundTo: 0.1 }, '0.35 rounds to 0.4'],
  ])('describes %j', (parameters, expectedText) => {
    expect(
      getEquationText({ type: 'numberLine', min: -10, max: 10, ...parameters }),
    ).toBe(expectedText);
  });
});

describe('numberJumps', () => {
  const jumps = {
    type: 'numberJumps',
    min: 0,
    max: 20,
    start: 2,
    jumpSize: 3,
    jumpCount: 5,
  };

  test('drops the jumps that would leave the line', () => {
    expect(
      getEquationText({ ...jumps, show: 'product' }, { jumpSize: 7 }),
    ).toBe('2 plus 2 times 7 equals 16');
  });

  test('writes a backward jump as a subtraction', () => {
    expect(
      getEquationText({ ...jumps, start: 9, jumpSize: -4, jumpCount: 1 }),
    ).toBe('9 minus 4 equals 5');
  });

  test('counts one more post than gaps', () => {
    expect(getEquationText({ ...jumps, show: 'posts' })).toContain(
      '6 posts 5 gaps',
    );
  });
});

describe('placeValue', () => {
  test.each([
    ['tens', 47, '40 plus 7 equals 47'],
    ['hundreds', 305, '300 plus 0 plus 5 equals 305'],
    ['hundredths', 1.13, '1 plus 0.1 plus 0.03 equals 1.13'],
  ])('expands %s value %d', (places, start, expectedText) => {
    expect(getEquationText({ type: 'placeValue', places, start })).toBe(
      expectedText,
    );
  });
});

describe('digitCards', () => {
  test('swaps the two tapped cards', () => {
    const config = buildWidgetConfig(
      { type: 'digitCards', numbers: [12, 3], operation: 'multiply' },
      { value: 63 },
    );

    expect(applyMoves(config, [0, 2]).equation).toBe('32 times 1 equals 32');
  });

  test('does not count a number with a leading zero', () => {
    const config = buildWidgetConfig(
      { type: 'digitCards', numbers: [520] },
      { value: 25, extreme: 'smallest' },
    );

    expect(findWidgetErrors(config)).toEqual([
      'digitCards widget: the smallest value is 205, not 25',
    ]);
  });
});

describe('coins', () => {
  test('gives a standard coin the same tone at any index', () => {
    expect(listCoinTones([10, 5, 1])[0]).toBe(listCoinTones([25, 10, 1])[1]);
  });

  test('gives nonstandard coins distinct tones', () => {
    expect(new Set(listCoinTones([7, 25, 3])).size).toBe(3);
  });

  test('finds the fewest coins where the greedy choice fails', () => {
    expect(countFewestCoins([25, 10, 1], 30)).toBe(3);
  });

  test('rejects the right total made of too many coins', () => {
    const config = buildWidgetConfig(
      { type: 'coins', values: [10, 5] },
      { total: 10, fewest: true },
    );
    const move = { index: 1, change: 1 };

    expect(applyMoves(config, [move, move]).isChallengeMet).toBe(false);
  });
});

describe('clock', () => {
  test('wraps from 12 to 1', () => {
    expect(
      getEquationText(
        { type: 'clock', start: '11:50' },
        { elapsedMinutes: 75 },
      ),
    ).toBe('11:50 plus 1 hr 15 min equals 1:05');
  });

  test('turns the hand forward across the top of the dial', () => {
    expect(calculateHandTurn(55, 30)).toBeCloseTo(10);
  });
});

describe('areaModel', () => {
  test('adds the four partial products', () => {
    expect(
      getEquationText({
        type: 'areaModel',
        rows: 5,
        columns: 9,
        rowSplit: 2,
        columnSplit: 5,
      }),
    ).toBe(
      '(2 plus 3) times (5 plus 4). equals 10 plus 8 plus 15 plus 12 equals 45',
    );
  });

  test('keeps the cut inside a shrinking rectangle', () => {
    expect(
      getEquationText(
        {
          type: 'areaModel',
          rows: 2,
          columns: 9,
          columnSplit: 7,
          adjustable: ['columns', 'columnSplit'],
        },
        { columns: 4 },
      ),
    ).toContain('(3 plus 1)');
  });

  test('calculates the perimeter', () => {
    expect(
      getEquationText({
        type: 'areaModel',
        rows: 2,
        columns: 5,
        showPerimeter: true,
      }),
    ).toContain('2 times (2 plus 5) equals 14');
  });
});

describe('factorPairs', () => {
  const config = buildWidgetConfig(
    { type: 'factorPairs', tileCount: 12, columns: 5 },
    { allPairs: true },
  );

  test('shows the leftover tiles', () => {
    expect(applyMoves(config).equation).toContain('12 equals 2 times 5 plus 2');
  });

  test('counts a pair and its reverse once', () => {
    expect(applyMoves(config, [3, 4]).state.foundFactors).toEqual([3]);
  });
});

describe('factorTree', () => {
  const buildTree = parameters =>
    buildWidgetConfig(
      { type: 'factorTree', ...parameters },
      { complete: true },
    );

  test.each([[[2, 2]], [[3, 2]]])(
    'ends in the same primes after splits %j',
    moves => {
      expect(applyMoves(buildTree({ numbers: [12] }), moves).equation).toBe(
        '12 equals 2 to the power 2 times 3',
      );
    },
  );

  test('counts the divisors from the exponents', () => {
    expect(
      applyMoves(buildTree({ numbers: [12], showDivisorCount: true }), [2, 2])
        .equation,
    ).toContain('equals 6 factors');
  });

  test('shows the GCF and LCM of two finished trees', () => {
    expect(
      applyMoves(buildTree({ numbers: [6, 15] }), [2, 3]).equation,
    ).toContain('GCF 3 LCM 30');
  });
});

describe('hundredChart', () => {
  test.each([
    [
      { divisors: [4, 6] },
      '25 multiples of 4. 16 multiples of 6. They first meet at 12',
    ],
    [
      { divisors: [9], selected: 74, show: 'digitSum' },
      '74 equals 8 times 9 plus 2. Digit sum 7 plus 4 equals 11',
    ],
    [
      { divisors: [3], selected: 6, show: 'digitSum' },
      '6 equals 2 times 3. Digit sum 6',
    ],
    [
      { columns: 7, selected: 21, show: 'position' },
      '21 equals 2 times 7 plus 7. Row 3, column 7',
    ],
  ])('describes %j', (parameters, expectedText) => {
    expect(getEquationText({ type: 'hundredChart', ...parameters })).toBe(
      expectedText,
    );
  });
});
