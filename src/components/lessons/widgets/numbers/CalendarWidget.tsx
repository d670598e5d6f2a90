import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CalendarConfig,
  calendarModel,
  listSameWeekdayDates,
  WEEKDAYS,
} from '../../../../domain/widgets/numbers/calendar';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { createNumberGridLayout, NumberGrid } from './NumberGrid';

const HEADER_HEIGHT = 22;

export function CalendarWidget({
  config,
}: WidgetProps<CalendarConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(calendarModel, config);
  const { date, firstWeekday } = widget.state;
  const layout = createNumberGridLayout(config.dayCount, WEEKDAYS.length, {
    top: HEADER_HEIGHT,
    blankCount: firstWeekday,
  });
  const maxBlankCount = widget.isAdjustable('firstWeekday')
    ? WEEKDAYS.length - 1
    : firstWeekday;
  const weekCount = Math.ceil(
    (config.dayCount + maxBlankCount) / WEEKDAYS.length,
  );
  const sameWeekdayDates = listSameWeekdayDates(config, date);
  const isSelectable = widget.isAdjustable('date');

  function selectTappedDate(point: CanvasPoint): void {
    widget.applyMove({ name: 'date', value: layout.findValue(point) ?? date });
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t(
        isSelectable ? 'calendar.tapInstruction' : 'calendar.instruction',
      )}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            { name: 'date', label: t('calendar.date'), tone: 'purple' },
            {
              name: 'firstWeekday',
              label: t('calendar.firstWeekday'),
              valueText: t(`shortWeekdays.${WEEKDAYS[firstWeekday]}`),
            },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={HEADER_HEIGHT + weekCount * layout.cellSize + 1}
        label={t('calendar.drawing', {
          dayCount: config.dayCount,
          weekday: t(`weekdays.${WEEKDAYS[firstWeekday]}`),
        })}
        onTap={isSelectable ? selectTappedDate : undefined}
      >
        {WEEKDAYS.map((weekday, index) => (
          <CanvasText
            key={weekday}
            x={layout.left + (index + 0.5) * layout.cellSize}
            y={9}
            size={14}
          >
            {t(`shortWeekdays.${weekday}`)}
          </CanvasText>
        ))}
        <NumberGrid
          layout={layout}
          selectedValue={date}
          getTone={value =>
            sameWeekdayDates.includes(value) ? 'amber' : 'gray'
          }
        />
      </WidgetCanvas>
    </WidgetCard>
  );
}
