import { buildElement, formatPoint } from './svg';
import type { Point } from './vectors';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A text of a drawing. `renderFigure` rejects labels that overlap or are too small. */
export interface Label {
  text: string;
  fontSize: number;
  bounds: Bounds;
}

/** SVG markup at any origin. `bounds` excludes stroke widths, for which `renderFigure` adds a margin. */
export interface Drawing {
  markup: string;
  bounds: Bounds;
  labels: readonly Label[];
}

/** The space, in points, that the bounds of a drawing must not exceed. */
export interface RenderContext {
  usage: 'full' | 'choice';
  maxWidth: number;
  maxHeight: number;
}

export function getBounds(points: readonly Point[]): Bounds {
  return mergeBounds(
    points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })),
  );
}

export function getCenteredBounds(
  center: Point,
  width: number,
  height: number,
): Bounds {
  return {
    left: center.x - width / 2,
    top: center.y - height / 2,
    right: center.x + width / 2,
    bottom: center.y + height / 2,
  };
}

function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  return {
    left: Math.min(...boundsList.map(bounds => bounds.left)),
    top: Math.min(...boundsList.map(bounds => bounds.top)),
    right: Math.max(...boundsList.map(bounds => bounds.right)),
    bottom: Math.max(...boundsList.map(bounds => bounds.bottom)),
  };
}

export function padBounds(bounds: Bounds, padding: number): Bounds {
  return {
    left: bounds.left - padding,
    top: bounds.top - padding,
    right: bounds.right + padding,
    bottom: bounds.bottom + padding,
  };
}

export function getSize({ left, top, right, bottom }: Bounds): Size {
  return {
    width: Math.max(0, right - left),
    height: Math.max(0, bottom - top),
  };
}

export function getCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Paints `drawings` in order, so that later ones cover earlier ones. */
export function combineDrawings(drawings: readonly Drawing[]): Drawing {
  return {
    markup: drawings.map(drawing => drawing.markup).join(''),
    bounds: mergeBounds(drawings.map(drawing => drawing.bounds)),
    labels: drawings.flatMap(drawing => drawing.labels),
  };
}

/** Paints nothing and has no effect on the bounds of a combination. */
export const EMPTY_DRAWING = combineDrawings([]);

/** Returns an invisible drawing that occupies `bounds`. */
export function createSpacer(bounds: Bounds): Drawing {
  return { ...EMPTY_DRAWING, bounds };
}

export function translateDrawing(drawing: Drawing, offset: Point): Drawing {
  const isEmpty = drawing.bounds.left > drawing.bounds.right;
  if (isEmpty) {
    return drawing;
  }
  const translateBounds = (bounds: Bounds): Bounds => ({
    left: bounds.left + offset.x,
    top: bounds.top + offset.y,
    right: bounds.right + offset.x,
    bottom: bounds.bottom + offset.y,
  });
  const translation = formatPoint(offset);
  const isUnchanged = drawing.markup === '' || translation === '0 0';
  return {
    markup: isUnchanged
      ? drawing.markup
      : buildElement(
          'g',
          { transform: `translate(${translation})` },
          drawing.markup,
        ),
    bounds: translateBounds(drawing.bounds),
    labels: drawing.labels.map(label => ({
      ...label,
      bounds: translateBounds(label.bounds),
    })),
  };
}

/** Moves `drawing` so that the center of its bounds is `center`. */
export function centerDrawing(drawing: Drawing, center: Point): Drawing {
  const current = getCenter(drawing.bounds);
  return translateDrawing(drawing, {
    x: center.x - current.x,
    y: center.y - current.y,
  });
}
