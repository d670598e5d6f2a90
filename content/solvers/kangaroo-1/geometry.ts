import { hasCell, listOrientations } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { areCubesAdjacent, listCubes } from '../support/cubes';
import {
  listPolygons,
  listPolylines,
  listRectangles,
} from '../support/drawings';
import {
  findGridCell,
  getGridObject,
  getGridRows,
  getGridSymbol,
  getPanels,
  listGridCells,
  listShapes,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculatePolygonArea, listEdges } from '../support/geometry';
import {
  listRectangleCells,
  listTilings,
  rotateRowsHalfTurn,
  STEP_OFFSETS,
  translateCell,
} from '../support/grids';
import { canPackPieces } from '../support/partitions';
import {
  getSideOfLine,
  haveSamePoints,
  isInsidePolygon,
  isOnSegment,
  isSquare,
  joinPolygons,
  listPairDistances,
  reflectPoint,
} from '../support/polygons';
import {
  findObjectLetter,
  listSceneGroups,
  listSceneNames,
} from '../support/scenes';
import { listReachableStates } from '../support/search';
import { listConsecutivePairs } from '../support/sequences';
import { areEqual, countOccurrences, getCommonValue } from '../support/values';
import { declareInspection, type Solvers } from '../support/solver';

/** Returns the vertices of each polygon and rectangle of `figure`, and the center of each circle. */
function listPointSets(figure) {
  return [
    ...listPolygons(figure),
    ...listRectangles(figure),
    ...listShapes(figure, 'circle').map(({ circle }) => [circle]),
  ];
}

/** Returns the index of the row or column that `index` lands on after a fold on the grid line `foldLine`. */
function reflectIndex(index, foldLine) {
  return 2 * foldLine - 1 - index;
}

