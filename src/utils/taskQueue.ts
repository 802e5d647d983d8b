export interface TaskQueue {
  /** Runs `task` after every earlier task with the same `key` has settled. */
  enqueue<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
  isIdle(): boolean;
  /** Resolves when no task is running or waiting. */
  waitUntilIdle(): Promise<void>;
}

/** Serializes asynchronous tasks per key. Tasks with different keys do not wait for each other. */
export function createTaskQueue(): TaskQueue {
  const lastTasks = new Map<string, Promise<unknown>>();
  return {
    enqueue(key, task) {
      const result = Promise.resolve(lastTasks.get(key)).then(task);
      const settled = Promise.allSettled([result]).then(() => {
        if (lastTasks.get(key) === settled) lastTasks.delete(key);
      });
      lastTasks.set(key, settled);
      return result;
    },
    isIdle: () => lastTasks.size === 0,
    async waitUntilIdle() {
      while (lastTasks.size > 0) await Promise.all(lastTasks.values());
    },
  };
}
