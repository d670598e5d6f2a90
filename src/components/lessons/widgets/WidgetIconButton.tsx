import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { borderWidths, colors, radii, sizes } from '../../../config/theme';
import { useScreenMetrics } from '../../../hooks/useScreenMetrics';
import { Icon, type IconGlyph } from '../../common/Icon';
import { SpringPressable } from '../../common/SpringPressable';
import { WidgetAccentContext } from './WidgetAccentContext';

interface WidgetIconButtonProps {
  icon: IconGlyph;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function WidgetIconButton({
  icon,
  label,
  disabled = false,
  onPress,
}: WidgetIconButtonProps): ReactNode {
  const accent = useContext(WidgetAccentContext);
  const { isTablet } = useScreenMetrics();
  const size = isTablet ? sizes.buttonHeight : sizes.touchTarget;
  return (
    <SpringPressable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        disabled && styles.disabled,
        { width: size, height: size },
      ]}
    >
      <Icon glyph={icon} color={accent.text} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: borderWidths.regular,
    borderBottomWidth: borderWidths.pressableBottom,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.35 },
});
