import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline, Rect } from 'react-native-svg';
import { colors } from '../../config/theme';
import { ChartLabel } from './ChartLabel';
import { useChartScale } from './useChartMetrics';

const CHART_HEIGHT = 186;
const TOP_MARGIN = 36;
const BOTTOM_MARGIN = 20;
/** Room for half of the first or last axis label. */
const SIDE_MARGIN = 4;
const VALUE_LABEL_HALF_WIDTH = 20;
/** The height above a bar that its marker and value label take. */
const LABEL_ZONE_HEIGHT = 30;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_RATIO = 0.76;
const AXIS_LABEL_INTERVAL = 5;

/** Centered on the origin. */
const MARKER_PATHS = {
  cross: 'M-2.3-2.3L2.3 2.3M2.3-2.3L-2.3 2.3',
  dash: 'M-2 0H2',
};

export interface BarAppearance {
  color: string;
  /** Drawn above the bar, so that color is not its only distinction. */
  marker?: keyof typeof MARKER_PATHS;
}

interface Bar extends BarAppearance {
  value: number;
  target: number;
  valueLabel: string;
  /** What a screen reader announces. */
  spokenLabel: string;
}

interface TargetBarChartProps {
  bars: readonly Bar[];
  width: number;
}

interface TargetLineProps {
  points: string;
}

/** The dashed line, for use inside the `Svg` of the chart or its legend. */
export function TargetLine({ points }: TargetLineProps): ReactElement {
  return (
    <Polyline
      points={points}
      fill="none"
      stroke={colors.text}
      strokeWidth={1.5}
      strokeDasharray="4 4"
    />
  );
}

/** Numbered bars under a stepped target line. A long series labels only its tallest bar. */
export function TargetBarChart({
  bars,
  width,
}: TargetBarChartProps): ReactElement {
  const scale = useChartScale();
  const height = CHART_HEIGHT * scale;
  const plotLeft = SIDE_MARGIN * scale;
  const plotBottom = height - BOTTOM_MARGIN * scale;
  const columnWidth = (width - 2 * plotLeft) / bars.length;
  const barWidth = Math.min(
    columnWidth * BAR_WIDTH_RATIO,
    MAX_BAR_WIDTH * scale,
  );
  const labelMargin = VALUE_LABEL_HALF_WIDTH * scale;
  const values = bars.map(({ value }) => value);
  const tallestIndex = values.indexOf(Math.max(...values));
  const maxValue = Math.max(...values, ...bars.map(({ target }) => target));
  const isShortSeries = bars.length <= AXIS_LABEL_INTERVAL;
  const getX = (columnOffset: number) => plotLeft + columnOffset * columnWidth;
  const getY = (value: number) =>
    plotBottom - (value / maxValue) * (plotBottom - TOP_MARGIN * scale);
  const targetVertices = bars
    .map(
      ({ target }, index) =>
        `${getX(index)},${getY(target)} ${getX(index + 1)},${getY(target)}`,
    )
    .join(' ');

  const renderBar = (bar: Bar, index: number): ReactElement => {
    const centerX = getX(index + 0.5);
    const topY = Math.min(getY(bar.value), plotBottom - MIN_BAR_HEIGHT * scale);
    const position = index + 1;
    const targetY = getY(bar.target);
    const defaultLabelY = topY - (bar.marker ? 14 : 6) * scale;
    const isTargetNear = topY - targetY < LABEL_ZONE_HEIGHT * scale;
    const labelY = isTargetNear
      ? Math.min(defaultLabelY, targetY - 5 * scale)
      : defaultLabelY;
    return (
      <Fragment key={position}>
        <Rect
          x={centerX - barWidth / 2}
          y={topY}
          width={barWidth}
          height={plotBottom - topY}
          rx={Math.min(barWidth / 3, 6 * scale)}
          fill={bar.color}
        />
        {bar.marker && (
          <Path
            d={MARKER_PATHS[bar.marker]}
            transform={`translate(${centerX} ${topY - 6 * scale}) scale(${scale})`}
            stroke={colors.textSecondary}
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        )}
        {(isShortSeries || index === tallestIndex) && (
          <ChartLabel
            isValue
            text={bar.valueLabel}
            x={Math.min(Math.max(centerX, labelMargin), width - labelMargin)}
            y={labelY}
          />
        )}
        {(isShortSeries ||
          index === 0 ||
          position % AXIS_LABEL_INTERVAL === 0) && (
          <ChartLabel
            text={String(position)}
            x={centerX}
            y={height - 2 * scale}
          />
        )}
      </Fragment>
    );
  };

  return (
    <View>
      <View aria-hidden>
        <Svg width={width} height={height}>
          {bars.map(renderBar)}
          <TargetLine points={targetVertices} />
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {bars.map(({ spokenLabel }) => (
          <View
            key={spokenLabel}
            accessible
            role="img"
            aria-label={spokenLabel}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
