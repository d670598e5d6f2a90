import { hasCell, listAdjacentCells, parseCells } from '../support/cells';
import {
  calculateMean,
  calculateSum,
  getOnlyElement,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { findOppositeCellIndex, OPPOSITE_FACES } from '../support/cubeNets';
import {
  getPanels,
  listGridCells,
  listShapes,
  readGridNumbers,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculateDistance, listEdges, rotatePoint } from '../support/geometry';
import { calculateModulo, isCloseTo } from '../support/numbers';
import { hasPoint, isInsidePolygon } from '../support/polygons';
import { findRoot, listReachableStates } from '../support/search';
import { parseTime } from '../support/time';
import {
  areEqual,
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

const QUARTER_TURNS = [0, 90, 180, 270];
const JIGSAW_SIDES = { dent: -1, flat: 0, knob: 1 };

function listCyclicShifts(items) {
  return items.map((_, index) => [
    ...items.slice(index),
    ...items.slice(0, index),
  ]);
}

/** Returns a key that ignores the order of `points` and rounds coordinates to tenths. */
function createPointSetKey(points) {
  return points
    .map(point => point.map(value => Math.round(value * 10)).join(','))
    .sort()
    .join(' ');
}

/** Returns the vertices of a rectangle or polygon, or the center of a circle, resolving names in `namedPoints`. */
function listShapePoints(shape, namedPoints = {}) {
  if (shape.kind === 'circle') {
    return [shape.circle];
  }
  if (shape.kind === 'rect') {
    const [x, y, width, height] = shape.rect;
    return listCartesianProduct([
      [x, x + width],
      [y, y + height],
    ]);
  }
  const points =
    typeof shape.polygon === 'string'
      ? shape.polygon.split(' ')
      : shape.polygon;
  return points.map(point =>
    typeof point === 'string' ? namedPoints[point] : point,
  );
}

/** Returns a sorted key for each of `shapes`, made of its fill and its points after `transformPoint`. */
function listShapeKeys({ shapes, points }, transformPoint = point => point) {
  return shapes
    .map(
      shape =>
        `${shape.fill} ${createPointSetKey(listShapePoints(shape, points).map(transformPoint))}`,
    )
    .sort();
}

function calculateDirectionDegrees([start, end]) {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

/** Returns the copies of `polygon`, flipped or not, that share a whole edge with `outline`. */
function listEdgePlacements(polygon, outline) {
  const lengthTolerance = 0.02;
  const flippedPolygon = polygon.map(([x, y]) => [-x, y]).reverse();
  return [polygon, flippedPolygon].flatMap(vertices =>
    listCartesianProduct([listEdges(vertices), listEdges(outline)])
      .filter(
        ([source, target]) =>
          Math.abs(
            calculateDistance(...source) - calculateDistance(...target),
          ) < lengthTolerance,
      )
      .map(([source, target]) => {
        const degrees =
          calculateDirectionDegrees(target) - calculateDirectionDegrees(source);
        const [sourceStart] = source;
        const [targetStart] = target;
        return vertices
          .map(vertex =>
            vertex.map(
              (value, axis) => value - sourceStart[axis] + targetStart[axis],
            ),
          )
          .map(vertex => rotatePoint(vertex, degrees, targetStart));
      }),
  );
}

/** Returns the number of sides of the union of `triangles`, equilateral tiles that share vertex objects. */
function countOutlineSides(triangles) {
  const tilesPerStraightAngle = 3;
  const vertices = triangles.flat();
  return [...new Set(vertices)].filter(
    vertex => countOccurrences(vertices, vertex) % tilesPerStraightAngle !== 0,
  ).length;
}

/** Returns the greatest number of disjoint pairs of one of `cells` and an adjacent one of `partnerCells`. */
function calculateMaxMatching(cells, partnerCells) {
  if (cells.length === 0) {
    return 0;
  }
  const [cell, ...otherCells] = cells;
  const pairedSizes = partnerCells
    .filter(partner => hasCell(listAdjacentCells(cell), partner))
    .map(
      partner =>
        1 +
        calculateMaxMatching(
          otherCells,
          partnerCells.filter(other => other !== partner),
        ),
    );
  return Math.max(
    calculateMaxMatching(otherCells, partnerCells),
    ...pairedSizes,
  );
}

/** Returns the `JIGSAW_SIDES` values of the top, right, bottom and left sides of a jigsaw piece. */
function readJigsawSides({ region }) {
  const vertices = region.filter(step => !step.arc);
  const center = listColumns(vertices).map(
    values => (Math.min(...values) + Math.max(...values)) / 2,
  );
  const sideDirections = [90, 0, 270, 180];
  return sideDirections.map(direction => {
    const arcStep = region.find(
      step =>
        step.arc &&
        calculateModulo(
          Math.round(calculateDirectionDegrees([center, step.arc])),
          360,
        ) === direction,
    );
    if (!arcStep) {
      return JIGSAW_SIDES.flat;
    }
    // The outline runs counterclockwise, so a clockwise arc curves inward.
    return arcStep.clockwise ? JIGSAW_SIDES.dent : JIGSAW_SIDES.knob;
  });
}

/** Returns true when `pieces` complete the rectangle of `size` that `placedPieces` begin in reading order. */
function canAssembleJigsaw(pieces, size, placedPieces = []) {
  if (pieces.length === 0) {
    return true;
  }
  const row = Math.floor(placedPieces.length / size.columnCount);
  const column = placedPieces.length % size.columnCount;
  const isBorder = [
    row === 0,
    column === size.columnCount - 1,
    row === size.rowCount - 1,
    column === 0,
  ];
  const [top, right, bottom, left] = listRange(0, 3);
  const canPlace = sides =>
    sides.every(
      (side, index) => (side === JIGSAW_SIDES.flat) === isBorder[index],
    ) &&
    (isBorder[top] ||
      sides[top] === -placedPieces.at(-size.columnCount)[bottom]) &&
    (isBorder[left] || sides[left] === -placedPieces.at(-1)[right]);
  return pieces.some(piece =>
    listCyclicShifts(piece)
      .filter(canPlace)
      .some(sides =>
        canAssembleJigsaw(
          pieces.filter(other => other !== piece),
          size,
          [...placedPieces, sides],
        ),
      ),
  );
}

/** Returns every final stack from folding `sheet` in half repeatedly. `sheet` is a matrix of stacks, each listed top layer first. */
function listSheetStacks(sheet) {
  if (sheet.length === 1 && sheet[0].length === 1) {
    const [[stack]] = sheet;
    return [stack, [...stack].reverse()];
  }
  return [sheet, listColumns(sheet)]
    .filter(rows => rows.length > 1)
    .flatMap(rows => [rows, [...rows].reverse()])
    .map(rows =>
      rows
        .slice(0, rows.length / 2)
        .map((stacks, row) =>
          stacks.map((stack, column) =>
            [...rows.at(-1 - row)[column]].reverse().concat(stack),
          ),
        ),
    )
    .flatMap(listSheetStacks);
}

export const solvers: Solvers = {
  'kangaroo-4-0061': ({ figure, choiceFigures }) => {
    const shadow = getOnlyElement(listShapes(figure, 'polygon')).polygon;
    const samplePoints = listTuples(listRange(-1.05, 8, 0.5), 2);
    const sampleCoverage = polygon =>
      samplePoints.map(point => isInsidePolygon(polygon, point));
    const shadowCoverage = sampleCoverage(shadow);
    return findChoiceLetter(choiceFigures, choice => {
      const shape = getOnlyElement(choice.shapes);
      const polygon =
        shape.polygon ??
        listRange(1, shape.regular).map(index =>
          rotatePoint([shape.r, 0], (360 * index) / shape.regular),
        );
      const placementsByKey = new Map(
        listEdgePlacements(polygon, shadow).map(placement => [
          createPointSetKey(placement),
          placement,
        ]),
      );
      const coverages = [...placementsByKey.values()].map(sampleCoverage);
      return listCombinations(coverages, 2).some(([first, second]) =>
        shadowCoverage.every(
          (isDark, index) => isDark === (first[index] || second[index]),
        ),
      );
    });
  },

  'kangaroo-4-0062': () => {
    const targetSideCount = 7;
    const vertexCountsByRow = [1, 2, 3, 4, 3];
    const vertices = vertexCountsByRow.flatMap((count, row) =>
      listRange(1, count).map(index => [
        index - count / 2,
        (row * Math.sqrt(3)) / 2,
      ]),
    );
    const tiles = listCombinations(vertices, 3).filter(triangle =>
      listEdges(triangle).every(edge =>
        isCloseTo(calculateDistance(...edge), 1),
      ),
    );
    return tiles.filter(tile => {
      const otherTiles = tiles.filter(other => other !== tile);
      const isOnBoundary = listEdges(tile).some(
        edge =>
          !otherTiles.some(other =>
            edge.every(vertex => other.includes(vertex)),
          ),
      );
      return isOnBoundary && countOutlineSides(otherTiles) === targetSideCount;
    }).length;
  },

  'kangaroo-4-0063': ({ figure, choiceFigures }) => {
    // Shapes are drawn from the bottom of the pile to the top.
    const { shapes } = requireFigure(figure, 'geometry');
    const remainingShapes = shapes.filter(shape => shape !== shapes.at(-2));
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(choice.shapes, remainingShapes),
    );
  },

  'kangaroo-4-0064': ({ figure }) =>
    calculateMaxMatching(
      listGridCells(figure, 't'),
      listGridCells(figure, 'b'),
    ),

  'kangaroo-4-0065': ({ figure, choiceFigures }) => {
    const patchCount = 9;
    const readClockwise = ({ rows: [top, bottom] }) => [
      top[0],
      top[1],
      bottom[1],
      bottom[0],
    ];
    // Each block is read from the quilt's center, so its last patch is the second patch of the next block clockwise.
    const isQuilt = blocks =>
      listEdges(blocks).every(
        ([block, next]) => block[0] === next[0] && block[3] === next[1],
      );
    return findChoiceLetter(choiceFigures, choice => {
      const photos = [...getPanels(figure), choice].map(readClockwise);
      return (
        new Set(photos.flat()).size === patchCount &&
        listCartesianProduct(photos.map(listCyclicShifts)).some(
          ([first, ...others]) =>
            listPermutations(others).some(order => isQuilt([first, ...order])),
        )
      );
    });
  },

  'kangaroo-4-0066': ({ figure, choiceFigures }) => {
    const size = { rowCount: 3, columnCount: 4 };
    return findChoiceLetter(choiceFigures, choice => {
      const pieces = [
        ...listShapes(figure, 'region'),
        ...listShapes(choice, 'region'),
      ].map(readJigsawSides);
      const hasDentForEveryKnob = calculateSum(pieces.flat()) === 0;
      return hasDentForEveryKnob && canAssembleJigsaw(pieces, size);
    });
  },

  'kangaroo-4-0067': ({ choiceFigures }) => {
    const expectedCount = 3;
    const listVertices = ({ polygon, regular, r }) => {
      if (regular) {
        return listRange(1, regular).map(index =>
          rotatePoint([r, 0], (360 * index) / regular),
        );
      }
      return polygon.map(point =>
        point.polar ? rotatePoint([point.polar[0], 0], point.polar[1]) : point,
      );
    };
    return findChoiceLetter(choiceFigures, choice => {
      const vertices = listVertices(getOnlyElement(choice.shapes));
      const center = listColumns(vertices).map(calculateMean);
      const fittingTurns = listRange(0, 359).filter(degrees =>
        vertices.every(vertex =>
          hasPoint(vertices, rotatePoint(vertex, degrees, center)),
        ),
      );
      return fittingTurns.length === expectedCount;
    });
  },

  'kangaroo-4-0068': ({ figure }) => {
    const { points } = requireFigure(figure, 'geometry');
    const [shaded, dashed] = listShapes(figure, 'polygon').map(
      shape => shape.polygon,
    );
    const pinLabel = getOnlyElement(
      Object.keys(points).filter(label =>
        [90, -90].some(
          degrees =>
            createPointSetKey(
              shaded.map(vertex => rotatePoint(vertex, degrees, points[label])),
            ) === createPointSetKey(dashed),
        ),
      ),
    );
    return `Dot ${pinLabel}`;
  },

  'kangaroo-4-0069': ({ figure }) => {
    const tokens = listGridCells(figure, 'o');
    return listCartesianProduct([tokens, listGridCells(figure, '.')]).filter(
      ([source, target]) => {
        const movedTokens = tokens.map(token =>
          token === source ? target : token,
        );
        return movedTokens.every(([row, column]) =>
          hasCell(movedTokens, [column, row]),
        );
      },
    ).length;
  },

  'kangaroo-4-0070': () => {
    const beadCount = 14;
    const removedCount = 3;
    const isPalindrome = beads => areEqual(beads, [...beads].reverse());
    const row = getOnlyElement(
      listTuples(['black', 'white'], beadCount / 2)
        .map(half => [...half, ...[...half].reverse()])
        .filter(
          beads =>
            beads[0] === 'black' &&
            beads.includes('white') &&
            isPalindrome(beads.slice(0, -removedCount)),
        ),
    );
    return countOccurrences(row, 'white');
  },

  'kangaroo-4-0071': ({ figure, choiceFigures }) => {
    const layerCount = 4;
    const [stackX, , layerWidth] = listShapes(figure, 'rect').at(-1).rect;
    const hole = getOnlyElement(listShapes(figure, 'polygon')).polygon;
    const holes = [hole.map(([x, y]) => [x - stackX, y])];
    for (const foldIndex of listRange(1, layerCount - 1)) {
      const foldX = foldIndex * layerWidth;
      holes.push(holes.at(-1).map(([x, y]) => [2 * foldX - x, y]));
    }
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(
        listShapes(choice, 'polygon').map(shape =>
          createPointSetKey(shape.polygon),
        ),
        holes.map(createPointSetKey),
      ),
    );
  },

  'kangaroo-4-0072': ({ figure }) => {
    const firstPinNumbers = [4, 23];
    const secondPinNumber = 9;
    const secondPinLayerCount = 4;
    const rows = readGridNumbers(figure);
    const cells = listTuples(listRange(0, rows.length - 1), 2);
    const getNumber = ([row, column]) => rows[row][column];
    const listPinnedNumbers = (value, foldLines) => {
      const foldCell = cell =>
        cell.map((index, axis) => Math.abs(index + 0.5 - foldLines[axis]));
      const pinPosition = foldCell(
        cells.find(cell => getNumber(cell) === value),
      );
      return cells
        .filter(cell => areEqual(foldCell(cell), pinPosition))
        .map(getNumber);
    };
    return calculateSum(
      getOnlyElement(
        listTuples(listRange(1, rows.length - 1), 2)
          .filter(foldLines =>
            listPinnedNumbers(firstPinNumbers[0], foldLines).includes(
              firstPinNumbers[1],
            ),
          )
          .map(foldLines => listPinnedNumbers(secondPinNumber, foldLines))
          .filter(numbers => numbers.length === secondPinLayerCount),
      ),
    );
  },

  'kangaroo-4-0073': ({ figure, choiceFigures }) => {
    const { rows, legend } = requireFigure(figure, 'grid');
    const sheet = rows.map(row =>
      [...row].map(symbol => [legend[symbol]?.object]),
    );
    const bottomObjects = listSheetStacks(sheet)
      .filter(stack => stack[0] === 'crown')
      .map(stack => stack.at(-1));
    return findChoiceLetter(choiceFigures, choice =>
      bottomObjects.includes(choice.legend.x.object),
    );
  },

  'kangaroo-4-0074': ({ choiceFigures }) => {
    const maxClimb = 1;
    const floorCell = [-1, -1];
    return findChoiceLetter(choiceFigures, ({ heights }) => {
      const cells = listCartesianProduct([
        listRange(-1, heights.length),
        listRange(-1, heights[0].length),
      ]);
      const getHeight = ([row, column]) => heights[row]?.[column] ?? 0;
      return listReachableStates(floorCell, cell =>
        listAdjacentCells(cell).filter(
          next =>
            hasCell(cells, next) &&
            getHeight(next) - getHeight(cell) <= maxClimb,
        ),
      ).some(({ state }) => getHeight(state) === Math.max(...heights.flat()));
    });
  },

  'kangaroo-4-0075': ({ figure }) =>
    calculateSum(requireFigure(figure, 'cubes').heights.flat()),

  'kangaroo-4-0076': ({ figure }) => {
    const { heights } = requireFigure(figure, 'cubes');
    const cubes = heights.flatMap((towers, row) =>
      towers.flatMap((height, column) =>
        listRange(1, height).map(level => [row, column, level]),
      ),
    );
    const hasNeighbor = (cube, axis, offset) => {
      const neighbor = cube.map((value, index) =>
        index === axis ? value + offset : value,
      );
      return cubes.some(other => areEqual(other, neighbor));
    };
    return listRange(0, 2).flatMap(axis =>
      cubes.filter(
        middle => hasNeighbor(middle, axis, -1) && hasNeighbor(middle, axis, 1),
      ),
    ).length;
  },

  'kangaroo-4-0077': () => {
    const targetCounts = [1, 2, 3, 4, 5, 6];
    const targetTotal = calculateSum(targetCounts);
    const faceNames = Object.keys(OPPOSITE_FACES);
    // A small cube is the list of the big cube's faces that show it. The descending order bounds the search.
    const cubes = listCartesianProduct([
      ['left', null, 'right'],
      ['top', null, 'bottom'],
      ['front', null, 'back'],
    ])
      .map(faces => faces.filter(face => face !== null))
      .sort((first, second) => second.length - first.length);
    const canReachTarget = (blackSquares, startIndex, remainingCount) => {
      if (remainingCount === 0) {
        return (
          blackSquares.length === targetTotal &&
          areEqual(
            sortNumbers(
              faceNames.map(face => countOccurrences(blackSquares, face)),
            ),
            targetCounts,
          )
        );
      }
      return cubes.some(
        (faces, index) =>
          index >= startIndex &&
          blackSquares.length + remainingCount * faces.length >= targetTotal &&
          canReachTarget(
            [...blackSquares, ...faces],
            index + 1,
            remainingCount - 1,
          ),
      );
    };
    return listRange(1, cubes.length).find(count =>
      canReachTarget([], 0, count),
    );
  },

  'kangaroo-4-0078': ({ figure, choiceFigures }) => {
    const { points } = requireFigure(figure, 'geometry');
    const [hingeDistance] = points.b;
    const [tipDistance] = points.e;
    // Seen from above, a flap keeps its hinge while its tip moves to the center.
    const foldPoint = point =>
      point.map(value => {
        if (Math.abs(value) <= hingeDistance) {
          return value;
        }
        const fractionFromTip =
          (tipDistance - Math.abs(value)) / (tipDistance - hingeDistance);
        return Math.sign(value) * hingeDistance * fractionFromTip;
      });
    const selectPaint = picture => ({
      ...picture,
      shapes: picture.shapes.filter(
        shape => shape.fill && shape.fill !== 'white',
      ),
    });
    const views = QUARTER_TURNS.map(degrees =>
      listShapeKeys(selectPaint(figure), point =>
        rotatePoint(foldPoint(point), degrees),
      ),
    );
    return findChoiceLetter(choiceFigures, choice =>
      views.some(view => areEqual(view, listShapeKeys(selectPaint(choice)))),
    );
  },

  'kangaroo-4-0079': ({ figure }) => {
    const rows = requireFigure(figure, 'net').rows.map(row =>
      row.map(({ text }) => text || '#').join(''),
    );
    const numberedCells = [...parseCells(rows, '1'), ...parseCells(rows, '2')];
    return listPermutations(parseCells(rows, '#')).filter(emptyCells => {
      const cells = [...numberedCells, ...emptyCells];
      return cells.every(
        (_, index) => findOppositeCellIndex(cells, index) !== index + 1,
      );
    }).length;
  },

  'kangaroo-4-0080': () => {
    const width = 5;
    const height = 3;
    const spotCount = 3;
    // The first corner has the ink and starts at the origin.
    let corners = listCartesianProduct([
      [0, width],
      [0, height],
    ]);
    const spots = new Set([0]);
    while (spots.size < spotCount) {
      const pivot = findUniqueMaximum(
        corners.filter(([, y]) => y === 0),
        ([x]) => x,
      );
      corners = corners.map(corner =>
        rotatePoint(corner, -90, pivot).map(Math.round),
      );
      const [[inkX, inkY]] = corners;
      if (inkY === 0) {
        spots.add(inkX);
      }
    }
    return Math.max(...spots);
  },

  'kangaroo-4-0081': () => {
    const width = 12;
    const height = 8;
    const perimeters = { top: 28, left: 23, bottom: 30 };
    // Each fence section is named for the corner that it joins to the crossing.
    return getCommonValue(
      listRange(1, width).map(topLeft => {
        const topRight = perimeters.top - width - topLeft;
        const bottomLeft = perimeters.left - height - topLeft;
        const bottomRight = perimeters.bottom - width - bottomLeft;
        return topRight + bottomRight + height;
      }),
    );
  },

  'kangaroo-4-0082': () => {
    const squareSide = 6;
    const rugWidth = 3;
    const flatLength = 7;
    return findRoot(
      rolledLength => rugWidth * (flatLength + rolledLength) - squareSide ** 2,
      0,
      100,
    );
  },

  'kangaroo-4-0083': () => {
    const cardWidth = 6;
    const layers = [
      { width: 3, area: 10 },
      { width: 6, area: 16 },
      { width: 9, area: 15 },
    ];
    return (
      cardWidth * calculateSum(layers.map(({ width, area }) => area / width))
    );
  },

  'kangaroo-4-0084': ({ figure }) => {
    const squareArea = 9;
    const { shapes } = requireFigure(figure, 'geometry');
    const shadedSquares = listShapes(figure, 'rect').filter(
      shape => shape.fill === 'shade',
    );
    const symbols = shapes.filter(shape => shape.kind !== 'rect');
    // The symbols' areas are not given, so the result must not depend on them.
    return getCommonValue(
      listTuples([1, 2, 3], 3).map(([star, circle, regular]) => {
        const areas = { star, circle, regular };
        const areaChanges = symbols.map(({ kind, fill }) =>
          fill === 'shade' ? areas[kind] : -areas[kind],
        );
        return shadedSquares.length * squareArea + calculateSum(areaChanges);
      }),
    );
  },

  'kangaroo-4-0085': ({ figure }) => {
    const [withoutCircle, withoutStar, withoutBoth] = getPanels(figure).map(
      panel => Number(panel.caption),
    );
    return getOnlyElement(
      listRange(1, 100).filter(sliceArea => {
        const circleArea = sliceArea - withoutCircle;
        const starArea = sliceArea - withoutStar;
        return sliceArea - circleArea - starArea === withoutBoth;
      }),
    );
  },

  'kangaroo-4-0086': ({ figure, choiceFigures }) => {
    const turnDegrees = 150;
    const degreesPerMinute = 360 / 60;
    const endTime =
      parseTime(requireFigure(figure, 'clock').time) +
      turnDegrees / degreesPerMinute;
    return findChoiceLetter(
      choiceFigures,
      choice => parseTime(choice.time) === endTime,
    );
  },

  'kangaroo-4-0087': ({ figure }) => {
    const fans = [
      { center: 'o', degrees: 90 },
      { center: 'p', degrees: 180 },
    ];
    const tiles = listShapes(figure, 'sector');
    return getOnlyElement(
      listTuples(listRange(1, 89), 2)
        .map(([white, shade]) => ({ white, shade }))
        .filter(angles =>
          fans.every(
            ({ center, degrees }) =>
              calculateSum(
                tiles
                  .filter(tile => tile.sector === center)
                  .map(tile => angles[tile.fill]),
              ) === degrees,
          ),
        ),
    ).shade;
  },
};
