import { z } from 'zod';
import { listFactorPairs } from '../arithmetic';
import { matchesGoals } from '../controls';
import { createChip } from '../equation';
import { createRange, snapToRange } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';

export const factorPairsSchema = z.strictObject({
  type: z.literal('factorPairs'),
  tileCount: z.int().min(4).max(48),
  columns: z.int().min(1),
  challenge: z.strictObject({
    ...challengeTextShape,
    allPairs: z.literal(true).optional(),
    rows: z.int().optional(),
    columns: z.int().optional(),
    remainder: z.int().optional(),
  }),
});
export type FactorPairsConfig = z.output<typeof factorPairsSchema>;

interface FactorPairsState {
  columns: number;
  /** The smaller factor of each pair that the child has made, in ascending order. */
  foundFactors: number[];
}

function arrangeTiles(
  { tileCount }: FactorPairsConfig,
  foundFactors: number[],
  columns: number,
): FactorPairsState {
  return {
    columns,
    foundFactors: listFactorPairs(tileCount)
      .filter(pair => pair.includes(columns) || foundFactors.includes(pair[0]))
      .map(([factor]) => factor),
  };
}

/** A move is the new number of tiles in a row. */
export const factorPairsModel: WidgetModel<
  FactorPairsConfig,
  FactorPairsState,
  number
> = {
  createInitialState: config => arrangeTiles(config, [], config.columns),
  listMoves: (_config, { columns }) => [columns - 1, columns + 1],
  applyMove: (config, { foundFactors }, columns) =>
    arrangeTiles(
      config,
      foundFactors,
      snapToRange(columns, createRange(1, config.tileCount)),
    ),
  getEquation({ tileCount, challenge }, { columns, foundFactors }) {
    const remainder = tileCount % columns;
    const remainderTerms =
      remainder === 0 ? [] : ['+', createChip('amber', remainder)];
    const division = [
      tileCount,
      '=',
      createChip('purple', `${Math.floor(tileCount / columns)} × ${columns}`),
      ...remainderTerms,
    ];
    const pairChips = listFactorPairs(tileCount).map(pair =>
      foundFactors.includes(pair[0])
        ? createChip('green', pair.join(' × '))
        : createChip('gray', '? × ?'),
    );
    return challenge.allPairs ? [division, pairChips] : [division];
  },
  isChallengeMet: ({ tileCount, challenge }, { columns, foundFactors }) =>
    matchesGoals(challenge, {
      allPairs: foundFactors.length === listFactorPairs(tileCount).length,
      rows: Math.floor(tileCount / columns),
      columns,
      remainder: tileCount % columns,
    }),
  findConfigErrors: ({ tileCount, columns }) =>
    listFailures([
      [
        columns > tileCount,
        `columns ${columns} exceeds tileCount ${tileCount}`,
      ],
    ]),
};
