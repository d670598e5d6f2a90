import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getCellTone,
  type HundredChartConfig,
  hundredChartModel,
} from '../../../../domain/widgets/numbers/hundredChart';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { ControlSteppers } from './ControlSteppers';
import { createNumberGridLayout, NumberGrid } from './NumberGrid';

export function HundredChartWidget({
  config,
}: WidgetProps<HundredChartConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(hundredChartModel, config);
  const { state } = widget;
  const layout = createNumberGridLayout(config.count, state.columns, 1);
  const isSelectable = widget.isAdjustable('selected');
  // The canvas has room for the tallest layout, so the steppers stay in place.
  const fewestColumns = widget.isAdjustable('columns')
    ? widget.getControl('columns').range.min
    : state.columns;
  const tallestLayout = createNumberGridLayout(config.count, fewestColumns, 1);

  function selectTappedNumber(point: CanvasPoint): void {
    widget.applyMove({
      name: 'selected',
      value: layout.findValue(point) ?? state.selected,
    });
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t(
        isSelectable
          ? 'hundredChart.tapInstruction'
          : 'hundredChart.instruction',
      )}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            { name: 'selected', label: t('shared.number'), tone: 'purple' },
            {
              name: 'firstDivisor',
              label: t('hundredChart.firstDivisor'),
              tone: 'amber',
            },
            {
              name: 'secondDivisor',
              label: t('hundredChart.secondDivisor'),
              tone: 'blue',
            },
            { name: 'columns', label: t('shared.columns') },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={
          tallestLayout.getCellOrigin(config.count).y +
          tallestLayout.cellSize +
          1
        }
        label={t('hundredChart.drawing', {
          last: config.count,
          columns: state.columns,
        })}
        onTap={isSelectable ? selectTappedNumber : undefined}
      >
        <NumberGrid
          layout={layout}
          selectedValue={
            isSelectable || config.show !== 'multiples' ? state.selected : null
          }
          getTone={value => getCellTone(config, state, value)}
        />
      </WidgetCanvas>
    </WidgetCard>
  );
}
