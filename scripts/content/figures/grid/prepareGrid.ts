import {
  combineDrawings,
  createSpacer,
  EMPTY_DRAWING,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { mapWithErrorPath } from '../mapWithErrorPath';
import type { ScalableFigure } from '../scaling';
import { drawArrowhead, drawLine, drawPolylines } from '../shapes';
import { COLORS, FONT_SIZES, STROKE_WIDTHS } from '../style';
import { drawTextBeside } from '../text';
import { getDirection, getPolarPoint, type Point } from '../vectors';
import { resolveCells, type CellTable } from './cells';
import { drawBorders } from './drawBorders';
import { drawCellContent, drawCellFills, drawHole } from './drawCells';
import type { GridSpec, GridStroke } from './gridSchema';

interface GridLayout extends CellTable {
  cellSize: number;
}

const CELL_SIZES = { min: 11, max: 46, choice: 20 };
const PATH_WIDTH = 3;
const FOLD_OVERHANG = 7;

/** Converts distances in cells from the top left corner. */
function locatePosition(
  [down, across]: [number, number],
  { rowCount, columnCount, cellSize }: GridLayout,
): Point {
  if (down < 0 || down > rowCount || across < 0 || across > columnCount) {
    throw new RangeError(
      `position [${down}, ${across}] is outside [0..${rowCount} down, 0..${columnCount} across]`,
    );
  }
  return { x: across * cellSize, y: down * cellSize };
}

/** Converts a 1-based row and column. One step outside the grid is valid, for entrances and exits. */
function locateCell(
  [row, column]: [number, number],
  { rowCount, columnCount, cellSize }: GridLayout,
): Point {
  if (row < 0 || row > rowCount + 1 || column < 0 || column > columnCount + 1) {
    throw new RangeError(
      `cell [${row}, ${column}] is outside [row 1..${rowCount}, column 1..${columnCount}]`,
    );
  }
  return { x: (column - 0.5) * cellSize, y: (row - 0.5) * cellSize };
}

function drawStroke(
  points: readonly Point[],
  { color = 'purple', dashed, arrow }: GridStroke,
): Drawing {
  const style = { stroke: COLORS[color], strokeWidth: PATH_WIDTH, dashed };
  const [tail, tip] = points.slice(-2);
  return combineDrawings([
    drawPolylines([points], style),
    arrow ? drawArrowhead(tail, tip, style) : EMPTY_DRAWING,
  ]);
}

/** Draws a path through cell centers. It stops short of the content of its last cell, which would hide the arrowhead. */
function drawCellPath(path: GridStroke, layout: GridLayout): Drawing {
  const points = path.through.map(pair => locateCell(pair, layout));
  const [row, column] = path.through[path.through.length - 1];
  const lastCell = layout.cells.find(
    cell => cell.rowIndex === row - 1 && cell.columnIndex === column - 1,
  );
  const inset =
    lastCell?.object || lastCell?.shape || lastCell?.text
      ? 0.4 * layout.cellSize
      : 0;
  const [previous, last] = points.slice(-2);
  const tip = getPolarPoint(last, inset, getDirection(last, previous));
  return drawStroke([...points.slice(0, -1), tip], { arrow: true, ...path });
}

function drawFold([start, end]: Point[], overhang: number): Drawing {
  const direction = getDirection(start, end);
  return combineDrawings([
    // Hides the cell line that would fill the gaps between the dashes.
    drawLine(
      getPolarPoint(start, 3, direction),
      getPolarPoint(end, -3, direction),
      { stroke: COLORS.white },
    ),
    drawLine(
      getPolarPoint(start, -overhang, direction),
      getPolarPoint(end, overhang, direction),
      { stroke: COLORS.red, strokeWidth: 2.5, dashed: true },
    ),
  ]);
}

function drawEdgeLabels(
  spec: GridSpec,
  { rowCount, columnCount, cellSize }: GridLayout,
): Drawing[] {
  const edges = [
    {
      name: 'top',
      count: columnCount,
      degrees: -90,
      getPoint: (x: number) => ({ x, y: 0 }),
    },
    {
      name: 'bottom',
      count: columnCount,
      degrees: 90,
      getPoint: (x: number) => ({ x, y: rowCount * cellSize }),
    },
    {
      name: 'left',
      count: rowCount,
      degrees: 180,
      getPoint: (y: number) => ({ x: 0, y }),
    },
    {
      name: 'right',
      count: rowCount,
      degrees: 0,
      getPoint: (y: number) => ({ x: columnCount * cellSize, y }),
    },
  ] as const;
  const style = {
    color: COLORS.purple,
    fontSize: cellSize < 30 ? FONT_SIZES.small : FONT_SIZES.regular,
  };
  return edges.flatMap(({ name, count, degrees, getPoint }) => {
    const labels = spec[name];
    if (labels && labels.length !== count) {
      throw new Error(
        `${name} has ${labels.length} labels, expected ${count}; write '' for no label`,
      );
    }
    return (labels ?? []).map((label, index) =>
      drawTextBeside(
        label,
        getPoint((index + 0.5) * cellSize),
        degrees,
        6,
        style,
      ),
    );
  });
}

function drawGrid(
  spec: GridSpec,
  layout: GridLayout,
  context: RenderContext,
): Drawing {
  const { walls = [], paths = [], lines = [], folds = [], holes = [] } = spec;
  const { cells, cellSize, rowCount, columnCount } = layout;
  const locatePositions = (pairs: [number, number][]) =>
    pairs.map(pair => locatePosition(pair, layout));
  const foldOverhang = context.usage === 'choice' ? 0 : FOLD_OVERHANG;
  return combineDrawings([
    createSpacer({
      left: 0,
      top: 0,
      right: columnCount * cellSize,
      bottom: rowCount * cellSize,
    }),
    drawCellFills(cells, cellSize),
    drawBorders(spec, layout, cellSize),
    drawPolylines(mapWithErrorPath('walls', walls, locatePositions), {
      strokeWidth: STROKE_WIDTHS.thick,
    }),
    ...mapWithErrorPath('folds', folds, fold =>
      drawFold(locatePositions(fold), foldOverhang),
    ),
    ...mapWithErrorPath('lines', lines, line =>
      drawStroke(locatePositions(line.through), line),
    ),
    ...mapWithErrorPath('paths', paths, path => drawCellPath(path, layout)),
    ...cells.map(cell => drawCellContent(cell, cellSize)),
    ...mapWithErrorPath('holes', holes, hole =>
      drawHole(locatePosition(hole, layout), cellSize),
    ),
    ...drawEdgeLabels(spec, layout),
  ]);
}

/** The scale of the result is the side of one cell in points. */
export function prepareGrid(
  spec: GridSpec,
  context: RenderContext,
): ScalableFigure {
  const table = resolveCells(spec);
  const fixedSize =
    spec.cell ?? (context.usage === 'choice' ? CELL_SIZES.choice : undefined);
  return {
    minScale: fixedSize ?? CELL_SIZES.min,
    maxScale: fixedSize ?? CELL_SIZES.max,
    drawAtScale: scale =>
      drawGrid(spec, { ...table, cellSize: Math.floor(scale) }, context),
  };
}
