import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { listCubes } from '../../../../domain/widgets/shapes/cubes';
import { CanvasText } from '../CanvasText';
import { WIDGET_SHADES, WIDGET_TONES } from '../widgetTones';

const CELL_SIZE = 26;
const CAPTION_HEIGHT = 26;

/** Returns the height of a view of `levelCount` levels, with its caption. */
export function measureElevationHeight(levelCount: number): number {
  return levelCount * CELL_SIZE + CAPTION_HEIGHT;
}

interface ElevationViewProps {
  centerX: number;
  /** The lower edge of the caption. */
  bottom: number;
  heights: number[];
  /** Drawn as a dashed outline. */
  goalHeights?: number[];
  tone: WidgetTone;
  caption: string;
}

/** The outline of a cube stack as seen from one side. */
export function ElevationView({
  centerX,
  bottom,
  heights,
  goalHeights,
  tone,
  caption,
}: ElevationViewProps): ReactNode {
  const baselineY = bottom - CAPTION_HEIGHT;
  const left = centerX - (heights.length * CELL_SIZE) / 2;
  const goalSteps = goalHeights?.map(
    height => `V${baselineY - height * CELL_SIZE}h${CELL_SIZE}`,
  );
  return (
    <>
      {listCubes([heights]).map(([column, , level], index) => (
        <Rect
          key={index}
          x={left + column * CELL_SIZE}
          y={baselineY - (level + 1) * CELL_SIZE}
          width={CELL_SIZE}
          height={CELL_SIZE}
          {...WIDGET_SHADES[tone]}
          stroke={colors.surface}
        />
      ))}
      {goalSteps && (
        <Path
          d={`M${left} ${baselineY}${goalSteps.join('')}V${baselineY}Z`}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeDasharray="5 3"
        />
      )}
      <CanvasText
        x={centerX}
        y={baselineY + CAPTION_HEIGHT / 2}
        color={WIDGET_TONES[tone].text}
      >
        {caption}
      </CanvasText>
    </>
  );
}
