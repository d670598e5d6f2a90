import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  type InequalityLineConfig,
  inequalityLineModel,
  isSolution,
} from '../../../../domain/widgets/numbers/inequalityLine';
import { createRange } from '../../../../domain/widgets/range';
import { ControlHandle } from '../ControlHandle';
import { Stepper } from '../Stepper';
import { useWidget, type WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { AxisDot } from './AxisMarks';
import { createNumberLineScale } from './linearScale';
import { NumberAxis } from './NumberAxis';

const AXIS_Y = 44;
const MARK_Y = 14;

export function InequalityLineWidget({
  config,
}: WidgetProps<InequalityLineConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useWidget(inequalityLineModel, config);
  const scale = createNumberLineScale(config.min, config.max);
  const control = {
    value: widget.state.x,
    range: createRange(config.min, config.max),
    onChange: widget.applyMove,
  };
  const label = t('shared.letterValue', { letter: 'x' });
  return (
    <WidgetCard
      widget={widget}
      instruction={t('inequalityLine.instruction')}
      controls={<Stepper {...control} label={label} tone="purple" />}
    >
      <WidgetCanvas
        height={82}
        label={t('shared.numberLine', { min: config.min, max: config.max })}
        onTap={({ x }) => widget.applyMove(scale.getValue(x))}
        overlay={
          <ControlHandle
            x={scale.getCoordinate(control.value)}
            y={AXIS_Y}
            control={control}
            label={label}
            tone="purple"
            getValue={({ x }) => scale.getValue(x)}
          />
        }
      >
        <NumberAxis range={control.range} scale={scale} y={AXIS_Y} />
        {widget.state.testedValues.map(value => {
          const x = scale.getCoordinate(value);
          return isSolution(config, value) ? (
            <G key={value}>
              <AxisDot x={x} y={AXIS_Y} tone="green" />
              <Path
                d={`M${x - 5} ${MARK_Y}l4 4l7 -9`}
                fill="none"
                stroke={colors.correctIcon}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </G>
          ) : (
            <Path
              key={value}
              d={`M${x - 4} ${MARK_Y - 4}l8 8m0 -8l-8 8`}
              stroke={colors.accentBorder}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          );
        })}
      </WidgetCanvas>
    </WidgetCard>
  );
}
