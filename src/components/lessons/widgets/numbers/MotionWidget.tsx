import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import {
  listPositions,
  type MotionConfig,
  motionModel,
  MOVER_TONES,
  SPEED_NAMES,
} from '../../../../domain/widgets/numbers/motion';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { createLinearScale } from './linearScale';
import { PositionGraph } from './PositionGraph';
import { TimeScrubber } from './TimeScrubber';

const ROAD_LEFT = 24;
const ROAD_RIGHT = 276;
const LANE_HEIGHT = 50;

interface CarProps extends CanvasPoint {
  tone: WidgetTone;
  direction: 'left' | 'right';
}

function Car({ x, y, tone, direction }: CarProps): ReactNode {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${direction === 'right' ? 1 : -1} 1)`}
    >
      <Path
        d="M-15 5v-7l3 -8h14l6 7q8 1 8 5v3Z"
        fill={WIDGET_TONES[tone].text}
        stroke={WIDGET_TONES[tone].text}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M-10 -3l1.5 -4.5h9l4 4.5Z" fill={colors.surface} />
      {[-8, 9].map(wheelX => (
        <Circle
          key={wheelX}
          cx={wheelX}
          cy={6}
          r={3.5}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={2.5}
        />
      ))}
    </G>
  );
}

export function MotionWidget({ config }: WidgetProps<MotionConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(motionModel, config);
  const { movers, length, distanceUnit, timeUnit } = config;
  const scale = createLinearScale(0, length, ROAD_LEFT, ROAD_RIGHT);
  const moverXs = listPositions(config, widget.state).map(scale.getCoordinate);
  const roadBottom = movers.length * LANE_HEIGHT;
  return (
    <WidgetCard
      widget={widget}
      instruction={t('time.instruction')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            { name: 'time', label: t('time.label') },
            ...movers.map(({ label }, index) => ({
              name: SPEED_NAMES[index],
              label: t('motion.speedOf', { name: label }),
              tone: MOVER_TONES[index],
            })),
          ]}
        />
      }
    >
      <WidgetCanvas
        height={roadBottom + 32}
        label={t('motion.drawing', { length, distanceUnit })}
      >
        {movers.map(({ label, start, direction }, index) => {
          const y = index * LANE_HEIGHT + 34;
          const color = WIDGET_TONES[MOVER_TONES[index]].text;
          return (
            <G key={index}>
              <CanvasText
                x={direction === 'right' ? 6 : CANVAS_WIDTH - 6}
                y={y - 24}
                size={14}
                anchor={direction === 'right' ? 'start' : 'end'}
                color={color}
              >
                {t(`motion.speed.${timeUnit}`, {
                  name: label,
                  speed: widget.state[SPEED_NAMES[index]],
                  distanceUnit,
                })}
              </CanvasText>
              <Rect
                x={2}
                y={y - 14}
                width={CANVAS_WIDTH - 4}
                height={28}
                rx={10}
                fill={colors.surfaceMuted}
              />
              <Line
                x1={scale.getCoordinate(start)}
                y1={y}
                x2={moverXs[index]}
                y2={y}
                stroke={color}
                strokeOpacity={0.35}
                strokeWidth={6}
                strokeLinecap="round"
              />
              <Car
                x={moverXs[index]}
                y={y}
                tone={MOVER_TONES[index]}
                direction={direction}
              />
            </G>
          );
        })}
        <Path
          d={`M${ROAD_LEFT} ${roadBottom + 3}v10m0 -5H${ROAD_RIGHT}m0 -5v10`}
          fill="none"
          stroke={colors.iconMuted}
          strokeWidth={1.5}
        />
        <Line
          x1={Math.min(...moverXs)}
          y1={roadBottom + 8}
          x2={Math.max(...moverXs)}
          y2={roadBottom + 8}
          stroke={colors.accentBorder}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <CanvasText
          x={ROAD_LEFT}
          y={roadBottom + 23}
          size={14}
          color={colors.textSecondary}
        >
          {0}
        </CanvasText>
        <CanvasText
          x={CANVAS_WIDTH - 4}
          y={roadBottom + 23}
          size={14}
          anchor="end"
          color={colors.textSecondary}
        >{`${length} ${distanceUnit}`}</CanvasText>
      </WidgetCanvas>
      {config.showGraph && (
        <PositionGraph config={config} state={widget.state} />
      )}
      <TimeScrubber
        time={widget.getControl('time')}
        maxTime={config.maxTime}
        timeUnit={timeUnit}
      />
    </WidgetCard>
  );
}
