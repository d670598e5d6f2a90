import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { colors, textVariants } from '../../config/theme';
import { useChartScale } from './useChartMetrics';

interface ChartLabelProps {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  /** A value is larger and darker than an axis label. */
  isValue?: boolean;
}

export function ChartLabel({
  text,
  x,
  y,
  anchor = 'middle',
  isValue = false,
}: ChartLabelProps): ReactElement {
  const scale = useChartScale();
  const { fontFamily, fontSize } = isValue
    ? textVariants.captionBold
    : textVariants.overline;
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize * scale}
      fill={isValue ? colors.text : colors.textSecondary}
    >
      {text}
    </Text>
  );
}
