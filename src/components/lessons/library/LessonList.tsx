import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { skillColors, spacing } from '../../../config/theme';
import { calculateAccuracy, getTally } from '../../../domain/accuracy';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useFocusedSelector } from '../../../hooks/useStore';
import { formatAccuracy, formatGradeRange } from '../../../i18n/formatters';
import { selectConceptTallies } from '../../../store/accuracySelectors';
import { selectCompletedLessonIds } from '../../../store/lessonSelectors';
import type { ConceptSummary } from '../../../types/content';
import { CardList } from '../../common/CardList';
import { ListRowCard } from '../../common/ListRow';
import { OutcomeIcon } from '../../common/OutcomeIcon';
import { Pill } from '../../common/Pill';
import { SkillTile } from '../../common/SkillTile';

interface LessonListProps {
  concepts: readonly ConceptSummary[];
  emptyState?: ReactElement;
}

export function LessonList({
  concepts,
  emptyState,
}: LessonListProps): ReactElement {
  const { t } = useTranslation('lessons');
  const navigation = useRootNavigation();
  const tallies = useFocusedSelector(selectConceptTallies);
  const completedLessonIds = useFocusedSelector(selectCompletedLessonIds);

  const renderCard = (concept: ConceptSummary): ReactElement => {
    const isFinished = completedLessonIds.has(concept.id);
    const accuracy = calculateAccuracy(getTally(tallies, concept.id));
    const accuracyLabel =
      accuracy !== null &&
      t('library.accuracy', { accuracy: formatAccuracy(accuracy) });
    const statusLabels = [isFinished && t('library.finished'), accuracyLabel];
    return (
      <ListRowCard
        overline={formatGradeRange(concept)}
        title={concept.title}
        subtitle={concept.summary}
        leading={
          <View>
            <SkillTile skill={concept.skill} />
            {isFinished && (
              <View style={styles.finishedMark}>
                <OutcomeIcon outcome="correct" size={22} />
              </View>
            )}
          </View>
        }
        detail={
          accuracyLabel && (
            <View style={styles.accuracy}>
              <Pill label={accuracyLabel} tone={skillColors[concept.skill]} />
            </View>
          )
        }
        statusLabel={statusLabels.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Lesson', { conceptId: concept.id })}
      />
    );
  };

  return (
    <CardList
      items={concepts}
      getKey={concept => concept.id}
      renderCard={renderCard}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  accuracy: { alignItems: 'flex-start', marginTop: spacing.xs },
  finishedMark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.sm,
  },
});
