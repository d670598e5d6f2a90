import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import FlameIcon from 'lucide-react-native/icons/flame';
import { colors, radii, spacing } from '../../config/theme';
import { addMonths } from '../../domain/calendar';
import { getMonthKey } from '../../domain/localDate';
import { useFocusedSelector } from '../../hooks/useStore';
import { formatDate } from '../../i18n/formatters';
import {
  selectCompletedDates,
  selectLongestStreak,
  selectStreak,
} from '../../store/missionSelectors';
import { selectToday } from '../../store/sessionSelectors';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Typography } from '../common/Typography';
import { StreakCalendar } from './StreakCalendar';

export function StreakCard(): ReactElement {
  const { t } = useTranslation('progress');
  const today = useFocusedSelector(selectToday);
  const completedDates = useFocusedSelector(selectCompletedDates);
  const streak = useFocusedSelector(selectStreak);
  const longestStreak = useFocusedSelector(selectLongestStreak);
  const [monthOffset, setMonthOffset] = useState(0);
  const monthKey = addMonths(getMonthKey(today), monthOffset);
  const firstMonthKey = getMonthKey(completedDates.at(0) ?? today);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon
          glyph={FlameIcon}
          size={36}
          color={colors.streak}
          fill={streak > 0 ? colors.accent : undefined}
        />
        <View style={styles.fill}>
          <Typography variant="heading" role="heading">
            {streak > 0
              ? t('streak.current', { count: streak })
              : t('streak.none')}
          </Typography>
          <Typography variant="caption" color={colors.textSecondary}>
            {longestStreak > 0
              ? t('streak.longest', { count: longestStreak })
              : t('streak.hint')}
          </Typography>
        </View>
      </View>
      <View style={styles.monthSelector}>
        <IconButton
          variant="plain"
          label={t('streak.previousMonth')}
          icon={ChevronLeftIcon}
          disabled={monthKey <= firstMonthKey}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Typography
          variant="subheading"
          align="center"
          aria-live="polite"
          maxFontScale={1.3}
          style={styles.fill}
        >
          {formatDate(monthKey, 'monthWithYear')}
        </Typography>
        <IconButton
          variant="plain"
          label={t('streak.nextMonth')}
          icon={ChevronRightIcon}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <StreakCalendar
        monthKey={monthKey}
        completedDates={completedDates.filter(date =>
          date.startsWith(monthKey),
        )}
        today={today}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  monthSelector: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
});
