import {buildRawPairPredicate} from './mediaPredicates';
import {toMediaItem} from './mediaRepository';

const CONDITION_BY_KIND = {
  video: "m.type = 'video' AND m.isSlowMotion = 0 AND m.durationMs > 0",
  // Android lists no motion photo flag, but Pixel phones mark one in the file name. A copy would
  // drop out of its system burst or RAW+JPEG pair.
  photo: `m.type = 'photo' AND m.mimeType = 'image/jpeg' AND m.isLivePhoto = 0 AND m.burstId IS NULL
    AND m.fileName NOT LIKE 'MVIMG%' AND m.fileName NOT LIKE '%.MP.%'
    AND NOT ${buildRawPairPredicate('m')}`,
};
const PIXEL_COUNT_BY_KIND = {
  video: 'm.width * m.height * (m.durationMs / 1000.0)',
  photo: 'm.width * m.height',
};

// An original is offered again after a failed job, after an edit, or once its copy is gone.
const IS_UNPROCESSED = `NOT EXISTS (SELECT 1 FROM compressionJobs WHERE resultAssetId = m.assetId)
  AND NOT EXISTS (
    SELECT 1 FROM compressionJobs AS job
    WHERE job.assetId = m.assetId AND job.originalBytes = m.bytes AND job.status != 'failed'
      AND (job.status != 'done' OR EXISTS (SELECT 1 FROM mediaItems WHERE assetId = job.resultAssetId))
  )`;

/** Finds the items worth compressing. A candidate is a MediaItem with `estimatedBytes`. */
export function createCompressionCandidateRepository(database, rulesByKind) {
  async function queryCandidates(
    kind,
    {columns = '*', indexHint = '', clauses = '', params = []},
  ) {
    const rules = rulesByKind[kind];
    const {rows} = await database.execute(
      `SELECT ${columns} FROM (
        SELECT m.*, CAST(max(m.bytes * ?, ${PIXEL_COUNT_BY_KIND[kind]} * ?) AS INTEGER) AS estimatedBytes
        FROM mediaItems AS m ${indexHint}
        WHERE m.bytes BETWEEN ? AND ? AND m.width * m.height BETWEEN 1 AND ? AND estimatedBytes <= m.bytes * ?
          AND m.isCloudOnly = 0 AND m.isDeletable = 1 AND ${CONDITION_BY_KIND[kind]} AND ${IS_UNPROCESSED}
      ) ${clauses}`,
      [
        rules.resultRatio,
        rules.minResultBytesPerPixel,
        rules.minBytes,
        rules.maxBytes,
        rules.maxPixelCount,
        rules.maxResultRatio,
        ...params,
      ],
    );
    return rows;
  }

  return {
    async getTotals(kind) {
      const [totals] = await queryCandidates(kind, {
        columns:
          'COUNT(*) AS count, TOTAL(bytes - estimatedBytes) AS savingBytes',
        // Most rows can match, and reading them in table order is faster than in size order.
        indexHint: 'NOT INDEXED',
      });
      return totals;
    },

    /** Lists candidates, largest first. */
    async listCandidates(kind, limit) {
      const rows = await queryCandidates(kind, {
        clauses: 'ORDER BY bytes DESC LIMIT ?',
        params: [limit],
      });
      return rows.map(toMediaItem);
    },

    /** Returns those of `assetIds` that are candidates, largest first. */
    async filterCandidates(kind, assetIds) {
      const rows = await queryCandidates(kind, {
        clauses:
          'WHERE assetId IN (SELECT value FROM json_each(?)) ORDER BY bytes DESC',
        params: [JSON.stringify(assetIds)],
      });
      return rows.map(toMediaItem);
    },
  };
}
