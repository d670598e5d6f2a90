import { hasCell, listAdjacentCells, parseCells } from '../support/cells';
import {
  calculateMean,
  calculateMedian,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  calculateProbability,
  countCombinations,
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { rotatePoint } from '../support/geometry';
import { calculateModulo, isCloseTo } from '../support/numbers';
import { findRoot, listReachableStates } from '../support/search';
import { isIncreasing } from '../support/sequences';
import type { Solvers } from '../support/solver';

const FACE_COUNT = 6;

/** Returns every extension of the two partial dice whose totals are 1 through 36, once each. */
function listDiceCompletions(first, second) {
  const totals = listCartesianProduct([first, second]).map(calculateSum);
  if (
    Math.max(first.length, second.length) > FACE_COUNT ||
    new Set(totals).size < totals.length
  ) {
    return [];
  }
  const missingTotal = listRange(1, FACE_COUNT ** 2).find(
    total => !totals.includes(total),
  );
  if (missingTotal === undefined) {
    return [[first, second]];
  }
  // The least missing total pairs a new face with the least face of the other die.
  return [
    ...listDiceCompletions([...first, missingTotal - second[0]], second),
    ...listDiceCompletions(first, [...second, missingTotal - first[0]]),
  ];
}

export const solvers: Solvers = {
  'amc8-16-25-0201': () => {
    const divisor = 7;
    const probability = 3 / 20;
    const offsets = listRange(0, divisor - 1);
    return Math.max(
      ...listRange(1, 2000).filter(length =>
        offsets.some(offset =>
          isCloseTo(
            Math.floor((offset + length) / divisor) / length,
            probability,
          ),
        ),
      ),
    );
  },

  'amc8-16-25-0202': () => {
    const dotCount = 24;
    const standardFaces = listRange(1, FACE_COUNT);
    const faceWins = listRange(0, dotCount).map(
      dots => standardFaces.filter(face => dots > face).length,
    );
    // Entry n is the most winning outcomes that n dots give on `faceCount` faces.
    const listMaxWins = faceCount => {
      if (faceCount === 1) {
        return faceWins;
      }
      const otherWins = listMaxWins(faceCount - 1);
      return listRange(0, dotCount).map(total =>
        Math.max(
          ...listRange(0, total).map(
            dots => faceWins[dots] + otherWins[total - dots],
          ),
        ),
      );
    };
    return listMaxWins(FACE_COUNT)[dotCount] / FACE_COUNT ** 2;
  },

  'amc8-16-25-0203': () => {
    const smallestFaces = [1, 2, 7];
    const minTotal = 1;
    const [, second] = getOnlyElement(
      listDiceCompletions(smallestFaces, [minTotal - smallestFaces[0]]).filter(
        ([first]) => isIncreasing(first),
      ),
    );
    return Math.max(...second);
  },

  'amc8-16-25-0204': () => {
    const gems = [4, 8];
    return calculateProbability(listTuples([1, 2], Math.max(...gems)), hops =>
      hops.some((_, index) =>
        gems.includes(calculateSum(hops.slice(0, index + 1))),
      ),
    );
  },

  'amc8-16-25-0205': () => {
    const side = 3;
    const grids = listTuples(listTuples(['rising', 'falling'], side), side);
    const blockCorners = listTuples(listRange(0, side - 2), 2);
    return calculateProbability(grids, grid =>
      blockCorners.some(
        ([row, column]) =>
          grid[row][column] === 'rising' &&
          grid[row][column + 1] === 'falling' &&
          grid[row + 1][column] === 'falling' &&
          grid[row + 1][column + 1] === 'rising',
      ),
    );
  },

  'amc8-16-25-0206': () => {
    const oppositePairColors = listTuples(['amber', 'blue'], 2);
    return calculateProbability(listTuples(oppositePairColors, 3), lamp =>
      listCartesianProduct(lamp).some(corner => new Set(corner).size === 1),
    );
  },

  'amc8-16-25-0207': () => {
    const dancerCount = 9;
    const xochitlNumber = 4;
    return calculateProbability(
      listTuples(['left', 'right'], dancerCount - 1),
      ends => {
        let row = [1];
        ends.forEach((end, index) => {
          const dancer = index + 2;
          row = end === 'left' ? [dancer, ...row] : [...row, dancer];
        });
        return row[(dancerCount - 1) / 2] === xochitlNumber;
      },
    );
  },

  'amc8-16-25-0208': () => {
    const perchCount = 10;
    const expectedFinchCount = 5;
    const areSeparated = (first, second) => {
      const gap = Math.abs(first - second);
      return Math.min(gap, perchCount - gap) > 1;
    };
    const calculateSuccessProbability = (freePerches, finchCount) => {
      if (freePerches.length === 0) {
        return finchCount === expectedFinchCount ? 1 : 0;
      }
      return calculateMean(
        freePerches.map(chosen =>
          calculateSuccessProbability(
            freePerches.filter(perch => areSeparated(perch, chosen)),
            finchCount + 1,
          ),
        ),
      );
    };
    return calculateSuccessProbability(listRange(1, perchCount), 0);
  },

  'amc8-16-25-0209': () => {
    const snapCount = 4;
    const grooveCounts = { above: 1, below: 3, left: 2, right: 4 };
    const allGrooves = Object.entries(grooveCounts).flatMap(([side, count]) =>
      listRange(1, count).map(distance => ({ side, distance })),
    );
    const calculateSuccessProbability = (grooves, remainingSnaps) => {
      if (remainingSnaps === 0) {
        return grooves.length === 0 ? 1 : 0;
      }
      return calculateMean(
        grooves.map(chosen =>
          calculateSuccessProbability(
            grooves.filter(
              ({ side, distance }) =>
                side !== chosen.side || distance < chosen.distance,
            ),
            remainingSnaps - 1,
          ),
        ),
      );
    };
    return calculateSuccessProbability(allGrooves, snapCount);
  },

  'amc8-16-25-0210': () => {
    const probability = 8 / 15;
    const searchLimit = 200;
    return calculateSum(
      listRange(2, searchLimit).filter(keyCount => {
        // Nkechi wins when the first working key has an odd position; the second has any later one.
        const winCount = calculateSum(
          listRange(1, keyCount, 2).map(position => keyCount - position),
        );
        return isCloseTo(
          winCount / countCombinations(keyCount, 2),
          probability,
        );
      }),
    );
  },

  'amc8-16-25-0211': () => {
    const rowCount = 4;
    const settings = listCartesianProduct(
      listRange(1, rowCount).map(length => listTuples([false, true], length)),
    );
    const dropMarble = switchRows => {
      let column = 0;
      for (const switches of switchRows) {
        const pointsRight = switches[column];
        switches[column] = !pointsRight;
        column += pointsRight ? 1 : 0;
      }
      return column;
    };
    return calculateProbability(settings, setting => {
      const switchRows = setting.map(row => [...row]);
      const firstBasket = dropMarble(switchRows);
      return dropMarble(switchRows) === firstBasket;
    });
  },

  'amc8-16-25-0212': () =>
    calculateProbability(
      listPermutations(listRange(1, 6)),
      shelf =>
        !isIncreasing(shelf) &&
        shelf.some(removed =>
          isIncreasing(shelf.filter(volume => volume !== removed)),
        ),
    ),

  'amc8-16-25-0213': () => {
    const side = 4;
    const plotCount = 8;
    return calculateProbability(
      listCombinations(listRange(0, 2 * side - 1), side),
      rightStepIndexes =>
        calculateSum(
          rightStepIndexes.map((stepIndex, column) => stepIndex - column),
        ) === plotCount,
    );
  },

  'amc8-16-25-0214': () => {
    const columns = [
      [1, 4],
      [2, 5],
      [3, 6],
    ];
    return calculateProbability(listPermutations(listRange(1, 7)), digits =>
      columns.every(([upper, lower]) => digits[upper] + digits[lower] < 10),
    );
  },

  'amc8-16-25-0215': () => {
    const notchCount = 10;
    const cutCount = 4;
    return calculateProbability(
      listCombinations(listRange(1, notchCount), cutCount),
      notches => {
        const slices = notches.map((notch, index) =>
          calculateModulo(notch - notches.at(index - 1), notchCount),
        );
        return listSubsets(slices).some(
          share => calculateSum(share) === notchCount / 2,
        );
      },
    );
  },

  'amc8-16-25-0216': () => {
    const lockedCount = 3;
    const rooms = parseCells(['####', '####']);
    const doors = listCombinations(rooms, 2).filter(([first, second]) =>
      hasCell(listAdjacentCells(first), second),
    );
    return calculateProbability(
      listCombinations(doors, doors.length - lockedCount),
      openDoors =>
        listReachableStates(rooms[0], room =>
          openDoors.filter(door => hasCell(door, room)).flat(),
        ).length === rooms.length,
    );
  },

  'amc8-16-25-0217': () => {
    const scores = listRange(1, 9);
    const panelSize = 3;
    const finalMark = 6;
    const splits = listCombinations(scores, panelSize).flatMap(first => {
      const others = scores.filter(score => !first.includes(score));
      return listCombinations(others, panelSize).map(second => [
        first,
        second,
        others.filter(score => !second.includes(score)),
      ]);
    });
    return calculateProbability(
      splits,
      panels => calculateMedian(panels.map(calculateMedian)) === finalMark,
    );
  },

  'amc8-16-25-0218': () => {
    const lengthAB = 6;
    const lengthCD = 12;
    // The trapezoid has height 1, and `depth` is the distance from AB.
    const calculateAreaAbove = depth =>
      depth * (lengthAB + ((lengthCD - lengthAB) * depth) / 2);
    const equalAreaDepth = findRoot(
      depth => lengthCD * (1 - depth) - lengthAB * depth,
      0,
      1,
    );
    return calculateAreaAbove(equalAreaDepth) / calculateAreaAbove(1);
  },

  'amc8-16-25-0219': () => {
    const side = 20;
    const radius = 20;
    return calculateProbability(listRange(0.5, 360), degrees =>
      rotatePoint([radius, 0], degrees).every(
        coordinate => Math.abs(coordinate) > side / 2,
      ),
    );
  },

  'amc8-16-25-0220': () => {
    const tileWidth = 10;
    const tileHeight = 4;
    const stickerSide = 3;
    const findTile = ([x, y]) => {
      const row = Math.floor(y / tileHeight);
      return [row, Math.floor(x / tileWidth + row / 2)];
    };
    // The tile count is constant on each unit cell of corner positions.
    const positions = listCartesianProduct([
      listRange(0.5, tileWidth),
      listRange(0.5, tileHeight),
    ]);
    return calculateProbability(positions, position => {
      const corners = listCartesianProduct(
        position.map(coordinate => [coordinate, coordinate + stickerSide]),
      );
      return listDistinct(corners.map(findTile)).length === 2;
    });
  },

  'amc8-16-25-0221': () => {
    const width = 14;
    const height = 10;
    // The boundary follows diagonals of unit cells, so one sample in each quarter of a cell is exact.
    const offsets = [
      [0.25, 0],
      [-0.25, 0],
      [0, 0.25],
      [0, -0.25],
    ];
    const samples = listCartesianProduct([
      listRange(0.5, width),
      listRange(0.5, height),
    ]).flatMap(([x, y]) =>
      offsets.map(([offsetX, offsetY]) => [x + offsetX, y + offsetY]),
    );
    return calculateProbability(samples, ([x, y]) => {
      const perimeters = listCartesianProduct([
        [x, width - x],
        [y, height - y],
      ]).map(sides => 2 * calculateSum(sides));
      return Math.max(...perimeters) <= 2 * Math.min(...perimeters);
    });
  },
};
