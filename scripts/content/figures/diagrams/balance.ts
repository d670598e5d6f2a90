import { z } from 'zod';
import {
  centerDrawing,
  combineDrawings,
  EMPTY_DRAWING,
  getCenteredBounds,
  getSize,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { textSchema } from '../fieldSchemas';
import { drawCircle, drawLine, drawPolygon, drawRectangle } from '../shapes';
import {
  COLORS,
  FILLS,
  FONT_SIZES,
  getTextColor,
  STROKE_WIDTHS,
} from '../style';
import { drawText, measureText } from '../text';
import { ORIGIN, type Point } from '../vectors';
import {
  countedItemSchema,
  drawItem,
  expandCounts,
  hasPicture,
  type Item,
} from './parts/items';
import {
  arrangeColumn,
  arrangeRow,
  fitDrawing,
  splitRows,
} from './parts/layout';

const MIN_ITEM_SIZE = 20;
const MAX_ITEM_SIZE = 38;
const MAX_PAN_WIDTH = 126;
const MAX_ROW_COUNT = 3;
const ITEM_GAP = 2;
const PAN_GAP = 16;
const POST_HEIGHT = 20;

/** The distance that the right pan lies below the pivot. */
const TILT_OFFSETS = { left: -10, right: 10, neither: 0 };

const loadSchema = z.array(countedItemSchema);
type Load = z.infer<typeof loadSchema>;

export const balanceSchema = z.strictObject({
  type: z.literal('balance'),
  left: loadSchema.optional(),
  right: loadSchema.optional(),
  heavier: z.enum(['left', 'right']).optional(),
  load: loadSchema.optional(),
  reading: textSchema.optional(),
});
type BalanceSpec = z.infer<typeof balanceSchema>;

interface PanSize {
  width: number;
  itemSize: number;
}

/** Text becomes a labeled weight. */
function drawLoadItem(item: Item, size: number): Drawing {
  if (item.text === undefined || hasPicture(item)) {
    return drawItem(item, ORIGIN, size);
  }
  const fontSize = FONT_SIZES.small;
  const width = Math.max(
    0.8 * size,
    measureText(item.text, fontSize).width + 10,
  );
  const knobHeight = 0.2 * size;
  const bodyCenter = { x: 0, y: knobHeight / 2 };
  const style = { fill: FILLS[item.fill ?? 'cream'], strokeWidth: 1.5 };
  return combineDrawings([
    drawRectangle(getCenteredBounds(ORIGIN, 0.34 * size, size), style, 3),
    drawRectangle(
      getCenteredBounds(bodyCenter, width, size - knobHeight),
      style,
      5,
    ),
    drawText(item.text, bodyCenter, {
      fontSize,
      color: getTextColor(item.fill),
    }),
  ]);
}

function splitLoad(load: Load, { width, itemSize }: PanSize): Drawing[][] {
  return splitRows(
    expandCounts(load).map(item => drawLoadItem(item, itemSize)),
    ITEM_GAP,
    width,
  );
}

/** Draws a pan whose surface is centered on `surface`, with its post and its stack of items. */
function drawPan(load: Load, surface: Point, size: PanSize): Drawing {
  const stack = arrangeColumn(
    splitLoad(load, size)
      .map(row => arrangeRow(row, ITEM_GAP))
      .reverse(),
    1,
  );
  const getPoint = (ratio: number, y: number) => ({
    x: surface.x + ratio * size.width,
    y: surface.y + y,
  });
  return combineDrawings([
    load.length > 0
      ? centerDrawing(stack, getPoint(0, -getSize(stack.bounds).height / 2 - 1))
      : EMPTY_DRAWING,
    drawLine(getPoint(0, 6), getPoint(0, POST_HEIGHT), {
      strokeWidth: STROKE_WIDTHS.thick,
    }),
    drawPolygon(
      [
        getPoint(-0.5, 0),
        getPoint(0.5, 0),
        getPoint(0.42, 6),
        getPoint(-0.42, 6),
      ],
      { fill: FILLS.shade },
    ),
  ]);
}

function drawBalance(
  { left = [], right = [], heavier }: BalanceSpec,
  size: PanSize,
): Drawing {
  const rightEnd = {
    x: (size.width + PAN_GAP) / 2,
    y: TILT_OFFSETS[heavier ?? 'neither'],
  };
  const leftEnd = { x: -rightEnd.x, y: -rightEnd.y };
  return combineDrawings([
    drawPolygon([ORIGIN, { x: 18, y: 22 }, { x: -18, y: 22 }], {
      fill: FILLS.purple,
    }),
    drawPan(left, { x: leftEnd.x, y: leftEnd.y - POST_HEIGHT }, size),
    drawPan(right, { x: rightEnd.x, y: rightEnd.y - POST_HEIGHT }, size),
    drawLine(leftEnd, rightEnd, { strokeWidth: 5 }),
    drawCircle(ORIGIN, 5, { fill: FILLS.yellow }),
  ]);
}

function drawSingleScale(
  { load = [], reading = '?' }: BalanceSpec,
  size: PanSize,
): Drawing {
  const textSize = measureText(reading);
  const displayWidth = Math.max(44, textSize.width + 14);
  const bodyHeight = textSize.height + 23;
  return combineDrawings([
    drawPan(load, { x: 0, y: -bodyHeight / 2 - 13 }, size),
    drawRectangle(
      getCenteredBounds(
        ORIGIN,
        Math.max(displayWidth + 14, 0.76 * size.width),
        bodyHeight,
      ),
      { fill: FILLS.purple },
      10,
    ),
    drawRectangle(
      getCenteredBounds(ORIGIN, displayWidth, bodyHeight - 14),
      { fill: COLORS.white, strokeWidth: STROKE_WIDTHS.thin },
      6,
    ),
    drawText(reading, ORIGIN),
  ]);
}

export function renderBalance(
  spec: BalanceSpec,
  context: RenderContext,
): Drawing {
  const isSingleScale = spec.load !== undefined || spec.reading !== undefined;
  const isBalance = Boolean(spec.left || spec.right || spec.heavier);
  if (isSingleScale === isBalance) {
    throw new Error('balance needs either left and right, or load and reading');
  }
  const width = Math.floor(
    Math.min(
      MAX_PAN_WIDTH,
      isBalance ? (context.maxWidth - PAN_GAP) / 2 : context.maxWidth,
    ),
  );
  const loads = [spec.left, spec.right, spec.load].filter(
    load => load !== undefined,
  );
  const maxItemSize = [MAX_ITEM_SIZE, 29, 23, MIN_ITEM_SIZE].find(
    itemSize =>
      2 * itemSize + ITEM_GAP <= width &&
      loads.every(
        load => splitLoad(load, { width, itemSize }).length <= MAX_ROW_COUNT,
      ),
  );
  if (maxItemSize === undefined) {
    throw new Error(
      `the items do not fit in ${MAX_ROW_COUNT} rows on a pan of ${width} points; use fewer items or give the figure more space`,
    );
  }
  const drawScale = isBalance ? drawBalance : drawSingleScale;
  return fitDrawing(
    itemSize => drawScale(spec, { width, itemSize }),
    MIN_ITEM_SIZE,
    maxItemSize,
    context,
  );
}
