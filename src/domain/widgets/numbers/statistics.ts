import { z } from 'zod';
import { getEqualitySign, sumValues } from '../arithmetic';
import { matchesGoals } from '../controls';
import {
  createChip,
  createPhrase,
  type EquationTerm,
  type WidgetTone,
} from '../equation';
import { createRange, listIntegers, snapToRange } from '../range';
import { challengeTextShape, type WidgetModel } from '../widgetModel';

const STATISTIC_NAMES = ['mean', 'median', 'mode', 'range'] as const;
type StatisticName = (typeof STATISTIC_NAMES)[number];

export const BAR_VALUE_RANGE = createRange(1, 10);

export const statisticsSchema = z.strictObject({
  type: z.literal('statistics'),
  values: z
    .array(z.int().min(BAR_VALUE_RANGE.min).max(BAR_VALUE_RANGE.max))
    .min(3)
    .max(5),
  fixedCount: z.int().min(0).default(0),
  show: z.array(z.enum(STATISTIC_NAMES)).min(1).default(['mean']),
  challenge: z.strictObject({
    ...challengeTextShape,
    mean: z.number().optional(),
    median: z.number().optional(),
    mode: z.int().optional(),
    range: z.int().optional(),
  }),
});
export type StatisticsConfig = z.output<typeof statisticsSchema>;

interface Statistics {
  mean: number;
  median: number;
  /** Null unless one value is more frequent than every other. */
  mode: number | null;
  range: number;
}

const STATISTIC_TONES: Record<StatisticName, WidgetTone> = {
  mean: 'green',
  median: 'amber',
  mode: 'pink',
  range: 'blue',
};

function sortValues(values: number[]): number[] {
  return [...values].sort((left, right) => left - right);
}

function isMiddleIndex(index: number, length: number): boolean {
  return Math.abs(index - (length - 1) / 2) < 1;
}

export function calculateStatistics(values: number[]): Statistics {
  const middleValues = sortValues(values).filter((_value, index) =>
    isMiddleIndex(index, values.length),
  );
  const frequencies = values.map(
    value => values.filter(other => other === value).length,
  );
  const maxFrequency = Math.max(...frequencies);
  const modalValues = values.filter(
    (_value, index) => frequencies[index] === maxFrequency,
  );
  return {
    mean: sumValues(values) / values.length,
    median: sumValues(middleValues) / middleValues.length,
    mode: modalValues.length === maxFrequency ? modalValues[0] : null,
    range: Math.max(...values) - Math.min(...values),
  };
}

function createStatisticChip(
  name: StatisticName,
  value: number | null,
): EquationTerm {
  if (value === null) {
    return createChip('gray', createPhrase('numberWidgets:statistics.noMode'));
  }
  return createChip(
    STATISTIC_TONES[name],
    createPhrase(`numberWidgets:statistics.${name}`),
    getEqualitySign(value),
    value,
  );
}

/** The state is the height of each bar. */
export const statisticsModel: WidgetModel<
  StatisticsConfig,
  number[],
  { index: number; value: number }
> = {
  createInitialState: ({ values }) => values,
  listMoves: ({ fixedCount }, values) =>
    listIntegers(fixedCount, values.length - 1).flatMap(index => [
      { index, value: values[index] - 1 },
      { index, value: values[index] + 1 },
    ]),
  applyMove: ({ fixedCount }, values, move) =>
    values.map((value, index) =>
      index === move.index && index >= fixedCount
        ? snapToRange(move.value, BAR_VALUE_RANGE)
        : value,
    ),
  getEquation({ show }, values) {
    const statistics = calculateStatistics(values);
    const sortedRow = [
      createPhrase('numberWidgets:statistics.inOrder'),
      ...sortValues(values).map((value, index) =>
        createChip(
          show.includes('median') && isMiddleIndex(index, values.length)
            ? 'amber'
            : 'gray',
          value,
        ),
      ),
    ];
    const divisionRow = [`(${values.join(' + ')})`, '÷', values.length];
    return [
      show.every(name => name === 'mean') ? divisionRow : sortedRow,
      show.map(name => createStatisticChip(name, statistics[name])),
    ];
  },
  isChallengeMet: ({ challenge }, values) =>
    matchesGoals(challenge, { ...calculateStatistics(values) }),
  estimateDistance({ challenge }, values) {
    const statistics = calculateStatistics(values);
    return sumValues(
      STATISTIC_NAMES.map(name => {
        const goal = challenge[name];
        const value = statistics[name];
        if (goal === undefined) {
          return 0;
        }
        return value === null ? 1 : Math.abs(goal - value);
      }),
    );
  },
};
