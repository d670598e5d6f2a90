import { calculateStatistics } from '../../../../src/domain/widgets/numbers/statistics';
import { findWidgetErrors } from '../../../../src/domain/widgets/validation';
import {
  applyMoves,
  buildWidgetConfig,
  createControlMoves,
  getEquationText,
} from '../../../support/widgetModels';

describe('balance', () => {
  const firstScale = { left: { boxes: 1, balls: 1 }, right: { weight: 7 } };

  test.each([
    [5, 'is less than'],
    [6, 'equals'],
    [7, 'is greater than'],
  ])('with a box of %d, the left pan %s the right', (box, expectedRelation) => {
    expect(
      getEquationText({ type: 'balance', scales: [firstScale] }, { box }),
    ).toBe(`${box} plus 1 ${expectedRelation} 7`);
  });

  test('requires every scale to balance', () => {
    const secondScale = { left: { boxes: 2 }, right: { weight: 8 } };
    const config = buildWidgetConfig(
      { type: 'balance', scales: [firstScale, secondScale] },
      { balanced: true },
    );

    expect(
      applyMoves(config, createControlMoves({ box: 6 })).isChallengeMet,
    ).toBe(false);
  });
});

describe('balanceRemoval', () => {
  const scale = {
    type: 'balanceRemoval',
    letters: true,
    left: { boxes: 3, weight: 2 },
    right: { boxes: 1, weight: 8 },
  };

  const balancedConfig = buildWidgetConfig(scale, { boxesAlone: 1 });

  test('tilts when one side loses a box', () => {
    expect(
      applyMoves(balancedConfig, createControlMoves({ leftBoxes: 2 })).equation,
    ).toBe('2x plus 2 is less than x plus 8');
  });

  test('stays balanced when both sides lose a box', () => {
    expect(
      applyMoves(
        balancedConfig,
        createControlMoves({ leftBoxes: 2, rightBoxes: 0 }),
      ).equation,
    ).toBe('2x plus 2 equals 8');
  });

  test('rejects pans that give a fractional box weight', () => {
    const config = buildWidgetConfig(
      { ...scale, right: { boxes: 1, weight: 7 } },
      { boxesAlone: 1 },
    );

    expect(findWidgetErrors(config)).toEqual([
      expect.stringContaining('box weight of 2.5'),
    ]);
  });
});

test('squareDifference rearranges into the sum times the difference', () => {
  expect(
    getEquationText(
      { type: 'squareDifference', side: 7, cut: 3 },
      { rearranged: 1 },
    ),
  ).toBe(
    '7 to the power 2 minus 3 to the power 2 equals 40. (7 plus 3) times (7 minus 3) equals 40',
  );
});

describe('functionMachine', () => {
  test.each([
    ['add', 'multiply', '(4 plus 3) times 2 equals 14'],
    ['multiply', 'subtract', '4 times 3 minus 2 equals 10'],
    ['divide', 'add', '4 divided by 3 plus 2 equals 10 over 3'],
  ])('applies %s, then %s', (first, second, expectedText) => {
    const steps = [
      { operation: first, by: 3 },
      { operation: second, by: 2 },
    ];

    expect(getEquationText({ type: 'functionMachine', input: 4, steps })).toBe(
      expectedText,
    );
  });

  test('rejects a rule that fits only some examples', () => {
    const config = buildWidgetConfig(
      {
        type: 'functionMachine',
        steps: [{ operation: 'add', by: 2 }],
        examples: [
          [2, 4],
          [3, 6],
        ],
      },
      { matchesExamples: true },
    );

    expect(applyMoves(config).isChallengeMet).toBe(false);
  });
});

describe('mean', () => {
  const config = buildWidgetConfig(
    { type: 'mean', values: [0, 5, 1] },
    { level: true },
  );

  test('keeps the mean when a block moves', () => {
    expect(applyMoves(config, [1, 0]).equation).toBe(
      '1 plus 4 plus 1 equals 6. 6 divided by 3 equals 2',
    );
  });

  test('lifts nothing from an empty tower', () => {
    expect(applyMoves(config, [0]).state.selectedIndex).toBeNull();
  });
});

test.each([
  [[9, 2, 2, 4, 3], { mean: 4, median: 3, mode: 2, range: 7 }],
  [[1, 4, 4, 1], { mean: 2.5, median: 2.5, mode: null, range: 3 }],
  [[10, 2, 3], { mean: 5, median: 3, mode: null, range: 8 }],
])('calculates the statistics of %j', (values, expectedStatistics) => {
  expect(calculateStatistics(values)).toEqual(expectedStatistics);
});
