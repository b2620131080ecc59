import {chunk} from 'es-toolkit';
import {createCleanupActionRepository} from '../../database/cleanupActionRepository';

// Both systems delete a trashed item after about 30 days.
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function createTrashHistory({platform, database, events, library}) {
  const {gallery, clock} = platform;
  const repository = createCleanupActionRepository(database);
  const getCutoffTime = () => clock.now() - RETENTION_MS;

  return {
    /** Lists the confirmed actions of the retention period, newest first. */
    async listActions() {
      const actions = await repository.listActions('done');
      return actions.filter(action => action.createdAt >= getCutoffTime());
    },

    /** Returns the number of restored items. The quota is not refunded. */
    async restoreAction(actionId) {
      const assetIds = await repository.listTrashedAssetIds(actionId);
      let restoredCount = 0;
      for (const batch of chunk(assetIds, gallery.maxTrashBatchSize)) {
        if ((await gallery.requestRestore(batch)) !== 'confirmed') {
          break;
        }
        restoredCount += (await library.refreshItems(batch)).length;
        events.emit('cleanupChanged');
      }
      return restoredCount;
    },

    removeExpiredActions: () => repository.removeActionsBefore(getCutoffTime()),
  };
}
