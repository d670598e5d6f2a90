import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { sumValues } from '../../../../domain/widgets/arithmetic';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import {
  calculateNetRate,
  type TankConfig,
  tankModel,
  TAP_TONES,
} from '../../../../domain/widgets/numbers/tank';
import { CanvasText } from '../CanvasText';
import { Stepper } from '../Stepper';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_SHADES, WIDGET_TONES } from '../widgetTones';
import { TimeScrubber } from './TimeScrubber';

const TANK = { x: 96, y: 44, width: 108, height: 116 };
const TANK_BOTTOM = TANK.y + TANK.height;
const TANK_RIGHT = TANK.x + TANK.width;
const SIDE_CENTERS = [46, 254];
const SPOUT_XS = [122, 178];

interface PipeLabelProps extends CanvasPoint {
  tone: WidgetTone;
  lines: string[];
}

function PipeLabel({ x, y, tone, lines }: PipeLabelProps): ReactNode {
  return lines.map((line, index) => (
    <CanvasText
      key={index}
      x={x}
      y={y + index * 18}
      size={14}
      color={WIDGET_TONES[tone].text}
    >
      {line}
    </CanvasText>
  ));
}

export function TankWidget({ config }: WidgetProps<TankConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(tankModel, config);
  const { fillTimes, drainTime, timeUnit } = config;
  const { time } = widget.state;
  const filled = calculateNetRate(config).mul(time);
  const waterHeight = filled.valueOf() * TANK.height;
  // The water is layered in proportion to each tap's rate.
  const fillRate = sumValues(fillTimes.map(fillTime => 1 / fillTime));
  const layerHeights = fillTimes.map(
    fillTime => waterHeight / fillTime / fillRate,
  );
  return (
    <WidgetCard
      widget={widget}
      instruction={t('time.instruction')}
      controls={
        <Stepper {...widget.getControl('time')} label={t('time.label')} />
      }
    >
      <WidgetCanvas
        height={TANK_BOTTOM + 4}
        label={t('tank.drawing', { filled: filled.toFraction() })}
      >
        {fillTimes.map((fillTime, index) => {
          const tone = TAP_TONES[index];
          const spoutX = SPOUT_XS[index];
          return (
            <G key={index}>
              {time > 0 && (
                <Rect
                  x={spoutX - 3}
                  y={32}
                  width={6}
                  height={TANK_BOTTOM - waterHeight - 32}
                  {...WIDGET_SHADES[tone]}
                />
              )}
              <Rect
                x={TANK.x}
                y={TANK_BOTTOM - sumValues(layerHeights.slice(0, index + 1))}
                width={TANK.width}
                height={layerHeights[index]}
                {...WIDGET_SHADES[tone]}
              />
              <Path
                d={`M${SIDE_CENTERS[index]} 12H${spoutX}v20`}
                fill="none"
                stroke={WIDGET_TONES[tone].text}
                strokeWidth={12}
                strokeLinejoin="round"
              />
              <PipeLabel
                x={SIDE_CENTERS[index]}
                y={34}
                tone={tone}
                lines={[
                  t('tank.fillsIn'),
                  t(`tank.${timeUnit}`, { duration: fillTime }),
                ]}
              />
            </G>
          );
        })}
        {drainTime !== undefined && (
          <>
            <Path
              d={`M${TANK_RIGHT} ${TANK_BOTTOM - 8}H${SIDE_CENTERS[1]}`}
              stroke={WIDGET_TONES.pink.text}
              strokeWidth={12}
            />
            <PipeLabel
              x={SIDE_CENTERS[1]}
              y={TANK_BOTTOM - 46}
              tone="pink"
              lines={[
                t('tank.drainsIn'),
                t(`tank.${timeUnit}`, { duration: drainTime }),
              ]}
            />
          </>
        )}
        <Path
          d={`M${TANK.x} ${TANK.y}H${TANK_RIGHT}`}
          stroke={colors.iconMuted}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Path
          d={`M${TANK.x} ${TANK.y - 6}V${TANK_BOTTOM}H${TANK_RIGHT}V${TANK.y - 6}`}
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </WidgetCanvas>
      <TimeScrubber
        time={widget.getControl('time')}
        maxTime={config.maxTime}
        timeUnit={timeUnit}
      />
    </WidgetCard>
  );
}
