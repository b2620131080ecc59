import {noop, throttle} from 'es-toolkit';

const REFRESH_INTERVAL_MS = 3000;

/**
 * Throttles the event-driven runs of a serial `task` that publishes derived
 * state. A failed run is not reported, because the next event repeats it.
 */
export function createRefreshRequester(task) {
  const requestNow = () => {
    task.run().catch(noop);
  };
  const request = throttle(requestNow, REFRESH_INTERVAL_MS);
  return {
    request,
    requestNow,
    cancel() {
      request.cancel();
      return task.waitUntilIdle();
    },
  };
}
