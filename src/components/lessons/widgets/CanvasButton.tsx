import { type ReactNode, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radii } from '../../../config/theme';
import { CanvasScaleContext } from './WidgetCanvas';

interface CanvasButtonProps {
  /** The top-left corner and size, in canvas units. */
  x: number;
  y: number;
  width: number;
  height: number;
  label: string;
  selected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A transparent button over a part of the drawing. Belongs in a canvas's `overlay`. */
export function CanvasButton({
  x,
  y,
  width,
  height,
  label,
  selected,
  disabled,
  onPress,
}: CanvasButtonProps): ReactNode {
  const scale = useContext(CanvasScaleContext);
  const bounds = {
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        bounds,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', borderRadius: radii.sm },
  pressed: { backgroundColor: colors.primary, opacity: 0.16 },
});
