import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { motion, spacing } from '../../config/theme';

const SLIDE_DISTANCE = spacing.lg;

interface EnterTransitionProps extends ViewProps {
  effect?: 'slide' | 'scale';
  delayMs?: number;
}

/** Animates its children once, on mount. Reanimated skips the animation under reduced motion. */
export function EnterTransition({
  effect = 'slide',
  delayMs = 0,
  style,
  ...viewProps
}: EnterTransitionProps): ReactElement {
  const progress = useSharedValue(0);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [
      effect === 'scale'
        ? { scale: progress.get() }
        : { translateY: (1 - progress.get()) * SLIDE_DISTANCE },
    ],
  }));

  useEffect(() => {
    const animation =
      effect === 'scale'
        ? withSpring(1, motion.popSpring)
        : withTiming(1, { duration: motion.enterMs });
    progress.set(withDelay(delayMs, animation));
  }, [delayMs, effect, progress]);

  return <Animated.View {...viewProps} style={[style, enterStyle]} />;
}