export const solvers: Solvers = {
  'kangaroo-1-0061': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const polygons = [...listPolygons(choice), ...listRectangles(choice)];
      const hasCircle = listShapes(choice, 'circle').length > 0;
      const hasTriangle = polygons.some(vertices => vertices.length === 3);
      return hasCircle && polygons.some(isSquare) && !hasTriangle;
    }),

  'kangaroo-1-0062': ({ figure }) => {
    const [leftBlock, rightBlock] = listPolygons(figure);
    const gap =
      Math.min(...rightBlock.map(([x]) => x)) -
      Math.max(...leftBlock.map(([x]) => x));
    const movedBlock = rightBlock.map(([x, y]) => [x - gap, y]);
    return joinPolygons(leftBlock, movedBlock).length;
  },

  'kangaroo-1-0063': ({ figure }) => {
    const pegs = listShapes(figure, 'circle').map(({ circle }) => circle);
    const hullEdges = listPermutations(pegs, 2).filter(edge =>
      pegs.every(peg => getSideOfLine(edge, peg) > 0 || isOnSegment(edge, peg)),
    );
    return hullEdges.length;
  },

  'kangaroo-1-0064': ({ figure, choiceFigures }) => {
    const { left, right, down } = STEP_OFFSETS;
    const getSideCount = cell => Number(getGridSymbol(figure, cell));
    const reachableStates = listReachableStates(
      translateCell(findGridCell(figure, 'f'), down),
      cell =>
        [left, right, down]
          .map(offset => translateCell(cell, offset))
          .filter(
            nextCell =>
              Math.abs(getSideCount(nextCell) - getSideCount(cell)) === 1,
          ),
    );
    const fruits = reachableStates
      .map(({ state }) => getGridObject(figure, translateCell(state, down)))
      .filter(Boolean);
    return findObjectLetter(choiceFigures, getOnlyElement(fruits));
  },

  'kangaroo-1-0065': ({ figure }) => {
    const sideCount = 4;
    const sticks = listShapes(figure, 'text').map(({ text }) => Number(text));
    return getCommonValue(
      listCombinations(sticks, sticks.length - 1)
        .filter(usedSticks =>
          canPackPieces(
            usedSticks,
            Array(sideCount).fill(calculateSum(usedSticks) / sideCount),
          ),
        )
        .map(usedSticks => calculateSum(sticks) - calculateSum(usedSticks)),
    );
  },

  'kangaroo-1-0066': () => {
    const extraTriangleCount = 2;
    const shapeCounts = listTuples(listRange(1, 30), 2).filter(
      ([triangleCount, squareCount]) =>
        triangleCount === squareCount + extraTriangleCount &&
        3 * triangleCount === 4 * squareCount,
    );
    return calculateSum(getOnlyElement(shapeCounts));
  },

  'kangaroo-1-0067': ({ figure, choiceFigures }) => {
    const missingRings = listShapes(figure, 'sector').map(
      ({ r, fill, from, to }) => [r, fill, 360 - (to - from)],
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(
        listShapes(choice, 'sector').map(({ r, fill, from, to }) => [
          r,
          fill,
          to - from,
        ]),
        missingRings,
      ),
    );
  },

  'kangaroo-1-0068': ({ figure }) => {
    const [tileArea, ...fishAreas] =
      listPolygons(figure).map(calculatePolygonArea);
    return calculateSum(fishAreas) / tileArea;
  },

  'kangaroo-1-0069': declareInspection(
    'A',
    'The bumps must match the holes. A has a round and a pointed hole, and a round and a pointed bump. B has a pointed bump, C a square bump, D a second square bump and E a round bump that no hole matches.',
  ),

  'kangaroo-1-0070': ({ figure }) => {
    const pin = getOnlyElement(listShapes(figure, 'circle')).circle;
    return listRectangles(figure).filter(paper => isInsidePolygon(paper, pin))
      .length;
  },

  'kangaroo-1-0071': ({ figure, choiceFigures }) => {
    const pieceCount = 3;
    return findChoiceLetter(choiceFigures, choice =>
      listTilings(
        listGridCells(figure),
        listOrientations(listGridCells(choice)),
      ).some(tiles => tiles.length === pieceCount),
    );
  },

  'kangaroo-1-0072': ({ figure }) => {
    const cake = listGridCells(figure, 'p');
    const squares = listRange(1, getGridRows(figure).length).map(size =>
      listRectangleCells(size, size),
    );
    return listRange(1, cake.length).find(
      pieceCount => listTilings(cake, squares, pieceCount).length > 0,
    );
  },

  'kangaroo-1-0073': ({ figure }) => {
    const partsByMinY = {
      7.3: 'The ears',
      8.3: 'The eyes',
      4.6: 'The arms',
      3.2: 'The pockets',
      0: 'The feet',
    };
    const mirrorLine = getOnlyElement(listPolylines(figure));
    const parts = listPointSets(figure);
    const unmatchedParts = parts.filter(part => {
      const image = part.map(point => reflectPoint(point, mirrorLine));
      return !parts.some(otherPart => haveSamePoints(otherPart, image));
    });
    return getCommonValue(
      unmatchedParts.map(
        part => partsByMinY[Math.min(...part.map(([, y]) => y))],
      ),
    );
  },

  'kangaroo-1-0074': ({ figure, choiceFigures }) => {
    const [waterLine] = listPolylines(figure);
    const listBoatPoints = boat => [
      ...listPolygons(boat).flat(),
      getOnlyElement(listShapes(boat, 'circle')).circle,
    ];
    const image = listBoatPoints(figure).map(point =>
      reflectPoint(point, waterLine),
    );
    return findChoiceLetter(choiceFigures, choice =>
      haveSamePoints(listBoatPoints(choice), image),
    );
  },

  'kangaroo-1-0075': ({ figure }) => {
    const spotCenters = [
      ...listShapes(figure, 'circle'),
      ...listShapes(figure, 'sector'),
    ]
      .filter(shape => shape.fill === 'black')
      .map(shape => shape.circle ?? shape.sector);
    return listDistinct([
      ...spotCenters,
      ...spotCenters.map(([x, y]) => [-x, y]),
    ]).length;
  },

  'kangaroo-1-0076': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures.map(getGridRows), rows =>
      areEqual(rotateRowsHalfTurn(rows), rows),
    ),

  'kangaroo-1-0077': ({ figure }) => {
    const rows = getGridRows(figure);
    const stickers = listRectangleCells(rows.length, rows[0].length).map(
      ([row, column]) => {
        const images = listCartesianProduct([
          [row, reflectIndex(row, rows.length / 2)],
          [column, reflectIndex(column, rows[0].length / 2)],
        ]);
        return getCommonValue(
          images
            .map(cell => getGridSymbol(figure, cell))
            .filter(symbol => symbol !== '.'),
        );
      },
    );
    return countOccurrences(stickers, 's');
  },

  'kangaroo-1-0078': ({ figure, choiceFigures }) => {
    const palindromes = listPermutations(listSceneGroups(figure))
      .flatMap(pieces =>
        listCartesianProduct(
          pieces.map(piece => [piece, [...piece].reverse()]),
        ),
      )
      .map(pieces => pieces.flat())
      .filter(beads => areEqual(beads, [...beads].reverse()));
    const middleBead = getCommonValue(
      palindromes.map(beads => beads[(beads.length - 1) / 2]),
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(listSceneNames(choice), [middleBead]),
    );
  },

  'kangaroo-1-0079': ({ figure, choiceFigures }) => {
    const [[, foldLine]] = getOnlyElement(requireFigure(figure, 'grid').folds);
    const [row, column] = findGridCell(figure, 'r');
    return findObjectLetter(
      choiceFigures,
      getGridObject(figure, [row, reflectIndex(column, foldLine)]),
    );
  },

  'kangaroo-1-0080': ({ figure, choiceFigures }) => {
    const cutCorners = listPolygons(getPanels(figure)[1]);
    // The offsets keep every sample inside the sheet and off the cut lines.
    const samples = listCartesianProduct([
      listRange(-2.75, 2.75, 0.5),
      listRange(0.25, 5.75, 0.5),
    ]);
    const isKept = ([x, y]) =>
      !cutCorners.some(corner => isInsidePolygon(corner, [Math.abs(x), y]));
    return findChoiceLetter(choiceFigures, choice => {
      const outline = getOnlyElement(listPolygons(choice));
      return samples.every(
        point => isInsidePolygon(outline, point) === isKept(point),
      );
    });
  },

  'kangaroo-1-0081': ({ figure, choiceFigures }) => {
    const [firstFold, secondFold] = getPanels(figure).flatMap(listPolylines);
    const creases = [
      firstFold,
      secondFold,
      secondFold.map(point => reflectPoint(point, firstFold)),
    ];
    return findChoiceLetter(choiceFigures, choice => {
      const segments = listPolylines(choice).flatMap(listConsecutivePairs);
      return (
        segments.length === creases.length &&
        creases.every(crease =>
          segments.some(segment => haveSamePoints(segment, crease)),
        )
      );
    });
  },

  'kangaroo-1-0082': ({ figure, choiceFigures }) => {
    const half = getOnlyElement(listPolygons(figure));
    const getSignature = vertices =>
      listPairDistances(vertices)
        .map(distance => distance.toFixed(6))
        .join();
    const unfoldedSignatures = listEdges(half).map(fold => {
      const otherHalf = half.map(point => reflectPoint(point, fold)).reverse();
      return getSignature(joinPolygons(half, otherHalf));
    });
    return findChoiceLetter(
      choiceFigures,
      choice =>
        !unfoldedSignatures.includes(
          getSignature(getOnlyElement(listPolygons(choice))),
        ),
    );
  },

  'kangaroo-1-0083': ({ figure }) => {
    const { rows, holes } = requireFigure(figure, 'grid');
    const holeCells = holes.map(position => position.map(Math.floor));
    const holeImagesByFold = [
      ...listRange(1, rows.length - 1).map(foldLine =>
        holeCells.map(([row, column]) => [reflectIndex(row, foldLine), column]),
      ),
      ...listRange(1, rows[0].length - 1).map(foldLine =>
        holeCells.map(([row, column]) => [row, reflectIndex(column, foldLine)]),
      ),
    ];
    const pairedHoles = getOnlyElement(
      holeImagesByFold
        .map(images =>
          images.filter(cell => hasCell(listGridCells(figure), cell)),
        )
        .filter(images => images.every(cell => hasCell(holeCells, cell))),
    );
    return holeCells.length - pairedHoles.length / 2;
  },

  'kangaroo-1-0084': ({ figure, choiceFigures }) =>
    findChoiceLetter(
      choiceFigures,
      choice => listCubes(choice).length === listCubes(figure).length,
    ),

  'kangaroo-1-0085': ({ figure, choiceFigures }) => {
    const symbolsByFill = { black: 'b', yellow: 'y' };
    const { heights } = requireFigure(figure, 'cubes');
    const topView = heights.map((row, rowIndex) =>
      row
        .map((height, column) => {
          const topCube = listCubes(figure).find(
            ({ x, y, z }) =>
              x === column &&
              y === heights.length - 1 - rowIndex &&
              z === height - 1,
          );
          return topCube ? symbolsByFill[topCube.fill] : '_';
        })
        .join(''),
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(getGridRows(choice), topView),
    );
  },

  'kangaroo-1-0086': ({ figure }) => {
    const [ariCubes, sueCubes] = getPanels(figure).map(listCubes);
    const countUnmatched = (cubes, otherCubes) =>
      cubes.filter(
        cube => !otherCubes.some(otherCube => areEqual(cube, otherCube)),
      ).length;
    return getCommonValue([
      countUnmatched(ariCubes, sueCubes),
      countUnmatched(sueCubes, ariCubes),
    ]);
  },

  'kangaroo-1-0087': ({ figure }) =>
    listCombinations(listCubes(figure), 2).filter(pair =>
      areCubesAdjacent(...pair),
    ).length,

  'kangaroo-1-0088': ({ figure, choiceFigures }) => {
    const symbolsByFill = { black: 'b', white: '.' };
    const descendingIndexes = [2, 1, 0];
    const cubesFromBack = listCubes(figure).sort(
      (first, second) => second.y - first.y,
    );
    const backView = descendingIndexes.map(z =>
      descendingIndexes
        .map(x => {
          const visibleCube = cubesFromBack.find(
            cube => cube.x === x && cube.z === z,
          );
          return visibleCube ? symbolsByFill[visibleCube.fill] : '_';
        })
        .join(''),
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(getGridRows(choice), backView),
    );
  },

  'kangaroo-1-0089': ({ figure }) => {
    const paintableFaceCount = 5;
    const cubes = listCubes(figure);
    return cubes.filter(cube => {
      const coveringCubes = cubes.filter(
        otherCube => otherCube.z >= cube.z && areCubesAdjacent(cube, otherCube),
      );
      return coveringCubes.length === paintableFaceCount;
    }).length;
  },
};
