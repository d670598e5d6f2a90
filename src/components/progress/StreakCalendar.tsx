import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Rect, Text } from 'react-native-svg';
import { borderWidths, colors, fonts, textVariants } from '../../config/theme';
import {
  getDayOfMonth,
  listRuns,
  listWeekDates,
  listWeekStarts,
} from '../../domain/calendar';
import { DAYS_PER_WEEK, getMonthKey } from '../../domain/localDate';
import { formatDate } from '../../i18n/formatters';
import type { LocalDate } from '../../types/records';
import { ChartLabel } from '../charts/ChartLabel';
import { useChartScale, useChartWidth } from '../charts/useChartMetrics';

const HEADER_HEIGHT = 22;
const ROW_HEIGHT = 36;
const RUN_HEIGHT = 30;
const TODAY_RADIUS = 16.5;
/** The distance from the middle of a digit down to its baseline. */
const BASELINE_OFFSET = 5;

interface StreakCalendarProps {
  monthKey: string;
  /** Only those in the month `monthKey`. */
  completedDates: readonly LocalDate[];
  today: LocalDate;
}

interface CalendarWeekProps extends StreakCalendarProps {
  weekStart: LocalDate;
  centerY: number;
  columnWidth: number;
}

function CalendarWeek({
  monthKey,
  completedDates,
  today,
  weekStart,
  centerY,
  columnWidth,
}: CalendarWeekProps): ReactElement {
  const scale = useChartScale();
  const dates = listWeekDates(weekStart);
  const completedFlags = dates.map(date => completedDates.includes(date));
  const runHeight = RUN_HEIGHT * scale;
  const getCenterX = (dayIndex: number) => (dayIndex + 0.5) * columnWidth;

  function renderDay(date: LocalDate, dayIndex: number): ReactElement | null {
    if (getMonthKey(date) !== monthKey) {
      return null;
    }
    const isCompleted = completedFlags[dayIndex];
    return (
      <Fragment key={date}>
        {date === today && (
          <Circle
            cx={getCenterX(dayIndex)}
            cy={centerY}
            r={TODAY_RADIUS * scale}
            fill={isCompleted ? colors.accent : colors.surface}
            stroke={isCompleted ? colors.accentBorder : colors.primary}
            strokeWidth={borderWidths.regular}
            strokeDasharray={isCompleted ? undefined : [5, 3]}
          />
        )}
        <Text
          x={getCenterX(dayIndex)}
          y={centerY + BASELINE_OFFSET * scale}
          textAnchor="middle"
          fontFamily={isCompleted ? fonts.bold : fonts.body}
          fontSize={textVariants.caption.fontSize * scale}
          fill={isCompleted ? colors.text : colors.textSecondary}
        >
          {getDayOfMonth(date)}
        </Text>
      </Fragment>
    );
  }

  return (
    <>
      {listRuns(completedFlags).map(({ startIndex, length }) => (
        <Rect
          key={startIndex}
          x={getCenterX(startIndex) - runHeight / 2}
          y={centerY - runHeight / 2}
          width={(length - 1) * columnWidth + runHeight}
          height={runHeight}
          rx={runHeight / 2}
          fill={colors.accentShade}
        />
      ))}
      {dates.map(renderDay)}
    </>
  );
}

/** One month, in which consecutive completed days of a week join into one bar. */
export function StreakCalendar(props: StreakCalendarProps): ReactElement {
  const { monthKey, completedDates, today } = props;
  const { t } = useTranslation('progress');
  const { width, onLayout } = useChartWidth();
  const scale = useChartScale();
  const weekStarts = listWeekStarts(monthKey);
  const columnWidth = width / DAYS_PER_WEEK;
  const getRowY = (rowIndex: number) =>
    (HEADER_HEIGHT + rowIndex * ROW_HEIGHT) * scale;
  const month = formatDate(monthKey, 'monthWithYear');
  const days = completedDates.map(getDayOfMonth).join(', ');
  const label =
    completedDates.length > 0
      ? t('streak.completedDays', { month, days })
      : t('streak.noCompletedDays', { month });

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout}>
      <Svg width={width} height={getRowY(weekStarts.length)}>
        {listWeekDates(today).map((date, dayIndex) => (
          <ChartLabel
            key={date}
            text={formatDate(date, 'weekdayInitial')}
            x={(dayIndex + 0.5) * columnWidth}
            y={(HEADER_HEIGHT / 2 + BASELINE_OFFSET) * scale}
          />
        ))}
        {weekStarts.map((weekStart, weekIndex) => (
          <CalendarWeek
            key={weekStart}
            {...props}
            weekStart={weekStart}
            centerY={getRowY(weekIndex + 0.5)}
            columnWidth={columnWidth}
          />
        ))}
      </Svg>
    </View>
  );
}
