import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listSubsets,
} from '../support/combinatorics';
import { joinDigits, listPrimeFactors } from '../support/numbers';
import { listReachableStates } from '../support/search';
import type { Solvers } from '../support/solver';
import { WEEKDAYS, shiftWeekday } from '../support/time';
import { areEqual, getCommonValue } from '../support/values';

export const solvers: Solvers = {
  'math-league-6-8-0112': () => {
    const costumes = ['bat', 'bee', 'lamb', 'lion', 'yak'];
    const getWearer = (names, costume) => names[costumes.indexOf(costume)];
    return getCommonValue(
      listPermutations(['Bea', 'Bo', 'Lev', 'Liz', 'Yan'])
        .filter(
          names =>
            names.every(
              (name, index) => name[0].toLowerCase() !== costumes[index][0],
            ) &&
            getWearer(names, 'lion') === 'Yan' &&
            getWearer(names, 'yak') !== 'Bo',
        )
        .map(names => getWearer(names, 'yak')),
    );
  },

  'math-league-6-8-0113': () => {
    const names = ['Bao', 'Bree', 'Leo', 'Lia', 'Yash'];
    const dayGaps = { Bao: 1, Bree: 2, Leo: 3, Lia: 4 };
    const days = listRange(
      WEEKDAYS.indexOf('Monday'),
      WEEKDAYS.indexOf('Friday'),
    );
    const listDayPairs = name =>
      listCombinations(days, 2).filter(
        ([first, second]) =>
          !(name in dayGaps) || second - first === dayGaps[name],
      );
    const listFeeders = (schedule, day) =>
      names.filter((_, index) => schedule[index].includes(day));
    const isAllowedTeam = feeders =>
      feeders.length === 2 && !areEqual(feeders, ['Leo', 'Yash']);
    return getCommonValue(
      listCartesianProduct(names.map(listDayPairs))
        .filter(schedule =>
          days.every(day => isAllowedTeam(listFeeders(schedule, day))),
        )
        .map(schedule =>
          listFeeders(schedule, WEEKDAYS.indexOf('Wednesday')).join(' and '),
        ),
    );
  },

  'math-league-6-8-0114': () =>
    getCommonValue(
      listPermutations(['Bean', 'Biscuit', 'Lentil', 'Lulu', 'Yoyo'])
        .filter(
          line =>
            line.indexOf('Yoyo') < line.indexOf('Biscuit') &&
            line.indexOf('Biscuit') < line.indexOf('Lulu') &&
            ['Bean', 'Biscuit'].every(
              name => Math.abs(line.indexOf(name) - line.indexOf('Lulu')) > 1,
            ),
        )
        .map(line => line[3]),
    ),

  'math-league-6-8-0115': () => {
    const smallerWinsGap = 5;
    const largerWinsGap = 8;
    const hasCycle = snailCount => {
      const snails = listRange(1, snailCount);
      const listBeatenSnails = snail =>
        [snail + smallerWinsGap, snail - largerWinsGap].filter(other =>
          snails.includes(other),
        );
      return snails.some(snail =>
        listReachableStates(snail, listBeatenSnails).some(({ state }) =>
          listBeatenSnails(state).includes(snail),
        ),
      );
    };
    // A cycle remains when more snails are added.
    return listRange(1, 100).find(hasCycle) - 1;
  },

  'math-league-6-8-0116': () => {
    const countLimit = 300;
    return getCommonValue(
      listPermutations(listRange(0, 9), 3)
        .filter(([y, a, k]) => {
          const yakCount = joinDigits([k, a, y, a, k]) / joinDigits([y, a, k]);
          return (
            y !== 0 && k !== 0 && yakCount % 2 === 0 && yakCount < countLimit
          );
        })
        .map(calculateProduct),
    );
  },

  'math-league-6-8-0117': () => {
    const lyingDays = ['Tuesday', 'Thursday', 'Saturday'];
    return getOnlyElement(
      WEEKDAYS.filter(today =>
        [today === 'Tuesday', shiftWeekday(today, 1) === 'Sunday'].every(
          isTrue => isTrue !== lyingDays.includes(today),
        ),
      ),
    );
  },

  'math-league-6-8-0118': () => {
    const luckyNumbers = listRange(1, 20);
    // A product does not end in 0 exactly when all its factors lack the same prime factor of 10.
    const failingSetSizes = listPrimeFactors(10).map(
      prime => luckyNumbers.filter(value => value % prime !== 0).length,
    );
    return Math.max(...failingSetSizes) + 1;
  },

  'math-league-6-8-0119': () => {
    const horseCount = 30;
    const betweenCount = 5;
    const getConflictingHorse = horse =>
      (horse + betweenCount + 1) % horseCount;
    const listCycle = start =>
      sortNumbers(
        listReachableStates(start, horse => [getConflictingHorse(horse)]).map(
          ({ state }) => state,
        ),
      );
    const countMaxRiders = cycle =>
      Math.max(
        ...listSubsets(cycle)
          .filter(ridden =>
            ridden.every(horse => !ridden.includes(getConflictingHorse(horse))),
          )
          .map(ridden => ridden.length),
      );
    const cycles = listDistinct(listRange(0, horseCount - 1).map(listCycle));
    return calculateSum(cycles.map(countMaxRiders)) + 1;
  },

  'math-league-6-8-0120': () => {
    const hitCount = 15;
    const throwCount = 20;
    const streakScores = listRange(0, hitCount).map(length =>
      calculateSum(listRange(1, length)),
    );
    // leastScores is indexed by hit count; each miss allows one more streak, which may be empty.
    const addStreak = leastScores =>
      leastScores.map((_, hits) =>
        Math.min(
          ...listRange(0, hits).map(
            length => leastScores[hits - length] + streakScores[length],
          ),
        ),
      );
    return listRange(1, throwCount - hitCount).reduce(addStreak, streakScores)[
      hitCount
    ];
  },
};
