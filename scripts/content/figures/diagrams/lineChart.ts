import { z } from 'zod';
import {
  combineDrawings,
  getCenteredBounds,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { textSchema } from '../fieldSchemas';
import {
  drawCircle,
  drawLine,
  drawPolygon,
  drawPolylines,
  drawRectangle,
} from '../shapes';
import { COLORS, FILLS, FONT_SIZES } from '../style';
import { drawTextBeside } from '../text';
import { getPolarPoint, ORIGIN, type Point } from '../vectors';
import { axisSchema, resolveAxis } from './parts/axis';
import {
  assertValueCount,
  chartFields,
  createCategoryAxis,
  drawChart,
  type ChartScale,
} from './parts/chartFrame';

const LINE_WIDTH = 2.5;

/** Series differ in marker shape as well as in color. */
const SERIES_STYLES = [
  {
    line: { stroke: COLORS.purple, strokeWidth: LINE_WIDTH },
    drawMarker: (center: Point) =>
      drawCircle(center, 4, { fill: FILLS.white, stroke: COLORS.purple }),
  },
  {
    line: { stroke: COLORS.orange, strokeWidth: LINE_WIDTH, dashed: true },
    drawMarker: (center: Point) =>
      drawRectangle(getCenteredBounds(center, 8, 8), {
        fill: FILLS.yellow,
        stroke: COLORS.orange,
      }),
  },
  {
    line: { stroke: COLORS.green, strokeWidth: LINE_WIDTH / 2 },
    drawMarker: (center: Point) =>
      drawPolygon(
        [-90, 30, 150].map(degrees => getPolarPoint(center, 5.5, degrees)),
        { fill: FILLS.green, stroke: COLORS.green },
      ),
  },
];

const dataFields = {
  values: z.array(z.number()).min(1).optional(),
  points: z
    .array(z.tuple([z.number(), z.number(), textSchema.optional()]))
    .min(1)
    .optional(),
};

const seriesSchema = z.strictObject({
  name: textSchema.optional(),
  ...dataFields,
});
type Series = z.infer<typeof seriesSchema>;

export const lineChartSchema = z.strictObject({
  type: z.literal('lineChart'),
  ...chartFields,
  ...dataFields,
  series: z.array(seriesSchema).min(1).max(SERIES_STYLES.length).optional(),
  x: axisSchema,
  lines: z.boolean().default(true),
  markers: z.boolean().default(true),
});
type LineChartSpec = z.infer<typeof lineChartSchema>;

interface DataPoint extends Point {
  text?: string;
}

function listDataPoints(
  { values, points }: Series,
  categoryCount: number,
): DataPoint[] {
  if (values && !points) {
    assertValueCount(values.length, categoryCount);
    return values.map((y, x) => ({ x, y }));
  }
  if (points && !values && categoryCount === 0) {
    return points.map(([x, y, text]) => ({ x, y, text }));
  }
  throw new Error(
    'each line needs either values with categories, or points without categories',
  );
}

function drawSeries(
  spec: LineChartSpec,
  dataPoints: readonly DataPoint[],
  seriesIndex: number,
  getPoint: ChartScale,
): Drawing {
  const { line, drawMarker } = SERIES_STYLES[seriesIndex];
  const positions = dataPoints.map(({ x, y }) => getPoint(x, y));
  const labels = dataPoints.map(({ y, text }, index) =>
    drawTextBeside(
      text ?? (spec.showValues ? String(y) : ''),
      positions[index],
      -90,
      8,
      { fontSize: FONT_SIZES.small },
    ),
  );
  return combineDrawings([
    drawPolylines(spec.lines ? [positions] : [], line),
    ...(spec.markers ? positions.map(drawMarker) : []),
    ...labels,
  ]);
}

export function renderLineChart(
  spec: LineChartSpec,
  context: RenderContext,
): Drawing {
  const { categories, values, points } = spec;
  if (spec.series && (values || points)) {
    throw new Error(
      'series cannot be combined with top-level values or points',
    );
  }
  const series: Series[] = spec.series ?? [{ values, points }];
  const pointLists = series.map(entry =>
    listDataPoints(entry, categories.length),
  );
  const allPoints = pointLists.flat();
  return drawChart(
    {
      title: spec.title,
      xAxis:
        categories.length > 0
          ? createCategoryAxis(categories.length)
          : resolveAxis(
              spec.x,
              allPoints.map(({ x }) => x),
              context,
            ),
      yAxis: resolveAxis(
        spec.y,
        allPoints.map(({ y }) => y),
        context,
      ),
      xLabel: spec.x.label,
      yLabel: spec.y.label,
      categories,
      hasVerticalGrid: true,
      legend: series.map(({ name }, index) => {
        const { line, drawMarker } = SERIES_STYLES[index];
        return {
          name,
          sample: combineDrawings([
            drawLine({ x: -14, y: 0 }, { x: 14, y: 0 }, line),
            drawMarker(ORIGIN),
          ]),
        };
      }),
      drawData: getPoint =>
        combineDrawings(
          pointLists.map((dataPoints, index) =>
            drawSeries(spec, dataPoints, index, getPoint),
          ),
        ),
    },
    context,
  );
}
