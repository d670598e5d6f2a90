import Fraction from 'fraction.js';
import { z } from 'zod';
import { formatLowestTerms } from '../arithmetic';
import { matchesGoals, type Measures } from '../controls';
import { createChip, createPhrase, type EquationTerm } from '../equation';
import { toggleIndex } from '../lists';
import { fractionGoalSchema } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';
import { type Cell, createRowsSchema, getCell, listCellIndexes } from './cells';
import { calculateGoalDistance } from './goals';
import { createRatioTerms, createSumTerms } from './terms';

export const tileGridSchema = z.strictObject({
  type: z.literal('tileGrid'),
  /** `.` is empty, `o` is shaded, `X` is shaded and fixed, and `_` is not part of the board. */
  rows: createRowsSchema(/^[.oX_]+$/),
  show: z
    .enum(['count', 'area', 'perimeter', 'fraction', 'chance'])
    .default('count'),
  challenge: z.strictObject({
    ...challengeTextShape,
    count: z.int().optional(),
    perimeter: z.int().optional(),
    fraction: fractionGoalSchema.optional(),
    rectangle: z.boolean().optional(),
  }),
});
export type TileGridConfig = z.output<typeof tileGridSchema>;

function listCells({ rows }: TileGridConfig, indexes: number[]): Cell[] {
  return indexes.map(index => getCell(index, rows[0].length));
}

/** Lists the unit edges around the shaded cells, each as the cell whose top or left edge it is. */
export function listBoundaryEdges(
  config: TileGridConfig,
  shadedIndexes: number[],
): Record<'horizontal' | 'vertical', Cell[]> {
  const cells = listCells(config, shadedIndexes);
  const isShaded = (row: number, column: number): boolean =>
    cells.some(cell => cell.row === row && cell.column === column);
  const horizontal: Cell[] = [];
  const vertical: Cell[] = [];
  for (const { row, column } of cells) {
    if (!isShaded(row - 1, column)) {
      horizontal.push({ row, column });
    }
    if (!isShaded(row + 1, column)) {
      horizontal.push({ row: row + 1, column });
    }
    if (!isShaded(row, column - 1)) {
      vertical.push({ row, column });
    }
    if (!isShaded(row, column + 1)) {
      vertical.push({ row, column: column + 1 });
    }
  }
  return { horizontal, vertical };
}

function measureSpan(values: number[]): number {
  return values.length === 0
    ? 0
    : Math.max(...values) - Math.min(...values) + 1;
}

function measureBounds(
  config: TileGridConfig,
  shadedIndexes: number[],
): Record<'width' | 'height', number> {
  const cells = listCells(config, shadedIndexes);
  return {
    width: measureSpan(cells.map(({ column }) => column)),
    height: measureSpan(cells.map(({ row }) => row)),
  };
}

function isRectangle(config: TileGridConfig, shadedIndexes: number[]): boolean {
  const { width, height } = measureBounds(config, shadedIndexes);
  return width > 0 && width * height === shadedIndexes.length;
}

export function listBoardIndexes({ rows }: TileGridConfig): number[] {
  return listCellIndexes(rows, '.oX');
}

function getMeasures(
  config: TileGridConfig,
  shadedIndexes: number[],
): Measures<TileGridConfig['challenge']> {
  const { horizontal, vertical } = listBoundaryEdges(config, shadedIndexes);
  return {
    count: shadedIndexes.length,
    perimeter: horizontal.length + vertical.length,
    fraction: formatLowestTerms(
      shadedIndexes.length,
      listBoardIndexes(config).length,
    ),
    rectangle: isRectangle(config, shadedIndexes),
  };
}

function createRowSumTerms(
  config: TileGridConfig,
  shadedIndexes: number[],
): EquationTerm[] {
  const cells = listCells(config, shadedIndexes);
  return createSumTerms(
    config.rows.map((_, row) => cells.filter(cell => cell.row === row).length),
  );
}

function createAreaTerms(
  config: TileGridConfig,
  shadedIndexes: number[],
): EquationTerm[] {
  const { width, height } = measureBounds(config, shadedIndexes);
  return isRectangle(config, shadedIndexes)
    ? [height, '×', width, '=', createChip('purple', width * height)]
    : createRowSumTerms(config, shadedIndexes);
}

/** The state lists the indexes of the shaded cells, and a move toggles one. */
export const tileGridModel: WidgetModel<TileGridConfig, number[], number> = {
  createInitialState: ({ rows }) => listCellIndexes(rows, 'oX'),
  listMoves: ({ rows }) => listCellIndexes(rows, '.o'),
  applyMove: (_config, shadedIndexes, index) =>
    toggleIndex(shadedIndexes, index),
  getEquation(config, shadedIndexes) {
    const label = createPhrase(`shapeWidgets:tileGrid.labels.${config.show}`);
    switch (config.show) {
      case 'count':
        return [[label, ...createRowSumTerms(config, shadedIndexes)]];
      case 'area':
        return [[label, ...createAreaTerms(config, shadedIndexes)]];
      case 'perimeter': {
        const { horizontal, vertical } = listBoundaryEdges(
          config,
          shadedIndexes,
        );
        return [
          [
            label,
            createChip('blue', horizontal.length),
            '+',
            createChip('pink', vertical.length),
            '=',
            horizontal.length + vertical.length,
          ],
          [
            createPhrase('shapeWidgets:tileGrid.labels.count'),
            createChip('purple', shadedIndexes.length),
          ],
        ];
      }
      case 'fraction':
      case 'chance':
        return [
          [
            label,
            ...createRatioTerms(
              shadedIndexes.length,
              listBoardIndexes(config).length,
            ),
          ],
        ];
    }
  },
  isChallengeMet: (config, shadedIndexes) =>
    matchesGoals(config.challenge, getMeasures(config, shadedIndexes)),
  findConfigErrors: ({ rows }) =>
    listCellIndexes(rows, '.o').length === 0
      ? ['rows have no adjustable cell']
      : [],
  estimateDistance(config, shadedIndexes) {
    const { challenge } = config;
    let distance = calculateGoalDistance(
      challenge,
      getMeasures(config, shadedIndexes),
    );
    if (challenge.fraction !== undefined) {
      const goalCount = new Fraction(challenge.fraction).mul(
        listBoardIndexes(config).length,
      );
      distance += Math.abs(goalCount.valueOf() - shadedIndexes.length);
    }
    if (challenge.rectangle) {
      const { width, height } = measureBounds(config, shadedIndexes);
      distance +=
        (width * height - shadedIndexes.length) / Math.max(1, width, height);
    }
    return distance;
  },
};
