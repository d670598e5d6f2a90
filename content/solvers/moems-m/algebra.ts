import {
  calculateMean,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listCompositions, listTuples } from '../support/combinatorics';
import { isCloseTo, joinDigits } from '../support/numbers';
import { findRoot } from '../support/search';
import { countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'moems-m-0111': () => {
    const winonaResult = 25;
    return getOnlyElement(
      listRange(-200, 200).filter(value => {
        const eitanResult = (value + 6) * 3 - 9;
        return (eitanResult - 6) / 3 + 9 === winonaResult;
      }),
    );
  },

  'moems-m-0112': () => {
    const result = 35;
    const crunchNumber = value => Math.floor(value / 10) * (value % 10);
    return listRange(10, 50_000).find(
      start => crunchNumber(crunchNumber(crunchNumber(start))) === result,
    );
  },

  'moems-m-0113': () => {
    const jetsTotal = 56;
    const wolvesTotal = 48;
    const ratio = 3;
    return getOnlyElement(
      listRange(0, jetsTotal).filter(
        jetsFirstHalf =>
          wolvesTotal - jetsFirstHalf / ratio ===
          ratio * (jetsTotal - jetsFirstHalf),
      ),
    );
  },

  'moems-m-0114': () => {
    const elapsedYears = 3;
    const ageSum = 129;
    const calculateMomAge = childAges =>
      joinDigits(childAges.map(age => age - elapsedYears)) + elapsedYears;
    return getOnlyElement(
      listTuples(listRange(elapsedYears, 9), 2)
        .filter(
          childAges =>
            calculateSum(childAges) +
              joinDigits(childAges) +
              calculateMomAge(childAges) ===
            ageSum,
        )
        .map(calculateMomAge),
    );
  },

  'moems-m-0115': () => {
    const onesDigits = listRange(1, 9);
    const total = 405;
    return getCommonValue(
      listTuples([2, 5], onesDigits.length)
        .filter(
          tensDigits =>
            calculateSum(
              tensDigits.map((tens, index) =>
                joinDigits([tens, onesDigits[index]]),
              ),
            ) === total,
        )
        .map(tensDigits => countOccurrences(tensDigits, 5)),
    );
  },

  'moems-m-0116': () => {
    const tileCount = 25;
    const perimeter = 59;
    const hiddenSideCount = 2 * (tileCount - 1);
    const [, squareCount] = getOnlyElement(
      listCompositions(tileCount, 3, 0).filter(
        ([triangles, squares, hexagons]) =>
          triangles === hexagons &&
          3 * triangles + 4 * squares + 6 * hexagons - hiddenSideCount ===
            perimeter,
      ),
    );
    return squareCount;
  },

  'moems-m-0117': () => {
    const knownMiles = [6, 11, 8, 13];
    return findRoot(
      fridayMiles => calculateMean([...knownMiles, fridayMiles]) - fridayMiles,
      0,
      100,
    );
  },

  'moems-m-0118': () => {
    const pieceMeans = [26, 34.5, 47, 61.5];
    const stripMean = 45.5;
    const findLastTicket = firstTicket =>
      pieceMeans.reduce(
        (previousTicket, mean) => 2 * mean - (previousTicket + 1),
        firstTicket - 1,
      );
    return getOnlyElement(
      listRange(0, pieceMeans[0])
        .filter(
          firstTicket =>
            calculateMean(
              listRange(firstTicket, findLastTicket(firstTicket)),
            ) === stripMean,
        )
        .map(findLastTicket),
    );
  },

  'moems-m-0119': () =>
    [48, 47, 37].reduce((left, right) => left * right - right * right),

  'moems-m-0120': () => {
    const target = 100;
    const applyStar = (left, right) => left * right + left - right;
    const operands = listRange(1, target);
    // The result is never less than `left`, so an intermediate value above `target` is discarded.
    return listTuples(operands, 2)
      .map(([first, second]) => applyStar(first, second))
      .filter(intermediate => intermediate <= target)
      .flatMap(intermediate =>
        operands.filter(third => applyStar(intermediate, third) === target),
      ).length;
  },

  'moems-m-0121': () => {
    const leftoverCount = 7;
    const missingCount = 41;
    const countOutlinePennies = side => side ** 2 - (side - 2) ** 2;
    const sideLength = getOnlyElement(
      listRange(6, 100).filter(
        side =>
          countOutlinePennies(side) + leftoverCount + missingCount ===
          countOutlinePennies(2 * side),
      ),
    );
    return countOutlinePennies(sideLength) + leftoverCount;
  },

  'moems-m-0122': () => {
    const pileCount = 5;
    const betweenCount = 26;
    return getOnlyElement(
      listRange(pileCount, 500, pileCount).filter(cardCount => {
        const piles = Array.from({ length: pileCount }, () => []);
        for (const card of listRange(0, cardCount - 1)) {
          piles[card % pileCount].unshift(card);
        }
        const fixedCards = piles.flat().filter((card, index) => card === index);
        return (
          fixedCards.length === 2 &&
          fixedCards[1] - fixedCards[0] - 1 === betweenCount
        );
      }),
    );
  },

  'moems-m-0123': () => {
    const cards = [
      { rowCount: 2, columnCount: 4, perimeterSum: 98 },
      { rowCount: 3, columnCount: 3, perimeterSum: 105 },
    ];
    return getOnlyElement(
      listTuples(listRange(0.25, 20, 0.25), 2)
        .filter(([width, height]) =>
          cards.every(
            ({ rowCount, columnCount, perimeterSum }) =>
              2 * rowCount * width + 2 * columnCount * height === perimeterSum,
          ),
        )
        .map(([width, height]) => width * height),
    );
  },

  'moems-m-0124': () => {
    const multipleCount = 8;
    const multiples = listRange(0, 400, 7);
    return calculateSum(
      listRange(0, 200).filter(
        value =>
          multiples.filter(multiple => multiple > value && multiple < 2 * value)
            .length === multipleCount,
      ),
    );
  },

  'moems-m-0125': () => {
    const slopeAB = 2 / 3;
    const slopeAD = 5;
    const slopeAC = 1;
    // A is the origin, and the scale puts D at (1, slopeAD).
    const runAB = findRoot(
      run => (run * slopeAB + slopeAD) / (run + 1) - slopeAC,
      0,
      1000,
    );
    return (runAB * slopeAB - slopeAD) / (runAB - 1);
  },

  'moems-m-0126': () => {
    const error = 18.2;
    return getOnlyElement(
      listRange(10, 500)
        .map(tenths => tenths / 10)
        .filter(value =>
          isCloseTo(
            Math.floor(value) ** 2 + (value % 1) ** 2 + error,
            value ** 2,
          ),
        ),
    );
  },
};
