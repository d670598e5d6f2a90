import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import { listTuples } from '../support/combinatorics';
import { getPanels, listGridCells, listShapes } from '../support/figureData';
import { findChoiceLetter } from '../support/figures';
import {
  calculatePolygonArea,
  interpolatePoint,
  rotatePoint,
} from '../support/geometry';
import { isCloseTo } from '../support/numbers';
import { listSceneTokens } from '../support/scenes';
import { findRoot } from '../support/search';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'kangaroo-4-0022': () => {
    const cakeSide = 30;
    const pieceCount = 6;
    const stripSides = ['left', 'top', 'right', 'bottom', 'left'];
    const pieceArea = cakeSide ** 2 / pieceCount;
    let width = cakeSide;
    let height = cakeSide;
    for (const side of stripSides) {
      if (side === 'left' || side === 'right') {
        width -= pieceArea / height;
      } else {
        height -= pieceArea / width;
      }
    }
    return Math.max(width, height);
  },

  'kangaroo-4-0023': () => {
    const inscribeTriangle = (vertices, fraction) =>
      vertices.map((vertex, index) =>
        interpolatePoint(vertex, vertices[(index + 1) % 3], fraction),
      );
    const bigTriangle = [0, 120, 240].map(degrees =>
      rotatePoint([0, 1], degrees),
    );
    const tiltedTriangle = inscribeTriangle(bigTriangle, 1 / 3);
    const shadedTriangle = inscribeTriangle(tiltedTriangle, 1 / 2);
    return (
      calculatePolygonArea(shadedTriangle) / calculatePolygonArea(bigTriangle)
    );
  },

  'kangaroo-4-0024': ({ choiceFigures }) => {
    const targetFraction = 2 / 3;
    return findChoiceLetter(choiceFigures, choice =>
      isCloseTo(
        (listGridCells(choice).length + 1) / listGridCells(choice, '#.').length,
        targetFraction,
      ),
    );
  },

  'kangaroo-4-0025': ({ figure }) => {
    const turningFraction = 1 / 4;
    const kangaroos = listSceneTokens(figure);
    // The illustration faces left unless it is mirrored.
    const rightCount = kangaroos.filter(token => token.mirror).length;
    const leftCount = kangaroos.length - rightCount;
    return rightCount + leftCount * turningFraction;
  },

  'kangaroo-4-0026': () => {
    const mondayCount = 31;
    const tuesdayCount = 17;
    const initialCounts = getOnlyElement(
      listTuples(listRange(0, 3 * mondayCount), 2).filter(
        ([carrots, beets]) => {
          const remainingCarrots = carrots - carrots / 2;
          const remainingBeets = beets - beets / 3;
          return (
            isCloseTo(carrots / 2 + beets / 3, mondayCount) &&
            isCloseTo(remainingCarrots / 3 + remainingBeets / 2, tuesdayCount)
          );
        },
      ),
    );
    return calculateSum(initialCounts) - mondayCount - tuesdayCount;
  },

  'kangaroo-4-0027': () => {
    const top = 2;
    const bottomLeft = 1 / 2;
    const bottomRight = 1 / 4;
    return findRoot(
      unknown => {
        const middleRow = [bottomLeft + unknown, unknown + bottomRight];
        return calculateSum(middleRow) - top;
      },
      0,
      top,
    );
  },

  'kangaroo-4-0028': () => {
    const knownAddend = '4.6';
    const robotResult = '7.31';
    const knownParts = knownAddend.split('.').map(Number);
    const secretParts = getOnlyElement(
      listTuples(listRange(0, 50), 2).filter(
        parts =>
          parts.map((part, index) => part + knownParts[index]).join('.') ===
          robotResult,
      ),
    );
    return Number(knownAddend) + Number(secretParts.join('.'));
  },

  'kangaroo-4-0029': ({ figure }) => {
    const triangleCount = 24;
    const rocketCount = triangleCount / listShapes(figure, 'polygon').length;
    return rocketCount * listShapes(figure, 'rect').length;
  },

  'kangaroo-4-0030': () => {
    const ducksPerGroup = 5;
    const swansPerGroup = 2;
    const duckSurplus = 3;
    const pond = getOnlyElement(
      listRange(1, 100)
        .map(groupCount => ({
          ducks: groupCount * ducksPerGroup,
          swans: groupCount * swansPerGroup,
        }))
        .filter(({ ducks, swans }) => ducks / 2 - swans === duckSurplus),
    );
    return pond.ducks + pond.swans;
  },

  'kangaroo-4-0031': ({ figure }) => {
    const usedJarCount = 6;
    const squaresPerJar = listGridCells(figure, 'p').length / usedJarCount;
    return listGridCells(figure, 'o').length / squaresPerJar;
  },

  'kangaroo-4-0032': ({ figure }) => {
    const calculatePosition = (objectName, seconds) => {
      const [start, next] = getPanels(figure).map(
        panel => panel.points.find(point => point.object === objectName).at,
      );
      return start + (next - start) * seconds;
    };
    const catchSeconds = findRoot(
      seconds =>
        calculatePosition('dog-face', seconds) -
        calculatePosition('soccer-ball', seconds),
      0,
      100,
    );
    return calculatePosition('dog-face', catchSeconds);
  },
};
