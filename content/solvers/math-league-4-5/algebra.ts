import {
  calculateMean,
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
import { findRoot } from '../support/search';
import {
  areEqual,
  countOccurrences,
  getCommonValue,
  listModes,
} from '../support/values';
import type { Solvers } from '../support/solver';

function sumPairDistances(positions) {
  return calculateSum(
    listCombinations(positions, 2).map(([left, right]) =>
      Math.abs(right - left),
    ),
  );
}

export const solvers: Solvers = {
  'math-league-4-5-0154': () => {
    const pairProduct = 36;
    const tripleProduct = 144;
    return calculateSum(
      getOnlyElement(
        listTuples(listRange(1, pairProduct), 2).filter(
          ([panda, koala]) =>
            panda * koala === pairProduct &&
            koala * panda * koala === tripleProduct,
        ),
      ),
    );
  },

  'math-league-4-5-0155': () => {
    const acornsPerButton = 3;
    const acornsPerThimble = acornsPerButton + 2;
    const thimbleCount = 3;
    return (thimbleCount * acornsPerThimble) / acornsPerButton;
  },

  'math-league-4-5-0156': () => {
    const eveningGain = 6;
    const wednesdayHeight = 24;
    const advanceDay = height => height / 2 + eveningGain;
    return getOnlyElement(
      listRange(1, 200).filter(
        mondayHeight =>
          advanceDay(advanceDay(mondayHeight)) === wednesdayHeight,
      ),
    );
  },

  'math-league-4-5-0157': () => {
    const finalValue = 423;
    const buttonOrders = listPermutations([
      value => value * 3,
      value => value * 4,
      value => value * 5,
      value => value + 1,
      value => value - 7,
    ]);
    return getOnlyElement(
      listRange(0, 50).filter(start =>
        buttonOrders.some(
          order =>
            order.reduce((value, pressButton) => pressButton(value), start) ===
            finalValue,
        ),
      ),
    );
  },

  'math-league-4-5-0158': () => {
    const sandwichWeight = 110;
    const cheeseExcess = 20;
    const sliceWeight = findRoot(
      slice => 2 * slice + (slice + cheeseExcess) - sandwichWeight,
      0,
      sandwichWeight,
    );
    return 3 * sliceWeight + 2 * (sliceWeight + cheeseExcess);
  },

  'math-league-4-5-0159': () => {
    const giftToKai = 6;
    const giftToPolo = 15;
    const candidates = listTuples(listRange(0, 80), 2).map(([dina, polo]) => [
      dina,
      3 * polo,
      polo,
    ]);
    return calculateSum(
      getOnlyElement(
        candidates.filter(
          ([dina, kai, polo]) =>
            dina - giftToKai === kai + giftToKai &&
            dina - giftToPolo === polo + giftToPolo,
        ),
      ),
    );
  },

  'math-league-4-5-0160': () => {
    const yearsAhead = 5;
    const yearsAgo = 3;
    const targetAge = 20;
    return getCommonValue(
      listTuples(listRange(1, 40), 2)
        .filter(
          ([diego, babysitter]) => diego + yearsAhead === babysitter - yearsAgo,
        )
        .map(([diego, babysitter]) => babysitter + targetAge - diego),
    );
  },

  'math-league-4-5-0161': () => {
    const ageTotal = 100;
    const totalAtYoungestHatch = 46;
    const oldestAtMiddleHatch = 20;
    return Math.max(
      ...getOnlyElement(
        listCompositions(ageTotal, 3).filter(
          ([youngest, middle, oldest]) =>
            middle + oldest - 2 * youngest === totalAtYoungestHatch &&
            oldest - middle === oldestAtMiddleHatch,
        ),
      ),
    );
  },

  'math-league-4-5-0162': () => {
    const ageRatio = 7;
    const yearsUntilEqual = 27;
    const keziaAge = getOnlyElement(
      listRange(1, 100).filter(
        age => ageRatio * age - yearsUntilEqual === age + yearsUntilEqual,
      ),
    );
    return findRoot(
      years => ageRatio * keziaAge - years - 2 * (keziaAge + years),
      0,
      yearsUntilEqual,
    );
  },

  'math-league-4-5-0163': () => {
    const [smallScoopCount, largeScoopCount] = [1, 3];
    const [savedScoopCount, extraScoopCount] = [10, 8];
    return calculateSum(
      getOnlyElement(
        listTuples(listRange(0, 30), 2).filter(([smallCount, largeCount]) => {
          const coneCount = smallCount + largeCount;
          const scoopCount =
            smallCount * smallScoopCount + largeCount * largeScoopCount;
          return (
            coneCount * smallScoopCount === scoopCount - savedScoopCount &&
            coneCount * largeScoopCount === scoopCount + extraScoopCount
          );
        }),
      ),
    );
  },

  'math-league-4-5-0164': () => {
    const daliaTotal = 100;
    const kurtTotal = 115;
    const [sixCount] = getOnlyElement(
      listTuples(listRange(0, daliaTotal / 6), 3).filter(
        ([sixes, eights, nines]) =>
          6 * sixes + 8 * eights + 9 * nines === daliaTotal &&
          9 * sixes + 8 * eights + 6 * nines === kurtTotal,
      ),
    );
    return sixCount;
  },

  'math-league-4-5-0165': () => {
    const bankCount = 6;
    const meanCoinCount = 8;
    const emptyCount = 2;
    return (bankCount * meanCoinCount) / (bankCount - emptyCount);
  },

  'math-league-4-5-0166': () => {
    const mean = 12;
    const meanAfterPopping = 10;
    const meanAfterDoubling = 15;
    const [, , pruCount] = getOnlyElement(
      listCompositions(3 * mean, 3, 0).filter(
        ([dex, kali, pru]) =>
          calculateMean([0, kali, pru]) === meanAfterPopping &&
          calculateMean([dex, 2 * kali, pru]) === meanAfterDoubling,
      ),
    );
    return pruCount;
  },

  'math-league-4-5-0167': () => {
    const oldMean = 18;
    const newMean = 14;
    const oldWeight = 30;
    const newWeight = 10;
    return getCommonValue(
      listTuples(listRange(1, 40), 2).flatMap(([replacedCount, keptCount]) => {
        const totalCount = replacedCount + keptCount;
        const keptWeight = oldMean * totalCount - oldWeight * replacedCount;
        return keptWeight + newWeight * replacedCount === newMean * totalCount
          ? [keptWeight / keptCount]
          : [];
      }),
    );
  },

  'math-league-4-5-0168': () => {
    const median = 5;
    const mode = 2;
    const nestsPerSide = 3;
    const maxEggCount = 10;
    const listSortedCounts = (min, max) =>
      listDistinct(
        listTuples(listRange(min, max), nestsPerSide).map(sortNumbers),
      );
    return Math.min(
      ...listCartesianProduct([
        listSortedCounts(0, median),
        listSortedCounts(median, maxEggCount),
      ])
        .map(([lower, upper]) => [...lower, median, ...upper])
        .filter(counts => areEqual(listModes(counts), [mode]))
        .map(calculateSum),
    );
  },

  'math-league-4-5-0169': () =>
    getCommonValue(
      listRange(0, 20).map(p => {
        const k = p + 7;
        const d = k + 4;
        return d + d + k - p - p - p;
      }),
    ),

  'math-league-4-5-0170': () => {
    const sumBetween = (low, high) =>
      calculateSum(listRange(low + 1, high - 1));
    return sumBetween(21, 62) - sumBetween(19, 60);
  },

  'math-league-4-5-0171': () => {
    const increment = 3;
    const applyHeart = (left, right) =>
      right * right + increment * (left - right);
    return applyHeart(7, 10) - applyHeart(10, 7);
  },

  'math-league-4-5-0172': () => {
    const applyClub = value => value * (50 - value);
    return getOnlyElement(
      listRange(0, 200)
        .filter(k => applyClub(k) === applyClub(3 * k + 2))
        .map(applyClub),
    );
  },

  'math-league-4-5-0173': () =>
    getOnlyElement(
      listRange(0, 100)
        .map(n => [n + 22, 2 * n + 3, 3 * n - 4, 5 * n - 30])
        .filter(answers =>
          answers.some(answer => countOccurrences(answers, answer) === 3),
        )
        .flatMap(answers =>
          answers.filter(answer => countOccurrences(answers, answer) === 1),
        ),
    ),

  'math-league-4-5-0174': () => {
    const squareDifference = 6;
    const countJoinedMatches = squareCount =>
      4 * squareCount - (squareCount - 1);
    return getOnlyElement(
      listRange(squareDifference, 200)
        .filter(
          joinedCount =>
            countJoinedMatches(joinedCount) ===
            4 * (joinedCount - squareDifference),
        )
        .map(countJoinedMatches),
    );
  },

  'math-league-4-5-0175': () => {
    const knownScores = [12, 15, 17];
    const domDropCount = 4;
    const roundCount = getOnlyElement(
      listRange(Math.max(...knownScores), 100).filter(
        rounds =>
          calculateSum(knownScores.map(score => rounds - score)) +
            domDropCount ===
          rounds,
      ),
    );
    return roundCount - domDropCount;
  },

  'math-league-4-5-0176': () => {
    const [topMark, middleMark, bottomMark] = [12, 58, 74];
    const firstFold = calculateMean([topMark, middleMark]);
    const secondFold = calculateMean([middleMark, bottomMark]);
    return findRoot(
      top => {
        const middle = 2 * firstFold - top;
        const bottom = 2 * secondFold - middle;
        return bottom - 2 * middle;
      },
      0,
      firstFold,
    );
  },

  'math-league-4-5-0177': () =>
    getCommonValue(
      listRange(1, 8).map(basket => {
        const cat = 15 - basket;
        const box = 17 - cat;
        const rabbit = 11 - box;
        const bucket = 14 - rabbit;
        const penguin = 33 - bucket;
        const backpack = 26 - penguin;
        const turtle = 20 - basket;
        return turtle + backpack;
      }),
    ),

  'math-league-4-5-0178': () => {
    const candidates = listRange(1, 100).map(vampires => {
      const mummies = 2 * (vampires - 1);
      return { vampires, mummies, ghosts: 2 * (mummies - 1) };
    });
    return calculateSum(
      Object.values(
        getOnlyElement(
          candidates.filter(
            ({ ghosts, vampires }) => ghosts - 1 === 3 * vampires,
          ),
        ),
      ),
    );
  },

  'math-league-4-5-0179': () => {
    const fiveBirdTotal = 100;
    const fourBirdTotal = 71;
    // The end pair and each of the three inner birds add one full span to fiveBirdTotal.
    const maxSpan = fiveBirdTotal / 4;
    return getCommonValue(
      listCombinations(listRange(1, maxSpan), 3)
        .filter(
          positions => sumPairDistances([0, ...positions]) === fourBirdTotal,
        )
        .flatMap(([second, fourth, last]) =>
          listRange(second + 1, fourth - 1).map(middle => [
            0,
            second,
            middle,
            fourth,
            last,
          ]),
        )
        .filter(positions => sumPairDistances(positions) === fiveBirdTotal)
        .map(positions => positions.at(-1)),
    );
  },

  'math-league-4-5-0180': () => {
    const bills = [
      { tacos: 3, shakes: 5, total: 41 },
      { tacos: 7, shakes: 2, total: 57 },
      { tacos: 5, shakes: 3, total: 50 },
      { tacos: 2, shakes: 7, total: 42 },
    ];
    const listCorrections = ([tacoPrice, shakePrice]) =>
      bills
        .map(({ tacos, shakes }) => tacos * tacoPrice + shakes * shakePrice)
        .filter((total, index) => total !== bills[index].total);
    return getOnlyElement(
      listTuples(listRange(0, 30), 2)
        .map(listCorrections)
        .filter(corrections => corrections.length === 1)
        .flat(),
    );
  },
};
