import { z } from 'zod';
import { formatLowestTerms, getEqualitySign, getRelation } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import {
  createChip,
  createFraction,
  createPhrase,
  type EquationTerm,
  formatNumber,
  joinTerms,
  type WidgetTone,
} from '../equation';
import { createRange, type Range } from '../range';
import {
  fractionGoalSchema,
  fractionPairSchema,
  listFailures,
  MAX_DENOMINATOR,
} from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

const MAX_PIECE_COUNT = 36;

const controlNameSchema = z.enum([
  'firstDenominator',
  'firstNumerator',
  'firstSplit',
  'secondDenominator',
  'secondNumerator',
  'secondSplit',
]);
type ControlName = z.output<typeof controlNameSchema>;
type FractionBarsState = ControlValues<ControlName>;

export const fractionBarsSchema = z.strictObject({
  type: z.literal('fractionBars'),
  first: fractionPairSchema,
  second: fractionPairSchema.optional(),
  operation: z.enum(['compare', 'add', 'subtract']).default('compare'),
  amount: z.int().positive().optional(),
  adjustable: z.array(controlNameSchema).max(4).default(['firstNumerator']),
  challenge: z.strictObject({
    ...challengeTextShape,
    first: fractionGoalSchema.optional(),
    second: fractionGoalSchema.optional(),
    firstPieceCount: z.int().optional(),
    equal: z.literal(true).optional(),
    samePieceSize: z.literal(true).optional(),
    result: fractionGoalSchema.optional(),
    part: z.number().optional(),
  }),
});
export type FractionBarsConfig = z.output<typeof fractionBarsSchema>;

export interface BarPieces {
  shadedCount: number;
  pieceCount: number;
}

export function getBarPieces(
  state: FractionBarsState,
  bar: 'first' | 'second',
): BarPieces {
  const split = state[`${bar}Split`];
  return {
    shadedCount: state[`${bar}Numerator`] * split,
    pieceCount: state[`${bar}Denominator`] * split,
  };
}

/** Returns the sum or difference, or null while the pieces of the two bars differ in size. */
export function combineBars(
  { operation }: FractionBarsConfig,
  state: FractionBarsState,
): BarPieces | null {
  const first = getBarPieces(state, 'first');
  const second = getBarPieces(state, 'second');
  if (operation === 'compare' || first.pieceCount !== second.pieceCount) {
    return null;
  }
  const sign = operation === 'add' ? 1 : -1;
  return {
    shadedCount: first.shadedCount + sign * second.shadedCount,
    pieceCount: first.pieceCount,
  };
}

function getValue({ shadedCount, pieceCount }: BarPieces): number {
  return shadedCount / pieceCount;
}

function formatValue({ shadedCount, pieceCount }: BarPieces): string {
  return formatLowestTerms(shadedCount, pieceCount);
}

function createBarChip(
  tone: WidgetTone,
  { shadedCount, pieceCount }: BarPieces,
): EquationTerm {
  return createChip(
    tone,
    createFraction(formatNumber(shadedCount), pieceCount),
  );
}

function getSingleBarRow(
  { amount }: FractionBarsConfig,
  state: FractionBarsState,
): EquationTerm[] {
  const bar = getBarPieces(state, 'first');
  const chip = createBarChip('purple', bar);
  if (amount !== undefined) {
    const part = amount * getValue(bar);
    return [
      chip,
      createPhrase('numberWidgets:shared.of'),
      amount,
      getEqualitySign(part),
      createChip('green', part),
    ];
  }
  if (state.firstSplit > 1) {
    return [
      createFraction(state.firstNumerator, state.firstDenominator),
      '=',
      chip,
    ];
  }
  return [
    createPhrase('numberWidgets:fractionBars.shadedParts', {
      shadedCount: bar.shadedCount,
      count: bar.pieceCount,
    }),
    '=',
    chip,
  ];
}

export const fractionBarsModel = createControlModel<
  FractionBarsConfig,
  ControlName
>({
  createInitialState: ({ first, second = [0, 1] }) => ({
    firstDenominator: first[1],
    firstNumerator: first[0],
    firstSplit: 1,
    secondDenominator: second[1],
    secondNumerator: second[0],
    secondSplit: 1,
  }),
  listAdjustable: config => config.adjustable,
  getRanges({ adjustable }, state) {
    // A fixed numerator is the lower limit of its denominator.
    const getDenominatorRange = (name: ControlName): Range =>
      createRange(
        adjustable.includes(name) ? 1 : Math.max(1, state[name]),
        MAX_DENOMINATOR,
      );
    return {
      firstDenominator: getDenominatorRange('firstNumerator'),
      firstNumerator: createRange(0, state.firstDenominator),
      firstSplit: createRange(
        1,
        Math.floor(MAX_PIECE_COUNT / state.firstDenominator),
      ),
      secondDenominator: getDenominatorRange('secondNumerator'),
      secondNumerator: createRange(0, state.secondDenominator),
      secondSplit: createRange(
        1,
        Math.floor(MAX_PIECE_COUNT / state.secondDenominator),
      ),
    };
  },
  getMeasures(config, state) {
    const first = getBarPieces(state, 'first');
    const second = getBarPieces(state, 'second');
    const result = combineBars(config, state);
    const hasSecond = config.second !== undefined;
    return {
      first: formatValue(first),
      second: hasSecond ? formatValue(second) : null,
      firstPieceCount: first.pieceCount,
      equal:
        hasSecond && getRelation(getValue(first), getValue(second)) === '=',
      samePieceSize: hasSecond && first.pieceCount === second.pieceCount,
      result: result && formatValue(result),
      part:
        config.amount === undefined ? null : config.amount * getValue(first),
    };
  },
  getEquation(config, state) {
    if (config.second === undefined) {
      return [getSingleBarRow(config, state)];
    }
    const first = getBarPieces(state, 'first');
    const second = getBarPieces(state, 'second');
    const chips = [
      createBarChip('purple', first),
      createBarChip('amber', second),
    ];
    if (config.operation === 'compare') {
      return [joinTerms(chips, getRelation(getValue(first), getValue(second)))];
    }
    const result = combineBars(config, state);
    return [
      [
        ...joinTerms(chips, config.operation === 'add' ? '+' : '−'),
        '=',
        result ? createBarChip('green', result) : createChip('gray', '?'),
      ],
    ];
  },
  findConfigErrors: ({ second, amount, operation, adjustable }) =>
    listFailures([
      [
        second === undefined &&
          (operation !== 'compare' ||
            adjustable.some(name => name.startsWith('second'))),
        'second is required by operation or adjustable',
      ],
      [
        second !== undefined && amount !== undefined,
        'amount requires a single bar',
      ],
    ]),
});
