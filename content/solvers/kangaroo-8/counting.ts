import { hasCell, listAdjacentCells } from '../support/cells';
import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  countCombinations,
  listCombinations,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { listGridCells } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { calculatePolygonArea, intersectLines } from '../support/geometry';
import { isCloseTo, listDivisors } from '../support/numbers';
import { isOnSegment } from '../support/polygons';
import { getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

function areParallel(segments) {
  const [[firstX, firstY], [secondX, secondY]] = segments.map(
    ([start, end]) => [end[0] - start[0], end[1] - start[1]],
  );
  return isCloseTo(firstX * secondY, firstY * secondX);
}

function haveIntersection(segments) {
  if (areParallel(segments)) {
    return false;
  }
  const point = intersectLines(...segments);
  return segments.every(segment => isOnSegment(segment, point));
}

/** Returns the number of trails from `start` to `end` that use each of `edges` once. */
function countEulerTrails(edges, start, end) {
  if (edges.length === 0) {
    return start === end ? 1 : 0;
  }
  return calculateSum(
    edges
      .filter(edge => edge.includes(start))
      .map(edge =>
        countEulerTrails(
          edges.filter(other => other !== edge),
          edge.find(vertex => vertex !== start),
          end,
        ),
      ),
  );
}

function sumPairProducts(values) {
  return calculateSum(listCombinations(values, 2).map(calculateProduct));
}

export const solvers: Solvers = {
  'kangaroo-8-0094': () => {
    const total = 9;
    const rotationSets = listCompositions(total, 3).map(corners =>
      corners
        .map((_, index) =>
          [...corners.slice(index), ...corners.slice(0, index)].join(),
        )
        .sort(),
    );
    return listDistinct(rotationSets).length;
  },

  'kangaroo-8-0095': ({ figure }) => {
    const { points } = requireFigure(figure, 'geometry');
    const segments = ['ab', 'bc', 'cd', 'da', 'ac', 'bd', 'am', 'bm'].map(
      names => [...names].map(name => points[name]),
    );
    return listCombinations(segments, 3)
      .map(sides => listCombinations(sides, 2))
      .filter(pairs => pairs.every(haveIntersection))
      .map(pairs => pairs.map(pair => intersectLines(...pair)))
      .filter(vertices => !isCloseTo(calculatePolygonArea(vertices), 0)).length;
  },

  'kangaroo-8-0096': () => {
    const circleCount = 3;
    const edgesPerCircle = 3;
    const edges = listRange(1, circleCount).flatMap(vertex =>
      listRange(1, edgesPerCircle).map(() => [vertex - 1, vertex]),
    );
    return countEulerTrails(edges, 0, circleCount);
  },

  'kangaroo-8-0097': () => {
    const roundOrBlack = 17;
    const roundOrWhite = 20;
    const squareOrBlack = 14;
    const squareOrWhite = 15;
    const tins = listCompositions(roundOrBlack, 3, 0).filter(
      ([roundBlack, roundWhite, squareBlack]) => {
        const squareWhite = roundOrWhite - roundBlack - roundWhite;
        const squareCount = squareBlack + squareWhite;
        return (
          squareCount + roundBlack === squareOrBlack &&
          squareCount + roundWhite === squareOrWhite
        );
      },
    );
    return getOnlyElement(tins)[0];
  },

  'kangaroo-8-0098': () => {
    const lineCount = 11;
    const crossingCount = 42;
    const minFamilySize = 2;
    return getCommonValue(
      listRange(1, lineCount / minFamilySize)
        .flatMap(familyCount =>
          listCompositions(lineCount, familyCount, minFamilySize),
        )
        .filter(sizes => sumPairProducts(sizes) === crossingCount)
        .map(sizes =>
          sumPairProducts(sizes.map(size => countCombinations(size, 2))),
        ),
    );
  },

  'kangaroo-8-0099': () => {
    const divisor = 4;
    return listTuples(listRange(1, 9), 2).filter(
      factors => calculateProduct(factors) % divisor === 0,
    ).length;
  },

  'kangaroo-8-0100': () => {
    const bars = listRange(1, 7);
    const litCount = 5;
    const digitCount = 3;
    return listCombinations(bars, litCount).length - digitCount;
  },

  'kangaroo-8-0101': ({ figure }) => {
    const extendRoutes = (routeEnds, letter) =>
      routeEnds
        .flatMap(listAdjacentCells)
        .filter(cell => hasCell(listGridCells(figure, letter), cell));
    return ['O', 'P', 'S'].reduce(extendRoutes, listGridCells(figure, 'h'))
      .length;
  },

  'kangaroo-8-0102': () => {
    const product = 128;
    const evenDivisors = listDivisors(product).filter(
      divisor => divisor % 2 === 0,
    );
    return listTuples(evenDivisors, 3).filter(
      factors => calculateProduct(factors) === product,
    ).length;
  },
};
