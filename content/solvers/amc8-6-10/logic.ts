import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listCompositions, listPermutations } from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { joinDigits } from '../support/numbers';
import { listPairings } from '../support/partitions';
import { listReachableStates } from '../support/search';
import { calculateRange, getCommonValue, listColumns } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'amc8-6-10-0102': ({ figure }) => {
    const campers = ['Gia', 'Gil', 'Gus', 'Kai', 'Kim', 'Kit', 'Val', 'Vic'];
    const crews = listColumns(
      requireFigure(figure, 'table')
        .rows.slice(1)
        .map(row => row.map(cell => cell.text)),
    );
    const pairings = listPairings(campers).filter(pairs =>
      pairs.every(([first, second]) =>
        crews.every(crew => crew.includes(first) !== crew.includes(second)),
      ),
    );
    return getCommonValue(pairings.map(pairs => new Map(pairs).get('Gia')));
  },

  'amc8-6-10-0103': () => {
    const names = ['Gita', 'Goran', 'Keiko', 'Kurt', 'Vince'];
    const orders = listPermutations(names).filter(order => {
      const [gita, goran, keiko, , vince] = names.map(
        name => order.indexOf(name) + 1,
      );
      const predictions = [
        vince === 1,
        gita < vince,
        goran < keiko,
        keiko <= 2,
        Math.abs(goran - keiko) === 1,
      ];
      return !predictions.includes(true);
    });
    return getCommonValue(orders.map(([, , , fourth]) => fourth));
  },

  'amc8-6-10-0104': () => {
    const numbers = listRange(1, 7);
    const columns = listPermutations(numbers, 3).filter(column => {
      const topRow = numbers.filter(value => !column.slice(1).includes(value));
      return calculateSum(topRow) === 3 * calculateSum(column);
    });
    return getCommonValue(columns.map(calculateProduct));
  },

  'amc8-6-10-0105': () => {
    const digits = getOnlyElement(
      listPermutations(listRange(0, 9), 3).filter(
        ([digitG, digitI, digitN]) =>
          digitG !== 0 &&
          digitI !== 0 &&
          2 * joinDigits([digitG, digitI, digitG]) ===
            joinDigits([digitI, digitN, digitN]),
      ),
    );
    return calculateSum(digits);
  },

  'amc8-6-10-0106': () => {
    const carCount = 15;
    const capacity = 4;
    const riderCount = 50;
    const fullCounts = listCompositions(carCount, capacity, 0)
      .filter(
        carsByOccupancy =>
          calculateSum(
            carsByOccupancy.map((count, index) => count * (index + 1)),
          ) === riderCount,
      )
      .map(carsByOccupancy => carsByOccupancy.at(-1));
    return calculateRange(fullCounts);
  },

  'amc8-6-10-0107': ({ figure }) => {
    const transferMinutes = 5;
    const crossings = requireFigure(figure, 'graph').edges.flatMap(
      ({ from, to, text }) => [
        { from, to, minutes: Number(text) },
        { from: to, to: from, minutes: Number(text) },
      ],
    );
    const routes = listReachableStates(
      { stops: ['H'], ferryMinutes: 0 },
      ({ stops, ferryMinutes }) =>
        crossings
          .filter(
            ({ from, to }) => from === stops.at(-1) && !stops.includes(to),
          )
          .map(({ to, minutes }) => ({
            stops: [...stops, to],
            ferryMinutes: ferryMinutes + minutes,
          })),
    );
    const durations = routes
      .filter(({ state }) => state.stops.at(-1) === 'T')
      .map(
        ({ state, distance }) =>
          state.ferryMinutes + (distance - 1) * transferMinutes,
      );
    return Math.min(...durations);
  },
};
