import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewQuestion } from '../../domain/mockTestReview/questions';
import type { MockTestReview } from '../../domain/mockTestReview/review';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../common/Button';
import { StatsCard } from '../common/StatsCard';
import { SummaryLayout } from '../practice/SummaryLayout';

const MAX_STAR_COUNT = 5;

interface RetrySummaryProps {
  review: MockTestReview;
  retriedQuestions: readonly ReviewQuestion[];
}

export function RetrySummary({
  review: { mockAttempt, misses, track },
  retriedQuestions,
}: RetrySummaryProps): ReactElement {
  const { t } = useTranslation(['mockTestResult', 'common']);
  const navigation = useRootNavigation();
  const guardPress = useDoubleTapGuard();
  const total = retriedQuestions.length;
  const fixedCount = retriedQuestions.filter(
    ({ missStatus }) => missStatus === 'fixed',
  ).length;
  const starCount = Math.min(total, MAX_STAR_COUNT);
  // One fix earns a star, and only fixing every miss earns them all.
  const filledStarCount = Math.max(
    Math.min(fixedCount, 1),
    Math.floor((fixedCount * starCount) / total),
  );
  return (
    <SummaryLayout
      competitionId={track.competitionId}
      title={t(misses.openCount === 0 ? 'retry.allFixedTitle' : 'retry.title')}
      correctCount={filledStarCount}
      problemCount={starCount}
      actions={
        <Button
          variant="accent"
          label={t('retry.back')}
          onPress={guardPress(navigation.goBack)}
        />
      }
    >
      <StatsCard
        statistics={[
          {
            value: t('common:ratio', { value: fixedCount, total }),
            label: t('retry.fixed'),
          },
          { value: String(misses.openCount), label: t('retry.open') },
          {
            value: t('common:ratio', {
              value: mockAttempt.score,
              total: mockAttempt.maxScore,
            }),
            label: t('retry.score'),
          },
        ]}
      />
    </SummaryLayout>
  );
}
