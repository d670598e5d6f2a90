import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { formatNumber } from '../../../../domain/widgets/equation';
import {
  CHANGE_NAMES,
  CHANGE_TONES,
  listAmounts,
  type PercentChangeConfig,
  percentChangeModel,
} from '../../../../domain/widgets/numbers/percentChange';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { ControlHandle } from '../ControlHandle';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { createLinearScale } from './linearScale';

const BAR_LEFT = 4;
const BAR_RIGHT = 282;
const BAR_HEIGHT = 30;
const ROW_HEIGHT = 58;

function formatChange(percent: number): string {
  return `${percent > 0 ? '+' : ''}${formatNumber(percent)}%`;
}

function getBarY(rowIndex: number): number {
  return rowIndex * ROW_HEIGHT + 22;
}

export function PercentChangeWidget({
  config,
}: WidgetProps<PercentChangeConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(percentChangeModel, config);
  const { state } = widget;
  const names = CHANGE_NAMES.slice(0, config.changes.length);
  const amounts = listAmounts(config, state);
  const maxState = { ...state };
  for (const name of config.adjustable) {
    maxState[name] = config.maxChange;
  }
  const scale = createLinearScale(
    0,
    Math.max(...listAmounts(config, maxState)),
    BAR_LEFT,
    BAR_RIGHT,
  );
  const getWidth = (amount: number): number =>
    scale.getCoordinate(amount) - BAR_LEFT;
  const height = amounts.length * ROW_HEIGHT;

  return (
    <WidgetCard
      widget={widget}
      instruction={t('shared.dragDots', { count: config.adjustable.length })}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={names.map((name, index) => ({
            name,
            label: t(`percentChange.${name}`),
            tone: CHANGE_TONES[index],
            valueText: formatChange(state[name]),
          }))}
        />
      }
    >
      <WidgetCanvas
        height={height}
        label={t('percentChange.drawing', {
          amounts: amounts.map(formatNumber).join(', '),
        })}
        overlay={names.map(
          (name, index) =>
            widget.isAdjustable(name) && (
              <ControlHandle
                key={name}
                x={scale.getCoordinate(amounts[index + 1])}
                y={getBarY(index + 1) + BAR_HEIGHT / 2}
                control={widget.getControl(name)}
                valueText={formatChange(state[name])}
                label={t(`percentChange.${name}`)}
                tone={CHANGE_TONES[index]}
                getValue={({ x }) =>
                  100 * (scale.getValue(x) / amounts[index] - 1)
                }
              />
            ),
        )}
      >
        <CanvasText x={BAR_LEFT} y={getBarY(0) - 12} anchor="start">
          {t('shared.start')}
        </CanvasText>
        <Block
          x={BAR_LEFT}
          y={getBarY(0)}
          width={getWidth(config.start)}
          height={BAR_HEIGHT}
          radius={4}
          tone="gray"
          label={config.start}
        />
        {names.map((name, index) => {
          const y = getBarY(index + 1);
          return (
            <G key={name}>
              <CanvasText
                x={BAR_LEFT}
                y={y - 12}
                anchor="start"
                color={WIDGET_TONES[CHANGE_TONES[index]].text}
              >
                {t('percentChange.changeOf', {
                  change: formatChange(state[name]),
                  amount: formatNumber(amounts[index]),
                })}
              </CanvasText>
              <Rect
                x={BAR_LEFT}
                y={y}
                width={getWidth(amounts[index])}
                height={BAR_HEIGHT}
                rx={4}
                fill="none"
                stroke={colors.iconMuted}
                strokeWidth={1.5}
                strokeDasharray="4 4"
              />
              <Block
                x={BAR_LEFT}
                y={y}
                width={getWidth(amounts[index + 1])}
                height={BAR_HEIGHT}
                radius={4}
                tone={CHANGE_TONES[index]}
                label={amounts[index + 1]}
              />
            </G>
          );
        })}
      </WidgetCanvas>
    </WidgetCard>
  );
}
