import type { GeoboardConfig } from '../../../../../domain/widgets/shapes/geoboard/geoboardSchema';
import type { Point } from '../../../../../domain/widgets/shapes/plane';
import { CANVAS_WIDTH, type CanvasPoint } from '../../WidgetCanvas';

const MAX_CELL_SIZE = 54;
const MAX_GRID_HEIGHT = 270;

/** Leaves room for the handles and labels on the border. */
const HANDLE_MARGIN = 26;

interface GeoboardLayout {
  canvasHeight: number;
  cellSize: number;
  /** The props of `GridLines`. */
  grid: CanvasPoint & { rows: number; columns: number; cellWidth: number };
  getCanvasPoint(point: Point): CanvasPoint;
  getGridPoint(point: CanvasPoint): Point;
}

export interface GeoboardDrawingProps {
  config: GeoboardConfig;
  points: Point[];
  layout: GeoboardLayout;
}

type Extent = Pick<GeoboardConfig, 'bottomLeft' | 'columns' | 'rows'> & {
  margin: number;
};

function getExtent({
  mode,
  bottomLeft,
  columns,
  rows,
}: GeoboardConfig): Extent {
  if (mode !== 'pythagorean') {
    return { bottomLeft, columns, rows, margin: HANDLE_MARGIN };
  }
  // The squares on the three sides extend beyond the range of the points.
  return {
    bottomLeft: [-rows, -columns],
    columns: columns + 2 * rows,
    rows: rows + 2 * columns,
    margin: 2,
  };
}

export function createGeoboardLayout(config: GeoboardConfig): GeoboardLayout {
  const { bottomLeft, columns, rows, margin } = getExtent(config);
  const cellSize = Math.min(
    MAX_CELL_SIZE,
    (CANVAS_WIDTH - 2 * margin) / columns,
    MAX_GRID_HEIGHT / rows,
  );
  const left = (CANVAS_WIDTH - columns * cellSize) / 2;
  const originX = left - bottomLeft[0] * cellSize;
  const originY = margin + (bottomLeft[1] + rows) * cellSize;
  return {
    canvasHeight: rows * cellSize + 2 * margin,
    cellSize,
    grid: { x: left, y: margin, rows, columns, cellWidth: cellSize },
    getCanvasPoint: ([x, y]) => ({
      x: originX + x * cellSize,
      y: originY - y * cellSize,
    }),
    getGridPoint: ({ x, y }) => [
      (x - originX) / cellSize,
      (originY - y) / cellSize,
    ],
  };
}
