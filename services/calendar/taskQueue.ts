/**
 * `command` runs first, in order of arrival. `view` runs next, newest first, so that the displayed
 * week does not wait for the weeks that the user has flipped past. `background` runs last.
 */
export type TaskPriority = 'command' | 'view' | 'background';

/** Returns a function that runs asynchronous tasks one at a time. */
export function createTaskQueue() {
  const pendingTasks: Record<TaskPriority, (() => Promise<void>)[]> = {
    command: [],
    view: [],
    background: [],
  };
  let isRunning = false;

  function takeNextTask() {
    const { command, view, background } = pendingTasks;
    return command.shift() ?? view.pop() ?? background.shift();
  }

  async function runPendingTasks(): Promise<void> {
    isRunning = true;
    for (let task = takeNextTask(); task; task = takeNextTask()) await task();
    isRunning = false;
  }

  return function enqueueTask<Result>(priority: TaskPriority, task: () => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      pendingTasks[priority].push(() => Promise.resolve().then(task).then(resolve, reject));
      if (!isRunning) void runPendingTasks();
    });
  };
}
