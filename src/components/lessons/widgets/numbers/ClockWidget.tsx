import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  calculateHandTurn,
  type ClockConfig,
  clockModel,
  formatClockTime,
  MINUTES_PER_HOUR,
  parseClockTime,
} from '../../../../domain/widgets/numbers/clock';
import { listIntegers } from '../../../../domain/widgets/range';
import { CanvasText } from '../CanvasText';
import { createArcPath, getDialDegrees, getDialPoint } from '../dial';
import { DragHandle } from '../DragHandle';
import { Segment } from '../Segment';
import { Stepper } from '../Stepper';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';

const CENTER = { x: 150, y: 116 };
const RADIUS = 98;
const DEGREES_PER_MINUTE = 6;

interface RadialLineProps {
  degrees: number;
  innerRadius?: number;
  outerRadius: number;
  color: string;
  width: number;
}

function RadialLine({
  degrees,
  innerRadius = 0,
  outerRadius,
  color,
  width,
}: RadialLineProps): ReactNode {
  return (
    <Segment
      start={getDialPoint(CENTER, innerRadius, degrees)}
      end={getDialPoint(CENTER, outerRadius, degrees)}
      color={color}
      width={width}
    />
  );
}

export function ClockWidget({ config }: WidgetProps<ClockConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(clockModel, config);
  const elapsed = widget.getControl('elapsedMinutes');
  const startMinutes = parseClockTime(config.start);
  const totalMinutes = startMinutes + elapsed.value;
  const time = formatClockTime(totalMinutes);
  const minuteDegrees = totalMinutes * DEGREES_PER_MINUTE;
  const extraMinutes = elapsed.value % MINUTES_PER_HOUR;
  const elapsedArc = createArcPath(
    CENTER,
    RADIUS,
    startMinutes * DEGREES_PER_MINUTE,
    extraMinutes * DEGREES_PER_MINUTE,
  );

  return (
    <WidgetCard
      widget={widget}
      instruction={t('clock.instruction')}
      controls={
        <>
          <Stepper
            {...elapsed}
            label={t('clock.hoursLater')}
            range={{ ...elapsed.range, step: MINUTES_PER_HOUR }}
            valueText={String(Math.floor(elapsed.value / MINUTES_PER_HOUR))}
          />
          <Stepper
            {...elapsed}
            label={t('clock.minutesLater')}
            valueText={String(extraMinutes)}
          />
        </>
      }
    >
      <WidgetCanvas
        height={2 * CENTER.y}
        label={t('clock.drawing', { time })}
        overlay={
          <DragHandle
            {...getDialPoint(CENTER, RADIUS, minuteDegrees)}
            label={t('clock.minuteHand')}
            valueText={time}
            color={colors.primary}
            onDrag={point =>
              elapsed.onChange(
                elapsed.value +
                  calculateHandTurn(
                    totalMinutes,
                    getDialDegrees(CENTER, point),
                  ),
              )
            }
            onStep={direction =>
              elapsed.onChange(elapsed.value + direction * config.stepMinutes)
            }
          />
        }
      >
        <Circle
          cx={CENTER.x}
          cy={CENTER.y}
          r={RADIUS}
          fill={colors.background}
        />
        <Path
          d={`${elapsedArc}L${CENTER.x} ${CENTER.y}Z`}
          fill={colors.accentShade}
        />
        <Circle
          cx={CENTER.x}
          cy={CENTER.y}
          r={RADIUS}
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
        />
        {listIntegers(0, 59).map(minute => (
          <RadialLine
            key={minute}
            degrees={minute * DEGREES_PER_MINUTE}
            innerRadius={RADIUS - (minute % 5 === 0 ? 9 : 5)}
            outerRadius={RADIUS}
            color={colors.text}
            width={minute % 5 === 0 ? 2 : 1}
          />
        ))}
        <RadialLine
          degrees={minuteDegrees}
          outerRadius={RADIUS}
          color={colors.primaryShade}
          width={2}
        />
        {listIntegers(1, 12).map(hour => (
          <CanvasText
            key={hour}
            {...getDialPoint(CENTER, 74, hour * 30)}
            size={17}
          >
            {hour}
          </CanvasText>
        ))}
        <RadialLine
          degrees={minuteDegrees / 12}
          outerRadius={40}
          color={colors.text}
          width={7}
        />
        <RadialLine
          degrees={minuteDegrees}
          outerRadius={61}
          color={colors.primary}
          width={5}
        />
        <Circle cx={CENTER.x} cy={CENTER.y} r={6} fill={colors.text} />
      </WidgetCanvas>
    </WidgetCard>
  );
}
