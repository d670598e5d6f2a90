export interface SerialQueue {
  /** Runs `task` after every earlier task has settled. A task must not await a later one. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = tail.then(task);
      // The caller receives the rejection through `result`.
      tail = result.catch(() => undefined);
      return result;
    },
  };
}
