import type { ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { colors } from '../../../../../config/theme';
import { formatPoint } from '../../../../../domain/widgets/shapes/geoboard/coordinateModes';
import { Segment } from '../../Segment';
import { CanvasChip } from '../CanvasChip';
import { interpolateCanvasPoint } from '../canvasGeometry';
import { Disc } from '../Disc';
import { AxisComponents } from './AxisComponents';
import { CoordinateAxes } from './CoordinateAxes';
import type { GeoboardDrawingProps } from './geoboardLayout';

const LABEL_OFFSET = 28;

/** One point with its two coordinates, or a segment with its midpoint. */
export function CoordinatesDrawing({
  config,
  points,
  layout,
}: GeoboardDrawingProps): ReactNode {
  const { getCanvasPoint, canvasHeight } = layout;
  const canvasPoints = points.map(getCanvasPoint);
  const [start, end = start] = canvasPoints;
  const midpoint = interpolateCanvasPoint(start, end);

  /** Puts a label on the side away from the midpoint, unless it would leave the canvas. */
  function getLabelY(y: number): number {
    const offset = y > midpoint.y ? LABEL_OFFSET : -LABEL_OFFSET;
    const isInside =
      y + offset > LABEL_OFFSET / 2 &&
      y + offset < canvasHeight - LABEL_OFFSET / 2;
    return isInside ? y + offset : y - offset;
  }

  return (
    <>
      <CoordinateAxes config={config} layout={layout}>
        {points.length === 1 ? (
          <AxisComponents start={getCanvasPoint([0, 0])} end={start} />
        ) : (
          <Segment start={start} end={end} color={colors.primary} width={3} />
        )}
      </CoordinateAxes>
      {points.length === 2 && <Disc {...midpoint} radius={7} tone="amber" />}
      {canvasPoints.map(({ x, y }, index) => (
        <G key={index}>
          <Circle cx={x} cy={y} r={5} fill={colors.text} />
          <CanvasChip x={x} y={getLabelY(y)} tone="purple" size={13}>
            {formatPoint(points[index])}
          </CanvasChip>
        </G>
      ))}
    </>
  );
}
