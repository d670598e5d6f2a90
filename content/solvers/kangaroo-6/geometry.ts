import {
  calculateCellPerimeter,
  hasCell,
  haveSameShape,
  listAdjacentCells,
  listOrientations,
  parseCells,
} from '../support/cells';
import {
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
  listTuples,
} from '../support/combinatorics';
import {
  findOppositeCellIndex,
  foldCubeNet,
  OPPOSITE_FACES,
} from '../support/cubeNets';
import {
  getGridRows,
  getPanels,
  listGridCells,
  listShapes,
  readGridSymbols,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import {
  calculateDistance,
  calculatePolygonArea,
  intersectLines,
} from '../support/geometry';
import { translateCells } from '../support/grids';
import { calculateModulo } from '../support/numbers';
import { haveSamePoints, reflectPoint } from '../support/polygons';
import { findRoot, listReachableStates } from '../support/search';
import {
  areEqual,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns every selection of `subsets` that contains each of `keys` exactly once. */
function listExactCovers(keys, subsets) {
  if (keys.length === 0) {
    return [[]];
  }
  const usableSubsets = subsets.filter(subset =>
    subset.every(key => keys.includes(key)),
  );
  return usableSubsets
    .filter(subset => subset.includes(keys[0]))
    .flatMap(subset =>
      listExactCovers(
        keys.filter(key => !subset.includes(key)),
        usableSubsets,
      ).map(cover => [subset, ...cover]),
    );
}

/** Returns the cells that `piece` covers in each rotation and position where its symbols match those of the square `board`. */
function listMatchingPlacements(piece, board) {
  const offsets = listTuples(listRange(0, board.length - 1), 2);
  const rotations = [piece];
  while (rotations.length < 4) {
    rotations.push(
      listColumns(rotations.at(-1).map(row => [...row])).map(column =>
        column.reverse().join(''),
      ),
    );
  }
  return rotations.flatMap(rows => {
    const cells = parseCells(rows, '#.');
    const symbols = cells.map(([row, column]) => rows[row][column]);
    return offsets
      .map(offset => translateCells(cells, offset))
      .filter(placement =>
        placement.every(
          ([row, column], index) => board[row]?.[column] === symbols[index],
        ),
      );
  });
}

function calculateRectArea({ rect: [, , width, height] }) {
  return width * height;
}

/** Returns the sides of the largest squares cut one after another from a `width` by `height` rectangle. */
function listCutSquareSides(width, height) {
  const side = Math.min(width, height);
  if (width === height) {
    return [side];
  }
  return [side, ...listCutSquareSides(side, Math.abs(width - height))];
}

export const solvers: Solvers = {
  'kangaroo-6-0061': ({ figure, choiceFigures }) => {
    const frameKeys = listGridCells(figure).map(String);
    const offsets = listGridCells(figure, '#_');
    return findChoiceLetter(choiceFigures, choice => {
      const placements = listOrientations(listGridCells(choice)).flatMap(
        cells =>
          offsets.map(offset => translateCells(cells, offset).map(String)),
      );
      return listExactCovers(frameKeys, placements).length > 0;
    });
  },

  'kangaroo-6-0062': ({ figure }) => {
    const rugCount = 3;
    const rugSide = 3;
    const { rows, legend } = requireFigure(figure, 'grid');
    const clues = listGridCells(figure, 'ab');
    const countRugs = (rugs, [row, column]) =>
      rugs.filter(
        ([top, left]) =>
          top <= row &&
          row < top + rugSide &&
          left <= column &&
          column < left + rugSide,
      ).length;
    return getCommonValue(
      listTuples(listTuples(listRange(0, rows.length - rugSide), 2), rugCount)
        .filter(rugs =>
          clues.every(
            ([row, column]) =>
              countRugs(rugs, [row, column]) ===
              Number(legend[rows[row][column]].text),
          ),
        )
        .map(
          rugs =>
            listGridCells(figure, 'ab.').filter(
              cell => countRugs(rugs, cell) === 0,
            ).length,
        ),
    );
  },

  'kangaroo-6-0063': ({ figure, choiceFigures }) => {
    const boardKeys = listGridCells(figure, '#.').map(String);
    // A placement also covers the index of its piece, so that each piece is used exactly once.
    const placements = choiceFigures.flatMap((piece, index) =>
      listMatchingPlacements(getGridRows(piece), getGridRows(figure)).map(
        cells => [...cells.map(String), index],
      ),
    );
    return findChoiceLetter(choiceFigures, extraPiece => {
      const pieceIndices = [...choiceFigures.keys()].filter(
        index => choiceFigures[index] !== extraPiece,
      );
      return (
        listExactCovers([...boardKeys, ...pieceIndices], placements).length > 0
      );
    });
  },

  'kangaroo-6-0064': ({ figure }) => {
    const panelPerimeter = 2 * (8 + 6);
    const pieceCount = 12;
    const seamLength = 41;
    const symbols = [...'abcde'];
    const squareIndex = symbols.indexOf('b');
    const perimeters = symbols.map(symbol =>
      calculateCellPerimeter(listGridCells(figure, symbol)),
    );
    return getCommonValue(
      listCompositions(pieceCount, symbols.length, 0)
        .filter(
          counts =>
            calculateSum(
              counts.map((count, index) => count * perimeters[index]),
            ) ===
            panelPerimeter + 2 * seamLength,
        )
        .map(counts => counts[squareIndex]),
    );
  },

  'kangaroo-6-0065': ({ figure, choiceFigures }) => {
    const listMirrorPictures = lines =>
      listRange(1, lines.length - 1).flatMap(index => [
        [...lines.slice(0, index), ...lines.slice(0, index).reverse()],
        [...lines.slice(index).reverse(), ...lines.slice(index)],
      ]);
    const card = readGridSymbols(figure);
    const pictures = [
      ...listMirrorPictures(card),
      ...listMirrorPictures(listColumns(card)).map(listColumns),
    ];
    return findChoiceLetter(
      choiceFigures,
      choice =>
        !pictures.some(picture => areEqual(picture, readGridSymbols(choice))),
    );
  },

  'kangaroo-6-0066': () => {
    const matchedDots = [
      [4, 11],
      [19, 30],
    ];
    return getOnlyElement(
      listRange(Math.max(...matchedDots.flat()), 100).filter(dotCount =>
        listRange(0, dotCount, 0.5).some(foldPosition =>
          matchedDots.every(
            ([source, target]) =>
              calculateModulo(2 * foldPosition - source, dotCount) ===
              target % dotCount,
          ),
        ),
      ),
    );
  },

  'kangaroo-6-0067': ({ figure }) => {
    const rows = getGridRows(figure);
    const outlineSize = 4;
    const listImageCells = ([row, column]) => {
      const rotatedCell = [rows.length - 1 - row, rows[0].length - 1 - column];
      return column < outlineSize
        ? [rotatedCell, [column, row]]
        : [rotatedCell];
    };
    return listDistinct(
      listGridCells(figure)
        .flatMap(cell => listReachableStates(cell, listImageCells))
        .map(({ state }) => state),
    ).length;
  },

  'kangaroo-6-0068': ({ figure, choiceFigures }) => {
    const roundingTolerance = 0.01;
    const [sheet, packet] = getPanels(figure);
    const foldLines = listCombinations(
      sheet.shapes.find(shape => shape.dashed).polygon,
      2,
    );
    const punch = getOnlyElement(listShapes(packet, 'circle')).circle;
    const holes = [punch, ...foldLines.map(line => reflectPoint(punch, line))];
    return findChoiceLetter(choiceFigures, choice =>
      haveSamePoints(
        listShapes(choice, 'circle').map(shape => shape.circle),
        holes,
        roundingTolerance,
      ),
    );
  },

  'kangaroo-6-0069': ({ choices }) => {
    const clockwiseNotchCounts = [1, 2, 4, 3];
    const layerCount = 4;
    // The two folded edges are adjacent, and a notch on a fold makes one hole for each two layers.
    const holeCounts = clockwiseNotchCounts.map(
      (count, index) =>
        ((count + clockwiseNotchCounts.at(index - 1)) * layerCount) / 2,
    );
    return getOnlyElement(
      choices.map(Number).filter(count => !holeCounts.includes(count)),
    );
  },

  'kangaroo-6-0070': () => {
    const roundCount = 15;
    const diamondCount = 8;
    // Along each axis, the inner lines alternate between the two edges of the folded packet.
    const axes = listCartesianProduct([
      listRange(1, 2 * roundCount + 2),
      [0, 1],
    ]).map(([length, parity]) => {
      const roundLineCount = listRange(1, length - 1).filter(
        line => line % 2 === parity,
      ).length;
      return {
        length,
        roundLineCount,
        diamondLineCount: length - 1 - roundLineCount,
      };
    });
    return getCommonValue(
      listTuples(axes, 2)
        .filter(
          ([across, down]) =>
            across.roundLineCount * down.roundLineCount === roundCount &&
            across.diamondLineCount * down.diamondLineCount === diamondCount,
        )
        .map(([across, down]) => across.length * down.length),
    );
  },

  'kangaroo-6-0071': ({ figure, choiceFigures }) => {
    const profile = listColumns(requireFigure(figure, 'cubes').heights).map(
      heights => Math.max(...heights),
    );
    const holeCells = profile.flatMap((height, column) =>
      listRange(1, height).map(level => [-level, column]),
    );
    return findChoiceLetter(choiceFigures, choice =>
      haveSameShape(listGridCells(choice), holeCells),
    );
  },

  'kangaroo-6-0072': ({ figure }) => {
    const targetHeight = 2;
    // The cubes on one level of one row become one new tower.
    const newHeights = requireFigure(figure, 'cubes').heights.flatMap(row =>
      listRange(1, Math.max(...row)).map(
        level => row.filter(height => height >= level).length,
      ),
    );
    return countOccurrences(newHeights, targetHeight);
  },

  'kangaroo-6-0073': () => {
    // Coordinates count from the left, the front and the top.
    const dimensions = [5, 4, 3];
    const verticalAxis = 2;
    const showsHole = [true, false, false, true, false];
    const beads = listCartesianProduct(
      dimensions.map(size => listRange(0, size - 1)),
    );
    const canHaveAxis = ([x, y, z], axis) =>
      y > 0 || z > 0 || showsHole[x] === (axis === verticalAxis);
    const tunnels = dimensions.flatMap((size, axis) =>
      beads
        .filter(bead => bead[axis] === 0)
        .map(start =>
          listRange(0, size - 1).map(position =>
            start.map((value, index) => (index === axis ? position : value)),
          ),
        )
        .filter(tunnel => tunnel.every(bead => canHaveAxis(bead, axis))),
    );
    return getCommonValue(
      listExactCovers(
        beads.map(String),
        tunnels.map(tunnel => tunnel.map(String)),
      ).map(cover => cover.length),
    );
  },

  'kangaroo-6-0074': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, ({ rows }) => {
      const cells = rows.flatMap((faces, row) =>
        faces.flatMap((face, column) =>
          face.text === '.' ? [] : [[row, column]],
        ),
      );
      const lid = cells
        .flatMap(listAdjacentCells)
        .find(cell => !hasCell(cells, cell) && foldCubeNet([...cells, cell]));
      const [bottomRow, bottomColumn] =
        cells[findOppositeCellIndex([...cells, lid], cells.length)];
      return rows[bottomRow][bottomColumn].shape === 'star';
    }),

  'kangaroo-6-0075': ({ figure }) => {
    const numbers = listRange(1, 8);
    const squares = listShapes(figure, 'rect');
    const foldedCells = foldCubeNet(squares.map(({ rect: [x, y] }) => [-y, x]));
    const corners = listCartesianProduct([
      ['right', 'left'],
      ['front', 'back'],
      ['top', 'bottom'],
    ]);
    const clues = squares.flatMap(({ label }, squareIndex) => {
      const cornerIndices = [...corners.keys()].filter(index =>
        corners[index].includes(foldedCells[squareIndex].face),
      );
      return label ? [{ sum: Number(label), cornerIndices }] : [];
    });
    const isConsistent = values =>
      clues.every(
        ({ sum, cornerIndices }) =>
          cornerIndices.at(-1) >= values.length ||
          calculateSum(cornerIndices.map(index => values[index])) === sum,
      );
    const assignments = corners.reduce(
      prefixes =>
        prefixes
          .flatMap(prefix =>
            numbers
              .filter(value => !prefix.includes(value))
              .map(value => [...prefix, value]),
          )
          .filter(isConsistent),
      [[]],
    );
    // The dot is at the bottom right corner of the last square.
    const { face, topEdge, rightEdge } = foldedCells.at(-1);
    const dotFaces = [face, OPPOSITE_FACES[topEdge], rightEdge];
    const dotIndex = corners.findIndex(corner =>
      dotFaces.every(dotFace => corner.includes(dotFace)),
    );
    return getCommonValue(assignments.map(values => values[dotIndex]));
  },

  'kangaroo-6-0076': ({ figure, choices }) => {
    const fenceLength = calculateCellPerimeter(listGridCells(figure));
    return getOnlyElement(
      choices.filter(
        label =>
          calculateCellPerimeter(listGridCells(figure, `#${label}`)) ===
          fenceLength,
      ),
    );
  },

  'kangaroo-6-0077': () => {
    const sheetPerimeter = 96;
    const perimeterSum = 180;
    return getCommonValue(
      listCompositions(sheetPerimeter / 2, 2)
        .map(([width, height]) => listCutSquareSides(width, height))
        .filter(sides => 4 * calculateSum(sides) === perimeterSum)
        .map(sides => sides.at(-1)),
    );
  },

  'kangaroo-6-0078': ({ figure }) => {
    const coveredArea = 40;
    const [postcardArea, ...stampAreas] = listShapes(figure, 'rect').map(
      calculateRectArea,
    );
    return (coveredArea * postcardArea) / calculateSum(stampAreas);
  },

  'kangaroo-6-0079': () => {
    const [pondWidth, pondHeight] = [7, 3];
    const [upperLawnArea, lowerLawnArea] = [111, 167];
    // The chain of squares is symmetric about the diagonal of its bounding square, so both lawns have equal areas inside that square.
    const boundingSide = findRoot(
      side =>
        upperLawnArea - pondHeight * side - (lowerLawnArea - pondWidth * side),
      0,
      100,
    );
    const gardenArea = (boundingSide + pondWidth) * (boundingSide + pondHeight);
    return gardenArea - upperLawnArea - lowerLawnArea - pondWidth * pondHeight;
  },

  'kangaroo-6-0080': () => {
    const pieceCount = 5;
    const triangleBase = 10;
    return getCommonValue(
      listRange(1, 10).map(
        height =>
          (pieceCount *
            calculatePolygonArea([
              [0, 0],
              [triangleBase, 0],
              [0, height],
            ])) /
          height,
      ),
    );
  },

  'kangaroo-6-0081': () => {
    const observations = [
      { seconds: 3, area: 24 },
      { seconds: 29, area: 40 },
    ];
    return getOnlyElement(
      listTuples(listRange(0.5, 40, 0.5), 2)
        .filter(([width, height]) =>
          observations.every(({ seconds, area }) => {
            const altitude = Math.min(
              seconds,
              height,
              2 * height + width - seconds,
            );
            return (width * altitude) / 2 === area;
          }),
        )
        .map(([width, height]) => (width * height) / 2),
    );
  },

  'kangaroo-6-0082': () => {
    const radii = [5, 10, 5];
    const pullDistance = 12;
    const calculateBlindArea = length =>
      calculateSum(
        radii.map(radius => 2 * radius * length + (Math.PI * radius ** 2) / 2),
      );
    return calculateBlindArea(pullDistance) - calculateBlindArea(0);
  },

  'kangaroo-6-0083': ({ figure }) => {
    const shadedArea = 27;
    const shadedStripBottoms = [1, 4];
    const rectangle = listShapes(figure, 'polygon').at(-1).polygon;
    const [bottom, right, top, left] = rectangle;
    const calculateWidth = y => {
      const calculateX = edge =>
        intersectLines(edge, [
          [0, y],
          [1, y],
        ])[0];
      return (
        Math.min(calculateX([bottom, right]), calculateX([right, top])) -
        Math.max(calculateX([bottom, left]), calculateX([left, top]))
      );
    };
    const stripAreas = shadedStripBottoms.map(
      y => (calculateWidth(y) + calculateWidth(y + 1)) / 2,
    );
    return (
      (shadedArea * calculatePolygonArea(rectangle)) / calculateSum(stripAreas)
    );
  },

  'kangaroo-6-0084': () => {
    const ribCount = 9;
    const markedAngle = { firstRib: 2, lastRib: 5, degrees: 54 };
    const gapDegrees =
      markedAngle.degrees / (markedAngle.lastRib - markedAngle.firstRib);
    return gapDegrees * (ribCount - 1);
  },

  'kangaroo-6-0085': () => {
    const gapDegrees = 74;
    const reflex = 360 - gapDegrees;
    return findRoot(
      tip => {
        const interiorAngles = [90, tip, reflex, tip, reflex, tip, reflex, tip];
        return calculateSum(interiorAngles.map(angle => 180 - angle)) - 360;
      },
      0,
      90,
    );
  },

  'kangaroo-6-0086': ({ choices }) =>
    getOnlyElement(
      choices.filter(choice => {
        const angles = choice.match(/\d+/g).map(Number);
        const lostAngle = 180 - calculateSum(angles);
        return lostAngle > 0 && new Set([...angles, lostAngle]).size < 3;
      }),
    ),

  'kangaroo-6-0087': () => {
    const width = 14;
    const height = 9;
    const bottomLeftRadius = height;
    const bottomRightRadius = width - bottomLeftRadius;
    const topRightRadius = height - bottomRightRadius;
    return width - topRightRadius;
  },

  'kangaroo-6-0088': () => {
    const copiedPoints = [
      [4, 1],
      [6, 2],
      [8, 7],
      [9, 3],
    ];
    const swappedCount = 2;
    const listSquaredDistances = points =>
      sortNumbers(
        listCombinations(points, 2).map(pair =>
          Math.round(calculateDistance(...pair) ** 2),
        ),
      );
    const squareRatios = [1, 1, 1, 1, 2, 2];
    return getCommonValue(
      listCombinations(copiedPoints, swappedCount)
        .map(swapped =>
          copiedPoints.map(point =>
            swapped.includes(point) ? [point[1], point[0]] : point,
          ),
        )
        .map(listSquaredDistances)
        .filter(values =>
          areEqual(
            values.map(value => value / values[0]),
            squareRatios,
          ),
        )
        .map(([squaredSide]) => squaredSide),
    );
  },

  'kangaroo-6-0089': () => {
    const baseWidth = 10;
    const neckWidth = 4;
    const neckHeight = 5;
    const inkDepth = 3;
    const calculateInvertedArea = depth =>
      neckWidth * Math.min(depth, neckHeight) +
      baseWidth * Math.max(0, depth - neckHeight);
    return findRoot(
      depth => calculateInvertedArea(depth) - baseWidth * inkDepth,
      0,
      neckHeight + inkDepth,
    );
  },

  'kangaroo-6-0090': () => {
    const height = 5;
    const totalSurfaceArea = 1440;
    // A block is two sections of one depth, side by side. A section is a layer of equal cubes under another such layer.
    const listSections = depth =>
      listCartesianProduct([listRange(1, 30), listCompositions(height, 2)])
        .filter(([width, edges]) =>
          edges.every(edge => width % edge === 0 && depth % edge === 0),
        )
        .map(([width, edges]) => ({
          volume: width * depth * height,
          surfaceArea: calculateSum(
            edges.map(edge => (width / edge) * (depth / edge) * 6 * edge ** 2),
          ),
        }));
    return getCommonValue(
      listRange(1, 30)
        .flatMap(depth => listTuples(listSections(depth), 2))
        .filter(
          ([left, right]) =>
            left.surfaceArea + right.surfaceArea === totalSurfaceArea,
        )
        .map(([left, right]) => left.volume + right.volume),
    );
  },
};
