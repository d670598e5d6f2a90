import {
  combineDrawings,
  translateDrawing,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { stackRows } from '../layout';
import { mapWithErrorPath } from '../mapWithErrorPath';
import type { ScalableFigure } from '../scaling';
import { drawLine } from '../shapes';
import { COLORS, STROKE_WIDTHS } from '../style';
import {
  arrangeCenteredRow,
  arrangeRow,
  measureEntryWidth,
  sumWidths,
  type RowEntry,
} from './arrangeRow';
import { drawItems } from './drawItems';
import type { SceneItem, SceneSpec } from './sceneSchema';

const ITEM_SIZES = { min: 18, max: 50, choice: 30 };

function findEqualsIndex(row: readonly RowEntry[]): number {
  return row.findIndex(({ drawing }) => drawing.labels[0]?.text === '=');
}

function addGroundLine(rowDrawing: Drawing, row: readonly RowEntry[]): Drawing {
  const y = Math.max(...row.map(entry => entry.drawing.bounds.bottom));
  const { left, right } = rowDrawing.bounds;
  const style = { stroke: COLORS.light, strokeWidth: STROKE_WIDTHS.thick };
  return combineDrawings([
    drawLine({ x: left, y }, { x: right, y }, style),
    rowDrawing,
  ]);
}

function drawRows(
  { rows = [], align, ground = false }: SceneSpec,
  size: number,
): Drawing {
  const hasGroups = rows.flat().some(item => 'group' in item);
  const gap = Math.max(3, (hasGroups ? 0.36 : 0.15) * size);
  const entryRows = mapWithErrorPath('rows', rows, row =>
    drawItems(row, size).map(entry => ({
      ...entry,
      isBottomAligned: ground || entry.isBottomAligned,
    })),
  );
  const widthRows = entryRows.map(row => row.map(measureEntryWidth));
  const isEquationList =
    align === undefined && entryRows.every(row => findEqualsIndex(row) > 0);

  const rowDrawings = entryRows.map((row, rowIndex) => {
    const widths = widthRows[rowIndex];
    if (isEquationList) {
      return arrangeRow(
        row,
        widths,
        gap,
        -sumWidths(widths.slice(0, findEqualsIndex(row)), gap),
      );
    }
    if (align === 'columns') {
      const columnWidths = widths.map((_, index) =>
        Math.max(...widthRows.map(other => other[index] ?? 0)),
      );
      return arrangeRow(row, columnWidths, gap, 0);
    }
    return align === 'left'
      ? arrangeRow(row, widths, gap, 0)
      : arrangeCenteredRow(row, gap);
  });
  const hasCaptions = entryRows.flat().some(entry => entry.caption !== '');
  return stackRows(
    rowDrawings.map((drawing, index) =>
      ground ? addGroundLine(drawing, entryRows[index]) : drawing,
    ),
    hasCaptions || isEquationList ? Math.max(gap, 12) : gap,
  );
}

function drawPositionedItems(
  items: readonly SceneItem[],
  size: number,
): Drawing {
  return combineDrawings(
    mapWithErrorPath('items', items, item => {
      if (item.at === undefined) {
        throw new Error(
          'an entry of items needs at: [x, y]; use rows for automatic positions',
        );
      }
      const [x, y] = item.at;
      return translateDrawing(arrangeCenteredRow(drawItems([item], size), 0), {
        x: x * size,
        y: -y * size,
      });
    }),
  );
}

/** The scale of the result is the size of one item in points. */
export function prepareScene(
  spec: SceneSpec,
  context: RenderContext,
): ScalableFigure {
  const { rows, items } = spec;
  if ((rows === undefined) === (items === undefined)) {
    throw new Error('a scene needs exactly one of rows and items');
  }
  const fixedSize =
    spec.size ?? (context.usage === 'choice' ? ITEM_SIZES.choice : undefined);
  return {
    minScale: fixedSize ?? ITEM_SIZES.min,
    maxScale: fixedSize ?? ITEM_SIZES.max,
    drawAtScale: size =>
      items ? drawPositionedItems(items, size) : drawRows(spec, size),
  };
}
