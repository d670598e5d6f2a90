import { z } from 'zod';
import { formatLowestTerms } from '../arithmetic';
import { createControlModel } from '../controls';
import { createChip, createFraction, createPhrase } from '../equation';
import { createRange } from '../range';
import { fractionGoalSchema } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';
import { MARBLE_COLORS, type MarbleColor } from './marbles';
import { createRatioTerms } from './terms';

const COUNT_RANGE = createRange(0, 10);

const likelihoodSchema = z.enum([
  'impossible',
  'unlikely',
  'even',
  'likely',
  'certain',
]);

export const marbleBagSchema = z.strictObject({
  type: z.literal('marbleBag'),
  purple: z.int(),
  yellow: z.int(),
  green: z.int().default(0),
  show: z
    .enum(['likelihood', 'probability', 'complement'])
    .default('likelihood'),
  adjustable: z.array(z.enum(MARBLE_COLORS)).min(1).default(['purple']),
  challenge: z.strictObject({
    ...challengeTextShape,
    likelihood: likelihoodSchema.optional(),
    probability: fractionGoalSchema.optional(),
    complement: fractionGoalSchema.optional(),
    total: z.int().optional(),
  }),
});
export type MarbleBagConfig = z.output<typeof marbleBagSchema>;

function classifyLikelihood(
  count: number,
  total: number,
): z.output<typeof likelihoodSchema> {
  if (count === 0) {
    return 'impossible';
  }
  if (count === total) {
    return 'certain';
  }
  if (2 * count === total) {
    return 'even';
  }
  return 2 * count < total ? 'unlikely' : 'likely';
}

/** The event is always that of drawing a purple marble. */
export const marbleBagModel = createControlModel<MarbleBagConfig, MarbleColor>({
  createInitialState: ({ purple, yellow, green }) => ({
    purple,
    yellow,
    green,
  }),
  listAdjustable: ({ adjustable }) => adjustable,
  getRanges: () => ({
    purple: COUNT_RANGE,
    yellow: COUNT_RANGE,
    green: COUNT_RANGE,
  }),
  getMeasures(_config, { purple, yellow, green }) {
    const total = purple + yellow + green;
    if (total === 0) {
      return { total, likelihood: null, probability: null, complement: null };
    }
    return {
      total,
      likelihood: classifyLikelihood(purple, total),
      probability: formatLowestTerms(purple, total),
      complement: formatLowestTerms(total - purple, total),
    };
  },
  getEquation({ show }, { purple, yellow, green }) {
    const total = purple + yellow + green;
    if (total === 0) {
      return [[createPhrase('shapeWidgets:marbleBag.empty')]];
    }
    switch (show) {
      case 'likelihood':
        return [
          [
            createPhrase('shapeWidgets:marbleBag.likelihood'),
            createChip(
              'purple',
              createPhrase(
                `shapeWidgets:marbleBag.likelihoods.${classifyLikelihood(purple, total)}`,
              ),
            ),
          ],
        ];
      case 'probability':
        return [
          [
            createPhrase('shapeWidgets:marbleBag.probability'),
            ...createRatioTerms(purple, total),
          ],
        ];
      case 'complement':
        return [
          [createPhrase('shapeWidgets:marbleBag.complement')],
          [
            1,
            '−',
            createChip('purple', createFraction(purple, total)),
            '=',
            ...createRatioTerms(total - purple, total, 'pink'),
          ],
        ];
    }
  },
});
