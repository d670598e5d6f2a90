import { combineDrawings, getCenteredBounds, type Drawing } from '../drawing';
import { listRegularVertices, listStarVertices } from '../polygons';
import {
  drawCircle,
  drawPath,
  drawPolygon,
  drawRectangle,
  type ShapeStyle,
} from '../shapes';
import { FILLS, STROKE_WIDTHS, type FillName } from '../style';
import { formatNumber } from '../svg';
import { ORIGIN, type Point } from '../vectors';

/** Draws a shape around the origin, in a square of about `size` points. */
type ShapeRenderer = (size: number, style: ShapeStyle) => Drawing;

interface TokenShape {
  defaultFill: FillName;
  /** The width that text may take, as a ratio of the size. */
  textWidth: number;
  drawShape: ShapeRenderer;
}

/** `unitPath` is path data without arcs, for a size of 1. */
function createPathRenderer(
  unitPath: string,
  unitWidth = 1,
  unitHeight = 1,
): ShapeRenderer {
  return (size, style) =>
    drawPath(
      unitPath.replace(/-?[\d.]+/g, value =>
        formatNumber(Number(value) * size),
      ),
      getCenteredBounds(ORIGIN, unitWidth * size, unitHeight * size),
      style,
    );
}

function createPolygonRenderer(unitVertices: readonly Point[]): ShapeRenderer {
  return (size, style) => ({
    ...drawPolygon(
      unitVertices.map(({ x, y }) => ({ x: x * size, y: y * size })),
      style,
    ),
    bounds: getCenteredBounds(ORIGIN, size, size),
  });
}

function createRectangleRenderer(
  unitWidth: number,
  unitHeight: number,
  unitRadius: number,
): ShapeRenderer {
  return (size, style) =>
    drawRectangle(
      getCenteredBounds(ORIGIN, unitWidth * size, unitHeight * size),
      style,
      unitRadius * size,
    );
}

function drawDisk(size: number, style: ShapeStyle): Drawing {
  return drawCircle(ORIGIN, 0.47 * size, style);
}

function drawCoin(size: number, style: ShapeStyle): Drawing {
  return combineDrawings([
    drawCircle(ORIGIN, 0.52 * size, style),
    drawCircle(ORIGIN, 0.43 * size, {
      strokeWidth: STROKE_WIDTHS.thin,
      opacity: 0.3,
    }),
  ]);
}

const drawTagOutline = createPathRenderer(
  'M-.72 0L-.46 -.33H.44Q.54 -.33 .54 -.23V.23Q.54 .33 .44 .33H-.46Z',
);

function drawTag(size: number, style: ShapeStyle): Drawing {
  const eyelet = drawCircle({ x: -0.54 * size, y: 0 }, 0.05 * size, {
    fill: FILLS.white,
    strokeWidth: STROKE_WIDTHS.thin,
  });
  return {
    ...combineDrawings([drawTagOutline(size, style), eyelet]),
    bounds: getCenteredBounds(
      { x: -0.09 * size, y: 0 },
      1.26 * size,
      0.66 * size,
    ),
  };
}

function defineShape(
  defaultFill: FillName,
  textWidth: number,
  drawShape: ShapeRenderer,
): TokenShape {
  return { defaultFill, textWidth, drawShape };
}

export const TOKEN_SHAPES = {
  circle: defineShape('blue', 0.76, drawDisk),
  square: defineShape('green', 0.76, createRectangleRenderer(0.88, 0.88, 0.06)),
  triangle: defineShape(
    'orange',
    0.36,
    createPathRenderer('M0 -.46L.5 .42H-.5Z'),
  ),
  diamond: defineShape(
    'purple',
    0.52,
    createPathRenderer('M0 -.5L.42 0L0 .5L-.42 0Z', 0.84),
  ),
  pentagon: defineShape(
    'pink',
    0.66,
    createPolygonRenderer(listRegularVertices({ x: 0, y: 0.04 }, 0.52, 5)),
  ),
  hexagon: defineShape(
    'teal',
    0.7,
    createPolygonRenderer(listRegularVertices(ORIGIN, 0.5, 6)),
  ),
  star: defineShape(
    'yellow',
    0.4,
    createPolygonRenderer(listStarVertices({ x: 0, y: 0.03 }, 0.52, 0.27, 5)),
  ),
  heart: defineShape(
    'red',
    0.54,
    createPathRenderer(
      'M0 .45C-.2 .3 -.48 .1 -.48 -.16C-.48 -.46 -.12 -.52 0 -.26C.12 -.52 .48 -.46 .48 -.16C.48 .1 .2 .3 0 .45Z',
    ),
  ),
  cross: defineShape(
    'pink',
    0.5,
    createPathRenderer(
      'M-.17 -.46H.17V-.17H.46V.17H.17V.46H-.17V.17H-.46V-.17H-.17Z',
    ),
  ),
  arrow: defineShape(
    'shade',
    0.5,
    createPathRenderer('M-.38 -.13H.04V-.32L.4 0L.04 .32V.13H-.38Z', 0.8, 0.8),
  ),
  coin: defineShape('yellow', 0.76, drawCoin),
  card: defineShape('cream', 0.72, createRectangleRenderer(0.86, 1.12, 0.14)),
  tile: defineShape('light', 0.8, createRectangleRenderer(0.94, 0.94, 0.2)),
  tag: defineShape('cream', 0.88, drawTag),
};
