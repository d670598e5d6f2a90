import {
  calculateMean,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  calculateProbability,
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { getPanels } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { calculatePolygonArea, intersectLines } from '../support/geometry';
import { isCloseTo } from '../support/numbers';
import { countOccurrences, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'math-league-6-8-0103': () => {
    const pieces = [
      ...Array(3 * 4).fill('apple'),
      ...Array(2 * 8).fill('pear'),
    ];
    return calculateProbability(pieces, piece => piece === 'pear');
  },

  'math-league-6-8-0104': () => {
    const terms = listRange(1, 10);
    const divisor = 5;
    const signIndexes = listRange(0, terms.length - 2);
    const expressionValues = signIndexes.map(signIndex =>
      calculateSum([
        ...terms.slice(0, signIndex),
        terms[signIndex] * terms[signIndex + 1],
        ...terms.slice(signIndex + 2),
      ]),
    );
    return calculateProbability(
      expressionValues,
      value => value % divisor === 0,
    );
  },

  'math-league-6-8-0105': () => {
    // The firstborn is an older sibling of all others, so a larger litter has a probability above 90%.
    const maxLitterSize = 10;
    const litters = listRange(1, maxLitterSize).flatMap(size =>
      listTuples(['sister', 'brother'], size),
    );
    const calculateShare = (litter, predicate) =>
      calculateProbability([...litter.keys()], index =>
        predicate({
          older: litter.slice(0, index),
          younger: litter.slice(index + 1),
        }),
      );
    const matchingLitters = litters.filter(
      litter =>
        isCloseTo(
          calculateShare(litter, ({ older }) => older.includes('sister')),
          0.9,
        ) &&
        isCloseTo(
          calculateShare(litter, ({ older }) => older.includes('brother')),
          0.4,
        ) &&
        isCloseTo(
          calculateShare(litter, ({ younger }) => younger.includes('sister')),
          0.6,
        ),
    );
    return (
      100 *
      getCommonValue(
        matchingLitters.map(litter =>
          calculateShare(
            litter,
            ({ younger }) => countOccurrences(younger, 'brother') >= 2,
          ),
        ),
      )
    );
  },

  'math-league-6-8-0106': ({ figure }) => {
    const defeatedSigns = { R: 'S', S: 'P', P: 'R' };
    const spinners = getPanels(figure).map(({ sectors }) =>
      sectors.map(({ text }) => text),
    );
    return calculateProbability(
      listCartesianProduct(spinners),
      ([boa, loop]) => defeatedSigns[boa] === loop,
    );
  },

  'math-league-6-8-0107': () => {
    const laylaWinProbability = 3 / 4;
    const listOutcomes = sectorCount =>
      listCartesianProduct([listRange(1, 6), listRange(1, sectorCount)]);
    const matchingOutcomes = getOnlyElement(
      listRange(1, 40)
        .map(listOutcomes)
        .filter(outcomes =>
          isCloseTo(
            calculateProbability(outcomes, ([bodhi, layla]) => layla > bodhi),
            laylaWinProbability,
          ),
        ),
    );
    return calculateProbability(
      matchingOutcomes,
      ([bodhi, layla]) => bodhi > layla,
    );
  },

  'math-league-6-8-0108': () => {
    const movies = listRange(1, 6);
    const cousinCount = 3;
    return calculateProbability(
      listTuples(listCombinations(movies, 2), cousinCount),
      refusals => new Set(refusals.flat()).size < movies.length,
    );
  },

  'math-league-6-8-0109': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const calculateCarrotProbability = nodeId => {
      if (nodes[nodeId].object === 'carrot') {
        return 1;
      }
      const tunnels = edges.filter(edge => edge.from === nodeId);
      return tunnels.length === 0
        ? 0
        : calculateMean(
            tunnels.map(edge => calculateCarrotProbability(edge.to)),
          );
    };
    return calculateCarrotProbability(
      getOnlyElement(
        Object.keys(nodes).filter(
          nodeId => nodes[nodeId].object === 'rabbit-face',
        ),
      ),
    );
  },

  'math-league-6-8-0110': () => {
    const positions = listRange(1, 9);
    const strongerCount = 3;
    const lineups = listPermutations(positions, strongerCount + 1);
    return calculateProbability(lineups, ([position, ...strongerPositions]) => {
      // Its first opponent is the strongest other lobster among the entrants up to that match.
      const entrantCount = Math.max(position, 2);
      return strongerPositions.every(other => other > entrantCount);
    });
  },

  'math-league-6-8-0111': () => {
    const southLength = 15;
    const westLength = 6;
    const southwest = [0, 0];
    const northwest = [0, westLength];
    const northeast = [southLength, westLength];
    const bisectorEnd = intersectLines(
      [southwest, [1, 1]],
      [northwest, northeast],
    );
    return (
      calculatePolygonArea([southwest, bisectorEnd, northwest]) /
      (southLength * westLength)
    );
  },
};
