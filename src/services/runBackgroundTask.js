import {delay, noop} from 'es-toolkit';

/** The work that the system starts with the app closed. Every step is resumable, so the deadline loses nothing. */
export async function runBackgroundTask(
  {platform, entitlement, access, scan, indexing, reminders, widgets},
  {deadlineAt, signal},
) {
  async function updateIndex() {
    await Promise.all([
      entitlement.refreshEntitlement(),
      access.refreshStatus(),
    ]);
    if (access.getStatus() === 'granted') {
      await scan.runScan();
      await indexing.runIndexing();
    }
  }

  const timerController = new AbortController();
  signal?.addEventListener('abort', () => timerController.abort());
  try {
    await Promise.race([
      updateIndex(),
      delay(deadlineAt - platform.clock.now(), {
        signal: timerController.signal,
      }).catch(noop),
    ]);
  } finally {
    timerController.abort();
    await Promise.all([reminders.updateReminder(), widgets.refreshWidgets()]);
  }
}
