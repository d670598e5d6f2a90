import {
  combineDrawings,
  EMPTY_DRAWING,
  getBounds,
  getCenteredBounds,
  getSize,
  type Bounds,
  type Drawing,
} from './drawing';
import { COLORS, STROKE_WIDTHS } from './style';
import { buildElement, formatPolyline, type Attributes } from './svg';
import { getDirection, getPolarPoint, type Point } from './vectors';

/** SVG paints, such as `FILLS.shade`, `COLORS.gray` or 'none'. The default is a regular dark outline without a fill. */
export interface ShapeStyle {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dashed?: boolean;
  opacity?: number;
  fillRule?: 'evenodd';
}

const ARROWHEAD_LENGTH = 9;

function drawElement(
  tag: string,
  attributes: Attributes,
  bounds: Bounds,
  style: ShapeStyle,
): Drawing {
  const {
    fill = 'none',
    stroke = COLORS.black,
    strokeWidth,
    dashed,
    opacity,
  } = style;
  const markup = buildElement(tag, {
    ...attributes,
    fill,
    'fill-rule': style.fillRule,
    stroke: stroke === 'none' ? undefined : stroke,
    'stroke-width':
      strokeWidth === STROKE_WIDTHS.regular ? undefined : strokeWidth,
    'stroke-dasharray': dashed ? '5 6' : undefined,
    opacity,
  });
  return { markup, bounds, labels: [] };
}

export function drawPath(
  pathData: string,
  bounds: Bounds,
  style: ShapeStyle = {},
): Drawing {
  return drawElement('path', { d: pathData }, bounds, style);
}

/** Draws several polylines as one element, which keeps grids and ticks compact. */
export function drawPolylines(
  polylines: readonly (readonly Point[])[],
  style: ShapeStyle = {},
): Drawing {
  if (polylines.length === 0) {
    return EMPTY_DRAWING;
  }
  return drawPath(
    polylines.map(formatPolyline).join(''),
    getBounds(polylines.flat()),
    style,
  );
}

export function drawLine(
  start: Point,
  end: Point,
  style: ShapeStyle = {},
): Drawing {
  return drawPolylines([[start, end]], style);
}

export function drawPolygon(
  points: readonly Point[],
  style: ShapeStyle = {},
): Drawing {
  return drawPath(`${formatPolyline(points)}Z`, getBounds(points), style);
}

export function drawRectangle(
  bounds: Bounds,
  style: ShapeStyle = {},
  cornerRadius?: number,
): Drawing {
  const attributes = {
    x: bounds.left,
    y: bounds.top,
    ...getSize(bounds),
    rx: cornerRadius,
  };
  return drawElement('rect', attributes, bounds, style);
}

export function drawCircle(
  center: Point,
  radius: number,
  style: ShapeStyle = {},
): Drawing {
  const bounds = getCenteredBounds(center, 2 * radius, 2 * radius);
  return drawElement(
    'circle',
    { cx: center.x, cy: center.y, r: radius },
    bounds,
    style,
  );
}

export function drawEllipse(
  center: Point,
  radiusX: number,
  radiusY: number,
  style: ShapeStyle = {},
): Drawing {
  const bounds = getCenteredBounds(center, 2 * radiusX, 2 * radiusY);
  return drawElement(
    'ellipse',
    { cx: center.x, cy: center.y, rx: radiusX, ry: radiusY },
    bounds,
    style,
  );
}

/** Draws the head of an arrow that arrives at `tip` from the direction of `tail`. */
export function drawArrowhead(
  tail: Point,
  tip: Point,
  style: ShapeStyle = {},
): Drawing {
  const { stroke = COLORS.black, strokeWidth } = style;
  const direction = getDirection(tip, tail);
  const corners = [-24, 24].map(degrees =>
    getPolarPoint(tip, ARROWHEAD_LENGTH, direction + degrees),
  );
  return drawPolygon([tip, ...corners], { fill: stroke, stroke, strokeWidth });
}

export function drawArrow(
  tail: Point,
  tip: Point,
  style: ShapeStyle = {},
): Drawing {
  return combineDrawings([
    drawLine(tail, tip, style),
    drawArrowhead(tail, tip, style),
  ]);
}
