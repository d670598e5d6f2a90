import { mapWithErrorPath } from '../mapWithErrorPath';
import { formatNumber } from '../svg';
import { getDistance } from '../vectors';
import { measureAngle } from './angleMarks';
import type { Shape, ShapeOfKind } from './geometrySchema';
import { locatePoints, type Plane } from './plane';

const ANGLE_TOLERANCE_DEGREES = 2;
const LENGTH_TOLERANCE = 0.04;
const ERROR_HINT = 'correct the coordinates, or set toScale: false';

function assertAngle(actualDegrees: number, markedDegrees: number): void {
  if (Math.abs(actualDegrees - markedDegrees) > ANGLE_TOLERANCE_DEGREES) {
    throw new Error(
      `the angle marked ${markedDegrees}° measures ${formatNumber(actualDegrees)}°; ${ERROR_HINT}`,
    );
  }
}

/** Throws if a right-angle mark, a label in degrees or a numeric length label contradicts the coordinates. */
export function assertToScale(shapes: readonly Shape[], plane: Plane): void {
  // The first length label with each unit sets the ratio of labeled to drawn length.
  const ratiosByUnit = new Map<string, number>();

  function assertLength(shape: ShapeOfKind<'length' | 'dimension'>): void {
    const match = /^(\d+(?:\.\d+)?)( [a-z]+)?$/.exec(shape.label);
    if (!match) {
      return;
    }
    const [, value, unit = ''] = match;
    const [start, end] = locatePoints(
      shape.kind === 'length' ? shape.length : shape.dimension,
      plane,
      2,
      2,
    );
    const ratio =
      ratiosByUnit.get(unit) ?? Number(value) / getDistance(start, end);
    ratiosByUnit.set(unit, ratio);
    const drawnLength = ratio * getDistance(start, end);
    if (
      Math.abs(drawnLength - Number(value)) >
      LENGTH_TOLERANCE * Number(value)
    ) {
      throw new Error(
        `the segment labeled "${shape.label}" measures ${formatNumber(drawnLength, 2)} on the scale of the first length label; ${ERROR_HINT}`,
      );
    }
  }

  mapWithErrorPath('shapes', shapes, shape => {
    if (shape.kind === 'right') {
      assertAngle(measureAngle(shape.right, plane).sweep, 90);
    } else if (
      shape.kind === 'angle' &&
      shape.label &&
      /^[\d.]+°$/.test(shape.label)
    ) {
      assertAngle(
        measureAngle(shape.angle, plane, shape.reflex).sweep,
        parseFloat(shape.label),
      );
    } else if (shape.kind === 'length' || shape.kind === 'dimension') {
      assertLength(shape);
    }
  });
}
