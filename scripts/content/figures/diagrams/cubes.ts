import { z } from 'zod';
import {
  combineDrawings,
  getSize,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { fillSchema } from '../fieldSchemas';
import { drawPolygon } from '../shapes';
import { COLORS, FILLS, type FillName } from '../style';
import { resolveUnit } from './parts/layout';
import { listIndexes, listTicks } from './parts/numbers';
import {
  addVertices,
  CUBE_FACES,
  CUBE_SIDES,
  getCameraVector,
  getLitFill,
  projectVertex,
  type Camera,
  type CubeSide,
  type Vertex,
} from './parts/projection';

/** Unlike a true isometric view, this one never projects two nearby corners onto one point. */
const CAMERA: Camera = { azimuth: 23, elevation: 28 };
const UNIT_LIMITS = { full: 44, choice: 22, min: 13 };
const EDGE_WIDTH = 1.5;
const NORMALS: Record<CubeSide, Vertex> = {
  top: [0, 0, 1],
  front: [0, -1, 0],
  right: [1, 0, 0],
};
const RAY_OFFSETS = listTicks(0.05, 16, 0.05).map(length =>
  getCameraVector(CAMERA, length),
);
const SAMPLE_OFFSETS = listTicks(0.1, 0.9, 0.2);
const MIN_VISIBLE_SAMPLE_COUNT = 3;

const coordinateSchema = z.int().min(0).max(12);

export const cubesSchema = z.strictObject({
  type: z.literal('cubes'),
  heights: z.array(z.array(coordinateSchema)).default([]),
  cubes: z
    .array(
      z.tuple([
        coordinateSchema,
        coordinateSchema,
        coordinateSchema,
        fillSchema.optional(),
      ]),
    )
    .default([]),
  remove: z
    .array(z.tuple([coordinateSchema, coordinateSchema, coordinateSchema]))
    .default([]),
  fill: fillSchema.default('shade'),
  allowHidden: z.boolean().default(false),
  unit: z.number().positive().optional(),
});
type CubesSpec = z.infer<typeof cubesSchema>;

interface Cube {
  position: Vertex;
  fill: FillName;
}

/** Cubes by their comma-separated coordinates. */
type CubeMap = Map<string, Cube>;

function buildCubeMap(spec: CubesSpec): CubeMap {
  const cubes: CubeMap = new Map();
  const addCube = (position: Vertex, fill = spec.fill) =>
    cubes.set(position.join(), { position, fill });
  spec.heights.forEach((row, rowIndex) =>
    row.forEach((height, x) =>
      listIndexes(height).forEach(level =>
        addCube([x, spec.heights.length - 1 - rowIndex, level]),
      ),
    ),
  );
  spec.cubes.forEach(([x, y, level, fill]) => addCube([x, y, level], fill));
  for (const position of spec.remove) {
    if (!cubes.delete(position.join())) {
      throw new Error(`remove lists [${position}], where there is no cube`);
    }
  }
  if (cubes.size === 0) {
    throw new Error('heights or cubes must give at least one cube');
  }
  return cubes;
}

function hasNeighbor(
  cubes: CubeMap,
  position: Vertex,
  side: CubeSide,
): boolean {
  return cubes.has(addVertices(position, NORMALS[side]).join());
}

/** Casts rays toward the camera from sample points on the top face at `position`. */
function isTopVisible(cubes: CubeMap, position: Vertex): boolean {
  const visibleSamples = SAMPLE_OFFSETS.flatMap(x =>
    SAMPLE_OFFSETS.map(y => addVertices(position, [x, y, 1])),
  ).filter(sample =>
    RAY_OFFSETS.every(
      offset => !cubes.has(addVertices(sample, offset).map(Math.floor).join()),
    ),
  );
  return visibleSamples.length >= MIN_VISIBLE_SAMPLE_COUNT;
}

function assertStacksVisible(cubes: CubeMap): void {
  const positions = [...cubes.values()].map(cube => cube.position);
  const stackTops = positions.filter(
    ([x, y, level]) =>
      !positions.some(
        other => other[0] === x && other[1] === y && other[2] > level,
      ),
  );
  const hiddenTop = stackTops.find(position => !isTopVisible(cubes, position));
  if (hiddenTop) {
    throw new Error(
      `the top of the stack at [${hiddenTop}] is hidden; move taller stacks to the back or left, or set "allowHidden: true" if the stem determines its height`,
    );
  }
}

function drawCubes(cubes: CubeMap, unit: number): Drawing {
  const getPaintOrder = ({ position: [x, y, level] }: Cube) => x - y + level;
  return combineDrawings(
    [...cubes.values()]
      .sort((first, second) => getPaintOrder(first) - getPaintOrder(second))
      .flatMap(({ position, fill }) =>
        CUBE_SIDES.filter(side => !hasNeighbor(cubes, position, side)).map(
          side =>
            drawPolygon(
              CUBE_FACES[side].map(corner =>
                projectVertex(addVertices(position, corner), CAMERA, unit),
              ),
              {
                fill: getLitFill(fill, side),
                stroke: fill === 'black' ? FILLS.purple : COLORS.black,
                strokeWidth: EDGE_WIDTH,
              },
            ),
        ),
      ),
  );
}

export function renderCubes(spec: CubesSpec, context: RenderContext): Drawing {
  const cubes = buildCubeMap(spec);
  if (!spec.allowHidden) {
    assertStacksVisible(cubes);
  }
  const extent = getSize(drawCubes(cubes, 1).bounds);
  return drawCubes(cubes, resolveUnit(spec.unit, extent, UNIT_LIMITS, context));
}
