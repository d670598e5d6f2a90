import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { CANVAS_WIDTH } from '../WidgetCanvas';

interface MeanLineProps {
  /** The distance from each side of the canvas. */
  inset: number;
  y: number;
}

/** The dashed line that marks the mean of a row of bars. */
export function MeanLine({ inset, y }: MeanLineProps): ReactNode {
  return (
    <Line
      x1={inset}
      y1={y}
      x2={CANVAS_WIDTH - inset}
      y2={y}
      stroke={colors.correctIcon}
      strokeWidth={2.5}
      strokeDasharray="5 4"
    />
  );
}
