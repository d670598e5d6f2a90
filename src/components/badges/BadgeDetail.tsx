import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import CheckIcon from 'lucide-react-native/icons/check';
import LockIcon from 'lucide-react-native/icons/lock';
import { colors, spacing, tones } from '../../config/theme';
import {
  hasDailyBadge,
  type BadgeCollection,
  type BadgeStatus,
} from '../../domain/badgeCollection';
import { listWeekDates } from '../../domain/calendar';
import { formatLocalDate } from '../../domain/localDate';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { formatDate } from '../../i18n/formatters';
import { Button } from '../common/Button';
import { EnterTransition } from '../common/EnterTransition';
import { Pill } from '../common/Pill';
import { Typography } from '../common/Typography';
import { BadgeArtwork } from './BadgeArtwork';
import { BadgeMeter } from './BadgeMeter';
import { formatBadgePeriod, formatBadgeProgress } from './badgeText';
import { DailyBadgeStrip } from './DailyBadgeStrip';

const MAX_WINDOW_HEIGHT_RATIO = 0.83;
const MAX_ARTWORK_SIZE = 132;
const ARTWORK_TO_WINDOW_RATIO = 0.16;

interface WeekDaysProps {
  collection: BadgeCollection;
  status: BadgeStatus;
}

interface BadgeDetailProps extends WeekDaysProps {
  onOpenMission(): void;
  onClose(): void;
}

function WeekDays({ collection, status }: WeekDaysProps): ReactElement {
  const { t } = useTranslation('progress');
  const dateLabels = listWeekDates(status.date)
    .filter(date => hasDailyBadge(collection, date))
    .map(date => formatDate(date, 'long'));
  const countLabel = t('badges.dailyBadgeCount', { count: dateLabels.length });
  return (
    <View
      accessible
      role="img"
      aria-label={[countLabel, ...dateLabels].join('. ')}
    >
      <DailyBadgeStrip collection={collection} weekDate={status.date} />
    </View>
  );
}

/** The content of the dialog that says how a badge is earned, and when it was. */
export function BadgeDetail({
  collection,
  status,
  onOpenMission,
  onClose,
}: BadgeDetailProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { windowHeight } = useScreenMetrics();
  const { period, earnedAt, timing, requiredDayCount } = status;
  const isEarned = earnedAt !== undefined;
  const canAdvanceToday =
    !isEarned &&
    timing === 'current' &&
    !hasDailyBadge(collection, collection.today);
  const artworkSize = Math.min(
    MAX_ARTWORK_SIZE,
    windowHeight * ARTWORK_TO_WINDOW_RATIO,
  );

  return (
    <View
      style={[
        styles.detail,
        { maxHeight: windowHeight * MAX_WINDOW_HEIGHT_RATIO },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <EnterTransition effect="scale">
            <BadgeArtwork
              period={period}
              isEarned={isEarned}
              size={artworkSize}
            />
          </EnterTransition>
          <Typography variant="heading" role="heading" align="center">
            {t(`badges.names.${period}`)}
          </Typography>
          <Typography
            variant="captionBold"
            color={colors.textSecondary}
            align="center"
          >
            {formatBadgePeriod(status)}
          </Typography>
          {isEarned ? (
            <Pill
              icon={CheckIcon}
              tone={tones.correct}
              label={t('badges.earnedOn', {
                date: formatDate(
                  formatLocalDate(new Date(earnedAt)),
                  'shortWithYear',
                ),
              })}
            />
          ) : (
            <Pill
              icon={LockIcon}
              tone={tones.neutral}
              label={t(`badges.locked.${timing}`)}
            />
          )}
        </View>
        <Typography align="center">
          {t(`badges.requirements.${period}`, { count: requiredDayCount })}
        </Typography>
        {period === 'weekly' && (
          <WeekDays collection={collection} status={status} />
        )}
        {period !== 'daily' && (
          <View>
            <BadgeMeter progress={status} />
            <Typography variant="captionBold" align="center">
              {formatBadgeProgress(status)}
            </Typography>
          </View>
        )}
      </ScrollView>
      {canAdvanceToday && (
        <Button label={t('goToMission')} onPress={onOpenMission} />
      )}
      <Button
        variant={canAdvanceToday ? 'secondary' : 'primary'}
        label={t('common:close')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flexShrink: 1, gap: spacing.md },
  content: { gap: spacing.md },
  heading: { alignItems: 'center', gap: spacing.xs },
});
