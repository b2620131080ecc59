import {sumBy} from 'es-toolkit';

function isUnfinishedJob({status}) {
  return status === 'queued' || status === 'running';
}

/**
 * Returns the phase of a batch: 'idle' (no jobs), 'running', 'paused', 'awaitingTrash' (originals
 * to replace remain) or 'finished'.
 */
export function getBatchPhase({
  isRunning,
  jobCount,
  unfinishedCount,
  awaitingTrashCount,
}) {
  if (jobCount === 0) {
    return 'idle';
  }
  if (unfinishedCount > 0) {
    return isRunning ? 'running' : 'paused';
  }
  return awaitingTrashCount > 0 ? 'awaitingTrash' : 'finished';
}

export function summarizeBatch(jobs, isRunning) {
  const doneJobs = jobs.filter(({status}) => status === 'done');
  const awaitingJobs = jobs.filter(job => job.isAwaitingTrash);
  const counts = {
    jobCount: jobs.length,
    unfinishedCount: jobs.filter(isUnfinishedJob).length,
    awaitingTrashCount: awaitingJobs.length,
  };
  return {
    ...counts,
    phase: getBatchPhase({...counts, isRunning}),
    doneCount: doneJobs.length,
    replacedCount: doneJobs.filter(
      job => !job.keepOriginal && !job.isAwaitingTrash,
    ).length,
    originalBytes: sumBy(doneJobs, job => job.originalBytes),
    resultBytes: sumBy(doneJobs, job => job.resultBytes),
    awaitingTrashBytes: sumBy(awaitingJobs, job => job.originalBytes),
  };
}
