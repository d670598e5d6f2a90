import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listCompositions,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { listGridCells, readGridNumbers } from '../support/figureData';
import { requireFigure } from '../support/figures';
import { listNeighborIds } from '../support/graphs';
import { joinDigits, listDigits } from '../support/numbers';
import { findShortestDistance, listReachableStates } from '../support/search';
import { calculateTopBrick } from '../support/sequences';
import { areDistinct, getCommonValue, listColumns } from '../support/values';
import type { Solvers } from '../support/solver';

function listConnectedNodes(edges, start) {
  return listReachableStates(start, node => listNeighborIds(edges, node)).map(
    ({ state }) => state,
  );
}

/** Returns every list of multiplicities for `edges` that gives each node its entry in `degrees`. */
function listEdgeMultiplicities(edges, degrees) {
  if (edges.length === 0) {
    return [[]];
  }
  const [{ from, to }, ...otherEdges] = edges;
  // The last edge of a node must use all of its remaining degree.
  const completedNodes = [from, to].filter(node =>
    otherEdges.every(edge => edge.from !== node && edge.to !== node),
  );
  const minCount = Math.max(0, ...completedNodes.map(node => degrees[node]));
  return listRange(minCount, Math.min(degrees[from], degrees[to])).flatMap(
    count =>
      listEdgeMultiplicities(otherEdges, {
        ...degrees,
        [from]: degrees[from] - count,
        [to]: degrees[to] - count,
      }).map(tail => [count, ...tail]),
  );
}

