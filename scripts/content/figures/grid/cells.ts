import type { Point } from '../vectors';
import type { Cell, GridSpec } from './gridSchema';

export interface PositionedCell extends Cell {
  rowIndex: number;
  columnIndex: number;
}

export interface CellTable {
  /** Excludes absent cells. */
  cells: PositionedCell[];
  rowCount: number;
  columnCount: number;
}

/** `null` marks an absent cell. */
const DEFAULT_LEGEND: Record<string, Cell | null> = {
  '.': {},
  '#': { fill: 'shade' },
  '?': { text: '?', fill: 'light', color: 'purple' },
  _: null,
  ' ': null,
};

/** The index, in `listCorners`, of the corner that a half cell lacks. */
const OPPOSITE_CORNER_INDEXES = { se: 0, sw: 1, nw: 2, ne: 3 };

export function resolveCells(spec: GridSpec): CellTable {
  const entries = spec.cells ?? spec.rows?.map(row => [...row]);
  if (entries === undefined || (spec.cells && spec.rows)) {
    throw new Error('a grid needs exactly one of rows and cells');
  }
  const columnCount = Math.max(...entries.map(row => row.length));
  const legend = { ...DEFAULT_LEGEND, ...spec.legend };
  const resolveSymbol = (symbol: string) =>
    Object.hasOwn(legend, symbol) ? legend[symbol] : { text: symbol };
  const cells = entries.flatMap((row, rowIndex) =>
    row.flatMap((entry, columnIndex) => {
      const cell = typeof entry === 'string' ? resolveSymbol(entry) : entry;
      return cell === null ? [] : [{ ...cell, rowIndex, columnIndex }];
    }),
  );
  return { cells, rowCount: entries.length, columnCount };
}

/** Returns the corners of `cell` clockwise from the top left. */
export function listCorners(
  { rowIndex, columnIndex }: PositionedCell,
  cellSize: number,
): Point[] {
  const [left, right] = [columnIndex * cellSize, (columnIndex + 1) * cellSize];
  const [top, bottom] = [rowIndex * cellSize, (rowIndex + 1) * cellSize];
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Returns the vertices of the area that `cell.fill` covers: a square, or a triangle for a half cell. */
export function listFilledVertices(
  cell: PositionedCell,
  cellSize: number,
): Point[] {
  const omittedIndex = cell.half && OPPOSITE_CORNER_INDEXES[cell.half];
  return listCorners(cell, cellSize).filter(
    (_, index) => index !== omittedIndex,
  );
}
