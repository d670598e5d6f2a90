import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../../config/theme';
import { listIntegers } from '../../../domain/widgets/range';

interface GridLinesProps {
  x: number;
  y: number;
  rows: number;
  columns: number;
  cellWidth: number;
  cellHeight?: number;
  opacity?: number;
}

export function GridLines({
  x,
  y,
  rows,
  columns,
  cellWidth,
  cellHeight = cellWidth,
  opacity = 0.14,
}: GridLinesProps): ReactNode {
  const horizontalLines = listIntegers(0, rows).map(
    row => `M${x} ${y + row * cellHeight}h${columns * cellWidth}`,
  );
  const verticalLines = listIntegers(0, columns).map(
    column => `M${x + column * cellWidth} ${y}v${rows * cellHeight}`,
  );
  return (
    <Path
      d={[...horizontalLines, ...verticalLines].join('')}
      stroke={colors.text}
      strokeOpacity={opacity}
      fill="none"
    />
  );
}
