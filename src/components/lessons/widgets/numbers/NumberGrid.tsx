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
  height: number;
  getCellOrigin(value: number): CanvasPoint;
  /** Returns the number at `point`, or null outside the numbered cells. */
  findValue(point: CanvasPoint): number | null;
}

interface NumberGridOptions {
  top: number;
  /** The number of empty cells before 1. */
  blankCount?: number;
  /** The rows shrink to fit this height, and are centered in it. */
  fixedHeight?: number;
}

/** Lays out 1 to `count` in centered rows of `columns` cells. */
export function createNumberGridLayout(
  count: number,
  columns: number,
  { top, blankCount = 0, fixedHeight }: NumberGridOptions,
): NumberGridLayout {
  const rowCount = Math.ceil((count + blankCount) / columns);
  const cellSize = Math.min(
    MAX_CELL_SIZE,
    (CANVAS_WIDTH - 2) / columns,
    (fixedHeight ?? Infinity) / rowCount,
  );
  const height = fixedHeight ?? rowCount * cellSize;
  const firstRowY = top + (height - rowCount * cellSize) / 2;
  const left = (CANVAS_WIDTH - cellSize * columns) / 2;
  return {
    count,
    cellSize,
    left,
    height,
    getCellOrigin(value) {
      const index = value - 1 + blankCount;
      return {
        x: left + (index % columns) * cellSize,
        y: firstRowY + Math.floor(index / columns) * cellSize,
      };
    },
    findValue({ x, y }) {
      const column = Math.floor((x - left) / cellSize);
      const value =
        Math.floor((y - firstRowY) / cellSize) * columns +
        column +
        1 -
        blankCount;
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
