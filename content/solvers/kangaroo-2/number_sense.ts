import {
  calculateSum,
  getOnlyElement,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import {
  getPanels,
  listGridCells,
  readClockMinutes,
  readGridNumbers,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { joinDigits, listDigits } from '../support/numbers';
import {
  listSceneFills,
  listSceneNumbers,
  listSceneObjects,
  listSceneTokens,
} from '../support/scenes';
import { formatTime, parseTime } from '../support/time';
import { INCHES_PER_FOOT } from '../support/units';
import {
  areEqual,
  calculateRange,
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

function isEven(value) {
  return value % 2 === 0;
}

function listPrices(figure) {
  return listSceneTokens(figure).map(({ caption }) =>
    Number(caption.replace(/[$¢]/, '')),
  );
}

export const solvers: Solvers = {
  'kangaroo-2-0001': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const reversedEdge = getOnlyElement(
      edges.filter(
        ({ from, to }) => Number(nodes[from].text) > Number(nodes[to].text),
      ),
    );
    return `Arrow ${reversedEdge.text}`;
  },

  'kangaroo-2-0002': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const [cards] = readGridNumbers(choice);
      return listCombinations([...cards.keys()], 2).some(([left, right]) => {
        const swappedCards = [...cards];
        swappedCards[left] = cards[right];
        swappedCards[right] = cards[left];
        return areEqual(swappedCards, sortNumbers(cards));
      });
    }),

  'kangaroo-2-0003': () => {
    const fay = 13;
    const ian = 25;
    return getOnlyElement(
      listRange(0, 100).filter(ned => {
        const nia = (fay + ned) / 2;
        return ian === (nia + ned) / 2;
      }),
    );
  },

  'kangaroo-2-0004': () => {
    const cards = listRange(1, 50);
    const lowCardCount = 8;
    const highCardCount = 9;
    const isLow = card => card < 30;
    const isHigh = card => card > 25;
    const groups = [
      cards.filter(card => !isHigh(card)),
      cards.filter(card => isLow(card) && isHigh(card)),
      cards.filter(card => !isLow(card)),
    ];
    const totals = listCartesianProduct(
      groups.map(group => listRange(0, group.length)),
    )
      .filter(
        ([onlyLow, both, onlyHigh]) =>
          onlyLow + both === lowCardCount && both + onlyHigh === highCardCount,
      )
      .map(calculateSum);
    return Math.min(...totals);
  },

  'kangaroo-2-0005': () => {
    const numbers = [9, 7, 2, 5, 3, 6];
    const lineName = getOnlyElement(
      [...'ABCDE'].filter(
        (_, index) =>
          calculateSum(numbers.slice(0, index + 1)) ===
          calculateSum(numbers.slice(index + 1)),
      ),
    );
    return `Line ${lineName}`;
  },

  'kangaroo-2-0006': () => {
    const floScores = [27, 38, 19];
    const namScores = [25, 41];
    const namLead = 4;
    return getOnlyElement(
      listRange(0, 100).filter(
        hiddenScore =>
          calculateSum([...namScores, hiddenScore]) ===
          calculateSum(floScores) + namLead,
      ),
    );
  },

  'kangaroo-2-0007': () => {
    const initialShellCount = 12;
    const initialRockCount = 16;
    const givenShellCount = 5;
    const returnedItemCount = 8;
    const finalShellCount = 9;
    const returnedShellCount = getOnlyElement(
      listRange(0, givenShellCount).filter(
        count =>
          initialShellCount - givenShellCount + count === finalShellCount,
      ),
    );
    return initialRockCount - (returnedItemCount - returnedShellCount);
  },

  'kangaroo-2-0008': () => {
    const missingCounts = { fay: 4, ian: 7, ned: 9 };
    const filledBoxCount = 2;
    const extraEggCount = 2;
    const boxSize = getOnlyElement(
      listRange(missingCounts.ned, 100).filter(size => {
        const eggCounts = Object.values(missingCounts).map(
          missingCount => size - missingCount,
        );
        return (
          calculateSum(eggCounts) === filledBoxCount * size + extraEggCount
        );
      }),
    );
    return boxSize - missingCounts.fay;
  },

  'kangaroo-2-0009': ({ figure, choiceFigures }) => {
    const blockCount = 47;
    return findChoiceLetter(
      choiceFigures,
      choice =>
        listGridCells(figure).length + listGridCells(choice).length ===
        blockCount,
    );
  },

  'kangaroo-2-0010': ({ figure }) => {
    const target = 60;
    const [digits] = readGridNumbers(figure);
    const numbers = digits
      .slice(1)
      .map((digit, index) => joinDigits([digits[index], digit]));
    return findUniqueMaximum(numbers, value => -Math.abs(value - target));
  },

  'kangaroo-2-0011': () => {
    const decrease = 58;
    return getOnlyElement(
      listRange(10, 99).flatMap(value =>
        listPermutations(listDigits(value))
          .filter(([keptDigit]) => value - keptDigit === decrease)
          .map(([, erasedDigit]) => erasedDigit),
      ),
    );
  },

  'kangaroo-2-0012': () => {
    const visibleDigit = 0;
    const difference = 43;
    const hiddenPairs = listTuples(listRange(0, 9), 2).filter(hiddenDigits => {
      const numbers = listPermutations([visibleDigit, ...hiddenDigits], 2)
        .filter(([tensDigit]) => tensDigit !== 0)
        .map(joinDigits);
      return calculateRange(numbers) === difference;
    });
    return getCommonValue(hiddenPairs.map(calculateSum));
  },

  'kangaroo-2-0013': ({ figure, choiceFigures }) => {
    const payableAmounts = listSubsets(listSceneNumbers(figure)).map(
      calculateSum,
    );
    return findChoiceLetter(
      choiceFigures,
      choice => !payableAmounts.includes(getOnlyElement(listPrices(choice))),
    );
  },

  'kangaroo-2-0014': ({ figure }) => {
    const totals = listPermutations(listPrices(figure)).map(
      ([first, second, third, fourth, unpaired]) =>
        Math.max(first, second) + Math.max(third, fourth) + unpaired,
    );
    return Math.min(...totals);
  },

  'kangaroo-2-0015': () => {
    const initialCents = 55;
    const finalCents = 80;
    return calculateSum(
      getOnlyElement(
        listTuples(listRange(0, 20), 2).filter(
          ([nickels, dimes]) =>
            5 * nickels + 10 * dimes === initialCents &&
            10 * nickels + 5 * dimes === finalCents,
        ),
      ),
    );
  },

  'kangaroo-2-0016': ({ choiceFigures }) => {
    const expectedMinutes = parseTime('4:30');
    return findChoiceLetter(
      choiceFigures,
      choice => readClockMinutes(choice) === expectedMinutes,
    );
  },

  'kangaroo-2-0017': () => {
    const starredNumerals = [2, 6, 9];
    const minutesPerNumeral = 5;
    const startTime = parseTime('7:20');
    const endTime = parseTime('9:35');
    return listRange(startTime, endTime).filter(time =>
      starredNumerals.includes((time % 60) / minutesPerNumeral),
    ).length;
  },

  'kangaroo-2-0018': ({ figure }) => {
    const elapsedMinutes = parseTime('17:30') - parseTime('16:00');
    const [firstReading, secondReading] =
      getPanels(figure).map(readClockMinutes);
    return elapsedMinutes - (secondReading - firstReading);
  },

  'kangaroo-2-0019': () => {
    const arrivalTime = parseTime('4:05');
    const lastEndTime = parseTime('4:55');
    const endingCount = 3;
    const calculateStartTime = duration => arrivalTime - duration / 2;
    const cartoonDuration = getOnlyElement(
      listRange(1, 60).filter(
        duration =>
          calculateStartTime(duration) + endingCount * duration === lastEndTime,
      ),
    );
    return formatTime(calculateStartTime(cartoonDuration));
  },

  'kangaroo-2-0020': ({ figure }) => {
    const recipe = { cookie: 2, strawberry: 3 };
    const foods = listSceneObjects(figure);
    return Math.min(
      ...Object.entries(recipe).map(([food, count]) =>
        Math.floor(countOccurrences(foods, food) / count),
      ),
    );
  },

  'kangaroo-2-0021': () => {
    const kidsPerTable = 3;
    const balloonsPerKid = 2;
    const balloonsPerTable = 4;
    const balloonCount = 50;
    return getOnlyElement(
      listRange(0, balloonCount, kidsPerTable).filter(kidCount => {
        const tableCount = kidCount / kidsPerTable;
        return (
          kidCount * balloonsPerKid + tableCount * balloonsPerTable ===
          balloonCount
        );
      }),
    );
  },

  'kangaroo-2-0022': () => {
    // Each pair is a top mark and the bottom mark below it, measured from opposite ends.
    const alignedMarks = [
      [5, 8],
      [6, 7],
      [7, 6],
      [8, 5],
    ];
    return getCommonValue(alignedMarks.map(calculateSum));
  },

  'kangaroo-2-0023': () => {
    const lowEndHeight = INCHES_PER_FOOT;
    const highEndHeight = 2 * INCHES_PER_FOOT;
    const finalGap = 6;
    return getOnlyElement(
      listRange(0, highEndHeight).filter(
        distance =>
          highEndHeight - distance === lowEndHeight + distance - finalGap,
      ),
    );
  },

  'kangaroo-2-0024': () => {
    const shortDryLength = 6;
    const longDryLength = 26;
    // Both ends of a stick become wet to the depth of the water.
    const calculateDryLength = (length, depth) =>
      Math.max(0, length - 2 * depth);
    const [, waterDepth] = getOnlyElement(
      listTuples(listRange(1, 60), 2).filter(
        ([length, depth]) =>
          calculateDryLength(length, depth) === shortDryLength &&
          calculateDryLength(2 * length, depth) === longDryLength,
      ),
    );
    return waterDepth;
  },

  'kangaroo-2-0025': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice =>
      ['red-apple', 'pear'].every(fruit =>
        isEven(countOccurrences(listSceneObjects(choice), fruit)),
      ),
    ),

  'kangaroo-2-0026': ({ figure, choiceFigures }) => {
    const oppositeFills = { black: 'white', white: 'black' };
    const finalFills = listSceneTokens(figure).map(({ fill, caption }) =>
      isEven(Number(caption)) ? fill : oppositeFills[fill],
    );
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(listSceneFills(choice), finalFills),
    );
  },

  'kangaroo-2-0027': ({ figure }) => {
    const [changedRow, changedColumn] = getOnlyElement(
      listTuples([0, 1, 2], 2).filter(([row, column]) => {
        const rows = readGridNumbers(figure);
        rows[row][column] += 1;
        return [...rows, ...listColumns(rows)].map(calculateSum).every(isEven);
      }),
    );
    return readGridNumbers(figure)[changedRow][changedColumn];
  },
};
