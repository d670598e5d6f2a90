import { Fragment, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { colors, radii, sizes } from '../../config/theme';
import { ChartLabel } from './ChartLabel';
import { useChartScale } from './useChartMetrics';

const CHART_HEIGHT = 156;
const VALUE_AXIS_WIDTH = 26;
const TOP_MARGIN = 28;
const BOTTOM_MARGIN = 26;
/** From a point to the baseline of its label. */
const LABEL_OFFSETS = { above: 14, below: 23 };

interface TrendPoint {
  id: string;
  value: number;
  valueLabel: string;
  axisLabel: string;
  /** What a screen reader announces. */
  spokenLabel: string;
  isHighlighted: boolean;
}

interface TrendChartProps {
  /** At least one, and at most `countTrendColumns`. */
  points: readonly TrendPoint[];
  maxValue: number;
  width: number;
  onSelectPoint(id: string): void;
}

/** Returns how many points fit in `width` with a full touch target each. */
export function countTrendColumns(width: number, scale: number): number {
  return Math.max(
    1,
    Math.floor((width / scale - VALUE_AXIS_WIDTH) / sizes.touchTarget),
  );
}

function listTicks(maxValue: number): number[] {
  const intervalCount = [2, 3, 5].find(count => maxValue % count === 0) ?? 1;
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => (index * maxValue) / intervalCount,
  );
}

/** A line from 0 to `maxValue`. The whole column of each point is a button. */
export function TrendChart({
  points,
  maxValue,
  width,
  onSelectPoint,
}: TrendChartProps): ReactElement {
  const scale = useChartScale();
  const height = CHART_HEIGHT * scale;
  const plotLeft = VALUE_AXIS_WIDTH * scale;
  const plotBottom = height - BOTTOM_MARGIN * scale;
  const plotHeight = plotBottom - TOP_MARGIN * scale;
  const columnWidth = (width - plotLeft) / points.length;
  const getX = (index: number) => plotLeft + (index + 0.5) * columnWidth;
  const getY = (value: number) => plotBottom - (value / maxValue) * plotHeight;
  const vertices = points
    .map(({ value }, index) => `${getX(index)},${getY(value)}`)
    .join(' ');

  // A steep rise to either neighbor would cross a label above the point.
  const getLabelY = (index: number): number => {
    const y = getY(points[index].value);
    const neighbors = points.slice(Math.max(0, index - 1), index + 2);
    const rise = y - getY(Math.max(...neighbors.map(({ value }) => value)));
    const belowY = y + LABEL_OFFSETS.below * scale;
    const isBelow = rise > columnWidth / 2 && belowY < plotBottom;
    return isBelow ? belowY : y - LABEL_OFFSETS.above * scale;
  };

  return (
    <View>
      <View aria-hidden>
        <Svg width={width} height={height}>
          {listTicks(maxValue).map(tick => (
            <Fragment key={tick}>
              <Line
                x1={plotLeft}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.surfaceMuted}
                strokeWidth={1.5}
              />
              <ChartLabel
                text={String(tick)}
                x={plotLeft - 4 * scale}
                y={getY(tick) + 4 * scale}
                anchor="end"
              />
            </Fragment>
          ))}
          <Polygon
            points={`${getX(0)},${plotBottom} ${vertices} ${getX(points.length - 1)},${plotBottom}`}
            fill={colors.primary}
            fillOpacity={0.1}
          />
          <Polyline
            points={vertices}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3.5 * scale}
            strokeLinejoin="round"
          />
          {points.map((point, index) => (
            <Fragment key={point.id}>
              <Circle
                cx={getX(index)}
                cy={getY(point.value)}
                r={(point.isHighlighted ? 7.5 : 5) * scale}
                fill={point.isHighlighted ? colors.accent : colors.surface}
                stroke={colors.primary}
                strokeWidth={3 * scale}
              />
              <ChartLabel
                isValue
                text={point.valueLabel}
                x={getX(index)}
                y={getLabelY(index)}
              />
              <ChartLabel
                text={point.axisLabel}
                x={getX(index)}
                y={height - 4 * scale}
              />
            </Fragment>
          ))}
        </Svg>
      </View>
      <View
        style={[StyleSheet.absoluteFill, styles.columns, { left: plotLeft }]}
      >
        {points.map(({ id, spokenLabel }) => (
          <Pressable
            key={id}
            accessibilityRole="button"
            aria-label={spokenLabel}
            onPress={() => onSelectPoint(id)}
            style={({ pressed }) => [
              styles.column,
              pressed && styles.pressedColumn,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, borderRadius: radii.md },
  pressedColumn: { backgroundColor: colors.primary, opacity: 0.12 },
});
