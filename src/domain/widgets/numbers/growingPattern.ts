import { z } from 'zod';
import { createControlModel } from '../controls';
import {
  createChip,
  createConstantTerms,
  createPhrase,
  type EquationTerm,
  joinTerms,
} from '../equation';
import { createRange, listIntegers } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

export const growingPatternSchema = z.strictObject({
  type: z.literal('growingPattern'),
  pattern: z.enum([
    'matchstickSquares',
    'matchstickTriangles',
    'pairs',
    'corner',
    'cross',
    'staircase',
    'square',
  ]),
  stage: z.int().default(1),
  maxStage: z.int().min(3).max(10).default(6),
  showRule: z.boolean().default(false),
  pairing: z.boolean().default(false),
  challenge: z.strictObject({
    ...challengeTextShape,
    count: z.int().optional(),
    stage: z.int().optional(),
    paired: z.literal(true).optional(),
  }),
});
export type GrowingPatternConfig = z.output<typeof growingPatternSchema>;
type Pattern = GrowingPatternConfig['pattern'];

/** A matchstick between two points, or a tile between two corners. The y axis points up. */
export interface PatternPiece {
  kind: 'stick' | 'tile';
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

const TRIANGLE_HEIGHT = Math.sqrt(3) / 2;

function createTile(x: number, y: number): PatternPiece {
  return { kind: 'tile', x1: x, y1: y, x2: x + 1, y2: y + 1 };
}

function createStick(
  x1: number,
  y1: number,
  x2: number,
  y2: number,
): PatternPiece {
  return { kind: 'stick', x1, y1, x2, y2 };
}

/** Joins two vertices of a triangle strip; even vertices are on the bottom and odd ones on top. */
function createStripStick(from: number, to: number): PatternPiece {
  return createStick(
    from / 2,
    (from % 2) * TRIANGLE_HEIGHT,
    to / 2,
    (to % 2) * TRIANGLE_HEIGHT,
  );
}

/** Lists the pieces that `stage` adds to the previous stage. */
export function listAddedPieces(
  pattern: Pattern,
  stage: number,
): PatternPiece[] {
  const offset = stage - 1;
  const isFirst = stage === 1;
  switch (pattern) {
    case 'matchstickSquares':
      return [
        ...(isFirst ? [createStick(0, 0, 0, 1)] : []),
        createStick(offset, 0, stage, 0),
        createStick(offset, 1, stage, 1),
        createStick(stage, 0, stage, 1),
      ];
    case 'matchstickTriangles':
      return [
        ...(isFirst ? [createStripStick(0, 1)] : []),
        createStripStick(offset, stage + 1),
        createStripStick(stage, stage + 1),
      ];
    case 'pairs':
      return [createTile(offset, 0), createTile(offset, 1)];
    case 'corner':
      return isFirst
        ? [createTile(0, 0)]
        : [createTile(offset, 0), createTile(0, offset)];
    case 'cross':
      return isFirst
        ? [createTile(0, 0)]
        : [offset, -offset].flatMap(end => [
            createTile(end, 0),
            createTile(0, end),
          ]);
    case 'staircase':
      return listIntegers(0, offset).map(y => createTile(offset, y));
    case 'square':
      return [
        ...listIntegers(0, offset).map(y => createTile(offset, y)),
        ...listIntegers(0, offset - 1).map(x => createTile(x, offset)),
      ];
  }
}

export function listPieces(pattern: Pattern, stage: number): PatternPiece[] {
  return listIntegers(1, stage).flatMap(index =>
    listAddedPieces(pattern, index),
  );
}

/** Lists the tiles of the rotated staircase that completes a `stage` by `stage + 1` rectangle. */
export function listPairedTiles(stage: number): PatternPiece[] {
  return listIntegers(0, stage - 1).flatMap(x =>
    listIntegers(x + 1, stage).map(y => createTile(x, y)),
  );
}

function getRuleTerms(pattern: Pattern, stage: number): EquationTerm[] {
  const stageChip = createChip('blue', stage);
  if (pattern === 'square') {
    return [stageChip, '×', stageChip];
  }
  if (pattern === 'staircase') {
    return [stageChip, '×', stage + 1, '÷', 2];
  }
  const difference = listAddedPieces(pattern, 2).length;
  const constant = listAddedPieces(pattern, 1).length - difference;
  const constantTerms = createConstantTerms(constant);
  return [difference, '×', stageChip, ...constantTerms];
}

export const growingPatternModel = createControlModel<
  GrowingPatternConfig,
  'stage' | 'paired'
>({
  createInitialState: ({ stage }) => ({ stage, paired: 0 }),
  listAdjustable: ({ pairing }) => (pairing ? ['stage', 'paired'] : ['stage']),
  getRanges: ({ maxStage }) => ({
    stage: createRange(1, maxStage),
    paired: createRange(0, 1),
  }),
  getMeasures: ({ pattern }, { stage, paired }) => ({
    stage,
    count: listPieces(pattern, stage).length,
    paired: paired === 1,
  }),
  getEquation({ pattern, showRule }, { stage, paired }) {
    const totalChip = createChip('purple', listPieces(pattern, stage).length);
    const earlierCounts = listIntegers(1, stage - 1).map(
      index => listAddedPieces(pattern, index).length,
    );
    const sumRow =
      stage === 1
        ? [createPhrase('numberWidgets:growingPattern.startsWith'), totalChip]
        : [
            ...joinTerms(
              [
                ...earlierCounts,
                createChip('amber', listAddedPieces(pattern, stage).length),
              ],
              '+',
            ),
            '=',
            totalChip,
          ];
    return showRule || paired === 1
      ? [sumRow, [...getRuleTerms(pattern, stage), '=', totalChip]]
      : [sumRow];
  },
  findConfigErrors: ({ pattern, pairing }) =>
    listFailures([
      [
        pairing && pattern !== 'staircase',
        'pairing requires pattern staircase',
      ],
    ]),
});
