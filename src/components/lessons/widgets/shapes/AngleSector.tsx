import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { CanvasText } from '../CanvasText';
import { createArcPath } from '../dial';
import type { CanvasPoint } from '../WidgetCanvas';
import { WIDGET_SHADES, WIDGET_TONES } from '../widgetTones';
import { getPolarPoint } from './canvasGeometry';

interface AngleSectorProps {
  center: CanvasPoint;
  radius: number;
  /** The polar angle of the first arm. The sector opens counterclockwise. */
  startDegrees: number;
  degrees: number;
  tone: WidgetTone;
  /** The distance of the label along the bisector; negative behind the vertex. Omit it for no label. */
  labelRadius?: number;
}

export function AngleSector({
  center,
  radius,
  startDegrees,
  degrees,
  tone,
  labelRadius,
}: AngleSectorProps): ReactNode {
  const arcPath = createArcPath(
    center,
    radius,
    90 - startDegrees - degrees,
    degrees,
  );
  const color = WIDGET_TONES[tone].text;
  return (
    <>
      <Path
        d={`${arcPath}L${center.x} ${center.y}Z`}
        {...WIDGET_SHADES[tone]}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {labelRadius !== undefined && (
        <CanvasText
          {...getPolarPoint(center, labelRadius, startDegrees + degrees / 2)}
          color={color}
        >{`${degrees}°`}</CanvasText>
      )}
    </>
  );
}
