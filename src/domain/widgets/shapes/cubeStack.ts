import { z } from 'zod';
import { sumValues } from '../arithmetic';
import { createChip, createPhrase, type Equation } from '../equation';
import { replaceItem } from '../lists';
import { listIntegers } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';
import { getCell } from './cells';
import {
  countExposedFaces,
  getFrontView,
  getSideView,
  type Heights,
  listHiddenCubes,
} from './cubes';
import { calculateGoalDistance } from './goals';
import { createSumTerms } from './terms';

const MAX_PLAN_SIZE = 3;

const rowHeightsSchema = z.array(z.int().min(0)).min(1).max(MAX_PLAN_SIZE);

export const cubeStackSchema = z.strictObject({
  type: z.literal('cubeStack'),
  heights: z.array(rowHeightsSchema).min(1).max(MAX_PLAN_SIZE),
  maxHeight: z.int().min(1).max(4).default(3),
  show: z.enum(['count', 'hidden', 'views', 'surface']).default('count'),
  challenge: z.strictObject({
    ...challengeTextShape,
    count: z.int().optional(),
    hidden: z.int().optional(),
    surface: z.int().optional(),
    front: rowHeightsSchema.optional(),
    side: rowHeightsSchema.optional(),
  }),
});
export type CubeStackConfig = z.output<typeof cubeStackSchema>;

function calculateViewDistance(view: number[], goal: number[] = view): number {
  return sumValues(view.map((height, index) => Math.abs(height - goal[index])));
}

function estimateDistance(
  { challenge }: CubeStackConfig,
  heights: Heights,
): number {
  // The search calls this for every state, so it skips the costly measures that have no goal.
  const measures = {
    count: sumValues(heights.flat()),
    hidden: 'hidden' in challenge ? listHiddenCubes(heights).length : null,
    surface:
      'surface' in challenge ? 2 * sumValues(countExposedFaces(heights)) : null,
  };
  return (
    calculateGoalDistance(challenge, measures) +
    calculateViewDistance(getFrontView(heights), challenge.front) +
    calculateViewDistance(getSideView(heights), challenge.side)
  );
}

export function getSurfaceEquation(heights: Heights): Equation {
  const [side, front, top] = countExposedFaces(heights);
  return [
    [createPhrase('shapeWidgets:cubeStack.surface')],
    [
      '2 × (',
      createChip('amber', top),
      '+',
      createChip('purple', front),
      '+',
      createChip('blue', side),
      ')',
      `= ${2 * (top + front + side)}`,
    ],
  ];
}

/** A move is the index of a stack, which gains a cube, or becomes empty after `maxHeight`. */
export const cubeStackModel: WidgetModel<CubeStackConfig, Heights, number> = {
  createInitialState: ({ heights }) => heights,
  listMoves: ({ heights }) => listIntegers(0, heights.flat().length - 1),
  applyMove({ maxHeight }, heights, index) {
    const { row, column } = getCell(index, heights[0].length);
    const height = (heights[row][column] + 1) % (maxHeight + 1);
    return replaceItem(heights, row, replaceItem(heights[row], column, height));
  },
  getEquation({ show, maxHeight }, heights) {
    const count = sumValues(heights.flat());
    const countRow = [createPhrase('shapeWidgets:cubeStack.cubes'), count];
    switch (show) {
      case 'count': {
        const layerCounts = listIntegers(1, maxHeight).map(
          level => heights.flat().filter(height => height >= level).length,
        );
        return [
          [createPhrase('shapeWidgets:cubeStack.byLayer')],
          createSumTerms(layerCounts),
        ];
      }
      case 'hidden': {
        const hiddenCount = listHiddenCubes(heights).length;
        return [
          [
            createChip(
              'purple',
              createPhrase('shapeWidgets:cubeStack.visible', {
                count: count - hiddenCount,
              }),
            ),
            '+',
            createChip(
              'pink',
              createPhrase('shapeWidgets:cubeStack.hidden', {
                count: hiddenCount,
              }),
            ),
            `= ${count}`,
          ],
        ];
      }
      case 'views':
        return [
          [
            createChip(
              'purple',
              createPhrase('shapeWidgets:cubeStack.front'),
              getFrontView(heights).join(', '),
            ),
            createChip(
              'blue',
              createPhrase('shapeWidgets:cubeStack.side'),
              getSideView(heights).join(', '),
            ),
          ],
          countRow,
        ];
      case 'surface':
        return [...getSurfaceEquation(heights), countRow];
    }
  },
  isChallengeMet: (config, heights) => estimateDistance(config, heights) === 0,
  estimateDistance,
  findConfigErrors: ({ heights, maxHeight, challenge: { front, side } }) =>
    listFailures([
      [
        heights.some(row => row.length !== heights[0].length),
        'rows of heights differ in length',
      ],
      [
        heights.flat().some(height => height > maxHeight),
        `heights exceed maxHeight ${maxHeight}`,
      ],
      [
        front !== undefined && front.length !== heights[0].length,
        'front needs one height for each column',
      ],
      [
        side !== undefined && side.length !== heights.length,
        'side needs one height for each row',
      ],
    ]),
};
