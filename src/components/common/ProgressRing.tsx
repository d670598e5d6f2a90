import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, radii } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useAdapters } from '../../platform/AdaptersContext';

interface ProgressRingProps {
  /** In 0..1. */
  progress: number;
  /** The diameter on a phone. */
  size: number;
  thickness: number;
  color?: string;
  isAnimated?: boolean;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  thickness,
  color = colors.primary,
  isAnimated = true,
  children,
}: ProgressRingProps): ReactElement {
  const { ProgressArc } = useAdapters();
  const { layoutScale } = useScreenMetrics();
  const isMotionReduced = useReducedMotion();
  const diameter = size * layoutScale;
  const borderWidth = Math.round(thickness * layoutScale);
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View style={[StyleSheet.absoluteFill, styles.track, { borderWidth }]} />
      {progress > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <ProgressArc
            progress={progress}
            animated={isAnimated && !isMotionReduced}
            size={diameter}
            thickness={borderWidth}
            color={color}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  track: { borderRadius: radii.pill, borderColor: colors.border },
});
