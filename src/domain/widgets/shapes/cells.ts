import { z } from 'zod';

/** More columns would make a cell too small to tap on a 320-point phone. */
const MAX_GRID_SIZE = 6;

export interface Cell {
  row: number;
  column: number;
}

/** Returns the schema of a grid written as rows of equal length, one character for each cell. */
export function createRowsSchema(rowPattern: RegExp): z.ZodArray<z.ZodString> {
  return z
    .array(z.string().max(MAX_GRID_SIZE).regex(rowPattern))
    .min(1)
    .max(MAX_GRID_SIZE)
    .refine(
      rows => rows.every(row => row.length === rows[0].length),
      'rows differ in length',
    );
}

/** A cell index counts in row-major order from the top left. */
export function getCell(index: number, columnCount: number): Cell {
  return { row: Math.floor(index / columnCount), column: index % columnCount };
}

/** Lists the indexes of the cells of `rows` that hold one of `symbols`. */
export function listCellIndexes(rows: string[], symbols: string): number[] {
  return [...rows.join('')].flatMap((symbol, index) =>
    symbols.includes(symbol) ? [index] : [],
  );
}
