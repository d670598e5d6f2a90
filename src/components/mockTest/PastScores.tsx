import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import TimerIcon from 'lucide-react-native/icons/timer';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { colors, spacing, tones } from '../../config/theme';
import { getSubmissionDate } from '../../domain/mockTestReview/history';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../i18n/formatters';
import {
  selectBestMockAttempt,
  selectComparableMockAttempts,
} from '../../store/mockTestHistorySelectors';
import type { SubmittedMockAttempt } from '../../types/records';
import { PressableCard } from '../common/Card';
import { Grid } from '../common/Grid';
import { Icon, type IconGlyph } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRowCard } from '../common/ListRow';
import { QuinCallout } from '../common/QuinCallout';
import { Typography } from '../common/Typography';

interface ScoreCardProps {
  title: string;
  icon: IconGlyph;
  color: string;
  mockAttempt: SubmittedMockAttempt;
}

interface PastScoresProps {
  trackId: string;
  hasUnfinishedTest: boolean;
}

function ScoreCard({
  title,
  icon,
  color,
  mockAttempt,
}: ScoreCardProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const navigation = useRootNavigation();
  const { id, score, maxScore } = mockAttempt;
  const date = formatDate(getSubmissionDate(mockAttempt), 'medium');
  return (
    <PressableCard
      label={t('scores.label', { title, score, maxScore, date })}
      onPress={() =>
        navigation.navigate('MockTestResult', { mockAttemptId: id })
      }
      style={styles.scoreCard}
    >
      <View style={styles.title}>
        <Icon glyph={icon} size={16} color={color} />
        <Typography variant="captionBold" color={color}>
          {title}
        </Typography>
      </View>
      <View style={styles.score}>
        <Typography variant="title">{score}</Typography>
        <Typography variant="subheading" color={colors.textSecondary}>
          {t('scores.maxScore', { maxScore })}
        </Typography>
      </View>
      <Typography variant="caption" color={colors.textSecondary}>
        {date}
      </Typography>
    </PressableCard>
  );
}

/** The last and best comparable scores, or encouragement before the first, and the link to History. */
export function PastScores({
  trackId,
  hasUnfinishedTest,
}: PastScoresProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const navigation = useRootNavigation();
  const { isSingleColumn } = useScreenMetrics();
  const lastAttempt = useAppSelector(state =>
    selectComparableMockAttempts(state, trackId).at(-1),
  );
  const bestAttempt = useAppSelector(state =>
    selectBestMockAttempt(state, trackId),
  );
  return (
    <>
      {lastAttempt && bestAttempt && (
        <Grid columnCount={isSingleColumn ? 1 : 2}>
          <ScoreCard
            title={t('scores.last')}
            icon={TimerIcon}
            color={tones.primary.text}
            mockAttempt={lastAttempt}
          />
          <ScoreCard
            title={t('scores.best')}
            icon={TrophyIcon}
            color={tones.warning.text}
            mockAttempt={bestAttempt}
          />
        </Grid>
      )}
      {lastAttempt === undefined && !hasUnfinishedTest && (
        <QuinCallout>
          <Typography variant="subheading">{t('scores.firstTitle')}</Typography>
          <Typography variant="caption">{t('scores.firstMessage')}</Typography>
        </QuinCallout>
      )}
      <ListRowCard
        title={t('scores.history')}
        leading={
          <IconTile icon={ChartLineIcon} tone={tones.primary} size={36} />
        }
        onPress={() => navigation.navigate('MockTestHistory')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scoreCard: { flexGrow: 1, gap: 0, paddingVertical: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  score: { flexDirection: 'row', alignItems: 'baseline' },
});
