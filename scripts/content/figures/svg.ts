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

/** Returns the path data of the open polyline through `points`. */
export function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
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
