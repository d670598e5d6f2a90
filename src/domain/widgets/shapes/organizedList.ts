import { z } from 'zod';
import { createChip, createPhrase } from '../equation';
import { listIndexSequences } from '../lists';
import { listIntegers } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';
import { createProgressChip, createRatioTerms } from './terms';

const MAX_OUTCOME_COUNT = 16;

export const organizedListSchema = z.strictObject({
  type: z.literal('organizedList'),
  /** One character for each card. */
  cards: z.string().regex(/^[A-Z0-9*|]{2,5}$/),
  size: z.int().min(2).max(5),
  kind: z.enum(['orders', 'teams', 'codes']).default('orders'),
  favorable: z.array(z.string()).min(1).optional(),
  challenge: z.strictObject({ ...challengeTextShape, found: z.int() }),
});
export type OrganizedListConfig = z.output<typeof organizedListSchema>;

interface OrganizedListState {
  /** The indexes of the selected cards. A full selection stays visible until the next move. */
  selection: number[];
  /** Sorted. */
  foundOutcomes: string[];
  /** True if the selection is full and its outcome was found earlier. */
  isDuplicate: boolean;
}

/** A team is spelled in sorted order, so that every selection of it gives the same outcome. */
export function formatOutcome(
  { cards, kind }: OrganizedListConfig,
  selection: number[],
): string {
  const symbols = selection.map(index => cards[index]);
  return (kind === 'teams' ? symbols.sort() : symbols).join('');
}

export function listAllOutcomes(config: OrganizedListConfig): string[] {
  const counts = Array.from({ length: config.size }, () => config.cards.length);
  const outcomes = listIndexSequences(counts, config.kind === 'codes').map(
    selection => formatOutcome(config, selection),
  );
  return [...new Set(outcomes)].sort();
}

function getPendingSelection(
  { size }: OrganizedListConfig,
  { selection }: OrganizedListState,
): number[] {
  return selection.length === size ? [] : selection;
}

/** A move is the index of the next card. */
export const organizedListModel: WidgetModel<
  OrganizedListConfig,
  OrganizedListState,
  number
> = {
  createInitialState: () => ({
    selection: [],
    foundOutcomes: [],
    isDuplicate: false,
  }),
  listMoves: (config, state) =>
    listIntegers(0, config.cards.length - 1).filter(
      index =>
        config.kind === 'codes' ||
        !getPendingSelection(config, state).includes(index),
    ),
  applyMove(config, state, index) {
    const { foundOutcomes } = state;
    const selection = [...getPendingSelection(config, state), index];
    if (selection.length < config.size) {
      return { selection, foundOutcomes, isDuplicate: false };
    }
    const outcome = formatOutcome(config, selection);
    const isDuplicate = foundOutcomes.includes(outcome);
    return {
      selection,
      foundOutcomes: isDuplicate
        ? foundOutcomes
        : [...foundOutcomes, outcome].sort(),
      isDuplicate,
    };
  },
  getEquation({ favorable, challenge }, { foundOutcomes, isDuplicate }) {
    const progressRow = [
      createPhrase('shapeWidgets:organizedList.found'),
      createProgressChip(foundOutcomes.length, challenge.found),
      ...(isDuplicate
        ? [
            createChip(
              'amber',
              createPhrase('shapeWidgets:organizedList.duplicate'),
            ),
          ]
        : []),
    ];
    return favorable === undefined || foundOutcomes.length < challenge.found
      ? [progressRow]
      : [
          progressRow,
          [
            createPhrase('shapeWidgets:organizedList.probability'),
            ...createRatioTerms(favorable.length, challenge.found, 'green'),
          ],
        ];
  },
  isChallengeMet: ({ challenge }, { foundOutcomes }) =>
    foundOutcomes.length === challenge.found,
  estimateDistance: ({ challenge }, { foundOutcomes }) =>
    challenge.found - foundOutcomes.length,
  findConfigErrors(config) {
    const { favorable = [], challenge } = config;
    const outcomes = listAllOutcomes(config);
    return listFailures([
      [
        outcomes.length > MAX_OUTCOME_COUNT,
        `${outcomes.length} outcomes exceed the limit of ${MAX_OUTCOME_COUNT}`,
      ],
      [
        challenge.found !== outcomes.length,
        `found must be the outcome count ${outcomes.length}, not ${challenge.found}`,
      ],
      [
        outcomes.filter(outcome => favorable.includes(outcome)).length !==
          favorable.length,
        'favorable must list distinct outcomes',
      ],
    ]);
  },
};
