import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import type { PatternShape } from '../../../../domain/widgets/numbers/remainderClock';
import type { CanvasPoint } from '../WidgetCanvas';
import { WIDGET_SHADES } from '../widgetTones';

const GLYPHS: Record<PatternShape, { path: string; tone: WidgetTone }> = {
  circle: { path: 'm-11 0a11 11 0 1 0 22 0a11 11 0 1 0 -22 0Z', tone: 'pink' },
  square: { path: 'm-10 -10h20v20h-20Z', tone: 'blue' },
  triangle: { path: 'm0 -12l12 21h-24Z', tone: 'green' },
  star: {
    path: 'm0 -13l3.8 8.2l8.9 1.1l-6.6 6.1l1.8 8.8l-7.9 -4.4l-7.9 4.4l1.8 -8.8l-6.6 -6.1l8.9 -1.1Z',
    tone: 'amber',
  },
};

interface PatternGlyphProps extends CanvasPoint {
  shape: PatternShape;
}

export function PatternGlyph({ x, y, shape }: PatternGlyphProps): ReactNode {
  const { path, tone } = GLYPHS[shape];
  return (
    <Path
      d={`M${x} ${y}${path}`}
      {...WIDGET_SHADES[tone]}
      stroke={colors.text}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  );
}
