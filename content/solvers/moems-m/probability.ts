import {
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  calculateProbability,
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listSubsets,
  listTuples,
} from '../support/combinatorics';
import { calculateDistance } from '../support/geometry';
import { isCloseTo } from '../support/numbers';
import type { Solvers } from '../support/solver';
import { getCommonValue } from '../support/values';

export const solvers: Solvers = {
  'moems-m-0087': () => {
    const listDiagonals = count =>
      listCombinations(listRange(0, count - 1), 2).filter(
        ([start, end]) => end - start > 1 && end - start < count - 1,
      );
    const vertexCount = getOnlyElement(
      listRange(4, 36).filter(count =>
        isCloseTo(
          calculateProbability(
            listDiagonals(count),
            ([start, end]) => end - start === count / 2,
          ),
          1 / 15,
        ),
      ),
    );
    // Two chords are parallel when their vertex indices have equal sums modulo `vertexCount`.
    const getDirection = chord => calculateSum(chord) % vertexCount;
    const sideDirections = listRange(0, vertexCount - 1).map(vertex =>
      getDirection([vertex, vertex + 1]),
    );
    return calculateProbability(listDiagonals(vertexCount), diagonal =>
      sideDirections.includes(getDirection(diagonal)),
    );
  },

  'moems-m-0088': () => {
    const faceCount = 6;
    // A probability of 1/6 pairs every red face with a blue face. Shifting the dice oppositely makes the least red face 0.
    const pairedSum = 20;
    const maxSearchedFace = 15;
    const calculateSumProbability = ([red, blue], sum) =>
      red.filter(face => blue.includes(sum - face)).length / faceCount ** 2;
    return getCommonValue(
      listCombinations(listRange(1, maxSearchedFace), faceCount - 1)
        .map(faces => [0, ...faces])
        .map(red => [red, red.map(face => pairedSum - face)])
        .filter(
          dice =>
            isCloseTo(calculateSumProbability(dice, 22), 1 / 9) &&
            isCloseTo(calculateSumProbability(dice, 25), 1 / 12),
        )
        .map(dice =>
          calculateProbability(
            listCartesianProduct(dice),
            roll => calculateSum(roll) > 23,
          ),
        ),
    );
  },

  'moems-m-0089': () => {
    const bagCount = 3;
    const friendCount = 4;
    return calculateProbability(listTuples(listRange(5, 10), bagCount), bags =>
      listSubsets(bags).some(
        selection =>
          selection.length > 0 && calculateSum(selection) % friendCount === 0,
      ),
    );
  },

  'moems-m-0090': () => {
    const initialTeamCount = 10;
    const finalTeamCount = 2;
    const daraTeam = 1;
    const musaTeam = 2;
    const separationProbabilities = listRange(
      initialTeamCount,
      finalTeamCount + 1,
      -1,
    ).map(teamCount =>
      calculateProbability(
        listCombinations(listRange(1, teamCount), 2),
        pair => !pair.includes(daraTeam) || !pair.includes(musaTeam),
      ),
    );
    return 1 - calculateProduct(separationProbabilities);
  },

  'moems-m-0091': () => {
    const cards = [-1, -1, -1, 1, 1, 1];
    return calculateProbability(listPermutations(cards), moves =>
      moves.every(
        (_, index) => Math.abs(calculateSum(moves.slice(0, index + 1))) <= 1,
      ),
    );
  },

  'moems-m-0092': () => {
    const width = 30;
    const height = 20;
    const lightRadius = 4;
    const lamps = listCartesianProduct([
      [0, width],
      [0, height],
    ]);
    const meterMidpoints = [
      ...listCartesianProduct([listRange(0.5, width), [0, height]]),
      ...listCartesianProduct([[0, width], listRange(0.5, height)]),
    ];
    return calculateProbability(meterMidpoints, point =>
      lamps.some(lamp => calculateDistance(lamp, point) <= lightRadius),
    );
  },
};
