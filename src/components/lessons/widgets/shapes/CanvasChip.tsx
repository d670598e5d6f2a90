import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { CanvasText, DIGIT_WIDTH } from '../CanvasText';
import { CANVAS_WIDTH, type CanvasPoint } from '../WidgetCanvas';
import { WIDGET_TONES } from '../widgetTones';

const HORIZONTAL_PADDING = 5;

interface CanvasChipProps extends CanvasPoint {
  tone: WidgetTone;
  size?: number;
  children: string | number;
}

/** A label in the style of an equation's chip. It shifts horizontally to stay inside the canvas. */
export function CanvasChip({
  x,
  y,
  tone,
  size = 15,
  children,
}: CanvasChipProps): ReactNode {
  const { text, tint } = WIDGET_TONES[tone];
  const height = size * 1.45;
  const width = Math.max(
    height,
    String(children).length * size * DIGIT_WIDTH + 2 * HORIZONTAL_PADDING,
  );
  const left = Math.max(0, Math.min(CANVAS_WIDTH - width, x - width / 2));
  return (
    <>
      <Rect
        x={left}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={tint}
      />
      <CanvasText x={left + width / 2} y={y} size={size} color={text}>
        {children}
      </CanvasText>
    </>
  );
}
