import { z } from 'zod';
import { type ControlValues, createControlModel } from '../controls';
import { createChip, createPhrase } from '../equation';
import { createRange } from '../range';
import { labelSchema } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

const MAX_SET_SIZE = 20;

const controlNameSchema = z.enum(['a', 'b', 'both']);
type ControlName = z.output<typeof controlNameSchema>;

export const vennSchema = z.strictObject({
  type: z.literal('venn'),
  labels: z.tuple([labelSchema, labelSchema]),
  a: z.int(),
  b: z.int(),
  both: z.int().default(0),
  total: z
    .int()
    .min(2)
    .max(2 * MAX_SET_SIZE)
    .optional(),
  adjustable: z.array(controlNameSchema).min(1).default(['both']),
  challenge: z.strictObject({
    ...challengeTextShape,
    onlyA: z.int().optional(),
    onlyB: z.int().optional(),
    both: z.int().optional(),
    union: z.int().optional(),
    neither: z.int().optional(),
  }),
});
export type VennConfig = z.output<typeof vennSchema>;

interface RegionCounts {
  onlyA: number;
  onlyB: number;
  both: number;
  union: number;
  /** Null without a `total`. */
  neither: number | null;
}

export function countRegions(
  { total }: VennConfig,
  { a, b, both }: ControlValues<ControlName>,
): RegionCounts {
  const union = a + b - both;
  return {
    onlyA: a - both,
    onlyB: b - both,
    both,
    union,
    neither: total === undefined ? null : total - union,
  };
}

export const vennModel = createControlModel<VennConfig, ControlName>({
  createInitialState: ({ a, b, both }) => ({ a, b, both }),
  listAdjustable: ({ adjustable }) => adjustable,
  getRanges({ total = Infinity }, { a, b }) {
    const setRange = createRange(1, Math.min(MAX_SET_SIZE, total));
    return {
      a: setRange,
      b: setRange,
      both: createRange(Math.max(0, a + b - total), Math.min(a, b)),
    };
  },
  getMeasures: countRegions,
  getEquation(config, state) {
    const { union, neither } = countRegions(config, state);
    const unionRow = [
      createChip('blue', state.a),
      '+',
      createChip('pink', state.b),
      '−',
      createChip('purple', state.both),
      '=',
      union,
    ];
    return neither === null
      ? [unionRow]
      : [
          unionRow,
          [
            createPhrase('shapeWidgets:venn.neither'),
            union + neither,
            '−',
            union,
            '=',
            createChip('gray', neither),
          ],
        ];
  },
});
