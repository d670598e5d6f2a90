import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { listCubes } from '../../../../domain/widgets/shapes/cubes';
import { CanvasText } from '../CanvasText';
import { WIDGET_SHADES, WIDGET_TONES } from '../widgetTones';

const CELL_SIZE = 14;
const CAPTION_OFFSET = 10;

interface ElevationViewProps {
  /** The center of the baseline. */
  x: number;
  y: number;
  heights: number[];
  /** Drawn as a dashed outline. */
  goalHeights?: number[];
  tone: WidgetTone;
  caption: string;
}

/** The outline of a cube stack as seen from one side. */
export function ElevationView({
  x,
  y,
  heights,
  goalHeights,
  tone,
  caption,
}: ElevationViewProps): ReactNode {
  const left = x - (heights.length * CELL_SIZE) / 2;
  const goalSteps = goalHeights?.map(
    height => `V${y - height * CELL_SIZE}h${CELL_SIZE}`,
  );
  return (
    <>
      {listCubes([heights]).map(([column, , level], index) => (
        <Rect
          key={index}
          x={left + column * CELL_SIZE}
          y={y - (level + 1) * CELL_SIZE}
          width={CELL_SIZE}
          height={CELL_SIZE}
          {...WIDGET_SHADES[tone]}
          stroke={colors.surface}
        />
      ))}
      {goalSteps && (
        <Path
          d={`M${left} ${y}${goalSteps.join('')}V${y}Z`}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
          strokeDasharray="3 2"
        />
      )}
      <CanvasText
        x={x}
        y={y + CAPTION_OFFSET}
        size={13}
        color={WIDGET_TONES[tone].text}
      >
        {caption}
      </CanvasText>
    </>
  );
}
