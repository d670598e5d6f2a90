import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listTuples,
} from '../support/combinatorics';
import { getPanels, listShapes, readGridNumbers } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { isPrime, joinDigits, listDivisors } from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import { parseTime } from '../support/time';
import { MINUTES_PER_HOUR } from '../support/units';
import {
  areDistinct,
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
} from '../support/values';
import type { Solvers } from '../support/solver';

const CANDIDATES = listRange(1, 100);

/** Returns the most stickers that `coins` buy at `price`, with `credit` already inserted and no change given. */
function countMaxStickers(coins, price, credit = 0) {
  const stickerCounts = listDistinct(coins).map(coin => {
    const otherCoins = coins.filter(
      (_, index) => index !== coins.indexOf(coin),
    );
    if (credit + coin >= price) {
      return 1 + countMaxStickers(otherCoins, price);
    }
    return countMaxStickers(otherCoins, price, credit + coin);
  });
  return Math.max(0, ...stickerCounts);
}

export const solvers: Solvers = {
  'kangaroo-4-0001': () => {
    const halftimeLead = 7;
    const emuPoints = 18;
    const losingMargin = 5;
    return getOnlyElement(
      CANDIDATES.filter(
        yakPoints => halftimeLead + emuPoints - yakPoints === -losingMargin,
      ),
    );
  },

  'kangaroo-4-0002': () => {
    const piaStart = 20;
    const piaToYuri = 7;
    const yuriToEva = 2;
    const polToPia = 3;
    const finalCount = piaStart - piaToYuri + polToPia;
    return getOnlyElement(
      CANDIDATES.filter(evaToPol =>
        CANDIDATES.some(polStart => {
          const evaStart = 2 * polStart;
          return (
            polStart + evaToPol - polToPia === finalCount &&
            evaStart + yuriToEva - evaToPol === finalCount
          );
        }),
      ),
    );
  },

  'kangaroo-4-0003': ({ choiceFigures }) => {
    const target = 270;
    const readAbacus = abacus => {
      const beadPositions = listShapes(abacus, 'ellipse').map(
        ({ ellipse: [x] }) => x,
      );
      return joinDigits(
        listShapes(abacus, 'line').map(({ line: [[rodX]] }) =>
          countOccurrences(beadPositions, rodX),
        ),
      );
    };
    const closest = findUniqueMaximum(
      choiceFigures,
      choice => -Math.abs(readAbacus(choice) - target),
    );
    return findChoiceLetter(choiceFigures, choice => choice === closest);
  },

  'kangaroo-4-0004': () => {
    const excess = 426;
    const addendCount = 3;
    const writtenDigit = 3;
    const misreadDigit = 5;
    // Correctly read digits cancel, so one of them represents all.
    const otherDigit = 1;
    const calculateError = digits =>
      joinDigits(
        digits.map(digit => (digit === writtenDigit ? misreadDigit : digit)),
      ) - joinDigits(digits);
    return getCommonValue(
      listTuples(listTuples([writtenDigit, otherDigit], 3), addendCount)
        .filter(addends => calculateSum(addends.map(calculateError)) === excess)
        .map(addends => countOccurrences(addends.flat(), writtenDigit)),
    );
  },

  'kangaroo-4-0005': ({ figure }) => {
    const price = 30;
    return countMaxStickers(listSceneNumbers(figure), price);
  },

  'kangaroo-4-0006': () => {
    const billCents = 100;
    const bunCents = 65;
    const targetCoinPaymentCount = 10;
    let coinCents = 0;
    let coinPaymentCount = 0;
    let bunCount = 0;
    while (coinPaymentCount < targetCoinPaymentCount) {
      if (coinCents >= bunCents) {
        coinCents -= bunCents;
        coinPaymentCount += 1;
      } else {
        coinCents += billCents - bunCents;
      }
      bunCount += 1;
    }
    return bunCount;
  },

  'kangaroo-4-0007': ({ figure, choiceFigures }) => {
    const lessonMinutes = 50;
    const halfwayTime = parseTime(requireFigure(figure, 'clock').time);
    return findChoiceLetter(
      choiceFigures,
      choice => parseTime(choice.time) + lessonMinutes / 2 === halfwayTime,
    );
  },

  'kangaroo-4-0008': ({ figure }) => {
    const showCount = 3;
    const breakMinutes = 15;
    const [startMinute, endMinute] = getPanels(figure).map(
      clock => parseTime(clock.time) % MINUTES_PER_HOUR,
    );
    return getOnlyElement(
      listRange(MINUTES_PER_HOUR / 2 + 1, MINUTES_PER_HOUR - 1).filter(
        showMinutes => {
          const elapsedMinutes =
            showCount * showMinutes + (showCount - 1) * breakMinutes;
          return (
            (startMinute + elapsedMinutes) % MINUTES_PER_HOUR === endMinute
          );
        },
      ),
    );
  },

  'kangaroo-4-0009': () => {
    const octopusCount = 3;
    const armCount = 8;
    const pairsPerPack = 3;
    return CANDIDATES.find(
      packCount => packCount * pairsPerPack * 2 >= octopusCount * armCount,
    );
  },

  'kangaroo-4-0010': () => {
    const totalMinutes = 40;
    const seatCount = 3;
    const waitingMinutes = 25;
    return getOnlyElement(
      CANDIDATES.filter(
        childCount =>
          (childCount - seatCount) * totalMinutes ===
          childCount * waitingMinutes,
      ),
    );
  },

  'kangaroo-4-0011': ({ figure }) => {
    const millilitersPerLiter = 1000;
    const literHeight = getCommonValue(
      listShapes(figure, 'text').map(({ at: [, y] }) => y),
    );
    const [leftVolume, rightVolume] = listShapes(figure, 'rect').map(
      ({ rect: [, , , height] }) =>
        (height * millilitersPerLiter) / literHeight,
    );
    const pouredVolume = millilitersPerLiter - rightVolume;
    return leftVolume - pouredVolume;
  },

  'kangaroo-4-0012': () => {
    const heightCentimeters = 120;
    const firstMark = { pips: 5, centimeters: 2 };
    const lastMark = { pips: 8, centimeters: 10 };
    const pipsPerCentimeter =
      (lastMark.pips - firstMark.pips) /
      (lastMark.centimeters - firstMark.centimeters);
    return heightCentimeters * pipsPerCentimeter;
  },

  'kangaroo-4-0013': () => {
    const addend = 87;
    const factor = 6;
    const difference = 60;
    return getOnlyElement(
      CANDIDATES.filter(
        value =>
          (value + addend) * factor - (value + addend * factor) === difference,
      ),
    );
  },

  'kangaroo-4-0014': ({ figure }) => {
    const { cells, top, left } = requireFigure(figure, 'grid');
    return calculateSum(
      cells.flatMap((rowCells, row) =>
        rowCells.map((cell, column) => {
          const product = Number(left[row]) * Number(top[column]);
          const isShaded = cell === '#' || cell.fill === 'shade';
          return isShaded ? product : -product;
        }),
      ),
    );
  },

  'kangaroo-4-0015': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const names = Object.keys(nodes);
    const corners = names.filter(name => nodes[name].fill === 'shade');
    const oddNumbers = listRange(1, 9, 2);
    const evenNumbers = listRange(2, 9, 2);
    const calculateMaxSum = (numbers, count) =>
      Math.max(...listCombinations(numbers, count).map(calculateSum));
    return Math.max(
      ...listCombinations(names, oddNumbers.length)
        .filter(oddNames =>
          edges.every(
            ({ from, to, text }) =>
              (oddNames.includes(from) === oddNames.includes(to)) ===
              (text === 'even'),
          ),
        )
        .map(oddNames => corners.filter(name => oddNames.includes(name)).length)
        .map(
          oddCount =>
            calculateMaxSum(oddNumbers, oddCount) +
            calculateMaxSum(evenNumbers, corners.length - oddCount),
        ),
    );
  },

  'kangaroo-4-0016': ({ figure }) => {
    // The edges are listed in order around the ring, with the unknown one last.
    const products = requireFigure(figure, 'graph')
      .edges.slice(0, -1)
      .map(edge => Number(edge.text));
    const hiddenNumbers = getOnlyElement(
      listDivisors(products[0])
        .map(first =>
          products.reduce(
            (values, product) => [...values, product / values.at(-1)],
            [first],
          ),
        )
        .filter(
          values => values.every(Number.isInteger) && areDistinct(values),
        ),
    );
    return hiddenNumbers[0] * hiddenNumbers.at(-1);
  },

  'kangaroo-4-0017': ({ figure }) => {
    const divisor = 6;
    const digitCount = 3;
    const clockwiseDigits = Object.values(
      requireFigure(figure, 'graph').nodes,
    ).map(node => Number(node.text));
    const numbers = [clockwiseDigits, [...clockwiseDigits].reverse()].flatMap(
      ring =>
        ring.map((_, index) =>
          joinDigits([...ring, ...ring].slice(index, index + digitCount)),
        ),
    );
    return listDistinct(numbers).filter(value => value % divisor === 0).length;
  },

  'kangaroo-4-0018': ({ figure }) => {
    const [strip] = readGridNumbers(figure);
    const pieceLengths = [1, 2];
    const listCuttings = digits => {
      if (digits.length === 0) {
        return [[]];
      }
      return pieceLengths
        .filter(length => length <= digits.length)
        .flatMap(length =>
          listCuttings(digits.slice(length)).map(pieces => [
            joinDigits(digits.slice(0, length)),
            ...pieces,
          ]),
        );
    };
    return calculateSum(
      getOnlyElement(
        listCuttings(strip).filter(pieces => pieces.every(isPrime)),
      ),
    );
  },

  'kangaroo-4-0019': ({ figure }) => {
    const carrots = requireFigure(figure, 'numberLine')
      .points.filter(point => point.object === 'carrot')
      .map(point => point.at);
    const totalDistance = Math.max(...carrots);
    return CANDIDATES.find(hopCount =>
      carrots.every(position => (position * hopCount) % totalDistance === 0),
    );
  },

  'kangaroo-4-0020': () => {
    const cartonSize = 6;
    const remainders = [5, 5, 3];
    return getCommonValue(
      listCartesianProduct(
        remainders.map(remainder => listRange(remainder, 30, cartonSize)),
      ).map(eggCounts => calculateSum(eggCounts) % cartonSize),
    );
  },

  'kangaroo-4-0021': () => {
    const firstCardCount = 26;
    const secondCardCount = 31;
    const priyaSeat = 0;
    return getOnlyElement(
      listRange(3, firstCardCount).filter(childCount =>
        listRange(1, childCount - 1).some(
          yusufSeat =>
            (priyaSeat + firstCardCount - 1) % childCount === yusufSeat &&
            (yusufSeat + secondCardCount - 1) % childCount === priyaSeat,
        ),
      ),
    );
  },
};
