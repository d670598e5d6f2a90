import { z } from 'zod';
import { combineDrawings, type Drawing, type RenderContext } from '../drawing';
import { fillSchema, textSchema } from '../fieldSchemas';
import { drawLine } from '../shapes';
import { FONT_SIZES, getTextColor, STROKE_WIDTHS } from '../style';
import { drawText, drawTextBeside } from '../text';
import { getPolarPoint, ORIGIN } from '../vectors';
import { drawWithTitle, fitDrawing } from './parts/layout';
import {
  drawSector,
  fitInSector,
  getSectorFill,
  listSectors,
  type Sector,
} from './parts/sectors';

const MIN_RADIUS = 24;
const MAX_RADIUS = 96;
const LEADER_LENGTH = 7;

const sliceSchema = z.strictObject({
  value: z.number().positive(),
  name: textSchema.optional(),
  text: textSchema.optional(),
  fill: fillSchema.optional(),
});

export const pieChartSchema = z.strictObject({
  type: z.literal('pieChart'),
  title: textSchema.optional(),
  slices: z
    .array(
      z.preprocess(
        value => (typeof value === 'number' ? { value } : value),
        sliceSchema,
      ),
    )
    .min(1)
    .max(16),
});

function drawOutsideLabel(
  text: string,
  { middle }: Sector,
  radius: number,
): Drawing {
  const leaderEnd = getPolarPoint(ORIGIN, radius + LEADER_LENGTH, middle);
  return combineDrawings([
    drawLine(getPolarPoint(ORIGIN, radius, middle), leaderEnd, {
      strokeWidth: STROKE_WIDTHS.thin,
    }),
    drawTextBeside(text, leaderEnd, middle, 2, { fontSize: FONT_SIZES.small }),
  ]);
}

function drawPie(
  slices: readonly z.infer<typeof sliceSchema>[],
  radius: number,
): Drawing {
  const sectors = listSectors(slices.map(slice => slice.value));
  return combineDrawings(
    slices.flatMap((slice, index) => {
      const sector = sectors[index];
      const fill = slice.fill ?? getSectorFill(index, slice.name);
      const text = [slice.name, slice.text].filter(Boolean).join('\n');
      const style = { fontSize: FONT_SIZES.small, color: getTextColor(fill) };
      const insideLabel = fitInSector(
        center => drawText(text, center, style),
        sector,
        radius,
      );
      return [
        drawSector(sector, radius, fill),
        insideLabel ?? drawOutsideLabel(text, sector, radius),
      ];
    }),
  );
}

export function renderPieChart(
  spec: z.infer<typeof pieChartSchema>,
  context: RenderContext,
): Drawing {
  return drawWithTitle(spec.title, context, bodyContext =>
    fitDrawing(
      radius => drawPie(spec.slices, radius),
      MIN_RADIUS,
      Math.min(MAX_RADIUS, context.maxWidth / 2),
      bodyContext,
    ),
  );
}
