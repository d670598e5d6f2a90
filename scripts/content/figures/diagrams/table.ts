import { z } from 'zod';
import { sumValues } from '../../../../src/domain/widgets/arithmetic';
import {
  centerDrawing,
  combineDrawings,
  getCenter,
  getSize,
  padBounds,
  type Bounds,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { textSchema } from '../fieldSchemas';
import { drawPolylines, drawRectangle } from '../shapes';
import { COLORS, FILLS, FONT_SIZES, STROKE_WIDTHS } from '../style';
import { ORIGIN } from '../vectors';
import { countedItemSchema, drawItem, expandCounts } from './parts/items';
import { drawWithTitle, wrapDrawings, wrapText } from './parts/layout';
import { listOffsets } from './parts/numbers';

const CORNER_RADIUS = 4;

/** From the most spacious to the densest; the first that fits is used. */
const DENSITIES = [
  {
    fontSize: FONT_SIZES.regular,
    pictureSize: 26,
    padding: 22,
    minSide: 36,
    wrapWidth: 200,
  },
  {
    fontSize: FONT_SIZES.regular,
    pictureSize: 22,
    padding: 14,
    minSide: 30,
    wrapWidth: 200,
  },
  {
    fontSize: FONT_SIZES.small,
    pictureSize: 20,
    padding: 12,
    minSide: 28,
    wrapWidth: 180,
  },
  {
    fontSize: FONT_SIZES.small,
    pictureSize: 20,
    padding: 12,
    minSide: 28,
    wrapWidth: 70,
  },
  {
    fontSize: FONT_SIZES.small,
    pictureSize: 16,
    padding: 7,
    minSide: 21,
    wrapWidth: 180,
  },
  {
    fontSize: FONT_SIZES.small,
    pictureSize: 16,
    padding: 7,
    minSide: 21,
    wrapWidth: 40,
  },
];
type Density = (typeof DENSITIES)[number];

export const tableSchema = z.strictObject({
  type: z.literal('table'),
  title: textSchema.optional(),
  rows: z.array(z.array(countedItemSchema).min(1)).min(1),
  header: z.enum(['row', 'column', 'both', 'none']).default('row'),
});
type TableSpec = z.infer<typeof tableSchema>;

interface TableLayout {
  contents: Drawing[][];
  columnWidths: number[];
  rowHeights: number[];
}

function drawCellContent(
  cell: z.infer<typeof countedItemSchema>,
  { fontSize, pictureSize, wrapWidth }: Density,
): Drawing {
  const text = cell.text && wrapText(cell.text, wrapWidth, fontSize);
  const copies = expandCounts([{ ...cell, text }]).map(item =>
    drawItem(item, ORIGIN, pictureSize, fontSize),
  );
  return wrapDrawings(copies, 2, wrapWidth);
}

function layOutTable(spec: TableSpec, density: Density): TableLayout {
  const { minSide, padding } = density;
  const contents = spec.rows.map(row =>
    row.map(cell => drawCellContent(cell, density)),
  );
  const sizes = contents.map(row =>
    row.map(content => getSize(content.bounds)),
  );
  return {
    contents,
    columnWidths: sizes[0].map((_, columnIndex) =>
      Math.max(minSide, ...sizes.map(row => row[columnIndex].width + padding)),
    ),
    rowHeights: sizes.map(row =>
      Math.max(minSide, ...row.map(size => size.height + padding / 2 + 2)),
    ),
  };
}

function drawTable(
  spec: TableSpec,
  { contents, columnWidths, rowHeights }: TableLayout,
): Drawing {
  const xOffsets = listOffsets(columnWidths);
  const yOffsets = listOffsets(rowHeights);
  const frame = {
    left: 0,
    top: 0,
    right: sumValues(columnWidths),
    bottom: sumValues(rowHeights),
  };
  const headerRow = { ...frame, bottom: yOffsets[1] };
  const headerColumn = { ...frame, right: xOffsets[1] };
  const headers = {
    row: [headerRow],
    column: [headerColumn],
    both: [headerRow, headerColumn],
    none: [],
  }[spec.header];
  const drawBackground = (bounds: Bounds, fill: string) =>
    drawRectangle(padBounds(bounds, -0.5), { fill, stroke: 'none' });

  const cells = spec.rows.flatMap((row, rowIndex) =>
    row.flatMap(({ fill }, columnIndex) => {
      const bounds = {
        left: xOffsets[columnIndex],
        top: yOffsets[rowIndex],
        right: xOffsets[columnIndex + 1],
        bottom: yOffsets[rowIndex + 1],
      };
      const content = contents[rowIndex][columnIndex];
      return [
        ...(fill ? [drawBackground(bounds, FILLS[fill])] : []),
        ...(content.markup ? [centerDrawing(content, getCenter(bounds))] : []),
      ];
    }),
  );
  const rules = [
    ...xOffsets.slice(1, -1).map(x => [
      { x, y: 0 },
      { x, y: frame.bottom },
    ]),
    ...yOffsets.slice(1, -1).map(y => [
      { x: 0, y },
      { x: frame.right, y },
    ]),
  ];
  return combineDrawings([
    drawBackground(frame, FILLS.white),
    ...headers.map(bounds => drawBackground(bounds, FILLS.light)),
    ...cells,
    drawPolylines(rules, {
      stroke: FILLS.shade,
      strokeWidth: STROKE_WIDTHS.thin,
    }),
    drawRectangle(frame, { stroke: COLORS.black }, CORNER_RADIUS),
  ]);
}

export function renderTable(spec: TableSpec, context: RenderContext): Drawing {
  const columnCount = spec.rows[0].length;
  const unevenRowIndex = spec.rows.findIndex(row => row.length !== columnCount);
  if (unevenRowIndex >= 0) {
    throw new Error(
      `rows[${unevenRowIndex}] must have ${columnCount} cells, like the first row`,
    );
  }
  return drawWithTitle(spec.title, context, ({ maxWidth, maxHeight }) => {
    for (const density of DENSITIES) {
      const layout = layOutTable(spec, density);
      if (
        sumValues(layout.columnWidths) <= maxWidth &&
        sumValues(layout.rowHeights) <= maxHeight
      ) {
        return drawTable(spec, layout);
      }
    }
    throw new Error(
      `a table of ${spec.rows.length} rows and ${columnCount} columns does not fit legibly; shorten the cells or swap rows and columns`,
    );
  });
}
