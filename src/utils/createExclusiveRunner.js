import {Mutex} from 'es-toolkit';

/** Returns `runExclusive(task)`, which runs tasks one at a time in call order and resolves to the task's result. */
export function createExclusiveRunner() {
  const mutex = new Mutex();
  return async function runExclusive(task) {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
