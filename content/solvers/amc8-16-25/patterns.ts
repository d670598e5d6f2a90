import { hasCell, listAdjacentCells } from '../support/cells';
import {
  calculateMean,
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { calculateDistance } from '../support/geometry';
import { calculateLcm, isCloseTo, listPrimeFactors } from '../support/numbers';
import { countOccurrences } from '../support/values';
import type { Solvers } from '../support/solver';

function calculatePowerLastDigit(base, exponent) {
  let digit = 1;
  for (let step = 0; step < exponent; step += 1) {
    digit = (digit * base) % 10;
  }
  return digit;
}

/** Returns the first time at which the nondecreasing graph through `points` reaches the positive `total`. */
function findTimeOfTotal(points, total) {
  const endIndex = points.findIndex(([, value]) => value >= total);
  const [startTime, startTotal] = points[endIndex - 1];
  const [endTime, endTotal] = points[endIndex];
  return (
    startTime +
    ((endTime - startTime) * (total - startTotal)) / (endTotal - startTotal)
  );
}

export const solvers: Solvers = {
  'amc8-16-25-0168': () => {
    const innerToBorderRatio = 3;
    const searchLimit = 50;
    const hexagonCounts = [];
    let hexagonCount = 0;
    let innerCount = 0;
    for (const row of listRange(1, searchLimit)) {
      for (const column of listRange(1, row)) {
        const leftAndUpperLeftCount = column > 1 ? 2 : 0;
        const upperRightCount = column < row ? 1 : 0;
        innerCount += leftAndUpperLeftCount + upperRightCount;
        hexagonCount += 1;
      }
      const borderCount = 6 * hexagonCount - 2 * innerCount;
      if (innerCount === innerToBorderRatio * borderCount) {
        hexagonCounts.push(hexagonCount);
      }
    }
    return getOnlyElement(hexagonCounts);
  },

  'amc8-16-25-0169': ({ figure }) => {
    const visitorCount = 120;
    const [joined, entered] = requireFigure(figure, 'lineChart').series;
    return Math.max(
      ...listRange(1, visitorCount).map(
        visitor =>
          findTimeOfTotal(entered.points, visitor) -
          findTimeOfTotal(joined.points, visitor),
      ),
    );
  },

  'amc8-16-25-0170': () => {
    const thresholds = [
      { position: 8, value: 100 },
      { position: 77, value: 1000 },
    ];
    const steps = listRange(1, 99);
    return listRange(1, 99).filter(start =>
      steps.some(step =>
        thresholds.every(({ position, value }) => {
          const term = start + (position - 1) * step;
          return term >= value && term - step < value;
        }),
      ),
    ).length;
  },

  'amc8-16-25-0171': () => {
    const expectedExcess = 100;
    const searchLimit = 2000;
    const solutions = [];
    let excess = 0;
    for (const value of listRange(1, searchLimit)) {
      excess += 10 * Math.round(value / 10) - value;
      if (excess === expectedExcess) {
        solutions.push(value);
      }
    }
    return Math.max(...solutions);
  },

  'amc8-16-25-0172': () => {
    const values = listRange(1, 60);
    const expectedMean = calculateMean(values) + 3;
    return listCombinations(listRange(0, values.length), 2).filter(
      ([start, end]) =>
        isCloseTo(
          calculateMean([...values.slice(0, start), ...values.slice(end)]),
          expectedMean,
        ),
    ).length;
  },

  'amc8-16-25-0173': () => {
    const difference = 45;
    const segmentCount = 60;
    const directions = [
      [0, 1],
      [-1, 0],
      [0, -1],
      [1, 0],
    ];
    const steps = listRange(0, segmentCount - 1).flatMap(index =>
      Array(Math.floor(index / 2) + 1).fill(
        directions[index % directions.length],
      ),
    );
    const cells = [[0, 0]];
    steps.forEach(([rowStep, columnStep], index) =>
      cells.push([cells[index][0] + rowStep, cells[index][1] + columnStep]),
    );
    return Math.max(
      ...listRange(1, cells.length - difference).filter(value =>
        hasCell(
          listAdjacentCells(cells[value - 1]),
          cells[value - 1 + difference],
        ),
      ),
    );
  },

  'amc8-16-25-0174': () => {
    const tenthTerm = 330;
    // Every term is proportional to the first.
    const terms = [1];
    while (terms.length < 20) {
      terms.push(3 * calculateMean(terms));
    }
    return (terms[19] * tenthTerm) / terms[9];
  },

  'amc8-16-25-0175': ({ figure }) => {
    const overlaps = listCombinations(listShapes(figure, 'circle'), 2).filter(
      ([first, second]) =>
        calculateDistance(first.circle, second.circle) < first.r + second.r,
    );
    // Each pair lists the upper circle first. A picture is possible when uncovered circles can be lifted until none overlap.
    const canLiftAll = pairs => {
      if (pairs.length === 0) {
        return true;
      }
      const coveredCircles = pairs.map(([, lower]) => lower);
      const remainingPairs = pairs.filter(([upper]) =>
        coveredCircles.includes(upper),
      );
      return remainingPairs.length < pairs.length && canLiftAll(remainingPairs);
    };
    return listCartesianProduct(
      overlaps.map(pair => listPermutations(pair)),
    ).filter(canLiftAll).length;
  },

  'amc8-16-25-0176': () => {
    const termCount = 60;
    let term = 77;
    for (let position = 2; position <= termCount; position += 1) {
      term += term / listPrimeFactors(term)[0];
    }
    const factors = listPrimeFactors(term);
    return calculateProduct(
      listDistinct(factors).map(prime => countOccurrences(factors, prime) + 1),
    );
  },

  'amc8-16-25-0177': () => {
    const exponent = 42;
    const residues = listTuples(listRange(0, exponent), 2).map(
      ([twos, threes]) =>
        calculatePowerLastDigit(2, twos) * calculatePowerLastDigit(3, threes),
    );
    return calculateSum(residues) % 10;
  },

  'amc8-16-25-0178': () => {
    const lastDigit = 6;
    return listCombinations(listRange(1, 40), 2).filter(
      ([first, second]) =>
        calculatePowerLastDigit(first, second) === lastDigit &&
        calculatePowerLastDigit(second, first) === lastDigit,
    ).length;
  },

  'amc8-16-25-0179': () => {
    const expectedShare = 1 / 170;
    const searchLimit = 1000;
    const matchingDays = [];
    let unpaintedShare = 1;
    for (const day of listRange(1, searchLimit)) {
      const paintedShare = (unpaintedShare * 2) / (day + 4);
      if (isCloseTo(paintedShare, expectedShare)) {
        matchingDays.push(day);
      }
      unpaintedShare -= paintedShare;
    }
    return getOnlyElement(matchingDays);
  },

  'amc8-16-25-0180': () => {
    const values = listRange(1, 180).filter(
      value => value % 6 === 0 || value % 9 === 0,
    );
    return calculateSum(
      values
        .slice(1)
        .map((value, index) => 1 / calculateLcm(value, values[index])),
    );
  },
};
