import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  countCombinations,
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { joinDigits, listDigits } from '../support/numbers';
import {
  areDistinct,
  areEqual,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns every set of mats with sides in `minSide..maxSide` in which no mat covers another. */
function listMatAntichains(minSide, maxSide) {
  const antichains = [[]];
  for (const width of listRange(minSide, maxSide)) {
    for (const length of listRange(width, maxSide)) {
      for (const others of listMatAntichains(width + 1, length - 1)) {
        antichains.push([`${width}x${length}`, ...others]);
      }
    }
  }
  return antichains;
}

/** Returns true when the ranks of three races can be grouped into triples that each total at most `maxScore`. */
function canAssignRanks([firstRanks, secondRanks, thirdRanks], maxScore) {
  if (firstRanks.length === 0) {
    return true;
  }
  if (
    calculateSum([...firstRanks, ...secondRanks, ...thirdRanks]) >
    maxScore * firstRanks.length
  ) {
    return false;
  }
  return listCartesianProduct([secondRanks, thirdRanks]).some(
    ([second, third]) =>
      firstRanks[0] + second + third <= maxScore &&
      canAssignRanks(
        [
          firstRanks.slice(1),
          secondRanks.filter(rank => rank !== second),
          thirdRanks.filter(rank => rank !== third),
        ],
        maxScore,
      ),
  );
}

export const solvers: Solvers = {
  'amc8-16-25-0155': () => {
    const afterTwoBeats = {
      Kai: 'Omar',
      Kim: 'Will',
      Koa: 'Oz',
      Ola: 'Kim',
      Omar: 'Wen',
      Oz: 'Kai',
      Wen: 'Koa',
      Will: 'Ola',
    };
    const names = Object.keys(afterTwoBeats);
    const isConsistent = targets =>
      Object.entries(targets).every(
        ([name, target]) =>
          !(target in targets) || targets[target] === afterTwoBeats[name],
      );
    let assignments = [{}];
    for (const name of names) {
      assignments = assignments
        .flatMap(targets =>
          names
            .filter(target => !Object.values(targets).includes(target))
            .map(target => ({ ...targets, [name]: target })),
        )
        .filter(isConsistent);
    }
    return getOnlyElement(assignments).Kai;
  },

  'amc8-16-25-0156': () => {
    const kemiRanking = ['Otto', 'Wade', 'Wynn', 'Kurt', 'Opal'];
    const ottoRanking = ['Wynn', 'Kemi', 'Opal', 'Wade', 'Kurt'];
    const maxDistance = 9;
    const names = ['Kemi', ...kemiRanking];
    const layouts = listCombinations(
      listRange(1, maxDistance),
      kemiRanking.length,
    ).flatMap(distances =>
      listCartesianProduct([
        [0],
        ...distances.map(distance => [-distance, distance]),
      ]),
    );
    const neighborPairs = layouts.flatMap(positions => {
      const getPosition = name => positions[names.indexOf(name)];
      const distances = ottoRanking.map(name =>
        Math.abs(getPosition(name) - getPosition('Otto')),
      );
      if (
        distances
          .slice(1)
          .some((distance, index) => distance <= distances[index])
      ) {
        return [];
      }
      const road = [...names].sort(
        (left, right) => getPosition(left) - getPosition(right),
      );
      const wynnIndex = road.indexOf('Wynn');
      return [[road[wynnIndex - 1], road[wynnIndex + 1]].sort().join(' and ')];
    });
    return getCommonValue(neighborPairs);
  },

  'amc8-16-25-0157': () => {
    const rowTotals = [22, 37, 58];
    const buildWall = row => {
      if (row.length === 1) {
        return [row];
      }
      return [
        row,
        ...buildWall(row.slice(1).map((value, index) => value + row[index])),
      ];
    };
    // Mirror-image bottom bricks contribute equally to every total, so the right half can be 0.
    const topValues = listCompositions(rowTotals[0], 3, 0)
      .map(leftHalf => buildWall([...leftHalf, 0, 0, 0]).map(calculateSum))
      .filter(totals => areEqual(totals.slice(0, rowTotals.length), rowTotals))
      .map(totals => totals[totals.length - 1]);
    return getOnlyElement(topValues);
  },

  'amc8-16-25-0158': () => {
    const symbols = listRange(1, 5);
    const shadedProduct = 4800;
    const lineProduct = calculateProduct(symbols);
    const topRightProduct = lineProduct ** 3 / shadedProduct;
    const sums = listTuples(listTuples(symbols, 2), 2)
      .filter(block =>
        [...block, ...listColumns(block)].every(
          ([first, second]) => first !== second,
        ),
      )
      .map(block => block.flat())
      .filter(
        values =>
          calculateProduct(values) * topRightProduct === lineProduct ** 2,
      )
      .map(calculateSum);
    return getCommonValue(sums);
  },

  'amc8-16-25-0159': () => {
    const divisor = 78;
    const multiples = listRange(1000, 9999).filter(
      value => value % divisor === 0,
    );
    const digitSums = multiples
      .map(listDigits)
      .filter(
        digits =>
          areDistinct(digits) &&
          multiples.includes(joinDigits([...digits].reverse())),
      )
      .map(calculateSum);
    return getCommonValue(digitSums);
  },

  'amc8-16-25-0160': () => {
    const falseCount = 3;
    const candidates = listRange(10, 99).filter(value => {
      const [tens, ones] = listDigits(value);
      const conditions = [
        value % 3 === 0,
        value < 40,
        value % 2 === 0,
        value % 4 === 0,
        tens > ones,
        value % 9 === 0,
      ];
      return (
        conditions
          .slice(1)
          .filter((conclusion, index) => conditions[index] && !conclusion)
          .length === falseCount
      );
    });
    return getCommonValue(
      candidates.map(value => calculateProduct(listDigits(value))),
    );
  },

  'amc8-16-25-0161': () => {
    // A set has no chain of three exactly when it is a union of two antichains.
    const antichains = listMatAntichains(1, 9);
    let maxUnionSize = 0;
    for (const first of antichains) {
      for (const second of antichains) {
        if (first.length + second.length > maxUnionSize) {
          maxUnionSize = Math.max(
            maxUnionSize,
            new Set([...first, ...second]).size,
          );
        }
      }
    }
    return maxUnionSize + 1;
  },

  'amc8-16-25-0162': () => {
    const firstScore = 47;
    const maxScore = 100;
    const findLastRound = (means, round) => {
      const nextMeans = listRange(firstScore, maxScore).filter(nextMean =>
        means.some(
          mean =>
            nextMean > mean &&
            nextMean * (round + 1) - mean * round <= maxScore,
        ),
      );
      return nextMeans.length === 0
        ? round
        : findLastRound(nextMeans, round + 1);
    };
    return findLastRound([firstScore], 1);
  },

  'amc8-16-25-0163': ({ figure }) => {
    const scoopCounts = requireFigure(figure, 'barChart').values;
    const scoopsPerCone = 3;
    return Math.max(
      ...listRange(0, calculateSum(scoopCounts)).filter(
        coneCount =>
          calculateSum(scoopCounts.map(count => Math.min(count, coneCount))) >=
          scoopsPerCone * coneCount,
      ),
    );
  },

  'amc8-16-25-0164': () => {
    const sailorCount = 12;
    const odalysRank = 6;
    const odalysScore = 18;
    const otherRanks = listRange(1, sailorCount).filter(
      rank => rank !== odalysRank,
    );
    return Math.max(
      ...listRange(0, otherRanks.length).filter(count => {
        const ranks = otherRanks.slice(0, count).reverse();
        return canAssignRanks([ranks, ranks, ranks], odalysScore - 1);
      }),
    );
  },

  'amc8-16-25-0165': () => {
    const islandCount = 12;
    const minRideCount = 5;
    // Islands are grouped by distance from Kelp Island; lines join only equal or consecutive groups.
    const lineCounts = listRange(minRideCount, islandCount - 1)
      .flatMap(groupCount => listCompositions(islandCount - 1, groupCount))
      .map(sizes => {
        const previousSizes = [1, ...sizes];
        return calculateSum(
          sizes.map(
            (size, index) =>
              countCombinations(size, 2) + size * previousSizes[index],
          ),
        );
      });
    return Math.max(...lineCounts);
  },

  'amc8-16-25-0166': () => {
    const divisors = [2, 3, 6];
    const isWinningPosition = value =>
      divisors.some(
        divisor => value % divisor === 0 && !isWinningPosition(value / divisor),
      );
    return listRange(1, 60).filter(value => !isWinningPosition(value)).length;
  },

  'amc8-16-25-0167': () => {
    const child = 10;
    const otherChildren = listRange(1, 12).filter(other => other !== child);
    // Two swaps of the same pair cancel, so only the final order of each pair affects the balance.
    const calculatePassingCost = children =>
      calculateSum(children.map(other => other + child));
    const initialCost = calculatePassingCost(
      otherChildren.filter(other => other > child),
    );
    return listSubsets(otherChildren).filter(
      childrenBehind => calculatePassingCost(childrenBehind) === initialCost,
    ).length;
  },
};
