import { z } from 'zod';
import { getRelation } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import { createRange } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';
import { listPanTerms, type Pan, panSchema, weighPan } from './balance';

const boxPanSchema = panSchema.omit({ balls: true });

export const balanceRemovalSchema = z.strictObject({
  type: z.literal('balanceRemoval'),
  left: boxPanSchema,
  right: boxPanSchema,
  letters: z.boolean().default(false),
  challenge: z.strictObject({
    ...challengeTextShape,
    boxesAlone: z.int().min(1),
  }),
});
export type BalanceRemovalConfig = z.output<typeof balanceRemovalSchema>;

export const UNKNOWN_MARKS = { box: '?', ball: '?' };

const CONTROL_NAMES = [
  'leftBoxes',
  'rightBoxes',
  'leftWeight',
  'rightWeight',
] as const;
type ControlName = (typeof CONTROL_NAMES)[number];

interface Weighing {
  left: Pan;
  right: Pan;
  /** The left pan's weight minus the right pan's. */
  difference: number;
}

/** Returns the box weight that balances the initial pans. */
function solveBoxWeight({ left, right }: BalanceRemovalConfig): number {
  return (right.weight - left.weight) / (left.boxes - right.boxes);
}

export function getWeighing(
  config: BalanceRemovalConfig,
  state: ControlValues<ControlName>,
): Weighing {
  const left = { boxes: state.leftBoxes, balls: 0, weight: state.leftWeight };
  const right = {
    boxes: state.rightBoxes,
    balls: 0,
    weight: state.rightWeight,
  };
  const unknowns = { box: solveBoxWeight(config), ball: 0 };
  return {
    left,
    right,
    difference: weighPan(left, unknowns) - weighPan(right, unknowns),
  };
}

function createInitialState({
  left,
  right,
}: BalanceRemovalConfig): ControlValues<ControlName> {
  return {
    leftBoxes: left.boxes,
    rightBoxes: right.boxes,
    leftWeight: left.weight,
    rightWeight: right.weight,
  };
}

export const balanceRemovalModel = createControlModel<
  BalanceRemovalConfig,
  ControlName
>({
  createInitialState,
  listAdjustable(config) {
    const initialState = createInitialState(config);
    const hasSingleBox = config.left.boxes + config.right.boxes === 1;
    return CONTROL_NAMES.filter(
      name =>
        initialState[name] > 0 && !(hasSingleBox && name.endsWith('Boxes')),
    );
  },
  getRanges: ({ left, right }) => ({
    leftBoxes: createRange(0, left.boxes),
    rightBoxes: createRange(0, right.boxes),
    leftWeight: createRange(0, left.weight),
    rightWeight: createRange(0, right.weight),
  }),
  getMeasures(config, state) {
    const { left, right, difference } = getWeighing(config, state);
    const [boxPan, otherPan] = left.boxes > 0 ? [left, right] : [right, left];
    const isIsolated =
      difference === 0 && boxPan.weight === 0 && otherPan.boxes === 0;
    return { boxesAlone: isIsolated ? boxPan.boxes : null };
  },
  getEquation(config, state) {
    const { left, right, difference } = getWeighing(config, state);
    const labels = config.letters ? undefined : UNKNOWN_MARKS;
    return [
      [
        ...listPanTerms(left, labels),
        getRelation(difference, 0),
        ...listPanTerms(right, labels),
      ],
    ];
  },
  findConfigErrors(config) {
    const boxWeight = solveBoxWeight(config);
    return listFailures([
      [
        !Number.isInteger(boxWeight) || boxWeight < 1,
        `left and right give a box weight of ${boxWeight}; expected a positive integer`,
      ],
    ]);
  },
});
