import type { ReactNode } from 'react';
import { sumValues } from '../../../../domain/widgets/arithmetic';
import { ANGLE_TONES } from '../../../../domain/widgets/shapes/angles';
import type { CanvasPoint } from '../WidgetCanvas';
import { AngleSector } from './AngleSector';

interface AdjacentAnglesProps {
  center: CanvasPoint;
  radius: number;
  labelRadius?: number;
  startDegrees?: number;
  angles: number[];
}

/** Draws `angles` counterclockwise around one vertex, in the tones of the equation. */
export function AdjacentAngles({
  angles,
  startDegrees = 0,
  ...sectorProps
}: AdjacentAnglesProps): ReactNode {
  return angles.map((degrees, index) => (
    <AngleSector
      key={index}
      {...sectorProps}
      startDegrees={startDegrees + sumValues(angles.slice(0, index))}
      degrees={degrees}
      tone={ANGLE_TONES[index]}
    />
  ));
}
