import {
  calculateMedian,
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { OPPOSITE_FACES } from '../support/cubeNets';
import { getGridRows, listShapes } from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { isCloseTo, joinDigits } from '../support/numbers';
import { findObjectLetter, listSceneTokens } from '../support/scenes';
import { listReachableStates } from '../support/search';
import {
  areEqual,
  countOccurrences,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/**
 * Returns the value of the linear form `coefficients`, by Gaussian elimination.
 * Each of `equations` lists its coefficients and then its right-hand side.
 * Throws when they are inconsistent or do not determine the value.
 */
function evaluateLinearForm(coefficients, equations) {
  const rows = [...equations, [...coefficients, 0]];
  const isNonzero = value => !isCloseTo(value, 0);
  for (const pivotIndex of equations.keys()) {
    const pivotRow = rows[pivotIndex];
    const pivotColumn = pivotRow.findIndex(isNonzero);
    if (pivotColumn === coefficients.length) {
      throw new RangeError(
        `equations[${pivotIndex}] contradicts the earlier equations`,
      );
    }
    if (pivotColumn === -1) {
      continue;
    }
    for (const index of listRange(pivotIndex + 1, rows.length - 1)) {
      const factor = rows[index][pivotColumn] / pivotRow[pivotColumn];
      rows[index] = rows[index].map(
        (value, column) => value - factor * pivotRow[column],
      );
    }
  }
  const residual = rows.at(-1);
  if (residual.slice(0, -1).some(isNonzero)) {
    throw new RangeError(
      `equations do not determine the form with coefficients ${coefficients}`,
    );
  }
  return -residual.at(-1);
}

export const solvers: Solvers = {
  'kangaroo-6-0105': ({ figure, choiceFigures }) => {
    const messages = requireFigure(figure, 'scene').rows.map(row => ({
      shapes: row.flatMap(token => token.shape ?? []),
      words: row.at(-1).text.split(' '),
    }));
    const vocabulary = listDistinct(messages.flatMap(message => message.words));
    const huntShape = getCommonValue(
      listPermutations(
        listDistinct(messages.flatMap(message => message.shapes)),
      )
        .filter(code =>
          messages.every(({ shapes, words }) =>
            words.every(word =>
              shapes.includes(code[vocabulary.indexOf(word)]),
            ),
          ),
        )
        .map(code => code[vocabulary.indexOf('hunt')]),
    );
    return findChoiceLetter(
      choiceFigures,
      choice => getOnlyElement(listSceneTokens(choice)).shape === huntShape,
    );
  },

  'kangaroo-6-0106': () => {
    const names = ['Dara', 'Diego', 'Gil', 'Grace', 'Tom'];
    const artists = listDistinct(
      listPermutations(names)
        .map(order =>
          Object.fromEntries(names.map((name, index) => [name, order[index]])),
        )
        .filter(
          subjects =>
            names.every(name => subjects[name] !== name) &&
            subjects[subjects.Dara] === 'Gil' &&
            subjects[subjects.Tom] === 'Grace' &&
            subjects.Diego !== 'Dara',
        )
        .map(subjects => names.find(name => subjects[name] === 'Diego')),
    );
    return artists.length > 1
      ? 'It cannot be determined'
      : getOnlyElement(artists);
  },

  'kangaroo-6-0107': ({ figure, choiceFigures }) => {
    const stopNumber = 4;
    const routes = requireFigure(figure, 'scene').rows.map(row =>
      row.flatMap(token => token.object ?? []),
    );
    const road = getOnlyElement(
      listPermutations(listDistinct(routes.flat())).filter(stops =>
        routes.every(route =>
          areEqual(
            stops.filter(stop => route.includes(stop)),
            route,
          ),
        ),
      ),
    );
    return findObjectLetter(choiceFigures, road[stopNumber - 1]);
  },

  'kangaroo-6-0108': ({ figure }) => {
    // The edges are listed in order around the ring.
    const { nodes, edges } = requireFigure(figure, 'graph');
    return getCommonValue(
      listCartesianProduct(
        edges.map(({ text }) => [Number(text), -Number(text)]),
      )
        .filter(changes => calculateSum(changes) === 0)
        .map(changes =>
          changes.map((_, index) => calculateSum(changes.slice(0, index))),
        )
        .map(heights =>
          getOnlyElement(
            edges.filter(
              (_, index) => heights[index] === calculateMedian(heights),
            ),
          ),
        )
        .map(edge => nodes[edge.from].label),
    );
  },

  'kangaroo-6-0109': ({ figure }) => {
    const texts = requireFigure(figure, 'grid').cells.flat();
    const insertMean = (first, last) => [first, (first + last) / 2, last];
    const topRow = insertMean(Number(texts[0]), Number(texts[2]));
    const solution = getOnlyElement(
      listTuples(listRange(0, 40), 2)
        .map(corners => insertMean(...corners))
        .map(bottomRow =>
          listColumns(
            topRow.map((top, column) => insertMean(top, bottomRow[column])),
          ).flat(),
        )
        .filter(values =>
          texts.every((text, index) =>
            ['.', '?', String(values[index])].includes(text),
          ),
        ),
    );
    return solution[texts.indexOf('?')];
  },

  'kangaroo-6-0110': () => {
    const rowProducts = [70, 24];
    const columnProducts = [84, 144];
    const numbers = listRange(1, 9);
    const triples = listPermutations(numbers, 3);
    return getCommonValue(
      listCartesianProduct(
        rowProducts.map(product =>
          triples.filter(row => calculateProduct(row) === product),
        ),
      )
        .filter(([top, middle]) => !top.some(value => middle.includes(value)))
        .flatMap(rows =>
          listPermutations(
            numbers.filter(value => !rows.flat().includes(value)),
          ).map(bottom => [...rows, bottom]),
        )
        .filter(rows =>
          columnProducts.every(
            (product, column) =>
              calculateProduct(listColumns(rows)[column]) === product,
          ),
        )
        .map(rows => rows.flat().at(-1)),
    );
  },

  'kangaroo-6-0111': () => {
    const gridSide = 5;
    const centerSquare = { top: 2, left: 2, side: 1, sum: 8 };
    const rules = [
      { side: 2, sum: 20 },
      { side: 3, sum: 45 },
    ];
    const cells = listTuples(listRange(0, gridSide - 1), 2);
    const squares = rules.flatMap(rule =>
      listTuples(listRange(0, gridSide - rule.side), 2).map(([top, left]) => ({
        ...rule,
        top,
        left,
      })),
    );
    const equations = [centerSquare, ...squares].map(
      ({ top, left, side, sum }) => [
        ...cells.map(([row, column]) =>
          Number(
            top <= row &&
              row < top + side &&
              left <= column &&
              column < left + side,
          ),
        ),
        sum,
      ],
    );
    return evaluateLinearForm(
      cells.map(() => 1),
      equations,
    );
  },

  'kangaroo-6-0112': ({ figure }) => {
    const { operands, result } = requireFigure(figure, 'columnArithmetic');
    const letters = 'GOT';
    return calculateSum(
      getOnlyElement(
        listPermutations(listRange(0, 9), letters.length).filter(digits => {
          const decodeWord = word =>
            joinDigits(
              [...word].map(letter => digits[letters.indexOf(letter)]),
            );
          const hasLeadingZero = [...operands, result].some(
            word => decodeWord(word[0]) === 0,
          );
          return (
            !hasLeadingZero &&
            calculateSum(operands.map(decodeWord)) === decodeWord(result)
          );
        }),
      ),
    );
  },

  'kangaroo-6-0113': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, ({ rows, legend }) =>
      [...rows.join('')]
        .map(symbol => legend[symbol])
        .some(
          ({ shape, shapeFill }) =>
            shapeFill === 'black' && shape !== 'triangle',
        ),
    ),

  'kangaroo-6-0114': () => {
    const requiredEdgeCount = 3;
    const faces = Object.keys(OPPOSITE_FACES);
    const edges = listCombinations(faces, 2).filter(
      ([first, second]) => OPPOSITE_FACES[first] !== second,
    );
    const counterexamples = listSubsets(edges).filter(goldEdges =>
      faces.every(
        face =>
          goldEdges.filter(edge => edge.includes(face)).length <
          requiredEdgeCount,
      ),
    );
    return Math.max(...counterexamples.map(goldEdges => goldEdges.length)) + 1;
  },

  'kangaroo-6-0115': ({ figure }) => {
    const visits = listShapes(figure, 'rect').map(
      ({ rect: [start, , duration] }) => ({ start, end: start + duration }),
    );
    // Delaying a photo until the next departure loses no animal.
    return listSubsets(visits.map(visit => visit.end)).find(times =>
      visits.every(({ start, end }) =>
        times.some(time => start <= time && time <= end),
      ),
    ).length;
  },

  'kangaroo-6-0116': () => {
    const capacity = 5;
    const dockCount = 8;
    // Accepting intervals in order of their ends maximizes their number under a constant capacity.
    const trips = listCombinations(listRange(1, dockCount), 2).sort(
      (first, second) => first[1] - second[1],
    );
    const occupiedSegments = [];
    let passengerCount = 0;
    for (const [start, end] of trips) {
      const segments = listRange(start, end - 1);
      if (
        segments.every(
          segment => countOccurrences(occupiedSegments, segment) < capacity,
        )
      ) {
        occupiedSegments.push(...segments);
        passengerCount += 1;
      }
    }
    return passengerCount;
  },

  'kangaroo-6-0117': ({ figure, choiceFigures }) => {
    const listEdgeKeys = (drawing, beadOrder) =>
      listShapes(drawing, 'line')
        .map(({ line }) => line.split(' ').map(bead => beadOrder.indexOf(bead)))
        .flatMap(path =>
          path
            .slice(1)
            .map((bead, index) => sortNumbers([path[index], bead]).join('-')),
        )
        .sort();
    const expectedKeys = listEdgeKeys(figure, Object.keys(figure.points));
    return findChoiceLetter(choiceFigures, choice =>
      listPermutations(Object.keys(choice.points)).some(order =>
        areEqual(listEdgeKeys(choice, order), expectedKeys),
      ),
    );
  },

  'kangaroo-6-0118': () => {
    const centerTotal = 28;
    const neighborTotals = [30, 34, 36];
    // A neighbor is 1 mile nearer to each village of its branch and 1 mile farther from every other.
    return getOnlyElement(
      listRange(neighborTotals.length + 1, centerTotal + 1).filter(
        villageCount =>
          listCompositions(villageCount - 1, neighborTotals.length).some(
            branchSizes =>
              branchSizes.every(
                (size, index) =>
                  centerTotal - size + (villageCount - size) ===
                  neighborTotals[index],
              ),
          ),
      ),
    );
  },

  'kangaroo-6-0119': ({ figure, choiceFigures }) => {
    const slideRow = row => row.at(-1) + row.slice(0, -1);
    const patterns = listReachableStates(getGridRows(figure), rows =>
      rows.map((_, movedIndex) =>
        rows.map((row, index) => (index === movedIndex ? slideRow(row) : row)),
      ),
    );
    return findChoiceLetter(choiceFigures, choice =>
      patterns.some(({ state }) => areEqual(state, getGridRows(choice))),
    );
  },

  'kangaroo-6-0120': ({ choices }) => {
    const taraMoves = [1, 4];
    const gilMoves = [2, 3];
    const canForceWin = (shellCount, moves, opponentMoves) =>
      moves.some(
        move =>
          move <= shellCount &&
          !canForceWin(shellCount - move, opponentMoves, moves),
      );
    return getOnlyElement(
      choices
        .map(Number)
        .filter(shellCount => canForceWin(shellCount, taraMoves, gilMoves)),
    );
  },
};
