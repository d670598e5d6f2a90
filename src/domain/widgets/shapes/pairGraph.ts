import { z } from 'zod';
import { createControlModel } from '../controls';
import {
  createChip,
  createPhrase,
  type EquationTerm,
  joinTerms,
} from '../equation';
import { type IndexPair, listIndexPairs } from '../lists';
import { createRange, listIntegers } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

const MAX_NODE_COUNT = 10;
const MIN_NODE_COUNTS = {
  handshakes: 2,
  diagonals: 3,
  row: 2,
  ring: 3,
  cuts: 1,
};

export const pairGraphSchema = z.strictObject({
  type: z.literal('pairGraph'),
  mode: z
    .enum(['handshakes', 'diagonals', 'row', 'ring', 'cuts'])
    .default('handshakes'),
  count: z.int(),
  showRule: z.boolean().default(false),
  gapLength: z.int().min(2).max(99).optional(),
  challenge: z.strictObject({
    ...challengeTextShape,
    count: z.int().optional(),
    result: z.int().optional(),
    length: z.int().optional(),
  }),
});
export type PairGraphConfig = z.output<typeof pairGraphSchema>;

/** Lists the pairs of vertices of a polygon that are not adjacent. */
export function listDiagonals(vertexCount: number): IndexPair[] {
  return listIndexPairs(vertexCount).filter(
    ([first, second]) => second - first > 1 && second - first < vertexCount - 1,
  );
}

/** Returns the number of handshakes, diagonals, gaps or pieces. */
function calculateResult({ mode }: PairGraphConfig, count: number): number {
  return {
    handshakes: listIndexPairs(count).length,
    diagonals: listDiagonals(count).length,
    row: count - 1,
    ring: count,
    cuts: count + 1,
  }[mode];
}

function createFormulaTerms(
  { mode, showRule }: PairGraphConfig,
  count: number,
): EquationTerm[] {
  const posts = createChip(
    'amber',
    createPhrase('shapeWidgets:pairGraph.posts', { count }),
  );
  switch (mode) {
    case 'handshakes': {
      const degree = createChip('amber', count - 1);
      return showRule
        ? [count, '×', degree, '÷', 2]
        : joinTerms([...listIntegers(1, count - 2), degree], '+');
    }
    case 'diagonals':
      return [count, '×', createChip('amber', count - 3), '÷', 2];
    case 'row':
      return [posts, '−', 1];
    case 'ring':
      return [posts];
    case 'cuts':
      return [
        createChip(
          'amber',
          createPhrase('shapeWidgets:pairGraph.cuts', { count }),
        ),
        '+',
        1,
      ];
  }
}

const RESULT_KEYS = {
  handshakes: 'pairs',
  diagonals: 'diagonals',
  row: 'gaps',
  ring: 'gaps',
  cuts: 'pieces',
} as const;

export const pairGraphModel = createControlModel<PairGraphConfig, 'count'>({
  createInitialState: ({ count }) => ({ count }),
  getRanges: ({ mode }) => ({
    count: createRange(MIN_NODE_COUNTS[mode], MAX_NODE_COUNT),
  }),
  getMeasures(config, { count }) {
    const { gapLength } = config;
    const result = calculateResult(config, count);
    return {
      count,
      result,
      length: gapLength === undefined ? null : result * gapLength,
    };
  },
  getEquation(config, { count }) {
    const { mode, gapLength } = config;
    const result = calculateResult(config, count);
    const resultRow = [
      ...createFormulaTerms(config, count),
      '=',
      createChip(
        'purple',
        createPhrase(`shapeWidgets:pairGraph.${RESULT_KEYS[mode]}`, {
          count: result,
        }),
      ),
    ];
    return gapLength === undefined
      ? [resultRow]
      : [
          resultRow,
          [
            createPhrase('shapeWidgets:shared.length'),
            createChip('purple', result),
            '×',
            gapLength,
            '=',
            result * gapLength,
          ],
        ];
  },
  findConfigErrors: ({ mode, gapLength }) =>
    listFailures([
      [
        gapLength !== undefined &&
          (mode === 'handshakes' || mode === 'diagonals'),
        'gapLength requires mode row, ring or cuts',
      ],
    ]),
});
