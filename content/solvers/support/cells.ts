import { listDistinct } from './collections';
import { listReachableStates } from './search';

/** Counted from 0 at the top left, unlike the `paths` of a grid figure, which count from 1. */
export type Cell = readonly [row: number, column: number];

/** Returns, in reading order, the cells of `rows` that hold one of `symbols`. A row has one character for each cell. */
export function parseCells(rows: readonly string[], symbols = '#'): Cell[] {
  return rows.flatMap((text, row) =>
    [...text].flatMap((symbol, column): Cell[] =>
      symbols.includes(symbol) ? [[row, column]] : [],
    ),
  );
}

export function hasCell(cells: readonly Cell[], [row, column]: Cell): boolean {
  return cells.some(cell => cell[0] === row && cell[1] === column);
}

/** Returns the neighbors above, to the right, below and to the left, in that order. */
export function listAdjacentCells([row, column]: Cell): Cell[] {
  return [
    [row - 1, column],
    [row, column + 1],
    [row + 1, column],
    [row, column - 1],
  ];
}

/** Translates `cells` to touch row 0 and column 0, and sorts them in reading order. */
export function normalizeCells(cells: readonly Cell[]): Cell[] {
  const minRow = Math.min(...cells.map(([row]) => row));
  const minColumn = Math.min(...cells.map(([, column]) => column));
  return cells
    .map(([row, column]): Cell => [row - minRow, column - minColumn])
    .sort((left, right) => left[0] - right[0] || left[1] - right[1]);
}

/** Rotates `cells` a quarter turn clockwise and normalizes them. */
export function rotateCells(cells: readonly Cell[]): Cell[] {
  return normalizeCells(cells.map(([row, column]) => [column, -row]));
}

/** Reflects `cells` left to right and normalizes them. */
export function reflectCells(cells: readonly Cell[]): Cell[] {
  return normalizeCells(cells.map(([row, column]) => [row, -column]));
}

/** Returns the distinct normalized rotations of `cells`. */
export function listRotations(cells: readonly Cell[]): Cell[][] {
  const quarterTurn = rotateCells(cells);
  const halfTurn = rotateCells(quarterTurn);
  return listDistinct([
    normalizeCells(cells),
    quarterTurn,
    halfTurn,
    rotateCells(halfTurn),
  ]);
}

/** Returns the distinct normalized rotations and reflections of `cells`. */
export function listOrientations(cells: readonly Cell[]): Cell[][] {
  return listDistinct([
    ...listRotations(cells),
    ...listRotations(reflectCells(cells)),
  ]);
}

/** Returns true when `left` is a translation of `right`. */
export function haveSameShape(
  left: readonly Cell[],
  right: readonly Cell[],
): boolean {
  return (
    JSON.stringify(normalizeCells(left)) ===
    JSON.stringify(normalizeCells(right))
  );
}

/** Returns true when `cells` form one region joined along edges. */
export function areCellsConnected(cells: readonly Cell[]): boolean {
  if (cells.length === 0) {
    return false;
  }
  const region = listReachableStates(cells[0], cell =>
    listAdjacentCells(cell).filter(neighbor => hasCell(cells, neighbor)),
  );
  return region.length === cells.length;
}

export function calculateCellPerimeter(cells: readonly Cell[]): number {
  return cells
    .flatMap(listAdjacentCells)
    .filter(neighbor => !hasCell(cells, neighbor)).length;
}
