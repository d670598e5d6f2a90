import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listPermutations, listTuples } from '../support/combinatorics';
import { getPanels, readTableRows } from '../support/figureData';
import { requireFigure } from '../support/figures';
import {
  joinDigits,
  listDigits,
  listDivisors,
  roundToNearest,
} from '../support/numbers';
import { findRoot, listReachableStates } from '../support/search';
import { formatTime, parseTime } from '../support/time';
import {
  DIME_CENTS,
  HOURS_PER_DAY,
  MINUTES_PER_HOUR,
  NICKEL_CENTS,
  QUARTER_CENTS,
  SECONDS_PER_MINUTE,
} from '../support/units';
import { findUniqueMaximum, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Parses `text`, which may have a dollar sign, thousands separators or a typographic minus. */
function parseNumber(text) {
  return Number(text.replace('−', '-').replace(/[$,]/g, ''));
}

/** Returns the cell texts of a table `figure` without its header row. */
function readTableBody(figure) {
  return readTableRows(figure).slice(1);
}

export const solvers: Solvers = {
  'amc8-1-5-0001': () => {
    const currentCount = 3041;
    const currentDigits = listDigits(currentCount);
    return listRange(1, 10000).find(bicycleCount =>
      listDigits(currentCount + bicycleCount).every(
        digit => !currentDigits.includes(digit),
      ),
    );
  },

  'amc8-1-5-0002': () => {
    return listRange(150, 450).filter(
      value => roundToNearest(value, 10) === roundToNearest(value, 100),
    ).length;
  },

  'amc8-1-5-0003': ({ figure }) => {
    const personCount = 2;
    const menu = readTableBody(figure).map(([name, price]) => ({
      items: name.toLowerCase().split(' + '),
      price: parseNumber(price),
    }));
    const countItem = (quantities, item) =>
      calculateSum(
        quantities.filter((_, index) => menu[index].items.includes(item)),
      );
    const totals = listTuples(listRange(0, personCount), menu.length)
      .filter(quantities =>
        ['wrap', 'soup', 'juice'].every(
          item => countItem(quantities, item) >= personCount,
        ),
      )
      .map(quantities =>
        calculateSum(
          quantities.map((quantity, index) => quantity * menu[index].price),
        ),
      );
    return Math.min(...totals);
  },

  'amc8-1-5-0004': () => {
    const actualCents = 715;
    const reportedCents = 515;
    return getOnlyElement(
      listRange(0, actualCents / QUARTER_CENTS).filter(quarterCount => {
        const otherCents = actualCents - quarterCount * QUARTER_CENTS;
        return otherCents + quarterCount * NICKEL_CENTS === reportedCents;
      }),
    );
  },

  'amc8-1-5-0005': () => {
    const gameCents = 65;
    const payments = listTuples(listRange(0, gameCents / DIME_CENTS), 2).filter(
      ([quarters, dimes]) =>
        quarters * QUARTER_CENTS + dimes * DIME_CENTS === gameCents,
    );
    const nodes = listReachableStates(
      { quarterCount: 20, dimeCount: 18 },
      coins =>
        payments
          .map(([quarters, dimes]) => ({
            quarterCount: coins.quarterCount - quarters,
            dimeCount: coins.dimeCount - dimes,
          }))
          .filter(
            ({ quarterCount, dimeCount }) =>
              quarterCount >= 0 && dimeCount >= 0,
          ),
    );
    return Math.max(...nodes.map(node => node.distance));
  },

  'amc8-1-5-0006': ({ figure }) => {
    const washMinutes = 110;
    const eveningTime =
      parseTime('12:00') + parseTime(requireFigure(figure, 'clock').time);
    const deadline = HOURS_PER_DAY * MINUTES_PER_HOUR + parseTime('7:00');
    return Math.max(
      ...listRange(0, HOURS_PER_DAY).filter(
        delayHours =>
          eveningTime + delayHours * MINUTES_PER_HOUR + washMinutes < deadline,
      ),
    );
  },

  'amc8-1-5-0007': () => {
    const typedEntry = 385;
    const calculateSeconds = entry =>
      Math.floor(entry / 100) * SECONDS_PER_MINUTE + (entry % 100);
    return getOnlyElement(
      listRange(0, 999).filter(
        entry =>
          entry !== typedEntry &&
          calculateSeconds(entry) === calculateSeconds(typedEntry),
      ),
    );
  },

  'amc8-1-5-0008': ({ figure }) => {
    const realTimes = ['8:00', '11:00'].map(parseTime);
    const watchTimes = getPanels(figure).map(({ time }) => parseTime(time));
    const rate =
      (watchTimes[1] - watchTimes[0]) / (realTimes[1] - realTimes[0]);
    const calculateWatchError = time =>
      watchTimes[0] + rate * (time - realTimes[0]) - time;
    return formatTime(
      findRoot(calculateWatchError, 0, HOURS_PER_DAY * MINUTES_PER_HOUR),
      'am-pm',
    );
  },

  'amc8-1-5-0009': () => {
    const copyCount = 28;
    const pageCount = 15;
    const lastPrintedPage = 10;
    return Math.floor((copyCount * lastPrintedPage) / pageCount);
  },

  'amc8-1-5-0010': () => {
    const pieceCount = 72;
    const inchesPerFoot = 12;
    const inchesPerYard = 3 * inchesPerFoot;
    const totalInches = calculateSum(
      [inchesPerYard, inchesPerFoot, 1].map(inches => pieceCount * inches),
    );
    return totalInches / inchesPerYard;
  },

  'amc8-1-5-0011': () => {
    const [topLabel, bottomLabel, leftLabel] = [9, 3, 48];
    const inchesPerUnit = { inch: 1, foot: 12, yard: 36 };
    const [topUnit, , leftUnit] = getOnlyElement(
      listPermutations(Object.values(inchesPerUnit)).filter(
        ([top, bottom]) => topLabel * top === bottomLabel * bottom,
      ),
    );
    return (
      (2 * (topLabel * topUnit + leftLabel * leftUnit)) / inchesPerUnit.foot
    );
  },

  'amc8-1-5-0012': () => {
    const expressions = [
      { original: 36 / (12 / 3), erased: 36 / 12 / 3 },
      { original: (36 + 12) / 3, erased: 36 + 12 / 3 },
      { original: 36 - (12 + 3), erased: 36 - 12 + 3 },
      { original: (36 - 12) * 3, erased: 36 - 12 * 3 },
      { original: 36 * (12 / 3), erased: (36 * 12) / 3 },
    ];
    return getOnlyElement(
      expressions.filter(({ original, erased }) => original === erased),
    ).original;
  },

  'amc8-1-5-0013': () => {
    const expectedResult = 38 * 47;
    const actualResult = 40 * 47 - 2;
    return actualResult - expectedResult;
  },

  'amc8-1-5-0014': () => (19 * 20 * 21 - 18 * 19 * 20) / (19 + 20 + 21),

  'amc8-1-5-0015': ({ figure }) => {
    const [eunJiTotal, lionelTotal] = getPanels(figure).map(({ operands }) =>
      calculateSum(operands.map(Number)),
    );
    return eunJiTotal - lionelTotal;
  },

  'amc8-1-5-0016': () =>
    listRange(1, 100).filter(value => 84 % value === 0 && value % 6 !== 0)
      .length,

  'amc8-1-5-0017': ({ choices }) => {
    const remainingCount = 45;
    const possibleTotals = listDivisors(remainingCount).map(
      rowLength => remainingCount + rowLength,
    );
    return getOnlyElement(
      choices.map(parseNumber).filter(total => !possibleTotals.includes(total)),
    );
  },

  'amc8-1-5-0018': () => {
    const pictureInterval = 6;
    const pictureCount = 4;
    const pageCounts = listRange(1, 2 * pictureInterval).flatMap(firstPage =>
      listRange(1, 50).filter(pageCount => {
        const pages = listRange(firstPage, firstPage + pageCount - 1);
        return (
          pages.filter(page => page % pictureInterval === 0).length ===
          pictureCount
        );
      }),
    );
    return Math.max(...pageCounts);
  },

  'amc8-1-5-0019': ({ choices }) => {
    const increments = [18, 27, 45];
    const candidates = choices.map(parseNumber);
    const maxScore = Math.max(...candidates);
    const reachableScores = listReachableStates(0, score =>
      increments
        .map(increment => score + increment)
        .filter(nextScore => nextScore <= maxScore),
    ).map(node => node.state);
    return getOnlyElement(
      candidates.filter(score => reachableScores.includes(score)),
    );
  },

  'amc8-1-5-0020': () => {
    const product = 20 * 21 * 22;
    return listRange(2, product).find(divisor => product % divisor !== 0);
  },

  'amc8-1-5-0021': () => {
    const start = 200;
    const esiNumbers = listRange(start, 1, -9);
    const piotrNumbers = listRange(start, 1, -12);
    return Math.min(
      ...esiNumbers.filter(value => piotrNumbers.includes(value)),
    );
  },

  'amc8-1-5-0022': () => {
    const trayCapacity = 24;
    const emptyCount = 5;
    const boxCapacity = 8;
    return getCommonValue(
      listRange(1, 20).map(
        trayCount => (trayCount * trayCapacity - emptyCount) % boxCapacity,
      ),
    );
  },

  'amc8-1-5-0023': ({ figure }) => {
    const rows = readTableBody(figure);
    const changes = rows.map(([, change]) => parseNumber(change));
    const readings = rows.map(([month], index) => ({
      month,
      level: calculateSum(changes.slice(0, index + 1)),
    }));
    return findUniqueMaximum(readings, ({ level }) => -level).month;
  },

  'amc8-1-5-0024': ({ figure }) =>
    calculateSum(
      readTableBody(figure).map(
        ([, eliScore, louScore]) =>
          -parseNumber(eliScore) - parseNumber(louScore),
      ),
    ),

  'amc8-1-5-0025': ({ choices }) => {
    const powers = choices.map(choice => {
      const [base, exponent] = choice.match(/\d/g).map(Number);
      return {
        value: base ** exponent,
        received: joinDigits([base, exponent]),
      };
    });
    return findUniqueMaximum(
      powers,
      ({ value, received }) => -Math.abs(value - received),
    ).value;
  },

  'amc8-1-5-0026': () => {
    const width = 2 ** 11;
    const height = 2 ** 10;
    const tileSide = 2 ** 7;
    return (width / tileSide) * (height / tileSide);
  },
};
