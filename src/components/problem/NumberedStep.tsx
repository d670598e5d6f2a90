import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { EnterTransition } from '../common/EnterTransition';
import { Typography } from '../common/Typography';

const MARKER_SIZE = 28;

interface NumberedStepProps {
  stepNumber: number;
  children: ReactNode;
}

export function NumberedStep({
  stepNumber,
  children,
}: NumberedStepProps): ReactElement {
  const { t } = useTranslation('practice');
  const { layoutScale } = useScreenMetrics();
  const markerSize = MARKER_SIZE * layoutScale;
  return (
    <EnterTransition style={styles.step}>
      <View
        accessible
        aria-label={t('solution.stepLabel', { stepNumber })}
        style={[styles.marker, { width: markerSize, height: markerSize }]}
      >
        <Typography
          variant="subheading"
          color={colors.primary}
          maxFontScale={1.1}
        >
          {stepNumber}
        </Typography>
      </View>
      <View style={styles.content}>{children}</View>
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  content: { flex: 1, justifyContent: 'center' },
});
