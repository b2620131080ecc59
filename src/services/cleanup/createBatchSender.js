import {difference} from 'es-toolkit';
import {nanoid} from 'nanoid/non-secure';
import {createCleanupActionRepository} from '../../database/cleanupActionRepository';
import {createDecisionRepository} from '../../database/decisionRepository';
import {getLocalBytes} from './quota';

/** Sends system trash requests and records their outcome. Calls must not overlap. */
export function createBatchSender({platform, database, events, library}) {
  const {gallery, clock} = platform;
  const actionRepository = createCleanupActionRepository(database);
  const decisionRepository = createDecisionRepository(database);

  async function findMissingAssetIds(assetIds) {
    const remainingItems = await library.refreshItems(assetIds);
    return difference(
      assetIds,
      remainingItems.map(item => item.assetId),
    );
  }

  /** The gallery decides the outcome, because a process can be killed before the dialog answers. */
  async function settleAction(actionId) {
    const trashedAssetIds = await findMissingAssetIds(
      await actionRepository.listAssetIds(actionId),
    );
    if (trashedAssetIds.length === 0) {
      await actionRepository.cancelAction(actionId);
      return [];
    }
    await decisionRepository.removeSwipes(trashedAssetIds);
    await actionRepository.completeAction(actionId, trashedAssetIds);
    events.emit('cleanupChanged');
    return trashedAssetIds;
  }

  async function sendRecordedBatch(items, {kind, category}) {
    const actionId = nanoid();
    await actionRepository.insertPendingAction({
      actionId,
      kind,
      category,
      createdAt: clock.now(),
      entries: items.map(item => ({
        assetId: item.assetId,
        bytes: getLocalBytes(item),
      })),
    });
    let answer;
    try {
      answer = await gallery.requestTrash(items.map(item => item.assetId));
    } finally {
      if (answer !== 'confirmed') {
        await actionRepository.cancelAction(actionId);
      }
    }
    return answer === 'confirmed' ? settleAction(actionId) : [];
  }

  // The vault has its own journal, and no cleanup table may identify a vault photo.
  async function sendVaultBatch(items) {
    const assetIds = items.map(item => item.assetId);
    if ((await gallery.requestTrash(assetIds)) !== 'confirmed') {
      return [];
    }
    const trashedAssetIds = await findMissingAssetIds(assetIds);
    await actionRepository.removeAssets(trashedAssetIds);
    await decisionRepository.removeSwipes(trashedAssetIds);
    await decisionRepository.setKept(trashedAssetIds, false);
    events.emit('cleanupChanged');
    return trashedAssetIds;
  }

  return {
    /** Returns the ids that went to the Trash; none if the user cancelled. */
    sendBatch: (items, request) =>
      request.kind === 'vault'
        ? sendVaultBatch(items)
        : sendRecordedBatch(items, request),

    async settlePendingActions() {
      for (const {actionId} of await actionRepository.listActions('pending')) {
        await settleAction(actionId);
      }
    },
  };
}
