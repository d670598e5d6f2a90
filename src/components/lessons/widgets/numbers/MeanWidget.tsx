import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { sumValues } from '../../../../domain/widgets/arithmetic';
import {
  type MeanConfig,
  meanModel,
} from '../../../../domain/widgets/numbers/mean';
import { listIntegers } from '../../../../domain/widgets/range';
import { Block } from '../Block';
import { CanvasButton } from '../CanvasButton';
import { CanvasText } from '../CanvasText';
import { useWidget, type WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { MeanLine } from './MeanLine';

const TOWER_PITCH = 58;
const BLOCK_WIDTH = 40;
const MAX_BLOCK_HEIGHT = 24;
const MAX_TOWER_HEIGHT = 160;
const SELECTED_OFFSET = 12;

export function MeanWidget({ config }: WidgetProps<MeanConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useWidget(meanModel, config);
  const { values, selectedIndex } = widget.state;
  const maxValue = Math.max(...config.values);
  const blockHeight = Math.min(MAX_BLOCK_HEIGHT, MAX_TOWER_HEIGHT / maxValue);
  const baseY = maxValue * blockHeight + SELECTED_OFFSET + 2;
  const height = baseY + 26;
  const left = (CANVAS_WIDTH - values.length * TOWER_PITCH) / 2;
  const meanY = baseY - (sumValues(values) / values.length) * blockHeight;
  return (
    <WidgetCard widget={widget} instruction={t('mean.instruction')}>
      <WidgetCanvas
        height={height}
        label={t('mean.drawing', { values: values.join(', ') })}
        overlay={values.map((value, index) => (
          <CanvasButton
            key={index}
            x={left + index * TOWER_PITCH}
            y={0}
            width={TOWER_PITCH}
            height={height}
            label={t('mean.tower', { position: index + 1, count: value })}
            selected={index === selectedIndex}
            onPress={() => widget.applyMove(index)}
          />
        ))}
      >
        {config.showMean && <MeanLine inset={left} y={meanY} />}
        <Line
          x1={left}
          y1={baseY}
          x2={CANVAS_WIDTH - left}
          y2={baseY}
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {values.map((value, index) => {
          const centerX = left + (index + 0.5) * TOWER_PITCH;
          return (
            <G key={index}>
              {listIntegers(1, value).map(level => {
                const isLifted = index === selectedIndex && level === value;
                return (
                  <Block
                    key={level}
                    x={centerX - BLOCK_WIDTH / 2}
                    y={
                      baseY -
                      level * blockHeight -
                      (isLifted ? SELECTED_OFFSET : 0)
                    }
                    width={BLOCK_WIDTH}
                    height={blockHeight}
                    radius={4}
                    tone={isLifted ? 'amber' : 'purple'}
                  />
                );
              })}
              <CanvasText x={centerX} y={baseY + 15} size={17}>
                {value}
              </CanvasText>
            </G>
          );
        })}
      </WidgetCanvas>
    </WidgetCard>
  );
}
