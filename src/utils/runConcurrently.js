/**
 * Calls `task` for each value, at most `concurrency` at a time. After a failure
 * it starts no more tasks, waits for the running ones and rejects with the error.
 */
export async function runConcurrently(values, concurrency, task) {
  const errors = [];
  let nextIndex = 0;

  async function runWorker() {
    while (nextIndex < values.length && errors.length === 0) {
      await task(values[nextIndex++]).catch(error => errors.push(error));
    }
  }

  await Promise.all(Array.from({length: concurrency}, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
