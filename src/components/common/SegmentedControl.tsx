import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { SelectionProps } from './selection';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  const haptics = useHaptics();
  const { isTablet } = useScreenMetrics();
  const minHeight = isTablet ? sizes.buttonHeight : sizes.touchTarget;
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <SpringPressable
            key={value}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => {
              haptics.playSelection();
              onSelect(value);
            }}
            style={[styles.segment, { minHeight }]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Typography
                variant="subheading"
                color={isSelected ? colors.primary : colors.textSecondary}
                align="center"
                maxFontScale={1.1}
              >
                {label}
              </Typography>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.border,
  },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: '28%', padding: spacing.xs },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
  selectedFace: { backgroundColor: colors.surface },
});
