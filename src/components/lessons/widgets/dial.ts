import type { CanvasPoint } from './WidgetCanvas';

/** Dial angles are in degrees, clockwise from the top. */
export function getDialPoint(
  center: CanvasPoint,
  radius: number,
  degrees: number,
): CanvasPoint {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: center.x + radius * Math.sin(radians),
    y: center.y - radius * Math.cos(radians),
  };
}

export function getDialDegrees(
  center: CanvasPoint,
  point: CanvasPoint,
): number {
  return (Math.atan2(point.x - center.x, center.y - point.y) * 180) / Math.PI;
}

/** Returns the SVG path of a clockwise arc. `sweepDegrees` is below 360. */
export function createArcPath(
  center: CanvasPoint,
  radius: number,
  startDegrees: number,
  sweepDegrees: number,
): string {
  const start = getDialPoint(center, radius, startDegrees);
  const end = getDialPoint(center, radius, startDegrees + sweepDegrees);
  const largeArcFlag = sweepDegrees > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
