import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getCellTone,
  type HundredChartConfig,
  hundredChartModel,
} from '../../../../domain/widgets/numbers/hundredChart';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { createNumberGridLayout, NumberGrid } from './NumberGrid';

const MARGIN = 1;

/** A chart with adjustable columns keeps this height, so that its steppers stay in place. */
const REFLOWING_HEIGHT = 240;

export function HundredChartWidget({
  config,
}: WidgetProps<HundredChartConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(hundredChartModel, config);
  const { state } = widget;
  const layout = createNumberGridLayout(config.count, state.columns, {
    top: MARGIN,
    fixedHeight: widget.isAdjustable('columns') ? REFLOWING_HEIGHT : undefined,
  });
  const isSelectable = widget.isAdjustable('selected');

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
        height={layout.height + 2 * MARGIN}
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
