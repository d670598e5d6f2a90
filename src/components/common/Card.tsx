import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import {
  borderWidths,
  cardPaddings,
  colors,
  radii,
  spacing,
} from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

const TONE_STYLES = {
  surface: { backgroundColor: colors.surface, borderColor: colors.border },
  selected: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
  },
  notice: {
    backgroundColor: colors.incorrectTint,
    borderColor: colors.accentShade,
  },
  correct: {
    backgroundColor: colors.correctTint,
    borderColor: colors.correctIcon,
  },
  incorrect: {
    backgroundColor: colors.incorrectTint,
    borderColor: colors.incorrectIcon,
  },
} satisfies Record<string, ViewStyle>;

export type CardTone = keyof typeof TONE_STYLES;

interface CardProps extends ViewProps {
  tone?: CardTone;
}

interface PressableCardProps extends SpringPressableProps {
  tone?: CardTone;
}

export function Card({
  tone = 'surface',
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { isTablet } = useScreenMetrics();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        TONE_STYLES[tone],
        isTablet && styles.tabletCard,
        style,
      ]}
    />
  );
}

export function PressableCard({
  tone = 'surface',
  style,
  ...pressableProps
}: PressableCardProps): ReactElement {
  const { isTablet } = useScreenMetrics();
  return (
    <SpringPressable
      {...pressableProps}
      style={[
        styles.card,
        styles.pressable,
        TONE_STYLES[tone],
        isTablet && styles.tabletCard,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: cardPaddings.phone,
    borderRadius: radii.card,
    borderWidth: borderWidths.regular,
  },
  tabletCard: { padding: cardPaddings.tablet },
  pressable: { borderBottomWidth: borderWidths.pressableBottom },
});
