import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, competitionGradients } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useAdapters } from '../../platform/AdaptersContext';
import type { CompetitionId } from '../../types/content';

const DECORATION_SIZE = 340;
const SPARKLE_PATH = 'M0-8Q1.5-1.5 8 0Q1.5 1.5 0 8Q-1.5 1.5-8 0Q-1.5-1.5 0-8Z';

interface GradientBackdropProps {
  /** Defaults to the app's own color. */
  competitionId?: CompetitionId;
  height?: DimensionValue;
}

export function GradientBackdrop({
  competitionId = 'amc8',
  height = '100%',
}: GradientBackdropProps): ReactElement {
  const { Gradient } = useAdapters();
  const { layoutScale } = useScreenMetrics();
  const size = DECORATION_SIZE * layoutScale;
  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <Gradient
        colors={competitionGradients[competitionId]}
        style={styles.gradient}
      >
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${DECORATION_SIZE} ${DECORATION_SIZE}`}
        >
          {[96, 136].map(radius => (
            <Circle
              key={radius}
              cx={290}
              cy={190}
              r={radius}
              fill="none"
              stroke={colors.decorationInverse}
              strokeWidth={3}
            />
          ))}
          <Path
            d={SPARKLE_PATH}
            transform="translate(328 132)"
            fill={colors.accent}
          />
          <Path
            d={SPARKLE_PATH}
            transform="translate(180 112) scale(0.8)"
            fill={colors.textInverse}
            opacity={0.4}
          />
          <Path
            d={SPARKLE_PATH}
            transform="translate(256 26) scale(0.5)"
            fill={colors.textInverse}
            opacity={0.4}
          />
        </Svg>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
  },
  gradient: { flex: 1, alignItems: 'flex-end' },
});
