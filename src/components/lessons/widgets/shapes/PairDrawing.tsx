import type { ReactNode } from 'react';
import { colors } from '../../../../config/theme';
import { listIndexPairs } from '../../../../domain/widgets/lists';
import { listDiagonals } from '../../../../domain/widgets/shapes/pairGraph';
import { Segment } from '../Segment';
import { CANVAS_WIDTH } from '../WidgetCanvas';
import { listRegularVertices } from './canvasGeometry';
import { Disc } from './Disc';
import { OutlinedPolygon } from './OutlinedPolygon';

export const PAIR_DRAWING_HEIGHT = 232;

const CENTER = { x: CANVAS_WIDTH / 2, y: PAIR_DRAWING_HEIGHT / 2 };
const RADIUS = 98;

interface PairDrawingProps {
  count: number;
  diagonalsOnly: boolean;
}

/** A complete graph, or a polygon with its diagonals. The edges of the last node are highlighted. */
export function PairDrawing({
  count,
  diagonalsOnly,
}: PairDrawingProps): ReactNode {
  const points = listRegularVertices(CENTER, RADIUS, count);
  const pairs = diagonalsOnly ? listDiagonals(count) : listIndexPairs(count);
  const lastIndex = count - 1;
  return (
    <>
      {diagonalsOnly && (
        <OutlinedPolygon points={points} fill={colors.background} />
      )}
      {pairs.map(([first, second], index) => (
        <Segment
          key={index}
          start={points[first]}
          end={points[second]}
          color={second === lastIndex ? colors.accentBorder : colors.primary}
          width={second === lastIndex ? 4 : 1.5}
        />
      ))}
      {points.map((point, index) => (
        <Disc
          key={index}
          {...point}
          radius={16}
          tone={index === lastIndex ? 'amber' : 'purple'}
          label={index + 1}
        />
      ))}
    </>
  );
}
