import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { borderWidths, colors, radii, sizes } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Icon, type IconGlyph } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress(): void;
  /** `inverse` is for gradient backgrounds, and `active` for a toggle that is on. */
  variant?: 'surface' | 'inverse' | 'active' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'surface',
  disabled = false,
}: IconButtonProps): ReactElement {
  const { isTablet } = useScreenMetrics();
  const size = isTablet ? sizes.buttonHeight : sizes.touchTarget;
  return (
    <SpringPressable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.base,
        styles[variant],
        disabled && styles.disabled,
        { width: size, height: size },
      ]}
    >
      <Icon
        glyph={icon}
        color={variant === 'inverse' ? colors.textInverse : colors.text}
        fill={variant === 'active' ? colors.text : undefined}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  base: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: borderWidths.regular,
  },
  active: {
    backgroundColor: colors.accent,
    borderColor: colors.accentBorder,
    borderWidth: borderWidths.regular,
  },
  inverse: { backgroundColor: colors.surfaceInverse },
  plain: { backgroundColor: colors.transparent },
  disabled: { opacity: 0.35 },
});
