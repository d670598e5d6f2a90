import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { MotionConfig } from '../../../../domain/widgets/numbers/motion';
import { CanvasText } from '../CanvasText';
import { ControlHandle } from '../ControlHandle';
import type { Control } from '../useControlWidget';
import { WidgetAccentContext } from '../WidgetAccentContext';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { createLinearScale } from './linearScale';

export const TRACK_LEFT = 24;
export const TRACK_RIGHT = 276;
const TRACK_Y = 38;

interface TimeScrubberProps {
  time: Control;
  maxTime: number;
  timeUnit: MotionConfig['timeUnit'];
}

export function TimeScrubber({
  time,
  maxTime,
  timeUnit,
}: TimeScrubberProps): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const accent = useContext(WidgetAccentContext);
  const scale = createLinearScale(0, maxTime, TRACK_LEFT, TRACK_RIGHT);
  const handleX = scale.getCoordinate(time.value);
  const caption = t(`time.${timeUnit}`, { count: time.value });
  const trackProps = {
    x1: TRACK_LEFT,
    y1: TRACK_Y,
    y2: TRACK_Y,
    strokeWidth: 8,
  };
  return (
    <WidgetCanvas
      height={58}
      label={caption}
      onTap={({ x }) => time.onChange(scale.getValue(x))}
      overlay={
        <ControlHandle
          x={handleX}
          y={TRACK_Y}
          control={time}
          label={t('time.label')}
          getValue={({ x }) => scale.getValue(x)}
        />
      }
    >
      <CanvasText x={CANVAS_WIDTH / 2} y={9} color={accent.text}>
        {caption}
      </CanvasText>
      <Line
        {...trackProps}
        x2={TRACK_RIGHT}
        stroke={colors.border}
        strokeLinecap="round"
      />
      <Line
        {...trackProps}
        x2={handleX}
        stroke={accent.text}
        strokeLinecap="round"
      />
    </WidgetCanvas>
  );
}
