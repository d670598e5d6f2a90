import { z } from 'zod';
import { createControlModel } from '../controls';
import { createChip, createPhrase } from '../equation';
import { createRange } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';
import { MAX_LINE_STEPS } from './numberLine';

const MAX_JUMP_COUNT = 12;

export const numberJumpsSchema = z.strictObject({
  type: z.literal('numberJumps'),
  min: z.int(),
  max: z.int(),
  start: z.int(),
  jumpSize: z.int(),
  jumpCount: z.int().default(1),
  backward: z.boolean().default(false),
  show: z.enum(['total', 'product', 'posts']).default('total'),
  adjustable: z
    .array(z.enum(['start', 'jumpSize', 'jumpCount']))
    .default(['jumpCount']),
  challenge: z.strictObject({
    ...challengeTextShape,
    end: z.int().optional(),
    start: z.int().optional(),
    jumpSize: z.int().optional(),
    jumpCount: z.int().optional(),
  }),
});
export type NumberJumpsConfig = z.output<typeof numberJumpsSchema>;

export const numberJumpsModel = createControlModel<
  NumberJumpsConfig,
  NumberJumpsConfig['adjustable'][number]
>({
  createInitialState: ({ start, jumpSize, jumpCount }) => ({
    start,
    jumpSize,
    jumpCount,
  }),
  listAdjustable: config => config.adjustable,
  getRanges(config, { start, jumpSize }) {
    const { min, max, adjustable } = config;
    // Each range leaves room on the line for the controls that are not adjustable.
    const reservedCount = adjustable.includes('jumpCount')
      ? 1
      : Math.max(1, config.jumpCount);
    const allowsBackward = config.backward || config.jumpSize < 0;
    const smallestSize = allowsBackward ? 0 : 1;
    const reservedLength =
      reservedCount *
      (adjustable.includes('jumpSize') ? smallestSize : config.jumpSize);
    const availableLength = jumpSize < 0 ? start - min : max - start;
    const fittingCount =
      jumpSize === 0
        ? MAX_JUMP_COUNT
        : Math.floor(availableLength / Math.abs(jumpSize));
    return {
      start: createRange(
        min - Math.min(0, reservedLength),
        max - Math.max(0, reservedLength),
      ),
      jumpSize: createRange(
        allowsBackward ? Math.ceil((min - start) / reservedCount) : 1,
        Math.floor((max - start) / reservedCount),
      ),
      jumpCount: createRange(0, Math.min(MAX_JUMP_COUNT, fittingCount)),
    };
  },
  getMeasures: (_config, state) => ({
    ...state,
    end: state.start + state.jumpCount * state.jumpSize,
  }),
  getEquation({ show }, { start, jumpSize, jumpCount }) {
    const size = Math.abs(jumpSize);
    const product = [jumpCount, '×', createChip('amber', size)];
    if (show === 'posts') {
      return [
        [
          createChip(
            'purple',
            createPhrase('numberWidgets:numberJumps.posts', {
              count: jumpCount + 1,
            }),
          ),
          createChip(
            'amber',
            createPhrase('numberWidgets:numberJumps.gaps', {
              count: jumpCount,
            }),
          ),
        ],
        [
          createPhrase('numberWidgets:numberJumps.length'),
          ...product,
          '=',
          jumpCount * size,
        ],
      ];
    }
    const change =
      show === 'product' ? product : [createChip('amber', jumpCount * size)];
    return [
      [
        createChip('blue', start),
        jumpSize < 0 ? '−' : '+',
        ...change,
        '=',
        createChip('purple', start + jumpCount * jumpSize),
      ],
    ];
  },
  findConfigErrors: ({ min, max }) =>
    listFailures([
      [
        max <= min || max - min > MAX_LINE_STEPS,
        `min..max must span 1 to ${MAX_LINE_STEPS} steps`,
      ],
    ]),
});