export const solvers: Solvers = {
  'moems-e-0123': ({ figure }) => {
    const rows = readGridNumbers(figure);
    const corners = [rows[0], rows.at(-1)].flatMap(row => [row[0], row.at(-1)]);
    return getOnlyElement(
      rows
        .slice(0, -1)
        .flatMap((row, rowIndex) =>
          row.filter(
            (value, column) =>
              value % 2 === 1 &&
              !corners.includes(value) &&
              rows[rowIndex + 1][column] < value,
          ),
        ),
    );
  },

  'moems-e-0124': () =>
    joinDigits(
      getOnlyElement(
        listPermutations(listRange(1, 5)).filter(
          order =>
            calculateSum(order.slice(0, order.indexOf(3))) ===
              calculateSum(order.slice(order.indexOf(3) + 1)) &&
            Math.abs(order.indexOf(1) - order.indexOf(2)) - 1 === 2 &&
            order.indexOf(4) < order.indexOf(5) &&
            order[0] !== 4,
        ),
      ),
    ),

  'moems-e-0125': ({ figure }) => {
    const numbers = [1, 3, 5, 7];
    const given = { row: 1, column: 2, value: 5 };
    const possibleRows = listPermutations(numbers);
    let grids = [[]];
    for (let rowIndex = 0; rowIndex < numbers.length; rowIndex += 1) {
      grids = grids
        .flatMap(rows => possibleRows.map(row => [...rows, row]))
        .filter(rows => listColumns(rows).every(areDistinct));
    }
    return getCommonValue(
      grids
        .filter(rows => rows[given.row][given.column] === given.value)
        .map(rows =>
          calculateSum(
            listGridCells(figure).map(([row, column]) => rows[row][column]),
          ),
        ),
    );
  },

  'moems-e-0126': () => {
    const middleBrick = 15;
    return getCommonValue(
      listCompositions(middleBrick, 2, 0).map(innerBricks =>
        calculateTopBrick([7, ...innerBricks, 4]),
      ),
    );
  },

  'moems-e-0127': () => {
    const numbers = listRange(1, 9);
    return Math.max(
      ...listPermutations(numbers, 4)
        .filter(circles => {
          const squares = circles.map(
            (circle, index) => circle + circles.at(index - 1),
          );
          return (
            squares.every(square => numbers.includes(square)) &&
            areDistinct([...circles, ...squares])
          );
        })
        .map(calculateProduct),
    );
  },

  'moems-e-0128': () => {
    const numbers = listRange(1, 10);
    const triangleSumRows = [[17], [14, 12], [19, 15, 15]];
    function appendRow(rows, firstNumber, triangleSums) {
      const row = [firstNumber];
      triangleSums.forEach((sum, index) =>
        row.push(sum - rows.at(-1)[index] - row[index]),
      );
      return [...rows, row];
    }
    let arrangements = numbers.map(top => [[top]]);
    for (const triangleSums of triangleSumRows) {
      arrangements = arrangements
        .flatMap(rows =>
          numbers.map(firstNumber =>
            appendRow(rows, firstNumber, triangleSums),
          ),
        )
        .filter(
          rows =>
            areDistinct(rows.flat()) &&
            rows.flat().every(value => numbers.includes(value)),
        );
    }
    return getCommonValue(
      arrangements.map(
        ([topRow, , , bottomRow]) =>
          topRow[0] + bottomRow[0] + bottomRow.at(-1),
      ),
    );
  },

  'moems-e-0129': ({ figure }) => {
    const { operands, result } = requireFigure(figure, 'columnArithmetic');
    return getOnlyElement(
      listRange(0, 9).filter(
        digit =>
          calculateProduct(
            operands.map(operand =>
              Number(operand.replaceAll('T', String(digit))),
            ),
          ) === Number(result),
      ),
    );
  },

  'moems-e-0130': () =>
    Math.max(
      ...listPermutations(listRange(0, 9), 4)
        .filter(
          ([b, e, h, u]) =>
            b > 0 && 3 * joinDigits([b, e, e]) === joinDigits([h, u, b]),
        )
        .map(([b, , h, u]) => joinDigits([h, u, b])),
    ),

  'moems-e-0131': () =>
    Math.max(
      ...listTuples(listRange(1, 9), 3)
        .filter(
          digits =>
            calculateSum(listCombinations(digits, 2).map(joinDigits)) ===
            joinDigits(digits) / 2,
        )
        .map(joinDigits),
    ),

  'moems-e-0132': () => {
    const leadingPlaceValue = 10_000;
    return getOnlyElement(
      listRange(10_000, 99_999).filter(heart => {
        const earth =
          (heart % leadingPlaceValue) * 10 +
          Math.floor(heart / leadingPlaceValue);
        return 9 * heart === 5 * earth && areDistinct(listDigits(heart));
      }),
    );
  },

  'moems-e-0133': () =>
    getOnlyElement(
      listRange(1, 1000).filter(stepCount => {
        const digits = listDigits(stepCount);
        const statementPairs = [
          [stepCount % 6 === 0, stepCount % 3 === 0],
          [stepCount < 40, stepCount < 60],
          [stepCount % 2 === 0, digits[0] > digits.at(-1)],
        ];
        return statementPairs.every(([first, second]) => first !== second);
      }),
    ),

  'moems-e-0134': () => {
    const rowCount = 4;
    const columnCount = 6;
    // A state counts the rows and the columns that contain an unlit light. One more unlit light adds at most one of each.
    const minUnlitCount = findShortestDistance(
      [0, 0],
      counts => listCartesianProduct(counts.map(count => [count, count + 1])),
      ([blockedRows, blockedColumns]) =>
        blockedRows === rowCount && blockedColumns === columnCount,
    );
    return rowCount * columnCount - minUnlitCount + 1;
  },

  'moems-e-0135': () => {
    const maxTicketsPerDigit = 2;
    const tickets = listRange(10, 99)
      .map(ticket => [...new Set(listDigits(ticket))])
      .sort((left, right) => left.length - right.length);
    let maxLosingCount = 0;
    function extendSelection(ticketIndex, selectedCount, capacities) {
      maxLosingCount = Math.max(maxLosingCount, selectedCount);
      if (ticketIndex === tickets.length) {
        return;
      }
      const digits = tickets[ticketIndex];
      // Tickets are sorted, so each remaining ticket uses at least `digits.length` units of capacity.
      const upperBound =
        selectedCount + Math.floor(calculateSum(capacities) / digits.length);
      if (upperBound <= maxLosingCount) {
        return;
      }
      if (digits.every(digit => capacities[digit] > 0)) {
        const nextCapacities = capacities.map((capacity, digit) =>
          digits.includes(digit) ? capacity - 1 : capacity,
        );
        extendSelection(ticketIndex + 1, selectedCount + 1, nextCapacities);
      }
      extendSelection(ticketIndex + 1, selectedCount, capacities);
    }
    extendSelection(0, 0, Array(10).fill(maxTicketsPerDigit));
    return maxLosingCount + 1;
  },

  'moems-e-0136': () => {
    const minDailyMinutes = 10;
    const maxTwoDayMinutes = 50;
    const dayCount = 7;
    const durations = listRange(minDailyMinutes, maxTwoDayMinutes);
    // Entry `index` of a totals list is the greatest total of a schedule that ends with `durations[index]`.
    const appendDay = totals =>
      durations.map(
        minutes =>
          minutes +
          Math.max(
            ...totals.filter(
              (_, index) => durations[index] + minutes <= maxTwoDayMinutes,
            ),
          ),
      );
    let maxTotals = durations;
    for (let day = 2; day <= dayCount; day += 1) {
      maxTotals = appendDay(maxTotals);
    }
    return Math.max(...maxTotals);
  },

  'moems-e-0137': () => {
    const listAscendingTriples = sum =>
      listCompositions(sum, 3, 0).filter(
        ([first, second, third]) => first < second && second < third,
      );
    // Overlapping triples total less than disjoint ones, so only disjoint triples are searched.
    return Math.max(
      ...listCartesianProduct([
        listAscendingTriples(14),
        listAscendingTriples(43),
      ])
        .filter(([fewest, most]) => fewest.at(-1) < most[0])
        .map(([fewest, most]) =>
          calculateSum([
            ...fewest,
            ...listRange(fewest.at(-1) + 1, most[0] - 1),
            ...most,
          ]),
        ),
    );
  },

  'moems-e-0138': ({ figure }) => {
    const { edges } = requireFigure(figure, 'graph');
    return Math.max(
      ...edges
        .map(edge => Number(edge.text))
        .filter(weight => {
          const allowedRoads = edges.filter(
            edge => Number(edge.text) >= weight,
          );
          return listConnectedNodes(allowedRoads, 'F').includes('S');
        }),
    );
  },

  'moems-e-0139': ({ figure }) => {
    const { nodes, edges } = requireFigure(figure, 'graph');
    const islands = Object.keys(nodes);
    // A closed walk exists exactly when the crossings are connected and each island has two for each arrival.
    const degrees = Object.fromEntries(
      islands.map(island => [island, 2 * Number(nodes[island].text)]),
    );
    // Bridges of rarely visited islands come first, which prunes the search early.
    const getMaxCrossings = ({ from, to }) =>
      Math.min(degrees[from], degrees[to]);
    const bridges = [...edges].sort(
      (left, right) => getMaxCrossings(left) - getMaxCrossings(right),
    );
    const dashedIndex = bridges.findIndex(bridge => bridge.dashed);
    const solutions = listEdgeMultiplicities(bridges, degrees);
    const hasWalk = solutions.some(counts => {
      const crossedBridges = bridges.filter((_, index) => counts[index] > 0);
      return (
        listConnectedNodes(crossedBridges, islands[0]).length === islands.length
      );
    });
    if (!hasWalk) {
      throw new RangeError(
        `No closed walk has degrees ${JSON.stringify(degrees)}`,
      );
    }
    return getCommonValue(solutions.map(counts => counts[dashedIndex]));
  },

  'moems-e-0140': ({ figure }) => {
    const start = requireFigure(figure, 'numberLine').points.map(
      point => point.at,
    );
    const knownPositions = [4, 9];
    const minSearchPosition = -10;
    const listNextStates = positions =>
      [...positions.keys()]
        .map(hopperIndex =>
          positions.map((position, index) =>
            index === hopperIndex ? position + 2 : position - 1,
          ),
        )
        .filter(
          nextPositions => Math.min(...nextPositions) >= minSearchPosition,
        );
    return getCommonValue(
      listReachableStates(start, listNextStates)
        .filter(({ state }) =>
          knownPositions.every(position => state.includes(position)),
        )
        .map(({ state }) => calculateSum(state) - calculateSum(knownPositions)),
    );
  },
};
