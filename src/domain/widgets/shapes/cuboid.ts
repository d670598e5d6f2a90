import { z } from 'zod';
import { type ControlValues, createControlModel } from '../controls';
import { createChip, createPhrase } from '../equation';
import { createRange } from '../range';
import { challengeTextShape } from '../widgetModel';
import { AXES, type Cube, type Heights, listCubes } from './cubes';
import { getSurfaceEquation } from './cubeStack';

export const DIMENSION_NAMES = ['length', 'width', 'height'] as const;
type DimensionName = (typeof DIMENSION_NAMES)[number];
type Dimensions = ControlValues<DimensionName>;

/** The tone of a cube, indexed by its number of painted faces. */
export const PAINTED_TONES = ['gray', 'blue', 'purple', 'amber'] as const;

export const cuboidSchema = z.strictObject({
  type: z.literal('cuboid'),
  length: z.int(),
  width: z.int(),
  height: z.int(),
  maxSize: z.int().min(3).max(6).default(5),
  show: z.enum(['volume', 'surface', 'painted']).default('volume'),
  adjustable: z
    .array(z.enum(DIMENSION_NAMES))
    .min(1)
    .default([...DIMENSION_NAMES]),
  challenge: z.strictObject({
    ...challengeTextShape,
    volume: z.int().optional(),
    surface: z.int().optional(),
    unpainted: z.int().optional(),
    oneFace: z.int().optional(),
    twoFaces: z.int().optional(),
  }),
});
export type CuboidConfig = z.output<typeof cuboidSchema>;

export function createCuboidHeights({
  length,
  width,
  height,
}: Dimensions): Heights {
  return Array.from({ length: width }, () =>
    Array.from({ length }, () => height),
  );
}

/** Counts the faces of `cube` that lie on the surface of the cuboid. */
export function countPaintedFaces(
  { length, width, height }: Dimensions,
  cube: Cube,
): number {
  const sizes = [length, width, height];
  return (
    AXES.filter(axis => cube[axis] === 0).length +
    AXES.filter(axis => cube[axis] === sizes[axis] - 1).length
  );
}

function countPaintedCubes(dimensions: Dimensions, faceCount: number): number {
  return listCubes(createCuboidHeights(dimensions)).filter(
    cube => countPaintedFaces(dimensions, cube) === faceCount,
  ).length;
}

export const cuboidModel = createControlModel<CuboidConfig, DimensionName>({
  createInitialState: ({ length, width, height }) => ({
    length,
    width,
    height,
  }),
  listAdjustable: ({ adjustable }) => adjustable,
  getRanges({ show, maxSize }) {
    // A dimension of 1 would give cubes with more than three painted faces.
    const range = createRange(show === 'painted' ? 2 : 1, maxSize);
    return { length: range, width: range, height: range };
  },
  getMeasures(_config, dimensions) {
    const { length, width, height } = dimensions;
    return {
      volume: length * width * height,
      surface: 2 * (length * width + length * height + width * height),
      unpainted: countPaintedCubes(dimensions, 0),
      oneFace: countPaintedCubes(dimensions, 1),
      twoFaces: countPaintedCubes(dimensions, 2),
    };
  },
  getEquation({ show }, dimensions) {
    const { length, width, height } = dimensions;
    const volumeRow = [
      createPhrase('shapeWidgets:cuboid.volume'),
      createChip('amber', `${length} × ${width}`),
      '×',
      height,
      '=',
      createChip('green', length * width * height),
    ];
    switch (show) {
      case 'volume':
        return [volumeRow];
      case 'surface':
        return [
          ...getSurfaceEquation(createCuboidHeights(dimensions)),
          volumeRow,
        ];
      case 'painted':
        return [3, 2, 1, 0].map(count => [
          createChip(
            PAINTED_TONES[count],
            countPaintedCubes(dimensions, count),
          ),
          createPhrase('shapeWidgets:cuboid.paintedFaces', { count }),
        ]);
    }
  },
});
