import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { getPanels } from '../support/figureData';
import {
  calculateGcd,
  calculateLcm,
  DIGITS,
  isPerfectSquare,
  joinDigits,
  listDigits,
  listDivisors,
  listPrimeFactors,
} from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import { parseTime } from '../support/time';
import { areEqual, countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'moems-e-0001': () => {
    const outboundClimb = 640;
    const outboundDescent = 275;
    const returnClimb = 190;
    const cabinElevation = outboundClimb - outboundDescent;
    return cabinElevation + returnClimb;
  },

  'moems-e-0002': () => {
    const originalDigits = listDigits(2749);
    const getDigitValue = (digits, digit) =>
      digit * 10 ** (digits.length - 1 - digits.indexOf(digit));
    return getOnlyElement(
      listPermutations(originalDigits)
        .filter(
          digits =>
            getDigitValue(digits, 4) ===
              100 * getDigitValue(originalDigits, 4) &&
            getDigitValue(digits, 7) === getDigitValue(originalDigits, 7) / 10,
        )
        .map(joinDigits)
        .filter(value => value % 2 === 0),
    );
  },

  'moems-e-0003': () => {
    function findMaxSum(roundedValues, availableDigits) {
      if (roundedValues.length === 0) {
        return 0;
      }
      const [roundedValue, ...otherValues] = roundedValues;
      return Math.max(
        ...listPermutations(availableDigits, 3)
          .filter(
            digits =>
              Math.round(joinDigits(digits) / 100) * 100 === roundedValue,
          )
          .map(
            digits =>
              joinDigits(digits) +
              findMaxSum(
                otherValues,
                availableDigits.filter(digit => !digits.includes(digit)),
              ),
          ),
      );
    }
    return findMaxSum([300, 400, 500], listRange(1, 9));
  },

  'moems-e-0004': () => {
    const foodCents = 940;
    const drinkCents = 370;
    const debtCents = 150;
    const paymentCents = getOnlyElement(
      listRange(0, foodCents).filter(payment => {
        const niaPicnicCost = foodCents - payment - debtCents;
        const colePicnicCost = drinkCents + payment + debtCents;
        return niaPicnicCost === colePicnicCost;
      }),
    );
    return paymentCents / 100;
  },

  'moems-e-0005': () => {
    const quarterCount = 3;
    const amountCount = 35;
    return getOnlyElement(
      listRange(0, amountCount).filter(dimeCount => {
        const amounts = listCartesianProduct([
          listRange(0, quarterCount),
          listRange(0, dimeCount),
        ])
          .map(([quarters, dimes]) => 25 * quarters + 10 * dimes)
          .filter(amount => amount > 0);
        return new Set(amounts).size === amountCount;
      }),
    );
  },

  'moems-e-0006': ({ figure }) => {
    const [concertStart, playbackStart] = getPanels(figure).map(clock =>
      parseTime(clock.time),
    );
    const concertMinutes = parseTime('9:40') - concertStart;
    const skippedMinutes = 3 * 8;
    const pausedMinutes = 12;
    const playbackEnd =
      playbackStart + concertMinutes - skippedMinutes + pausedMinutes;
    return playbackEnd - parseTime('10:00');
  },

  'moems-e-0007': ({ figure }) => {
    const readings = getPanels(figure).map(clock => parseTime(clock.time));
    const lapCounts = [0, 3, 8];
    const startOffsets = listRange(0, 59.5, 0.5);
    return listRange(1, 600).filter(lapSeconds =>
      startOffsets.some(offset =>
        lapCounts.every(
          (lapCount, index) =>
            readings[0] + Math.floor((offset + lapCount * lapSeconds) / 60) ===
            readings[index],
        ),
      ),
    ).length;
  },

  'moems-e-0008': () => {
    const sheetCount = 7;
    const sidesPerSheet = 2;
    const pocketsPerSide = 3 * 4;
    const cardCount = 150;
    return sheetCount * sidesPerSheet * pocketsPerSide - cardCount;
  },

  'moems-e-0009': () => {
    const peachesPerTray = 8;
    const traysPerCrate = 6;
    const stickerCount = 300;
    const trayStickers = [...Array(peachesPerTray).fill('peach'), 'tray'];
    const crateStickers = [
      ...Array(traysPerCrate).fill(trayStickers).flat(),
      'crate',
    ];
    return listRange(0, stickerCount - 1).filter(
      index => crateStickers[index % crateStickers.length] === 'peach',
    ).length;
  },

  'moems-e-0010': () => {
    const inchesPerFoot = 12;
    const inchesPerYard = 36;
    const paintingCount = 3;
    const gapCount = 4;
    const paintingWidth = 2 * inchesPerFoot + 2;
    const wallLength = 4 * inchesPerYard;
    return (wallLength - paintingCount * paintingWidth) / gapCount;
  },

  'moems-e-0011': () =>
    calculateSum([84, 168, 252, 336]) / calculateSum([12, 24, 36, 48]),

  'moems-e-0012': () => {
    const product = 21;
    const visibleTiles = [0.25, 12.5, 1.5, 0.8, 16];
    return product / calculateProduct(visibleTiles);
  },

  'moems-e-0013': () => {
    const targetTotal = 21_000;
    // Maps each reachable total to the greatest count of numbers multiplied by 101.
    let maxCountByTotal = new Map([[0, 0]]);
    for (const value of listRange(1, 20)) {
      const entries = [...maxCountByTotal].flatMap(([total, count]) => [
        [total + 99 * value, count],
        [total + 101 * value, count + 1],
      ]);
      maxCountByTotal = new Map();
      for (const [total, count] of entries) {
        maxCountByTotal.set(
          total,
          Math.max(count, maxCountByTotal.get(total) ?? 0),
        );
      }
    }
    return maxCountByTotal.get(targetTotal);
  },

  'moems-e-0014': () => {
    const start = 1;
    const addCount = 15;
    const tripleCount = 3;
    const target = 100;
    return listCompositions(addCount, tripleCount + 1, 0).filter(
      ([firstRun, ...laterRuns]) =>
        laterRuns.reduce(
          (value, runLength) => 3 * value + runLength,
          start + firstRun,
        ) === target,
    ).length;
  },

  'moems-e-0015': ({ figure }) =>
    listCombinations(listSceneNumbers(figure), 3).filter(
      numbers =>
        calculateSum(numbers) % 2 === 1 && calculateProduct(numbers) % 2 === 0,
    ).length,

  'moems-e-0016': () => {
    const cards = [13, 2, 78, 6, 39, 1, 3];
    return getOnlyElement(
      listRange(1, 2000)
        .map(listDivisors)
        .filter(
          divisors =>
            divisors.length === cards.length + 1 &&
            cards.every(card => divisors.includes(card)),
        )
        .flatMap(divisors =>
          divisors.filter(divisor => !cards.includes(divisor)),
        ),
    );
  },

  'moems-e-0017': () => {
    const firstArea = 54;
    const secondArea = 90;
    return Math.min(
      ...listDivisors(firstArea)
        .filter(sharedSide => secondArea % sharedSide === 0)
        .map(
          sharedSide =>
            2 * (sharedSide + (firstArea + secondArea) / sharedSide),
        ),
    );
  },

  'moems-e-0018': () => {
    const onesDigits = [1, 3, 7, 9, 1, 7, 3, 9];
    return calculateSum(
      listRange(100, 999).filter(value =>
        areEqual(
          listDivisors(value).map(divisor => divisor % 10),
          onesDigits,
        ),
      ),
    );
  },

  'moems-e-0019': () =>
    getOnlyElement(
      DIGITS.map(digit => joinDigits([5, digit, 8, digit])).filter(
        value => value % 9 === 0,
      ),
    ),

  'moems-e-0020': () =>
    listTuples(DIGITS, 2).filter(
      ([first, second]) =>
        (joinDigits([5, 2, first]) * joinDigits([7, second, 3])) % 36 === 0,
    ).length,

  'moems-e-0021': () => {
    // Divisibility by 4 depends only on the last two digits.
    const canFormMultipleOfFour = cards =>
      listPermutations(cards, Math.min(2, cards.length)).some(
        ending => joinDigits(ending) % 4 === 0,
      );
    const formGreatestNumber = ascendingCards =>
      joinDigits([...ascendingCards].reverse());
    return Math.max(
      ...listSubsets(DIGITS)
        .filter(
          cards =>
            formGreatestNumber(cards) % 9 === 0 &&
            !canFormMultipleOfFour(cards),
        )
        .map(formGreatestNumber),
    );
  },

  'moems-e-0022': () => {
    const cubeCount = 165;
    const edgeLengths = listDivisors(cubeCount).filter(length => length > 1);
    return getCommonValue(
      listTuples(edgeLengths, 3)
        .filter(edges => calculateProduct(edges) === cubeCount)
        .map(edges =>
          Math.max(...listCombinations(edges, 2).map(calculateProduct)),
        ),
    );
  },

  'moems-e-0023': () => {
    const tileSupply = 25;
    return listRange(2, 200).find(
      lastNumber =>
        countOccurrences(
          listRange(2, lastNumber).flatMap(listPrimeFactors),
          3,
        ) > tileSupply,
    );
  },

  'moems-e-0024': () => {
    function countFactorSets(product, factorCount, minFactor) {
      if (factorCount === 1) {
        return product >= minFactor ? 1 : 0;
      }
      return calculateSum(
        listDivisors(product)
          .filter(factor => factor >= minFactor)
          .map(factor =>
            countFactorSets(product / factor, factorCount - 1, factor + 1),
          ),
      );
    }
    return countFactorSets(1_000_000, 6, 2);
  },

  'moems-e-0025': () =>
    listRange(101, 2000).find(
      count =>
        count % 12 === 0 &&
        count % 20 === 0 &&
        count % 8 !== 0 &&
        count % 9 !== 0,
    ),

  'moems-e-0026': () => {
    const brickLengths = [8, 6, 10];
    const wallLength = brickLengths.reduce(calculateLcm);
    return brickLengths
      .slice(1)
      .flatMap((lowerLength, upperIndex) =>
        listRange(1, wallLength - 1).filter(
          position =>
            position % lowerLength === 0 &&
            position % brickLengths[upperIndex] === 0,
        ),
      ).length;
  },

  'moems-e-0027': () =>
    Math.max(
      ...listRange(0, 5000).map(index =>
        calculateGcd(7 + 2 * index, 52 + 5 * index),
      ),
    ),

  'moems-e-0028': () => {
    const firstBagSize = 100;
    const firstRemainder = 9;
    const secondBagSize = 160;
    const dogCount = getOnlyElement(
      listRange(1, 49).filter(count => firstBagSize % count === firstRemainder),
    );
    return secondBagSize % dogCount;
  },

  'moems-e-0029': () => {
    const modulus = 9;
    return getCommonValue(
      listCombinations(listRange(0, 60), 2)
        .filter(
          ([lesser, greater]) =>
            (greater + lesser) % modulus === 2 &&
            (greater - lesser) % modulus === 4,
        )
        .map(pair => calculateProduct(pair) % modulus),
    );
  },

  'moems-e-0030': () => {
    const divisors = listRange(2, 6);
    return listRange(1, 1000).filter(
      value =>
        new Set(divisors.map(divisor => value % divisor)).size ===
        divisors.length,
    ).length;
  },

  'moems-e-0031': () => {
    const leftLabel = { markIndex: 4, value: -7 };
    const rightLabel = { markIndex: 7, value: 5 };
    const penguinMarkIndex = 1;
    const spacing =
      (rightLabel.value - leftLabel.value) /
      (rightLabel.markIndex - leftLabel.markIndex);
    return leftLabel.value + (penguinMarkIndex - leftLabel.markIndex) * spacing;
  },

  'moems-e-0032': () => {
    let remainingCount = 315;
    let stackHeight = 0;
    for (const edge of listRange(remainingCount, 1, -1)) {
      while (edge ** 3 <= remainingCount) {
        remainingCount -= edge ** 3;
        stackHeight += edge;
      }
    }
    return stackHeight;
  },

  'moems-e-0033': () => {
    const benches = listRange(1, 1000).filter(isPerfectSquare);
    const fountains = listRange(1, 10).map(root => root ** 3);
    const findNearestDistance = (marker, positions) =>
      Math.min(...positions.map(position => Math.abs(position - marker)));
    return listRange(100, 400).filter(
      marker =>
        findNearestDistance(marker, fountains) <
        findNearestDistance(marker, benches),
    ).length;
  },
};
