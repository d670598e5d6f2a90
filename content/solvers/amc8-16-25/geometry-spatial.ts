import { calculateCellPerimeter, hasCell, parseCells } from '../support/cells';
import {
  calculateProduct,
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
import { findOppositeCellIndex } from '../support/cubeNets';
import {
  countShadedCellsByColumn,
  getGridRows,
  getPanels,
  listGridCells,
} from '../support/figureData';
import {
  calculatePolygonArea,
  calculatePolygonPerimeter,
  rotatePoint,
} from '../support/geometry';
import { findRoot } from '../support/search';
import {
  countOccurrences,
  getCommonMeasure,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Caches the results of the one-argument function `calculateValue` by the argument's string form. */
function memoizeFunction(calculateValue) {
  const cache = new Map();
  return argument => {
    const key = String(argument);
    if (!cache.has(key)) {
      cache.set(key, calculateValue(argument));
    }
    return cache.get(key);
  };
}

export const solvers: Solvers = {
  'amc8-16-25-0181': () => {
    const piecePerimeter = 32;
    const holeArea = 64;
    // A piece's edges total one card side and one cut, and a cut is a side of the larger square.
    const cardSide = findRoot(
      side => (piecePerimeter - side) ** 2 - side ** 2 - holeArea,
      0,
      piecePerimeter,
    );
    return cardSide ** 2;
  },

  'amc8-16-25-0182': () => {
    const width = 18;
    const length = 19;
    const smallSide = 2;
    const largeSide = 3;
    const smallCountsPerLine = listRange(0, length / smallSide).filter(
      count => (length - count * smallSide) % largeSide === 0,
    );
    // Both slab sides divide `width`, so full-width bands attain the minimum on every lengthwise line.
    return (Math.min(...smallCountsPerLine) * width) / smallSide;
  },

  'amc8-16-25-0183': () => {
    const isPointingUp = ([row, column]) => (row + column) % 2 === 0;
    const triangles = parseCells([
      '....###....',
      '...#####...',
      '..#######..',
      '.#########.',
      '###########',
      '###########',
    ]);
    const indexes = listRange(0, triangles.length - 1);
    const pieces = triangles.flatMap(([row, column], index) => {
      const adjacentRow = isPointingUp([row, column]) ? row + 1 : row - 1;
      const adjacentCells = [
        [row, column - 1],
        [row, column + 1],
        [adjacentRow, column],
      ];
      const neighbors = indexes.filter(other =>
        hasCell(adjacentCells, triangles[other]),
      );
      return [1, 2]
        .flatMap(size => listCombinations(neighbors, size))
        .map(others => [index, ...others]);
    });
    const piecesByFirstIndex = indexes.map(index =>
      pieces.filter(piece => Math.min(...piece) === index),
    );
    const canCut = memoizeFunction(([pieceCount, remaining]) => {
      if (remaining.length === 0) {
        return pieceCount === 0;
      }
      // Every piece has at least one triangle of each direction.
      const upCount = remaining.filter(index =>
        isPointingUp(triangles[index]),
      ).length;
      if (pieceCount > Math.min(upCount, remaining.length - upCount)) {
        return false;
      }
      return piecesByFirstIndex[remaining[0]]
        .filter(piece => piece.every(index => remaining.includes(index)))
        .some(piece =>
          canCut([
            pieceCount - 1,
            remaining.filter(index => !piece.includes(index)),
          ]),
        );
    });
    return listRange(triangles.length, 1, -1).find(pieceCount =>
      canCut([pieceCount, indexes]),
    );
  },

  'amc8-16-25-0184': ({ figure }) => {
    const tintedCount = 3;
    const lastIndex = getGridRows(figure).length - 1;
    const reflections = [
      ([row, column]) => [lastIndex - row, column],
      ([row, column]) => [row, lastIndex - column],
      ([row, column]) => [column, row],
      ([row, column]) => [lastIndex - column, lastIndex - row],
    ];
    return listCombinations(listGridCells(figure, '#.'), tintedCount).filter(
      panes =>
        reflections.some(reflectPane =>
          panes.every(pane => hasCell(panes, reflectPane(pane))),
        ),
    ).length;
  },

  'amc8-16-25-0185': () => {
    const p = [0, 0];
    const q = [12, 0];
    const [degreesAboutP, degreesAboutQ] = [60, -120];
    const sampleCorners = [
      [8, -2],
      [7, -1],
      [9, -3],
    ];
    // Each outward curve is congruent to an inward one, so the tile has the area of the polygon on its corners.
    const areas = sampleCorners.map(b =>
      calculatePolygonArea([
        p,
        b,
        q,
        rotatePoint(b, degreesAboutQ, q),
        rotatePoint(b, degreesAboutP, p),
      ]),
    );
    return getCommonMeasure(areas);
  },

  'amc8-16-25-0186': () => {
    const layerCount = calculateProduct([2, 3, 2]);
    const radii = [9, 4];
    return calculatePolygonArea(
      listRange(0, layerCount - 1).map(index =>
        rotatePoint([radii[index % 2], 0], (360 * index) / layerCount),
      ),
    );
  },

  'amc8-16-25-0187': () => {
    const areas = { oneLayer: 36, twoLayers: 108, fourLayers: 18 };
    const side = Math.sqrt(
      areas.oneLayer + 2 * areas.twoLayers + 4 * areas.fourLayers,
    );
    const stripWidth = findRoot(
      width => {
        const height = areas.fourLayers / width;
        return (side - 2 * width) * (side - 2 * height) - areas.oneLayer;
      },
      Math.sqrt(areas.fourLayers),
      side / 2,
    );
    return 2 * (stripWidth + areas.fourLayers / stripWidth);
  },

  'amc8-16-25-0188': ({ figure }) => {
    const shadedCountsByView = getPanels(figure).map(countShadedCellsByColumn);
    // Each vertical slice appears as one column of each view and is independent of the other slices.
    return calculateSum(
      listColumns(shadedCountsByView).map(
        counts => calculateProduct(counts) - Math.max(...counts),
      ),
    );
  },

  'amc8-16-25-0189': () => {
    const base = parseCells(['###', '###', '###']);
    // With heights 1 through 9, each layer has one cell fewer than the layer below.
    const minimizeSideArea = memoizeFunction(layer => {
      if (layer.length === 0) {
        return 0;
      }
      const upperAreas = layer.map(removed =>
        minimizeSideArea(layer.filter(cell => cell !== removed)),
      );
      return calculateCellPerimeter(layer) + Math.min(...upperAreas);
    });
    return base.length + minimizeSideArea(base);
  },

  'amc8-16-25-0190': () => {
    const maxOffset = 2;
    // Each cube is described by its sorted distances from the three middle planes.
    const cubes = listTuples(listRange(-maxOffset, maxOffset), 3).map(
      position => sortNumbers(position.map(Math.abs)),
    );
    const innerCubes = cubes.filter(offsets => offsets[2] < maxOffset);
    const outerBlackCubes = cubes.filter(
      offsets => offsets[2] === maxOffset && offsets[0] === offsets[1],
    );
    const countContacts = group =>
      calculateSum(
        group.map(offsets => 6 - countOccurrences(offsets, maxOffset)),
      );
    // Mixed pairs give both colors one contact, so equal pair counts give black half of all contacts.
    return getOnlyElement(
      listRange(0, innerCubes.length).filter(
        count =>
          2 *
            countContacts([
              ...outerBlackCubes,
              ...innerCubes.slice(0, count),
            ]) ===
          countContacts(cubes),
      ),
    );
  },

  'amc8-16-25-0191': () => {
    const depth = 4;
    const height = 6;
    const flapP = { fromLeft: 1, fromFold: 1 };
    const flapQ = { fromLeft: 1, fromFold: 3 };
    // The first rectangle is the wall y = 0; the last is the wall x = 0 and runs from y = depth to y = 0.
    const pointP = [flapP.fromLeft, flapP.fromFold, 0];
    const pointQ = [flapQ.fromFold, depth - flapQ.fromLeft, height];
    return Math.hypot(
      ...pointP.map((coordinate, axis) => coordinate - pointQ[axis]),
    );
  },

  'amc8-16-25-0192': () => {
    const brunoTotal = 100;
    const zaraTotal = 46;
    const oppositeSum = 7;
    const facePairs = [1, 2, 3].map(face => [face, oppositeSum - face]);
    const orientations = facePairs.flatMap(topPair =>
      listCartesianProduct([
        topPair,
        ...facePairs.filter(pair => pair !== topPair),
      ]),
    );
    const isAttainable = memoizeFunction(([dieCount, topSum, zaraSideSum]) => {
      if (dieCount === 0 || topSum < 0 || zaraSideSum < 0) {
        return topSum === 0 && zaraSideSum === 0;
      }
      return orientations.some(([top, left, right]) =>
        isAttainable([dieCount - 1, topSum - top, zaraSideSum - left - right]),
      );
    });
    return getOnlyElement(
      listRange(1, zaraTotal).filter(topSum => {
        const dieCount =
          (brunoTotal + zaraTotal - 2 * topSum) / (2 * oppositeSum);
        return (
          Number.isInteger(dieCount) &&
          isAttainable([dieCount, topSum, zaraTotal - topSum])
        );
      }),
    );
  },

  'amc8-16-25-0193': () => {
    const net = ['.#..', '#??#', '..?.'];
    const givenValues = [8, 10, 9];
    const cells = [...parseCells(net, '#'), ...parseCells(net, '?')];
    const oppositePairs = cells
      .map((_, index) => [index, findOppositeCellIndex(cells, index)])
      .filter(([first, second]) => first < second);
    const vertices = listCartesianProduct(oppositePairs);
    const candidates = listRange(
      1,
      Math.max(...givenValues) + vertices.length,
    ).filter(value => !givenValues.includes(value));
    const totals = listPermutations(candidates, 3)
      .map(blankValues => [...givenValues, ...blankValues])
      .filter(values => {
        const sums = sortNumbers(
          vertices.map(faces => calculateSum(faces.map(face => values[face]))),
        );
        return sums.every((sum, index) => sum === sums[0] + index);
      })
      .map(calculateSum);
    return Math.max(...totals);
  },

  'amc8-16-25-0194': () => {
    const width = 28;
    const length = 39;
    const flaps = { left: 26, top: 25, right: 30 };
    const leftOffset = findRoot(
      x => flaps.left ** 2 - x ** 2 - (flaps.right ** 2 - (width - x) ** 2),
      0,
      width,
    );
    const apexHeight = Math.sqrt(flaps.left ** 2 - leftOffset ** 2);
    // The figure shows that the apex lies over the base.
    const topOffset = Math.sqrt(flaps.top ** 2 - apexHeight ** 2);
    return Math.hypot(apexHeight, length - topOffset);
  },

  'amc8-16-25-0195': () => {
    const surfaceArea = 96 * Math.PI;
    const removedShare = 1 / 9;
    const measureWheel = radius => {
      const height = surfaceArea / (2 * Math.PI * radius) - radius;
      const holeRadius = radius * Math.sqrt(removedShare);
      const baseArea = Math.PI * (radius ** 2 - holeRadius ** 2);
      return {
        area: 2 * baseArea + 2 * Math.PI * (radius + holeRadius) * height,
        volume: baseArea * height,
      };
    };
    return measureWheel(
      findRoot(radius => measureWheel(radius).area - surfaceArea, 0.1, 100),
    ).volume;
  },

  'amc8-16-25-0196': () => {
    const [length, height] = [14, 4];
    const [volumeDifference, surfaceDifference] = [120, 100];
    const measurePieces = cutX => {
      const doorstop = [
        [0, 0],
        [cutX, height],
        [0, height],
      ];
      const otherPiece = [
        [0, 0],
        [length, 0],
        [length, height],
        [cutX, height],
      ];
      const extraArea =
        calculatePolygonArea(otherPiece) - calculatePolygonArea(doorstop);
      const extraPerimeter =
        calculatePolygonPerimeter(otherPiece) -
        calculatePolygonPerimeter(doorstop);
      const depth = volumeDifference / extraArea;
      return { depth, extraSurface: 2 * extraArea + extraPerimeter * depth };
    };
    const doorstopLength = findRoot(
      cutX => measurePieces(cutX).extraSurface - surfaceDifference,
      0.1,
      length - 0.1,
    );
    return length * height * measurePieces(doorstopLength).depth;
  },

  'amc8-16-25-0197': () => {
    const caramelVolume = 276;
    const chocolateVolume = 476;
    const surfaceAreas = listTuples(listRange(1, 20), 3)
      .filter(edges => {
        const [nougat, withCaramel, withChocolate] = [0, 1, 2].map(thickness =>
          calculateProduct(edges.map(edge => edge + 2 * thickness)),
        );
        return (
          withCaramel - nougat === caramelVolume &&
          withChocolate - withCaramel === chocolateVolume
        );
      })
      .map(
        edges =>
          2 * calculateSum(listCombinations(edges, 2).map(calculateProduct)),
      );
    return getCommonValue(surfaceAreas);
  },

  'amc8-16-25-0198': () => {
    const initialDepth = 12;
    const exposedDepths = [15, 16];
    const coveredDepth = 17;
    // The givens leave the tank's area free, so several feasible areas are compared.
    const largestFaces = [600, 900, 1500].map(tankArea => {
      const brickVolume = tankArea * (coveredDepth - initialDepth);
      const standingFaces = exposedDepths.map(
        depth => tankArea - (tankArea * initialDepth) / depth,
      );
      const thirdFace = brickVolume ** 2 / calculateProduct(standingFaces);
      return Math.max(...standingFaces, thirdFace);
    });
    return getCommonValue(largestFaces);
  },

  'amc8-16-25-0199': () => {
    const perimeter = 180;
    const depths = [12, 15, 20];
    // The air is always the same similar triangle, so the depths are proportional to the altitudes.
    const weights = depths.map(depth => 1 / depth);
    const sides = weights.map(
      weight => (perimeter * weight) / calculateSum(weights),
    );
    const area = Math.sqrt(
      calculateProduct([0, ...sides].map(side => perimeter / 2 - side)),
    );
    const altitude = (2 * area) / sides[0];
    return 1 - (1 - depths[0] / altitude) ** 2;
  },

  'amc8-16-25-0200': () => {
    const rodRadius = 1;
    const outline = [
      [0, 0],
      [36, 0],
      [0, 15],
    ];
    const perimeter = calculatePolygonPerimeter(outline);
    const inradius = (2 * calculatePolygonArea(outline)) / perimeter;
    const axisLength = (perimeter * (inradius - rodRadius)) / inradius;
    return Math.PI * rodRadius ** 2 * axisLength;
  },
};
