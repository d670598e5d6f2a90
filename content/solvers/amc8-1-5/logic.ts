import {
  calculateProduct,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import { listPermutations, listTuples } from '../support/combinatorics';
import { requireFigure } from '../support/figures';
import { joinDigits } from '../support/numbers';
import type { Solvers } from '../support/solver';
import { countOccurrences, getCommonValue } from '../support/values';

export const solvers: Solvers = {
  'amc8-1-5-0106': ({ figure }) => {
    const claims = [
      ['Long', 'Striped'],
      ['Striped', 'Hooked'],
    ];
    const umbrellas = requireFigure(figure, 'table')
      .rows.slice(1)
      .map(row => row.map(cell => cell.text));
    const [tag] = getOnlyElement(
      umbrellas.filter(umbrella =>
        claims.every(
          details =>
            countOccurrences(
              details.map(detail => umbrella.includes(detail)),
              true,
            ) === 1,
        ),
      ),
    );
    return Number(tag);
  },

  'amc8-1-5-0107': () => {
    const orders = listPermutations([
      'Abby',
      'Amos',
      'Dina',
      'Ravi',
      'Rosa',
    ]).filter(order => {
      const afterDina = order.slice(order.indexOf('Dina') + 1);
      return (
        afterDina.length === 2 &&
        afterDina[0] !== 'Rosa' &&
        order.indexOf('Ravi') < order.indexOf('Amos') &&
        order.indexOf('Amos') < order.indexOf('Dina')
      );
    });
    return getCommonValue(orders.map(([, , , fourth]) => fourth));
  },

  'amc8-1-5-0108': ({ figure }) => {
    const { nodes } = requireFigure(figure, 'graph');
    const [left, right, bottomLeft, bottom] = [
      'left',
      'right',
      'bottomLeft',
      'bottom',
    ].map(name => Number(nodes[name].text));
    const [topValue] = getOnlyElement(
      listTuples(listRange(0, 40), 2).filter(([top, bottomRight]) => {
        const sideSums = [
          top + left + bottomLeft,
          top + right + bottomRight,
          bottomLeft + bottom + bottomRight,
        ];
        return listDistinct(sideSums).length === 1;
      }),
    );
    return topValue;
  },

  'amc8-1-5-0109': () => {
    const total = 601;
    const digits = getOnlyElement(
      listPermutations(listRange(0, 9), 2).filter(
        ([star, heart]) =>
          joinDigits([star, heart, 7]) + joinDigits([star, heart]) === total,
      ),
    );
    return calculateProduct(digits);
  },
};
