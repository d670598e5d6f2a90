import {
  calculateCellPerimeter,
  hasCell,
  listAdjacentCells,
  listRotations,
} from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listTuples,
} from '../support/combinatorics';
import { foldCubeNet, OPPOSITE_FACES } from '../support/cubeNets';
import { listCubes } from '../support/cubes';
import { cutPolygon } from '../support/cutPolygon';
import {
  listPolygons,
  listPolylines,
  listRectangles,
} from '../support/drawings';
import {
  countShadedCellsByColumn,
  findGridCell,
  getGridObject,
  getGridRows,
  getGridSymbol,
  getPanels,
  listGridCells,
  listShapes,
  readGridSymbols,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import {
  calculateDistance,
  calculatePolygonArea,
  calculatePolygonPerimeter,
  interpolatePoint,
  rotatePoint,
} from '../support/geometry';
import {
  listCoveredCells,
  listDominoTilings,
  listRectangleCells,
  listTilings,
  rotateRowsHalfTurn,
  translateCell,
} from '../support/grids';
import { calculateModulo } from '../support/numbers';
import { haveSamePoints, isSquare, reflectPoint } from '../support/polygons';
import {
  findObjectLetter,
  getTokenName,
  listSceneObjects,
} from '../support/scenes';
import { listReachableStates } from '../support/search';
import { listConsecutivePairs } from '../support/sequences';
import {
  areEqual,
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
  listColumns,
} from '../support/values';
import { declareInspection, type Solvers } from '../support/solver';

/** Returns true when repeatedly removing single-color rows and columns, the possible top strips, empties `rows`. */
function canRemoveAllStrips(rows) {
  const isMixed = line => listDistinct(line).length > 1;
  const mixedRows = rows.filter(isMixed);
  if (mixedRows.length === 0) {
    return true;
  }
  const mixedColumns = listColumns(mixedRows).filter(isMixed);
  return (
    mixedColumns.flat().length < rows.flat().length &&
    canRemoveAllStrips(mixedColumns)
  );
}

/** Returns each set of indexes that can form one stack when a strip of `length` cells is folded on its grid lines. */
function listStripStacks(length) {
  const indexes = listRange(0, length - 1);
  const foldings = listReachableStates(indexes, positions =>
    listRange(Math.min(...positions) + 1, Math.max(...positions)).map(
      foldLine =>
        positions.map(position =>
          position < foldLine ? position : 2 * foldLine - 1 - position,
        ),
    ),
  );
  return listDistinct(
    foldings.flatMap(({ state: positions }) =>
      positions.map(position =>
        indexes.filter(index => positions[index] === position),
      ),
    ),
  );
}

/** Returns each extension of `path` through `allowedCells` to `endCell` in which only consecutive cells share a side. */
function listPathExtensions(path, allowedCells, endCell) {
  if (areEqual(path.at(-1), endCell)) {
    return [path];
  }
  return listAdjacentCells(path.at(-1))
    .filter(
      cell => hasCell([...allowedCells, endCell], cell) && !hasCell(path, cell),
    )
    .filter(
      cell =>
        listAdjacentCells(cell).filter(neighbor => hasCell(path, neighbor))
          .length === 1,
    )
    .flatMap(cell =>
      listPathExtensions([...path, cell], allowedCells, endCell),
    );
}

export const solvers: Solvers = {
  'kangaroo-3-0061': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const [felt, hole] = listShapes(choice, 'regular');
      return hole.regular === felt.regular + 2;
    }),

  'kangaroo-3-0062': ({ figure }) =>
    cutPolygon(
      getOnlyElement(listPolygons(figure)),
      getOnlyElement(listPolylines(figure)),
    ).flat().length,

  'kangaroo-3-0063': ({ figure }) => {
    const square = getOnlyElement(
      listCombinations(listShapes(figure, 'circle'), 4).filter(pegs =>
        isSquare(pegs.map(peg => peg.circle)),
      ),
    );
    return calculateSum(square.map(peg => Number(peg.label)));
  },

  'kangaroo-3-0064': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const vertices = getOnlyElement(listPolygons(choice));
      // A cut into three pieces that avoids every vertex adds 8 corners, which is too many for three triangles.
      const sampledLines = vertices.flatMap(([x, y]) =>
        listRange(0, 165, 15).map(degrees => [
          [x, y],
          rotatePoint([x + 1, y], degrees, [x, y]),
        ]),
      );
      return [...listCombinations(vertices, 2), ...sampledLines].some(line =>
        areEqual(
          cutPolygon(vertices, line).map(piece => piece.length),
          [3, 3, 3],
        ),
      );
    }),

  'kangaroo-3-0065': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const matchesTile = ([first, second]) =>
        getGridSymbol(choice, first) !== getGridSymbol(choice, second);
      return !listDominoTilings(listGridCells(choice, 'o#')).some(tiles =>
        tiles.every(matchesTile),
      );
    }),

  'kangaroo-3-0066': ({ figure, choiceFigures }) => {
    const [cake, slice] = getPanels(figure);
    const starSlices = listTilings(
      listGridCells(cake, '.sbcgpl'),
      listRotations(listGridCells(slice)),
    )
      .flat()
      .filter(cells => hasCell(cells, findGridCell(cake, 'c')));
    const fruits = starSlices.map(cells =>
      getOnlyElement(
        cells.map(cell => getGridObject(cake, cell)).filter(Boolean),
      ),
    );
    return findObjectLetter(choiceFigures, getCommonValue(fruits));
  },

  'kangaroo-3-0067': ({ choiceFigures }) =>
    findChoiceLetter(
      choiceFigures,
      choice => !canRemoveAllStrips(readGridSymbols(choice)),
    ),

  'kangaroo-3-0068': ({ figure }) => {
    const board = listGridCells(getPanels(figure)[0], 'l');
    return board.filter(
      coinCell =>
        listDominoTilings(board.filter(cell => cell !== coinCell)).length > 0,
    ).length;
  },

  'kangaroo-3-0069': ({ figure, choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice =>
      areEqual(getGridRows(choice), rotateRowsHalfTurn(getGridRows(figure))),
    ),

  'kangaroo-3-0070': ({ figure }) => {
    const rows = getGridRows(figure);
    return listGridCells(figure, 'shc').filter(
      ([row, column]) => rows[row][column] !== rows[row].at(-1 - column),
    ).length;
  },

  'kangaroo-3-0071': ({ figure }) => {
    const { rows, holes } = requireFigure(figure, 'grid');
    const dots = holes
      .flatMap(hole =>
        listReachableStates(hole, ([down, across]) => [
          [across, rows.length - down],
        ]),
      )
      .map(({ state }) => state);
    return listDistinct(dots).length;
  },

  'kangaroo-3-0072': ({ figure }) => {
    const beads = listShapes(figure, 'circle');
    const indexes = listRange(0, beads.length - 1);
    const listIndexesWithFill = fill =>
      indexes.filter(index => beads[index].fill === fill);
    // Each mirror line pairs the beads whose indexes have one fixed sum modulo the bead count.
    const hasMirrorLine = blackIndexes =>
      indexes.some(indexSum =>
        blackIndexes.every(index =>
          blackIndexes.includes(
            calculateModulo(indexSum - index, beads.length),
          ),
        ),
      );
    return listIndexesWithFill('white').filter(index =>
      hasMirrorLine([...listIndexesWithFill('black'), index]),
    ).length;
  },

  'kangaroo-3-0073': ({ figure, choiceFigures }) => {
    let napkin = getOnlyElement(listRectangles(figure));
    const foldedFlaps = [];
    for (const fold of listPolylines(figure)) {
      const [flap, remainder] = cutPolygon(napkin, fold).sort(
        (first, second) =>
          calculatePolygonArea(first) - calculatePolygonArea(second),
      );
      foldedFlaps.push(flap.map(point => reflectPoint(point, fold)));
      napkin = remainder;
    }
    return findChoiceLetter(choiceFigures, choice => {
      const outlines = [...listPolygons(choice), ...listRectangles(choice)];
      return [napkin, ...foldedFlaps].every(expected =>
        outlines.some(outline => haveSamePoints(outline, expected)),
      );
    });
  },

  'kangaroo-3-0074': ({ figure }) => {
    const [ticket, foldedTicket] = getPanels(figure);
    const width = getGridRows(ticket)[0].length;
    const [leftFold, rightFold] = ticket.folds.map(([[, across]]) => across);
    return foldedTicket.holes
      .map(([, across]) => leftFold + across)
      .flatMap(position => [
        position,
        2 * leftFold - position,
        2 * rightFold - position,
      ])
      .filter(position => position > 0 && position < width).length;
  },

  'kangaroo-3-0075': ({ choiceFigures }) => {
    const sheetSize = 4;
    const holePatterns = listTuples(listStripStacks(sheetSize), 2).map(
      listCartesianProduct,
    );
    return findChoiceLetter(choiceFigures, choice => {
      const holeCells = choice.holes.map(position => position.map(Math.floor));
      return holePatterns.some(pattern => haveSamePoints(pattern, holeCells));
    });
  },

  'kangaroo-3-0076': () => {
    const squares = listRectangleCells(2, 3);
    // The X leaves one triangle on each side of each square. Triangles on the same side stay joined by the fold.
    const sideMidpoints = squares.flatMap(square =>
      listAdjacentCells(square).map(neighbor =>
        interpolatePoint(square, neighbor, 0.5),
      ),
    );
    return listDistinct(sideMidpoints).length;
  },

  'kangaroo-3-0077': ({ figure }) =>
    calculateSum(
      requireFigure(figure, 'cubes')
        .heights.flat()
        .map(height => height - 1),
    ),

  'kangaroo-3-0078': ({ figure, choiceFigures }) => {
    const cubes = listCubes(figure);
    const getBottomSymbol = (x, y) => {
      const topCube = findUniqueMaximum(
        cubes.filter(cube => cube.x === x && cube.y === y),
        cube => cube.z,
      );
      const symbolsFromTop = topCube.fill === 'black' ? 'd.' : '.d';
      return symbolsFromTop[topCube.z % 2];
    };
    const topView = [2, 1, 0].map(y =>
      [0, 1, 2].map(x => getBottomSymbol(x, y)).join(''),
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(getGridRows(choice), topView),
    );
  },

  'kangaroo-3-0079': ({ figure }) => {
    const cubes = listCubes(figure);
    const backY = Math.max(...cubes.map(({ y }) => y));
    return cubes.filter(
      ({ x, y, z }) =>
        countOccurrences([x === 0, y === backY, z === 0], true) === 1,
    ).length;
  },

  'kangaroo-3-0080': ({ figure }) => {
    const [frontHeights, sideHeights] = getPanels(figure).map(
      countShadedCellsByColumn,
    );
    const hasUnitSteps = heights =>
      listConsecutivePairs(heights).every(
        ([first, second]) => Math.abs(first - second) === 1,
      );
    const validRows = listTuples(
      listRange(1, Math.max(...frontHeights)),
      frontHeights.length,
    ).filter(hasUnitSteps);
    const buildings = listCartesianProduct(
      sideHeights.map(height =>
        validRows.filter(row => Math.max(...row) === height),
      ),
    ).filter(rows =>
      listColumns(rows).every(
        (column, index) =>
          hasUnitSteps(column) && Math.max(...column) === frontHeights[index],
      ),
    );
    return getCommonValue(buildings.map(rows => calculateSum(rows.flat())));
  },

  'kangaroo-3-0081': declareInspection(
    'C',
    'The block is a triangular prism: a triangle at each end, and three four-sided faces for the bottom and the two slopes. Only C has two triangles and three squares.',
  ),

  'kangaroo-3-0082': ({ figure, choiceFigures }) => {
    const faceSize = 2;
    const netHeight = 6;
    const getCell = ([x, y]) => [
      Math.floor((netHeight - y) / faceSize),
      Math.floor(x / faceSize),
    ];
    const stripe = getOnlyElement(
      listShapes(figure, 'rect').filter(({ fill }) => fill === 'black'),
    );
    const pictures = listShapes(figure, 'object');
    const [stripeCell, ...pictureCells] = foldCubeNet(
      [stripe.rect, ...pictures.map(({ at }) => at)].map(getCell),
    );
    // The stripe is horizontal, so it misses the faces at the top and bottom edges of its cell.
    const missedFaces = [
      stripeCell.topEdge,
      OPPOSITE_FACES[stripeCell.topEdge],
    ];
    const missedObjects = pictures
      .filter((_, index) => missedFaces.includes(pictureCells[index].face))
      .map(getTokenName);
    return findChoiceLetter(choiceFigures, choice =>
      missedObjects.every(object => listSceneObjects(choice).includes(object)),
    );
  },

  'kangaroo-3-0083': ({ figure }) => {
    const sideLength = 2;
    const tiles = listShapes(figure, 'regular');
    const adjacentPairs = listCombinations(tiles, 2).filter(
      ([first, second]) =>
        calculateDistance(first.at, second.at) < first.r + second.r,
    );
    return (
      sideLength *
      (calculateSum(tiles.map(tile => tile.regular)) - 2 * adjacentPairs.length)
    );
  },

  'kangaroo-3-0084': () => {
    const stripPerimeter = 22;
    const perimeters = listRange(0.5, 3.5, 0.5).map(width => {
      const length = stripPerimeter / 2 - width;
      const rightHalf = [
        [width, 0],
        [width, length],
        [length / 2, length],
        [length / 2, length + 2 * width],
      ];
      const leftHalf = rightHalf.map(([x, y]) => [-x, y]).reverse();
      return calculatePolygonPerimeter([...rightHalf, ...leftHalf]);
    });
    return getCommonValue(perimeters);
  },

  'kangaroo-3-0085': ({ figure }) => {
    const perimeter = 40;
    const leftTileCount = 5;
    const listCellsWithFill = fill =>
      listShapes(figure, 'rect')
        .filter(shape => shape.fill === fill)
        .flatMap(({ rect }) => listCoveredCells(rect));
    const visibleTiles = listCellsWithFill('shade');
    const [exitTile, ...finalTiles] = visibleTiles.slice(leftTileCount);
    const paths = listPathExtensions(
      visibleTiles.slice(0, leftTileCount),
      listCellsWithFill('pink'),
      exitTile,
    )
      .map(path => [...path, ...finalTiles])
      .filter(path => calculateCellPerimeter(path) === perimeter);
    return getCommonValue(paths.map(path => path.length - visibleTiles.length));
  },

  'kangaroo-3-0086': ({ figure }) => {
    const offset = [1, 2];
    const [, rug] = listShapes(figure, 'rect');
    const initialCells = listCoveredCells(rug.rect);
    const finalCells = initialCells.map(cell => translateCell(cell, offset));
    return initialCells.filter(cell => !hasCell(finalCells, cell)).length;
  },
};
