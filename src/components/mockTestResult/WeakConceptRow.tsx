import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getConceptSummary } from '../../catalog/concepts';
import { colors, radii, spacing, tones } from '../../config/theme';
import type { WeakConcept } from '../../domain/mockTestReview/weakConcepts';
import type { QuestionOpener } from '../../hooks/useMockTestResult';
import { formatAccuracy } from '../../i18n/formatters';
import { Button } from '../common/Button';
import { EnterTransition } from '../common/EnterTransition';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { SkillTile } from '../common/SkillTile';
import { Typography } from '../common/Typography';
import { ConceptLinks } from './ConceptLinks';
import { formatPositions } from './questionText';
import { RecurrenceBadge } from './RecurrenceBadge';

interface WeakConceptRowProps {
  weakConcept: WeakConcept;
  onOpenQuestion: QuestionOpener;
}

function WeakConceptDetails({
  weakConcept,
  onOpenQuestion,
}: WeakConceptRowProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const {
    missedQuestions,
    practiceAccuracy,
    recurrenceCount,
    recentTestCount,
  } = weakConcept;
  const evidence = [
    recurrenceCount > 0 &&
      t('weakConcepts.recurrence', { recurrenceCount, count: recentTestCount }),
    practiceAccuracy !== null &&
      t('weakConcepts.practiceAccuracy', {
        accuracy: formatAccuracy(practiceAccuracy),
      }),
  ].filter(Boolean);
  return (
    <EnterTransition style={styles.details}>
      {evidence.length > 0 && (
        <Typography variant="caption">{evidence.join(' ')}</Typography>
      )}
      <ConceptLinks questions={missedQuestions} />
      <Button
        variant="plain"
        size="small"
        label={t('weakConcepts.openQuestions', {
          count: missedQuestions.length,
        })}
        onPress={() => onOpenQuestion(missedQuestions[0], missedQuestions)}
      />
    </EnterTransition>
  );
}

/** Expands to the concept's record and its links. */
export function WeakConceptRow({
  weakConcept,
  onOpenQuestion,
}: WeakConceptRowProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const [isExpanded, setExpanded] = useState(false);
  const { conceptId, missedQuestions, lostPoints, recurrenceCount } =
    weakConcept;
  const { title, skill } = getConceptSummary(conceptId);
  const isFixed = missedQuestions.every(
    ({ missStatus }) => missStatus === 'fixed',
  );
  const spokenParts = [
    t('points', { count: lostPoints }),
    recurrenceCount > 0 && t('weakConcepts.recurring'),
    isFixed && t('table.fixed'),
  ];
  return (
    <View>
      <ListRow
        title={title}
        subtitle={t('questionList', {
          count: missedQuestions.length,
          positions: formatPositions(missedQuestions),
        })}
        leading={
          <View>
            <SkillTile skill={skill} />
            {recurrenceCount > 0 && (
              <View style={styles.badge}>
                <RecurrenceBadge />
              </View>
            )}
          </View>
        }
        detail={
          isFixed && (
            <Typography variant="captionBold" color={colors.correctText}>
              {t('table.fixed')}
            </Typography>
          )
        }
        trailing={
          <Pill
            tone={tones.correct}
            label={t('weakConcepts.gain', { points: lostPoints })}
          />
        }
        statusLabel={spokenParts.filter(Boolean).join(', ')}
        isExpanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && (
        <WeakConceptDetails
          weakConcept={weakConcept}
          onOpenQuestion={onOpenQuestion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: -spacing.xs, bottom: -spacing.xs },
  details: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    padding: spacing.md,
    paddingBottom: 0,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
});
