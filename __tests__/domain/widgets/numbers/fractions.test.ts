import {
  applyMoves,
  buildWidgetConfig,
  createControlMoves,
  getEquationText,
} from '../../../support/widgetModels';

describe('fractionBars', () => {
  const bars = { type: 'fractionBars', first: [3, 4], second: [2, 3] };

  test('compares by value', () => {
    expect(getEquationText(bars)).toBe('3 over 4 is greater than 2 over 3');
  });

  test('withholds the sum while the pieces differ in size', () => {
    expect(getEquationText({ ...bars, operation: 'add' })).toContain(
      'equals ?',
    );
  });

  test.each([
    ['add', '17 over 12'],
    ['subtract', '1 over 12'],
  ])('can %s matching pieces', (operation, expectedResult) => {
    expect(
      getEquationText(
        { ...bars, operation },
        { firstSplit: 3, secondSplit: 4 },
      ),
    ).toContain(`equals ${expectedResult}`);
  });

  test('lowers the numerator with a shrinking denominator', () => {
    expect(getEquationText(bars, { firstDenominator: 2 })).toMatch(/^2 over 2/);
  });

  test('takes a fraction of an amount', () => {
    expect(
      getEquationText({ type: 'fractionBars', first: [3, 5], amount: 30 }),
    ).toBe('3 over 5 of 30 equals 18');
  });
});

test('fractionProduct simplifies the overlap', () => {
  const config = buildWidgetConfig(
    { type: 'fractionProduct', width: [3, 4], height: [2, 3] },
    { product: 1 },
  );

  expect(applyMoves(config).equation).toBe(
    '2 over 3 times 3 over 4 equals 6 over 12 equals 1 over 2',
  );
});

describe('ratioBar', () => {
  const amounts = {
    type: 'ratioBar',
    bars: [
      { label: 'A', extra: 9 },
      { label: 'B', extra: 3 },
    ],
  };

  const ratio = {
    type: 'ratioBar',
    bars: [
      { label: 'A', units: 2 },
      { label: 'B', units: 3 },
    ],
    show: ['ratio'],
  };

  test('keeps the ratio when every box grows', () => {
    expect(getEquationText(ratio, { unitValue: 7 })).toBe(
      '14 : 21 equals 2 : 3',
    );
  });

  test('does not repeat a ratio that is in lowest terms', () => {
    expect(getEquationText(ratio)).toBe('2 : 3');
  });

  test('keeps the difference when both bars gain the same amount', () => {
    expect(
      getEquationText({ ...amounts, show: ['difference'] }, { added: 5 }),
    ).toBe('14 minus 8 equals 6');
  });

  test('keeps the total when an amount moves between bars', () => {
    expect(getEquationText(amounts, { moved: 3 })).toBe('6 plus 6 equals 12');
  });
});

test('percentBar converts a percent to an amount, a fraction and a decimal', () => {
  expect(
    getEquationText({
      type: 'percentBar',
      whole: 80,
      percent: 37.5,
      percentStep: 12.5,
    }),
  ).toBe('37.5% of 80 equals 30. 37.5% equals 3 over 8 equals 0.375');
});

test('percentChange applies the second change to the changed amount', () => {
  expect(
    getEquationText({ type: 'percentChange', start: 50, changes: [20, -20] }),
  ).toBe('50 times 1.2 times 0.8 equals 48. 96% of the start');
});

describe('motion', () => {
  const config = buildWidgetConfig(
    {
      type: 'motion',
      length: 50,
      maxTime: 20,
      movers: [
        { label: 'A', speed: 6 },
        { label: 'B', start: 12, speed: 3 },
      ],
    },
    { gap: 0 },
  );

  test('closes a head start at the difference of the speeds', () => {
    expect(
      applyMoves(config, createControlMoves({ time: 4 })).isChallengeMet,
    ).toBe(true);
  });

  test('stops the time before a mover leaves the road', () => {
    expect(
      applyMoves(config, createControlMoves({ time: 20 })).state.time,
    ).toBe(8);
  });
});

describe('tank', () => {
  test.each([
    [{ fillTimes: [2, 3], timeStep: 0.1 }, 1.2],
    [{ fillTimes: [3], drainTime: 6 }, 6],
  ])('with %j is full at time %d', (parameters, time) => {
    const config = buildWidgetConfig(
      { type: 'tank', maxTime: 10, ...parameters },
      { filled: 1 },
    );

    expect(applyMoves(config, createControlMoves({ time }))).toMatchObject({
      state: { time },
      isChallengeMet: true,
    });
  });
});
