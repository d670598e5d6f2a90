import { hasCell, listRotations, parseCells } from './cells';
import { listRange } from './collections';
import { listCartesianProduct } from './combinatorics';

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

export function translateCells(cells, offset) {
  return cells.map(cell => translateCell(cell, offset));
}

/** Translates `cells` so that `cells[0]` is at the anchor cell. */
export function anchorCells(cells, [anchorRow, anchorColumn]) {
  const [firstRow, firstColumn] = cells[0];
  return translateCells(cells, [
    anchorRow - firstRow,
    anchorColumn - firstColumn,
  ]);
}

/** Returns every translation of `shape` that lies inside `region`. */
export function listTranslations(shape, region) {
  return region
    .map(anchor => anchorCells(shape, anchor))
    .filter(cells => cells.every(cell => hasCell(region, cell)));
}

export function listRectangleCells(rowCount, columnCount) {
  return listCartesianProduct([
    listRange(0, rowCount - 1),
    listRange(0, columnCount - 1),
  ]);
}

/** Returns the cells, as `[y, x]`, that a rectangle with integer coordinates covers. */
export function listCoveredCells([x, y, width, height]) {
  return translateCells(listRectangleCells(height, width), [y, x]);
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
  return shapes.flatMap(shape => {
    const tile = anchorCells(shape, cells[0]);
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

/** Returns every partition of `cells`, which must be in reading order, into dominoes. */
export function listDominoTilings(cells) {
  return listTilings(cells, listRotations(parseCells(['##'])));
}
