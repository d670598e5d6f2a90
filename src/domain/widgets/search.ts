import type { WidgetModel } from './widgetModel';

export const MAX_SEARCH_STATES = 50000;

export type SearchResult<Move> =
  | { status: 'solved'; moves: Move[] }
  | { status: 'unreachable' }
  | { status: 'limitExceeded' };

interface SearchNode<State, Move> {
  state: State;
  estimate: number;
  origin?: { parent: SearchNode<State, Move>; move: Move };
}

function listPathMoves<State, Move>(node: SearchNode<State, Move>): Move[] {
  const moves: Move[] = [];
  for (let edge = node.origin; edge; edge = edge.parent.origin) {
    moves.push(edge.move);
  }
  return moves.reverse();
}

/** Inserts `node` at or after `firstIndex`, behind every node whose estimate is not higher. */
function insertByEstimate<Node extends { estimate: number }>(
  queue: Node[],
  firstIndex: number,
  node: Node,
): void {
  let low = firstIndex;
  let high = queue.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (queue[middle].estimate <= node.estimate) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  queue.splice(low, 0, node);
}

/** Searches for moves that meet the challenge: breadth first, or best first if the model has `estimateDistance`. */
export function searchSolution<Config, State, Move>(
  model: WidgetModel<Config, State, Move>,
  config: Config,
): SearchResult<Move> {
  const initialState = model.createInitialState(config);
  if (model.isChallengeMet(config, initialState)) {
    return { status: 'solved', moves: [] };
  }
  const visitedKeys = new Set([JSON.stringify(initialState)]);
  const queue: SearchNode<State, Move>[] = [
    { state: initialState, estimate: 0 },
  ];

  for (let index = 0; index < queue.length; index += 1) {
    const parent = queue[index];
    for (const move of model.listMoves(config, parent.state)) {
      const state = model.applyMove(config, parent.state, move);
      const key = JSON.stringify(state);
      if (visitedKeys.has(key)) {
        continue;
      }
      visitedKeys.add(key);
      const estimate = model.estimateDistance?.(config, state) ?? 0;
      const node = { state, estimate, origin: { parent, move } };
      if (model.isChallengeMet(config, state)) {
        return { status: 'solved', moves: listPathMoves(node) };
      }
      insertByEstimate(queue, index + 1, node);
    }
    if (visitedKeys.size > MAX_SEARCH_STATES) {
      return { status: 'limitExceeded' };
    }
  }
  return { status: 'unreachable' };
}
