import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { listGridCells, listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { calculatePolygonArea, intersectLines } from '../support/geometry';
import { calculateGcd, isCloseTo } from '../support/numbers';
import { findRoot } from '../support/search';
import { formatTime, parseTime } from '../support/time';
import { getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the linear function whose graph passes through the two given points. */
function buildLinearFunction([firstX, firstY], [secondX, secondY]) {
  return x => firstY + ((x - firstX) * (secondY - firstY)) / (secondX - firstX);
}

export const solvers: Solvers = {
  'kangaroo-8-0017': () => {
    const fractions = listTuples(listRange(10, 99), 2).filter(
      ([top, bottom]) =>
        (400 + top) / (500 + bottom) < top / bottom &&
        (10 * top + 5) / (10 * bottom + 6) > top / bottom,
    );
    return Math.min(...fractions.map(calculateSum));
  },

  'kangaroo-8-0018': ({ figure }) => {
    const shadedGrams = 150;
    const [, , width, height] = getOnlyElement(listShapes(figure, 'rect')).rect;
    const shadedArea = calculateSum(
      listShapes(figure, 'polygon').map(shape =>
        calculatePolygonArea(shape.polygon),
      ),
    );
    return (shadedGrams * width * height) / shadedArea;
  },

  'kangaroo-8-0019': () => {
    const shellCount = 123;
    const starts = listCompositions(shellCount, 3, 0).filter(
      ([cora, leo, zed]) => {
        const coraGift = (2 * cora) / 5;
        const leoGift = (3 * (leo + coraGift)) / 7;
        const zedGift = (zed + leoGift) / 4;
        return isCloseTo(coraGift, leoGift) && isCloseTo(leoGift, zedGift);
      },
    );
    const [, leoCount] = getOnlyElement(starts);
    return leoCount;
  },

  'kangaroo-8-0020': () => {
    const addendDenominator = 20;
    const sumDenominator = 60;
    const commonDenominator = addendDenominator * sumDenominator;
    const listNumerators = denominator =>
      listRange(1, 120).filter(
        numerator => calculateGcd(numerator, denominator) === 1,
      );
    const denominators = listCartesianProduct(
      [addendDenominator, sumDenominator].map(listNumerators),
    )
      .map(([a, c]) => c * addendDenominator - a * sumDenominator)
      .filter(difference => difference > 0)
      .map(
        difference =>
          commonDenominator / calculateGcd(difference, commonDenominator),
      );
    return calculateSum(listDistinct(denominators));
  },

  'kangaroo-8-0021': () => {
    const valueP = 1;
    const valueQ = valueP * (4 / 9);
    const valueR = valueQ * (15 / 8);
    const valueT = valueP * (2 / 3);
    const valueS = valueT / (3 / 5);
    return valueR / valueS;
  },

  'kangaroo-8-0022': () => {
    const readBottomMark = buildLinearFunction([1, 2.37], [3, 2.4]);
    const readMiddleMark = buildLinearFunction(
      [3, readBottomMark(0)],
      [4, readBottomMark(4)],
    );
    const readTopMark = buildLinearFunction(
      [1, readMiddleMark(0)],
      [2, readMiddleMark(5)],
    );
    return readTopMark(5);
  },

  'kangaroo-8-0023': () => {
    const aspectRatio = 3 / 2;
    const posterHeight = 88;
    const calculateHeight = width => {
      const topHeight = width / aspectRatio;
      const bottomHeight = width / (aspectRatio + 1 / aspectRatio);
      return topHeight + bottomHeight;
    };
    return findRoot(width => calculateHeight(width) - posterHeight, 0, 1000);
  },

  'kangaroo-8-0024': () => {
    const hourlyRatios = [2, 3 / 2, 2 / 3];
    // At hour 0, which is 7:00, the thick candle has height 1.
    const calculateRatio = (thickRate, hour) => {
      const calculateThinHeight = buildLinearFunction(
        [0, hourlyRatios[0]],
        [1, hourlyRatios[1] * (1 - thickRate)],
      );
      return calculateThinHeight(hour) / (1 - thickRate * hour);
    };
    const burnRate = findRoot(
      rate => calculateRatio(rate, 2) - hourlyRatios[2],
      0,
      0.49,
    );
    const equalHour = findRoot(
      hour => calculateRatio(burnRate, hour) - 1,
      0,
      2,
    );
    return formatTime(parseTime('7:00') + 60 * equalHour);
  },

  'kangaroo-8-0025': () => {
    const cmPerKm = 100_000;
    const longCmPerKm = cmPerKm / 20_000;
    const shortCmPerKm = cmPerKm / 50_000;
    const leftOverhang = 19;
    const rightOverhang = 5;
    const trailKm =
      (leftOverhang + rightOverhang) / (longCmPerKm - shortCmPerKm);
    return findRoot(
      km => leftOverhang + (trailKm - km) * shortCmPerKm - km * longCmPerKm,
      0,
      trailKm,
    );
  },

  'kangaroo-8-0026': ({ figure }) => {
    const { points } = requireFigure(figure, 'numberLine');
    const ratio = 0.6;
    return getOnlyElement(
      points.filter(point =>
        points.some(other => isCloseTo(point.at, ratio * other.at)),
      ),
    ).text;
  },

  'kangaroo-8-0027': () => {
    const shownPercents = [1, 2, 3, 4, 5, 6, 7, 9];
    const targetPercent = 75;
    const calculatePercent = (finishedCount, pageCount) =>
      Math.floor((100 * finishedCount) / pageCount);
    return getCommonValue(
      listRange(1, 200)
        .filter(pageCount =>
          shownPercents.every(
            (percent, index) =>
              calculatePercent(index + 1, pageCount) === percent,
          ),
        )
        .flatMap(pageCount =>
          listRange(1, pageCount).filter(
            finishedCount =>
              calculatePercent(finishedCount, pageCount) === targetPercent,
          ),
        ),
    );
  },

  'kangaroo-8-0028': () => {
    const goatScale = 1.3;
    const llamaScale = 0.8;
    const initialPercent = findRoot(
      percent => goatScale * percent + llamaScale * (100 - percent) - 100,
      0,
      100,
    );
    return goatScale * initialPercent;
  },

  'kangaroo-8-0029': () => {
    const calculateTimeAtDistance = buildLinearFunction(
      [21, parseTime('9:50')],
      [15, parseTime('10:10')],
    );
    return formatTime(calculateTimeAtDistance(0));
  },

  'kangaroo-8-0030': () => {
    const lenaMidwayMinute = 10;
    const zolaMidwayMinute = 30;
    // A point is [minutes after 10:00, position].
    const passingTimes = listRange(11, 20).map(lenaSpeed => {
      const cruzSpeed = 10;
      const cruzLine = [
        [0, 0],
        [1, cruzSpeed],
      ];
      const zolaLine = [
        [lenaMidwayMinute, lenaMidwayMinute * (2 * lenaSpeed - cruzSpeed)],
        [zolaMidwayMinute, (zolaMidwayMinute * (lenaSpeed + cruzSpeed)) / 2],
      ];
      const [minute] = intersectLines(cruzLine, zolaLine);
      return formatTime(parseTime('10:00') + minute);
    });
    return getCommonValue(passingTimes);
  },

  'kangaroo-8-0031': ({ figure }) => {
    const calMinutes = 30;
    const livMinutes = 10;
    const calRate = listGridCells(figure, 's').length / calMinutes;
    const livRate = listGridCells(figure, 'd').length / livMinutes;
    return listGridCells(figure, '.').length / (calRate + livRate);
  },
};
