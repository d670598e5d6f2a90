import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '../../config/theme';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: scales down on a spring while it is pressed. */
export function SpringPressable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const animateScale = (targetScale: number): void =>
    scale.set(withSpring(targetScale, motion.pressSpring));

  return (
    <ScalingPressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPressIn={() => animateScale(motion.pressedScale)}
      onPressOut={() => animateScale(1)}
      style={[style, scaleStyle]}
    />
  );
}
