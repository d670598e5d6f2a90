import { listDistinct, listRange } from './collections';
import { requireFigure } from './figures';
import { areEqual } from './values';

/** Returns the `[x, y, z]` of each cube in a cubes `figure`. From 0 at the front left, x runs right, y back and z up. */
export function listCubePositions(figure) {
  const { heights, cubes } = requireFigure(figure, 'cubes');
  const towerCubes = heights.flatMap((row, rowIndex) =>
    row.flatMap((height, x) =>
      listRange(0, height - 1).map(z => [x, heights.length - 1 - rowIndex, z]),
    ),
  );
  return listDistinct([...towerCubes, ...cubes.map(cube => cube.slice(0, 3))]);
}

/** Returns the position and fill of each cube in a cubes `figure`. */
export function listCubes(figure) {
  const { cubes, fill } = requireFigure(figure, 'cubes');
  return listCubePositions(figure).map(([x, y, z]) => {
    const override = cubes.find(cube => areEqual(cube.slice(0, 3), [x, y, z]));
    return { x, y, z, fill: override?.[3] ?? fill };
  });
}

export function areCubesAdjacent(first, second) {
  return (
    Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z) === 1
  );
}
