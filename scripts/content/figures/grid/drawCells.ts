import {
  combineDrawings,
  EMPTY_DRAWING,
  getBounds,
  getCenter,
  translateDrawing,
  type Drawing,
} from '../drawing';
import { drawCircle, drawPolylines } from '../shapes';
import { FILLS, FONT_SIZES, getTextColor, type FillName } from '../style';
import { drawText, fitFontSize } from '../text';
import { drawToken } from '../tokens/drawToken';
import type { Point } from '../vectors';
import { listCorners, listFilledVertices, type PositionedCell } from './cells';

interface Area {
  fillName: FillName;
  vertices: Point[];
}

const MIN_OBJECT_CELL_SIZE = 18;
const MAX_FONT_SIZE = 22;

/** Draws all areas of one fill as one element. */
function drawAreas(areas: readonly Area[]): Drawing {
  const fillNames = [...new Set(areas.map(area => area.fillName))].filter(
    fillName => fillName !== 'none',
  );
  return combineDrawings(
    fillNames.map(fillName =>
      drawPolylines(
        areas
          .filter(area => area.fillName === fillName)
          .map(area => area.vertices),
        { fill: FILLS[fillName], stroke: 'none' },
      ),
    ),
  );
}

/** Returns the half or the quarters of `cell`. */
export function listTriangles(cell: PositionedCell, cellSize: number): Area[] {
  if (cell.half) {
    return [
      {
        fillName: cell.fill ?? 'shade',
        vertices: listFilledVertices(cell, cellSize),
      },
    ];
  }
  const corners = listCorners(cell, cellSize);
  const center = getCenter(getBounds(corners));
  return (cell.quarters ?? []).map((fillName, index) => ({
    fillName,
    vertices: [corners[index], corners[(index + 1) % corners.length], center],
  }));
}

export function drawCellFills(
  cells: readonly PositionedCell[],
  cellSize: number,
): Drawing {
  const squares = cells.map(cell => ({
    fillName: (cell.half ? cell.rest : cell.fill) ?? 'white',
    vertices: listCorners(cell, cellSize),
  }));
  return combineDrawings([
    drawAreas(squares),
    drawAreas(cells.flatMap(cell => listTriangles(cell, cellSize))),
  ]);
}

export function drawHole(center: Point, cellSize: number): Drawing {
  return drawCircle(center, Math.min(0.26 * cellSize, 9), {
    fill: FILLS.white,
  });
}

export function drawCellContent(
  cell: PositionedCell,
  cellSize: number,
): Drawing {
  if (cell.object !== undefined && cellSize < MIN_OBJECT_CELL_SIZE) {
    throw new Error(
      `object "${cell.object}" is illegible in a cell of ${cellSize} points; the minimum is ${MIN_OBJECT_CELL_SIZE}`,
    );
  }
  const bounds = getBounds(listCorners(cell, cellSize));
  const center = getCenter(bounds);
  const textSpace = { width: cellSize - 3, height: cellSize - 2 };
  const fontSize = fitFontSize(
    cell.text ?? '',
    textSpace,
    Math.min(0.52 * cellSize, MAX_FONT_SIZE),
  );
  const isTextOnBlack = cell.fill === 'black' && cell.shape === undefined;
  const color = cell.color ?? (isTextOnBlack ? 'white' : undefined);
  const token = drawToken(
    { ...cell, fill: cell.shapeFill, color },
    (cell.shape ? 0.72 : 0.8) * cellSize,
    fontSize,
  );
  const noteStyle = {
    fontSize: FONT_SIZES.small,
    anchor: 'start',
    color: getTextColor(cell.fill),
  } as const;

  return combineDrawings([
    translateDrawing(token, { x: center.x, y: center.y + (cell.note ? 5 : 0) }),
    drawText(
      cell.note ?? '',
      { x: bounds.left + 4, y: bounds.top + 10 },
      noteStyle,
    ),
    cell.hole ? drawHole(center, cellSize) : EMPTY_DRAWING,
  ]);
}
