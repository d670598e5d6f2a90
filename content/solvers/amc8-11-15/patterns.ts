import { calculateCellPerimeter } from '../support/cells';
import {
  calculateMean,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listTuples } from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { findRoot } from '../support/search';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import { countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the hours needed to walk from kilometer `start` to kilometer `end` of an elevation `profile`. */
function calculateWalkingHours(profile, start, end, speedBySlopeSign) {
  const direction = Math.sign(end - start);
  return calculateSum(
    profile.slice(1).map(([rightPosition, rightElevation], index) => {
      const [leftPosition, leftElevation] = profile[index];
      const overlap =
        Math.min(rightPosition, Math.max(start, end)) -
        Math.max(leftPosition, Math.min(start, end));
      const slopeSign = direction * Math.sign(rightElevation - leftElevation);
      return Math.max(overlap, 0) / speedBySlopeSign.get(slopeSign);
    }),
  );
}

export const solvers: Solvers = {
  'amc8-11-15-0049': () => {
    const perimeter = 112;
    const bowTies = listRange(1, 12).map(size =>
      listTuples(listRange(-size, size), 2).filter(
        ([row, column]) => Math.abs(row) <= Math.abs(column),
      ),
    );
    return getOnlyElement(
      bowTies.filter(cells => calculateCellPerimeter(cells) === perimeter),
    ).length;
  },

  'amc8-11-15-0050': () => {
    const swimmingDates = listRange(3, 31, 3);
    return getOnlyElement(
      WEEKDAYS.filter(firstWeekday => {
        const weekdays = swimmingDates.map(date =>
          shiftWeekday(firstWeekday, date - 1),
        );
        return (
          countOccurrences(weekdays, 'Tuesday') === 2 &&
          countOccurrences(weekdays, 'Wednesday') === 2
        );
      }),
    );
  },

  'amc8-11-15-0051': ({ figure }) => {
    const maxFishCount = 3;
    const { values } = requireFigure(figure, 'barChart');
    const catches = listRange(1, values[0]).map(
      rank => values.filter(camperCount => camperCount >= rank).length,
    );
    return calculateSum(catches.filter(fishCount => fishCount <= maxFishCount));
  },

  'amc8-11-15-0052': ({ figure }) => {
    const { points } = requireFigure(figure, 'lineChart');
    const trailLength = 12;
    const speedBySlopeSign = new Map([
      [1, 2],
      [0, 4],
      [-1, 6],
    ]);
    const calculateMinutes = (start, end) =>
      60 * calculateWalkingHours(points, start, end, speedBySlopeSign);
    const meetingPosition = findRoot(
      position =>
        calculateMinutes(0, position) - calculateMinutes(trailLength, position),
      0,
      trailLength,
    );
    return calculateMinutes(0, meetingPosition);
  },

  'amc8-11-15-0053': ({ figure }) => {
    const ticketCount = 240;
    const fridayExcess = 15;
    const { values } = requireFigure(figure, 'barChart');
    const [thursdayHeight, fridayHeight, saturdayHeight] = values;
    const ticketsPerSpace = fridayExcess / (fridayHeight - thursdayHeight);
    const axisStart = getOnlyElement(
      listRange(1, ticketCount).filter(
        start =>
          calculateSum(
            values.map(height => start + height * ticketsPerSpace),
          ) === ticketCount,
      ),
    );
    return axisStart + saturdayHeight * ticketsPerSpace;
  },

  'amc8-11-15-0054': () => {
    const digitCount = 150;
    const terms = listRange(0, digitCount).map(index => 5 + 7 * index);
    return getOnlyElement(
      terms.filter(
        (_, index) => terms.slice(0, index + 1).join('').length === digitCount,
      ),
    );
  },

  'amc8-11-15-0055': () => {
    const days = listRange(1, 15);
    const dailyIncrease = 3;
    const greatestLeads = listRange(1, 20).map(firstPageCount => {
      const tundePages = days.map(
        day => firstPageCount + (day - 1) * dailyIncrease,
      );
      const rozaDailyPages = calculateMean(tundePages);
      return Math.max(
        ...days.map(
          day => day * rozaDailyPages - calculateSum(tundePages.slice(0, day)),
        ),
      );
    });
    return getCommonValue(greatestLeads);
  },

  'amc8-11-15-0056': () => {
    const target = 40;
    return listRange(1, target)
      .flatMap(row => listRange(row, 2 * row - 1))
      .indexOf(target);
  },

  'amc8-11-15-0057': () => {
    const listNumber = 10;
    const termCount = 50;
    const terms = listRange(2, listNumber).reduce(
      (previousTerms, value) => [...previousTerms, value, ...previousTerms],
      [1],
    );
    return calculateSum(terms.slice(0, termCount));
  },

  'amc8-11-15-0058': () => {
    const lastDay = 7;
    const teachingDelays = [1, 2, 2];
    const countLearners = day =>
      day > lastDay
        ? 0
        : 1 +
          calculateSum(teachingDelays.map(delay => countLearners(day + delay)));
    return countLearners(1);
  },

  'amc8-11-15-0059': () =>
    listRange(10, 99)
      .map(BigInt)
      .filter(exponent => 3n ** exponent % 10n === exponent % 10n).length,

  'amc8-11-15-0060': () => {
    const jarCount = 30;
    const pairSums = listRange(0, jarCount - 2).map(index => 7 + 3 * index);
    const endSums = listRange(0, pairSums[0]).map(firstCount => {
      const lastCount = pairSums.reduce(
        (previousCount, pairSum) => pairSum - previousCount,
        firstCount,
      );
      return firstCount + lastCount;
    });
    return getCommonValue(endSums);
  },
};
