import {isEqual, throttle} from 'es-toolkit';
import {createIndexStateRepository} from '../../database/indexStateRepository';
import {createSerialTask} from '../../utils/createSerialTask';
import {createSubscriptionList} from '../../utils/createSubscriptionList';
import {subscribeToEvents} from '../../utils/subscribeToEvents';
import {subscribeToForeground} from '../../utils/subscribeToForeground';
import {createIndexStages} from './createIndexStages';
import {MAX_ATTEMPT_COUNT} from './createItemIndexer';
import {indexPendingItems} from './indexPendingItems';
import {resetOutdatedStages} from './resetOutdatedStages';

const STATUS_INTERVAL_MS = 250;
const INDEX_EVENT_INTERVAL_MS = 5000;
// A shorter run ends before a foreground-service notification is worth showing.
const MIN_KEEP_ALIVE_COUNT = 50;

/** Decides when indexing runs. Foreground and background callers share one serial task, so runs never overlap. */
export function createIndexingService(services) {
  const {
    platform,
    database,
    events,
    settings,
    language,
    access,
    packs,
    scan,
    grouping,
  } = services;
  const repository = createIndexStateRepository(database);
  const allStages = createIndexStages(services);
  const subscriptions = createSubscriptionList();
  const indexingTask = createSerialTask(runOnce);
  let status = {
    phase: 'idle',
    contentCount: 0,
    textCount: 0,
    totalCount: 0,
    errorCode: null,
  };
  let isCharging = false;
  let isStopped = false;
  let isRebuildRequested = false;
  let shouldRetryFailedItems = false;
  let isRunOutdated = false;
  let backgroundLimit = null;

  const emitStatus = throttle(
    () => events.emit('indexingStatusChanged', status),
    STATUS_INTERVAL_MS,
  );
  const emitIndexChange = throttle(
    () => events.emit('indexChanged'),
    INDEX_EVENT_INTERVAL_MS,
  );

  const listAvailableStages = () =>
    allStages.filter(stage => stage.getModelVersion() !== null);
  const isWaitingForCharger = () =>
    settings.getSettings().chargeOnlyIndexing && !isCharging;
  const isBackgroundTimeOver = () =>
    backgroundLimit !== null &&
    platform.lifecycle.getState() !== 'active' &&
    (backgroundLimit.signal?.aborted ||
      platform.clock.now() >= backgroundLimit.deadlineAt);
  const canIndex = () =>
    !isStopped &&
    access.getStatus() === 'granted' &&
    !isWaitingForCharger() &&
    !isBackgroundTimeOver();
  const countPendingItems = (stages, counts) =>
    Math.max(
      0,
      ...stages.map(stage => counts.totalCount - counts[stage.countName]),
    );

  function setStatus(changes) {
    const nextStatus = {...status, errorCode: null, ...changes};
    if (!isEqual(nextStatus, status)) {
      status = nextStatus;
      events.emit('indexingStatusChanged', status);
    }
  }

  function recordProgress({countName}) {
    status = {
      ...status,
      [countName]: Math.min(status[countName] + 1, status.totalCount),
    };
    emitStatus();
    emitIndexChange();
  }

  async function publishRestingStatus(stages) {
    const counts = await repository.countItems();
    let phase = 'done';
    if (!stages.some(stage => stage.name === 'content')) {
      phase = 'waitingForModels';
    } else if (countPendingItems(stages, counts) > 0) {
      phase = isWaitingForCharger() ? 'waitingForCharger' : 'idle';
    }
    setStatus({...counts, phase});
  }

  async function indexStages(stages) {
    const counts = await repository.countItems();
    const pendingCount = countPendingItems(stages, counts);
    if (pendingCount > 0) {
      setStatus({...counts, phase: 'indexing'});
    }
    const indexItems = () =>
      indexPendingItems({
        repository,
        grouping,
        stages,
        shouldContinue: () => canIndex() && !isRunOutdated,
        onItemFinished: recordProgress,
      });
    if (
      pendingCount >= MIN_KEEP_ALIVE_COUNT &&
      platform.lifecycle.getState() === 'active'
    ) {
      const {t} = language.i18n;
      await platform.background.runWithKeepAlive(
        {
          title: t('indexing.notificationTitle'),
          description: t('indexing.notificationBody'),
        },
        indexItems,
      );
    } else {
      await indexItems();
    }
  }

  async function runOnce() {
    if (isStopped) {
      return;
    }
    const isForced = isRebuildRequested;
    isRebuildRequested = false;
    isRunOutdated = false;
    try {
      await packs.verifyInstalledPacks();
      const stages = listAvailableStages();
      await resetOutdatedStages({repository, events, stages, isForced});
      if (shouldRetryFailedItems) {
        await repository.retryFailedItems(MAX_ATTEMPT_COUNT);
        shouldRetryFailedItems = false;
      }
      isCharging = await platform.power.isCharging();
      // Grouping needs the scan's measurements; the end of the scan requests another run.
      if (!['listing', 'scanning'].includes(scan.getStatus().phase)) {
        await repository.enqueueNewItems();
      }
      if (canIndex()) {
        await indexStages(stages);
      }
      await publishRestingStatus(stages);
    } catch (error) {
      setStatus({phase: 'failed', errorCode: error.code ?? null});
      await packs.verifyInstalledPacks();
    } finally {
      emitStatus.cancel();
      emitIndexChange.flush();
    }
  }

  /** Ends the current run after its item, because the stages or the queue changed. A new pack can fix failed items. */
  function restartIndexing() {
    isRunOutdated = true;
    shouldRetryFailedItems = true;
    return indexingTask.run();
  }

  const scheduleBackgroundTask = () =>
    platform.background.scheduleTask({
      requiresCharging: settings.getSettings().chargeOnlyIndexing,
    });

  return {
    async load() {
      isCharging = await platform.power.isCharging();
      await publishRestingStatus(listAvailableStages());
    },

    async start() {
      isStopped = false;
      subscriptions.add(
        subscribeToEvents(events, ['packsChanged'], restartIndexing),
        subscribeToEvents(
          events,
          ['accessChanged', 'settingsChanged'],
          indexingTask.run,
        ),
        subscribeToEvents(events, ['settingsChanged'], scheduleBackgroundTask),
        subscribeToEvents(
          events,
          ['scanStatusChanged'],
          ({phase}) => ['done', 'failed'].includes(phase) && indexingTask.run(),
        ),
        subscribeToForeground(platform.lifecycle, () => {
          backgroundLimit = null;
          indexingTask.run();
        }),
        platform.power.subscribe(isNowCharging => {
          isCharging = isNowCharging;
          indexingTask.run();
        }),
      );
      shouldRetryFailedItems = true;
      indexingTask.run();
      await scheduleBackgroundTask();
    },

    async stop() {
      isStopped = true;
      subscriptions.clear();
      await indexingTask.waitUntilIdle();
    },

    getStatus: () => status,
    getIndexedState: (mediaId, stage) =>
      repository.getIndexedState({mediaId, stage}),

    /** Resolves when indexing is finished or has to wait. Failures are reported through the status. */
    runIndexing: indexingTask.run,

    /** While the app is not active, indexing ends at `deadlineAt` or when `signal` aborts. */
    setBackgroundLimit({deadlineAt, signal}) {
      backgroundLimit = {deadlineAt, signal};
    },

    async prioritizeItems(mediaIds) {
      await repository.prioritizeItems(mediaIds);
    },

    /** Clears embeddings, text and flags. The quota, the user's decisions and the vault are not part of the index. */
    rebuildIndex() {
      isRebuildRequested = true;
      return restartIndexing();
    },
  };
}
