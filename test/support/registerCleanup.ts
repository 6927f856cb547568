const cleanupTasks: (() => unknown)[] = [];

/** Runs `task` after the current test, in reverse order of registration. */
export function registerCleanup(task: () => unknown) {
  cleanupTasks.push(task);
}

afterEach(async () => {
  for (const task of cleanupTasks.splice(0).reverse()) {
    await task();
  }
});
