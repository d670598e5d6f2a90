import { listAdjacentCells, type Cell } from './cells';

export const OPPOSITE_FACES = {
  front: 'back',
  back: 'front',
  left: 'right',
  right: 'left',
  top: 'bottom',
  bottom: 'top',
} as const;

const FACE_COUNT = 6;

type CubeFace = keyof typeof OPPOSITE_FACES;

/** The face that a net cell becomes, and the faces that its top and right edges touch. */
interface FoldedCell {
  face: CubeFace;
  topEdge: CubeFace;
  rightEdge: CubeFace;
}

/**
 * Folds `cells` with the printed side outward and `cells[0]` upright at the
 * front. Returns one entry for each cell, or null when they are not a cube net.
 */
export function foldCubeNet(cells: readonly Cell[]): FoldedCell[] | null {
  if (cells.length !== FACE_COUNT) {
    return null;
  }
  const foldedCells: FoldedCell[] = [];
  const coveredFaces = new Set<CubeFace>();

  function visitCell(index: number, foldedCell: FoldedCell): void {
    foldedCells[index] = foldedCell;
    coveredFaces.add(foldedCell.face);
    listAdjacentCells(cells[index]).forEach(([row, column], direction) => {
      const neighborIndex = cells.findIndex(
        cell => cell[0] === row && cell[1] === column,
      );
      if (neighborIndex !== -1 && !foldedCells[neighborIndex]) {
        visitCell(neighborIndex, foldAdjacentCells(foldedCell)[direction]);
      }
    });
  }

  visitCell(0, { face: 'front', topEdge: 'top', rightEdge: 'right' });
  return coveredFaces.size === FACE_COUNT ? foldedCells : null;
}

/** Returns the index of the cell that folds opposite `cells[index]`. Throws when `cells` are not a cube net. */
export function findOppositeCellIndex(
  cells: readonly Cell[],
  index: number,
): number {
  const foldedCells = foldCubeNet(cells);
  if (!foldedCells) {
    throw new RangeError(`cells ${JSON.stringify(cells)} are not a cube net`);
  }
  const oppositeFace = OPPOSITE_FACES[foldedCells[index].face];
  return foldedCells.findIndex(({ face }) => face === oppositeFace);
}

/** Returns the folded neighbors in the order of `listAdjacentCells`. */
function foldAdjacentCells({
  face,
  topEdge,
  rightEdge,
}: FoldedCell): FoldedCell[] {
  return [
    { face: topEdge, topEdge: OPPOSITE_FACES[face], rightEdge },
    { face: rightEdge, topEdge, rightEdge: OPPOSITE_FACES[face] },
    { face: OPPOSITE_FACES[topEdge], topEdge: face, rightEdge },
    { face: OPPOSITE_FACES[rightEdge], topEdge, rightEdge: face },
  ];
}
