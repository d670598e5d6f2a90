import type { Point } from './vectors';

export type Attributes = Record<string, string | number | undefined>;

/** Rounds `value` and omits trailing zeros. */
export function formatNumber(value: number, decimalCount = 1): string {
  if (!Number.isFinite(value)) {
    throw new RangeError(`coordinate ${value} is not a finite number`);
  }
  return String(Number(value.toFixed(decimalCount)));
}

export function formatPoint({ x, y }: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

function formatLineCommand(start: Point, end: Point): string {
  if (start.y === end.y) {
    return `H${formatNumber(end.x)}`;
  }
  return start.x === end.x ? `V${formatNumber(end.y)}` : `L${formatPoint(end)}`;
}

/** Returns the path data of the open polyline through `points`. */
export function formatPolyline(points: readonly Point[]): string {
  return points
    .map((point, index) =>
      index === 0
        ? `M${formatPoint(point)}`
        : formatLineCommand(points[index - 1], point),
    )
    .join('');
}

/** Uses CDATA, because the parser of react-native-svg does not decode entities. */
export function escapeText(text: string): string {
  return /[<>&]/.test(text) ? `<![CDATA[${text}]]>` : text;
}

/** Returns the markup of one element. Numbers are rounded and undefined attributes are omitted. */
export function buildElement(
  tag: string,
  attributes: Attributes,
  content = '',
): string {
  const attributeMarkup = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        ` ${name}="${typeof value === 'number' ? formatNumber(value) : value}"`,
    )
    .join('');
  return content === ''
    ? `<${tag}${attributeMarkup}/>`
    : `<${tag}${attributeMarkup}>${content}</${tag}>`;
}
