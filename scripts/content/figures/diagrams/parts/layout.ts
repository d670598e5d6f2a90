import {
  centerDrawing,
  combineDrawings,
  getSize,
  type Drawing,
  type RenderContext,
  type Size,
} from '../../drawing';
import { fitFigure } from '../../scaling';
import { FONT_SIZES } from '../../style';
import { drawText, measureText } from '../../text';
import { ORIGIN } from '../../vectors';
import { listOffsets } from './numbers';

const OVERFLOW_TOLERANCE = 0.1;

/** Side lengths, in points, of one cube or face. */
interface UnitLimits {
  full: number;
  choice: number;
  min: number;
}

export function assertLegible(
  name: string,
  length: number,
  minLength: number,
): void {
  if (length < minLength) {
    throw new Error(
      `${name} is ${Math.floor(length)} points, below the legible minimum of ${minLength}; show fewer items or give the figure more space`,
    );
  }
}

/** Returns the drawing at the largest length in `minLength..maxLength` that fits `context`. */
export function fitDrawing(
  drawAtLength: (length: number) => Drawing,
  minLength: number,
  maxLength: number,
  context: RenderContext,
): Drawing {
  const drawing = fitFigure(
    { minScale: minLength, maxScale: maxLength, drawAtScale: drawAtLength },
    context,
  );
  const { width, height } = getSize(drawing.bounds);
  if (
    Math.max(width - context.maxWidth, height - context.maxHeight) <
    OVERFLOW_TOLERANCE
  ) {
    return drawing;
  }
  throw new Error(
    `content does not fit legibly in ${Math.floor(context.maxWidth)} × ${Math.floor(context.maxHeight)} points; shorten the labels or show fewer items`,
  );
}

/**
 * Returns the points per unit for content of `extent` units. A choice never shrinks
 * automatically, because the five choices of a problem must share one scale.
 */
export function resolveUnit(
  requestedUnit: number | undefined,
  extent: Size,
  limits: UnitLimits,
  context: RenderContext,
): number {
  const largestUnit = Math.floor(
    Math.min(
      context.maxWidth / extent.width,
      context.maxHeight / extent.height,
    ),
  );
  const defaultUnit =
    context.usage === 'choice'
      ? limits.choice
      : Math.min(limits.full, largestUnit);
  const unit = requestedUnit ?? defaultUnit;
  assertLegible('unit', Math.min(unit, largestUnit), limits.min);
  if (unit > largestUnit) {
    throw new Error(
      `unit ${unit} does not fit; set "unit: ${largestUnit}" on this figure and on those shown beside it`,
    );
  }
  return unit;
}

function arrangeDrawings(
  drawings: readonly Drawing[],
  gap: number,
  axis: 'x' | 'y',
): Drawing {
  const visibleDrawings = drawings.filter(drawing => drawing.markup !== '');
  if (visibleDrawings.length === 1) {
    return visibleDrawings[0];
  }
  const lengths = visibleDrawings.map(
    drawing => getSize(drawing.bounds)[axis === 'x' ? 'width' : 'height'],
  );
  const offsets = listOffsets(lengths.map(length => length + gap));
  return combineDrawings(
    visibleDrawings.map((drawing, index) =>
      centerDrawing(drawing, {
        ...ORIGIN,
        [axis]: offsets[index] + lengths[index] / 2,
      }),
    ),
  );
}

export function arrangeRow(drawings: readonly Drawing[], gap: number): Drawing {
  return arrangeDrawings(drawings, gap, 'x');
}

export function arrangeColumn(
  drawings: readonly Drawing[],
  gap: number,
): Drawing {
  return arrangeDrawings(drawings, gap, 'y');
}

/** Splits `drawings` into consecutive groups, each at most `maxWidth` wide as a row. */
export function splitRows(
  drawings: readonly Drawing[],
  gap: number,
  maxWidth: number,
): Drawing[][] {
  const rows: Drawing[][] = [];
  for (const drawing of drawings) {
    const row = rows.at(-1);
    if (
      row &&
      getSize(arrangeRow([...row, drawing], gap).bounds).width <= maxWidth
    ) {
      row.push(drawing);
    } else {
      rows.push([drawing]);
    }
  }
  return rows;
}

export function wrapDrawings(
  drawings: readonly Drawing[],
  gap: number,
  maxWidth: number,
): Drawing {
  return arrangeColumn(
    splitRows(drawings, gap, maxWidth).map(row => arrangeRow(row, gap)),
    gap,
  );
}

/** Replaces spaces with line breaks. A word wider than `maxWidth` stays whole. */
export function wrapText(
  text: string,
  maxWidth: number,
  fontSize: number,
): string {
  return text.split(' ').reduce((wrapped, word) => {
    const lastLine = wrapped.slice(wrapped.lastIndexOf('\n') + 1);
    const isFitting =
      measureText(`${lastLine} ${word}`, fontSize).width <= maxWidth;
    return `${wrapped}${isFitting ? ' ' : '\n'}${word}`;
  });
}

/** Draws `title` above a body, which receives the remaining space. */
export function drawWithTitle(
  title: string | undefined,
  context: RenderContext,
  drawBody: (bodyContext: RenderContext) => Drawing,
): Drawing {
  if (title === undefined) {
    return drawBody(context);
  }
  const gap = 10;
  const heading = drawText(
    wrapText(title, context.maxWidth, FONT_SIZES.regular),
    ORIGIN,
  );
  const maxHeight = context.maxHeight - getSize(heading.bounds).height - gap;
  return arrangeColumn([heading, drawBody({ ...context, maxHeight })], gap);
}
