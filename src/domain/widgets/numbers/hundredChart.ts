import { z } from 'zod';
import { calculateLcm, sumValues } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import {
  createChip,
  createConstantTerms,
  createPhrase,
  type Equation,
  joinTerms,
  type WidgetTone,
} from '../equation';
import { createRange } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

const MAX_COLUMNS = 12;
const MAX_ROWS = 10;
const MAX_DIVISOR = 12;

const controlNameSchema = z.enum([
  'selected',
  'firstDivisor',
  'secondDivisor',
  'columns',
]);
type ControlName = z.output<typeof controlNameSchema>;
type HundredChartState = ControlValues<ControlName>;

export const hundredChartSchema = z.strictObject({
  type: z.literal('hundredChart'),
  count: z.int().min(10).max(100).default(100),
  columns: z.int().default(10),
  divisors: z.array(z.int()).max(2).default([]),
  selected: z.int().default(1),
  show: z
    .enum(['multiples', 'division', 'digitSum', 'position'])
    .default('multiples'),
  adjustable: z.array(controlNameSchema).max(3).default(['selected']),
  challenge: z.strictObject({
    ...challengeTextShape,
    selected: z.int().optional(),
    firstDivisor: z.int().optional(),
    secondDivisor: z.int().optional(),
    columns: z.int().optional(),
    row: z.int().optional(),
    column: z.int().optional(),
    lcm: z.int().optional(),
    multipleCount: z.int().optional(),
  }),
});
export type HundredChartConfig = z.output<typeof hundredChartSchema>;

const DIVISOR_TONES: WidgetTone[] = ['amber', 'blue'];

function listDivisors(
  { divisors }: HundredChartConfig,
  state: HundredChartState,
): number[] {
  return [state.firstDivisor, state.secondDivisor].slice(0, divisors.length);
}

/** Returns the tone of the divisor of `value`, green for a common multiple, or gray for neither. */
export function getCellTone(
  config: HundredChartConfig,
  state: HundredChartState,
  value: number,
): WidgetTone {
  const matchingTones = listDivisors(config, state).flatMap((divisor, index) =>
    value % divisor === 0 ? [DIVISOR_TONES[index]] : [],
  );
  if (matchingTones.length === 0) {
    return 'gray';
  }
  return matchingTones.length === 2 ? 'green' : matchingTones[0];
}

function getPosition({ selected, columns }: HundredChartState): {
  row: number;
  column: number;
} {
  return {
    row: Math.ceil(selected / columns),
    column: ((selected - 1) % columns) + 1,
  };
}

function getDivisionRows(
  config: HundredChartConfig,
  state: HundredChartState,
): Equation {
  const { selected } = state;
  return listDivisors(config, state).map((divisor, index) => {
    const remainderTerms = createConstantTerms(selected % divisor);
    return [
      createChip('purple', selected),
      '=',
      Math.floor(selected / divisor),
      '×',
      createChip(DIVISOR_TONES[index], divisor),
      ...remainderTerms,
    ];
  });
}

function getMultipleRows(
  config: HundredChartConfig,
  state: HundredChartState,
): Equation {
  const divisors = listDivisors(config, state);
  const rows = divisors.map((divisor, index) => [
    createChip(
      DIVISOR_TONES[index],
      createPhrase('numberWidgets:hundredChart.multiples', {
        count: Math.floor(config.count / divisor),
        divisor,
      }),
    ),
  ]);
  if (divisors.length === 2) {
    rows.push([
      createPhrase('numberWidgets:hundredChart.firstShared'),
      createChip('green', calculateLcm(divisors[0], divisors[1])),
    ]);
  }
  return rows;
}

export const hundredChartModel = createControlModel<
  HundredChartConfig,
  ControlName
>({
  createInitialState: ({
    selected,
    columns,
    divisors: [firstDivisor = 2, secondDivisor = 2],
  }) => ({ selected, firstDivisor, secondDivisor, columns }),
  listAdjustable: config => config.adjustable,
  getRanges: ({ count }) => ({
    selected: createRange(1, count),
    firstDivisor: createRange(2, MAX_DIVISOR),
    secondDivisor: createRange(2, MAX_DIVISOR),
    columns: createRange(Math.max(3, Math.ceil(count / MAX_ROWS)), MAX_COLUMNS),
  }),
  getMeasures(config, state) {
    const lcm = listDivisors(config, state).reduce(calculateLcm, 1);
    return {
      ...state,
      ...getPosition(state),
      lcm,
      multipleCount: Math.floor(config.count / lcm),
    };
  },
  getEquation(config, state) {
    switch (config.show) {
      case 'multiples':
        return getMultipleRows(config, state);
      case 'division':
        return getDivisionRows(config, state);
      case 'digitSum': {
        const digits = [...String(state.selected)].map(Number);
        const sumTerms =
          digits.length === 1 ? [] : [...joinTerms(digits, '+'), '='];
        return [
          ...getDivisionRows(config, state),
          [
            createPhrase('numberWidgets:hundredChart.digitSum'),
            ...sumTerms,
            createChip('pink', sumValues(digits)),
          ],
        ];
      }
      case 'position': {
        const { row, column } = getPosition(state);
        return [
          [
            createChip('purple', state.selected),
            '=',
            row - 1,
            '×',
            state.columns,
            '+',
            createChip('pink', column),
          ],
          [
            createPhrase('numberWidgets:hundredChart.position', {
              row,
              column,
            }),
          ],
        ];
      }
    }
  },
  findConfigErrors: ({ divisors, show, adjustable }) =>
    listFailures([
      [
        divisors.length === 0 &&
          (show !== 'position' || adjustable.includes('firstDivisor')),
        'divisors is required by show or adjustable',
      ],
      [
        divisors.length < 2 && adjustable.includes('secondDivisor'),
        'adjustable secondDivisor requires two divisors',
      ],
    ]),
});
