import {
  calculateCellPerimeter,
  hasCell,
  haveSameShape,
  listAdjacentCells,
  listRotations,
  parseCells,
  rotateCells,
} from '../support/cells';
import {
  calculateMean,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { findOppositeCellIndex } from '../support/cubeNets';
import { listCubePositions } from '../support/cubes';
import {
  getGridRows,
  getPanels,
  listGridCells,
  readGridSymbols,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculatePolygonArea } from '../support/geometry';
import { anchorCells } from '../support/grids';
import { joinDigits } from '../support/numbers';
import {
  findRoot,
  findShortestDistance,
  listReachableStates,
} from '../support/search';
import {
  areEqual,
  calculateRange,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

const CUBE_FACE_COUNT = 6;

function countRegions(cells) {
  if (cells.length === 0) {
    return 0;
  }
  const region = listReachableStates(cells[0], cell =>
    listAdjacentCells(cell).filter(neighbor => hasCell(cells, neighbor)),
  ).map(({ state }) => state);
  return 1 + countRegions(cells.filter(cell => !hasCell(region, cell)));
}

/** Returns the orders of piece indices that extend rows of `rowLengths` to a rectangle, left to right, allowing half turns. */
function listRectangleAssemblies(pieces, rowLengths, order = []) {
  if (order.length === pieces.length) {
    return new Set(rowLengths).size === 1 ? [order] : [];
  }
  return pieces.flatMap((piece, pieceIndex) => {
    if (order.includes(pieceIndex)) {
      return [];
    }
    return [piece, rotateCells(rotateCells(piece))].flatMap(orientation => {
      const cells = anchorCells(orientation, [0, rowLengths[0]]);
      const columnsByRow = rowLengths.map((_, rowIndex) =>
        cells.filter(([row]) => row === rowIndex).map(([, column]) => column),
      );
      if (
        !areEqual(
          columnsByRow.map(columns => columns[0]),
          rowLengths,
        )
      ) {
        return [];
      }
      const nextRowLengths = columnsByRow.map(columns => columns.at(-1) + 1);
      return listRectangleAssemblies(pieces, nextRowLengths, [
        ...order,
        pieceIndex,
      ]);
    });
  });
}

/**
 * Returns, for each cell index of a square board, the trominoes whose first cell it is.
 * `lineIndices` numbers the rows from 0 and the columns from `size`.
 */
function listTrominoPlacements(size) {
  const shapes = [['###'], ['##', '#.']].flatMap(rows =>
    listRotations(parseCells(rows)),
  );
  const boardCells = listTuples(listRange(0, size - 1), 2);
  return boardCells.map(anchor =>
    shapes
      .map(shape => anchorCells(shape, anchor))
      .filter(cells => cells.every(cell => hasCell(boardCells, cell)))
      .map(cells => ({
        cellIndices: cells.map(([row, column]) => row * size + column),
        lineIndices: listDistinct(
          cells.flatMap(([row, column]) => [row, size + column]),
        ),
      })),
  );
}

/** Returns the piece counts, rows then columns, of each tromino tiling that does not exceed `maxCounts`. */
function listTilingLineCounts(size, maxCounts) {
  const placementsByCell = listTrominoPlacements(size);
  const coverCounts = Array(size * size).fill(0);
  const lineCounts = maxCounts.map(() => 0);
  const results = [];

  function updateCounts({ cellIndices, lineIndices }, delta) {
    for (const index of cellIndices) {
      coverCounts[index] += delta;
    }
    for (const index of lineIndices) {
      lineCounts[index] += delta;
    }
  }

  function extendTiling() {
    const emptyIndex = coverCounts.indexOf(0);
    if (emptyIndex === -1) {
      results.push([...lineCounts]);
      return;
    }
    for (const placement of placementsByCell[emptyIndex]) {
      const isAllowed =
        placement.cellIndices.every(index => coverCounts[index] === 0) &&
        placement.lineIndices.every(
          index => lineCounts[index] < maxCounts[index],
        );
      if (isAllowed) {
        updateCounts(placement, 1);
        extendTiling();
        updateCounts(placement, -1);
      }
    }
  }

  extendTiling();
  return results;
}

/** Returns the offset of `index` in the first panel after a fold at every multiple of `panelSize`. */
function foldIndex(index, panelSize) {
  const offset = index % panelSize;
  const isReflected = Math.floor(index / panelSize) % 2 === 1;
  return isReflected ? panelSize - 1 - offset : offset;
}

/** Returns the least number of vertical pairs in a pairing of adjacent `cubes`, or Infinity when there is no pairing. */
function countMinUprightBricks(cubes) {
  if (cubes.length === 0) {
    return 0;
  }
  const [first, ...otherCubes] = cubes;
  const uprightCounts = otherCubes
    .filter(
      cube =>
        Math.hypot(...cube.map((value, axis) => value - first[axis])) === 1,
    )
    .map(neighbor => {
      const levelDifference = Math.abs(neighbor[2] - first[2]);
      return (
        levelDifference +
        countMinUprightBricks(otherCubes.filter(cube => cube !== neighbor))
      );
    });
  return Math.min(...uprightCounts);
}

/** Returns the visible symbols, bottom first, of `towers` ordered nearest first. A tower has one character for each cube. */
function projectTowers(towers) {
  return towers.reduce((view, tower) => view + tower.slice(view.length), '');
}

/** Returns the columns of a grid `view`, each read from the bottom up. */
function readViewColumns(view) {
  return listColumns(readGridSymbols(view)).map(column =>
    column.reverse().join('').replaceAll('_', ''),
  );
}

export const solvers: Solvers = {
  'kangaroo-5-0061': ({ choiceFigures }) => {
    const expectedPieceCount = 3;
    return findChoiceLetter(choiceFigures, choice => {
      const [[[cutPosition]]] = requireFigure(choice, 'grid').folds;
      const cells = listGridCells(choice);
      const upperCells = cells.filter(([row]) => row < cutPosition);
      const lowerCells = cells.filter(([row]) => row + 1 > cutPosition);
      return (
        countRegions(upperCells) + countRegions(lowerCells) ===
        expectedPieceCount
      );
    });
  },

  'kangaroo-5-0062': ({ figure, choiceFigures }) => {
    const printCount = 3;
    const inkedCells = listGridCells(figure, 'ab');
    const expectedCells = [...inkedCells, ...listGridCells(figure, 'b')];
    return findChoiceLetter(choiceFigures, choice => {
      const placements = inkedCells
        .map(anchor => anchorCells(listGridCells(choice), anchor))
        .filter(cells => cells.every(cell => hasCell(inkedCells, cell)));
      return listTuples(placements, printCount).some(prints =>
        haveSameShape(prints.flat(), expectedCells),
      );
    });
  },

  'kangaroo-5-0063': ({ choiceFigures }) => {
    const pieces = choiceFigures.map(choice => listGridCells(choice));
    const rowLengths = getGridRows(choiceFigures[0]).map(() => 0);
    const middlePieceIndex = getCommonValue(
      listRectangleAssemblies(pieces, rowLengths).map(order => order[2]),
    );
    return findChoiceLetter(
      pieces,
      piece => piece === pieces[middlePieceIndex],
    );
  },

  'kangaroo-5-0064': ({ figure }) => {
    const { left, top } = requireFigure(figure, 'grid');
    const size = left.length;
    const knownCounts = [...left, ...top.slice(0, -1)].map(Number);
    const missingCounts = listTilingLineCounts(size, [...knownCounts, size])
      .filter(counts => areEqual(counts.slice(0, -1), knownCounts))
      .map(counts => counts.at(-1));
    return getCommonValue(missingCounts);
  },

  'kangaroo-5-0065': ({ figure }) => {
    const [ladybug, ant, reflection] = requireFigure(
      figure,
      'numberLine',
    ).points;
    const mirrorPosition = calculateMean([ladybug.at, reflection.at]);
    return 2 * mirrorPosition - ant.at;
  },

  'kangaroo-5-0066': ({ figure }) => {
    const { left, top } = requireFigure(figure, 'grid');
    const lastIndex = left.length - 1;
    const matchesLabel = (values, label) =>
      label === '' || calculateSum(values) === Number(label);
    const isSymmetricPrefix = rows =>
      rows.every((values, row) =>
        values.every((value, column) => {
          const reflectedRow = rows[lastIndex - column];
          return !reflectedRow || reflectedRow[lastIndex - row] === value;
        }),
      );
    let grids = [[]];
    for (const label of left) {
      const nextRows = listTuples([0, 1], top.length).filter(values =>
        matchesLabel(values, label),
      );
      grids = grids
        .flatMap(rows => nextRows.map(values => [...rows, values]))
        .filter(isSymmetricPrefix);
    }
    const shadedCounts = grids
      .filter(rows =>
        listColumns(rows).every((values, column) =>
          matchesLabel(values, top[column]),
        ),
      )
      .map(rows => calculateSum(rows.flat()));
    return getCommonValue(shadedCounts);
  },

  'kangaroo-5-0067': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const card = readGridSymbols(choice);
      const orientations = [card, listColumns(card)]
        .flatMap(rows => [rows, [...rows].reverse()])
        .flatMap(rows => [rows, rows.map(row => [...row].reverse())]);
      return orientations.some(otherCard =>
        listGridCells(choice, '.').every(
          ([row, column]) => otherCard[row][column] === '#',
        ),
      );
    }),

  'kangaroo-5-0068': () => {
    // Each of these seven-segment digits is unchanged by a half turn.
    const allowedDigits = [0, 1, 2, 5, 8];
    const mirroredDigits = { 0: 0, 1: 1, 2: 5, 5: 2, 8: 8 };
    const difference = 2697;
    const solutions = listTuples(allowedDigits, 4).filter(digits => {
      const reversedDigits = [...digits].reverse();
      const flippedValue = joinDigits(
        reversedDigits.map(digit => mirroredDigits[digit]),
      );
      return (
        digits[0] !== 0 &&
        joinDigits(reversedDigits) - flippedValue === difference
      );
    });
    return Math.max(...solutions.map(calculateSum));
  },

  'kangaroo-5-0069': ({ figure }) => {
    const panelHeight = 3;
    const panelWidth = 2;
    const foldCell = ([row, column]) => [
      foldIndex(row, panelHeight),
      foldIndex(column, panelWidth),
    ];
    const starCells = listGridCells(figure, '*').map(foldCell);
    const letter = getOnlyElement(
      [...'abcde'].filter(
        symbol =>
          !hasCell(
            starCells,
            foldCell(getOnlyElement(listGridCells(figure, symbol))),
          ),
      ),
    );
    return `Square ${letter.toUpperCase()}`;
  },

  'kangaroo-5-0070': () => {
    const mapSides = [48, 36];
    const tinSides = [6, 10];
    // A fold in half gives the smallest side that one fold can produce.
    return findShortestDistance(
      mapSides,
      ([width, height]) => [
        [width / 2, height],
        [width, height / 2],
      ],
      sides =>
        sortNumbers(sides).every((side, index) => side <= tinSides[index]),
    );
  },

  'kangaroo-5-0071': ({ figure }) => {
    const rows = getGridRows(figure);
    const [fixedRow, fixedColumn] = getOnlyElement(listGridCells(figure, 'S'));
    // The black arrow points up, and folding keeps horizontal arrows horizontal.
    return listGridCells(figure, 'ud').filter(([row, column]) => {
      const rowFoldCount = Math.abs(row - fixedRow);
      const columnFoldCount = Math.abs(column - fixedColumn);
      const isFaceUp = (rowFoldCount + columnFoldCount) % 2 === 0;
      const upwardSymbol = rowFoldCount % 2 === 0 ? 'u' : 'd';
      return isFaceUp && rows[row][column] === upwardSymbol;
    }).length;
  },

  'kangaroo-5-0072': ({ choiceFigures }) => {
    const boxSides = [2, 2, 3];
    return findChoiceLetter(choiceFigures, choice => {
      const extents = listColumns(listCubePositions(choice)).map(
        values => calculateRange(values) + 1,
      );
      return sortNumbers(extents).every(
        (extent, index) => extent <= boxSides[index],
      );
    });
  },

  'kangaroo-5-0073': ({ figure }) =>
    countMinUprightBricks(listCubePositions(figure)),

  'kangaroo-5-0074': ({ figure }) => {
    const maxHeight = 5;
    const [frontColumns, backColumns] = getPanels(figure).map(readViewColumns);
    const possibleTowers = listRange(1, maxHeight).flatMap(height => [
      '#'.repeat(height),
      '.'.repeat(height),
    ]);
    const cubeCounts = frontColumns.map((frontView, index) =>
      getCommonValue(
        listTuples(possibleTowers, 3)
          .filter(
            towers =>
              projectTowers(towers) === frontView &&
              projectTowers([...towers].reverse()) ===
                backColumns.at(-1 - index),
          )
          .map(towers => towers.join('').length),
      ),
    );
    return calculateSum(cubeCounts);
  },

  'kangaroo-5-0075': () => {
    const dropCount = 26;
    const freeFaceCounts = [9, 11, 8];
    // Each straight run of cubes has a free face at both ends, so opposite directions have equal counts.
    const freeFaceCount = 2 * calculateSum(freeFaceCounts);
    return getOnlyElement(
      listRange(1, dropCount + 1).filter(
        cubeCount =>
          CUBE_FACE_COUNT * cubeCount - 2 * dropCount === freeFaceCount,
      ),
    );
  },

  'kangaroo-5-0076': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const starCells = listGridCells(choice, '*');
      const cells = [...starCells, ...listGridCells(choice, '.')];
      return starCells.every(
        (_, index) =>
          !hasCell(starCells, cells[findOppositeCellIndex(cells, index)]),
      );
    }),

  'kangaroo-5-0077': () => {
    const edgeSum = 58;
    const getOppositeFace = face => CUBE_FACE_COUNT - 1 - face;
    const edges = listCombinations(listRange(0, CUBE_FACE_COUNT - 1), 2).filter(
      ([first, second]) => second !== getOppositeFace(first),
    );
    const oppositeNumbers = listPermutations(listRange(1, CUBE_FACE_COUNT))
      .filter(
        numbers =>
          calculateSum(
            edges.map(([first, second]) =>
              Math.max(numbers[first], numbers[second]),
            ),
          ) === edgeSum,
      )
      .map(numbers => numbers[getOppositeFace(numbers.indexOf(6))]);
    return getCommonValue(oppositeNumbers);
  },

  'kangaroo-5-0078': () => {
    const stripPerimeter = 36;
    const crossPerimeter = 60;
    const overlapAreas = listCompositions(stripPerimeter / 2, 2)
      .filter(([width, length]) => length >= width + 2)
      .flatMap(([width, length]) => {
        const horizontalCells = listCartesianProduct([
          listRange(1, width),
          listRange(0, length - 1),
        ]);
        const verticalCells = horizontalCells.map(([row, column]) => [
          column,
          row,
        ]);
        const crossCells = listDistinct([...horizontalCells, ...verticalCells]);
        const overlapCells = horizontalCells.filter(cell =>
          hasCell(verticalCells, cell),
        );
        return calculateCellPerimeter(crossCells) === crossPerimeter
          ? [overlapCells.length]
          : [];
      });
    return getOnlyElement(overlapAreas);
  },

  'kangaroo-5-0079': () => {
    const perimeters = { triangle: 30, pinwheel: 80, diamond: 52 };
    const [shortLeg, longLeg] = getOnlyElement(
      listCompositions(perimeters.triangle, 3).filter(
        ([shortest, middle, longest]) =>
          4 * (longest + middle - shortest) === perimeters.pinwheel &&
          4 * longest === perimeters.diamond,
      ),
    );
    return 2 * (2 * shortLeg + longLeg);
  },

  'kangaroo-5-0080': () => {
    const totalWidth = 8;
    const height = 5;
    const shutterWidth = findRoot(
      width => {
        const windowWidth = 2 * width;
        return width + windowWidth + width - totalWidth;
      },
      0,
      totalWidth,
    );
    return shutterWidth * height;
  },

  'kangaroo-5-0081': () => {
    const ribbonWidth = 2;
    const stripsPerDirection = 3;
    const coveredArea = 204;
    const coveredLength = stripsPerDirection * ribbonWidth;
    const perimeters = listTuples(listRange(coveredLength + 1, 60), 2)
      .filter(
        ([width, height]) =>
          width * height -
            (width - coveredLength) * (height - coveredLength) ===
          coveredArea,
      )
      .map(([width, height]) => 2 * (width + height));
    return getCommonValue(perimeters);
  },

  'kangaroo-5-0082': () => {
    const squareAreas = [16, 36, 25];
    const sides = squareAreas.map(Math.sqrt);
    const triangleAreas = listRange(0, sides.at(-1)).map(tipHeight =>
      calculatePolygonArea([
        [0, 0],
        [0, sides[0]],
        [calculateSum(sides), tipHeight],
      ]),
    );
    return getCommonValue(triangleAreas);
  },

  'kangaroo-5-0083': () => {
    const visibleAreaBefore = 78;
    const visibleAreaAfter = 87;
    const calculateMatArea = side => visibleAreaBefore + 2 * side ** 2;
    const coasterSide = findRoot(
      side => {
        const coveredArea = 2 * side ** 2 - (side / 2) ** 2;
        return calculateMatArea(side) - coveredArea - visibleAreaAfter;
      },
      0,
      100,
    );
    return calculateMatArea(coasterSide);
  },

  'kangaroo-5-0084': () => {
    const shadedArea = 157;
    const whiteArea = 143;
    const boardCount = 5;
    const boardArea = (shadedArea + whiteArea) / boardCount;
    // The area below a straight line increases by a constant step from board to board.
    const middleAreas = listTuples(listRange(1, boardArea), 2)
      .map(([firstArea, step]) =>
        listRange(0, boardCount - 1).map(index => firstArea + index * step),
      )
      .filter(lowerAreas => lowerAreas.at(-1) < boardArea)
      .map(lowerAreas =>
        lowerAreas.map((area, index) =>
          index % 2 === 0 ? area : boardArea - area,
        ),
      )
      .filter(paintedAreas => calculateSum(paintedAreas) === shadedArea)
      .map(paintedAreas => paintedAreas[2]);
    return getCommonValue(middleAreas);
  },

  'kangaroo-5-0085': () => {
    const bladeCount = 3;
    const gapAngle = 85;
    return findRoot(
      bladeAngle => bladeCount * (bladeAngle + gapAngle) - 360,
      0,
      360,
    );
  },

  'kangaroo-5-0086': () => {
    const shadedSum = 125;
    const dottedSum = 97;
    // Counterclockwise from the right, slices 1, 4 and 7 are shaded and slices 2, 5 and 8 are dotted.
    // Slices 5 apart are vertical angles, so the shaded slices equal 1, 4, 2 and the dotted slices equal 2, 0, 3.
    return getOnlyElement(
      listRange(1, dottedSum).filter(cherryAngle => {
        const otherShadedSum = shadedSum - cherryAngle;
        const otherDottedSum = dottedSum - cherryAngle;
        return cherryAngle + otherShadedSum + otherDottedSum === 180;
      }),
    );
  },

  'kangaroo-5-0087': () => {
    const wireLength = 20;
    const firstBend = 3;
    const marks = [6, 11, 13, 15, 17];
    return getOnlyElement(
      marks.filter(mark => {
        const [shortest, middle, longest] = sortNumbers([
          firstBend,
          mark - firstBend,
          wireLength - mark,
        ]);
        return shortest + middle > longest;
      }),
    );
  },

  'kangaroo-5-0088': () => {
    const repeatedMoves = ['right', 'right', 'right', 'up', 'up'];
    const coordinateSum = 64;
    const moves = listRange(0, coordinateSum - 1).map(
      index => repeatedMoves[index % repeatedMoves.length],
    );
    return countOccurrences(moves, 'right');
  },

  'kangaroo-5-0089': () => {
    const stickLength = 12;
    const cutCount = 3;
    const cubeCount = cutCount + 1;
    return cubeCount * (stickLength / cubeCount) ** 3;
  },
};
