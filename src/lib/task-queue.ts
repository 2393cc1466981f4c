export type TaskQueue = {
  /** Runs `task` after every earlier task has settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
};

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  return {
    enqueue(task) {
      const result = lastTask.then(task);
      // The caller receives the rejection through `result`; it must not reject later tasks.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
