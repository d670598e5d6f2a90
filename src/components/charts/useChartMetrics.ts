import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { borderWidths } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';

/** Labels share a fixed width, so they follow the system text size only this far. */
export const MAX_CHART_FONT_SCALE = 1.2;

interface ChartWidth {
  width: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** Returns the factor that multiplies a chart's text and dimensions. */
export function useChartScale(): number {
  const { textScale, layoutScale } = useScreenMetrics();
  return Math.max(
    layoutScale,
    Math.min(textScale, layoutScale * MAX_CHART_FONT_SCALE),
  );
}

/** Measures the view that receives `onLayout`. Until then, `width` is that of a full-width card's content. */
export function useChartWidth(): ChartWidth {
  const { paneWidth, cardPadding } = useScreenMetrics();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  return {
    width:
      measuredWidth ?? paneWidth - 2 * (cardPadding + borderWidths.regular),
    onLayout({ nativeEvent: { layout } }) {
      // A hidden view measures as empty.
      if (layout.width > 0) {
        setMeasuredWidth(layout.width);
      }
    },
  };
}
