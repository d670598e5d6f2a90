import { listRange } from '../../support/collections';
import { requireFigure } from '../../support/figures';
import { areEqual } from '../../support/values';

/** Returns the cubes of the stacks in a cubes `figure`. From 0 at the front left, x runs right, y back and z up. */
export function listCubes(figure) {
  const { heights, cubes, fill } = requireFigure(figure, 'cubes');
  return [...heights].reverse().flatMap((row, y) =>
    row.flatMap((height, x) =>
      listRange(0, height - 1).map(z => {
        const override = cubes.find(cube =>
          areEqual(cube.slice(0, 3), [x, y, z]),
        );
        return { x, y, z, fill: override?.[3] ?? fill };
      }),
    ),
  );
}

export function areCubesAdjacent(first, second) {
  return (
    Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z) === 1
  );
}
