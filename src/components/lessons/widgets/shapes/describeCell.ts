import type { TFunction } from 'i18next';
import { getCell } from '../../../../domain/widgets/shapes/cells';

/** Returns the screen reader's name of the cell at `index`. */
export function describeCell(
  index: number,
  columnCount: number,
  t: TFunction<'shapeWidgets'>,
): string {
  const { row, column } = getCell(index, columnCount);
  return t('shared.cell', { row: row + 1, column: column + 1 });
}
