import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { colors, fonts } from '../../config/theme';
import {
  hasDailyBadge,
  type BadgeCollection,
} from '../../domain/badgeCollection';
import { getDayOfMonth, listWeekDates } from '../../domain/calendar';
import { DAYS_PER_WEEK, getMonthKey } from '../../domain/localDate';
import type { LocalDate } from '../../types/records';

// The outlines of assets/art/badge-daily.svg, in its coordinates. Parsing that
// file for every day would make a month slow to mount.
const CELL_WIDTH = 120;
const CELL_HEIGHT = 130;
const RIBBON_PATH =
  'M36 80L24 122L42 115L52 128L62 86ZM84 80L96 122L78 115L68 128L58 86Z';
const PENTAGON_PATH =
  'M49.7 15.5Q60 8 70.3 15.5L101.1 37.9Q111.4 45.3 107.4 57.4L95.7 93.6Q91.7 105.7 79 105.7H41Q28.3 105.7 24.3 93.6L12.6 57.4Q8.6 45.3 18.9 37.9Z';
const HALF_SIZE_TRANSFORM = 'translate(30 30) scale(0.5)';

interface DayShapeProps {
  isEarned: boolean;
  isToday: boolean;
}

interface DailyBadgeStripProps {
  collection: BadgeCollection;
  /** A date in the week. */
  weekDate: LocalDate;
  /** Days outside this month are drawn small and without a number. */
  monthKey?: string;
}

function DayShape({ isEarned, isToday }: DayShapeProps): ReactElement {
  if (isEarned) {
    return (
      <>
        <Path d={RIBBON_PATH} fill={colors.ribbon} />
        <Path
          d={PENTAGON_PATH}
          fill={colors.accent}
          stroke={colors.accentBorder}
          strokeWidth={6}
        />
      </>
    );
  }
  if (isToday) {
    return (
      <Path
        d={PENTAGON_PATH}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={6}
        strokeDasharray={[15, 9]}
      />
    );
  }
  return <Path d={PENTAGON_PATH} fill={colors.surfaceMuted} />;
}

/** The earned and locked daily badges of one week, scaled to the available width. */
export function DailyBadgeStrip({
  collection,
  weekDate,
  monthKey,
}: DailyBadgeStripProps): ReactElement {
  function renderDay(date: LocalDate): ReactElement {
    const isEarned = hasDailyBadge(collection, date);
    const shape = (
      <DayShape isEarned={isEarned} isToday={date === collection.today} />
    );
    if (monthKey !== undefined && getMonthKey(date) !== monthKey) {
      return <G transform={HALF_SIZE_TRANSFORM}>{shape}</G>;
    }
    return (
      <>
        {shape}
        <Text
          x={CELL_WIDTH / 2}
          y={78}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={44}
          fill={isEarned ? colors.text : colors.textSecondary}
        >
          {getDayOfMonth(date)}
        </Text>
      </>
    );
  }

  return (
    <View aria-hidden style={styles.strip}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${DAYS_PER_WEEK * CELL_WIDTH} ${CELL_HEIGHT}`}
      >
        {listWeekDates(weekDate).map((date, dayIndex) => (
          <G key={date} transform={`translate(${dayIndex * CELL_WIDTH} 0)`}>
            {renderDay(date)}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: '100%',
    aspectRatio: (DAYS_PER_WEEK * CELL_WIDTH) / CELL_HEIGHT,
    pointerEvents: 'none',
  },
});
