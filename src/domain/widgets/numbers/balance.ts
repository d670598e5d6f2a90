import { z } from 'zod';
import { formatMonomial, getRelation } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import { createChip, type EquationTerm, joinTerms } from '../equation';
import { createRange, listIntegers } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

export const panSchema = z.strictObject({
  boxes: z.int().min(0).max(4).default(0),
  balls: z.int().min(0).max(3).default(0),
  weight: z.int().min(0).max(99).default(0),
});
export type Pan = z.output<typeof panSchema>;

export const balanceSchema = z.strictObject({
  type: z.literal('balance'),
  scales: z
    .array(z.strictObject({ left: panSchema, right: panSchema }))
    .min(1)
    .max(2),
  max: z.int().min(2).max(30).default(12),
  letters: z.boolean().default(false),
  challenge: z.strictObject({
    ...challengeTextShape,
    balanced: z.literal(true).optional(),
    box: z.int().optional(),
    ball: z.int().optional(),
  }),
});
export type BalanceConfig = z.output<typeof balanceSchema>;

export const UNKNOWN_LETTERS = { box: 'x', ball: 'y' };

type Unknowns = ControlValues<'box' | 'ball'>;

export function weighPan(
  { boxes, balls, weight }: Pan,
  { box, ball }: Unknowns,
): number {
  return boxes * box + balls * ball + weight;
}

/** Returns the sum on `pan`: `2x + y + 3`, or with `labels`, one chip for each object. */
export function listPanTerms(
  { boxes, balls, weight }: Pan,
  labels?: { box: string | number; ball: string | number },
): EquationTerm[] {
  const terms: EquationTerm[] = [];
  if (labels) {
    terms.push(
      ...listIntegers(1, boxes).map(() => createChip('purple', labels.box)),
      ...listIntegers(1, balls).map(() => createChip('blue', labels.ball)),
    );
  }
  if (!labels && boxes > 0) {
    terms.push(
      createChip('purple', formatMonomial(boxes, UNKNOWN_LETTERS.box)),
    );
  }
  if (!labels && balls > 0) {
    terms.push(createChip('blue', formatMonomial(balls, UNKNOWN_LETTERS.ball)));
  }
  if (weight > 0 || terms.length === 0) {
    terms.push(weight);
  }
  return joinTerms(terms, '+');
}

export const balanceModel = createControlModel<BalanceConfig, 'box' | 'ball'>({
  createInitialState: () => ({ box: 1, ball: 1 }),
  listAdjustable: ({ scales }) =>
    scales.some(({ left, right }) => left.balls + right.balls > 0)
      ? ['box', 'ball']
      : ['box'],
  getRanges: ({ max }) => ({
    box: createRange(1, max),
    ball: createRange(1, max),
  }),
  getMeasures: ({ scales }, state) => ({
    ...state,
    balanced: scales.every(
      ({ left, right }) => weighPan(left, state) === weighPan(right, state),
    ),
  }),
  getEquation({ scales, letters }, state) {
    const labels = letters ? undefined : state;
    return scales.map(({ left, right }) => [
      ...listPanTerms(left, labels),
      getRelation(weighPan(left, state), weighPan(right, state)),
      ...listPanTerms(right, labels),
    ]);
  },
  findConfigErrors: ({ scales }) =>
    listFailures([
      [
        scales.every(({ left, right }) => left.boxes + right.boxes === 0),
        'scales require at least one box',
      ],
    ]),
});
