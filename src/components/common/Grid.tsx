import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';

interface GridProps {
  columnCount: number;
  /** Defaults to the space between cards. */
  gap?: number;
  children: ReactNode;
}

/** Equal columns. A child with `flexGrow: 1` takes the height of its row. */
export function Grid({ columnCount, gap, children }: GridProps): ReactElement {
  const metrics = useScreenMetrics();
  const halfGap = (gap ?? metrics.gap) / 2;
  // Rounding down keeps floating-point error from wrapping the last column.
  const widthPercent = Math.floor(10000 / columnCount) / 100;
  const cellStyle: ViewStyle = { width: `${widthPercent}%`, padding: halfGap };
  return (
    <View style={[styles.grid, { margin: -halfGap }]}>
      {Children.map(
        children,
        child => child && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
