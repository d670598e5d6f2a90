import type { ReactNode } from 'react';
import { Segment } from '../../Segment';
import type { CanvasPoint } from '../../WidgetCanvas';
import { WIDGET_TONES } from '../../widgetTones';

interface AxisComponentsProps {
  start: CanvasPoint;
  end: CanvasPoint;
}

/** The horizontal and then the vertical component of the vector from `start` to `end`. */
export function AxisComponents({ start, end }: AxisComponentsProps): ReactNode {
  const corner = { x: end.x, y: start.y };
  return (
    <>
      <Segment
        start={start}
        end={corner}
        color={WIDGET_TONES.blue.text}
        width={3.5}
      />
      <Segment
        start={corner}
        end={end}
        color={WIDGET_TONES.pink.text}
        width={3.5}
      />
    </>
  );
}
