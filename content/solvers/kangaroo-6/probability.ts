import { getOnlyElement, listRange } from '../support/collections';
import {
  calculateProbability,
  listCartesianProduct,
  listTuples,
} from '../support/combinatorics';
import { getGridRows, getPanels, listShapes } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculatePolygonArea, interpolatePoint } from '../support/geometry';
import { isCloseTo } from '../support/numbers';
import { WEEKDAYS, shiftWeekday } from '../support/time';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-6-0101': ({ figure }) => {
    const dimensions = [3, 2];
    const completeCount = 5;
    const midpoints = listShapes(figure, 'matches').flatMap(({ matches }) =>
      matches
        .slice(1)
        .map((end, index) => interpolatePoint(matches[index], end, 0.5)),
    );
    const squares = [1, 2].flatMap(side =>
      listCartesianProduct(
        dimensions.map(length => listRange(side / 2, length - side / 2)),
      ).map(center => ({ center, side })),
    );
    const isOnBoundary = ([x, y], { center, side }) =>
      Math.max(Math.abs(x - center[0]), Math.abs(y - center[1])) === side / 2;
    return calculateProbability(
      midpoints,
      midpoint =>
        squares.filter(square => !isOnBoundary(midpoint, square)).length ===
        completeCount,
    );
  },

  'kangaroo-6-0102': ({ figure }) => {
    const [track, spinner] = getPanels(figure);
    const [squares] = getGridRows(track);
    const hopCounts = spinner.sectors.map(sector => Number(sector.text));
    return calculateProbability(
      listTuples(hopCounts, 2),
      ([frogHops, rabbitHops]) =>
        squares.indexOf('f') + frogHops > squares.indexOf('r') - rabbitHops,
    );
  },

  'kangaroo-6-0103': ({ figure }) => {
    const { firstDay, days, circled } = requireFigure(figure, 'calendar');
    const firstWeekday = WEEKDAYS.find(weekday => weekday.startsWith(firstDay));
    return calculateProbability(
      listRange(1, days),
      date =>
        shiftWeekday(firstWeekday, date - 1) !== 'Monday' &&
        !circled.includes(date),
    );
  },

  'kangaroo-6-0104': ({ choiceFigures }) => {
    const tileArea = 3 * 3;
    const whiteToShadedRatio = 2;
    return findChoiceLetter(choiceFigures, choice => {
      const { polygon, fill } = getOnlyElement(listShapes(choice, 'polygon'));
      const polygonArea = calculatePolygonArea(polygon);
      const shadedArea =
        fill === 'shade' ? polygonArea : tileArea - polygonArea;
      return isCloseTo(tileArea - shadedArea, whiteToShadedRatio * shadedArea);
    });
  },
};
