import {buildFingerprintInsert} from './fingerprintRepository';
import {toMediaItem} from './mediaRepository';

export function createScanRepository(database) {
  async function addAttempts(mediaId, count) {
    await database.execute(
      'UPDATE mediaItems SET scanAttemptCount = scanAttemptCount + ? WHERE mediaId = ?',
      [count, mediaId],
    );
  }

  return {
    async listPendingPhotos(limit) {
      const {rows} = await database.execute(
        `SELECT mediaId, assetId, scanAttemptCount FROM mediaItems
         WHERE scanState = 'pending' ORDER BY takenAt DESC LIMIT ?`,
        [limit],
      );
      return rows;
    },

    async listFailedItems() {
      const {rows} = await database.execute(
        "SELECT * FROM mediaItems WHERE scanState = 'failed' ORDER BY takenAt DESC",
      );
      return rows.map(toMediaItem);
    },

    /** `scannedCount` includes videos and failed photos. */
    async countProgress() {
      const {rows} = await database.execute(
        `SELECT (SELECT COUNT(*) FROM mediaItems) AS totalCount,
           (SELECT COUNT(*) FROM mediaItems WHERE scanState = 'pending') AS pendingCount,
           (SELECT COUNT(*) FROM mediaItems WHERE scanState = 'failed') AS failedCount`,
      );
      const [{totalCount, pendingCount, failedCount}] = rows;
      return {scannedCount: totalCount - pendingCount, totalCount, failedCount};
    },

    recordAttempt: mediaId => addAttempts(mediaId, 1),
    revertAttempt: mediaId => addAttempts(mediaId, -1),

    /** Stores the measurements and queues the photo for grouping, in one transaction. */
    saveMeasurements(
      mediaId,
      {sharpness, brightness, pixelChecksum, fingerprint},
    ) {
      return database.executeBatch([
        {
          sql: `UPDATE mediaItems SET scanState = 'done', scanErrorCode = NULL,
            sharpness = ?, brightness = ?, pixelChecksum = ? WHERE mediaId = ?`,
          params: [sharpness, brightness, pixelChecksum, mediaId],
        },
        buildFingerprintInsert(mediaId, fingerprint),
        {
          sql: 'REPLACE INTO regroupQueue (mediaId) SELECT mediaId FROM mediaItems WHERE mediaId = ?',
          params: [mediaId],
        },
      ]);
    },

    async markFailed(mediaId, errorCode) {
      await database.execute(
        "UPDATE mediaItems SET scanState = 'failed', scanErrorCode = ? WHERE mediaId = ?",
        [errorCode, mediaId],
      );
    },

    async retryFailedPhotos({errorCodes, maxAttemptCount}) {
      await database.execute(
        `UPDATE mediaItems SET scanState = 'pending'
         WHERE scanState = 'failed' AND scanAttemptCount < ?
           AND scanErrorCode IN (SELECT value FROM json_each(?))`,
        [maxAttemptCount, JSON.stringify(errorCodes)],
      );
    },
  };
}
