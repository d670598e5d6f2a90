import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { formatNumber } from '../../../../domain/widgets/equation';
import {
  type NumberLineConfig,
  numberLineModel,
  roundToMultiple,
} from '../../../../domain/widgets/numbers/numberLine';
import { CanvasText } from '../CanvasText';
import { ControlHandle } from '../ControlHandle';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { AxisDot, JumpArc } from './AxisMarks';
import { createNumberLineScale } from './linearScale';
import { NumberAxis } from './NumberAxis';

const AXIS_Y = 62;
const POINT_TONES = { a: 'purple', b: 'blue' } as const;

type PointName = keyof typeof POINT_TONES;

/** Lists the values that arcs connect, in order. */
function listArcStops(
  { b, show, roundTo }: NumberLineConfig,
  state: Record<PointName, number>,
): number[] {
  if (roundTo !== undefined) {
    return [state.a, roundToMultiple(state.a, roundTo)];
  }
  if (show === 'distance') {
    return [state.a, b === undefined ? 0 : state.b];
  }
  return show === 'halfway' ? [state.a, (state.a + state.b) / 2, state.b] : [];
}

export function NumberLineWidget({
  config,
}: WidgetProps<NumberLineConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(numberLineModel, config);
  const { state } = widget;
  const scale = createNumberLineScale(config.min, config.max);
  const names: PointName[] = config.b === undefined ? ['a'] : ['a', 'b'];
  const stops = listArcStops(config, state);

  function formatValue(value: number): string {
    if (config.denominator === undefined) {
      return formatNumber(value);
    }
    return Number.isInteger(value)
      ? `${formatNumber(value)}/${config.denominator}`
      : `${formatNumber(2 * value)}/${2 * config.denominator}`;
  }

  function moveNearestPoint({ x }: CanvasPoint): void {
    const value = scale.getValue(x);
    const name = config.adjustable.reduce((nearest, other) =>
      Math.abs(state[other] - value) < Math.abs(state[nearest] - value)
        ? other
        : nearest,
    );
    widget.applyMove({ name, value });
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t('shared.dragDots', { count: config.adjustable.length })}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={names.map(name => ({
            name,
            label: t(`numberLine.${name}`),
            tone: POINT_TONES[name],
            valueText: formatValue(state[name]),
          }))}
        />
      }
    >
      <WidgetCanvas
        height={100}
        label={t('shared.numberLine', {
          min: formatValue(config.min),
          max: formatValue(config.max),
        })}
        onTap={moveNearestPoint}
        overlay={config.adjustable.map(name => (
          <ControlHandle
            key={name}
            x={scale.getCoordinate(state[name])}
            y={AXIS_Y}
            control={widget.getControl(name)}
            valueText={formatValue(state[name])}
            label={t(`numberLine.${name}`)}
            tone={POINT_TONES[name]}
            getValue={({ x }) => scale.getValue(x)}
          />
        ))}
      >
        {stops.slice(1).map((stop, index) => (
          <JumpArc
            key={index}
            fromX={scale.getCoordinate(stops[index])}
            toX={scale.getCoordinate(stop)}
            y={AXIS_Y}
            label={formatValue(Math.abs(stop - stops[index]))}
          />
        ))}
        <NumberAxis
          range={config}
          scale={scale}
          y={AXIS_Y}
          denominator={config.denominator}
        />
        {stops.map((stop, index) => (
          <AxisDot
            key={index}
            x={scale.getCoordinate(stop)}
            y={AXIS_Y}
            tone="amber"
          />
        ))}
        {names.map((name, index) => (
          <G key={name}>
            <AxisDot
              x={scale.getCoordinate(state[name])}
              y={AXIS_Y}
              tone={POINT_TONES[name]}
            />
            {stops.length === 0 && (
              <CanvasText
                x={scale.getCoordinate(state[name])}
                y={AXIS_Y - 31 - index * 19}
                size={18}
                color={WIDGET_TONES[POINT_TONES[name]].text}
              >
                {formatValue(state[name])}
              </CanvasText>
            )}
          </G>
        ))}
      </WidgetCanvas>
    </WidgetCard>
  );
}
