import type { ReactNode } from 'react';
import { Circle, Path, Polygon } from 'react-native-svg';
import type { MirrorConfig } from '../../../../domain/widgets/shapes/mirror';
import { createArcPath, getDialPoint } from '../dial';
import { WIDGET_TONES } from '../widgetTones';
import { formatPolygonPoints } from './canvasGeometry';
import type { CellLayout } from './cellLayout';

const ARROW_RADIUS = 15;

interface SymmetryMarksProps {
  symmetry: MirrorConfig['symmetry'];
  layout: CellLayout;
}

/** The mirror lines of a reflection, or the center of a rotation. */
export function SymmetryMarks({
  symmetry,
  layout,
}: SymmetryMarksProps): ReactNode {
  const { x, y, width, height } = layout.bounds;
  const center = { x: x + width / 2, y: y + height / 2 };
  const color = WIDGET_TONES.pink.text;
  if (symmetry === 'halfTurn' || symmetry === 'quarterTurn') {
    const endDegrees = symmetry === 'halfTurn' ? 180 : 90;
    const arrowhead = [
      getDialPoint(center, ARROW_RADIUS - 5, endDegrees),
      getDialPoint(center, ARROW_RADIUS + 5, endDegrees),
      getDialPoint(center, ARROW_RADIUS, endDegrees + 30),
    ];
    return (
      <>
        <Circle cx={center.x} cy={center.y} r={5} fill={color} />
        <Path
          d={createArcPath(center, ARROW_RADIUS, 0, endDegrees)}
          fill="none"
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Polygon points={formatPolygonPoints(arrowhead)} fill={color} />
      </>
    );
  }
  const vertical = `M${center.x} ${y}v${height}`;
  const horizontal = `M${x} ${center.y}h${width}`;
  const paths = {
    vertical,
    horizontal,
    both: vertical + horizontal,
    diagonal: `M${x} ${y}l${width} ${height}`,
  };
  return (
    <Path
      d={paths[symmetry]}
      fill="none"
      stroke={color}
      strokeWidth={4}
      strokeLinecap="round"
      strokeDasharray="8 8"
    />
  );
}
