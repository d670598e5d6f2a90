import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  getWeekdayAfter,
  WEEKDAYS,
} from '../../../../domain/widgets/numbers/calendar';
import {
  type Cycle,
  getFirstCount,
  listCycleLengths,
  listLastDigits,
  type PatternShape,
  type RemainderClockConfig,
  remainderClockModel,
} from '../../../../domain/widgets/numbers/remainderClock';
import { listIntegers } from '../../../../domain/widgets/range';
import { CanvasText } from '../CanvasText';
import { ControlHandle } from '../ControlHandle';
import { getDialDegrees, getDialPoint } from '../dial';
import { Stepper } from '../Stepper';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { PatternGlyph } from './PatternGlyph';

const SINGLE_DIAL = {
  radius: 84,
  nodeRadius: 20,
  centers: [{ x: 150, y: 106 }],
};
const TWO_DIALS = {
  radius: 55,
  nodeRadius: 15,
  centers: [
    { x: 74, y: 72 },
    { x: 226, y: 72 },
  ],
};
const STRIP_LENGTH = 10;
const STRIP_HEIGHT = 56;

interface PositionLabelProps extends CanvasPoint {
  cycle: Cycle;
  index: number;
}

function PositionLabel({ x, y, cycle, index }: PositionLabelProps): ReactNode {
  const { t } = useTranslation('numberWidgets');
  if ('shapes' in cycle) {
    return <PatternGlyph x={x} y={y} shape={cycle.shapes[index]} />;
  }
  if ('startWeekday' in cycle) {
    return (
      <CanvasText x={x} y={y} size={14}>
        {t(
          `shortWeekdays.${getWeekdayAfter(WEEKDAYS.indexOf(cycle.startWeekday), index)}`,
        )}
      </CanvasText>
    );
  }
  return (
    <CanvasText x={x} y={y} size={18}>
      {'powerBase' in cycle ? listLastDigits(cycle.powerBase)[index] : index}
    </CanvasText>
  );
}

interface ShapeStripProps {
  shapes: PatternShape[];
  count: number;
  y: number;
}

/** The latest shapes of the pattern in a row, numbered. */
function ShapeStrip({ shapes, count, y }: ShapeStripProps): ReactNode {
  return listIntegers(Math.max(1, count - STRIP_LENGTH + 1), count).map(
    (position, index) => {
      const x = ((index + 0.5) * CANVAS_WIDTH) / STRIP_LENGTH;
      return (
        <G key={position}>
          <PatternGlyph
            x={x}
            y={y + 20}
            shape={shapes[(position - 1) % shapes.length]}
          />
          <CanvasText
            x={x}
            y={y + 45}
            size={14}
            color={position === count ? colors.primary : colors.textSecondary}
          >
            {position}
          </CanvasText>
        </G>
      );
    },
  );
}

function getCountLabelKey(
  cycle: Cycle,
): 'number' | 'shape' | 'days' | 'exponent' {
  if ('divisors' in cycle) {
    return 'number';
  }
  if ('shapes' in cycle) {
    return 'shape';
  }
  return 'powerBase' in cycle ? 'exponent' : 'days';
}

export function RemainderClockWidget({
  config,
}: WidgetProps<RemainderClockConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(remainderClockModel, config);
  const { cycle } = config;
  const count = widget.getControl('count');
  const lengths = listCycleLengths(cycle);
  const { radius, nodeRadius, centers } =
    lengths.length === 1 ? SINGLE_DIAL : TWO_DIALS;
  const handLength = radius - nodeRadius - 11;
  const stepCount = count.value - getFirstCount(cycle);
  const dialHeight = 2 * centers[0].y;
  const label = t(`remainderClock.${getCountLabelKey(cycle)}`);

  /** Returns the count after the shorter turn of the first hand toward `point`. */
  function getDraggedCount(point: CanvasPoint): number {
    const turns =
      getDialDegrees(centers[0], point) / 360 - stepCount / lengths[0];
    return count.value + (turns - Math.round(turns)) * lengths[0];
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t('clock.instruction')}
      controls={
        <>
          <Stepper {...count} label={label} tone="purple" />
          {config.max > STRIP_LENGTH && (
            <Stepper
              {...count}
              label={t('remainderClock.laps', { length: lengths[0] })}
              range={{ ...count.range, step: lengths[0] }}
              valueText={String(Math.floor(count.value / lengths[0]))}
            />
          )}
        </>
      }
    >
      <WidgetCanvas
        height={'shapes' in cycle ? dialHeight + STRIP_HEIGHT : dialHeight}
        label={t('remainderClock.drawing', { lengths: lengths.join(', ') })}
        overlay={
          <ControlHandle
            {...getDialPoint(
              centers[0],
              handLength,
              (360 * stepCount) / lengths[0],
            )}
            control={count}
            label={label}
            tone="purple"
            getValue={getDraggedCount}
          />
        }
      >
        {lengths.map((length, dialIndex) => {
          const center = centers[dialIndex];
          const tip = getDialPoint(
            center,
            radius - nodeRadius,
            (360 * stepCount) / length,
          );
          return (
            <G key={dialIndex}>
              <Circle
                cx={center.x}
                cy={center.y}
                r={radius}
                fill={colors.background}
                stroke={colors.borderStrong}
                strokeWidth={3}
              />
              <Line
                x1={center.x}
                y1={center.y}
                x2={tip.x}
                y2={tip.y}
                stroke={colors.primary}
                strokeWidth={4}
              />
              <Circle cx={center.x} cy={center.y} r={5} fill={colors.primary} />
              {listIntegers(0, length - 1).map(index => {
                const point = getDialPoint(
                  center,
                  radius,
                  (360 * index) / length,
                );
                const arrowDegrees = (360 * (index + 0.5)) / length;
                const isCurrent = index === stepCount % length;
                return (
                  <G key={index}>
                    <Path
                      d={`M${center.x - 2} ${center.y - radius - 5}l5 5l-5 5`}
                      transform={`rotate(${arrowDegrees} ${center.x} ${center.y})`}
                      fill="none"
                      stroke={colors.iconMuted}
                      strokeWidth={2.5}
                      strokeLinecap="round"
                    />
                    <Circle
                      cx={point.x}
                      cy={point.y}
                      r={nodeRadius}
                      fill={isCurrent ? colors.accentTint : colors.surface}
                      stroke={isCurrent ? colors.primary : colors.borderStrong}
                      strokeWidth={isCurrent ? 3 : 2}
                    />
                    <PositionLabel {...point} cycle={cycle} index={index} />
                  </G>
                );
              })}
            </G>
          );
        })}
        {'shapes' in cycle && (
          <ShapeStrip
            shapes={cycle.shapes}
            count={count.value}
            y={dialHeight}
          />
        )}
      </WidgetCanvas>
    </WidgetCard>
  );
}
