import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  calculateFactorial,
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import {
  isCloseTo,
  joinDigits,
  listDigits,
  listDivisors,
} from '../support/numbers';
import { swapItems } from '../support/sequences';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'math-league-6-8-0089': () => {
    const shelfCount = 4;
    const jumpCount = 5;
    return listTuples(listRange(1, shelfCount), jumpCount).filter(landings => {
      const takeoffs = [1, ...landings];
      return landings.every(
        (shelf, index) => Math.abs(shelf - takeoffs[index]) === 1,
      );
    }).length;
  },

  'math-league-6-8-0090': () => {
    const heardCount = 14;
    const calls = listRange(1, 12).flatMap(hour => [hour, 1]);
    const fullDayCalls = [...calls, ...calls];
    return calls.filter((_, start) =>
      listRange(1, heardCount).some(
        length =>
          calculateSum(fullDayCalls.slice(start, start + length)) ===
          heardCount,
      ),
    ).length;
  },

  'math-league-6-8-0091': () => {
    const tickets = listRange(185, 230);
    // A tear precedes the first ticket of every pair except the first pair.
    return tickets.filter((_, index) => index > 0 && index % 2 === 0).length;
  },

  'math-league-6-8-0092': () => {
    const spokenNumbers = [8, 15, 12];
    const stepTotal = calculateSum(spokenNumbers.map(value => value - 1));
    return listRange(Math.max(...spokenNumbers), stepTotal).find(
      camperCount => stepTotal % camperCount === 0,
    );
  },

  'math-league-6-8-0093': () => {
    const wigGain = 24;
    const hatGain = 40;
    const mustacheGain = 15;
    return calculateProduct(
      getOnlyElement(
        listTuples(listRange(1, wigGain), 3).filter(
          ([wigs, hats, mustaches]) =>
            hats * mustaches === wigGain &&
            wigs * mustaches === hatGain &&
            wigs * hats === mustacheGain,
        ),
      ),
    );
  },

  'math-league-6-8-0094': () => {
    const sideProduct = 60;
    // The two corners of a side determine its middle number.
    return listTuples(listDivisors(sideProduct), 3).filter(corners =>
      listCombinations(corners, 2).every(
        pair => sideProduct % calculateProduct(pair) === 0,
      ),
    ).length;
  },

  'math-league-6-8-0095': () => {
    const isPalindrome = ([first, , last]) => first !== 0 && first === last;
    return listRange(100, 999)
      .map(listDigits)
      .filter(
        digits =>
          !isPalindrome(digits) && listPermutations(digits).some(isPalindrome),
      ).length;
  },

  'math-league-6-8-0096': () => {
    const swaps = listCombinations([0, 1, 2], 2);
    const countIncreasingSwaps = room =>
      swaps.filter(
        swap => joinDigits(swapItems(listDigits(room), ...swap)) > room,
      ).length;
    return listRange(100, 999).filter(room => countIncreasingSwaps(room) === 1)
      .length;
  },

  'math-league-6-8-0097': () => {
    const floppyCountsBySide = [13, 11];
    const bothCount = 6;
    return calculateSum(floppyCountsBySide.map(count => count - bothCount));
  },

  'math-league-6-8-0098': () => {
    const robotCount = 17;
    return getOnlyElement(
      listRange(0, robotCount).filter(singleTalentCount =>
        listCompositions(robotCount - singleTalentCount, 4, 0).some(
          ([singDance, singJuggle, danceJuggle, allThree]) => {
            const singOnly = singDance + singJuggle + allThree;
            const danceOnly = singDance + danceJuggle + allThree;
            const juggleOnly = singJuggle + danceJuggle + allThree;
            return singOnly + danceOnly + juggleOnly === singleTalentCount;
          },
        ),
      ),
    );
  },

  'math-league-6-8-0099': () => {
    const readingTotal = 360;
    const totalWeight = 45;
    const listReadings = kittenCount =>
      listCombinations(
        Array(kittenCount).fill(totalWeight / kittenCount),
        2,
      ).map(calculateSum);
    return getOnlyElement(
      listRange(2, 20)
        .map(listReadings)
        .filter(readings => isCloseTo(calculateSum(readings), readingTotal)),
    ).length;
  },

  'math-league-6-8-0100': () => {
    const penguinCount = 7;
    const placements = listPermutations(listRange(1, penguinCount), 2).filter(
      ([bubbles, lefty]) => bubbles - 1 === penguinCount - lefty,
    );
    return placements.length * calculateFactorial(penguinCount - 2);
  },

  'math-league-6-8-0101': () => {
    const animalCount = 9;
    const bearCount = 3;
    const packedCount = 7;
    return listCombinations(listRange(1, animalCount), packedCount).filter(
      group => group.filter(animal => animal <= bearCount).length >= 2,
    ).length;
  },

  'math-league-6-8-0102': () => {
    const pigCount = 3;
    const initialWayCount = 28;
    const countWays = turnipCount =>
      listCompositions(turnipCount, pigCount).length;
    const initialTurnipCount = getOnlyElement(
      listRange(pigCount, 30).filter(
        count => countWays(count) === initialWayCount,
      ),
    );
    return countWays(initialTurnipCount - 1);
  },
};
