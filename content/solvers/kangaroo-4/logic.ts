import { hasCell, listAdjacentCells, parseCells } from '../support/cells';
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
import {
  getGridRows,
  listGridCells,
  listShapes,
  readGridNumbers,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculateDistance, rotatePoint } from '../support/geometry';
import { listNeighborIds } from '../support/graphs';
import { isCloseTo, joinDigits } from '../support/numbers';
import { listSceneObjects, listSceneTokens } from '../support/scenes';
import { findShortestDistance, listReachableStates } from '../support/search';
import {
  areEqual,
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns every sequence of `length` of `items` whose prefixes all satisfy `isValidPrefix`. */
function listValidSequences(items, length, isValidPrefix) {
  return listRange(1, length).reduce(
    prefixes =>
      prefixes.flatMap(prefix =>
        items.map(item => [...prefix, item]).filter(isValidPrefix),
      ),
    [[]],
  );
}

/** Returns true when two rectangles `[x, y, width, height]` with disjoint interiors share more than a point. */
function haveSharedEdge(first, second) {
  const overlaps = [0, 1].map(
    axis =>
      Math.min(first[axis] + first[axis + 2], second[axis] + second[axis + 2]) -
      Math.max(first[axis], second[axis]),
  );
  return Math.min(...overlaps) === 0 && Math.max(...overlaps) > 0;
}

export const solvers: Solvers = {
  'kangaroo-4-0104': ({ figure, choiceFigures }) => {
    const { curve } = getOnlyElement(listShapes(figure, 'curve'));
    const [squareX, squareY, squareSide] = getOnlyElement(
      listShapes(figure, 'rect'),
    ).rect;
    const beadCenters = {
      circle: getOnlyElement(listShapes(figure, 'circle')).circle,
      star: getOnlyElement(listShapes(figure, 'star')).at,
      triangle: getOnlyElement(listShapes(figure, 'regular')).at,
      square: [squareX + squareSide / 2, squareY + squareSide / 2],
    };
    const findCurveIndex = bead =>
      curve.indexOf(
        findUniqueMaximum(
          curve,
          point => -calculateDistance(point, beadCenters[bead]),
        ),
      );
    const order = Object.keys(beadCenters).sort(
      (first, second) => findCurveIndex(first) - findCurveIndex(second),
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(
        listSceneTokens(choice).map(token => token.shape),
        order,
      ),
    );
  },

  'kangaroo-4-0105': ({ figure }) => {
    const photoOrder = ['evergreen-tree', 'house', 'tent'];
    const spots = listShapes(figure, 'circle').filter(shape => shape.label);
    const { label } = getOnlyElement(
      spots.filter(spot => {
        const [radius, degrees] = spot.circle.polar;
        // The rotation moves the camera to [0, -radius], where it faces up.
        const calculatePhotoX = landmark => {
          const [x, y] = rotatePoint(landmark.at, 270 - degrees);
          return x / (y + radius);
        };
        const landmarks = listShapes(figure, 'object').sort(
          (first, second) => calculatePhotoX(first) - calculatePhotoX(second),
        );
        return areEqual(
          landmarks.map(landmark => landmark.object),
          photoOrder,
        );
      }),
    );
    return `Spot ${label}`;
  },

  'kangaroo-4-0106': ({ figure }) => {
    const boxSize = 5;
    const turnCount = 4;
    const blocks = listShapes(figure, 'rect')
      .filter(shape => shape.fill === 'shade')
      .map(shape => shape.rect.slice(0, 2));
    const dropBall = (position, direction) => {
      const next = position.map((value, axis) => value + direction[axis]);
      const isFree =
        next.every(value => value >= 0 && value < boxSize) &&
        !hasCell(blocks, next);
      return isFree ? dropBall(next, direction) : position;
    };
    // Relative to a box that turns clockwise, gravity turns counterclockwise.
    const directions = listRange(1, turnCount).map(turn =>
      rotatePoint([0, -1], 90 * turn).map(Math.round),
    );
    const start = getOnlyElement(listShapes(figure, 'circle')).circle.map(
      Math.floor,
    );
    const end = directions.reduce(dropBall, start);
    const { text } = getOnlyElement(
      listShapes(figure, 'text').filter(label =>
        areEqual(label.at.map(Math.floor), end),
      ),
    );
    return `Square ${text}`;
  },

  'kangaroo-4-0107': ({ figure }) => {
    const gem = getOnlyElement(listShapes(figure, 'line')).line.at(-1);
    const cactus = listShapes(figure, 'object').find(
      shape => shape.object === 'cactus',
    ).at;
    // Exchanging left and right at a corner rotates the rest of the route by a half turn about it.
    const { label } = getOnlyElement(
      listShapes(figure, 'circle').filter(corner =>
        isCloseTo(
          calculateDistance(rotatePoint(gem, 180, corner.circle), cactus),
          0,
        ),
      ),
    );
    return Number(label);
  },

  'kangaroo-4-0108': ({ choiceFigures }) => {
    const listWindows = rocket =>
      rocket.shapes.filter(shape => shape.fill === 'blue');
    const hasPointedNose = rocket => listShapes(rocket, 'sector').length === 0;
    const niaRockets = listPermutations(choiceFigures)
      .map(([gus, wes, gia, ned, nia]) => ({ gus, wes, gia, ned, nia }))
      .filter(
        ({ gus, wes, gia, ned, nia }) =>
          hasPointedNose(gus) &&
          hasPointedNose(wes) &&
          listWindows(gia).every(shape => shape.kind === 'circle') &&
          listWindows(ned).length > listWindows(nia).length,
      )
      .map(({ nia }) => nia);
    return findChoiceLetter(choiceFigures, choice =>
      niaRockets.includes(choice),
    );
  },

  'kangaroo-4-0109': ({ figure, choiceFigures }) => {
    const childCount = 4;
    const fruits = listSceneObjects(figure).sort();
    const pairs = listCombinations(listDistinct(fruits), 2);
    const noorPair = getCommonValue(
      listPermutations(pairs, childCount)
        .filter(shares => areEqual(shares.flat().sort(), fruits))
        .map(([gia, ned, wes, noor]) => ({ gia, ned, wes, noor }))
        .filter(
          ({ gia, ned, wes }) =>
            !gia.some(fruit => ned.includes(fruit)) && wes.includes('pear'),
        )
        .map(({ noor }) => noor),
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(listSceneObjects(choice).sort(), noorPair),
    );
  },

  'kangaroo-4-0110': ({ figure }) => {
    const kites = listShapes(figure, 'polygon').map(({ label, polygon }) => ({
      label,
      height: Math.max(...polygon.map(([, y]) => y)),
    }));
    return getOnlyElement(
      listPermutations(kites)
        .filter(
          ([wen, gita, nam, nell, will]) =>
            gita.height > wen.height &&
            gita.height < nam.height &&
            nell.height > nam.height &&
            will.height < wen.height,
        )
        .map(([wen]) => `Kite ${wen.label}`),
    );
  },

  'kangaroo-4-0111': ({ figure }) => {
    const rows = getGridRows(figure);
    const [gilRow, gilColumn] = getOnlyElement(listGridCells(figure, 'G'));
    const rowIndices = listRange(0, rows.length - 1);
    // A state counts the singers of each row, from back to front, who have already joined the line.
    const canJoinNext = (counts, row) =>
      counts[row] < (counts[row + 1] ?? rows[row].length);
    const states = listReachableStates(
      rows.map(() => 0),
      counts =>
        rowIndices
          .filter(row => canJoinNext(counts, row))
          .map(row =>
            counts.map((count, index) => (index === row ? count + 1 : count)),
          ),
    );
    return listDistinct(
      states
        .filter(
          ({ state }) =>
            state[gilRow] === gilColumn && canJoinNext(state, gilRow),
        )
        .map(({ state }) => calculateSum(state)),
    ).length;
  },

  'kangaroo-4-0112': ({ figure, choiceFigures }) => {
    const rows = requireFigure(figure, 'grid').cells;
    const cells = rows.flatMap((texts, row) =>
      texts.map((_, column) => [row, column]),
    );
    const getText = ([row, column]) => rows[row][column];
    const paths = listValidSequences(cells, cells.length, path => {
      const cell = path.at(-1);
      return (
        ['.', '#', String(path.length)].includes(getText(cell)) &&
        countOccurrences(path, cell) === 1 &&
        (path.length === 1 || hasCell(listAdjacentCells(cell), path.at(-2)))
      );
    });
    const shadedCells = cells.filter(cell => getText(cell) === '#');
    const shadedNumbers = getCommonValue(
      paths.map(path => shadedCells.map(cell => path.indexOf(cell) + 1)),
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(readGridNumbers(choice), [shadedNumbers]),
    );
  },

  'kangaroo-4-0113': ({ figure }) => {
    const numbers = [1, 2, 3, 4];
    const { regions } = requireFigure(figure, 'grid');
    const pieces = listDistinct([...regions.join('')]).map(symbol =>
      parseCells(regions, symbol),
    );
    const sumCells = (rows, cells) =>
      calculateSum(cells.map(([row, column]) => rows[row][column]));
    const latinSquares = listValidSequences(
      listPermutations(numbers),
      numbers.length,
      rows =>
        rows
          .slice(0, -1)
          .every(row =>
            row.every((value, column) => value !== rows.at(-1)[column]),
          ),
    );
    return getCommonValue(
      latinSquares
        .filter(
          rows =>
            new Set(pieces.map(piece => sumCells(rows, piece))).size === 1,
        )
        .map(rows => sumCells(rows, listGridCells(figure))),
    );
  },

  'kangaroo-4-0114': ({ figure }) => {
    const { operands, result } = requireFigure(figure, 'columnArithmetic');
    // Both stickers cover a leading digit, so neither is 0.
    return calculateSum(
      getOnlyElement(
        listPermutations(listRange(1, 9), 2).filter(([sun, clover]) => {
          const decodeNumber = text =>
            joinDigits(
              [...text].map(symbol => (symbol === 'S' ? sun : clover)),
            );
          return (
            calculateSum(operands.map(decodeNumber)) === decodeNumber(result)
          );
        }),
      ),
    );
  },

  'kangaroo-4-0115': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const [badge] = choice.shapes;
      const statements = [
        badge.kind === 'circle',
        badge.fill === 'shade',
        badge.kind === 'rect',
        listShapes(choice, 'star').length > 0,
      ];
      return statements
        .slice(1)
        .every((isTrue, index) => isTrue !== statements[index]);
    }),

  'kangaroo-4-0116': ({ figure }) => {
    const claims = listSceneTokens(figure).map(token => Number(token.caption));
    return getCommonValue(
      listTuples([1, 2], claims.length)
        .filter(appleCounts =>
          claims.every(
            (claim, index) =>
              (claim === calculateSum(appleCounts)) ===
              (appleCounts[index] === 1),
          ),
        )
        .map(calculateSum),
    );
  },

  'kangaroo-4-0117': ({ figure }) => {
    const requiredPairCount = 2;
    const lengths = listShapes(figure, 'rect').map(
      ({ rect: [, , , height] }) => height,
    );
    const selections = listCartesianProduct(
      listDistinct(lengths).map(length =>
        listRange(0, countOccurrences(lengths, length)),
      ),
    );
    const failingSizes = selections
      .filter(
        counts =>
          calculateSum(counts.map(count => Math.floor(count / 2))) <
          requiredPairCount,
      )
      .map(calculateSum);
    return Math.max(...failingSizes) + 1;
  },

  'kangaroo-4-0118': () => {
    const towerCount = 8;
    const firstHeight = 2;
    const lastHeight = 4;
    const rows = listTuples([-1, 0, 1], towerCount - 1).map(changes =>
      changes.reduce(
        (heights, change) => [...heights, heights.at(-1) + change],
        [firstHeight],
      ),
    );
    return Math.max(
      ...rows
        .filter(heights => heights.at(-1) === lastHeight)
        .map(calculateSum),
    );
  },

  'kangaroo-4-0119': ({ figure }) => {
    const fields = listShapes(figure, 'rect');
    const [carrotX, carrotY] = getOnlyElement(listShapes(figure, 'object')).at;
    const carrotIndex = fields.findIndex(
      ({ rect: [x, y, width, height] }) =>
        x < carrotX &&
        carrotX < x + width &&
        y < carrotY &&
        carrotY < y + height,
    );
    const plantings = listValidSequences(
      ['carrots', 'corn', 'tomatoes'],
      fields.length,
      crops =>
        crops
          .slice(0, -1)
          .every(
            (crop, index) =>
              crop !== crops.at(-1) ||
              !haveSharedEdge(
                fields[index].rect,
                fields[crops.length - 1].rect,
              ),
          ),
    ).filter(crops => crops[carrotIndex] === 'carrots');
    const { label } = getOnlyElement(
      fields.filter(
        (field, index) =>
          field.label && plantings.every(crops => crops[index] === 'carrots'),
      ),
    );
    return `Field ${label}`;
  },

  'kangaroo-4-0120': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    return findShortestDistance(
      Object.keys(nodes).filter(stone => nodes[stone].object === 'frog'),
      stones =>
        listCartesianProduct(
          stones.map(stone => listNeighborIds(edges, stone)),
        ),
      ([first, second]) => first === second,
    );
  },
};
