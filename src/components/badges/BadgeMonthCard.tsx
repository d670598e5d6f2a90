import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import {
  getBadgeStatus,
  type BadgeCollection,
  type BadgeStatus,
} from '../../domain/badgeCollection';
import { getMonthStart, listWeekStarts } from '../../domain/calendar';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { LocalDate } from '../../types/records';
import { Card } from '../common/Card';
import { Divider } from '../common/RowList';
import { SpringPressable } from '../common/SpringPressable';
import { BadgeArtwork } from './BadgeArtwork';
import { BadgeRow } from './BadgeRow';
import { formatBadgePeriod, formatBadgeProgress } from './badgeText';
import { DailyBadgeStrip } from './DailyBadgeStrip';

const WEEKLY_BADGE_TO_PANE_RATIO = 0.115;

interface BadgeMonthCardProps {
  collection: BadgeCollection;
  monthKey: string;
  onSelect(status: BadgeStatus): void;
}

interface WeekRowProps extends BadgeMonthCardProps {
  weekStart: LocalDate;
}

/** The whole week is one button, because a single day is narrower than a touch target. */
function WeekRow({
  collection,
  monthKey,
  weekStart,
  onSelect,
}: WeekRowProps): ReactElement {
  const { t } = useTranslation('progress');
  const { paneWidth, layoutScale } = useScreenMetrics();
  const badgeSize = (paneWidth * WEEKLY_BADGE_TO_PANE_RATIO) / layoutScale;
  const status = getBadgeStatus(collection, 'weekly', weekStart);
  const isEarned = status.earnedAt !== undefined;
  const label = [
    formatBadgePeriod(status),
    formatBadgeProgress(status),
    t('badges.names.weekly'),
  ].join(', ');
  return (
    <SpringPressable
      label={label}
      onPress={() => onSelect(status)}
      style={styles.week}
    >
      <View style={styles.days}>
        <DailyBadgeStrip
          collection={collection}
          weekDate={weekStart}
          monthKey={monthKey}
        />
      </View>
      <View style={[styles.weeklyBadge, isEarned && styles.earnedWeeklyBadge]}>
        <BadgeArtwork period="weekly" isEarned={isEarned} size={badgeSize} />
      </View>
    </SpringPressable>
  );
}

/** The monthly badge, then a row for each week. A week that spans two months appears whole in both. */
export const BadgeMonthCard = memo(function UnmemoizedBadgeMonthCard(
  props: BadgeMonthCardProps,
): ReactElement {
  const { collection, monthKey, onSelect } = props;
  const status = getBadgeStatus(collection, 'monthly', getMonthStart(monthKey));
  return (
    <Card style={styles.card}>
      <BadgeRow
        title={formatBadgePeriod(status)}
        status={status}
        onSelect={onSelect}
      />
      <Divider />
      <View style={styles.weeks}>
        {listWeekStarts(monthKey).map(weekStart => (
          <WeekRow key={weekStart} {...props} weekStart={weekStart} />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  weeks: { gap: spacing.xs },
  week: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  days: { flex: 1 },
  weeklyBadge: {
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  earnedWeeklyBadge: { backgroundColor: colors.correctTint },
});
