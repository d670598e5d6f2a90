import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { STRAIGHT_ANGLE } from '../../../../domain/widgets/shapes/angles';
import { CanvasText } from '../CanvasText';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { interpolateCanvasPoint, listRegularVertices } from './canvasGeometry';
import { OutlinedPolygon } from './OutlinedPolygon';

const RADIUS = 112;
const CANVAS_HEIGHT = 2 * RADIUS + 6;

/** The triangles of a larger polygon are too narrow for an angle sum, and are numbered instead. */
const MAX_LABELED_SIDE_COUNT = 6;

interface PolygonAnglesCanvasProps {
  sideCount: number;
}

/** A regular polygon, triangulated from one vertex. */
export function PolygonAnglesCanvas({
  sideCount,
}: PolygonAnglesCanvasProps): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const center = { x: CANVAS_WIDTH / 2, y: CANVAS_HEIGHT / 2 };
  const [apex, ...others] = listRegularVertices(center, RADIUS, sideCount);
  return (
    <WidgetCanvas
      height={CANVAS_HEIGHT}
      label={t('angles.polygonDrawing', {
        sides: sideCount,
        count: sideCount - 2,
      })}
    >
      {others.slice(1).map((vertex, index) => {
        const centroid = interpolateCanvasPoint(
          apex,
          interpolateCanvasPoint(others[index], vertex),
          2 / 3,
        );
        return (
          <G key={index}>
            <OutlinedPolygon
              points={[apex, others[index], vertex]}
              fill={index % 2 === 0 ? colors.primaryShade : colors.primaryTint}
              strokeWidth={1}
            />
            <CanvasText {...centroid} size={14}>
              {sideCount <= MAX_LABELED_SIDE_COUNT
                ? `${STRAIGHT_ANGLE}°`
                : index + 1}
            </CanvasText>
          </G>
        );
      })}
      <OutlinedPolygon
        points={[apex, ...others]}
        fill="none"
        strokeWidth={2.5}
      />
    </WidgetCanvas>
  );
}
