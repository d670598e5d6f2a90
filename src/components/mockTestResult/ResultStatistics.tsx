import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { colors } from '../../config/theme';
import { tallyQuestions } from '../../domain/mockTestReview/breakdowns';
import { filterQuestions } from '../../domain/mockTestReview/questions';
import type { MockTestReview } from '../../domain/mockTestReview/review';
import { getUsedSeconds } from '../../domain/mockTestReview/scores';
import { formatAccuracy, formatDuration } from '../../i18n/formatters';
import { Icon } from '../common/Icon';
import { StatsCard } from '../common/StatsCard';

interface ResultStatisticsProps {
  review: MockTestReview;
}

export function ResultStatistics({
  review: { mockAttempt, questions },
}: ResultStatisticsProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const { correctCount, questionCount } = tallyQuestions(questions);
  const blankCount = filterQuestions(questions, 'blank').length;
  const answeredCount = questionCount - blankCount;
  const isTimeExpired = mockAttempt.remainingSeconds === 0;
  return (
    <StatsCard
      statistics={[
        answeredCount === 0
          ? { value: formatAccuracy(null), label: t('statistics.noAccuracy') }
          : {
              value: formatAccuracy(correctCount / answeredCount),
              label: t('statistics.accuracy', { count: answeredCount }),
            },
        {
          value: formatDuration(getUsedSeconds(mockAttempt)),
          label: t(
            isTimeExpired ? 'statistics.timeExpired' : 'statistics.timeUsed',
          ),
          icon: isTimeExpired && (
            <Icon
              glyph={HourglassIcon}
              size={16}
              color={colors.incorrectText}
            />
          ),
        },
        { value: String(blankCount), label: t('statistics.blank') },
      ]}
    />
  );
}
