import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { colors, fonts } from '../../../config/theme';
import { formatNumber } from '../../../domain/widgets/equation';

/** Half the height of Nunito's digits, in em. */
const BASELINE_OFFSET = 0.35;

/** The width of a Nunito digit, in em. */
export const DIGIT_WIDTH = 0.6;

interface CanvasTextProps {
  x: number;
  /** The vertical center of the text. */
  y: number;
  size?: number;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
  children: string | number;
}

export function CanvasText({
  x,
  y,
  size = 15,
  color = colors.text,
  anchor = 'middle',
  children,
}: CanvasTextProps): ReactNode {
  return (
    <Text
      x={x}
      y={y + size * BASELINE_OFFSET}
      fontFamily={fonts.bold}
      fontSize={size}
      fill={color}
      textAnchor={anchor}
    >
      {typeof children === 'number' ? formatNumber(children) : children}
    </Text>
  );
}
