import { DIFFICULTIES, type ProblemSummary } from '../types/content';
import type { DeckState } from '../types/records';
import { shuffleItems } from './random';

/**
 * How many problems at the start of a cycle differ from as many at the end of
 * the previous one. One is not enough, because a mission reorders its five.
 */
const CYCLE_BOUNDARY_LENGTH = 5;

export interface DeckSource {
  trackId: string;
  /** The track's problems, without deprecated ones. */
  problems: readonly Pick<ProblemSummary, 'id' | 'difficulty'>[];
  seed: number;
}

export interface Draw {
  problemId: string;
  cycle: number;
}

/** Shuffles `problems` so that each difficulty is spread evenly over the order. */
function shuffleProblemIds({ problems, seed }: DeckSource): string[] {
  const shuffled = shuffleItems(problems, seed);
  return shuffleItems(DIFFICULTIES, seed)
    .flatMap(difficulty => {
      const group = shuffled.filter(
        problem => problem.difficulty === difficulty,
      );
      return group.map(({ id }, index) => ({
        id,
        position: (index + 0.5) / group.length,
      }));
    })
    .sort((left, right) => left.position - right.position)
    .map(({ id }) => id);
}

function splitDeck(deck: DeckState): {
  drawnIds: string[];
  undrawnIds: string[];
} {
  return {
    drawnIds: deck.order.slice(0, deck.cursor),
    undrawnIds: deck.order.slice(deck.cursor),
  };
}

function joinDeck(
  deck: DeckState,
  drawnIds: string[],
  undrawnIds: string[],
): DeckState {
  return {
    ...deck,
    order: [...drawnIds, ...undrawnIds],
    cursor: drawnIds.length,
  };
}

/** Creates the deck, or applies a content update: adds new problems and drops deprecated ones. */
export function synchronizeDeck(
  deck: DeckState | undefined,
  source: DeckSource,
): DeckState {
  if (deck === undefined) {
    const order = shuffleProblemIds(source);
    return { trackId: source.trackId, order, cursor: 0, cycle: 1 };
  }
  const knownIds = new Set(deck.order);
  const newProblems = source.problems.filter(({ id }) => !knownIds.has(id));
  if (newProblems.length === 0 && knownIds.size === source.problems.length) {
    return deck;
  }
  const availableIds = new Set(source.problems.map(({ id }) => id));
  const newIds = shuffleProblemIds({ ...source, problems: newProblems });
  const { drawnIds, undrawnIds } = splitDeck(deck);
  return joinDeck(
    deck,
    drawnIds.filter(id => availableIds.has(id)),
    [...undrawnIds.filter(id => availableIds.has(id)), ...newIds],
  );
}

function startNextCycle(deck: DeckState, source: DeckSource): DeckState {
  const cycle = deck.cycle + 1;
  const shuffledIds = shuffleProblemIds({
    ...source,
    seed: source.seed + cycle,
  });
  const recentIds = deck.order.slice(-CYCLE_BOUNDARY_LENGTH);
  const otherIds = shuffledIds.filter(id => !recentIds.includes(id));
  // A deck with too few other problems continues with the least recent ones.
  const firstIds = [...otherIds, ...recentIds].slice(0, CYCLE_BOUNDARY_LENGTH);
  const remainingIds = shuffledIds.filter(id => !firstIds.includes(id));
  return { ...deck, order: [...firstIds, ...remainingIds], cursor: 0, cycle };
}

export function isDeckExhausted(deck: DeckState): boolean {
  return deck.cursor >= deck.order.length;
}

/**
 * Returns the next problem outside `excludedIds` without drawing it. The
 * returned deck is `storedDeck` itself unless it had to be created, updated or
 * reshuffled.
 */
export function peekProblem(
  storedDeck: DeckState | undefined,
  source: DeckSource,
  excludedIds: readonly string[] = [],
): { deck: DeckState; problemId: string } {
  const findNextId = (candidate: DeckState) =>
    splitDeck(candidate).undrawnIds.find(id => !excludedIds.includes(id));

  let deck = synchronizeDeck(storedDeck, source);
  if (findNextId(deck) === undefined) {
    deck = startNextCycle(deck, source);
  }
  const problemId = findNextId(deck);
  if (problemId === undefined) {
    throw new RangeError(
      `Track ${source.trackId} has too few problems to draw from: ${source.problems.length}`,
    );
  }
  return { deck, problemId };
}

/** Moves `problemId` from the undrawn part to the drawn part. */
export function markProblemDrawn(
  deck: DeckState,
  problemId: string,
): DeckState {
  const { drawnIds, undrawnIds } = splitDeck(deck);
  if (!undrawnIds.includes(problemId)) {
    return deck;
  }
  const remainingIds = undrawnIds.filter(id => id !== problemId);
  return joinDeck(deck, [...drawnIds, problemId], remainingIds);
}

/** Draws `count` distinct problems outside `excludedIds`, reshuffling if the deck runs out. */
export function drawProblems(
  storedDeck: DeckState | undefined,
  source: DeckSource,
  count: number,
  excludedIds: readonly string[] = [],
): { deck: DeckState; draws: Draw[] } {
  let deck = synchronizeDeck(storedDeck, source);
  const draws: Draw[] = [];
  while (draws.length < count) {
    const drawnIds = draws.map(draw => draw.problemId);
    const next = peekProblem(deck, source, [...excludedIds, ...drawnIds]);
    deck = markProblemDrawn(next.deck, next.problemId);
    draws.push({ problemId: next.problemId, cycle: deck.cycle });
  }
  return { deck, draws };
}

/** Undoes `draws`, ignoring those of another deck or an earlier cycle. */
export function returnProblems(
  deck: DeckState,
  draws: readonly Draw[],
): DeckState {
  const { drawnIds, undrawnIds } = splitDeck(deck);
  const returnedIds = draws
    .filter(
      draw => draw.cycle === deck.cycle && drawnIds.includes(draw.problemId),
    )
    .map(draw => draw.problemId);
  if (returnedIds.length === 0) {
    return deck;
  }
  const remainingIds = drawnIds.filter(id => !returnedIds.includes(id));
  return joinDeck(deck, remainingIds, [...returnedIds, ...undrawnIds]);
}

/** Moves problems answered outside the deck to the end of its undrawn part. */
export function deferProblems(
  deck: DeckState,
  problemIds: readonly string[],
): DeckState {
  const { drawnIds, undrawnIds } = splitDeck(deck);
  const deferredIds = undrawnIds.filter(id => problemIds.includes(id));
  if (deferredIds.length === 0) {
    return deck;
  }
  const otherIds = undrawnIds.filter(id => !problemIds.includes(id));
  return joinDeck(deck, drawnIds, [...otherIds, ...deferredIds]);
}
