import { hasCell, listAdjacentCells } from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCompositions,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import {
  getGridRows,
  getGridSymbol,
  getPanels,
  listGridCells,
  listShapes,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import { calculateDistance, rotatePoint } from '../support/geometry';
import { findObjectLetter, listSceneObjects } from '../support/scenes';
import { listReachableStates } from '../support/search';
import {
  areEqual,
  countOccurrences,
  findUniqueMaximum,
  getCommonValue,
  listColumns,
} from '../support/values';
import type { Solvers } from '../support/solver';

/** Arrow symbols in the clockwise order of `listAdjacentCells`. */
const DIRECTIONS = ['U', 'R', 'D', 'L'];

function moveCell(cell, direction) {
  return listAdjacentCells(cell)[DIRECTIONS.indexOf(direction)];
}

function turnRight(direction) {
  return DIRECTIONS[(DIRECTIONS.indexOf(direction) + 1) % DIRECTIONS.length];
}

function tracePath(startCell, directions) {
  const path = [startCell];
  for (const direction of directions) {
    path.push(moveCell(path.at(-1), direction));
  }
  return path;
}

function readKiteTraits(figure) {
  const [, sail, ...beads] = requireFigure(figure, 'geometry').shapes;
  return {
    cornerCount: sail.polygon?.length ?? 0,
    pattern: sail.fill,
    beadCount: beads.length,
  };
}

export const solvers: Solvers = {
  'kangaroo-2-0105': ({ figure, choiceFigures }) => {
    const { legend } = requireFigure(figure, 'grid');
    const firstCell = moveCell(getOnlyElement(listGridCells(figure, 'b')), 'R');
    const path = listReachableStates(firstCell, cell =>
      DIRECTIONS.includes(getGridSymbol(figure, cell))
        ? [moveCell(cell, getGridSymbol(figure, cell))]
        : [],
    );
    return findObjectLetter(
      choiceFigures,
      legend[getGridSymbol(figure, path.at(-1).state)].object,
    );
  },

  'kangaroo-2-0106': ({ figure, choiceFigures }) => {
    const returnPath = tracePath([0, 0], getGridRows(figure)[0]).reverse();
    return findChoiceLetter(choiceFigures, choice =>
      areEqual(tracePath(returnPath[0], getGridRows(choice)[0]), returnPath),
    );
  },

  'kangaroo-2-0107': ({ figure }) => {
    const resolvePoint = ({ polar: [radius, degrees] }) =>
      rotatePoint([radius, 0], degrees);
    const arrowTips = listShapes(figure, 'line').map(({ line }) =>
      resolvePoint(line[1]),
    );
    const kids = listShapes(figure, 'circle')
      .filter(({ label }) => label)
      .map(({ label, circle }) => ({
        name: label,
        position: resolvePoint(circle),
      }));
    const receivers = kids.map((kid, index) => {
      const rightHand = rotatePoint(arrowTips[index], -90, kid.position);
      const otherKids = kids.filter(other => other !== kid);
      return findUniqueMaximum(
        otherKids,
        other => -calculateDistance(rightHand, other.position),
      );
    });
    return getOnlyElement(
      kids.filter(kid => countOccurrences(receivers, kid) === 2),
    ).name;
  },

  'kangaroo-2-0108': ({ figure, choiceFigures }) => {
    const { legend } = requireFigure(figure, 'grid');
    const destinationSymbols = 'tchsp';
    const openCells = listGridCells(figure, `.U${destinationSymbols}`);
    const start = {
      cell: getOnlyElement(listGridCells(figure, 'U')),
      direction: 'U',
    };
    const reachableCells = listReachableStates(start, car =>
      [car.direction, turnRight(car.direction)]
        .map(direction => ({ cell: moveCell(car.cell, direction), direction }))
        .filter(({ cell }) => hasCell(openCells, cell)),
    ).map(({ state }) => state.cell);
    const unreachableSymbol = getOnlyElement(
      [...destinationSymbols].filter(
        symbol =>
          !hasCell(
            reachableCells,
            getOnlyElement(listGridCells(figure, symbol)),
          ),
      ),
    );
    return findObjectLetter(choiceFigures, legend[unreachableSymbol].object);
  },

  'kangaroo-2-0109': ({ figure, choiceFigures }) => {
    const otherKites = getPanels(figure).map(readKiteTraits);
    return findChoiceLetter(choiceFigures, choice =>
      Object.entries(readKiteTraits(choice)).every(([trait, value]) =>
        otherKites.every(kite => kite[trait] !== value),
      ),
    );
  },

  'kangaroo-2-0110': ({ choiceFigures }) => {
    const fruitOrders = listPermutations(['red-apple', 'pear', 'strawberry']);
    const treatOrders = listPermutations(['doughnut', 'cookie', 'cupcake']);
    const plates = getOnlyElement(
      fruitOrders
        .flatMap(fruits =>
          treatOrders.map(treats => listColumns([fruits, treats])),
        )
        .filter(
          ([cora, hal, rio]) =>
            hal.includes('red-apple') &&
            rio.includes('doughnut') &&
            [cora, hal, rio].some(plate => areEqual(plate, ['pear', 'cookie'])),
        ),
    );
    return findChoiceLetter(choiceFigures, choice =>
      plates.some(plate => areEqual(plate, listSceneObjects(choice))),
    );
  },

  'kangaroo-2-0111': ({ figure }) => {
    const rows = getGridRows(figure);
    const clueCells = listGridCells(figure, '01234');
    const layouts = listSubsets(listGridCells(figure, 'f')).filter(ladybugs =>
      clueCells.every(([row, column]) => {
        const neighbors = listAdjacentCells([row, column]).filter(cell =>
          hasCell(ladybugs, cell),
        );
        return neighbors.length === Number(rows[row][column]);
      }),
    );
    return getCommonValue(layouts.map(ladybugs => ladybugs.length));
  },

  'kangaroo-2-0112': () => {
    const kidCount = 8;
    const lowCount = 4;
    const highCount = 5;
    return getCommonValue(
      listTuples([0, 1], kidCount)
        .map(crowns => crowns.map(ownCrown => calculateSum(crowns) - ownCrown))
        .filter(
          counts =>
            Math.min(...counts) === lowCount &&
            Math.max(...counts) === highCount,
        )
        .map(counts => countOccurrences(counts, highCount)),
    );
  },

  'kangaroo-2-0113': ({ choiceFigures }) => {
    const photoNumber = 4;
    const photos = choiceFigures.map(choice =>
      requireFigure(choice, 'geometry').shapes.map(shape =>
        JSON.stringify(shape),
      ),
    );
    const photoOrder = getOnlyElement(
      listPermutations(photos).filter(order =>
        order
          .slice(1)
          .every((laterPhoto, index) =>
            order[index].every(part => laterPhoto.includes(part)),
          ),
      ),
    );
    return findChoiceLetter(
      photos,
      photo => photo === photoOrder[photoNumber - 1],
    );
  },

  'kangaroo-2-0114': () => {
    const names = ['Cole', 'Cy', 'Hana', 'Ruby', 'Rex'];
    const frontToBack = getOnlyElement(
      listPermutations(names).filter(order => {
        const [cole, cy, hana, ruby, rex] = names.map(name =>
          order.indexOf(name),
        );
        return (
          cole === hana + 1 &&
          rex === hana - 1 &&
          ruby === cole + 1 &&
          cy === ruby + 1
        );
      }),
    );
    return frontToBack.at(-2);
  },

  'kangaroo-2-0115': ({ figure, choiceFigures }) => {
    const firstRace = listSceneObjects(figure);
    const secondRaces = listPermutations(firstRace).filter(
      order =>
        order.every((animal, index) => animal !== firstRace[index]) &&
        order.indexOf('cat-face') === order.indexOf('fox') + 1 &&
        order.indexOf('cat-face') < order.indexOf('frog'),
    );
    return findObjectLetter(
      choiceFigures,
      getCommonValue(secondRaces.map(([, second]) => second)),
    );
  },

  'kangaroo-2-0116': () => {
    const boys = ['Carl', 'Hugo', 'Rex'];
    const girls = ['Cora', 'Ruby'];
    const oldestFirstOrders = listPermutations([...boys, ...girls]).filter(
      order => {
        const countOlder = (siblings, name) =>
          siblings.filter(
            sibling => order.indexOf(sibling) < order.indexOf(name),
          ).length;
        const countYounger = (siblings, name) =>
          siblings.filter(
            sibling => order.indexOf(sibling) > order.indexOf(name),
          ).length;
        return (
          countOlder(girls, 'Hugo') === 2 &&
          countYounger(girls, 'Rex') === 2 &&
          countOlder(boys, 'Cora') === 2 &&
          countOlder(girls, 'Carl') >= 1
        );
      },
    );
    return getCommonValue(oldestFirstOrders.map(([, second]) => second));
  },

  'kangaroo-2-0117': ({ figure, choiceFigures }) => {
    const rowTotal = 10;
    return findChoiceLetter(choiceFigures, choice =>
      getGridRows(figure).every((row, index) => {
        const filledRow = row.replace('?', getGridRows(choice)[index]);
        return calculateSum([...filledRow].map(Number)) === rowTotal;
      }),
    );
  },

  'kangaroo-2-0118': () => {
    const [top, middleLeft, bottomLeft] = [2, 5, 4];
    const unusedNumbers = listRange(1, 9).filter(
      number => ![top, middleLeft, bottomLeft].includes(number),
    );
    return getCommonValue(
      listPermutations(unusedNumbers, 3)
        .filter(
          ([bottomRight, bottomMiddle, middleRight]) =>
            Math.abs(bottomLeft - bottomMiddle) === middleLeft &&
            Math.abs(bottomMiddle - bottomRight) === middleRight &&
            Math.abs(middleLeft - middleRight) === top,
        )
        .map(([bottomRight]) => bottomRight),
    );
  },

  'kangaroo-2-0119': () => {
    const topRowTotal = 7;
    const columnTotals = [5, 7, 9];
    return getCommonValue(
      listPermutations(listRange(1, 6))
        .map(numbers => [numbers.slice(0, 3), numbers.slice(3)])
        .filter(
          rows =>
            calculateSum(rows[0]) === topRowTotal &&
            areEqual(listColumns(rows).map(calculateSum), columnTotals),
        )
        .map(([, bottomRow]) => bottomRow.at(-1)),
    );
  },

  'kangaroo-2-0120': () => {
    const lineTotal = 10;
    const cornerTotal = 14;
    const middleRows = listTuples(listCompositions(lineTotal, 3, 0), 2)
      .filter(
        ([top, bottom]) =>
          top[0] + top[2] + bottom[0] + bottom[2] === cornerTotal,
      )
      .map(outerRows =>
        listColumns(outerRows).map(column => lineTotal - calculateSum(column)),
      )
      .filter(row => Math.min(...row) >= 0 && calculateSum(row) === lineTotal);
    return getCommonValue(middleRows.map(([, heart]) => heart));
  },
};
