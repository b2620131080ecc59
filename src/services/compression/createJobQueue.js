import {toJobOutcome} from './jobErrors';

/** Runs the queued jobs of one `kind` in order. */
export function createJobQueue(
  kind,
  {platform, events, jobRepository, jobRunner},
) {
  const {files, lifecycle} = platform;
  const workDirectory = `${files.cacheDirectory}/compression/${kind}`;
  let activeRun = null;
  let progress = 0;

  function setProgress(fraction) {
    progress = fraction;
    events.emit('compressionProgressChanged', {kind});
  }

  async function recoverJobs() {
    for (const job of await jobRepository.listRunning(kind)) {
      await jobRunner.recoverJob(job);
    }
  }

  /** Resolves to the error that ended the job, or to null. The work directory is gone either way. */
  async function attemptJob(job, signal) {
    try {
      await jobRunner.runJob(job, {
        workDirectory,
        onProgress: setProgress,
        signal,
      });
      return null;
    } catch (error) {
      return error;
    } finally {
      // No event: the next job starts from 0, and this job's row keeps its value until it is reloaded.
      progress = 0;
      await files.remove(workDirectory);
    }
  }

  async function processJob(job, controller) {
    await jobRepository.updateJob(job.jobId, {
      status: 'running',
      attemptCount: job.attemptCount + 1,
    });
    events.emit('compressionChanged');

    let wasInBackground = false;
    const unsubscribe = lifecycle.subscribe(() => {
      wasInBackground ||= lifecycle.getState() === 'background';
    });
    const error = await attemptJob(job, controller.signal).finally(unsubscribe);
    if (!error) {
      return;
    }
    const outcome = toJobOutcome(error);
    // iOS takes the encoder from a background app. That is no fault of the item, so the queue pauses.
    if (
      platform.os === 'ios' &&
      wasInBackground &&
      outcome.status === 'failed'
    ) {
      controller.abort();
    }
    const isPaused = controller.signal.aborted;
    await jobRepository.updateJob(
      job.jobId,
      isPaused ? {status: 'queued', attemptCount: job.attemptCount} : outcome,
    );
  }

  async function processJobs(controller) {
    await recoverJobs();
    let job = await jobRepository.getNextQueued(kind);
    while (job && !controller.signal.aborted) {
      await processJob(job, controller);
      job = await jobRepository.getNextQueued(kind);
    }
  }

  /** Resolves to true when the queue is empty and to false when it was paused. A call during a run joins that run. */
  function run(notification) {
    if (!activeRun) {
      const controller = new AbortController();
      const completion = platform.background
        .runWithKeepAlive(notification, () => processJobs(controller))
        .then(() => !controller.signal.aborted)
        .finally(() => {
          activeRun = null;
          events.emit('compressionChanged');
        });
      activeRun = {controller, completion};
      events.emit('compressionChanged');
    }
    return activeRun.completion;
  }

  /** Aborts the running job, which returns to the queue. */
  async function pause() {
    activeRun?.controller.abort();
    await Promise.allSettled([activeRun?.completion]);
  }

  async function cancel() {
    await pause();
    await recoverJobs();
    await jobRepository.deleteUnfinished(kind);
    events.emit('compressionChanged');
  }

  async function removeTemporaryFiles() {
    if (!activeRun) {
      await files.remove(workDirectory);
    }
  }

  return {
    run,
    pause,
    cancel,
    removeTemporaryFiles,
    isRunning: () => activeRun !== null,
    getProgress: () => progress,
  };
}
