import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import {
  listGridCells,
  listShapes,
  readGridNumbers,
} from '../support/figureData';
import { requireFigure } from '../support/figures';
import { calculateDistance, calculatePolygonArea } from '../support/geometry';
import { isPrime, joinDigits, sumDigits } from '../support/numbers';
import { listSceneNumbers } from '../support/scenes';
import { areDistinct, areEqual, getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-6-0091': ({ figure }) => {
    const [digits] = readGridNumbers(figure);
    return listSubsets(listRange(1, digits.length - 1))
      .filter(cuts => cuts.length > 0)
      .map(cuts =>
        [0, ...cuts].map((start, index) =>
          joinDigits(digits.slice(start, cuts[index])),
        ),
      )
      .filter(numbers =>
        numbers.slice(1).every((value, index) => value > numbers[index]),
      ).length;
  },

  'kangaroo-6-0092': () => {
    const devLamp = 4;
    const tessLamp = 6;
    const meetingLamp = 16;
    // The unit of time is the time that Dev takes to reach `devLamp`.
    const meetingTime = (meetingLamp - 1) / (devLamp - 1);
    return getOnlyElement(
      listRange(meetingLamp, 100).filter(
        lampCount => lampCount - meetingTime * (tessLamp - 1) === meetingLamp,
      ),
    );
  },

  'kangaroo-6-0093': ({ figure }) => {
    const [, , width, height] = getOnlyElement(listShapes(figure, 'rect')).rect;
    const uprightPositions = listRange(0, width, width / 3);
    const levelPositions = listRange(0, height, height / 2);
    // A triangle takes one bar of each direction, and all such bars meet within the gate.
    return listCartesianProduct([uprightPositions, levelPositions])
      .map(([x, y]) => [
        [x, y],
        [x, (x * height) / width],
        [(y * width) / height, y],
      ])
      .filter(triangle => calculatePolygonArea(triangle) > 0).length;
  },

  'kangaroo-6-0094': ({ figure }) => {
    const windows = listGridCells(figure);
    const towers = listDistinct(windows.map(([, column]) => column)).map(
      towerColumn =>
        windows
          .filter(([, column]) => column === towerColumn)
          .map(([row]) => row),
    );
    return listCartesianProduct(towers).filter(areDistinct).length;
  },

  'kangaroo-6-0095': () => {
    const addend = 27;
    return listRange(10, 99).filter(
      value => sumDigits(value) === sumDigits(value + addend),
    ).length;
  },

  'kangaroo-6-0096': ({ figure }) => {
    const { regions } = requireFigure(figure, 'venn');
    const predicates = {
      A: value => value % 2 === 1,
      B: isPrime,
      C: value => value < 10,
    };
    const occupiedKeys = listRange(1, 20).map(value =>
      Object.keys(predicates)
        .filter(key => predicates[key](value))
        .join(''),
    );
    const emptyKey = getOnlyElement(
      Object.keys(regions).filter(key => !occupiedKeys.includes(key)),
    );
    return getOnlyElement(regions[emptyKey]).text;
  },

  'kangaroo-6-0097': () => {
    const friends = listRange(1, 5);
    const sharedRoundCount = 8;
    const pairs = listCombinations(friends, 2);
    const areTeammates = ([first, second], team) =>
      team.includes(first) === team.includes(second);
    const teamsBySize = [1, 2].map(size => listCombinations(friends, size));
    const minPairsPerRound = Math.min(
      ...teamsBySize
        .flat()
        .map(team => pairs.filter(pair => areTeammates(pair, team)).length),
    );
    const upperBound = Math.floor(
      (pairs.length * sharedRoundCount) / minPairsPerRound,
    );
    // Only symmetric schedules are searched, so the result counts only if it attains the upper bound.
    const schedules = listTuples(
      listRange(0, sharedRoundCount),
      teamsBySize.length,
    )
      .map(repeatCounts =>
        teamsBySize.flatMap((teams, index) =>
          listRange(1, repeatCounts[index]).flatMap(() => teams),
        ),
      )
      .filter(rounds =>
        pairs.every(
          pair =>
            rounds.filter(team => areTeammates(pair, team)).length ===
            sharedRoundCount,
        ),
      );
    return getCommonValue([
      Math.max(...schedules.map(rounds => rounds.length)),
      upperBound,
    ]);
  },

  'kangaroo-6-0098': ({ figure }) =>
    listPermutations(listShapes(figure, 'regular'), 2).filter(
      ([bee, ladybug]) =>
        calculateDistance(bee.at, ladybug.at) > bee.r + ladybug.r,
    ).length,

  'kangaroo-6-0099': ({ figure }) =>
    listDistinct(
      listPermutations(listSceneNumbers(figure)).map(cards => cards.join('')),
    ).length,

  'kangaroo-6-0100': () => {
    const school = [4, 3];
    const routeCount = 27;
    const streets = {
      P: [
        [0, 1],
        [1, 1],
      ],
      Q: [
        [2, 2],
        [2, 3],
      ],
      R: [
        [1, 2],
        [2, 2],
      ],
      S: [
        [2, 0],
        [3, 0],
      ],
      T: [
        [3, 1],
        [3, 2],
      ],
    };
    const countRoutes = ([x, y], closedStreet) => {
      if (areEqual([x, y], school)) {
        return 1;
      }
      return calculateSum(
        [
          [x + 1, y],
          [x, y + 1],
        ]
          .filter(
            next =>
              next.every((value, axis) => value <= school[axis]) &&
              !areEqual([[x, y], next], closedStreet),
          )
          .map(next => countRoutes(next, closedStreet)),
      );
    };
    return getOnlyElement(
      Object.keys(streets).filter(
        label => countRoutes([0, 0], streets[label]) === routeCount,
      ),
    );
  },
};
