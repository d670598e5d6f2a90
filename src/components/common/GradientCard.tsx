import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { competitionGradients, radii, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useAdapters } from '../../platform/AdaptersContext';

interface GradientCardProps {
  children: ReactNode;
}

/** A card in the app's own gradient, for light content. */
export function GradientCard({ children }: GradientCardProps): ReactElement {
  const { Gradient } = useAdapters();
  const { cardPadding } = useScreenMetrics();
  return (
    <View style={[styles.card, { padding: cardPadding }]}>
      <Gradient
        colors={competitionGradients.amc8}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, overflow: 'hidden', borderRadius: radii.card },
});
