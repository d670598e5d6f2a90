import { simulateTrials } from '../../../../src/domain/widgets/shapes/outcomeTable';
import {
  applyMoves,
  buildWidgetConfig,
  getEquationText,
} from '../../../support/widgetModels';

describe('outcomeTable', () => {
  test.each([
    ['sum', 'equal', 7, 6],
    ['sum', 'atLeast', 9, 10],
    ['product', 'multipleOf', 2, 27],
    ['difference', 'equal', 1, 10],
    ['larger', 'atMost', 4, 16],
  ])(
    'for two dice, %s %s %i has %i outcomes',
    (operation, relation, target, expectedCount) => {
      expect(
        getEquationText({ type: 'outcomeTable', operation, relation, target }),
      ).toContain(`Chance ${expectedCount} over 36`);
    },
  );

  const config = buildWidgetConfig({ type: 'outcomeTable', target: 7 });
  const state = { target: 7, trials: 1000 };

  test('the simulation is deterministic', () => {
    expect(simulateTrials(config, state)).toBe(simulateTrials(config, state));
  });

  test('the simulated frequency is near the probability', () => {
    expect(simulateTrials(config, state) / state.trials).toBeCloseTo(1 / 6, 1);
  });
});

describe('marbleBag', () => {
  test.each([
    [0, 3, 'is impossible'],
    [2, 3, 'is unlikely'],
    [3, 3, 'is fifty-fifty'],
    [4, 3, 'is likely'],
    [4, 0, 'is certain'],
    [0, 0, 'is empty'],
  ])('%i purple and %i yellow shows "%s"', (purple, yellow, expectedText) => {
    expect(getEquationText({ type: 'marbleBag', purple, yellow })).toContain(
      expectedText,
    );
  });

  test('the complement includes both other colors', () => {
    expect(
      getEquationText({
        type: 'marbleBag',
        purple: 2,
        yellow: 3,
        green: 2,
        show: 'complement',
      }),
    ).toContain('1 minus 2 over 7 equals 5 over 7');
  });
});

describe('probabilityTree', () => {
  test.each([
    ['bothPurple', true, '9/25'],
    ['bothPurple', false, '3/10'],
    ['same', false, '2/5'],
    ['different', true, '12/25'],
    ['atLeastOnePurple', false, '9/10'],
  ])(
    '%s with replacement %s has probability %s',
    (event, replacement, probability) => {
      const config = buildWidgetConfig(
        { type: 'probabilityTree', purple: 3, yellow: 2, event, replacement },
        { probability },
      );

      expect(applyMoves(config).isChallengeMet).toBe(true);
    },
  );
});
