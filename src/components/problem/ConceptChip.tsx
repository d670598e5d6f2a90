import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConceptSummary } from '../../catalog/concepts';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { CardTone } from '../common/Card';
import { ListRowCard } from '../common/ListRow';
import { SkillTile } from '../common/SkillTile';

interface ConceptChipProps {
  conceptId: string;
  /** The problem that the lesson leads with. */
  problemId?: string;
  tone?: CardTone;
}

/** Opens the lesson of `conceptId`. */
export function ConceptChip({
  conceptId,
  problemId,
  tone,
}: ConceptChipProps): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useRootNavigation();
  const { title, skill } = getConceptSummary(conceptId);
  return (
    <ListRowCard
      tone={tone}
      title={title}
      subtitle={t('conceptChip')}
      leading={<SkillTile skill={skill} />}
      onPress={() => navigation.navigate('Lesson', { conceptId, problemId })}
    />
  );
}
