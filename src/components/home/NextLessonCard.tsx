import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConceptSummary } from '../../catalog/concepts';
import { tones } from '../../config/theme';
import { calculateAccuracy } from '../../domain/accuracy';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFocusedSelector } from '../../hooks/useStore';
import { formatAccuracy } from '../../i18n/formatters';
import { selectWeakestConcept } from '../../store/accuracySelectors';
import { selectSuggestedLessonId } from '../../store/lessonSelectors';
import { ListRowCard } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { SkillTile } from '../common/SkillTile';

/** "Work on next" for the weakest concept, or "Try a lesson" until a concept has enough attempts. */
export function NextLessonCard(): ReactElement {
  const { t } = useTranslation('start');
  const navigation = useRootNavigation();
  const weakest = useFocusedSelector(selectWeakestConcept);
  const conceptId = useFocusedSelector(
    state => weakest?.concept.id ?? selectSuggestedLessonId(state),
  );
  const { title, skill } = getConceptSummary(conceptId);
  const accuracy = weakest && formatAccuracy(calculateAccuracy(weakest.tally));

  return (
    <ListRowCard
      overline={t(weakest ? 'home.workOnNext' : 'home.tryLesson')}
      title={title}
      leading={<SkillTile skill={skill} />}
      trailing={
        accuracy !== undefined && <Pill label={accuracy} tone={tones.warning} />
      }
      statusLabel={accuracy && t('home.progressAccuracy', { accuracy })}
      onPress={() => navigation.navigate('Lesson', { conceptId })}
    />
  );
}
