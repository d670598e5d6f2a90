import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import type { BadgeProgress } from '../../domain/badges';
import { MeterBar } from '../common/MeterBar';

const PERIOD_COLORS = {
  daily: colors.accentBorder,
  weekly: colors.correctIcon,
  monthly: colors.primary,
};

interface BadgeMeterProps {
  progress: BadgeProgress;
}

export function BadgeMeter({ progress }: BadgeMeterProps): ReactElement {
  const { period, completedDayCount, requiredDayCount } = progress;
  return (
    <View style={styles.meter}>
      <MeterBar
        ratio={Math.min(1, completedDayCount / requiredDayCount)}
        color={PERIOD_COLORS[period]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { paddingVertical: spacing.xs },
});
