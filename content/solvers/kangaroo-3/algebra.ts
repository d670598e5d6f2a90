import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import { listTuples } from '../support/combinatorics';
import {
  isEquationTrue,
  listAssignments,
  matchesBalance,
  sumAssignedValues,
} from '../support/equations';
import { getPanels } from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { listDigits } from '../support/numbers';
import {
  getSceneRows,
  listSceneGroups,
  listSceneNames,
} from '../support/scenes';
import { listReachableStates } from '../support/search';
import { isIncreasing } from '../support/sequences';
import { areEqual, countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-3-0032': ({ figure }) =>
    getCommonValue(
      listAssignments(['owl', 'fox'], listRange(0, 15))
        .filter(values => isEquationTrue(getSceneRows(figure)[0], values))
        .flatMap(values =>
          listRange(0, 40).filter(frog =>
            isEquationTrue(getSceneRows(figure)[1], { ...values, frog }),
          ),
        ),
    ),

  'kangaroo-3-0033': () => {
    const pricedPictures = [
      { squares: 1, triangles: 1, circles: 0, cost: 9 },
      { squares: 1, triangles: 3, circles: 0, cost: 17 },
      { squares: 3, triangles: 0, circles: 2, cost: 21 },
    ];
    const train = { squares: 4, triangles: 1, circles: 3 };
    const kinds = Object.keys(train);
    const calculateCost = (picture, prices) =>
      calculateSum(kinds.map(kind => picture[kind] * prices[kind]));
    const solutions = listAssignments(kinds, listRange(0, 10)).filter(prices =>
      pricedPictures.every(
        picture => calculateCost(picture, prices) === picture.cost,
      ),
    );
    return calculateCost(train, getOnlyElement(solutions));
  },

  'kangaroo-3-0034': ({ figure }) => {
    const writtenAnswers = getSceneRows(figure).map(row =>
      Number(row.at(-1).text),
    );
    const correctionLists = listTuples(listRange(1, 48), 2).map(
      ([whale, crab]) =>
        [whale + crab, whale - crab, whale * crab, whale / crab].filter(
          (result, index) => result !== writtenAnswers[index],
        ),
    );
    return getOnlyElement(
      correctionLists.filter(corrections => corrections.length === 1).flat(),
    );
  },

  'kangaroo-3-0035': () => {
    const snailPlusElephant = 48;
    const candidates = listTuples(listRange(0, snailPlusElephant), 2).map(
      ([snail, bee]) => {
        const cat = snail + bee;
        const pig = bee + cat;
        return { snail, cat, elephant: cat + pig };
      },
    );
    return getCommonValue(
      candidates
        .filter(({ snail, elephant }) => snail + elephant === snailPlusElephant)
        .map(({ cat }) => cat),
    );
  },

  'kangaroo-3-0036': ({ figure, choiceFigures }) => {
    const assignments = listAssignments(
      ['circle', 'square', 'triangle'],
      listRange(1, 6),
    ).filter(weights =>
      getPanels(figure).every(scale => matchesBalance(scale, weights)),
    );
    return findChoiceLetter(choiceFigures, choice =>
      assignments.every(weights =>
        isIncreasing(listSceneNames(choice).map(name => weights[name])),
      ),
    );
  },

  'kangaroo-3-0037': ({ figure }) => {
    const plates = listSceneGroups(figure);
    return getOnlyElement(
      listAssignments(['pear', 'grapes'], listRange(1, 20)).filter(weights => {
        const plateWeights = plates.map(plate =>
          sumAssignedValues(plate, { ...weights, strawberry: 1 }),
        );
        return listDistinct(plateWeights).length === 1;
      }),
    ).grapes;
  },

  'kangaroo-3-0038': () => {
    const itemCount = 19;
    const inventories = listReachableStates([3, 0, 0], ([crowns, gems, keys]) =>
      [
        [crowns - 1, gems + 3, keys],
        [crowns, gems - 1, keys + 4],
      ].filter(counts => counts.every(count => count >= 0)),
    ).map(({ state }) => state);
    return getCommonValue(
      inventories
        .filter(counts => calculateSum(counts) === itemCount)
        .map(([, gems]) => gems),
    );
  },

  'kangaroo-3-0039': ({ figure, choiceFigures }) => {
    const nextShapes = { circle: 'square', square: 'star', star: 'circle' };
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(
        listSceneNames(choice).map(shape => nextShapes[shape]),
        listSceneNames(figure),
      ),
    );
  },

  'kangaroo-3-0040': () => {
    const chainLength = 6;
    const lastNumber = 56;
    const getMaxDigit = value => Math.max(...listDigits(value));
    const starts = listRange(1, lastNumber).filter(start => {
      let value = start;
      for (let length = 1; length < chainLength; length += 1) {
        value += getMaxDigit(value);
      }
      return value === lastNumber;
    });
    return getCommonValue(starts.map(getMaxDigit));
  },

  'kangaroo-3-0041': () => {
    const pageCount = 40;
    const unreadRatio = 4;
    const readCount = getOnlyElement(
      listRange(0, pageCount).filter(
        count => pageCount - count === unreadRatio * count,
      ),
    );
    return pageCount / 2 - readCount;
  },

  'kangaroo-3-0042': () => {
    const heightRatio = 3;
    const gapToShortest = 7;
    const gapToTallest = 11;
    return getOnlyElement(
      listRange(1, 100).filter(
        middle =>
          middle + gapToTallest === heightRatio * (middle - gapToShortest),
      ),
    );
  },

  'kangaroo-3-0043': () => {
    const [dariaLead, vinceLead] = [26, 6];
    const growthFactor = 3;
    return getOnlyElement(
      listRange(dariaLead, 200).filter(dariaCount => {
        const vinceCount = dariaCount - dariaLead;
        const giftCount = growthFactor * vinceCount - vinceCount;
        return vinceCount + giftCount === dariaCount - giftCount + vinceLead;
      }),
    );
  },

  'kangaroo-3-0044': () => {
    const initialAges = { vanya: 5, turtle: 2 };
    const turtleAgeToday = 9;
    const elapsedYears = turtleAgeToday - initialAges.turtle;
    return initialAges.vanya + elapsedYears;
  },

  'kangaroo-3-0045': () => {
    const yearsAgo = 2;
    const earlierDifference = 22;
    const currentDifference = 30;
    const countCandles = age => calculateSum(listRange(1, age));
    return getOnlyElement(
      listAssignments(
        ['dev', 'tina'],
        listRange(yearsAgo, currentDifference),
      ).filter(
        ({ dev, tina }) =>
          countCandles(dev) - countCandles(tina) === currentDifference &&
          countCandles(dev - yearsAgo) - countCandles(tina - yearsAgo) ===
            earlierDifference,
      ),
    ).tina;
  },

  'kangaroo-3-0046': () => {
    const flamingoCount = 9;
    const hippoFeet = 4;
    const totalFeet = 17;
    return getCommonValue(
      listTuples([1, 2], flamingoCount)
        .filter(feet => hippoFeet + calculateSum(feet) === totalFeet)
        .map(feet => countOccurrences(feet, 1)),
    );
  },
};
