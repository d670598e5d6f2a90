import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, spacing } from '../../config/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The platform's switch, with the whole row as its touch target. */
export function SwitchRow({
  title,
  subtitle,
  leading,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const haptics = useHaptics();
  return (
    <SpringPressable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => {
        haptics.playSelection();
        onChange(!isOn);
      }}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Typography variant="subheading">{title}</Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" color={colors.textSecondary}>
            {subtitle}
          </Typography>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={isOn ? colors.correctIcon : colors.surface}
          trackColor={{ false: colors.iconMuted, true: colors.correctTint }}
          ios_backgroundColor={colors.iconMuted}
        />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
