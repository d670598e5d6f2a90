import { getOnlyElement, listRange } from '../support/collections';
import {
  calculateProbability,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { calculatePolygonArea, intersectLines } from '../support/geometry';
import { isCloseTo, joinDigits } from '../support/numbers';
import { listSceneFills } from '../support/scenes';
import { countOccurrences } from '../support/values';
import type { Solvers } from '../support/solver';

const DIE_FACES = listRange(1, 6);

export const solvers: Solvers = {
  'amc8-11-15-0105': () => {
    const knownBoatCounts = [7, 8, 3];
    const boatProbability = 1 / 3;
    const holdsTwoPeople = size => size === 2;
    const boatSizes = getOnlyElement(
      listRange(0, 50)
        .map(missingCount =>
          [...knownBoatCounts, missingCount].flatMap((count, index) =>
            Array(count).fill(index + 1),
          ),
        )
        .filter(sizes =>
          isCloseTo(
            calculateProbability(sizes, holdsTwoPeople),
            boatProbability,
          ),
        ),
    );
    return calculateProbability(
      boatSizes.flatMap(size => Array(size).fill(size)),
      holdsTwoPeople,
    );
  },

  'amc8-11-15-0106': () => {
    const ilseStart = 1;
    const manuStart = 3;
    const jumps = { 4: 7, 8: 2 };
    const resolveSpace = space => jumps[space] ?? space;
    return calculateProbability(
      listTuples(DIE_FACES, 2),
      ([ilseRoll, manuRoll]) =>
        resolveSpace(ilseStart + ilseRoll) ===
        resolveSpace(manuStart + manuRoll),
    );
  },

  'amc8-11-15-0107': () => {
    const threshold = 54;
    return calculateProbability(listTuples(DIE_FACES, 3), rolls =>
      listPermutations(rolls, 2).some(digits => joinDigits(digits) > threshold),
    );
  },

  'amc8-11-15-0108': () => {
    const initialLights = [true, true, true, true, false, false];
    const toggleLight = (lights, switchIndex) =>
      lights.map((isOn, index) => (index === switchIndex ? !isOn : isOn));
    return calculateProbability(
      listTuples([...initialLights.keys()], 2),
      switchIndices =>
        countOccurrences(
          switchIndices.reduce(toggleLight, initialLights),
          true,
        ) === 4,
    );
  },

  'amc8-11-15-0109': () => {
    const bills = [5, 5, 5, 5, 10, 10, 10];
    const price = 20;
    const maxDrawCount = price / Math.min(...bills);
    return calculateProbability(
      listPermutations(bills, maxDrawCount),
      order =>
        order.reduce(
          (total, bill) => (total >= price ? total : total + bill),
          0,
        ) === price,
    );
  },

  'amc8-11-15-0110': () => {
    const ranks = listRange(1, 10);
    const heatSize = 5;
    return calculateProbability(
      listCombinations(ranks, heatSize),
      firstHeat => {
        const secondHeat = ranks.filter(rank => !firstHeat.includes(rank));
        const finalists = [firstHeat, secondHeat].flatMap(heat =>
          heat.slice(0, 2),
        );
        return finalists.every(rank => rank <= finalists.length);
      },
    );
  },

  'amc8-11-15-0111': ({ figure }) => {
    const fills = listSceneFills(figure);
    return calculateProbability(
      listCombinations([...fills.keys()], 2),
      ([firstCut, secondCut]) => {
        const pieces = [
          fills.slice(firstCut, secondCut),
          [...fills.slice(secondCut), ...fills.slice(0, firstCut)],
        ];
        return pieces.every(piece => piece.includes('black'));
      },
    );
  },

  'amc8-11-15-0112': () => {
    const ribbonLength = 30;
    const starPositions = [4, 9, 22];
    // The outcome is constant between whole inches, so each midpoint represents its interval.
    return calculateProbability(listRange(0.5, ribbonLength), cut => {
      const keepsLeftPiece = cut > ribbonLength / 2;
      return (
        starPositions.filter(position =>
          keepsLeftPiece ? position < cut : position > cut,
        ).length === 2
      );
    });
  },

  'amc8-11-15-0113': () => {
    const corners = [
      [0, 0],
      [15, 0],
      [15, 6],
      [6, 6],
      [6, 12],
      [0, 12],
    ];
    const [bottomLeft, camera, rightWallTop, innerCorner, , topLeft] = corners;
    const sightLimit = intersectLines(
      [camera, innerCorner],
      [bottomLeft, topLeft],
    );
    return (
      calculatePolygonArea([
        bottomLeft,
        camera,
        rightWallTop,
        innerCorner,
        sightLimit,
      ]) / calculatePolygonArea(corners)
    );
  },
};
