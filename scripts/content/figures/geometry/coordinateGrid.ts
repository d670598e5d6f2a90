import { combineDrawings, type Drawing } from '../drawing';
import { drawArrow, drawPolylines } from '../shapes';
import { COLORS, FONT_SIZES, STROKE_WIDTHS } from '../style';
import { drawTextBeside } from '../text';
import { getPolarPoint, type Point } from '../vectors';
import type { Outline } from './drawOutline';
import { locatePoint, type Plane } from './plane';

export type Frame = [minX: number, minY: number, maxX: number, maxY: number];

const MIN_GRID_SPACING = 7;
const MIN_NUMBER_SPACING = 19;
const NUMBER_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const AXIS_OVERHANG = 14;

function listMultiples(step: number, min: number, max: number): number[] {
  const first = Math.ceil(min / step);
  return Array.from(
    { length: Math.floor(max / step) - first + 1 },
    (_, index) => (first + index) * step,
  );
}

/** Draws unit squares or lattice dots. They are translucent, because they lie above the fills. */
export function drawCoordinateGrid(
  kind: 'square' | 'dots',
  [minX, minY, maxX, maxY]: Frame,
  plane: Plane,
): Drawing {
  if (plane.scale < MIN_GRID_SPACING) {
    throw new Error(
      `a grid of ${maxX - minX} × ${maxY - minY} units is too dense; units must be at least ${MIN_GRID_SPACING} points`,
    );
  }
  const getPoint = (x: number, y: number) => locatePoint([x, y], plane);
  const xValues = listMultiples(1, minX, maxX);
  const yValues = listMultiples(1, minY, maxY);
  if (kind === 'dots') {
    // A very short line with round caps is a dot, and all of them fit in one element.
    const dots = xValues
      .flatMap(x => yValues.map(y => getPoint(x, y)))
      .map(point => [point, { x: point.x + 0.2, y: point.y }]);
    return drawPolylines(dots, {
      strokeWidth: STROKE_WIDTHS.thick,
      opacity: 0.5,
    });
  }
  const lines = [
    ...xValues.map(x => [getPoint(x, minY), getPoint(x, maxY)]),
    ...yValues.map(y => [getPoint(minX, y), getPoint(maxX, y)]),
  ];
  return drawPolylines(lines, { strokeWidth: 1, opacity: 0.2 });
}

export function drawAxes(
  [minX, minY, maxX, maxY]: Frame,
  plane: Plane,
): Outline {
  if (minX > 0 || minY > 0 || maxX < 0 || maxY < 0) {
    throw new Error('a frame with axes must contain [0, 0]');
  }
  const getPoint = (x: number, y: number) => locatePoint([x, y], plane);
  const step =
    NUMBER_STEPS.find(
      candidate => candidate * plane.scale >= MIN_NUMBER_SPACING,
    ) ?? 1000;
  // The first negative numbers of the two axes overlap when the steps are short.
  const hasOverlapAtOrigin = minX < 0 && minY < 0 && step * plane.scale < 26;
  const lineStyle = { stroke: COLORS.gray, strokeWidth: 1.5 };
  const textStyle = { color: COLORS.gray, fontSize: FONT_SIZES.small };
  const axes = [
    {
      name: 'x',
      min: minX,
      max: maxX,
      degrees: 0,
      numberDegrees: 90,
      locateValue: (x: number) => getPoint(x, 0),
    },
    {
      name: 'y',
      min: minY,
      max: maxY,
      degrees: -90,
      numberDegrees: 180,
      locateValue: (y: number) => getPoint(0, y),
    },
  ];

  const polylines: Point[][] = [];
  const drawings = axes.flatMap(
    ({ name, min, max, degrees, numberDegrees, locateValue }) => {
      const tip = getPolarPoint(locateValue(max), AXIS_OVERHANG, degrees);
      const values = listMultiples(step, min, max).filter(value => value !== 0);
      const ticks = values.map(value =>
        [-3, 3].map(offset =>
          getPolarPoint(locateValue(value), offset, numberDegrees),
        ),
      );
      polylines.push([locateValue(min), tip]);
      return [
        drawArrow(locateValue(min), tip, lineStyle),
        drawPolylines(ticks, lineStyle),
        drawTextBeside(name, tip, degrees, 4, textStyle),
        ...values
          .filter(
            value => !(hasOverlapAtOrigin && name === 'y' && value === -step),
          )
          .map(value =>
            drawTextBeside(
              String(value),
              locateValue(value),
              numberDegrees,
              5,
              textStyle,
            ),
          ),
      ];
    },
  );
  const originLabel = drawTextBeside(
    minX === 0 && minY === 0 ? '0' : '',
    getPoint(0, 0),
    135,
    4,
    textStyle,
  );
  return { drawing: combineDrawings([...drawings, originLabel]), polylines };
}
