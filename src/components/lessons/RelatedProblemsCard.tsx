import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblem, listConceptProblems } from '../../catalog/problems';
import { getTrack } from '../../catalog/tracks';
import { sortByRelevance } from '../../domain/lessons';
import { getProblemStatus } from '../../domain/problemStatus';
import { getPlainText } from '../../domain/richText/plainText';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useAppSelector, useFocusedSelector } from '../../hooks/useStore';
import { formatDate, formatGradeRange } from '../../i18n/formatters';
import { selectProblemStatuses } from '../../store/attemptSelectors';
import { selectActiveTrack } from '../../store/settingsSelectors';
import type { ProblemSummary } from '../../types/content';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { ListRow } from '../common/ListRow';
import { OutcomeIcon } from '../common/OutcomeIcon';
import { RowList } from '../common/RowList';

const COLLAPSED_PROBLEM_COUNT = 4;
const STATUS_OUTCOMES = {
  solved: 'correct',
  missed: 'incorrect',
  untried: 'blank',
} as const;

interface RelatedProblemsCardProps {
  conceptId: string;
}

export function RelatedProblemsCard({
  conceptId,
}: RelatedProblemsCardProps): ReactElement {
  const { t } = useTranslation('lessons');
  const navigation = useRootNavigation();
  const statuses = useFocusedSelector(selectProblemStatuses);
  const problems = sortByRelevance(
    listConceptProblems(conceptId),
    useAppSelector(selectActiveTrack),
    getTrack,
  );
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_PROBLEM_COUNT);

  const renderRow = ({ id, trackId }: ProblemSummary): ReactElement => {
    const status = getProblemStatus(statuses, id);
    const statusText =
      status.kind === 'missed'
        ? t('practice.missed', { date: formatDate(status.missedOn, 'short') })
        : t(`practice.${status.kind}`);
    return (
      <ListRow
        key={id}
        title={getPlainText(getProblem(id).stem)}
        titleLineCount={2}
        subtitle={t('practice.problemSubtitle', {
          status: statusText,
          grades: formatGradeRange(getTrack(trackId)),
        })}
        leading={<OutcomeIcon outcome={STATUS_OUTCOMES[status.kind]} />}
        onPress={() =>
          navigation.navigate('ProblemSet', {
            problemIds: [id],
            mode: 'practice',
          })
        }
      />
    );
  };

  return (
    <Card>
      <CardHeading>{t('practice.relatedProblems')}</CardHeading>
      <RowList>{problems.slice(0, visibleCount).map(renderRow)}</RowList>
      {visibleCount < problems.length && (
        <Button
          variant="secondary"
          size="small"
          label={t('practice.showAll', { count: problems.length })}
          onPress={() => setVisibleCount(problems.length)}
        />
      )}
    </Card>
  );
}
