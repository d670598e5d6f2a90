import { haveSameShape, listRotations } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  countCombinations,
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listGridCells, listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { findNodeId } from '../support/graphs';
import { listDigits } from '../support/numbers';
import { canPackPieces, listPartitions } from '../support/partitions';
import { isIncreasing } from '../support/sequences';
import {
  areEqual,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'moems-e-0074': () => {
    const plumCount = 20;
    return listCompositions(plumCount, 3).filter(
      ([small, middle, big]) => middle >= 2 * small && big >= 2 * middle,
    ).length;
  },

  'moems-e-0075': () => {
    const ropeLength = 42;
    const pieceCount = 5;
    const childCounts = [2, 3];
    const smallestShare = ropeLength / Math.max(...childCounts);
    return listPartitions(ropeLength, pieceCount, smallestShare).filter(
      pieces =>
        childCounts.every(childCount =>
          canPackPieces(
            pieces,
            Array(childCount).fill(ropeLength / childCount),
          ),
        ),
    ).length;
  },

  'moems-e-0076': () => {
    const poolLength = 24;
    const laneCount = 8;
    const floatSpacing = 2;
    const ropes = listCombinations(listRange(1, laneCount), 2).filter(
      ([left, right]) => right - left === 1,
    );
    const floatPositions = listRange(0, poolLength, floatSpacing).filter(
      position => position > 0 && position < poolLength,
    );
    return ropes.length * floatPositions.length;
  },

  'moems-e-0077': () => {
    const initialCount = 61;
    const reusedCount = 6;
    const countReusedHoles = flagCount =>
      listRange(0, flagCount - 1).filter(index =>
        Number.isInteger((index * (initialCount - 1)) / (flagCount - 1)),
      ).length;
    return getOnlyElement(
      listRange(2, initialCount).filter(
        flagCount =>
          initialCount - flagCount > initialCount / 2 &&
          flagCount - reusedCount > flagCount / 2 &&
          countReusedHoles(flagCount) === reusedCount,
      ),
    );
  },

  'moems-e-0078': ({ figure }) => {
    const shape = listGridCells(figure);
    const rotations = listRotations(shape);
    return listCombinations(listGridCells(figure, '#.'), shape.length).filter(
      cells => rotations.some(rotation => haveSameShape(cells, rotation)),
    ).length;
  },

  'moems-e-0079': () => {
    const triangleCount = 105;
    const trapezoidCount = 210;
    return getOnlyElement(
      listCartesianProduct([listRange(1, 15), listRange(1, triangleCount)])
        .filter(([columnCount, rowCount]) => {
          const sidePairCount = countCombinations(columnCount + 1, 2);
          return (
            sidePairCount * rowCount === triangleCount &&
            sidePairCount * countCombinations(rowCount, 2) === trapezoidCount
          );
        })
        .map(([columnCount, rowCount]) => columnCount * rowCount),
    );
  },

  'moems-e-0080': () => {
    const hats = listRange(1, 3);
    const mittenPairs = listRange(1, 5);
    return listCartesianProduct([mittenPairs, mittenPairs, hats]).filter(
      ([left, right]) => left !== right,
    ).length;
  },

  'moems-e-0081': () => {
    const guesses = [
      { digits: [1, 2, 3, 4], matchCount: 0 },
      { digits: [1, 3, 5, 2], matchCount: 0 },
      { digits: [4, 4, 5, 1], matchCount: 1 },
    ];
    return listTuples(listRange(1, 5), 4).filter(code =>
      guesses.every(
        ({ digits, matchCount }) =>
          digits.filter((digit, index) => digit === code[index]).length ===
          matchCount,
      ),
    ).length;
  },

  'moems-e-0082': () =>
    listRange(100, 999).filter(value => String(value).includes('36')).length,

  'moems-e-0083': () => {
    const firstCount = 268;
    const lastCount = 731;
    return calculateSum(
      listRange(firstCount, lastCount - 1).map(count => {
        const nextDigits = listDigits(count + 1);
        return listDigits(count).filter(
          (digit, index) => digit !== nextDigits[index],
        ).length;
      }),
    );
  },

  'moems-e-0084': () => {
    const studentCount = 32;
    const owners = { cat: 12, dog: 15, fish: 10 };
    const standingAfter = { dog: 17, fish: 15 };
    const allThree = 2;
    return getCommonValue(
      listTuples(listRange(0, owners.cat), 3).flatMap(
        ([catDog, catFish, dogFish]) => {
          const catOnly = owners.cat - catDog - catFish - allThree;
          const dogOnly = owners.dog - catDog - dogFish - allThree;
          const fishOnly = owners.fish - catFish - dogFish - allThree;
          const groupSizes = [
            catOnly,
            dogOnly,
            fishOnly,
            catDog,
            catFish,
            dogFish,
            allThree,
          ];
          const isConsistent =
            groupSizes.every(size => size >= 0) &&
            catOnly + catFish + dogOnly + dogFish === standingAfter.dog &&
            catOnly + dogOnly + fishOnly + allThree === standingAfter.fish;
          return isConsistent ? [studentCount - calculateSum(groupSizes)] : [];
        },
      ),
    );
  },

  'moems-e-0085': () => {
    const adultCount = 6;
    const childCount = 9;
    // Among the 15 nonzero binary vectors of length 4, every pair lies in exactly one triple with even column sums.
    const vectors = listTuples([0, 1], 4).slice(1);
    const members = listRange(0, adultCount + childCount - 1);
    const trips = listCombinations(members, 3).filter(riders =>
      listColumns(riders.map(rider => vectors[rider])).every(
        column => calculateSum(column) % 2 === 0,
      ),
    );
    return getCommonValue(
      members.map(offset => {
        const isAdult = member =>
          (member + offset) % members.length < adultCount;
        return trips.filter(
          riders => riders.every(isAdult) || !riders.some(isAdult),
        ).length;
      }),
    );
  },

  'moems-e-0086': () =>
    listTuples(listRange(1, 9), 3)
      .map(sortNumbers)
      .filter(([least, middle, greatest]) => least * middle === greatest)
      .length,

  'moems-e-0087': () => {
    const dogs = ['Juno', 'Wolf', 'third', 'fourth', 'fifth'];
    const distances = listPermutations(dogs).map(order =>
      Math.abs(order.indexOf('Juno') - order.indexOf('Wolf')),
    );
    return countOccurrences(distances, Math.max(...distances));
  },

  'moems-e-0088': () => {
    const heights = [2, 3, 6, 5, 4, 7, 8, 9];
    const litCount = 3;
    return listCombinations(heights, litCount).filter(isIncreasing).length;
  },

  'moems-e-0089': ({ figure }) => {
    const { edges } = requireFigure(figure, 'graph');
    const [flagId, cupId, houseId] = [
      'triangular-flag',
      'hot-beverage',
      'house',
    ].map(objectName => findNodeId(figure, objectName));
    const listRoutes = nodeId => {
      if (nodeId === houseId) {
        return [[houseId]];
      }
      return edges
        .filter(({ from }) => from === nodeId)
        .flatMap(({ to }) => listRoutes(to))
        .map(route => [nodeId, ...route]);
    };
    return listRoutes(flagId).filter(route => route.includes(cupId)).length;
  },

  'moems-e-0090': ({ figure }) => {
    const destination = requireFigure(figure, 'geometry').points.B;
    const circledCrossings = listShapes(figure, 'circle').map(
      shape => shape.circle,
    );
    const calculatePosition = moves => [
      countOccurrences(moves, 'right'),
      countOccurrences(moves, 'up'),
    ];
    const isCircled = position =>
      circledCrossings.some(crossing => areEqual(crossing, position));
    return listTuples(['right', 'up'], calculateSum(destination))
      .filter(moves => areEqual(calculatePosition(moves), destination))
      .filter(moves =>
        moves.every(
          (move, index) =>
            move === moves[index - 1] ||
            !isCircled(calculatePosition(moves.slice(0, index))),
        ),
      ).length;
  },
};
