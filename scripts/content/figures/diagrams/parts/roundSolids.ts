import {
  combineDrawings,
  EMPTY_DRAWING,
  getCenteredBounds,
  type Drawing,
} from '../../drawing';
import { drawCircle, drawEllipse, drawLine, drawPath } from '../../shapes';
import { COLORS, STROKE_WIDTHS, type FillName } from '../../style';
import { formatPoint, formatPolyline } from '../../svg';
import { drawTextBeside, measureText } from '../../text';
import { ORIGIN, type Point } from '../../vectors';
import { getLitFill } from './projection';
import { drawAltitude, drawEdgeLabel, type SolidLabels } from './solidLabels';

/** The height of a projected base as a fraction of its width. */
const BASE_RATIO = 0.28;

/** Lengths are in points. The base is centered on the origin. */
interface RoundSolidOptions {
  size: readonly number[];
  fill: FillName;
  labels: SolidLabels;
  water?: number;
}

/** Returns the path command for one half of the base, from its left end to its right end. */
function formatBaseArc(radius: number, half: 'front' | 'back'): string {
  const radii = formatPoint({ x: radius, y: radius * BASE_RATIO });
  return `A${radii} 0 0 ${half === 'back' ? 1 : 0} ${formatPoint({ x: radius, y: 0 })}`;
}

/** Draws the curved surface between the base and `topCorners`, which run from right to left. */
function drawLateralSurface(
  radius: number,
  topCorners: readonly Point[],
  fill: FillName,
  stroke: string,
): Drawing {
  const outline = formatPolyline([
    { x: radius, y: 0 },
    ...topCorners,
    { x: -radius, y: 0 },
  ]);
  const bounds = {
    left: -radius,
    top: topCorners[0].y,
    right: radius,
    bottom: radius * BASE_RATIO,
  };
  return drawPath(`${outline}${formatBaseArc(radius, 'front')}Z`, bounds, {
    fill: getLitFill(fill, 'front'),
    stroke,
  });
}

function drawCylinderBody(
  radius: number,
  height: number,
  fill: FillName,
  stroke: string,
): Drawing {
  return combineDrawings([
    drawLateralSurface(
      radius,
      [
        { x: radius, y: -height },
        { x: -radius, y: -height },
      ],
      fill,
      stroke,
    ),
    drawEllipse({ x: 0, y: -height }, radius, radius * BASE_RATIO, {
      fill: getLitFill(fill, 'top'),
      stroke,
    }),
  ]);
}

function drawBaseOutline(radius: number): Drawing {
  const bounds = getCenteredBounds(ORIGIN, 2 * radius, 2 * radius * BASE_RATIO);
  const start = `M${formatPoint({ x: -radius, y: 0 })}`;
  return combineDrawings([
    drawPath(start + formatBaseArc(radius, 'back'), bounds, {
      stroke: COLORS.gray,
      strokeWidth: STROKE_WIDTHS.thin,
      dashed: true,
    }),
    drawPath(start + formatBaseArc(radius, 'front'), bounds),
  ]);
}

/** Draws a radius or a diameter, with its label in the direction `degrees`, inside the base if it fits. */
function drawBaseMeasure(
  labels: SolidLabels,
  center: Point,
  radius: number,
  degrees: number,
): Drawing {
  const text = labels.diameter ?? labels.radius;
  if (text === undefined) {
    return EMPTY_DRAWING;
  }
  const startX = labels.diameter === undefined ? 0 : -radius;
  const baseRadiusY = radius * BASE_RATIO;
  const labelOffset =
    baseRadiusY > 1.5 * measureText(text).height ? 0 : baseRadiusY;
  const midpoint = { x: (startX + radius) / 2, y: center.y };
  return combineDrawings([
    drawLine(
      { x: startX, y: center.y },
      { x: radius, y: center.y },
      { stroke: COLORS.purple },
    ),
    drawCircle(center, 3, { fill: COLORS.purple, stroke: 'none' }),
    drawTextBeside(text, midpoint, degrees, labelOffset + 3, {
      color: COLORS.purple,
    }),
  ]);
}

export function drawCylinder({
  size: [radius, height],
  fill,
  labels,
  water = 0,
}: RoundSolidOptions): Drawing {
  const topCenter = { x: 0, y: -height };
  return combineDrawings([
    drawCylinderBody(radius, height, fill, 'none'),
    water > 0
      ? drawCylinderBody(radius, water, 'blue', COLORS.blue)
      : EMPTY_DRAWING,
    drawBaseOutline(radius),
    ...[-radius, radius].map(x => drawLine({ x, y: 0 }, { x, y: -height })),
    drawEllipse(topCenter, radius, radius * BASE_RATIO),
    drawBaseMeasure(labels, topCenter, radius, -90),
    drawEdgeLabel(
      labels.height,
      { x: radius, y: 0 },
      { x: radius, y: -height },
    ),
    drawEdgeLabel(
      labels.water,
      { x: -radius, y: -water },
      { x: -radius, y: 0 },
    ),
  ]);
}

export function drawCone({
  size: [radius, height],
  fill,
  labels,
}: RoundSolidOptions): Drawing {
  const apex = { x: 0, y: -height };
  return combineDrawings([
    drawLateralSurface(radius, [apex], fill, COLORS.black),
    drawBaseOutline(radius),
    drawAltitude(labels.height, ORIGIN, apex),
    drawBaseMeasure(labels, ORIGIN, radius, 90),
    drawEdgeLabel(labels.slant, { x: radius, y: 0 }, apex),
  ]);
}
