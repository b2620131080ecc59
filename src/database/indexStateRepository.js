import {toMediaItem} from './mediaRepository';

// Priority is the capture time in milliseconds plus these offsets, which exceed any capture time.
const BURST_PRIORITY = 1e13;
export const URGENT_PRIORITY = 1e14;
const BURST_WINDOW_MS = 2000;

export function createIndexStateRepository(database) {
  const updateState = (assignments, params, {mediaId, stage}) =>
    database.execute(
      `UPDATE indexStates SET ${assignments} WHERE mediaId = ? AND stage = ?`,
      [...params, mediaId, stage],
    );

  return {
    /** Adds pending rows for new items. mediaId only grows, so new items lie above the highest known one. */
    enqueueNewItems() {
      return database.execute(
        `INSERT INTO indexStates (mediaId, stage, priority)
         SELECT item.mediaId, stage.value, MAX(item.takenAt, 0) + ? * (
           stage.value = 'content' AND EXISTS (
             SELECT 1 FROM mediaItems neighbor
             WHERE neighbor.takenAt BETWEEN item.takenAt - ? AND item.takenAt + ?
               AND neighbor.mediaId <> item.mediaId))
         FROM mediaItems item, json_each('["content", "text"]') stage
         WHERE item.mediaId > (SELECT IFNULL(MAX(mediaId), 0) FROM indexStates)
           AND (stage.value = 'content' OR item.type = 'photo')`,
        [BURST_PRIORITY, BURST_WINDOW_MS, BURST_WINDOW_MS],
      );
    },

    async listPendingItems(stage, minPriority, limit) {
      const {rows} = await database.execute(
        `SELECT mediaItems.*, attemptCount FROM indexStates JOIN mediaItems USING (mediaId)
         WHERE stage = ? AND indexedState = 'pending' AND priority >= ?
         ORDER BY priority DESC LIMIT ?`,
        [stage, minPriority, limit],
      );
      return rows.map(({attemptCount, ...row}) => ({
        item: toMediaItem(row),
        attemptCount,
      }));
    },

    /** Resolves to false when the item's row is gone. */
    async setAttemptCount(key, attemptCount) {
      return (
        (await updateState('attemptCount = ?', [attemptCount], key))
          .rowsAffected > 0
      );
    },

    markIndexed: key =>
      updateState(
        "indexedState = 'indexed', needsGrouping = ?",
        [Number(key.stage === 'content')],
        key,
      ),

    markFailed: (key, attemptCount) =>
      updateState(
        "indexedState = 'failed', attemptCount = ?",
        [attemptCount],
        key,
      ),

    retryFailedItems(maxAttemptCount) {
      return database.execute(
        `UPDATE indexStates SET indexedState = 'pending'
         WHERE stage IN ('content', 'text') AND indexedState = 'failed' AND attemptCount < ?`,
        [maxAttemptCount],
      );
    },

    prioritizeItems(mediaIds) {
      return database.execute(
        `UPDATE indexStates SET priority = priority + ?
         WHERE mediaId IN (SELECT value FROM json_each(?)) AND indexedState = 'pending' AND priority < ?`,
        [URGENT_PRIORITY, JSON.stringify(mediaIds), URGENT_PRIORITY],
      );
    },

    async listUngroupedMediaIds(limit) {
      const {rows} = await database.execute(
        'SELECT mediaId FROM indexStates WHERE needsGrouping = 1 LIMIT ?',
        [limit],
      );
      return rows.map(row => row.mediaId);
    },

    markGrouped(mediaIds) {
      return database.execute(
        'UPDATE indexStates SET needsGrouping = 0 WHERE mediaId IN (SELECT value FROM json_each(?))',
        [JSON.stringify(mediaIds)],
      );
    },

    /** Counts the items that each stage has finished with, whether they succeeded or failed. */
    async countItems() {
      const {rows} = await database.execute(
        `SELECT
           (SELECT COUNT(*) FROM mediaItems) AS totalCount,
           (SELECT COUNT(*) FROM indexStates WHERE stage = 'content' AND indexedState IN ('indexed', 'failed')) AS contentCount,
           (SELECT COUNT(*) FROM indexStates WHERE stage = 'text' AND indexedState = 'pending') AS pendingTextCount,
           (SELECT COUNT(*) FROM mediaItems WHERE mediaId > (SELECT IFNULL(MAX(mediaId), 0) FROM indexStates)) AS newCount`,
      );
      const {totalCount, contentCount, pendingTextCount, newCount} = rows[0];
      return {
        totalCount,
        contentCount,
        textCount: totalCount - pendingTextCount - newCount,
      };
    },

    async getIndexedState({mediaId, stage}) {
      const {rows} = await database.execute(
        'SELECT indexedState FROM indexStates WHERE mediaId = ? AND stage = ?',
        [mediaId, stage],
      );
      return rows[0]?.indexedState ?? 'pending';
    },

    async getModelVersion(stage) {
      const {rows} = await database.execute(
        'SELECT modelVersion FROM indexStages WHERE stage = ?',
        [stage],
      );
      return rows[0]?.modelVersion ?? null;
    },

    /** Returns every item of `stage` to pending and records the version that will index it. */
    resetStage(stage, modelVersion) {
      return database.executeBatch([
        {
          sql: "UPDATE indexStates SET indexedState = 'pending', attemptCount = 0, needsGrouping = 0 WHERE stage = ?",
          params: [stage],
        },
        {
          sql: 'INSERT OR REPLACE INTO indexStages (stage, modelVersion) VALUES (?, ?)',
          params: [stage, modelVersion],
        },
      ]);
    },
  };
}
