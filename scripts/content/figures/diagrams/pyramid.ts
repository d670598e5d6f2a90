import { z } from 'zod';
import {
  combineDrawings,
  getCenteredBounds,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { drawRectangle } from '../shapes';
import { fitFontSize } from '../text';
import { drawItem, getBackgroundFill, itemSchema } from './parts/items';
import { assertLegible } from './parts/layout';

const MAX_CELL_WIDTH = 60;
const MAX_CELL_HEIGHT = 40;
const MIN_CELL_SIDE = 20;
const MAX_FONT_SIZE = 18;

export const pyramidSchema = z.strictObject({
  type: z.literal('pyramid'),
  rows: z.array(z.array(itemSchema).min(1)).min(2),
});

export function renderPyramid(
  { rows }: z.infer<typeof pyramidSchema>,
  context: RenderContext,
): Drawing {
  const columnCount = Math.max(...rows.map(row => row.length));
  const width = Math.floor(
    Math.min(MAX_CELL_WIDTH, context.maxWidth / columnCount),
  );
  const height = Math.floor(
    Math.min(MAX_CELL_HEIGHT, width, context.maxHeight / rows.length),
  );
  assertLegible('cell side', height, MIN_CELL_SIDE);
  const textSpace = { width: width - 6, height: height - 6 };
  const fontSize = Math.min(
    ...rows
      .flat()
      .map(({ text = '' }) => fitFontSize(text, textSpace, MAX_FONT_SIZE)),
  );

  return combineDrawings(
    rows.flatMap((row, rowIndex) =>
      row.flatMap((item, columnIndex) => {
        const center = {
          x: (columnIndex - row.length / 2) * width,
          y: rowIndex * height,
        };
        return [
          drawRectangle(
            getCenteredBounds(center, width, height),
            { fill: getBackgroundFill(item) },
            5,
          ),
          drawItem(item, center, 0.75 * height, fontSize),
        ];
      }),
    ),
  );
}
