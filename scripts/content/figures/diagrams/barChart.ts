import { z } from 'zod';
import {
  combineDrawings,
  getBounds,
  getCenteredBounds,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { fillSchema, textSchema } from '../fieldSchemas';
import { drawRectangle, type ShapeStyle } from '../shapes';
import {
  COLORS,
  FILLS,
  FONT_SIZES,
  STROKE_WIDTHS,
  type FillName,
} from '../style';
import { drawTextBeside } from '../text';
import { ORIGIN } from '../vectors';
import { resolveAxis } from './parts/axis';
import {
  assertValueCount,
  chartFields,
  createCategoryAxis,
  drawChart,
  type ChartScale,
} from './parts/chartFrame';
import { assertLegible } from './parts/layout';

/** The fraction of a category's width that its bars cover. */
const GROUP_WIDTH = 0.66;
const CORNER_RADIUS = 2.5;

const valuesSchema = z.array(z.union([z.number(), z.literal('?')])).min(1);

export const barChartSchema = z.strictObject({
  type: z.literal('barChart'),
  ...chartFields,
  values: valuesSchema.optional(),
  series: z
    .array(z.strictObject({ name: textSchema, values: valuesSchema }))
    .min(1)
    .max(3)
    .optional(),
  x: z.strictObject({ label: textSchema }).optional(),
  fill: fillSchema.default('purple'),
});
type BarChartSpec = z.infer<typeof barChartSchema>;

interface Series {
  name?: string;
  values: z.infer<typeof valuesSchema>;
}

function listSeries({ values, series }: BarChartSpec): Series[] {
  if (values && !series) {
    return [{ values }];
  }
  if (series && !values) {
    return series;
  }
  throw new Error('barChart needs exactly one of values and series');
}

function getBarStyle(spec: BarChartSpec, seriesIndex: number): ShapeStyle {
  const fillNames: FillName[] = [spec.fill, 'dots', 'crosshatch'];
  return {
    fill: FILLS[fillNames[seriesIndex]],
    strokeWidth: STROKE_WIDTHS.thin,
  };
}

export function renderBarChart(
  spec: BarChartSpec,
  context: RenderContext,
): Drawing {
  const series = listSeries(spec);
  series.forEach(({ values }) =>
    assertValueCount(values.length, spec.categories.length),
  );
  const knownValues = series.flatMap(({ values }) =>
    values.filter(value => value !== '?'),
  );
  const yAxis = resolveAxis(spec.y, knownValues, context);
  const baseline = Math.max(0, yAxis.min);
  const barWidth = GROUP_WIDTH / series.length;

  const drawBars = (
    getPoint: ChartScale,
    { values }: Series,
    seriesIndex: number,
  ) =>
    values.flatMap((value, categoryIndex) => {
      const left = categoryIndex - GROUP_WIDTH / 2 + seriesIndex * barWidth;
      const middle = left + barWidth / 2;
      if (value === '?') {
        return [
          drawTextBeside(value, getPoint(middle, baseline), -90, 4, {
            fontSize: FONT_SIZES.large,
            color: COLORS.purple,
          }),
        ];
      }
      const bounds = getBounds([
        getPoint(left, baseline),
        getPoint(left + barWidth, value),
      ]);
      assertLegible('bar width', bounds.right - bounds.left, 6);
      return [
        drawRectangle(bounds, getBarStyle(spec, seriesIndex), CORNER_RADIUS),
        drawTextBeside(
          spec.showValues ? String(value) : '',
          getPoint(middle, Math.max(value, baseline)),
          -90,
          3,
          { fontSize: FONT_SIZES.small },
        ),
      ];
    });

  return drawChart(
    {
      title: spec.title,
      xAxis: createCategoryAxis(spec.categories.length),
      yAxis,
      xLabel: spec.x?.label,
      yLabel: spec.y.label,
      categories: spec.categories,
      hasVerticalGrid: false,
      legend: series.map(({ name }, index) => ({
        name,
        sample: drawRectangle(
          getCenteredBounds(ORIGIN, 16, 16),
          getBarStyle(spec, index),
          CORNER_RADIUS,
        ),
      })),
      drawData: getPoint =>
        combineDrawings(
          series.flatMap((entry, index) => drawBars(getPoint, entry, index)),
        ),
    },
    context,
  );
}
