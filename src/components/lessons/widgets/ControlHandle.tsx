import type { ReactNode } from 'react';
import {
  formatNumber,
  type WidgetTone,
} from '../../../domain/widgets/equation';
import { DragHandle } from './DragHandle';
import type { Control } from './useControlWidget';
import type { CanvasPoint } from './WidgetCanvas';
import { WIDGET_TONES } from './widgetTones';

interface ControlHandleProps extends CanvasPoint {
  control: Control;
  label: string;
  tone?: WidgetTone;
  /** What a screen reader announces. Defaults to the value of `control`. */
  valueText?: string;
  /** Converts a dragged position to a value of `control`. */
  getValue(point: CanvasPoint): number;
}

/** A drag handle that sets one control. */
export function ControlHandle({
  x,
  y,
  control,
  label,
  tone,
  valueText = formatNumber(control.value),
  getValue,
}: ControlHandleProps): ReactNode {
  return (
    <DragHandle
      x={x}
      y={y}
      label={label}
      valueText={valueText}
      color={tone && WIDGET_TONES[tone].text}
      onDrag={point => control.onChange(getValue(point))}
      onStep={direction =>
        control.onChange(control.value + direction * control.range.step)
      }
    />
  );
}
