import { z } from 'zod';
import { formatMonomial, formatOperand, getRelation } from '../arithmetic';
import { createChip, createConstantTerms, createPhrase } from '../equation';
import { createRange, listIntegers, snapToRange } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';

const MAX_STEPS = 16;

export const inequalityLineSchema = z.strictObject({
  type: z.literal('inequalityLine'),
  min: z.int(),
  max: z.int(),
  start: z.int(),
  coefficient: z.int().default(1),
  constant: z.int().default(0),
  relation: z.enum(['lessThan', 'atMost', 'greaterThan', 'atLeast']),
  bound: z.int(),
  challenge: z.strictObject({
    ...challengeTextShape,
    find: z.enum(['all', 'smallest', 'largest']),
  }),
});
export type InequalityLineConfig = z.output<typeof inequalityLineSchema>;

interface InequalityLineState {
  x: number;
  /** In ascending order. */
  testedValues: number[];
}

const RELATIONS = {
  lessThan: { symbol: '<', outcomes: ['<'] },
  atMost: { symbol: '≤', outcomes: ['<', '='] },
  greaterThan: { symbol: '>', outcomes: ['>'] },
  atLeast: { symbol: '≥', outcomes: ['>', '='] },
};

export function isSolution(
  { coefficient, constant, relation, bound }: InequalityLineConfig,
  x: number,
): boolean {
  return RELATIONS[relation].outcomes.includes(
    getRelation(coefficient * x + constant, bound),
  );
}

/** A move is the value of x to test. */
export const inequalityLineModel: WidgetModel<
  InequalityLineConfig,
  InequalityLineState,
  number
> = {
  createInitialState: ({ start }) => ({ x: start, testedValues: [start] }),
  listMoves: (_config, { x }) => [x - 1, x + 1],
  applyMove({ min, max }, { testedValues }, move) {
    const x = snapToRange(move, createRange(min, max));
    return {
      x,
      testedValues: listIntegers(min, max).filter(
        value => value === x || testedValues.includes(value),
      ),
    };
  },
  getEquation(config, { x }) {
    const { coefficient, constant, relation, bound } = config;
    const constantTerms = createConstantTerms(constant);
    const factorTerms = coefficient === 1 ? [] : [coefficient, '×'];
    const isPlainVariable = coefficient === 1 && constant === 0;
    const substitution = isPlainVariable
      ? ['x', '=', createChip('purple', x)]
      : [
          ...factorTerms,
          createChip('purple', formatOperand(x)),
          ...constantTerms,
          '=',
          coefficient * x + constant,
        ];
    return [
      [
        formatMonomial(coefficient, 'x'),
        ...constantTerms,
        RELATIONS[relation].symbol,
        bound,
        isSolution(config, x)
          ? createChip(
              'green',
              createPhrase('numberWidgets:inequalityLine.true'),
            )
          : createChip(
              'amber',
              createPhrase('numberWidgets:inequalityLine.false'),
            ),
      ],
      substitution,
    ];
  },
  isChallengeMet(config, { x, testedValues }) {
    const { find } = config.challenge;
    if (find === 'all') {
      return listIntegers(config.min, config.max).every(
        value => !isSolution(config, value) || testedValues.includes(value),
      );
    }
    return (
      isSolution(config, x) &&
      !isSolution(config, find === 'largest' ? x + 1 : x - 1)
    );
  },
  findConfigErrors: ({ min, max, start }) =>
    listFailures([
      [
        max <= min || max - min > MAX_STEPS,
        `min..max must span 1 to ${MAX_STEPS} steps`,
      ],
      [start < min || start > max, `start ${start} is outside ${min}..${max}`],
    ]),
};
