import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConceptSummary } from '../../catalog/concepts';
import { getProblem } from '../../catalog/problems';
import { formatLocalDate } from '../../domain/localDate';
import { getPlainText } from '../../domain/richText/plainText';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate } from '../../i18n/formatters';
import type { MissedItem } from '../../types/records';
import { ListRowCard } from '../common/ListRow';
import { SkillTile } from '../common/SkillTile';

interface MissedProblemRowProps {
  item: MissedItem;
}

export function MissedProblemRow({
  item,
}: MissedProblemRowProps): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useRootNavigation();
  const problem = getProblem(item.problemId);
  return (
    <ListRowCard
      title={getPlainText(problem.stem)}
      titleLineCount={2}
      subtitle={t('review.rowSubtitle', {
        concept: getConceptSummary(problem.concept).title,
        date: formatDate(formatLocalDate(new Date(item.lastWrongAt)), 'short'),
      })}
      leading={<SkillTile skill={problem.skill} />}
      onPress={() =>
        navigation.navigate('ProblemSet', {
          problemIds: [problem.id],
          mode: 'review',
        })
      }
    />
  );
}
