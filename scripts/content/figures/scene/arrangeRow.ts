import {
  combineDrawings,
  getCenter,
  getSize,
  translateDrawing,
  type Drawing,
} from '../drawing';
import { drawCaption, measureCaption } from '../layout';

/** An item drawn around the origin, with the caption that its row adds. */
export interface RowEntry {
  drawing: Drawing;
  caption: string;
  isBottomAligned: boolean;
}

export function measureEntryWidth({ drawing, caption }: RowEntry): number {
  const captionMargin = 4;
  return Math.max(
    getSize(drawing.bounds).width,
    measureCaption(caption).width + captionMargin,
  );
}

export function sumWidths(widths: readonly number[], gap: number): number {
  return widths.reduce((sum, width) => sum + width + gap, -gap);
}

/** Draws `entries` side by side from x = `start`, each centered in its width, with the captions on one line. */
export function arrangeRow(
  entries: readonly RowEntry[],
  widths: readonly number[],
  gap: number,
  start: number,
): Drawing {
  const bottom = Math.max(...entries.map(entry => entry.drawing.bounds.bottom));
  let left = start;
  return combineDrawings(
    entries.flatMap(({ drawing, caption, isBottomAligned }, index) => {
      const x = left + widths[index] / 2;
      left += widths[index] + gap;
      const offset = {
        x: x - getCenter(drawing.bounds).x,
        y: isBottomAligned ? bottom - drawing.bounds.bottom : 0,
      };
      return [
        translateDrawing(drawing, offset),
        drawCaption(caption, { x, y: bottom }),
      ];
    }),
  );
}

/** Draws `entries` side by side, centered on x = 0. */
export function arrangeCenteredRow(
  entries: readonly RowEntry[],
  gap: number,
): Drawing {
  const widths = entries.map(measureEntryWidth);
  return arrangeRow(entries, widths, gap, -sumWidths(widths, gap) / 2);
}
