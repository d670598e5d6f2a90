import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listDigits } from '../support/numbers';
import { listReachableStates } from '../support/search';
import { countOccurrences } from '../support/values';
import type { Solvers } from '../support/solver';

const SMALL_NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS =
  'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Returns the words in the English name of `value`, which is below 1000. Returns none for 0. */
function listNumberWords(value) {
  if (value === 0) {
    return [];
  }
  if (value < 20) {
    return [SMALL_NUMBER_WORDS[value]];
  }
  if (value < 100) {
    return [TENS_WORDS[Math.floor(value / 10)], ...listNumberWords(value % 10)];
  }
  return [
    SMALL_NUMBER_WORDS[Math.floor(value / 100)],
    'hundred',
    ...listNumberWords(value % 100),
  ];
}

export const solvers: Solvers = {
  'math-league-4-5-0087': () => {
    const sounds = ['HA', 'HEE'];
    const letterCount = 11;
    return listReachableStates('', laugh =>
      laugh.length < letterCount ? sounds.map(sound => laugh + sound) : [],
    ).filter(({ state }) => state.length === letterCount).length;
  },

  'math-league-4-5-0088': () => {
    const clockNumbers = listRange(1, 12);
    // Each split is identified by its group without the 12, a run from start to end - 1.
    return listCombinations(clockNumbers, 2)
      .map(([start, end]) => calculateSum(listRange(start, end - 1)))
      .filter(
        total =>
          total % 3 === 0 && (calculateSum(clockNumbers) - total) % 3 === 0,
      ).length;
  },

  'math-league-4-5-0089': () => {
    const intervalSeconds = 6;
    const getHiccupTime = ordinal => (ordinal - 1) * intervalSeconds;
    return getHiccupTime(15) - getHiccupTime(5);
  },

  'math-league-4-5-0090': () => {
    const cutCount = 30;
    const remainingCount = 22;
    const countPieces = loafCount => loafCount + cutCount;
    return getOnlyElement(
      listRange(1, cutCount)
        .filter(
          loafCount =>
            countPieces(loafCount) - 2 * loafCount === remainingCount,
        )
        .map(countPieces),
    );
  },

  'math-league-4-5-0091': () => {
    const crumbInterval = 3;
    const leafInterval = 5;
    const bothCount = 4;
    return listRange(1, 200).find(
      antCount =>
        listRange(crumbInterval, antCount, crumbInterval).filter(
          position => (antCount + 1 - position) % leafInterval === 0,
        ).length === bothCount,
    );
  },

  'math-league-4-5-0092': () => {
    const spellings = listCartesianProduct([
      ['H'],
      ['a', 'ai', 'ay'],
      ['l'],
      ['ee', 'ey', 'ie', 'y'],
    ]);
    return countOccurrences([...spellings.flat().join('')], 'y');
  },

  'math-league-4-5-0093': () => {
    const headCount = 3;
    const outfits = listPermutations(['red', 'green', 'blue'], 2).map(
      ([hat, scarf]) => ({ hat, scarf }),
    );
    const canBeNeighbors = (first, second) =>
      first.hat !== second.hat && first.scarf !== second.scarf;
    return listTuples(outfits, headCount).filter(
      ([left, middle, right]) =>
        canBeNeighbors(left, middle) && canBeNeighbors(middle, right),
    ).length;
  },

  'math-league-4-5-0094': () =>
    listRange(1, 999).filter(value => listNumberWords(value).includes('five'))
      .length,

  'math-league-4-5-0095': () => {
    const expectedCount = 4;
    const numbers = listRange(100, 999);
    const multiples = numbers
      .filter(number => number % 9 === 0)
      .map(listDigits);
    const countReachableMultiples = digits =>
      multiples.filter(
        multiple =>
          multiple.filter((digit, index) => digit !== digits[index]).length ===
          1,
      ).length;
    return numbers.filter(
      number => countReachableMultiples(listDigits(number)) === expectedCount,
    ).length;
  },

  'math-league-4-5-0096': () => {
    const monsterCount = 24;
    const furryCount = 14;
    const hornedCount = 9;
    const hornedOnlyCount = 2;
    const [, , , neitherCount] = getOnlyElement(
      listCompositions(monsterCount, 4, 0).filter(
        ([furOnly, hornsOnly, both]) =>
          furOnly + both === furryCount &&
          hornsOnly + both === hornedCount &&
          hornsOnly === hornedOnlyCount,
      ),
    );
    return neitherCount;
  },

  'math-league-4-5-0097': () => {
    const questionCount = 30;
    const aikoScore = 22;
    const zekeScore = 19;
    const differentCount = 9;
    const [, , , neitherCount] = getOnlyElement(
      listCompositions(questionCount, 4, 0).filter(
        ([aikoOnly, zekeOnly, both]) =>
          aikoOnly + both === aikoScore &&
          zekeOnly + both === zekeScore &&
          aikoOnly + zekeOnly === differentCount,
      ),
    );
    return neitherCount;
  },

  'math-league-4-5-0098': () => {
    const slothCount = 6;
    const knownWinCounts = [3, 3, 3, 1, 1];
    const races = listCombinations(listRange(1, slothCount), 2);
    const winCount = races.length - calculateSum(knownWinCounts);
    return races.filter(race => race.includes(slothCount)).length - winCount;
  },

  'math-league-4-5-0099': () => {
    const clownsPerCar = 4;
    const fightsPerHug = 8;
    return getOnlyElement(
      listRange(1, 12).flatMap(carCount => {
        const clownCars = listRange(1, carCount).flatMap(car =>
          Array(clownsPerCar).fill(car),
        );
        const pairs = listCombinations(clownCars, 2);
        const hugCount = pairs.filter(
          ([first, second]) => first === second,
        ).length;
        return pairs.length - hugCount === fightsPerHug * hugCount
          ? [hugCount]
          : [];
      }),
    );
  },

  'math-league-4-5-0100': () => {
    const seatCount = 6;
    const halSeat = 3;
    const zoeSeat = 5;
    const hasClearPath = (order, seat) =>
      order
        .slice(0, order.indexOf(seat))
        .every(occupiedSeat => occupiedSeat > seat);
    return listPermutations(listRange(1, seatCount)).filter(
      order => hasClearPath(order, halSeat) && hasClearPath(order, zoeSeat),
    ).length;
  },

  'math-league-4-5-0101': () => {
    const slantsFromLeftToRight = [
      ['middle', 'top'],
      ['middle', 'bottom'],
      ['top', 'middle'],
      ['middle', 'bottom'],
      ['bottom', 'middle'],
      ['middle', 'top'],
      ['top', 'middle'],
      ['bottom', 'middle'],
    ];
    const routeCounts = { top: 0, middle: 1, bottom: 0 };
    for (const [source, target] of slantsFromLeftToRight) {
      routeCounts[target] += routeCounts[source];
    }
    return routeCounts.middle;
  },
};
