import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTrack } from '../../catalog/tracks';
import { colors } from '../../config/theme';
import { getSubmissionDate } from '../../domain/mockTestReview/history';
import {
  summarizeMisses,
  type MissContext,
} from '../../domain/mockTestReview/misses';
import { getUsedSeconds } from '../../domain/mockTestReview/scores';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate, formatDuration } from '../../i18n/formatters';
import type { SubmittedMockAttempt } from '../../types/records';
import { Artwork } from '../common/Artwork';
import { ListRow } from '../common/ListRow';
import { Typography } from '../common/Typography';

interface HistoryRowProps {
  mockAttempt: SubmittedMockAttempt;
  missContext: MissContext;
}

export const HistoryRow = memo(function UnmemoizedHistoryRow({
  mockAttempt,
  missContext,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation(['mockTestResult', 'common']);
  const navigation = useRootNavigation();
  const { id, trackId, score, maxScore } = mockAttempt;
  const { mockLabel, competitionId } = getTrack(trackId);
  const { openCount, fixedCount } = summarizeMisses(mockAttempt, missContext);
  const closedStatus = t(
    fixedCount > 0 ? 'history.allFixed' : 'history.noneOpen',
  );
  return (
    <ListRow
      title={formatDate(getSubmissionDate(mockAttempt), 'medium')}
      subtitle={t('history.subtitle', {
        mockLabel,
        time: formatDuration(getUsedSeconds(mockAttempt)),
        status:
          openCount > 0
            ? t('history.open', { count: openCount })
            : closedStatus,
      })}
      leading={<Artwork name={`emblem-${competitionId}`} size={48} />}
      trailing={
        <View style={styles.score}>
          <Typography variant="heading">{score}</Typography>
          <Typography variant="captionBold" color={colors.textSecondary}>
            {t('history.maxScore', { maxScore })}
          </Typography>
        </View>
      }
      statusLabel={t('common:valueOfTotal', { value: score, total: maxScore })}
      onPress={() =>
        navigation.navigate('MockTestResult', { mockAttemptId: id })
      }
    />
  );
});

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'baseline' },
});
