import { z } from 'zod';
import {
  combineDrawings,
  getCenteredBounds,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { createKeySchema, textSchema } from '../fieldSchemas';
import { drawLine, drawRectangle } from '../shapes';
import { COLORS, FILLS, FONT_SIZES } from '../style';
import { drawText } from '../text';
import type { Point } from '../vectors';
import { drawItem, itemSchema } from './parts/items';
import { fitDrawing } from './parts/layout';
import { assertInRange, listOffsets } from './parts/numbers';

const MIN_COLUMN_WIDTH = 18;
const MAX_COLUMN_WIDTH = 34;
const RULE_GAP = 10;
const OPERATORS = { '+': '+', '-': '−', x: '×', '×': '×' };
const EMPTY_BOX = '_';

/** Matches the source of one column: a boxed character such as (7), or any one character. */
const CELL_PATTERN = /\(.\)|./gu;

export const columnArithmeticSchema = z.strictObject({
  type: z.literal('columnArithmetic'),
  operands: z.array(textSchema).min(2),
  operator: createKeySchema(OPERATORS).default('+'),
  partials: z.array(textSchema).default([]),
  result: textSchema,
  carries: textSchema.optional(),
  symbols: z.record(z.string().length(1), itemSchema).default({}),
  highlight: z.int().positive().optional(),
});
type ColumnArithmeticSpec = z.infer<typeof columnArithmeticSchema>;

/** Returns the cells of `row` from right to left. */
function listCells(row: string): string[] {
  return [...(row.match(CELL_PATTERN) ?? [])].reverse();
}

function drawCell(
  spec: ColumnArithmeticSpec,
  cell: string,
  center: Point,
  columnWidth: number,
): Drawing {
  if (Object.hasOwn(spec.symbols, cell)) {
    return drawItem(spec.symbols[cell], center, 0.82 * columnWidth);
  }
  const style = {
    fontSize: Math.round(0.72 * columnWidth),
    color: /^[\d.,]$/.test(cell) ? COLORS.black : COLORS.purple,
  };
  if (cell !== EMPTY_BOX && !cell.startsWith('(')) {
    return drawText(cell, center, style);
  }
  return combineDrawings([
    drawRectangle(
      getCenteredBounds(center, 0.8 * columnWidth, 0.92 * columnWidth),
      { fill: FILLS.light, stroke: COLORS.purple },
      6,
    ),
    drawText(cell.slice(1, -1), center, style),
  ]);
}

function drawCalculation(
  spec: ColumnArithmeticSpec,
  columnWidth: number,
): Drawing {
  const rowHeight = 1.1 * columnWidth;
  const shiftedPartials = spec.partials.map(
    (partial, index) => partial + ' '.repeat(index),
  );
  const sections = [spec.operands, shiftedPartials, [spec.result]].filter(
    rows => rows.length > 0,
  );
  const sectionTops = listOffsets(
    sections.map(rows => rows.length * rowHeight + RULE_GAP),
  );
  const columnCount = Math.max(
    ...sections.flat().map(row => listCells(row).length),
  );
  const operatorIndex = Math.max(
    columnCount - 1,
    ...spec.operands.map(row => listCells(row).length),
  );
  const getX = (columnIndex: number) => -(columnIndex + 0.5) * columnWidth;

  const cells = sections.flatMap((rows, sectionIndex) =>
    rows.flatMap((row, rowIndex) => {
      const y = sectionTops[sectionIndex] + (rowIndex + 0.5) * rowHeight;
      return listCells(row).map((cell, columnIndex) =>
        drawCell(spec, cell, { x: getX(columnIndex), y }, columnWidth),
      );
    }),
  );
  const rules = sectionTops.slice(1, -1).map(top => {
    const y = top - RULE_GAP / 2;
    return drawLine(
      { x: getX(operatorIndex + 0.5), y },
      { x: 0, y },
      { strokeWidth: 2.5 },
    );
  });
  const carries = listCells(spec.carries ?? '').map((carry, columnIndex) =>
    drawText(
      carry === EMPTY_BOX ? '' : carry,
      { x: getX(columnIndex), y: -8 },
      { fontSize: FONT_SIZES.regular, color: COLORS.orange },
    ),
  );
  const operator = drawText(
    OPERATORS[spec.operator],
    { x: getX(operatorIndex), y: (spec.operands.length - 0.5) * rowHeight },
    { fontSize: Math.round(0.72 * columnWidth) },
  );
  const calculation = combineDrawings([
    ...cells,
    ...rules,
    ...carries,
    operator,
  ]);
  if (spec.highlight === undefined) {
    return calculation;
  }
  assertInRange('highlight', spec.highlight, 1, columnCount);
  const left = -spec.highlight * columnWidth;
  const column = {
    left,
    top: calculation.bounds.top - 4,
    right: left + columnWidth,
    bottom: calculation.bounds.bottom + 4,
  };
  return combineDrawings([
    drawRectangle(column, { fill: FILLS.cream, stroke: 'none' }, 8),
    calculation,
  ]);
}

export function renderColumnArithmetic(
  spec: ColumnArithmeticSpec,
  context: RenderContext,
): Drawing {
  return fitDrawing(
    columnWidth => drawCalculation(spec, columnWidth),
    MIN_COLUMN_WIDTH,
    MAX_COLUMN_WIDTH,
    context,
  );
}
