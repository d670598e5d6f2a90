import { z } from 'zod';
import { type ControlValues, createControlModel } from '../controls';
import {
  createChip,
  createPhrase,
  type Equation,
  joinTerms,
  type WidgetTone,
} from '../equation';
import { createRange, type Range } from '../range';
import { challengeTextShape } from '../widgetModel';

const controlNameSchema = z.enum([
  'rows',
  'columns',
  'rowSplit',
  'columnSplit',
]);
type ControlName = z.output<typeof controlNameSchema>;

export const areaModelSchema = z.strictObject({
  type: z.literal('areaModel'),
  rows: z.int(),
  columns: z.int(),
  maxRows: z.int().min(2).max(16).default(6),
  maxColumns: z.int().min(2).max(20).default(10),
  rowSplit: z.int().optional(),
  columnSplit: z.int().optional(),
  showPerimeter: z.boolean().default(false),
  adjustable: z.array(controlNameSchema).default(['rows', 'columns']),
  challenge: z.strictObject({
    ...challengeTextShape,
    area: z.int().optional(),
    perimeter: z.int().optional(),
    square: z.literal(true).optional(),
    rows: z.int().optional(),
    columns: z.int().optional(),
    rowSplit: z.int().optional(),
    columnSplit: z.int().optional(),
  }),
});
export type AreaModelConfig = z.output<typeof areaModelSchema>;

interface Span {
  offset: number;
  length: number;
}

interface AreaRegion {
  rowSpan: Span;
  columnSpan: Span;
  area: number;
  tone: WidgetTone;
}

const REGION_TONES: WidgetTone[][] = [
  ['purple', 'amber'],
  ['blue', 'green'],
];

/** Cuts `length` at `split`. A split of 0 leaves one span. */
export function listSpans(length: number, split: number): Span[] {
  return [
    { offset: 0, length: split },
    { offset: split, length: length - split },
  ].filter(span => span.length > 0);
}

export function listRegions({
  rows,
  columns,
  rowSplit,
  columnSplit,
}: ControlValues<ControlName>): AreaRegion[] {
  return listSpans(rows, rowSplit).flatMap((rowSpan, rowIndex) =>
    listSpans(columns, columnSplit).map((columnSpan, columnIndex) => ({
      rowSpan,
      columnSpan,
      area: rowSpan.length * columnSpan.length,
      tone: REGION_TONES[rowIndex][columnIndex],
    })),
  );
}

function formatSide(length: number, split: number): string {
  return split === 0 ? String(length) : `(${split} + ${length - split})`;
}

export const areaModel = createControlModel<AreaModelConfig, ControlName>({
  createInitialState: ({ rows, columns, rowSplit = 0, columnSplit = 0 }) => ({
    rows,
    columns,
    rowSplit,
    columnSplit,
  }),
  listAdjustable: config => config.adjustable,
  getRanges(config, { rows, columns }) {
    const getMinLength = (name: 'rowSplit' | 'columnSplit'): number =>
      (config.adjustable.includes(name) ? 1 : (config[name] ?? 0)) + 1;
    const getSplitRange = (
      name: 'rowSplit' | 'columnSplit',
      length: number,
    ): Range =>
      getMinLength(name) === 1 ? createRange(0, 0) : createRange(1, length - 1);
    return {
      rows: createRange(getMinLength('rowSplit'), config.maxRows),
      columns: createRange(getMinLength('columnSplit'), config.maxColumns),
      rowSplit: getSplitRange('rowSplit', rows),
      columnSplit: getSplitRange('columnSplit', columns),
    };
  },
  getMeasures: (_config, state) => ({
    ...state,
    area: state.rows * state.columns,
    perimeter: 2 * (state.rows + state.columns),
    square: state.rows === state.columns,
  }),
  getEquation({ showPerimeter }, state) {
    const { rows, columns, rowSplit, columnSplit } = state;
    const product = [
      formatSide(rows, rowSplit),
      '×',
      formatSide(columns, columnSplit),
    ];
    const chips = listRegions(state).map(({ tone, area }) =>
      createChip(tone, area),
    );
    const equation: Equation =
      chips.length === 1
        ? [[...product, '=', ...chips]]
        : [product, ['=', ...joinTerms(chips, '+'), `= ${rows * columns}`]];
    if (showPerimeter) {
      equation.push([
        createPhrase('numberWidgets:areaModel.perimeter'),
        `2 × (${rows} + ${columns})`,
        '=',
        createChip('pink', 2 * (rows + columns)),
      ]);
    }
    return equation;
  },
});
