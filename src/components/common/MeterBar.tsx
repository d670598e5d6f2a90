import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { colors, motion, radii } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';

const BAR_HEIGHT = 10;

interface MeterBarProps {
  /** In 0..1. */
  ratio: number;
  color?: string;
}

/** A bar that fills on mount. It is decorative: the text beside it carries the value. */
export function MeterBar({
  ratio,
  color = colors.primary,
}: MeterBarProps): ReactElement {
  const { layoutScale } = useScreenMetrics();
  const height = Math.round(BAR_HEIGHT * layoutScale);
  const scaleX = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: scaleX.get() }],
  }));

  useEffect(() => {
    scaleX.set(withTiming(1, { duration: motion.fillMs }));
  }, [scaleX]);

  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <Svg width="100%" height={height}>
          <Rect
            width={`${ratio * 100}%`}
            height={height}
            rx={height / 2}
            fill={color}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { transformOrigin: 'left' },
});
