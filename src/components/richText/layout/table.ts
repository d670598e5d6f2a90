import type { FlexAlignType } from 'react-native';
import type { TableNode } from '../../../domain/richText/mathNodes';
import {
  addStyle,
  createColumn,
  createRow,
  createRule,
  getHeight,
  padBox,
  raiseBox,
  type MathBox,
  type MathFont,
} from './boxes';

const CELL_PADDING_EM = 0.28;

const ALIGNMENTS: Record<string, FlexAlignType> = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
};

function equalizeHeights(cells: MathBox[], font: MathFont): MathBox[] {
  const padding = Math.round(CELL_PADDING_EM * font.fontSize);
  const ascent = Math.max(...cells.map(cell => cell.ascent)) + padding;
  const descent = Math.max(...cells.map(cell => cell.descent)) + padding;
  return cells.map(cell => padBox(cell, ascent, descent));
}

/** Builds the table from columns, so that each takes the width of its widest cell without measuring. */
export function createTable(
  { rows, columns }: TableNode,
  cellsByRow: MathBox[][],
  font: MathFont,
): MathBox {
  const paddedRows = cellsByRow.map(cells => equalizeHeights(cells, font));
  const columnBoxes = columns.map(
    ({ alignment, leadingGapEm }, columnIndex) => {
      const children = rows.flatMap(({ hasRuleAbove }, rowIndex) => {
        const cell = addStyle(paddedRows[rowIndex][columnIndex], {
          marginLeft: leadingGapEm * font.fontSize,
        });
        return hasRuleAbove ? [createRule(font), cell] : [cell];
      });
      const column = createColumn(children, 0, {
        alignItems: ALIGNMENTS[alignment],
      });
      return raiseBox(column, Math.round(getHeight(column) / 2));
    },
  );
  return createRow(columnBoxes, font);
}
