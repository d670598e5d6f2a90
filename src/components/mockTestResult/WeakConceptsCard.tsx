import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { isUnattempted } from '../../domain/mockTestReview/questions';
import type { MockTestResult } from '../../hooks/useMockTestResult';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider, RowList } from '../common/RowList';
import { Typography } from '../common/Typography';
import { RecurrenceBadge } from './RecurrenceBadge';
import { WeakConceptRow } from './WeakConceptRow';

const INITIAL_CONCEPT_COUNT = 3;

interface WeakConceptsCardProps {
  result: MockTestResult;
}

export function WeakConceptsCard({
  result: { review, openQuestion },
}: WeakConceptsCardProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const [showsAll, setShowsAll] = useState(false);
  const { weakConcepts, questions, mockAttempt } = review;
  const visibleConcepts = showsAll
    ? weakConcepts
    : weakConcepts.slice(0, INITIAL_CONCEPT_COUNT);
  const visiblePoints = visibleConcepts.reduce(
    (total, { lostPoints }) => total + lostPoints,
    0,
  );
  const lostPoints = mockAttempt.maxScore - mockAttempt.score;
  const extraCount = weakConcepts.length - INITIAL_CONCEPT_COUNT;
  const unattemptedCount = questions.filter(isUnattempted).length;
  return (
    <Card style={styles.card}>
      <View>
        <Typography variant="heading" role="heading">
          {t('weakConcepts.title', { count: visiblePoints })}
        </Typography>
        {visiblePoints < lostPoints && (
          <Typography variant="caption" color={colors.textSecondary}>
            {t('weakConcepts.subtitle', { lostPoints })}
          </Typography>
        )}
      </View>
      <RowList>
        {visibleConcepts.map(weakConcept => (
          <WeakConceptRow
            key={weakConcept.conceptId}
            weakConcept={weakConcept}
            onOpenQuestion={openQuestion}
          />
        ))}
      </RowList>
      {visibleConcepts.some(({ recurrenceCount }) => recurrenceCount > 0) && (
        <View aria-hidden style={styles.legend}>
          <RecurrenceBadge />
          <Typography
            variant="caption"
            color={colors.textSecondary}
            style={styles.legendText}
          >
            {t('weakConcepts.recurring')}
          </Typography>
        </View>
      )}
      {extraCount > 0 && <Divider />}
      {extraCount > 0 && (
        <Button
          variant="plain"
          size="small"
          label={
            showsAll
              ? t('weakConcepts.showFewer')
              : t('weakConcepts.showMore', { count: extraCount })
          }
          onPress={() => setShowsAll(!showsAll)}
          style={styles.toggle}
        />
      )}
      {unattemptedCount > 0 && (showsAll || extraCount <= 0) && (
        <Typography variant="caption" color={colors.textSecondary}>
          {t('weakConcepts.unattempted', { count: unattemptedCount })}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flex: 1 },
  toggle: { marginVertical: -spacing.sm },
});
