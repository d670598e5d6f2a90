import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import {
  calculatePercentOf,
  type PercentBarConfig,
  percentBarModel,
} from '../../../../domain/widgets/numbers/percentBar';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { ControlHandle } from '../ControlHandle';
import { ControlSteppers } from '../ControlSteppers';
import { GridLines } from '../GridLines';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { createLinearScale } from './linearScale';

const BAR = { x: 24, y: 26, width: 252, height: 44 };
const MARKED_PERCENTS = [0, 50, 100];

export function PercentBarWidget({
  config,
}: WidgetProps<PercentBarConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(percentBarModel, config);
  const { percent, whole } = widget.state;
  const control = widget.getControl('percent');
  const scale = createLinearScale(0, 100, BAR.x, BAR.x + BAR.width);
  const isDraggable = widget.isAdjustable('percent');
  return (
    <WidgetCard
      widget={widget}
      instruction={
        isDraggable
          ? t('shared.dragDots', { count: 1 })
          : t('percentBar.instruction')
      }
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            {
              name: 'percent',
              label: t('percentBar.percent'),
              tone: 'purple',
              valueText: `${percent}%`,
            },
            { name: 'whole', label: t('percentBar.whole') },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={96}
        label={t('percentBar.drawing', { percent })}
        onTap={
          isDraggable
            ? ({ x }) => control.onChange(scale.getValue(x))
            : undefined
        }
        overlay={
          isDraggable && (
            <ControlHandle
              x={scale.getCoordinate(percent)}
              y={BAR.y + BAR.height / 2}
              control={control}
              valueText={`${percent}%`}
              label={t('percentBar.percent')}
              tone="purple"
              getValue={({ x }) => scale.getValue(x)}
            />
          )
        }
      >
        <Block {...BAR} />
        <Block
          {...BAR}
          width={(BAR.width * percent) / 100}
          tone="amber"
          label={percent >= 20 ? calculatePercentOf(percent, whole) : ''}
        />
        <GridLines
          x={BAR.x}
          y={BAR.y}
          rows={1}
          columns={10}
          cellWidth={BAR.width / 10}
          cellHeight={BAR.height}
        />
        {MARKED_PERCENTS.map(mark => (
          <G key={mark}>
            <CanvasText
              x={scale.getCoordinate(mark)}
              y={BAR.y - 14}
              color={WIDGET_TONES.purple.text}
            >{`${mark}%`}</CanvasText>
            <CanvasText
              x={scale.getCoordinate(mark)}
              y={BAR.y + BAR.height + 14}
            >
              {calculatePercentOf(mark, whole)}
            </CanvasText>
          </G>
        ))}
      </WidgetCanvas>
    </WidgetCard>
  );
}
