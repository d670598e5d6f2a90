import { z } from 'zod';
import { type ControlValues, createControlModel } from '../controls';
import { createChip, createPhrase, joinTerms } from '../equation';
import { listIndexSequences } from '../lists';
import { createRange } from '../range';
import { labelSchema, listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

export const STAGE_NAMES = ['first', 'second', 'third'] as const;
export const STAGE_TONES = ['blue', 'amber', 'pink'] as const;
type StageName = (typeof STAGE_NAMES)[number];

export const treeDiagramSchema = z.strictObject({
  type: z.literal('treeDiagram'),
  labels: z.array(labelSchema).min(2).max(STAGE_NAMES.length),
  counts: z.array(z.int()).min(1).max(STAGE_NAMES.length),
  /** Names the one set from which every stage draws without replacement. */
  pool: labelSchema.optional(),
  adjustable: z.array(z.enum(STAGE_NAMES)).min(1).optional(),
  challenge: z.strictObject({ ...challengeTextShape, outcomes: z.int() }),
});
export type TreeDiagramConfig = z.output<typeof treeDiagramSchema>;

/** Lists the nodes of each stage, a node being the option indexes on the path to it. */
export function listTreeLevels(
  { labels, pool }: TreeDiagramConfig,
  state: ControlValues<StageName>,
): number[][][] {
  const isIndependent = pool === undefined;
  const counts = labels.map((_, index) =>
    isIndependent ? state[STAGE_NAMES[index]] : state.first,
  );
  return labels.map((_, index) =>
    listIndexSequences(counts.slice(0, index + 1), isIndependent),
  );
}

/** Limits the tree to the 27 leaves that fit on the canvas. */
function getMaxOptionCount({ labels, pool }: TreeDiagramConfig): number {
  if (labels.length === 2) {
    return pool === undefined ? 4 : 5;
  }
  return pool === undefined ? 3 : 4;
}

export const treeDiagramModel = createControlModel<
  TreeDiagramConfig,
  StageName
>({
  createInitialState: ({ counts: [first, second = 1, third = 1] }) => ({
    first,
    second,
    third,
  }),
  listAdjustable: ({ counts, adjustable }) =>
    adjustable ?? STAGE_NAMES.slice(0, counts.length),
  getRanges(config) {
    const range = createRange(1, getMaxOptionCount(config));
    const minPoolSize = config.pool === undefined ? 1 : config.labels.length;
    return {
      first: { ...range, min: minPoolSize },
      second: range,
      third: range,
    };
  },
  getMeasures: (config, state) => ({
    outcomes: listTreeLevels(config, state)[config.labels.length - 1].length,
  }),
  getEquation(config, state) {
    const nodeCounts = listTreeLevels(config, state).map(level => level.length);
    const factors = nodeCounts.map((nodeCount, index) =>
      createChip(STAGE_TONES[index], nodeCount / (nodeCounts[index - 1] ?? 1)),
    );
    const count = nodeCounts[nodeCounts.length - 1];
    return [
      [
        ...joinTerms(factors, '×'),
        '=',
        createChip(
          'purple',
          createPhrase('shapeWidgets:treeDiagram.outcomes', { count }),
        ),
      ],
    ];
  },
  findConfigErrors({ labels, counts, pool, adjustable = [] }) {
    const expectedLength = pool === undefined ? labels.length : 1;
    return listFailures([
      [
        counts.length !== expectedLength,
        `counts must have length ${expectedLength}`,
      ],
      [
        adjustable.some(name => STAGE_NAMES.indexOf(name) >= counts.length),
        'adjustable names a stage that is not in counts',
      ],
    ]);
  },
});
