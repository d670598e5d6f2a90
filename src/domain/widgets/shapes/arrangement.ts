import { z } from 'zod';
import { createPhrase } from '../equation';
import {
  hasDuplicates,
  type IndexPair,
  listIndexPairs,
  listIndexSequences,
  swapItems,
} from '../lists';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';
import { createProgressChip } from './terms';

const MAX_ITEM_COUNT = 5;

/** A name that fits on a card. */
const nameSchema = z.string().regex(/^[A-Za-z0-9]{1,6}$/);
const clueShape = { text: z.string().min(1).max(70), item: nameSchema };

const clueSchema = z.discriminatedUnion('rule', [
  z.strictObject({
    ...clueShape,
    rule: z.enum(['at', 'notAt']),
    positions: z.array(z.int().min(1).max(MAX_ITEM_COUNT)).min(1),
  }),
  z.strictObject({
    ...clueShape,
    rule: z.enum(['before', 'justBefore', 'nextTo', 'notNextTo']),
    other: nameSchema,
  }),
]);
type Clue = z.output<typeof clueSchema>;

export const arrangementSchema = z.strictObject({
  type: z.literal('arrangement'),
  items: z.array(nameSchema).min(2).max(MAX_ITEM_COUNT),
  slots: z.array(z.string().max(8)).optional(),
  clues: z.array(clueSchema).min(1).max(5),
  challenge: z.strictObject({
    ...challengeTextShape,
    complete: z.literal(true),
  }),
});
export type ArrangementConfig = z.output<typeof arrangementSchema>;

export function isClueSatisfied(clue: Clue, order: string[]): boolean {
  const index = order.indexOf(clue.item);
  switch (clue.rule) {
    case 'at':
      return clue.positions.includes(index + 1);
    case 'notAt':
      return !clue.positions.includes(index + 1);
    case 'before':
      return index < order.indexOf(clue.other);
    case 'justBefore':
      return index + 1 === order.indexOf(clue.other);
    case 'nextTo':
      return Math.abs(index - order.indexOf(clue.other)) === 1;
    case 'notNextTo':
      return Math.abs(index - order.indexOf(clue.other)) !== 1;
  }
}

function isChallengeMet(
  { clues }: ArrangementConfig,
  order: string[],
): boolean {
  return clues.every(clue => isClueSatisfied(clue, order));
}

function countSolutions(config: ArrangementConfig): number {
  const { items } = config;
  return listIndexSequences(
    items.map(() => items.length),
    false,
  )
    .map(indexes => indexes.map(index => items[index]))
    .filter(order => isChallengeMet(config, order)).length;
}

/** The state is the order of the items, and a move swaps two. */
export const arrangementModel: WidgetModel<
  ArrangementConfig,
  string[],
  IndexPair
> = {
  createInitialState: ({ items }) => items,
  listMoves: ({ items }) => listIndexPairs(items.length),
  applyMove: (_config, order, pair) => swapItems(order, pair),
  getEquation: ({ clues }, order) => [
    [
      createPhrase('shapeWidgets:arrangement.satisfiedCount'),
      createProgressChip(
        clues.filter(clue => isClueSatisfied(clue, order)).length,
        clues.length,
      ),
    ],
  ],
  isChallengeMet,
  findConfigErrors(config) {
    const { items, slots = items, clues } = config;
    const unknownNames = clues
      .flatMap(clue =>
        'other' in clue ? [clue.item, clue.other] : [clue.item],
      )
      .filter(name => !items.includes(name));
    const solutionCount = countSolutions(config);
    return listFailures([
      [hasDuplicates(items), 'items are not distinct'],
      [slots.length !== items.length, 'slots and items differ in length'],
      [
        unknownNames.length > 0,
        `clues name unknown items: ${unknownNames.join(', ')}`,
      ],
      [solutionCount !== 1, `clues have ${solutionCount} solutions, not 1`],
    ]);
  },
};
