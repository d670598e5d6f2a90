import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getConceptSummary } from '../../catalog/concepts';
import { colors, skillColors, spacing } from '../../config/theme';
import { calculateAccuracy, getTally } from '../../domain/accuracy';
import { useAppSelector } from '../../hooks/useStore';
import { formatAccuracy } from '../../i18n/formatters';
import { selectConceptTallies } from '../../store/accuracySelectors';
import { Card } from '../common/Card';
import { MeterBar } from '../common/MeterBar';
import { SkillTile } from '../common/SkillTile';
import { Typography } from '../common/Typography';

interface ConceptAccuracyCardProps {
  conceptId: string;
}

export function ConceptAccuracyCard({
  conceptId,
}: ConceptAccuracyCardProps): ReactElement {
  const { t } = useTranslation('practice');
  const { title, skill } = getConceptSummary(conceptId);
  const accuracy = calculateAccuracy(
    getTally(useAppSelector(selectConceptTallies), conceptId),
  );
  return (
    <Card accessible style={styles.card}>
      <SkillTile skill={skill} />
      <View style={styles.details}>
        <Typography variant="subheading">{title}</Typography>
        <MeterBar ratio={accuracy ?? 0} color={skillColors[skill].text} />
        <Typography variant="caption" color={colors.textSecondary}>
          {t('summary.accuracy', { accuracy: formatAccuracy(accuracy) })}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: spacing.xs },
});
