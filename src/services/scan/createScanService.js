import {millisecondsInHour} from 'date-fns/constants';
import {isEqual} from 'es-toolkit';
import {createScanRepository} from '../../database/scanRepository';
import {createSerialTask} from '../../utils/createSerialTask';
import {createSubscriptionList} from '../../utils/createSubscriptionList';
import {subscribeToEvents} from '../../utils/subscribeToEvents';
import {subscribeToForeground} from '../../utils/subscribeToForeground';
import {createPhotoMeasurer} from './createPhotoMeasurer';
import {createPhotoScanner} from './createPhotoScanner';

const FIRST_BATCH_SIZE = 16;
const BATCH_SIZE = 128;
// The gallery reports its changes, also those made while the app was in the
// background, so a listing on return only guards against a lost event.
export const MAX_LISTING_AGE_MS = millisecondsInHour;

/**
 * Lists the gallery, measures new photos and groups them. Listing and measuring
 * are separate tasks: results appear after the first page, and a gallery change
 * is applied without waiting for a long scan to end.
 */
export function createScanService({
  platform,
  database,
  events,
  access,
  library,
  grouping,
}) {
  const repository = createScanRepository(database);
  const measurer = createPhotoMeasurer(platform);
  const scanner = createPhotoScanner({
    gallery: platform.gallery,
    library,
    repository,
    measurer,
  });
  const subscriptions = createSubscriptionList();
  const listingTask = createSerialTask(listGallery);
  const measuringTask = createSerialTask(measurePendingPhotos);
  const activeRuns = new Set();
  let controller = new AbortController();
  let isRetryDue = false;
  let listingStartedAt = 0;
  let listingError = null;
  let measuringError = null;
  let status = {
    phase: 'idle',
    scannedCount: 0,
    totalCount: 0,
    failedCount: 0,
    errorCode: null,
  };

  function updateStatus(changes) {
    const nextStatus = {...status, ...changes};
    if (!isEqual(nextStatus, status)) {
      status = nextStatus;
      events.emit('scanStatusChanged', status);
    }
  }

  async function updateProgress() {
    const counts = await repository.countProgress();
    const hasPendingPhotos = counts.scannedCount < counts.totalCount;
    updateStatus(hasPendingPhotos ? {...counts, phase: 'scanning'} : counts);
  }

  // The rest of a first listing waits for this, because its inserts occupy the database.
  async function publishFirstResults(signal) {
    await updateProgress();
    await scanner.scanNextBatch(FIRST_BATCH_SIZE, signal);
    await grouping.regroupPending();
  }

  async function listGallery() {
    const {signal} = controller;
    let isFirstPageEver = status.totalCount === 0;
    listingStartedAt = platform.clock.now();
    listingError = null;
    try {
      await library.syncLibrary({
        signal,
        async onPage() {
          if (isFirstPageEver) {
            isFirstPageEver = false;
            await publishFirstResults(signal);
          }
          measuringTask.run();
        },
      });
    } catch (error) {
      listingError = error;
    }
  }

  async function measurePendingPhotos() {
    const {signal} = controller;
    measuringError = null;
    try {
      if (isRetryDue) {
        await scanner.retryTransientFailures();
        isRetryDue = false;
      }
      do {
        await updateProgress();
        await grouping.regroupPending();
      } while (
        !signal.aborted &&
        (await scanner.scanNextBatch(BATCH_SIZE, signal))
      );
    } catch (error) {
      measuringError = error;
    }
  }

  function getFinalStatus() {
    const error = listingError ?? measuringError;
    if (controller.signal.aborted) {
      return {phase: 'idle'};
    }
    return error
      ? {phase: 'failed', errorCode: error.code ?? null}
      : {phase: 'done'};
  }

  /** Resolves when the index and the groups are up to date. Failures are reported through the status. */
  async function runScan() {
    if (activeRuns.size === 0) {
      updateStatus({phase: 'listing', errorCode: null});
    }
    const run = listingTask.run().then(measuringTask.run);
    activeRuns.add(run);
    await run;
    activeRuns.delete(run);
    if (activeRuns.size === 0) {
      updateStatus(getFinalStatus());
    }
    while (activeRuns.size > 0) {
      await Promise.all(activeRuns);
    }
  }

  function scanIfGranted() {
    if (access.getStatus() === 'granted') {
      runScan();
    }
  }

  function scanIfStale() {
    const listingAgeMs = Math.abs(platform.clock.now() - listingStartedAt);
    if (listingError || measuringError || listingAgeMs >= MAX_LISTING_AGE_MS) {
      scanIfGranted();
    }
  }

  return {
    async load() {
      updateStatus(await repository.countProgress());
    },

    start() {
      controller = new AbortController();
      isRetryDue = status.failedCount > 0;
      subscriptions.add(
        platform.gallery.subscribe(scanIfGranted),
        subscribeToForeground(platform.lifecycle, scanIfStale),
        subscribeToEvents(events, ['accessChanged'], scanIfGranted),
      );
      scanIfGranted();
    },

    async stop() {
      subscriptions.clear();
      controller.abort();
      await Promise.all(activeRuns);
      await measurer.release();
    },

    runScan,
    getStatus: () => status,
    listFailedItems: repository.listFailedItems,
  };
}
