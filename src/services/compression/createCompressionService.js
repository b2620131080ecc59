import {keyBy, throttle} from 'es-toolkit';
import {createCompressionCandidateRepository} from '../../database/compressionCandidateRepository';
import {createCompressionJobRepository} from '../../database/compressionJobRepository';
import {CANDIDATE_RULES, MAX_BATCH_SIZE} from './compressionPolicy';
import {createJobQueue} from './createJobQueue';
import {createJobRunner} from './createJobRunner';
import {FailureReason} from './jobErrors';
import {getBatchPhase, summarizeBatch} from './summarizeBatch';

const PREVIEW_ITEM_COUNT = 4;
// A listing changes the library once per page, and each refresh totals the whole library.
const LIBRARY_REFRESH_INTERVAL_MS = 2000;

// The size of an asset changes when iCloud evicts its original.
const isEditedCopy = (copy, job) =>
  !copy.isCloudOnly && copy.bytes !== job.resultBytes;

/** Compresses videos and photos. `kind` is 'video' or 'photo', and each kind has one batch of jobs at a time. */
export function createCompressionService({
  platform,
  database,
  events,
  language,
  entitlement,
  library,
  grouping,
  trash,
}) {
  const candidateRepository = createCompressionCandidateRepository(
    database,
    CANDIDATE_RULES,
  );
  const jobRepository = createCompressionJobRepository(database);
  const jobRunner = createJobRunner({
    platform,
    library,
    grouping,
    jobRepository,
  });
  const queueDependencies = {platform, events, jobRepository, jobRunner};
  const queues = {
    video: createJobQueue('video', queueDependencies),
    photo: createJobQueue('photo', queueDependencies),
  };
  const emitChange = () => events.emit('compressionChanged');
  const emitThrottledChange = throttle(emitChange, LIBRARY_REFRESH_INTERVAL_MS);

  async function isKindSupported(kind) {
    return (
      kind === 'photo' ||
      (await platform.videoTranscoder.getCapabilities()).canEncodeHevc
    );
  }

  /** Returns the batch's phase and counts and, with no batch open, the candidates' totals and first items. */
  async function getSummary(kind) {
    const counts = await jobRepository.getBatchCounts(kind);
    const phase = getBatchPhase({
      ...counts,
      isRunning: queues[kind].isRunning(),
    });
    if (phase !== 'idle') {
      return {phase, ...counts};
    }
    return {
      phase,
      ...(await candidateRepository.getTotals(kind)),
      isSupported: await isKindSupported(kind),
      previewItems: await candidateRepository.listCandidates(
        kind,
        PREVIEW_ITEM_COUNT,
      ),
    };
  }

  /** Returns the batch's totals and its jobs. A job's `item` is its copy, else its original, else null. */
  async function getBatch(kind) {
    const jobs = await jobRepository.listBatch(kind);
    const items = await library.getItems(
      jobs.map(job => job.resultAssetId ?? job.assetId),
    );
    const itemsByAssetId = keyBy(items, item => item.assetId);
    return {
      ...summarizeBatch(jobs, queues[kind].isRunning()),
      jobs: jobs.map(job => ({
        ...job,
        item: itemsByAssetId[job.resultAssetId ?? job.assetId] ?? null,
      })),
    };
  }

  /** Queues those of `assetIds` that are candidates. runQueue starts the work. */
  async function enqueueJobs(kind, assetIds, {keepOriginal}) {
    entitlement.requirePro();
    await jobRepository.insertJobs(
      kind,
      await candidateRepository.filterCandidates(kind, assetIds),
      keepOriginal,
    );
    emitChange();
  }

  /** Runs the queued jobs. Resolves to false when the queue was cancelled or paused. */
  async function runQueue(kind) {
    entitlement.requirePro();
    return queues[kind].run({
      title: language.i18n.t(`compress.${kind}.title`),
      description: language.i18n.t('compress.phase.running'),
    });
  }

  /** Withdraws the replacement of each original that was edited, or whose copy was edited or is gone. */
  async function withdrawUnsafeReplacements(kind) {
    const jobs = await jobRepository.listAwaitingTrash(kind);
    const items = await library.refreshItems(
      jobs.flatMap(job => [job.assetId, job.resultAssetId]),
    );
    const itemsByAssetId = keyBy(items, item => item.assetId);
    for (const job of jobs) {
      const original = itemsByAssetId[job.assetId];
      const copy = itemsByAssetId[job.resultAssetId];
      if (!copy) {
        await jobRepository.updateJob(job.jobId, {
          status: 'failed',
          reason: FailureReason.RESULT_MISSING,
          resultAssetId: null,
        });
      } else if (
        original &&
        (original.mediaId !== job.originalMediaId || isEditedCopy(copy, job))
      ) {
        await jobRepository.updateJob(job.jobId, {keepOriginal: true});
      }
    }
  }

  /** Sends the batch's replaced originals to the Trash with one system confirmation. */
  async function trashOriginals(kind) {
    try {
      await withdrawUnsafeReplacements(kind);
      const assetIds = (await jobRepository.listAwaitingTrash(kind)).map(
        job => job.assetId,
      );
      if (assetIds.length > 0) {
        await trash.trashItems(assetIds, {kind: 'compress'});
      }
    } finally {
      emitChange();
    }
  }

  async function keepOriginals(kind) {
    await jobRepository.keepOriginals(kind);
    emitChange();
  }

  async function closeBatch(kind) {
    await jobRepository.archiveFinished(kind);
    emitChange();
  }

  return {
    isKindSupported,
    getSummary,
    listCandidates: kind =>
      candidateRepository.listCandidates(kind, MAX_BATCH_SIZE),
    getBatch,
    /** Progress of the running job, from 0 to 1. */
    getProgress: kind => queues[kind].getProgress(),
    enqueueJobs,
    runQueue,
    /** Aborts the running job and drops the queued ones. Finished jobs stay in the batch. */
    cancelQueue: kind => queues[kind].cancel(),
    trashOriginals,
    keepOriginals,
    closeBatch,

    async start() {
      events.on('libraryChanged', emitThrottledChange);
      // The scan starts earlier and may have changed the library already.
      emitChange();
      await Promise.all(
        Object.values(queues).map(queue => queue.removeTemporaryFiles()),
      );
    },

    async stop() {
      events.off('libraryChanged', emitThrottledChange);
      emitThrottledChange.cancel();
      await Promise.all(Object.values(queues).map(queue => queue.pause()));
    },
  };
}
