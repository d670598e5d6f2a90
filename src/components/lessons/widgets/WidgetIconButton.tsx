import type Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../../config/theme';
import { WidgetAccentContext } from './WidgetAccentContext';

interface WidgetIconButtonProps {
  icon: typeof Plus;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function WidgetIconButton({
  icon: Icon,
  label,
  disabled = false,
  onPress,
}: WidgetIconButtonProps): ReactNode {
  const accent = useContext(WidgetAccentContext);
  const backgroundColor = disabled ? colors.background : accent.tint;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon
        size={22}
        color={disabled ? colors.borderStrong : accent.text}
        strokeWidth={sizes.iconStrokeWidth}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
