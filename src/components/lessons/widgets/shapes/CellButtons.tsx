import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CanvasButton } from '../CanvasButton';
import type { Widget } from '../useWidget';
import type { CellLayout } from './cellLayout';
import { describeCell } from './describeCell';

interface CellButtonsProps {
  layout: CellLayout;
  indexes: number[];
  /** A widget whose state lists the selected cells, and whose move toggles one. */
  widget: Widget<number[], number>;
}

export function CellButtons({
  layout,
  indexes,
  widget,
}: CellButtonsProps): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  return indexes.map(index => (
    <CanvasButton
      key={index}
      {...layout.getCellBounds(index)}
      label={describeCell(index, layout.columnCount, t)}
      selected={widget.state.includes(index)}
      onPress={() => widget.applyMove(index)}
    />
  ));
}
