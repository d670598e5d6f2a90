import {
  calculateMean,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import { listCombinations, listTuples } from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { joinDigits, listDigits } from '../support/numbers';
import { findRoot } from '../support/search';
import { getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'moems-e-0108': () => {
    const pineappleCount = 5;
    return getCommonValue(
      listTuples(listRange(1, 22), 3)
        .filter(
          ([pineapple, pear, lemon]) =>
            pineapple === 3 * pear + lemon && pineapple === pear + 4 * lemon,
        )
        .map(
          ([pineapple, pear, lemon]) =>
            (pineappleCount * pineapple) / (pear + lemon),
        ),
    );
  },

  'moems-e-0109': () => {
    const multiplier = 4;
    const addend = 15;
    const result = 80;
    return getOnlyElement(
      listRange(0, 99).filter(jersey => {
        const digits = listDigits(jersey * multiplier);
        return (
          digits.length === 2 &&
          joinDigits(digits.reverse()) + addend === result
        );
      }),
    );
  },

  'moems-e-0110': () => {
    const result = 7;
    const pressButton = value => Math.floor((value * 3) / 10);
    return listRange(0, 10_000).filter(
      start => pressButton(pressButton(pressButton(start))) === result,
    ).length;
  },

  'moems-e-0111': () => {
    const delayHours = 3;
    const calculateExcess = (height, hours, ratio) =>
      height - hours - ratio * (height - 2 * hours);
    const findHoursAtRatio = (height, ratio) =>
      findRoot(hours => calculateExcess(height, hours, ratio), 0, height / 2);
    return findRoot(
      height =>
        findHoursAtRatio(height, 3) - findHoursAtRatio(height, 2) - delayHours,
      1,
      1000,
    );
  },

  'moems-e-0112': () => {
    const childAges = [11, 7];
    const motherAge = 44;
    const elapsedYears = getOnlyElement(
      listRange(0, 100).filter(
        years => calculateSum(childAges.map(age => age + years)) === motherAge,
      ),
    );
    return motherAge + elapsedYears;
  },

  'moems-e-0113': () => {
    const [lyingHeight, standingHeight] = [3, 5];
    const [firstBlockCount, secondBlockCount] = [14, 10];
    const totalStandingCount = 12;
    const calculateHeight = (blockCount, standingCount) =>
      standingCount * standingHeight +
      (blockCount - standingCount) * lyingHeight;
    return getOnlyElement(
      listRange(0, secondBlockCount).filter(
        count =>
          calculateHeight(secondBlockCount, count) ===
          calculateHeight(firstBlockCount, totalStandingCount - count),
      ),
    );
  },

  'moems-e-0114': () => {
    const postCount = 30;
    const totalRailCount = 83;
    // A post is 0 when short and 1 when tall, so a sum of posts counts the tall ones.
    const postTypes = [0, 1];
    const railsByTallCount = [1, 3, 5];
    let fences = postTypes.map(post => ({
      lastPost: post,
      tallCount: post,
      railCount: 0,
    }));
    for (let index = 1; index < postCount; index += 1) {
      fences = listDistinct(
        fences.flatMap(({ lastPost, tallCount, railCount }) =>
          postTypes.map(post => ({
            lastPost: post,
            tallCount: tallCount + post,
            railCount: railCount + railsByTallCount[lastPost + post],
          })),
        ),
      );
    }
    return getCommonValue(
      fences
        .filter(fence => fence.railCount === totalRailCount)
        .map(fence => fence.tallCount),
    );
  },

  'moems-e-0115': ({ figure }) => {
    const { values } = requireFigure(figure, 'barChart');
    const [winCount, lossCount] = [2, 4];
    const meanDifference = 6;
    const winScores = getOnlyElement(
      listCombinations(values, winCount).filter(scores => {
        const lossMean =
          (calculateSum(values) - calculateSum(scores)) / lossCount;
        return calculateMean(scores) === lossMean + meanDifference;
      }),
    );
    return Math.min(...winScores);
  },

  'moems-e-0116': () => {
    const initialMean = 12;
    const snappedMean = 10;
    const finalMean = 11.5;
    const snappedCount = 3;
    const discardedCount = 3;
    const initialCount = getOnlyElement(
      listRange(snappedCount, 500).filter(
        count => count * initialMean === (count + snappedCount) * snappedMean,
      ),
    );
    const finalCount = initialCount + snappedCount - discardedCount;
    return (
      (initialCount * initialMean - finalCount * finalMean) / discardedCount
    );
  },

  'moems-e-0117': () => {
    const guestCount = 43;
    const tableCount = 7;
    const sampleTableSizes = [2, 5, 7];
    return getCommonValue(
      listTuples(sampleTableSizes, tableCount - 1)
        .map(sizes => [...sizes, guestCount - calculateSum(sizes)])
        .map(sizes => calculateSum(sizes.map(size => 4 * size + 6))),
    );
  },

  'moems-e-0118': () =>
    calculateSum(
      listRange(10, 99)
        .map(listDigits)
        .map(([tens, ones]) => (4 * tens + ones) / (tens + ones)),
    ),

  'moems-e-0119': () => {
    const hexagonSideCount = 6;
    const rectangleHeight = 7;
    return findRoot(
      side => hexagonSideCount * side - 2 * (side + rectangleHeight),
      0,
      100,
    );
  },

  'moems-e-0120': () => {
    const initialTokens = 40;
    const tobiasIndex = 0;
    const halimaIndex = 1;
    const collectTokens = (balances, collectorIndex, amount) =>
      balances.map((balance, index) =>
        index === collectorIndex
          ? balance + amount * (balances.length - 1)
          : balance - amount,
      );
    return getOnlyElement(
      listRange(2, 40).filter(playerCount => {
        const initialBalances = Array(playerCount).fill(initialTokens);
        const firstBalances = collectTokens(initialBalances, tobiasIndex, -2);
        const finalBalances = collectTokens(firstBalances, halimaIndex, 3);
        return finalBalances[halimaIndex] === 5 * finalBalances[tobiasIndex];
      }),
    );
  },

  'moems-e-0121': () => {
    const twoLongSeconds = 10;
    const longShortSeconds = 7;
    const fourShortSeconds = 9;
    return findRoot(
      longBlast => {
        const pause = twoLongSeconds - 2 * longBlast;
        const shortBlast = longShortSeconds - longBlast - pause;
        return 4 * shortBlast + 3 * pause - fourShortSeconds;
      },
      0,
      twoLongSeconds,
    );
  },

  'moems-e-0122': () => {
    const raftCount = 3;
    const canCarry = (memberCount, capacity) =>
      memberCount <= raftCount * capacity;
    return listRange(1, 100).filter(
      memberCount => !canCarry(memberCount, 7) && canCarry(memberCount, 9),
    ).length;
  },
};
