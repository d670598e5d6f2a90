import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, skillColors, spacing } from '../../../config/theme';
import { useLibraryConcepts } from '../../../hooks/useLibraryConcepts';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useScreenMetrics } from '../../../hooks/useScreenMetrics';
import { useFocusedSelector } from '../../../hooks/useStore';
import type { LessonScope } from '../../../navigation/routes';
import { selectCompletedLessonIds } from '../../../store/lessonSelectors';
import type { Skill } from '../../../types/content';
import { PressableCard } from '../../common/Card';
import { MeterBar } from '../../common/MeterBar';
import { SkillTile } from '../../common/SkillTile';
import { Typography } from '../../common/Typography';

interface SkillCardProps {
  skill: Skill;
  scope: LessonScope;
}

export function SkillCard({ skill, scope }: SkillCardProps): ReactElement {
  const { t } = useTranslation(['lessons', 'common']);
  const navigation = useRootNavigation();
  const { isTablet } = useScreenMetrics();
  const completedLessonIds = useFocusedSelector(selectCompletedLessonIds);
  const concepts = useLibraryConcepts(scope).filter(
    concept => concept.skill === skill,
  );
  const finishedCount = concepts.filter(({ id }) =>
    completedLessonIds.has(id),
  ).length;
  const nextLesson = concepts.find(({ id }) => !completedLessonIds.has(id));
  const hasLessons = concepts.length > 0;
  const title = t(`common:skills.${skill}`);
  const subtitle = hasLessons
    ? t('library.finishedCount', {
        finishedCount,
        lessonCount: concepts.length,
      })
    : t('library.laterGrades');

  return (
    <PressableCard
      label={`${title}, ${subtitle}`}
      onPress={() =>
        navigation.navigate('SkillLessons', {
          skill,
          scope: hasLessons ? scope : 'all',
        })
      }
      style={[styles.card, !isTablet && styles.phoneCard]}
    >
      <SkillTile skill={skill} size={48} />
      <View style={styles.card}>
        <Typography variant="subheading">{title}</Typography>
        <Typography variant="caption" color={colors.textSecondary}>
          {subtitle}
        </Typography>
        {isTablet && nextLesson && (
          <Typography
            variant="captionBold"
            color={skillColors[skill].text}
            style={styles.nextLesson}
          >
            {t('library.nextLesson', { title: nextLesson.title })}
          </Typography>
        )}
      </View>
      <MeterBar
        ratio={hasLessons ? finishedCount / concepts.length : 0}
        color={skillColors[skill].text}
      />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  nextLesson: { marginTop: spacing.sm },
  phoneCard: { gap: spacing.sm, padding: spacing.md },
});
