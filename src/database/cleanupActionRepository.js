import {sumBy} from 'es-toolkit';

const REQUESTED_IDS = '(SELECT value FROM json_each(?))';
// An item that was restored, in any app, is in the library again.
const TRASHED_ITEMS = `cleanupActionItems AS trashed
  WHERE NOT EXISTS (SELECT 1 FROM mediaItems WHERE mediaItems.assetId = trashed.assetId)`;

export function createCleanupActionRepository(database) {
  async function selectAssetIds(source, params) {
    const {rows} = await database.execute(
      `SELECT json_group_array(assetId) AS assetIds FROM ${source}`,
      params,
    );
    return JSON.parse(rows[0].assetIds);
  }

  return {
    async getFreedBytesTotal() {
      const {rows} = await database.execute(
        'SELECT freedBytesTotal FROM quota',
      );
      return rows[0].freedBytesTotal;
    },

    /** `entries` are `{assetId, bytes}`. */
    insertPendingAction: ({actionId, kind, category, createdAt, entries}) =>
      database.executeBatch([
        {
          sql: "INSERT INTO cleanupActions VALUES (?, ?, ?, 'pending', ?, ?, ?)",
          params: [
            actionId,
            kind,
            category,
            entries.length,
            sumBy(entries, entry => entry.bytes),
            createdAt,
          ],
        },
        {
          sql: `INSERT INTO cleanupActionItems
            SELECT ?, json_extract(value, '$.assetId'), json_extract(value, '$.bytes') FROM json_each(?)`,
          params: [actionId, JSON.stringify(entries)],
        },
      ]),

    /** Reduces the action to `trashedAssetIds` and adds a 'trash' action to the quota, in one transaction. */
    completeAction: (actionId, trashedAssetIds) =>
      database.executeBatch([
        {
          // An asset belongs only to the latest action that trashed it.
          sql: `DELETE FROM cleanupActionItems WHERE actionId != ? AND assetId IN ${REQUESTED_IDS}`,
          params: [actionId, JSON.stringify(trashedAssetIds)],
        },
        {
          sql: `DELETE FROM cleanupActionItems WHERE actionId = ? AND assetId NOT IN ${REQUESTED_IDS}`,
          params: [actionId, JSON.stringify(trashedAssetIds)],
        },
        {
          sql: `UPDATE cleanupActions SET status = 'done', (itemCount, bytes) =
              (SELECT COUNT(*), SUM(bytes) FROM cleanupActionItems WHERE actionId = ?)
            WHERE actionId = ?`,
          params: [actionId, actionId],
        },
        {
          sql: `UPDATE quota SET freedBytesTotal = freedBytesTotal +
            (SELECT iif(kind = 'trash', bytes, 0) FROM cleanupActions WHERE actionId = ?)`,
          params: [actionId],
        },
      ]),

    cancelAction: actionId =>
      database.executeBatch([
        {
          sql: "UPDATE cleanupActions SET status = 'cancelled' WHERE actionId = ?",
          params: [actionId],
        },
        {
          sql: 'DELETE FROM cleanupActionItems WHERE actionId = ?',
          params: [actionId],
        },
      ]),

    /** Lists the actions with `status`, newest first. `trashedCount` omits restored items. */
    async listActions(status) {
      const {rows} = await database.execute(
        `SELECT *, (SELECT COUNT(*) FROM ${TRASHED_ITEMS} AND actionId = cleanupActions.actionId) AS trashedCount
         FROM cleanupActions WHERE status = ? ORDER BY rowid DESC`,
        [status],
      );
      return rows;
    },

    listAssetIds: actionId =>
      selectAssetIds('cleanupActionItems WHERE actionId = ?', [actionId]),

    listTrashedAssetIds: actionId =>
      selectAssetIds(`${TRASHED_ITEMS} AND actionId = ?`, [actionId]),

    async removeAssets(assetIds) {
      await database.execute(
        `DELETE FROM cleanupActionItems WHERE assetId IN ${REQUESTED_IDS}`,
        [JSON.stringify(assetIds)],
      );
    },

    async removeActionsBefore(time) {
      await database.execute(
        "DELETE FROM cleanupActions WHERE createdAt < ? AND status != 'pending'",
        [time],
      );
    },
  };
}
