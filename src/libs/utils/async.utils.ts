export type Mutex = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs its tasks one at a time, in call order. It is not reentrant. */
export function createMutex(): Mutex {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task, task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/**
 * Returns a function that runs `task` after the current run, if any, has ended.
 * Calls that arrive during one run share the next one.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runExclusive = createMutex();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
