import { z } from 'zod';
import {
  combineDrawings,
  EMPTY_DRAWING,
  getSize,
  hasOverlap,
  padBounds,
  translateDrawing,
  type Drawing,
  type RenderContext,
  type Size,
} from '../../drawing';
import { textSchema } from '../../fieldSchemas';
import { drawPolylines } from '../../shapes';
import { COLORS, FONT_SIZES, STROKE_WIDTHS } from '../../style';
import { drawText, drawTextBeside } from '../../text';
import { ORIGIN, type Point } from '../../vectors';
import { axisSchema, getAxisRatio, type Axis } from './axis';
import { drawItem, hasPicture, itemSchema, type Item } from './items';
import {
  arrangeColumn,
  arrangeRow,
  assertLegible,
  drawWithTitle,
  wrapDrawings,
  wrapText,
} from './layout';
import { listIndexes } from './numbers';

const MAX_PLOT_HEIGHT = 168;
const MAX_PLOT_ASPECT_RATIO = 0.85;
const MAX_LAYOUT_PASS_COUNT = 8;
const CAPTION_STYLE = { fontSize: FONT_SIZES.small, color: COLORS.gray };

/** The fields that bar charts and line charts share. */
export const chartFields = {
  title: textSchema.optional(),
  categories: z.array(itemSchema).default([]),
  y: axisSchema,
  showValues: z.boolean().default(false),
};

export type ChartScale = (x: number, y: number) => Point;

interface Chart {
  title?: string;
  xAxis: Axis;
  yAxis: Axis;
  xLabel?: string;
  yLabel?: string;
  categories: readonly Item[];
  hasVerticalGrid: boolean;
  legend: readonly { name?: string; sample: Drawing }[];
  drawData: (getPoint: ChartScale) => Drawing;
}

/** Returns an axis on which each category lies at its index. */
export function createCategoryAxis(categoryCount: number): Axis {
  return {
    min: -0.5,
    max: categoryCount - 0.5,
    ticks: listIndexes(categoryCount),
    hasNumbers: false,
  };
}

export function assertValueCount(
  valueCount: number,
  categoryCount: number,
): void {
  if (valueCount !== categoryCount) {
    throw new Error(
      `values has ${valueCount} entries, but categories has ${categoryCount}`,
    );
  }
}

/** Moves every second label down a row when neighbors collide. */
function drawCategoryLabels(
  categories: readonly Item[],
  plotWidth: number,
): Drawing {
  const slotWidth = plotWidth / categories.length;
  const pictureSize = Math.min(28, slotWidth - 2);
  const labels = categories.map((category, index) => {
    const x = (index + 0.5) * slotWidth;
    if (category.text === undefined || hasPicture(category)) {
      return drawItem(category, { x, y: 5 + pictureSize / 2 }, pictureSize);
    }
    return drawTextBeside(
      wrapText(category.text, slotWidth - 4, FONT_SIZES.small),
      { x, y: 0 },
      90,
      7,
      { fontSize: FONT_SIZES.small },
    );
  });
  const row = combineDrawings(labels);
  const hasCollision = labels
    .slice(1)
    .some((label, index) =>
      hasOverlap(padBounds(label.bounds, 3), labels[index].bounds),
    );
  if (!hasCollision) {
    return row;
  }
  const rowHeight = getSize(row.bounds).height + 3;
  return combineDrawings(
    labels.map((label, index) =>
      translateDrawing(label, { x: 0, y: (index % 2) * rowHeight }),
    ),
  );
}

function drawPlot(chart: Chart, { width, height }: Size): Drawing {
  const { xAxis, yAxis } = chart;
  assertLegible('x step', width / xAxis.ticks.length, 6);
  assertLegible('y step', height / yAxis.ticks.length, 6);
  const getPoint: ChartScale = (x, y) => ({
    x: getAxisRatio(xAxis, x) * width,
    y: -getAxisRatio(yAxis, y) * height,
  });
  const gridLines = [
    ...yAxis.ticks.map(y => [getPoint(xAxis.min, y), getPoint(xAxis.max, y)]),
    ...(chart.hasVerticalGrid ? xAxis.ticks : []).map(x => [
      getPoint(x, yAxis.min),
      getPoint(x, yAxis.max),
    ]),
  ];
  const plot = combineDrawings([
    drawPolylines(gridLines, {
      stroke: COLORS.light,
      strokeWidth: STROKE_WIDTHS.thin,
    }),
    drawPolylines([[{ x: 0, y: -height }, ORIGIN, { x: width, y: 0 }]]),
    ...(yAxis.hasNumbers ? yAxis.ticks : []).map(y =>
      drawTextBeside(String(y), getPoint(xAxis.min, y), 180, 7, CAPTION_STYLE),
    ),
    ...(xAxis.hasNumbers ? xAxis.ticks : []).map(x =>
      drawTextBeside(String(x), getPoint(x, yAxis.min), 90, 8, CAPTION_STYLE),
    ),
    drawCategoryLabels(chart.categories, width),
    chart.drawData(getPoint),
  ]);
  const { left, top, bottom } = plot.bounds;
  return combineDrawings([
    plot,
    drawText(
      chart.yLabel ?? '',
      { x: left, y: top - 12 },
      { ...CAPTION_STYLE, anchor: 'start' },
    ),
    drawText(
      chart.xLabel ?? '',
      { x: width / 2, y: bottom + 12 },
      CAPTION_STYLE,
    ),
  ]);
}

function drawLegend(chart: Chart, maxWidth: number): Drawing {
  const entries = chart.legend.map(({ name, sample }) =>
    name === undefined
      ? EMPTY_DRAWING
      : arrangeRow(
          [sample, drawText(name, ORIGIN, { fontSize: FONT_SIZES.small })],
          6,
        ),
  );
  return wrapDrawings(entries, 14, maxWidth);
}

/** Draws the title, axes, data and legend, shrinking the plot until its labels fit `context`. */
export function drawChart(chart: Chart, context: RenderContext): Drawing {
  return drawWithTitle(chart.title, context, ({ maxWidth, maxHeight }) => {
    const legend = drawLegend(chart, maxWidth);
    const plotSize = {
      width: maxWidth,
      height: Math.min(MAX_PLOT_HEIGHT, maxWidth * MAX_PLOT_ASPECT_RATIO),
    };
    for (let passIndex = 0; passIndex < MAX_LAYOUT_PASS_COUNT; passIndex++) {
      const drawing = arrangeColumn([drawPlot(chart, plotSize), legend], 10);
      const { width, height } = getSize(drawing.bounds);
      if (width <= maxWidth && height <= maxHeight) {
        return drawing;
      }
      plotSize.width -= Math.ceil(Math.max(0, width - maxWidth));
      plotSize.height -= Math.ceil(Math.max(0, height - maxHeight));
    }
    throw new Error(
      `chart labels do not fit in a width of ${maxWidth} points; shorten them`,
    );
  });
}
