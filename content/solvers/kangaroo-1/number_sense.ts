import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCombinations,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { listPolygons, listRectangles } from '../support/drawings';
import { sumAssignedValues } from '../support/equations';
import {
  getPanels,
  listGridCells,
  listShapes,
  readClockMinutes,
  readTableRows,
} from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import { calculateDistance } from '../support/geometry';
import { calculateModulo, joinDigits, sumDigits } from '../support/numbers';
import {
  expandItems,
  findObjectLetter,
  getSceneRows,
  listSceneGroups,
  listSceneNames,
  listSceneNumbers,
  listSceneObjects,
  listSceneTokens,
} from '../support/scenes';
import { listReachableStates } from '../support/search';
import { isIncreasing, listConsecutivePairs } from '../support/sequences';
import { formatTime, parseTime } from '../support/time';
import {
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-1-0001': ({ figure, choiceFigures }) => {
    const [animals, tiles] = getSceneRows(figure);
    const values = tiles.map(tile => Number(tile.text));
    const animal = getOnlyElement(
      animals.filter((_animal, removedIndex) =>
        isIncreasing(values.filter((_value, index) => index !== removedIndex)),
      ),
    );
    return findObjectLetter(choiceFigures, animal.object);
  },

  'kangaroo-1-0002': () => {
    const start = 5;
    const midpoint = 11;
    return getOnlyElement(
      listRange(0, 50).filter(home => home - midpoint === midpoint - start),
    );
  },

  'kangaroo-1-0003': () => {
    const firstCard = 6;
    const lastCard = 15;
    const hiddenCount = 4;
    const hiddenStarIndex = 1;
    const hiddenRows = listCombinations(
      listRange(firstCard + 1, lastCard - 1),
      hiddenCount,
    );
    return Math.max(...hiddenRows.map(cards => cards[hiddenStarIndex]));
  },

  'kangaroo-1-0004': ({ figure }) => {
    const beaRank = 2;
    const maxRank = 4;
    const [beaCards, maxCards] = getSceneRows(figure).map(row =>
      row.slice(1, -1).map(card => Number(card.text)),
    );
    const getRank = (cards, value) =>
      sortNumbers([...cards, value]).indexOf(value) + 1;
    return getOnlyElement(
      listRange(0, 30)
        .filter(value => ![...beaCards, ...maxCards].includes(value))
        .filter(
          value =>
            getRank(beaCards, value) === beaRank &&
            getRank(maxCards, value) === maxRank,
        ),
    );
  },

  'kangaroo-1-0005': ({ figure }) => {
    const guesses = getSceneRows(figure)[0]
      .filter(token => token.shape)
      .map(tile => Number(tile.text));
    return getOnlyElement(
      listRange(0, 50).filter(nutCount => {
        const [boError, miaError, zakError] = guesses.map(guess =>
          Math.abs(guess - nutCount),
        );
        return isIncreasing([miaError, zakError, boError]);
      }),
    );
  },

  'kangaroo-1-0006': ({ figure, choiceFigures }) => {
    const emptyCells = getPanels(figure).flatMap(box =>
      listGridCells(box, '.'),
    );
    return findChoiceLetter(
      choiceFigures,
      choice => listSceneObjects(choice).length === emptyCells.length,
    );
  },

  'kangaroo-1-0007': ({ figure }) => {
    const initialHiddenCount = 9;
    const [initialOutsideCount, finalOutsideCount] = getPanels(figure).map(
      panel => countOccurrences(listSceneObjects(panel), 'duck'),
    );
    return initialHiddenCount + initialOutsideCount - finalOutsideCount;
  },

  'kangaroo-1-0008': ({ figure }) => {
    const benRate = 2;
    const meiRate = 1;
    const [benCount, meiCount] = listSceneGroups(figure).map(
      plate => plate.length,
    );
    const states = listRange(0, meiCount).map(ringCount => ({
      ben: benCount - benRate * ringCount,
      mei: meiCount - meiRate * ringCount,
    }));
    return getOnlyElement(states.filter(({ ben, mei }) => ben === mei)).mei;
  },

  'kangaroo-1-0009': ({ figure }) => {
    const bags = listSceneGroups(figure);
    const keptBag = getOnlyElement(
      bags.filter(candidate => {
        const givenSizes = bags
          .filter(bag => bag !== candidate)
          .map(bag => bag.length);
        return listSubsets(givenSizes).some(
          boSizes => 2 * calculateSum(boSizes) === calculateSum(givenSizes),
        );
      }),
    );
    return keptBag.length;
  },

  'kangaroo-1-0010': () => {
    const zoeGift = 2;
    const finalDifference = 10;
    return getCommonValue(
      listRange(zoeGift, 20).flatMap(initialCount =>
        listRange(1, initialCount).filter(benGift => {
          const miaCount = initialCount + zoeGift + benGift;
          const benCount = initialCount - benGift;
          return miaCount - benCount === finalDifference;
        }),
      ),
    );
  },

  'kangaroo-1-0011': ({ choiceFigures }) => {
    const starPoints = 10;
    const bestChoice = findUniqueMaximum(
      choiceFigures,
      choice =>
        starPoints * listGridCells(choice, 's').length +
        listGridCells(choice, 'd').length,
    );
    return findChoiceLetter(choiceFigures, choice => choice === bestChoice);
  },

  'kangaroo-1-0012': ({ figure, choiceFigures }) => {
    const givenCount = 5;
    const countCrayons = scene =>
      sumAssignedValues(listSceneNames(scene), { tile: 10, crayon: 1 });
    return findChoiceLetter(
      choiceFigures,
      choice => countCrayons(choice) === countCrayons(figure) - givenCount,
    );
  },

  'kangaroo-1-0013': ({ figure }) => {
    const [firstNumber, ...onesDigits] = listShapes(figure, 'text').map(
      ({ text }) => Number(text),
    );
    return onesDigits.reduce(
      (previousNumber, onesDigit) =>
        listRange(previousNumber + 1, 99).find(
          value => value % 10 === onesDigit,
        ),
      firstNumber,
    );
  },

  'kangaroo-1-0014': ({ figure }) => {
    const deals = listPermutations(listSceneNumbers(figure)).map(cards => ({
      maya: joinDigits(cards.slice(0, 2)),
      zev: joinDigits(cards.slice(2)),
    }));
    return Math.max(
      ...deals.filter(({ maya, zev }) => zev > maya).map(({ maya }) => maya),
    );
  },

  'kangaroo-1-0015': () => {
    const beadCount = 12;
    const shownNumber = getOnlyElement(
      listRange(0, 98).filter(
        value =>
          sumDigits(value) === beadCount && sumDigits(value + 1) < beadCount,
      ),
    );
    return sumDigits(shownNumber + 1);
  },

  'kangaroo-1-0016': ({ figure, choiceFigures }) => {
    const [payment, change] = getSceneRows(figure)[0].map(({ group }) =>
      calculateSum(expandItems(group).map(coin => parseInt(coin.text, 10))),
    );
    return findChoiceLetter(
      choiceFigures,
      choice =>
        parseInt(getOnlyElement(listSceneTokens(choice)).caption, 10) ===
        payment - change,
    );
  },

  'kangaroo-1-0017': ({ figure }) => {
    const centsPerFeeding = 5;
    const [, price, ...coins] = listSceneNumbers(figure);
    return listRange(0, price).find(
      feedingCount =>
        calculateSum(coins) + feedingCount * centsPerFeeding >= price,
    );
  },

  'kangaroo-1-0018': () => {
    const budget = 20;
    const offers = [
      { pearCount: 1, price: 3 },
      { pearCount: 3, price: 7 },
    ];
    const purchases = listReachableStates({ pearCount: 0, cost: 0 }, state =>
      offers
        .map(offer => ({
          pearCount: state.pearCount + offer.pearCount,
          cost: state.cost + offer.price,
        }))
        .filter(({ cost }) => cost <= budget),
    );
    return Math.max(...purchases.map(({ state }) => state.pearCount));
  },

  'kangaroo-1-0019': ({ figure }) => {
    const price = 18;
    const changeCoin = 5;
    const payments = listSubsets(listSceneNumbers(figure)).filter(coins => {
      const change = calculateSum(coins) - price;
      return change >= 0 && change % changeCoin === 0;
    });
    return Math.min(...payments.map(coins => coins.length));
  },

  'kangaroo-1-0020': () => {
    const coinValues = [1, 5, 10];
    const coinCount = 3;
    const difference = 3;
    const totals = listDistinct(
      listTuples(coinValues, coinCount).map(calculateSum),
    );
    return getOnlyElement(
      totals.filter(total => totals.includes(total - difference)),
    );
  },

  'kangaroo-1-0021': ({ figure, choiceFigures }) => {
    const [start, end] = getPanels(figure).map(readClockMinutes);
    return findChoiceLetter(
      choiceFigures.map(readClockMinutes),
      time => start <= time && time <= end,
    );
  },

  'kangaroo-1-0022': ({ figure }) => {
    const degreesPerHour = 30;
    const [starX, starY] = getOnlyElement(listShapes(figure, 'star')).at;
    const starDegrees = (Math.atan2(starY, starX) * 180) / Math.PI;
    const [, hourHand] = listShapes(figure, 'line');
    const [, handDegrees] = hourHand.line[1].polar;
    return `${calculateModulo(starDegrees - handDegrees, 360) / degreesPerHour} o'clock`;
  },

  'kangaroo-1-0023': ({ figure }) => {
    const intervalMinutes = 30;
    const [first, last] = getPanels(figure).map(readClockMinutes);
    return listRange(first, last, intervalMinutes).length;
  },

  'kangaroo-1-0024': ({ figure }) => {
    const naps = readTableRows(figure)
      .slice(1)
      .map(row => row.slice(1).map(parseTime));
    const countSleepingPets = minute =>
      naps.filter(([start, end]) => start <= minute && minute < end).length;
    return (
      listRange(0, parseTime('12:00')).filter(
        minute => countSleepingPets(minute) === 1,
      ).length / 60
    );
  },

  'kangaroo-1-0025': ({ figure }) => {
    const [forwardStart, backwardStart] =
      getPanels(figure).map(readClockMinutes);
    const elapsedMinutes = listRange(0, parseTime('12:00')).find(
      minutes =>
        formatTime(forwardStart + minutes) ===
        formatTime(backwardStart - minutes),
    );
    return formatTime(forwardStart + elapsedMinutes);
  },

  'kangaroo-1-0026': ({ figure, choiceFigures }) => {
    const measureWire = grid =>
      calculateSum(
        listConsecutivePairs(getOnlyElement(grid.lines).through).map(segment =>
          calculateDistance(...segment),
        ),
      );
    return findChoiceLetter(
      choiceFigures,
      choice => measureWire(choice) === measureWire(figure),
    );
  },

  'kangaroo-1-0027': ({ figure }) => {
    const [name] = findUniqueMaximum(
      listColumns(readTableRows(figure)).slice(1),
      ([, cupCount]) => 1 / Number(cupCount),
    );
    return name;
  },

  'kangaroo-1-0028': ({ figure }) => {
    const [, bottomLayer] = listRectangles(figure);
    const topLayer = getOnlyElement(listPolygons(figure));
    const measureWidth = vertices =>
      Math.max(...vertices.map(([x]) => x)) -
      Math.min(...vertices.map(([x]) => x));
    return measureWidth(bottomLayer) + measureWidth(topLayer);
  },

  'kangaroo-1-0029': () => {
    const cupsPerPot = 3;
    const cupsPerPail = 2 * cupsPerPot + 1;
    const pailCount = 2;
    return listRange(1, 20).find(
      tripCount => tripCount * cupsPerPot >= pailCount * cupsPerPail,
    );
  },

  'kangaroo-1-0030': () => {
    const visibleWithOneTube = calculateSum([3, 6]);
    const visibleWithTwoTubes = calculateSum([2, 1, 2]);
    const tubeLength = getOnlyElement(
      listRange(1, 20).filter(
        length =>
          visibleWithOneTube + length === visibleWithTwoTubes + 2 * length,
      ),
    );
    return visibleWithOneTube + tubeLength;
  },
};
