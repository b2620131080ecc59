/**
 * Wraps `task` so that its runs never overlap. A call during a run causes one
 * more run, and every caller's promise settles when the last run ends.
 */
export function createSerialTask(task) {
  let activeRun = null;
  let isRunRequested = false;

  async function runUntilIdle() {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeRun = null;
    }
  }

  return {
    run() {
      isRunRequested = true;
      activeRun ??= Promise.resolve().then(runUntilIdle);
      return activeRun;
    },
    waitUntilIdle: () => Promise.allSettled([activeRun]),
  };
}
