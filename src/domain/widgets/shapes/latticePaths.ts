import { z } from 'zod';
import { matchesGoals } from '../controls';
import { createChip, createPhrase } from '../equation';
import { toggleIndex } from '../lists';
import { listIntegers } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';
import { isSamePoint, type Point, pointSchema } from './plane';

export const latticePathsSchema = z.strictObject({
  type: z.literal('latticePaths'),
  columns: z.int().min(1).max(4),
  rows: z.int().min(1).max(4),
  blocked: z.array(pointSchema).default([]),
  challenge: z.strictObject({
    ...challengeTextShape,
    paths: z.int(),
    blockedCount: z.int().optional(),
  }),
});
export type LatticePathsConfig = z.output<typeof latticePathsSchema>;

/** Lists the nodes in row-major order, from the start at the bottom left to the end at the top right. */
export function listLatticeNodes({
  columns,
  rows,
}: LatticePathsConfig): Point[] {
  return listIntegers(0, rows).flatMap(y =>
    listIntegers(0, columns).map((x): Point => [x, y]),
  );
}

/** Returns the number of paths of right and up steps from the start to each node. */
export function countPaths(
  { columns, rows }: LatticePathsConfig,
  blockedIndexes: number[],
): number[] {
  const rowLength = columns + 1;
  const counts = [1];
  for (let index = 1; index < rowLength * (rows + 1); index += 1) {
    const fromLeft = index % rowLength === 0 ? 0 : counts[index - 1];
    const fromBelow = index < rowLength ? 0 : counts[index - rowLength];
    counts.push(blockedIndexes.includes(index) ? 0 : fromLeft + fromBelow);
  }
  return counts;
}

function listBlockableIndexes({ columns, rows }: LatticePathsConfig): number[] {
  return listIntegers(1, (columns + 1) * (rows + 1) - 2);
}

function createInitialState(config: LatticePathsConfig): number[] {
  const nodes = listLatticeNodes(config);
  return listBlockableIndexes(config).filter(index =>
    config.blocked.some(point => isSamePoint(point, nodes[index])),
  );
}

/** The state lists the indexes of the blocked nodes, and a move toggles one. */
export const latticePathsModel: WidgetModel<
  LatticePathsConfig,
  number[],
  number
> = {
  createInitialState,
  listMoves: listBlockableIndexes,
  applyMove: (_config, blockedIndexes, index) =>
    toggleIndex(blockedIndexes, index),
  getEquation(config, blockedIndexes) {
    const counts = countPaths(config, blockedIndexes);
    const endIndex = counts.length - 1;
    return [
      [
        createChip('blue', counts[endIndex - 1]),
        '+',
        createChip('amber', counts[endIndex - config.columns - 1]),
        '=',
        createChip(
          'purple',
          createPhrase('shapeWidgets:latticePaths.paths', {
            count: counts[endIndex],
          }),
        ),
      ],
    ];
  },
  isChallengeMet(config, blockedIndexes) {
    const counts = countPaths(config, blockedIndexes);
    return matchesGoals(config.challenge, {
      paths: counts[counts.length - 1],
      blockedCount: blockedIndexes.length,
    });
  },
  findConfigErrors: config =>
    listFailures([
      [
        createInitialState(config).length !== config.blocked.length,
        'blocked must list distinct nodes other than the start and the end',
      ],
    ]),
};
