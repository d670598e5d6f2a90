import { type Cell, getCell } from '../../../../domain/widgets/shapes/cells';
import { CANVAS_WIDTH, type CanvasPoint } from '../WidgetCanvas';

const MAX_CELL_SIZE = 56;
const MARGIN = 2;

interface CellBounds extends CanvasPoint {
  width: number;
  height: number;
}

export interface CellLayout {
  canvasHeight: number;
  /** The bounds of the whole grid. */
  bounds: CellBounds;
  cellSize: number;
  columnCount: number;
  /** Returns the top-left corner of `cell`. */
  getOrigin(cell: Cell): CanvasPoint;
  getCellBounds(index: number): CellBounds;
  getCellCenter(index: number): CanvasPoint;
}

/** Lays out a grid of tappable cells, centered at the top of the canvas. */
export function createCellLayout(
  rowCount: number,
  columnCount: number,
): CellLayout {
  const cellSize = Math.min(
    MAX_CELL_SIZE,
    (CANVAS_WIDTH - 2 * MARGIN) / columnCount,
  );
  const width = columnCount * cellSize;
  const height = rowCount * cellSize;
  const left = (CANVAS_WIDTH - width) / 2;
  const getOrigin = ({ row, column }: Cell): CanvasPoint => ({
    x: left + column * cellSize,
    y: MARGIN + row * cellSize,
  });
  return {
    canvasHeight: height + 2 * MARGIN,
    bounds: { x: left, y: MARGIN, width, height },
    cellSize,
    columnCount,
    getOrigin,
    getCellBounds: index => ({
      ...getOrigin(getCell(index, columnCount)),
      width: cellSize,
      height: cellSize,
    }),
    getCellCenter(index) {
      const { row, column } = getCell(index, columnCount);
      return getOrigin({ row: row + 0.5, column: column + 0.5 });
    },
  };
}
