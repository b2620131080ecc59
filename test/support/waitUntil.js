import {retry} from 'es-toolkit';

const INTERVAL_MS = 20;
const TIMEOUT_MS = 60000;

/** Repeats `assertion` until it stops throwing, for state that the services reach by themselves. */
export function waitUntil(assertion) {
  return retry(async () => assertion(), {
    delay: INTERVAL_MS,
    retries: TIMEOUT_MS / INTERVAL_MS,
  });
}
