import { listIntegers } from '../range';

/** The height of each stack, in rows from back to front. */
export type Heights = number[][];

/** `column` increases to the right, `row` to the front and `level` upward. */
export type Cube = [column: number, row: number, level: number];

export const AXES = [0, 1, 2] as const;
export type Axis = (typeof AXES)[number];

const AXIS_ORDERS: Axis[][] = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];

/** Lists the cubes so that each one follows all those that it can occlude. */
export function listCubes(heights: Heights): Cube[] {
  return heights.flatMap((rowHeights, row) =>
    rowHeights.flatMap((height, column) =>
      listIntegers(0, height - 1).map((level): Cube => [column, row, level]),
    ),
  );
}

function hasCube(heights: Heights, [column, row, level]: Cube): boolean {
  return level < (heights[row]?.[column] ?? 0);
}

function getNeighbor(cube: Cube, axis: Axis): Cube {
  const neighbor: Cube = [...cube];
  neighbor[axis] += 1;
  return neighbor;
}

/** Returns true if no cube touches the face of `cube` that points along `axis`. */
export function isFaceExposed(
  heights: Heights,
  cube: Cube,
  axis: Axis,
): boolean {
  return !hasCube(heights, getNeighbor(cube, axis));
}

/** Returns the number of exposed faces that point right, to the front and up. As many point the opposite ways. */
export function countExposedFaces(heights: Heights): number[] {
  const cubes = listCubes(heights);
  return AXES.map(
    axis => cubes.filter(cube => isFaceExposed(heights, cube, axis)).length,
  );
}

function isRayBlocked(
  heights: Heights,
  cube: Cube,
  axisOrder: Axis[],
): boolean {
  let position = cube;
  for (let step = 0; step < heights.length * AXES.length; step += 1) {
    position = getNeighbor(position, axisOrder[step % AXES.length]);
    if (hasCube(heights, position)) {
      return true;
    }
  }
  return false;
}

/**
 * Lists the cubes that are invisible in isometric projection. A cube projects to six triangles,
 * and the ray from each to the viewer steps along the three axes in one of the six orders.
 */
export function listHiddenCubes(heights: Heights): Cube[] {
  return listCubes(heights).filter(cube =>
    AXIS_ORDERS.every(axisOrder => isRayBlocked(heights, cube, axisOrder)),
  );
}

/** Returns the heights of the outline seen from the front, left to right. */
export function getFrontView(heights: Heights): number[] {
  return heights[0].map((_, column) =>
    Math.max(...heights.map(rowHeights => rowHeights[column])),
  );
}

/** Returns the heights of the outline seen from the right, front row first. */
export function getSideView(heights: Heights): number[] {
  return heights.map(rowHeights => Math.max(...rowHeights)).reverse();
}
