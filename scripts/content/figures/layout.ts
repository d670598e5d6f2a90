import {
  combineDrawings,
  getSize,
  translateDrawing,
  type Drawing,
  type Size,
} from './drawing';
import { COLORS } from './style';
import { drawTextBeside, measureText } from './text';
import type { Point } from './vectors';

export const CAPTION_GAP = 6;
const CAPTION_FONT_SIZE = 14;

/** Draws `caption` below `bottomCenter`. */
export function drawCaption(caption: string, bottomCenter: Point): Drawing {
  return drawTextBeside(caption, bottomCenter, 90, CAPTION_GAP, {
    fontSize: CAPTION_FONT_SIZE,
    color: COLORS.gray,
  });
}

export function measureCaption(caption: string): Size {
  return measureText(caption, CAPTION_FONT_SIZE);
}

export function splitIntoRows<Entry>(
  entries: readonly Entry[],
  columnCount: number,
): Entry[][] {
  return Array.from(
    { length: Math.ceil(entries.length / columnCount) },
    (_, rowIndex) =>
      entries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Moves `rows` vertically so that they follow one another from y = 0, `gap` points apart. */
export function stackRows(rows: readonly Drawing[], gap: number): Drawing {
  let top = 0;
  return combineDrawings(
    rows.map(row => {
      const offset = { x: 0, y: top - row.bounds.top };
      top += getSize(row.bounds).height + gap;
      return translateDrawing(row, offset);
    }),
  );
}
