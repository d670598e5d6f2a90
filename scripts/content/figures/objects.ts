import { icons as iconSet } from '@iconify-json/fluent-emoji-flat';
import { getCenteredBounds, type Drawing } from './drawing';
import { buildElement, formatNumber } from './svg';
import { getPolarPoint, ORIGIN, type Point } from './vectors';

const ICON_SIZE = 32;
const SUGGESTION_COUNT = 6;

export interface Orientation {
  /** Clockwise degrees, applied after `mirror`. */
  rotate?: number;
  /** Swaps left and right. */
  mirror?: boolean;
}

function listBigrams(name: string): string[] {
  const padded = `-${name}-`;
  return Array.from({ length: padded.length - 1 }, (_, index) =>
    padded.slice(index, index + 2),
  );
}

/** Returns the object names that share the largest proportion of bigrams with `name`. */
function suggestObjectNames(name: string): string[] {
  const bigrams = listBigrams(name);
  return Object.keys(iconSet.icons)
    .map(candidate => {
      const candidateBigrams = listBigrams(candidate);
      const sharedCount = bigrams.filter(bigram =>
        candidateBigrams.includes(bigram),
      ).length;
      return {
        candidate,
        score: sharedCount / (bigrams.length + candidateBigrams.length),
      };
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, SUGGESTION_COUNT)
    .map(({ candidate }) => candidate);
}

/** Returns the artwork of the object `name`, which fills a square of 32 units. */
export function getObjectMarkup(name: string): string {
  if (!Object.hasOwn(iconSet.icons, name)) {
    throw new RangeError(
      `unknown object "${name}"; similar names: ${suggestObjectNames(name).join(', ')}`,
    );
  }
  const { body } = iconSet.icons[name];
  if (body.includes('<filter')) {
    throw new RangeError(
      `object "${name}" uses an SVG filter, which phones draw differently; choose another object`,
    );
  }
  return body;
}

/** Draws the object `name` in a square of `size` points around `center`. */
export function drawObject(
  name: string,
  center: Point,
  size: number,
  { rotate = 0, mirror = false }: Orientation = {},
): Drawing {
  // Rejects an unknown name while the failing figure is still known.
  getObjectMarkup(name);
  const scale = size / ICON_SIZE;
  const xAxis = getPolarPoint(ORIGIN, mirror ? -scale : scale, rotate);
  const yAxis = getPolarPoint(ORIGIN, scale, rotate + 90);
  const matrix = [
    ...[xAxis.x, xAxis.y, yAxis.x, yAxis.y].map(value =>
      formatNumber(value, 2),
    ),
    formatNumber(center.x - ((xAxis.x + yAxis.x) * ICON_SIZE) / 2),
    formatNumber(center.y - ((xAxis.y + yAxis.y) * ICON_SIZE) / 2),
  ];
  return {
    markup: buildElement('use', {
      href: `#o-${name}`,
      transform: `matrix(${matrix.join(' ')})`,
    }),
    bounds: getCenteredBounds(center, size, size),
    labels: [],
  };
}

/** Returns the distinct names of the objects that `markup` refers to. */
export function listObjectNames(markup: string): string[] {
  return [
    ...new Set(
      Array.from(markup.matchAll(/href="#o-([^"]+)"/g), match => match[1]),
    ),
  ];
}
