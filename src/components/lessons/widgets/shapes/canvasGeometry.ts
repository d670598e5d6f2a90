import { listIntegers } from '../../../../domain/widgets/range';
import { getCell } from '../../../../domain/widgets/shapes/cells';
import { interpolatePoint } from '../../../../domain/widgets/shapes/plane';
import { getDialDegrees, getDialPoint } from '../dial';
import { CANVAS_WIDTH, type CanvasPoint } from '../WidgetCanvas';

/** Polar angles are in degrees, counterclockwise from the right. */
export function getPolarPoint(
  center: CanvasPoint,
  radius: number,
  degrees: number,
): CanvasPoint {
  return getDialPoint(center, radius, 90 - degrees);
}

/** Returns an angle in -90..270, which is continuous across the upper half plane. */
export function getPolarDegrees(
  center: CanvasPoint,
  point: CanvasPoint,
): number {
  return 90 - getDialDegrees(center, point);
}

export function calculateSine(degrees: number): number {
  return Math.sin((degrees * Math.PI) / 180);
}

export function interpolateCanvasPoint(
  start: CanvasPoint,
  end: CanvasPoint,
  ratio = 0.5,
): CanvasPoint {
  const [x, y] = interpolatePoint([start.x, start.y], [end.x, end.y], ratio);
  return { x, y };
}

/** Lists the vertices of a regular polygon with a horizontal bottom side, clockwise from the top. */
export function listRegularVertices(
  center: CanvasPoint,
  radius: number,
  count: number,
): CanvasPoint[] {
  const stepDegrees = 360 / count;
  const startDegrees = count % 2 === 0 ? -stepDegrees / 2 : 0;
  return listIntegers(0, count - 1).map(index =>
    getDialPoint(center, radius, startDegrees + index * stepDegrees),
  );
}

/** Returns the center of item `index` in a row of `count` items that is centered on `centerX`. */
export function getRowItemX(
  index: number,
  count: number,
  pitch: number,
  centerX = CANVAS_WIDTH / 2,
): number {
  return centerX + (index - (count - 1) / 2) * pitch;
}

/** Lists the centers of `count` items in centered rows. The first row is centered on `origin`. */
export function listWrappedPoints(
  origin: CanvasPoint,
  count: number,
  columnCount: number,
  pitch: number,
): CanvasPoint[] {
  return listIntegers(0, count - 1).map(index => {
    const { row, column } = getCell(index, columnCount);
    const rowLength = Math.min(columnCount, count - row * columnCount);
    return {
      x: getRowItemX(column, rowLength, pitch, origin.x),
      y: origin.y + row * pitch,
    };
  });
}

export function formatPolygonPoints(points: CanvasPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}
