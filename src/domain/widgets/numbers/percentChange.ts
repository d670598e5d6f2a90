import { z } from 'zod';
import { getEqualitySign } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import {
  createChip,
  createPhrase,
  formatNumber,
  joinTerms,
  type WidgetTone,
} from '../equation';
import { createRange } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';
import { calculatePercentOf } from './percentBar';

export const CHANGE_NAMES = ['firstChange', 'secondChange'] as const;
type ChangeName = (typeof CHANGE_NAMES)[number];

export const percentChangeSchema = z.strictObject({
  type: z.literal('percentChange'),
  start: z.int().min(1).max(1000),
  changes: z.array(z.int()).min(1).max(2),
  percentStep: z.literal([5, 10, 25]).default(5),
  maxChange: z.literal([50, 100]).default(50),
  adjustable: z.array(z.enum(CHANGE_NAMES)).default(['firstChange']),
  challenge: z.strictObject({
    ...challengeTextShape,
    end: z.number().optional(),
    firstChange: z.int().optional(),
    secondChange: z.int().optional(),
  }),
});
export type PercentChangeConfig = z.output<typeof percentChangeSchema>;

/** Returns the starting amount, then the amount after each change. */
export function listAmounts(
  { start, changes }: PercentChangeConfig,
  { firstChange, secondChange }: ControlValues<ChangeName>,
): number[] {
  const middle = calculatePercentOf(100 + firstChange, start);
  return [start, middle, calculatePercentOf(100 + secondChange, middle)].slice(
    0,
    changes.length + 1,
  );
}

export const CHANGE_TONES: WidgetTone[] = ['blue', 'purple'];

export const percentChangeModel = createControlModel<
  PercentChangeConfig,
  ChangeName
>({
  createInitialState: ({ changes: [firstChange, secondChange = 0] }) => ({
    firstChange,
    secondChange,
  }),
  listAdjustable: config => config.adjustable,
  getRanges({ maxChange, percentStep }) {
    // A change of −100% would leave no amount for the next change to act on.
    const range = createRange(
      Math.max(-maxChange, percentStep - 100),
      maxChange,
      percentStep,
    );
    return { firstChange: range, secondChange: range };
  },
  getMeasures: (config, state) => ({
    ...state,
    end: listAmounts(config, state)[config.changes.length],
  }),
  getEquation(config, state) {
    const end = listAmounts(config, state)[config.changes.length];
    const factors = config.changes.map((_change, index) =>
      createChip(CHANGE_TONES[index], 1 + state[CHANGE_NAMES[index]] / 100),
    );
    return [
      [
        ...joinTerms([config.start, ...factors], '×'),
        getEqualitySign(end),
        end,
      ],
      [
        createChip('amber', `${formatNumber((100 * end) / config.start)}%`),
        createPhrase('numberWidgets:percentChange.ofStart'),
      ],
    ];
  },
  findConfigErrors: ({ changes, adjustable }) =>
    listFailures([
      [
        changes.length === 1 && adjustable.includes('secondChange'),
        'adjustable secondChange requires two changes',
      ],
    ]),
});
