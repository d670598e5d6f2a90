import { hasCell } from '../support/cells';
import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import { listCombinations } from '../support/combinatorics';
import { getGridRows, listGridCells, listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import {
  calculatePolygonArea,
  calculatePolygonPerimeter,
} from '../support/geometry';
import { findRoot } from '../support/search';
import type { Solvers } from '../support/solver';
import { getCommonValue } from '../support/values';

/** Returns the vertex names of the first polygon of `figure`. */
function listOutlineNames(figure) {
  return listShapes(figure, 'polygon')[0].polygon.split(' ');
}

function listOutlineVertices(figure) {
  return listOutlineNames(figure).map(name => figure.points[name]);
}

export const solvers: Solvers = {
  'amc8-1-5-0080': ({ figure }) => {
    const tileCount = 4;
    const tileOffsets = [0, 1, 2];
    const board = listGridCells(figure, '.PQRST');
    const placements = board
      .flatMap(([row, column]) => [
        tileOffsets.map(offset => [row, column + offset]),
        tileOffsets.map(offset => [row + offset, column]),
      ])
      .filter(tile => tile.every(cell => hasCell(board, cell)));
    const uncoveredSymbols = listCombinations(placements, tileCount)
      .map(tiles => board.filter(cell => !hasCell(tiles.flat(), cell)))
      .filter(uncoveredCells => uncoveredCells.length === 1)
      .map(([[row, column]]) => getGridRows(figure)[row][column]);
    return getCommonValue(uncoveredSymbols.filter(symbol => symbol !== '.'));
  },

  'amc8-1-5-0081': ({ figure }) => {
    const paintedCells = listGridCells(figure);
    const reflectedCells = paintedCells.map(([row, column]) => [column, row]);
    return listDistinct([...paintedCells, ...reflectedCells]).length;
  },

  'amc8-1-5-0082': ({ figure }) =>
    requireFigure(figure, 'cubes')
      .heights.flat()
      .flatMap(height =>
        listRange(1, height).filter(level => level > 1 && level < height),
      ).length,

  'amc8-1-5-0083': ({ figure }) => {
    const edgesPerStrip = 2;
    return (
      calculatePolygonPerimeter(listOutlineVertices(figure)) / edgesPerStrip
    );
  },

  'amc8-1-5-0084': ({ figure }) =>
    calculatePolygonPerimeter(listOutlineVertices(figure)),

  'amc8-1-5-0085': ({ figure }) => {
    const propellerPerimeter = 60;
    const hexagonSideCount = 6;
    // Each square shares a side with the hexagon, so all outline edges are equal.
    const sideLength = propellerPerimeter / listOutlineNames(figure).length;
    return hexagonSideCount * sideLength;
  },

  'amc8-1-5-0086': () => {
    const stripWidth = 2;
    const noodleLength = 50;
    return getOnlyElement(
      listRange(1, 100).filter(stripCount => {
        const sideLength = stripCount * stripWidth;
        return stripCount * sideLength === noodleLength;
      }),
    );
  },

  'amc8-1-5-0087': () => {
    const cafeArea = 28;
    const cafeWidth = 7;
    const shopArea = 20;
    const totalDepth = 10;
    const shopDepth = cafeArea / cafeWidth;
    return (shopArea / shopDepth) * (totalDepth - shopDepth);
  },

  'amc8-1-5-0088': () => {
    const addedLength = 3;
    const addedArea = 24;
    const calculateOriginalArea = side => side * (side - addedLength);
    const squareSide = findRoot(
      side => side ** 2 - calculateOriginalArea(side) - addedArea,
      addedLength,
      100,
    );
    return calculateOriginalArea(squareSide);
  },

  'amc8-1-5-0089': ({ figure }) => {
    const {
      t: top,
      b: bottom,
      l: left,
      r: right,
    } = requireFigure(figure, 'geometry').points;
    return (
      calculatePolygonArea([top, bottom, left]) +
      calculatePolygonArea([top, bottom, right])
    );
  },

  'amc8-1-5-0090': ({ figure }) =>
    calculatePolygonArea(listOutlineVertices(figure)),

  'amc8-1-5-0091': () => {
    const width = 10;
    const height = 7;
    const slideDistance = 2;
    const stripCenters = listRange(0.5, width);
    const areas = listRange(slideDistance, width - slideDistance).map(
      panelWidth => {
        const panels = [
          [slideDistance, panelWidth + slideDistance],
          [panelWidth, width],
        ];
        const countLayers = x =>
          panels.filter(([left, right]) => left < x && x < right).length;
        return height * stripCenters.filter(x => countLayers(x) === 1).length;
      },
    );
    return getCommonValue(areas);
  },

  'amc8-1-5-0092': () => {
    const squareAngle = 90;
    const triangleAngle = 60;
    const coveredAngle = 115;
    const triangleStartAngle = coveredAngle - triangleAngle;
    return squareAngle - triangleStartAngle;
  },

  'amc8-1-5-0093': () => {
    const ascendingLengths = [3, 3, 6, 6, 10, 10];
    const triangles = listCombinations(ascendingLengths, 3).filter(
      ([shortest, middle, longest]) => shortest + middle > longest,
    );
    return listDistinct(triangles.map(calculateSum)).length;
  },

  'amc8-1-5-0094': ({ figure }) => {
    const labelP = [4, 10];
    const labelQ = [10, 10];
    const { P, Q, R } = requireFigure(figure, 'geometry').points;
    const scale = (labelQ[0] - labelP[0]) / (Q[0] - P[0]);
    const [x, y] = labelP.map(
      (value, axis) => value + scale * (R[axis] - P[axis]),
    );
    return `$(${x}, ${y})$`;
  },

  'amc8-1-5-0095': ({ figure }) => {
    const faceAreas = listCombinations(
      requireFigure(figure, 'solid').size,
      2,
    ).map(calculateProduct);
    return 2 * Math.max(...faceAreas);
  },
};
