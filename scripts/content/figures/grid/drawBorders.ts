import { combineDrawings, type Drawing } from '../drawing';
import { listSegments } from '../polygons';
import { drawPolylines, type ShapeStyle } from '../shapes';
import { COLORS, STROKE_WIDTHS } from '../style';
import { formatPoint, formatPolyline } from '../svg';
import { getDirection, type Point } from '../vectors';
import { listCorners, listFilledVertices, type CellTable } from './cells';
import { listTriangles } from './drawCells';
import type { GridSpec } from './gridSchema';

type Edge = [Point, Point];

const GRID_LINE_STYLES: Record<'dark' | 'light', ShapeStyle> = {
  dark: { strokeWidth: STROKE_WIDTHS.thin },
  light: { strokeWidth: STROKE_WIDTHS.thin, opacity: 0.2 },
};

function comparePoints(first: Point, second: Point): number {
  return first.x - second.x || first.y - second.y;
}

/** Returns the sides of a polygon with ordered endpoints, so that a shared side is equal in both polygons. */
function listEdges(vertices: readonly Point[]): Edge[] {
  return listSegments([...vertices, vertices[0]]).map(edge =>
    edge.sort(comparePoints),
  );
}

/** Returns the sides that belong to exactly one of `polygons`. */
function listBoundaryEdges(polygons: readonly Point[][]): Edge[] {
  const boundary = new Map<string, Edge>();
  for (const edge of polygons.flatMap(listEdges)) {
    const key = formatPolyline(edge);
    const isShared = boundary.delete(key);
    if (!isShared) {
      boundary.set(key, edge);
    }
  }
  return [...boundary.values()];
}

/** Draws `edges` without duplicates, joining collinear neighbors to keep the markup short. */
function drawEdges(edges: readonly Edge[], style: ShapeStyle): Drawing {
  const distinctEdges = [
    ...new Map(edges.map(edge => [formatPolyline(edge), edge])).values(),
  ];
  const linesByEnd = new Map<string, Edge>();
  for (const [start, end] of distinctEdges.sort(([first], [second]) =>
    comparePoints(first, second),
  )) {
    const getKey = (point: Point) =>
      `${formatPoint(point)} ${Math.round(getDirection(start, end))}`;
    const lineStart = linesByEnd.get(getKey(start))?.[0] ?? start;
    linesByEnd.delete(getKey(start));
    linesByEnd.set(getKey(end), [lineStart, end]);
  }
  return drawPolylines([...linesByEnd.values()], style);
}

function listRegionEdges(
  regions: readonly string[],
  { cells }: CellTable,
  cellSize: number,
): Edge[] {
  const polygonsByRegion = new Map<string, Point[][]>();
  for (const cell of cells) {
    const region = regions[cell.rowIndex]?.[cell.columnIndex];
    if (region === undefined) {
      throw new Error(
        `regions has no character for row ${cell.rowIndex + 1}, column ${cell.columnIndex + 1}`,
      );
    }
    polygonsByRegion.set(region, [
      ...(polygonsByRegion.get(region) ?? []),
      listCorners(cell, cellSize),
    ]);
  }
  polygonsByRegion.delete('.');
  return [...polygonsByRegion.values()].flatMap(listBoundaryEdges);
}

/** Separates adjacent black cells, between which a dark line is invisible. */
function drawBlackCellDividers(
  { cells }: CellTable,
  cellSize: number,
): Drawing {
  const polygons = cells
    .filter(cell => cell.fill === 'black')
    .map(cell => listFilledVertices(cell, cellSize));
  const boundaryKeys = new Set(listBoundaryEdges(polygons).map(formatPolyline));
  const sharedEdges = polygons
    .flatMap(listEdges)
    .filter(edge => !boundaryKeys.has(formatPolyline(edge)));
  return drawEdges(sharedEdges, {
    stroke: COLORS.white,
    strokeWidth: STROKE_WIDTHS.thin,
    opacity: 0.5,
  });
}

/** Draws the cell lines, the outline and the region borders. A grid with walls has no outline, so that its openings show. */
export function drawBorders(
  spec: GridSpec,
  table: CellTable,
  cellSize: number,
): Drawing {
  const {
    walls,
    regions,
    gridLines = walls || regions ? 'light' : 'dark',
  } = spec;
  const polygons = table.cells.map(cell =>
    cell.rest === 'none'
      ? listFilledVertices(cell, cellSize)
      : listCorners(cell, cellSize),
  );
  const triangles = table.cells
    .flatMap(cell => listTriangles(cell, cellSize))
    .map(area => area.vertices);

  const layers: Drawing[] = [];
  if (gridLines !== 'none') {
    layers.push(
      drawEdges(
        [...polygons, ...triangles].flatMap(listEdges),
        GRID_LINE_STYLES[gridLines],
      ),
      drawBlackCellDividers(table, cellSize),
    );
  }
  if (!walls) {
    layers.push(drawEdges(listBoundaryEdges(polygons), {}));
  }
  if (regions) {
    layers.push(
      drawEdges(listRegionEdges(regions, table, cellSize), {
        strokeWidth: STROKE_WIDTHS.thick,
      }),
    );
  }
  return combineDrawings(layers);
}
