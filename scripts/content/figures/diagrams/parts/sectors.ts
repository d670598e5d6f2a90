import { sumValues } from '../../../../../src/domain/widgets/arithmetic';
import {
  getCenteredBounds,
  padBounds,
  type Bounds,
  type Drawing,
} from '../../drawing';
import { fillSchema } from '../../fieldSchemas';
import { drawCircle, drawPath } from '../../shapes';
import { FILLS, type FillName } from '../../style';
import { formatPoint } from '../../svg';
import {
  getDirection,
  getDistance,
  getPolarPoint,
  ORIGIN,
  type Point,
} from '../../vectors';
import { listOffsets } from './numbers';

const DEFAULT_FILLS: FillName[] = [
  'shade',
  'yellow',
  'blue',
  'pink',
  'green',
  'cream',
  'teal',
  'orange',
];

/** Lengths in radii. Distances from the center are in order of preference. */
const CONTENT_DISTANCES = [0.64, 0.72, 0.8, 0.55];
const CONTENT_PADDING = 0.02;

/** A sector of a circle around the origin, in the degrees of `getPolarPoint`. */
export interface Sector {
  start: number;
  middle: number;
  sweep: number;
}

/** Divides the circle in proportion to `sizes`, clockwise from the top. */
export function listSectors(sizes: readonly number[]): Sector[] {
  const degreesPerUnit = 360 / sumValues(sizes);
  const offsets = listOffsets(sizes);
  return sizes.map((size, index) => {
    const start = offsets[index] * degreesPerUnit - 90;
    const sweep = size * degreesPerUnit;
    return { start, middle: start + sweep / 2, sweep };
  });
}

/** A sector whose `name` is a color, such as "Red", gets that color. */
export function getSectorFill(sectorIndex: number, name = ''): FillName {
  return (
    fillSchema.safeParse(name.toLowerCase()).data ??
    DEFAULT_FILLS[sectorIndex % DEFAULT_FILLS.length]
  );
}

export function drawSector(
  { start, sweep }: Sector,
  radius: number,
  fillName: FillName,
): Drawing {
  const style = { fill: FILLS[fillName] };
  const [arcStart, arcEnd] = [start, start + sweep].map(degrees =>
    formatPoint(getPolarPoint(ORIGIN, radius, degrees)),
  );
  if (sweep > 180 && arcStart === arcEnd) {
    return drawCircle(ORIGIN, radius, style);
  }
  const radii = formatPoint({ x: radius, y: radius });
  return drawPath(
    `M0 0L${arcStart}A${radii} 0 ${sweep > 180 ? 1 : 0} 1 ${arcEnd}Z`,
    getCenteredBounds(ORIGIN, 2 * radius, 2 * radius),
    style,
  );
}

function isInsideSector(
  { left, top, right, bottom }: Bounds,
  sector: Sector,
  radius: number,
): boolean {
  return [left, right]
    .flatMap(x => [top, bottom].map(y => ({ x, y })))
    .every(
      corner =>
        getDistance(ORIGIN, corner) <= radius &&
        (getDirection(ORIGIN, corner) - sector.start + 720) % 360 <=
          sector.sweep,
    );
}

/** Returns the content at the first position where it lies inside `sector`, or undefined if there is none. */
export function fitInSector(
  drawContent: (center: Point) => Drawing,
  sector: Sector,
  radius: number,
): Drawing | undefined {
  return CONTENT_DISTANCES.map(ratio =>
    drawContent(getPolarPoint(ORIGIN, ratio * radius, sector.middle)),
  ).find(
    content =>
      content.markup === '' ||
      isInsideSector(
        padBounds(content.bounds, CONTENT_PADDING * radius),
        sector,
        radius,
      ),
  );
}
