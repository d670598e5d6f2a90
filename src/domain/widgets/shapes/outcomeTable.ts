import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { z } from 'zod';
import { formatLowestTerms } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import { createChip, createPhrase } from '../equation';
import { createRange, listIntegers } from '../range';
import { fractionGoalSchema } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';
import { createRatioTerms } from './terms';

const TRIAL_RANGE = createRange(0, 1000, 50);

const facesSchema = z
  .array(z.int().min(0).max(9))
  .min(2)
  .max(6)
  .default(listIntegers(1, 6));

export const outcomeTableSchema = z.strictObject({
  type: z.literal('outcomeTable'),
  first: facesSchema,
  second: facesSchema,
  operation: z.enum(['sum', 'product', 'difference', 'larger']).default('sum'),
  relation: z
    .enum(['equal', 'atLeast', 'atMost', 'multipleOf'])
    .default('equal'),
  target: z.int(),
  simulation: z.boolean().default(false),
  seed: z.int().default(1),
  challenge: z.strictObject({
    ...challengeTextShape,
    target: z.int().optional(),
    count: z.int().optional(),
    probability: fractionGoalSchema.optional(),
    simulated: z.literal(true).optional(),
  }),
});
export type OutcomeTableConfig = z.output<typeof outcomeTableSchema>;

type ControlName = 'target' | 'trials';

/** Lists the value of each cell in row-major order; `first` indexes the rows. */
export function listOutcomes({
  first,
  second,
  operation,
}: OutcomeTableConfig): number[] {
  return first.flatMap(left =>
    second.map(
      right =>
        ({
          sum: left + right,
          product: left * right,
          difference: Math.abs(left - right),
          larger: Math.max(left, right),
        })[operation],
    ),
  );
}

export function isFavorable(
  { relation }: OutcomeTableConfig,
  target: number,
  outcome: number,
): boolean {
  return {
    equal: outcome === target,
    atLeast: outcome >= target,
    atMost: outcome <= target,
    multipleOf: outcome % target === 0,
  }[relation];
}

export function countFavorable(
  config: OutcomeTableConfig,
  target: number,
  outcomes: number[],
): number {
  return outcomes.filter(outcome => isFavorable(config, target, outcome))
    .length;
}

/** Counts the favorable trials. The outcomes depend only on `seed`, so more trials extend the same run. */
export function simulateTrials(
  config: OutcomeTableConfig,
  { target, trials }: ControlValues<ControlName>,
): number {
  const outcomes = listOutcomes(config);
  const generator = mersenne(config.seed);
  const samples = Array.from(
    { length: trials },
    () => outcomes[uniformInt(generator, 0, outcomes.length - 1)],
  );
  return countFavorable(config, target, samples);
}

export const outcomeTableModel = createControlModel<
  OutcomeTableConfig,
  ControlName
>({
  createInitialState: ({ target }) => ({ target, trials: 0 }),
  listAdjustable: ({ simulation }) =>
    simulation ? ['target', 'trials'] : ['target'],
  getRanges(config) {
    const outcomes = listOutcomes(config);
    const min = config.relation === 'multipleOf' ? 1 : Math.min(...outcomes);
    return {
      target: createRange(min, Math.max(...outcomes)),
      trials: TRIAL_RANGE,
    };
  },
  getMeasures(config, { target, trials }) {
    const outcomes = listOutcomes(config);
    const count = countFavorable(config, target, outcomes);
    return {
      target,
      count,
      probability: formatLowestTerms(count, outcomes.length),
      simulated: trials > 0,
    };
  },
  getEquation(config, state) {
    const outcomes = listOutcomes(config);
    const probabilityRow = [
      createPhrase('shapeWidgets:outcomeTable.probability'),
      ...createRatioTerms(
        countFavorable(config, state.target, outcomes),
        outcomes.length,
      ),
    ];
    if (!config.simulation) {
      return [probabilityRow];
    }
    const result =
      state.trials === 0
        ? createChip('gray', '?')
        : createChip(
            'green',
            createPhrase('shapeWidgets:shared.progress', {
              count: simulateTrials(config, state),
              total: state.trials,
            }),
          );
    return [
      probabilityRow,
      [createPhrase('shapeWidgets:outcomeTable.frequency'), result],
    ];
  },
});
