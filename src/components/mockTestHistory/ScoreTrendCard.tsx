import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import TimerIcon from 'lucide-react-native/icons/timer';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { getTrack } from '../../catalog/tracks';
import { colors, spacing, tones } from '../../config/theme';
import {
  getPageRange,
  getSubmissionDate,
} from '../../domain/mockTestReview/history';
import {
  findBestAttempt,
  getScoreRatio,
} from '../../domain/mockTestReview/scores';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatAccuracy, formatDate } from '../../i18n/formatters';
import {
  filterByMockLabel,
  listMockLabels,
} from '../../store/mockTestHistorySelectors';
import type { SubmittedMockAttempt } from '../../types/records';
import { countTrendColumns, TrendChart } from '../charts/TrendChart';
import {
  MAX_CHART_FONT_SCALE,
  useChartScale,
  useChartWidth,
} from '../charts/useChartMetrics';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Divider } from '../common/RowList';
import { Typography } from '../common/Typography';
import { ScoreChangePill } from './ScoreChangePill';

const MAX_PERCENT = 100;

interface ScoreTrendCardProps {
  /** At least one, oldest first. */
  mockAttempts: readonly SubmittedMockAttempt[];
}

/** Plots points, or percent of the maximum if the formats differ. Each point opens its result. */
export function ScoreTrendCard({
  mockAttempts,
}: ScoreTrendCardProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const navigation = useRootNavigation();
  const { width, onLayout } = useChartWidth();
  const pageSize = countTrendColumns(width, useChartScale());
  const [pageIndex, setPageIndex] = useState(0);
  const testCount = mockAttempts.length;
  const { startIndex, endIndex } = getPageRange(testCount, pageSize, pageIndex);
  const first = mockAttempts[startIndex];
  const last = mockAttempts[endIndex - 1];
  const mockLabels = listMockLabels(mockAttempts);
  const isMixed = mockLabels.length > 1;
  const bestAttempts = mockLabels.flatMap(
    mockLabel =>
      findBestAttempt(filterByMockLabel(mockAttempts, mockLabel)) ?? [],
  );
  const openResult = (mockAttemptId: string): void =>
    navigation.navigate('MockTestResult', { mockAttemptId });

  const points = mockAttempts.slice(startIndex, endIndex).map(mockAttempt => {
    const { id, trackId, score, maxScore } = mockAttempt;
    const ratio = getScoreRatio(mockAttempt);
    const date = formatDate(getSubmissionDate(mockAttempt), 'short');
    const { mockLabel } = getTrack(trackId);
    return {
      id,
      value: isMixed ? ratio * MAX_PERCENT : score,
      valueLabel: isMixed ? formatAccuracy(ratio) : String(score),
      axisLabel: date,
      spokenLabel: t('trend.point', { mockLabel, date, score, maxScore }),
      isHighlighted: !isMixed && bestAttempts.includes(mockAttempt),
    };
  });

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Typography variant="subheading" role="heading">
          {isMixed
            ? t('trend.percentTitle')
            : t('trend.scoreTitle', { maxScore: last.maxScore })}
        </Typography>
        {!isMixed && first !== last && (
          <ScoreChangePill
            change={last.score - first.score}
            sinceDate={points[0].axisLabel}
          />
        )}
      </View>
      <View onLayout={onLayout}>
        <TrendChart
          points={points}
          maxValue={isMixed ? MAX_PERCENT : last.maxScore}
          width={width}
          onSelectPoint={openResult}
        />
        {testCount > pageSize && (
          <View style={styles.pager}>
            <IconButton
              variant="plain"
              label={t('trend.earlier')}
              icon={ChevronLeftIcon}
              disabled={startIndex === 0}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
            <Typography
              variant="caption"
              color={colors.textSecondary}
              align="center"
              maxFontScale={MAX_CHART_FONT_SCALE}
              style={styles.pageLabel}
            >
              {t('trend.page', {
                first: startIndex + 1,
                last: endIndex,
                total: testCount,
              })}
            </Typography>
            <IconButton
              variant="plain"
              label={t('trend.later')}
              icon={ChevronRightIcon}
              disabled={endIndex === testCount}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
          </View>
        )}
      </View>
      <Divider />
      {testCount > 1 ? (
        bestAttempts.map(best => (
          <ListRow
            key={best.id}
            title={t('trend.best', {
              score: best.score,
              maxScore: best.maxScore,
            })}
            subtitle={t('testLabel', {
              mockLabel: getTrack(best.trackId).mockLabel,
              date: formatDate(getSubmissionDate(best), 'shortWithYear'),
            })}
            leading={
              <IconTile icon={TrophyIcon} tone={tones.accent} size={40} />
            }
            onPress={() => openResult(best.id)}
          />
        ))
      ) : (
        <ListRow
          title={t('trend.nextTest')}
          subtitle={t('trend.nextTestNote')}
          leading={<IconTile icon={TimerIcon} tone={tones.primary} size={40} />}
          onPress={() =>
            navigation.navigate('MockTestIntro', undefined, { pop: true })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
  },
  pageLabel: { flex: 1 },
});
