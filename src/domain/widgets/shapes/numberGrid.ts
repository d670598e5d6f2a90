import { z } from 'zod';
import { sumValues } from '../arithmetic';
import {
  createChip,
  createPhrase,
  type Equation,
  joinTerms,
} from '../equation';
import { type IndexPair, listIndexPairs, swapItems } from '../lists';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';
import { createProgressChip } from './terms';

export const numberGridSchema = z.strictObject({
  type: z.literal('numberGrid'),
  layout: z.enum(['cross', 'triangle', 'square', 'wall']),
  /** In reading order; for a wall, its bottom row. */
  numbers: z.array(z.int().min(0).max(99)),
  /** The values in `numbers` that cannot move. */
  fixed: z.array(z.int()).default([]),
  challenge: z.strictObject({ ...challengeTextShape, sum: z.int() }),
});
export type NumberGridConfig = z.output<typeof numberGridSchema>;
export type LineLayout = Exclude<NumberGridConfig['layout'], 'wall'>;

const NUMBER_COUNTS = { cross: [5], triangle: [6], square: [9], wall: [3, 4] };

/** The indexes of the numbers on each line, from one end to the other. */
export const LINE_INDEXES: Record<LineLayout, number[][]> = {
  cross: [
    [1, 2, 3],
    [0, 2, 4],
  ],
  triangle: [
    [0, 1, 3],
    [0, 2, 5],
    [3, 4, 5],
  ],
  square: [
    [0, 1, 2],
    [3, 4, 5],
    [6, 7, 8],
    [0, 3, 6],
    [1, 4, 7],
    [2, 5, 8],
    [0, 4, 8],
    [2, 4, 6],
  ],
};

export function listLines(layout: LineLayout, numbers: number[]): number[][] {
  return LINE_INDEXES[layout].map(line => line.map(index => numbers[index]));
}

/** Lists the rows from the bottom up. Each number is the sum of the two below it. */
export function listWallRows(bottomRow: number[]): number[][] {
  if (bottomRow.length === 1) {
    return [bottomRow];
  }
  const nextRow = bottomRow
    .slice(1)
    .map((value, index) => bottomRow[index] + value);
  return [bottomRow, ...listWallRows(nextRow)];
}

function calculateWallTop(bottomRow: number[]): number {
  return listWallRows(bottomRow)[bottomRow.length - 1][0];
}

/** Shows how often each bottom number contributes to the top. */
function getWallEquation(numbers: number[]): Equation {
  const [first, second, third, fourth] = numbers;
  const addends =
    numbers.length === 3
      ? [first, createChip('purple', `${second} + ${second}`), third]
      : [first, createChip('purple', `3 × (${second} + ${third})`), fourth];
  return [
    [
      ...joinTerms(addends, '+'),
      '=',
      createChip('green', calculateWallTop(numbers)),
    ],
  ];
}

function estimateDistance(
  { layout, challenge }: NumberGridConfig,
  numbers: number[],
): number {
  const sums =
    layout === 'wall'
      ? [calculateWallTop(numbers)]
      : listLines(layout, numbers).map(sumValues);
  return sumValues(sums.map(sum => Math.abs(sum - challenge.sum)));
}

/** The state is the order of the numbers, and a move swaps two. */
export const numberGridModel: WidgetModel<
  NumberGridConfig,
  number[],
  IndexPair
> = {
  createInitialState: ({ numbers }) => numbers,
  listMoves: ({ fixed }, numbers) =>
    listIndexPairs(numbers.length).filter(pair =>
      pair.every(index => !fixed.includes(numbers[index])),
    ),
  applyMove: (_config, numbers, pair) => swapItems(numbers, pair),
  getEquation({ layout, challenge: { sum } }, numbers) {
    if (layout === 'wall') {
      return getWallEquation(numbers);
    }
    const lines = listLines(layout, numbers);
    if (layout === 'square') {
      const matchCount = lines.filter(line => sumValues(line) === sum).length;
      return [
        [
          createPhrase('shapeWidgets:numberGrid.matchCount', { sum }),
          createProgressChip(matchCount, lines.length),
        ],
      ];
    }
    return lines.map(line => [
      ...joinTerms(line, '+'),
      '=',
      createChip(sumValues(line) === sum ? 'green' : 'amber', sumValues(line)),
    ]);
  },
  isChallengeMet: (config, numbers) => estimateDistance(config, numbers) === 0,
  estimateDistance,
  findConfigErrors: ({ layout, numbers, fixed }) =>
    listFailures([
      [
        !NUMBER_COUNTS[layout].includes(numbers.length),
        `layout ${layout} requires ${NUMBER_COUNTS[layout].join(' or ')} numbers`,
      ],
      [
        fixed.some(value => !numbers.includes(value)),
        'fixed has a value that is not in numbers',
      ],
    ]),
};
