import { z } from 'zod';
import { createChip, createPhrase } from '../equation';
import { toggleIndex } from '../lists';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';
import { createRowsSchema, getCell, listCellIndexes } from './cells';
import { createProgressChip } from './terms';

export const mirrorSchema = z.strictObject({
  type: z.literal('mirror'),
  /** `X` is a given tile, and `.` is empty. */
  rows: createRowsSchema(/^[.X]+$/),
  symmetry: z
    .enum([
      'vertical',
      'horizontal',
      'both',
      'diagonal',
      'halfTurn',
      'quarterTurn',
    ])
    .default('vertical'),
  challenge: z.strictObject({
    ...challengeTextShape,
    complete: z.literal(true),
  }),
});
export type MirrorConfig = z.output<typeof mirrorSchema>;

/** Lists the cells to which the symmetry maps the cell at `index`. */
export function listImageIndexes(
  { rows, symmetry }: MirrorConfig,
  index: number,
): number[] {
  const columnCount = rows[0].length;
  const { row, column } = getCell(index, columnCount);
  const oppositeRow = rows.length - 1 - row;
  const oppositeColumn = columnCount - 1 - column;
  const images = {
    vertical: [[row, oppositeColumn]],
    horizontal: [[oppositeRow, column]],
    both: [
      [row, oppositeColumn],
      [oppositeRow, column],
      [oppositeRow, oppositeColumn],
    ],
    diagonal: [[column, row]],
    halfTurn: [[oppositeRow, oppositeColumn]],
    quarterTurn: [
      [column, oppositeRow],
      [oppositeRow, oppositeColumn],
      [oppositeColumn, row],
    ],
  }[symmetry];
  return images.map(
    ([imageRow, imageColumn]) => imageRow * columnCount + imageColumn,
  );
}

/** Lists the empty cells that must be shaded to make the given tiles symmetric. */
export function listRequiredIndexes(config: MirrorConfig): number[] {
  const imageIndexes = listCellIndexes(config.rows, 'X').flatMap(index =>
    listImageIndexes(config, index),
  );
  return listCellIndexes(config.rows, '.').filter(index =>
    imageIndexes.includes(index),
  );
}

function countTiles(
  config: MirrorConfig,
  addedIndexes: number[],
): Record<'required' | 'matched' | 'extra', number> {
  const requiredIndexes = listRequiredIndexes(config);
  const matched = addedIndexes.filter(index =>
    requiredIndexes.includes(index),
  ).length;
  return {
    required: requiredIndexes.length,
    matched,
    extra: addedIndexes.length - matched,
  };
}

function countRemainingMoves(
  config: MirrorConfig,
  addedIndexes: number[],
): number {
  const { required, matched, extra } = countTiles(config, addedIndexes);
  return required - matched + extra;
}

/** The state lists the indexes of the added tiles, and a move toggles one. */
export const mirrorModel: WidgetModel<MirrorConfig, number[], number> = {
  createInitialState: () => [],
  listMoves: ({ rows }) => listCellIndexes(rows, '.'),
  applyMove: (_config, addedIndexes, index) => toggleIndex(addedIndexes, index),
  getEquation(config, addedIndexes) {
    const { required, matched, extra } = countTiles(config, addedIndexes);
    const extraChip = createChip(
      'amber',
      createPhrase('shapeWidgets:mirror.extra', { count: extra }),
    );
    return [
      [
        createPhrase('shapeWidgets:mirror.matched'),
        createProgressChip(matched, required),
        ...(extra > 0 ? [extraChip] : []),
      ],
    ];
  },
  isChallengeMet: (config, addedIndexes) =>
    countRemainingMoves(config, addedIndexes) === 0,
  estimateDistance: countRemainingMoves,
  findConfigErrors: ({ rows, symmetry }) =>
    listFailures([
      [
        (symmetry === 'diagonal' || symmetry === 'quarterTurn') &&
          rows.length !== rows[0].length,
        `symmetry ${symmetry} requires a square grid`,
      ],
    ]),
};
