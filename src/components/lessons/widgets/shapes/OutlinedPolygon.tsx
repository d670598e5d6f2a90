import type { ReactNode } from 'react';
import { Polygon } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { CanvasPoint } from '../WidgetCanvas';
import { formatPolygonPoints } from './canvasGeometry';

interface OutlinedPolygonProps {
  points: CanvasPoint[];
  fill?: string;
  fillOpacity?: number;
  strokeWidth?: number;
}

export function OutlinedPolygon({
  points,
  fill = colors.primaryShade,
  fillOpacity,
  strokeWidth = 2,
}: OutlinedPolygonProps): ReactNode {
  return (
    <Polygon
      points={formatPolygonPoints(points)}
      fill={fill}
      fillOpacity={fillOpacity}
      stroke={colors.text}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
}
