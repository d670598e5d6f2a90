import { getOnlyElement, listRange } from '../support/collections';
import { listPermutations } from '../support/combinatorics';
import {
  evaluateExpression,
  isEquationTrue,
  listAssignments,
  matchesBalance,
  sumAssignedValues,
} from '../support/equations';
import { getPanels } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import {
  findObjectLetter,
  getSceneRows,
  listSceneNames,
  listSceneNumbers,
} from '../support/scenes';
import { findShortestDistance } from '../support/search';
import { findUniqueMaximum, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the value from 0 to 20 of the only object in the scene row `equation`. */
function solveEquation(equation) {
  const { object } = getOnlyElement(equation.filter(token => token.object));
  return getOnlyElement(
    listRange(0, 20).filter(value =>
      isEquationTrue(equation, { [object]: value }),
    ),
  );
}

export const solvers: Solvers = {
  'kangaroo-1-0035': ({ figure }) =>
    solveEquation(getOnlyElement(getSceneRows(figure))),

  'kangaroo-1-0036': ({ figure, choiceFigures }) => {
    const equation = findUniqueMaximum(getSceneRows(figure), solveEquation);
    return findObjectLetter(
      choiceFigures,
      equation.find(token => token.object).object,
    );
  },

  'kangaroo-1-0037': () => {
    const benStart = 15;
    const zakStart = 3;
    return getOnlyElement(
      listRange(0, benStart).filter(
        value => benStart - value === zakStart + value,
      ),
    );
  },

  'kangaroo-1-0038': ({ figure }) => {
    const sum = 10;
    const difference = 3;
    const arrangements = listPermutations(
      listSceneNumbers(getPanels(figure)[0]),
    ).filter(
      ([first, second, third, fourth]) =>
        first + second === sum && third - fourth === difference,
    );
    return getCommonValue(arrangements.map(cards => cards.at(-1)));
  },

  'kangaroo-1-0039': ({ figure }) => {
    const { edges } = requireFigure(figure, 'graph');
    const getPairTotal = (from, to) =>
      Number(edges.find(edge => edge.from === from && edge.to === to).text);
    const distributions = listRange(0, getPairTotal('bear', 'mouse')).map(
      bear => {
        const fox = getPairTotal('bear', 'fox') - bear;
        return {
          fox,
          mouse: getPairTotal('bear', 'mouse') - bear,
          rabbit: getPairTotal('fox', 'rabbit') - fox,
        };
      },
    );
    return getCommonValue(
      distributions
        .filter(({ fox, rabbit }) => fox >= 0 && rabbit >= 0)
        .map(({ mouse, rabbit }) => mouse + rabbit),
    );
  },

  'kangaroo-1-0040': ({ figure }) => {
    const equations = getSceneRows(figure).slice(0, -1);
    const expression = getSceneRows(figure).at(-1).slice(0, -2);
    const values = getOnlyElement(
      listAssignments(['red-apple', 'pear', 'lemon'], listRange(0, 16)).filter(
        assignment =>
          equations.every(equation => isEquationTrue(equation, assignment)),
      ),
    );
    return evaluateExpression(expression, values);
  },

  'kangaroo-1-0041': ({ figure, choiceFigures }) => {
    const assignments = listAssignments(
      ['drum', 'soccer-ball', 'bell', 'teddy-bear'],
      listRange(1, 4),
    ).filter(weights => matchesBalance(figure, weights));
    return findChoiceLetter(choiceFigures, choice =>
      assignments.every(
        weights =>
          sumAssignedValues(listSceneNames(choice), weights) === weights.drum,
      ),
    );
  },

  'kangaroo-1-0042': ({ figure }) => {
    const [firstScale, secondScale] = getPanels(figure);
    const chicksPerDuck = getOnlyElement(
      listRange(1, 10).filter(duck =>
        matchesBalance(firstScale, { duck, 'baby-chick': 1 }),
      ),
    );
    return (
      getOnlyElement(secondScale.left).count * chicksPerDuck -
      getOnlyElement(secondScale.right).count
    );
  },

  'kangaroo-1-0043': ({ figure, choiceFigures }) => {
    const assignments = listAssignments(
      ['circle', 'square', 'triangle'],
      listRange(1, 6),
    ).filter(weights =>
      getPanels(figure).every(scale => matchesBalance(scale, weights)),
    );
    const heaviestChoice = getCommonValue(
      assignments.map(weights =>
        findUniqueMaximum(choiceFigures, choice =>
          sumAssignedValues(listSceneNames(choice), weights),
        ),
      ),
    );
    return findChoiceLetter(choiceFigures, choice => choice === heaviestChoice);
  },

  'kangaroo-1-0044': ({ figure }) => {
    const knownWeights = { basketball: 1, drum: 3 };
    return getOnlyElement(
      listRange(1, 20).filter(robot =>
        getPanels(figure).every(scale =>
          matchesBalance(scale, { ...knownWeights, robot }),
        ),
      ),
    );
  },

  'kangaroo-1-0045': () => {
    const start = { apples: 2, nuts: 0 };
    const targetAppleCount = 4;
    const trades = [
      { apples: -1, nuts: 3 },
      { apples: 1, nuts: -2 },
    ];
    return findShortestDistance(
      start,
      state =>
        trades
          .map(trade => ({
            apples: state.apples + trade.apples,
            nuts: state.nuts + trade.nuts,
          }))
          .filter(({ apples, nuts }) => apples >= 0 && nuts >= 0),
      state => state.apples === targetAppleCount,
    );
  },
};
