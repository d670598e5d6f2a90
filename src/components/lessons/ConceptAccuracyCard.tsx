import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getConceptSummary } from '../../catalog/concepts';
import { colors, skillColors, spacing } from '../../config/theme';
import {
  calculateAccuracy,
  getTally,
  MIN_ACCURACY_ATTEMPTS,
} from '../../domain/accuracy';
import { useFocusedSelector } from '../../hooks/useStore';
import { formatAccuracy } from '../../i18n/formatters';
import { selectConceptTallies } from '../../store/accuracySelectors';
import { Card } from '../common/Card';
import { MeterBar } from '../common/MeterBar';
import { Typography } from '../common/Typography';

interface ConceptAccuracyCardProps {
  conceptId: string;
  title: string;
}

export function ConceptAccuracyCard({
  conceptId,
  title,
}: ConceptAccuracyCardProps): ReactElement {
  const { t } = useTranslation('lessons');
  const tally = getTally(useFocusedSelector(selectConceptTallies), conceptId);
  const accuracy = calculateAccuracy(tally);
  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <Typography variant="subheading" style={styles.title}>
          {title}
        </Typography>
        <Typography variant="subheading">{formatAccuracy(accuracy)}</Typography>
      </View>
      <MeterBar
        ratio={accuracy ?? 0}
        color={skillColors[getConceptSummary(conceptId).skill].text}
      />
      <Typography variant="caption" color={colors.textSecondary}>
        {accuracy === null
          ? t('practice.accuracyPending', {
              count: MIN_ACCURACY_ATTEMPTS - tally.attemptCount,
            })
          : t('practice.accuracyCounts', { ...tally })}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
