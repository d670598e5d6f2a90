import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'lucide-react-native/icons/check';
import { borderWidths, colors, radii, spacing } from '../../config/theme';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../domain/localDate';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useFocusedSelector } from '../../hooks/useStore';
import { formatDate } from '../../i18n/formatters';
import {
  selectBadgeProgress,
  selectCompletedDates,
} from '../../store/missionSelectors';
import { selectToday } from '../../store/sessionSelectors';
import { Artwork } from '../common/Artwork';
import { PressableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';

const DAY_DIAMETER = 32;

/** This week's completed days, and the progress toward its badge. */
export function WeekCard(): ReactElement {
  const { t } = useTranslation('start');
  const navigation = useRootNavigation();
  const { layoutScale } = useScreenMetrics();
  const today = useFocusedSelector(selectToday);
  const completedDates = useFocusedSelector(selectCompletedDates);
  const { completedDayCount, requiredDayCount } =
    useFocusedSelector(selectBadgeProgress).weekly;
  const isEarned = completedDayCount >= requiredDayCount;
  const subtitle = isEarned
    ? t('home.week.earned')
    : t('home.week.progress', { completedDayCount, requiredDayCount });
  const weekDates = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    addDays(getWeekStart(today), dayIndex),
  );
  const daySize = {
    width: DAY_DIAMETER * layoutScale,
    height: DAY_DIAMETER * layoutScale,
  };

  return (
    <PressableCard
      label={`${t('home.week.title')}, ${subtitle}`}
      onPress={() => navigation.navigate('Badges')}
    >
      <View style={styles.row}>
        <View style={styles.titles}>
          <Typography variant="subheading">{t('home.week.title')}</Typography>
          <Typography variant="caption" color={colors.textSecondary}>
            {subtitle}
          </Typography>
        </View>
        <Artwork
          name={isEarned ? 'badge-weekly' : 'badge-weekly-locked'}
          size={44}
        />
      </View>
      <View style={styles.row}>
        {weekDates.map(date =>
          completedDates.includes(date) ? (
            <View key={date} style={[styles.day, styles.completedDay, daySize]}>
              <Icon glyph={CheckIcon} size={18} />
            </View>
          ) : (
            <View
              key={date}
              style={[styles.day, date === today && styles.today, daySize]}
            >
              <Typography
                variant="captionBold"
                color={colors.textSecondary}
                maxFontScale={1.2}
              >
                {formatDate(date, 'weekdayInitial')}
              </Typography>
            </View>
          ),
        )}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  titles: { flex: 1, paddingRight: spacing.sm },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  completedDay: { backgroundColor: colors.accent },
  today: { borderWidth: borderWidths.regular, borderColor: colors.primary },
});
