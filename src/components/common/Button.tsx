import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  borderWidths,
  colors,
  radii,
  sizes,
  spacing,
} from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Icon, type IconGlyph } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';

const LABEL_COLORS = {
  primary: colors.textInverse,
  secondary: colors.primary,
  accent: colors.text,
  inverse: colors.textInverse,
  destructive: colors.textInverse,
  plain: colors.primary,
};

/** Two stacked buttons must leave room for the content of a small phone. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** `accent` and `inverse` are for gradient backgrounds. */
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: IconGlyph;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const { isTablet } = useScreenMetrics();
  const labelColor = disabled ? colors.textSecondary : LABEL_COLORS[variant];
  const phoneHeight = size === 'small' ? sizes.touchTarget : sizes.buttonHeight;
  const minHeight = isTablet ? phoneHeight + spacing.sm : phoneHeight;
  return (
    <SpringPressable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.base,
        styles[variant],
        disabled && styles.disabled,
        { minHeight },
        style,
      ]}
    >
      {icon && <Icon glyph={icon} size={20} color={labelColor} />}
      <Typography
        variant={size === 'small' ? 'subheading' : 'button'}
        color={labelColor}
        align="center"
        maxFontScale={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Typography>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderBottomWidth: borderWidths.pressableBottom,
  },
  label: { flexShrink: 1 },
  primary: {
    backgroundColor: colors.primary,
    borderColor: colors.primaryBorder,
  },
  secondary: {
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderWidth: borderWidths.regular,
  },
  accent: { backgroundColor: colors.accent, borderColor: colors.accentBorder },
  inverse: { backgroundColor: colors.surfaceInverse, borderBottomWidth: 0 },
  destructive: {
    backgroundColor: colors.destructive,
    borderColor: colors.destructiveBorder,
  },
  plain: { borderBottomWidth: 0 },
  disabled: {
    backgroundColor: colors.border,
    borderColor: colors.borderStrong,
  },
});
