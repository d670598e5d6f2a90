import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import { colors } from '../../config/theme';
import { getSubmissionDate } from '../../domain/mockTestReview/history';
import type { MockTestReview } from '../../domain/mockTestReview/review';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate } from '../../i18n/formatters';
import type { SubmittedMockAttempt } from '../../types/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RowList } from '../common/RowList';
import { Typography } from '../common/Typography';
import { ScoreChangePill } from '../mockTestHistory/ScoreChangePill';

interface EarlierScoreRowProps {
  title: string;
  earlierAttempt: SubmittedMockAttempt;
  currentScore: number;
}

interface ComparisonCardProps {
  review: MockTestReview;
}

function EarlierScoreRow({
  title,
  earlierAttempt,
  currentScore,
}: EarlierScoreRowProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const navigation = useRootNavigation();
  const { id, score, maxScore } = earlierAttempt;
  const date = formatDate(getSubmissionDate(earlierAttempt), 'short');
  return (
    <ListRow
      title={title}
      subtitle={t('comparison.score', { score, maxScore, date })}
      trailing={<ScoreChangePill change={currentScore - score} />}
      statusLabel={t('comparison.currentScore', { score: currentScore })}
      onPress={() => navigation.push('MockTestResult', { mockAttemptId: id })}
    />
  );
}

export function ComparisonCard({
  review: { mockAttempt, earlierScores, track },
}: ComparisonCardProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const navigation = useRootNavigation();
  const { score, previouslySeenCount, problemIds } = mockAttempt;
  return (
    <Card>
      <Typography variant="subheading" role="heading">
        {t('comparison.title')}
      </Typography>
      {earlierScores === null ? (
        <Typography>
          {t('comparison.first', { mockLabel: track.mockLabel })}
        </Typography>
      ) : (
        <RowList>
          <EarlierScoreRow
            title={t('comparison.previous')}
            earlierAttempt={earlierScores.previous}
            currentScore={score}
          />
          {earlierScores.best.score > earlierScores.previous.score && (
            <EarlierScoreRow
              title={t('comparison.best')}
              earlierAttempt={earlierScores.best}
              currentScore={score}
            />
          )}
        </RowList>
      )}
      <Typography variant="caption" color={colors.textSecondary}>
        {previouslySeenCount === 0
          ? t('comparison.allNew')
          : t('comparison.seen', {
              count: previouslySeenCount,
              total: problemIds.length,
            })}
      </Typography>
      <Button
        variant="secondary"
        size="small"
        icon={ChartLineIcon}
        label={t('history.title')}
        onPress={() =>
          navigation.navigate('MockTestHistory', undefined, { pop: true })
        }
      />
    </Card>
  );
}
