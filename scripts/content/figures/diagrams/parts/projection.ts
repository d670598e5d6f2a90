import { colors } from '../../../../../src/config/theme';
import { FILLS, type FillName } from '../../style';
import { getPolarPoint, ORIGIN, type Point } from '../../vectors';

/** A position in space: x runs right, y runs back and z runs up. */
export type Vertex = readonly [number, number, number];

export const CUBE_SIDES = ['top', 'front', 'right'] as const;
export type CubeSide = (typeof CUBE_SIDES)[number];

/** The corners of each visible face of a unit cube, clockwise from the face's top left. */
export const CUBE_FACES: Record<CubeSide, readonly Vertex[]> = {
  top: [
    [0, 1, 1],
    [1, 1, 1],
    [1, 0, 1],
    [0, 0, 1],
  ],
  front: [
    [0, 0, 1],
    [1, 0, 1],
    [1, 0, 0],
    [0, 0, 0],
  ],
  right: [
    [1, 0, 1],
    [1, 1, 1],
    [1, 1, 0],
    [1, 0, 0],
  ],
};

const LIGHTING = {
  top: { color: FILLS.white, ratio: 0.4 },
  front: { color: FILLS.white, ratio: 0.08 },
  right: { color: colors.primaryBorder, ratio: 0.2 },
};

export function addVertices(first: Vertex, second: Vertex): Vertex {
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}

/** The camera's degrees to the right of the front, and above the ground. */
export interface Camera {
  azimuth: number;
  elevation: number;
}

/** Projects a vertex orthographically, at `unit` points per unit. */
export function projectVertex(
  [x, y, z]: Vertex,
  camera: Camera,
  unit: number,
): Point {
  const azimuth = getPolarPoint(ORIGIN, 1, camera.azimuth);
  const elevation = getPolarPoint(ORIGIN, 1, camera.elevation);
  const depth = y * azimuth.x - x * azimuth.y;
  return {
    x: unit * (x * azimuth.x + y * azimuth.y),
    y: -unit * (depth * elevation.y + z * elevation.x),
  };
}

/** Returns the vector of `length` units that points toward `camera`. */
export function getCameraVector(camera: Camera, length: number): Vertex {
  const vertical = getPolarPoint(ORIGIN, length, camera.elevation);
  const horizontal = getPolarPoint(ORIGIN, vertical.x, camera.azimuth);
  return [horizontal.y, -horizontal.x, vertical.y];
}

/** Returns the paint of `fillName` on a `side` that is lit from above. Patterns are unchanged. */
export function getLitFill(fillName: FillName, side: CubeSide): string {
  const fill = FILLS[fillName];
  if (!fill.startsWith('#')) {
    return fill;
  }
  const { color, ratio } = LIGHTING[side];
  const channels = [1, 3, 5].map(offset => {
    const readChannel = (hex: string) =>
      parseInt(hex.slice(offset, offset + 2), 16);
    const channel =
      readChannel(fill) * (1 - ratio) + readChannel(color) * ratio;
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
