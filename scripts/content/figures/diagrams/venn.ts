import { z } from 'zod';
import {
  centerDrawing,
  combineDrawings,
  EMPTY_DRAWING,
  getBounds,
  getSize,
  padBounds,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { textSchema } from '../fieldSchemas';
import { drawCircle, drawPath, drawRectangle } from '../shapes';
import {
  COLORS,
  FILLS,
  FONT_SIZES,
  STROKE_WIDTHS,
  type FillName,
} from '../style';
import { formatPoint } from '../svg';
import { drawTextBeside } from '../text';
import {
  getDirection,
  getDistance,
  getPolarPoint,
  interpolatePoints,
  ORIGIN,
  type Point,
} from '../vectors';
import { countedItemSchema, drawItem, expandCounts } from './parts/items';
import { fitDrawing, wrapDrawings, wrapText } from './parts/layout';

const MIN_RADIUS = 28;
const MAX_RADIUS = 80;

const regionNameSchema = z.enum([
  'A',
  'B',
  'C',
  'AB',
  'AC',
  'BC',
  'ABC',
  'outside',
]);
type RegionName = z.infer<typeof regionNameSchema>;

export const vennSchema = z.strictObject({
  type: z.literal('venn'),
  sets: z.array(textSchema).min(2).max(3),
  regions: z
    .partialRecord(
      regionNameSchema,
      z.preprocess(
        value => (Array.isArray(value) ? value : [value]),
        z.array(countedItemSchema),
      ),
    )
    .default({}),
  shaded: z.array(regionNameSchema).optional(),
});
type VennSpec = z.infer<typeof vennSchema>;

/** `box` is the x, y, width and height of the space for content, in radii. */
interface Region {
  name: RegionName;
  fill: FillName;
  box: readonly number[];
}

/** `centers` run clockwise. Regions are in paint order: an overlap covers the sets that form it. */
interface VennLayout {
  centers: readonly Point[];
  regions: readonly Region[];
}

const TWO_SETS: VennLayout = {
  centers: [
    { x: -0.52, y: 0 },
    { x: 0.52, y: 0 },
  ],
  regions: [
    { name: 'outside', fill: 'white', box: [1.4, 0.95, 0.56, 0.4] },
    { name: 'A', fill: 'light', box: [-0.98, 0, 0.86, 1.1] },
    { name: 'B', fill: 'cream', box: [0.98, 0, 0.86, 1.1] },
    { name: 'AB', fill: 'pink', box: [0, 0, 0.74, 1.05] },
  ],
};

const THREE_SETS: VennLayout = {
  centers: [
    { x: -0.5, y: -0.29 },
    { x: 0.5, y: -0.29 },
    { x: 0, y: 0.58 },
  ],
  regions: [
    { name: 'outside', fill: 'white', box: [1.27, 1.32, 0.7, 0.6] },
    { name: 'A', fill: 'light', box: [-0.95, -0.48, 0.8, 0.8] },
    { name: 'B', fill: 'cream', box: [0.95, -0.48, 0.8, 0.8] },
    { name: 'C', fill: 'teal', box: [0, 1.1, 1.2, 0.7] },
    { name: 'AB', fill: 'pink', box: [0, -0.7, 0.6, 0.45] },
    { name: 'AC', fill: 'blue', box: [-0.63, 0.38, 0.56, 0.45] },
    { name: 'BC', fill: 'green', box: [0.63, 0.38, 0.56, 0.45] },
    { name: 'ABC', fill: 'white', box: [0, 0, 0.72, 0.5] },
  ],
};

function getRegionFill({ shaded }: VennSpec, { name, fill }: Region): string {
  if (shaded === undefined) {
    return FILLS[fill];
  }
  return shaded.includes(name) ? FILLS.shade : FILLS.white;
}

/** Fills the intersection of the circles around `centers`, which run clockwise. */
function drawIntersection(
  centers: readonly Point[],
  radius: number,
  fill: string,
): Drawing {
  const style = { fill, stroke: 'none' };
  if (centers.length === 1) {
    return drawCircle(centers[0], radius, style);
  }
  const corners = centers.map((center, index) => {
    const next = centers[(index + 1) % centers.length];
    const halfChord = Math.sqrt(
      radius ** 2 - (getDistance(center, next) / 2) ** 2,
    );
    return getPolarPoint(
      interpolatePoints(center, next, 0.5),
      halfChord,
      getDirection(center, next) + 90,
    );
  });
  const arcCommand = `A${formatPoint({ x: radius, y: radius })} 0 0 1 `;
  return drawPath(
    `M${[...corners, corners[0]].map(formatPoint).join(arcCommand)}`,
    getBounds(corners),
    style,
  );
}

function drawRegionContent(
  spec: VennSpec,
  { name, box }: Region,
  radius: number,
): Drawing {
  const [x, y, maxWidth, maxHeight] = box.map(length => length * radius);
  const items = expandCounts(spec.regions[name] ?? []);
  for (const fontSize of [FONT_SIZES.regular, FONT_SIZES.small]) {
    const drawings = items.map(item =>
      drawItem(
        { ...item, text: item.text && wrapText(item.text, maxWidth, fontSize) },
        ORIGIN,
        1.6 * fontSize,
        fontSize,
      ),
    );
    const content = wrapDrawings(
      drawings,
      items.some(item => item.text) ? 8 : 2,
      maxWidth,
    );
    const { width, height } = getSize(content.bounds);
    if (width <= maxWidth && height <= maxHeight) {
      return content.markup ? centerDrawing(content, { x, y }) : EMPTY_DRAWING;
    }
  }
  throw new Error(
    `regions.${name} does not fit in ${Math.floor(maxWidth)} × ${Math.floor(maxHeight)} points; shorten it`,
  );
}

function drawVenn(spec: VennSpec, layout: VennLayout, radius: number): Drawing {
  const centers = layout.centers.map(({ x, y }) => ({
    x: x * radius,
    y: y * radius,
  }));
  const [outsideRegion, ...innerRegions] = layout.regions;
  const setNames = spec.sets.map((name, index) => {
    const degrees = index === 2 ? 90 : -90;
    const origin = { x: 1.55 * centers[index].x, y: centers[index].y };
    return drawTextBeside(
      wrapText(name, 1.5 * radius, FONT_SIZES.regular),
      origin,
      degrees,
      radius + 5,
    );
  });
  const diagram = combineDrawings([
    ...innerRegions.map(region =>
      drawIntersection(
        [...region.name].map(letter => centers['ABC'.indexOf(letter)]),
        radius,
        getRegionFill(spec, region),
      ),
    ),
    ...centers.map(center => drawCircle(center, radius)),
    ...setNames,
    ...layout.regions.map(region => drawRegionContent(spec, region, radius)),
  ]);
  if (!spec.regions.outside && !spec.shaded?.includes('outside')) {
    return diagram;
  }
  const frameStyle = {
    fill: getRegionFill(spec, outsideRegion),
    stroke: COLORS.gray,
    strokeWidth: STROKE_WIDTHS.thin,
  };
  return combineDrawings([
    drawRectangle(padBounds(diagram.bounds, 9), frameStyle, 14),
    diagram,
  ]);
}

export function renderVenn(spec: VennSpec, context: RenderContext): Drawing {
  const layout = spec.sets.length === 2 ? TWO_SETS : THREE_SETS;
  const unknownName = [
    ...Object.keys(spec.regions),
    ...(spec.shaded ?? []),
  ].find(name => !layout.regions.some(region => region.name === name));
  if (unknownName !== undefined) {
    throw new Error(`region ${unknownName} needs a third entry in sets`);
  }
  return fitDrawing(
    radius => drawVenn(spec, layout, radius),
    MIN_RADIUS,
    MAX_RADIUS,
    context,
  );
}
