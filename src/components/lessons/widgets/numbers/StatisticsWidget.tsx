import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  BAR_VALUE_RANGE,
  calculateStatistics,
  type StatisticsConfig,
  statisticsModel,
} from '../../../../domain/widgets/numbers/statistics';
import { listIntegers } from '../../../../domain/widgets/range';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { DragHandle } from '../DragHandle';
import { GridLines } from '../GridLines';
import { Stepper } from '../Stepper';
import type { Control } from '../useControlWidget';
import { useWidget, type WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { createLinearScale } from './linearScale';
import { MeanLine } from './MeanLine';

const BAR_PITCH = 58;
const BAR_WIDTH = 40;
const BASE_Y = 172;
const TOP_Y = 16;

export function StatisticsWidget({
  config,
}: WidgetProps<StatisticsConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useWidget(statisticsModel, config);
  const [selectedIndex, setSelectedIndex] = useState(config.fixedCount);
  const values = widget.state;
  const left = (CANVAS_WIDTH - values.length * BAR_PITCH) / 2;
  const scale = createLinearScale(0, BAR_VALUE_RANGE.max, BASE_Y, TOP_Y);
  const meanY = scale.getCoordinate(calculateStatistics(values).mean);
  const getCenterX = (index: number): number =>
    left + (index + 0.5) * BAR_PITCH;
  const getLabel = (index: number): string =>
    t('statistics.bar', { position: index + 1 });
  const getControl = (index: number): Control => ({
    value: values[index],
    range: BAR_VALUE_RANGE,
    onChange: value => widget.applyMove({ index, value }),
  });

  function resizeBar(index: number, value: number): void {
    if (index >= config.fixedCount && index < values.length) {
      setSelectedIndex(index);
      widget.applyMove({ index, value });
    }
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t('shared.dragDots', {
        count: values.length - config.fixedCount,
      })}
      controls={
        <Stepper
          {...getControl(selectedIndex)}
          label={getLabel(selectedIndex)}
          tone="purple"
        />
      }
    >
      <WidgetCanvas
        height={BASE_Y + 26}
        label={t('statistics.drawing', { values: values.join(', ') })}
        onTap={({ x, y }) =>
          resizeBar(Math.floor((x - left) / BAR_PITCH), scale.getValue(y))
        }
        overlay={listIntegers(config.fixedCount, values.length - 1).map(
          index => (
            <DragHandle
              key={index}
              x={getCenterX(index)}
              y={scale.getCoordinate(values[index])}
              label={getLabel(index)}
              valueText={String(values[index])}
              color={colors.primary}
              selected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
              onDrag={({ y }) => resizeBar(index, scale.getValue(y))}
              onStep={direction => resizeBar(index, values[index] + direction)}
            />
          ),
        )}
      >
        <GridLines
          x={left}
          y={TOP_Y}
          rows={BAR_VALUE_RANGE.max}
          columns={1}
          cellWidth={values.length * BAR_PITCH}
          cellHeight={(BASE_Y - TOP_Y) / BAR_VALUE_RANGE.max}
          opacity={0.1}
        />
        {values.map((value, index) => (
          <G key={index}>
            <Block
              x={getCenterX(index) - BAR_WIDTH / 2}
              y={scale.getCoordinate(value)}
              width={BAR_WIDTH}
              height={BASE_Y - scale.getCoordinate(value)}
              radius={3}
              tone={index < config.fixedCount ? 'gray' : 'purple'}
            />
            <CanvasText x={getCenterX(index)} y={BASE_Y + 15} size={17}>
              {value}
            </CanvasText>
          </G>
        ))}
        {config.show.includes('mean') && <MeanLine inset={left} y={meanY} />}
      </WidgetCanvas>
    </WidgetCard>
  );
}
