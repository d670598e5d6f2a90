import { combineDrawings, getCenteredBounds, type Drawing } from '../drawing';
import { drawObject, type Orientation } from '../objects';
import { drawRectangle } from '../shapes';
import {
  COLORS,
  FILLS,
  FONT_SIZES,
  getTextColor,
  STROKE_WIDTHS,
} from '../style';
import { buildElement } from '../svg';
import { drawText, fitFontSize, measureText } from '../text';
import { ORIGIN } from '../vectors';
import type { Token } from './tokenSchema';
import { TOKEN_SHAPES } from './tokenShapes';

/** Shapes below this size get a thin outline. */
const SMALL_SHAPE_SIZE = 24;
const MAX_FONT_SIZE = 26;

function orientDrawing(
  drawing: Drawing,
  { rotate = 0, mirror = false }: Orientation,
): Drawing {
  if (rotate === 0 && !mirror) {
    return drawing;
  }
  const { left, top, right, bottom } = drawing.bounds;
  const radius = Math.max(-left, -top, right, bottom);
  const transform = `rotate(${rotate})${mirror ? ' scale(-1 1)' : ''}`;
  return {
    markup: buildElement('g', { transform }, drawing.markup),
    bounds: getCenteredBounds(ORIGIN, 2 * radius, 2 * radius),
    labels: drawing.labels,
  };
}

/** Draws `text` on a white badge that covers the lower edge of an object. */
function drawBadge(text: string, objectSize: number): Drawing {
  const center = { x: 0, y: 0.42 * objectSize };
  const { width, height } = measureText(text, FONT_SIZES.small);
  const badgeHeight = height + 6;
  const bounds = getCenteredBounds(
    center,
    Math.max(width + 9, FONT_SIZES.small + 6),
    badgeHeight,
  );
  return combineDrawings([
    drawRectangle(
      bounds,
      { fill: FILLS.white, strokeWidth: STROKE_WIDTHS.thin },
      9,
    ),
    drawText(text, center, { fontSize: FONT_SIZES.small }),
  ]);
}

/** Draws `token` around the origin, about `size` points wide. `fontSize` applies to a token that is only a text. */
export function drawToken(
  token: Token,
  size: number,
  fontSize: number,
): Drawing {
  const { object, shape, text = '' } = token;
  if (object !== undefined) {
    const illustration = drawObject(object, ORIGIN, size, token);
    if (shape !== undefined || token.fill !== undefined) {
      throw new Error(
        `object "${object}" cannot have a shape or a fill; object names are hyphenated, as in red-apple`,
      );
    }
    return text === ''
      ? illustration
      : combineDrawings([illustration, drawBadge(text, size)]);
  }

  const color = token.color ? COLORS[token.color] : getTextColor(token.fill);
  if (shape === undefined) {
    return orientDrawing(drawText(text, ORIGIN, { fontSize, color }), token);
  }

  const { defaultFill, textWidth, drawShape } = TOKEN_SHAPES[shape];
  const outline = drawShape(size, {
    fill: FILLS[token.fill ?? defaultFill],
    strokeWidth:
      size < SMALL_SHAPE_SIZE ? STROKE_WIDTHS.thin : STROKE_WIDTHS.regular,
  });
  const textSpace = { width: textWidth * size, height: 0.85 * size };
  const label = drawText(text, ORIGIN, {
    color,
    fontSize: fitFontSize(text, textSpace, Math.min(size / 2, MAX_FONT_SIZE)),
  });
  return orientDrawing(combineDrawings([outline, label]), token);
}
