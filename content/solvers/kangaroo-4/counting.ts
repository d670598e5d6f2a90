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
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listPolygons } from '../support/drawings';
import { getGridRows } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { listDigits } from '../support/numbers';
import { listPairDistances } from '../support/polygons';
import { listSceneObjects } from '../support/scenes';
import { areEqual, countOccurrences } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns every pair of indices `[first, last]` with `0 <= first <= last < length`. */
function listIntervals(length) {
  return listCombinations(listRange(0, length), 2).map(([start, end]) => [
    start,
    end - 1,
  ]);
}

export const solvers: Solvers = {
  'kangaroo-4-0088': () => {
    const cookieCount = 9;
    const jarCount = 3;
    return listCompositions(cookieCount, jarCount).filter(
      ([left, middle, right]) => middle > left && middle > right,
    ).length;
  },

  'kangaroo-4-0089': ({ figure }) => {
    const pieceCount = 3;
    const rows = getGridRows(figure);
    const rectangles = listCartesianProduct([
      listIntervals(rows.length),
      listIntervals(rows[0].length),
    ]).map(([[top, bottom], [left, right]]) =>
      rows
        .slice(top, bottom + 1)
        .flatMap(row => [...row.slice(left, right + 1)]),
    );
    const stickers = [...rows.join('')].sort();
    return listCombinations(rectangles, pieceCount).filter(pieces =>
      areEqual(pieces.flat().sort(), stickers),
    ).length;
  },

  'kangaroo-4-0090': () => {
    const switchCount = 8;
    const stripes = ['green'];
    for (let index = 0; index < switchCount; index += 1) {
      stripes.push(stripes.at(-1) === 'green' ? 'white' : 'green');
    }
    return countOccurrences(stripes, 'green');
  },

  'kangaroo-4-0091': () => {
    const postSpacing = 2;
    const postCount = 45;
    const fieldSides = listRange(postSpacing, 20, postSpacing).map(
      penSide => 2 * penSide,
    );
    return getOnlyElement(
      fieldSides.filter(side => {
        const fenceCoordinates = [0, side / 2, side];
        const posts = listTuples(listRange(0, side, postSpacing), 2).filter(
          point =>
            point.some(coordinate => fenceCoordinates.includes(coordinate)),
        );
        return posts.length === postCount;
      }),
    );
  },

  'kangaroo-4-0092': ({ figure }) => {
    const sideLength = 2;
    const vertices = listDistinct(listPolygons(figure).flat());
    const triangles = listCombinations(vertices, 3).filter(corners =>
      listPairDistances(corners).every(
        distance => Math.abs(distance - sideLength) < 0.01,
      ),
    );
    return listCombinations(triangles, 2).filter(
      ([first, second]) =>
        first.filter(corner => second.includes(corner)).length === 2,
    ).length;
  },

  'kangaroo-4-0093': () => {
    const rectangleCount = 35;
    const exampleLength = 4;
    return getOnlyElement(
      listRange(exampleLength + 1, rectangleCount).filter(boxCount => {
        const rectangles = listIntervals(boxCount);
        return listRange(1, boxCount - 2).some(
          starIndex =>
            rectangles.filter(
              ([first, last]) => first <= starIndex && starIndex <= last,
            ).length === rectangleCount,
        );
      }),
    );
  },

  'kangaroo-4-0094': ({ figure }) => {
    const litCountPerBlock = 2;
    const rows = getGridRows(figure);
    const columnPatterns = listTuples([0, 1], rows.length);
    return listTuples(columnPatterns, rows[0].length).filter(columns =>
      columns
        .slice(1)
        .every(
          (column, index) =>
            calculateSum([...columns[index], ...column]) === litCountPerBlock,
        ),
    ).length;
  },

  'kangaroo-4-0095': () => {
    const difference = 6;
    return listRange(100, 999).filter(value => {
      const [lowest, middle, highest] = sortNumbers(listDigits(value));
      return lowest === middle && highest === lowest + difference;
    }).length;
  },

  'kangaroo-4-0096': () => {
    const giaFirstCount = 7;
    const nedSecondCount = 3;
    const nedFirstCount = 8;
    return getOnlyElement(
      listTuples(listRange(0, nedFirstCount), 3)
        .filter(
          ([shinyOnly, roundOnly, both]) =>
            shinyOnly + both === giaFirstCount &&
            roundOnly === nedSecondCount &&
            roundOnly + both === nedFirstCount,
        )
        .map(([shinyOnly]) => shinyOnly),
    );
  },

  'kangaroo-4-0097': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    return listCombinations(Object.keys(nodes), 2).filter(
      pair =>
        !edges.some(({ from, to }) => pair.includes(from) && pair.includes(to)),
    ).length;
  },

  'kangaroo-4-0098': ({ figure }) =>
    listPermutations(listSceneObjects(figure)).filter(
      order => order.indexOf('cookie') - order.indexOf('carrot') > 1,
    ).length,

  'kangaroo-4-0099': ({ figure }) => {
    const allowedCenters = requireFigure(figure, 'pyramid').rows.map(row =>
      row.flatMap((brick, index) =>
        brick.object === 'spider' ? [] : [index - (row.length - 1) / 2],
      ),
    );
    return listCartesianProduct(allowedCenters).filter(route =>
      route
        .slice(1)
        .every((center, index) => Math.abs(center - route[index]) < 1),
    ).length;
  },
};
