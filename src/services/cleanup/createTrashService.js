import {chunk, difference, Mutex, noop, sumBy, uniq} from 'es-toolkit';
import {createCleanupActionRepository} from '../../database/cleanupActionRepository';
import {createSubscriptionList} from '../../utils/createSubscriptionList';
import {subscribeToEvents} from '../../utils/subscribeToEvents';
import {subscribeToForeground} from '../../utils/subscribeToForeground';
import {createBatchSender} from './createBatchSender';
import {createBatchVerifier} from './createBatchVerifier';
import {createTrashHistory} from './createTrashHistory';
import {applyQuotaLimit, FREE_QUOTA_BYTES, getLocalBytes} from './quota';

const getAssetIds = items => items.map(item => item.assetId);

function getStatus({trashedCount, isCancelled, overQuotaCount}) {
  if (trashedCount === 0) {
    return isCancelled ? 'cancelled' : 'blocked';
  }
  return isCancelled || overQuotaCount > 0 ? 'partial' : 'done';
}

/** The only path by which an asset leaves the gallery. */
export function createTrashService(services) {
  const {platform, database, events, entitlement, library} = services;
  const repository = createCleanupActionRepository(database);
  const verifyBatch = createBatchVerifier(services);
  const sender = createBatchSender(services);
  const history = createTrashHistory(services);
  const subscriptions = createSubscriptionList();
  const dialogMutex = new Mutex();
  const activeRequests = new Map();
  let reconciliation = null;

  /** Runs one task at a time. A call with the `key` of an unfinished task shares that task's result. */
  function runRequest(key, task) {
    if (!activeRequests.has(key)) {
      const request = dialogMutex
        .acquire()
        .then(task)
        .finally(() => {
          activeRequests.delete(key);
          dialogMutex.release();
        });
      activeRequests.set(key, request);
    }
    return activeRequests.get(key);
  }

  async function getQuota() {
    const freedBytesTotal = await repository.getFreedBytesTotal();
    return {
      freedBytesTotal,
      limitBytes: FREE_QUOTA_BYTES,
      remainingBytes: entitlement.isPro()
        ? Infinity
        : Math.max(0, FREE_QUOTA_BYTES - freedBytesTotal),
    };
  }

  const getRemainingBytes = async kind =>
    kind === 'trash' ? (await getQuota()).remainingBytes : Infinity;

  /** Splits the deletable items among `assetIds` at the quota, without changing anything. */
  async function planTrash(assetIds, {kind = 'trash'} = {}) {
    const items = await library.getItems(uniq(assetIds));
    const remainingBytes = await getRemainingBytes(kind);
    return {
      ...applyQuotaLimit(
        items.filter(item => item.isDeletable),
        remainingBytes,
      ),
      remainingBytes,
    };
  }

  async function sendBatches(assetIds, request) {
    await sender.settlePendingActions();
    const plan = await planTrash(assetIds, request);
    const batches = chunk(
      plan.allowedItems,
      platform.gallery.maxTrashBatchSize,
    );
    let {overQuotaItems} = plan;
    let trashedItems = [];
    let cancelledItems = [];

    for (const [index, batch] of batches.entries()) {
      // Sizes can change after planning, when iCloud downloads an original.
      const verified = applyQuotaLimit(
        await verifyBatch(batch, request),
        await getRemainingBytes(request.kind),
      );
      overQuotaItems = overQuotaItems.concat(verified.overQuotaItems);
      if (verified.allowedItems.length === 0) {
        continue;
      }
      const trashedAssetIds = new Set(
        await sender.sendBatch(verified.allowedItems, request),
      );
      if (trashedAssetIds.size === 0) {
        cancelledItems = batches.slice(index).flat();
        break;
      }
      trashedItems = trashedItems.concat(
        verified.allowedItems.filter(item => trashedAssetIds.has(item.assetId)),
      );
    }

    return {
      status: getStatus({
        trashedCount: trashedItems.length,
        isCancelled: cancelledItems.length > 0,
        overQuotaCount: overQuotaItems.length,
      }),
      trashedAssetIds: getAssetIds(trashedItems),
      bytes: sumBy(trashedItems, getLocalBytes),
      overQuotaAssetIds: getAssetIds(overQuotaItems),
      skippedAssetIds: difference(
        [...request.assetIds],
        getAssetIds(trashedItems.concat(overQuotaItems, cancelledItems)),
      ),
    };
  }

  /**
   * Asks the system to trash `assetIds`. Only the `kind` 'trash' uses the quota.
   * With a group `category`, only look-alikes whose keeper remains are trashed,
   * and protected ones only with `includesProtected`.
   */
  function trashItems(
    assetIds,
    {kind = 'trash', category = null, includesProtected = false} = {},
  ) {
    return runRequest(`${kind}:${assetIds.join()}`, () =>
      sendBatches(assetIds, {
        kind,
        category,
        includesProtected,
        assetIds: new Set(assetIds),
      }),
    );
  }

  function reconcileActions() {
    // A background launch can happen while the dialog of a killed process is still open.
    if (platform.lifecycle.getState() !== 'active' || dialogMutex.isLocked) {
      return;
    }
    // After a failure the action stays pending, and the next request settles it first.
    reconciliation = runRequest('reconcile', async () => {
      await sender.settlePendingActions();
      await history.removeExpiredActions();
    }).catch(noop);
  }

  return {
    async start() {
      subscriptions.add(
        subscribeToForeground(platform.lifecycle, reconcileActions),
        subscribeToEvents(events, ['accessChanged'], reconcileActions),
      );
      reconcileActions();
      await reconciliation;
    },

    async stop() {
      subscriptions.clear();
      await reconciliation;
    },

    getQuota,
    planTrash,
    trashItems,
    listActions: history.listActions,
    restoreAction: actionId =>
      runRequest(`restore:${actionId}`, () => history.restoreAction(actionId)),
  };
}
