import { z } from 'zod';
import { createControlModel } from '../controls';
import { createChip, createPower } from '../equation';
import { createRange } from '../range';
import { challengeTextShape } from '../widgetModel';

const MAX_SQUARE_SIDE = 10;

export const squareDifferenceSchema = z.strictObject({
  type: z.literal('squareDifference'),
  side: z.int(),
  cut: z.int(),
  challenge: z.strictObject({
    ...challengeTextShape,
    area: z.int().optional(),
    side: z.int().optional(),
    cut: z.int().optional(),
    rearranged: z.literal(true).optional(),
  }),
});
export type SquareDifferenceConfig = z.output<typeof squareDifferenceSchema>;

export const squareDifferenceModel = createControlModel<
  SquareDifferenceConfig,
  'side' | 'cut' | 'rearranged'
>({
  createInitialState: ({ side, cut }) => ({ side, cut, rearranged: 0 }),
  getRanges: (_config, { side }) => ({
    side: createRange(2, MAX_SQUARE_SIDE),
    cut: createRange(1, side - 1),
    rearranged: createRange(0, 1),
  }),
  getMeasures: (_config, { side, cut, rearranged }) => ({
    side,
    cut,
    area: side ** 2 - cut ** 2,
    rearranged: rearranged === 1,
  }),
  getEquation: (_config, { side, cut, rearranged }) => [
    [
      createPower(side, 2),
      '−',
      createPower(cut, 2),
      '=',
      createChip('purple', side ** 2 - cut ** 2),
    ],
    rearranged === 1
      ? [
          `(${side} + ${cut})`,
          '×',
          `(${side} − ${cut})`,
          '=',
          createChip('purple', (side + cut) * (side - cut)),
        ]
      : [
          createChip('gray', '?'),
          '×',
          createChip('gray', '?'),
          '=',
          side ** 2 - cut ** 2,
        ],
  ],
});
