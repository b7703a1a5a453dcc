export interface TaskQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueue<Value>(task: () => Promise<Value>): Promise<Value>;
  waitUntilIdle(): Promise<unknown>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = lastTask.then(task, task);
      lastTask = result;
      return result;
    },
    waitUntilIdle: () => lastTask,
  };
}
