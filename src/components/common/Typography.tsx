import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, textVariants, type TextVariant } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
  /** Limits the system text size for text inside a fixed-size shape. */
  maxFontScale?: number;
}

export function Typography({
  variant = 'body',
  color = colors.text,
  align,
  maxFontScale = Infinity,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { textScale, layoutScale } = useScreenMetrics();
  const scale = Math.min(textScale, layoutScale * maxFontScale);
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  const variantStyle: TextStyle = {
    color,
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: Math.ceil(lineHeight * scale),
    textAlign: align,
  };
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[variantStyle, variant === 'overline' && styles.overline, style]}
    />
  );
}

const styles = StyleSheet.create({
  overline: { letterSpacing: 0.8, textTransform: 'uppercase' },
});
