import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DragHandle } from '../DragHandle';
import type { CanvasPoint } from '../WidgetCanvas';

interface CornerHandleProps extends CanvasPoint {
  rows: number;
  columns: number;
  onDrag(point: CanvasPoint): void;
  onResize(rows: number, columns: number): void;
}

/** The handle on a rectangle's corner. A screen reader adjusts columns, and has actions for rows. */
export function CornerHandle({
  x,
  y,
  rows,
  columns,
  onDrag,
  onResize,
}: CornerHandleProps): ReactNode {
  const { t } = useTranslation('numberWidgets');
  return (
    <DragHandle
      x={x}
      y={y}
      label={t('shared.corner')}
      valueText={t('shared.size', { rows, columns })}
      onDrag={onDrag}
      onStep={direction => onResize(rows, columns + direction)}
      customActions={[
        {
          label: t('shared.addRow'),
          onAction: () => onResize(rows + 1, columns),
        },
        {
          label: t('shared.removeRow'),
          onAction: () => onResize(rows - 1, columns),
        },
      ]}
    />
  );
}
