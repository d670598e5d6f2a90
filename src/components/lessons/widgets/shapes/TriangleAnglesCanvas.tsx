import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ANGLE_TONES,
  STRAIGHT_ANGLE,
} from '../../../../domain/widgets/shapes/angles';
import { Segment } from '../Segment';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { AdjacentAngles } from './AdjacentAngles';
import { AngleSector } from './AngleSector';
import { calculateSine, getPolarPoint } from './canvasGeometry';
import { OutlinedPolygon } from './OutlinedPolygon';

const MAX_WIDTH = 210;
const MAX_HEIGHT = 125;
const BASE_Y = 152;
const STRAIGHT_ANGLE_CENTER = { x: CANVAS_WIDTH / 2, y: 226 };

/** Returns the vertices of the largest triangle with `angles` that fits the canvas. */
function layOutTriangle([a, b, c]: number[]): CanvasPoint[] {
  // By the law of sines, for a base of length 1.
  const apex = getPolarPoint(
    { x: 0, y: 0 },
    calculateSine(b) / calculateSine(c),
    a,
  );
  const minX = Math.min(0, apex.x);
  const maxX = Math.max(1, apex.x);
  const scale = Math.min(MAX_WIDTH / (maxX - minX), MAX_HEIGHT / -apex.y);
  const originX = (CANVAS_WIDTH - (minX + maxX) * scale) / 2;
  return [{ x: 0, y: 0 }, { x: 1, y: 0 }, apex].map(({ x, y }) => ({
    x: originX + x * scale,
    y: BASE_Y + y * scale,
  }));
}

interface TriangleAnglesCanvasProps {
  angles: number[];
}

/** A triangle, and below it the three angles side by side on a straight line. */
export function TriangleAnglesCanvas({
  angles,
}: TriangleAnglesCanvasProps): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const vertices = layOutTriangle(angles);
  const startDegrees = [
    0,
    STRAIGHT_ANGLE - angles[1],
    STRAIGHT_ANGLE + angles[0],
  ];
  return (
    <WidgetCanvas
      height={STRAIGHT_ANGLE_CENTER.y + 4}
      label={t('angles.triangleDrawing')}
    >
      {vertices.map((vertex, index) => (
        <AngleSector
          key={index}
          center={vertex}
          radius={24}
          startDegrees={startDegrees[index]}
          degrees={angles[index]}
          tone={ANGLE_TONES[index]}
          labelRadius={-19}
        />
      ))}
      <OutlinedPolygon points={vertices} fill="none" strokeWidth={2.5} />
      <AdjacentAngles
        center={STRAIGHT_ANGLE_CENTER}
        radius={44}
        angles={angles}
      />
      <Segment
        start={getPolarPoint(STRAIGHT_ANGLE_CENTER, 80, 0)}
        end={getPolarPoint(STRAIGHT_ANGLE_CENTER, 80, STRAIGHT_ANGLE)}
        width={2.5}
      />
    </WidgetCanvas>
  );
}
