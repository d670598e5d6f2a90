import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { CanvasText } from '../CanvasText';
import type { CanvasPoint } from '../WidgetCanvas';
import { WIDGET_TONES } from '../widgetTones';

interface AxisDotProps extends CanvasPoint {
  tone: WidgetTone;
}

export function AxisDot({ x, y, tone }: AxisDotProps): ReactNode {
  return (
    <Circle
      cx={x}
      cy={y}
      r={7}
      fill={WIDGET_TONES[tone].text}
      stroke={colors.surface}
      strokeWidth={2}
    />
  );
}

interface JumpArcProps {
  fromX: number;
  toX: number;
  y: number;
  label: string | number;
}

export function JumpArc({ fromX, toX, y, label }: JumpArcProps): ReactNode {
  if (fromX === toX) {
    return null;
  }
  const height = Math.min(40, 20 + Math.abs(toX - fromX) / 5);
  const middleX = (fromX + toX) / 2;
  return (
    <>
      <Path
        d={`M${fromX} ${y}Q${middleX} ${y - 2 * height} ${toX} ${y}`}
        fill={colors.accentTint}
        stroke={colors.accentBorder}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <CanvasText
        x={middleX}
        y={y - height - 11}
        color={WIDGET_TONES.amber.text}
      >
        {label}
      </CanvasText>
    </>
  );
}
