import { hasCell } from '../../support/cells';
import { listRange } from '../../support/collections';
import { listCartesianProduct } from '../../support/combinatorics';

/** Row and column offsets of one step. */
export const STEP_OFFSETS = {
  up: [-1, 0],
  right: [0, 1],
  down: [1, 0],
  left: [0, -1],
};

export function translateCell([row, column], [rowOffset, columnOffset]) {
  return [row + rowOffset, column + columnOffset];
}

export function listRectangleCells(rowCount, columnCount) {
  return listCartesianProduct([
    listRange(0, rowCount - 1),
    listRange(0, columnCount - 1),
  ]);
}

/** Rotates `rows`, which have one character for each cell, by a half turn. */
export function rotateRowsHalfTurn(rows) {
  return rows.map(row => [...row].reverse().join('')).reverse();
}

/**
 * Returns every partition of `cells` into at most `maxTileCount` translated
 * copies of `shapes`. `cells` and each shape must be in reading order.
 */
export function listTilings(cells, shapes, maxTileCount = cells.length) {
  if (cells.length === 0) {
    return [[]];
  }
  if (maxTileCount === 0) {
    return [];
  }
  const [firstRow, firstColumn] = cells[0];
  return shapes.flatMap(shape => {
    const offset = [firstRow - shape[0][0], firstColumn - shape[0][1]];
    const tile = shape.map(cell => translateCell(cell, offset));
    if (!tile.every(cell => hasCell(cells, cell))) {
      return [];
    }
    const remainingCells = cells.filter(cell => !hasCell(tile, cell));
    return listTilings(remainingCells, shapes, maxTileCount - 1).map(tiles => [
      tile,
      ...tiles,
    ]);
  });
}
