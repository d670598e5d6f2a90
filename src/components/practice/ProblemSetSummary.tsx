import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConceptSummary } from '../../catalog/concepts';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveTrack } from '../../store/settingsSelectors';
import { Button } from '../common/Button';
import { StatsCard } from '../common/StatsCard';
import { ConceptAccuracyCard } from '../lessons/ConceptAccuracyCard';
import { SummaryLayout } from './SummaryLayout';

interface ProblemSetSummaryProps {
  mode: 'practice' | 'review';
  correctCount: number;
  problemCount: number;
  conceptId?: string;
}

export function ProblemSetSummary({
  mode,
  correctCount,
  problemCount,
  conceptId,
}: ProblemSetSummaryProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useRootNavigation();
  const guardPress = useDoubleTapGuard();
  const { competitionId } = useAppSelector(selectActiveTrack);
  return (
    <SummaryLayout
      competitionId={competitionId}
      title={t(`summary.${mode}Title`)}
      correctCount={correctCount}
      problemCount={problemCount}
      actions={
        <Button
          variant="accent"
          label={t('common:done')}
          onPress={guardPress(navigation.goBack)}
        />
      }
    >
      <StatsCard
        statistics={[
          {
            value: t('common:ratio', {
              value: correctCount,
              total: problemCount,
            }),
            label: t('summary.correct'),
          },
          {
            value: String(problemCount - correctCount),
            label: t('summary.toReview'),
          },
        ]}
      />
      {conceptId !== undefined && (
        <ConceptAccuracyCard
          conceptId={conceptId}
          title={getConceptSummary(conceptId).title}
        />
      )}
    </SummaryLayout>
  );
}
