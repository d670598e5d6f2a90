const MAX_STATE_COUNT = 1_000_000;
const BISECTION_STEP_COUNT = 200;

interface SearchNode<State> {
  state: State;
  /** The least number of moves from the start. */
  distance: number;
}

/** Returns every state reachable from `start`, nearest first. States are compared by JSON representation. */
export function listReachableStates<State>(
  start: State,
  listNextStates: (state: State) => readonly State[],
): SearchNode<State>[] {
  return [...traverseBreadthFirst(start, listNextStates)];
}

/** Returns the least number of moves from `start` to a state that satisfies `isGoal`, or throws when there is none. */
export function findShortestDistance<State>(
  start: State,
  listNextStates: (state: State) => readonly State[],
  isGoal: (state: State) => boolean,
): number {
  for (const node of traverseBreadthFirst(start, listNextStates)) {
    if (isGoal(node.state)) {
      return node.distance;
    }
  }
  throw new RangeError(
    `No goal is reachable from start ${JSON.stringify(start)}`,
  );
}

/** Returns a zero of the continuous function `evaluate`, whose signs at `min` and `max` must differ. */
export function findRoot(
  evaluate: (value: number) => number,
  min: number,
  max: number,
): number {
  const signAtMin = Math.sign(evaluate(min));
  const signAtMax = Math.sign(evaluate(max));
  if (signAtMin === signAtMax || Number.isNaN(signAtMin + signAtMax)) {
    throw new RangeError(
      `evaluate does not change sign between min ${min} and max ${max}`,
    );
  }
  let lowerBound = min;
  let upperBound = max;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const midpoint = (lowerBound + upperBound) / 2;
    if (Math.sign(evaluate(midpoint)) === signAtMin) {
      lowerBound = midpoint;
    } else {
      upperBound = midpoint;
    }
  }
  return upperBound;
}

function* traverseBreadthFirst<State>(
  start: State,
  listNextStates: (state: State) => readonly State[],
): Generator<SearchNode<State>> {
  const queue = [{ state: start, distance: 0 }];
  const visitedKeys = new Set([JSON.stringify(start)]);
  for (const node of queue) {
    yield node;
    for (const state of listNextStates(node.state)) {
      const key = JSON.stringify(state);
      if (!visitedKeys.has(key)) {
        visitedKeys.add(key);
        queue.push({ state, distance: node.distance + 1 });
      }
    }
    if (queue.length > MAX_STATE_COUNT) {
      throw new RangeError(`The search exceeds ${MAX_STATE_COUNT} states`);
    }
  }
}
