import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { listIntegers } from '../../../../domain/widgets/range';
import { CanvasText } from '../CanvasText';
import { CANVAS_WIDTH, type CanvasPoint } from '../WidgetCanvas';
import { WIDGET_SHADES } from '../widgetTones';

const MAX_CELL_SIZE = 42;

export interface NumberGridLayout {
  count: number;
  cellSize: number;
  left: number;
  getCellOrigin(value: number): CanvasPoint;
  /** Returns the number at `point`, or null outside the numbered cells. */
  findValue(point: CanvasPoint): number | null;
}

/** Lays out 1 to `count` in centered rows that start at `top`, after `blankCount` empty cells. */
export function createNumberGridLayout(
  count: number,
  columns: number,
  top: number,
  blankCount = 0,
): NumberGridLayout {
  const cellSize = Math.min(MAX_CELL_SIZE, (CANVAS_WIDTH - 2) / columns);
  const left = (CANVAS_WIDTH - cellSize * columns) / 2;
  return {
    count,
    cellSize,
    left,
    getCellOrigin(value) {
      const index = value - 1 + blankCount;
      return {
        x: left + (index % columns) * cellSize,
        y: top + Math.floor(index / columns) * cellSize,
      };
    },
    findValue({ x, y }) {
      const column = Math.floor((x - left) / cellSize);
      const value =
        Math.floor((y - top) / cellSize) * columns + column + 1 - blankCount;
      return column >= 0 && column < columns && value >= 1 && value <= count
        ? value
        : null;
    },
  };
}

interface NumberGridProps {
  layout: NumberGridLayout;
  selectedValue: number | null;
  getTone(value: number): WidgetTone;
}

export function NumberGrid({
  layout,
  selectedValue,
  getTone,
}: NumberGridProps): ReactNode {
  const { cellSize, count } = layout;
  return listIntegers(1, count).map(value => {
    const { x, y } = layout.getCellOrigin(value);
    const tone = getTone(value);
    return (
      <G key={value}>
        <Rect
          x={x + 1}
          y={y + 1}
          width={cellSize - 2}
          height={cellSize - 2}
          rx={tone === 'green' ? cellSize / 2 : 6}
          {...WIDGET_SHADES[tone]}
          stroke={colors.primary}
          strokeWidth={value === selectedValue ? 3 : 0}
        />
        <CanvasText
          x={x + cellSize / 2}
          y={y + cellSize / 2}
          size={Math.min(17, cellSize * 0.48)}
          color={tone === 'gray' ? colors.textSecondary : colors.text}
        >
          {value}
        </CanvasText>
      </G>
    );
  });
}
