import Fraction from 'fraction.js';
import { z } from 'zod';
import { createRationalAtom, formatLowestTerms } from '../arithmetic';
import { createControlModel } from '../controls';
import { createChip, createFraction } from '../equation';
import { createRange } from '../range';
import { fractionGoalSchema, fractionPairSchema } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

export const fractionProductSchema = z.strictObject({
  type: z.literal('fractionProduct'),
  width: fractionPairSchema,
  height: fractionPairSchema,
  challenge: z.strictObject({
    ...challengeTextShape,
    product: fractionGoalSchema,
  }),
});
export type FractionProductConfig = z.output<typeof fractionProductSchema>;

export const fractionProductModel = createControlModel<
  FractionProductConfig,
  'columns' | 'rows'
>({
  createInitialState: ({ width, height }) => ({
    columns: width[0],
    rows: height[0],
  }),
  getRanges: ({ width, height }) => ({
    columns: createRange(0, width[1]),
    rows: createRange(0, height[1]),
  }),
  getMeasures: ({ width, height }, { columns, rows }) => ({
    product: formatLowestTerms(columns * rows, width[1] * height[1]),
  }),
  getEquation({ width, height }, { columns, rows }) {
    const cellCount = width[1] * height[1];
    const product = new Fraction(columns * rows, cellCount);
    const simplified =
      Number(product.d) === cellCount ? [] : ['=', createRationalAtom(product)];
    return [
      [
        createChip('blue', createFraction(rows, height[1])),
        '×',
        createChip('amber', createFraction(columns, width[1])),
        '=',
        createChip('green', createFraction(columns * rows, cellCount)),
        ...simplified,
      ],
    ];
  },
});
