import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { CanvasText } from '../CanvasText';
import type { CanvasPoint } from '../WidgetCanvas';
import { WIDGET_SHADES } from '../widgetTones';

const MIN_LABELED_RADIUS = 7;
const MIN_LABEL_SIZE = 11;

interface DiscProps extends CanvasPoint {
  radius: number;
  /** A disc without a tone is white. */
  tone?: WidgetTone;
  /** Omitted if it would be illegible. */
  label?: string | number;
}

/** An opaque outlined circle with a centered label. */
export function Disc({ x, y, radius, tone, label }: DiscProps): ReactNode {
  const shade = tone ? WIDGET_SHADES[tone] : { fill: 'none' };
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={colors.surface} />
      <Circle
        cx={x}
        cy={y}
        r={radius}
        {...shade}
        stroke={colors.text}
        strokeWidth={radius < 10 ? 1 : 1.5}
      />
      {label !== undefined && radius >= MIN_LABELED_RADIUS && (
        <CanvasText x={x} y={y} size={Math.max(MIN_LABEL_SIZE, radius)}>
          {label}
        </CanvasText>
      )}
    </>
  );
}
