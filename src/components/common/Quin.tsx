import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../config/theme';
import { Artwork } from './Artwork';

const JUMP_HEIGHT_RATIO = 0.14;

export type QuinPose =
  | 'greeting'
  | 'teaching'
  | 'thinking'
  | 'encouraging'
  | 'celebrating'
  | 'resting';

interface QuinProps {
  pose: QuinPose;
  /** The width and height on a phone. */
  size: number;
}

/** The mascot. It jumps once on taking the `celebrating` pose. */
export function Quin({ pose, size }: QuinProps): ReactElement {
  const offsetY = useSharedValue(0);
  const jumpStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  useEffect(() => {
    if (pose === 'celebrating') {
      offsetY.set(
        withSequence(
          withTiming(-size * JUMP_HEIGHT_RATIO, { duration: motion.enterMs }),
          withSpring(0, motion.popSpring),
        ),
      );
    }
  }, [offsetY, pose, size]);

  return (
    <Animated.View style={jumpStyle}>
      <Artwork name={`mascot-${pose}`} size={size} />
    </Animated.View>
  );
}
