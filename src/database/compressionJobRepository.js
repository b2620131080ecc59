const IN_BATCH = 'kind = ? AND isArchived = 0';
const IS_UNFINISHED = "status IN ('queued', 'running')";
const IS_AWAITING_TRASH = `status = 'done' AND keepOriginal = 0
  AND EXISTS (SELECT 1 FROM mediaItems WHERE assetId = compressionJobs.assetId)`;
// The gallery reads the date of a new file from its metadata, which can lack a time zone.
const MAX_RESULT_DATE_SHIFT_MS = 24 * 60 * 60 * 1000;

function toCompressionJob(row) {
  return {
    ...row,
    keepOriginal: Boolean(row.keepOriginal),
    isAwaitingTrash: Boolean(row.isAwaitingTrash),
  };
}

export function createCompressionJobRepository(database) {
  async function selectJobs(kind, condition, limit = -1) {
    const {rows} = await database.execute(
      `SELECT *, (${IS_AWAITING_TRASH}) AS isAwaitingTrash FROM compressionJobs
       WHERE ${IN_BATCH} AND ${condition} ORDER BY jobId LIMIT ?`,
      [kind, limit],
    );
    return rows.map(toCompressionJob);
  }

  return {
    listBatch: kind => selectJobs(kind, 'TRUE'),
    listRunning: kind => selectJobs(kind, "status = 'running'"),
    listAwaitingTrash: kind => selectJobs(kind, IS_AWAITING_TRASH),

    async getNextQueued(kind) {
      const [job] = await selectJobs(kind, "status = 'queued'", 1);
      return job ?? null;
    },

    async getBatchCounts(kind) {
      const {rows} = await database.execute(
        `SELECT COUNT(*) AS jobCount, TOTAL(${IS_UNFINISHED}) AS unfinishedCount, TOTAL(${IS_AWAITING_TRASH}) AS awaitingTrashCount
         FROM compressionJobs WHERE ${IN_BATCH}`,
        [kind],
      );
      return rows[0];
    },

    insertJobs(kind, candidates, keepOriginal) {
      return database.executeBatch(
        candidates.map(
          ({assetId, mediaId, bytes, takenAt, estimatedBytes}) => ({
            sql: `INSERT OR REPLACE INTO compressionJobs
            (assetId, kind, keepOriginal, originalMediaId, originalBytes, takenAt, estimatedBytes)
            VALUES (?, ?, ?, ?, ?, ?, ?)`,
            params: [
              assetId,
              kind,
              keepOriginal,
              mediaId,
              bytes,
              takenAt,
              estimatedBytes,
            ],
          }),
        ),
      );
    },

    /** The keys of `changes` are column names. */
    updateJob(jobId, changes) {
      const assignments = Object.keys(changes).map(column => `${column} = ?`);
      return database.execute(
        `UPDATE compressionJobs SET ${assignments.join(', ')} WHERE jobId = ?`,
        [...Object.values(changes), jobId],
      );
    },

    /** Finds the copy that `job` added to the gallery before it could record the copy's id. */
    async findUnrecordedResult(job, fileNamePrefix) {
      const {rows} = await database.execute(
        `SELECT assetId FROM mediaItems
         WHERE type = ? AND bytes = ? AND takenAt BETWEEN ? AND ? AND mediaId > ? AND instr(fileName, ?) = 1
           AND NOT EXISTS (SELECT 1 FROM compressionJobs WHERE resultAssetId = mediaItems.assetId)`,
        [
          job.kind,
          job.resultBytes,
          job.takenAt - MAX_RESULT_DATE_SHIFT_MS,
          job.takenAt + MAX_RESULT_DATE_SHIFT_MS,
          job.originalMediaId,
          fileNamePrefix,
        ],
      );
      return rows[0]?.assetId ?? null;
    },

    deleteUnfinished(kind) {
      return database.execute(
        `DELETE FROM compressionJobs WHERE ${IN_BATCH} AND ${IS_UNFINISHED}`,
        [kind],
      );
    },

    keepOriginals(kind) {
      return database.execute(
        `UPDATE compressionJobs SET keepOriginal = 1 WHERE ${IN_BATCH} AND ${IS_AWAITING_TRASH}`,
        [kind],
      );
    },

    archiveFinished(kind) {
      return database.execute(
        `UPDATE compressionJobs SET isArchived = 1 WHERE ${IN_BATCH} AND NOT ${IS_UNFINISHED}`,
        [kind],
      );
    },
  };
}
