import { z } from 'zod';
import { combineDrawings, type Drawing, type RenderContext } from '../drawing';
import { drawCircle, drawPolygon } from '../shapes';
import { COLORS, FILLS, FONT_SIZES, STROKE_WIDTHS } from '../style';
import { getPolarPoint, ORIGIN } from '../vectors';
import { createItemSchema, drawItem, type Item } from './parts/items';
import { assertLegible } from './parts/layout';
import {
  drawSector,
  fitInSector,
  getSectorFill,
  listSectors,
  type Sector,
} from './parts/sectors';

const MIN_RADIUS = 34;
const MAX_RADIUS = 90;
const DISK_RATIO = 0.93;

/** From the largest to the smallest. */
const CONTENT_SIZES = [
  { pictureSize: 34, fontSize: FONT_SIZES.large },
  { pictureSize: 24, fontSize: FONT_SIZES.regular },
  { pictureSize: 16, fontSize: FONT_SIZES.small },
];

export const spinnerSchema = z.strictObject({
  type: z.literal('spinner'),
  sectors: z
    .array(createItemSchema({ size: z.number().positive().default(1) }))
    .min(2)
    .max(16),
  pointer: z.number().optional(),
});

function drawPointer(radius: number, degrees: number): Drawing {
  const getCorner = (ratio: number, offset: number) =>
    getPolarPoint(ORIGIN, ratio * radius, degrees + offset);
  return combineDrawings([
    drawPolygon(
      [
        getCorner(0.48, 0),
        getCorner(0.11, 90),
        getCorner(0.2, 180),
        getCorner(0.11, 270),
      ],
      {
        fill: COLORS.black,
        stroke: COLORS.white,
        strokeWidth: STROKE_WIDTHS.thin,
      },
    ),
    drawCircle(ORIGIN, 0.045 * radius, { fill: FILLS.yellow, stroke: 'none' }),
  ]);
}

/** Draws all items at the largest size at which each lies inside its sector. */
function drawContents(
  items: readonly Item[],
  sectors: readonly Sector[],
  radius: number,
): Drawing {
  const candidateSizes = CONTENT_SIZES.filter(
    ({ pictureSize }) => pictureSize < 0.55 * radius,
  );
  for (const { pictureSize, fontSize } of candidateSizes) {
    const contents = items.map((item, index) =>
      fitInSector(
        center => drawItem(item, center, pictureSize, fontSize),
        sectors[index],
        radius,
      ),
    );
    if (contents.every(content => content !== undefined)) {
      return combineDrawings(contents);
    }
  }
  throw new Error(
    `an item does not fit in its sector at radius ${Math.floor(radius)}; shorten the text or use fewer sectors`,
  );
}

export function renderSpinner(
  spec: z.infer<typeof spinnerSchema>,
  context: RenderContext,
): Drawing {
  const outerRadius = Math.min(
    MAX_RADIUS,
    context.maxWidth / 2,
    context.maxHeight / 2,
  );
  assertLegible('spinner radius', outerRadius, MIN_RADIUS);
  const radius = outerRadius * DISK_RATIO;
  const sectors = listSectors(spec.sectors.map(sector => sector.size));

  // Sectors with the same outcome share a default fill.
  const outcomes = spec.sectors.map(
    item => item.text ?? item.object ?? item.shape ?? item.pips,
  );
  const distinctOutcomes = [...new Set(outcomes)];
  const items = spec.sectors.map((item, index) => ({
    ...item,
    fill:
      item.fill ??
      (outcomes[index]
        ? getSectorFill(distinctOutcomes.indexOf(outcomes[index]), item.text)
        : 'white'),
  }));
  const pointerDegrees =
    spec.pointer === undefined
      ? sectors[0].start + sectors[0].sweep / 4
      : spec.pointer - 90;
  return combineDrawings([
    drawCircle(ORIGIN, outerRadius, { fill: COLORS.purple }),
    ...items.map((item, index) =>
      drawSector(sectors[index], radius, item.fill),
    ),
    drawContents(items, sectors, radius),
    drawPointer(radius, pointerDegrees),
  ]);
}
