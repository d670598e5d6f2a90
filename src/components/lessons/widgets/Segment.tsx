import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { colors } from '../../../config/theme';
import type { CanvasPoint } from './WidgetCanvas';

interface SegmentProps {
  start: CanvasPoint;
  end: CanvasPoint;
  color?: string;
  width?: number;
  dashed?: boolean;
}

export function Segment({
  start,
  end,
  color = colors.text,
  width = 2,
  dashed = false,
}: SegmentProps): ReactNode {
  return (
    <Line
      x1={start.x}
      y1={start.y}
      x2={end.x}
      y2={end.y}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeDasharray={dashed ? '5 6' : undefined}
    />
  );
}
