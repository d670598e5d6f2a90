import { z } from 'zod';
import { combineDrawings, translateDrawing, type Drawing } from '../../drawing';
import { fillSchema } from '../../fieldSchemas';
import { drawCircle } from '../../shapes';
import { FILLS, FONT_SIZES, getTextColor } from '../../style';
import { drawText, fitFontSize } from '../../text';
import { drawToken } from '../../tokens/drawToken';
import { tokenSchema } from '../../tokens/tokenSchema';
import { getPolarPoint, type Point } from '../../vectors';
import { listIndexes } from './numbers';

/** The occupied cells of a 3 × 3 grid, in reading order, for each pip count. */
const PIP_CELLS = [
  '',
  '4',
  '26',
  '246',
  '0268',
  '02468',
  '023568',
  '0234568',
  '01235678',
  '012345678',
];
const PIP_SPACING = 0.35;
const PIP_RADIUS = 0.125;

/** Matches the scene shorthand for an object, such as "3 red-apple", which is text in a diagram. */
const OBJECT_SHORTHAND = /^(\d+ )?[a-z]{2,}(-[a-z]{2,})+$/;

const itemObjectSchema = tokenSchema.extend({
  pips: z.int().min(0).max(9).optional(),
  shapeFill: fillSchema.optional(),
});

/** The content of a face, cell, node or sector. `fill` paints its background. */
export type Item = z.infer<typeof itemObjectSchema>;

/** Turns a scalar into a text item, and the only fill of a shape into its `shapeFill`. */
function normalizeItem(value: unknown, context: z.RefinementCtx): unknown {
  if (typeof value === 'string' && OBJECT_SHORTHAND.test(value)) {
    context.addIssue({
      code: 'custom',
      message: `"${value}" is ambiguous in a diagram; write { object: … } or { text: … }`,
    });
  }
  if (typeof value !== 'object' || value === null) {
    return { text: value };
  }
  if ('shape' in value && 'fill' in value && !('shapeFill' in value)) {
    const { fill, ...fields } = value;
    return { ...fields, shapeFill: fill };
  }
  return value;
}

/** Returns the schema of an item that also has `fields`. */
export function createItemSchema<Fields extends z.ZodRawShape>(
  fields: Fields,
): z.ZodType<z.output<ReturnType<typeof itemObjectSchema.extend<Fields>>>> {
  return z.preprocess(normalizeItem, itemObjectSchema.extend(fields));
}

export const itemSchema = createItemSchema({});

export const countSchema = z.int().positive().max(100).default(1);

export const countedItemSchema = createItemSchema({ count: countSchema });

export function expandCounts<Entry extends { count: number }>(
  entries: readonly Entry[],
): Entry[] {
  return entries.flatMap(entry => listIndexes(entry.count).map(() => entry));
}

export function hasPicture({ object, shape, pips }: Item): boolean {
  return (object ?? shape ?? pips) !== undefined;
}

/** Returns the paint behind `item`. By default, the unknown stands out and a blank is white. */
export function getBackgroundFill({ fill, text }: Item): string {
  if (fill !== undefined) {
    return FILLS[fill];
  }
  if (text === '?') {
    return FILLS.yellow;
  }
  return text ? FILLS.light : FILLS.white;
}

function drawPips(
  { pips = 0, rotate = 0, mirror, fill }: Item,
  center: Point,
  size: number,
): Drawing {
  const spacing = PIP_SPACING * size;
  return combineDrawings(
    [...PIP_CELLS[pips]].map(Number).map(cellIndex => {
      const x = ((cellIndex % 3) - 1) * (mirror ? -spacing : spacing);
      const y = (Math.floor(cellIndex / 3) - 1) * spacing;
      const position = getPolarPoint(
        getPolarPoint(center, x, rotate),
        y,
        rotate + 90,
      );
      return drawCircle(position, PIP_RADIUS * size, {
        fill: getTextColor(fill),
        stroke: 'none',
      });
    }),
  );
}

/** Draws `item` without its background. `size` applies to objects, shapes and pips. */
export function drawItem(
  item: Item,
  center: Point,
  size: number,
  fontSize: number = FONT_SIZES.regular,
): Drawing {
  if (item.pips !== undefined) {
    return drawPips(item, center, size);
  }
  const isPlainText =
    !hasPicture(item) && !item.rotate && !item.mirror && !item.color;
  if (isPlainText) {
    return drawText(item.text ?? '', center, {
      fontSize,
      color: getTextColor(item.fill),
    });
  }
  const token = {
    ...item,
    fill: hasPicture(item) ? item.shapeFill : item.fill,
  };
  return translateDrawing(drawToken(token, size, fontSize), center);
}

/** Draws `item` as large as suits a square face of `side` points. */
export function drawFaceItem(item: Item, center: Point, side: number): Drawing {
  const fontSize = fitFontSize(
    item.text ?? '',
    { width: side - 3, height: side - 3 },
    side / 2,
  );
  return drawItem(item, center, 0.72 * side, fontSize);
}
