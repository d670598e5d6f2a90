import { z } from 'zod';
import { matchesGoals } from '../controls';
import { createChip, createPhrase } from '../equation';
import { toggleIndex } from '../lists';
import { listIntegers } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';
import { getCell, listCellIndexes } from './cells';

/** The number of cells along each side of the unfolded sheet. */
export const SHEET_SIZE = 4;

export const paperFoldSchema = z.strictObject({
  type: z.literal('paperFold'),
  /** Each crease halves the sheet: right onto left, or bottom onto top. */
  folds: z
    .array(z.enum(['vertical', 'horizontal']))
    .min(1)
    .max(3),
  challenge: z.strictObject({
    ...challengeTextShape,
    holes: z.int().optional(),
    pattern: z
      .array(
        z
          .string()
          .length(SHEET_SIZE)
          .regex(/^[.o]+$/),
      )
      .length(SHEET_SIZE)
      .optional(),
  }),
});
export type PaperFoldConfig = z.output<typeof paperFoldSchema>;

export function measureFoldedSheet({
  folds,
}: PaperFoldConfig): Record<'rowCount' | 'columnCount', number> {
  const verticalCount = folds.filter(fold => fold === 'vertical').length;
  return {
    rowCount: SHEET_SIZE / 2 ** (folds.length - verticalCount),
    columnCount: SHEET_SIZE / 2 ** verticalCount,
  };
}

/** Successive strips of `foldedSize` cells are mirror images of each other. */
function foldCoordinate(coordinate: number, foldedSize: number): number {
  const offset = coordinate % foldedSize;
  const isMirrored = Math.floor(coordinate / foldedSize) % 2 === 1;
  return isMirrored ? foldedSize - 1 - offset : offset;
}

/** Lists the cells of the unfolded sheet that lie under the punched cells of the folded one. */
export function listHoleIndexes(
  config: PaperFoldConfig,
  punchIndexes: number[],
): number[] {
  const { rowCount, columnCount } = measureFoldedSheet(config);
  return listIntegers(0, SHEET_SIZE ** 2 - 1).filter(index => {
    const { row, column } = getCell(index, SHEET_SIZE);
    return punchIndexes.includes(
      foldCoordinate(row, rowCount) * columnCount +
        foldCoordinate(column, columnCount),
    );
  });
}

/** The state lists the punched cells of the folded sheet, and a move toggles one. */
export const paperFoldModel: WidgetModel<PaperFoldConfig, number[], number> = {
  createInitialState: () => [],
  listMoves(config) {
    const { rowCount, columnCount } = measureFoldedSheet(config);
    return listIntegers(0, rowCount * columnCount - 1);
  },
  applyMove: (_config, punchIndexes, index) => toggleIndex(punchIndexes, index),
  getEquation({ folds }, { length: punchCount }) {
    const layerCount = 2 ** folds.length;
    const holesChip = createChip(
      'purple',
      createPhrase('shapeWidgets:paperFold.holes', {
        count: punchCount * layerCount,
      }),
    );
    // A single fold is for children who do not multiply yet.
    if (folds.length === 1) {
      return [
        [
          createPhrase('shapeWidgets:paperFold.punches', { count: punchCount }),
          holesChip,
        ],
      ];
    }
    const layersChip = createChip(
      'amber',
      createPhrase('shapeWidgets:paperFold.layers', { count: layerCount }),
    );
    return [[punchCount, '×', layersChip, '=', holesChip]];
  },
  isChallengeMet(config, punchIndexes) {
    const { pattern } = config.challenge;
    const holeIndexes = listHoleIndexes(config, punchIndexes);
    return (
      matchesGoals(config.challenge, { holes: holeIndexes.length }) &&
      (pattern === undefined ||
        listCellIndexes(pattern, 'o').join() === holeIndexes.join())
    );
  },
  findConfigErrors(config) {
    const { rowCount, columnCount } = measureFoldedSheet(config);
    return listFailures([
      [
        Math.min(rowCount, columnCount) < 1,
        'folds has more than two creases in one direction',
      ],
    ]);
  },
};
