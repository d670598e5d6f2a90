import { z } from 'zod';
import { sumValues } from '../arithmetic';
import { createChip, joinTerms } from '../equation';
import { listIntegers } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';

export const meanSchema = z.strictObject({
  type: z.literal('mean'),
  values: z.array(z.int().min(0).max(10)).min(2).max(5),
  showMean: z.boolean().default(true),
  challenge: z.strictObject({ ...challengeTextShape, level: z.literal(true) }),
});
export type MeanConfig = z.output<typeof meanSchema>;

interface MeanState {
  values: number[];
  /** The tower whose top block is lifted. */
  selectedIndex: number | null;
}

/** A move is the index of the tapped tower. The first tap lifts a block and the second puts it down. */
export const meanModel: WidgetModel<MeanConfig, MeanState, number> = {
  createInitialState: ({ values }) => ({ values, selectedIndex: null }),
  listMoves: ({ values }) => listIntegers(0, values.length - 1),
  applyMove(config, { values, selectedIndex }, index) {
    if (selectedIndex === null) {
      return { values, selectedIndex: values[index] > 0 ? index : null };
    }
    const nextValues = [...values];
    nextValues[selectedIndex] -= 1;
    nextValues[index] += 1;
    // The drawing is as tall as the tallest initial tower; a tap on a full tower lifts its block instead.
    if (nextValues[index] > Math.max(...config.values)) {
      return { values, selectedIndex: index };
    }
    return { values: nextValues, selectedIndex: null };
  },
  getEquation({ showMean }, { values }) {
    const total = sumValues(values);
    const totalRow = [
      ...joinTerms(values, '+'),
      '=',
      createChip('purple', total),
    ];
    const meanRow = [
      createChip('purple', total),
      '÷',
      values.length,
      '=',
      createChip('green', total / values.length),
    ];
    return showMean ? [totalRow, meanRow] : [totalRow];
  },
  isChallengeMet: (_config, { values }) =>
    values.every(value => value === values[0]),
  estimateDistance: (_config, { values }) =>
    sumValues(values.map(value => value ** 2)),
  findConfigErrors: ({ values }) =>
    listFailures([
      [
        sumValues(values) % values.length !== 0,
        'the mean of values must be an integer',
      ],
    ]),
};
