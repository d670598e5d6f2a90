import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { colors } from '../../../config/theme';
import {
  formatNumber,
  type WidgetTone,
} from '../../../domain/widgets/equation';
import { CanvasText, DIGIT_WIDTH } from './CanvasText';
import { WIDGET_SHADES } from './widgetTones';

const MAX_LABEL_SIZE = 16;
const MIN_LABEL_SIZE = 10;

interface BlockProps {
  x: number;
  y: number;
  width: number;
  height: number;
  /** A block without a tone is white. */
  tone?: WidgetTone;
  radius?: number;
  /** Shrinks to fit, and is omitted if it would be illegible. */
  label?: string | number;
  labelSize?: number;
}

/** An outlined rectangle with a centered label. */
export function Block({
  x,
  y,
  width,
  height,
  tone,
  radius = 0,
  label = '',
  labelSize = MAX_LABEL_SIZE,
}: BlockProps): ReactNode {
  const text = typeof label === 'number' ? formatNumber(label) : label;
  const size = Math.min(
    labelSize,
    height - 2,
    (width - 4) / (DIGIT_WIDTH * text.length),
  );
  const shade = tone ? WIDGET_SHADES[tone] : { fill: colors.surface };
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        rx={radius}
        {...shade}
        stroke={colors.text}
        strokeWidth={Math.min(width, height) < 10 ? 1 : 1.5}
        strokeLinejoin="round"
      />
      {text !== '' && size >= MIN_LABEL_SIZE && (
        <CanvasText x={x + width / 2} y={y + height / 2} size={size}>
          {text}
        </CanvasText>
      )}
    </>
  );
}
