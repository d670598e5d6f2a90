import { z } from 'zod';
import { formatLowestTerms, sumValues } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import { createFraction, createPhrase, joinTerms } from '../equation';
import { createRange } from '../range';
import { fractionGoalSchema } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';
import { createRatioTerms } from './terms';

const MAX_COLOR_COUNT = 8;
const DRAW_COLORS = ['purple', 'yellow'] as const;

const controlNameSchema = z.enum([...DRAW_COLORS, 'replacement']);
type ControlName = z.output<typeof controlNameSchema>;
type State = ControlValues<ControlName>;

export const probabilityTreeSchema = z.strictObject({
  type: z.literal('probabilityTree'),
  purple: z.int(),
  yellow: z.int(),
  replacement: z.boolean().default(true),
  event: z
    .enum(['bothPurple', 'same', 'different', 'atLeastOnePurple'])
    .default('bothPurple'),
  adjustable: z.array(controlNameSchema).min(1).default(['purple']),
  challenge: z.strictObject({
    ...challengeTextShape,
    probability: fractionGoalSchema,
    replacement: z.boolean().optional(),
  }),
});
export type ProbabilityTreeConfig = z.output<typeof probabilityTreeSchema>;

const FAVORABLE_PURPLE_COUNTS = {
  bothPurple: [2],
  same: [0, 2],
  different: [1],
  atLeastOnePurple: [1, 2],
};

/** One draw, whose probability is `count / total`. */
export interface Draw {
  color: (typeof DRAW_COLORS)[number];
  count: number;
  total: number;
}

/** Two successive draws, whose joint probability is `count / total`. */
interface DrawPath {
  first: Draw;
  second: Draw;
  count: number;
  total: number;
  isFavorable: boolean;
}

export function listDrawPaths(
  { event }: ProbabilityTreeConfig,
  state: State,
): DrawPath[] {
  const total = state.purple + state.yellow;
  const removedCount = state.replacement === 1 ? 0 : 1;
  return DRAW_COLORS.flatMap(firstColor =>
    DRAW_COLORS.map(color => {
      const first = { color: firstColor, count: state[firstColor], total };
      const second = {
        color,
        count: state[color] - (color === firstColor ? removedCount : 0),
        total: total - removedCount,
      };
      const purpleCount = [first, second].filter(
        draw => draw.color === 'purple',
      ).length;
      return {
        first,
        second,
        count: first.count * second.count,
        total: first.total * second.total,
        isFavorable: FAVORABLE_PURPLE_COUNTS[event].includes(purpleCount),
      };
    }),
  );
}

function measureEvent(
  config: ProbabilityTreeConfig,
  state: State,
): { paths: DrawPath[]; count: number; total: number } {
  const paths = listDrawPaths(config, state).filter(path => path.isFavorable);
  return {
    paths,
    count: sumValues(paths.map(path => path.count)),
    total: paths[0].total,
  };
}

export const probabilityTreeModel = createControlModel<
  ProbabilityTreeConfig,
  ControlName
>({
  createInitialState: ({ purple, yellow, replacement }) => ({
    purple,
    yellow,
    replacement: Number(replacement),
  }),
  listAdjustable: ({ adjustable }) => adjustable,
  getRanges: () => ({
    purple: createRange(1, MAX_COLOR_COUNT),
    yellow: createRange(1, MAX_COLOR_COUNT),
    replacement: createRange(0, 1),
  }),
  getMeasures(config, state) {
    const { count, total } = measureEvent(config, state);
    return {
      probability: formatLowestTerms(count, total),
      replacement: state.replacement === 1,
    };
  },
  getEquation(config, state) {
    const { paths, count, total } = measureEvent(config, state);
    const isSinglePath = paths.length === 1;
    const operands = isSinglePath ? [paths[0].first, paths[0].second] : paths;
    const fractions = operands.map(operand =>
      createFraction(operand.count, operand.total),
    );
    return [
      [createPhrase(`shapeWidgets:probabilityTree.events.${config.event}`)],
      [
        ...joinTerms(fractions, isSinglePath ? '×' : '+'),
        '=',
        ...createRatioTerms(count, total, 'green'),
      ],
    ];
  },
});
