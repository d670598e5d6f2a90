import { z } from 'zod';
import { sumValues } from '../../../../src/domain/widgets/arithmetic';
import {
  combineDrawings,
  EMPTY_DRAWING,
  getCenter,
  translateDrawing,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { fillSchema, textSchema } from '../fieldSchemas';
import { drawRectangle } from '../shapes';
import { FILLS, FONT_SIZES, type FillName } from '../style';
import { drawText, fitFontSize } from '../text';
import { drawBrace } from './parts/brace';
import {
  countSchema,
  createItemSchema,
  drawItem,
  expandCounts,
} from './parts/items';
import { assertLegible, fitDrawing } from './parts/layout';
import { assertInRange, listOffsets } from './parts/numbers';

const BAR_HEIGHT = 34;
const BAR_GAP = 10;
const BRACE_GAP = 5;
const MIN_BAR_LENGTH = 60;
const BAR_FILLS: FillName[] = ['shade', 'yellow', 'blue', 'green', 'pink'];

const partSchema = createItemSchema({
  size: z.number().positive().default(1),
  count: countSchema,
  dashed: z.boolean().optional(),
});

const barSchema = z.strictObject({
  name: textSchema.optional(),
  parts: z.preprocess(
    value => (typeof value === 'number' ? [{ count: value }] : value),
    z.array(partSchema).min(1),
  ),
  length: z.number().positive().optional(),
  offset: z.number().min(0).default(0),
  shaded: z.int().min(0).optional(),
  fill: fillSchema.optional(),
  braces: z
    .array(
      z.strictObject({
        text: textSchema,
        from: z.int().min(0).default(0),
        to: z.int().positive().optional(),
        above: z.boolean().optional(),
      }),
    )
    .default([]),
});
type Bar = z.infer<typeof barSchema>;

export const barModelSchema = z.strictObject({
  type: z.literal('barModel'),
  bars: z.array(barSchema).min(1).max(6),
  total: textSchema.optional(),
});
type BarModelSpec = z.infer<typeof barModelSchema>;

/** Returns the positions, in units, of the start of `bar` and of the end of each part. */
function listBoundaries(bar: Bar): number[] {
  const sizes = expandCounts(bar.parts).map(part => part.size);
  const scale = bar.length === undefined ? 1 : bar.length / sumValues(sizes);
  return listOffsets(sizes).map(position => bar.offset + position * scale);
}

function drawBar(bar: Bar, barFill: FillName, unit: number): Drawing {
  const parts = expandCounts(bar.parts);
  const boundaries = listBoundaries(bar).map(position => position * unit);
  const shadedCount = bar.shaded ?? parts.length;
  assertInRange('shaded', shadedCount, 0, parts.length);

  const partDrawings = parts.flatMap((part, index) => {
    const bounds = {
      left: boundaries[index],
      top: 0,
      right: boundaries[index + 1],
      bottom: BAR_HEIGHT,
    };
    const width = bounds.right - bounds.left;
    assertLegible('part width', width, 6);
    const fill =
      part.fill ?? (index < shadedCount && !part.dashed ? barFill : 'white');
    const fontSize = fitFontSize(
      part.text ?? '',
      { width: width - 4, height: BAR_HEIGHT - 4 },
      FONT_SIZES.regular,
    );
    return [
      drawRectangle(bounds, { fill: FILLS[fill], dashed: part.dashed }),
      drawItem(
        { ...part, fill },
        getCenter(bounds),
        Math.min(width, BAR_HEIGHT) - 6,
        fontSize,
      ),
    ];
  });
  const braces = bar.braces.map(({ text, from, to = parts.length, above }) => {
    assertInRange('brace end "to"', to, from + 1, parts.length);
    const y = above ? -BRACE_GAP : BAR_HEIGHT + BRACE_GAP;
    const left = { x: boundaries[from] + 1, y };
    const right = { x: boundaries[to] - 1, y };
    return above ? drawBrace(right, left, text) : drawBrace(left, right, text);
  });
  return combineDrawings([
    drawText(bar.name ?? '', { x: -8, y: BAR_HEIGHT / 2 }, { anchor: 'end' }),
    ...partDrawings,
    ...braces,
  ]);
}

function drawBarModel(spec: BarModelSpec, unit: number): Drawing {
  const bars = spec.bars.map((bar, index) =>
    drawBar(bar, bar.fill ?? BAR_FILLS[index % BAR_FILLS.length], unit),
  );
  const rowTops = listOffsets(
    bars.map(({ bounds }) => bounds.bottom - bounds.top + BAR_GAP),
  );
  const barTops = bars.map(({ bounds }, index) => rowTops[index] - bounds.top);
  const model = combineDrawings(
    bars.map((bar, index) =>
      translateDrawing(bar, { x: 0, y: barTops[index] }),
    ),
  );
  const x = model.bounds.right + BRACE_GAP;
  return combineDrawings([
    model,
    spec.total === undefined
      ? EMPTY_DRAWING
      : drawBrace(
          { x, y: Math.max(...barTops) + BAR_HEIGHT },
          { x, y: barTops[0] },
          spec.total,
        ),
  ]);
}

export function renderBarModel(
  spec: BarModelSpec,
  context: RenderContext,
): Drawing {
  const extent = Math.max(...spec.bars.flatMap(listBoundaries));
  return fitDrawing(
    length => drawBarModel(spec, length / extent),
    MIN_BAR_LENGTH,
    context.maxWidth,
    context,
  );
}
